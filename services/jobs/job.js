import { createStore } from 'zustand/vanilla';
import { CodedError } from '../../core/index.js';
import { NOBODY, audienceActions } from '../people/audience.js';
import { createRunner } from './runner.js';
import { decryptWork, encryptWork } from './work.js';
import { UNTOUCHED, canRetry, idsOf, isLeft, withItems } from './job_state.js';
import { createTurns } from '../in_turn.js';
import { createNumbering } from './file_names.js';
import { createProgress } from './progress.js';

const NO_JOB = {
    phase: null,
    direction: null,
    entries: [],
    audience: NOBODY,
    sentTo: null,
    shortage: null,
    exporting: false,
};

/**
 * The files being encrypted or decrypted. It lives outside the screens, so it outlives a lock.
 *
 * `phase` goes 'choosing' (recipients; encryption only), 'running', 'stopped'.
 */
export function createJob({ core, files, screen, vault, session, tempFiles }) {
    const store = createStore(() => NO_JOB);
    const progress = createProgress();
    const runner = createRunner({ files, session, tempFiles });
    const inTurn = createTurns();
    let controller = null;
    let numbered;

    const state = store.getState;
    const audience = audienceActions({
        vault,
        read: () => state().audience,
        write: (choice) => store.setState({ audience: choice }),
    });
    const isEncrypting = () => state().direction === 'encrypt';

    function change(ids, changes) {
        const wanted = new Set(ids);
        const entries = state().entries.map((entry) =>
            wanted.has(entry.id) ? { ...entry, ...changes } : entry,
        );
        store.setState({ entries });
    }

    /** Deletes plaintext that a picker or another app handed over as a copy. */
    function dropCopies(entries) {
        const copies = isEncrypting() ? entries.filter(({ input }) => input?.owned) : [];
        if (!copies.length) return;
        change(idsOf(copies.filter(isLeft)), { error: new CodedError('copy_removed') });
        change(idsOf(copies), { input: null });
        return Promise.all(copies.map(({ input }) => tempFiles.remove(input)));
    }

    function stop() {
        controller?.abort();
        controller = null;
        screen.keepAwake(false);
        // With nothing encrypted yet, the recipients can still be changed.
        const startsOver = isEncrypting() && state().entries.every(({ result }) => !result);
        if (startsOver) change(idsOf(state().entries.filter(canRetry)), UNTOUCHED);
        store.setState({ phase: startsOver ? 'choosing' : 'stopped' });
        return dropCopies(state().entries);
    }

    function currentWork() {
        return isEncrypting()
            ? encryptWork({ core, audience: state().sentTo, numbered })
            : decryptWork({ core, document: vault.document(), numbered });
    }

    function report(entry, outcome) {
        change([entry.id], outcome);
        return dropCopies([{ ...entry, ...outcome }]);
    }

    /** What is lacking for `entries`, once output that was saved elsewhere has made room. */
    async function makeRoom(entries, work) {
        const check = () =>
            runner.shortageFor(
                entries.map(({ input }) => input),
                work,
            );
        if (!(await check())) return null;
        const { entries: all, exporting } = state();
        const spare = all.filter(
            ({ output, saved, shared }) => output && saved && !shared && !exporting,
        );
        change(idsOf(spare), { output: null });
        await Promise.all(spare.map(({ output }) => tempFiles.remove(output)));
        return check();
    }

    /** Works on every entry that is left. If they do not all fit, only with `whatFits`. */
    async function run({ whatFits = false } = {}) {
        if (controller || !state().phase) return;
        const { signal } = (controller = new AbortController());
        const { phase: phaseBefore } = state();
        const entries = state().entries.filter(isLeft);
        const work = currentWork();
        const meter = progress.track(
            entries.map(({ name, input }) => ({
                name,
                size: input.size ?? input.guessedSize ?? 0,
            })),
        );
        store.setState({ phase: 'running', shortage: null });
        screen.keepAwake(true);

        // A cancelled run may still be closing its files.
        const shortage = await inTurn(async () => {
            const lacking = await makeRoom(entries, work);
            if (lacking && !whatFits) return lacking;
            await runner.run({ entries, work, meter, signal, report });
        }).catch((error) => {
            if (!signal.aborted) change(idsOf(state().entries.filter(isLeft)), { error });
        });
        if (signal.aborted) return;
        controller = null;
        screen.keepAwake(false);
        store.setState(shortage ? { phase: phaseBefore, shortage } : { phase: 'stopped' });
        if (!shortage) await dropCopies(state().entries);
    }

    /** Shared output stays until the next launch, because another app may still be reading it. */
    const release = (entries) =>
        Promise.all(
            entries
                .flatMap(({ input, output, shared }) => [input, shared ? null : output])
                .filter(Boolean)
                .map(tempFiles.remove),
        );

    async function close() {
        if (controller) stop();
        const { entries } = state();
        store.setState(NO_JOB);
        await release(entries);
    }

    session.onLock(() => {
        if (controller) stop();
        else dropCopies(state().entries);
        if (state().direction !== 'decrypt') return;
        // The lock sweeps decrypted files away, so they are left to do again.
        change(idsOf(state().entries.filter(({ output }) => output)), UNTOUCHED);
    });

    return {
        store,
        progress: progress.store,
        audience,
        change,
        run,
        close,
        cancel: () => controller && stop(),
        dismissShortage: () => store.setState({ shortage: null }),

        /** Adds items to the open job, or opens one. Past 'choosing', work starts at once. */
        async take(direction, items) {
            if (!state().phase) {
                numbered = createNumbering();
                store.setState({
                    direction,
                    phase: direction === 'encrypt' ? 'choosing' : 'stopped',
                });
            }
            store.setState({ entries: withItems(state().entries, items, direction) });
            if (state().phase === 'stopped') await run();
        },

        async start() {
            if (state().phase !== 'choosing') return;
            const chosen = audience.confirm();
            if (!state().entries.some(isLeft)) throw new CodedError('nothing_to_encrypt');
            store.setState({ sentTo: chosen });
            await run();
        },

        /** Does these entries again: failed ones, or decrypted ones whose file is gone. */
        async redo(entries) {
            if (controller) return;
            const wanted = new Set(idsOf(entries));
            const spent = state().entries.filter(({ id, output }) => wanted.has(id) && !output);
            change(idsOf(spent), UNTOUCHED);
            await run();
        },

        async remove(id) {
            const { entries } = state();
            const rest = entries.filter((entry) => entry.id !== id);
            if (!rest.length) return close();
            store.setState({ entries: rest });
            await release(entries.filter((entry) => entry.id === id));
        },
    };
}
