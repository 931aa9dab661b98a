/**
 * An engine supplies the heavy primitives, and knows nothing of the formats.
 *
 * - `aesGcm(key)` gives `{ seal(nonce, plaintext, output), open(nonce, sealed, output) }`, which
 *   take associated data as a fourth argument. Both fill `output`, which has the exact length.
 *   `open` answers whether the tag was right, and writes nothing when it was not.
 * - `sha256(bytes)`, and `scrypt(password, salt, { N, r, p })` with 32 bytes out.
 * - Those may return promises, but `seal`, `open` and `sha256` have read their input by then.
 * - `x25519(secret, publicKey)` and `x25519Public(secret)` answer at once, and keep no secret.
 * - `chunksPerBlock`: how many 64 KiB chunks are worked on and appended at a time. They are read
 *   at once too, unless `chunksPerRead` is fewer.
 * - `nextTask()`: how long work yields on the engine's platform.
 */
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { clean } from '../bytes.js';
import { KEY_BYTES, open, seal } from '../primitives.js';
import { timerTask } from './pacer.js';

// Where noble pauses on a timer, this keeps the timer's delay a small part of the whole.
const SCRYPT_SLICE_MS = 30;

// X25519 public keys come from a table that noble builds on first use, without yielding. On
// Hermes its default window of 6 takes 240 ms; this one takes 70 ms, and 4 ms more for each key.
const BASE_TABLE_WINDOW = 3;
ed25519.Point.BASE.precompute(BASE_TABLE_WINDOW);

/** Plain JavaScript: runs anywhere, and so slowly on a phone that a block is one chunk. */
export const nobleEngine = {
    name: 'noble',
    chunksPerBlock: 1,
    nextTask: timerTask,
    aesGcm: (key) => ({
        seal: (nonce, plaintext, output, associatedData) =>
            output.set(seal(key, nonce, plaintext, associatedData)),
        open(nonce, sealed, output, associatedData) {
            const plaintext = open(key, nonce, sealed, associatedData);
            if (!plaintext) return false;
            output.set(plaintext);
            clean(plaintext);
            return true;
        },
    }),
    sha256,
    scrypt: (password, salt, cost) =>
        scryptAsync(password, salt, { ...cost, dkLen: KEY_BYTES, asyncTick: SCRYPT_SLICE_MS }),
    x25519: x25519.getSharedSecret,
    x25519Public: x25519.getPublicKey,
};
