/**
 * A worker that writes files in private storage. Only a worker may have a sync access handle,
 * which writes in place and is much faster than a page's writable stream.
 */

/** By path: the `handle`, the `last` call in line, and the `failure` that ended the writing. */
const files = new Map();
const folders = {};

/** Finding a folder takes two round trips, so it is kept until the browser has deleted it. */
async function newEntry(area, slot) {
    const entry = await folders[area]?.getFileHandle(slot, { create: true }).catch(() => null);
    if (entry) return entry;
    const root = await navigator.storage.getDirectory();
    folders[area] = await root.getDirectoryHandle(area, { create: true });
    return folders[area].getFileHandle(slot, { create: true });
}

const calls = {
    async open(file, { path }) {
        // Chromium never answers if the entry is collected meanwhile, so `file` holds on to it.
        file.entry = await newEntry(...path.split('/'));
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

    close({ handle }, { path }) {
        files.delete(path);
        handle?.close();
    },
};

/** A file's calls run in order. Each reply has its first failure, and hands `bytes` back wiped. */
self.onmessage = ({ data: request }) => {
    const { id, call, path, bytes } = request;
    const file = files.get(path) ?? { last: Promise.resolve() };
    files.set(path, file);
    file.last = file.last
        .then(() => calls[call](file, request))
        .catch((error) => (file.failure ??= error))
        .then(() => {
            const buffer = bytes?.fill(0).buffer;
            self.postMessage({ id, failure: file.failure, buffer }, buffer ? [buffer] : []);
        });
};
