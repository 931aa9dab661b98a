import { useCallback, useRef, useState } from 'react';

/**
 * Runs what a tap starts, one thing at a time, so a double tap acts once. `run(task, name)` makes
 * `busy` that name until the task ends, and keeps its failure in `error`.
 */
export default function useAction() {
    const running = useRef(false);
    const [state, setState] = useState({ busy: false, error: null });

    const run = useCallback(async (task, name = true) => {
        if (running.current) return;
        running.current = true;
        setState({ busy: name, error: null });
        let error = null;
        try {
            await task();
        } catch (thrown) {
            if (thrown?.code !== 'cancelled') error = thrown ?? {};
        }
        running.current = false;
        setState({ busy: false, error });
    }, []);

    return {
        ...state,
        run,
        clear: () => state.error && setState((now) => ({ ...now, error: null })),

        /** The error, if it has one of these codes: for showing it beside the field at fault. */
        errorIn: (codes) => (codes.includes(state.error?.code) ? state.error : null),
        errorOutside: (codes) => (codes.includes(state.error?.code) ? null : state.error),
    };
}
