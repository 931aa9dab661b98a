const GRACE_MS = 5 * 60_000;

/** Locks the app once it has been in the background for as long as the user allows. */
export function createAutoLock({ lifecycle, vault, session }) {
    let excuses = 0;
    let absence = null;
    let timer;

    function lockIfDue() {
        clearTimeout(timer);
        if (!absence || !session.store.getState().unlocked) return;
        const chosen = (vault.document()?.config.autoLockSeconds ?? 0) * 1000;
        const allowed = absence.excused ? Math.max(chosen, GRACE_MS) : chosen;
        const away = Date.now() - absence.since;
        // A clock that went backwards cannot say how long it has been.
        if (away >= allowed || away < 0) session.lock();
        else timer = setTimeout(lockIfDue, allowed - away);
    }

    // Android stops timers in the background, so the time is checked again on return.
    lifecycle.subscribe((state) => {
        if (state === 'background') absence ??= { since: Date.now(), excused: excuses > 0 };
        lockIfDue();
        if (state === 'active') {
            absence = null;
            clearTimeout(timer);
        }
    });

    // An unlock can finish after the user has left.
    session.store.subscribe(lockIfDue);

    return {
        /**
         * Runs a task that opens our own picker, share sheet or dialog, which Android reports as
         * going to the background. `tailMs` covers a task that settles before its sheet is up.
         */
        async excuse(task, tailMs = 0) {
            excuses += 1;
            try {
                return await task();
            } finally {
                if (tailMs) setTimeout(() => (excuses -= 1), tailMs);
                else excuses -= 1;
            }
        },
    };
}
