/**
 * Keeps the vault in IndexedDB, which confirms that a write is on the disk. localStorage may take a
 * minute to write.
 */
import { openDB } from 'idb';

import { failingAs, quietly } from './failure';

const STORE = 'documents';
const KEY = 'vault';

async function inStore(mode, request) {
    const database = await openDB('vault', 1, { upgrade: (made) => made.createObjectStore(STORE) });
    try {
        const { store, done } = database.transaction(STORE, mode, { durability: 'strict' });
        const [result] = await Promise.all([request(store), done]);
        return result;
    } finally {
        database.close();
    }
}

/** Release 1.0.0 kept the vault in localStorage. That copy goes only once a newer one is safe. */
async function change(request) {
    await inStore('readwrite', request);
    localStorage.removeItem(KEY);
}

const write = (text) => change((store) => store.put(text, KEY));

async function read() {
    const text = await inStore('readonly', (store) => store.get(KEY));
    if (text !== undefined) {
        localStorage.removeItem(KEY);
        return text;
    }
    const old = localStorage.getItem(KEY);
    if (old !== null) await quietly(() => write(old));
    return old;
}

export default {
    read: () => failingAs('storage_failed', read),
    write: (text) => failingAs('storage_failed', () => write(text)),
    remove: () => failingAs('storage_failed', () => change((store) => store.delete(KEY))),
};
