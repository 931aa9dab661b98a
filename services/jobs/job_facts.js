/** What follows from a job's state. The statuses are described in job_state.js. */

// Not SVG or a vendor's type: Android's library refuses any with a plus or a dot.
const LIBRARY_TYPE = /^(image|video)\/[\w-]+$/;

export const idsOf = (rows) => rows.map(({ id }) => id);

export const withStatus = (rows, ...statuses) =>
    rows.filter(({ status }) => statuses.includes(status));

export const totalSize = (rows) => rows.reduce((sum, { size }) => sum + (size ?? 0), 0);

export const suitsPhotos = ({ mime }) => LIBRARY_TYPE.test(mime);

/** Whether an output is known to be somewhere else too. */
export const hasGone = ({ marks }) => marks.some((mark) => mark !== 'offered');

/** Whether another app may be reading an output's file. */
export const isHandedOut = ({ marks }) => marks.includes('share') || marks.includes('offered');

/** The outputs that the user is asked about: did their share go through? */
export function unconfirmedIn({ outputs, unconfirmed }) {
    const ids = new Set(unconfirmed);
    return withStatus(outputs, 'ready').filter(
        ({ id, marks }) => ids.has(id) && !marks.includes('share'),
    );
}

/** Whether a yes to that question leaves nothing to do or to lose. */
export const endsOnConfirming = (job) =>
    job.direction === 'encrypt' &&
    job.outputs.filter((output) => !hasGone(output)).length ===
        unconfirmedIn(job).filter((output) => !hasGone(output)).length &&
    job.inputs.every(({ status }) => status === 'done');

/**
 * What the main button for `way` sends. Of decrypted files, the ticked ones. Of encrypted files,
 * those that have not yet gone that way, or all once all have.
 */
export function nextToSend({ direction, outputs }, way) {
    const ready = withStatus(outputs, 'ready');
    if (direction === 'decrypt') {
        return ready.filter((output) => output.ticked && (way !== 'photos' || suitsPhotos(output)));
    }
    const unsent = ready.filter(({ marks }) => !marks.includes(way));
    return unsent.length ? unsent : ready;
}

/** What a stopped job calls for first: 'resume', 'again', 'retry', a way of sending, or 'leave'. */
export function nextStep({ direction, inputs, outputs }) {
    const has = (rows, wanted) => rows.some(({ status }) => status === wanted);
    if (has(inputs, 'waiting')) return 'resume';
    if (has(outputs, 'cleared')) return 'again';
    if (direction === 'decrypt' && has(outputs, 'ready')) return 'files';
    if (!outputs.every(hasGone)) return 'share';
    return has(inputs, 'failed') ? 'retry' : 'leave';
}

/** What leaving would lose: 'unsent', 'unencrypted', 'selection', or null if not worth a question. */
export function lossOnLeaving({ direction, phase, inputs, outputs }) {
    if (direction === 'decrypt') return null;
    if (phase === 'choosing') {
        const chosen = withStatus(inputs, 'waiting');
        // A copy that was handed over may be the only one.
        return chosen.length > 1 || chosen[0]?.item.owned ? 'selection' : null;
    }
    if (!outputs.every(hasGone)) return 'unsent';
    return inputs.every(({ status }) => status === 'done') ? null : 'unencrypted';
}

/** Whether the user has done all that can be done with a job. */
export const isDealtWith = (job) =>
    job.phase === 'stopped' &&
    !job.sending &&
    !lossOnLeaving(job) &&
    job.outputs.every(hasGone) &&
    job.inputs.every(({ status }) => status === 'done' || status === 'refused');
