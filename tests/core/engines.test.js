import assert from 'node:assert/strict';
import nodeCrypto from 'node:crypto';
import { test } from 'node:test';

import { nobleEngine } from '../../core/engines/noble.js';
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

const withCipher = (change) => () => ({
    ...nobleEngine,
    aesGcm: (key) => ({ ...nobleEngine.aesGcm(key), ...change(nobleEngine.aesGcm(key)) }),
});

const spoilingLong = (method) =>
    withCipher((cipher) => ({
        [method](nonce, input, output, associatedData) {
            const result = cipher[method](nonce, input, output, associatedData);
            if (output.length >= 4096) output[4095] ^= 1;
            return result;
        },
    }));

/** Opens what it sealed, so only a known answer can tell. */
const underAnotherNonce = (appliesTo) =>
    withCipher((cipher) => {
        const changed =
            (method) =>
            (nonce, input, ...rest) =>
                cipher[method](
                    appliesTo(input.length) ? nonce.toReversed() : nonce,
                    input,
                    ...rest,
                );
        return { seal: changed('seal'), open: changed('open') };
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
    'corrupts what it seals from 4 KiB on': spoilingLong('seal'),
    'corrupts what it opens from 4 KiB on': spoilingLong('open'),
    'hashes only the first 4 KiB': () => ({
        ...nobleEngine,
        sha256: (bytes) => nobleEngine.sha256(bytes.subarray(0, 4096)),
    }),
    'seals long parts under another nonce': underAnotherNonce((length) => length >= 4096),
    'hashes only whole blocks': () => ({
        ...nobleEngine,
        sha256: (bytes) =>
            nobleEngine.sha256(bytes.length < 64 ? bytes : bytes.subarray(0, bytes.length & ~63)),
    }),
    'gets short hashes wrong': () => ({
        ...nobleEngine,
        sha256: (bytes) => nobleEngine.sha256(bytes.length < 64 ? bytes.subarray(1) : bytes),
    }),
    'reads its input after it has returned': () => ({
        ...nobleEngine,
        sha256: (bytes) => Promise.resolve(bytes).then(nobleEngine.sha256),
    }),
    'ignores associated data': withCipher((cipher) => ({
        seal: (nonce, input, output) => cipher.seal(nonce, input, output),
        open: (nonce, input, output) => cipher.open(nonce, input, output),
    })),
    'seals nothing under another nonce': underAnotherNonce((length) => length <= 16),
    'opens short parts as zeros': withCipher((cipher) => ({
        open: (nonce, input, output, data) =>
            cipher.open(nonce, input, input.length < 4096 ? output.slice() : output, data),
    })),
    'opens a part and then says that it did not': withCipher((cipher) => ({
        open: (...args) => cipher.open(...args) && false,
    })),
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
    assert.ok(await trustedEngine(withCipher(() => ({}))));
    assert.equal((await trustedEngine(deciphering(() => ({})))).name, 'node');
});

for (const [fault, load] of Object.entries(BROKEN)) {
    test(`noble runs in place of an engine that ${fault}`, async () => {
        const engine = await trustedEngine(load);
        assert.deepEqual([engine, createCore(engine).engineName], [undefined, 'noble']);
    });
}

test('an engine keeps its X25519 only if that gives the known answers', async () => {
    const sound = nodeStyleEngine(nodeCrypto);
    assert.equal(await trustedEngine(() => sound), sound);
    const wrong = () => new Uint8Array(32).fill(1);
    const faults = [{ x25519: wrong }, { x25519Public: wrong }, { x25519: undefined }];
    const { x25519, x25519Public } = nobleEngine;
    for (const fault of [
        ...faults,
        { x25519, x25519Public: wrong },
        { x25519: wrong, x25519Public },
    ]) {
        assert.deepEqual(await trustedEngine(() => ({ ...sound, ...fault })), {
            ...sound,
            x25519,
            x25519Public,
        });
    }
});

test('no engine writes anything of a part whose tag is wrong', async () => {
    for (const engine of ENGINES) {
        const cipher = await engine.aesGcm(new Uint8Array(32));
        const output = new Uint8Array(24);
        assert.equal(await cipher.open(new Uint8Array(12), sampleBytes(40), output), false);
        assert.deepEqual(output, new Uint8Array(24));
    }
});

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

test('WebCrypto imports the key once a container, and has a whole block of chunks in flight', async () => {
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
    assert.equal(imports, 1);
    assert.ok(most >= webCryptoEngine(crypto.subtle).chunksPerBlock);
});

test('WebCrypto holds a key that cannot be exported', async () => {
    const keys = [];
    const core = webCoreWith('importKey', (call) => call().then((key) => (keys[0] = key)));
    await encryptBytes(core, sampleBytes(1));
    assert.equal(keys[0].extractable, false);
});

test('a chunk that WebCrypto fails to seal fails the container', async () => {
    const failure = new RangeError('out of memory');
    // Frame, meta, two chunks, frame, trailer.
    for (let target = 0; target < 6; target += 1) {
        let calls = 0;
        const core = webCoreWith('encrypt', (call) =>
            calls++ === target ? Promise.reject(failure) : call(),
        );
        await assert.rejects(encryptBytes(core, sampleBytes(CHUNK + 1)), failure);
    }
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
