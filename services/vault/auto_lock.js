const GRACE_MS = 5 * 60_000;

/** Between two system screens of one task, Android brings the app to the front for a moment. */
const NEXT_SCREEN_MS = 1000;

/**
 * Returns a function that tells the time since now. The wall clock can be set back, and a phone's
 * monotonic clock stands still while it sleeps, so the longer of the two counts.
 */
function stopwatch() {
    const [wall, monotonic] = [Date.now(), performance.now()];
    return () =>
        Date.now() < wall ? Infinity : Math.max(Date.now() - wall, performance.now() - monotonic);
}

/** An excuse lapses at the earliest of the limits that `limitTo` has been given. */
function createExcuse(graceMs, tailMs) {
    const limits = [];
    return {
        graceMs,
        tailMs,
        limitTo: (ms) => limits.push({ ms, elapsed: stopwatch() }),
        holds: () => limits.every(({ ms, elapsed }) => elapsed() < ms),
    };
}

/** Locks the app once it has been in the background for as long as the user allows. */
export function createAutoLock({ vault, session }) {
    let excuses = [];
    let absence = null;
    let timer;

    const stillHolding = () => excuses.filter(({ holds }) => holds());

    // Locking an app that is locked already cancels an unlock that its user has walked away from.
    function lockIfDue() {
        clearTimeout(timer);
        if (!absence) return;
        const chosen = vault.document().config.autoLockSeconds * 1000;
        const allowed = Math.max(chosen, ...absence.excuses.map(({ graceMs }) => graceMs));
        const left = allowed - absence.elapsed();
        if (left <= 0) session.lock();
        else timer = setTimeout(lockIfDue, left);
    }

    function endAbsence() {
        absence?.excuses.forEach(({ limitTo, tailMs }) =>
            limitTo(Math.max(tailMs, NEXT_SCREEN_MS)),
        );
        absence = null;
        clearTimeout(timer);
    }

    // Android stops timers in the background, so the time is checked again on return.
    function afterAppState(state) {
        if (state === 'background') absence ??= { elapsed: stopwatch(), excuses: stillHolding() };
        try {
            lockIfDue();
        } finally {
            if (state === 'active') endAbsence();
        }
    }

    return {
        afterAppState,

        /** An unlock can finish after the user has left. */
        afterUnlock: lockIfDue,

        /**
         * Runs a task that opens our own picker, share sheet or dialog, which Android reports as
         * going to the background. One trip that begins during the task, or within `tailMs` after
         * it, may last `graceMs`. A library may never settle the task, so the excuse also ends with
         * that trip, or after five minutes.
         */
        async excuse(task, tailMs = 0, graceMs = GRACE_MS) {
            const excuse = createExcuse(graceMs, tailMs);
            excuse.limitTo(GRACE_MS);
            excuses = [...stillHolding(), excuse];
            try {
                return await task();
            } finally {
                excuse.limitTo(tailMs);
            }
        },
    };
}
