/** A library asset's stored bytes, in and out, with no transcoding. */
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';

import { CodedError } from '../../core/index.js';
import { fileIn, lacksRoomFor, slotOf, unusableItem, writeFailure } from '../files/areas';
import { requireReadable } from '../files/copies';
import { coded, failingAs, quietly } from '../failure';
import { extensionOf, stemOf, typeOf } from '../../core/file_types.js';
import { isMedia, nameFor } from '../files/file_types';
import { allowsReading, readingLevel, requireSaving } from './access';

/** Android finds no extension, and so no type, in a URI that holds one of these. */
const CONFUSING_CHARACTERS = /[!'*~]/g;

/** At four bytes each, this many and an extension fit any file system. */
const RENAMED_STEM_CHARACTERS = 60;

const LARGEST_VIDEO_BYTES = 2 ** 32;

export const isAppleAsset = (uri) => uri.startsWith('ph://');

/** Every other call on an iOS asset would download it. */
async function requireOnDevice(id) {
    if (await new Asset(id).getIsInCloud()) throw new CodedError('in_cloud');
}

/** A video has no size before it is copied: its URI is the untrimmed one, perhaps from iCloud. */
async function appleSource(id, type) {
    await requireOnDevice(id);
    const measure = async () => new File(await new Asset(id).getUri()).size;
    const size = type === 'photo' ? await quietly(measure) : null;
    return { uri: id, size: size ?? null, needsCopy: true };
}

/** The path is the user's original. Where it is closed to the app, the provider still serves it. */
async function androidSource(id) {
    const original = new File(await new Asset(id).getUri());
    if (original.exists) return { uri: original.uri, size: original.size, needsCopy: false };
    const provided = new File(id);
    requireReadable(provided);
    return { uri: id, size: provided.size, needsCopy: true };
}

export async function assetItem({ id, name, type, thumbnail }) {
    const described = { name, mime: typeOf(name), thumbnail };
    try {
        const source = await (isAppleAsset(id) ? appleSource(id, type) : androidSource(id));
        return { ...described, ...source, owned: false };
    } catch (error) {
        return { ...unusableItem(described, coded(error, 'source_unreadable').code), thumbnail };
    }
}

/** Copies an iOS asset as the user sees it: the edited version, if there is one. */
export async function copyAppleAsset({ uri, size }, target) {
    await failingAs('source_unreadable', async () => {
        // Without permission the copy would never settle.
        if (!allowsReading(await readingLevel())) throw new CodedError('source_unreadable');
        await requireOnDevice(uri);
    });
    try {
        await copyAsync({ from: uri, to: target.uri });
    } catch (error) {
        // The asset is on the device and the library drops the cause: blame the disk if it can be.
        throw writeFailure(error, 'source_unreadable', size ?? LARGEST_VIDEO_BYTES);
    }
    if (!target.size) throw new CodedError('source_unreadable');
}

/** Both libraries take the type from the extension, and Android only from a lower-case one. */
function libraryName({ name, mime }) {
    const typed = isMedia(typeOf(name));
    const stem = (typed ? stemOf(name) : name).replace(CONFUSING_CHARACTERS, '_');
    if (typed) return `${stem}.${extensionOf(name)}`;
    return nameFor([...stem].slice(0, RENAMED_STEM_CHARACTERS).join(''), mime);
}

/** Lends an owned file another name for the length of `work`, which spares a second copy. */
async function underName(item, name, work) {
    const file = new File(item.uri);
    if (file.name === name) return work(file.uri);
    const renamed = fileIn(slotOf(item), name);
    await file.move(renamed);
    try {
        return await work(renamed.uri);
    } finally {
        // A lock may have deleted it meanwhile.
        if (renamed.exists) await renamed.move(new File(item.uri));
    }
}

export async function saveToLibrary(item) {
    if (!slotOf(item) || !new File(item.uri).exists) throw new CodedError('save_failed');
    await requireSaving();
    // Android keeps the hidden half of a save that ran out of room.
    if (Platform.OS === 'android' && lacksRoomFor(item.size)) throw new CodedError('disk_full');
    try {
        await underName(item, libraryName(item), (uri) => Asset.create(uri));
    } catch (error) {
        throw writeFailure(error, 'save_failed', item.size);
    }
}
