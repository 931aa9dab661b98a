/** The only code that changes a job's state: it applies the events that fit the job's phase. */
import { EVENTS } from './job_events.js';
import { tableOf } from './row_table.js';

const ANY_TIME = ['closed', 'locked'];
const BETWEEN_RUNS = [
    ...ANY_TIME,
    'inputAdded',
    'inputsRemoved',
    'inputsFailed',
    'setBegun',
    'runStarted',
    'questionDismissed',
];

/** The events that fit each phase. A stopped job whose outputs are leaving counts as 'sending'. */
const EVENTS_THAT_FIT = {
    none: ['opened', 'restored'],
    choosing: [...BETWEEN_RUNS, 'audienceChosen', 'encryptPressed'],
    running: [
        ...ANY_TIME,
        'roomMade',
        'outputsFreed',
        'questionRaised',
        'inputsFailed',
        'inputsRemoved',
        'containersSealed',
        'containerOpened',
        'itemsDecrypted',
        'senderProven',
        'outputsWithdrawn',
        'joinFailed',
        'runEnded',
        'runInterrupted',
    ],
    stopped: [
        ...BETWEEN_RUNS,
        'retryAsked',
        'outputsWanted',
        'wentBack',
        'outputsTicked',
        'sendingStarted',
        'deliveryAnswered',
        'outputsFreed',
    ],
    sending: [
        ...ANY_TIME,
        'outputsTicked',
        'outputRenamed',
        'outputsLeft',
        'outputsFreed',
        'sendingEnded',
    ],
};

const fits = ({ phase, sending }, { type }) =>
    EVENTS_THAT_FIT[sending ? 'sending' : (phase ?? 'none')].includes(type);

/**
 * The job after `events`, each `{ type, ...facts }`. If any of them does not fit the phase that it
 * finds, all are refused, and the result is `before` itself.
 */
export function reduce(before, events) {
    const inputs = tableOf(before.inputs);
    const outputs = tableOf(before.outputs);
    let job = before;
    for (const event of events) {
        if (!fits(job, event)) return before;
        job = { ...job, ...EVENTS[event.type]({ job, inputs, outputs }, event) };
    }
    return events.length ? { ...job, inputs: inputs.rows(), outputs: outputs.rows() } : before;
}
