import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CONTACTS } from '../../core/index.js';
import { addFile } from './memory_device.js';
import * as vaults from './vaults.js';
import * as world from './world.js';

const { BACKUP_PASSWORD, census, lockAt, makeBackup, named, reported, restore } = vaults;
const { savedBackup, seeded } = vaults;
const { PASSWORD, cardOf, identityOf, importCard, person, refuses, twice, unlocked } = world;

const stepOf = (app) => app.restoring.store.getState();
const statusOf = (app) => [app.backups.store.getState().delivery, identityOf(app).backedUp];

test("a backup takes the app's password and a good one of its own", async () => {
    const app = await person();
    const make = (password, own) => () => app.backups.make(identityOf(app), password, twice(own));
    await refuses(make('wrong', BACKUP_PASSWORD), 'wrong_app_password');
    await refuses(make(PASSWORD, 'short'), 'password_too_short');
    assert.deepEqual(statusOf(app), [null, false]);
});

test('two identities with one name get different file names', async () => {
    const app = await seeded({ identities: ['Ana/Home', 'Ana/Home'] });
    for (const identity of app.vault.document().identities) {
        const [first, second] = identity.fingerprint.match(/.{4}/g);
        const { name } = await savedBackup(app, identity);
        assert.match(
            name,
            new RegExp(`^Ana_Home ${first} ${second} [\\d-]{10} [\\d-]{8}\\.dfbak$`),
        );
    }
});

test('an identity is backed up only once the file has left the app', async () => {
    const app = await person();
    await makeBackup(app);
    const share = async (outcome) => {
        app.device.shareOutcome = outcome;
        await app.backups.share('Backup');
        return statusOf(app);
    };
    app.device.share.saveToFiles = async () => {};
    await app.backups.save();
    assert.deepEqual(await share('unsent'), ['unsent', false]);
    assert.deepEqual(await share('unconfirmed'), ['unconfirmed', false]);
    await app.backups.answer(false);
    assert.deepEqual(statusOf(app), ['unsent', false]);
    await share('unconfirmed');
    await app.backups.answer(true);
    assert.deepEqual(await share('unconfirmed'), ['sent', true]);
    assert.equal(identityOf(await unlocked(app.disk)).backedUp, true);
});

test('a made backup outlives a lock, and so does the news that it was shared', async () => {
    const app = await person();
    await makeBackup(app);
    lockAt(app, 'share.files');
    await app.backups.share('Backup');
    await app.passwords.unlock(PASSWORD);
    await app.vault.update((contents) => contents);
    assert.deepEqual(statusOf(app), ['sent', true]);
});

test('a backup that a lock interrupts is not made, and the user is told', async () => {
    const app = await person();
    const held = vaults.holdNext(app.core, 'exportBackup');
    const making = makeBackup(app);
    const release = await held;
    app.session.lock();
    release();
    await refuses(() => making, 'cancelled');
    assert.deepEqual(
        [app.backups.store.getState().id, reported(app)],
        [null, ['backup cancelled']],
    );
});

test('on a new device, a verified friend is still known', async () => {
    const [ana, bo, fresh] = [await person('Ana'), await person('Bo'), await person('Temporary')];
    await ana.contacts.setVerified(await importCard(ana, cardOf(bo)), true);
    fresh.restoring.begin(await savedBackup(ana));
    await refuses(() => fresh.restoring.open(PASSWORD), 'wrong_password');
    assert.equal(await fresh.restoring.open(BACKUP_PASSWORD), false);
    assert.deepEqual(
        [stepOf(fresh).offer.name, world.namesOf(stepOf(fresh).offer.adds)],
        ['Ana', ['Bo']],
    );
    assert.deepEqual(census(fresh).sound, ['Temporary']);

    assert.equal(await fresh.restoring.accept({ isOwn: true }), true);
    assert.deepEqual(stepOf(fresh), { underWay: false, fileName: null, offer: null });
    const { fingerprint, verified } = named(fresh, 'Bo');
    assert.deepEqual([fingerprint, verified], [identityOf(bo).fingerprint, true]);
    const { backedUp, isDefault } = named(fresh, 'Ana');
    assert.deepEqual([backedUp, isDefault], [true, false]);
    assert.equal((await vaults.secretsOf(fresh))[1], (await vaults.secretsOf(ana))[0]);
});

test("restoring changes nobody who is there, and skips one's own identities", async () => {
    const [app, bo] = [await person('Ana'), await person('Bo')];
    await importCard(app, cardOf(bo));
    const [known, restored, stranger] = [named(app, 'Bo'), ...[0, 1].map(app.core.generateKeys)];
    const contacts = [known, identityOf(app), restored, stranger, stranger].map((keys) => ({
        ...keys,
        name: 'Ne\u202ew',
        verified: keys !== stranger,
    }));
    const backup = { name: 'Wo\u202erk', ...restored, contacts };
    await restore(app, { name: 'a', bytes: await app.core.exportBackup(backup, BACKUP_PASSWORD) });
    assert.deepEqual(census(app).sound, ['Ana', 'Work', 'Bo', 'New']);
    assert.deepEqual([named(app, 'Bo'), named(app, 'New').verified], [known, false]);
});

test('a backup of an identity that is there changes nothing, whatever contacts it holds', async () => {
    const app = await seeded({ contacts: ['Bo'] });
    const backup = await savedBackup(app);
    await app.contacts.remove(named(app, 'Bo').id);
    const before = app.disk.document;
    app.restoring.begin(backup);
    await refuses(() => app.restoring.open(BACKUP_PASSWORD), 'identity_exists');
    assert.equal(app.disk.document, before);
});

test('contacts past the limit are named and left out, and the identity is restored', async () => {
    const app = await seeded({ identities: [], contacts: MAX_CONTACTS - 1 });
    app.restoring.begin(await savedBackup(await seeded({ contacts: ['Bo', 'Chie', 'Dov'] })));
    await app.restoring.open(BACKUP_PASSWORD);
    const { adds, overLimit } = stepOf(app).offer;
    assert.deepEqual([adds, overLimit].map(world.namesOf), [['Bo'], ['Chie', 'Dov']]);
    await app.restoring.accept();
    assert.deepEqual([census(app).sound.length, identityOf(app).name], [MAX_CONTACTS + 1, 'Ana']);
});

test('a cancelled pick keeps the chosen file, and a wrong one drops it', async () => {
    const app = await person();
    const { bytes } = await savedBackup(app);
    const choose = (...items) => {
        app.device.nextPick = items;
        return app.restoring.choose();
    };
    await choose(addFile(app.disk, 'good.dfbak', bytes));
    await choose();
    assert.equal(stepOf(app).fileName, 'good.dfbak');
    await refuses(() => choose(addFile(app.disk, 'photo.jpg', 'no backup')), 'invalid_backup');
    assert.equal(stepOf(app).fileName, null);
});

test('a restore that the user has left makes no offer later', async () => {
    const app = await person('Work');
    app.restoring.begin(await savedBackup(await seeded({ contacts: ['Bo'] })));
    const opening = app.restoring.open(BACKUP_PASSWORD);
    app.restoring.end();
    await opening;
    assert.deepEqual([stepOf(app).offer, await app.restoring.accept()], [null, false]);
});

test('a lock at any step of a restore is reported, and the file is kept if it is still needed', async () => {
    const backup = await savedBackup(await seeded({ contacts: ['Bo'] }));
    const waiting = { underWay: true, fileName: backup.name, offer: null };
    const app = await person('Work');
    app.restoring.begin(backup);

    const held = vaults.holdNext(app.core, 'importBackup');
    const opening = app.restoring.open(BACKUP_PASSWORD);
    const release = await held;
    app.session.lock();
    release();
    await refuses(() => opening, 'cancelled');
    assert.deepEqual(stepOf(app), waiting);

    await app.passwords.unlock(PASSWORD);
    await app.restoring.open(BACKUP_PASSWORD);
    app.session.lock();
    assert.deepEqual(stepOf(app), waiting);

    await app.passwords.unlock(PASSWORD);
    assert.equal(await app.restoring.accept(), false);
    await app.restoring.open(BACKUP_PASSWORD);
    lockAt(app, 'storage.write');
    await app.restoring.accept();
    assert.deepEqual(reported(app), ['restore cancelled', 'restore cancelled', 'restore done']);
    assert.equal(stepOf(app).underWay, false);
    assert.deepEqual(census(await unlocked(app.disk)).sound, ['Work', 'Ana', 'Bo']);
});
