import { copyOf, toUtf8 } from '../bytes.js';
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
function itemFields({ name, mime, size, kind }) {
    if (!KINDS.includes(kind)) throw new TypeError(`Unknown kind: ${kind}`);
    return {
        name: shortenName(name, MAX_NAME_BYTES),
        mime: isText(mime, MAX_MIME_BYTES) ? wellFormed(mime) : BINARY_TYPE,
        size: toCborInteger(size),
        kind,
    };
}

/** A piece's outer name keeps its ordinal, because shortening keeps a name's extension. */
export function encodeMeta(meta) {
    const { part, piece } = meta;
    const fields = itemFields(meta);
    if (part) {
        const { set, number, index, count } = part;
        fields.part = { set, number, index, count };
    }
    if (piece) fields.piece = { ...itemFields(piece), offset: toCborInteger(piece.offset) };
    return encodeCbor(fields);
}

function readItem(fields) {
    assertIntact(fields instanceof Map);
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

function readPart(fields) {
    assertIntact(fields instanceof Map && fields.get('set') instanceof Uint8Array);
    return {
        set: copyOf(fields.get('set')),
        number: fromCborInteger(fields.get('number')),
        index: fromCborInteger(fields.get('index')),
        count: fromCborInteger(fields.get('count')),
    };
}

const readPiece = (fields) => ({
    ...readItem(fields),
    offset: fromCborInteger(fields.get('offset')),
});

/**
 * `name` and `mime` come from someone else: they are in range, but not safe to show or use. `part`
 * and `piece` are read only `withSets`, and have yet to pass the rules in sets.js.
 */
export function decodeMeta(bytes, withSets) {
    const fields = decodeMap(bytes);
    const meta = readItem(fields);
    if (withSets && fields.has('part')) meta.part = readPart(fields.get('part'));
    if (withSets && fields.has('piece')) meta.piece = readPiece(fields.get('piece'));
    return meta;
}
