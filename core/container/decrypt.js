import { bytesToHex, clean, concatBytes } from '../bytes.js';
import { assertIntact } from '../errors.js';
import { HASH_BYTES } from '../primitives.js';
import { assertEndsAt, statedSize } from '../streams.js';
import { moveBody, OPENING } from './body.js';
import { createFileCipher } from './file_cipher.js';
import { claimedSender, readHeader, verifyHeader } from './header.js';
import { CHUNK_BYTES } from './layout.js';
import { encodeMeta } from './meta.js';
import { createOutput } from './output.js';
import { checkProof, createDigest } from './proofs.js';
import { createCursor, walk } from './walk.js';
import { unwrapFileKey } from './wrapping.js';

/** Opens each item into its sink, which gets only chunks whose tag was right. */
async function openItems({ engine, cipher, digest, checkpoint }, { items, size }, job) {
    const { source, sinkFor, onProgress } = job;
    let [sink, done] = [null, 0];
    const output = createOutput(engine.chunksPerBlock * CHUNK_BYTES, (bytes) => sink.append(bytes));
    function onBlock(length) {
        done += length;
        onProgress?.(done, size);
    }

    try {
        onProgress?.(0, size);
        for (const [record, { meta, offset, position }] of items.entries()) {
            await checkpoint();
            sink = await sinkFor({ ...meta }, record);
            function convert(flag, index, sealed, plaintext) {
                output.after(cipher.openInto(record, flag, index, sealed, plaintext));
                output.after(digest.add(position + index, sealed));
            }
            const body = { source, offset, size: meta.size, convert };
            await moveBody(OPENING, { engine, output, checkpoint, onBlock }, body);
            await output.drain();
        }
    } finally {
        await output.stop();
    }
}

/**
 * With a lone recipient the digest covers nothing, so the sender could put another body behind the
 * same header. The first meta is hashed too, so that not even the sender can move or resize a piece.
 */
async function containerIdOf(engine, { mac, bodyDigest }, [firstMeta]) {
    return bytesToHex(await engine.sha256(concatBytes(mac, bodyDigest, encodeMeta(firstMeta))));
}

const AS_FILE = { withSets: true, accepts: ({ bytesAfter }) => bytesAfter === 0 };

/**
 * `accepts({ metas, bytesAfter })` is asked once the container's end is known and before any body
 * is read. Without `withSets`, a meta's `part` and `piece` are passed over like unknown keys.
 */
export async function decrypt({ engine, pacer }, job, { accepts, withSets } = AS_FILE) {
    const { source, identities, contacts = [], onListed, signal } = job;
    const checkpoint = pacer.checkpointFor(signal, identities);
    await checkpoint();
    const sourceSize = statedSize(source);
    const cursor = createCursor(source, sourceSize);
    const header = await readHeader(cursor);

    const { fileKey, identity, position } = await unwrapFileKey({
        engine,
        header,
        identities,
        checkpoint,
    });
    try {
        await checkpoint();
        verifyHeader(header, fileKey);
        const cipher = await createFileCipher(engine, fileKey, header.baseNonce);
        const digest = createDigest(engine, header.entries.length);
        const listing = await walk({ cursor, header, cipher, digest, checkpoint, withSets });
        const metas = listing.items.map(({ meta }) => meta);
        assertIntact(accepts({ metas, bytesAfter: cursor.remaining() }));

        await onListed?.({ count: metas.length, size: listing.size, metas });
        await openItems({ engine, cipher, digest, checkpoint }, listing, job);
        await assertEndsAt(source, sourceSize);
        const content = { mac: header.mac, bodyDigest: await digest.finish() };
        const containerId = await containerIdOf(engine, content, metas);

        await checkpoint();
        const senderFingerprint = claimedSender(header, fileKey);
        const isSender = ({ fingerprint }) => fingerprint === senderFingerprint;
        const sender = identities.find(isSender) ?? contacts.find(isSender);
        const proof = listing.proofs.subarray(position * HASH_BYTES, (position + 1) * HASH_BYTES);
        if (sender) checkProof(engine, sender, identity, content, proof);
        return { metas, containerId, senderFingerprint, senderKnown: sender !== undefined };
    } finally {
        clean(fileKey);
    }
}
