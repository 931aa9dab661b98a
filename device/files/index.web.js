import { sourceOf } from '../browser/file_source';
import * as own from '../browser/own_files';
import { slotsIn } from '../browser/private_storage';
import { failingAs } from '../failure';

const failing =
    (code, work) =>
    (...args) =>
        failingAs(code, () => work(...args));
const reading = (work) => failing('source_unreadable', work);
const writing = (work) => failing('write_failed', work);

export default {
    create: writing(async (area, slot) => {
        const { append, finish, discard } = await own.createOwn(area, slot);
        return { append: writing(append), finish: writing(finish), discard: writing(discard) };
    }),

    open: reading(async ({ name, mime, size, owned, area, slot, file }) => {
        const { read, close } = await (owned ? own.sourceOfOwn({ area, slot }) : sourceOf(file));
        return { name, mime, size, read: reading(read), close };
    }),

    // Only Safari has no ImageDecoder to ask, and it decodes both HEIC and AVIF.
    canDecode: async (format) =>
        globalThis.ImageDecoder?.isTypeSupported(`image/${format}`) ?? true,

    rename: async (item, name) => ({ ...item, name }),
    remove: writing((item) => item.owned && own.removeOwn(item)),
    removeSlot: writing((area, slot) => own.removeOwn({ area, slot })),
    move: writing((item, area, slot, name) => own.moveOwn(item, { area, slot }, name)),
    slots: reading(slotsIn),
    find: reading((area, slot) => own.findOwn({ area, slot })),
    clear: writing(own.clearOwn),
    async clearLeftovers() {},

    async freeSpace() {
        const { quota, usage } = await navigator.storage.estimate();
        return Math.max(0, quota - usage);
    },
};
