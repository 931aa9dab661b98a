import { createStore } from 'zustand/vanilla';
import { blocksIn } from '../files/text_blocks.js';

/**
 * Texts that are being read for their cards or their messages: those waiting in the inbox, under
 * their ids, and those that a screen hands over, under an id of its own. A reading is
 * `{ type, text, busy, found, error, other }`, where `other` is the `{ text, error }` of what it also
 * holds of the other type. None outlives a lock; those in the inbox are then read again.
 */
export function createReading({ vault, session, cards, messages, inbox }) {
    const store = createStore(() => ({}));
    const readings = store.getState;

    const READERS = {
        card: {
            find: async (text) => cards.read(text),
            async findOther(text) {
                const { blocks, lost } = blocksIn(text, 'message');
                return { text: blocks.join('\n'), error: lost[0] };
            },
        },
        message: {
            find: messages.open,
            findOther: async (text) => ({
                text: cards.newIn(text),
                error: blocksIn(text, 'card').lost[0],
            }),
        },
    };

    async function outcomeOf(type, text) {
        const { find, findOther } = READERS[type];
        const [found, other] = await Promise.allSettled([find(text), findOther(text)]);
        return { found: found.value, error: found.reason, other: other.value };
    }

    async function open(id, type, text) {
        if (!session.store.getState().unlocked) return;
        const started = { ...readings()[id], type, text, busy: true };
        store.setState({ [id]: started });
        const outcome = await outcomeOf(type, text);
        if (readings()[id] === started) store.setState({ [id]: { type, text, ...outcome } });
    }

    const close = (id) => store.setState(({ [id]: closed, ...rest }) => rest, true);

    function openArrivals() {
        for (const { id, type, text } of inbox.store.getState().waiting) {
            if (READERS[type] && !readings()[id]) open(id, type, text);
        }
    }

    inbox.store.subscribe(({ waiting }, before) => {
        const ids = waiting.map(({ id }) => id);
        before.waiting.forEach(({ id }) => ids.includes(id) || close(id));
        openArrivals();
    });

    // A new card proves a sender, and a restored identity opens what was not for anyone here.
    vault.store.subscribe(({ document: now }, { document: before }) => {
        if (now?.contacts === before?.contacts && now?.identities === before?.identities) return;
        for (const [id, { type, text }] of Object.entries(readings())) {
            if (type === 'message') open(id, type, text);
        }
    });

    return {
        store,
        open,
        close,
        afterUnlock: openArrivals,
        afterLock: () => store.setState({}, true),

        /** Forgets what a reading found, and keeps its place, so that it is not read again. */
        reset: (id) => store.setState({ [id]: {} }),

        /** Sends what a reading also holds through the inbox, to the screen that deals with it. */
        passOn: (id) => inbox.receive({ items: [], texts: [readings()[id].other.text] }),
    };
}
