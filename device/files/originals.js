/** The user's own files, which can change between being picked and being read. */
import { File, FileMode } from 'expo-file-system';

import { CodedError } from '../../core/index.js';
import { copyWhole, providedFile } from '../disk/copies';

/** Android's own document providers, which open a file without fetching it. */
const ON_DEVICE =
    /^content:\/\/com\.android\.(externalstorage|providers\.(downloads|media))\.documents\//;

/**
 * Throws if the file has been modified since it was picked. Returns whether that could be checked:
 * a provider that keeps no time answers 0 or null.
 */
function requireSameTime({ modified }, file) {
    const now = modified && file?.lastModified;
    if (now && now !== modified) throw new CodedError('source_changed');
    return Boolean(now);
}

/**
 * Throws if an original that is read in place, and now has `size` bytes, has changed since the
 * pick.
 */
export function requireUnchanged(item, file, size) {
    requireSameTime(item, file);
    if (size !== (item.size ?? size)) throw new CodedError('source_changed');
}

/** Copies a provider's document. A picker that does not know a size gives none, or 0. */
export async function copyOriginal(item, target) {
    const unedited = requireSameTime(item, providedFile(item.uri));
    const streamed = await copyWhole(item.uri, target);
    if (item.size && target.size !== item.size) {
        throw new CodedError(unedited || streamed ? 'source_unreadable' : 'source_changed');
    }
}

/**
 * Some bytes of a document on the device, or null. Garbage collection soon closes a handle on a
 * document, so it serves for one read only.
 */
export function peekedBytes({ uri }, length, offset) {
    if (!ON_DEVICE.test(uri)) return null;
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
        if (offset) handle.offset = offset;
        const bytes = handle.readBytes(length);
        // A stream reads as empty.
        return bytes.length > 0 ? bytes : null;
    } finally {
        handle.close();
    }
}
