// The rules for a meta's `part` and `piece`, which the writer and the reader both apply.
import { equalBytes, isBytes } from '../bytes.js';
import { MAX_SET_COUNT } from '../limits.js';

export const SET_BYTES = 16;

const isBetween = (value, least, most) =>
    Number.isInteger(value) && value >= least && value <= most;

const isValidPart = ({ set, number, index, count }) =>
    isBytes(set, SET_BYTES) &&
    isBetween(number, 1, MAX_SET_COUNT) &&
    isBetween(count, 1, MAX_SET_COUNT) &&
    isBetween(index, 0, count - 1);

const isSamePart = (one, other) =>
    equalBytes(one.set, other.set) && one.number === other.number && one.count === other.count;

const liesInItsItem = ({ size, piece }) =>
    size > 0 && Number.isInteger(piece.size) && isBetween(piece.offset, 0, piece.size - size);

/**
 * Returns `fits(meta)`, to be called with each of one container's metas in turn. It says whether
 * that meta's `part` and `piece` are valid, by themselves and beside the earlier metas.
 */
export function createSetRules() {
    const indexes = new Set();
    let first = null;

    return function fits(meta) {
        const { part, piece } = meta;
        if (first && (piece || first.piece)) return false;
        first ??= meta;
        if (!part) return !piece && !first.part;
        if (!first.part || !isValidPart(part) || !isSamePart(part, first.part)) return false;
        if (indexes.has(part.index)) return false;
        indexes.add(part.index);
        return !piece || liesInItsItem(meta);
    };
}
