/**
 * A source is `{ size, read(offset, length) }` and a sink is `{ append(bytes) }`. Either call may
 * return a promise, and what either throws passes through unchanged.
 *
 * - A read may return fewer bytes than asked, and returns none at the end. Its bytes are copied
 *   before the next read, so a source may reuse one buffer. The core never changes them.
 * - The bytes given to `append` are the core's again once it settles: a sink that keeps them
 *   must copy them.
 * - At most one read and one append are in flight, possibly both at once. Appends come in order.
 *   None is in flight once an operation has settled, however it ended.
 */
import { concatBytes, copyOf } from './bytes.js';
import { CodedError } from './errors.js';

async function fill(source, offset, target) {
    let filled = 0;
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
export const readRange = (source, offset, length) => fill(source, offset, new Uint8Array(length));

/** Fills and returns `target`, with bytes that the source's stated size has promised. */
export async function readExactly(source, offset, target) {
    const bytes = await fill(source, offset, target);
    if (bytes.length < target.length) throw new CodedError('source_changed');
    return target;
}

/** Ask once: a source's `size` may be a getter that follows a growing file. */
export function statedSize({ size }) {
    if (!Number.isInteger(size) || size < 0) throw new CodedError('source_changed');
    return size;
}

export async function assertEndsAt(source, size) {
    const beyond = await readRange(source, size, 1);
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

const ignore = () => {};

/** A failure of `promise` is for whoever awaits it later, and not an unhandled rejection. */
function inBackground(promise) {
    promise.catch(ignore);
    return promise;
}

/** Views of two buffers in turn, so that one can be in flight while the other is worked on. */
function alternatingBuffers({ size, blockSize }) {
    const buffers = [];
    return (block) => {
        const length = Math.min(blockSize, size - block * blockSize);
        buffers[block % 2] ??= new Uint8Array(length);
        return buffers[block % 2].subarray(0, length);
    };
}

/**
 * Moves `input.size` bytes at `input.offset` through `convert(block, from, to)` to the sink,
 * reading one block ahead and writing one behind. `input` and `output` each give their `size`
 * and `blockSize`.
 */
export async function pump({ source, sink, input, output, convert, onWritten, checkpoint }) {
    const blockCount = Math.max(1, Math.ceil(input.size / input.blockSize));
    const inputBuffer = alternatingBuffers(input);
    const outputBuffer = alternatingBuffers(output);
    const read = (block) =>
        readExactly(source, input.offset + block * input.blockSize, inputBuffer(block));
    async function write(block, bytes) {
        if (bytes.length > 0) await sink.append(bytes);
        onWritten(block);
    }

    let reading = read(0);
    let writing = Promise.resolve();
    try {
        for (let block = 0; block < blockCount; block += 1) {
            const from = await reading;
            if (block + 1 < blockCount) reading = inBackground(read(block + 1));
            const to = outputBuffer(block);
            await convert(block, from, to);
            await writing;
            await checkpoint();
            writing = inBackground(write(block, to));
        }
        await writing;
    } finally {
        await reading.catch(ignore);
        await writing.catch(ignore);
    }
}
