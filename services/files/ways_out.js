/**
 * The ways by which kept and decrypted files leave the app: to 'files', to 'photos', or by 'share'.
 * A file's `marks` are the ways by which it has left.
 */

export const isSaved = (marks = []) => marks.some((way) => way !== 'share');

export const withMark = (marks = [], way) => [...new Set([...marks, way])];

export function createWaysOut({ share, exports }) {
    /**
     * Sends `items` within a run's `task`, and calls `onLeft(item, { isMarked, throughSheet })` for
     * each one that leaves. A share is marked whatever became of it, and a save only if it was
     * confirmed. `title` heads the sheet.
     */
    async function send({ way, items, title, isPlaintext, onLeft }, { signal, meter }) {
        meter.expect(items);
        // A browser with no sheet for them downloads them, for the user to attach.
        if (way === 'share' && share.hasSheetFor(items)) {
            if ((await exports.sharing(items, { title, isPlaintext })) === 'unsent') return;
            return items.forEach((item) => onLeft(item, { isMarked: true, throughSheet: true }));
        }
        function onSaved(item, delivery) {
            meter.finish(item);
            onLeft(item, { isMarked: way === 'share' || delivery === 'sent' });
        }
        const save = way === 'photos' ? exports.saveToPhotos : exports.saveToFiles;
        await save(items, onSaved, signal);
    }

    return { send };
}
