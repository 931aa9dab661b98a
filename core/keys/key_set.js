// Keys derived from a key set, kept for as long as it lives so that a batch derives them once.
// Callers use them at once and hold none across an `await`, since `wipeKeys` may come at any time.
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import { bytesToHex, clean, copyOf, equalBytes, hexToBytes } from '../bytes.js';
import { CodedError } from '../errors.js';
import { agree, deriveSubkey } from '../primitives.js';

// Keyed by the secret's own array, so `{ ...keySet }` shares the entry and is wiped with it.
const caches = new WeakMap();

function isZero(secret) {
    let bits = 0;
    for (let at = 0; at < secret.length; at += 1) bits |= secret[at];
    return bits === 0;
}

/** Throws `cancelled` if the key set has been wiped. */
export function assertNotWiped({ kemSecret, x25519Secret }) {
    if (isZero(kemSecret) || isZero(x25519Secret)) throw new CodedError('cancelled');
}

function forget(secret) {
    const cache = caches.get(secret);
    if (cache) clean(cache.derivedFrom, ...cache.keys.values());
    caches.delete(secret);
}

/** Zeroes a key set's secrets and all that was derived from them. Work that uses it cancels. */
export function wipeKeys({ kemSecret, x25519Secret }) {
    forget(kemSecret);
    forget(x25519Secret);
    clean(kemSecret, x25519Secret);
}

function cached(secret, name, derive) {
    if (!caches.has(secret) || !equalBytes(caches.get(secret).derivedFrom, secret)) {
        forget(secret);
        caches.set(secret, { derivedFrom: copyOf(secret), keys: new Map() });
    }
    const { keys } = caches.get(secret);
    const key = keys.get(name) ?? derive();
    if (key) keys.set(name, key);
    return key;
}

/** The ML-KEM decapsulation key that a key set's seed expands to. */
export function expandedKemKey(keySet) {
    assertNotWiped(keySet);
    return cached(keySet.kemSecret, 'expanded', () => ml_kem768.keygen(keySet.kemSecret).secretKey);
}

function proofKey(own, peer, saltHex) {
    assertNotWiped(own);
    return cached(own.x25519Secret, saltHex + bytesToHex(peer.x25519Public), () => {
        const shared = agree(own.x25519Secret, peer.x25519Public);
        if (!shared) return null;
        const key = deriveSubkey(shared, hexToBytes(saltHex), 'DFX1 sender');
        clean(shared);
        return key;
    });
}

/** The proof key as the sender derives it, or null if the recipient's key is unusable. */
export const sendingProofKey = (sender, recipient) =>
    proofKey(sender, recipient, sender.fingerprint + recipient.fingerprint);

/** The same key as the recipient derives it, or null if the sender's key is unusable. */
export const receivingProofKey = (sender, recipient) =>
    proofKey(recipient, sender, sender.fingerprint + recipient.fingerprint);
