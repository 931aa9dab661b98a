// Just over a frame.
const SLICE_MS = 20;

/** Awaits `work` for each of `list` in turn, and lets the screen draw between slices of that. */
export async function inSlices(list, work, beforeDrawing) {
    let sliceStart = Date.now();
    for (const one of list) {
        if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
            beforeDrawing?.(one);
            await new Promise((resolve) => setTimeout(resolve));
            sliceStart = Date.now();
        }
        await work(one);
    }
}
