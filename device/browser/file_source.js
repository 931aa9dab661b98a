/**
 * Reads a File through its stream, into one buffer. The browser reads ahead into the stream while
 * the page works, and each separate read would cost a round trip and fresh memory.
 */
import { CodedError } from '../../core/index.js';

const FIRST_READ_BYTES = 1024 * 1024;
const LEAST_READ_BYTES = 64 * 1024;
// Reading past this much is quicker than starting a stream after it.
const MOST_SKIPPED_BYTES = 256 * 1024;
// A file this small is read in a moment, so it is checked for edits only at its start.
const CHECKED_ONCE_BYTES = 4 * 1024 * 1024;

/** A browser refuses to start on a file that is no longer as it was when picked. */
async function bytesOf(blob) {
    try {
        return new Uint8Array(await blob.arrayBuffer());
    } catch (cause) {
        const code = cause.name === 'NotReadableError' ? 'source_changed' : 'source_unreadable';
        throw new CodedError(code, { cause });
    }
}

// Chromium collects a stream that only its own pending read refers to, and the read never ends.
const beingRead = new Set();

/** Resolves to `length` bytes, in `buffer` if they fit, or to fewer if the stream fails or ends. */
async function take(stream, length, buffer) {
    let taken = new Uint8Array(length > buffer.byteLength ? length : buffer).subarray(0, 0);
    beingRead.add(stream);
    // Chrome before 140 ignores `min`, and gives what it has.
    while (taken.length < length) {
        const rest = new Uint8Array(taken.buffer, taken.length, length - taken.length);
        const { value, done } = await stream
            .read(rest, { min: rest.length })
            .catch(() => ({ done: true }));
        if (done) break;
        taken = new Uint8Array(value.buffer, 0, value.byteOffset + value.length);
    }
    beingRead.delete(stream);
    return taken;
}

/** Resolves to `{ read(offset, length), close() }`, once the file's start has been read. */
export async function sourceOf(file) {
    let last = { start: 0, bytes: new Uint8Array() };
    let stream = null;

    function close() {
        stream?.cancel().catch(() => {});
        stream = null;
    }

    async function readOn(start, end) {
        stream ??= (start ? file.slice(start) : file).stream().getReader({ mode: 'byob' });
        const bytes = await take(stream, end - start, last.bytes.buffer);
        const isShort = bytes.length < end - start;
        if (isShort) close();
        // A stream neither says why it failed nor notices an edit, but a new read does.
        const endsLongFile = end === file.size && end > CHECKED_ONCE_BYTES;
        if (isShort || endsLongFile) await bytesOf(file.slice(0, 1));
        if (isShort) throw new CodedError('source_unreadable');
        return { start, bytes };
    }

    async function readAround(offset, length) {
        const next = last.start + last.bytes.length;
        const end = Math.min(offset + Math.max(length, LEAST_READ_BYTES), file.size);
        if (offset >= next && offset - next <= MOST_SKIPPED_BYTES) return readOn(next, end);
        close();
        return { start: offset, bytes: await bytesOf(file.slice(offset, end)) };
    }

    async function read(offset, length) {
        if (offset >= file.size) return new Uint8Array();
        const isHeld = offset >= last.start && offset < last.start + last.bytes.length;
        if (!isHeld) last = await readAround(offset, length);
        return last.bytes.subarray(offset - last.start, offset - last.start + length);
    }

    if (file.size <= FIRST_READ_BYTES) last.bytes = await bytesOf(file);
    else await read(0, FIRST_READ_BYTES);
    return { read, close };
}
