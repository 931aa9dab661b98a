import { createStore } from 'zustand/vanilla';

/**
 * What is ticked in the grid: the job's assets, less those `dropped`, and then those `added`.
 * `numbers` gives each ticked id its place, and `isChanged` says that the job holds other assets.
 */
export function createTicks({ photos, job }) {
    const store = createStore(() => ({ numbers: new Map(), isChanged: false }));
    let added = new Map();
    let dropped = new Set();
    let inputs = null;
    let inJob = new Map();

    function publish() {
        const kept = [...inJob.keys()].filter((id) => !dropped.has(id));
        const numbers = new Map([...kept, ...added.keys()].map((id, index) => [id, index + 1]));
        store.setState({ numbers, isChanged: added.size + dropped.size > 0 });
    }

    job.store.subscribe((state) => {
        const open = state.phase === 'choosing' ? state.inputs : null;
        if (open === inputs) return;
        inputs = open;
        inJob = new Map();
        for (const input of inputs ?? []) {
            // An input that cannot be sent is not ticked, so that it can be picked again.
            const id = input.status === 'waiting' && photos.assetIdOf(input.item);
            if (id) inJob.set(id, [...(inJob.get(id) ?? []), input.id]);
        }
        added = new Map([...added].filter(([id]) => !inJob.has(id)));
        dropped = new Set([...dropped].filter((id) => inJob.has(id)));
        publish();
    });

    return {
        store,

        /** Ticks all of `assets`, or unticks them if they are all ticked. */
        toggle(assets) {
            const { numbers } = store.getState();
            const isTicking = assets.some(({ id }) => !numbers.has(id));
            for (const asset of assets) {
                if (inJob.has(asset.id)) dropped[isTicking ? 'delete' : 'add'](asset.id);
                else if (isTicking) added.set(asset.id, asset);
                else added.delete(asset.id);
            }
            publish();
        },

        newAssets: () => [...added.values()],
        droppedInputIds: () => [...dropped].flatMap((id) => inJob.get(id)),

        reset() {
            added.clear();
            dropped.clear();
            publish();
        },
    };
}
