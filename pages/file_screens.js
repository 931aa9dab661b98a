import { createElement, useCallback, useSyncExternalStore } from 'react';
import { useApp } from '../components/hooks/app_context';
import DecryptResult from './decrypt/decrypt_result';
import EncryptResult from './encrypt/encrypt_result';
import Progress from './progress/progress';
import FileRecipients from './recipients/file_recipients';

/** The services whose state decides which of these screens is up, and whether an arrival may open. */
const ownersIn = ({ run, selection, result, opened }) => [run, selection, result, opened];

/** The screen for the files that are being worked on, or null if there are none. */
export function fileScreenOf({ run, selection, result, opened }) {
    if (['encrypt', 'decrypt'].includes(run.store.getState().kind)) return Progress;
    if (selection.isOpen()) return FileRecipients;
    if (result.isOpen()) return EncryptResult;
    return opened.isOpen() ? DecryptResult : null;
}

export function useFileScreen() {
    const app = useApp();
    const subscribe = useCallback(
        (onChange) => {
            const stops = ownersIn(app).map(({ store }) => store.subscribe(onChange));
            return () => stops.forEach((stop) => stop());
        },
        [app],
    );
    return useSyncExternalStore(subscribe, () => fileScreenOf(app));
}

/** One route for Recipients, Progress, Result and Decrypted, so that Home is always one Back away. */
export default function FileScreens() {
    const screen = useFileScreen();
    return screen && createElement(screen);
}
