import { isMediaType, kindOf, typeOf } from '../../../core/file_types.js';
import { MAX_FILE_BYTES, MAX_ITEMS, containerLength, itemLength } from '../../../core/index.js';

/** The most bytes in a finished file, for each way of sending that has a cap. */
export const CAPS = { signal: 100_000_000, mail: 18_000_000 };

/** What a container stores about an item or its source. */
export function metaOf({ name, mime: claimed }) {
    const mime = isMediaType(claimed) ? claimed : typeOf(name);
    return { name, mime, kind: kindOf(mime) };
}

/** The tally of one container as it fills. An entry is `{ size, length }`, from `entryFor`. */
export function createPack(sendAs, recipientCount) {
    const cap = CAPS[sendAs] ?? Infinity;
    const maxItems = sendAs === 'each' ? 1 : MAX_ITEMS;
    const sum = { count: 0, size: 0, length: 0 };
    const lengthWith = (entry) => containerLength(sum.length + entry.length, recipientCount);

    return {
        lengthWith,
        isOversized: ({ length }) => containerLength(length, recipientCount) > cap,

        /** An item is never split, so an empty container takes any. */
        takes: (entry) =>
            sum.count === 0 ||
            (sum.count < maxItems &&
                sum.size + entry.size <= MAX_FILE_BYTES &&
                lengthWith(entry) <= cap),

        add({ size, length }) {
            sum.count += 1;
            sum.size += size;
            sum.length += length;
        },
    };
}

/** A size that is not known yet counts as nothing. */
export function entryFor(item) {
    const size = item.size ?? 0;
    return { size, length: itemLength({ size, meta: metaOf(item) }) };
}
