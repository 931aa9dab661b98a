/**
 * From Android 10, an app that lacks one permission is given photos and videos with their GPS tags
 * zeroed. That permission comes with the library's, but files from elsewhere need it too.
 */
import { PermissionsAndroid, Platform } from 'react-native';

import { isPhotoOrVideo, typeOf } from '../../core/file_types.js';
import { quietly } from '../failure';
import { readingLevel } from './access';

const FIRST_ZEROING_API = 29;

/** What comes from Android's own photo picker has lost its location, whatever the permission. */
const FROM_PHOTO_PICKER = /^content:\/\/(\d+@)?media\/picker/;

let hasAsked = false;

const permission = () => PermissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION;

const isAtRisk = ({ name, mime }) =>
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_ZEROING_API &&
    isPhotoOrVideo(typeOf(name, mime));

/**
 * Asks for the permission if `items` need it, at most once a launch. Android words it as access to
 * photos, so someone who has already answered that question is not asked again.
 */
export async function askForLocation(items) {
    if (hasAsked || !items.some(isAtRisk)) return;
    hasAsked = true;
    if ((await quietly(readingLevel)) !== 'undetermined') return;
    await quietly(() => PermissionsAndroid.request(permission()));
}

/** `item`, with `mayLackLocation` if Android may zero its GPS tags when it is read from `uri`. */
export async function withLocationWarning(item, uri) {
    if (!isAtRisk(item)) return item;
    const isAllowed = await quietly(() => PermissionsAndroid.check(permission()));
    return isAllowed && !FROM_PHOTO_PICKER.test(uri) ? item : { ...item, mayLackLocation: true };
}
