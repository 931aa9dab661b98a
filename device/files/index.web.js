import { clearOwn, createOwn, listOwn, readerOfOwn, removeOwn } from '../browser/own_files';
import { readerOfPicked } from '../browser/picked_files';
import { failingAs } from '../failure';

const writing =
    (work) =>
    (...args) =>
        failingAs('write_failed', () => work(...args));

export default {
    create: writing(async (area) => {
        const { append, finish, discard } = createOwn(area);
        return { append: writing(append), finish: writing(finish), discard: writing(discard) };
    }),

    async open({ name, mime, size, owned, slot, file }) {
        const reader = await failingAs('source_unreadable', () =>
            owned ? readerOfOwn(slot) : readerOfPicked(file),
        );
        const read = (...range) => failingAs('source_unreadable', () => reader(...range));
        return { name, mime, size, read, close() {} };
    },

    rename: async (item, name) => ({ ...item, name }),
    remove: writing(({ owned, slot }) => owned && removeOwn(slot)),
    list: (area) => failingAs('source_unreadable', () => listOwn(area)),
    clear: writing(clearOwn),
    async clearLeftovers() {},

    async freeSpace() {
        const { quota, usage } = await navigator.storage.estimate();
        return Math.max(0, quota - usage);
    },
};
