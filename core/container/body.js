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
    const chunks = chunkCount(size);

    for (let first = 0; first < chunks; first += engine.chunksPerBlock) {
        const count = Math.min(engine.chunksPerBlock, chunks - first);
        const length = Math.min(count * CHUNK_BYTES, size - first * CHUNK_BYTES);
        const to = await output.reserve(length + count * extraOut);
        const from = await borrowExactly(
            source,
            offset + first * chunkIn,
            length + count * extraIn,
        );
        for (let at = 0; at < count; at += 1) {
            convert(
                first + at === chunks - 1 ? FLAG.lastChunk : FLAG.chunk,
                first + at,
                viewOf(from, at * chunkIn, (at + 1) * chunkIn),
                viewOf(to, at * chunkOut, (at + 1) * chunkOut),
            );
        }
        onBlock(length);
        await checkpoint();
    }
}
