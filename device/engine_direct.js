// For each chunk, quick-crypto's `createCipheriv` and `createHash` build a stream and a native
// object, and copy the chunk into new memory, which on Hermes costs more than the cipher does. Its
// key objects make copies of a secret that nobody can wipe. These stand-ins call the native objects
// behind them. Those are not public, so package.json pins the version, and engine.js goes back to
// the public calls if these fail the engine check.
import { X25519_BYTES } from '../core/index.js';

/**
 * Native code takes whole buffers only. The returned `lend(bytes, work)` copies `bytes` into a
 * buffer, calls `work` with it, wipes it, and keeps it until a call has another length. Nitro
 * makes the buffer, because it never frees its record of a buffer that JavaScript made.
 */
function createLender(nitro) {
    let copy;
    return (bytes, work) => {
        const { length } = bytes;
        if (copy?.length !== length) copy = new Uint8Array(nitro.createNativeArrayBuffer(length));
        copy.set(bytes);
        try {
            return work(copy.buffer);
        } finally {
            copy.fill(0);
        }
    };
}

function assertTaken(taken) {
    if (!taken) throw new Error('The cipher refused a setting');
}

// The last 32 bytes of an X25519 key's DER encoding are the raw key.
const rawKey = ({ key }) => key.subarray(-X25519_BYTES);

/** As much of Node's ciphers, hashes and X25519 as the core calls. */
export function directCalls(nitro) {
    const factory = nitro.createHybridObject('CipherFactory');
    const hash = nitro.createHybridObject('Hash');
    const curve = nitro.createHybridObject('EdKeyPair');
    curve.setCurve('x25519');
    // One lender for each kind of argument, whose length then stays the same from chunk to chunk.
    const [lendKey, lendNonce, lendTag, lendData, lendHashed] = Array.from({ length: 5 }, () =>
        createLender(nitro),
    );

    const cipherCreator = (isCipher) => (cipherType, key, nonce, options) => {
        const authTagLen = options.authTagLength;
        const cipher = lendKey(key, (cipherKey) =>
            lendNonce(nonce, (iv) =>
                factory.createCipher({ isCipher, cipherType, cipherKey, iv, authTagLen }),
            ),
        );
        return {
            setAAD: (bytes) => assertTaken(lendData(bytes, (data) => cipher.setAAD(data))),
            setAuthTag: (bytes) => assertTaken(lendTag(bytes, (tag) => cipher.setAuthTag(tag))),
            update: (bytes) => new Uint8Array(lendData(bytes, (data) => cipher.update(data))),
            final: () => cipher.final(),
            getAuthTag: () => new Uint8Array(cipher.getAuthTag()),
            dispose: () => cipher.dispose(),
        };
    };

    // All hashes share one native object, so each is worked out in one go.
    function digest(algorithm, bytes) {
        hash.createHash(algorithm);
        lendHashed(bytes, (data) => hash.update(data));
        return new Uint8Array(hash.digest());
    }

    return {
        createCipheriv: cipherCreator(true),
        createDecipheriv: cipherCreator(false),
        createHash: (algorithm) => ({
            update: (bytes) => ({ digest: () => digest(algorithm, bytes) }),
        }),
        createPrivateKey: rawKey,
        createPublicKey: rawKey,
        diffieHellman: ({ privateKey, publicKey }) =>
            lendKey(privateKey, (secret) =>
                lendData(publicKey, (point) => new Uint8Array(curve.diffieHellman(secret, point))),
            ),
    };
}
