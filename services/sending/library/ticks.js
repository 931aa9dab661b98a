import { createStore } from 'zustand/vanilla';

/**
 * What is ticked in the grid: the selection's assets, less those `dropped`, and then those `added`.
 * `numbers` gives each ticked id its place, and `isChanged` says that the selection holds other assets.
 */
export function createTicks({ photos, selection }) {
    const store = createStore(() => ({ numbers: new Map(), isChanged: false }));
    let added = new Map();
    let dropped = new Set();
    let selected = new Map();

    function publish() {
        const kept = [...selected.keys()].filter((id) => !dropped.has(id));
        const numbers = new Map([...kept, ...added.keys()].map((id, index) => [id, index + 1]));
        store.setState({ numbers, isChanged: added.size + dropped.size > 0 });
    }

    selection.store.subscribe(({ inputs }, before) => {
        if (inputs === before.inputs) return;
        selected = new Map();
        for (const input of inputs) {
            // An input that cannot be sent is not ticked, so that it can be picked again.
            const id = !input.error && photos.assetIdOf(input.item);
            if (id) selected.set(id, [...(selected.get(id) ?? []), input.id]);
        }
        added = new Map([...added].filter(([id]) => !selected.has(id)));
        dropped = new Set([...dropped].filter((id) => selected.has(id)));
        publish();
    });

    return {
        store,

        /** Ticks all of `assets`, or unticks them if they are all ticked. */
        toggle(assets) {
            const { numbers } = store.getState();
            const isTicking = assets.some(({ id }) => !numbers.has(id));
            for (const asset of assets) {
                if (selected.has(asset.id)) dropped[isTicking ? 'delete' : 'add'](asset.id);
                else if (isTicking) added.set(asset.id, asset);
                else added.delete(asset.id);
            }
            publish();
        },

        newAssets: () => [...added.values()],
        droppedInputIds: () => [...dropped].flatMap((id) => selected.get(id)),

        reset() {
            added.clear();
            dropped.clear();
            publish();
        },
    };
}
