import { CodedError } from '../../core/index.js';
import { folder, unlessMissing } from '../browser/private_storage';
import { failingAs } from '../failure';

const removeEntry = async (area, key) => (await folder(area)).removeEntry(key).catch(unlessMissing);

async function create(area) {
    const key = crypto.randomUUID();
    const handle = await (await folder(area)).getFileHandle(key, { create: true });
    const stream = await handle.createWritable().catch(async (error) => {
        await removeEntry(area, key);
        throw error;
    });

    return {
        append: (bytes) => failingAs('write_failed', () => stream.write(bytes)),

        finish: (name, mime) =>
            failingAs('write_failed', async () => {
                await stream.close();
                const file = await handle.getFile();
                return { name, mime, size: file.size, owned: true, file, area, key };
            }),

        async discard() {
            // A stream that has failed or closed cannot be aborted, and need not be.
            await stream.abort().catch(() => {});
            await removeEntry(area, key);
        },
    };
}

/** A browser refuses to read a file that is no longer as it was when picked. */
async function readPicked(file, offset, length) {
    try {
        return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    } catch (cause) {
        const code = cause.name === 'NotReadableError' ? 'source_changed' : 'source_unreadable';
        throw new CodedError(code, { cause });
    }
}

export default {
    create: (area) => failingAs('write_failed', () => create(area)),

    async open({ file, name, mime }) {
        await readPicked(file, 0, 1);
        const read = (offset, length) => readPicked(file, offset, length);
        return { name, mime, size: file.size, read, close() {} };
    },

    rename: async (item, name) => ({ ...item, name }),

    async remove({ owned, area, key }) {
        if (owned) await removeEntry(area, key);
    },

    /** A file that is still being written cannot go yet; its writer discards it. */
    async clear(area) {
        const place = await folder(area);
        const keys = await Array.fromAsync(place.keys());
        await Promise.allSettled(keys.map((key) => place.removeEntry(key)));
    },

    /** No library makes copies in a browser. */
    clearLeftovers: async () => {},

    async freeSpace() {
        const { quota, usage } = await navigator.storage.estimate();
        return Math.max(0, quota - usage);
    },
};
