/** The phone's one volume, in memory. */
import { posix } from 'node:path';

import { APP_ID, isIos, nativeError, nextId, state } from './state';

export const HOME = isIos
    ? '/var/mobile/Containers/Data/Application/5D1B0C0E-APP'
    : `/data/user/0/${APP_ID}`;
export const CACHE = `${HOME}/${isIos ? 'Library/Caches' : 'cache'}`;
export const DOCUMENTS = `${HOME}/${isIos ? 'Documents' : 'files'}`;
export const APP_GROUP = '/var/mobile/Containers/Shared/AppGroup/77A0F3B2-GROUP';
export const SHARE_STORE = `${isIos ? `${APP_GROUP}/Library/Caches` : CACHE}/expo-sharing`;

export const toBytes = (content) => new Uint8Array(Buffer.from(content));

export const isBelow = (path, folder) => path.startsWith(`${folder}/`);

/** Both systems decode after resolving, so an encoded slash is a separator. */
export function pathOf(uri) {
    if (!uri.startsWith('file:')) throw nativeError(`URI scheme is not "file": ${uri}`);
    if (!isIos && /[[\]| ]/.test(uri)) throw nativeError(`Illegal character in path: ${uri}`);
    const path = posix.normalize(decodeURIComponent(uri.replace(/^file:\/*/, '/')));
    // To iOS, a name is the same whether its accents are composed or not.
    return (isIos ? path.normalize() : path).replace(/^\/private(?=\/var)/, '').replace(/\/$/, '');
}

export const uriOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** iOS hands out paths under /private, the other spelling of /var. */
export const systemUriOf = (path) => uriOf(isIos ? `/private${path}` : path);

export function freeBytes() {
    const used = [...state.files]
        .filter(([path]) => isBelow(path, HOME) || isBelow(path, APP_GROUP))
        .reduce((total, [, file]) => total + file.bytes.length, 0);
    return Math.max(0, state.capacity - used);
}

/** iOS words its errors in the user's language, with no number to match. */
export const diskFull = () =>
    nativeError(isIos ? 'Der Datenträger ist voll.' : 'write failed: ENOSPC (No space left)');

export function makeFolder(path) {
    if (state.files.has(posix.dirname(path))) throw nativeError('Not a directory');
    for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) {
        state.folders.add(folder);
    }
}

export function requireShortName(name) {
    if (Buffer.byteLength(name) > 255) throw nativeError('File name too long');
}

export function requireParent(path) {
    if (!state.folders.has(posix.dirname(path))) throw nativeError('No such file or directory');
    requireShortName(posix.basename(path));
}

/** Puts a file in place for the system or the user, whatever the free space. */
export function placeFile(path, bytes) {
    makeFolder(posix.dirname(path));
    state.files.set(path, { bytes, modified: nextId() });
}

/** Writes what fits, then fails, as a real disk does. */
export function appendTo(file, bytes) {
    const fitting = bytes.subarray(0, freeBytes());
    file.bytes = toBytes(Buffer.concat([file.bytes, fitting]));
    if (fitting.length < bytes.length) throw diskFull();
}

export function writeFile(path, bytes) {
    requireParent(path);
    state.files.set(path, { bytes: new Uint8Array() });
    appendTo(state.files.get(path), bytes);
}

export function deleteTree(path) {
    for (const entries of [state.files, state.folders]) {
        for (const key of [...entries.keys()]) {
            if (key === path || isBelow(key, path)) entries.delete(key);
        }
    }
}

export const childrenOf = (path) =>
    [...state.folders, ...state.files.keys()].filter((child) => posix.dirname(child) === path);

export function formatDisk() {
    [CACHE, DOCUMENTS, ...(isIos ? [`${HOME}/tmp`, APP_GROUP] : [])].forEach(makeFolder);
}
