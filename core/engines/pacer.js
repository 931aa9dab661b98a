import { CodedError } from '../errors.js';
import { assertNotWiped } from '../keys/key_set.js';

// Just over a frame, which is how late a phone's timer can be.
const SLICE_MS = 20;

/** Resolves in a task of its own. Phones have no other way: `setImmediate` is a microtask there. */
export const timerTask = () => new Promise((resolve) => setTimeout(resolve, 0));

/** `next(result)`, at once unless `result` is a promise: on a phone, a promise a chunk is costly. */
export const andThen = (result, next) => (result?.then ? result.then(next) : next(result));

/**
 * Shares the JavaScript thread: after a slice of work in which no other task could run, work
 * waits for `nextTask()`. That task is asked for when the slice starts, so it is due by the time
 * that work stops for it, and its delay costs nothing. One pacer serves all of a core's
 * operations, so a batch of short ones yields too.
 */
export function createPacer(nextTask) {
    let sliceStart = 0;
    let task = null;

    function startSlice() {
        sliceStart = Date.now();
        task = nextTask().then(() => {
            task = null;
        });
    }

    // Android stops timers in the background, where a lock must still end the work.
    async function taskOrAbort(signal) {
        let wake;
        const woken = new Promise((resolve) => {
            wake = resolve;
        });
        task.then(wake);
        signal?.addEventListener('abort', wake);
        await woken;
        signal?.removeEventListener('abort', wake);
    }

    /**
     * The function that one operation awaits between its steps. It yields when that is due, and
     * throws `cancelled` once the signal is aborted or one of the key sets is wiped.
     */
    function checkpointFor(signal, keySets) {
        function assertWanted() {
            if (signal?.aborted) throw new CodedError('cancelled');
            keySets.forEach(assertNotWiped);
        }
        return async () => {
            assertWanted();
            // The clock can be set back.
            if (task && Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
                await taskOrAbort(signal);
                assertWanted();
            }
            if (!task) startSlice();
        };
    }

    return { checkpointFor };
}
