/** The native half of expo-file-system. The package's own JavaScript runs on top of it. */
import { posix } from 'node:path';
import types from 'mime';

import * as disk from './disk';
import {
    GRANTED_TREE,
    LOCAL_STORAGE,
    readDocument,
    reportedSize,
    savedDocuments,
    saveDocument,
    servedBytes,
} from './documents';
import { copyAssetTo } from './library';
import { answerTo, asyncCall, call, isIos, nativeError, sheet, state } from './state';

const isContent = (uri) => uri.startsWith('content:');
const isDocument = (uri) => isContent(uri) && uri.includes('/document/');

const alreadyExists = () =>
    nativeError('Destination already exists', 'ERR_DESTINATION_ALREADY_EXISTS');

function storedFile(uri) {
    const file = state.files.get(disk.pathOf(uri));
    if (!file) throw nativeError(`No such file: ${uri}`);
    return file;
}

function freeTarget({ uri }) {
    const path = disk.pathOf(uri);
    disk.requireParent(path);
    if (state.files.has(path) || state.folders.has(path)) throw alreadyExists();
    return path;
}

/** Keeps the file's name, refuses that exact name if it is taken, and tells nothing of the copy. */
function copyIntoFolder({ uri, type }) {
    const name = posix.basename(disk.pathOf(uri));
    if (savedDocuments().some((document) => document.name === name)) throw alreadyExists();
    const { bytes } = storedFile(uri);
    call('saveCreate');
    const document = saveDocument(name, type ?? '*/*', bytes.subarray(0, 1));
    call('saveStream');
    document.bytes = state.cloudFolder === 'cuts' ? document.bytes : bytes;
}

class Handle {
    offset = 0;
    isOpen = true;

    constructor(file, mode) {
        Object.assign(this, { file, mode });
        state.openHandles += 1;
    }

    get size() {
        return this.isOpen ? this.file.bytes.length : null;
    }

    readBytes(length) {
        call('read');
        if (!this.isOpen || this.mode !== 'r') throw nativeError('Unable to read from a handle');
        const bytes = this.file.bytes.slice(this.offset, this.offset + length);
        this.offset += bytes.length;
        return bytes;
    }

    writeBytes(bytes) {
        call('write');
        if (!this.isOpen || this.mode === 'r') throw nativeError('Unable to write to a handle');
        disk.appendTo(this.file, bytes);
    }

    close() {
        if (this.isOpen) state.openHandles -= 1;
        this.isOpen = false;
    }
}

class Entry {
    validatePath() {
        state.pathsParsed += 1;
        if (isIos && !this.uri.startsWith('file:')) throw nativeError('wrong type');
    }

    delete() {
        call('delete');
        if (!this.exists) throw nativeError('Unable to delete: it does not exist');
        if (isContent(this.uri)) state.documents.delete(this.uri);
        else disk.deleteTree(disk.pathOf(this.uri));
    }
}

class FileSystemFile extends Entry {
    constructor(uri) {
        super();
        this.uri = uri.replace(/\/$/, '');
    }

    get exists() {
        if (!isContent(this.uri)) return state.files.has(disk.pathOf(this.uri));
        return state.documents.has(this.uri) && !state.documents.get(this.uri).unreadable;
    }

    get size() {
        if (!this.exists) return null;
        if (!isContent(this.uri)) return storedFile(this.uri).bytes.length;
        const document = readDocument(this.uri);
        if (isDocument(this.uri)) return reportedSize(document) ?? 0;
        if (reportedSize(document) === null) state.stalls.push('script');
        return reportedSize(document) ?? document.bytes.length;
    }

    /** A document's provider answers 0 if it does not know, and other providers are not asked. */
    get lastModified() {
        if (!this.exists) return isIos ? null : 0;
        if (!isContent(this.uri)) return storedFile(this.uri).modified;
        return isDocument(this.uri) ? (readDocument(this.uri).modified ?? 0) : null;
    }

    /** Android finds no type in a path with a space or a letter beyond ASCII. */
    get type() {
        if (isContent(this.uri)) return state.documents.get(this.uri)?.mime ?? null;
        const name = posix.basename(disk.pathOf(this.uri));
        return isIos || /^[\w.()%-]+$/.test(name) ? types.getType(posix.extname(name)) : null;
    }

    /** iOS does not report a failure to create. */
    create() {
        call('create');
        const path = freeTarget(this);
        if (disk.freeBytes() > 0) disk.writeFile(path, new Uint8Array());
        else if (!isIos) throw disk.diskFull();
    }

    write(content, { append = false } = {}) {
        const bytes = disk.toBytes(content);
        if (isContent(this.uri)) {
            call('saveWrite');
            const document = readDocument(this.uri);
            if (append && state.cloudFolder === 'refuses')
                throw nativeError('Unsupported mode: wa');
            const kept = append && !state.cloudFolder ? [document.bytes] : [];
            document.bytes = disk.toBytes(Buffer.concat([...kept, bytes]));
            if (document.bytes.length > disk.freeBytes()) throw disk.diskFull();
            return;
        }
        call('write');
        if (disk.freeBytes() === 0) throw disk.diskFull();
        disk.writeFile(disk.pathOf(this.uri), bytes);
    }

    /** Garbage collection soon closes a handle on a document, and other providers have none. */
    open(mode) {
        call('open');
        if (mode && !isContent(this.uri)) return new Handle(storedFile(this.uri), mode);
        if (!mode || !isDocument(this.uri)) throw nativeError('File handle is not supported');
        if (!this.uri.includes(LOCAL_STORAGE)) state.stalls.push('script');
        const handle = new Handle(readDocument(this.uri), mode);
        Promise.resolve().then(() => handle.close());
        return handle;
    }

    /** A failure leaves a partial target, and a streamed document copies as empty. */
    async copy(target) {
        await asyncCall('copy');
        if (isContent(target.uri)) return copyIntoFolder(this);
        const source = isContent(this.uri) ? readDocument(this.uri) : storedFile(this.uri);
        return disk.writeFile(
            freeTarget(target),
            source.streamed ? new Uint8Array() : servedBytes(source),
        );
    }

    async move(target) {
        await asyncCall('move');
        state.files.set(freeTarget(target), storedFile(this.uri));
        state.files.delete(disk.pathOf(this.uri));
        this.uri = target.uri;
    }
}

class FileSystemDirectory extends Entry {
    constructor(uri) {
        super();
        this.uri = uri.replace(/\/?$/, '/');
    }

    get exists() {
        return isContent(this.uri) || state.folders.has(disk.pathOf(this.uri));
    }

    /** Android gives no reason when it cannot make a folder. */
    create({ intermediates = false, idempotent = false } = {}) {
        call('create');
        if (this.exists && idempotent) return;
        if (this.exists || disk.freeBytes() === 0) throw nativeError('Could not be created');
        if (!intermediates) disk.requireParent(disk.pathOf(this.uri));
        disk.makeFolder(disk.pathOf(this.uri));
    }

    createFile(name, mime) {
        call('saveCreate');
        return { uri: saveDocument(name, mime ?? 'text/plain', '').uri };
    }

    listAsRecords() {
        if (isContent(this.uri))
            return savedDocuments().map(({ uri }) => ({ isDirectory: false, uri }));
        if (!this.exists) throw nativeError('No such directory');
        return disk.childrenOf(disk.pathOf(this.uri)).map((path) => ({
            isDirectory: state.folders.has(path),
            uri: disk.systemUriOf(path),
        }));
    }
}

export const fileSystem = {
    FileSystemFile,
    FileSystemDirectory,
    cacheDirectory: `${disk.uriOf(disk.CACHE)}/`,
    documentDirectory: `${disk.uriOf(disk.DOCUMENTS)}/`,

    get availableDiskSpace() {
        return disk.freeBytes();
    },

    async pickDirectoryAsync() {
        state.prompts.push({ kind: 'folder' });
        await sheet('folder');
        if (answerTo('folder', 'grant') === 'grant') return { uri: `${GRANTED_TREE}/` };
        throw nativeError('The file picker was cancelled by the user', 'ERR_PICKER_CANCELLED');
    },
};

export const legacyFileSystem = {
    async copyAsync({ from, to }) {
        await asyncCall('copy');
        if (from.startsWith('ph://')) return copyAssetTo(from, disk.pathOf(to));
        if (!isIos) state.stalls.push('queue');
        const source = isContent(from) ? readDocument(from) : storedFile(from);
        return disk.writeFile(disk.pathOf(to), servedBytes(source));
    },

    /** Unlike `Directory.list` on Android, this reports a failure. iOS decomposes accents. */
    async readDirectoryAsync(uri) {
        await asyncCall('list');
        if (!state.folders.has(disk.pathOf(uri))) throw nativeError('Could not be read');
        const names = disk.childrenOf(disk.pathOf(uri)).map((path) => posix.basename(path));
        return isIos ? names.map((name) => name.normalize('NFD')) : names;
    },

    async getFreeDiskStorageAsync() {
        await asyncCall('freeSpace');
        return disk.freeBytes();
    },
};
