/**
 * An engine supplies the heavy primitives, and knows nothing of the formats. Each function may
 * return a promise.
 *
 * - `aesGcm(key)` gives `{ seal(nonce, plaintext, output), open(nonce, sealed, output) }`. Both
 *   fill `output`, which has the exact length. `open` answers whether the tag was right, and
 *   writes nothing when it was not.
 * - `sha256(bytes)`, and `scrypt(password, salt, { N, r, p })` with 32 bytes out.
 * - `chunksPerBlock`: how many 64 KiB chunks are read, worked on and appended at a time.
 * - `nextTask()`: how long work yields on the engine's platform.
 */
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { createRelease } from '../buffer_release.js';
import { clean, copyOf } from '../bytes.js';
import { KEY_BYTES, open, seal, TAG_BYTES } from '../primitives.js';
import { messageTask, timerTask, withFairYields } from '../tasks.js';

// Where noble pauses on a timer, this keeps the timer's delay a small part of the whole.
const SCRYPT_SLICE_MS = 30;
const SCRYPT_MAX_MEMORY = 256 * 1024 * 1024;

const nobleScrypt = (password, salt, cost) =>
    withFairYields(() =>
        scryptAsync(password, salt, { ...cost, dkLen: KEY_BYTES, asyncTick: SCRYPT_SLICE_MS }),
    );

/** Plain JavaScript: runs anywhere, and so slowly on a phone that a block is one chunk. */
export const nobleEngine = {
    name: 'noble',
    chunksPerBlock: 1,
    nextTask: timerTask,
    aesGcm: (key) => ({
        seal: (nonce, plaintext, output) => output.set(seal(key, nonce, plaintext)),
        open(nonce, sealed, output) {
            const plaintext = open(key, nonce, sealed);
            if (plaintext) output.set(plaintext);
            return plaintext !== null;
        },
    }),
    sha256,
    scrypt: nobleScrypt,
};

const subtleSha256 = (subtle) => async (bytes) =>
    new Uint8Array(await subtle.digest('SHA-256', bytes));

function nodeStyleGcm(nodeCrypto, key) {
    const algorithm = 'aes-256-gcm';
    const options = { authTagLength: TAG_BYTES };
    const release = createRelease();
    return {
        seal(nonce, plaintext, output) {
            const cipher = nodeCrypto.createCipheriv(algorithm, key, nonce, options);
            const ciphertext = cipher.update(plaintext);
            cipher.final();
            output.set(ciphertext);
            output.set(cipher.getAuthTag(), plaintext.length);
            release(ciphertext);
        },
        open(nonce, sealed, output) {
            // quick-crypto would accept a shorter tag.
            if (sealed.length < TAG_BYTES) return false;
            const decipher = nodeCrypto.createDecipheriv(algorithm, key, nonce, options);
            decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
            const plaintext = decipher.update(sealed.subarray(0, -TAG_BYTES));
            try {
                decipher.final();
            } catch {
                return false;
            }
            output.set(plaintext);
            release(plaintext);
            return true;
        },
    };
}

/** An engine on node:crypto, or on react-native-quick-crypto, which has the same calls. */
export function nodeStyleEngine(nodeCrypto) {
    return {
        name: 'node',
        chunksPerBlock: 32,
        nextTask: timerTask,
        aesGcm: (key) => nodeStyleGcm(nodeCrypto, key),
        // Hashing costs more than sealing, and Node's `subtle` does it on other threads.
        sha256: nodeCrypto.subtle
            ? subtleSha256(nodeCrypto.subtle)
            : (bytes) => nodeCrypto.createHash('sha256').update(bytes).digest(),
        scrypt: (password, salt, cost) =>
            new Promise((resolve, reject) => {
                const settings = { ...cost, maxmem: SCRYPT_MAX_MEMORY };
                nodeCrypto.scrypt(password, salt, KEY_BYTES, settings, (error, key) => {
                    if (error) {
                        reject(error);
                    } else {
                        resolve(copyOf(key));
                        clean(key);
                    }
                });
            }),
    };
}

/** An engine on a browser's `crypto.subtle`, which has no scrypt. */
export function webCryptoEngine(subtle) {
    const gcm = (iv) => ({ name: 'AES-GCM', iv });
    return {
        name: 'webcrypto',
        // 4 MiB, which a browser's private storage writes three times faster than 64 KiB.
        chunksPerBlock: 64,
        nextTask: messageTask,
        async aesGcm(keyBytes) {
            const uses = ['encrypt', 'decrypt'];
            const key = await subtle.importKey('raw', keyBytes, 'AES-GCM', false, uses);
            return {
                async seal(nonce, plaintext, output) {
                    output.set(new Uint8Array(await subtle.encrypt(gcm(nonce), key, plaintext)));
                },
                async open(nonce, sealed, output) {
                    try {
                        output.set(new Uint8Array(await subtle.decrypt(gcm(nonce), key, sealed)));
                        return true;
                    } catch (error) {
                        if (error.name === 'OperationError') return false;
                        throw error;
                    }
                },
            };
        },
        sha256: subtleSha256(subtle),
        scrypt: nobleScrypt,
    };
}
