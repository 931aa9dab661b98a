import { createStore } from 'zustand/vanilla';
import { CodedError } from '../../core/index.js';
import { requireTurn } from '../in_turn.js';
import { NO_PROGRESS, createMeter } from './progress.js';

/**
 * The one stretch of work that is under way. Its `kind` is 'encrypt', 'decrypt', the way by which
 * files are leaving (see ways_out.js), or null between runs.
 */
export function createRun({ screen, session, tempFiles }) {
    const store = createStore(() => ({ kind: null }));
    const progress = createStore(() => NO_PROGRESS);
    let current = null;

    function stop(by) {
        current.stoppedBy ??= by;
        current.controller.abort();
    }

    /**
     * Resolves to what `work({ signal, meter, written })` does. The work adds the items that it
     * writes to `written`, and they are deleted if it fails. Work that was stopped fails as
     * `cancelled`, with `by` set to 'cancel' or 'lock'.
     */
    async function perform(kind, work, { outlivesLock = false } = {}) {
        requireTurn(!current && session.store.getState().unlocked);
        current = { controller: new AbortController(), outlivesLock };
        const { signal } = current.controller;
        const task = { signal, meter: createMeter(progress), written: [] };
        screen.keepAwake(true);
        store.setState({ kind });
        try {
            return await work(task);
        } catch (error) {
            await tempFiles.removeAll(task.written);
            throw signal.aborted ? new CodedError('cancelled', { by: current.stoppedBy }) : error;
        } finally {
            current = null;
            screen.keepAwake(false);
            store.setState({ kind: null });
        }
    }

    return {
        store,
        progress,
        perform,
        isIdle: () => !current,
        cancel: () => current && stop('cancel'),
        afterLock: () => current && !current.outlivesLock && stop('lock'),
        afterErase: () => current && stop('cancel'),
    };
}

/** Ends a run's work here, if the run was stopped. */
export function stopIfAsked({ signal }) {
    if (signal.aborted) throw new CodedError('cancelled');
}
