import { isPhotoOrVideo, typeOf } from '../../core/file_types.js';
import {
    CodedError,
    MAX_ARMOR_LENGTH,
    MAX_BACKUP_BYTES,
    identifyBytes,
    identifyText,
} from '../../core/index.js';
import { startOf } from './item.js';

const HEAD_BYTES = 1024;
const OWN_EXTENSION = /\.df(x|card|bak)$/i;

// Text never has three NULs in a row, and has control codes only as halves of UTF-16's letters.
const CONTROL_CODE = /[\x01-\x08]/;
const WIDE_LETTERS = /(?:\w\0){4}/;
const ZEROS = '\0\0\0';

/** For each kind of file that can be wanted, the error code for each form of file that is not one. */
const MISFITS = {
    encrypted: { media: 'is_media', binary: 'plain_file', text: 'not_encrypted' },
    card: { media: 'no_code', binary: 'other_than_card', text: 'invalid_card' },
    backup: { media: 'invalid_backup', binary: 'other_than_backup', text: 'invalid_backup' },
};

const decode = (bytes) => new TextDecoder().decode(bytes);

/** Such a file can have its full length, in zeros. Other kinds, such as disk images, start so too. */
const isUnfinishedDownload = ({ name }, head) => OWN_EXTENSION.test(name) && !head.some(Boolean);

const isText = (text) =>
    !text.includes(ZEROS) && (!CONTROL_CODE.test(text) || WIDE_LETTERS.test(text));

/**
 * What a file is, by its content alone: `{ type: 'container' }`, `{ type: 'backup', bytes }` or
 * `{ type: 'card' | 'message', text }`. A text with both is a message. Anything else, such as an
 * archive that merely holds a card, is `{ type: null, form }`, where the form serves only to choose
 * advice: 'empty', 'media', 'binary', 'text', or 'long_text' if it has cards or messages but is over the limit.
 */
export async function identify(source) {
    const head = await startOf(source, HEAD_BYTES);
    if (!source.size || isUnfinishedDownload(source, head)) return { type: null, form: 'empty' };
    const type = identifyBytes(head);
    if (type === 'backup') {
        // One byte over the limit is enough for the core to refuse it.
        return { type, bytes: Uint8Array.from(await startOf(source, MAX_BACKUP_BYTES + 1)) };
    }
    if (type) return { type };

    // Most files show in their head that they are not text, and are read no further.
    const isBinary = decode(head).includes(ZEROS);
    const text = decode(isBinary ? head : await startOf(source, MAX_ARMOR_LENGTH));
    if (!isText(text)) {
        const isMedia = isPhotoOrVideo(typeOf(source.name, source.mime));
        return { type: null, form: isMedia ? 'media' : 'binary' };
    }
    const textType = identifyText(text);
    if (!textType) return { type: null, form: 'text' };
    if (source.size > MAX_ARMOR_LENGTH) return { type: null, form: 'long_text' };
    return { type: textType, text };
}

/** The error for a file that `identify` found not to be what was `wanted`: a key of MISFITS. */
export function misfit({ type, form }, wanted) {
    if (type) return new CodedError(`is_${type}`);
    if (form === 'empty') return new CodedError('empty_file');
    if (form !== 'long_text') return new CodedError(MISFITS[wanted][form]);
    return new CodedError(wanted === 'backup' ? 'invalid_backup' : 'text_too_long');
}
