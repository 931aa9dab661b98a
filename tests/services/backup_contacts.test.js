/** Which contacts a backup holds, and which of them a restore brings back, and how. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CONTACTS } from '../../core/index.js';
import * as vaults from './vaults.js';
import * as world from './world.js';

const { BACKUP_PASSWORD, census, makeBackup, named, restore, savedBackup, seeded } = vaults;
const { needsBackup } = vaults;
const { identityOf, namesOf, person, refuses, strangerCard, unlocked } = world;

const offerOf = (app) => app.restoring.store.getState().offer;
const add = (app, name) => world.importCard(app, strangerCard(name));
const keysOf = (app) => app.vault.document().contacts.map(({ fingerprint }) => fingerprint);

const replaceKey = (app, name) =>
    app.contacts.accept(app.core.decodeCard(strangerCard(name)), named(app, name).id);

/** Resolves to the offer for a backup, whether or not its identity is there already. */
async function offered(app, backup) {
    app.restoring.begin(backup);
    await app.restoring
        .open(BACKUP_PASSWORD)
        .catch(({ code }) => assert.equal(code, 'identity_exists'));
    return offerOf(app);
}

const CHANGES = {
    adding: (app) => add(app, 'Chie'),
    verifying: (app) => app.contacts.setVerified(named(app, 'Bo').id, true),
    renaming: (app) => app.contacts.rename(named(app, 'Bo').id, 'Bob'),
    replacing: (app) => replaceKey(app, 'Bo'),
    deleting: (app) => app.contacts.remove(named(app, 'Bo').id),
};

for (const [what, change] of Object.entries(CHANGES)) {
    test(`${what} a contact calls for a backup, though the clock was ahead at the last`, async (t) => {
        const app = await seeded({ contacts: ['Bo'] });
        t.mock.timers.enable({ apis: ['Date'], now: new Date(2040, 0, 1) });
        await savedBackup(app);
        t.mock.timers.reset();
        assert.equal(needsBackup(app), false);
        await change(app);
        assert.equal(needsBackup(await unlocked(app.disk)), true);
    });

    test(`${what} a contact between making a backup and saving it calls for another`, async () => {
        const app = await seeded({ contacts: ['Bo'] });
        await makeBackup(app);
        await change(app);
        await app.backups.save();
        assert.deepEqual([identityOf(app).backedUp, needsBackup(app)], [true, true]);
    });
}

test('a lock before saving, or an edit that alters nothing, is no change', async () => {
    const app = await seeded({ contacts: ['Bo'] });
    await add(app, 'Chie');
    await makeBackup(app);
    app.session.lock();
    await app.passwords.unlock(world.PASSWORD);
    assert.equal(needsBackup(app), true);
    await app.backups.save();
    await app.contacts.rename(named(app, 'Bo').id, 'Bo');
    assert.equal(needsBackup(app), false);
});

test('a save that is not known to have gone is no backup until the user says so', async () => {
    const app = await person();
    app.device.saveOutcome = 'unconfirmed';
    await makeBackup(app);
    await app.backups.save();
    const status = () => [app.backups.store.getState().delivery, identityOf(app).backedUp];
    assert.deepEqual(status(), ['unconfirmed', false]);
    await app.backups.answer(true);
    assert.deepEqual(status(), ['sent', true]);
});

test('a restore is a change only in a vault that had contacts', async () => {
    const app = await person();
    await restore(app, await savedBackup(await seeded({ contacts: ['Bo'] })));
    assert.equal(needsBackup(app), false);
    await restore(app, await savedBackup(await seeded({ contacts: ['Dov'] })));
    assert.equal(needsBackup(app), true);
});

test("a backup's name has the local date and time at which it was made", async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: new Date(2027, 2, 4, 23, 30, 5) });
    const app = await person();
    await makeBackup(app);
    t.mock.timers.tick(3_600_000);
    await app.backups.save();
    assert.match(app.disk.saved[0].name, /^Ana \w{4} \w{4} 2027-03-04 23-30-05\.dfbak$/);
});

test('a backup without contacts says so, whether or not its identity is there', async () => {
    const old = await person('Old');
    const backup = await savedBackup(old);
    for (const app of [await person(), old])
        assert.equal((await offered(app, backup)).isEmpty, true);
});

test('a newer backup of an identity that is there offers its new contacts, and asks about a namesake', async () => {
    const source = await seeded({ contacts: ['Bo', 'Ed'] });
    const older = await savedBackup(source);
    await source.contacts.remove(named(source, 'Ed').id);
    for (const name of ['Chie', '\u0415D', 'Bo']) await add(source, name);
    await source.identities.rename(identityOf(source).id, 'Renamed');
    const app = await seeded({ identities: [] });
    await restore(app, older);
    const [identity, before] = [identityOf(app), app.disk.document];

    const { name, identityExists, adds, conflicts } = await offered(app, await savedBackup(source));
    assert.deepEqual(
        [name, identityExists, namesOf(adds), namesOf(conflicts)],
        ['Renamed', true, ['Chie', 'Bo'], ['\u0415D']],
    );
    assert.equal(app.disk.document, before);
    vaults.lockAt(app, 'storage.write');
    await app.restoring.accept();
    assert.deepEqual(vaults.reported(app), ['restoreContacts done']);

    const again = await unlocked(app.disk);
    assert.deepEqual(census(again).sound, ['Ana', 'Bo', 'Ed', 'Chie', 'Bo']);
    assert.deepEqual(again.vault.document().identities, [identity]);
    assert.deepEqual(await vaults.secretsOf(again), await vaults.secretsOf(source));
});

test('of two backups around a replacement, in either order, the user chooses the key', async () => {
    const source = await seeded({ contacts: ['Carol'] });
    const older = { file: await savedBackup(source), key: keysOf(source)[0] };
    await replaceKey(source, 'Carol');
    await source.contacts.rename(named(source, 'Carol').id, 'Carol (dentist)');
    const newer = { file: await savedBackup(source), key: keysOf(source)[0] };
    for (const [first, second] of [
        [older, newer],
        [newer, older],
    ]) {
        for (const [choice, keys] of [
            ['current', [first.key]],
            [first.key, [second.key]],
            ['both', [first.key, second.key]],
        ]) {
            const app = await seeded({ identities: [] });
            await restore(app, first.file);
            await offered(app, second.file);
            await app.restoring.accept({ choices: { [second.key]: choice } });
            assert.deepEqual(keysOf(app), keys);
        }
    }
});

test("a backup's key inherits nothing from the one that it replaces, and needs no room", async () => {
    const others = Array.from({ length: MAX_CONTACTS - 1 }, (_, at) => `${at}`);
    const app = await seeded({ contacts: ['Carol', ...others] });
    const old = named(app, 'Carol');
    const chosen = [old.fingerprint];
    await app.contacts.setVerified(old.id, true);
    await app.vault.prefer({ lastAudience: { chosen, senderId: null }, recentRecipients: chosen });
    const backup = await savedBackup(await seeded({ contacts: ['Carol'] }));
    async function answer(choice) {
        const [{ fingerprint }] = (await offered(app, backup)).conflicts;
        await app.restoring.accept({ isOwn: true, choices: { [fingerprint]: choice } });
    }
    await refuses(() => answer('both'), 'too_many_contacts');
    await answer(old.fingerprint);
    const { lastAudience, recentRecipients } = app.vault.document().preferences;
    assert.deepEqual([lastAudience.chosen, recentRecipients], [[], []]);
    assert.deepEqual([named(app, 'Carol').verified, keysOf(app).length], [false, MAX_CONTACTS]);
});

test("one's own backup, restored again, gives its marks to the very same keys only", async () => {
    const source = await seeded({ contacts: ['Bo', 'Chie', 'Dov'] });
    for (const name of ['Bo', 'Chie'])
        await source.contacts.setVerified(named(source, name).id, true);
    const backup = await savedBackup(source);
    const app = await seeded({ identities: [] });
    await restore(app, backup);
    await app.contacts.rename(named(app, 'Bo').id, 'Bob');
    await app.contacts.setVerified(named(app, 'Dov').id, true);
    await replaceKey(app, 'Chie');
    for (const [isOwn, expected] of [
        [false, ['Dov']],
        [true, ['Bob', 'Dov']],
    ]) {
        assert.deepEqual(namesOf((await offered(app, backup)).marks), ['Bob']);
        await app.restoring.accept({ isOwn });
        const verified = app.vault.document().contacts.filter((one) => one.verified);
        assert.deepEqual(namesOf(verified), expected);
    }
});

test('a backup with nothing new makes no offer, and namesakes within one both come back', async () => {
    const backup = await savedBackup(await seeded({ contacts: ['Alex', 'Alex'] }));
    const app = await seeded({ identities: [] });
    await restore(app, backup);
    assert.deepEqual(census(app).sound, ['Ana', 'Alex', 'Alex']);
    await refuses(() => restore(app, backup), 'identity_exists');
    assert.equal(offerOf(app), null);
});

test('contacts come back verified only if the user says that they made the backup', async () => {
    const source = await seeded({ identities: ['Old'], contacts: ['Bo', 'Chie'] });
    const older = await savedBackup(await unlocked(vaults.edited(source.disk, noContacts)));
    await source.contacts.setVerified(named(source, 'Bo').id, true);
    const backup = await savedBackup(source);
    for (const identityExists of [false, true]) {
        for (const answer of [undefined, { isOwn: false }, { isOwn: true }]) {
            const app = await person();
            if (identityExists) await restore(app, older);
            await offered(app, backup);
            await app.restoring.accept(answer);
            const verified = app.vault.document().contacts.map((one) => one.verified);
            assert.deepEqual(verified, [answer?.isOwn === true, false]);
        }
    }
});

function noContacts(stored) {
    stored.contacts = [];
}

test('a restore skips and names a contact with the short fingerprint of another key', async (t) => {
    const app = await seeded({ contacts: ['Bo'] });
    const [restored, fresh] = [app.core.generateKeys(), app.core.generateKeys()];
    // Finding real twins takes minutes, so the backup is handed over already opened.
    const twinOf = ({ fingerprint }, name) => ({
        ...fresh,
        name,
        fingerprint: fingerprint.slice(0, 8).padEnd(64, '0'),
        verified: true,
    });
    const contacts = [
        twinOf(named(app, 'Bo'), 'Like Bo'),
        twinOf(identityOf(app), 'Like Ana'),
        twinOf(restored, 'Like Old'),
        { ...fresh, name: 'Chie', verified: false },
        twinOf(fresh, 'Like Chie'),
    ];
    t.mock.method(app.core, 'importBackup', async () => ({ name: 'Old', ...restored, contacts }));
    app.restoring.begin({ name: 'old.dfbak' });
    await app.restoring.open(BACKUP_PASSWORD);
    assert.deepEqual(namesOf(offerOf(app).twins), ['Like Bo', 'Like Ana', 'Like Old', 'Like Chie']);
    await app.restoring.accept();
    assert.deepEqual(census(app).sound, ['Ana', 'Old', 'Bo', 'Chie']);
});

test('twins that are already stored stay, through a restore and a restart', async () => {
    const app = await seeded({ contacts: ['Bo'] });
    const bo = named(app, 'Bo');
    const fingerprint = bo.fingerprint.slice(0, 8).padEnd(64, '0');
    const twin = { ...bo, id: 'twin', name: 'Twin', fingerprint };
    await app.vault.update((contents) => ({ ...contents, contacts: [bo, twin] }));
    await restore(app, await savedBackup(await seeded({ identities: ['Old'], contacts: ['Dov'] })));
    assert.deepEqual((await unlocked(app.disk)).vault.document().contacts.slice(0, 2), [bo, twin]);
});

test('an empty password at Restore is asked for, and is not taken for damage', async () => {
    const app = await person();
    app.restoring.begin(await savedBackup(await person('Old')));
    await refuses(() => app.restoring.open(''), 'password_required');
});
