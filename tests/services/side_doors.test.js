/** Ways past the vault's password, or back to what was deleted, for someone with its storage. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSealed, withBox } from '../../services/vault/sealed_records.js';
import { newDisk } from './memory_device.js';
import { vaultKeyFor } from './seeding.js';
import * as vaults from './vaults.js';
import * as world from './world.js';

const { BACKUP_PASSWORD, NEW_PASSWORD, census, edited, flipped, isUnlocked, named } = vaults;
const { repairOf } = vaults;
const { PASSWORD, identityOf, person, refuses, start, twice, unlocked } = world;

const PLANTED_PASSWORD = 'the intruder’s password';

const storedOn = (disk) => JSON.parse(disk.document);
const saltOn = (disk) => Buffer.from(storedOn(disk).config.passwordSalt, 'base64url');
const after = (app, edit) => unlocked(edited(app.disk, edit));

async function household() {
    const app = await vaults.seeded({ identities: ['Ana', 'Work'], contacts: ['Bo', 'Chie'] });
    await app.contacts.setVerified(named(app, 'Bo').id, true);
    return app;
}

/** What another password seals under the salt on `disk`, and that password's key. */
async function intruderOn(disk) {
    const other = await start(newDisk());
    const key = await other.core.deriveKey(PLANTED_PASSWORD, saltOn(disk));
    await other.vault.create(key, saltOn(disk));
    await other.identities.create('Intruder');
    return { ...storedOn(other.disk), key };
}

const PLANTS = {
    'an index copy': (stored, planted) => (stored.index[1] = planted.index[1]),
    'a record': (stored, planted) => stored.identities.unshift(planted.identities[0]),
};

for (const [part, plant] of Object.entries(PLANTS)) {
    test(`${part} planted under another password does not make that password right`, async () => {
        const owner = await person();
        const planted = await intruderOn(owner.disk);
        const app = await after(owner, (stored) => plant(stored, planted));
        const exporting = () =>
            app.backups.make(identityOf(app), PLANTED_PASSWORD, twice(BACKUP_PASSWORD));
        await refuses(exporting, 'wrong_app_password');
        await refuses(
            () => app.vault.changeKey(planted.key, planted.key, saltOn(app.disk)),
            'wrong_app_password',
        );

        app.session.lock();
        await refuses(() => app.passwords.unlock(PLANTED_PASSWORD), 'wrong_app_password');
        await refuses(() => app.vault.open(planted.key, () => {}), 'wrong_app_password');
        assert.equal(isUnlocked(app), false);
        await app.passwords.unlock(PASSWORD);
    });
}

test('a planted password that unlocks first can change itself, which shuts the owner out', async () => {
    const owner = await person();
    const planted = await intruderOn(owner.disk);
    for (const plant of Object.values(PLANTS)) {
        const app = await start(edited(owner.disk, (stored) => plant(stored, planted)));
        await app.passwords.unlock(PLANTED_PASSWORD);
        assert.ok(named(await unlocked({ ...app.disk }), 'Ana'));
        await app.passwords.change(PLANTED_PASSWORD, twice(NEW_PASSWORD));
        assert.equal(named(app, 'Ana'), undefined);
        await refuses(() => unlocked(app.disk), 'wrong_app_password');
    }
});

test('after an erase, only the new password is right', async () => {
    const app = await person();
    await app.vault.erase();
    await app.passwords.setUp(twice(NEW_PASSWORD));
    await refuses(() => app.passwords.confirm(PASSWORD), 'wrong_app_password');
    await app.passwords.confirm(NEW_PASSWORD);
});

/** The `count`th write lands and reports failure, and later calls with these names fail. */
function failOnceWritten({ device }, count, failing) {
    let writes = 0;
    device.intercept = (name, perform, failure) => {
        if (writes >= count && failing.includes(name)) throw failure;
        const result = perform();
        if (name === 'storage.write' && ++writes === count) throw failure;
        return result;
    };
    return () => (device.intercept = (name, perform) => perform());
}

test('a password change that reports failure and is read back is the one in force', async () => {
    const app = await person();
    failOnceWritten(app, 3, ['storage.write']);
    await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    app.session.lock();
    await refuses(() => app.passwords.unlock(PASSWORD), 'wrong_app_password');
    await app.passwords.unlock(NEW_PASSWORD);
});

test('a password change that can be neither undone nor read back is called uncertain', async () => {
    const app = await person();
    const recover = failOnceWritten(app, 3, ['storage.write', 'storage.read']);
    await refuses(() => app.passwords.change(PASSWORD, twice(NEW_PASSWORD)), 'storage_uncertain');
    await (await start({ ...app.disk })).passwords.unlock(NEW_PASSWORD);

    // The running app still has the old document, and its next write settles the matter.
    recover();
    app.session.lock();
    await refuses(() => app.passwords.unlock(NEW_PASSWORD), 'wrong_app_password');
    await app.passwords.unlock(PASSWORD);
    assert.deepEqual(census(await unlocked(app.disk)), { sound: ['Ana'], damaged: [] });
});

test('so is such a restore, but not one that was undone', async () => {
    const backup = await vaults.savedBackup(await person('Old'));
    for (const [failing, code, sound] of [
        [['storage.write', 'storage.read'], 'storage_uncertain', ['Ana', 'Old']],
        [['storage.read'], 'storage_failed', ['Ana']],
    ]) {
        const app = await person();
        failOnceWritten(app, 1, failing);
        await refuses(() => vaults.restore(app, backup), code);
        assert.deepEqual(census(await unlocked(app.disk)).sound, sound);
    }
});

test('after a password change, the old password gets nothing from a damaged identity', async () => {
    const sound = await household();
    const oldKey = vaultKeyFor(saltOn(sound.disk));
    const app = await after(sound, ({ identities }) => (identities[1] = flipped(identities[1])));
    const damagedText = storedOn(app.disk).identities[1];
    await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));

    const wrapped = storedOn(app.disk).identities[1];
    const middle = Buffer.from(damagedText, 'base64url').subarray(100, 132);
    assert.ok(!Buffer.from(wrapped, 'base64url').includes(middle));
    const unwrap = (key) =>
        withBox(app.core, key, (box) =>
            readSealed(box, storedOn(app.disk).identities[1], 'damaged', (bytes) =>
                Buffer.from(bytes).includes(Buffer.from(damagedText, 'base64url')),
            ),
        );
    assert.deepEqual([await unwrap(oldKey), await unwrap(app.session.key())], [null, true]);

    await app.passwords.change(NEW_PASSWORD, twice(PASSWORD));
    assert.equal(await unwrap(app.session.key()), true);
    assert.equal(storedOn(app.disk).identities[1].length, wrapped.length);
    assert.deepEqual(census(await unlocked(app.disk)).damaged, ['Work']);
});

test('a password change keeps damaged records that are gone, or are no text', async () => {
    const app = await after(await household(), (stored) => {
        stored.identities.pop();
        stored.contacts = [null, '!'];
    });
    await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    await app.passwords.change(NEW_PASSWORD, twice(PASSWORD));
    const again = await unlocked(app.disk);
    assert.deepEqual(census(again), { sound: ['Ana'], damaged: ['Work', 'Bo', 'Chie'] });
});

test('a record that comes back from damage is neither verified nor the default', async () => {
    const sound = await household();
    const earlier = storedOn(sound.disk);
    const app = await after(sound, ({ identities, contacts }) => {
        [identities[0], contacts[0]] = [flipped(identities[0]), flipped(contacts[0])];
    });
    await app.contacts.remove(await app.contacts.accept(named(sound, 'Bo')));
    const revived = await after(app, ({ identities, contacts }) => {
        [identities[1], contacts[1]] = [earlier.identities[0], earlier.contacts[0]];
    });
    await revived.vault.prefer({ sendAs: 'mail' });
    for (const one of [revived, await unlocked(revived.disk)]) {
        assert.deepEqual([named(one, 'Bo').verified, named(one, 'Ana').isDefault], [false, false]);
    }
    assert.equal((await vaults.secretsOf(revived))[1], (await vaults.secretsOf(sound))[0]);
});

test('a damaged record does not come back with its bytes once the password has changed', async () => {
    const sound = await household();
    const app = await after(sound, ({ identities }) => (identities[1] = flipped(identities[1])));
    await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    const whole = storedOn(sound.disk).identities[1];
    const later = await start(edited(app.disk, ({ identities }) => (identities[1] = whole)));
    await later.passwords.unlock(NEW_PASSWORD);
    assert.deepEqual(census(later).damaged, ['Work']);
});

test('an older first index beside the current second verifies nobody, and is reported', async () => {
    const app = await household();
    const earlier = storedOn(app.disk);
    await app.contacts.remove(named(app, 'Bo').id);
    const revived = await after(app, (stored) => {
        stored.index[0] = earlier.index[0];
        stored.contacts = earlier.contacts;
    });
    assert.deepEqual([named(revived, 'Bo').verified, repairOf(revived)], [false, 'index']);
});

test('an index copy that does not open, or is missing, is replaced and reported', async () => {
    const app = await household();
    for (const damage of [
        ({ index }) => (index[0] = flipped(index[0])),
        ({ index }) => (index[1] = flipped(index[1])),
        ({ index }) => index.pop(),
    ]) {
        const opened = await after(app, damage);
        assert.deepEqual([repairOf(opened), named(opened, 'Bo').verified], ['copy', true]);
        const other = await after(opened, ({ index }) => (index[0] = flipped(index[0])));
        assert.equal(named(other, 'Bo').verified, true);
        await opened.vault.dismissRepair();
        assert.equal(repairOf(await unlocked(opened.disk)), null);
    }
    assert.equal(repairOf(await unlocked(app.disk)), null);
});

test('the notice of a lost index outlasts a failed biometric attempt, restarts and lesser damage', async () => {
    const app = await household();
    await app.biometrics.enable();
    const scanned = await start(edited(app.disk, (stored) => (stored.index = [])));
    await refuses(scanned.biometrics.unlock, 'biometric_invalidated');
    assert.equal(repairOf(await unlocked(scanned.disk)), 'index');
    const later = await after(scanned, ({ index }) => (index[0] = flipped(index[0])));
    assert.equal(repairOf(later), 'index');
    await later.vault.dismissRepair();
    assert.deepEqual([repairOf(later), repairOf(await unlocked(later.disk))], [null, null]);
});

test('a new password may hold nothing that cannot be seen, but for what keyboards type', async () => {
    const app = await person();
    const fresh = await start();
    for (const [password, code] of [
        ['correct\thorse battery', 'password_control'],
        ['correct horse\u0085battery', 'password_control'],
        [' correct horse staple', 'password_edge_space'],
        ['correct horse staple ', 'password_edge_space'],
        ['correct horse staple\u00a0', 'password_edge_space'],
        ['\u3000correct horse staple', 'password_edge_space'],
        ...[...'\u200b\ufeff\u2060\u200e\u00ad\u034f\u3164\u{e0001}\u{e0067}'].map((unseen) => [
            `correct${unseen}horse staple`,
            'password_invisible',
        ]),
    ]) {
        await refuses(() => fresh.passwords.setUp(twice(password)), code);
        await refuses(() => app.passwords.change(PASSWORD, twice(password)), code);
        await refuses(() => app.backups.make(identityOf(app), PASSWORD, twice(password)), code);
    }
    const scotland = '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';
    await fresh.passwords.setUp(twice(`می\u200cخواهم 👩\u200d👩\u200d👧 ❤\ufe0f ${scotland}`));
});

test('a password from before that rule still unlocks, changes and restores', async () => {
    const old = ' with\ta tab\u200b ';
    const app = await start();
    const salt = Buffer.alloc(16, 1);
    await app.vault.create(await app.core.deriveKey(old, salt), salt);
    const again = await start(app.disk);
    await again.passwords.unlock(old);
    await again.passwords.change(old, twice(PASSWORD));
    const bytes = await app.core.exportBackup({ name: 'Old', ...app.core.generateKeys() }, old);
    await vaults.restore(again, { name: 'old.dfbak', bytes }, old);
    assert.deepEqual(census(again).sound, ['Old']);
});

test('an erase keeps the language, also across a restart before the new password', async () => {
    const { disk } = await vaults.seeded({ config: { language: 'uk' } });
    const app = await start(disk);
    await app.vault.erase();
    assert.equal(disk.document, '{"erased":{"language":"uk"}}');
    for (const one of [await start({ ...disk }), app]) {
        assert.equal(vaults.stateOf(one), 'empty');
        assert.equal(one.vault.document().config.language, 'uk');
        await one.passwords.setUp(twice(PASSWORD));
        assert.equal(one.disk.vaultFlag, true);
        assert.equal((await unlocked(one.disk)).vault.document().config.language, 'uk');
    }
    await app.vault.configure({ language: null });
    await app.vault.erase();
    assert.deepEqual([disk.document, app.vault.document().config.language], [null, null]);
});
