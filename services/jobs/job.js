import { CodedError, MAX_FILE_BYTES } from '../../core/index.js';
import { visibleName } from '../names.js';
import { audienceActions } from '../people/audience.js';
import { idsOf, isHandedOut, withStatus } from './job_facts.js';

const keyOf = ({ key, uri }) => key ?? uri;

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

    /** Notes each item once. One that is picked again may have changed, and takes its old place. Gives the spare items. */
    function add(items) {
        const { inputs, direction } = current();
        const byKey = new Map(inputs.map((input) => [keyOf(input.item), input]));
        const vacant = inputs.filter(({ status, item }) => status === 'stale' || item.problem);
        const vacantByName = new Map(vacant.map((input) => [input.name, input]));
        const spare = [];

        for (const item of items) {
            const name = visibleName(item.name);
            const before = (keyOf(item) && byKey.get(keyOf(item))) || vacantByName.get(name);
            const isDone = before?.status === 'done';
            if (before && before.item.uri !== item.uri) spare.push(isDone ? item : before.item);
            if (isDone) continue;

            const input = { id: before?.id ?? nextId++, name, size: item.size, item };
            byKey.set(keyOf(item), input);
            vacantByName.delete(name);
            note('inputAdded', { input });
            const problem = problemWith(item, direction);
            if (problem) note('inputsFailed', { ids: [input.id], error: new CodedError(problem) });
        }
        return spare;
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

    vault.onErase(close);
    session.onLock(() => {
        runner.stop();
        dispatch('locked');
    });

    return {
        store,
        progress: runner.progress,
        audience,
        close,
        cancel: runner.stop,

        /** Adds items to the open job, or opens one. Past 'choosing', work starts at once. */
        async take(direction, items) {
            if (!current().phase) note('opened', { direction });
            const spare = add(items);
            const running = current().phase === 'stopped' && runner.run();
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
            if (arrived) await sending.confirmShare();
            await runner.run({ arrived });
        },
        dismissQuestion: () => dispatch('questionDismissed'),

        tick: (ids, ticked) => dispatch('outputsTicked', { ids, ticked }),
    };
}
