import {
    bytesToHex,
    clean,
    concatBytes,
    equalBytes,
    fromBigEndian,
    hexToBytes,
    NO_BYTES,
    startsWith,
    toBigEndian,
    toUtf8,
} from '../bytes.js';
import { CodedError } from '../errors.js';
import { FINGERPRINT_BYTES, KEM_CIPHERTEXT_BYTES, X25519_BYTES } from '../keys/public_keys.js';
import { MAX_RECIPIENTS } from '../limits.js';
import {
    authenticate,
    deriveSubkey,
    HASH_BYTES,
    KEY_BYTES,
    NONCE_BYTES,
    TAG_BYTES,
} from '../primitives.js';

export const CONTAINER_MAGIC = toUtf8('DFX1');
export const HINT_BYTES = 8;

const VERSION = 1;
const WRAPPED_KEY_BYTES = KEY_BYTES + TAG_BYTES;
const ENTRY_BYTES = HINT_BYTES + KEM_CIPHERTEXT_BYTES + X25519_BYTES + WRAPPED_KEY_BYTES;
const PREAMBLE_BYTES = CONTAINER_MAGIC.length + 1 + FINGERPRINT_BYTES;
const META_LENGTH_BYTES = 2;
const MAX_SEALED_META_BYTES = 4096;

export const maxHeaderSize = (recipientCount) =>
    PREAMBLE_BYTES +
    1 +
    ENTRY_BYTES * recipientCount +
    NONCE_BYTES +
    META_LENGTH_BYTES +
    MAX_SEALED_META_BYTES +
    HASH_BYTES;

/** The magic, the version and the sender: the start of a header, and of each wrap's transcript. */
export const preamble = (senderFingerprint) =>
    concatBytes(CONTAINER_MAGIC, Uint8Array.of(VERSION), hexToBytes(senderFingerprint));

function headerMac(fileKey, fields) {
    const key = deriveSubkey(fileKey, NO_BYTES, 'DFX1 header');
    const mac = authenticate(key, fields);
    clean(key);
    return mac;
}

/** A whole header as `{ bytes, mac }`. */
export function encodeHeader({ senderFingerprint, entries, baseNonce, sealedMeta }, fileKey) {
    const fields = concatBytes(
        preamble(senderFingerprint),
        Uint8Array.of(entries.length),
        ...entries.map(({ hint, kemCiphertext, ephemeralPublic, wrappedKey }) =>
            concatBytes(hint, kemCiphertext, ephemeralPublic, wrappedKey),
        ),
        baseNonce,
        toBigEndian(sealedMeta.length, META_LENGTH_BYTES),
        sealedMeta,
    );
    const mac = headerMac(fileKey, fields);
    return { bytes: concatBytes(fields, mac), mac };
}

/** The header at the start of `bytes`. Nothing in it is trusted before `verifyHeader`. */
export function decodeHeader(bytes) {
    if (!startsWith(bytes, CONTAINER_MAGIC)) throw new CodedError('not_encrypted');

    let offset = CONTAINER_MAGIC.length;
    function take(length) {
        if (offset + length > bytes.length) throw new CodedError('damaged');
        offset += length;
        return bytes.subarray(offset - length, offset);
    }

    const [version] = take(1);
    if (version !== VERSION) throw new CodedError(version > VERSION ? 'newer_version' : 'damaged');
    const senderFingerprint = bytesToHex(take(FINGERPRINT_BYTES));
    const [count] = take(1);
    if (count < 1 || count > MAX_RECIPIENTS) throw new CodedError('damaged');
    const entries = Array.from({ length: count }, () => ({
        hint: take(HINT_BYTES),
        kemCiphertext: take(KEM_CIPHERTEXT_BYTES),
        ephemeralPublic: take(X25519_BYTES),
        wrappedKey: take(WRAPPED_KEY_BYTES),
    }));
    const baseNonce = take(NONCE_BYTES);
    const metaLength = fromBigEndian(take(META_LENGTH_BYTES));
    if (metaLength < TAG_BYTES || metaLength > MAX_SEALED_META_BYTES) {
        throw new CodedError('damaged');
    }
    const sealedMeta = take(metaLength);
    const fields = bytes.subarray(0, offset);
    const mac = take(HASH_BYTES);
    return { senderFingerprint, entries, baseNonce, sealedMeta, fields, mac, size: offset };
}

export function verifyHeader({ fields, mac }, fileKey) {
    if (!equalBytes(headerMac(fileKey, fields), mac)) throw new CodedError('damaged');
}
