import { createStore } from 'zustand/vanilla';
import { inSlices } from '../slices.js';
import { nextToSend, unconfirmedIn, withStatus } from './job_facts.js';

const REDRAW_MS = 100;
const LONG_MS = 500;

/** Sends the job's outputs one of three ways: to 'files', to 'photos', or by 'share'. */
export function createSending(app) {
    const { files, share, photos, jobStore, vault, session, tempFiles, exports } = app;
    const { current, note, dispatch } = jobStore;
    const progress = createStore(() => ({}));
    let controller = null;

    /** One file that the library refuses does not hold up the others. */
    async function saveToPhotos(items, onSaved, signal) {
        let failure;
        for (const item of items) {
            if (signal.aborted) break;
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

    /** `save` may stop part-way; what it did not save is kept for another try. */
    const savingWith =
        (save) =>
        ({ outputs, signal, onGone }) => {
            const byItem = new Map(outputs.map((one) => [{ ...one.file, name: one.name }, one]));
            return exports.saving(
                save,
                [...byItem.keys()],
                (item) => onGone([byItem.get(item)]),
                signal,
            );
        };

    /** A file's name is all that a carrier learns from it, so by default that is the hidden one. */
    async function underShareName({ id, name, hiddenName = name, file }) {
        const wanted = vault.document().preferences.shareRealNames ? name : hiddenName;
        if (file.name === wanted) return file;
        const renamed = await files.rename(file, wanted);
        note('outputRenamed', { id, file: renamed });
        return renamed;
    }

    async function shareAll({ outputs, title, isPlaintext, onGone }) {
        const items = [];
        await inSlices(outputs, async (output) => items.push(await underShareName(output)));
        const outcome = await exports.sharing(items, { title, isPlaintext });
        if (outcome === 'shared') onGone(outputs);
        if (outcome === 'unknown')
            outputs.forEach(({ id }) => note('outputSent', { id, mark: 'offered' }));
    }

    const WAYS = {
        files: savingWith((...args) => share.saveToFiles(...args)),
        photos: savingWith(saveToPhotos),
        share: shareAll,
    };

    /** Returns what follows once outputs have gone `way`, and adds the deletions to `removals`. */
    function afterGoing(way, { direction, inputs }, removals) {
        const items = new Map(inputs.map(({ id, item }) => [id, item]));
        return (outputs) => {
            for (const { id } of outputs) note('outputSent', { id, mark: way });
            if (direction === 'encrypt') {
                const copies = outputs.flatMap(({ inputIds }) =>
                    inputIds.map((id) => items.get(id)),
                );
                removals.push(tempFiles.removeAll(copies));
                return;
            }
            note('outputsFreed', { ids: outputs.map(({ id }) => id) });
            const mayBeRead =
                way === 'share' || outputs.some(({ marks }) => marks.includes('offered'));
            const remove = mayBeRead ? tempFiles.removeAfterShare : tempFiles.removeAll;
            removals.push(remove(outputs.map(({ file }) => file)));
        };
    }

    // A lock deletes the decrypted files under a save.
    session.onLock(() => current().direction === 'decrypt' && controller?.abort());

    return {
        /** `{ done, count, isLong }` of the files that are leaving. */
        progress,

        cancel: () => controller?.abort(),

        /** The user's word stands for a share that the system could not confirm. */
        async confirmShare() {
            const job = current();
            const removals = [];
            afterGoing('share', job, removals)(unconfirmedIn(job));
            current();
            await Promise.all(removals);
        },

        /** Sends the output `id` or, with none, those of the main button. `title` heads the sheet. */
        async send(way, { id, title } = {}) {
            const job = current();
            const outputs =
                id === undefined
                    ? nextToSend(job, way)
                    : withStatus(job.outputs, 'ready').filter((output) => output.id === id);
            if (job.phase !== 'stopped' || job.sending || !outputs.length) return;

            const { signal } = (controller = new AbortController());
            const removals = [];
            const settle = afterGoing(way, job, removals);
            let done = 0;
            let drawnAt = 0;

            function onGone(gone) {
                settle(gone);
                done += gone.length;
                if (Math.abs(Date.now() - drawnAt) < REDRAW_MS) return;
                drawnAt = Date.now();
                progress.setState({ done });
            }

            progress.setState({ done, count: outputs.length, isLong: false });
            const timer = setTimeout(() => progress.setState({ isLong: true }), LONG_MS);
            dispatch('sendingStarted', { way });
            try {
                await WAYS[way]({
                    outputs,
                    title,
                    signal,
                    onGone,
                    isPlaintext: job.direction === 'decrypt',
                });
            } catch (error) {
                if (!signal.aborted) throw error;
            } finally {
                clearTimeout(timer);
                await Promise.all(removals);
                dispatch('sendingEnded');
            }
        },
    };
}
