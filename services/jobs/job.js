import { CodedError, MAX_FILE_BYTES } from '../../core/index.js';
import { audienceActions } from '../people/audience.js';
import { repeatsIn, withPredecessors } from './repicking.js';
import { idsOf, isHandedOut, withStatus } from './job_facts.js';

/** Why an item cannot be worked on, if that is known before it is opened. */
function problemWith(item, direction) {
    if (item.problem) return item.problem;
    return direction === 'encrypt' && item.size > MAX_FILE_BYTES ? 'too_large' : null;
}

/** The files being encrypted or decrypted, and what the user can do about them. */
export function createJob({ jobStore, runner, sending, screen, vault, session, tempFiles }) {
    const { store, current, note, dispatch } = jobStore;
    const audience = audienceActions({
        vault,
        read: () => current().audience,
        write: (choice) => dispatch('audienceChosen', { audience: choice }),
    });
    let nextId = 0;

    /** Notes each item once, and gives the items that are then spare. */
    function add(items) {
        const { inputs, outputs, direction } = current();
        const hasOutputs = new Set(outputs.flatMap(({ inputIds }) => inputIds));
        const spare = [];
        const replaced = [];

        for (const { item, name, before } of withPredecessors(items, inputs)) {
            const isDone = before?.status === 'done';
            if (before && before.item.uri !== item.uri) spare.push(isDone ? item : before.item);
            if (isDone) continue;

            // A container that is picked again may hold other items by now.
            const keepsPlace = before && !hasOutputs.has(before.id);
            if (before && !keepsPlace) replaced.push(before.id);
            const id = keepsPlace ? before.id : nextId++;
            note('inputAdded', { input: { id, name, size: item.size, item } });
            const problem = problemWith(item, direction);
            if (problem) note('inputsFailed', { ids: [id], error: new CodedError(problem) });
        }
        note('inputsRemoved', { ids: replaced });
        return [...spare, ...repeatsIn(items)];
    }

    async function close() {
        runner.stop();
        const { direction, inputs, outputs } = jobStore.reset();
        const ready = withStatus(outputs, 'ready');
        const filesOf = (isOut) =>
            ready.filter((output) => isHandedOut(output) === isOut).map(({ file }) => file);
        await Promise.all([
            (direction === 'encrypt' ? tempFiles.keepShared : tempFiles.removeAfterShare)(
                filesOf(true),
            ),
            tempFiles.removeAll([...filesOf(false), ...inputs.map(({ item }) => item)]),
        ]);
    }

    const isBusy = (job) => job.phase === 'running' || job.sending !== null;
    store.subscribe(
        (now, before) => isBusy(now) !== isBusy(before) && screen.keepAwake(isBusy(now)),
    );

    return {
        store,
        progress: runner.progress,
        audience,
        close,
        cancel: runner.stop,
        afterErase: close,

        afterLock() {
            runner.stop();
            dispatch('locked');
        },

        /** Whether `take` may be called now. */
        accepts: (direction) =>
            !current().phase || (current().direction === direction && !isBusy(current())),

        /** Adds items to the open job, or opens one. Past 'choosing', work starts at once. */
        async take(direction, items) {
            if (!current().phase) note('opened', { direction });
            const spare = add(items);
            const { unlocked } = session.store.getState();
            const running = current().phase === 'stopped' && unlocked && runner.run();
            await Promise.all([running, tempFiles.removeAll(spare)]);
        },

        async remove(ids) {
            const unwanted = new Set(ids);
            const { inputs } = current();
            const removed = inputs.filter(({ id }) => unwanted.has(id));
            if (removed.length === inputs.length) return close();
            dispatch('inputsRemoved', { ids });
            await tempFiles.removeAll(removed.map(({ item }) => item));
        },

        async start() {
            const { phase, inputs } = current();
            if (phase !== 'choosing') return;
            if (!withStatus(inputs, 'waiting').length) throw new CodedError('nothing_to_encrypt');
            const { sendAs } = vault.document().preferences;
            note('audienceConfirmed', { senderId: audience.confirm().sender.id, sendAs });
            await runner.run();
        },

        /** Works on the inputs that are left. */
        resume: () => runner.run(),

        retry() {
            if (current().phase !== 'stopped') return undefined;
            note('retryAsked');
            return runner.run();
        },

        /** Brings back these deleted outputs or, with no `ids`, all that a lock has cleared. */
        decryptAgain: (ids = idsOf(withStatus(current().outputs, 'cleared'))) =>
            runner.run({ again: ids }),

        /** Goes on after `question`: to do what fits, or with shared files deleted if they `arrived`. */
        doWhatFits: () => runner.run({ whatFits: true, arrived: false }),
        async answerArrival(arrived) {
            const { again } = current().question ?? {};
            if (arrived) await sending.answerShare(true);
            await runner.run({ arrived, again });
        },
        dismissQuestion: () => dispatch('questionDismissed'),

        tick: (ids, ticked) => dispatch('outputsTicked', { ids, ticked }),
    };
}
