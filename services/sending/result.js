import { createStore } from 'zustand/vanilla';
import { BINARY_TYPE } from '../../core/file_types.js';
import { CodedError } from '../../core/index.js';
import { inSlices } from '../../core/slices.js';
import { withMark } from '../files/ways_out.js';
import { requireTurn } from '../in_turn.js';
import { goneRecipientsOf, isAllSaved, markedIn, needsAccepting, nextToSend } from './outbox.js';

const NO_RESULT = { entryId: null, unconfirmed: new Set() };

const slotsOf = (files) => new Set(files.map(({ slot }) => slot));

/** The `files` of an entry, with `change(marks)` in place of the marks of those in `slots`. */
const remarked = ({ files }, slots, change) =>
    files.map((file) => (slots.has(file.slot) ? { ...file, marks: change(file.marks) } : file));

/**
 * Which outbox entry is on Result, and what the user can do with it there. `unconfirmed` are the
 * slots of the files whose save could not be confirmed.
 */
export function createResult({ files, vault, session, run, waysOut, selection, outbox }) {
    const store = createStore(() => NO_RESULT);

    const show = (entryId) => store.setState({ ...NO_RESULT, entryId });

    function shownEntry() {
        const entry = outbox.withId(store.getState().entryId);
        requireTurn(entry && run.isIdle());
        return entry;
    }

    function leave() {
        requireTurn(store.getState().entryId && run.isIdle());
        const ending = selection.end();
        show(null);
        return ending;
    }

    const removeEntry = ({ id }) => outbox.removeWhere((entry) => entry.id === id);

    async function remove() {
        const entry = shownEntry();
        await Promise.all([leave(), removeEntry(entry)]);
    }

    async function save({ id }, wanted, _, task) {
        const [saved, unconfirmed] = [new Set(), new Set(store.getState().unconfirmed)];
        const items = wanted.map(({ item, hiddenName, name = hiddenName }) => ({ ...item, name }));
        const onLeft = ({ slot }, { isMarked }) => (isMarked ? saved : unconfirmed).add(slot);
        const mark = (now) => ({
            files: remarked(now, saved, (marks) => withMark(marks, 'files')),
        });
        try {
            await waysOut.send('files', items, { onLeft }, task);
        } finally {
            saved.forEach((slot) => unconfirmed.delete(slot));
            store.setState({ unconfirmed });
            if (saved.size) await outbox.note(id, mark);
        }
    }

    async function share({ id, lastShared }, wanted, title, task) {
        const wasLocked = session.watchForLock();
        const { shareRealNames } = await vault.settledPreferences();
        const [offered, items] = [slotsOf(wanted), new Map()];
        const neverShared = slotsOf(wanted.filter(({ marks }) => !marks.includes('share')));
        const lastOffered = wanted.at(-1).slot;
        let lastGone = lastShared;

        function onLeft({ slot }) {
            neverShared.delete(slot);
            lastGone = slot;
        }

        // Marked first, since the app may be killed behind the sheet.
        await outbox.note(id, (now) => ({
            files: remarked(now, offered, (marks) => withMark(marks, 'share')),
            lastShared: lastOffered,
        }));
        try {
            // A file's name is all that a carrier learns from it, so by default that is the random one.
            await inSlices(wanted, async ({ slot, item, hiddenName, name = hiddenName }) =>
                items.set(slot, await files.rename(item, shareRealNames ? name : hiddenName)),
            );
            if (wasLocked()) throw new CodedError('cancelled');
            await waysOut.send('share', [...items.values()], { title, onLeft }, task);
        } finally {
            if (lastGone !== lastOffered || neverShared.size) {
                const unmarked = (marks) => marks.filter((way) => way !== 'share');
                await outbox.note(id, (now) => ({
                    files: remarked(now, neverShared, unmarked),
                    lastShared: lastGone,
                }));
            }
            // No other app is reading these, so they need not keep a real name on disk.
            const stayed = wanted.filter(({ slot }) => neverShared.has(slot) && items.has(slot));
            await inSlices(stayed, ({ slot, hiddenName }) =>
                files.rename(items.get(slot), hiddenName).catch(() => {}),
            );
        }
    }

    // The entry may have expired behind the lock.
    outbox.store.subscribe(({ isLoaded }) => {
        const { entryId } = store.getState();
        if (isLoaded && entryId && !outbox.withId(entryId)) show(null);
    });

    return {
        store,
        show,
        leave,
        remove,
        isOpen: () => store.getState().entryId !== null,
        afterErase: () => show(null),

        /** Shows an entry from the list. */
        async open(id) {
            requireTurn(
                outbox.withId(id) && run.isIdle() && !selection.store.getState().inputs.length,
            );
            show(id);
            await Promise.allSettled([outbox.note(id), outbox.check(id)]);
        },

        /** Saves or shares the file in `slot` or, with none, those of the main button. */
        async send(way, { slot, title } = {}) {
            const entry = shownEntry();
            requireTurn(!needsAccepting(entry, vault.document()));
            const chosen = slot
                ? entry.files.filter((one) => one.slot === slot)
                : nextToSend(entry, way);

            async function work(task) {
                const found = await outbox.check(entry.id, chosen);
                // The system seldom deletes one file alone.
                if (found.size < chosen.length) await outbox.check(entry.id);
                if (!found.size) throw new CodedError('file_lost');
                const wanted = chosen
                    .filter((file) => found.has(file.slot))
                    .map((file) => ({
                        ...file,
                        item: { ...found.get(file.slot), mime: BINARY_TYPE },
                    }));
                await (way === 'share' ? share : save)(entry, wanted, title, task);
            }
            await run.perform(way, work, { outlivesLock: true });
        },

        /** Takes the user's word that the entry may go, though a recipient's key is gone. */
        async acceptGone() {
            const entry = shownEntry();
            const acceptedGone = goneRecipientsOf(entry, vault.document());
            await outbox.note(entry.id, () => ({ acceptedGone }));
        },

        /** Returns to Recipients. The entry stays if any of its files has left. */
        async change() {
            const entry = shownEntry();
            requireTurn(selection.store.getState().isEncrypted);
            selection.setEncrypted(false);
            show(null);
            if (entry.files.every(({ marks }) => !marks.length)) await removeEntry(entry);
        },

        /** What was shared may not have arrived, so only an entry that was saved and no more goes. */
        async done() {
            const entry = shownEntry();
            await (isAllSaved(entry) && !markedIn(entry, 'share').length ? remove() : leave());
        },
    };
}
