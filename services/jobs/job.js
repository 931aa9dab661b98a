import { CodedError } from '../../core/index.js';
import { audienceActions } from '../people/audience.js';
import { canGoBack, idsOf, withStatus } from './job_facts.js';
import { additionOf } from './repicking.js';
import { newSetEvents } from './sets/written.js';

const isBusy = (job) => job.phase === 'running' || job.sending !== null;

const filesOf = (outputs) => withStatus(outputs, 'ready').map(({ file }) => file);

/** The files being encrypted or decrypted, and what the user can do about them. */
export function createJob({
    screen,
    vault,
    session,
    tempFiles,
    jobStore,
    runner,
    sending,
    keptJob,
}) {
    const { store, dispatch, dispatchAll } = jobStore;
    const state = store.getState;
    const audience = audienceActions({
        vault,
        read: () => state().audience,
        write: (choice) => dispatch('audienceChosen', { audience: choice }),
    });

    store.subscribe(
        (now, before) => isBusy(now) !== isBusy(before) && screen.keepAwake(isBusy(now)),
    );

    /** Whether `take` may be called now. */
    const accepts = (direction) =>
        !state().phase || (state().direction === direction && !isBusy(state()));

    async function close() {
        runner.stop('cancel');
        const { direction, inputs, outputs } = state();
        dispatch('closed');
        // First, or a kill in between would leave a record of files that are gone.
        await keptJob.flush();
        const handedOut = filesOf(outputs.filter(({ isHandedOut }) => isHandedOut));
        const others = filesOf(outputs.filter(({ isHandedOut }) => !isHandedOut));
        await Promise.all([
            (direction === 'encrypt' ? tempFiles.keepShared : tempFiles.removeAfterShare)(
                handedOut,
            ),
            tempFiles.removeAll([...others, ...inputs.map(({ item }) => item)]),
        ]);
    }

    /** Works on what is left of a stopped job. */
    async function resume(options) {
        if (state().phase === 'stopped' && session.store.getState().unlocked)
            await runner.start(options);
    }

    /** Goes on after the job's question. */
    async function answer(answers) {
        const { question } = state();
        if (question) await runner.start({ ...answers, repeating: question.repeating });
    }

    return {
        store,
        progress: runner.progress,
        audience,
        accepts,
        close,
        cancel: () => runner.stop('cancel'),
        resume: () => resume(),
        afterErase: close,

        afterLock() {
            runner.stop('lock');
            dispatch('locked');
        },

        /** Adds items to the open job, or opens one. Past 'choosing', work starts at once. */
        async take(direction, items) {
            if (!accepts(direction)) throw new CodedError('cancelled');
            const { events, spare } = additionOf(items, { ...state(), direction });
            dispatchAll(state().phase ? events : [{ type: 'opened', direction }, ...events]);
            if (direction === 'encrypt' && state().phase === 'stopped')
                dispatchAll(newSetEvents(state()));
            await Promise.all([resume(), tempFiles.removeAll(spare)]);
        },

        /** Takes inputs out of the selection. With the last one, the job ends. */
        async remove(ids) {
            const unwanted = new Set(ids);
            const { phase, inputs } = state();
            if (phase !== 'choosing') return;
            const removed = inputs.filter(({ id }) => unwanted.has(id));
            if (removed.length === inputs.length) return close();
            dispatch('inputsRemoved', { ids });
            await tempFiles.removeAll(removed.map(({ item }) => item));
        },

        /** Encrypts the selection for those who are ticked. */
        async start() {
            const { sendAs } = await vault.settledPreferences();
            const { phase, inputs } = state();
            if (phase !== 'choosing') return;
            if (!withStatus(inputs, 'waiting').length) throw new CodedError('nothing_to_encrypt');
            const { sender, recipients } = audience.confirm();
            const sealedFor = {
                sender: sender.fingerprint,
                recipients: recipients.map(({ fingerprint }) => fingerprint),
            };
            dispatch('encryptPressed', { sealedFor, sendAs });
            dispatchAll(newSetEvents(state()));
            await runner.start();
        },

        /** Returns from Result to Recipients, and deletes the files that were made. */
        async goBack() {
            const job = state();
            if (!canGoBack(job)) return;
            dispatch('wentBack');
            await keptJob.flush();
            await tempFiles.removeAll(filesOf(job.outputs));
        },

        async retry() {
            if (dispatch('retryAsked')) await resume();
        },

        /** Brings back these deleted outputs or, with no `ids`, all that a lock has cleared. */
        async decryptAgain(ids = idsOf(withStatus(state().outputs, 'cleared'))) {
            if (state().direction !== 'decrypt' || !dispatch('outputsWanted', { ids })) return;
            await resume({ repeating: true });
        },

        doWhatFits: () => answer({ whatFits: true, sharedArrived: false }),

        /** If shared files have arrived, the app's copies are deleted to make room. */
        async answerSharedArrived(sharedArrived) {
            if (sharedArrived) await sending.answer(true, 'share');
            await answer({ sharedArrived });
        },

        dismissQuestion: () => dispatch('questionDismissed'),

        tick: (ids, ticked) => dispatch('outputsTicked', { ids, ticked }),
    };
}
