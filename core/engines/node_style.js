import { clean, concatBytes, copyOf, hexToBytes, viewOf } from '../bytes.js';
import { KEY_BYTES, TAG_BYTES } from '../primitives.js';
import { timerTask } from './pacer.js';

const SCRYPT_MAX_MEMORY = 256 * 1024 * 1024;

// What DER puts before a raw X25519 key (RFC 8410), and the curve's base point (RFC 7748).
const PKCS8_START = hexToBytes('302e020100300506032b656e04220420');
const SPKI_START = hexToBytes('302a300506032b656e032100');
const BASE_POINT = hexToBytes('09'.padEnd(64, '0'));

/** A secret in a plain array, and no longer in the library's. */
function takeSecret(buffer) {
    const secret = copyOf(buffer);
    clean(buffer);
    return secret;
}

/** A cipher that has `dispose` frees its key schedule then, and not when it is collected. */
function aesGcm(nodeCrypto, key) {
    const algorithm = 'aes-256-gcm';
    const options = { authTagLength: TAG_BYTES };
    return {
        seal(nonce, plaintext, output, associatedData) {
            const cipher = nodeCrypto.createCipheriv(algorithm, key, nonce, options);
            if (associatedData) cipher.setAAD(associatedData);
            output.set(cipher.update(plaintext));
            cipher.final();
            output.set(cipher.getAuthTag(), plaintext.length);
            cipher.dispose?.();
        },
        open(nonce, sealed, output, associatedData) {
            // quick-crypto would accept a shorter tag.
            if (sealed.length < TAG_BYTES) return false;
            const decipher = nodeCrypto.createDecipheriv(algorithm, key, nonce, options);
            if (associatedData) decipher.setAAD(associatedData);
            decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
            const plaintext = decipher.update(viewOf(sealed, 0, sealed.length - TAG_BYTES));
            try {
                decipher.final();
                output.set(plaintext);
                return true;
            } catch {
                return false;
            } finally {
                // quick-crypto's Buffer has a `fill` of its own, which is a loop in JavaScript.
                Uint8Array.prototype.fill.call(plaintext, 0);
                decipher.dispose?.();
            }
        },
    };
}

function x25519(nodeCrypto, secret, point) {
    const pkcs8 = concatBytes(PKCS8_START, secret);
    try {
        const spki = concatBytes(SPKI_START, point);
        const privateKey = nodeCrypto.createPrivateKey({
            key: pkcs8,
            format: 'der',
            type: 'pkcs8',
        });
        const publicKey = nodeCrypto.createPublicKey({ key: spki, format: 'der', type: 'spki' });
        return takeSecret(nodeCrypto.diffieHellman({ privateKey, publicKey }));
    } finally {
        clean(pkcs8);
    }
}

/** An engine on node:crypto, or on react-native-quick-crypto, which has the same calls. */
export function nodeStyleEngine(nodeCrypto) {
    return {
        name: 'node',
        chunksPerBlock: 16,
        // On a phone each read is new memory. Allocators reuse this much, where they would ask the
        // system for a whole block, and it stays in the processor's cache until it has been used.
        chunksPerRead: 4,
        nextTask: timerTask,
        aesGcm: (key) => aesGcm(nodeCrypto, key),
        sha256: (bytes) => nodeCrypto.createHash('sha256').update(bytes).digest(),
        scrypt: (password, salt, cost) =>
            new Promise((resolve, reject) => {
                const settings = { ...cost, maxmem: SCRYPT_MAX_MEMORY };
                nodeCrypto.scrypt(password, salt, KEY_BYTES, settings, (error, key) =>
                    error ? reject(error) : resolve(takeSecret(key)),
                );
            }),
        x25519: (secret, publicKey) => x25519(nodeCrypto, secret, publicKey),
        x25519Public: (secret) => x25519(nodeCrypto, secret, BASE_POINT),
    };
}
