import { inSlices } from '../../core/slices.js';
import { samenessOf } from '../files/item.js';
import { previewKindOf } from '../files/previews.js';
import { stopIfAsked } from '../files/run.js';
import { requireTurn } from '../in_turn.js';
import { groupedBy } from '../lists.js';
import { absentCountIn, atHandIn, setsIn } from './opened.js';
import { openAll } from './opening.js';
import { inOrder } from './ordering.js';
import { ONLY_LISTED, isDamage, withReader } from './reader.js';
import { hasAllLeft, isToBeKept, keptItemOf, partsIn, summaryOfEntry } from './received.js';
import { distinct, fromKey, keyEndingOf } from './sets.js';

const idOf = (key, index) => `${key}/${index}`;

/** One of a run's `items` as opened.js describes it. */
const shownItem = ({ key, index, file, senderKnown, isWanted, ...kinds }) => ({
    ...kinds,
    id: idOf(key, index),
    key,
    index,
    sentName: file.name,
    mime: file.mime,
    size: file.size,
    sender: { senderFingerprint: fromKey(key).sender, senderKnown },
    isPicture: previewKindOf(file) === 'image',
    ticked: false,
    file: isWanted ? file : null,
});

/** Starts the runs that decrypt, and gives what they return to `received` and to `opened`. */
export function createDecrypting(services) {
    const { files, vault, session, inbox, run, received, opened } = services;
    const onScreen = opened.store.getState;

    const setsOf = (state) => setsIn(state, received.store.getState().entries);
    const incompleteKeysIn = (state) =>
        setsOf(state).flatMap((set) => (set.isWhole ? [] : set.key));
    const marksOf = (key) => onScreen().marks[key] ?? received.withKey(key)?.marks ?? {};

    /**
     * What `openAll` needs to know. Items that have left come back only `withLeft`, or if their entry
     * is being opened anew and has no others.
     */
    function orderFor({ given, askedKeys, withLeft }, entries) {
        const { identities, contacts } = vault.document();
        const known = new Set([...identities, ...contacts].map(({ fingerprint }) => fingerprint));
        const atHand = new Set(atHandIn(onScreen()).map(({ id }) => id));
        const loose = groupedBy(onScreen().looseParts, ({ key }) => key);
        const knownKeys = [...onScreen().keys, ...entries.flatMap(({ key }) => key ?? [])];
        const spent = new Set(
            entries.filter(hasAllLeft).flatMap(({ key }) => (onScreen().marks[key] ? [] : key)),
        );
        const left = new Map(
            knownKeys.map((key) => [key, !withLeft && !spent.has(key) && marksOf(key)]),
        );
        return {
            given,
            askedKeys,
            knownKeys,
            isWanted: (key, index) => !left.get(key)?.[index] && !atHand.has(idOf(key, index)),
            isSenderKnown: (key) => known.has(fromKey(key).sender),
            async partsOf(key) {
                await received.check(received.withKey(key)?.id).catch(() => {});
                const kept = partsIn(received.withKey(key)).filter(({ isLost }) => !isLost);
                return [...kept, ...(loose.get(key) ?? []).map((part) => ({ ...part }))];
            },
        };
    }

    /** Whether a run's new parts join what is on screen. A file that failed may have been meant to. */
    function joinsScreen(parts) {
        const given = parts.filter(({ isGiven }) => isGiven);
        const passed = given.filter(({ facts }) => facts);
        if (passed.length) return passed.some(({ key }) => onScreen().marks[key]);
        const mayBePart = ({ item, error }) => !item.isKept || isDamage(error);
        return given.every(mayBePart) && incompleteKeysIn(onScreen()).length > 0;
    }

    /** `base`'s items with a run's, in order. Each file has the name that is shown, if it can. */
    async function itemsAfter(base, made) {
        const items = new Map(base.items.map((item) => [item.id, item]));
        await inSlices(made, (one) => {
            const item = shownItem(one);
            if (item.file || !items.has(item.id)) items.set(item.id, item);
        });
        const ordered = await inOrder([...items.values()]);
        await inSlices(
            ordered.filter(({ file, name }) => file && file.name !== name),
            async (item) =>
                (item.file = await files.rename(item.file, item.name).catch(() => item.file)),
        );
        return ordered;
    }

    /**
     * The failures on screen after a run. An earlier one goes once its file, or one of that name, has
     * been tried again, or if it was damaged and a set that it was opened with has become whole.
     */
    function failuresAfter(base, next, { parts, unjoined }, isRetried) {
        const awaitedKeys = incompleteKeysIn(next);
        const tried = new Set(parts.flatMap(({ item, isGiven }) => (isGiven ? item.name : [])));
        const isOver = ({ item, error, awaitedKeys: before }) =>
            !item ||
            tried.has(item.name) ||
            (isDamage(error) && before.some((key) => !awaitedKeys.includes(key)));
        const fresh = parts
            .filter(({ error }) => error)
            .map(({ item, facts, error }) => ({ name: item.name, item: !facts && item, error }));
        return [
            ...base.failures.filter((failure) => !isOver(failure)),
            ...[...fresh, ...unjoined].map((failure) => ({ ...failure, awaitedKeys, isRetried })),
        ];
    }

    /** Keeps what is to be kept of a run's outcome, and puts it on screen. It never fails. */
    async function show(outcome, sets, { isAgain }) {
        const before = onScreen();
        const joins = isAgain || joinsScreen(outcome.parts);
        const base = joins ? before : opened.store.getInitialState();
        const loose = base.looseParts.filter(({ key }) => !sets.has(key));
        for (const [key, { parts, isKept }] of sets) {
            const unkept = isKept
                ? await received.keep(key, parts)
                : parts.filter(({ facts }) => facts);
            for (const { item, facts } of distinct(unkept)) loose.push({ item, key, facts });
        }
        const keys = [...new Set([...base.keys, ...sets.keys()])];
        const marks = Object.fromEntries(keys.map((key) => [key, marksOf(key)]));
        const next = { ...base, isOpen: true, clearedBy: null, keys, marks, looseParts: loose };
        const failures = failuresAfter(base, next, outcome, isAgain);
        opened.store.setState({ ...next, failures, items: await itemsAfter(base, outcome.items) });

        const inUse = new Set([...loose, ...failures].map(({ item }) => item?.slot));
        const isUnused = ({ item }) => item && !inUse.has(item.slot);
        await opened.release(outcome.parts.filter(isUnused).map(({ item }) => item));
        await (joins
            ? opened.releaseFailed(before.failures.filter(isUnused))
            : opened.tidyAfter(before));
    }

    /** Texts with messages go to the screen that pasted ones do. Returns the other parts. */
    async function withoutTexts(parts) {
        const texts = parts.filter(({ error }) => error?.text);
        inbox.add(texts.map(({ error }) => ({ type: 'message', text: error.text })));
        await opened.release(texts.map(({ item }) => item));
        return parts.filter(({ error }) => !error?.text);
    }

    async function decrypt({ given = [], askedKeys = [], ...request }) {
        const wasLocked = session.watchForLock();
        await run.perform('decrypt', async (task) => {
            task.meter.expect(given);
            const order = orderFor({ given, askedKeys, ...request }, await received.loaded());
            const outcome = await withReader(services, task.signal, (read) =>
                openAll(services, read, order, task),
            );
            // An entry whose files are all lost is shown too, so that it can be discarded.
            const sets = new Map(askedKeys.map((key) => [key, { parts: [] }]));
            // A file that has never passed is in no set, whatever it claims.
            const inSets = outcome.parts.filter(({ facts, isGiven }) => facts || !isGiven);
            for (const [key, parts] of groupedBy(inSets, (part) => part.key)) {
                const isKept = Boolean(received.withKey(key)) || isToBeKept(key, parts);
                if (isKept) await received.copyPicked(parts, task);
                sets.set(key, { parts, isKept });
            }
            stopIfAsked(task);

            if (request.unreadableId) await received.forget(request.unreadableId);
            const parts = await withoutTexts(outcome.parts);
            if (parts.length || sets.size) await show({ ...outcome, parts }, sets, request);
            await received.listStrays();
            // A lock that came after the last check was too late to stop the run.
            if (wasLocked()) await opened.afterLock();
        });
    }

    /** Decrypts an entry of the list. The files of an unreadable one are opened as new ones are. */
    async function openEntry(id) {
        const entry = received.withId(id);
        requireTurn(entry && !opened.isOpen());
        if (entry.isUnreadable)
            return decrypt({ given: entry.files.map(keptItemOf), unreadableId: id });
        const withLeft = summaryOfEntry(entry).indexes.every((index) => entry.marks[index]);
        await decrypt({ askedKeys: [entry.key], withLeft });
    }

    return {
        openEntry,

        /** Opens files that were picked or handed over. After a lock, they wait for the unlock. */
        async open(items) {
            const given = [
                ...new Map(items.map((item) => [item.slot ?? samenessOf(item), item])).values(),
            ];
            try {
                await decrypt({ given });
            } catch (error) {
                if (error.by === 'lock') return inbox.add([{ type: 'decrypt', items }]);
                await opened.release(items);
                await received.listStrays();
                throw error;
            }
        },

        /** Opens the kept files that have no record. */
        async openStrays() {
            requireTurn(!opened.isOpen());
            await decrypt({ given: received.store.getState().strays.map(keptItemOf) });
        },

        /**
         * Brings back the absent items that have not left, and tries failed files again. With none of
         * those but files that have failed twice, it brings back the rest.
         */
        async again() {
            const state = onScreen();
            requireTurn(state.isOpen);
            const { keys: askedKeys, failures } = state;
            const given = failures.flatMap(({ item }) => item || []);
            const withLeft =
                !absentCountIn(state, setsOf(state)) && failures.every((one) => one.isRetried);
            await decrypt({ given, askedKeys, withLeft, isAgain: true });
        },

        /** Whether one of `items` says that it is a part of an incomplete set on screen. */
        async claimsToJoin(items) {
            const awaited = incompleteKeysIn(onScreen());
            let joins = false;
            function onListed({ metas: [{ part }] }) {
                joins ||= Boolean(part) && awaited.some((key) => key.endsWith(keyEndingOf(part)));
                throw ONLY_LISTED;
            }
            const list = (read) =>
                inSlices(items, (item) => joins || read(item, { onListed }).catch(() => {}));
            if (awaited.length) await withReader(services, undefined, list).catch(() => {});
            return joins;
        },
    };
}
