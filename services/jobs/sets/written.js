/** The sets that a job writes: how one begins, and what its parts are called. */
import { bytesToHex } from '@noble/hashes/utils.js';
import { SET_BYTES, randomBytes, shortenName } from '../../../core/index.js';
import { containerName, createNumbering, randomContainerName } from '../../files/file_names.js';
import { groupedBy, idsOf, withStatus } from '../rows.js';

const EXTENSION = '.dfx';
const LEAST_DIGITS = 2;
// Leaves room in a file name's 255 bytes for "-1000000of1000000.dfx".
const MAX_STEM_BYTES = 230;

/** The event that counts the job's usable inputs that are in no set into a new one, if any. */
export function newSetEvents({ inputs, sendAs }) {
    const uncounted = withStatus(inputs, 'waiting').filter(({ place }) => !place);
    if (sendAs === 'each' || !uncounted.length) return [];
    const set = {
        id: bytesToHex(randomBytes(SET_BYTES)),
        count: uncounted.length,
        name: containerName(uncounted[0].name, uncounted.length),
        hiddenName: randomContainerName(),
    };
    return [{ type: 'setBegun', set, inputIds: idsOf(uncounted) }];
}

/** `7f3a9c21-03of17.dfx`, or `7f3a9c21-03.dfx` while the total is not known. */
function partName(setName, number, total) {
    const digits = Math.max(LEAST_DIGITS, `${total ?? number}`.length);
    const padded = (value) => `${value}`.padStart(digits, '0');
    const stem = shortenName(setName.slice(0, -EXTENSION.length), MAX_STEM_BYTES);
    return `${stem}-${padded(number)}${total ? `of${padded(total)}` : ''}${EXTENSION}`;
}

/**
 * The job's outputs under the names by which they leave, set by set. One that is a numbered part
 * also has `numbering: { number, total }`, with a null total while more parts may follow. A set of
 * one file is not numbered.
 */
export function namedOutputs({ sets, inputs, outputs }) {
    if (!sets.length) return outputs;
    const partsBySet = groupedBy(outputs, ({ part }) => part.set);
    const setsOf = (...statuses) =>
        new Set(withStatus(inputs, ...statuses).map(({ place }) => place?.set));
    const [unfinished, retriable] = [setsOf('waiting'), setsOf('failed', 'stale')];
    const distinct = createNumbering();

    return sets.flatMap(({ id, name, hiddenName }) => {
        const parts = partsBySet.get(id) ?? [];
        if (parts.length <= 1 && !unfinished.has(id)) return parts;
        const total = unfinished.has(id) || retriable.has(id) ? null : parts.length;
        return parts.map((output) => {
            const { number } = output.part;
            return {
                ...output,
                name: partName(distinct(name, id), number, total),
                hiddenName: partName(hiddenName, number, total),
                numbering: { number, total },
            };
        });
    });
}

/** Whether a container's name on disk says nothing about its content. */
export const isHiddenName = (name) => /^[0-9a-f]{8}(-\d+(of\d+)?)?\.dfx$/.test(name);
