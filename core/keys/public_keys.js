import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import { bytesToHex, clean, concatBytes, equalBytes, isBytes, randomBytes } from '../bytes.js';
import { agree } from '../primitives.js';

export const KEM_SECRET_BYTES = 64;
export const KEM_PUBLIC_BYTES = 1184;
export const KEM_CIPHERTEXT_BYTES = 1088;
export const X25519_BYTES = 32;
export const FINGERPRINT_BYTES = 32;

// X25519 public keys come from a table that noble builds on first use, without yielding. On
// Hermes its default window of 6 takes 240 ms; this one takes 70 ms, and 4 ms more for each key.
const BASE_TABLE_WINDOW = 3;
ed25519.Point.BASE.precompute(BASE_TABLE_WINDOW);

/** The fingerprint of two public keys, as 64 hex digits. */
export const fingerprintOf = ({ kemPublic, x25519Public }) =>
    bytesToHex(sha256(concatBytes(kemPublic, x25519Public)));

/** The whole key set that belongs to two secret keys. It holds them without a copy. */
export function keySetOf({ kemSecret, x25519Secret }) {
    const { publicKey: kemPublic, secretKey } = ml_kem768.keygen(kemSecret);
    clean(secretKey);
    const publicKeys = { kemPublic, x25519Public: x25519.getPublicKey(x25519Secret) };
    return { fingerprint: fingerprintOf(publicKeys), ...publicKeys, kemSecret, x25519Secret };
}

export const generateKeys = () =>
    keySetOf({ kemSecret: randomBytes(KEM_SECRET_BYTES), x25519Secret: randomBytes(X25519_BYTES) });

/** `{ cipherText, sharedSecret }`, or null when `kemPublic` fails the FIPS 203 key check. */
export function encapsulate(kemPublic) {
    // Drawn here so that a missing random source is not taken for a bad key.
    const randomness = randomBytes(ml_kem768.lengths.msgRand);
    try {
        return ml_kem768.encapsulate(kemPublic, randomness);
    } catch {
        return null;
    } finally {
        clean(randomness);
    }
}

export const hasPublicKeys = ({ kemPublic, x25519Public }) =>
    isBytes(kemPublic, KEM_PUBLIC_BYTES) && isBytes(x25519Public, X25519_BYTES);

/** Whether a file can be encrypted for these public keys. */
export const canEncryptFor = (keys) =>
    hasPublicKeys(keys) &&
    encapsulate(keys.kemPublic) !== null &&
    agree(randomBytes(X25519_BYTES), keys.x25519Public) !== null;

/** Whether all four keys are present and the public ones belong to the secret ones. */
export function isWholeKeySet(keys) {
    const hasSecretKeys =
        isBytes(keys.kemSecret, KEM_SECRET_BYTES) && isBytes(keys.x25519Secret, X25519_BYTES);
    if (!hasSecretKeys || !hasPublicKeys(keys)) return false;
    const { kemPublic, x25519Public } = keySetOf(keys);
    return equalBytes(kemPublic, keys.kemPublic) && equalBytes(x25519Public, keys.x25519Public);
}
