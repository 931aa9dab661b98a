import { createStore } from 'zustand/vanilla';

const REDRAW_MS = 100;
const WARM_UP_MS = 1000;
const LARGE_BYTES = 20_000_000;

/** A job's progress by bytes, published no faster than a screen needs it. */
export function createProgress() {
    const store = createStore(() => ({}));

    /** Starts over for these `{ name, size }`. A size may be a guess until its item is opened. */
    function track(items) {
        const sizes = items.map(({ size }) => size);
        const startedAt = Date.now();
        let totalBytes = sizes.reduce((sum, size) => sum + size, 0);
        let finishedBytes = 0;
        let index = 0;
        let publishedAt = -Infinity;

        function publish(itemBytes, atOnce) {
            const now = Date.now();
            if (!atOnce && Math.abs(now - publishedAt) < REDRAW_MS) return;
            publishedAt = now;
            const doneBytes = finishedBytes + itemBytes;
            const elapsed = now - startedAt;
            const secondsLeft =
                doneBytes > 0 && elapsed >= WARM_UP_MS
                    ? Math.ceil((((totalBytes - doneBytes) / doneBytes) * elapsed) / 1000)
                    : null;
            const position = Math.min(index + 1, sizes.length);
            const name = items[position - 1]?.name;
            store.setState({
                name,
                position,
                count: sizes.length,
                doneBytes,
                totalBytes,
                secondsLeft,
            });
        }

        function resize(size) {
            totalBytes += size - sizes[index];
            sizes[index] = size;
        }

        publish(0);
        return {
            resize,
            advance: (done, total) => publish(total ? (done / total) * sizes[index] : 0),

            /** A failed item leaves the total, so that it does not count as speed. */
            next(succeeded) {
                if (!succeeded) resize(0);
                finishedBytes += sizes[index];
                index += 1;
                // Copying a large item reports nothing for a while, so its name must be up first.
                publish(0, sizes[index] > LARGE_BYTES);
            },
        };
    }

    return { store, track };
}
