/** How items are spread over containers, so that no file is larger than its cap. */
import { BINARY_TYPE, isMediaType, kindOf, typeOf } from '../../core/file_types.js';
import {
    MAX_FILE_BYTES,
    MAX_ITEMS,
    MAX_RECIPIENTS,
    containerLength,
    itemLength,
} from '../../core/index.js';
import { likelySize } from '../files/item.js';

/** The most bytes in a finished file, for each "Send as" that has a cap. */
export const CAPS = { signal: 95_000_000, mail: 18_000_000 };

const ORDINAL_DIGITS = 3;
// For estimates: an item's frame and a usual meta, and a tag for each chunk.
const USUAL_ITEM_OVERHEAD = 200;
const TAG_SHARE = 16 / 65536;

const usualLength = (size) => size * (1 + TAG_SHARE) + USUAL_ITEM_OVERHEAD;

/** What a container stores about an item or its source. */
export function metaOf({ name, mime: claimed }) {
    const mime = isMediaType(claimed) ? claimed : typeOf(name);
    return { name, mime, kind: kindOf(mime) };
}

/** The most that the `itemLength`s in one container may add up to. Padding makes this a search. */
export function capacityOf(sendAs, recipientCount) {
    if (!(sendAs in CAPS)) return Infinity;
    let [fitting, tooLong] = [0, CAPS[sendAs]];
    while (tooLong - fitting > 1) {
        const middle = Math.floor((fitting + tooLong) / 2);
        if (containerLength(middle, recipientCount) <= CAPS[sendAs]) fitting = middle;
        else tooLong = middle;
    }
    return fitting;
}

/** The tally of one container as it fills. An entry is an item's `{ size, length }`. */
export function createPack(sendAs, capacity) {
    const maxItems = sendAs === 'each' ? 1 : MAX_ITEMS;
    const sum = { count: 0, size: 0, length: 0 };

    return {
        takes: ({ size, length }) =>
            sum.count < maxItems &&
            sum.size + size <= MAX_FILE_BYTES &&
            sum.length + length <= capacity,

        add({ size, length }) {
            sum.count += 1;
            sum.size += size;
            sum.length += length;
        },
    };
}

/** The most bytes, up to `limit`, that an item with this meta can have within `capacity`. */
function largestSize(meta, limit, capacity) {
    const spareWith = (size) => capacity - itemLength({ size, meta });
    const tooLarge = Math.min(limit, capacity);
    // Taking off the excess can also save a chunk's tag, whose bytes are then free again.
    let size = tooLarge + Math.min(0, spareWith(tooLarge));
    while (size < limit && spareWith(size + 1) >= 0) size += 1;
    return size;
}

/**
 * The fewest pieces of an item, `{ size, meta }`, that each fit `capacity`, as
 * `{ offset, size, meta }`. The item's `meta.part` has the number of the first piece's part.
 */
export function* piecesOf({ size, meta: { part, ...whole } }, capacity) {
    for (let [offset, ordinal] = [0, 1]; offset < size; ordinal += 1) {
        const meta = {
            name: `${whole.name}.${`${ordinal}`.padStart(ORDINAL_DIGITS, '0')}`,
            mime: BINARY_TYPE,
            kind: 'file',
            part: { ...part, number: part.number + ordinal - 1 },
            piece: { ...whole, size, offset },
        };
        const piece = { offset, size: largestSize(meta, size - offset, capacity), meta };
        offset += piece.size;
        yield piece;
    }
}

/** About the most space in use at any moment while `inputs` are encrypted, by their known sizes. */
export function spaceNeeded(inputs, sendAs, recipientCount) {
    const overhead = sendAs === 'each' ? containerLength(0, recipientCount) : 0;
    let [used, peak] = [0, 0];
    for (const input of inputs) {
        const size = input.size ?? 0;
        used += usualLength(size) + overhead;
        peak = Math.max(peak, used + (input.item.needsCopy ? size : 0));
    }
    return containerLength(Math.ceil(peak), recipientCount);
}

/** About how many files these items come to. It follows the order in which sealing.js packs. */
export function estimateFileCount(items, sendAs, recipientCount) {
    const capacity = capacityOf(sendAs, recipientCount);
    let [count, pack] = [0, null];
    for (const size of items.map(likelySize)) {
        const entry = { size, length: usualLength(size) };
        if (entry.length > capacity) {
            count += Math.ceil(entry.length / capacity);
            continue;
        }
        if (!pack?.takes(entry)) {
            pack = createPack(sendAs, capacity);
            count += 1;
        }
        pack.add(entry);
    }
    return count;
}

/**
 * Whether "Send as" can make a difference: to several inputs, or to one that may be over a cap. A
 * size that is not known yet may be, if it is a video's or if a remembered cap would split it unasked.
 */
export function isPackingAChoice(inputs, sendAs) {
    if (inputs.length !== 1) return inputs.length > 1;
    const [{ item }] = inputs;
    const mayBeOver = item.size === null && (sendAs in CAPS || metaOf(item).kind === 'video');
    return mayBeOver || estimateFileCount([item], 'mail', MAX_RECIPIENTS) > 1;
}
