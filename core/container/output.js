import { NO_BYTES, viewOf } from '../bytes.js';

const MIN_BUFFER_BYTES = 16 * 1024;

const ignore = () => {};

/**
 * Gathers what the engine produces into appends of up to `blockSize`, on two buffers that grow to
 * what the work needs. One is finished and appended while the other is filled.
 */
export function createOutput(blockSize, append) {
    let [buffer, spare] = [NO_BYTES, NO_BYTES];
    let [flushed, used] = [0, 0];
    let pending = [];
    let writing = null;

    async function write(bytes, work) {
        if (work.length > 0) await Promise.all(work);
        if (bytes.length > 0) await append(bytes);
    }

    async function flush() {
        await writing;
        writing = write(viewOf(buffer, 0, used), pending);
        // A failure is for whoever awaits it later, and not an unhandled rejection.
        writing.catch(ignore);
        flushed += used;
        [buffer, spare, used, pending] = [spare, buffer, 0, []];
    }

    return {
        /** All the bytes reserved so far. */
        length: () => flushed + used,

        /** Resolves to the next `length` bytes. Start all work on them before asking for more. */
        async reserve(length) {
            if (used + length > buffer.length) {
                const wanted = Math.max(length, MIN_BUFFER_BYTES, Math.min(2 * used, blockSize));
                if (used > 0) await flush();
                if (buffer.length < wanted) buffer = new Uint8Array(wanted);
            }
            used += length;
            return viewOf(buffer, used - length, used);
        },

        /** If `work` is a promise, the bytes reserved last are appended only once it succeeds. */
        after(work) {
            if (!work?.then) return;
            work.catch(ignore);
            pending.push(work);
        },

        /** Resolves once everything has been worked on and appended. */
        async drain() {
            await flush();
            await writing;
        },

        /** Resolves once no append is in flight. What was not on its way is dropped. */
        stop: () => writing?.catch(ignore),
    };
}
