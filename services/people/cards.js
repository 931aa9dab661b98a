import { CodedError } from '../../core/index.js';
import { blocksIn, changedOnTheWay, wantedBlocks } from '../files/text_blocks.js';
import { receivedName, withFingerprint } from '../vault/records.js';

/** Other people's cards, before they become contacts. */
export function createCards({ core, vault }) {
    function decode(block) {
        try {
            const card = core.decodeCard(block);
            return { ...card, name: receivedName(card) };
        } catch (error) {
            throw error.code === 'invalid_card' ? changedOnTheWay('card') : error;
        }
    }

    /** Each block as `{ block, card }` or `{ block, error }`, and each person once. */
    function decodeEach(blocks) {
        const outcomes = new Map();
        for (const block of blocks) {
            try {
                const card = decode(block);
                if (!outcomes.has(card.fingerprint))
                    outcomes.set(card.fingerprint, { block, card });
            } catch (error) {
                outcomes.set(block, { block, error });
            }
        }
        return [...outcomes.values()];
    }

    const recordOf = (card, list) => withFingerprint(vault.document()[list], card.fingerprint);

    return {
        /**
         * The cards in `text` for the user to look at, as `{ offers, failures }`: each offer is
         * `{ card, existing }`, and each failure an error. Beside a card with news, one's own and
         * unchanged ones are passed over. Throws if there is nothing to offer.
         */
        read(text) {
            const { blocks, lost } = wantedBlocks(text, 'card');
            const outcomes = decodeEach(blocks);
            const failures = [...outcomes.flatMap(({ error }) => error ?? []), ...lost];
            const others = outcomes
                .filter(({ card }) => card && !recordOf(card, 'identities'))
                .map(({ card }) => ({ card, existing: recordOf(card, 'contacts') }));
            if (!others.length) throw failures[0] ?? new CodedError('own_card');
            const news = others.filter(({ card, existing }) => existing?.name !== card.name);
            return { offers: news.length ? news : others.slice(0, 1), failures };
        },

        /** The cards in `text` that belong to nobody known, as a text of their own. */
        newIn(text) {
            const isKnown = (card) => recordOf(card, 'identities') ?? recordOf(card, 'contacts');
            return decodeEach(blocksIn(text, 'card').blocks)
                .filter(({ card }) => !card || !isKnown(card))
                .map(({ block }) => block)
                .join('\n');
        },
    };
}
