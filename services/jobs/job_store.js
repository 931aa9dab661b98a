import { createStore } from 'zustand/vanilla';
import { NO_JOB, reduce } from './job_state.js';

/** Holds the job's state. It lives outside the screens, so it outlives a lock. */
export function createJobStore() {
    const store = createStore(() => NO_JOB);
    const backlog = [];

    function current() {
        if (backlog.length) store.setState(reduce(store.getState(), backlog.splice(0)));
        return store.getState();
    }

    /** For events that come by the thousand: they take effect together, with the next other one. */
    const note = (type, facts) => void backlog.push({ type, ...facts });

    return {
        store,
        current,
        note,

        dispatch(type, facts) {
            note(type, facts);
            current();
        },

        /** Ends the job, and gives its last state. */
        reset() {
            const last = current();
            store.setState(NO_JOB);
            return last;
        },
    };
}
