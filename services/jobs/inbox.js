import { createStore } from 'zustand/vanilla';
import { MAX_ARMOR_LENGTH, identifyText } from '../../core/index.js';
import { needsAttention } from './job_state.js';
import { identify, withSource } from './file_reading.js';
import { createTurns } from '../in_turn.js';

/**
 * What is waiting for the user's attention, oldest first. An arrival is
 * `{ type: 'encrypt' | 'decrypt', items }`, `{ type: 'card' | 'message' | 'text', text }` or
 * `{ type: 'backup', name, bytes }`.
 */
export function createInbox({ files, session, job, messages, tempFiles }) {
    const store = createStore(() => ({ waiting: [] }));
    const inTurn = createTurns();
    let nextId = 1;

    function enqueue(arrivals) {
        // A result that was dealt with and left on screen makes way.
        const { phase, entries, exporting } = job.store.getState();
        const unfinished = exporting || entries.some(needsAttention);
        if (phase === 'stopped' && !unfinished) job.close();
        const added = arrivals.map((arrival) => ({ ...arrival, id: nextId++ }));
        store.setState(({ waiting }) => ({ waiting: [...waiting, ...added] }));
    }

    const dismiss = (id) =>
        store.setState(({ waiting }) => ({ waiting: waiting.filter((one) => one.id !== id) }));

    /** Routes by content, never by name or type. */
    async function sort({ items, texts }) {
        const batches = { decrypt: [], encrypt: [] };
        const others = texts.map((text) => ({
            type: (text.length <= MAX_ARMOR_LENGTH && identifyText(text)) || 'text',
            text,
        }));
        for (const item of items) {
            // One that cannot be read goes on to Recipients, which shows why.
            const found = await withSource(files, item, identify).catch(() => ({ type: null }));
            if (found.type === 'card' || found.type === 'backup') {
                others.push({ ...found, name: item.name });
                await tempFiles.remove(item);
            } else {
                batches[found.type ? 'decrypt' : 'encrypt'].push(item);
            }
        }
        const filled = Object.entries(batches).filter(([, list]) => list.length);
        enqueue([...filled.map(([type, list]) => ({ type, items: list })), ...others]);
    }

    /** Whether `arrival` can be shown now without taking unfinished work off the screen. */
    function canOpen({ type }) {
        const { phase } = job.store.getState();
        if (type === 'text' && messages.store.getState().result) return false;
        return !phase || (phase === 'choosing' && ['encrypt', 'card', 'backup'].includes(type));
    }

    return {
        store,
        dismiss,
        canOpen,
        receive: (delivery) => inTurn(() => sort(delivery)),

        /** Hands picked items to the job, or keeps them if a lock or other work came during the pick. */
        async deliver(type, items) {
            if (!items.length) return;
            const { phase, direction } = job.store.getState();
            const isFree = !phase || (phase !== 'running' && direction === type);
            if (isFree && session.store.getState().unlocked) await job.take(type, items);
            else enqueue([{ type, items }]);
        },

        /** Starts on an arrival of files. */
        open({ id, type, items }) {
            dismiss(id);
            return job.take(type, items);
        },
    };
}
