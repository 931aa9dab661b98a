import { createElement } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../components/hooks/app_context';
import DecryptResult from './decrypt/decrypt_result';
import EncryptResult from './encrypt/encrypt_result';
import Progress from './progress/progress';
import FileRecipients from './recipients/file_recipients';

/** The screen for the files that are being worked on, or null if there are none. */
export function fileScreenOf({ run, selection, result, opened }) {
    if (['encrypt', 'decrypt'].includes(run.store.getState().kind)) return Progress;
    if (selection.isOpen()) return FileRecipients;
    if (result.isOpen()) return EncryptResult;
    return opened.isOpen() ? DecryptResult : null;
}

/** The same, looked up again whenever one of its four services changes. */
export function useFileScreen() {
    const app = useApp();
    const screenOf = () => fileScreenOf(app);
    useStore(app.run.store, screenOf);
    useStore(app.selection.store, screenOf);
    useStore(app.result.store, screenOf);
    return useStore(app.opened.store, screenOf);
}

/** One route for Recipients, Progress, Result and Decrypted, so that Home is always one Back away. */
export default function FileScreens() {
    const screen = useFileScreen();
    return screen && createElement(screen);
}
