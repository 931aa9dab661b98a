/**
 * A handover is a pick or an intake in which the system or a library makes copies for the app. This
 * file moves those copies into the app's own area, and deletes any that are left behind.
 */
import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { runAll } from '../../core/run_all.js';
import { deleteIfPresent, entriesOf, ownedItem, unusableItem } from './areas';
import { fillSlot, requireReadable, requireSize } from './copies';
import { quietly } from '../failure';
import { withKey } from './sameness';

/** Folders that libraries fill in the cache. React Native's Image uses image_cache on Android. */
const LIBRARY_CACHES = ['DocumentPicker', 'expo-sharing', 'image_cache'];
const APPLE_INBOX = /^Documents\/Inbox\/[^/]/;

let handoversUnderWay = 0;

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

/**
 * Moves a copy that was made for the app into 'incoming'. It must not be given a user's original.
 */
export const adoptCopy = (uri, described) =>
    incomingItem(described, async (target) => {
        const copy = new File(uri);
        requireReadable(copy);
        requireSize(copy, described.size);
        await copy.move(target);
    });

/** The files that "Open in" has left for the app on iOS. A sweep must not delete them. */
export const appleInbox = () => entriesOf(new Directory(Paths.document, 'Inbox'));

const applePickerCopies = () =>
    entriesOf(new Directory(appleHome(), 'tmp'))
        .filter(({ name }) => name.endsWith('-Inbox'))
        .flatMap(entriesOf);

/**
 * Deletes the copies that libraries and pickers have left. During a handover it does nothing, since
 * the handover needs its copies and sweeps when it ends.
 */
export function sweepHandovers() {
    if (handoversUnderWay > 0) return;
    const deleteAll = (entries) => runAll(entries.map((entry) => () => deleteIfPresent(entry)));
    runAll([
        () => deleteAll(LIBRARY_CACHES.map((name) => new Directory(Paths.cache, name))),
        () => Platform.OS === 'ios' && deleteAll(applePickerCopies()),
        // Clearing the payloads also deletes the files that iOS's share extension copied.
        () => getSharedPayloads().length === 0 && clearSharedPayloads(),
    ]);
}

/** Runs a pick or an intake, safe from sweeps, and sweeps after it. */
export async function duringHandover(work) {
    handoversUnderWay += 1;
    try {
        return await work();
    } finally {
        handoversUnderWay -= 1;
        await quietly(sweepHandovers);
    }
}
