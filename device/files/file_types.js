import types from 'mime';

export const BINARY_TYPE = 'application/octet-stream';
export const SIGNATURE_BYTES = 12;

const EXTENSION = /\.([A-Za-z0-9]{1,10})$/;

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

export const extensionOf = (name) => EXTENSION.exec(name)?.[1].toLowerCase() ?? null;

export const stemOf = (name) => name.replace(EXTENSION, '');

export const typeOf = (name) => types.getType(extensionOf(name));

export const isImage = (mime) => Boolean(mime?.startsWith('image/'));

export const isMedia = (mime) => isImage(mime) || Boolean(mime?.startsWith('video/'));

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
    if (!actual || !declared || actual === declared) return { name, mime };
    return { name: nameFor(stemOf(name), actual), mime: actual };
}
