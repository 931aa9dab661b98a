/**
 * A source is `{ size, read(offset, length) }` and a sink is `{ append(bytes) }`. Either call may
 * return a promise, and what either throws passes through unchanged.
 *
 * - A read may return fewer bytes than asked, and returns none at the end. The core is done with
 *   them before its next read, so a source may reuse one buffer. The core never changes them.
 * - The bytes given to `append` are the core's again once it settles: a sink that keeps them
 *   must copy them.
 * - At most one read and one append are in flight, possibly both at once. Appends come in order.
 *   None is in flight once an operation has settled, however it ended.
 */
import { concatBytes, copyOf, NO_BYTES } from './bytes.js';
import { CodedError } from './errors.js';

async function fill(source, offset, target, start) {
    let filled = start;
    while (filled < target.length) {
        const wanted = target.length - filled;
        const bytes = (await source.read(offset + filled, wanted)).subarray(0, wanted);
        if (bytes.length === 0) break;
        target.set(bytes, filled);
        filled += bytes.length;
    }
    return target.subarray(0, filled);
}

/** `length` bytes from `offset` on, in an array of their own. Fewer only at the source's end. */
export const readRange = (source, offset, length) =>
    fill(source, offset, new Uint8Array(length), 0);

/** Bytes that the source's stated size has promised. They are good until its next read. */
export async function borrowExactly(source, offset, length) {
    const first = length === 0 ? NO_BYTES : await source.read(offset, length);
    if (first.length === length) return first;

    const start = first.subarray(0, length);
    const target = new Uint8Array(length);
    target.set(start);
    const bytes = await fill(source, offset, target, start.length);
    if (bytes.length < length) throw new CodedError('source_changed');
    return target;
}

/** Ask once: a source's `size` may be a getter that follows a growing file. */
export function statedSize({ size }) {
    if (!Number.isInteger(size) || size < 0) throw new CodedError('source_changed');
    return size;
}

export async function assertEndsAt(source, size) {
    const beyond = await source.read(size, 1);
    if (beyond.length > 0) throw new CodedError('source_changed');
}

export const memorySource = (bytes) => ({
    size: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
});

export function memorySink() {
    const parts = [];
    return {
        append(bytes) {
            parts.push(copyOf(bytes));
        },
        bytes: () => concatBytes(...parts),
    };
}
