// Looks through every array that an operation made, for secrets that it should have zeroed.
import assert from 'node:assert/strict';
import nodeCrypto from 'node:crypto';
import { describe, test } from 'node:test';

import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';
import { Encoder } from 'cbor-x/index-no-eval';

import { encodeCbor } from '../../core/cbor.js';
import { createCore, nodeStyleEngine, wipeKeys } from '../../core/index.js';
import { PASSWORD, referenceBackup, referenceKeys, referenceV2 } from './reference.js';
import {
    bo,
    chie,
    decryptBytes,
    encryptBytes,
    ENGINES,
    keysOf,
    metaBytes,
    outcomeOf,
    quickEngine,
    sampleBytes,
    withDraws,
} from './support.js';

const BYTES = sampleBytes(10);

/** Resolves to every Uint8Array that was constructed or sliced while `work` ran. */
async function arraysMadeBy(work) {
    const arrays = [];
    const original = Uint8Array;
    const watched = new Proxy(original, {
        construct: (target, args) => (arrays[arrays.length] = new target(...args)),
    });
    globalThis.Uint8Array = original.prototype.constructor = watched;
    try {
        await work();
    } finally {
        globalThis.Uint8Array = original.prototype.constructor = original;
    }
    assert.ok(arrays.length > 0);
    return arrays;
}

/** The names of the `secrets` that are still in one of `arrays`. */
function found(secrets, arrays) {
    const memory = [...new Set(arrays.map(({ buffer }) => buffer))].map((buffer) =>
        Buffer.from(buffer),
    );
    return Object.keys(secrets).filter((name) =>
        memory.some((bytes) => bytes.includes(secrets[name])),
    );
}

function secretsOf({ fileKey, ephemeralSecret, headerKey, entries }) {
    const ofEntries = entries.flatMap(({ bytes, ...keys }, at) =>
        Object.entries(keys).map(([name, key]) => [`${name} ${at}`, key]),
    );
    return { fileKey, ephemeralSecret, headerKey, ...Object.fromEntries(ofEntries) };
}

const OWN_SECRETS = {
    kemSecret: bo.kemSecret,
    x25519Secret: bo.x25519Secret,
    expanded: ml_kem768.keygen(bo.kemSecret).secretKey.subarray(0, 64),
};

const fullDisk = { append: () => assert.fail('disk full'), bytes: () => BYTES };

for (const engine of ENGINES) {
    const core = createCore({ ...engine, scrypt: quickEngine.scrypt });

    describe(`on ${engine.name}, no secret is left`, () => {
        for (const [ending, job] of [
            ['that succeeds', {}],
            ['that fails', { sink: fullDisk }],
        ]) {
            const finish = (work) => (job.sink ? assert.rejects(work, /disk full/) : work);

            test(`by encryption ${ending}`, async () => {
                const [sender, recipients] = [keysOf('ana'), [bo, chie]];
                const { result: arrays, draws } = await withDraws(() =>
                    arraysMadeBy(() =>
                        finish(encryptBytes(core, BYTES, { sender, recipients, ...job })),
                    ),
                );
                wipeKeys(sender);
                const secrets = {
                    ...secretsOf(referenceKeys(2, recipients, draws)),
                    own: keysOf('ana').x25519Secret,
                };
                assert.deepEqual(found(secrets, arrays), []);
            });

            test(`by decryption ${ending}`, async () => {
                const keys = referenceKeys(
                    2,
                    [bo],
                    [32, 32, 32, 12].map((length) => nodeCrypto.randomBytes(length)),
                );
                const container = referenceV2([[metaBytes(10), BYTES]], { keys });
                const identities = [keysOf('bo')];
                const arrays = await arraysMadeBy(() =>
                    finish(decryptBytes(core, container, { identities, ...job })),
                );
                identities.forEach(wipeKeys);
                assert.deepEqual(found({ ...secretsOf(keys), ...OWN_SECRETS }, arrays), []);
            });
        }

        test('by a backup, written, restored or refused', async () => {
            let backup;
            const identity = { name: 'Bo', ...keysOf('bo') };
            const outcomes = [];
            const { kemSecret, x25519Secret } = bo;
            const nameless = referenceBackup(encodeCbor({ kemSecret, x25519Secret }));
            const arrays = await arraysMadeBy(async () => {
                backup = await core.exportBackup(identity, PASSWORD);
                wipeKeys(identity);
                wipeKeys(await core.importBackup(backup, PASSWORD));
                outcomes.push(await outcomeOf(() => core.importBackup(nameless, PASSWORD)));
            });
            const key = await core.deriveKey(PASSWORD, backup.subarray(6, 22));
            assert.deepEqual(outcomes, ['invalid_backup']);
            assert.deepEqual(found({ key, ...OWN_SECRETS }, arrays), []);
        });
    });
}

test("no secret is left in the buffer that cbor-x's encoders share", () => {
    const sharedBuffer = () => new Encoder().encode(0);
    const before = sharedBuffer();
    encodeCbor({ secret: bo.kemSecret });
    assert.deepEqual(found(OWN_SECRETS, [before, sharedBuffer()]), []);
});

test('no secret is left in a buffer that cbor-x outgrew while it encoded a backup', async () => {
    const encoder = new Encoder();
    encoder.useBuffer(Buffer.allocUnsafeSlow(8192).fill(0));
    const outgrown = encoder.encode(0);
    const contacts = Array(10).fill({ ...chie, name: 'Chie' });
    await createCore(quickEngine).exportBackup({ ...keysOf('bo'), name: 'Bo', contacts }, PASSWORD);
    const current = encoder.encode(0);
    assert.notEqual(current.buffer, outgrown.buffer);
    assert.deepEqual(found(OWN_SECRETS, [outgrown, current]), []);
});

test('no secret is left in what node:crypto was given or gave back', async () => {
    const arrays = [];
    const kept = (bytes) => (arrays[arrays.length] = bytes);
    const engine = nodeStyleEngine({
        ...nodeCrypto,
        createDecipheriv(...args) {
            const decipher = nodeCrypto.createDecipheriv(...args);
            const update = decipher.update.bind(decipher);
            return Object.assign(decipher, { update: (bytes) => kept(update(bytes)) });
        },
        diffieHellman: (keys) => kept(nodeCrypto.diffieHellman(keys)),
        scrypt: (password, salt, length, cost, done) =>
            done(null, kept(nodeCrypto.scryptSync(kept(password), salt, length, { N: 2 }))),
    });
    const [cipher, nonce, sealed] = [
        engine.aesGcm(sampleBytes(32)),
        sampleBytes(12),
        new Uint8Array(80),
    ];
    cipher.seal(nonce, bo.kemSecret, sealed);
    for (const bytes of [sealed, sealed.with(-1, sealed.at(-1) ^ 1)])
        cipher.open(nonce, bytes, new Uint8Array(64));
    const secrets = {
        opened: bo.kemSecret,
        shared: engine.x25519(bo.x25519Secret, chie.x25519Public),
        key: await createCore(engine).deriveKey(PASSWORD, BYTES),
        password: PASSWORD,
    };
    assert.equal(arrays.length, 5);
    assert.deepEqual(found(secrets, arrays), []);
});
