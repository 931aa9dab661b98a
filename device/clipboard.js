import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { CodedError } from '../core/index.js';
import { failingAs } from './failure';

export default {
    copy: (text) =>
        failingAs('clipboard_failed', async () => {
            if (!(await setStringAsync(text))) throw new CodedError('clipboard_failed');
        }),

    /** iOS answers a refused paste with an empty string. */
    paste: () => failingAs('clipboard_failed', () => getStringAsync()),
};
