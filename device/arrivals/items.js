/** Turns what another app sent into owned items and texts. Nothing here throws. */
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteIfPresent, unusableItem } from '../disk/areas';
import { copyWhole, providedFile, requireSize } from '../disk/copies';
import { quietly } from '../failure';
import { extensionOf, typeOf } from '../../core/file_types.js';
import { nameFor } from '../disk/file_types';
import { withLocationWarning } from '../photos/location';
import { adoptCopy, appleInbox, incomingItem, pathInAppleHome } from '../disk/handover';
import { displayName, isForeignProvider, statedSizes } from './providers';

const UNNAMED = 'file';
const FILE_URI = /^(content|file):\/\/.+$/;

export const isFileUri = (text) => FILE_URI.test(text);

/** An unusable item that reports a share which expo-sharing could not read. */
export const droppedItem = () => unusableItem({ name: UNNAMED }, 'not_handed_over');

/**
 * Whether a URI names something outside the app. Anything else would let the sender have the
 * app read its own vault or plaintext. Android apps share only through content providers.
 */
function isForeign(uri) {
    try {
        if (Platform.OS === 'ios') return uri.startsWith('file:') && pathInAppleHome(uri) === null;
        return isForeignProvider(uri);
    } catch {
        return false;
    }
}

/** The name that a URI suggests, with its type's extension if it has none. */
async function describe(uri, mime) {
    const last = (await quietly(() => Paths.basename(uri))) || UNNAMED;
    const name = uri.startsWith('content:') ? last.split(':').pop() || UNNAMED : last;
    if (extensionOf(name) || !uri.startsWith('content:')) {
        return { name, mime: mime ?? typeOf(name) };
    }
    return { name: nameFor(name, mime), mime: mime ?? null };
}

/** If the provider states no size, this reads its stream once more, and holds up the screen. */
const providedSize = (uri) => quietly(() => providedFile(uri)?.size);

/**
 * Copies a file that lies outside the app into an item. A stream can end early with no error, so
 * its copy is checked against `sizeOf(uri)`, where that is known.
 */
export async function copiedItem(uri, sentType, sizeOf = providedSize) {
    if (!isForeign(uri)) return unusableItem(await describe(uri, sentType), 'source_unreadable');
    const described = await describe(uri, sentType ?? (await quietly(() => new File(uri).type)));
    const name = (Platform.OS === 'android' && (await displayName(uri))) || described.name;
    const item = await incomingItem({ ...described, name }, async (target) => {
        if (await copyWhole(uri, target)) requireSize(target, await sizeOf(uri));
    });
    return withLocationWarning(item, uri);
}

/** Empties iOS's inbox into items. */
export async function inboxItems() {
    const items = [];
    for (const entry of (await quietly(appleInbox)) ?? []) {
        items.push(await adoptCopy(entry.uri, await describe(entry.uri)));
        await quietly(() => deleteIfPresent(entry));
    }
    return items;
}

/**
 * Tells a shared text from a file. On Android a text/* file is "text" too, with its URI as the
 * value.
 */
function isText({ shareType, mimeType, value }) {
    if (shareType === 'url') return true;
    if (Platform.OS === 'ios') return shareType === 'text';
    return mimeType === 'text/plain' && !isFileUri(value);
}

/** The app's own share extension has copied each file, and left an empty value where it failed. */
const appleItem = async (uri, mime) =>
    uri ? adoptCopy(uri, await describe(uri, mime)) : droppedItem();

/**
 * The items and texts of one share. `isLatest()` tells whether expo-sharing still holds that share.
 */
export async function sharedContent(payloads, isLatest) {
    let sizes;
    async function sizeOf(uri) {
        // The resolver works on the latest share, and would fetch a web address if that is one.
        if (!sizes && isLatest()) sizes = quietly(statedSizes);
        return (await sizes)?.get(uri);
    }

    const itemFor = Platform.OS === 'ios' ? appleItem : copiedItem;
    const items = [];
    for (const { value, mimeType } of payloads.filter((payload) => !isText(payload))) {
        items.push(await itemFor(value, mimeType, sizeOf));
    }
    return { items, texts: payloads.filter(isText).map(({ value }) => value) };
}
