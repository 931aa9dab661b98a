/**
 * An item is a file that the app can read. The adapters in device/ make items, and open them as
 * sources.
 *
 * Every item has
 * - `name`, as it came, which is not yet safe to show or to use in a path;
 * - `mime`, the type that it claims, and `size`. Either is null if it is not known before opening;
 * - `owned`, true for a file of the app's own, which it may rename and must delete. Nothing else
 *   is ever deleted;
 * - `needsCopy`, true if it cannot be read in place, so that opening it takes time and room.
 *
 * It may have
 * - `uri` on a phone, or `file` in a browser: where the adapter reads it;
 * - `slot`, if it is owned: a random name for its file, the same across renames and launches;
 * - `key`, equal for the same file chosen twice. Without one, the `uri` serves;
 * - `problem`, the error code of an item that was chosen but cannot be used;
 * - `modified`, an original's time when it was picked, by which an edit is noticed;
 * - `guessedSize`, an estimate for a video whose `size` is null;
 * - `mayLackLocation`, if Android may blank its GPS tags;
 * - `fromLibrary`, if it was ticked in the photo grid, and then on a phone a `thumbnail` address;
 * - `motion`, if it is the video of a Live Photo;
 * - `error`, if it came from another app and could not be read;
 * - `isKept`, if it lies among the received files, and so goes only by their rules;
 * - `isBorrowed`, if it is a decrypted file that a selection may read, but not delete.
 */
import { CodedError, readRange } from '../../core/index.js';

/** Runs `task` on an item's source, and then closes that, which deletes any copy made to read it. */
export async function withSource(files, item, task, signal) {
    if (item.problem) throw new CodedError(item.problem);
    const source = await files.open(item, signal);
    try {
        return await task(source);
    } finally {
        await source.close();
    }
}

/** A source's first `length` bytes, or all of them if it has fewer. */
export const startOf = (source, length) => readRange(source, 0, Math.min(length, source.size));

/** An item's size, or the best guess at it before it is opened. */
export const likelySize = (item) => item.size ?? item.guessedSize ?? 0;

/** What is equal for the same file chosen twice. */
export const samenessOf = (item) => item.key ?? item.uri ?? item;
