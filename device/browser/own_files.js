/**
 * The files that the app writes. Private storage outlives the tab, so each is sealed there, block
 * by block, under a key of its own that cannot be exported and is held nowhere but here.
 */
import { CodedError } from '../../core/index.js';
import { emptyArea, storedFile, storedInPack } from './stored_bytes';

// Private storage is three times faster with writes this large than with 64 KiB.
const BLOCK_BYTES = 4 * 1024 * 1024;
const SMALL_BYTES = 128 * 1024;
const TAG_BYTES = 16;
const CIPHER = { name: 'AES-GCM', length: 256 };

/** By an item's `key`: `{ area, secret, size, stored }`. */
const records = new Map();

/** A key seals each block number once. */
const cipherFor = (block) => ({ ...CIPHER, iv: Uint32Array.of(block, 0, 0) });

export async function removeOwn(key) {
    const record = records.get(key);
    records.delete(key);
    await record?.stored?.release();
}

export async function clearOwn(area) {
    const keys = [...records.keys()].filter((key) => records.get(key).area === area);
    await Promise.allSettled(keys.map(removeOwn));
    await emptyArea(area);
}

export async function createOwn(area) {
    const key = crypto.randomUUID();
    const record = { area, size: 0 };
    records.set(key, record);
    record.secret = await crypto.subtle.generateKey(CIPHER, false, ['encrypt', 'decrypt']);
    let buffer = new Uint8Array();
    let filled = 0;
    let block = 0;
    let writing = null;

    /** A sweep may have taken the file while it was being written. */
    async function requireKept() {
        if (records.has(key)) return;
        await record.stored?.release();
        throw new CodedError('write_failed');
    }

    function take(bytes) {
        if (filled + bytes.length > buffer.length) {
            const larger = new Uint8Array(Math.min(BLOCK_BYTES, 2 * filled + bytes.length));
            larger.set(buffer.subarray(0, filled));
            buffer = larger;
        }
        buffer.set(bytes, filled);
        filled += bytes.length;
        record.size += bytes.length;
    }

    function sealBlock() {
        const plaintext = buffer.subarray(0, filled);
        filled = 0;
        return crypto.subtle.encrypt(cipherFor(block++), record.secret, plaintext);
    }

    /** One block is written while the next is filled, so a later call tells of its failure. */
    async function writeBlock() {
        const sealed = await sealBlock();
        record.stored ??= await storedFile(area);
        await writing;
        await requireKept();
        writing = record.stored.write(sealed);
        writing.catch(() => {});
    }

    return {
        async append(bytes) {
            for (let rest = bytes; rest.length > 0;) {
                const room = BLOCK_BYTES - filled;
                take(rest.subarray(0, room));
                rest = rest.subarray(room);
                if (filled === BLOCK_BYTES) await writeBlock();
            }
        },

        async finish(name, mime) {
            if (record.size <= SMALL_BYTES) {
                record.stored = await storedInPack(area, await sealBlock());
            } else {
                if (filled > 0) await writeBlock();
                await writing;
                await record.stored.close();
            }
            await requireKept();
            return { name, mime, size: record.size, owned: true, needsCopy: false, key };
        },

        discard: () => removeOwn(key),
    };
}

/** Returns `read(offset, length)`, which stops at a block's end and fails after a removal. */
export function readerOfOwn(key) {
    let last = null;

    function kept() {
        if (!records.has(key)) throw new CodedError('source_unreadable');
        return records.get(key);
    }

    async function openBlock(block) {
        const { secret, size, stored } = kept();
        const start = block * (BLOCK_BYTES + TAG_BYTES);
        const length = Math.min(BLOCK_BYTES, size - block * BLOCK_BYTES) + TAG_BYTES;
        const sealed = await stored.read(start, start + length);
        return new Uint8Array(await crypto.subtle.decrypt(cipherFor(block), secret, sealed));
    }

    kept();
    return async (offset, length) => {
        if (offset >= kept().size) return new Uint8Array();
        const block = Math.floor(offset / BLOCK_BYTES);
        if (last?.block !== block) last = { block, bytes: await openBlock(block) };
        const start = offset % BLOCK_BYTES;
        return last.bytes.subarray(start, start + length);
    };
}

/** An owned item's bytes, in order. */
export async function* blocksOf({ key, size }) {
    const read = readerOfOwn(key);
    for (let offset = 0; offset < size; offset += BLOCK_BYTES) yield read(offset, BLOCK_BYTES);
}
