import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { CodedError } from '../core/index.js';
import { failingAs } from './failure';

const KEY = 'vault';

/** Android stores a larger value without complaint, and can never read it back. */
const ANDROID_MAX_BYTES = 2_000_000;

export default {
    read: () => failingAs('storage_failed', () => AsyncStorage.getItem(KEY)),

    write: (text) =>
        failingAs('storage_failed', async () => {
            if (
                Platform.OS === 'android' &&
                new TextEncoder().encode(text).length > ANDROID_MAX_BYTES
            ) {
                throw new CodedError('storage_failed');
            }
            await AsyncStorage.setItem(KEY, text);
        }),
};
