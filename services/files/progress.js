import { likelySize } from './item.js';

const REDRAW_MS = 100;
const WARM_UP_MS = 1000;
const LARGE_BYTES = 20_000_000;

export const NO_PROGRESS = {
    name: '',
    position: 0,
    count: 0,
    doneBytes: 0,
    totalBytes: 0,
    secondsLeft: null,
};

/** Counts one run's items and bytes, and writes them to `store` no faster than a screen needs. */
export function createMeter(store) {
    const sizes = new Map();
    const finished = new Set();
    const startedAt = Date.now();
    let [totalBytes, finishedBytes, bytesOfCurrent, publishedAt] = [0, 0, 0, 0];
    let current = null;

    function publish(atOnce) {
        const now = Date.now();
        if (!atOnce && Math.abs(now - publishedAt) < REDRAW_MS) return;
        publishedAt = now;
        const doneBytes = finishedBytes + bytesOfCurrent;
        const bytesPerSecond = (1000 * doneBytes) / (now - startedAt);
        const hasRate = doneBytes > 0 && now - startedAt >= WARM_UP_MS;
        store.setState({
            name: current.name,
            position: Math.min(finished.size + 1, sizes.size),
            count: sizes.size,
            doneBytes,
            totalBytes,
            secondsLeft: hasRate ? Math.ceil((totalBytes - doneBytes) / bytesPerSecond) : null,
        });
    }

    function countAsToDo(item, size = likelySize(item)) {
        if (finished.delete(item)) finishedBytes -= sizes.get(item);
        totalBytes += size - (sizes.get(item) ?? 0);
        sizes.set(item, size);
    }

    store.setState(NO_PROGRESS);
    return {
        /** Adds items to the work ahead. One that was finished is to be done again. */
        expect(items) {
            items.forEach((item) => countAsToDo(item));
            current ??= items[0];
            if (current) publish();
        },

        /**
         * Starts on an item, with its true `size` if that is known. Copying a large item reports
         * nothing for a while, so its name must be up first.
         */
        begin(item, size) {
            countAsToDo(item, size);
            [current, bytesOfCurrent] = [item, 0];
            publish(sizes.get(item) > LARGE_BYTES);
        },

        advance(bytes) {
            bytesOfCurrent = bytes;
            publish();
        },

        finish(item = current) {
            finished.add(item);
            finishedBytes += sizes.get(item);
            bytesOfCurrent = 0;
            publish();
        },
    };
}
