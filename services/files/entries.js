import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';
import { CodedError, randomBytes } from '../../core/index.js';
import { inSlices } from '../../core/slices.js';
import { createTurns } from '../in_turn.js';
import { groupedBy, slotsOf } from '../lists.js';
import { createRecords } from './records.js';

const KEPT_MS = 7 * 24 * 60 * 60_000;

const UNLOADED = { isLoaded: false, error: null, entries: [], strays: [] };

export const newId = () => bytesToHex(randomBytes(8));

/** A kept file's slot starts with the id of its entry. */
export const slotIn = (entryId, ending = newId()) => `${entryId}_${ending}`;
const entryIdOf = (slot) => slot.split('_')[0];

/** When an entry that has nothing left to wait for is deleted. */
export const expiryOf = ({ usedAt }) => usedAt + KEPT_MS;

/**
 * A list of kept files that outlives a restart: the outbox, or what was received. The files lie in
 * `area`, and a record describes each entry's. It is in memory only while the app is unlocked.
 *
 * An entry is `{ id, usedAt, files }` and whatever else `Schema` declares. A file is `{ slot, size }`,
 * and `isLost` once it was found to be gone or of another size. An entry whose record cannot be read
 * `isUnreadable`, and has the fields of `standIn(items)`. `strays` are the items that no entry lists.
 * Only an entry for which `canExpire` holds is ever deleted unasked.
 */
export function createEntries(services, { area, Schema, standIn, canExpire }) {
    const { files, session } = services;
    const records = createRecords(services, area, Schema);
    const store = createStore(() => UNLOADED);
    const inTurn = createTurns();
    /** The notes, `{ id, edit }`, that no record holds yet. They outlive a lock. */
    let unstored = [];

    const all = () => store.getState().entries;
    const withId = (id) => all().find((entry) => entry.id === id);
    const without = (id) => all().filter((entry) => entry.id !== id);

    // A lock unloads the list, and work that ends behind it must bring nothing back.
    const show = (state) => store.getState().isLoaded && store.setState(state);
    const showEntry = (entry) => show({ entries: [...without(entry.id), entry] });

    async function itemsIn(slots) {
        const items = [];
        await inSlices(slots, async (slot) => items.push(await files.find(area, slot)));
        return items.filter(Boolean);
    }

    const unreadable = (id, items) => ({ id, usedAt: 0, isUnreadable: true, ...standIn(items) });

    async function readEntry(id) {
        const record = await records.read(id);
        if (record) return { id, ...record };
        const slots = (await files.slots(area)).filter((slot) => entryIdOf(slot) === id);
        return unreadable(id, await itemsIn(slots));
    }

    async function load() {
        const wasLocked = session.watchForLock();
        const entries = [];
        function stopIfLocked() {
            if (wasLocked() || !session.contents()) throw new CodedError('cancelled');
        }
        stopIfLocked();
        await inSlices(await records.ids(), async (id) => {
            stopIfLocked();
            entries.push(await readEntry(id));
        });
        stopIfLocked();
        store.setState({ isLoaded: true, error: null, entries });
        await storeNotes();
    }

    /** Runs `task` once the list is loaded, and earlier tasks have ended. */
    const whenLoaded = (task) =>
        inTurn(async () => {
            if (!store.getState().isLoaded) await load();
            return task();
        });

    async function storeNotes() {
        for (const [id, notes] of groupedBy(unstored, (one) => one.id)) {
            if (!withId(id)) continue;
            const entry = notes.reduce(
                (edited, { edit }) => ({ ...edited, ...edit(edited) }),
                withId(id),
            );
            const forget = () => (unstored = unstored.filter((one) => !notes.includes(one)));
            showEntry(entry);
            if (!entry.isUnreadable) await records.write(entry).then(forget, () => {});
        }
    }

    /** Resolves to a Map from the slot of each of `wanted` that is whole on disk to its item. */
    async function check(id, wanted = withId(id)?.files ?? []) {
        const sizes = new Map(wanted.map(({ slot, size }) => [slot, size]));
        const whole = (await itemsIn(sizes.keys())).filter(
            (one) => one.size === sizes.get(one.slot),
        );
        const found = new Map(whole.map((item) => [item.slot, item]));
        const isMistaken = ({ slot, isLost = false }) =>
            sizes.has(slot) && isLost === found.has(slot);
        const corrected = (file) => (isMistaken(file) ? { ...file, isLost: !file.isLost } : file);
        const entry = withId(id);
        if (entry?.files.some(isMistaken))
            showEntry({ ...entry, files: entry.files.map(corrected) });
        return found;
    }

    const removeFiles = (slots) =>
        inSlices(slots, (slot) => files.removeSlot(area, slot).catch(() => {}));

    async function removeRecord(id) {
        await records.remove(id);
        show({ entries: without(id) });
    }

    /** The record goes first, or a kill in between would have the files named as lost. */
    const removeWhere = (isUnwanted) =>
        whenLoaded(() =>
            inSlices(all().filter(isUnwanted), async (entry) => {
                await removeRecord(entry.id);
                await removeFiles(slotsOf(entry.files));
            }),
        );

    const listStrays = () =>
        whenLoaded(async () => {
            const listed = new Set(all().flatMap((entry) => slotsOf(entry.files)));
            const strays = await itemsIn(
                (await files.slots(area)).filter((one) => !listed.has(one)),
            );
            show({ strays });
        });

    /** Brings the list in step with the disk and the date. A failure is shown as its `error`. */
    async function refresh() {
        try {
            await listStrays();
            await inSlices(all(), ({ id }) => check(id));
            await removeWhere(
                (entry) => !entry.isUnreadable && expiryOf(entry) <= Date.now() && canExpire(entry),
            );
            show({ error: null });
        } catch (error) {
            if (error.code !== 'cancelled') store.setState({ error });
        }
    }

    return {
        store,
        withId,
        check,
        refresh,
        listStrays: () => listStrays().catch(() => {}),
        removeWhere,
        removeFiles,
        unreadable,
        loaded: () => whenLoaded(all),

        /** Deletes an entry's record, and none of its files. */
        forget: (id) => whenLoaded(() => removeRecord(id)),

        /** Adds or replaces an entry. It is shown only once its record is written. */
        put: (entry) =>
            whenLoaded(async () => {
                const used = { ...entry, usedAt: Date.now() };
                await records.write(used);
                showEntry(used);
            }),

        /**
         * Notes a use of an entry, with the fields that `edit(entry)` returns. It never fails: what
         * cannot be stored now, as behind a lock, is tried again, so `edit` may run more than once.
         */
        note(id, edit = () => ({})) {
            const usedAt = Date.now();
            unstored.push({ id, edit: (entry) => ({ ...edit(entry), usedAt }) });
            return whenLoaded(storeNotes).catch(() => {});
        },

        /** Deletes the files whose entry has no record. It needs no key. */
        sweep: () =>
            inTurn(async () => {
                const ids = new Set(await records.ids());
                const slots = await files.slots(area);
                await removeFiles(slots.filter((slot) => !ids.has(entryIdOf(slot))));
            }).catch(() => {}),

        /** A new vault has no key to an earlier one's records. */
        afterCreate: () =>
            inTurn(async () => inSlices(await records.ids(), records.remove)).catch(() => {}),

        afterLock: () => store.setState(UNLOADED),
        afterErase: () => inTurn(() => (unstored = [])),
    };
}
