/**
 * What Android's providers say of a file. expo-sharing's resolver would tell all of it, but copies
 * each file on the one thread that the fingerprint prompt and the pickers need too.
 */
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { getResolvedSharedPayloadsAsync } from 'expo-sharing';

import { deleteIfPresent } from '../disk/areas';
import { quietly } from '../failure';

const AUTHORITY = /^content:\/\/([^/?#]+)/;

/** Whether a URI is served by another app. */
export function isForeignProvider(uri) {
    // A user number may come before the provider, as in 0@name.
    const provider = decodeURIComponent(AUTHORITY.exec(uri)[1]).split('@').pop();
    const own = `${Constants.expoConfig.android.package}.`;
    return !provider.toLowerCase().startsWith(own.toLowerCase());
}

/**
 * A file's name, as its provider shows it. expo-media-library asks any provider for this, on an I/O
 * thread and with no permission.
 */
export const displayName = (uri) => quietly(() => new Asset(uri).getFilename());

/**
 * The sizes of the latest share's files, by URI. `File.size` would read a whole stream whose
 * provider states no size, so expo-sharing's resolver is asked. To keep it from copying the files,
 * an empty file is put where it would make its folder.
 */
export async function statedSizes() {
    const obstacle = new File(Paths.cache, 'expo-sharing');
    try {
        obstacle.create();
        const resolved = await getResolvedSharedPayloadsAsync();
        return new Map(resolved.map(({ value, contentSize }) => [value, contentSize]));
    } finally {
        deleteIfPresent(obstacle);
    }
}
