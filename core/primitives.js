// Cryptography on short inputs. It always runs on noble, and synchronously, so a key cannot be
// wiped halfway through a step.
import { gcm } from '@noble/ciphers/aes.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { toUtf8 } from './bytes.js';

export const KEY_BYTES = 32;
export const HASH_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export const deriveSubkey = (secret, salt, label) =>
    hkdf(sha256, secret, salt, toUtf8(label), KEY_BYTES);

export const authenticate = (key, bytes) => hmac(sha256, key, bytes);

/** AES-256-GCM, with the tag after the ciphertext. */
export const seal = (key, nonce, bytes, associatedData) =>
    gcm(key, nonce, associatedData).encrypt(bytes);

/** The reverse of `seal`, or null when `sealed` does not open. */
export function open(key, nonce, sealed, associatedData) {
    const cipher = gcm(key, nonce, associatedData);
    try {
        return cipher.decrypt(sealed);
    } catch {
        return null;
    }
}

/** Opens what a version 1 vault sealed: a nonce, then the ciphertext. Null when it does not open. */
export function openSecret(key, sealed, associatedData) {
    if (sealed.length < NONCE_BYTES + TAG_BYTES) return null;
    return open(key, sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES), associatedData);
}
