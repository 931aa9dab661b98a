/** What follows from a job's state, which is described in job_state.js. */
import { wantsRepicking } from './repicking.js';
import { withStatus } from './rows.js';
import { CAPS } from './run/packing.js';
import { hasSetOfSeveralParts, incompleteSetsIn, unjoinedIn } from './sets/received.js';

export { idsOf, totalSize, withStatus } from './rows.js';

// Not SVG or a vendor's type: Android's library refuses any with a plus or a dot.
const LIBRARY_TYPE = /^(image|video)\/[\w-]+$/;

export const suitsPhotos = ({ mime }) => LIBRARY_TYPE.test(mime);

export const isSpaceError = (error) => ['disk_full', 'no_space'].includes(error?.code);

/** Whether an output is known to be somewhere else too. */
export const hasGone = ({ deliveries }) => Object.values(deliveries).includes('sent');

/** The outputs that exist only here. */
export const unsentIn = ({ outputs }) =>
    withStatus(outputs, 'ready').filter((one) => !hasGone(one));

/** What the user is asked about, "Did it go?", as `{ way, outputs }`, or null. */
export function toConfirmIn(job) {
    const awaiting = withStatus(job.outputs, 'ready').filter(({ awaitsAnswer }) => awaitsAnswer);
    if (!awaiting.length) return null;
    const way = awaiting[0].awaitsAnswer;
    return { way, outputs: awaiting.filter(({ awaitsAnswer }) => awaitsAnswer === way) };
}

/** How many of an encrypting job's items are `encrypted` and `unencrypted`, restarts included. */
export function itemCountsOf({ inputs, beforeRestart }) {
    const done = withStatus(inputs, 'done').length;
    return {
        encrypted: done + (beforeRestart?.encrypted ?? 0),
        unencrypted: inputs.length - done + (beforeRestart?.unencrypted ?? 0),
    };
}

/** Whether files go to the share sheet one at a time: a carrier with a cap takes one a message. */
export const sharesOneByOne = ({ direction, sendAs, outputs }) =>
    direction === 'encrypt' && sendAs in CAPS && outputs.length > 1;

/** The part to share after `part`: the first that has not gone, or else the next that was only saved. */
export function partAfter(job, { id }) {
    const ready = withStatus(job.outputs, 'ready');
    const later = ready.slice(ready.findIndex((one) => one.id === id) + 1);
    const unshared = later.filter(({ deliveries }) => deliveries.share !== 'sent');
    return [...unsentIn(job), ...unshared].find((one) => one.id !== id);
}

/** Whether a yes to "Did it go?" leaves nothing to do or to lose. */
export function endsOnConfirming(job) {
    const { way, outputs: asked = [] } = toConfirmIn(job) ?? {};
    const isAsked = new Set(asked);
    return (
        job.direction === 'encrypt' &&
        job.inputs.every(({ status }) => status === 'done') &&
        unsentIn(job).every((output) => isAsked.has(output)) &&
        !(way === 'share' && sharesOneByOne(job) && partAfter(job, asked.at(-1)))
    );
}

function decryptedToSend({ outputs, hasTicked }, way) {
    const takesAll = outputs.length === 1 || (way !== 'share' && !hasTicked);
    return withStatus(outputs, 'ready').filter(
        (output) => (takesAll || output.ticked) && (way !== 'photos' || suitsPhotos(output)),
    );
}

function encryptedToSend(job, way) {
    const ready = withStatus(job.outputs, 'ready');
    const notThisWay = ready.filter(({ deliveries }) => deliveries[way] !== 'sent');
    const wanted = notThisWay.length ? notThisWay : ready;
    if (way !== 'share' || !sharesOneByOne(job)) return wanted;
    return [...unsentIn(job), ...wanted].slice(0, 1);
}

/**
 * What the main button for `way` sends. Of decrypted files, the ticked ones; a save takes all until
 * one has been ticked. Of encrypted files, those that have not gone that way, or all once all have.
 */
export const nextToSend = (job, way) =>
    (job.direction === 'decrypt' ? decryptedToSend : encryptedToSend)(job, way);

/** How many items Continue would work on. */
export const countLeftIn = (job) =>
    withStatus(job.inputs, 'waiting').length + (job.joinError ? 0 : unjoinedIn(job).length);

export const canRetry = ({ inputs, joinError }) =>
    Boolean(joinError) || inputs.some(({ status }) => status === 'failed');

/** What a stopped job calls for first: 'resume', 'again', 'retry', 'parts', a way, or 'leave'. */
export function nextStep(job) {
    const ready = withStatus(job.outputs, 'ready');
    if (countLeftIn(job)) return 'resume';
    if (withStatus(job.outputs, 'cleared').length) return 'again';
    if (job.direction === 'decrypt' && ready.length) {
        const toSave = nextToSend(job, 'files');
        return (toSave.length ? toSave : ready).every(suitsPhotos) ? 'photos' : 'files';
    }
    if (unsentIn(job).length) return 'share';
    if (canRetry(job)) return 'retry';
    return incompleteSetsIn(job).length ? 'parts' : 'leave';
}

/** Whether Back may return from Result to Recipients, which throws the encrypted files away. */
export const canGoBack = ({ direction, phase, sending, hasOffered, beforeRestart, inputs }) =>
    direction === 'encrypt' &&
    phase === 'stopped' &&
    !sending &&
    !hasOffered &&
    !beforeRestart &&
    // An input that has gone missing or changed since Encrypt is no longer there to be encrypted again.
    !inputs.some((input) => wantsRepicking(input) && !input.item.problem);

/** Whether a handed-over encrypted file has yet to be opened. */
export const holdsUnopened = ({ inputs }) =>
    withStatus(inputs, 'waiting', 'failed').some(({ item }) => item.owned);

/** Whether parts that were collected from another app hold items that have not been saved. */
export const holdsUnsavedParts = (job) =>
    hasSetOfSeveralParts(job) &&
    job.inputs.some(({ item }) => item.owned) &&
    !job.outputs.every(hasGone);

/** Whether leaving deletes a handed-over copy, which may be the only one, of something unencrypted. */
export const losesOnlyCopy = ({ direction, inputs }) =>
    direction === 'encrypt' && inputs.some(({ status, item }) => item.owned && status !== 'done');

/**
 * What leaving would lose: 'selection', 'unsent', 'unencrypted' or 'parts', or null if it is not
 * worth a question.
 */
export function lossOnLeaving(job) {
    if (job.direction === 'decrypt') {
        const mayBeParts = job.inputs.length > 1 && holdsUnopened(job);
        return mayBeParts || incompleteSetsIn(job).length ? 'parts' : null;
    }
    if (job.phase === 'choosing') {
        const isWorthAsking = withStatus(job.inputs, 'waiting').length > 1 || losesOnlyCopy(job);
        return isWorthAsking ? 'selection' : null;
    }
    if (unsentIn(job).length) return 'unsent';
    return job.inputs.every(({ status }) => status === 'done') ? null : 'unencrypted';
}

/** Whether the user has done all that can be done with a job. */
export const isDealtWith = (job) =>
    job.phase === 'stopped' &&
    !job.sending &&
    !lossOnLeaving(job) &&
    job.outputs.every(hasGone) &&
    job.inputs.every(({ status }) => status === 'done' || status === 'refused');
