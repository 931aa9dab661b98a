import { createStore } from 'zustand/vanilla';
import { likelySize } from './packing.js';

const REDRAW_MS = 100;
const WARM_UP_MS = 1000;
const LARGE_BYTES = 20_000_000;

/** A run's progress by bytes, published no faster than a screen needs it. */
export function createProgress() {
    const store = createStore(() => ({}));

    /**
     * Starts over, and returns the meter for these tasks, each `{ id, name, item }`. A size may be
     * a guess until its item is opened.
     */
    function track(tasks) {
        const sizes = new Map(tasks.map(({ id, item }) => [id, likelySize(item)]));
        const finished = new Set();
        const startedAt = Date.now();
        let totalBytes = [...sizes.values()].reduce((sum, size) => sum + size, 0);
        let finishedBytes = 0;
        let task = tasks[0];
        let bytesOfTask = 0;
        let publishedAt = 0;

        function publish(atOnce) {
            const now = Date.now();
            if (!atOnce && Math.abs(now - publishedAt) < REDRAW_MS) return;
            publishedAt = now;
            const doneBytes = finishedBytes + bytesOfTask;
            const bytesPerSecond = (1000 * doneBytes) / (now - startedAt);
            const hasRate = doneBytes > 0 && now - startedAt >= WARM_UP_MS;
            store.setState({
                name: task.name,
                position: Math.min(finished.size + 1, sizes.size),
                count: sizes.size,
                doneBytes,
                totalBytes,
                secondsLeft: hasRate ? Math.ceil((totalBytes - doneBytes) / bytesPerSecond) : null,
            });
        }

        function rewind({ id }) {
            if (finished.delete(id)) finishedBytes -= sizes.get(id);
            bytesOfTask = 0;
        }

        publish(true);
        return {
            /** A task is to be done again. */
            rewind,

            /** Copying a large item reports nothing for a while, so its name must be up first. */
            begin(next) {
                task = next;
                publish(sizes.get(task.id) > LARGE_BYTES);
            },

            /** The task under way turns out to have `size` bytes. */
            resize(size) {
                totalBytes += size - sizes.get(task.id);
                sizes.set(task.id, size);
            },

            advance(bytes) {
                bytesOfTask = bytes;
                publish();
            },

            finish() {
                finished.add(task.id);
                finishedBytes += sizes.get(task.id);
                bytesOfTask = 0;
            },

            /** A failed task leaves the total, so that it does not count as speed. */
            drop(failed) {
                rewind(failed);
                totalBytes -= sizes.get(failed.id) ?? 0;
                sizes.delete(failed.id);
            },
        };
    }

    return { store, track };
}
