import { createStore } from 'zustand/vanilla';
import { inSlices } from '../../core/slices.js';
import { idsOf, nextToSend, unconfirmedIn, withStatus } from './job_facts.js';

const REDRAW_MS = 100;
const LONG_MS = 500;

/** Sends the job's outputs one of three ways: to 'files', to 'photos', or by 'share'. */
export function createSending({ files, share, vault, tempFiles, exports, jobStore }) {
    const { current, note, dispatch } = jobStore;
    const progress = createStore(() => ({}));
    let controller = null;

    /** `save` may stop part-way; what it did not save is kept for another try. */
    function saveWith(save, items, { outputs, signal, onGone }) {
        const byItem = new Map(items.map((item, index) => [item, outputs[index]]));
        return save(items, (item) => onGone([byItem.get(item)]), signal);
    }

    const savingWith = (save) => (task) =>
        saveWith(
            save,
            task.outputs.map(({ file, name }) => ({ ...file, name })),
            task,
        );

    /** A file's name is all that a carrier learns from it, so by default that is the hidden one. */
    async function underShareName({ id, name, hiddenName = name, file }) {
        const wanted = vault.document().preferences.shareRealNames ? name : hiddenName;
        if (file.name === wanted) return file;
        const renamed = await files.rename(file, wanted);
        note('outputRenamed', { id, file: renamed });
        return renamed;
    }

    async function shareAll(task) {
        const { outputs, title, isPlaintext, onGone } = task;
        const items = [];
        await inSlices(outputs, async (output) => items.push(await underShareName(output)));
        // A browser with no sheet for them downloads them, for the user to attach.
        if (!share.hasSheetFor(items)) return saveWith(exports.saveToFiles, items, task);
        const outcome = await exports.sharing(items, { title, isPlaintext });
        if (outcome === 'sent') onGone(outputs);
        if (outcome === 'unconfirmed') note('shareOffered', { ids: idsOf(outputs) });
    }

    const WAYS = {
        files: savingWith(exports.saveToFiles),
        photos: savingWith(exports.saveToPhotos),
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
            note('outputsFreed', { ids: idsOf(outputs) });
            const mayBeRead =
                way === 'share' || outputs.some(({ marks }) => marks.includes('offered'));
            const remove = mayBeRead ? tempFiles.removeAfterShare : tempFiles.removeAll;
            removals.push(remove(outputs.map(({ file }) => file)));
        };
    }

    return {
        /** `{ done, count, isLong }` of the files that are leaving. */
        progress,

        /** A lock deletes the decrypted files that a save is reading. */
        afterLock: () => current().direction === 'decrypt' && controller?.abort(),

        cancel: () => controller?.abort(),

        /** The user's word stands for a share that the system could not confirm. */
        async answerShare(wentThrough) {
            const job = current();
            const removals = [];
            if (wentThrough) afterGoing('share', job, removals)(unconfirmedIn(job));
            dispatch('shareAnswered');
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
