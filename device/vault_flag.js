/** An empty file that says a vault was made, so that a vanished one is not a first launch. */
import { File, Paths } from 'expo-file-system';

import { deleteIfPresent, writeFailure } from './files/areas';
import { failingAs } from './failure';

const marker = () => new File(Paths.document, 'vault_marker');

export default {
    exists: () => failingAs('storage_failed', () => marker().exists),

    async set() {
        try {
            // Unlike `create`, `write` reports a failure on iOS too.
            if (!marker().exists) marker().write('');
        } catch (error) {
            throw writeFailure(error, 'storage_failed');
        }
    },

    remove: () => failingAs('storage_failed', () => deleteIfPresent(marker())),
};
