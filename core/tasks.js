// Ways to let the rest of the app run. Each resolves in a task of its own, never a microtask.

/** Works everywhere. On phones it is the only way, since `setImmediate` is a microtask there. */
export const timerTask = () => new Promise((resolve) => setTimeout(resolve, 0));

/** For browsers, which delay timers by 4 ms, and by a second or more in a hidden tab. */
export const messageTask = () =>
    new Promise((resolve) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => {
            port1.close();
            resolve();
        };
        port2.postMessage(null);
    });

let fairRuns = 0;

/**
 * noble pauses with `scheduler.yield` where a browser has it, and that resumes ahead of timers,
 * messages and so React's rendering. noble has no setting for this, so for as long as `work`
 * runs, the method is shadowed by an ordinary task.
 */
export async function withFairYields(work) {
    const { scheduler } = globalThis;
    if (!scheduler?.yield) return work();
    fairRuns += 1;
    scheduler.yield = messageTask;
    try {
        return await work();
    } finally {
        fairRuns -= 1;
        if (fairRuns === 0) delete scheduler.yield;
    }
}
