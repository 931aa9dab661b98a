/**
 * The worker that handles the files in private storage. Only a worker may have a sync access
 * handle, which writes fastest, and a page freezes while thousands of handles are collected.
 */

/** By path: the `handle`, the `last` call in line, and the `failure` that ended the writing. */
const files = new Map();
const folders = {};

/**
 * Runs `task` on an area's folder. Finding one takes two round trips, so it is looked for again
 * only if something is missing: the browser may have deleted it.
 */
async function inFolder(area, task) {
    try {
        if (folders[area]) return await task(folders[area]);
    } catch (error) {
        if (error.name !== 'NotFoundError') throw error;
    }
    const root = await navigator.storage.getDirectory();
    folders[area] = await root.getDirectoryHandle(area, { create: true });
    return task(folders[area]);
}

const entryAt = ({ area, slot }, options) =>
    inFolder(area, (folder) => folder.getFileHandle(slot, options));

const singleCalls = {
    slots: ({ area }) => inFolder(area, (folder) => Array.fromAsync(folder.keys())),
    file: async (place) => (await entryAt(place)).getFile(),
    size: async (place) => (await singleCalls.file(place)).size,
    remove: ({ area, slot }) => inFolder(area, (folder) => folder.removeEntry(slot)),
    move: ({ to, ...from }) =>
        inFolder(to.area, async (folder) => (await entryAt(from)).move(folder, to.slot)),
};

const writingCalls = {
    async open(file, place) {
        // Chromium never answers if the entry is collected meanwhile, so `file` holds on to it.
        file.entry = await entryAt(place, { create: true });
        file.handle = await file.entry.createSyncAccessHandle();
    },

    async write({ handle, failure }, { bytes, cipher, secret }) {
        if (failure) return;
        const stored = secret ? await crypto.subtle.encrypt(cipher, secret, bytes) : bytes;
        if (handle.write(stored) < stored.byteLength) {
            throw new DOMException('A write was cut short', 'QuotaExceededError');
        }
        // Freed at once, its memory serves the next block.
        if (secret) stored.transfer(0);
    },

    close({ handle, path }) {
        files.delete(path);
        handle?.close();
    },
};

/** A file is written in order. Each reply has its first failure, and hands `bytes` back wiped. */
self.onmessage = ({ data: request }) => {
    const { id, call, area, slot, bytes } = request;
    if (call in singleCalls) {
        return singleCalls[call](request).then(
            (answer) => self.postMessage({ id, answer }),
            (failure) => self.postMessage({ id, failure }),
        );
    }
    const path = `${area}/${slot}`;
    const file = files.get(path) ?? { path, last: Promise.resolve() };
    files.set(path, file);
    file.last = file.last
        .then(() => writingCalls[call](file, request))
        .catch((error) => (file.failure ??= error))
        .then(() => {
            const buffer = bytes?.fill(0).buffer;
            self.postMessage({ id, failure: file.failure, buffer }, buffer ? [buffer] : []);
        });
};
