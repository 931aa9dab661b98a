/** Someone who can read and write storage but has no password, and plain decay. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CodedError } from '../../core/index.js';
import * as vaults from './vaults.js';
import * as world from './world.js';

const { NEW_PASSWORD, census, edited, flipped, isUnlocked, named, repairOf, seeded } = vaults;
const { PASSWORD, refuses, start, twice, unlocked } = world;

const EVERYONE = ['Anastasia', 'Workplace', 'Bohdan', 'Chiemi'];

async function household() {
    const app = await seeded({ identities: EVERYONE.slice(0, 2), contacts: EVERYONE.slice(2) });
    await app.contacts.setVerified(named(app, 'Bohdan').id, true);
    await app.vault.prefer({ recentRecipients: [named(app, 'Bohdan').fingerprint] });
    return app;
}

const storedOn = (disk) => JSON.parse(disk.document);
const after = (app, edit) => unlocked(edited(app.disk, edit));
const without = (name) => ({ sound: EVERYONE.filter((one) => one !== name), damaged: [name] });

test('storage shows what the lock screen needs, and nothing about anyone', async () => {
    const app = await household();
    const { config, index, identities, contacts } = storedOn(app.disk);
    assert.deepEqual(Object.keys(config).sort(), [
        'biometricEnabled',
        'failedAttempts',
        'kdfParams',
        'language',
        'lockedUntil',
        'passwordSalt',
    ]);
    const visible = Buffer.concat([
        Buffer.from(app.disk.document),
        ...[...index, ...identities, ...contacts].map((text) => Buffer.from(text, 'base64url')),
    ]);
    const hidden = [
        PASSWORD,
        app.session.key(),
        ...(await vaults.secretsOf(app)).map((hex) => Buffer.from(hex, 'hex')),
        ...EVERYONE.map((name) => named(app, name)).flatMap((one) => [
            one.name,
            one.id,
            Buffer.from(one.fingerprint, 'hex'),
            one.kemPublic,
            one.x25519Public,
        ]),
    ];
    for (const start of hidden.map((value) => Buffer.from(value).subarray(0, 9))) {
        for (const form of [start, start.toString('hex'), start.toString('base64url')]) {
            assert.ok(!visible.includes(form));
        }
    }
});

test('a record from another vault, or from the other list, stands in for nobody', async () => {
    const [app, other] = [await household(), await household()];
    const foreign = await after(app, (stored) => {
        stored.contacts[0] = storedOn(other.disk).contacts[0];
    });
    assert.deepEqual(census(foreign), without('Bohdan'));
    const crossed = await after(app, (stored) => {
        stored.contacts[0] = stored.identities[0];
        stored.index = [];
    });
    assert.deepEqual(census(crossed), { ...without('Bohdan'), damaged: [''] });
});

test('an older sealing of a record is not taken for the current one', async () => {
    const app = await household();
    const [verified] = storedOn(app.disk).contacts;
    await app.contacts.setVerified(named(app, 'Bohdan').id, false);
    const replayed = await after(app, (stored) => (stored.contacts[0] = verified));
    assert.deepEqual(census(replayed), without('Bohdan'));
    await replayed.vault.prefer({ sendAs: 'mail' });
    assert.deepEqual(census(await unlocked(replayed.disk)), without('Bohdan'));

    await app.contacts.remove(named(app, 'Bohdan').id);
    const revived = await after(app, (stored) => stored.contacts.push(verified));
    await revived.vault.prefer({ sendAs: 'mail' });
    assert.deepEqual(census(await unlocked(revived.disk)), { ...without('Bohdan'), damaged: [''] });
});

test('a dropped record is missed, and order and copies change nobody', async () => {
    const app = await household();
    const dropped = await after(app, (stored) => stored.contacts.shift());
    await dropped.vault.prefer({ sendAs: 'mail' });
    assert.deepEqual(census(await unlocked(dropped.disk)), without('Bohdan'));

    const shuffled = await after(app, (stored) => {
        stored.identities.reverse();
        stored.contacts = [flipped(stored.contacts[0]), ...stored.contacts, stored.contacts[1]];
    });
    assert.deepEqual(census(shuffled), { sound: EVERYONE, damaged: ['', ''] });
});

test('auto-lock, biometrics and the cost of a guess cannot be edited', async () => {
    const app = await household();
    await app.vault.configure({ autoLockSeconds: 0 });
    await app.biometrics.enable();
    vaults.refuseAll(app, 'keystore.delete');
    await app.biometrics.disable();
    const tamper = ({ config }) =>
        Object.assign(config, {
            autoLockSeconds: 900,
            biometricEnabled: true,
            kdfParams: { N: 2, r: 1, p: 1 },
        });

    const typed = await after(app, tamper);
    const { autoLockSeconds, biometricEnabled } = typed.vault.document().config;
    assert.deepEqual([autoLockSeconds, biometricEnabled], [0, false]);
    assert.equal(storedOn(typed.disk).config.biometricEnabled, false);

    const scanned = await start(edited(app.disk, tamper));
    assert.notEqual(scanned.disk.keystore, null);
    await refuses(scanned.biometrics.unlock, 'biometric_invalidated');
    assert.deepEqual([isUnlocked(scanned), scanned.disk.keystore], [false, null]);
});

test('one damaged copy of the index costs no person and no setting', async () => {
    const app = await household();
    await app.vault.configure({ autoLockSeconds: 300 });
    for (const copy of [0, 1]) {
        const opened = await after(app, ({ index }) => (index[copy] = flipped(index[copy])));
        const { preferences, unreadRepair, ...rest } = opened.vault.document();
        assert.deepEqual({ ...app.vault.document(), ...rest }, app.vault.document());
        assert.deepEqual([preferences.recentRecipients.length, unreadRepair], [copy, 'copy']);
    }
});

test('with no index, the keys still work, nobody is verified, and the user is told once', async () => {
    const app = await household();
    await app.biometrics.enable();
    const [replay] = storedOn(app.disk).contacts;
    await app.contacts.rename(named(app, 'Bohdan').id, 'Bo');
    const opened = await after(app, (stored) => {
        delete stored.index;
        stored.contacts.unshift(replay);
    });
    assert.equal(repairOf(opened), 'index');
    await opened.vault.dismissRepair();
    const again = await unlocked(opened.disk);
    assert.deepEqual([repairOf(again), census(again)], [null, { sound: EVERYONE, damaged: [''] }]);
    assert.deepEqual(await vaults.secretsOf(again), await vaults.secretsOf(app));
    const { autoLockSeconds, biometricEnabled } = again.vault.document().config;
    assert.deepEqual(
        [named(again, 'Bohdan').verified, autoLockSeconds, biometricEnabled],
        [false, 0, false],
    );
});

test('an index that is emptied or padded out is lost, and replaced at once', async () => {
    const app = await household();
    for (const change of [() => [], (index) => [...Array(100).fill(''), ...index]]) {
        const opened = await after(app, (stored) => (stored.index = change(stored.index)));
        const { index } = storedOn(opened.disk);
        const again = await unlocked(opened.disk);
        assert.deepEqual([repairOf(opened), index.length], ['index', 2]);
        assert.deepEqual(storedOn(again.disk).index, index);
    }
});

test('an identity that takes over as the default keeps its own keys when another is added', async () => {
    const sound = await household();
    const app = await after(sound, ({ identities }) => (identities[0] = flipped(identities[0])));
    await app.identities.create('Club');
    assert.equal((await vaults.secretsOf(app))[0], (await vaults.secretsOf(sound))[1]);
    await refuses(
        () => app.session.withKeys([named(sound, 'Anastasia')], () => {}),
        'vault_corrupt',
    );
});

test('nothing in version 2 makes a version 1 document that unlocks', async () => {
    const app = await household();
    await app.biometrics.enable();
    const texts = app.disk.document.match(/[\w-]{20,}/g);
    assert.ok(texts.length >= 7);
    for (const vaultCheck of [...texts, '']) {
        const forged = await start(
            edited(app.disk, (stored) => {
                Object.assign(stored, { version: 1, identities: [], contacts: [] });
                stored.config.vaultCheck = vaultCheck;
            }),
        );
        await refuses(() => forged.passwords.unlock(PASSWORD), 'wrong_app_password');
        await refuses(forged.biometrics.unlock, 'biometric_invalidated');
    }
    const relabelled = await start(edited(app.disk, (stored) => (stored.version = 1)));
    assert.equal(vaults.stateOf(relabelled), 'vault_corrupt');
});

test('a damaged identity costs only itself, and is kept until the password removes it', async () => {
    const sound = await household();
    await sound.identities.makeDefault(named(sound, 'Workplace').id);
    const backup = await vaults.savedBackup(sound, named(sound, 'Workplace'));
    const container = await world.sealed(sound, { 'a.txt': 'for the first identity' });
    const { config, identities } = storedOn(sound.disk);
    const text = flipped(identities[1]);
    const app = await after(sound, (stored) => (stored.identities[1] = text));
    const short = named(sound, 'Workplace').fingerprint.replace(/(.{4})(.{4}).*/, '$1 $2');
    assert.equal(app.vault.document().damaged[0].label, `Workplace (${short})`);
    assert.equal(named(app, 'Anastasia').isDefault, true);

    await app.decrypting.open([container]);
    assert.deepEqual(world.namesOf(world.openedOf(app).items), ['a.txt']);
    await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    await app.contacts.removeDamaged();
    assert.deepEqual(census(app), without('Workplace'));
    assert.equal(storedOn(app.disk).identities.length, 2);
    assert.deepEqual(storedOn(app.disk).formerSalts, [config.passwordSalt]);

    const [damaged] = app.vault.document().damaged;
    await refuses(() => app.identities.removeDamaged(damaged, PASSWORD), 'wrong_app_password');
    await app.identities.removeDamaged(damaged, NEW_PASSWORD);
    assert.deepEqual(storedOn(app.disk).formerSalts, []);
    await vaults.restore(app, backup);
    assert.deepEqual(census(app), { sound: EVERYONE, damaged: [] });
    assert.deepEqual(await vaults.secretsOf(app), await vaults.secretsOf(sound));
});

test('a damaged contact is back, unverified, once its bytes are, and gone once it is removed', async () => {
    const sound = await household();
    const [text] = storedOn(sound.disk).contacts;
    const app = await after(sound, (stored) => (stored.contacts[0] = flipped(text, 2)));
    await app.contacts.rename(named(app, 'Chiemi').id, 'Chie');
    const mended = await after(app, (stored) => (stored.contacts[1] = text));
    assert.deepEqual(named(mended, 'Bohdan'), { ...named(sound, 'Bohdan'), verified: false });
    await app.contacts.removeDamaged();
    assert.deepEqual(census(await unlocked(app.disk)).damaged, []);
    assert.equal(storedOn(app.disk).contacts.length, 1);
});

test('fuzz: a mangled vault is refused by code, or shows only true records', async (t) => {
    const app = await household();
    const truth = EVERYONE.map((name) => named(app, name));
    const text = app.disk.document;
    const paths = (value) =>
        value && typeof value === 'object'
            ? Object.keys(value).flatMap((key) => [
                  [key],
                  ...paths(value[key]).map((rest) => [key, ...rest]),
              ])
            : [];
    const replaced = fc
        .tuple(
            fc.constantFrom(...paths(JSON.parse(text))),
            fc.option(fc.jsonValue(), { nil: undefined }),
        )
        .map(
            ([path, value]) =>
                edited(app.disk, (stored) => {
                    path.slice(0, -1).reduce((part, key) => part[key], stored)[path.at(-1)] = value;
                }).document,
        );
    const spliced = fc
        .tuple(fc.nat(text.length), fc.nat(3), fc.string({ maxLength: 3 }))
        .map(([at, cut, insert]) => text.slice(0, at) + insert + text.slice(at + cut));
    const numRuns = process.env.THOROUGH ? 20_000 : 400;

    await fc.assert(
        fc.asyncProperty(fc.oneof(replaced, spliced), async (document) => {
            const opened = await unlocked({ ...app.disk, document }).catch((error) => {
                assert.ok(error instanceof CodedError, error.stack);
            });
            if (!opened) return;
            const { sound, damaged } = census(opened);
            assert.ok(sound.length + damaged.length >= EVERYONE.length, 'nobody goes unmissed');
            const flags = { isDefault: null, verified: null };
            for (const name of sound) {
                const original = truth[EVERYONE.indexOf(name)];
                assert.deepEqual({ ...named(opened, name), ...flags }, { ...original, ...flags });
            }
            await vaults.secretsOf(opened);
        }),
        { seed: 1, numRuns },
    );
    t.diagnostic(`${numRuns} documents`);
});
