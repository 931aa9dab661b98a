/** Small things that the services and the screens do with lists. */
import { createPause } from '../core/slices.js';

// A phone compares names in native code, at some cost for each call.
const COMPARED_AT_ONCE = 256;

export const idsOf = (rows) => rows.map(({ id }) => id);
export const itemsOf = (rows) => rows.map(({ item }) => item);
export const slotsOf = (rows) => rows.map(({ slot }) => slot);

export const totalSize = (rows) => rows.reduce((sum, { size }) => sum + (size ?? 0), 0);

/** A Map from each `keyOf(row)` to its rows. Hermes has no `Map.groupBy`. */
export function groupedBy(rows, keyOf) {
    const groups = new Map();
    for (const row of rows) {
        const key = keyOf(row);
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(row);
    }
    return groups;
}

/** A stable merge sort that lets the screen draw, which the built-in sort cannot. */
export async function sortedInSlices(rows, compare, pause = createPause()) {
    if (rows.length < 2) return rows;
    const middle = Math.floor(rows.length / 2);
    const left = await sortedInSlices(rows.slice(0, middle), compare, pause);
    const right = await sortedInSlices(rows.slice(middle), compare, pause);
    const merged = [];
    let [inLeft, inRight] = [0, 0];
    while (inLeft < left.length && inRight < right.length) {
        if (merged.length % COMPARED_AT_ONCE === 0) await pause();
        const isLeftFirst = compare(left[inLeft], right[inRight]) <= 0;
        merged.push(isLeftFirst ? left[inLeft++] : right[inRight++]);
    }
    return merged.concat(left.slice(inLeft), right.slice(inRight));
}
