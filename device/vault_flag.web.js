import { inFolder, unlessMissing } from './browser/private_storage';
import { failingAs } from './failure';

const NAME = 'vault_exists';

const inMarker = (task) => failingAs('storage_failed', () => inFolder('marker', task));

export default {
    exists: () =>
        inMarker(async (place) => Boolean(await place.getFileHandle(NAME).catch(unlessMissing))),

    async set() {
        // Without this a browser that runs low on space may drop the vault.
        navigator.storage.persist?.();
        await inMarker((place) => place.getFileHandle(NAME, { create: true }));
    },

    remove: () => inMarker((place) => place.removeEntry(NAME).catch(unlessMissing)),
};
