/**
 * A worker that writes files in private storage. Only a worker may have a sync access handle,
 * which writes in place and is much faster than a page's writable stream.
 */
const handles = new Map();

const calls = {
    async open({ slot, place }) {
        const file = await place.getFileHandle(slot, { create: true });
        handles.set(slot, await file.createSyncAccessHandle());
    },

    async write({ slot, bytes, cipher, secret }) {
        const stored = secret ? await crypto.subtle.encrypt(cipher, secret, bytes) : bytes;
        if (handles.get(slot).write(stored) < stored.byteLength) {
            throw new DOMException('A write was cut short', 'QuotaExceededError');
        }
    },

    close({ slot }) {
        handles.get(slot)?.close();
        handles.delete(slot);
    },
};

/** The reply hands `bytes` back, so that the page can fill the same memory again. */
self.onmessage = async ({ data: { id, call, ...request } }) => {
    const { bytes } = request;
    try {
        await calls[call](request);
        self.postMessage({ id, bytes }, bytes ? [bytes.buffer] : []);
    } catch (error) {
        self.postMessage({ id, error });
    }
};
