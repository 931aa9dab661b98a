/**
 * What the containers at hand add up to. One that is in no set counts as a set of one part. Counts,
 * numbers and sizes come from the sender, so nothing here grows with them.
 *
 * A set is known by its **key**, a text that holds its sender, its count and its id. A **part** is
 * `{ item, key, facts }`, and its **facts** are what was learnt of it:
 * - `number`, and the `title` under which it is listed, which is its first item's name;
 * - the `indexes` of its whole items, or its `piece`: `{ index, offset, length, size, stamp }`, with
 *   the whole item's size, and a stamp that is equal for pieces that describe the item alike;
 * - once it has passed, its `containerId`, and `isProven` if its sender's proof was checked.
 */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { safeFileName } from '../files/file_names.js';
import { groupedBy } from '../lists.js';

const TOTAL_IN_NAME = /-\d+of(\d{1,7})\b/;

/** How a set's key ends. A meta tells this much before its container's sender is known. */
export const keyEndingOf = ({ set, count }) => `:${count}:set:${bytesToHex(set)}`;

export const keyOf = ({ senderFingerprint, containerId, metas }) =>
    senderFingerprint +
    (metas[0].part ? keyEndingOf(metas[0].part) : `:${metas.length}:lone:${containerId}`);

export function fromKey(key) {
    const [sender, count, kind] = key.split(':');
    return { sender, count: Number(count), isLone: kind === 'lone' };
}

export const indexOf = (meta, position) => meta.part?.index ?? position;

export function pieceIn({ part, piece, size: length }) {
    if (!piece) return undefined;
    const { name, mime, size, kind, offset } = piece;
    const stamp = bytesToHex(sha256(utf8ToBytes(JSON.stringify([name, mime, size, kind]))));
    return { index: part.index, offset, length, size, stamp };
}

export const factsOf = ({ metas, metas: [first], containerId, senderKnown }) => ({
    number: first.part?.number ?? 1,
    title: safeFileName((first.piece ?? first).name),
    indexes: first.piece ? [] : metas.map(indexOf),
    piece: pieceIn(first),
    containerId,
    isProven: senderKnown,
});

/** Each container once. A later copy takes the place of an earlier one. */
export const distinct = (parts) => [
    ...new Map(parts.map((part) => [part.facts.containerId ?? part, part])).values(),
];

/** Whether `pieces`, in order of their offsets, leave their item 'waiting', 'complete' or 'damaged'. */
function coverageOf(pieces) {
    let [end, covered] = [0, 0];
    for (const { offset, length, stamp } of pieces) {
        if (stamp !== pieces[0].stamp || offset < end) return 'damaged';
        end = offset + length;
        covered += length;
    }
    return covered === pieces[0].size ? 'complete' : 'waiting';
}

/**
 * Adds up one set's parts, given in the order that they came. `items` maps the index of each item
 * that can be had to the parts that it is read from, and `split` lists the others that have pieces.
 */
export function tally(parts) {
    const byNumber = groupedBy(distinct(parts), ({ facts }) => facts.number);
    const counting = [...byNumber.values()].map(([first]) => first);
    const [items, split] = [new Map(), []];
    for (const part of counting) {
        for (const index of part.facts.indexes) if (!items.has(index)) items.set(index, [part]);
    }
    const withPiece = counting.filter(({ facts: { piece } }) => piece && !items.has(piece.index));
    for (const [index, from] of groupedBy(withPiece, ({ facts }) => facts.piece.index)) {
        from.sort((a, b) => a.facts.piece.offset - b.facts.piece.offset);
        const coverage = coverageOf(from.map(({ facts }) => facts.piece));
        if (coverage === 'complete') items.set(index, from);
        else split.push({ index, name: from[0].facts.title, coverage });
    }
    return { items, split };
}

/** The ranges `[first, last]` of the numbers up to `last` that are not among `numbers`. */
function gapsIn(numbers, last) {
    const sorted = [0, ...numbers, last + 1].sort((a, b) => a - b);
    return sorted
        .slice(1)
        .map((number, at) => [sorted[at] + 1, number - 1])
        .filter(([first, end]) => first <= end);
}

/** The number of parts that the files' names agree on, or 0. It is advice, and decides nothing. */
function totalByNames(parts) {
    const totals = parts
        .flatMap(({ item }) => TOTAL_IN_NAME.exec(item.name)?.[1] ?? [])
        .map(Number);
    return new Set(totals).size === 1 ? totals[0] : 0;
}

/**
 * A set as the screens describe it, from its `parts`, of which some may be `isLost`. It `have` so many
 * of its `count` items. `missing` holds ranges of part numbers, and if `mayLackLater`, parts after
 * the highest may be missing too.
 */
export function summaryOf(key, parts) {
    const { sender, count } = fromKey(key);
    const present = parts.filter(({ isLost }) => !isLost);
    const { items, split } = tally(present);
    const numbers = present.map(({ facts }) => facts.number);
    const highest = parts.reduce((most, { facts }) => Math.max(most, facts.number), 0);
    const total = totalByNames(parts);
    const isWhole = items.size === count;
    const missing = isWhole ? [] : gapsIn(numbers, Math.max(highest, total));
    const ever = present.length < parts.length ? tally(parts) : { items, split };
    const accountedFor =
        ever.items.size + ever.split.filter((one) => one.coverage === 'damaged').length;
    return {
        key,
        sender: {
            senderFingerprint: sender,
            senderKnown: parts.every(({ facts }) => facts.isProven),
        },
        count,
        have: items.size,
        indexes: [...items.keys()],
        isWhole,
        split,
        missing,
        mayLackLater: accountedFor < count && !(total >= highest && missing.length > 0),
        lostCount: parts.length - present.length,
    };
}
