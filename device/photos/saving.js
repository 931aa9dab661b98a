import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';

import { isPhotoOrVideo, stemOf, typeOf } from '../../core/file_types.js';
import { CodedError, shortenName } from '../../core/index.js';
import { lacksRoomFor, slotOf, underOwnNames, writeFailure } from '../disk/areas';
import { nameFor } from '../disk/file_types';
import { requireSaving } from './access';

/** Android finds no extension, and so no type, in a URI that holds one of these. */
const CONFUSING_CHARACTERS = /[!'*~]/g;

/** Of 255, Android needs 20 for its prefix while it writes, and 9 to tell equal names apart. */
const MAX_NAME_BYTES = 226;

/** Both libraries take the type from the extension, and Android only from a lower-case one. */
function libraryName({ name, mime }) {
    const plain = name.replace(CONFUSING_CHARACTERS, '_');
    const typed = isPhotoOrVideo(typeOf(plain)) ? plain : nameFor(plain, mime);
    const stem = stemOf(typed);
    return shortenName(stem + typed.slice(stem.length).toLowerCase(), MAX_NAME_BYTES);
}

/**
 * Neither system says in a readable way that it refused the format. With access granted and room
 * on the disk, that is the likely cause, and trying again would not help.
 */
const addToLibrary = (uri, size) =>
    Asset.create(uri).catch((error) => {
        throw writeFailure(error, 'photos_refused', size);
    });

export async function saveToLibrary(item) {
    if (!slotOf(item) || !new File(item.uri).exists) throw new CodedError('save_failed');
    await requireSaving();
    // Android keeps the hidden half of a save that ran out of room.
    if (Platform.OS === 'android' && lacksRoomFor(item.size)) throw new CodedError('disk_full');
    try {
        await underOwnNames([{ ...item, name: libraryName(item) }], ([uri]) =>
            addToLibrary(uri, item.size),
        );
    } catch (error) {
        throw writeFailure(error, 'save_failed', item.size);
    }
}
