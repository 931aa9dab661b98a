import { CodedError } from '../core/index.js';
import { failingAs } from './failure';

// After a reload, the old page needs a moment to release its lock.
const PATIENCE_MS = 1500;

/** Throws if the browser lacks what the app needs. Safari has a BYOB reader only from 26.4. */
async function tryFeatures() {
    if (!navigator.locks) throw new CodedError('browser_unsupported');
    new Blob().stream().getReader({ mode: 'byob' });
    await navigator.storage.getDirectory();
}

export default {
    /**
     * Makes this tab the only one that uses the app's storage until it closes. Two would overwrite
     * each other's vault and sweep away each other's files.
     */
    async claim() {
        await failingAs('browser_unsupported', tryFeatures);
        await new Promise((resolve, reject) => {
            const hold = () => new Promise(() => resolve());
            navigator.locks
                .request('app', { signal: AbortSignal.timeout(PATIENCE_MS) }, hold)
                .catch((cause) => reject(new CodedError('already_open', { cause })));
        });
    },
};
