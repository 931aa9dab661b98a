import { createStore } from 'zustand/vanilla';
import { inSlices } from '../../core/slices.js';
import { hasGone, idsOf, nextToSend, toConfirmIn, withStatus } from './job_facts.js';
import { namedOutputs } from './sets/written.js';

const REDRAW_MS = 100;
const LONG_MS = 500;

/** Sends the job's outputs one of three ways: to 'files', to 'photos', or by 'share'. */
export function createSending({ files, share, vault, tempFiles, exports, jobStore, keptJob }) {
    const { store, dispatch } = jobStore;
    const progress = createStore(() => ({}));
    let controller = null;

    /** `save` may stop part-way; what it did not save is kept for another try. */
    function saveWith(save, items, { outputs, signal, onLeft }) {
        const byItem = new Map(items.map((item, index) => [item, outputs[index]]));
        return save(items, (item, delivery) => onLeft([byItem.get(item)], delivery), signal);
    }

    const savingWith = (save) => (task) =>
        saveWith(
            save,
            task.outputs.map(({ file, name }) => ({ ...file, name })),
            task,
        );

    async function renamed({ id, file }, name, batch) {
        if (file.name === name) return file;
        const newFile = await files.rename(file, name);
        batch.report('outputRenamed', { id, file: newFile });
        return newFile;
    }

    async function shareAll(task) {
        const { outputs, title, isPlaintext, onLeft, batch } = task;
        const { shareRealNames } = await vault.settledPreferences();
        // A file's name is all that a carrier learns from it, so by default that is the hidden one.
        const shareNameOf = ({ name, hiddenName = name }) => (shareRealNames ? name : hiddenName);
        const items = [];
        await inSlices(outputs, async (output) =>
            items.push(await renamed(output, shareNameOf(output), batch)),
        );
        // The app may be killed behind the sheet, and must then know that these were offered.
        await keptJob.flush();
        // A browser with no sheet for them downloads them, for the user to attach.
        if (!share.hasSheetFor(items)) return saveWith(exports.saveToFiles, items, task);
        const delivery = await exports.sharing(items, { title, isPlaintext });
        if (delivery !== 'unsent') return onLeft(outputs, delivery, { throughSheet: true });
        // No other app is reading these, so an encrypted file need not keep a real name on disk.
        await inSlices(
            [...outputs.entries()],
            ([at, { id, hiddenName, isHandedOut }]) =>
                hiddenName && !isHandedOut && renamed({ id, file: items[at] }, hiddenName, batch),
        );
    }

    const WAYS = {
        files: savingWith(exports.saveToFiles),
        photos: savingWith(exports.saveToPhotos),
        share: shareAll,
    };

    /** Deletes decrypted files that have left. Another app may not have read its own yet. */
    function removeDecrypted(outputs, throughSheet) {
        const mayBeRead = throughSheet || outputs.some(({ isHandedOut }) => isHandedOut);
        const remove = mayBeRead ? tempFiles.removeAfterShare : tempFiles.removeAll;
        return remove(outputs.map(({ file }) => file));
    }

    /** Deletes each handed-over copy that was encrypted into `tried`, if all of its outputs have gone. */
    function removeSpentCopies(tried) {
        const { inputs, outputs } = store.getState();
        const spent = new Set(tried.flatMap(({ inputIds }) => inputIds));
        for (const output of outputs.filter((one) => !hasGone(one))) {
            output.inputIds.forEach((id) => spent.delete(id));
        }
        return tempFiles.removeAll(
            inputs.filter(({ id }) => spent.has(id)).map(({ item }) => item),
        );
    }

    /** Returns the function that counts files as they leave, for the screen of a long save. */
    function startCounting(count) {
        let [done, drawnAt] = [0, 0];
        progress.setState({ done, count, isLong: false });
        return (more) => {
            done += more;
            if (Math.abs(Date.now() - drawnAt) < REDRAW_MS) return;
            drawnAt = Date.now();
            progress.setState({ done });
        };
    }

    /** Sends the output `id` or, with none, those of the main button. `title` heads the sheet. */
    async function send(way, { id, title } = {}) {
        const job = { ...store.getState(), outputs: namedOutputs(store.getState()) };
        const outputs =
            id === undefined
                ? nextToSend(job, way)
                : withStatus(job.outputs, 'ready').filter((output) => output.id === id);
        if (!outputs.length || !dispatch('sendingStarted', { way, ids: idsOf(outputs) })) return;

        const { signal } = (controller = new AbortController());
        const isPlaintext = job.direction === 'decrypt';
        const batch = jobStore.createBatch();
        const countLeft = startCounting(outputs.length);
        const timer = setTimeout(() => progress.setState({ isLong: true }), LONG_MS);
        const removals = [];

        function onLeft(left, delivery, { throughSheet = false } = {}) {
            batch.report('outputsLeft', { ids: idsOf(left), delivery, throughSheet });
            countLeft(left.length);
            // A save of decrypted files never asks: they can be decrypted again.
            if (!isPlaintext || (throughSheet && delivery !== 'sent')) return;
            batch.report('outputsFreed', { ids: idsOf(left) });
            removals.push(removeDecrypted(left, throughSheet));
        }

        try {
            await WAYS[way]({ outputs, title, signal, isPlaintext, batch, onLeft });
        } catch (error) {
            if (!signal.aborted) throw error;
        } finally {
            clearTimeout(timer);
            batch.flush();
            await Promise.all([...removals, isPlaintext || removeSpentCopies(outputs)]);
            dispatch('sendingEnded');
            await keptJob.flush();
        }
    }

    return {
        /** `{ done, count, isLong }` of the files that are leaving. */
        progress,
        send,
        cancel: () => controller?.abort(),

        /** Stops a save of decrypted files, since the lock deletes them. */
        afterLock: () => store.getState().direction === 'decrypt' && controller?.abort(),

        /** The user's word on files that left by `way`, if the system could not confirm it. */
        async answer(wentThrough, way = toConfirmIn(store.getState())?.way) {
            const { direction, outputs } = store.getState();
            const asked = withStatus(outputs, 'ready').filter(
                (one) => way && one.awaitsAnswer === way,
            );
            const ids = idsOf(asked);
            if (!dispatch('deliveryAnswered', { ids, wentThrough }) || !wentThrough) return;
            if (direction === 'encrypt') return removeSpentCopies(asked);
            dispatch('outputsFreed', { ids });
            await removeDecrypted(asked, true);
        },
    };
}
