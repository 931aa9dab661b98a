import nodeCrypto from 'node:crypto';

import { x25519 } from '@noble/curves/ed25519.js';

import { trustedEngine } from '../../core/index.js';
import webEngine from '../../device/engine.web';
import { installQuickCrypto, NitroModules, quickCrypto } from './fakes/quick_crypto';

const CHUNK_BYTES = 65536;
const TAG_BYTES = 16;

const someBytes = (length) => new Uint8Array(nodeCrypto.randomBytes(length));

const start = () => trustedEngine(require('../../device/engine').default.load);

beforeEach(() => {
    jest.resetModules();
    installQuickCrypto();
});
afterEach(() => jest.restoreAllMocks());

describe('when importing quick-crypto throws', () => {
    /** As under Metro: the failure is fatal, unless another module is loading at the time. */
    async function startOnMetro() {
        const seen = { imports: 0, fatalErrors: 0 };
        let moduleLoading = true;
        jest.doMock('react-native-quick-crypto', () => {
            seen.imports += 1;
            if (!moduleLoading) seen.fatalErrors += 1;
            throw new Error('The native half did not start');
        });
        const { load } = require('../../device/engine').default;
        moduleLoading = false;
        return { engine: await trustedEngine(load), ...seen };
    }

    test.each([[[]], [['NitroModules']], [['QuickBase64']]])(
        'with only %j linked it is not imported, and the app goes on with noble',
        async (linked) => {
            installQuickCrypto(linked);
            expect(await startOnMetro()).toEqual({ engine: undefined, imports: 0, fatalErrors: 0 });
        },
    );

    test('with everything linked the app still goes on with noble', async () => {
        expect(await startOnMetro()).toEqual({ engine: undefined, imports: 1, fatalErrors: 0 });
    });
});

describe('the native objects behind quick-crypto', () => {
    async function expectAgreementWithOpenSsl(engine, length) {
        const [key, nonce, plaintext] = [32, 12, length].map(someBytes);
        const reference = nodeCrypto.createCipheriv('aes-256-gcm', key, nonce);
        const parts = [reference.update(plaintext), reference.final(), reference.getAuthTag()];
        const expected = Buffer.concat(parts);

        const cipher = await engine.aesGcm(key);
        const [sealed, opened] = [new Uint8Array(length + TAG_BYTES), new Uint8Array(length)];
        await cipher.seal(nonce, plaintext, sealed);
        expect(expected.equals(sealed)).toBe(true);
        expect(await cipher.open(nonce, sealed, opened)).toBe(true);
        expect(Buffer.compare(opened, plaintext)).toBe(0);
        expect(Buffer.from(await engine.sha256(sealed))).toEqual(
            nodeCrypto.createHash('sha256').update(expected).digest(),
        );
    }

    test('do the work in place of the public calls, at every length', async () => {
        const names = ['createCipheriv', 'createDecipheriv', 'createHash', 'createPrivateKey'];
        const publicCalls = names.map((name) => jest.spyOn(quickCrypto, name));
        const engine = await start();
        for (const length of [0, 1, 12, 16, 32, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES]) {
            await expectAgreementWithOpenSsl(engine, length);
        }
        publicCalls.forEach((call) => expect(call).not.toHaveBeenCalled());
    });

    test('reuse their buffers from chunk to chunk, and keep only a few', async () => {
        const created = jest.spyOn(NitroModules, 'createNativeArrayBuffer');
        const engine = await start();
        await expectAgreementWithOpenSsl(engine, CHUNK_BYTES);
        created.mockClear();
        await expectAgreementWithOpenSsl(engine, CHUNK_BYTES);
        expect(created).not.toHaveBeenCalled();

        for (let length = 100; length < 200; length += 1) engine.sha256(someBytes(length));
        created.mockClear();
        engine.sha256(someBytes(100));
        expect(created.mock.calls).toEqual([[100]]);
    });

    test('keep no key and no plaintext in those buffers', async () => {
        const created = jest.spyOn(NitroModules, 'createNativeArrayBuffer');
        const engine = await start();
        await expectAgreementWithOpenSsl(engine, CHUNK_BYTES);
        const secret = someBytes(32);
        expect(() => engine.x25519(secret, new Uint8Array(32))).toThrow();
        const buffers = created.mock.results.map(({ value }) => new Uint8Array(value));
        expect(buffers.map((bytes) => bytes.length)).toEqual(
            expect.arrayContaining([32, CHUNK_BYTES]),
        );
        expect(buffers.filter((bytes) => bytes.some(Boolean))).toEqual([]);
    });

    test("free each chunk's key schedule at once, also after a wrong tag", async () => {
        const created = jest.spyOn(NitroModules, 'createHybridObject');
        const engine = await start();
        const factory = created.mock.results.find(({ value }) => value.createCipher).value;
        const ciphers = jest.spyOn(factory, 'createCipher').mock.results;
        await expectAgreementWithOpenSsl(engine, 100);
        const gcm = engine.aesGcm(someBytes(32));
        expect(gcm.open(someBytes(12), someBytes(TAG_BYTES + 1), new Uint8Array(1))).toBe(false);
        expect(ciphers.map(({ value }) => value.isDisposed())).toEqual([true, true, true]);
    });

    test('do X25519', async () => {
        const created = jest.spyOn(NitroModules, 'createHybridObject');
        const engine = await start();
        const curve = created.mock.results.find(({ value }) => value.setCurve).value;
        const native = jest.spyOn(curve, 'diffieHellman');
        const [secret, point] = [someBytes(32), x25519.getPublicKey(someBytes(32))];
        expect(engine.x25519(secret, point)).toEqual(x25519.getSharedSecret(secret, point));
        expect(native).toHaveBeenCalledTimes(1);
    });

    const { createHybridObject } = NitroModules;
    const CHANGES = {
        'are gone': () => {
            throw new Error('No such HybridObject');
        },
        'give a wrong answer': (name) => ({
            ...createHybridObject(name),
            digest: () => new ArrayBuffer(32),
        }),
    };

    test.each(Object.keys(CHANGES))('give way to the public calls if they %s', async (change) => {
        jest.spyOn(NitroModules, 'createHybridObject').mockImplementation(CHANGES[change]);
        const engine = await start();
        const publicCipher = jest.spyOn(quickCrypto, 'createCipheriv');
        await expectAgreementWithOpenSsl(engine, CHUNK_BYTES);
        expect(publicCipher).toHaveBeenCalledTimes(1);
    });

    test('are those of one exact version', () => {
        const { dependencies } = require('../../package.json');
        expect(dependencies['react-native-quick-crypto']).toMatch(/^[\d.]+$/);
    });
});

describe('in a browser', () => {
    afterEach(() => delete globalThis.scheduler);

    test('scheduler.yield is an ordinary task for as long as any scrypt runs', async () => {
        const builtIn = jest.fn();
        // As in a browser, the method is on the prototype.
        globalThis.scheduler = Object.create({ yield: builtIn });
        // On this clock, noble pauses after every step.
        let now = 0;
        jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
        const engine = webEngine.load();
        const [password, salt] = [someBytes(8), someBytes(16)];

        const longer = engine.scrypt(password, salt, { N: 16, r: 1, p: 1 });
        await expect(engine.scrypt(password, salt, { N: 3, r: 1, p: 1 })).rejects.toThrow();
        expect(globalThis.scheduler.yield).toBe(engine.nextTask);

        expect(Buffer.from(await longer)).toEqual(
            nodeCrypto.scryptSync(password, salt, 32, { N: 16, r: 1, p: 1 }),
        );
        expect(globalThis.scheduler.yield).toBe(builtIn);
        expect(builtIn).not.toHaveBeenCalled();
    });
});
