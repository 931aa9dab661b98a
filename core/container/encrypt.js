import { clean, concatBytes, randomBytes, toBigEndian } from '../bytes.js';
import { andThen } from '../engines/pacer.js';
import { CodedError } from '../errors.js';
import { canEncryptFor, preparedRecipient } from '../keys/public_keys.js';
import { MAX_FILE_BYTES, MAX_ITEMS, MAX_RECIPIENTS } from '../limits.js';
import { HASH_BYTES, KEY_BYTES, NONCE_BYTES, TAG_BYTES } from '../primitives.js';
import { assertEndsAt, statedSize } from '../streams.js';
import { moveBody, SEALING } from './body.js';
import { createFileCipher, FLAG } from './file_cipher.js';
import { encodeHeader, encodePreamble } from './header.js';
import {
    FRAME_LENGTH_BYTES,
    FRAME_TYPE,
    paddingFor,
    SEALED_CHUNK_BYTES,
    SEALED_FRAME_BYTES,
    sealedProofsLength,
} from './layout.js';
import { encodeMeta } from './meta.js';
import { createOutput } from './output.js';
import { createDigest, makeProof } from './proofs.js';
import { createSetRules } from './sets.js';
import { wrapFileKey } from './wrapping.js';

/** Each recipient once. Keys that are not the ones behind a stated fingerprint are refused. */
async function distinctRecipients(recipients, checkpoint) {
    const distinct = new Map();
    for (const recipient of recipients) {
        await checkpoint();
        if (!canEncryptFor(recipient)) throw new CodedError('invalid_card');
        const prepared = preparedRecipient(recipient);
        const stated = recipient.fingerprint ?? prepared.fingerprint;
        if (stated !== prepared.fingerprint) throw new CodedError('invalid_card');
        distinct.set(prepared.fingerprint, prepared);
        if (distinct.size > MAX_RECIPIENTS) throw new CodedError('too_many_recipients');
    }
    if (distinct.size === 0) throw new CodedError('no_recipients');
    return Array.from(distinct.values());
}

/** Writes the records after the header: each item, then the end. */
function createRecordWriter({ engine, cipher, output, recipientCount, checkpoint, onProgress }) {
    const digest = createDigest(engine, recipientCount);
    const fits = createSetRules();
    let [record, fields, done, total] = [0, 0, 0, 0];

    function sealField(flag, index, plaintext, sealed) {
        const position = fields++;
        const sealing = cipher.sealInto(record, flag, index, plaintext, sealed);
        output.after(andThen(sealing, () => digest.add(position, sealed)));
    }

    const writeField = async (flag, plaintext) =>
        sealField(flag, 0, plaintext, await output.reserve(plaintext.length + TAG_BYTES));

    function writeFrame(type, next) {
        const length = toBigEndian(next.length + TAG_BYTES, FRAME_LENGTH_BYTES);
        return writeField(FLAG.frame, concatBytes(Uint8Array.of(type), length));
    }

    function onBlock(length) {
        done += length;
        onProgress?.(done, total);
    }

    return {
        async writeItem({ source, meta }) {
            await checkpoint();
            const size = statedSize(source);
            total += size;
            if (record === MAX_ITEMS || total > MAX_FILE_BYTES) throw new CodedError('too_large');
            if (meta.piece?.size > MAX_FILE_BYTES) throw new CodedError('too_large');
            if (!fits({ ...meta, size })) throw new TypeError('Invalid part or piece');
            if (record === 0) onProgress?.(0, total);

            const metaBytes = encodeMeta({ ...meta, size });
            await writeFrame(FRAME_TYPE.item, metaBytes);
            await writeField(FLAG.meta, metaBytes);
            const body = { source, offset: 0, size, convert: sealField };
            await moveBody(SEALING, { engine, output, checkpoint, onBlock }, body);
            await assertEndsAt(source, size);
            record += 1;
        },

        /** `proofFor(position, bodyDigest)` gives the proof for the header's entry there. */
        async writeEnd(proofFor) {
            if (record === 0) throw new CodedError('nothing_to_encrypt');
            const unpadded =
                output.length() + SEALED_FRAME_BYTES + sealedProofsLength(recipientCount);
            const trailer = new Uint8Array(HASH_BYTES * recipientCount + paddingFor(unpadded));
            await writeFrame(FRAME_TYPE.trailer, trailer);
            await output.drain();

            const bodyDigest = await digest.finish();
            for (let position = 0; position < recipientCount; position += 1) {
                await checkpoint();
                trailer.set(proofFor(position, bodyDigest), position * HASH_BYTES);
            }
            const sealed = await output.reserve(trailer.length + TAG_BYTES);
            output.after(cipher.sealInto(record, FLAG.trailer, 0, trailer, sealed));
            await output.drain();
        },
    };
}

export async function encrypt({ engine, pacer }, job) {
    const { items, sink, sender, onProgress, signal } = job;
    const checkpoint = pacer.checkpointFor(signal, [sender]);
    const recipients = await distinctRecipients(job.recipients, checkpoint);
    const blockSize = engine.chunksPerBlock * SEALED_CHUNK_BYTES;
    const output = createOutput(blockSize, (bytes) => sink.append(bytes));

    const fileKey = randomBytes(KEY_BYTES);
    try {
        const preamble = encodePreamble(sender.fingerprint, fileKey);
        const entries = await wrapFileKey({ engine, fileKey, preamble, recipients, checkpoint });
        const baseNonce = randomBytes(NONCE_BYTES);
        await checkpoint();
        const { bytes, mac } = encodeHeader({ preamble, entries, baseNonce }, fileKey);
        (await output.reserve(bytes.length)).set(bytes);

        const cipher = await createFileCipher(engine, fileKey, baseNonce);
        const recipientCount = entries.length;
        const writer = createRecordWriter({
            engine,
            cipher,
            output,
            recipientCount,
            checkpoint,
            onProgress,
        });
        for await (const item of items) await writer.writeItem(item);
        await writer.writeEnd((position, bodyDigest) =>
            makeProof(engine, sender, entries[position].recipient, { mac, bodyDigest }),
        );
        await checkpoint();
    } finally {
        clean(fileKey);
        await output.stop();
    }
}
