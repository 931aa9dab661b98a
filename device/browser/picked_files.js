import { CodedError } from '../../core/index.js';

// Each read is a round trip to the browser, and a very large one holds up a frame.
const LEAST_READ_BYTES = 512 * 1024;
const WHOLE_FILE_BYTES = 4 * 1024 * 1024;
const MOST_READ_BYTES = 8 * 1024 * 1024;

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
    async function readAhead(start, length) {
        const end = start + Math.min(Math.max(length, LEAST_READ_BYTES), MOST_READ_BYTES);
        const isAll = start === 0 && end >= file.size;
        return { start, bytes: await bytesOf(isAll ? file : file.slice(start, end)) };
    }

    let last = await readAhead(0, file.size <= WHOLE_FILE_BYTES ? file.size : 0);
    return async (offset, length) => {
        const end = Math.min(offset + length, file.size);
        if (end <= offset) return new Uint8Array();
        if (offset < last.start || end > last.start + last.bytes.length) {
            last = await readAhead(offset, length);
        }
        return last.bytes.subarray(offset - last.start, end - last.start);
    };
}
