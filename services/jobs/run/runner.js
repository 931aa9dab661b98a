import { createNumbering } from '../../files/file_names.js';
import { createTurns } from '../../in_turn.js';
import { idsOf, withStatus } from '../rows.js';
import { createProgress } from './progress.js';
import { createRoom } from './room.js';

/**
 * Runs the job in either direction. `planners[direction](job, { repeating })` gives a plan,
 * `{ tasks, named, spaceNeeded, work }`: what the progress screen counts, the outputs whose names are
 * taken, the room to make first, and `work(run)`, which reports each outcome through `run`.
 */
export function createRunner({ files, tempFiles, jobStore, planners }) {
    const { store, dispatch } = jobStore;
    const progress = createProgress();
    const room = createRoom({ files, jobStore, tempFiles });
    const inTurn = createTurns();
    let current = null;

    /** What a plan's work is given. Once the run is stopped, nothing that it reports counts. */
    function runFor({ tasks, named }, { controller: { signal }, batch }) {
        const report = (type, facts) => signal.aborted || batch.report(type, facts);
        const numbered = createNumbering();
        named.forEach(({ name, id }) => numbered(name, id));
        const run = {
            signal,
            report,
            numbered,
            meter: progress.track(tasks),

            /** Starts the progress over, for a second stage of the work. */
            track: (nextTasks) => (run.meter = progress.track(nextTasks)),

            /** The job with all that this run has reported. */
            job() {
                batch.flush();
                return store.getState();
            },

            failed(inputs, error) {
                inputs.forEach(run.meter.drop);
                report('inputsFailed', { ids: idsOf(inputs), error });
            },

            /** Reports the outputs in `facts.made`, or deletes them if the run was stopped meanwhile. */
            async keep(type, facts) {
                if (signal.aborted) await tempFiles.removeAll(facts.made.map(({ file }) => file));
                else report(type, facts);
            },
        };
        return run;
    }

    /** `repeating` only brings back wanted outputs. The other options answer a `question`. */
    async function start({ repeating = false, ...answers } = {}) {
        const job = store.getState();
        const plan = job.phase && planners[job.direction](job, { repeating });
        if (!plan?.tasks.length) return void dispatch('questionDismissed');
        if (job.phase === 'running' || job.sending) return;

        current = { controller: new AbortController(), batch: jobStore.createBatch() };
        const run = runFor(plan, current);
        dispatch('runStarted', { repeating });

        // A cancelled run may still be closing its files.
        const question = await inTurn(async () => {
            const isFirstRun = job.phase === 'choosing';
            const open = await room.make(plan.spaceNeeded, { ...answers, isFirstRun });
            if (open || run.signal.aborted) return open;
            dispatch('roomMade');
            await plan.work(run);
        }).catch((error) => run.failed(withStatus(run.job().inputs, 'waiting'), error));

        if (run.signal.aborted) return;
        if (question)
            end('questionRaised', { question: { ...question, repeating }, phase: job.phase });
        else end('runEnded');
    }

    function end(type, facts) {
        current.batch.flush();
        current = null;
        dispatch(type, facts);
    }

    return {
        progress: progress.store,
        start,

        /** Stops at once, `by` a 'lock' or a 'cancel'. The file in progress is deleted as its work unwinds. */
        stop(by) {
            if (!current) return;
            current.controller.abort();
            end('runInterrupted', { by });
        },
    };
}
