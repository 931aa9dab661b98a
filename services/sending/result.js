import { createStore } from 'zustand/vanilla';
import { BINARY_TYPE } from '../../core/file_types.js';
import { CodedError } from '../../core/index.js';
import { inSlices } from '../../core/slices.js';
import { requireTurn } from '../in_turn.js';
import { slotsOf } from '../lists.js';
import { goneRecipientsOf, isAllSaved, markedIn, needsAccepting, nextToSend } from './outbox.js';

const NO_RESULT = { entryId: null, unconfirmed: new Set() };

/**
 * Which outbox entry is on Result, and what the user can do with it there. `unconfirmed` are the
 * slots of the files whose save could not be confirmed.
 */
export function createResult({ files, vault, session, run, waysOut, selection, outbox }) {
    const store = createStore(() => NO_RESULT);

    const isOpen = () => store.getState().entryId !== null;
    const show = (entryId) => store.setState({ ...NO_RESULT, entryId });

    function shownEntry() {
        const entry = outbox.withId(store.getState().entryId);
        requireTurn(entry && run.isIdle());
        return entry;
    }

    function leave() {
        requireTurn(isOpen() && run.isIdle());
        const ending = selection.end();
        show(null);
        return ending;
    }

    const removeEntry = ({ id }) => outbox.removeWhere((entry) => entry.id === id);

    async function remove() {
        const entry = shownEntry();
        await Promise.all([leave(), removeEntry(entry)]);
    }

    /** Of the `sent` files that lacked the mark `way`, gives it to those in the slots `gone`, and no others. */
    function mark({ id, lastShared }, sent, way, gone) {
        const lacking = new Set(slotsOf(sent.filter(({ marks }) => !marks.includes(way))));
        const marked = new Set(gone);
        function remarked(file) {
            const others = file.marks.filter((one) => one !== way);
            return { ...file, marks: marked.has(file.slot) ? [...others, way] : others };
        }
        return outbox.note(id, (now) => ({
            files: now.files.map((file) => (lacking.has(file.slot) ? remarked(file) : file)),
            lastShared: (way === 'share' && gone.at(-1)) || lastShared,
        }));
    }

    /** A file's name is all that a carrier learns from it, so by default a share takes the random one. */
    async function itemsFor(way, sent, found) {
        const { shareRealNames } = await vault.settledPreferences();
        const items = [];
        await inSlices(sent, async ({ slot, hiddenName, name = hiddenName }) => {
            const item = { ...found.get(slot), name, mime: BINARY_TYPE };
            const shareName = shareRealNames ? name : hiddenName;
            items.push(way === 'share' ? await files.rename(item, shareName) : item);
        });
        return items;
    }

    async function sendFiles(entry, chosen, { way, title }, task) {
        const wasLocked = session.watchForLock();
        const found = await outbox.check(entry.id, chosen);
        // The system seldom deletes one file alone.
        if (found.size < chosen.length) await outbox.check(entry.id);
        if (!found.size) throw new CodedError('file_lost');

        const sent = chosen.filter(({ slot }) => found.has(slot));
        const [gone, unconfirmed] = [[], [...store.getState().unconfirmed]];
        const onLeft = ({ slot }, { isMarked }) => (isMarked ? gone : unconfirmed).push(slot);
        // A share is marked first, since the app may be killed behind the sheet.
        const marked = way === 'share' ? slotsOf(sent) : [];
        if (marked.length) await mark(entry, sent, way, marked);
        try {
            const items = await itemsFor(way, sent, found);
            if (wasLocked()) throw new CodedError('cancelled');
            await waysOut.send({ way, items, title, onLeft }, task);
        } finally {
            store.setState({ unconfirmed: new Set(unconfirmed) });
            if (gone.length !== marked.length) await mark(entry, sent, way, gone);
            if (gone.length < marked.length) await outbox.hideNames(sent);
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
        isOpen,
        afterErase: () => show(null),

        /** Shows an entry from the list at once. Resolves when its files have been checked. */
        open(id) {
            requireTurn(outbox.withId(id) && run.isIdle() && !selection.isOpen() && !isOpen());
            show(id);
            return Promise.allSettled([outbox.note(id), outbox.check(id)]);
        },

        /** Saves or shares the file in `slot` or, with none, those of the main button. */
        async send(way, { slot, title } = {}) {
            const entry = shownEntry();
            requireTurn(!needsAccepting(entry, vault.document()));
            const chosen = slot
                ? entry.files.filter((one) => one.slot === slot)
                : nextToSend(entry, way);
            const work = (task) => sendFiles(entry, chosen, { way, title }, task);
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
