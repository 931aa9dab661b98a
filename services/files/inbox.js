import { createStore } from 'zustand/vanilla';
import { MAX_ARMOR_LENGTH, identifyText } from '../../core/index.js';
import { createTurns } from '../in_turn.js';
import { slotIn } from './entries.js';
import { randomContainerName } from './file_names.js';
import { identify } from './file_reading.js';
import { withSource } from './item.js';

/**
 * The arrivals that are `waiting`, oldest first. Each has an `id` and is one of
 * - `{ type: 'encrypt' | 'decrypt', items }`: ordinary files, or encrypted ones;
 * - `{ type: 'unreadable', items }`: files that could not be told to be either, each with an `error`;
 * - `{ type: 'text' | 'card' | 'message', text }`. One that messages/reading.js put here says why:
 *   `closedByLock`, or `isAskedFor` by a tap;
 * - `{ type: 'backup', name, bytes }`.
 *
 * `receiving` is true while another app's files are being copied in. ../intake.js decides when
 * an arrival's turn has come.
 */
export function createInbox({ files, tempFiles }) {
    const store = createStore(() => ({ waiting: [], receiving: false }));
    const inTurn = createTurns();
    let nextId = 1;
    let erasures = 0;
    let erasuresWhenReceivingBegan = 0;

    const change = (edit) => store.setState(({ waiting }) => ({ waiting: edit(waiting) }));

    const add = (arrivals) =>
        change((all) => [...all, ...arrivals.map((arrival) => ({ ...arrival, id: nextId++ }))]);

    /** Removes an arrival from the list and returns it. Its files are then the caller's. */
    function take(id) {
        const arrival = store.getState().waiting.find((one) => one.id === id);
        if (arrival) change((all) => all.filter((one) => one !== arrival));
        return arrival;
    }

    /** Moves a container to where a launch leaves it. One that cannot be moved can still be opened. */
    const kept = (item) =>
        files.move(item, 'received', slotIn('new'), randomContainerName()).then(
            (moved) => ({ ...moved, name: item.name, isKept: true }),
            () => item,
        );

    /** Sorts files and texts into arrivals by their content, never by their name or type. */
    async function arrivalsIn({ items, texts }) {
        const lists = { decrypt: [], encrypt: [], unreadable: [] };
        const others = texts.map((text) => ({
            type: (text.length <= MAX_ARMOR_LENGTH && identifyText(text)) || 'text',
            text,
        }));
        for (const item of items) {
            const content = await withSource(files, item, identify).catch((error) => ({ error }));
            if (content.error) {
                lists.unreadable.push({ ...item, error: content.error });
            } else if (content.type === 'container') {
                lists.decrypt.push(await kept(item));
            } else if (content.type) {
                others.push({ ...content, name: item.name });
                await tempFiles.remove(item);
            } else {
                lists.encrypt.push(item);
            }
        }
        const filled = Object.entries(lists).filter(([, list]) => list.length);
        return [...filled.map(([type, list]) => ({ type, items: list })), ...others];
    }

    /** What was on its way in when the vault was erased belonged to the owner before, and is deleted. */
    function receive(sent) {
        const erasuresBefore = store.getState().receiving ? erasuresWhenReceivingBegan : erasures;
        return inTurn(async () => {
            const arrivals = await arrivalsIn(sent);
            if (erasures === erasuresBefore) add(arrivals);
            else await tempFiles.removeAll(arrivals.flatMap(({ items }) => items ?? []));
        });
    }

    return {
        store,
        add,
        take,
        receive,

        /** Drops an arrival, and deletes the copies that came with it. */
        discard: (id) => tempFiles.removeAll(take(id)?.items ?? []),

        /** Reads the files of an 'unreadable' arrival once more. */
        retry: (id) =>
            receive({
                items: (take(id)?.items ?? []).map(({ error, ...item }) => item),
                texts: [],
            }),

        setReceiving(receiving) {
            if (!store.getState().receiving) erasuresWhenReceivingBegan = erasures;
            store.setState({ receiving });
        },

        /** A backup stays, since it is what whoever has erased the vault needs next. */
        afterErase() {
            erasures += 1;
            change((all) => all.filter(({ type }) => type === 'backup'));
        },
    };
}
