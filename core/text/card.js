import { decodePayload, findPayloads } from './blocks.js';
import { toBase64Url } from './base64url.js';
import { copyOf, startsWith } from '../bytes.js';
import { decodeLeadingMap, encodeCbor, fromCborInteger } from '../cbor.js';
import { CodedError } from '../errors.js';
import { canEncryptFor, fingerprintOf } from '../keys/public_keys.js';
import { isValidName, wellFormed } from '../names.js';

const PREFIX = 'DFCARD1:';
const VERSION = 1;
const FIELDS = ['name', 'kem', 'x25519', 'v'];
// Forty times a card of today. It bounds the work that a hostile one can ask of the decoder.
const MAX_CARD_BYTES = 64 * 1024;
const CBOR_MAP_TYPE = 5;

const candidatesIn = (text) =>
    findPayloads(text, PREFIX).map((payload) => decodePayload(payload, MAX_CARD_BYTES));

const isCardMap = (map) => map !== null && map.has('v');

const beginsLikeCard = (bytes) =>
    bytes[0] >> 5 === CBOR_MAP_TYPE &&
    FIELDS.some((field) => startsWith(bytes.subarray(1), encodeCbor(field)));

/** Whether `text` holds a card, be it whole or cut short. */
export const hasCard = (text) =>
    candidatesIn(text).some((bytes) => beginsLikeCard(bytes) || isCardMap(decodeLeadingMap(bytes)));

/** The text that lets others encrypt for these keys. Throws `invalid_card` on a bad name. */
export function encodeCard({ name, kemPublic, x25519Public }) {
    if (!isValidName(name)) throw new CodedError('invalid_card');
    const card = { name: wellFormed(name), kem: kemPublic, x25519: x25519Public, v: VERSION };
    return PREFIX + toBase64Url(encodeCbor(card));
}

/** The first card in `text`, as `{ name, fingerprint, kemPublic, x25519Public }`. */
export function decodeCard(text) {
    const card = candidatesIn(text).map(decodeLeadingMap).find(isCardMap);
    if (!card) throw new CodedError('invalid_card');

    const version = fromCborInteger(card.get('v'));
    if (version > VERSION) throw new CodedError('newer_version');

    const name = card.get('name');
    const keys = { kemPublic: card.get('kem'), x25519Public: card.get('x25519') };
    if (version !== VERSION || !isValidName(name) || !canEncryptFor(keys)) {
        throw new CodedError('invalid_card');
    }
    return {
        name,
        fingerprint: fingerprintOf(keys),
        kemPublic: copyOf(keys.kemPublic),
        x25519Public: copyOf(keys.x25519Public),
    };
}
