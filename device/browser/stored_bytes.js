/** Where sealed bytes are kept. Once stored they are `{ read(start, end), release() }`. */
import { folder, unlessMissing } from './private_storage';

const PACK_BYTES = 4 * 1024 * 1024;

/** A new file in an area of private storage, which `close` makes readable. */
export async function storedFile(area) {
    const name = crypto.randomUUID();
    const place = await folder(area);
    const handle = await place.getFileHandle(name, { create: true });
    let stream, file;

    async function release() {
        // A stream that has failed or closed cannot be aborted, and need not be.
        await stream?.abort().catch(() => {});
        await place.removeEntry(name).catch(unlessMissing);
    }

    try {
        stream = await handle.createWritable();
    } catch (error) {
        await release();
        throw error;
    }

    return {
        write: (bytes) => stream.write(bytes),
        async close() {
            await stream.close();
            file = await handle.getFile();
        },
        read: (start, end) => file.slice(start, end).arrayBuffer(),
        release,
    };
}

/** For each area, the pack that is still in memory. */
const filling = new Map();

async function spill(area, pack) {
    const parts = [...pack.parts];
    const bytes = new Blob(parts.map((part) => part.bytes));
    const file = await storedFile(area);
    try {
        await file.write(bytes);
        await file.close();
    } catch (error) {
        await file.release();
        throw error;
    }
    let offset = 0;
    for (const part of parts) {
        const { byteLength } = part.bytes;
        Object.assign(part, { offset, bytes: null });
        offset += byteLength;
    }
    pack.file = file;
}

/**
 * A file costs several round trips to the browser, so small things wait in memory until there are
 * enough to share one. It is deleted with the last of them.
 */
export async function storedInPack(area, bytes) {
    const pack = filling.get(area) ?? { parts: new Set(), size: 0, file: null };
    const part = { bytes };
    const { byteLength } = bytes;

    async function release() {
        if (!pack.parts.delete(part)) return;
        pack.size -= byteLength;
        if (!pack.size) await pack.file?.release();
    }

    pack.parts.add(part);
    pack.size += byteLength;
    filling.set(area, pack);
    if (pack.size >= PACK_BYTES) {
        filling.delete(area);
        await spill(area, pack).catch((error) => {
            release();
            filling.set(area, pack);
            throw error;
        });
    }

    const read = async (start, end) =>
        part.bytes?.slice(start, end) ?? pack.file.read(part.offset + start, part.offset + end);
    return { read, release };
}

/** Whatever is in an area, an earlier launch's files included. */
export async function emptyArea(area) {
    const place = await folder(area);
    const names = await Array.fromAsync(place.keys());
    await Promise.allSettled(names.map((name) => place.removeEntry(name)));
}
