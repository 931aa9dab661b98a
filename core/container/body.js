import { sha256 } from '@noble/hashes/sha2.js';

import { split } from '../bytes.js';
import { CodedError } from '../errors.js';
import { PART } from './file_cipher.js';
import { TAG_BYTES } from '../primitives.js';
import { pump } from '../streams.js';

const CHUNK_BYTES = 64 * 1024;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

const chunkCount = (size) => Math.max(1, Math.ceil(size / CHUNK_BYTES));

/** The length of the body that holds `size` bytes of plaintext. */
export const bodySize = (size) => size + TAG_BYTES * chunkCount(size);

/** What sealing and opening share: the cut into blocks and chunks, the digest, the progress. */
function planBody({ engine, size, recipientCount, onProgress }) {
    const { chunksPerBlock } = engine;
    const blockSize = chunksPerBlock * CHUNK_BYTES;
    const lastIndex = chunkCount(size) - 1;
    const digest = sha256.create();
    return {
        plain: { size, blockSize },
        sealed: { size: bodySize(size), blockSize: chunksPerBlock * SEALED_CHUNK_BYTES },

        /** Starts `work(part, index, plainChunk, sealedChunk)` on all of a block's chunks. */
        eachChunk: (block, plain, sealed, work) =>
            Promise.all(
                split(sealed, SEALED_CHUNK_BYTES).map((sealedChunk, at) => {
                    const index = block * chunksPerBlock + at;
                    const plainChunk = plain.subarray(at * CHUNK_BYTES, (at + 1) * CHUNK_BYTES);
                    const part = index === lastIndex ? PART.lastChunk : PART.chunk;
                    return work(part, index, plainChunk, sealedChunk);
                }),
            ),

        // A lone recipient shares the file key with nobody who could rewrite the body.
        async addToDigest(sealed) {
            if (recipientCount === 1) return;
            const chunks = split(sealed, SEALED_CHUNK_BYTES);
            const hashes = await Promise.all(chunks.map((chunk) => engine.sha256(chunk)));
            hashes.forEach((hash) => digest.update(hash));
        },
        digest: () => digest.digest(),
        onWritten: (block) => onProgress?.(Math.min(size, (block + 1) * blockSize), size),
    };
}

/** Seals `size` bytes of the source into the sink. Resolves to the body's digest. */
export async function sealBody({ source, sink, cipher, checkpoint, ...body }) {
    const plan = planBody(body);
    await pump({
        source,
        sink,
        checkpoint,
        input: { ...plan.plain, offset: 0 },
        output: plan.sealed,
        onWritten: plan.onWritten,
        async convert(block, plain, sealed) {
            await plan.eachChunk(block, plain, sealed, cipher.sealInto);
            await plan.addToDigest(sealed);
        },
    });
    return plan.digest();
}

/** Opens the body at `offset` into the sink, which gets only chunks whose tag was right. */
export async function openBody({ source, offset, sink, cipher, checkpoint, ...body }) {
    const plan = planBody(body);
    const openChunk = (part, index, plain, sealed) => cipher.openInto(part, index, sealed, plain);
    await pump({
        source,
        sink,
        checkpoint,
        input: { ...plan.sealed, offset },
        output: plan.plain,
        onWritten: plan.onWritten,
        async convert(block, sealed, plain) {
            const opened = await plan.eachChunk(block, plain, sealed, openChunk);
            if (!opened.every(Boolean)) throw new CodedError('damaged');
            await plan.addToDigest(sealed);
        },
    });
    return plan.digest();
}
