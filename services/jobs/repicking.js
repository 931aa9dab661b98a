/** Tells which picked items are in a job already. An item's `key` is equal for the same file. */
import { visibleName } from '../names.js';

const keyOf = (item) => item.key ?? item.uri ?? item;

const lastOfEach = (items) => new Map(items.map((item) => [keyOf(item), item]));

/** The second copies of files that came twice at once. */
export function repeatsIn(items) {
    const kept = lastOfEach(items);
    return items.filter((item) => kept.get(keyOf(item)).uri !== item.uri);
}

/**
 * Each file among `items` once, as `{ item, name, before }`, where `before` is the input that it is
 * a newer pick of. An edited file can have a new key, so a stale input is also found by its name.
 */
export function withPredecessors(items, inputs) {
    const picked = lastOfEach(items);
    const byKey = new Map(inputs.map((input) => [keyOf(input.item), input]));
    const vacant = inputs.filter(
        ({ status, item }) => status === 'stale' && !item.fromLibrary && !picked.has(keyOf(item)),
    );
    const byName = new Map(vacant.map((input) => [input.name, input]));

    return [...picked].map(([key, item]) => {
        const name = visibleName(item.name);
        if (byKey.has(key) || item.fromLibrary) return { item, name, before: byKey.get(key) };
        const before = byName.get(name);
        byName.delete(name);
        return { item, name, before };
    });
}
