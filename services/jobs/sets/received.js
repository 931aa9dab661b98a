/**
 * What the parts that have passed their checks add up to. Counts, numbers and sizes come from the
 * sender, so nothing here grows with them: only with the parts and items at hand.
 */
import { groupedBy, withStatus } from '../rows.js';

const META_FIELDS = ['name', 'mime', 'size', 'kind'];

/** The id of the output for an item of a set. An index counts once, whichever part it is in. */
export const outputIdOf = ({ set, index }) => `${set}/${index}`;

/** The inputs that count as parts of a set. */
export const partsIn = ({ inputs }) =>
    withStatus(inputs, 'done').filter(({ container }) => container?.part);

export function hasSetOfSeveralParts(job) {
    const parts = partsIn(job);
    return new Set(parts.map(({ container }) => container.part.set)).size < parts.length;
}

/** The ranges `[first, last]` of the numbers below the highest that are not among `numbers`. */
function gapsIn(numbers) {
    const sorted = [0, ...numbers].sort((a, b) => a - b);
    return sorted
        .slice(1)
        .map((number, at) => [sorted[at] + 1, number - 1])
        .filter(([first, last]) => first <= last);
}

/** Whether `pieces`, in order of their offsets, leave their item 'waiting', 'complete' or 'damaged'. */
function coverageOf(pieces) {
    const [{ meta }] = pieces;
    let [end, covered] = [0, 0];
    for (const piece of pieces) {
        const isAlike = META_FIELDS.every((field) => piece.meta[field] === meta[field]);
        if (!isAlike || piece.offset < end) return 'damaged';
        end = piece.offset + piece.length;
        covered += piece.length;
    }
    return covered === meta.size ? 'complete' : 'waiting';
}

/** Each item that has come in pieces: `{ id, place, meta, coverage, inputs }`, inputs by offset. */
export function splitItemsIn(job) {
    const placeOf = ({ container: { part, piece } }) => ({ set: part.set, index: piece.index });
    const withPiece = partsIn(job).filter(({ container }) => container.piece);
    return [...groupedBy(withPiece, (input) => outputIdOf(placeOf(input)))].map(([id, inputs]) => {
        inputs.sort((a, b) => a.container.piece.offset - b.container.piece.offset);
        const pieces = inputs.map(({ container }) => container.piece);
        const coverage = coverageOf(pieces);
        return { id, place: placeOf(inputs[0]), meta: pieces[0].meta, coverage, inputs };
    });
}

/** The split items that are not among the job's outputs. */
function unshownIn(job) {
    const split = splitItemsIn(job);
    const shown = new Set(split.length ? job.outputs.map(({ id }) => id) : []);
    return split.filter(({ id }) => !shown.has(id));
}

/** The items whose pieces are all there, and have yet to be joined. */
export const unjoinedIn = (job) => unshownIn(job).filter(({ coverage }) => coverage === 'complete');

/**
 * Each set of which a part has passed: `{ id, sender, count, have, missing, split }`. `have` counts
 * its whole and joined items, `missing` holds ranges of part numbers, and `split` its items that
 * are still in pieces.
 */
export function setsIn(job) {
    const outputs = groupedBy(job.outputs, ({ place }) => place?.set);
    const split = groupedBy(unshownIn(job), ({ place }) => place.set);
    const containers = partsIn(job).map(({ container }) => container);
    return [...groupedBy(containers, ({ part }) => part.set)].map(([id, parts]) => ({
        id,
        sender: {
            ...parts[0].sender,
            senderKnown: parts.every(({ sender }) => sender.senderKnown),
        },
        count: parts[0].part.count,
        have: outputs.get(id)?.length ?? 0,
        missing: gapsIn(parts.map(({ part }) => part.number)),
        split: split.get(id) ?? [],
    }));
}

export const incompleteSetsIn = (job) => setsIn(job).filter(({ have, count }) => have < count);
