/** Long work outside the formats shares the JavaScript thread by the same pacer as they do. */
import { createPacer, timerTask } from './engines/pacer.js';

/** Returns a function to await between steps. It lets the screen draw whenever that is due. */
export const createPause = () => createPacer(timerTask).checkpointFor(undefined, []);

/** Awaits `work` for each of `list` in turn, pausing between them as the screen needs. */
export async function inSlices(list, work) {
    const pause = createPause();
    for (const one of list) {
        await pause();
        await work(one);
    }
}
