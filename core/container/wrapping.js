// The hybrid key exchange: a file key is wrapped for each recipient under ML-KEM-768 and X25519.
import { bytesToHex, clean, concatBytes, equalBytes, hexToBytes, randomBytes } from '../bytes.js';
import { assertIntact, CodedError } from '../errors.js';
import { expandedKemKey, kemSharedSecret } from '../keys/key_set.js';
import { agree, X25519_BYTES } from '../keys/public_keys.js';
import { deriveSubkey, NONCE_BYTES, open, seal } from '../primitives.js';
import { ENTRY_FIELDS } from './layout.js';

// A wrapping key seals one value only, so its nonce can be fixed.
const WRAP_NONCE = new Uint8Array(NONCE_BYTES);

function wrappingKey({ kemShared, x25519Shared, preamble, recipient, entry }) {
    const transcript = concatBytes(
        preamble,
        hexToBytes(recipient.fingerprint),
        entry.kemCiphertext,
        entry.ephemeralPublic,
    );
    const secret = concatBytes(kemShared, x25519Shared);
    const key = deriveSubkey(secret, transcript, 'DFX1 wrap');
    clean(secret);
    return key;
}

/** What lets a recipient, and nobody else, find their entry. */
function hintFor(recipient, ephemeralPublic, x25519Shared) {
    const salt = concatBytes(ephemeralPublic, hexToBytes(recipient.fingerprint));
    return deriveSubkey(x25519Shared, salt, 'DFX1 hint').subarray(0, ENTRY_FIELDS.hint);
}

function wrapFor(recipient, { engine, fileKey, preamble, ephemeralSecret, ephemeralPublic }) {
    const { cipherText, sharedSecret: kemShared } = recipient.kem.encapsulate();
    const x25519Shared = agree(engine, ephemeralSecret, recipient.x25519Public);
    const hint = hintFor(recipient, ephemeralPublic, x25519Shared);
    const entry = { recipient, hint, kemCiphertext: cipherText, ephemeralPublic };
    const key = wrappingKey({ kemShared, x25519Shared, preamble, recipient, entry });
    const wrappedKey = seal(key, WRAP_NONCE, fileKey);
    clean(key, kemShared, x25519Shared);
    return { ...entry, wrappedKey };
}

function unwrapAs(recipient, { entry, preamble, x25519Shared }) {
    const kemShared = kemSharedSecret(recipient, entry.kemCiphertext);
    const key = wrappingKey({ kemShared, x25519Shared, preamble, recipient, entry });
    const fileKey = open(key, WRAP_NONCE, entry.wrappedKey);
    clean(key);
    return fileKey;
}

// The order in which people were chosen is nobody's business.
const byHint = (one, other) => (bytesToHex(one.hint) < bytesToHex(other.hint) ? -1 : 1);

/** The header's entries, each with its `recipient`, as `preparedRecipient` gives it. */
export async function wrapFileKey({ engine, fileKey, preamble, recipients, checkpoint }) {
    const ephemeralSecret = randomBytes(X25519_BYTES);
    try {
        const ephemeralPublic = engine.x25519Public(ephemeralSecret);
        const shared = { engine, fileKey, preamble, ephemeralSecret, ephemeralPublic };
        const entries = [];
        for (const recipient of recipients) {
            await checkpoint();
            entries.push(wrapFor(recipient, shared));
        }
        return entries.sort(byHint);
    } finally {
        clean(ephemeralSecret);
    }
}

// An attempt is `{ identity, ephemeralPublic, findEntry(x25519Shared) }`.

/** In version 1, a hint is the start of its recipient's fingerprint. */
const attemptsByPublicHint = (entries, identities) =>
    entries.flatMap((entry) =>
        identities
            .filter(({ fingerprint }) => fingerprint.startsWith(bytesToHex(entry.hint)))
            .map((identity) => ({
                identity,
                ephemeralPublic: entry.ephemeralPublic,
                findEntry: () => entry,
            })),
    );

function attemptsByKeyedHint(entries, identities) {
    const { ephemeralPublic } = entries[0];
    assertIntact(entries.every((entry) => equalBytes(entry.ephemeralPublic, ephemeralPublic)));
    return identities.map((identity) => ({
        identity,
        ephemeralPublic,
        findEntry(x25519Shared) {
            const hint = hintFor(identity, ephemeralPublic, x25519Shared);
            return entries.find((entry) => equalBytes(entry.hint, hint));
        },
    }));
}

/** `{ fileKey, identity, position }` for the first of `identities` that unwraps an entry. */
export async function unwrapFileKey({ engine, header, identities, checkpoint }) {
    const { version, preamble, entries } = header;
    const attempts = (version === 1 ? attemptsByPublicHint : attemptsByKeyedHint)(
        entries,
        identities,
    );
    let failure = 'not_for_you';
    for (const { identity, ephemeralPublic, findEntry } of attempts) {
        await checkpoint();
        const x25519Shared = agree(engine, identity.x25519Secret, ephemeralPublic);
        if (!x25519Shared) {
            failure = 'damaged';
            continue;
        }
        try {
            const entry = findEntry(x25519Shared);
            if (!entry) continue;
            await checkpoint();
            // The first time, this takes as long as the unwrapping.
            expandedKemKey(identity);
            await checkpoint();
            const fileKey = unwrapAs(identity, { entry, preamble, x25519Shared });
            if (fileKey) return { fileKey, identity, position: entries.indexOf(entry) };
            failure = 'damaged';
        } finally {
            clean(x25519Shared);
        }
    }
    // A wipe just after a checkpoint gives a wrong hint, and is no fault of the container.
    await checkpoint();
    throw new CodedError(failure);
}
