import { createStore } from 'zustand/vanilla';
import { MAX_ARMOR_LENGTH, identifyText } from '../../core/index.js';
import { createTurns } from '../in_turn.js';
import { identify, withSource } from './files/file_reading.js';
import { isDealtWith } from './job_facts.js';

/**
 * What other apps have sent, oldest first. Files, `{ type: 'encrypt' | 'decrypt', items }`, and
 * plain text, `{ type: 'text', text }`, are taken up here as soon as they can be; text then waits as
 * `{ type: 'draft' }`. That and the rest wait for their screens: `{ type: 'card' | 'message', text }`
 * and `{ type: 'backup', name, bytes }`. `receiving` is true while something is being copied in.
 */
export function createInbox({ files, vault, session, job, messages, tempFiles }) {
    const store = createStore(() => ({ waiting: [], receiving: false }));
    const inTurn = createTurns();
    let nextId = 1;
    let erasures = 0;
    let erasuresAtIntake = 0;

    const isUnlocked = () => session.store.getState().unlocked;
    const change = (edit) => store.setState(({ waiting }) => ({ waiting: edit(waiting) }));
    const dismiss = (id) => change((all) => all.filter((one) => one.id !== id));

    function enqueue(arrivals) {
        // A result that was dealt with and left on screen makes way.
        if (isDealtWith(job.store.getState())) job.close();
        change((all) => [...all, ...arrivals.map((arrival) => ({ ...arrival, id: nextId++ }))]);
    }

    /** Routes by content, never by name or type. */
    async function sort({ items, texts }, isUnwanted) {
        const jobs = { decrypt: [], encrypt: [] };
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
                jobs[found.type ? 'decrypt' : 'encrypt'].push(item);
            }
        }
        if (isUnwanted()) return tempFiles.removeAll(items);
        const filled = Object.entries(jobs).filter(([, list]) => list.length);
        enqueue([...filled.map(([type, list]) => ({ type, items: list })), ...others]);
    }

    /** Whether `arrival` can be opened now without taking unfinished work off the screen. */
    function canOpen({ type }) {
        const { phase, question } = job.store.getState();
        const { result, delivery } = messages.store.getState();
        if (question || (type === 'text' && (result || delivery === 'unknown'))) return false;
        // The identity that it is for may be about to be restored.
        if (type === 'decrypt' && !vault.document().identities.length) return false;
        return !phase || (phase === 'choosing' && ['encrypt', 'card', 'backup'].includes(type));
    }

    function takeUpNext() {
        if (!isUnlocked()) return;
        const { waiting } = store.getState();
        const arrival = waiting.find((one) => (one.items || one.type === 'text') && canOpen(one));
        if (!arrival) return;
        const { id, type, items, text } = arrival;
        if (items) {
            job.take(type, items);
            dismiss(id);
        } else {
            messages.receive(text);
            change((all) => all.map((one) => (one.id === id ? { id, type: 'draft' } : one)));
        }
    }

    // Whoever erases the vault must not get its owner's files. A backup is what they need next.
    vault.onErase(() => {
        erasures += 1;
        change((all) => all.filter(({ type }) => type === 'backup'));
    });

    // Not from inside the change that made way for it.
    const takeUpSoon = () => Promise.resolve().then(takeUpNext);
    for (const other of [store, session.store, vault.store, job.store, messages.store])
        other.subscribe(takeUpSoon);

    return {
        store,
        dismiss,
        canOpen,

        /** What was on its way in when the vault was erased belonged to the owner before. */
        receive(delivery) {
            const before = store.getState().receiving ? erasuresAtIntake : erasures;
            return inTurn(() => sort(delivery, () => erasures !== before));
        },

        setReceiving(receiving) {
            if (!store.getState().receiving) erasuresAtIntake = erasures;
            store.setState({ receiving });
        },

        /** Hands picked items to the job, or keeps them if a lock or other work came during the pick. */
        async deliver(type, items) {
            if (!items.length) return;
            const { phase, direction, sending } = job.store.getState();
            const isFree = !phase || (phase !== 'running' && !sending && direction === type);
            if (isFree && isUnlocked()) await job.take(type, items);
            else enqueue([{ type, items }]);
        },
    };
}
