import { inSlices } from '../../core/slices.js';
import { stopIfAsked } from '../files/run.js';
import { requireTurn } from '../in_turn.js';
import { groupedBy, itemsOf } from '../lists.js';
import { knownKeysIn } from '../vault/records.js';
import { copyPicked } from './copying.js';
import { absentCountIn, atHandIn, idOf } from './opened.js';
import { openAll } from './opening.js';
import { ONLY_LISTED, withReader } from './reader.js';
import { hasAllLeft, isToBeKept, keptItemOf, partsIn, summaryOfEntry } from './received.js';
import { fromKey, keyEndingOf } from './sets.js';
import { createShowing } from './showing.js';

/** Starts the runs that decrypt: of new files, of an entry in the list, or of what is on screen. */
export function createDecrypting(services) {
    const { core, vault, session, inbox, run, received, opened } = services;
    const onScreen = opened.store.getState;
    const show = createShowing(services);

    /**
     * What `openAll` needs to know. Items that have left come back only `withLeft`, or if their entry
     * is being opened anew and has no others.
     */
    function orderFor({ given, askedKeys, withLeft }, entries) {
        const known = knownKeysIn(vault.document());
        const atHand = new Set(atHandIn(onScreen()).map(({ id }) => id));
        const loose = groupedBy(onScreen().looseParts, ({ key }) => key);
        const knownKeys = [...onScreen().keys, ...entries.flatMap(({ key }) => key ?? [])];
        const marks = entries.filter((one) => !hasAllLeft(one)).map((one) => [one.key, one.marks]);
        const left = new Map(withLeft ? [] : [...marks, ...Object.entries(onScreen().marks)]);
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

    /** Texts with messages go to the screen that pasted ones do. Returns the other parts. */
    async function withoutTexts(parts) {
        const texts = parts.filter(({ error }) => error?.text);
        inbox.add(texts.map(({ error }) => ({ type: 'message', text: error.text })));
        await opened.release(itemsOf(texts), true);
        return parts.filter(({ error }) => !error?.text);
    }

    /**
     * A run's parts by their sets' keys, with copies of those that are to be kept. An entry whose files
     * are all lost is there too, so that it can be discarded.
     */
    async function setsAfter({ parts: all, unjoined }, askedKeys, read, task) {
        // A file that has never passed is in no set, whatever it claims.
        const inSets = all.filter(({ facts, isGiven }) => facts || !isGiven);
        const byKey = groupedBy(inSets, ({ key }) => key);
        const sets = new Map();
        for (const key of new Set([...askedKeys, ...byKey.keys()])) {
            await core.pause();
            const [entry, parts] = [received.withKey(key), byKey.get(key) ?? []];
            const isKept = Boolean(entry) || isToBeKept(key, parts);
            const hasUnopened =
                unjoined.some((one) => one.key === key) ||
                parts.some(({ facts, error }) => facts && error);
            if (isKept) await copyPicked(services, parts, read, task);
            sets.set(key, { entry, parts, isKept, hasUnopened });
        }
        return sets;
    }

    async function decrypt({ given = [], askedKeys = [], ...request }) {
        const wasLocked = session.watchForLock();
        await run.perform('decrypt', async (task) => {
            task.meter.expect(given);
            const order = orderFor({ given, askedKeys, ...request }, await received.loaded());
            const [outcome, sets] = await withReader(services, task.signal, async (read) => {
                const found = await openAll(services, read, order, task);
                return [found, await setsAfter(found, askedKeys, read, task)];
            });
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
            try {
                await decrypt({ given: items });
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
                !absentCountIn(state, opened.setsOf(state)) &&
                failures.every((one) => one.isRetried);
            await decrypt({ given, askedKeys, withLeft, isAgain: true });
        },

        /** Whether one of `items` says that it is a part of an incomplete set on screen. */
        async claimsToJoin(items) {
            const awaited = opened.incompleteKeysIn(onScreen());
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
