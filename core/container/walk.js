// Reads all of a container but its bodies, to learn what it holds and where it ends.
import { concatBytes, fromBigEndian, isZero, NO_BYTES, viewOf } from '../bytes.js';
import { assertIntact } from '../errors.js';
import { MAX_FILE_BYTES, MAX_ITEMS } from '../limits.js';
import { HASH_BYTES } from '../primitives.js';
import { borrowExactly } from '../streams.js';
import { FLAG } from './file_cipher.js';
import {
    bodyLength,
    CHUNK_BYTES,
    chunkCount,
    FRAME_TYPE,
    MAX_PADDING_BYTES,
    MAX_SEALED_META_BYTES,
    SEALED_FRAME_BYTES,
    sealedProofsLength,
} from './layout.js';
import { decodeMeta } from './meta.js';
import { createSetRules } from './sets.js';

// One read for a frame and its meta, or for many tiny items.
const READ_AHEAD_BYTES = SEALED_FRAME_BYTES + MAX_SEALED_META_BYTES;

/** Goes forward through `size` bytes, and reads none twice. To pass their end is `damaged`. */
export function createCursor(source, size) {
    let offset = 0;
    let ahead = NO_BYTES;

    function skip(length) {
        assertIntact(length <= size - offset);
        offset += length;
        ahead = ahead.subarray(length);
    }

    async function take(length) {
        if (ahead.length < length && length <= size - offset) {
            const wanted = Math.min(Math.max(length, READ_AHEAD_BYTES), size - offset);
            const more = await borrowExactly(source, offset + ahead.length, wanted - ahead.length);
            ahead = concatBytes(ahead, more);
        }
        const bytes = ahead.subarray(0, length);
        skip(length);
        return bytes;
    }

    return { take, skip, offset: () => offset, remaining: () => size - offset };
}

/**
 * Resolves to `{ items, size, proofs }`, with the cursor at the container's end. An item is
 * `{ meta, offset, position }`: where its body is, and where its first chunk counts in the digest.
 */
export async function walk({ cursor, header, cipher, digest, checkpoint, withSets }) {
    const recipientCount = header.entries.length;
    const shortestTrailer = sealedProofsLength(recipientCount);
    const items = [];
    const fits = createSetRules();
    let [size, position] = [0, 0];

    async function passItem(sealedMeta) {
        assertIntact(sealedMeta.length <= MAX_SEALED_META_BYTES && items.length < MAX_ITEMS);
        const metaBytes = await cipher.open(items.length, FLAG.meta, sealedMeta);
        const meta = decodeMeta(metaBytes, withSets && header.version > 1);
        size += meta.size;
        assertIntact(size <= MAX_FILE_BYTES && fits(meta));
        items.push({ meta, offset: cursor.offset(), position });
        cursor.skip(bodyLength(meta.size));
        position += chunkCount(meta.size);
    }

    async function takeField(length) {
        const sealed = await cursor.take(length);
        await digest.add(position++, sealed);
        return sealed;
    }

    /** Resolves to the length of the sealed trailer. */
    async function passFramedItems() {
        for (;;) {
            await checkpoint();
            const frame = await cipher.open(
                items.length,
                FLAG.frame,
                await takeField(SEALED_FRAME_BYTES),
            );
            const [type, length] = [frame[0], fromBigEndian(frame.subarray(1))];
            if (type === FRAME_TYPE.trailer) return length;
            assertIntact(type === FRAME_TYPE.item);
            await passItem(await takeField(length));
        }
    }

    async function openTrailer(record, length) {
        assertIntact(length >= shortestTrailer && length <= shortestTrailer + MAX_PADDING_BYTES);
        const trailer = await cipher.open(record, FLAG.trailer, await cursor.take(length));
        // A megabyte of padding is too long to look through in one stretch on Hermes.
        for (let at = HASH_BYTES * recipientCount; at < trailer.length; at += CHUNK_BYTES) {
            await checkpoint();
            assertIntact(isZero(viewOf(trailer, at, at + CHUNK_BYTES)));
        }
        return { items, size, proofs: trailer.slice(0, HASH_BYTES * recipientCount) };
    }

    // Version 1 is a single record, with no frames or padding, and its meta in the header.
    if (header.version === 1) {
        await passItem(header.sealedMeta);
        return openTrailer(0, shortestTrailer);
    }
    const trailerLength = await passFramedItems();
    assertIntact(items.length > 0);
    return openTrailer(items.length, trailerLength);
}
