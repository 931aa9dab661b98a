import { BINARY_TYPE } from '../../core/file_types.js';

// React Native's text share settles before Android has put its sheet up.
const TEXT_SHEET_MS = 1000;
// Android's chooser closes, and the app is in front for a moment before the chosen one is.
const TARGET_START_MS = 3000;

/**
 * The system's ways out of the app, with the auto-lock excused while their sheets are up. A share
 * resolves to 'shared', 'dismissed' or 'unknown'.
 */
export function createExports({ share, tempFiles, autoLock }) {
    /** Runs `save(items, onSaved, signal)`. Any sheet is down by the time that a file is saved. */
    async function saving(save, items, onSaved, signal) {
        if (!share.opensSheetToSave) return save(items, onSaved, signal);
        let whole;
        const begin = (resolve, reject) => {
            whole = save(items, (item) => resolve(onSaved(item)), signal);
            whole.then(resolve, reject);
        };
        await autoLock.excuse(() => new Promise(begin));
        return whole;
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
        saving,
        sharing,

        shareText: (text, title) =>
            autoLock.excuse(() => share.text(text, { title }), TEXT_SHEET_MS),

        /** Shares a card, backup or encrypted message, `{ name, bytes }`. The next launch deletes the file. */
        shareFile: async (file, title) => sharing([await writeSmallFile(file)], { title }),

        /** Saves a card, backup or message, and tells whether the user went through with it. */
        async saveFile(file) {
            const item = await writeSmallFile(file);
            let saved = false;
            try {
                await saving(share.saveToFiles, [item], () => (saved = true));
            } finally {
                await tempFiles.remove(item);
            }
            return saved;
        },
    };
}
