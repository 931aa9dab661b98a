import { viewOf } from '../bytes.js';
import { TAG_BYTES } from '../primitives.js';
import { borrowExactly } from '../streams.js';
import { FLAG } from './file_cipher.js';
import { CHUNK_BYTES, chunkCount } from './layout.js';

/** The bytes that a chunk has beside its plaintext, as it is read and as it is written. */
export const SEALING = { extraIn: 0, extraOut: TAG_BYTES };
export const OPENING = { extraIn: TAG_BYTES, extraOut: 0 };

/**
 * Moves one item of `size` plaintext bytes from `offset` in the source to the output, a block at a
 * time, through `convert(flag, index, from, to)`. `onBlock(bytes)` is told of each block's
 * plaintext.
 */
export async function moveBody(direction, { engine, output, checkpoint, onBlock }, body) {
    const { extraIn, extraOut } = direction;
    const { source, offset, size, convert } = body;
    const [chunkIn, chunkOut] = [CHUNK_BYTES + extraIn, CHUNK_BYTES + extraOut];
    const { chunksPerBlock, chunksPerRead = chunksPerBlock } = engine;
    const chunks = chunkCount(size);

    for (let first = 0; first < chunks; first += chunksPerBlock) {
        const count = Math.min(chunksPerBlock, chunks - first);
        const length = Math.min(count * CHUNK_BYTES, size - first * CHUNK_BYTES);
        const to = await output.reserve(length + count * extraOut);
        let from;
        for (let at = 0; at < count; at += 1) {
            const inRead = at % chunksPerRead;
            if (inRead === 0) {
                const unread = length + count * extraIn - at * chunkIn;
                const wanted = Math.min(chunksPerRead * chunkIn, unread);
                from = await borrowExactly(source, offset + (first + at) * chunkIn, wanted);
            }
            convert(
                first + at === chunks - 1 ? FLAG.lastChunk : FLAG.chunk,
                first + at,
                viewOf(from, inRead * chunkIn, (inRead + 1) * chunkIn),
                viewOf(to, at * chunkOut, (at + 1) * chunkOut),
            );
        }
        onBlock(length);
        await checkpoint();
    }
}
