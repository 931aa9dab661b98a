import { AREAS } from '../../core/areas.js';
import { inSlices } from '../../core/slices.js';

const PLAINTEXT_AREAS = ['plain', 'staging'];

/**
 * The life of files in the app's own cache. A deletion that fails is not the user's problem to
 * solve: the next lock or launch sweeps again.
 */
export function createTempFiles({ files, lifecycle, share: { lingerMs } }) {
    const lingering = new Set();
    let sweeping = Promise.resolve();

    const remove = (item) => files.remove(item).catch(() => {});
    const removeAll = (items) =>
        inSlices(
            items.filter(({ owned }) => owned),
            remove,
        );

    /** Empties `areas`, and the places where libraries leave copies. New files wait, or they could go too. */
    function sweepWhole(areas) {
        const deletions = [...areas.map((area) => files.clear(area)), files.clearLeftovers()];
        return (sweeping = Promise.allSettled([sweeping, ...deletions]));
    }

    async function create(area, slot) {
        await sweeping;
        return files.create(area, slot);
    }

    function countDown(shared, state) {
        clearTimeout(shared.timer);
        if (state !== 'active') return;
        shared.timer = setTimeout(() => {
            lingering.delete(shared);
            removeAll(shared.items);
        }, lingerMs);
    }

    return {
        afterAppState: (state) => lingering.forEach((shared) => countDown(shared, state)),

        afterLock() {
            lingering.forEach((shared) => clearTimeout(shared.timer));
            lingering.clear();
            sweepWhole(PLAINTEXT_AREAS);
        },

        afterErase: () => sweepWhole(AREAS),

        create,
        remove,
        removeAll,
        sweepPlaintext: () => sweepWhole(PLAINTEXT_AREAS),

        /** Removes shared plaintext once the user has been back long enough for it to be read. */
        async removeAfterShare(items) {
            if (!lingerMs || !items.length) return removeAll(items);
            const shared = { items };
            lingering.add(shared);
            countDown(shared, lifecycle.current());
        },

        /**
         * Makes a file from what `fill(sink)` appends; `fill` resolves to its `{ name, mime }`.
         * Nothing of the file is left if anything fails. Without a `slot`, it gets a random one.
         */
        async write(area, fill, slot) {
            const sink = await create(area, slot);
            try {
                const { name, mime } = await fill(sink);
                return await sink.finish(name, mime);
            } catch (error) {
                await Promise.allSettled([sink.discard()]);
                throw error;
            }
        },
    };
}
