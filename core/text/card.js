import { sha256 } from '@noble/hashes/sha2.js';

import { concatBytes, equalBytes, hexToBytes, isBytes, toUtf8 } from '../bytes.js';
import { encodeCbor, fromCborInteger } from '../cbor.js';
import { CodedError } from '../errors.js';
import { decodePerson, fingerprintOf } from '../keys/public_keys.js';
import { isValidName, wellFormed } from '../names.js';
import { toBase64Url } from './base64url.js';
import { CARD_PREFIX, cardFields, firstPayload } from './blocks.js';

const VERSION = 1;
const SUM_BYTES = 4;

/** Catches a changed character, which would otherwise make a contact whose key nobody holds. */
const sumOf = (name, fingerprint) =>
    sha256(concatBytes(hexToBytes(fingerprint), toUtf8(name))).subarray(0, SUM_BYTES);

function isUnchanged(fields, { name, fingerprint }) {
    if (!Array.from(fields.keys()).every((key) => typeof key === 'string')) return false;
    if (!fields.has('sum')) return true;
    const sum = fields.get('sum');
    // cbor-x drops a U+FEFF from the start of a long text.
    const isSumOf = (written) => equalBytes(sum, sumOf(written, fingerprint));
    return isBytes(sum, SUM_BYTES) && [name, `\uFEFF${name}`].some(isSumOf);
}

/** The text that lets others encrypt for these keys. Throws `invalid_card` on a bad name. */
export function encodeCard({ name, kemPublic, x25519Public }) {
    if (!isValidName(name)) throw new CodedError('invalid_card');
    const sum = sumOf(name, fingerprintOf({ kemPublic, x25519Public }));
    const card = { name: wellFormed(name), kem: kemPublic, x25519: x25519Public, sum, v: VERSION };
    return CARD_PREFIX + toBase64Url(encodeCbor(card));
}

/** The first card in `text`, as `{ name, fingerprint, kemPublic, x25519Public }`. */
export function decodeCard(text) {
    const payload = firstPayload(text, 'card');
    if (payload === undefined) throw new CodedError('invalid_card');
    const fields = cardFields(payload);

    const version = fromCborInteger(fields.get('v'));
    if (version > VERSION) throw new CodedError('newer_version');
    const person = version === VERSION && decodePerson(fields);
    if (!person || !isUnchanged(fields, person)) throw new CodedError('invalid_card');
    return person;
}
