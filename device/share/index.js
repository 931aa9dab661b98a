import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import MultiShare from 'react-native-share';

import { CodedError } from '../../core/index.js';
import { failingAs } from '../failure';
import { BINARY_TYPE } from '../../core/file_types.js';
import { underOwnNames } from '../disk/areas';
import { saveToFolder } from './folder_save';
import lifecycle from '../lifecycle';

const ANDROID_LINGER_MS = 60_000;

/** Apple's own activities report success only if something went. Telegram's does after a cancel. */
const TRUTHFUL_ACTIVITIES = [
    'com.apple.UIKit.activity.Mail',
    'com.apple.UIKit.activity.Message',
    'com.apple.UIKit.activity.AirDrop',
    'com.apple.DocumentManagerUICore.SaveToFiles',
];

/** A text is sent by pasting it, but a file on the clipboard, such as a backup, is kept nowhere. */
const COPY_ACTIVITY = 'com.apple.UIKit.activity.CopyToPasteboard';

const onAndroid = Platform.OS === 'android';

/** Given a missing file, the system's sheets share nothing or crash. */
function requireFiles(items, code) {
    if (!items.every(({ uri }) => new File(uri).exists)) throw new CodedError(code);
}

/** Settles with `sheet`, or when the user comes back to the app, whichever is first. */
function untilBack(sheet) {
    let stopWatching;
    const back = new Promise((resolve) => {
        // The sheet's answer arrives together with the return; the timer lets the answer come first.
        stopWatching = lifecycle.subscribe((state) => state === 'active' && setTimeout(resolve));
    });
    return Promise.race([sheet(), back]).finally(stopWatching);
}

/** React Native's own sheet never answers if the user chooses Print, say, and then cancels it. */
async function appleSheet(content, believedActivities) {
    try {
        const answer = await MultiShare.open({ ...content, failOnCancel: false });
        if (!answer.success) return 'unsent';
        return believedActivities.includes(answer.message) ? 'sent' : 'unconfirmed';
    } catch (error) {
        // Signal ends so after a cancel, and after a failure that it has shown itself.
        if (error.message === 'activityError') return 'unsent';
        throw error;
    }
}

/**
 * On Android the app never learns which app was chosen, and most apps answer just as a closed sheet
 * does, so only an OK is certain. Some answers make react-native-share wait for ever.
 */
async function shareFiles(items, title) {
    requireFiles(items, 'share_failed');
    const urls = items.map(({ uri }) => uri);
    if (!onAndroid) return appleSheet({ urls, title }, TRUTHFUL_ACTIVITIES);
    const answer = await untilBack(() =>
        urls.length === 1
            ? shareAsync(urls[0], { mimeType: items[0].mime ?? BINARY_TYPE, dialogTitle: title })
            : MultiShare.open({ urls, title, failOnCancel: false }),
    );
    return answer?.success ? 'sent' : 'unconfirmed';
}

async function shareText(message, title) {
    if (!onAndroid) return appleSheet({ message, title }, [...TRUTHFUL_ACTIVITIES, COPY_ACTIVITY]);
    await Share.share({ message }, { dialogTitle: title });
    return 'unconfirmed';
}

/** The system's export picker, which asks the user before it replaces a file. */
async function exportToFiles(items, onSaved) {
    try {
        requireFiles(items, 'save_failed');
        await underOwnNames(items, (urls) => MultiShare.open({ urls, saveToFiles: true }));
    } catch (error) {
        if (error.code === 'CANCELLED') return;
        throw error;
    }
    for (const item of items) await onSaved(item, 'sent');
}

export default {
    files: (items, { title } = {}) => failingAs('share_failed', () => shareFiles(items, title)),

    text: (message, { title } = {}) => failingAs('share_failed', () => shareText(message, title)),

    saveToFiles: (items, onSaved, signal) =>
        failingAs('save_failed', async () => {
            if (signal?.aborted) return;
            await (onAndroid ? saveToFolder : exportToFiles)(items, onSaved, signal);
        }),

    hasSheetFor: () => true,
    opensSheetToSave: true,

    /** Android grants a folder, but neither Downloads itself nor the top of the storage. */
    asksForFolder: onAndroid,

    /** Android's chooser closes before the chosen app has read the files. */
    lingerMs: onAndroid ? ANDROID_LINGER_MS : 0,
};
