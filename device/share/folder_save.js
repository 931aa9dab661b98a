/** Saving into a folder that the user grants on Android. */
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CodedError, shortenName } from '../../core/index.js';
import { fileIn } from '../files/areas';
import { createPause } from '../../core/slices.js';
import { failingAs, quietly } from '../failure';
import { BINARY_TYPE, extensionOf } from '../../core/file_types.js';

/** The most that is held in memory to be written as one stream. */
const ONE_STREAM_BYTES = 24 * 1024 * 1024;

/** A write blocks the JavaScript thread, so a larger file is appended in blocks of this size. */
const BLOCK_BYTES = 4 * 1024 * 1024;

/** A file system's 255 bytes, less the longest number that Android adds, " (32)". */
const NUMBERED_NAME_BYTES = 250;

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
 * Garbage collection can close a handle on a document, so each piece opens the target anew. A cloud
 * folder may refuse to append, or start again from nothing.
 */
async function fill(target, handle, { signal, pause }) {
    const { size } = handle;
    for (let written = 0; written < size;) {
        if (signal?.aborted) throw new CodedError('cancelled');
        const piece = handle.readBytes(size <= ONE_STREAM_BYTES ? size : BLOCK_BYTES);
        if (piece.length === 0) throw new CodedError('save_failed');
        await inFolder(() => target.write(piece, { append: written > 0 }));
        written += piece.length;
        await pause();
    }
    if (target.size !== size) throw new CodedError('folder_refused');
}

/**
 * `File.copy` is not used: it cannot be stopped, lists the whole folder for each file, and never
 * says which document it made, so deleting a partial one would take a guess.
 */
async function saveOne(item, folder, pacing) {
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
            () => onSaved(item, 'sent'),
            (error) => error.code !== 'cancelled' && failures.push(error),
        );
    }
    if (failures.length > 0) throw failures[0];
}
