/** Saving into a folder that the user grants on Android. */
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CodedError } from '../../core/index.js';
import { fileIn } from '../files/areas';
import { quietly } from '../failure';
import { BINARY_TYPE, extensionOf } from '../../core/file_types.js';

const PIECE_BYTES = 4 * 1024 * 1024;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/** A provider keeps a name's extension only when it is given Android's own type for it. */
function androidType(name) {
    const extension = extensionOf(name);
    return (extension && fileIn(Paths.cache, `file.${extension}`).type) || BINARY_TYPE;
}

/** Each piece opens the target anew: garbage collection can close a handle on a document. */
async function fill(target, handle, signal) {
    const { size } = handle;
    for (let written = 0; written < size;) {
        if (signal?.aborted) throw new CodedError('cancelled');
        const piece = handle.readBytes(PIECE_BYTES);
        if (piece.length === 0) break;
        target.write(piece, { append: written > 0 });
        written += piece.length;
        await nextTurn();
    }
    if (target.size !== size) throw new CodedError('save_failed');
}

/**
 * The provider makes the document, numbering its name on a clash. `File.copy` is not used because
 * it never says which document it made, and deleting a partial one would take a guess.
 */
async function saveOne(item, folder, signal) {
    const handle = new File(item.uri).open(FileMode.ReadOnly);
    try {
        const target = folder.createFile(item.name, androidType(item.name));
        if (target.size > 0) throw new CodedError('save_failed');
        try {
            await fill(target, handle, signal);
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
    for (const item of items) {
        if (signal?.aborted) break;
        await saveOne(item, folder, signal).then(
            () => onSaved(item),
            (error) => error.code !== 'cancelled' && failures.push(error),
        );
    }
    if (failures.length > 0) throw failures[0];
}
