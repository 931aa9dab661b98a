import { createStore } from 'zustand/vanilla';
import { CodedError, MAX_FILE_BYTES } from '../../core/index.js';
import { samenessOf } from '../files/item.js';
import { requireTurn } from '../in_turn.js';
import { itemsOf } from '../lists.js';
import { visibleName } from '../names.js';
import { NOBODY, audienceActions } from '../people/audience.js';

const NO_SELECTION = { inputs: [], audience: NOBODY, setback: null, isEncrypted: false };

export const usableOf = (inputs) => inputs.filter(({ error }) => !error);

/** Whether an item is a handed-over copy, which may be the only one, and is deleted with the selection. */
export const isOwnCopy = ({ owned, isBorrowed }) => owned && !isBorrowed;

/** Why an item cannot be encrypted, if that is known before it is opened. */
function errorOf({ problem, size }) {
    const code = problem ?? (size > MAX_FILE_BYTES && 'too_large');
    return code ? new CodedError(code) : null;
}

/**
 * The items that were picked, and their `audience`. There is a selection while it has `inputs`, each
 * `{ id, name, size, item, error }`. One with an `error` is Skipped. `setback` is the error that
 * the last press of Encrypt ended in, and `isEncrypted` holds from one that succeeded until Change.
 */
export function createSelection({ vault, tempFiles, run }) {
    const store = createStore(() => NO_SELECTION);
    const state = store.getState;
    let nextId = 0;

    const canChange = () => run.isIdle() && !state().isEncrypted;
    const removeCopies = (items) => tempFiles.removeAll(items.filter(isOwnCopy));

    function change(changes) {
        requireTurn(canChange());
        store.setState(changes);
    }

    function takeItems() {
        const { inputs } = state();
        store.setState(NO_SELECTION);
        return itemsOf(inputs);
    }

    const end = () => removeCopies(takeItems());

    return {
        store,
        canChange,
        end,
        afterErase: end,

        /** Whether there is a selection that has yet to be encrypted. */
        isOpen: () => state().inputs.length > 0 && !state().isEncrypted,
        isBorrowing: () => state().inputs.some(({ item }) => item.isBorrowed),

        audience: audienceActions({
            vault,
            read: () => state().audience,
            write(audience) {
                requireTurn(state().inputs.length > 0);
                change({ audience });
            },
        }),

        /**
         * Adds each file once. A file that is picked again keeps its place. An edited or moved one is
         * not the same file, so a Skipped input is also found by its name.
         */
        async add(items) {
            const picked = new Map(items.map((item) => [samenessOf(item), item]));
            const inputs = new Map(state().inputs.map((input) => [input.id, input]));
            const [bySameness, byName] = [new Map(), new Map()];
            for (const { id, name, item, error } of inputs.values()) {
                if (picked.has(samenessOf(item))) bySameness.set(samenessOf(item), id);
                else if (error && !item.fromLibrary) byName.set(name, id);
            }
            const all = [...itemsOf(state().inputs), ...items];

            for (const [sameness, item] of picked) {
                const name = visibleName(item.name);
                const namesakeId = item.fromLibrary ? undefined : byName.get(name);
                const id = bySameness.get(sameness) ?? namesakeId ?? nextId++;
                if (id === namesakeId) byName.delete(name);
                inputs.set(id, { id, name, size: item.size, item, error: errorOf(item) });
            }
            change({ inputs: [...inputs.values()], setback: null });
            const inUse = new Set(state().inputs.map(({ item }) => item.slot));
            await removeCopies(all.filter(({ slot }) => !inUse.has(slot)));
        },

        /** Takes inputs out. With the last one, the selection ends. */
        async remove(ids) {
            const unwanted = new Set(ids);
            const { inputs } = state();
            const left = inputs.filter(({ id }) => !unwanted.has(id));
            change(left.length ? { inputs: left, setback: null } : NO_SELECTION);
            await removeCopies(inputs.flatMap(({ id, item }) => (unwanted.has(id) ? item : [])));
        },

        /** Ends the selection, and returns its items, which are then the caller's. */
        takeItems,

        discard() {
            requireTurn(canChange());
            return end();
        },

        /** Encrypt has failed. The error's `skipped` maps the ids of inputs to their own errors. */
        setBack: (setback) =>
            store.setState(({ inputs }) => ({
                setback,
                inputs: inputs.map((input) =>
                    setback?.skipped?.has(input.id)
                        ? { ...input, error: setback.skipped.get(input.id) }
                        : input,
                ),
            })),

        setEncrypted: (isEncrypted) => store.setState({ isEncrypted, setback: null }),

        /** Once it has been encrypted, its plaintext has no reason to outlive a lock. */
        afterLock: () => state().isEncrypted && end(),
    };
}
