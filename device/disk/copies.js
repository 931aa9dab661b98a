/** Brings bytes that cannot be read where they are into a slot of the app's own. */
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { CodedError } from '../../core/index.js';
import { deleteIfPresent, fileIn, newSlot, writeFailure } from './areas';
import { quietly } from '../failure';
import { nameFor } from './file_types';

/**
 * Has `fill(target)` write a file in a new slot of `area`, and returns that file. A failure
 * leaves nothing behind. The name on disk is never one that came from outside.
 */
export async function fillSlot(area, { mime, size }, fill) {
    let slot;
    try {
        slot = newSlot(area);
        const target = fileIn(slot, nameFor('copy', mime));
        await fill(target);
        return target;
    } catch (error) {
        const failure = writeFailure(error, 'source_unreadable', size);
        await quietly(() => deleteIfPresent(slot));
        throw failure;
    }
}

export function requireReadable(file) {
    if (!file.exists) throw new CodedError('source_unreadable');
}

/**
 * Throws if a copy lacks the size that its provider reported. No size, or 0, means that it is
 * unknown.
 */
export function requireSize(file, reported) {
    if (reported && file.size !== reported) throw new CodedError('source_unreadable');
}

/**
 * The `File` for a content:// URI, or null if `File` would normalise the URI: Android grants access
 * to the exact URI only.
 */
export function providedFile(uri) {
    const file = new File(uri);
    return file.uri === uri ? file : null;
}

/**
 * Copies a content:// or file:// URI. Resolves to whether it came as a stream, which can end early
 * with no error.
 */
export async function copyWhole(uri, target) {
    const source = uri.startsWith('content:') ? providedFile(uri) : new File(uri);
    if (source) {
        await source.copy(target);
        // A provider that streams its bytes copies as empty, with no error.
        if (target.size > 0) return false;
        target.delete();
    }
    // The older `copyAsync` reads streams, but leaves them open and holds up Android's other
    // modules.
    await copyAsync({ from: uri, to: target.uri });
    return true;
}
