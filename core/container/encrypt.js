import { bodySize, openBody, sealBody } from './body.js';
import { clean, concatBytes, equalBytes, randomBytes, split } from '../bytes.js';
import { CodedError } from '../errors.js';
import { createFileCipher, PART } from './file_cipher.js';
import { decodeHeader, encodeHeader, maxHeaderSize, verifyHeader } from './header.js';
import { receivingProofKey, sendingProofKey } from '../keys/key_set.js';
import { fingerprintOf, hasPublicKeys } from '../keys/public_keys.js';
import { MAX_FILE_BYTES, MAX_RECIPIENTS } from '../limits.js';
import { decodeMeta, encodeMeta } from './meta.js';
import { authenticate, HASH_BYTES, KEY_BYTES, NONCE_BYTES, TAG_BYTES } from '../primitives.js';
import { assertEndsAt, readExactly, statedSize } from '../streams.js';
import { unwrapFileKey, wrapFileKey } from './wrapping.js';

const sealedProofsSize = (recipientCount) => HASH_BYTES * recipientCount + TAG_BYTES;

const proofOf = (proofKey, header, bodyDigest) =>
    authenticate(proofKey, concatBytes(header.mac, bodyDigest));

/** The most that a container can take; it is over by less than 4 KiB. */
export const containerSize = (plaintextSize, recipientCount) =>
    maxHeaderSize(recipientCount) + bodySize(plaintextSize) + sealedProofsSize(recipientCount);

/** Each recipient once. Keys that are not the ones behind a stated fingerprint are refused. */
function distinctRecipients(recipients) {
    const distinct = new Map();
    for (const recipient of recipients) {
        if (!hasPublicKeys(recipient)) throw new CodedError('invalid_card');
        const fingerprint = fingerprintOf(recipient);
        if ((recipient.fingerprint ?? fingerprint) !== fingerprint) {
            throw new CodedError('invalid_card');
        }
        const { kemPublic, x25519Public } = recipient;
        distinct.set(fingerprint, { fingerprint, kemPublic, x25519Public });
        if (distinct.size > MAX_RECIPIENTS) throw new CodedError('too_many_recipients');
    }
    if (distinct.size === 0) throw new CodedError('no_recipients');
    return Array.from(distinct.values());
}

export async function encrypt({ engine, pacer }, job) {
    const { source, sink, meta, sender, onProgress, signal } = job;
    const checkpoint = pacer.checkpointFor(signal, [sender]);
    await checkpoint();
    const size = statedSize(source);
    if (size > MAX_FILE_BYTES) throw new CodedError('too_large');
    const recipients = distinctRecipients(job.recipients);
    const metaBytes = encodeMeta({ ...meta, size });

    const fileKey = randomBytes(KEY_BYTES);
    try {
        const senderFingerprint = sender.fingerprint;
        const entries = await wrapFileKey({ fileKey, senderFingerprint, recipients, checkpoint });
        const baseNonce = randomBytes(NONCE_BYTES);
        const cipher = await createFileCipher(engine, fileKey, baseNonce);
        const sealedMeta = await cipher.seal(PART.meta, metaBytes);
        await checkpoint();
        const header = encodeHeader({ senderFingerprint, entries, baseNonce, sealedMeta }, fileKey);
        await sink.append(header.bytes);

        onProgress?.(0, size);
        await checkpoint();
        const body = { engine, cipher, size, recipientCount: recipients.length };
        const digest = await sealBody({ ...body, source, sink, onProgress, checkpoint });
        await assertEndsAt(source, size);

        const proofs = [];
        for (const recipient of recipients) {
            await checkpoint();
            proofs.push(proofOf(sendingProofKey(sender, recipient), header, digest));
        }
        await sink.append(await cipher.seal(PART.proofs, concatBytes(...proofs)));
        await checkpoint();
    } finally {
        clean(fileKey);
    }
}

async function readHeader(source, sourceSize) {
    const start = new Uint8Array(Math.min(sourceSize, maxHeaderSize(MAX_RECIPIENTS)));
    return decodeHeader(await readExactly(source, 0, start));
}

const fillsSource = ({ length, sourceSize }) => length === sourceSize;

/**
 * `accepts({ meta, length, sourceSize })` is asked once the container's length is known and before
 * any of its body is read. By default the container must be the whole source.
 */
export async function decrypt({ engine, pacer }, job, accepts = fillsSource) {
    const { source, sink, identities, contacts = [], onProgress, signal } = job;
    const checkpoint = pacer.checkpointFor(signal, identities);
    await checkpoint();
    const sourceSize = statedSize(source);
    const header = await readHeader(source, sourceSize);
    const { senderFingerprint } = header;
    const recipientCount = header.entries.length;

    const { fileKey, identity, position } = await unwrapFileKey({ header, identities, checkpoint });
    try {
        await checkpoint();
        verifyHeader(header, fileKey);
        const cipher = await createFileCipher(engine, fileKey, header.baseNonce);
        const meta = decodeMeta(await cipher.open(PART.meta, header.sealedMeta));
        const proofsOffset = header.size + bodySize(meta.size);
        const sealedProofs = new Uint8Array(sealedProofsSize(recipientCount));
        const length = proofsOffset + sealedProofs.length;
        if (!accepts({ meta, length, sourceSize })) throw new CodedError('damaged');

        onProgress?.(0, meta.size);
        await checkpoint();
        const body = { engine, cipher, size: meta.size, recipientCount, offset: header.size };
        const digest = await openBody({ ...body, source, sink, onProgress, checkpoint });
        await readExactly(source, proofsOffset, sealedProofs);
        await assertEndsAt(source, sourceSize);
        const proof = split(await cipher.open(PART.proofs, sealedProofs), HASH_BYTES)[position];

        await checkpoint();
        const isSender = ({ fingerprint }) => fingerprint === senderFingerprint;
        const sender = identities.find(isSender) ?? contacts.find(isSender);
        if (sender) {
            const proofKey = receivingProofKey(sender, identity);
            const isProven = proofKey && equalBytes(proof, proofOf(proofKey, header, digest));
            if (!isProven) throw new CodedError('sender_forged');
        }
        return { meta, senderFingerprint, senderKnown: sender !== undefined };
    } finally {
        clean(fileKey);
    }
}
