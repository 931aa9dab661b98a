import { CommonActions, StackActions } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../components/hooks/app_context';

const SCREEN_FOR = { card: 'ImportCard', backup: 'AddIdentity', message: 'OpenMessage' };
const TEXT_SCREENS = ['WriteText', 'TextRecipients'];

/** Where the user lands after unlocking: their unfinished work, or the step that set-up has reached. */
export function firstRoutes({ job, messages, vault }) {
    const home = { name: 'Home' };
    const unfinished = [
        messages.store.getState().result && { name: 'TextResult' },
        job.store.getState().phase && { name: 'Job' },
    ].filter(Boolean);
    if (unfinished.length) return [home, ...unfinished];

    return vault.document().identities.length ? [home] : [home, { name: 'AddIdentity' }];
}

/** The next arrival that can be shown without interrupting the making or saving of an identity. */
function nextArrival(inbox, routes) {
    const top = routes.at(-1);
    const shown = routes.map(({ params }) => params?.arrivalId);
    const fits = ({ type }) =>
        top.name === 'AddIdentity'
            ? type === 'backup' && !top.params?.arrivalId
            : top.name !== 'ExportBackup';
    const { waiting } = inbox.store.getState();
    return waiting.find((one) => !shown.includes(one.id) && inbox.canOpen(one) && fits(one));
}

/**
 * Keeps the stack in step with what lives outside it: the open job and what other apps send.
 * Returns the function that does so, for the navigator to call when the stack changes.
 */
export default function useRouting(navigation) {
    const { job, inbox, messages } = useApp();
    const phase = useStore(job.store, (state) => state.phase);
    const waiting = useStore(inbox.store, (state) => state.waiting);

    const route = useCallback(() => {
        if (!navigation.isReady()) return;
        const state = navigation.getRootState();
        const without = (names) => state.routes.filter(({ name }) => !names.includes(name));
        const show = (routes) =>
            navigation.dispatch(
                CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
            );

        const hasJob = Boolean(job.store.getState().phase);
        if (hasJob !== state.routes.some(({ name }) => name === 'Job')) {
            const below = without(['PhotoGrid', 'TextRecipients']);
            show(hasJob ? [...below, { name: 'Job' }] : without(['Job']));
            return;
        }

        const arrival = nextArrival(inbox, state.routes);
        if (arrival?.items) {
            inbox.open(arrival);
        } else if (arrival?.type === 'text') {
            inbox.dismiss(arrival.id);
            messages.receive(arrival.text);
            show([...without(TEXT_SCREENS), { name: 'WriteText' }]);
        } else if (arrival) {
            const go = state.routes.at(-1).name === 'AddIdentity' ? 'replace' : 'push';
            navigation.dispatch(
                StackActions[go](SCREEN_FOR[arrival.type], { arrivalId: arrival.id }),
            );
        }
    }, [navigation, job, inbox, messages]);

    useEffect(route, [route, phase, waiting]);
    return route;
}
