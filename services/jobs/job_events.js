/**
 * What each event does to a job. It changes the tables `inputs` and `outputs` (see row_table.js),
 * and returns any changes to the job's other fields.
 */
import { afterAnswer, afterAttempt } from '../delivery.js';
import { isSpaceError } from './job_facts.js';
import { NO_JOB } from './job_state.js';

// Any other code is a verdict on the item itself, and would be given again.
const PASSING_CODES = [
    'cancelled',
    'disk_full',
    'in_cloud',
    'no_space',
    'recipient_gone',
    'sender_gone',
    'source_unreadable',
    'vault_corrupt',
    'write_failed',
];

const WAITING = { status: 'waiting', error: null };
const DONE = { status: 'done', error: null };

const is =
    (...statuses) =>
    ({ status }) =>
        statuses.includes(status);

function statusAfter({ code }, item) {
    if (code === 'source_changed' || item.problem) return 'stale';
    return typeof code !== 'string' || PASSING_CODES.includes(code) ? 'failed' : 'refused';
}

/**
 * Drops the rows of deleted files that no input can bring back. It waits while an input has not been
 * opened, since that may be the missing container, picked again.
 */
function dropUnrecoverable({ inputs, outputs }) {
    const usable = inputs.rows().filter(({ status }) => status !== 'refused');
    if (usable.some(({ container }) => !container)) return;
    const atHand = new Set(usable.map(({ container }) => container.id));
    for (const { id, status, containerIds } of outputs.rows()) {
        if (status !== 'ready' && !containerIds.every((one) => atHand.has(one))) outputs.remove(id);
    }
}

/** Undoes Encrypt, so that the recipients, the sender and the cap can be changed. */
function backToChoosing({ inputs, outputs }) {
    outputs.rows().forEach(({ id }) => outputs.remove(id));
    inputs.changeWhere(is('done', 'failed'), WAITING);
    return { phase: 'choosing' };
}

export const EVENTS = {
    opened: (_, { direction }) => ({
        direction,
        phase: direction === 'encrypt' ? 'choosing' : 'stopped',
    }),

    restored({ inputs, outputs }, { job }) {
        job.inputs.forEach(inputs.put);
        job.outputs.forEach(outputs.put);
        return { ...job, phase: 'stopped' };
    },

    closed({ inputs, outputs }) {
        for (const table of [inputs, outputs]) table.rows().forEach(({ id }) => table.remove(id));
        return NO_JOB;
    },

    locked(tables) {
        if (tables.job.direction !== 'decrypt') return;
        tables.outputs.changeWhere(is('ready'), { status: 'cleared', file: null });
        dropUnrecoverable(tables);
    },

    audienceChosen: (_, { audience }) => ({ audience }),

    /** An `id` that is there already was picked again, and keeps its row and its place in a set. */
    inputAdded({ inputs }, { input }) {
        inputs.put({ ...input, ...WAITING, place: inputs.get(input.id)?.place });
    },

    inputsRemoved({ inputs }, { ids }) {
        ids.forEach(inputs.remove);
    },

    inputsFailed({ inputs }, { ids, error }) {
        for (const id of ids) {
            inputs.change(id, ({ item }) => ({ status: statusAfter(error, item), error }));
        }
        return isSpaceError(error) && { ranOutOfSpace: true };
    },

    encryptPressed({ inputs }, { sealedFor, sendAs }) {
        inputs.changeWhere(({ place }) => place, { place: undefined });
        return { sealedFor, sendAs, sets: [], stoppedBy: null };
    },

    setBegun({ job, inputs }, { set, inputIds }) {
        inputIds.forEach((id, index) => inputs.change(id, { place: { set: set.id, index } }));
        return { sets: [...job.sets, set] };
    },

    retryAsked({ inputs }) {
        inputs.changeWhere(is('failed'), WAITING);
    },

    outputsWanted({ outputs }, { ids }) {
        for (const id of ids)
            outputs.change(id, ({ status }) => ({ isWanted: status !== 'ready' }));
    },

    wentBack: backToChoosing,

    questionDismissed: () => ({ question: null }),

    runStarted: (_, { repeating }) => ({
        phase: 'running',
        repeating,
        question: null,
        joinError: null,
    }),

    roomMade: () => ({ ranOutOfSpace: false }),

    questionRaised: (_, { question, phase }) => ({ question, phase }),

    containersSealed({ inputs, outputs }, { inputIds, made }) {
        for (const id of inputIds) inputs.change(id, DONE);
        for (const output of made) {
            outputs.put({ ...output, inputIds, status: 'ready', deliveries: {} });
        }
    },

    containerOpened({ inputs }, { id, container }) {
        inputs.change(id, { ...DONE, container });
    },

    /** An output that was made before keeps its row, its deliveries and its tick. */
    itemsDecrypted({ outputs }, { made }) {
        for (const output of made) {
            const { deliveries = {}, ticked = false } = outputs.get(output.id) ?? {};
            outputs.put({ ...output, status: 'ready', deliveries, ticked });
        }
    },

    /** These parts were opened before their sender was a contact, and have now been checked. */
    senderProven({ inputs, outputs }, { ids }) {
        const known = (sender) => ({ ...sender, senderKnown: true });
        for (const id of ids) {
            inputs.change(id, ({ container }) => ({
                container: { ...container, sender: known(container.sender) },
            }));
        }
        const containers = inputs.rows().flatMap(({ container }) => container ?? []);
        const proven = new Set(
            containers.flatMap((one) => (one.sender?.senderKnown ? one.id : [])),
        );
        outputs.changeWhere(
            ({ containerIds }) => containerIds.every((id) => proven.has(id)),
            ({ sender }) => ({ sender: known(sender) }),
        );
    },

    outputsWithdrawn({ outputs }, { ids }) {
        ids.forEach(outputs.remove);
    },

    joinFailed: (_, { error }) => ({
        joinError: error,
        ...(isSpaceError(error) && { ranOutOfSpace: true }),
    }),

    runEnded(tables) {
        if (tables.job.direction === 'decrypt') dropUnrecoverable(tables);
        return { phase: 'stopped' };
    },

    runInterrupted(tables, { by }) {
        const { job, outputs } = tables;
        outputs.changeWhere(({ isWanted }) => isWanted, { isWanted: false });
        if (job.direction === 'decrypt' || outputs.rows().length) return { phase: 'stopped' };
        return { ...backToChoosing(tables), stoppedBy: by };
    },

    outputsTicked({ outputs }, { ids, ticked }) {
        for (const id of ids) outputs.change(id, { ticked });
        return ticked && { hasTicked: true };
    },

    /** The user is asked about the latest attempt only, so that a yes confirms no earlier one. */
    sendingStarted({ outputs }, { way, ids }) {
        outputs.changeWhere(({ awaitsAnswer }) => awaitsAnswer === way, { awaitsAnswer: null });
        for (const id of ids) outputs.change(id, { isLeaving: true });
        return { sending: way, ...(way === 'share' && { hasOffered: true }) };
    },

    outputRenamed({ outputs }, { id, file }) {
        outputs.change(id, { file });
    },

    /** `throughSheet` says that another app was given the file itself. */
    outputsLeft({ job: { sending: way }, outputs }, { ids, delivery, throughSheet }) {
        for (const id of ids) {
            outputs.change(id, ({ deliveries, isHandedOut }) => {
                const now = afterAttempt(deliveries[way] ?? 'unsent', delivery);
                return {
                    deliveries: { ...deliveries, [way]: now },
                    awaitsAnswer: now === 'unconfirmed' ? way : null,
                    isHandedOut: isHandedOut || throughSheet,
                    isLeaving: false,
                };
            });
        }
        return { hasOffered: true };
    },

    sendingEnded({ outputs }) {
        outputs.changeWhere(({ isLeaving }) => isLeaving, { isLeaving: false });
        return { sending: null };
    },

    deliveryAnswered({ outputs }, { ids, wentThrough }) {
        for (const id of ids) {
            outputs.change(id, ({ deliveries, awaitsAnswer: way }) => ({
                deliveries: { ...deliveries, [way]: afterAnswer(deliveries[way], wentThrough) },
                awaitsAnswer: null,
            }));
        }
    },

    outputsFreed({ outputs }, { ids }) {
        for (const id of ids)
            outputs.change(id, { status: 'freed', file: null, awaitsAnswer: null });
    },
};
