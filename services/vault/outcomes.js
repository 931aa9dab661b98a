import { createStore } from 'zustand/vanilla';

/**
 * How tasks ended that the user could not see end, oldest first: `{ task, result, error }`.
 * A lock takes away the screen that would have said so.
 */
export function createOutcomes({ session, lifecycle }) {
    const store = createStore(() => ({ waiting: [] }));
    let unseen = [];

    const add = (outcomes) =>
        store.setState(({ waiting }) => ({ waiting: [...waiting, ...outcomes] }));

    return {
        store,
        afterLock: () => add(unseen.splice(0)),
        afterErase: () => store.setState({ waiting: [] }),

        /** If the user returns and the app has not locked, the task's own screen shows how it ended. */
        afterAppState(state) {
            if (state === 'active') unseen = [];
        },

        report: (task, error) => add([{ task, error }]),
        dismiss: () => store.setState(({ waiting }) => ({ waiting: waiting.slice(1) })),

        /** Runs `work`, and keeps its failure, or its result if it has one, when a lock hides it. */
        async watch(task, work) {
            const wasLocked = session.watchForLock();
            function keep(ending) {
                if (wasLocked()) add([{ task, ...ending }]);
                else if (lifecycle.current() !== 'active') unseen.push({ task, ...ending });
            }
            try {
                const result = await work();
                if (result) keep({ result });
                return result;
            } catch (error) {
                keep({ error });
                throw error;
            }
        },
    };
}
