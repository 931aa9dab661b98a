/**
 * The files that the app writes. Private storage outlives the tab, so a file that may hold
 * plaintext is sealed there, block by block, under a key that never leaves memory.
 */
import { BINARY_TYPE } from '../../core/file_types.js';
import { CodedError } from '../../core/index.js';
import { memorySource, readRange } from '../../core/streams.js';
import { sourceOf } from './file_source';
import { removeStored, storedFile, storedSlots, unlessMissing } from './private_storage';
import { BLOCK_BYTES, createStored, emptyBlock, giveBack } from './writer';

const STORED_AS_THEY_ARE = ['sealed', 'record'];
const TAG_BYTES = 16;
const CIPHER = { name: 'AES-GCM', length: 256 };
// A stored file costs several round trips to the browser, so small plaintext stays in memory.
const SMALL_BYTES = 128 * 1024;
const MOST_HELD_BYTES = 64 * 1024 * 1024;

/** By slot: `{ area, size }`, with the `held` bytes, or the `secret` that seals the stored ones. */
const records = new Map();
let heldBytes = 0;

const slotsIn = (area) => [...records.keys()].filter((slot) => records.get(slot).area === area);
const newSecret = () => crypto.subtle.generateKey(CIPHER, false, ['encrypt', 'decrypt']);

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
    await record.writer?.close().catch(() => {});
    await removeStored(record.area, slot);
}

export async function clearOwn(area, keptSlots = []) {
    const kept = new Set(keptSlots);
    await Promise.allSettled(
        slotsIn(area)
            .filter((slot) => !kept.has(slot))
            .map(removeOwn),
    );
    const strays = (await storedSlots(area)).filter(
        (slot) => !kept.has(slot) && !records.has(slot),
    );
    await Promise.allSettled(strays.map((slot) => removeStored(area, slot)));
}

export async function listOwn(area) {
    for (const slot of STORED_AS_THEY_ARE.includes(area) ? await storedSlots(area) : []) {
        const file = !records.has(slot) && (await storedFile(area, slot).catch(unlessMissing));
        if (file) records.set(slot, { area, size: file.size });
    }
    return slotsIn(area).map((slot) => ownItem(slot, slot, null));
}

export function createOwn(area) {
    const slot = crypto.randomUUID();
    const isPlaintext = !STORED_AS_THEY_ARE.includes(area);
    const record = { area, size: 0, writer: isPlaintext ? null : createStored(area, slot) };
    records.set(slot, record);
    let [block, filled, written] = [null, 0, 0];

    async function writeBlock() {
        if (isPlaintext) record.secret ??= await newSecret();
        const { secret } = recordOf(slot, 'write_failed');
        const bytes = block.subarray(0, filled);
        [block, filled] = [null, 0];
        record.writer ??= createStored(area, slot);
        await record.writer.write({ bytes, secret, cipher: cipherFor(written++) });
    }

    return {
        async append(bytes) {
            for (let at = 0; at < bytes.length;) {
                const taken = bytes.subarray(at, at + BLOCK_BYTES - filled);
                block ??= emptyBlock();
                block.set(taken, filled);
                at += taken.length;
                filled += taken.length;
                record.size += taken.length;
                if (filled === BLOCK_BYTES) await writeBlock();
            }
        },

        async finish(name, mime) {
            const { size } = recordOf(slot, 'write_failed');
            if (isPlaintext && size <= SMALL_BYTES && heldBytes + size <= MOST_HELD_BYTES) {
                record.held = block?.slice(0, size) ?? new Uint8Array();
                heldBytes += size;
                if (block) giveBack(block.fill(0, 0, size).buffer);
            } else {
                if (block) await writeBlock();
                await record.writer.close();
            }
            record.writer = null;
            return ownItem(slot, name, mime);
        },

        discard: () => removeOwn(slot),
    };
}

/** The plaintext of a sealed file's source. A read stops at its block's end. */
function unsealed(stored, secret) {
    const sealedBytes = BLOCK_BYTES + TAG_BYTES;
    let last = null;

    async function read(offset, length) {
        const block = Math.floor(offset / BLOCK_BYTES);
        if (last?.block !== block) {
            const sealed = await readRange(stored, block * sealedBytes, sealedBytes);
            last = { block, bytes: await crypto.subtle.decrypt(cipherFor(block), secret, sealed) };
        }
        return new Uint8Array(last.bytes, offset % BLOCK_BYTES).subarray(0, length);
    }
    return { ...stored, read };
}

/** Resolves to `{ read(offset, length), close() }`. Reads fail once the file is removed. */
export async function sourceOfOwn(slot) {
    const { area, size, held, secret } = recordOf(slot, 'source_unreadable');
    const stored = held ? memorySource(held) : await sourceOf(await storedFile(area, slot));
    const source = secret ? unsealed(stored, secret) : stored;

    async function read(offset, length) {
        recordOf(slot, 'source_unreadable');
        return offset < size ? source.read(offset, length) : new Uint8Array();
    }
    return { read, close: () => source.close?.() };
}

/** An owned item's bytes in order, in arrays that the caller may keep. */
export async function* blocksOf({ slot, size }) {
    const source = await sourceOfOwn(slot);
    for (let offset = 0; offset < size; offset += BLOCK_BYTES) {
        yield readRange(source, offset, Math.min(BLOCK_BYTES, size - offset));
    }
}

/** An owned item as a File, made of bytes: Chromium puts one from a stream on disk at 5 MB. */
export const fileOf = async (item, type = BINARY_TYPE) =>
    new File(await Array.fromAsync(blocksOf(item)), item.name, { type });

/** Resolves to the File in storage, or to null if that is not the item's own bytes. */
export async function storedAsItIs({ slot }) {
    const { area } = recordOf(slot, 'source_unreadable');
    return STORED_AS_THEY_ARE.includes(area) ? storedFile(area, slot) : null;
}
