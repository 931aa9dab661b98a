import { failingAs } from './failure';

/** expo-clipboard's web half reports success after the browser has refused. */
export default {
    copy: (text) => failingAs('clipboard_failed', () => navigator.clipboard.writeText(text)),
    paste: () => failingAs('clipboard_failed', () => navigator.clipboard.readText()),
};
