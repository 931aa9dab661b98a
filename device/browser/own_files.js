/**
 * The files that the app writes. Private storage outlives the tab, so a file that may hold
 * plaintext is sealed there, block by block, under a key that never leaves memory.
 */
import { BINARY_TYPE } from '../../core/file_types.js';
import { CodedError } from '../../core/index.js';
import { createStored, removeStored, storedFile, storedSlots } from './stored_files';

const STORED_AS_THEY_ARE = ['sealed', 'record'];
const BLOCK_BYTES = 4 * 1024 * 1024;
const TAG_BYTES = 16;
const CIPHER = { name: 'AES-GCM', length: 256 };
// A stored file costs several round trips to the browser, so small plaintext stays in memory.
const SMALL_BYTES = 128 * 1024;
const MOST_HELD_BYTES = 64 * 1024 * 1024;

/** By slot: `{ area, size }`, with the `held` bytes, or the `secret` that seals the stored ones. */
const records = new Map();
let heldBytes = 0;

/** A key seals each block number once. */
const cipherFor = (block) => ({ ...CIPHER, iv: Uint32Array.of(block, 0, 0) });

function recordOf(slot, code) {
    if (!records.has(slot)) throw new CodedError(code);
    return records.get(slot);
}

function ownItem(slot, name, mime) {
    const { size } = recordOf(slot, 'write_failed');
    return { name, mime, size, owned: true, needsCopy: false, key: slot, slot };
}

export async function removeOwn(slot) {
    const record = records.get(slot);
    if (!records.delete(slot)) return;
    if (record.held) return void (heldBytes -= record.held.fill(0).length);
    await record.writer?.abandon();
    await removeStored(record.area, slot);
}

export async function clearOwn(area, keptSlots = []) {
    const kept = new Set(keptSlots);
    const known = [...records.keys()].filter((slot) => records.get(slot).area === area);
    await Promise.allSettled(known.filter((slot) => !kept.has(slot)).map(removeOwn));
    const strays = (await storedSlots(area)).filter((slot) => !kept.has(slot));
    await Promise.allSettled(strays.map((slot) => removeStored(area, slot)));
}

export async function listOwn(area) {
    for (const slot of STORED_AS_THEY_ARE.includes(area) ? await storedSlots(area) : []) {
        if (!records.has(slot))
            records.set(slot, { area, size: (await storedFile(area, slot)).size });
    }
    const slots = [...records.keys()].filter((slot) => records.get(slot).area === area);
    return slots.map((slot) => ownItem(slot, slot, null));
}

export function createOwn(area) {
    const slot = crypto.randomUUID();
    const isPlaintext = !STORED_AS_THEY_ARE.includes(area);
    const record = { area, size: 0, writer: isPlaintext ? null : createStored(area, slot) };
    records.set(slot, record);
    let buffer = new Uint8Array();
    let [filled, block, writing] = [0, 0, null];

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

    /** One block is written while the next is filled, so a later call tells of its failure. */
    async function writeBlock() {
        if (isPlaintext)
            record.secret ??= await crypto.subtle.generateKey(CIPHER, false, [
                'encrypt',
                'decrypt',
            ]);
        const { secret } = recordOf(slot, 'write_failed');
        const earlier = writing;
        record.writer ??= createStored(area, slot);
        writing = record.writer.write({
            bytes: buffer.subarray(0, filled),
            cipher: cipherFor(block++),
            secret,
        });
        [buffer, filled] = [(await earlier) ?? new Uint8Array(), 0];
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
            const { size } = recordOf(slot, 'write_failed');
            if (isPlaintext && size <= SMALL_BYTES && heldBytes + size <= MOST_HELD_BYTES) {
                record.held = buffer.subarray(0, size);
                heldBytes += size;
            } else {
                if (filled > 0) await writeBlock();
                await record.writer.close();
            }
            record.writer = null;
            return ownItem(slot, name, mime);
        },

        discard: () => removeOwn(slot),
    };
}

/** Resolves to `read(offset, length)`, which stops at a block's end and fails after a removal. */
export async function readerOfOwn(slot) {
    const { area, size, held, secret } = recordOf(slot, 'source_unreadable');
    const file = !held && (await storedFile(area, slot));
    const storedBlockBytes = BLOCK_BYTES + (secret ? TAG_BYTES : 0);
    let last = null;

    async function openBlock(block) {
        if (held) return held.slice();
        const start = block * storedBlockBytes;
        const stored = await file.slice(start, start + storedBlockBytes).arrayBuffer();
        return new Uint8Array(
            secret ? await crypto.subtle.decrypt(cipherFor(block), secret, stored) : stored,
        );
    }

    return async (offset, length) => {
        recordOf(slot, 'source_unreadable');
        if (offset >= size) return new Uint8Array();
        const block = Math.floor(offset / BLOCK_BYTES);
        if (last?.block !== block) last = { block, bytes: await openBlock(block) };
        const start = offset % BLOCK_BYTES;
        return last.bytes.subarray(start, start + length);
    };
}

/** An owned item's bytes, in order. */
export async function* blocksOf({ slot, size }) {
    const read = await readerOfOwn(slot);
    for (let offset = 0; offset < size; offset += BLOCK_BYTES) yield read(offset, BLOCK_BYTES);
}

/** An owned item as a File, made of bytes: Chromium puts one from a stream on disk at 5 MB. */
export const fileOf = async (item, type = BINARY_TYPE) =>
    new File(await Array.fromAsync(blocksOf(item)), item.name, { type });

/** Resolves to the File in storage, or to null if that is not the item's own bytes. */
export async function storedAsItIs({ slot }) {
    const { area } = recordOf(slot, 'source_unreadable');
    return STORED_AS_THEY_ARE.includes(area) ? storedFile(area, slot) : null;
}
