import { CommonActions } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../components/hooks/app_context';
import { fileScreenOf, useFileScreen } from './file_screens';

const SCREEN_FOR = { card: 'ImportCard', message: 'OpenMessage', unreadable: 'Unreadable' };
const TEXT_SCREENS = ['WriteText', 'TextRecipients'];

// Only screens with work on them stay between Home and the files. A message's Recipients could be
// taken for a selection's.
const BROWSING_SCREENS = ['Settings', 'About', 'ContactDetail', 'IdentityDetail'];
const CLOSED_BY_FILES = [...BROWSING_SCREENS, 'PhotoGrid', 'TextRecipients'];

/** Nothing interrupts the making or saving of an identity. */
const isUndisturbed = ({ name }) => name === 'AddIdentity' || name === 'ExportBackup';

/** Where the user lands after unlocking: the step that set-up has reached, or their unfinished work. */
export function firstRoutes(app) {
    const { vault, messages, library, backups, restoring } = app;
    const isUnfinished = {
        WriteText: messages.store.getState().writing,
        TextResult: messages.store.getState().result,
        Files: fileScreenOf(app),
        PhotoGrid: library.isUnfinished(),
        ExportBackup: backups.store.getState().id,
        AddIdentity: restoring.store.getState().underWay,
    };
    const steps = vault.document().identities.length
        ? Object.keys(isUnfinished).filter((name) => isUnfinished[name])
        : ['AddIdentity'];
    return ['Home', ...steps].map((name) => ({ name }));
}

/** The stack that the state outside it calls for, or null if `routes` will do. */
function wantedRoutes(routes, app) {
    const { inbox, intake, messages, restoring } = app;
    const top = routes.at(-1);
    const shows = (wanted) => routes.some(({ name }) => name === wanted);
    const without = (...names) => routes.filter(({ name }) => !names.includes(name));
    const hasFiles = Boolean(fileScreenOf(app));

    if (shows('Files') && !hasFiles) return without('Files');
    if (isUndisturbed(top)) return null;
    if (hasFiles && !shows('Files')) return [...without(...CLOSED_BY_FILES), { name: 'Files' }];
    if (restoring.store.getState().underWay && !shows('AddIdentity')) {
        return [...routes, { name: 'AddIdentity' }];
    }
    if (messages.store.getState().needsShowing && top.name !== 'WriteText') {
        return [...without(...TEXT_SCREENS), { name: 'WriteText' }];
    }
    const shownIds = routes.map(({ params }) => params?.arrivalId);
    const arrival = inbox.store
        .getState()
        .waiting.find(
            (one) => SCREEN_FOR[one.type] && !shownIds.includes(one.id) && intake.canOpen(one),
        );
    return arrival
        ? [...routes, { name: SCREEN_FOR[arrival.type], params: { arrivalId: arrival.id } }]
        : null;
}

/**
 * Keeps the stack in step with what lives outside it: the files at hand and what other apps send. It
 * changes nothing but the stack. Returns the function that does so, for the navigator to call when
 * the stack changes.
 */
export default function useRouting(navigation) {
    const app = useApp();
    const fileScreen = useFileScreen();
    const waiting = useStore(app.inbox.store, (state) => state.waiting);
    const runKind = useStore(app.run.store, (state) => state.kind);
    const isRestoringBackup = useStore(app.restoring.store, (state) => state.underWay);
    const needsDraft = useStore(app.messages.store, (state) => state.needsShowing);

    const route = useCallback(() => {
        if (!navigation.isReady()) return;
        const state = navigation.getRootState();
        const routes = wantedRoutes(state.routes, app);
        if (!routes) return;
        navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    }, [navigation, app]);

    useEffect(route, [route, fileScreen, waiting, runKind, isRestoringBackup, needsDraft]);
    return route;
}
