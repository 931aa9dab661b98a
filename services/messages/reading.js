import { createStore } from 'zustand/vanilla';
import { identifyText } from '../../core/index.js';
import { blocksOfType } from '../files/text_blocks.js';
import { withFingerprint } from '../vault/records.js';

const offeredIn = ({ type, found }) =>
    type === 'card' && found ? found.offers.map(({ card }) => card) : [];

/**
 * Texts that are being read for their cards or their messages: those waiting in the inbox, under
 * their ids, and those that a screen hands over, under an id of its own. A reading has
 * - `type`, 'card' or 'message', its `text`, and `busy` until it is done;
 * - `found`, the messages or what `cards.read` gives, or else an `error`;
 * - `other`, the `{ text, errors }` of what the text also holds of the other type;
 * - for messages, `opening`, the promise from `messages.open`;
 * - or only `closedByLock`, with its type and text, until the user asks for it again.
 */
export function createReading({ vault, session, cards, messages, inbox }) {
    const store = createStore(() => ({}));
    const readings = store.getState;
    const waiting = () => inbox.store.getState().waiting;

    function readCards(text) {
        let other;
        try {
            other = { text: blocksOfType(text, 'message').join('\n'), errors: [] };
            return { found: cards.read(text), other };
        } catch (error) {
            return { error, other };
        }
    }

    /** The failure of a text's only message is the reading's own error. */
    function messagesOutcome(opened) {
        const error = opened.messages.length === 1 ? opened.messages[0].error : undefined;
        return { error, found: error ? undefined : opened.messages, other: opened.cards };
    }

    /** Shows what `opening` resolves to, unless the reading is closed or started again first. */
    async function readMessages(id, text, opening) {
        const started = { ...readings()[id], type: 'message', text, opening, busy: true };
        store.setState({ [id]: started });
        const outcome = await opening.then(messagesOutcome, (error) => ({ error }));
        if (readings()[id] === started) {
            store.setState({ [id]: { type: 'message', text, opening, ...outcome } });
        }
    }

    /** A text with a card and no message is read for its cards, wherever it was pasted. */
    async function open(id, type, text) {
        if (!session.store.getState().unlocked) return;
        if (type === 'card' || identifyText(text) === 'card') {
            store.setState({ [id]: { type: 'card', text, ...readCards(text) } });
        } else {
            await readMessages(id, text, messages.open(text));
        }
    }

    const close = (id) => store.setState(({ [id]: closed, ...rest }) => rest, true);

    /** Whether other arrivals already offer all that this one holds, as mails with one signature do. */
    function isRepeat(id) {
        const { type, found } = readings()[id];
        if (type !== 'card' || !found || found.failures.length) return false;
        const offered = waiting().flatMap((one) =>
            one.id === id ? [] : offeredIn(readings()[one.id] ?? {}),
        );
        return found.offers.every(
            ({ card }) => withFingerprint(offered, card.fingerprint)?.name === card.name,
        );
    }

    function openArrivals() {
        if (!session.store.getState().unlocked) return;
        const repeats = [];
        for (const { id, type, text, closedByLock, isAskedFor } of waiting()) {
            if (!['card', 'message'].includes(type) || readings()[id]) continue;
            if (closedByLock) store.setState({ [id]: { type, text, closedByLock } });
            else open(id, type, text);
            if (!isAskedFor && isRepeat(id)) {
                store.setState({ [id]: {} });
                repeats.push(id);
            }
        }
        repeats.forEach((id) => inbox.discard(id));
    }

    inbox.store.subscribe((now, before) => {
        const ids = now.waiting.map(({ id }) => id);
        before.waiting.forEach(({ id }) => ids.includes(id) || close(id));
        openArrivals();
    });

    // A new contact can prove a sender, and a restored identity opens what was not for anyone here.
    vault.store.subscribe(({ document: now }, { document: before }) => {
        if (!session.store.getState().unlocked) return;
        const hasSameIdentities = now.identities === before.identities;
        if (hasSameIdentities && now.contacts === before.contacts) return;
        for (const [id, { text, opening }] of Object.entries(readings())) {
            if (!opening) continue;
            const again = hasSameIdentities ? opening.then(messages.reopen) : messages.open(text);
            readMessages(id, text, again);
        }
    });

    return {
        store,
        open,
        close,
        afterUnlock: openArrivals,

        /** No plaintext outlives a lock. A text that was pasted waits in the inbox, as a shared one does. */
        afterLock() {
            const pasted = Object.values(readings()).filter(
                ({ found, text }) => found && !waiting().some((arrival) => arrival.text === text),
            );
            store.setState({}, true);
            if (!pasted.length) return;
            inbox.add(
                pasted.map(({ type, text }) => ({ type, text, closedByLock: type === 'message' })),
            );
        },

        /** Empties a reading. Its entry stays, so that its arrival is not read again. */
        reset: (id) => store.setState({ [id]: {} }),

        /** Sends what a reading also holds through the inbox, to the screen that deals with it. */
        passOn(id) {
            const { type, other } = readings()[id];
            const otherType = type === 'card' ? 'message' : 'card';
            inbox.add([{ type: otherType, text: other.text, isAskedFor: true }]);
        },
    };
}
