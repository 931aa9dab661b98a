import { inSlices } from '../../core/slices.js';
import { itemsOf } from '../lists.js';
import { idOf } from './opened.js';
import { inOrder } from './ordering.js';
import { isDamage } from './reader.js';
import { distinct, fromKey } from './sets.js';

/** One of a run's `items` as opened.js describes it. */
const shownItem = ({ key, index, file, senderKnown, isWanted, meta }, isPicture) => ({
    isMessage: meta.kind === 'text',
    isPicture,
    id: idOf(key, index),
    key,
    index,
    sentName: file.name,
    sentMime: meta.mime,
    mime: file.mime,
    size: file.size,
    sender: { senderFingerprint: fromKey(key).sender, senderKnown },
    ticked: false,
    file: isWanted ? file : null,
});

/** Returns the function that gives what a run has found to `received` and to `opened`. */
export function createShowing({ core, files, previews, received, opened }) {
    const onScreen = opened.store.getState;
    const { incompleteKeysIn, marksOf } = opened;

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
        await core.pause();
        const items = new Map(base.items.map((item) => [item.id, item]));
        await inSlices(made, async (one) => {
            const item = shownItem(one, await previews.isDrawable(one.file, one.format));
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
     * The failures on screen after a run. An earlier one goes once its file has been tried again or
     * has passed as another copy, or if it was damaged and a set that it was opened with is now whole.
     * Mail programs give different files one name, so that frees no copy that may be good.
     */
    function failuresAfter(base, next, { parts, unjoined }, isRetried) {
        const awaitedKeys = incompleteKeysIn(next);
        const given = parts.filter(({ isGiven }) => isGiven);
        const tried = new Set(given.map(({ item }) => item.name));
        const passed = new Set(given.flatMap(({ facts }) => facts?.containerId ?? []));
        function isOver({ item, error, formerId, awaitedKeys: before }) {
            if (!item || isRetried || passed.has(formerId)) return true;
            if (!isDamage(error)) return !item.slot && tried.has(item.name);
            return tried.has(item.name) || before.some((key) => !awaitedKeys.includes(key));
        }
        const fresh = parts
            .filter(({ error }) => error)
            .map(({ item, facts, error, formerId }) => ({
                name: item.name,
                item: !facts && item,
                error,
                formerId,
            }));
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
        for (const [key, set] of sets) {
            await core.pause();
            const unkept = set.isKept
                ? await received.keep(key, set)
                : set.parts.filter(({ facts }) => facts);
            for (const { item, facts } of distinct(unkept)) loose.push({ item, key, facts });
        }
        const keys = [...new Set([...base.keys, ...sets.keys()])];
        const marks = Object.fromEntries(keys.map((key) => [key, marksOf(key)]));
        const next = { ...base, isOpen: true, clearedBy: null, keys, marks, looseParts: loose };
        const failures = failuresAfter(base, next, outcome, isAgain);
        opened.store.setState({ ...next, failures, items: await itemsAfter(base, outcome.items) });

        const inUse = new Set([...loose, ...failures].map(({ item }) => item?.slot));
        const isUnused = ({ item }) => item && !inUse.has(item.slot);
        await opened.release(itemsOf(outcome.parts.filter(isUnused)));
        await (joins
            ? opened.releaseFailed(before.failures.filter(isUnused))
            : opened.tidyAfter(before));
    }

    return show;
}
