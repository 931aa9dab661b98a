import { inSlices } from '../../core/slices.js';
import { startOf, withSource } from '../files/item.js';
import { withMark } from '../files/ways_out.js';
import { requireTurn } from '../in_turn.js';
import { groupedBy } from '../lists.js';
import { atHandIn } from './opened.js';

// Not SVG or a vendor's type: Android's library refuses any with a plus or a dot.
const LIBRARY_TYPE = /^(image|video)\/[\w-]+$/;

export const suitsPhotos = ({ mime }) => LIBRARY_TYPE.test(mime);

/** What the button for `way` sends: the ticked items. A save takes all until one has been ticked. */
export function nextToSend(state, way) {
    const takesAll = state.items.length === 1 || (way !== 'share' && !state.hasTicked);
    return atHandIn(state).filter(
        (item) => (takesAll || item.ticked) && (way !== 'photos' || suitsPhotos(item)),
    );
}

/** The item `id` or, with none, those of the button for `way`. Throws if there are none. */
export function chosenIn(state, way, id) {
    const items = id ? atHandIn(state).filter((one) => one.id === id) : nextToSend(state, way);
    requireTurn(items.length > 0);
    return items;
}

function withMarks(marks, indexes, way) {
    const added = indexes.map((index) => [index, withMark(marks[index], way)]);
    return { ...marks, ...Object.fromEntries(added) };
}

/** Saves and shares decrypted items as they are. The app's own copy of each is then deleted. */
export function createPassingOn({ files, tempFiles, run, waysOut, received, opened }) {
    const { store } = opened;

    /** Takes the files of `gone`, a Map from an item's id to its changes, off the screen. */
    const showGone = (gone) =>
        store.setState(({ items }) => ({
            items: items.map((item) =>
                gone.has(item.id)
                    ? { ...item, ...gone.get(item.id), file: null, ticked: false }
                    : item,
            ),
        }));

    async function mark(items, way) {
        const marks = { ...store.getState().marks };
        const notes = [...groupedBy(items, ({ key }) => key)].map(([key, ofSet]) => {
            const indexes = ofSet.map(({ index }) => index);
            if (marks[key]) marks[key] = withMarks(marks[key], indexes, way);
            const edit = (entry) => ({ marks: withMarks(entry.marks ?? {}, indexes, way) });
            return ofSet[0].entryId && received.note(ofSet[0].entryId, edit);
        });
        store.setState({ marks });
        await Promise.all(notes);
    }

    /** The system may have emptied the cache. What it took can then be decrypted again. */
    async function dropLost() {
        const lost = new Map();
        await inSlices(atHandIn(store.getState()), ({ id, file }) =>
            withSource(files, file, (source) => startOf(source, 1)).catch(
                () => lost.set(id, {}) && tempFiles.remove(file),
            ),
        );
        showGone(lost);
    }

    /** Sends the item `id` or, with none, those of the button for `way`. `title` heads the sheet. */
    async function send(way, { id, title } = {}) {
        const entryIds = new Map(received.store.getState().entries.map((one) => [one.key, one.id]));
        const byFile = new Map(
            chosenIn(store.getState(), way, id).map((item) => [
                { ...item.file, name: item.name },
                item,
            ]),
        );
        const [left, removals] = [[], []];

        function onLeft(file, how) {
            const item = byFile.get(file);
            left.push({ ...item, ...how, entryId: entryIds.get(item.key) });
            if (!how.throughSheet) removals.push(tempFiles.remove(file));
        }

        await run.perform(way, async (task) => {
            const sending = waysOut.send(
                way,
                [...byFile.keys()],
                { title, isPlaintext: true, onLeft },
                task,
            );
            const [{ status }] = await Promise.allSettled([sending]);
            showGone(new Map(left.map((one) => [one.id, { isUnconfirmed: !one.isMarked }])));
            // Another app may not have read its own yet.
            await tempFiles.removeAfterShare(
                left.flatMap((one) => (one.throughSheet ? one.file : [])),
            );
            await Promise.all([
                ...removals,
                mark(
                    left.filter(({ isMarked }) => isMarked),
                    way,
                ),
            ]);
            if (status === 'rejected' && !task.signal.aborted) await dropLost();
            await sending;
        });
    }

    return { send };
}
