import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform, Share } from 'react-native';
import MultiShare from 'react-native-share';

import { CodedError } from '../core/index.js';
import { failingAs } from './failure';
import { BINARY_TYPE } from './file_types';
import { saveToFolder } from './folder_save';

const ANDROID_LINGER_MS = 60_000;

const onAndroid = Platform.OS === 'android';

/** Given a missing file, the system's sheets share nothing or crash. */
function urisOf(items, code) {
    if (!items.every(({ uri }) => new File(uri).exists)) throw new CodedError(code);
    return items.map(({ uri }) => uri);
}

/** Where an iPad's popover points. The other two libraries centre it themselves. */
function centre() {
    const { width, height } = Dimensions.get('window');
    return { x: width / 2, y: height / 2, width: 1, height: 1 };
}

async function shareFiles(items, title) {
    const urls = urisOf(items, 'share_failed');
    if (urls.length === 1) {
        const mimeType = items[0].mime ?? BINARY_TYPE;
        await shareAsync(urls[0], { mimeType, dialogTitle: title, anchor: centre() });
        return true;
    }
    const { success } = await MultiShare.open({ urls, title, failOnCancel: false });
    // Android also reports a cancel when the chosen app took the files and set no result.
    return success || onAndroid;
}

/** The system's export picker, which asks the user before it replaces a file. */
async function exportToFiles(items, onSaved) {
    try {
        await MultiShare.open({ urls: urisOf(items, 'save_failed'), saveToFiles: true });
    } catch (error) {
        if (error.code === 'CANCELLED') return;
        throw error;
    }
    for (const item of items) await onSaved(item);
}

export default {
    files: (items, { title } = {}) => failingAs('share_failed', () => shareFiles(items, title)),

    text: (message, { title } = {}) =>
        failingAs('share_failed', async () => {
            const { action } = await Share.share({ message }, { dialogTitle: title });
            return action !== Share.dismissedAction;
        }),

    saveToFiles: (items, onSaved) =>
        failingAs('save_failed', () => (onAndroid ? saveToFolder : exportToFiles)(items, onSaved)),

    /** Android's chooser closes before the chosen app has read the files. */
    lingerMs: onAndroid ? ANDROID_LINGER_MS : 0,
};
