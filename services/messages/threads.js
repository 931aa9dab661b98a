import { CodedError } from '../../core/index.js';
import {
    changedOnTheWay,
    startOfBlock,
    wantedBlocks,
    withoutSpoiltQuotes,
} from '../files/text_blocks.js';
import { withFingerprint } from '../vault/records.js';

// One digit in 64 is an underscore.
const DIGITS_WITH_AN_UNDERSCORE = 256;

/** Chats that read underscores as italics remove them, after which no recipient is found. */
const lostItsUnderscores = (block) =>
    block.split('_').length < block.length / DIGITS_WITH_AN_UNDERSCORE;

function failureOf(block, error) {
    if (error.code === 'cancelled') throw error;
    if (error.code === 'not_for_you' && !lostItsUnderscores(block)) {
        return new CodedError('message_not_for_you');
    }
    const isAltered = ['not_for_you', 'not_encrypted', 'damaged'].includes(error.code);
    return isAltered ? changedOnTheWay('message') : error;
}

const openBlock = (core, block, keys) =>
    core.decryptText({ ...keys, text: block }).then(
        (message) => ({ block, ...message }),
        (error) => ({ block, error: failureOf(block, error) }),
    );

/** Where no message opens, the sender may lack the user's card, so the advice is different. */
const asNoneForYou = ({ block, error }) => ({
    block,
    error: error.code === 'message_not_for_you' ? new CodedError('none_for_you') : error,
});

/**
 * Every message in `text`, in order and quotes once, each as
 * `{ block, text, senderFingerprint, senderKnown }` or `{ block, error }`. Throws if there is none.
 */
export async function openMessages(core, { text, ...keys }) {
    const outcomes = new Map();
    for (const block of wantedBlocks(text, 'message')) {
        const outcome = await openBlock(core, block, keys);
        outcomes.set(
            JSON.stringify([startOfBlock(block), outcome.text, outcome.error?.code]),
            outcome,
        );
    }
    const messages = withoutSpoiltQuotes([...outcomes.values()]);
    return messages.every(({ error }) => error) ? messages.map(asNoneForYou) : messages;
}

/** Opens again only those of `messages` whose unknown sender is now a contact, to check the proof. */
export async function proveSenders(core, { messages, ...keys }) {
    const proven = [];
    for (const message of messages) {
        const { block, senderKnown, senderFingerprint } = message;
        const canBeProven = !senderKnown && withFingerprint(keys.contacts, senderFingerprint);
        proven.push(canBeProven ? await openBlock(core, block, keys) : message);
    }
    return proven;
}
