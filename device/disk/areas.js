/**
 * The app's own files. Each lives alone in a slot, <area>/<slot>/, so that equal names
 * never clash and deleting the slot leaves nothing of it.
 */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { AREAS, checkedSlot } from '../../core/areas.js';
import { CodedError } from '../../core/index.js';
import { coded, quietly } from '../failure';

/** File systems start refusing writes a little before they report no space at all. */
const RESERVE_BYTES = 4 * 1024 * 1024;

/** Records outlive the cache, so that the app can say which files the system has deleted. */
const parentOf = (area) => (area === 'entries' ? Paths.document : Paths.cache);

/** Making a `File` or `Directory` parses a URL, slowly on a phone, so the areas are kept as text. */
const AREA_URIS = new Map(AREAS.map((area) => [area, new Directory(parentOf(area), area).uri]));

const IN_SLOT = /^(.+\/)([\w-]+)\/[^/]+$/;

function areaUri(area) {
    if (!AREA_URIS.has(area)) throw new RangeError(`Unknown area: ${area}`);
    return AREA_URIS.get(area);
}

export const entriesOf = (folder) =>
    folder instanceof Directory && folder.exists ? folder.list() : [];

export const clearArea = (area) => deleteIfPresent(new Directory(areaUri(area)));

export const slotAt = (area, name) => new Directory(areaUri(area) + checkedSlot(name));

/**
 * The names in a folder, or none if it is gone. `Directory.list` would parse a URL for each, and
 * on Android it calls a folder empty when it cannot read it.
 */
const namesIn = async (folder) => (folder.exists ? readDirectoryAsync(folder.uri) : []);

export const slotsIn = (area) => namesIn(new Directory(areaUri(area)));

export async function itemIn(slot) {
    const [name] = await namesIn(slot);
    if (!name) return null;
    const file = fileIn(slot, name);
    // It may have been renamed since it was listed, which does not make it gone.
    if (!file.exists) throw new CodedError('source_unreadable');
    return ownedItem(file, name, null);
}

/** Makes a slot, or takes one that a kill left empty. */
export function newSlot(area, name = randomUUID()) {
    const slot = slotAt(area, name);
    if (entriesOf(slot).length > 0) throw new CodedError('write_failed');
    slot.create({ intermediates: true, idempotent: true });
    return slot;
}

/** The slot of an owned item; null for anything that is not the app's to move or delete. */
export function slotOf(item) {
    const [, area, slot] = (item.owned && IN_SLOT.exec(item.uri)) || [];
    return [...AREA_URIS.values()].includes(area) ? new Directory(area + slot) : null;
}

/**
 * The file `name` in `folder`. `new File(folder, name)` would resolve `..`, and leave brackets in a
 * form that Android rejects.
 */
export function fileIn(folder, name) {
    if (/^\.{0,2}$|\//.test(name)) throw new RangeError('Not a file name');
    return new File(folder.uri + encodeURIComponent(name));
}

/** iOS lists names with their accents decomposed, and takes both spellings for one file. */
const spellingOf = ({ uri }) => decodeURIComponent(uri).normalize();

/** Gives an owned item's file the name `name`, and returns that file. */
export async function moveWithinSlot(item, name) {
    const file = fileIn(slotOf(item), name);
    if (spellingOf(file) === spellingOf(item)) return new File(item.uri);
    await new File(item.uri).move(file);
    return file;
}

/** Moves an owned item by one rename, so a kill leaves at worst an empty slot beside the file. */
export async function moveToSlot(item, area, slotName, name) {
    const [oldSlot, source] = [slotOf(item), new File(item.uri)];
    if (!oldSlot || !source.exists) throw new CodedError('write_failed');
    const slot = newSlot(area, slotName);
    try {
        const target = fileIn(slot, name);
        await source.move(target);
        await quietly(() => oldSlot.delete());
        return ownedItem(target, name, item.mime);
    } catch (error) {
        await quietly(() => new File(item.uri).exists && slot.delete());
        throw error;
    }
}

/**
 * Renames each file to its item's name while `work(uris)` runs. Libraries take the name from the
 * disk, and renaming avoids a copy.
 */
export async function underOwnNames(items, work) {
    const files = [];
    try {
        for (const item of items) files.push(await moveWithinSlot(item, item.name));
        return await work(files.map(({ uri }) => uri));
    } finally {
        for (const [index, file] of files.entries()) {
            const { uri } = items[index];
            // A lock may have deleted it meanwhile.
            if (file.uri !== uri && file.exists) await file.move(new File(uri));
        }
    }
}

export function deleteIfPresent(entry) {
    if (entry?.exists) entry.delete();
}

export function ownedItem(file, name, mime) {
    const { size, uri } = file;
    return { name, mime, size, uri, slot: IN_SLOT.exec(uri)[2], owned: true, needsCopy: false };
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
