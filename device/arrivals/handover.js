/** The folders where pickers and other apps leave copies for the app, and their sweeping. */
import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteIfPresent, entriesOf, ownedItem, unusableItem } from '../files/areas';
import { fillSlot, requireReadable, requireSize } from '../files/copies';
import { attemptAll, quietly } from '../failure';
import { withKey } from '../files/sameness';

/** The last is the disk cache of Android's Image, which is meant for network pictures only. */
const LIBRARY_CACHES = ['DocumentPicker', 'expo-sharing', 'image_cache'];
const APPLE_INBOX = /^Documents\/Inbox\/[^/]/;

let underWay = 0;

const appleHome = () => Paths.document.parentDirectory;

/**
 * The path of a file URI below the app's iOS container, or null if it lies elsewhere. The
 * container is found by its unique name, since the path to it has several spellings.
 */
export function pathInAppleHome(uri) {
    const parts = decodeURIComponent(new URL(uri).pathname).split('/');
    const home = parts.indexOf(appleHome().name);
    return home < 0 ? null : parts.slice(home + 1).join('/');
}

export function isInAppleInbox(uri) {
    const path = pathInAppleHome(uri);
    return path !== null && APPLE_INBOX.test(path) && !path.split('/').includes('..');
}

/** Has `fill(target)` write an item in 'incoming'. A failure becomes the item's `problem`. */
export async function incomingItem(described, fill) {
    try {
        const file = await fillSlot('incoming', described, fill);
        return await withKey(ownedItem(file, described.name, described.mime));
    } catch (error) {
        return unusableItem(described, error.code);
    }
}

/** Moves a copy that was made for the app into 'incoming'. Never for an original. */
export const adoptCopy = (uri, described) =>
    incomingItem(described, async (target) => {
        const copy = new File(uri);
        requireReadable(copy);
        requireSize(copy, described.size);
        await copy.move(target);
    });

/** What other apps have opened in this one on iOS. It is taken in, and never swept. */
export const appleInbox = () => entriesOf(new Directory(Paths.document, 'Inbox'));

const applePickerCopies = () =>
    entriesOf(new Directory(appleHome(), 'tmp'))
        .filter(({ name }) => name.endsWith('-Inbox'))
        .flatMap(entriesOf);

/**
 * Deletes what nobody is waiting for. While a handover is under way it does nothing, and the
 * end of that handover sweeps instead. One stubborn file does not keep the others.
 */
export function sweepHandovers() {
    if (underWay > 0) return;
    const deleteAll = (entries) => attemptAll(entries.map((entry) => () => deleteIfPresent(entry)));
    attemptAll([
        () => deleteAll(LIBRARY_CACHES.map((name) => new Directory(Paths.cache, name))),
        () => Platform.OS === 'ios' && deleteAll(applePickerCopies()),
        // This also empties the share extension's folder.
        () => getSharedPayloads().length === 0 && clearSharedPayloads(),
    ]);
}

/** Runs a pick or an intake, safe from sweeps, and sweeps after it. */
export async function duringHandover(work) {
    underWay += 1;
    try {
        return await work();
    } finally {
        underWay -= 1;
        await quietly(sweepHandovers);
    }
}
