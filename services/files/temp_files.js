import { AREAS } from '../../core/areas.js';
import { inSlices } from '../../core/slices.js';

const PLAINTEXT_AREAS = ['plain', 'staging'];

/**
 * The life of files in the app's own cache. A deletion that fails is not the user's problem to
 * solve: the next lock or launch sweeps again.
 */
export function createTempFiles({ files, lifecycle, lingerMs }) {
    const lingering = new Set();
    const shared = [];
    let sweeping = Promise.resolve();

    const remove = (item) => files.remove(item).catch(() => {});
    const removeAll = (items) =>
        inSlices(
            items.filter(({ owned }) => owned),
            remove,
        );

    function sweep(areas) {
        const deletions = [...areas.map((area) => files.clear(area)), files.clearLeftovers()];
        sweeping = Promise.allSettled([sweeping, ...deletions]);
        return sweeping;
    }

    async function create(area) {
        await sweeping;
        return files.create(area);
    }

    function countDown(share, state) {
        clearTimeout(share.timer);
        if (state !== 'active') return;
        share.timer = setTimeout(() => {
            lingering.delete(share);
            removeAll(share.items);
        }, lingerMs);
    }

    return {
        afterAppState: (state) => lingering.forEach((share) => countDown(share, state)),

        afterLock() {
            lingering.forEach((share) => clearTimeout(share.timer));
            lingering.clear();
            sweep(PLAINTEXT_AREAS);
        },

        afterErase() {
            shared.length = 0;
            return sweep(AREAS);
        },

        create,
        remove,
        removeAll,
        sweepAll: () => sweep(AREAS),

        /** Another app may read a shared container at any time, so it stays until the next launch. */
        keepShared: (items) => void items.forEach((item) => shared.push(item)),
        holdsShared: () => shared.length > 0,
        removeShared: () => removeAll(shared.splice(0)),

        /** Removes shared plaintext once the user has been back long enough for it to be read. */
        async removeAfterShare(items) {
            if (!lingerMs || !items.length) return removeAll(items);
            const share = { items };
            lingering.add(share);
            countDown(share, lifecycle.current());
        },

        /**
         * Makes a file from what `fill(sink)` appends; `fill` resolves to its `{ name, mime }`.
         * Nothing of the file is left if anything fails.
         */
        async write(area, fill) {
            const sink = await create(area);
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
