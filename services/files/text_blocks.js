/** Finding the cards and the encrypted messages in a text. Each of them is a block. */
import { CodedError, findBlocks, identifyText } from '../../core/index.js';

// One line of a mail. Two messages differ within it, and so do two cards unless the name fills it.
const TELLING_LENGTH = 72;

/** The error for a 'card' or 'message' that its carrier has altered. */
export const changedOnTheWay = (type) =>
    new CodedError(type === 'card' ? 'card_changed' : 'message_changed');

/** The blocks of one type in `text`, mangled ones included, in order and each once. */
export function blocksOfType(text, type) {
    try {
        const blocks = findBlocks(text, { withMangled: true }).filter((one) => one.type === type);
        return [...new Set(blocks.map((block) => block.text))];
    } catch (error) {
        throw error.code === 'too_large' ? new CodedError('text_too_long') : error;
    }
}

/** As `blocksOfType`, but a text that has none is refused. */
export function wantedBlocks(text, type) {
    const blocks = blocksOfType(text, type);
    if (blocks.length) return blocks;
    const other = identifyText(text);
    if (other) throw new CodedError(`is_${other}`);
    throw new CodedError(type === 'card' ? 'invalid_card' : 'no_message');
}

/** The words after a block run on into it, so its copies are recognised by this start. */
export const startOfBlock = (block) => block.slice(0, TELLING_LENGTH);

/** Drops each failed `{ block, error }` that is only a cut or changed quote of one that was read. */
export function withoutSpoiltQuotes(outcomes) {
    const whole = outcomes.filter(({ error }) => !error);
    return outcomes.filter(
        ({ block, error }) =>
            !error || !whole.some((read) => read.block.startsWith(startOfBlock(block))),
    );
}
