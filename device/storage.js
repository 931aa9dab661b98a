import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { CodedError } from '../core/index.js';
import { failingAs } from './failure';

const KEY = 'vault';

/** Android stores a larger value without complaint, and can never read it back. */
const ANDROID_MAX_BYTES = 2_000_000;

/**
 * On iOS, AsyncStorage gives a value of this length a file of its own, which it replaces in one
 * step. Shorter values share one file, and a kill while a value moves between the two loses it. So
 * the vault is padded with spaces, which JSON ignores.
 */
const IOS_OWN_FILE_LENGTH = 1025;

let lastReadFailed = false;

async function read() {
    const failedBefore = lastReadFailed;
    lastReadFailed = true;
    const text = await AsyncStorage.getItem(KEY);
    // After failing to read a value, iOS reports it as absent until the app is restarted.
    if (text === null && failedBefore && Platform.OS === 'ios') {
        throw new CodedError('storage_needs_restart');
    }
    lastReadFailed = false;
    return text?.trimEnd() ?? null;
}

export default {
    read: () => failingAs('storage_failed', read),

    write: (text) =>
        failingAs('storage_failed', async () => {
            if (
                Platform.OS === 'android' &&
                new TextEncoder().encode(text).length > ANDROID_MAX_BYTES
            ) {
                throw new CodedError('storage_failed');
            }
            await AsyncStorage.setItem(KEY, text.padEnd(IOS_OWN_FILE_LENGTH));
        }),

    remove: () => failingAs('storage_failed', () => AsyncStorage.removeItem(KEY)),
};
