import { createStore } from 'zustand/vanilla';
import { reduce } from './job_reducer.js';
import { NO_JOB } from './job_state.js';

const BATCH_MS = 1000;

/** Holds the job's state. It lives outside the screens, so it outlives a lock. */
export function createJobStore() {
    const store = createStore(() => NO_JOB);

    /** Applies `events` as one change. Returns false if they do not fit the job's phase. */
    function dispatchAll(events) {
        const before = store.getState();
        const after = reduce(before, events);
        store.setState(after, true);
        return after !== before;
    }

    /**
     * Each change copies the job's lists, so work that reports thousands of events does it through
     * a batch. The first are applied straight away, and the rest about once a second or on `flush`.
     * Events that are reported with no `await` between them are always applied together.
     */
    function createBatch() {
        const events = [];
        let isScheduled = false;
        let timer;

        function flush() {
            clearTimeout(timer);
            isScheduled = false;
            dispatchAll(events.splice(0));
        }

        function flushAndWait() {
            const wereAny = events.length > 0;
            flush();
            if (!wereAny) return;
            isScheduled = true;
            timer = setTimeout(flushAndWait, BATCH_MS);
        }

        return {
            flush,
            report(type, facts) {
                events.push({ type, ...facts });
                if (!isScheduled) Promise.resolve().then(flushAndWait);
                isScheduled = true;
            },
        };
    }

    return {
        store,
        dispatchAll,
        createBatch,
        dispatch: (type, facts) => dispatchAll([{ type, ...facts }]),
    };
}
