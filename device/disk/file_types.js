import types from 'mime';

import { BINARY_TYPE, stemOf } from '../../core/file_types.js';

export const SIGNATURE_BYTES = 12;

/** Where the table's first choice is not the one that photo libraries expect. */
const USUAL_EXTENSIONS = { 'video/quicktime': 'mov' };

/** The formats in which iOS stores an edited photo or video. */
const SIGNATURES = [
    { offset: 0, text: '\xff\xd8\xff', mime: 'image/jpeg' },
    { offset: 0, text: '\x89PNG', mime: 'image/png' },
    { offset: 4, text: 'ftypheic', mime: 'image/heic' },
    { offset: 4, text: 'ftypheix', mime: 'image/heic' },
    { offset: 4, text: 'ftypqt  ', mime: 'video/quicktime' },
];

/** `stem` with the extension of `mime`, or alone if the type says nothing. */
export function nameFor(stem, mime) {
    const extension = mime !== BINARY_TYPE && (USUAL_EXTENSIONS[mime] ?? types.getExtension(mime));
    return extension ? `${stem}.${extension}` : stem;
}

/** The name and type that suit a library asset whose bytes begin with `head`. */
export function correctedType({ name, mime }, head) {
    const start = String.fromCharCode(...head);
    const actual = SIGNATURES.find(({ offset, text }) => start.startsWith(text, offset))?.mime;
    const declared = mime === 'image/heif' ? 'image/heic' : mime;
    if (!actual || declared === BINARY_TYPE || actual === declared) return { name, mime };
    return { name: nameFor(stemOf(name), actual), mime: actual };
}
