import {
    bytesToHex,
    clean,
    concatBytes,
    equalBytes,
    fromBigEndian,
    hexToBytes,
    NO_BYTES,
} from '../bytes.js';
import { assertIntact, CodedError } from '../errors.js';
import { FINGERPRINT_BYTES } from '../keys/public_keys.js';
import { MAX_RECIPIENTS } from '../limits.js';
import { authenticate, deriveSubkey, HASH_BYTES, NONCE_BYTES } from '../primitives.js';
import { CONTAINER_MAGIC, ENTRY_FIELDS, VERSION } from './layout.js';

const META_LENGTH_BYTES = 2;

/** Hides a sender's fingerprint from all who lack the file key, or brings it back. */
function toggleMask(bytes, fileKey) {
    const mask = deriveSubkey(fileKey, NO_BYTES, 'DFX1 mask');
    return mask.map((byte, at) => byte ^ bytes[at]);
}

function headerMac(fileKey, fields) {
    const key = deriveSubkey(fileKey, NO_BYTES, 'DFX1 header');
    const mac = authenticate(key, fields);
    clean(key);
    return mac;
}

/** The magic, the version and the sender: the start of a header, and of each wrap's transcript. */
export function encodePreamble(senderFingerprint, fileKey) {
    const maskedSender = toggleMask(hexToBytes(senderFingerprint), fileKey);
    return concatBytes(CONTAINER_MAGIC, Uint8Array.of(VERSION), maskedSender);
}

/** A whole header as `{ bytes, mac }`. */
export function encodeHeader({ preamble, entries, baseNonce }, fileKey) {
    const fields = concatBytes(
        preamble,
        Uint8Array.of(entries.length),
        ...entries.flatMap((entry) => Object.keys(ENTRY_FIELDS).map((field) => entry[field])),
        baseNonce,
    );
    const mac = headerMac(fileKey, fields);
    return { bytes: concatBytes(fields, mac), mac };
}

/** The header of either version. Nothing in it is trusted before `verifyHeader`. */
export async function readHeader(cursor) {
    const taken = [];
    async function take(length) {
        taken.push(await cursor.take(length));
        return taken[taken.length - 1];
    }

    const magic = await take(Math.min(CONTAINER_MAGIC.length, cursor.remaining()));
    if (!equalBytes(magic, CONTAINER_MAGIC)) throw new CodedError('not_encrypted');
    const [version] = await take(1);
    if (version > VERSION) throw new CodedError('newer_version');
    assertIntact(version > 0);
    const sender = await take(FINGERPRINT_BYTES);
    const preamble = concatBytes(...taken);

    const [count] = await take(1);
    assertIntact(count >= 1 && count <= MAX_RECIPIENTS);
    const entries = Array.from({ length: count }, () => ({}));
    for (const entry of entries) {
        for (const [field, length] of Object.entries(ENTRY_FIELDS))
            entry[field] = await take(length);
    }
    const baseNonce = await take(NONCE_BYTES);
    const sealedMeta =
        version === 1 ? await take(fromBigEndian(await take(META_LENGTH_BYTES))) : null;
    const fields = concatBytes(...taken);
    const mac = await cursor.take(HASH_BYTES);
    return { version, preamble, sender, entries, baseNonce, sealedMeta, fields, mac };
}

export const verifyHeader = ({ fields, mac }, fileKey) =>
    assertIntact(equalBytes(headerMac(fileKey, fields), mac));

/** The fingerprint that a header gives as its sender's: a claim, until the proof is checked. */
export const claimedSender = ({ version, sender }, fileKey) =>
    bytesToHex(version === 1 ? sender : toggleMask(sender, fileKey));
