import { sha256 } from '@noble/hashes/sha2.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import { bytesToHex, concatBytes, copyOf, equalBytes, isBytes } from '../bytes.js';
import { isValidName } from '../names.js';

export const X25519_BYTES = 32;
export const FINGERPRINT_BYTES = 32;

const KEM_PUBLIC_BYTES = 1184;
const KEM_MODULUS = 3329;
const KEM_COEFFICIENTS_BYTES = 1152;

// Every encoding of a point of low order, but for the top bit, which X25519 ignores.
const LOW_ORDER_POINTS = [
    '0000000000000000000000000000000000000000000000000000000000000000',
    '0100000000000000000000000000000000000000000000000000000000000000',
    'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800',
    '5f9c95bca3508c24b1d0b1559c83ef5b04445cc4581c8e86d8224eddd09f1157',
    'ecffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f',
    'edffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f',
    'eeffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f',
];

/** The fingerprint of two public keys, as 64 hex digits. */
export const fingerprintOf = ({ kemPublic, x25519Public }) =>
    bytesToHex(sha256(concatBytes(kemPublic, x25519Public)));

// Neither check runs a key exchange, which for a backup's contacts would take half a minute.

/** The check of FIPS 203, section 7.2: every 12-bit coefficient is below the modulus. */
function isUsableKemKey(key) {
    if (!isBytes(key, KEM_PUBLIC_BYTES)) return false;
    for (let at = 0; at < KEM_COEFFICIENTS_BYTES; at += 3) {
        const low = key[at] | ((key[at + 1] & 15) << 8);
        const high = (key[at + 1] >> 4) | (key[at + 2] << 4);
        if (low >= KEM_MODULUS || high >= KEM_MODULUS) return false;
    }
    return true;
}

function isUsableX25519Key(key) {
    if (!isBytes(key, X25519_BYTES)) return false;
    const point = copyOf(key);
    point[X25519_BYTES - 1] &= 0x7f;
    return !LOW_ORDER_POINTS.includes(bytesToHex(point));
}

/** Whether a file can be encrypted for these public keys. */
export const canEncryptFor = ({ kemPublic, x25519Public }) =>
    isUsableKemKey(kemPublic) && isUsableX25519Key(x25519Public);

const preparedRecipients = new WeakMap();

/**
 * `{ fingerprint, kem, x25519Public }` for keys that pass `canEncryptFor`, where `kem` is noble's
 * prepared ML-KEM key. Preparing is half the work of an encapsulation and gives only public data,
 * so the result is kept for as long as the `recipient` object lives and holds the same keys.
 */
export function preparedRecipient(recipient) {
    const { kemPublic, x25519Public } = recipient;
    const kept = preparedRecipients.get(recipient);
    const hasSameKem = kept && equalBytes(kept.kem.publicKey, kemPublic);
    if (hasSameKem && equalBytes(kept.x25519Public, x25519Public)) return kept;

    const [fingerprint, kem] = [fingerprintOf(recipient), ml_kem768.prepare(kemPublic)];
    preparedRecipients.set(recipient, { fingerprint, kem, x25519Public: copyOf(x25519Public) });
    return preparedRecipients.get(recipient);
}

/** The X25519 shared secret, or null when `publicKey` is malformed or would make it all zeros. */
export const agree = (engine, secret, publicKey) =>
    isUsableX25519Key(publicKey) ? engine.x25519(secret, publicKey) : null;

/**
 * `{ name, fingerprint, kemPublic, x25519Public }` from the CBOR map of a card or of a backup's
 * contact, or null if that may not become a contact.
 */
export function decodePerson(fields) {
    const name = fields.get('name');
    const keys = { kemPublic: fields.get('kem'), x25519Public: fields.get('x25519') };
    if (!isValidName(name) || !canEncryptFor(keys)) return null;
    return {
        name,
        fingerprint: fingerprintOf(keys),
        kemPublic: copyOf(keys.kemPublic),
        x25519Public: copyOf(keys.x25519Public),
    };
}
