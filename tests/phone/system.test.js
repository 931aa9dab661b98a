import { version } from '../../package.json';
import { createCore } from '../../core/index.js';
import about from '../../device/about';
import clipboard from '../../device/clipboard';
import engine from '../../device/engine';
import files from '../../device/files';
import keystore from '../../device/keystore';
import lifecycle from '../../device/lifecycle';
import vaultFlag from '../../device/vault_flag';
import screen from '../../device/screen';
import storage from '../../device/storage';
import phone from './fakes';
import { coded, isIos, makeItem, onAndroid, readAll, settle } from './helpers';

const WORDS = { prompt: 'Desbloquear' };

describe('storage', () => {
    test('keeps and removes the document, and the old one outlasts a failed write', async () => {
        expect(await storage.read()).toBeNull();
        await storage.write('first');
        phone.fail('storageWrite');
        await expect(storage.write('second')).rejects.toMatchObject(coded('storage_failed'));
        phone.setCapacity(0);
        await expect(storage.write('second')).rejects.toMatchObject(coded('disk_full'));
        phone.relaunch();
        expect(await storage.read()).toBe('first');
        await storage.remove();
        expect(await storage.read()).toBeNull();
    });

    test('a short document is stored long enough for iOS to replace it in one step', async () => {
        await storage.write('{}');
        expect(phone.storage.get('vault').length).toBeGreaterThan(1024);
    });

    test('a failed read is not an empty one, and on iOS nor is the next', async () => {
        await storage.write('kept');
        phone.fail('storageRead');
        await expect(storage.read()).rejects.toMatchObject(coded('storage_failed'));
        const retry = await storage.read().catch(({ code }) => code);
        expect(retry).toBe(isIos ? 'storage_needs_restart' : 'kept');
        phone.relaunch();
        expect(await storage.read()).toBe('kept');
    });

    onAndroid(() => {
        test('refuses what could not be read back', async () => {
            const text = 'あ'.repeat(700_000);
            await expect(storage.write(text)).rejects.toMatchObject(coded('storage_failed'));
            expect(await storage.read()).toBeNull();
        });
    });
});

describe('vaultFlag', () => {
    test('is set and removed, twice over, outside the cache', async () => {
        await vaultFlag.set();
        await vaultFlag.set();
        expect(await vaultFlag.exists()).toBe(true);
        expect(phone.appFiles()[0].path).toMatch(/^(Documents|files)\//);
        await vaultFlag.remove();
        await vaultFlag.remove();
        expect(await vaultFlag.exists()).toBe(false);
    });

    test('a failure to set it is reported', async () => {
        phone.fail('write');
        await expect(vaultFlag.set()).rejects.toMatchObject(coded('storage_failed'));
        phone.setCapacity(0);
        await expect(vaultFlag.set()).rejects.toMatchObject(coded('disk_full'));
    });
});

describe('keystore', () => {
    beforeEach(async () => {
        await keystore.set('key', WORDS);
        phone.prompts = [];
    });

    test('reads, even two at once, show one prompt in our words', async () => {
        const values = await Promise.all([keystore.get(WORDS), keystore.get(WORDS)]);
        expect(values).toEqual(['key', 'key']);
        expect(phone.prompts).toEqual([{ kind: 'biometric', text: WORDS.prompt }]);
    });

    test.each(['cancel', 'lockout'])('a %s throws and keeps the key', async (answer) => {
        phone.answer('biometric', answer);
        await expect(keystore.get(WORDS)).rejects.toMatchObject(coded('biometric_failed'));
        expect(await keystore.get(WORDS)).toBe('key');
    });

    test.each([
        ['invalidated', () => phone.invalidateKeystore()],
        ['deleted', () => keystore.delete()],
    ])('a key that was %s reads as null', async (_, lose) => {
        await lose();
        expect(await keystore.get(WORDS)).toBeNull();
    });

    test('replacing prompts on Android only, and a failure leaves no stale key', async () => {
        await keystore.set('new', WORDS);
        expect(phone.prompts).toHaveLength(isIos ? 0 : 1);
        phone.fail('keystoreSet');
        await expect(keystore.set('newer', WORDS)).rejects.toMatchObject(coded('biometric_failed'));
        expect(await keystore.get(WORDS)).toBeNull();
    });

    test('is available only with something enrolled', async () => {
        expect(await keystore.isAvailable()).toBe(true);
        phone.setBiometrics(false);
        expect(await keystore.isAvailable()).toBe(false);
    });
});

test('the clipboard copies and pastes, or says that it failed', async () => {
    await clipboard.copy('words');
    expect(await clipboard.paste()).toBe('words');
    ['clip', 'paste'].forEach((call) => phone.fail(call));
    await expect(clipboard.copy('x')).rejects.toMatchObject(coded('clipboard_failed'));
    await expect(clipboard.paste()).rejects.toMatchObject(coded('clipboard_failed'));
});

test("a browser's refusal to copy or paste is a failure", async () => {
    const refuse = () => Promise.reject(new Error('NotAllowedError'));
    const system = { writeText: jest.fn(refuse), readText: refuse };
    globalThis.navigator = { clipboard: system };
    const browserClipboard = require('../../device/clipboard.web').default;
    await expect(browserClipboard.copy('x')).rejects.toMatchObject(coded('clipboard_failed'));
    await expect(browserClipboard.paste()).rejects.toMatchObject(coded('clipboard_failed'));
    expect(system.writeText).toHaveBeenCalledWith('x');
});

test('the lifecycle has three states', () => {
    const seen = [];
    const stop = lifecycle.subscribe((state) => seen.push(state));
    ['inactive', 'background', 'unknown'].forEach(phone.setAppState);
    stop();
    phone.setAppState('background');
    expect(seen).toEqual(['inactive', 'background', 'active']);
    expect(lifecycle.current()).toBe('background');
});

describe('screen', () => {
    test('is protected, also in a new Android activity', async () => {
        await screen.protect();
        phone.recreateActivity();
        await settle();
        expect(phone.screen).toMatchObject({ captureBlocked: !isIos, blurred: isIos });
    });

    test('stays awake on request, vibrates, and never throws', async () => {
        await screen.keepAwake(true);
        ['keepAwake', 'protect'].forEach((call) => phone.fail(call));
        await Promise.all([screen.keepAwake(false), screen.protect(), screen.vibrate()]);
        expect([phone.screen.awake, phone.vibrations]).toEqual([true, 1]);
        await screen.keepAwake(false);
        expect(phone.screen.awake).toBe(false);
    });
});

test('about gives the platform, version and languages', () => {
    phone.setLanguages(['uk-UA', 'en-GB']);
    expect(about).toMatchObject({ platform: phone.platform, version });
    expect(about.languages()).toEqual(['uk-UA', 'en-GB']);
});

test('randomness is installed where there is none, for arrays of any length', () => {
    globalThis.crypto = undefined;
    require('../../device/random');
    const bytes = globalThis.crypto.getRandomValues(new Uint8Array(100_000));
    expect(new Set(bytes.subarray(-10_000)).size).toBe(256);
});

test('a file goes through the core on the engine and back', async () => {
    const core = createCore(await engine.load());
    const keys = core.generateKeys();
    const content = 'abc'.repeat(50_000);

    async function transform(item, area, run) {
        const [source, sink] = [await files.open(item), await files.create(area)];
        await run(source, sink);
        await source.close();
        return sink.finish('output', null);
    }

    const meta = { name: 'a', mime: 'text/plain', kind: 'file' };
    const sealed = await transform(await makeItem('a', content), 'sealed', (source, sink) =>
        core.encrypt({ items: [{ source, meta }], sink, sender: keys, recipients: [keys] }),
    );
    const opened = await transform(sealed, 'plain', (source, sink) =>
        core.decrypt({ source, sinkFor: () => sink, identities: [keys], contacts: [] }),
    );
    expect(await readAll(opened)).toBe(content);
});
