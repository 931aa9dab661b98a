import {
    CodedError,
    MAX_ARMOR_LENGTH,
    MAX_BACKUP_BYTES,
    identifyBytes,
    identifyText,
    readRange,
} from '../../core/index.js';

const MAGIC_BYTES = 8;

/** Runs `task` on an item's bytes, then closes it, which deletes any copy made to read it. */
export async function withSource(files, item, task, signal) {
    if (item.problem) throw new CodedError(item.problem);
    const source = await files.open(item, signal);
    try {
        return await task(source);
    } finally {
        await source.close();
    }
}

export const readText = async (source, length) =>
    new TextDecoder().decode(await readRange(source, 0, Math.min(length, source.size)));

/**
 * What a file is, by its content alone: `{ type: 'container' }`, `{ type: 'backup', bytes }`,
 * `{ type: 'card' | 'message', text }` or `{ type: null }`.
 */
export async function identify(source) {
    const type = identifyBytes(await readRange(source, 0, Math.min(MAGIC_BYTES, source.size)));
    if (type === 'backup') {
        // One byte over the limit is enough for the core to refuse it.
        const length = Math.min(source.size, MAX_BACKUP_BYTES + 1);
        return { type, bytes: Uint8Array.from(await readRange(source, 0, length)) };
    }
    if (type || source.size > MAX_ARMOR_LENGTH) return { type };
    const text = await readText(source, source.size);
    // An archive or document that merely holds a card is a file to encrypt.
    const textType = text.includes('\0') ? null : identifyText(text);
    return textType ? { type: textType, text } : { type: null };
}

/** The error for finding `type` where something else was wanted: it says where that one belongs. */
export const misplaced = (type, otherwise) => new CodedError(type ? `is_${type}` : otherwise);

/** Refuses a card pasted where a message belongs, or the reverse. A mail may hold both. */
export function refuseOtherText(text, wanted) {
    if (text.length > MAX_ARMOR_LENGTH) throw new CodedError('text_too_long');
    const found = identifyText(text);
    const prefix = wanted === 'card' ? 'DFCARD1:' : 'DFMSG1:';
    if (found && found !== wanted && !text.includes(prefix)) throw misplaced(found);
}
