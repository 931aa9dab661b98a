/**
 * The app's own files. Each lives alone in a slot, cache/<area>/<random>/, so that equal names
 * never clash and deleting the slot leaves nothing of it.
 */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { AREAS } from '../../core/areas.js';
import { CodedError } from '../../core/index.js';
import { coded } from '../failure';
import { isImage } from './file_types';

/** File systems start refusing writes a little before they report no space at all. */
const RESERVE_BYTES = 4 * 1024 * 1024;

export function areaFolder(area) {
    if (!AREAS.includes(area)) throw new RangeError(`Unknown area: ${area}`);
    return new Directory(Paths.cache, area);
}

export function newSlot(area) {
    const slot = new Directory(areaFolder(area), randomUUID());
    slot.create({ intermediates: true });
    return slot;
}

/** The slot of an owned item; null for anything that is not the app's to move or delete. */
export function slotOf(item) {
    if (!item.owned) return null;
    const slot = new File(item.uri).parentDirectory;
    const area = slot.parentDirectory.uri;
    return AREAS.some((name) => areaFolder(name).uri === area) ? slot : null;
}

/** The library's own joining resolves `..` and leaves brackets in a form that Android rejects. */
export function fileIn(folder, name) {
    if (/^\.{0,2}$|\//.test(name)) throw new RangeError('Not a file name');
    return new File(folder.uri + encodeURIComponent(name));
}

export function deleteIfPresent(entry) {
    if (entry?.exists) entry.delete();
}

export function ownedItem(file, name, mime) {
    const item = { name, mime, size: file.size, uri: file.uri, owned: true, needsCopy: false };
    return isImage(mime) ? { ...item, thumbnail: file.uri } : item;
}

export function unusableItem({ name, mime = null, size = null }, problem) {
    return { name, mime, size, uri: null, owned: false, needsCopy: false, problem };
}

export function lacksRoomFor(bytes) {
    const free = Paths.availableDiskSpace;
    return free !== null && free < (bytes ?? 0) + RESERVE_BYTES;
}

/**
 * The coded error for a failed write of `bytes` to this device. iOS translates or drops the
 * cause, so the disk is asked as well: call this before deleting the partial file.
 */
export function writeFailure(error, code, bytes) {
    if (!(error instanceof CodedError) && lacksRoomFor(bytes)) {
        return new CodedError('disk_full', { cause: error });
    }
    return coded(error, code);
}
