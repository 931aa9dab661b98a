import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fingerprintOf } from '../../core/index.js';
import { readSealed, withBox } from '../../services/vault/sealed_records.js';
import * as vaults from './vaults.js';
import { PASSWORD, refuses, start, twice, unlocked } from './world.js';

const { NEW_PASSWORD, census, edited, flipped, isUnlocked, named, oldDisk } = vaults;

const PEOPLE = { identities: ['Ana', 'Work'], contacts: ['Bo', 'Chie'] };
const EVERYONE = [...PEOPLE.identities, ...PEOPLE.contacts];
const versionOn = (disk) => JSON.parse(disk.document).version;

test('the first unlock keeps every field, and leaves no name readable', async () => {
    const config = { autoLockSeconds: 300, dark: false, language: 'uk' };
    const disk = edited(oldDisk({ ...PEOPLE, config }), (old) => (old.contacts[1].verified = true));
    const old = JSON.parse(disk.document);
    await refuses(async () => (await start(disk)).passwords.unlock('wrong'), 'wrong_app_password');
    assert.deepEqual(JSON.parse(disk.document).identities, old.identities);

    await unlocked(disk);
    assert.equal(versionOn(disk), 2);
    assert.doesNotMatch(disk.document, /"(Ana|Bo|vaultCheck)"/);
    const now = (await unlocked(disk)).vault.document();
    const asBytes = ({ sealedSecret, kemPublic, x25519Public, ...rest }) => ({
        ...rest,
        kemPublic: new Uint8Array(Buffer.from(kemPublic, 'base64url')),
        x25519Public: new Uint8Array(Buffer.from(x25519Public, 'base64url')),
    });
    assert.deepEqual(now.contacts, old.contacts.map(asBytes));
    assert.deepEqual(
        now.identities,
        old.identities.map((one) => ({ ...asBytes(one), backedUp: false })),
    );
    assert.deepEqual({ ...now.config, ...config }, now.config);
});

test('biometrics migrate in one write, and both ways in work afterwards', async () => {
    const app = await start(vaults.oldDiskWithBiometrics(PEOPLE));
    const calls = [];
    app.device.intercept = (name, perform) => calls.push(name) && perform();
    await app.biometrics.unlock();
    const vaultCalls = calls.filter((name) => !name.endsWith('.slots'));
    assert.deepEqual([vaultCalls, versionOn(app.disk)], [['keystore.get', 'storage.write'], 2]);
    const again = await start(app.disk);
    await again.biometrics.unlock();
    assert.deepEqual(
        await vaults.secretsOf(again),
        await vaults.secretsOf(await unlocked(app.disk)),
    );
});

test('a wrong key from the keystore migrates nothing', async () => {
    for (const keystore of ['A'.repeat(43), 'AAAA']) {
        const disk = { ...vaults.oldDiskWithBiometrics(PEOPLE), keystore };
        const app = await start(disk);
        await refuses(app.biometrics.unlock, 'biometric_invalidated');
        assert.deepEqual([isUnlocked(app), versionOn(disk)], [false, 1]);
        assert.deepEqual(census(await unlocked(disk)), { sound: EVERYONE, damaged: [] });
    }
});

test('on storage that cannot be written it opens all the same, and the next write migrates', async () => {
    const app = await start(oldDisk(PEOPLE));
    const before = app.disk.document;
    const mend = vaults.refuseAll(app, 'storage.write');
    await app.passwords.unlock(PASSWORD);
    assert.deepEqual([census(app).sound, app.disk.document], [EVERYONE, before]);
    mend();
    await app.contacts.remove(named(app, 'Chie').id);
    assert.equal(versionOn(app.disk), 2);
    assert.deepEqual(census(await unlocked(app.disk)).sound, ['Ana', 'Work', 'Bo']);
});

const DAMAGE = {
    'a changed secret': [
        'Work',
        ({ identities: [, one] }) => (one.sealedSecret = flipped(one.sealedSecret)),
    ],
    "another's secret": [
        'Ana',
        ({ identities: [one, other] }) => (one.sealedSecret = other.sealedSecret),
    ],
    'a changed public key': [
        'Ana',
        ({ identities: [one] }) => (one.kemPublic = flipped(one.kemPublic, 0)),
    ],
    "another's X25519 key": [
        'Bo',
        ({ contacts: [one, other] }) => (one.x25519Public = other.x25519Public),
    ],
    'keys that nothing can be encrypted for': [
        'Bo',
        ({ contacts: [one] }) => {
            const keys = {
                kemPublic: Buffer.from(one.kemPublic, 'base64url'),
                x25519Public: Buffer.alloc(32),
            };
            Object.assign(one, { x25519Public: 'A'.repeat(43), fingerprint: fingerprintOf(keys) });
        },
    ],
    'a mark that is no flag': ['Bo', ({ contacts: [one] }) => (one.verified = 'no')],
    'a bad date': ['Bo', ({ contacts: [one] }) => (one.addedAt = 'yesterday')],
    'a key that is no text': ['Chie', ({ contacts: [, one] }) => (one.kemPublic = 7)],
};

for (const [title, [name, damage]] of Object.entries(DAMAGE)) {
    test(`${title} costs one record, which is kept as it was`, async () => {
        const disk = edited(oldDisk(PEOPLE), damage);
        const old = JSON.parse(disk.document);
        const app = await unlocked(disk);
        const kind = PEOPLE.identities.includes(name) ? 'identities' : 'contacts';
        const text = JSON.parse(disk.document)[kind].at(-1);
        const kept = await withBox(app.core, app.session.key(), (box) =>
            readSealed(box, text, 'version 1', (bytes) => `${Buffer.from(bytes)}`),
        );
        assert.equal(kept, JSON.stringify(old[kind].find((one) => one.name === name)));

        await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
        const wrapped = await withBox(app.core, app.session.key(), (box) =>
            readSealed(box, JSON.parse(disk.document)[kind].at(-1), 'damaged', (bytes) =>
                Buffer.from(bytes).toString('base64url'),
            ),
        );
        assert.equal(wrapped.slice(0, text.length), text);
        const again = await start(disk);
        await again.passwords.unlock(NEW_PASSWORD);
        const sound = EVERYONE.filter((one) => one !== name);
        assert.deepEqual(census(again), { sound, damaged: [name] });
        assert.equal(again.vault.document().identities[0].isDefault, true);
    });
}

test('a record that is there twice, or is no record, is set aside', async () => {
    const disk = edited(oldDisk(PEOPLE), ({ identities, contacts }) => {
        identities.push(identities[0]);
        contacts.push({ ...contacts[0], name: 'B\u202eo' }, null);
    });
    assert.deepEqual(census(await unlocked(disk)), { sound: EVERYONE, damaged: ['Ana', 'Bo', ''] });
});

test('a bad setting takes its default, and an identity with sound keys is never given up', async () => {
    const config = { dark: 'yes', autoLockSeconds: 86_400, failedAttempts: -1, lockedUntil: 'x' };
    const disk = edited(oldDisk({ config }), ({ identities: [one] }) =>
        Object.assign(one, { id: 7, name: '', createdAt: null, isDefault: 'no' }),
    );
    const { identities, config: now } = (await unlocked(disk)).vault.document();
    assert.deepEqual([now.dark, now.autoLockSeconds], [true, 60]);
    assert.match(identities[0].name, /^[0-9a-f]{4} [0-9a-f]{4}$/);
    assert.equal(identities[0].isDefault, true);
});

test('a full vault is migrated and opened in slices', async (t) => {
    const disk = oldDisk({ identities: 2, contacts: 50 });
    // Each reading of the clock finds a millisecond gone.
    let now = Date.now();
    t.mock.method(Date, 'now', () => (now += 1));
    for (const least of [5, 2]) {
        const app = await start(disk);
        const yields = t.mock.method(globalThis, 'setTimeout');
        await app.passwords.unlock(PASSWORD);
        assert.ok(yields.mock.callCount() >= least, `${yields.mock.callCount()} yields`);
        yields.mock.restore();
    }
});
