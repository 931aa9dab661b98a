/** Share sheets going out, and shares and "open in" coming in. */
import { posix } from 'node:path';

import * as disk from './disk';
import { BINARY, copyToInbox, readDocument, reportedSize, saveDocument } from './documents';
import {
    answerTo,
    asyncCall,
    emit,
    isIos,
    listen,
    nativeError,
    nextId,
    setAppState,
    SHARE_LINK,
    sheet,
    state,
} from './state';

const WEB_ADDRESS = /^https?:\/\/\S+$/;

const CANCELS = ['cancel', 'cancel activity', 'cancel in Telegram', 'cancel in Signal'];

/** The answers for which iOS reports success, and the activity that it names. */
const APPLE_SUCCESSES = {
    done: 'com.apple.UIKit.activity.Mail',
    confirmed: 'com.apple.UIKit.activity.Mail',
    Messages: 'com.apple.UIKit.activity.Message',
    AirDrop: 'com.apple.UIKit.activity.AirDrop',
    Files: 'com.apple.DocumentManagerUICore.SaveToFiles',
    Copy: 'com.apple.UIKit.activity.CopyToPasteboard',
    Print: 'com.apple.UIKit.activity.Print',
    Telegram: 'ph.telegra.Telegraph.Share',
    'cancel in Telegram': 'ph.telegra.Telegraph.Share',
};

function filesAt(uris) {
    return uris.map(disk.pathOf).map((path) => {
        if (!disk.isBelow(path, disk.CACHE)) throw nativeError('Failed to find configured root');
        return { name: posix.basename(path), bytes: state.files.get(path).bytes };
    });
}

/** Returns the user's answer. */
async function shareSheet(content) {
    state.prompts.push({ kind: 'share' });
    await sheet('share');
    const answer = answerTo('share', 'done');
    if (!CANCELS.includes(answer)) state.shared.push(content);
    return answer;
}

async function exportPicker(files) {
    state.prompts.push({ kind: 'folder' });
    await sheet('folder');
    if (answerTo('folder', 'grant') !== 'grant') throw nativeError('CANCELLED', 'CANCELLED');
    files.forEach(({ name, bytes }) => saveDocument(name, undefined, bytes));
    return { success: true, message: 'com.apple.DocumentsApp' };
}

export const multiShare = {
    /** On Android most receivers set no result, which reads as a cancel. */
    async open({ urls, message, title, saveToFiles, failOnCancel = true }) {
        if (saveToFiles && isIos) return exportPicker(filesAt(urls));
        const content = urls ? { files: filesAt(urls) } : { text: message };
        const answer = await shareSheet({ ...content, title });
        if (isIos && answer === 'cancel in Signal') throw nativeError('activityError', 'error');
        const activity = isIos ? APPLE_SUCCESSES[answer] : answer === 'confirmed' && 'OK';
        if (activity) return { success: true, message: activity };
        if (failOnCancel) throw new Error('User did not share');
        return { success: false, dismissedAction: true };
    },
};

export const textShare = {
    sharedAction: 'sharedAction',
    dismissedAction: 'dismissedAction',

    /** iOS never answers once an activity, such as Print, has been chosen and then cancelled. */
    async share({ message }, { dialogTitle } = {}) {
        const answer = await shareSheet({ text: message, title: dialogTitle });
        if (isIos && answer === 'cancel activity') await new Promise(() => {});
        return { action: answer !== 'cancel' || !isIos ? 'sharedAction' : 'dismissedAction' };
    },
};

function shareTypeOf(mime) {
    const [family] = mime.split('/');
    const named = ['image', 'video', 'audio', ...(isIos ? [] : ['text'])];
    return named.includes(family) ? family : 'file';
}

/** iOS's extension copies each file before the app hears of it. */
function filePayload({ name, bytes, mime, uri, unreadable }) {
    if (isIos && unreadable) return { value: '', shareType: 'file', mimeType: BINARY };
    const path = `${disk.SHARE_STORE}/${nextId()}/${name}`;
    if (isIos) disk.placeFile(path, bytes);
    const value = isIos ? disk.systemUriOf(path) : uri;
    return { value, shareType: shareTypeOf(mime), mimeType: mime, isFile: true };
}

/** Android's resolver: one refused query fails all, and a failed copy is not reported. */
function resolvePayload({ isFile, ...payload }) {
    if (payload.shareType === 'url') state.requests.push(payload.value);
    if (!isFile) return { ...payload, contentUri: null };
    const document = payload.value.startsWith('file:')
        ? { name: posix.basename(payload.value), ...state.files.get(disk.pathOf(payload.value)) }
        : readDocument(payload.value);
    const folder = `${disk.SHARE_STORE}/${nextId()}`;
    const originalName = document.name.replace(/[/\\]/g, '_');
    try {
        disk.makeFolder(folder);
        state.stalls.push('queue');
        disk.writeFile(`${folder}/${originalName}`, document.bytes);
    } catch {
        disk.deleteTree(folder);
    }
    return {
        ...payload,
        contentUri: disk.uriOf(`${folder}/${originalName}`).replace('file://', 'file:'),
        contentMimeType: payload.mimeType,
        contentSize: reportedSize(document),
        originalName,
    };
}

export const sharing = {
    async shareAsync(uri, { mimeType, dialogTitle } = {}) {
        const files = filesAt([uri]).map((file) => ({ ...file, mime: mimeType }));
        await shareSheet({ files, title: dialogTitle });
    },

    getSharedPayloads: () => state.payloads.map(({ isFile, ...payload }) => payload),

    async getResolvedSharedPayloadsAsync() {
        const { payloads } = state;
        await asyncCall('resolve');
        return payloads.map(resolvePayload);
    },

    clearSharedPayloads() {
        state.payloads = [];
        disk.deleteTree(disk.SHARE_STORE);
    },
};

export const linking = {
    addEventListener: (type, listener) => listen(type, listener),
    getInitialURL: async () => state.launchUrl,
    getLinkingURL: () => state.linkingUrl,
    clearInitialURL: () => (state.linkingUrl = null),
    openSettings: async () => state.prompts.push({ kind: 'settings' }),
};

/** Before anything listens, the link is the one that launches the app. */
function deliver(url) {
    if (state.listeners.url.size === 0) state.launchUrl = url;
    if (isIos || url !== SHARE_LINK) state.linkingUrl = url;
    emit('url', { url });
    setAppState('active');
}

/**
 * The main activity retypes a lone text file, so that the library takes it in place of its
 * caption. A share that names no file and no plain text leaves the library with nothing.
 */
export function sendShare({ documents = [], text }) {
    state.payloads = documents.map(filePayload);
    if (text !== undefined && (isIos || documents.length === 0)) {
        const shareType = WEB_ADDRESS.test(text) ? 'url' : 'text';
        state.payloads.push({ value: text, shareType, mimeType: 'text/plain' });
    }
    deliver(SHARE_LINK);
}

/** iOS copies all the files before it announces the first. */
export function openIn(...targets) {
    const urlOf = (target) => (isIos ? copyToInbox('Documents/Inbox', target) : target.uri);
    targets.map((target) => (typeof target === 'string' ? target : urlOf(target))).forEach(deliver);
}
