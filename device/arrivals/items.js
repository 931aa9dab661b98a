/** Turns what another app sent into owned items and texts. Nothing here throws. */
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { getResolvedSharedPayloadsAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { unusableItem, writeFailure } from '../files/areas';
import { copyChecked } from '../files/copies';
import { quietly } from '../failure';
import { extensionOf, typeOf } from '../../core/file_types.js';
import { nameFor } from '../files/file_types';
import { adoptCopy, incomingItem, isInAppleInbox, pathInAppleHome } from './handover';

const UNNAMED = 'file';
const FILE_URI = /^(content|file):\/\/.+$/;

const AUTHORITY = /^content:\/\/([^/?#]+)/;

export const isFileUri = (text) => FILE_URI.test(text);

/** Stands for a share whose file the library dropped: on Android, a lone text/plain one. */
export const droppedItem = () =>
    unusableItem({ name: `${UNNAMED}.txt`, mime: 'text/plain' }, 'not_handed_over');

/**
 * Whether a URI names something outside the app. Anything else would let the sender have the
 * app read its own vault or plaintext. Android apps share only through content providers.
 */
function isForeign(uri) {
    try {
        if (Platform.OS === 'ios') return uri.startsWith('file:') && pathInAppleHome(uri) === null;
        // A user number may come before the provider, as in 0@name.
        const provider = decodeURIComponent(AUTHORITY.exec(uri)[1]).split('@').pop();
        const own = `${Constants.expoConfig.android.package}.`;
        return !provider.toLowerCase().startsWith(own.toLowerCase());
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

async function copyIn(uri, sentType) {
    if (!isForeign(uri)) return unusableItem(await describe(uri, sentType), 'source_unreadable');
    const described = await describe(uri, sentType ?? (await quietly(() => new File(uri).type)));
    return incomingItem(described, (target) => copyChecked(uri, target));
}

/** The item for an "open in" URL. */
export async function openedItem(url) {
    const handedOver = Platform.OS === 'ios' && (await quietly(() => isInAppleInbox(url)));
    return handedOver ? adoptCopy(url, await describe(url)) : copyIn(url);
}

/** Android calls a text/* file "text" too, with its URI as the value. */
function isText({ shareType, mimeType, value }) {
    if (shareType === 'url') return true;
    if (Platform.OS === 'ios') return shareType === 'text';
    return mimeType === 'text/plain' && !isFileUri(value);
}

/** The resolver deletes a copy that failed and reports nothing, so the disk is asked why. */
async function resolvedItem({ contentUri, originalName, contentMimeType, contentSize }) {
    const described = { name: originalName, mime: contentMimeType, size: contentSize };
    if (await quietly(() => new File(contentUri).exists)) return adoptCopy(contentUri, described);
    return unusableItem(described, writeFailure(null, 'source_unreadable', contentSize).code);
}

/**
 * Only the library's resolver learns the files' names. It works on the latest share, fails as a
 * whole for one bad file, and fetches a shared web address; without it, each file is copied alone.
 */
async function androidItems(files, isLatest) {
    const resolvable = isLatest && files.length > 0 && files.every(({ value }) => isForeign(value));
    const resolved = (resolvable && (await quietly(getResolvedSharedPayloadsAsync))) || [];
    const items = [];
    for (const [index, { value, mimeType }] of files.entries()) {
        const copy = resolved[index];
        const copied = copy?.value === value && copy.contentUri;
        items.push(await (copied ? resolvedItem(copy) : copyIn(value, mimeType)));
    }
    return items;
}

/** The app's own share extension has already copied each file. */
const appleItems = (files) =>
    Promise.all(
        files.map(async ({ value, mimeType }) => adoptCopy(value, await describe(value, mimeType))),
    );

/** The items and texts of one share; `isLatest` if the library still holds that share. */
export async function sharedContent(payloads, isLatest) {
    const files = payloads.filter((payload) => !isText(payload));
    return {
        items: await (Platform.OS === 'ios' ? appleItems(files) : androidItems(files, isLatest)),
        texts: payloads.filter(isText).map(({ value }) => value),
    };
}
