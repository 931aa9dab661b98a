/**
 * The app's own files. Each lives alone in a slot, cache/<area>/<random>/, so that equal names
 * never clash and deleting the slot leaves nothing of it.
 */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { AREAS } from '../../core/areas.js';
import { CodedError } from '../../core/index.js';
import { runAll } from '../../core/run_all.js';
import { coded } from '../failure';

/** File systems start refusing writes a little before they report no space at all. */
const RESERVE_BYTES = 4 * 1024 * 1024;

/** Making a `File` or `Directory` parses a URL, slowly on a phone, so the areas are kept as text. */
const AREA_URIS = new Map(AREAS.map((area) => [area, new Directory(Paths.cache, area).uri]));

const IN_SLOT = /^(.+\/)([\w-]+)\/[^/]+$/;

function areaUri(area) {
    if (!AREA_URIS.has(area)) throw new RangeError(`Unknown area: ${area}`);
    return AREA_URIS.get(area);
}

export const entriesOf = (folder) =>
    folder instanceof Directory && folder.exists ? folder.list() : [];

/**
 * The files in an area, as items. Each URI is rebuilt, because iOS lists /var as /private/var and
 * `slotOf` would not know it.
 */
export function listArea(area) {
    return entriesOf(new Directory(areaUri(area))).flatMap((slot) => {
        const [entry] = entriesOf(slot);
        if (!(entry instanceof File)) return [];
        const file = new File(`${areaUri(area)}${slot.name}/${encodeURIComponent(entry.name)}`);
        return ownedItem(file, entry.name, null);
    });
}

/** Deletes an area's slots but `keptSlots`, and goes on past one that cannot be deleted. */
export function clearArea(area, keptSlots) {
    const folder = new Directory(areaUri(area));
    if (keptSlots.length === 0) return deleteIfPresent(folder);
    const kept = new Set(keptSlots);
    const unwanted = entriesOf(folder).filter(({ name }) => !kept.has(name));
    return runAll(unwanted.map((slot) => () => slot.delete()));
}

export function newSlot(area) {
    const slot = new Directory(areaUri(area) + randomUUID());
    slot.create({ intermediates: true });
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

/** Gives an owned item's file the name `name`, and returns that file. */
export async function moveWithinSlot(item, name) {
    const file = fileIn(slotOf(item), name);
    if (file.uri !== item.uri) await new File(item.uri).move(file);
    return file;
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
