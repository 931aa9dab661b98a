import { clean, NO_BYTES } from '../bytes.js';
import { nobleEngine } from './noble.js';

// Browsers delay timers by 4 ms, and by a second or more in a hidden tab.
const messageTask = () =>
    new Promise((resolve) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => {
            port1.close();
            resolve();
        };
        port2.postMessage(null);
    });

const gcm = (iv, additionalData = NO_BYTES) => ({ name: 'AES-GCM', iv, additionalData });

/** Wipes and frees `result`. Left to the collector, each chunk would take fresh memory, which is slow. */
function moveInto(output, result) {
    const bytes = new Uint8Array(result);
    output.set(bytes);
    clean(bytes);
    result.transfer?.(0);
}

/** An engine on a browser's `crypto.subtle`, which has no scrypt, and no X25519 that answers at once. */
export function webCryptoEngine(subtle) {
    return {
        ...nobleEngine,
        name: 'webcrypto',
        // 1 MiB: a browser reads 2 MiB ahead into a file's stream, so the next block is waiting.
        chunksPerBlock: 16,
        nextTask: messageTask,
        async aesGcm(keyBytes) {
            const uses = ['encrypt', 'decrypt'];
            const key = await subtle.importKey('raw', keyBytes, 'AES-GCM', false, uses);
            return {
                async seal(nonce, plaintext, output, associatedData) {
                    const algorithm = gcm(nonce, associatedData);
                    moveInto(output, await subtle.encrypt(algorithm, key, plaintext));
                },
                async open(nonce, sealed, output, associatedData) {
                    const algorithm = gcm(nonce, associatedData);
                    try {
                        moveInto(output, await subtle.decrypt(algorithm, key, sealed));
                        return true;
                    } catch (error) {
                        if (error.name === 'OperationError') return false;
                        throw error;
                    }
                },
            };
        },
        sha256: async (bytes) => new Uint8Array(await subtle.digest('SHA-256', bytes)),
    };
}
