import { toUtf8 } from '../bytes.js';
import { decodeMap, encodeCbor, fromCborInteger, toCborInteger } from '../cbor.js';
import { assertIntact } from '../errors.js';
import { BINARY_TYPE } from '../file_types.js';
import { MAX_FILE_BYTES } from '../limits.js';
import { shortenName, wellFormed } from '../names.js';

const KINDS = ['file', 'photo', 'video', 'text'];
const MAX_NAME_BYTES = 1024;
const MAX_MIME_BYTES = 255;

const isText = (value, maxBytes) => typeof value === 'string' && toUtf8(value).length <= maxBytes;

/** Shortens a name that is too long, and replaces a type that is missing or too long. */
export function encodeMeta({ name, mime, size, kind }) {
    if (!KINDS.includes(kind)) throw new TypeError(`Unknown kind: ${kind}`);
    return encodeCbor({
        name: shortenName(name, MAX_NAME_BYTES),
        mime: isText(mime, MAX_MIME_BYTES) ? wellFormed(mime) : BINARY_TYPE,
        size: toCborInteger(size),
        kind,
    });
}

/** `name` and `mime` come from someone else: they are in range, but not safe to show or use. */
export function decodeMeta(bytes) {
    const fields = decodeMap(bytes);
    assertIntact(fields);
    const meta = {
        name: fields.get('name'),
        mime: fields.get('mime'),
        size: fromCborInteger(fields.get('size')),
        kind: fields.get('kind'),
    };
    const isValid =
        isText(meta.name, MAX_NAME_BYTES) &&
        isText(meta.mime, MAX_MIME_BYTES) &&
        meta.size !== null &&
        meta.size <= MAX_FILE_BYTES &&
        KINDS.includes(meta.kind);
    assertIntact(isValid);
    return meta;
}
