import { CommonActions, StackActions } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../components/hooks/app_context';

const SCREEN_FOR = {
    card: 'ImportCard',
    backup: 'AddIdentity',
    message: 'OpenMessage',
    draft: 'WriteText',
};
const TEXT_SCREENS = ['WriteText', 'TextRecipients'];

/** Nothing interrupts the making or saving of an identity. */
const isUndisturbed = ({ name }) => name === 'AddIdentity' || name === 'ExportBackup';

/** Where the user lands after unlocking: the step that set-up has reached, or their unfinished work. */
export function firstRoutes({ vault, messages, job, library, backups, restoring }) {
    const isUnfinished = {
        WriteText: messages.store.getState().writing,
        TextResult: messages.store.getState().result,
        Job: job.store.getState().phase,
        PhotoGrid: library.isUnfinished(),
        ExportBackup: backups.store.getState().id,
        AddIdentity: restoring.store.getState().underWay,
    };
    const steps = vault.document().identities.length
        ? Object.keys(isUnfinished).filter((name) => isUnfinished[name])
        : ['AddIdentity'];
    return ['Home', ...steps].map((name) => ({ name }));
}

function nextArrival(inbox, routes) {
    const top = routes.at(-1);
    const shown = routes.map(({ params }) => params?.arrivalId);
    const fits = ({ type }) =>
        !isUndisturbed(top) ||
        (type === 'backup' && top.name === 'AddIdentity' && !top.params?.arrivalId);
    return inbox.store
        .getState()
        .waiting.find(
            (one) =>
                SCREEN_FOR[one.type] && !shown.includes(one.id) && inbox.canOpen(one) && fits(one),
        );
}

/**
 * Keeps the stack in step with what lives outside it: the open job and what other apps send.
 * Returns the function that does so, for the navigator to call when the stack changes.
 */
export default function useRouting(navigation) {
    const { job, inbox } = useApp();
    const phase = useStore(job.store, (state) => state.phase);
    const waiting = useStore(inbox.store, (state) => state.waiting);

    const route = useCallback(() => {
        if (!navigation.isReady()) return;
        const state = navigation.getRootState();
        const top = state.routes.at(-1);
        const without = (names) => state.routes.filter(({ name }) => !names.includes(name));
        const show = (routes) =>
            navigation.dispatch(
                CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
            );

        const hasJob = Boolean(job.store.getState().phase);
        const showsJob = state.routes.some(({ name }) => name === 'Job');
        const arrival = nextArrival(inbox, state.routes);

        if (showsJob && !hasJob) {
            show(without(['Job']));
        } else if (hasJob && !showsJob && !isUndisturbed(top)) {
            // One list of recipients at a time is enough to keep track of.
            show([...without(['PhotoGrid', 'TextRecipients']), { name: 'Job' }]);
        } else if (arrival?.type === 'draft') {
            inbox.dismiss(arrival.id);
            show([...without(TEXT_SCREENS), { name: SCREEN_FOR.draft }]);
        } else if (arrival) {
            const go = top.name === 'AddIdentity' ? 'replace' : 'push';
            navigation.dispatch(
                StackActions[go](SCREEN_FOR[arrival.type], { arrivalId: arrival.id }),
            );
        }
    }, [navigation, job, inbox]);

    useEffect(route, [route, phase, waiting]);
    return route;
}
