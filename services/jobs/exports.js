import { idsOf } from './job_state.js';
import { createTurns } from '../in_turn.js';
import { BINARY_TYPE } from '../../core/file_types.js';

// React Native's text share settles before Android has put its sheet up.
const TEXT_SHEET_MS = 1000;

// Not SVG or a vendor's type: Android's library refuses any with a plus or a dot.
const LIBRARY_TYPE = /^(image|video)\/[\w-]+$/;

const hasOutput = (entry) => Boolean(entry.output);
const outputsOf = (entries) => entries.map(({ output }) => output);

export const suitsPhotos = (entry) => hasOutput(entry) && LIBRARY_TYPE.test(entry.result.mime);

/** Every way out of the app: the share sheet, Files and Photos. */
export function createExports({ share, photos, screen, job, tempFiles, autoLock }) {
    const inTurn = createTurns();
    const isPlaintext = () => job.store.getState().direction === 'decrypt';

    /** The entries as they are now: a lock or an earlier export may have taken their files away. */
    function current(entries) {
        const ids = new Set(idsOf(entries));
        return job.store.getState().entries.filter((entry) => ids.has(entry.id) && entry.output);
    }

    /** One export at a time. The job is marked, so that it is not closed under it. */
    const exporting = (wanted, send) =>
        inTurn(async () => {
            const entries = current(wanted);
            if (!entries.length) return;
            job.store.setState({ exporting: true });
            screen.keepAwake(true);
            try {
                await autoLock.excuse(() => send(entries));
            } finally {
                job.store.setState({ exporting: false });
                screen.keepAwake(job.store.getState().phase === 'running');
            }
        });

    /** `save(items, onSaved)` may stop part-way; what it did not save is kept for another try. */
    const savingWith = (save) => async (entries) => {
        const plaintext = isPlaintext();
        const byOutput = new Map(entries.map((entry) => [entry.output, entry]));
        const removals = [];
        function onSaved(output) {
            const { id, result } = byOutput.get(output);
            job.change([id], plaintext ? { saved: true, result, output: null } : { saved: true });
            if (plaintext) removals.push(tempFiles.remove(output));
        }
        try {
            await save(outputsOf(entries), onSaved);
        } finally {
            await Promise.all(removals);
        }
    };

    const sharingAs = (title) => async (entries) => {
        const plaintext = isPlaintext();
        if (!(await share.files(outputsOf(entries), { title }))) return;
        const changes = plaintext ? { shared: true, output: null } : { shared: true };
        job.change(idsOf(current(entries)), changes);
        if (plaintext) await tempFiles.removeAfterShare(outputsOf(entries));
    };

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

    const writeSmallFile = ({ name, bytes, mime = BINARY_TYPE, area = 'sealed' }) =>
        tempFiles.write(area, async (sink) => {
            await sink.append(bytes);
            return { name, mime };
        });

    return {
        saveToFiles: (entries) => exporting(entries, savingWith(share.saveToFiles)),
        saveToPhotos: (entries) =>
            exporting(entries.filter(suitsPhotos), savingWith(saveEachToPhotos)),
        share: (entries, title) => exporting(entries, sharingAs(title)),
        shareText: (text, title) =>
            autoLock.excuse(() => share.text(text, { title }), TEXT_SHEET_MS),

        /** Shares a card or backup, `{ name, bytes }`. The next launch deletes the file. */
        async shareFile(file, title) {
            const item = await writeSmallFile(file);
            return autoLock.excuse(() => share.files([item], { title }));
        },

        /** Saves a card, backup or message, and tells whether the user went through with it. */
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
