/** The short video, with sound, that iOS keeps beside a Live Photo's still. */
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, MediaSubtype } from 'expo-media-library';
import { Platform } from 'react-native';

import { stemOf } from '../../core/file_types.js';
import { CodedError } from '../../core/index.js';
import { deleteIfPresent } from '../disk/areas';

export const MOTION_SECONDS = 3;

/** What the library calls the video that it writes into tmp. */
const EXTRACTED_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.(mov|mp4)$/i;

export const isLive = async (asset) =>
    (await asset.getMediaSubtypes()).includes(MediaSubtype.LIVE_PHOTO);

/** The item for the video of `still`, named as Photos names it on export. */
export const motionOf = (still) => ({
    ...still,
    key: `${still.key}#motion`,
    name: `${stemOf(still.name)}.MOV`,
    mime: 'video/quicktime',
    motion: true,
});

/** Deletes the videos that an extraction left when it failed, or when the app ended during it. */
export function sweepMotion() {
    if (Platform.OS !== 'ios') return;
    const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
    if (!temporary.exists) return;
    temporary
        .list()
        .filter(({ name }) => EXTRACTED_NAME.test(name))
        .forEach(deleteIfPresent);
}

/**
 * Writes a Live Photo's video to `target`. Check first that it is not only in iCloud, or this
 * downloads it. The library's older call can forbid that, but crashes when Photos answers twice.
 */
export async function extractMotion(id, target) {
    const uri = await new Asset(id).getLivePhotoVideoUri();
    if (!uri) throw new CodedError('source_unreadable');
    await new File(uri).move(target);
}
