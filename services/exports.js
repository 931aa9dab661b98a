import { idsOf } from './batch.js';
import { UNKNOWN_TYPE, kindOf } from './names.js';

// React Native's text share settles before Android has put its sheet up.
const TEXT_SHEET_MS = 1000;

const hasOutput = (entry) => Boolean(entry.output);
const outputsOf = (entries) => entries.map(({ output }) => output);

export const suitsPhotos = (entry) => hasOutput(entry) && kindOf(entry.result.mime) !== 'file';

/** Every way out of the app: the share sheet, Files and Photos. */
export function createExports({ share, photos, batch, tempFiles, autoLock }) {
    const isPlaintext = () => batch.store.getState().direction === 'decrypt';

    /** The entries as they are now: a lock or a second tap may have taken their files away. */
    function current(entries) {
        const ids = new Set(idsOf(entries));
        return batch.store.getState().entries.filter((entry) => ids.has(entry.id) && entry.output);
    }

    /** `save(items, onSaved)` may stop part-way; what it did not save is kept for another try. */
    async function saveWith(entries, save) {
        if (!entries.length) return;
        const plaintext = isPlaintext();
        const byOutput = new Map(entries.map((entry) => [entry.output, entry]));
        const removals = [];
        function onSaved(output) {
            const entry = byOutput.get(output);
            const changes = plaintext ? { result: entry.result, output: null } : {};
            batch.change([entry.id], { saved: true, ...changes });
            if (plaintext) removals.push(tempFiles.remove(output));
        }
        try {
            await autoLock.excuse(() => save(outputsOf(entries), onSaved));
        } finally {
            await Promise.all(removals);
        }
    }

    /** One file that the library refuses does not hold up the others. */
    async function saveEachToPhotos(items, onSaved) {
        let failure;
        for (const item of items) {
            try {
                await photos.save(item);
                onSaved(item);
            } catch (error) {
                if (error?.code === 'photos_denied') throw error;
                failure ??= error;
            }
        }
        if (failure) throw failure;
    }

    const writeSmallFile = ({ name, bytes }) =>
        tempFiles.write('sealed', async (sink) => {
            await sink.append(bytes);
            return { name, mime: UNKNOWN_TYPE };
        });

    return {
        saveToFiles: (entries) => saveWith(current(entries), share.saveToFiles),
        saveToPhotos: (entries) => saveWith(current(entries).filter(suitsPhotos), saveEachToPhotos),
        shareText: (text, title) =>
            autoLock.excuse(() => share.text(text, { title }), TEXT_SHEET_MS),

        async share(wanted, title) {
            const entries = current(wanted);
            if (!entries.length) return;
            const plaintext = isPlaintext();
            if (!(await autoLock.excuse(() => share.files(outputsOf(entries), { title })))) return;
            const ids = idsOf(current(entries));
            batch.change(ids, plaintext ? { shared: true, output: null } : { shared: true });
            if (plaintext) await tempFiles.removeAfterShare(outputsOf(entries));
        },

        /** Shares a card or backup, `{ name, bytes }`. The next launch deletes the file. */
        async shareFile(file, title) {
            const item = await writeSmallFile(file);
            return autoLock.excuse(() => share.files([item], { title }));
        },

        /** Saves a card or backup, and tells whether the user went through with it. */
        async saveFile(file) {
            const item = await writeSmallFile(file);
            let saved = false;
            try {
                await autoLock.excuse(() => share.saveToFiles([item], () => (saved = true)));
            } finally {
                await tempFiles.remove(item);
            }
            return saved;
        },
    };
}
