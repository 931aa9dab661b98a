import { CodedError } from './errors.js';
import { assertNotWiped } from './key_cache.js';

const SLICE_MS = 30;
// A timer may fire a frame late. Set that much early, it is due by the time that work stops for
// it, and its delay costs nothing.
const TIMER_LEAD_MS = 17;

/**
 * Shares the JavaScript thread: after a slice of work in which no timer could fire, work waits
 * for one. It takes a real timer, since `setImmediate` is a microtask on phones. One pacer serves
 * all of a core's operations, so a batch of short ones yields too.
 */
export function createPacer() {
    let sliceStart = 0;
    let timer = null;

    function startSlice() {
        sliceStart = Date.now();
        timer ??= new Promise((resolve) => {
            setTimeout(() => {
                timer = null;
                resolve();
            }, SLICE_MS - TIMER_LEAD_MS);
        });
    }

    // Android stops timers in the background, where a lock must still end the work.
    async function timerOrAbort(signal) {
        let wake;
        const woken = new Promise((resolve) => {
            wake = resolve;
        });
        timer.then(wake);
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
            if (timer && Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
                await timerOrAbort(signal);
                assertWanted();
            }
            if (!timer) startSlice();
        };
    }

    return { checkpointFor, startSlice };
}
