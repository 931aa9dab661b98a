/** The user's documents: Android's content providers, the picker and the folder saved into. */
import { posix } from 'node:path';
import types from 'mime';

import { HOME, placeFile, requireShortName, systemUriOf, toBytes } from './disk';
import {
    answerTo,
    APP_ID,
    isIos,
    maySeeLocation,
    nativeError,
    nextId,
    sheet,
    state,
} from './state';

export const BINARY = 'application/octet-stream';
export const LOCAL_STORAGE = 'com.android.externalstorage.documents';
export const GRANTED_TREE = `content://${LOCAL_STORAGE}/tree/primary%3ASaved`;

export function addDocument({ name, bytes = '', mime, streamed = false, local, ...rest }) {
    const authority = local ? LOCAL_STORAGE : 'com.example.documents';
    const document = {
        name,
        bytes: toBytes(bytes),
        mime: mime ?? types.getType(posix.extname(name)) ?? BINARY,
        uri: `content://${authority}/document/${nextId()}`,
        streamed,
        modified: nextId(),
        ...rest,
    };
    state.documents.set(document.uri, document);
    return document;
}

/** The user, or another app, changes a document or a library asset's original. */
export function edit({ uri, path }, bytes) {
    const stored = state.files.get(path) ?? state.documents.get(uri);
    stored.bytes = toBytes(bytes);
    stored.modified &&= nextId();
}

export const reportedSize = (document) => {
    if (document.reportedSize !== undefined) return document.reportedSize;
    return document.streamed ? null : document.bytes.length;
};

export function readDocument(uri) {
    const document = state.documents.get(uri);
    if (!document || document.unreadable) throw nativeError(`No content provider: ${uri}`);
    return document;
}

/** Without the permission, and always from its photo picker, Android zeroes the GPS tags. */
export function servedBytes({ bytes, gps, uri }) {
    const isAllowed = maySeeLocation() && !uri?.startsWith('content://media/picker');
    if (!gps || state.androidApi < 29 || isAllowed) return bytes;
    const start = Buffer.from(bytes).indexOf(gps);
    return bytes.slice().fill(0, start, start + gps.length);
}

export const savedDocuments = () => [...state.documents.values()].filter(({ saved }) => saved);

/** As Android's provider: it numbers a clash, and keeps the extension only if the type agrees. */
export function saveDocument(name, mime, bytes) {
    const extension = posix.extname(name);
    const agrees = mime === undefined || mime === (types.getType(extension) ?? BINARY);
    const stem = agrees ? posix.basename(name, extension) : name;
    const added = types.getExtension(mime) && mime !== BINARY ? `.${types.getExtension(mime)}` : '';
    const ending = agrees ? extension : added;
    const taken = new Set(savedDocuments().map((document) => document.name.toLowerCase()));
    let free = stem + ending;
    for (let count = 1; taken.has(free.toLowerCase()); count++)
        free = `${stem} (${count})${ending}`;
    if (!isIos) requireShortName(free);
    const uri = `${GRANTED_TREE}/document/${encodeURIComponent(`primary:Saved/${free}`)}`;
    return addDocument({ name: free, mime, bytes, uri, saved: true });
}

/** Copies a document into an iOS inbox, under a name that is free there. */
export function copyToInbox(inbox, { name, bytes, unreadable }) {
    const wanted = `${HOME}/${inbox}/${name}`;
    const apart = `${HOME}/${inbox}/${nextId()}${inbox.startsWith('tmp') ? '/' : '-'}${name}`;
    const path = state.files.has(wanted) ? apart : wanted;
    if (!unreadable) placeFile(path, bytes);
    return systemUriOf(path);
}

export const documentPicker = {
    async getDocumentAsync({ multiple = false, copyToCacheDirectory = true } = {}) {
        if (copyToCacheDirectory) throw nativeError('This copy would freeze or fill the phone');
        if (state.picking) throw nativeError('Different document picking in progress');
        state.picking = true;
        const chosen = answerTo('pick', []).slice(0, multiple ? undefined : 1);
        // iOS has made its copies before the picker closes.
        const assets = chosen.map((document) => ({
            uri: isIos ? copyToInbox(`tmp/${APP_ID}-Inbox`, document) : document.uri,
            name: document.name,
            mimeType: document.mime,
            size: isIos ? document.bytes.length : reportedSize(document),
            lastModified: document.modified ?? Date.now(),
        }));
        await sheet('pick').finally(() => (state.picking = false));
        return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
    },
};
