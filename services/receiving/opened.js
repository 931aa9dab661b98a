import { createStore } from 'zustand/vanilla';
import { isSaved } from '../files/ways_out.js';
import { requireTurn } from '../in_turn.js';
import { groupedBy, itemsOf } from '../lists.js';
import { knownKeysIn } from '../vault/records.js';
import { isDamage } from './reader.js';
import { isToBeKept, partsIn, summaryOfEntry } from './received.js';
import { summaryOf } from './sets.js';

const CLOSED = {
    isOpen: false,

    // Which files are on screen. A lock leaves these.
    /** The keys of the sets. */
    keys: [],
    /** The parts that passed and are in no entry, such as the user's own files. */
    looseParts: [],
    /** `{ name, error }`, with the `item` if it counts in no set, and the `awaitedKeys` that it may be of. */
    failures: [],
    /** By a set's key and then by index, the ways by which each item has left. */
    marks: {},

    /**
     * In order: `{ id, key, index, name, mime, size, isMessage, isPicture, sender, ticked, file }`,
     * with `sentName` from before any numbering, and the `sentMime` that the sender gave it. The `file`
     * is null once it is deleted, and `isUnconfirmed` holds if that was after an unconfirmed save.
     */
    items: [],
    /** Whether any item has been ticked. Until then, a save takes all of them. */
    hasTicked: false,
    /** What took the items away, if anything: a 'lock', or a change to the key of a 'sender'. */
    clearedBy: null,
};

export const idOf = (key, index) => `${key}/${index}`;

export const atHandIn = ({ items }) => items.filter(({ file }) => file);

/**
 * Each set on screen as `summaryOf` describes it, with its `entry` if it has one, the `staying` count
 * of its items that have not left, and `isUnkept` if it has parts that could not be kept.
 */
export function setsIn({ keys, looseParts, marks }, entries) {
    const loose = groupedBy(looseParts, ({ key }) => key);
    const byKey = new Map(entries.map((entry) => [entry.key, entry]));
    return keys.flatMap((key) => {
        const entry = byKey.get(key);
        const parts = [...partsIn(entry), ...(loose.get(key) ?? [])];
        if (!parts.length) return [];
        const set = summaryOf(key, parts);
        const staying = set.indexes.filter((index) => !marks[key][index]).length;
        return { ...set, entry, staying, isUnkept: loose.has(key) && isToBeKept(key, parts) };
    });
}

/** How many items that have not left could be brought back. */
export function absentCountIn(state, sets) {
    const atHand = atHandIn(state).filter(({ key, index }) => !state.marks[key][index]);
    return Math.max(0, sets.reduce((sum, { staying }) => sum + staying, 0) - atHand.length);
}

function isAllSaved(entry) {
    const { isWhole, indexes } = summaryOfEntry(entry);
    return isWhole && indexes.every((index) => isSaved(entry.marks[index]));
}

/** What is on Decrypted. decrypting.js fills it, and passing_on.js saves and shares from it. */
export function createOpened({ vault, tempFiles, run, received }) {
    const store = createStore(() => CLOSED);
    const state = store.getState;

    const setsOf = (from) => setsIn(from, received.store.getState().entries);
    const removePlaintext = (from) => tempFiles.removeAll(atHandIn(from).map(({ file }) => file));

    /** Deletes a picker's copies among `items`, and the kept ones too if `evenKept`. */
    function release(items, evenKept) {
        const slots = items.flatMap(({ isKept, slot }) => (isKept && evenKept ? slot : []));
        const copies = items.filter(({ isKept }) => !isKept);
        return Promise.all([received.removeFiles(slots), tempFiles.removeAll(copies)]);
    }

    /** A file that failed stays among the unopened ones, unless it is damaged. */
    const releaseFailed = (failures, evenKept) =>
        Promise.all(
            failures.map(({ item, error }) => item && release([item], evenKept || isDamage(error))),
        );

    /** Deletes what has no use once `left`, an earlier state, is off the screen. */
    async function tidyAfter(left, isDiscarded = false) {
        const keys = new Set(left.keys);
        await Promise.all([
            removePlaintext(left),
            release(itemsOf(left.looseParts), isDiscarded),
            releaseFailed(left.failures, isDiscarded),
        ]);
        // An entry that cannot be deleted stays in the list, where the user can see it.
        await received
            .removeWhere((entry) => keys.has(entry.key) && (isDiscarded || isAllSaved(entry)))
            .catch(() => {});
    }

    function close(isDiscarded) {
        const left = state();
        requireTurn(left.isOpen && run.isIdle());
        store.setState(CLOSED);
        return tidyAfter(left, isDiscarded).then(received.listStrays);
    }

    /** Forgets the items, names and all. */
    function clear(clearedBy) {
        const before = state();
        if (!before.isOpen) return;
        const untitled = (part) => ({ ...part, facts: { ...part.facts, title: '' } });
        store.setState({
            items: [],
            hasTicked: false,
            clearedBy,
            failures: before.failures.filter(({ item }) => item),
            looseParts: before.looseParts.map(untitled),
        });
        return removePlaintext(before);
    }

    vault.store.subscribe(({ document }) => {
        if (!state().items.length) return;
        const known = knownKeysIn(document);
        const isStale = ({ sender }) => sender.senderKnown !== known.has(sender.senderFingerprint);
        if (state().items.some(isStale)) clear('sender');
    });

    return {
        store,
        release,
        releaseFailed,
        tidyAfter,
        setsOf,
        incompleteKeysIn: (from) => setsOf(from).flatMap((set) => (set.isWhole ? [] : set.key)),
        marksOf: (key) => state().marks[key] ?? received.withKey(key)?.marks ?? {},
        isOpen: () => state().isOpen,
        leave: () => close(false),
        discard: () => close(true),
        afterLock: () => clear('lock'),
        afterErase: () => store.setState(CLOSED),

        tick(ids, ticked) {
            requireTurn(state().isOpen);
            const chosen = new Set(ids);
            store.setState(({ items, hasTicked }) => ({
                items: items.map((item) =>
                    item.file && chosen.has(item.id) ? { ...item, ticked } : item,
                ),
                hasTicked: hasTicked || ticked,
            }));
        },
    };
}
