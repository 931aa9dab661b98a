// The sizes of a container's fields, and of the whole.
import { KEY_BYTES, HASH_BYTES, NONCE_BYTES, TAG_BYTES } from '../primitives.js';
import { toUtf8 } from '../bytes.js';
import { FINGERPRINT_BYTES, X25519_BYTES } from '../keys/public_keys.js';
import { encodeMeta } from './meta.js';

export const CONTAINER_MAGIC = toUtf8('DFX1');
/** The version that is written. Every earlier one is read too. */
export const VERSION = 2;

/** The fields of a recipient's entry in the header, in their order. */
export const ENTRY_FIELDS = {
    hint: 8,
    kemCiphertext: 1088,
    ephemeralPublic: X25519_BYTES,
    wrappedKey: KEY_BYTES + TAG_BYTES,
};
const ENTRY_BYTES = Object.values(ENTRY_FIELDS).reduce((sum, length) => sum + length);

/** A frame says what follows it: a type, then a length. */
export const FRAME_TYPE = { trailer: 0, item: 1 };
export const FRAME_LENGTH_BYTES = 3;
export const SEALED_FRAME_BYTES = 1 + FRAME_LENGTH_BYTES + TAG_BYTES;

export const MAX_SEALED_META_BYTES = 4096;
export const CHUNK_BYTES = 64 * 1024;
export const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;
export const MAX_PADDING_BYTES = 2 ** 20;

const MIN_PADDING_STEP = 256;
// Of a file's length, padding leaves this many bits after the first.
const LENGTH_BITS = 5;

export const chunkCount = (size) => Math.max(1, Math.ceil(size / CHUNK_BYTES));

/** The length of the body that holds `size` bytes of plaintext. */
export const bodyLength = (size) => size + TAG_BYTES * chunkCount(size);

export const sealedProofsLength = (recipientCount) => HASH_BYTES * recipientCount + TAG_BYTES;

const headerLength = (recipientCount) =>
    CONTAINER_MAGIC.length +
    1 +
    FINGERPRINT_BYTES +
    1 +
    ENTRY_BYTES * recipientCount +
    NONCE_BYTES +
    HASH_BYTES;

/** The zeros that a container of `length` bytes gets. */
export function paddingFor(length) {
    const wanted = 2 ** (Math.floor(Math.log2(length)) - LENGTH_BITS);
    const step = Math.min(Math.max(wanted, MIN_PADDING_STEP), MAX_PADDING_BYTES);
    return Math.ceil(length / step) * step - length;
}

/** The bytes that one item, `{ size, meta }`, adds before padding, its `part` and `piece` too. */
export const itemLength = ({ size, meta }) =>
    SEALED_FRAME_BYTES + encodeMeta({ ...meta, size }).length + TAG_BYTES + bodyLength(size);

/** The exact length of the container whose items' `itemLength`s add up to `itemsLength`. */
export function containerLength(itemsLength, recipientCount) {
    const length =
        headerLength(recipientCount) +
        itemsLength +
        SEALED_FRAME_BYTES +
        sealedProofsLength(recipientCount);
    return length + paddingFor(length);
}
