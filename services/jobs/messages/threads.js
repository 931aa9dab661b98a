import { CodedError, findBlocks, findMangled, identifyText } from '../../../core/index.js';
import { misfit } from '../files/file_reading.js';

// Words after a block run on into it, so its copies are told by their start, which holds random bytes.
const TELLING_LENGTH = 256;
// One digit in 64 is an underscore.
const DIGITS_WITH_AN_UNDERSCORE = 256;

/** The error for a 'card' or 'message' that its carrier has altered. */
export const changedOnTheWay = (type) =>
    new CodedError(type === 'card' ? 'card_changed' : 'message_changed');

/**
 * What `text` holds of one type: its `blocks`, in order and each once, and an error in `lost` for
 * each that is past recognising.
 */
export function blocksIn(text, type) {
    try {
        const blocks = findBlocks(text).filter((block) => block.type === type);
        return {
            blocks: [...new Set(blocks.map((block) => block.text))],
            lost: findMangled(text)
                .filter((other) => other === type)
                .map(changedOnTheWay),
        };
    } catch (error) {
        throw error.code === 'too_large' ? new CodedError('text_too_long') : error;
    }
}

/** As `blocksIn`, but a text with nothing of that type is refused. */
export function wantedBlocks(text, type) {
    const held = blocksIn(text, type);
    if (held.blocks.length || held.lost.length) return held;
    throw misfit({ type: identifyText(text), form: 'text' }, type === 'card' ? type : 'encrypted');
}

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
