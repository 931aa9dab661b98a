import { CodedError } from '../../core/index.js';

const HEAD_BYTES = 256 * 1024;
// Reading much more in one piece holds up a frame.
const MAX_READ_BYTES = 8 * 1024 * 1024;

/** A browser refuses to read a file that is no longer as it was when picked. */
async function bytesOf(blob) {
    try {
        return new Uint8Array(await blob.arrayBuffer());
    } catch (cause) {
        const code = cause.name === 'NotReadableError' ? 'source_changed' : 'source_unreadable';
        throw new CodedError(code, { cause });
    }
}

/** Resolves to `read(offset, length)`. The start is read at once, which checks the file. */
export async function readerOfPicked(file) {
    const head = await bytesOf(file.size > HEAD_BYTES ? file.slice(0, HEAD_BYTES) : file);
    return async (offset, length) => {
        const end = Math.min(offset + Math.min(length, MAX_READ_BYTES), file.size);
        if (end <= head.length || end <= offset) return head.subarray(offset, end);
        return bytesOf(file.slice(offset, end));
    };
}
