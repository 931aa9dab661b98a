/**
 * An empty file that records that a vault was made, so that a lost vault is not taken for a first
 * launch.
 */
import { File, Paths } from 'expo-file-system';

import { deleteIfPresent, writeFailure } from './disk/areas';
import { failingAs } from './failure';

const flagFile = () => new File(Paths.document, 'vault_marker');

export default {
    exists: () => failingAs('storage_failed', () => flagFile().exists),

    async set() {
        try {
            // Unlike `create`, `write` reports a failure on iOS too.
            if (!flagFile().exists) flagFile().write('');
        } catch (error) {
            throw writeFailure(error, 'storage_failed');
        }
    },

    remove: () => failingAs('storage_failed', () => deleteIfPresent(flagFile())),
};
