import assert from 'node:assert/strict';
import { test } from 'node:test';

import { x25519 } from '@noble/curves/ed25519.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';
import fc from 'fast-check';

import { canEncryptFor, createCore } from '../../core/index.js';
import { ana, bo, ENGINES, seeded, withDraws } from './support.js';

const succeeds = (action) =>
    Promise.resolve()
        .then(action)
        .then(
            () => true,
            () => false,
        );

for (const engine of ENGINES) {
    test(`on ${engine.name}, both secrets of a new key set are fresh randomness`, async () => {
        const { result, draws } = await withDraws(createCore(engine).generateKeys);
        assert.deepEqual(draws.slice(0, 2), [result.kemSecret, result.x25519Secret]);
        assert.deepEqual([result.kemSecret.length, result.x25519Secret.length], [64, 32]);
    });
}

test('an ML-KEM key is usable exactly when noble takes it', () => {
    const coefficient = fc.oneof(fc.constantFrom(0, 1, 766, 767), fc.nat(767));
    const value = fc.oneof(fc.constantFrom(3328, 3329, 4095), fc.nat(4095));
    const property = fc.asyncProperty(coefficient, value, async (at, number) => {
        const kemPublic = Buffer.from(bo.kemPublic);
        const [offset, shift] = [3 * (at >> 1), 12 * (at % 2)];
        const pair = kemPublic.readUIntLE(offset, 3);
        kemPublic.writeUIntLE((pair & ~(4095 << shift)) | (number << shift), offset, 3);
        assert.equal(
            canEncryptFor({ ...bo, kemPublic }),
            await succeeds(() => ml_kem768.encapsulate(kemPublic)),
        );
    });
    return fc.assert(property, seeded(200));
});

test('an X25519 key is usable exactly when noble takes it, in every encoding', async () => {
    const prime = 2n ** 255n - 19n;
    const orderEight = [
        325606250916557431795983626356110631294008115727848805560023387167927233504n,
        39382357235489614581723060781553021112529911719440698176882885853963445705823n,
    ];
    const values = [
        0n,
        1n,
        2n,
        9n,
        ...orderEight,
        prime - 2n,
        prime - 1n,
        prime,
        prime + 1n,
        prime + 2n,
    ];
    let refused = 0;
    for (const value of values.flatMap((plain) => [plain, plain + 2n ** 255n])) {
        const x25519Public = Buffer.from(value.toString(16).padStart(64, '0'), 'hex').reverse();
        const isUsable = await succeeds(() =>
            x25519.getSharedSecret(ana.x25519Secret, x25519Public),
        );
        assert.equal(canEncryptFor({ ...bo, x25519Public }), isUsable, `${value}`);
        refused += !isUsable;
    }
    assert.equal(refused, 14);
});

test('a public key of another length or type is not usable', () => {
    for (const field of ['kemPublic', 'x25519Public']) {
        const key = bo[field];
        for (const wrong of [key.subarray(0, -1), Uint8Array.of(...key, 0), [...key], undefined]) {
            assert.equal(canEncryptFor({ ...bo, [field]: wrong }), false);
        }
    }
});
