import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';
import fc from 'fast-check';

import { wipeKeys } from '../../core/index.js';
import { expandedKemKey, kemSharedSecret } from '../../core/keys/key_set.js';
import { preparedRecipient } from '../../core/keys/public_keys.js';
import {
    ana,
    assertCode,
    bo,
    chie,
    decryptBytes,
    encryptBytes,
    keysOf,
    quickCore as core,
    sampleBytes,
    seeded,
} from './support.js';

const BYTES = sampleBytes(10);
const CIPHERTEXT_BYTES = ml_kem768.lengths.cipherText;

const bytesOf = (length) => fc.uint8Array({ minLength: length, maxLength: length });
const isZero = (bytes) => bytes.every((byte) => byte === 0);
const seeds = bytesOf(64).filter((seed) => !isZero(seed));
const readJson = (path) => JSON.parse(readFileSync(new URL(`../../${path}`, import.meta.url)));

describe("noble's prepared ML-KEM keys, which it calls experimental,", () => {
    test('are those of one exact version', () => {
        const { version } = readJson('node_modules/@noble/post-quantum/package.json');
        assert.equal(readJson('package.json').dependencies['@noble/post-quantum'], version);
    });

    test("give the plain calls' bytes for the same randomness", () => {
        const agrees = fc.property(seeds, bytesOf(32), bytesOf(32), (kemSecret, ...draws) => {
            const keys = { ...bo, kemSecret, kemPublic: ml_kem768.keygen(kemSecret).publicKey };
            for (const randomness of draws) {
                const plain = ml_kem768.encapsulate(keys.kemPublic, randomness);
                assert.deepEqual(preparedRecipient(keys).kem.encapsulate(randomness), plain);
                assert.deepEqual(kemSharedSecret(keys, plain.cipherText), plain.sharedSecret);
            }
        });
        fc.assert(agrees, seeded(20));
    });

    test("give the plain call's answer to a changed ciphertext", () => {
        const { secretKey } = ml_kem768.keygen(bo.kemSecret);
        const agrees = fc.property(bytesOf(32), fc.nat(8 * CIPHERTEXT_BYTES - 1), (draw, bit) => {
            const { cipherText } = ml_kem768.encapsulate(bo.kemPublic, draw);
            const genuine = kemSharedSecret(bo, cipherText);
            cipherText[bit >> 3] ^= 1 << (bit & 7);
            const answer = kemSharedSecret(bo, cipherText);
            assert.deepEqual(answer, ml_kem768.decapsulate(cipherText, secretKey));
            assert.notDeepEqual(answer, genuine);
        });
        fc.assert(agrees, seeded(50));
    });
});

describe('a recipient', () => {
    test('is prepared once for each object, which is left as it was', () => {
        const recipient = Object.freeze(keysOf('bo'));
        assert.equal(preparedRecipient(recipient), preparedRecipient(recipient));
        assert.notEqual(preparedRecipient({ ...recipient }), preparedRecipient(recipient));
        assert.deepEqual(recipient, keysOf('bo'));
    });

    test('gets a new encapsulation for each container', () => {
        const next = () => preparedRecipient(bo).kem.encapsulate().sharedSecret;
        assert.notDeepEqual(next(), next());
    });

    for (const field of ['kemPublic', 'x25519Public']) {
        test(`is refused once its ${field} has changed under its fingerprint`, async () => {
            const recipients = [keysOf('bo')];
            await encryptBytes(core, BYTES, { recipients });
            recipients[0][field].set(chie[field]);
            await assertCode(() => encryptBytes(core, BYTES, { recipients }), 'invalid_card');
        });
    }

    test("that is given another person's keys is encrypted for as that person", async () => {
        const recipients = [keysOf('bo')];
        await encryptBytes(core, BYTES, { recipients });
        Object.assign(recipients[0], chie);
        const container = await encryptBytes(core, BYTES, { recipients });
        await assertCode(() => decryptBytes(core, container), 'not_for_you');
        await assertCode(() => decryptBytes(core, container, { identities: [chie] }), 'accepted');
    });
});

describe('a decapsulated secret', () => {
    const { cipherText, sharedSecret } = ml_kem768.encapsulate(bo.kemPublic);

    test('is worked out once, for its own key set alone, and is wiped with it', () => {
        const keys = keysOf('bo');
        const kept = kemSharedSecret(keys, cipherText);
        assert.equal(kemSharedSecret(keys, cipherText.slice()), kept);
        assert.notDeepEqual(kemSharedSecret(ana, cipherText), kept);
        wipeKeys(keys);
        assert.ok(isZero(kept));
        return assertCode(() => kemSharedSecret(keys, cipherText), 'cancelled');
    });

    test('is wiped once a thousand others have followed, and every answer stays right', () => {
        const keys = keysOf('bo');
        const first = kemSharedSecret(keys, cipherText);
        for (let count = 0; count < 1100; count += 1) {
            const other = preparedRecipient(bo).kem.encapsulate();
            assert.deepEqual(kemSharedSecret(keys, other.cipherText), other.sharedSecret);
            if (count === 1000) assert.deepEqual(first, sharedSecret);
        }
        assert.ok(isZero(first));
        assert.deepEqual(expandedKemKey(keys), expandedKemKey(bo));
        assert.deepEqual(kemSharedSecret(keys, cipherText), sharedSecret);
    });

    test('lets a listed container open, but not one whose header has changed since', async () => {
        const container = await encryptBytes(core, BYTES);
        const identities = [keysOf('bo')];
        const onListed = () => assert.fail('listed');
        await assert.rejects(decryptBytes(core, container, { identities, onListed }), /listed/);
        const places = { sender: 10, kemCiphertext: 500, wrappedKey: 1170, baseNonce: 1220 };
        for (const [field, at] of Object.entries(places)) {
            const changed = container.with(at, container[at] ^ 1);
            await assertCode(() => decryptBytes(core, changed, { identities }), 'damaged', field);
        }
        assert.deepEqual((await decryptBytes(core, container, { identities })).plaintext, BYTES);
    });
});
