/**
 * A job's entries. One holds its `input` item, and then either an `error`, or a `result` with its
 * `output` file. `input` and `output` become null when their files are deleted.
 */
import { CodedError, MAX_FILE_BYTES } from '../../core/index.js';
import { visibleName } from '../names.js';

export const UNTOUCHED = { result: null, output: null, error: null, saved: false, shared: false };

// What is wrong with the item itself, and will be again.
const VERDICTS =
    /^(too_large|not_encrypted|not_for_you|newer_version|damaged|sender_forged|is_.*)$/;

let nextId = 0;

export const idsOf = (entries) => entries.map(({ id }) => id);

/** Neither done nor failed. */
export const isLeft = ({ result, error }) => !result && !error;

/** Not done, and its only readable copy has been deleted. */
export const needsPicking = ({ input, result }) => !input && !result;

/** Failed, with its input still at hand, for a reason that may pass. */
export const canRetry = ({ error, input }) =>
    Boolean(error && input && !input.problem && !VERDICTS.test(error.code));

/** Has output that exists nowhere else yet. */
export const isUnsent = ({ output, saved, shared }) => Boolean(output) && !saved && !shared;

/** Has something that the user can still do about it. */
export const needsAttention = (entry) =>
    [isUnsent, isLeft, canRetry, needsPicking].some((check) => check(entry));

/** Why an item cannot be worked on, if that is known before it is opened. */
function problemWith(item, direction) {
    if (item.problem) return new CodedError(item.problem);
    const tooLarge = direction === 'encrypt' && item.size > MAX_FILE_BYTES;
    return tooLarge ? new CodedError('too_large') : null;
}

/** `entries` and the `items` not yet among them. One that is picked again takes its old place. */
export function withItems(entries, items, direction) {
    const byId = new Map(entries.map((entry) => [entry.id, entry]));
    const present = new Set(entries.map(({ input }) => input?.uri));
    const vacant = entries.filter((entry) => needsPicking(entry) || entry.input?.problem);

    for (const input of items.filter(({ uri }) => !uri || !present.has(uri))) {
        const name = visibleName(input.name);
        const place = vacant.findIndex((entry) => entry.name === name);
        const id = place < 0 ? nextId++ : vacant.splice(place, 1)[0].id;
        const error = problemWith(input, direction);
        byId.set(id, { ...UNTOUCHED, id, name, size: input.size, input, error });
    }
    return [...byId.values()];
}
