import { CodedError } from '../../core/index.js';
import {
    blocksOfType,
    changedOnTheWay,
    wantedBlocks,
    withoutSpoiltQuotes,
} from '../files/text_blocks.js';
import { receivedName, withFingerprint } from '../vault/records.js';
import { cardInUse, refuseTwin } from './contacts.js';
import { isNamedWithin } from './search.js';

/**
 * What importing `card` would meet: the `existing` contact with its keys, or else the `replaceable`
 * ones whose new key it may be. If the user has set out to replace the card of `replacedId`, that
 * is the only one, and keys that are a contact's already meet a `refusal`.
 */
export function offerFor(card, contacts, replacedId) {
    const existing = withFingerprint(contacts, card.fingerprint);
    const mayBeOwner = (one) => (replacedId ? one.id === replacedId : isNamedWithin(card, one));
    const refusal = existing && replacedId ? cardInUse(existing) : null;
    return { card, existing, refusal, replaceable: existing ? [] : contacts.filter(mayBeOwner) };
}

/** Other people's cards, before they become contacts. */
export function createCards({ core, vault }) {
    function decode(block) {
        try {
            const card = core.decodeCard(block);
            refuseTwin(card, vault.document());
            return { block, card: { ...card, name: receivedName(card) } };
        } catch (error) {
            return {
                block,
                error: error.code === 'invalid_card' ? changedOnTheWay('card') : error,
            };
        }
    }

    /** The blocks as `cards`, each a `{ block, card }` and each person once, and as `errors`. */
    function decodeEach(blocks) {
        const outcomes = withoutSpoiltQuotes(blocks.map(decode));
        const cards = new Map();
        for (const one of outcomes) {
            if (one.card && !cards.has(one.card.fingerprint)) cards.set(one.card.fingerprint, one);
        }
        return { cards: [...cards.values()], errors: outcomes.flatMap(({ error }) => error ?? []) };
    }

    const recordOf = (card, list) => withFingerprint(vault.document()[list], card.fingerprint);

    /** Narrows a result of `unknownIn` to the people who are still unknown, decoding nothing. */
    function stillUnknown({ cards: all, errors }) {
        const cards = all.filter(
            ({ card }) => !recordOf(card, 'identities') && !recordOf(card, 'contacts'),
        );
        return { cards, errors, text: cards.map(({ block }) => block).join('\n') };
    }

    return {
        /**
         * The cards in `text` for the user to look at, as `{ offers, failures }`: each offer is as
         * `offerFor` gives it, and each failure an error. The user's own cards are left out, and
         * so are unchanged contacts' unless there is no other. Throws if there is nothing to offer.
         */
        read(text) {
            const { cards, errors: failures } = decodeEach(wantedBlocks(text, 'card'));
            const others = cards
                .filter(({ card }) => !recordOf(card, 'identities'))
                .map(({ card }) => offerFor(card, vault.document().contacts));
            if (!others.length) throw failures[0] ?? new CodedError('own_card');
            const news = others.filter(({ card, existing }) => existing?.name !== card.name);
            return { offers: news.length ? news : others.slice(0, 1), failures };
        },

        /**
         * The cards in `text` that belong to nobody known, as a `text` of their own, and the
         * `errors` of those that cannot be imported.
         */
        unknownIn: (text) => stillUnknown(decodeEach(blocksOfType(text, 'card'))),
        stillUnknown,
    };
}
