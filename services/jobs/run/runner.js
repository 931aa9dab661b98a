import { createTurns } from '../../in_turn.js';
import { createNumbering } from '../../files/file_names.js';
import { idsOf, withStatus } from '../job_facts.js';
import { planOpening } from './opening.js';
import { createProgress } from './progress.js';
import { createRoom } from './room.js';
import { planSealing } from './sealing.js';

const PLANS = { encrypt: planSealing, decrypt: planOpening };

/**
 * Runs the job in either direction. A plan is `{ inputs, identities, spaceNeeded, work }`, and
 * `work(keySets, run)` reports each outcome as one of the job's events.
 */
export function createRunner(app) {
    const { jobStore, session, tempFiles } = app;
    const { store, current, note, dispatch } = jobStore;
    const progress = createProgress();
    const room = createRoom(app);
    const inTurn = createTurns();
    let controller = null;
    let numbered;

    store.subscribe((now, before) => {
        if (now.phase && !before.phase) numbered = createNumbering();
    });

    async function work(plan, meter, signal) {
        dispatch('roomMade');
        await session.withKeys(plan.identities, (keySets) =>
            plan.work(keySets, {
                meter,
                signal,
                numbered,
                failed(inputs, error) {
                    if (signal.aborted) return;
                    inputs.forEach(meter.drop);
                    note('inputsFailed', { ids: idsOf(inputs), error });
                },
                /** What is finished after a cancel or a lock is deleted instead. */
                async made(inputs, made, unopened) {
                    if (signal.aborted) return tempFiles.removeAll(made.map(({ file }) => file));
                    note('outputsMade', { inputIds: idsOf(inputs), made, unopened });
                },
            }),
        );
    }

    /** `again` are outputs to decrypt once more; the other options answer a `question`. */
    async function run({ again = [], ...answers } = {}) {
        const job = current();
        if (controller || !job.phase || job.sending) return;
        const plan = PLANS[job.direction](app, job, again);
        if (!plan.inputs.length) return dispatch('questionDismissed');
        const { signal } = (controller = new AbortController());
        const meter = progress.track(plan.inputs);
        dispatch('runStarted', { repeating: again.length > 0 });

        // A cancelled run may still be closing its files.
        const question = await inTurn(async () => {
            const open = await room.make(plan.spaceNeeded, { ...answers, phase: job.phase });
            return open ?? (signal.aborted ? null : work(plan, meter, signal));
        }).catch((error) => {
            if (signal.aborted) return;
            note('inputsFailed', { ids: idsOf(withStatus(current().inputs, 'waiting')), error });
        });
        if (signal.aborted) return;
        controller = null;
        if (question)
            dispatch('questionRaised', { question: { ...question, again }, phase: job.phase });
        else dispatch('runEnded');
    }

    return {
        progress: progress.store,
        run,

        /** Answers at once. The container in progress is deleted as its work unwinds. */
        stop() {
            if (!controller) return;
            controller.abort();
            controller = null;
            dispatch('runInterrupted');
        },
    };
}
