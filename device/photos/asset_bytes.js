/** A library asset as items, and its stored bytes with no transcoding. */
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Asset } from 'expo-media-library';

import { typeOf } from '../../core/file_types.js';
import { CodedError } from '../../core/index.js';
import { coded, failingAs, quietly } from '../failure';
import { unusableItem, writeFailure } from '../disk/areas';
import { requireReadable } from '../disk/copies';
import { allowsReading, readingLevel } from './access';
import { extractMotion, isLive, motionOf, MOTION_SECONDS, sweepMotion } from './live_photos';

const LARGEST_VIDEO_BYTES = 2 ** 32;

// iOS tells a video's size only once it is copied. Until then the progress bar goes by its length.
const TYPICAL_BYTES_A_SECOND = 2_000_000;

export const isAppleAsset = (uri) => uri.startsWith('ph://');

const unmeasured = (seconds) => ({
    size: null,
    guessedSize: Math.round(seconds * TYPICAL_BYTES_A_SECOND),
});

/** Throws for an asset that is only in iCloud, since every way to read it would download it. */
async function requireOnDevice(asset) {
    if (await asset.getIsInCloud()) throw new CodedError('in_cloud');
}

/** A video's size stays unknown: its URI gives the untrimmed video, and may download it. */
async function appleItems({ id, type, seconds }, described) {
    const asset = new Asset(id);
    await requireOnDevice(asset);
    const item = { ...described, uri: id, needsCopy: true };
    if (type === 'video') return [{ ...item, ...unmeasured(seconds) }];

    const size = await quietly(async () => new File(await asset.getUri()).size);
    const still = { ...item, size: size ?? null };
    if (!(await isLive(asset))) return [still];
    return [still, { ...motionOf(still), ...unmeasured(MOTION_SECONDS) }];
}

/**
 * An Android asset is read in place, by its path. If the app may not open that, it is copied from
 * its provider.
 */
async function androidItems({ id }, described) {
    const original = new File(await new Asset(id).getUri());
    if (original.exists) {
        const { uri, size, lastModified: modified } = original;
        return [{ ...described, uri, size, modified, needsCopy: false }];
    }
    const provided = new File(id);
    requireReadable(provided);
    return [{ ...described, uri: id, size: provided.size, needsCopy: true }];
}

/** One item, or two for a Live Photo. An asset that cannot be had is an item with a `problem`. */
export async function assetItems(asset) {
    const { id, name, thumbnail } = asset;
    const described = { key: id, name, mime: typeOf(name), thumbnail, owned: false };
    try {
        return await (isAppleAsset(id) ? appleItems : androidItems)(asset, described);
    } catch (error) {
        const { code } = coded(error, 'source_unreadable');
        return [{ ...unusableItem(described, code), ...described }];
    }
}

/** Copies an iOS asset as the user sees it: the edited version, if there is one. */
export async function copyAppleAsset({ uri, size, guessedSize, motion }, target) {
    await failingAs('source_unreadable', async () => {
        // Without permission the copy would never settle.
        if (!allowsReading(await readingLevel())) throw new CodedError('source_unreadable');
        await requireOnDevice(new Asset(uri));
    });
    try {
        await (motion ? extractMotion(uri, target) : copyAsync({ from: uri, to: target.uri }));
    } catch (error) {
        // The library hides the cause. The asset is on the device, so a disk with too little room
        // is reported as full.
        const bytes = motion ? guessedSize : (size ?? LARGEST_VIDEO_BYTES);
        const failure = writeFailure(error, 'source_unreadable', bytes);
        if (motion) await quietly(sweepMotion);
        throw failure;
    }
    if (!target.size) throw new CodedError('source_unreadable');
}
