/** Finding the cards and the encrypted messages in a text. Each of them is a block. */
import { CodedError, findBlocks, findMangled, identifyText } from '../../core/index.js';
import { misfit } from './file_reading.js';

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
