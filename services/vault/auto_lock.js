const GRACE_MS = 5 * 60_000;

/**
 * Returns a function that tells the time since now. The wall clock can be set back, and a phone's
 * monotonic clock stands still while it sleeps, so the longer of the two counts.
 */
function stopwatch() {
    const [wall, monotonic] = [Date.now(), performance.now()];
    return () =>
        Date.now() < wall ? Infinity : Math.max(Date.now() - wall, performance.now() - monotonic);
}

/** Locks the app once it has been in the background for as long as the user allows. */
export function createAutoLock({ vault, session }) {
    let excuses = [];
    let absence = null;
    let timer;

    const stillHolding = () => excuses.filter(({ holds }) => holds());

    // While the app is locked, this voids an unlock that its user has walked away from.
    function lockIfDue() {
        clearTimeout(timer);
        if (!absence) return;
        const chosen = vault.document().config.autoLockSeconds * 1000;
        const left = Math.max(chosen, absence.graceMs) - absence.elapsed();
        if (left <= 0) session.lock();
        else timer = setTimeout(lockIfDue, left);
    }

    // Android stops timers in the background, so the time is checked again on return.
    function afterAppState(state) {
        if (state === 'background') {
            const graceMs = Math.max(0, ...stillHolding().map((excuse) => excuse.graceMs));
            absence ??= { elapsed: stopwatch(), graceMs };
        }
        try {
            lockIfDue();
        } finally {
            if (state === 'active') {
                absence = null;
                clearTimeout(timer);
            }
        }
    }

    return {
        afterAppState,

        /** An unlock can finish after the user has left. */
        afterUnlock: lockIfDue,

        /**
         * Runs a task that opens our own picker, share sheet or dialog, which Android reports as
         * going to the background. A trip that begins during the task, or within `tailMs` after it,
         * may last `graceMs`.
         */
        async excuse(task, tailMs = 0, graceMs = GRACE_MS) {
            const excuse = { graceMs, holds: () => true };
            excuses = [...stillHolding(), excuse];
            try {
                return await task();
            } finally {
                const sinceEnd = stopwatch();
                excuse.holds = () => sinceEnd() < tailMs;
            }
        },
    };
}
