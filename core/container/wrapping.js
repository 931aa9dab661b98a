// The hybrid key exchange: a file key is wrapped for each recipient under ML-KEM-768 and X25519.
import { x25519 } from '@noble/curves/ed25519.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import { bytesToHex, clean, concatBytes, hexToBytes, randomBytes } from '../bytes.js';
import { CodedError } from '../errors.js';
import { HINT_BYTES, preamble } from './header.js';
import { expandedKemKey } from '../keys/key_set.js';
import { encapsulate, X25519_BYTES } from '../keys/public_keys.js';
import { agree, deriveSubkey, NONCE_BYTES, open, seal } from '../primitives.js';

// A wrapping key seals one value only, so its nonce can be fixed.
const WRAP_NONCE = new Uint8Array(NONCE_BYTES);

/** Consumes the two shared secrets. */
function wrappingKey({ kemShared, x25519Shared, senderFingerprint, recipient, entry }) {
    const transcript = concatBytes(
        preamble(senderFingerprint),
        hexToBytes(recipient.fingerprint),
        entry.kemCiphertext,
        entry.ephemeralPublic,
    );
    const secret = concatBytes(kemShared, x25519Shared);
    const key = deriveSubkey(secret, transcript, 'DFX1 wrap');
    clean(secret, kemShared, x25519Shared);
    return key;
}

function wrapFor(recipient, { fileKey, senderFingerprint, ephemeralSecret, ephemeralPublic }) {
    const kem = encapsulate(recipient.kemPublic);
    const x25519Shared = kem && agree(ephemeralSecret, recipient.x25519Public);
    if (!x25519Shared) throw new CodedError('invalid_card');

    const hint = hexToBytes(recipient.fingerprint).subarray(0, HINT_BYTES);
    const entry = { hint, kemCiphertext: kem.cipherText, ephemeralPublic };
    const kemShared = kem.sharedSecret;
    const key = wrappingKey({ kemShared, x25519Shared, senderFingerprint, recipient, entry });
    const wrappedKey = seal(key, WRAP_NONCE, fileKey);
    clean(key);
    return { ...entry, wrappedKey };
}

function unwrapAs(recipient, entry, senderFingerprint) {
    const kemKey = expandedKemKey(recipient);
    const x25519Shared = agree(recipient.x25519Secret, entry.ephemeralPublic);
    if (!x25519Shared) return null;

    const kemShared = ml_kem768.decapsulate(entry.kemCiphertext, kemKey);
    const key = wrappingKey({ kemShared, x25519Shared, senderFingerprint, recipient, entry });
    const fileKey = open(key, WRAP_NONCE, entry.wrappedKey);
    clean(key);
    return fileKey;
}

/** One header entry for each recipient. They share a new ephemeral key. */
export async function wrapFileKey({ fileKey, senderFingerprint, recipients, checkpoint }) {
    await checkpoint();
    const ephemeralSecret = randomBytes(X25519_BYTES);
    try {
        const ephemeralPublic = x25519.getPublicKey(ephemeralSecret);
        const shared = { fileKey, senderFingerprint, ephemeralSecret, ephemeralPublic };
        const entries = [];
        for (const recipient of recipients) {
            await checkpoint();
            entries.push(wrapFor(recipient, shared));
        }
        return entries;
    } finally {
        clean(ephemeralSecret);
    }
}

/** `{ fileKey, identity, position }` for the first entry that one of `identities` unwraps. */
export async function unwrapFileKey({ header, identities, checkpoint }) {
    const candidates = header.entries.flatMap((entry, position) =>
        identities
            .filter(({ fingerprint }) => fingerprint.startsWith(bytesToHex(entry.hint)))
            .map((identity) => ({ entry, position, identity })),
    );
    for (const { entry, position, identity } of candidates) {
        await checkpoint();
        const fileKey = unwrapAs(identity, entry, header.senderFingerprint);
        if (fileKey) return { fileKey, identity, position };
    }
    throw new CodedError(candidates.length > 0 ? 'damaged' : 'not_for_you');
}
