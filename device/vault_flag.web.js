import { folder, unlessMissing } from './browser/private_storage';
import { failingAs } from './failure';

const NAME = 'vault_exists';

const inFolder = (task) => failingAs('storage_failed', async () => task(await folder('marker')));

export default {
    exists: () =>
        inFolder(async (place) => Boolean(await place.getFileHandle(NAME).catch(unlessMissing))),

    async set() {
        // Without this a browser that runs low on space may drop the vault.
        navigator.storage.persist?.();
        await inFolder((place) => place.getFileHandle(NAME, { create: true }));
    },

    remove: () => inFolder((place) => place.removeEntry(NAME).catch(unlessMissing)),
};
