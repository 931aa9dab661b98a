import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { CodedError } from '../../core/index.js';

export const MEDIA_KINDS = ['photo', 'video'];

/** From Android 11 an app adds to the library without any permission. */
const FREE_SAVING_API = 30;

function levelOf({ granted, status, accessPrivileges }) {
    if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
    return status === 'undetermined' ? 'undetermined' : 'denied';
}

export const allowsReading = (level) => level === 'full' || level === 'limited';

export const readingLevel = async () => levelOf(await getPermissionsAsync(false, MEDIA_KINDS));

/** Android reports a partly refused request as undetermined; the user has answered all the same. */
export async function askToRead() {
    const level = levelOf(await requestPermissionsAsync(false, MEDIA_KINDS));
    return allowsReading(level) ? level : 'denied';
}

/** Makes sure that the app may add to the library. If it must ask, it asks only for adding. */
export async function requireSaving() {
    if (Platform.OS === 'android' && Platform.Version >= FREE_SAVING_API) return;
    if (allowsReading(await readingLevel())) return;
    const { granted } = await requestPermissionsAsync(true, MEDIA_KINDS);
    if (!granted) throw new CodedError('photos_denied');
}
