import { AREAS } from '../../core/areas.js';

const PLAINTEXT_AREAS = ['plain', 'staging'];

/**
 * The life of files in the app's own cache. A deletion that fails is not the user's problem to
 * solve: the next lock or launch sweeps again.
 */
export function createTempFiles({ files, lifecycle, share: { lingerMs }, session }) {
    const lingering = new Set();
    let sweeping = Promise.resolve();

    const remove = (item) => files.remove(item).catch(() => {});

    function sweep(areas) {
        const deletions = [...areas.map((area) => files.clear(area)), files.clearLeftovers()];
        sweeping = Promise.allSettled([sweeping, ...deletions]);
        return sweeping;
    }

    function countDown(share, state) {
        clearTimeout(share.timer);
        if (state !== 'active') return;
        share.timer = setTimeout(() => {
            lingering.delete(share);
            share.items.forEach(remove);
        }, lingerMs);
    }

    lifecycle.subscribe((state) => lingering.forEach((share) => countDown(share, state)));

    session.onLock(() => {
        lingering.forEach((share) => clearTimeout(share.timer));
        lingering.clear();
        sweep(PLAINTEXT_AREAS);
    });

    return {
        remove,
        sweepAll: () => sweep(AREAS),

        /** Removes shared plaintext once the user has been back long enough for it to be read. */
        async removeAfterShare(items) {
            if (!lingerMs) return Promise.all(items.map(remove));
            const share = { items };
            lingering.add(share);
            countDown(share, lifecycle.current());
        },

        /**
         * Makes a file from what `fill(sink)` appends; `fill` resolves to its `{ name, mime }`.
         * Nothing of the file is left if anything fails.
         */
        async write(area, fill) {
            await sweeping;
            const sink = await files.create(area);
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
