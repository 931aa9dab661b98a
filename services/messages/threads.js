import { CodedError } from '../../core/index.js';
import { changedOnTheWay, wantedBlocks } from '../files/text_blocks.js';

// Words after a block run on into it, so its copies are told by their start, which holds random bytes.
const TELLING_LENGTH = 256;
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
    const isAltered = ['not_for_you', 'damaged'].includes(error.code);
    return isAltered ? changedOnTheWay('message') : error;
}

/**
 * Every message in `text`, in order and repeats once, each as
 * `{ text, senderFingerprint, senderKnown }` or `{ error }`. Throws if the text holds none.
 */
export async function openMessages(core, { text, identities, contacts, signal }) {
    const { blocks, lost } = wantedBlocks(text, 'message');
    const outcomes = new Map();
    for (const block of blocks) {
        const outcome = await core
            .decryptText({ text: block, identities, contacts, signal })
            .catch((error) => ({ error: failureOf(block, error) }));
        const start = block.slice(0, TELLING_LENGTH);
        outcomes.set(JSON.stringify([start, outcome.text, outcome.error?.code]), outcome);
    }
    return [...outcomes.values(), ...lost.map((error) => ({ error }))];
}
