/**
 * A job's state, and the only code that changes it. `phase` goes 'choosing' (encryption only),
 * 'running', 'stopped'. Many inputs can make one output, and one input many.
 *
 * An input, `{ id, name, size, item, status, error }`, is
 * - 'waiting', or 'done' with the errors of any messages or cards in it that stayed `unopened`;
 * - 'failed' for a reason that may pass, 'stale' if it must be picked again, or 'refused' for good.
 *
 * An output, `{ id, inputIds, name, size, file, status, marks }`, is
 * - 'ready', with its `file`;
 * - 'freed' once it has gone elsewhere and its file is deleted, or 'cleared' by a lock.
 *
 * `marks` are the ways that an output has gone: 'files', 'photos' and 'share', or 'offered' to a
 * share sheet that did not say what became of it.
 */
import { NOBODY } from '../people/audience.js';

export const NO_JOB = {
    direction: null,
    phase: null,
    audience: NOBODY,
    sendAs: null,
    inputs: [],
    outputs: [],
    /** Whether the run under way only brings back decrypted files that were deleted. */
    repeating: false,
    /** Whether the last run met a full disk. */
    ranOutOfSpace: false,
    /** What must be answered before a run: `{ about: 'space', needed, free }` or `{ about: 'arrival', again }`. */
    question: null,
    /** The way that outputs are leaving now, if they are. */
    sending: null,
    /** The outputs of the last share, if the user has yet to say whether it went through. */
    unconfirmed: [],
};

// Any other code is a verdict on the item itself, and would be given again.
const PASSING =
    /^(source_unreadable|in_cloud|write_failed|disk_full|no_space|vault_corrupt|cancelled)$/;

function statusAfter({ code }, item) {
    if (code === 'source_changed' || item.problem) return 'stale';
    return typeof code !== 'string' || PASSING.test(code) ? 'failed' : 'refused';
}

const WAITING = { status: 'waiting', error: null };

const withMark =
    (mark) =>
    ({ marks }) => ({ marks: [...new Set([...marks, mark])] });

const EVENTS = {
    opened: (_, { direction }) => ({
        direction,
        phase: direction === 'encrypt' ? 'choosing' : 'stopped',
    }),

    audienceChosen: (_, { audience }) => ({ audience }),

    /** An `id` that is there already is picked again, and keeps its place. */
    inputAdded({ inputs }, { input }) {
        inputs.put({ ...input, ...WAITING });
    },

    /** What could only be brought back from them goes too. */
    inputsRemoved({ inputs, outputs }, { ids }) {
        ids.forEach(inputs.remove);
        for (const { id, status, inputIds } of outputs.rows()) {
            if (status !== 'ready' && !inputs.get(inputIds[0])) outputs.remove(id);
        }
    },

    inputsFailed({ inputs }, { ids, error }) {
        for (const id of ids) {
            inputs.change(id, ({ item }) => ({ status: statusAfter(error, item), error }));
        }
        return ['disk_full', 'no_space'].includes(error.code) && { ranOutOfSpace: true };
    },

    retryAsked({ inputs }) {
        inputs.changeEach('failed', () => WAITING);
    },

    audienceConfirmed: ({ job }, { senderId, sendAs }) => ({
        audience: { ...job.audience, senderId },
        sendAs,
    }),

    runStarted: (_, { repeating }) => ({ phase: 'running', repeating, question: null }),

    roomMade: () => ({ ranOutOfSpace: false }),

    questionRaised: (_, { question, phase }) => ({ question, phase }),

    questionDismissed: () => ({ question: null }),

    /** An output that was made before keeps its place, its marks and its tick. */
    outputsMade({ inputs, outputs }, { inputIds, made, unopened = [] }) {
        for (const id of inputIds)
            inputs.change(id, () => ({ status: 'done', error: null, unopened }));
        for (const output of made) {
            const { marks = [], ticked = true } = outputs.get(output.id) ?? {};
            outputs.put({ ...output, inputIds, status: 'ready', marks, ticked });
        }
    },

    runEnded: () => ({ phase: 'stopped' }),

    /** With nothing encrypted yet, the recipients can still be changed. */
    runInterrupted({ job, inputs, outputs }) {
        if (job.direction === 'decrypt' || outputs.rows().length) return { phase: 'stopped' };
        inputs.changeEach('failed', () => WAITING);
        return { phase: 'choosing' };
    },

    outputsTicked({ outputs }, { ids, ticked }) {
        for (const id of ids) outputs.change(id, () => ({ ticked }));
    },

    sendingStarted: (_, { way }) => ({ sending: way, ...(way === 'share' && { unconfirmed: [] }) }),

    shareOffered({ outputs }, { ids }) {
        ids.forEach((id) => outputs.change(id, withMark('offered')));
        return { unconfirmed: ids };
    },

    shareAnswered: () => ({ unconfirmed: [] }),

    outputRenamed({ outputs }, { id, file }) {
        outputs.change(id, () => ({ file }));
    },

    outputSent({ outputs }, { id, mark }) {
        outputs.change(id, withMark(mark));
    },

    outputsFreed({ outputs }, { ids }) {
        for (const id of ids) outputs.change(id, () => ({ status: 'freed', file: null }));
    },

    sendingEnded: () => ({ sending: null }),

    locked({ job, outputs }) {
        if (job.direction !== 'decrypt') return;
        outputs.changeEach('ready', () => ({ status: 'cleared', file: null }));
    },
};

/** A working copy of `rows`, made only if it is used. */
function tableOf(rows) {
    let copy = null;
    const byId = () => (copy ??= new Map(rows.map((row) => [row.id, row])));

    function change(id, changesTo) {
        const row = byId().get(id);
        if (row) copy.set(id, { ...row, ...changesTo(row) });
    }

    return {
        change,
        get: (id) => byId().get(id),
        put: (row) => byId().set(row.id, row),
        remove: (id) => byId().delete(id),
        changeEach: (status, changesTo) =>
            byId().forEach((row) => row.status === status && change(row.id, changesTo)),
        rows: () => (copy ? [...copy.values()] : rows),
    };
}

/** The job after `events`, each `{ type, ...facts }`. Any number of them cost one copy of its lists. */
export function reduce(before, events) {
    const inputs = tableOf(before.inputs);
    const outputs = tableOf(before.outputs);
    const job = events.reduce(
        (now, event) => ({ ...now, ...EVENTS[event.type]({ job: now, inputs, outputs }, event) }),
        before,
    );
    return { ...job, inputs: inputs.rows(), outputs: outputs.rows() };
}
