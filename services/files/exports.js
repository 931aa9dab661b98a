import { BINARY_TYPE } from '../../core/file_types.js';

// React Native's text share settles before Android has put its sheet up.
const TEXT_SHEET_MS = 1000;
// Android's chooser closes, and the app is in front for a moment before the chosen one is.
const TARGET_START_MS = 3000;
const PROMPT_MS = 3000;

/**
 * The system's ways out of the app, with the auto-lock excused while their sheets are up. A share
 * resolves to its delivery (see delivery.js), and a save calls `onSaved(item, delivery)`.
 */
export function createExports({ share, photos, tempFiles, autoLock }) {
    /**
     * Runs a save that may open with a system prompt and then goes on inside the app. Only its
     * first seconds are excused from auto-lock.
     */
    async function afterPrompt(save) {
        if (!share.opensSheetToSave) return save();
        let saving, timer;
        const start = new Promise((resolve) => (timer = setTimeout(resolve, PROMPT_MS)));
        await autoLock
            .excuse(() => Promise.race([(saving = save()), start]))
            .finally(() => clearTimeout(timer));
        return saving;
    }

    function saveToFiles(items, onSaved, signal) {
        const save = () => share.saveToFiles(items, onSaved, signal);
        const endsWithItsSheet = share.opensSheetToSave && !share.asksForFolder;
        return endsWithItsSheet ? autoLock.excuse(save) : afterPrompt(save);
    }

    /** One file that the library refuses does not hold up the others. */
    async function saveEachToPhotos(items, onSaved, signal) {
        let failure;
        for (const item of items) {
            if (signal.aborted) break;
            try {
                await photos.save(item);
                onSaved(item, 'sent');
            } catch (error) {
                if (error?.code === 'photos_denied') throw error;
                failure ??= error;
            }
        }
        if (failure) throw failure;
    }

    function sharing(items, { title, isPlaintext }) {
        const send = () => share.files(items, { title });
        // A lock would delete decrypted files just as the chosen app comes forward to read them.
        const isReadLater = isPlaintext && share.lingerMs > 0;
        return isReadLater
            ? autoLock.excuse(send, TARGET_START_MS, share.lingerMs)
            : autoLock.excuse(send);
    }

    const writeSmallFile = ({ name, bytes, mime = BINARY_TYPE, area = 'sealed' }) =>
        tempFiles.write(area, async (sink) => {
            await sink.append(bytes);
            return { name, mime };
        });

    return {
        saveToFiles,
        saveToPhotos: (...args) => afterPrompt(() => saveEachToPhotos(...args)),
        sharing,

        shareText: (text, title) =>
            autoLock.excuse(() => share.text(text, { title }), TEXT_SHEET_MS),

        /** Shares a card, backup or encrypted message, `{ name, bytes }`. The next launch deletes the file. */
        shareFile: async (file, title) => sharing([await writeSmallFile(file)], { title }),

        /** Saves a card, backup or message, and resolves to its delivery. */
        async saveFile(file) {
            const item = await writeSmallFile(file);
            let delivery = 'unsent';
            try {
                await saveToFiles([item], (_, outcome) => (delivery = outcome));
            } finally {
                await tempFiles.remove(item);
            }
            return delivery;
        },
    };
}
