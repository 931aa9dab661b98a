/**
 * What of a job outlives a restart, and the job that is made of it afterwards. A snapshot is
 * `{ slots, job }`: the files to keep, and plain data in which each file is named by its slot.
 */
import { afterAttempt } from '../../delivery.js';
import { hasGone, holdsUnopened, isDealtWith, itemCountsOf, unsentIn } from '../job_facts.js';
import { withStatus } from '../rows.js';
import { hasSetOfSeveralParts, incompleteSetsIn } from '../sets/received.js';

const slotsOf = (rows) => rows.flatMap(({ slot }) => slot ?? []);

/** A share that is under way when the app is killed may or may not have gone through. */
function asIfKilled({ file, inputIds, isLeaving, ...output }, sending) {
    const kept = { ...output, slot: file?.slot };
    if (!isLeaving || sending !== 'share') return kept;
    const share = afterAttempt(output.deliveries.share ?? 'unsent', 'unconfirmed');
    const awaitsAnswer = share === 'unconfirmed' ? 'share' : null;
    return {
        ...kept,
        deliveries: { ...output.deliveries, share },
        awaitsAnswer,
        isHandedOut: true,
    };
}

/** Encrypted files are kept while any has not gone, or while the job has items left that they lack. */
function snapshotOfSealed(job) {
    const hasItemsLeft =
        job.outputs.length > 0 && withStatus(job.inputs, 'waiting', 'failed').length > 0;
    if (!unsentIn(job).length && !hasItemsLeft) return null;
    const { direction, sealedFor, sendAs, sets } = job;
    const outputs = job.outputs.map((output) => asIfKilled(output, job.sending));
    const encryptedCopies = slotsOf(withStatus(job.inputs, 'done').map(({ item }) => item));
    return {
        slots: { sealed: slotsOf(outputs), encryptedCopies },
        job: { direction, sealedFor, sendAs, sets, outputs, beforeRestart: itemCountsOf(job) },
    };
}

/** Parts that another app handed over are kept, with the rows of their items, as after a lock. */
function snapshotOfParts(job) {
    const handedOver = job.inputs.filter(({ item, status }) => item.owned && status !== 'refused');
    // A file that has not been opened yet may be a part.
    const collectsParts =
        holdsUnopened(job) || hasSetOfSeveralParts(job) || incompleteSetsIn(job).length > 0;
    if (!handedOver.length || !collectsParts || isDealtWith(job)) return null;
    const inputs = handedOver.map(({ id, name, size, item, status, container }) => ({
        id,
        name,
        size,
        slot: item.slot,
        ...(status === 'done' && container.part ? { status, container } : { status: 'waiting' }),
    }));
    const outputs = job.outputs.map(({ file, ticked, isLeaving, isWanted, status, ...output }) => ({
        ...output,
        status: status === 'ready' ? 'cleared' : status,
    }));
    return { slots: { incoming: slotsOf(inputs) }, job: { direction: 'decrypt', inputs, outputs } };
}

/** The job's snapshot, or null if nothing of it needs to outlive a restart. */
export function snapshotOf(job) {
    if (!job.phase) return null;
    return job.direction === 'encrypt' ? snapshotOfSealed(job) : snapshotOfParts(job);
}

function restoredSealed(job, onDisk) {
    const outputs = job.outputs.map(({ slot, ...output }) => {
        const file = onDisk.get(slot) ?? null;
        const without = hasGone(output) ? 'freed' : 'lost';
        return { ...output, file, inputIds: [], status: file ? 'ready' : without };
    });
    return {
        job: { ...job, inputs: [], outputs },
        lostFiles: withStatus(outputs, 'lost').length > 0,
    };
}

function restoredParts(job, onDisk) {
    const inputs = job.inputs
        .filter(({ slot }) => onDisk.has(slot))
        .map(({ slot, ...input }) => ({
            ...input,
            item: { ...onDisk.get(slot), name: input.name },
            error: null,
        }));
    const atHand = new Set(inputs.map(({ container }) => container?.id));
    const outputs = job.outputs
        .filter((output) => output.containerIds.every((id) => atHand.has(id)))
        .map((output) => ({ ...output, file: null, ticked: false }));
    return {
        job: inputs.length ? { ...job, inputs, outputs } : null,
        lostFiles: inputs.length < job.inputs.length,
    };
}

/**
 * A snapshot's `job` with the `items` that are still on disk, as `{ job, lostFiles }`. The job is
 * null if nothing is left to show.
 */
export function restoredJob(job, items) {
    const onDisk = new Map(items.map((item) => [item.slot, item]));
    return (job.direction === 'encrypt' ? restoredSealed : restoredParts)(job, onDisk);
}
