/**
 * A key set is `{ fingerprint, kemPublic, x25519Public, kemSecret, x25519Secret }`. It keeps the
 * keys that are derived from it, so that a job of many containers derives them once. Callers use
 * those at once and hold none across an `await`, since `wipeKeys` may come at any time.
 */
import { sha256 } from '@noble/hashes/sha2.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import {
    bytesToHex,
    clean,
    equalBytes,
    hexToBytes,
    isBytes,
    isZero,
    randomBytes,
} from '../bytes.js';
import { CodedError } from '../errors.js';
import { deriveSubkey } from '../primitives.js';
import { agree, canEncryptFor, fingerprintOf, X25519_BYTES } from './public_keys.js';

export const KEM_SECRET_BYTES = 64;

// Past this many, a secret's derived keys are wiped and derived again as needed. It is enough for
// the mail parts of four of the largest files.
const MAX_DERIVED_KEYS = 1024;

// A hidden property of the secret's own array, so `{ ...keySet }` shares it and is wiped with it.
const DERIVED = Symbol('derived keys');

/** The whole key set that belongs to two secret keys. It holds them without a copy. */
export function keySetOf(engine, { kemSecret, x25519Secret }) {
    const { publicKey: kemPublic, secretKey } = ml_kem768.keygen(kemSecret);
    clean(secretKey);
    const publicKeys = { kemPublic, x25519Public: engine.x25519Public(x25519Secret) };
    return { fingerprint: fingerprintOf(publicKeys), ...publicKeys, kemSecret, x25519Secret };
}

export const generateKeys = (engine) =>
    keySetOf(engine, {
        kemSecret: randomBytes(KEM_SECRET_BYTES),
        x25519Secret: randomBytes(X25519_BYTES),
    });

/** Whether all four keys are present and the public ones belong to the secret ones. */
export function isWholeKeySet(engine, keys) {
    const hasSecretKeys =
        isBytes(keys.kemSecret, KEM_SECRET_BYTES) && isBytes(keys.x25519Secret, X25519_BYTES);
    if (!hasSecretKeys || !canEncryptFor(keys)) return false;
    return keySetOf(engine, keys).fingerprint === fingerprintOf(keys);
}

/** Throws `cancelled` if the key set has been wiped. */
export function assertNotWiped({ kemSecret, x25519Secret }) {
    if (isZero(kemSecret) || isZero(x25519Secret)) throw new CodedError('cancelled');
}

function forgetDerived(secret) {
    secret[DERIVED]?.keys.forEach((key) => clean(key));
    delete secret[DERIVED];
}

/** Zeroes a key set's secrets and all that was derived from them. Work that uses it cancels. */
export function wipeKeys({ kemSecret, x25519Secret }) {
    forgetDerived(kemSecret);
    forgetDerived(x25519Secret);
    clean(kemSecret, x25519Secret);
}

function derived(secret, name, derive) {
    // The array may have been filled with another secret since.
    const origin = sha256(secret);
    const kept = secret[DERIVED];
    if (!kept || !equalBytes(kept.origin, origin) || kept.keys.size > MAX_DERIVED_KEYS) {
        forgetDerived(secret);
        const value = { origin, keys: new Map() };
        Object.defineProperty(secret, DERIVED, { value, configurable: true });
    }
    const { keys } = secret[DERIVED];
    const key = keys.get(name) ?? derive();
    if (key) keys.set(name, key);
    return key;
}

/** The ML-KEM decapsulation key that a key set's seed expands to. */
export function expandedKemKey(keySet) {
    assertNotWiped(keySet);
    const { kemSecret } = keySet;
    return derived(kemSecret, 'expanded', () => ml_kem768.keygen(kemSecret).secretKey);
}

// By expanded key: noble's prepared form of its public half, which holds no secret.
const preparedKems = new WeakMap();

function decapsulate(keySet, ciphertext) {
    const key = expandedKemKey(keySet);
    const kem = preparedKems.get(key) ?? ml_kem768.prepare(ml_kem768.getPublicKey(key));
    preparedKems.set(key, kem);
    return kem.decapsulate(ciphertext, key);
}

/** The secret in an ML-KEM ciphertext. It is kept, since a part is listed first and opened later. */
export const kemSharedSecret = (keySet, ciphertext) =>
    derived(keySet.kemSecret, bytesToHex(sha256(ciphertext)), () =>
        decapsulate(keySet, ciphertext),
    );

function proofKey(engine, own, peer, saltHex) {
    assertNotWiped(own);
    return derived(own.x25519Secret, saltHex + bytesToHex(peer.x25519Public), () => {
        const shared = agree(engine, own.x25519Secret, peer.x25519Public);
        if (!shared) return null;
        const key = deriveSubkey(shared, hexToBytes(saltHex), 'DFX1 sender');
        clean(shared);
        return key;
    });
}

/** The proof key as the sender derives it, or null if the recipient's key is unusable. */
export const sendingProofKey = (engine, sender, recipient) =>
    proofKey(engine, sender, recipient, sender.fingerprint + recipient.fingerprint);

/** The same key as the recipient derives it, or null if the sender's key is unusable. */
export const receivingProofKey = (engine, sender, recipient) =>
    proofKey(engine, recipient, sender, sender.fingerprint + recipient.fingerprint);
