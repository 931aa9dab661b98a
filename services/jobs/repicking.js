/** Tells which picked items are in a job already. An item's `key` is equal for the same file. */
import { CodedError, MAX_FILE_BYTES } from '../../core/index.js';
import { visibleName } from '../names.js';

const keyOf = (item) => item.key ?? item.uri ?? item;

/** Whether an input's file may have been edited or moved, so that picking it again could help. */
export const wantsRepicking = ({ status, error }) =>
    status === 'stale' || error?.code === 'source_unreadable';

/** The app's own copy may still be read on Retry, and another file can have come under its name. */
const isRetriableCopy = ({ status, item }) => status === 'failed' && item.owned;

/** Why an item cannot be worked on, if that is known before it is opened. */
function problemWith(item, direction) {
    if (item.problem) return item.problem;
    return direction === 'encrypt' && item.size > MAX_FILE_BYTES ? 'too_large' : null;
}

/**
 * Each of the `picked` items as `{ item, name, before }`, where `before` is the input that it is a
 * newer pick of. An edited, moved or downloaded-again file has a new key, so an input that failed
 * is also found by its name.
 */
function withPredecessors(picked, { inputs, direction }) {
    const byKey = new Map(inputs.map((input) => [keyOf(input.item), input]));
    const isReplaceable = (input) =>
        (wantsRepicking(input) && !isRetriableCopy(input)) ||
        (direction === 'decrypt' && input.status === 'refused');
    const vacant = inputs.filter(
        (input) =>
            isReplaceable(input) && !input.item.fromLibrary && !picked.has(keyOf(input.item)),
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

/**
 * The `events` that add `items` to `job`, each file once, and the `spare` items: second copies of a
 * file, which the caller deletes.
 */
export function additionOf(items, job) {
    const picked = new Map(items.map((item) => [keyOf(item), item]));
    const spare = items.filter((item) => picked.get(keyOf(item)).uri !== item.uri);
    const events = [];
    let nextId = job.inputs.reduce((highest, { id }) => Math.max(highest, id), -1) + 1;

    for (const { item, name, before } of withPredecessors(picked, job)) {
        const isDone = before?.status === 'done';
        if (before && before.item.uri !== item.uri) spare.push(isDone ? item : before.item);
        if (isDone) continue;

        const id = before?.id ?? nextId++;
        events.push({ type: 'inputAdded', input: { id, name, size: item.size, item } });
        const problem = problemWith(item, job.direction);
        if (problem)
            events.push({ type: 'inputsFailed', ids: [id], error: new CodedError(problem) });
    }
    return { events, spare };
}
