import { sourceOf } from '../browser/file_source';
import { clearOwn, createOwn, listOwn, removeOwn, sourceOfOwn } from '../browser/own_files';
import { failingAs } from '../failure';

const failing =
    (code, work) =>
    (...args) =>
        failingAs(code, () => work(...args));
const reading = (work) => failing('source_unreadable', work);
const writing = (work) => failing('write_failed', work);

export default {
    create: writing(async (area) => {
        const { append, finish, discard } = createOwn(area);
        return { append: writing(append), finish: writing(finish), discard: writing(discard) };
    }),

    open: reading(async ({ name, mime, size, owned, slot, file }) => {
        const { read, close } = await (owned ? sourceOfOwn(slot) : sourceOf(file));
        return { name, mime, size, read: reading(read), close };
    }),

    rename: async (item, name) => ({ ...item, name }),
    remove: writing(({ owned, slot }) => owned && removeOwn(slot)),
    list: reading(listOwn),
    clear: writing(clearOwn),
    async clearLeftovers() {},

    async freeSpace() {
        const { quota, usage } = await navigator.storage.estimate();
        return Math.max(0, quota - usage);
    },
};
