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

function withMarks(marks = {}, indexes, way) {
    const added = indexes.map((index) => [index, withMark(marks[index], way)]);
    return { ...marks, ...Object.fromEntries(added) };
}

/** Saves and shares decrypted items as they are. The app's own copy of each is then deleted. */
export function createPassingOn({ files, tempFiles, run, waysOut, received, opened }) {
    const { store } = opened;

    /** Takes the files of the `gone` items off the screen. */
    function showGone(gone) {
        const byId = new Map(gone.map((item) => [item.id, { ...item, file: null, ticked: false }]));
        store.setState(({ items }) => ({ items: items.map((item) => byId.get(item.id) ?? item) }));
    }

    /** `entries` are from before the sending, since a lock may have unloaded them by now. */
    async function mark(items, way, entries) {
        const marks = { ...store.getState().marks };
        const notes = [...groupedBy(items, ({ key }) => key)].map(([key, ofSet]) => {
            const indexes = ofSet.map(({ index }) => index);
            const entry = entries.find((one) => one.key === key);
            if (marks[key]) marks[key] = withMarks(marks[key], indexes, way);
            const edit = (now) => ({ marks: withMarks(now.marks, indexes, way) });
            return entry && received.note(entry.id, edit);
        });
        store.setState({ marks });
        await Promise.all(notes);
    }

    /** The system may have emptied the cache. What it took can then be decrypted again. */
    async function dropLost() {
        const lost = [];
        const tryReading = ({ file }) => withSource(files, file, (source) => startOf(source, 1));
        await inSlices(atHandIn(store.getState()), (one) =>
            tryReading(one).catch(() => lost.push(one)),
        );
        showGone(lost);
        await tempFiles.removeAll(lost.map(({ file }) => file));
    }

    /** Sends the item `id` or, with none, those of the button for `way`. `title` heads the sheet. */
    async function send(way, { id, title } = {}) {
        const { entries } = received.store.getState();
        const chosen = chosenIn(store.getState(), way, id);
        const byFile = new Map(chosen.map((item) => [{ ...item.file, name: item.name }, item]));
        const [left, handedOut, removals] = [[], [], []];

        function onLeft(file, { isMarked, throughSheet }) {
            left.push({ ...byFile.get(file), isUnconfirmed: !isMarked });
            if (throughSheet) handedOut.push(file);
            else removals.push(tempFiles.remove(file));
        }

        await run.perform(way, async (task) => {
            const order = { way, items: [...byFile.keys()], title, isPlaintext: true, onLeft };
            try {
                await waysOut.send(order, task).finally(() => showGone(left));
            } catch (error) {
                await dropLost();
                throw error;
            } finally {
                const marked = left.filter(({ isUnconfirmed }) => !isUnconfirmed);
                // Another app may not have read its own yet.
                await tempFiles.removeAfterShare(handedOut);
                await Promise.all([...removals, mark(marked, way, entries)]);
            }
        });
    }

    return { send };
}
