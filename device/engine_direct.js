// For each chunk, quick-crypto's `createCipheriv` and `createHash` build a stream and a native
// factory, and copy the chunk into new memory, which on Hermes costs more than the cipher does.
// These stand-ins call the native objects behind them. Those are not public, so package.json pins
// the version, and engine.js goes back to the public calls if these fail the engine check.

// A tag, a nonce, a key, and a chunk without and with its tag.
const COMMON_LENGTHS = [16, 12, 32, 65536, 65552];

/**
 * Native code takes whole buffers only. The function from here calls `work` with one that holds
 * `bytes`, and wipes it after. Nitro keeps a record of every JavaScript buffer that it is ever
 * given, and none of its own, so the common lengths each reuse one of its own.
 */
function createLender(nitro) {
    const idle = new Map();
    for (const length of COMMON_LENGTHS) {
        idle.set(length, new Uint8Array(nitro.createNativeArrayBuffer(length)));
    }
    return (bytes, work) => {
        const { length } = bytes;
        const reused = idle.get(length);
        const copy = reused ?? new Uint8Array(length);
        if (reused) idle.set(length, undefined);
        copy.set(bytes);
        try {
            return work(copy.buffer);
        } finally {
            copy.fill(0);
            if (reused) idle.set(length, reused);
        }
    };
}

function assertTaken(taken) {
    if (!taken) throw new Error('The cipher refused a setting');
}

/** As much of Node's `createCipheriv`, `createDecipheriv` and `createHash` as the core calls. */
export function directCalls(nitro) {
    const factory = nitro.createHybridObject('CipherFactory');
    const hash = nitro.createHybridObject('Hash');
    const lend = createLender(nitro);

    const cipherCreator = (isCipher) => (cipherType, key, nonce, options) => {
        const authTagLen = options.authTagLength;
        const cipher = lend(key, (cipherKey) =>
            lend(nonce, (iv) =>
                factory.createCipher({ isCipher, cipherType, cipherKey, iv, authTagLen }),
            ),
        );
        return {
            setAAD: (bytes) => assertTaken(lend(bytes, (data) => cipher.setAAD(data))),
            setAuthTag: (bytes) => assertTaken(lend(bytes, (tag) => cipher.setAuthTag(tag))),
            update: (bytes) => new Uint8Array(lend(bytes, (data) => cipher.update(data))),
            final: () => cipher.final(),
            getAuthTag: () => new Uint8Array(cipher.getAuthTag()),
        };
    };

    // All hashes share one native object, so each is worked out in one go.
    function digest(algorithm, bytes) {
        hash.createHash(algorithm);
        lend(bytes, (data) => hash.update(data));
        return new Uint8Array(hash.digest());
    }

    return {
        createCipheriv: cipherCreator(true),
        createDecipheriv: cipherCreator(false),
        createHash: (algorithm) => ({
            update: (bytes) => ({ digest: () => digest(algorithm, bytes) }),
        }),
    };
}
