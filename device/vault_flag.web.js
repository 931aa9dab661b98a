import * as storage from './browser/private_storage';
import { failingAs } from './failure';

const MARKER = { area: 'marker', slot: 'vault_exists' };

export default {
    exists: async () =>
        (await failingAs('storage_failed', () => storage.sizeAt(MARKER))) !== undefined,

    async set() {
        // Without this a browser that runs low on space may drop the vault.
        navigator.storage.persist?.();
        await failingAs('storage_failed', () => storage.create(MARKER).close());
    },

    remove: () => failingAs('storage_failed', () => storage.remove(MARKER)),
};
