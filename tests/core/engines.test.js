import assert from 'node:assert/strict';
import nodeCrypto from 'node:crypto';
import { test } from 'node:test';

import { nobleEngine } from '../../core/engines/node_style.js';
import { createCore, nodeStyleEngine, trustedEngine, webCryptoEngine } from '../../core/index.js';
import { CHUNK, decryptBytes, encryptBytes, ENGINES, sampleBytes } from './support.js';

const { subtle } = nodeCrypto.webcrypto;

const nodeWith = (changes) => () => nodeStyleEngine({ ...nodeCrypto, ...changes });

const deciphering = (change) =>
    nodeWith({
        createDecipheriv(algorithm, key, nonce) {
            const decipher = nodeCrypto.createDecipheriv(algorithm, key, nonce);
            return Object.assign(decipher, change(decipher));
        },
    });

const BROKEN = {
    'fails to load': () => assert.fail('no native module'),
    'rejects while loading': () => Promise.reject(new Error('no native module')),
    'is missing': () => undefined,
    'has no functions': () => nodeStyleEngine({}),
    'has no subtle, as on an insecure page': () => webCryptoEngine(undefined),
    'ignores the nonce': nodeWith({
        createCipheriv: (name, key) => nodeCrypto.createCipheriv(name, key, new Uint8Array(12)),
    }),
    'accepts any tag': deciphering(() => ({ final() {} })),
    'refuses every tag': deciphering(() => ({ final: () => assert.fail() })),
    'compares only the start of a tag': deciphering((decipher) => {
        const setAuthTag = decipher.setAuthTag.bind(decipher);
        return { setAuthTag: (tag) => setAuthTag(tag.subarray(0, 12)) };
    }),
    'returns zeros as plaintext': deciphering((decipher) => {
        const update = decipher.update.bind(decipher);
        return { update: (bytes) => update(bytes).fill(0) };
    }),
    "hashes a view's whole buffer": () => ({
        ...nobleEngine,
        sha256: (bytes) => nobleEngine.sha256(new Uint8Array(bytes.buffer)),
    }),
    'ignores the scrypt cost': nodeWith({
        scrypt: (password, salt, length, cost, done) =>
            nodeCrypto.scrypt(password, salt, length, done),
    }),
    'fails in scrypt': nodeWith({ scrypt: (...args) => args.at(-1)(new Error('out of memory')) }),
};

test('sound engines are trusted, and the core names the one in use', async () => {
    const names = [];
    for (const engine of ENGINES)
        names.push(createCore(await trustedEngine(() => engine)).engineName);
    assert.deepEqual(names, ['noble', 'node', 'webcrypto']);
    assert.equal((await trustedEngine(nodeWith({ subtle: undefined }))).name, 'node');
    assert.equal((await trustedEngine(deciphering(() => ({})))).name, 'node');
});

for (const [fault, load] of Object.entries(BROKEN)) {
    test(`noble runs in place of an engine that ${fault}`, async () => {
        assert.equal(createCore(await trustedEngine(load)).engineName, 'noble');
    });
}

test('no engine opens a part that is shorter than a tag', async () => {
    for (const engine of ENGINES) {
        const cipher = await engine.aesGcm(new Uint8Array(32));
        const [nonce, nothing, tag] = [new Uint8Array(12), new Uint8Array(0), new Uint8Array(16)];
        await cipher.seal(nonce, nothing, tag);
        assert.equal(await cipher.open(nonce, tag, nothing), true);
        assert.equal(await cipher.open(nonce, tag.subarray(0, 12), nothing), false);
    }
});

/** A core on WebCrypto, with `around(call)` in place of each call of one method. */
function webCoreWith(method, around) {
    const methods = ['importKey', 'encrypt', 'decrypt', 'digest'].map((name) => {
        const call = (...args) => subtle[name](...args);
        return [name, name === method ? (...args) => around(() => call(...args)) : call];
    });
    return createCore(webCryptoEngine(Object.fromEntries(methods)));
}

test('WebCrypto imports the key once a container, and has many chunks in flight', async () => {
    const plaintext = sampleBytes(70 * CHUNK);
    let [imports, inFlight, most] = [0, 0, 0];
    const countImports = (call) => {
        imports += 1;
        return call();
    };
    const countInFlight = (call) => {
        inFlight += 1;
        most = Math.max(most, inFlight);
        return call().finally(() => (inFlight -= 1));
    };
    await encryptBytes(webCoreWith('importKey', countImports), plaintext);
    await encryptBytes(webCoreWith('encrypt', countInFlight), plaintext);
    assert.deepEqual({ imports, most }, { imports: 1, most: 64 });
});

test("WebCrypto's own failure is not reported as damage", async () => {
    const failure = new RangeError('out of memory');
    const core = webCoreWith('decrypt', () => Promise.reject(failure));
    await assert.rejects(decryptBytes(core, await encryptBytes(core, sampleBytes(1))), failure);
});

test("noble's scrypt lets timers run", async () => {
    let ticks = 0;
    const interval = setInterval(() => (ticks += 1), 1);
    await createCore(webCryptoEngine(subtle)).deriveKey('password', new Uint8Array(16));
    clearInterval(interval);
    assert.ok(ticks > 0);
});
