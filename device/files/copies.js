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

/** A provider that does not know a size reports none, or 0. */
export function requireSize(file, reported) {
    if (reported && file.size !== reported) throw new CodedError('source_unreadable');
}

/** Copies a content:// or file:// URI, whole or not at all. */
export async function copyChecked(uri, target) {
    const source = new File(uri);
    const isProvided = uri.startsWith('content:');
    // The legacy call reads to the end, but leaves its streams open, so it is the second choice.
    const copyAsStream = () => copyAsync({ from: uri, to: target.uri });
    // `File` tidies a URI as if it were a path, and a provider's grant is for the exact one.
    if (isProvided && source.uri !== uri) return copyAsStream();
    // For a provider `exists` opens the file on this thread, which may start a download.
    if (!isProvided) requireReadable(source);
    await source.copy(target);
    // A provider that streams its bytes copies as empty, with no error.
    if (target.size === 0) {
        target.delete();
        await copyAsStream();
    }
    requireSize(target, source.size);
}
