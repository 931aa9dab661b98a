import { CodedError } from '../core/index.js';

// After a reload, the old page needs a moment to release its lock.
const PATIENCE_MS = 1500;

export default {
    /**
     * Makes this tab the only one that uses the app's storage until it closes. Two would overwrite
     * each other's vault and sweep away each other's files.
     */
    async claim() {
        if (!navigator.locks || !navigator.storage?.getDirectory) {
            throw new CodedError('browser_unsupported');
        }
        await navigator.storage.getDirectory().catch((cause) => {
            throw new CodedError('browser_unsupported', { cause });
        });
        await new Promise((resolve, reject) => {
            const hold = () => new Promise(() => resolve());
            navigator.locks
                .request('app', { signal: AbortSignal.timeout(PATIENCE_MS) }, hold)
                .catch((cause) => reject(new CodedError('already_open', { cause })));
        });
    },
};
