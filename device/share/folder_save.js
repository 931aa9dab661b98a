/** Saving into a folder that the user grants on Android. */
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CodedError, shortenName } from '../../core/index.js';
import { displayName } from '../arrivals/providers';
import { fileIn, underOwnNames } from '../disk/areas';
import { createPause } from '../../core/slices.js';
import { failingAs, quietly } from '../failure';
import { BINARY_TYPE, extensionOf, stemOf } from '../../core/file_types.js';

/** The most that is held in memory to be saved in one write. */
const ONE_WRITE_BYTES = 24 * 1024 * 1024;

/** A write blocks the JavaScript thread, so a larger file is appended in blocks of this size. */
const BLOCK_BYTES = 4 * 1024 * 1024;

/** A file system's 255 bytes, less the longest number that Android adds, " (32)". */
const NUMBERED_NAME_BYTES = 250;
const MAX_CLASHES = 32;

const inFolder = (work) => failingAs('folder_refused', work);

/** A provider keeps a name's extension only when it is given Android's own type for it. */
function androidType(name) {
    const extension = extensionOf(name);
    return (extension && fileIn(Paths.cache, `file.${extension}`).type) || BINARY_TYPE;
}

/** The provider numbers a name that is taken, and fails if that makes it too long. */
function createDocument(folder, name) {
    try {
        return folder.createFile(name, androidType(name));
    } catch (error) {
        const shorter = shortenName(name, NUMBERED_NAME_BYTES);
        if (shorter === name) throw error;
        return createDocument(folder, shorter);
    }
}

/**
 * Garbage collection can close a handle on a document, so each block opens the target anew. A cloud
 * folder may refuse to append, or start again from nothing.
 */
async function fill(target, handle, { signal, pause }) {
    const { size } = handle;
    for (let written = 0; written < size;) {
        if (signal?.aborted) throw new CodedError('cancelled');
        const block = handle.readBytes(size <= ONE_WRITE_BYTES ? size : BLOCK_BYTES);
        if (block.length === 0) throw new CodedError('save_failed');
        await inFolder(() => target.write(block, { append: written > 0 }));
        written += block.length;
        await pause();
    }
    if (target.size !== size) throw new CodedError('folder_refused');
}

async function writeInBlocks(item, folder, pacing) {
    const handle = new File(item.uri).open(FileMode.ReadOnly);
    try {
        const target = await inFolder(() => createDocument(folder, item.name));
        if (target.size > 0) throw new CodedError('folder_refused');
        try {
            await fill(target, handle, pacing);
        } catch (error) {
            await quietly(() => target.delete());
            throw error;
        }
    } finally {
        handle.close();
    }
}

function numbered(name, count) {
    if (count === 0) return name;
    const short = shortenName(name, NUMBERED_NAME_BYTES);
    const stem = stemOf(short);
    return `${stem} (${count})${short.slice(stem.length)}`;
}

/** Finds the document that `File.copy` made, which it does not report: a new one called `name`. */
async function newDocument(folder, oldUris, name) {
    for (const entry of folder.list()) {
        if (!oldUris.has(entry.uri) && (await displayName(entry.uri)) === name) return entry;
    }
    return null;
}

/** Resolves to the delivery: a copy that the folder has renamed cannot be found and checked. */
async function copyAsOneStream(item, folder, clashes = 0) {
    const name = numbered(item.name, clashes);
    const oldUris = new Set(folder.list().map(({ uri }) => uri));
    const findCopy = () => quietly(() => newDocument(folder, oldUris, name));
    try {
        await underOwnNames([{ ...item, name }], ([uri]) => new File(uri).copy(folder));
        const copy = await findCopy();
        if (copy && copy.size !== item.size) throw new CodedError('folder_refused');
        return copy ? 'sent' : 'unconfirmed';
    } catch (error) {
        const isClash = error.code === 'ERR_DESTINATION_ALREADY_EXISTS';
        if (isClash && clashes < MAX_CLASHES) return copyAsOneStream(item, folder, clashes + 1);
        if (!isClash) await quietly(async () => (await findCopy())?.delete());
        throw error;
    }
}

/**
 * Saves an item and resolves to its delivery. One stream is only the fallback, because it cannot be
 * stopped and must list the whole folder.
 */
async function saveOne(item, folder, pacing) {
    try {
        await writeInBlocks(item, folder, pacing);
        return 'sent';
    } catch (error) {
        if (error.code !== 'folder_refused' || item.size <= ONE_WRITE_BYTES) throw error;
        if (pacing.signal?.aborted) throw new CodedError('cancelled');
        return inFolder(() => copyAsOneStream(item, folder));
    }
}

async function chooseFolder() {
    try {
        return await Directory.pickDirectoryAsync();
    } catch (error) {
        if (error.code === 'ERR_PICKER_CANCELLED') return null;
        throw error;
    }
}

/** One failed item does not stop the others; the first failure is thrown at the end. */
export async function saveToFolder(items, onSaved, signal) {
    const folder = await chooseFolder();
    if (!folder) return;
    const failures = [];
    const pacing = { signal, pause: createPause() };
    for (const item of items) {
        if (signal?.aborted) break;
        await saveOne(item, folder, pacing).then(
            (delivery) => onSaved(item, delivery),
            (error) => error.code !== 'cancelled' && failures.push(error),
        );
    }
    if (failures.length > 0) throw failures[0];
}
