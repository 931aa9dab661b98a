/**
 * The containers from others that the app keeps, as an entry for each set. files/entries.js has what
 * both lists share. This one's `strays` are the files that have not been opened yet.
 */
import * as v from 'valibot';
import { inSlices } from '../../core/slices.js';
import { createEntries, newId, slotIn } from '../files/entries.js';
import { randomContainerName, safeFileName } from '../files/file_names.js';
import { slotsOf } from '../lists.js';
import { isDamage, located } from './reader.js';
import { fromKey, summaryOf, tally } from './sets.js';

const Count = v.number();

const Facts = v.object({
    number: Count,
    title: v.string(),
    indexes: v.array(Count),
    piece: v.optional(
        v.object({ index: Count, offset: Count, length: Count, size: Count, stamp: v.string() }),
    ),
    containerId: v.string(),
    isProven: v.boolean(),
});

const Entry = v.object({
    usedAt: v.number(),
    key: v.string(),
    // In the order that they passed, each under the name that it came with.
    files: v.array(v.object({ slot: v.string(), size: Count, name: v.string(), facts: Facts })),
    // By index, the ways by which each item has left.
    marks: v.record(v.string(), v.array(v.picklist(['files', 'photos', 'share']))),
    // Whether the last run could not write an item that is all here, as for want of space.
    hasUnopened: v.optional(v.boolean()),
});

const standIn = (items) => ({ files: items.map(({ slot, size, name }) => ({ slot, size, name })) });

export const keptItemOf = ({ slot, size, name }) => ({ slot, size, name, isKept: true });

export const partsIn = (entry) =>
    (entry?.files ?? []).map(({ facts, isLost, ...file }) => ({
        item: keptItemOf(file),
        key: entry.key,
        facts,
        isLost,
    }));

export const summaryOfEntry = (entry) => summaryOf(entry.key, partsIn(entry));

/** Whether every item of an entry's set has been saved or shared. */
export const hasAllLeft = ({ key, marks, isUnreadable }) =>
    !isUnreadable && Object.keys(marks).length === fromKey(key).count;

/** Whether the app keeps a set's `parts`: if it keeps any of them already, or they are not all. */
export const isToBeKept = (key, parts) =>
    parts.some(({ item }) => item.isKept) ||
    tally(parts.filter(({ facts }) => facts)).items.size < fromKey(key).count;

export function createReceived(services) {
    const { files } = services;
    const canExpire = (entry) => !entry.hasUnopened && summaryOfEntry(entry).isWhole;
    const list = { area: 'received', Schema: Entry, standIn, canExpire };
    const entries = createEntries(services, list);

    const withKey = (key) => entries.store.getState().entries.find((entry) => entry.key === key);

    async function moveInto(id, item) {
        const own = await located(files, item);
        const { slot, size } = await files.move(own, 'received', slotIn(id), randomContainerName());
        return keptItemOf({ slot, size, name: safeFileName(item.name) });
    }

    /** An entry's files by their containers' ids, corrected by what a run has learnt of its `parts`. */
    function correctedFiles(recorded, parts) {
        const bySlot = new Map(parts.map((part) => [part.item.slot, part]));
        const listed = new Map();
        for (const file of recorded) {
            const { facts = file.facts, error } = bySlot.get(file.slot) ?? {};
            const now = facts ? { ...file, facts } : { ...file, isLost: true };
            if (!isDamage(error)) listed.set(file.facts.containerId, now);
        }
        return listed;
    }

    /**
     * Brings a set's `entry`, if it had one, in step with a run's `parts`. It never fails, and
     * resolves to the parts that passed but are in no record.
     */
    async function keep(key, { entry, parts, hasUnopened }) {
        const { id = newId(), marks = {}, files: recorded = [] } = entry ?? {};
        const listed = correctedFiles(recorded, parts);
        const slots = new Set(slotsOf(recorded));
        const added = parts.filter(({ item, facts }) => facts && !slots.has(item.slot));
        const [moved, unmoved, replaced] = [[], [], []];

        await inSlices(added, async ({ item, facts }) => {
            const isOwn = item.owned || item.isKept;
            const kept = isOwn && (await moveInto(id, item).catch(() => null));
            (kept ? moved : unmoved).push({ item: kept || item, key, facts });
            if (!kept) return;
            if (listed.has(facts.containerId)) replaced.push(listed.get(facts.containerId).slot);
            listed.set(facts.containerId, { ...kept, facts });
        });
        try {
            if (listed.size)
                await entries.put({ id, key, marks, hasUnopened, files: [...listed.values()] });
            else await entries.forget(id);
        } catch {
            return [...moved, ...unmoved];
        }
        await entries.removeFiles(replaced);
        return unmoved;
    }

    return {
        ...entries,
        withKey,
        keep,

        /**
         * A part that comes while its set's record cannot be read starts a second entry. That one's
         * files go back among the unopened ones, and join the first when they are opened.
         */
        async refresh() {
            await entries.refresh();
            const isSecond = (entry) => entry.key && withKey(entry.key) !== entry;
            for (const { id } of entries.store.getState().entries.filter(isSecond)) {
                await entries.forget(id).then(entries.listStrays, () => {});
            }
        },
    };
}
