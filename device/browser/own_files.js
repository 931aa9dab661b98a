/**
 * The files that the app writes. Private storage outlives the tab, so a file that may hold
 * plaintext is sealed there, block by block, under a key that never leaves memory. A file's place
 * is its `{ area, slot }`, which its item has too.
 */
import { checkedSlot } from '../../core/areas.js';
import { BINARY_TYPE } from '../../core/file_types.js';
import { CodedError } from '../../core/index.js';
import { borrowExactly, memorySource, readRange } from '../../core/streams.js';
import { quietly } from '../failure';
import { sourceOf } from './file_source';
import * as storage from './private_storage';

const { BLOCK_BYTES } = storage;
const STORED_AS_THEY_ARE = ['sealed', 'record', 'outbox', 'received', 'entries'];
const TAG_BYTES = 16;
const CIPHER = { name: 'AES-GCM', length: 256 };
// A stored file costs several round trips to the browser, so small plaintext stays in memory.
const SMALL_BYTES = 128 * 1024;
const MOST_HELD_BYTES = 64 * 1024 * 1024;

/** By path: a place and `size`, with the `held` bytes or the `secret` that seals the stored ones. */
const records = new Map();
let heldBytes = 0;

const pathOf = ({ area, slot }) => `${area}/${checkedSlot(slot)}`;
const recordsIn = (area) => [...records.values()].filter((record) => record.area === area);
const newSecret = () => crypto.subtle.generateKey(CIPHER, false, ['encrypt', 'decrypt']);

/** A key seals each block number once. */
const cipherFor = (block) => ({ ...CIPHER, iv: Uint32Array.of(block, 0, 0) });

function recordOf(place, code) {
    if (!records.has(pathOf(place))) throw new CodedError(code);
    return records.get(pathOf(place));
}

function ownItem(place, name, mime) {
    const { area, slot, size } = recordOf(place, 'write_failed');
    return { name, mime, size, owned: true, needsCopy: false, key: pathOf(place), area, slot };
}

export async function removeOwn(place) {
    const record = records.get(pathOf(place));
    records.delete(pathOf(place));
    if (record?.held) return void (heldBytes -= record.held.fill(0).length);
    await record?.writer?.close().catch(() => {});
    await storage.remove(place);
}

export async function clearOwn(area) {
    const removeAll = (places) => Promise.allSettled(places.map(removeOwn));
    await removeAll(recordsIn(area));
    const stored = (await storage.slotsIn(area)).map((slot) => ({ area, slot }));
    await removeAll(stored.filter((place) => !records.has(pathOf(place))));
}

/** The item at a place, or null. Storage keeps no name but the slot's. */
export async function findOwn(place) {
    const path = pathOf(place);
    if (STORED_AS_THEY_ARE.includes(place.area)) {
        const size = await storage.sizeAt(place);
        if (size === undefined) return null;
        if (!records.get(path)?.writer) records.set(path, { ...place, size });
    }
    return records.has(path) ? ownItem(place, place.slot, null) : null;
}

/** Only for files that are stored as they are. A browser would replace one that is in the way. */
export async function moveOwn(item, place, name) {
    if (await findOwn(place)) throw new CodedError('write_failed');
    await storage.move(item, place);
    records.delete(pathOf(item));
    records.set(pathOf(place), { ...place, size: item.size });
    return ownItem(place, name, item.mime);
}

export async function createOwn(area, slot) {
    const place = { area, slot: slot ?? crypto.randomUUID() };
    if (slot && (await findOwn(place))) throw new CodedError('write_failed');
    const isPlaintext = !STORED_AS_THEY_ARE.includes(area);
    const record = { ...place, size: 0, writer: isPlaintext ? null : storage.create(place) };
    records.set(pathOf(place), record);
    let [block, filled, written] = [null, 0, 0];

    async function writeBlock() {
        if (isPlaintext) record.secret ??= await newSecret();
        const { secret } = recordOf(place, 'write_failed');
        const bytes = block.subarray(0, filled);
        [block, filled] = [null, 0];
        record.writer ??= storage.create(place);
        await record.writer.write({ bytes, secret, cipher: cipherFor(written++) });
    }

    return {
        async append(bytes) {
            for (let at = 0; at < bytes.length;) {
                const taken = bytes.subarray(at, at + BLOCK_BYTES - filled);
                block ??= storage.emptyBlock();
                block.set(taken, filled);
                at += taken.length;
                filled += taken.length;
                record.size += taken.length;
                if (filled === BLOCK_BYTES) await writeBlock();
            }
        },

        async finish(name, mime) {
            const { size } = recordOf(place, 'write_failed');
            if (isPlaintext && size <= SMALL_BYTES && heldBytes + size <= MOST_HELD_BYTES) {
                record.held = block?.slice(0, size) ?? new Uint8Array();
                heldBytes += size;
                if (block) storage.giveBack(block.fill(0, 0, size).buffer);
            } else {
                if (block) await writeBlock();
                await record.writer.close();
            }
            record.writer = null;
            return ownItem(place, name, mime);
        },

        discard: () => removeOwn(place),
    };
}

/**
 * The plaintext of a sealed file of `size` bytes, which is opened at the first read. A read stops
 * at its block's end. Several may be under way at once.
 */
function unsealed({ area, slot, size, secret }) {
    let opening, lastRead, last;

    /** Reads take turns, as they share a buffer. `decrypt` copies it, and runs beside the next. */
    async function unseal(block) {
        opening ??= storage.fileAt({ area, slot }).then(sourceOf);
        const length = Math.min(BLOCK_BYTES, size - block * BLOCK_BYTES) + TAG_BYTES;
        lastRead = Promise.all([opening, lastRead]).then(([stored]) =>
            borrowExactly(stored, block * (BLOCK_BYTES + TAG_BYTES), length),
        );
        return crypto.subtle.decrypt(cipherFor(block), secret, await lastRead);
    }

    async function read(offset, length) {
        const block = Math.floor(offset / BLOCK_BYTES);
        if (last?.block !== block) last = { block, bytes: unseal(block) };
        return new Uint8Array(await last.bytes, offset % BLOCK_BYTES).subarray(0, length);
    }
    return { read, close: () => quietly(async () => (await opening)?.close()) };
}

/** Resolves to `{ read(offset, length), close() }`. Reads fail once the file is removed. */
export async function sourceOfOwn(place) {
    const record = recordOf(place, 'source_unreadable');
    let source;
    if (record.held) source = memorySource(record.held);
    else if (record.secret) source = unsealed(record);
    else source = await sourceOf(await storage.fileAt(place));

    async function read(offset, length) {
        recordOf(place, 'source_unreadable');
        return offset < record.size ? source.read(offset, length) : new Uint8Array();
    }
    return { read, close: () => source.close?.() };
}

/** An owned item as a File, made of bytes: Chromium puts one from a stream on disk at 5 MB. */
export async function fileOf(item, type = BINARY_TYPE) {
    const source = await sourceOfOwn(item);
    const blocks = [];
    for (let offset = 0; offset < item.size; offset += BLOCK_BYTES) {
        blocks.push(await readRange(source, offset, Math.min(BLOCK_BYTES, item.size - offset)));
    }
    return new File(blocks, item.name, { type });
}

/** Resolves to the File in storage, or to null if that is not the item's own bytes. */
export async function storedAsItIs(place) {
    const { area } = recordOf(place, 'source_unreadable');
    return STORED_AS_THEY_ARE.includes(area) ? storage.fileAt(place) : null;
}
