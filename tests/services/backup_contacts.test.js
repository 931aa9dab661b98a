/** Which contacts a backup holds, and which of them a restore brings back, and how. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contactsInNoBackup } from '../../services/people/backups.js';
import * as vaults from './vaults.js';
import * as world from './world.js';

const { BACKUP_PASSWORD, census, makeBackup, named, restore, savedBackup, seeded } = vaults;
const { identityOf, namesOf, person, refuses, strangerCard, unlocked } = world;

const NOBODY_LEFT_OUT = { twins: [], namesakes: [], overLimit: [] };

const offerOf = (app) => app.restoring.store.getState().offer;
const inNoBackup = (app) => namesOf(contactsInNoBackup(app.vault.document()));

/** Stops the clock. The function that it returns imports a new contact a minute later. */
function importerOn(t) {
    t.mock.timers.enable({ apis: ['Date'], now: new Date(2027, 2, 4, 23, 30) });
    return async (app, name) => {
        t.mock.timers.tick(60_000);
        await world.importCard(app, strangerCard(name));
        t.mock.timers.tick(1);
    };
}

test('a contact is in no backup until one that was made after it has left the app', async (t) => {
    const add = importerOn(t);
    const app = await person();
    await savedBackup(app);
    await add(app, 'Bo');
    assert.deepEqual(inNoBackup(app), ['Bo']);

    await makeBackup(app);
    await add(app, 'Chie');
    app.device.saveOutcome = 'unconfirmed';
    await app.backups.save();
    assert.deepEqual(inNoBackup(app), ['Bo', 'Chie']);
    await app.backups.answer(true);
    assert.deepEqual(inNoBackup(await unlocked(app.disk)), ['Chie']);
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

test('restored contacts count as held, and those that were in no backup still do not', async (t) => {
    const add = importerOn(t);
    const [old, other] = [await person('Old'), await person('Other')];
    await add(old, 'Bo');
    await add(other, 'Dov');
    const fresh = await person();
    await restore(fresh, await savedBackup(old));
    assert.deepEqual([census(fresh).sound, inNoBackup(fresh)], [['Ana', 'Old', 'Bo'], []]);

    for (const app of [fresh, await person()]) {
        await add(app, 'Chie');
        await restore(app, await savedBackup(other));
        assert.deepEqual([named(app, 'Dov').name, inNoBackup(app)], ['Dov', ['Chie']]);
    }
});

test("a backup's name has the local date on which it was made", async (t) => {
    importerOn(t);
    const app = await person();
    await makeBackup(app);
    t.mock.timers.tick(3_600_000);
    await app.backups.save();
    assert.match(app.disk.saved[0].name, /^Ana \w{4} \w{4} 2027-03-04\.dfbak$/);
});

test('a newer backup of an identity that is there offers its new contacts, but no namesake', async () => {
    const source = await seeded({ contacts: ['Bo', 'Ed'] });
    const older = await savedBackup(source);
    await source.contacts.remove(named(source, 'Ed').id);
    for (const name of ['Chie', 'ED', 'Dov']) await world.importCard(source, strangerCard(name));
    await source.identities.rename(identityOf(source).id, 'Renamed');
    const app = await seeded({ identities: [] });
    await restore(app, older);
    const [identity, before] = [identityOf(app), app.disk.document];

    app.restoring.begin(await savedBackup(source));
    await refuses(() => app.restoring.open(BACKUP_PASSWORD), 'identity_exists');
    assert.deepEqual(offerOf(app), {
        name: 'Renamed',
        identityExists: true,
        adds: ['Chie', 'Dov'],
        hasVerified: false,
        leftOut: { ...NOBODY_LEFT_OUT, namesakes: ['ED'] },
    });
    assert.equal(app.disk.document, before);
    vaults.lockAt(app, 'storage.write');
    await app.restoring.accept();
    assert.deepEqual(vaults.reported(app), ['restoreContacts done']);

    const again = await unlocked(app.disk);
    assert.deepEqual(census(again).sound, ['Ana', 'Bo', 'Ed', 'Chie', 'Dov']);
    assert.deepEqual(again.vault.document().identities, [identity]);
    assert.deepEqual(await vaults.secretsOf(again), await vaults.secretsOf(source));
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
            app.restoring.begin(backup);
            await app.restoring.open(BACKUP_PASSWORD).catch(() => {});
            assert.equal(offerOf(app).hasVerified, true);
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
    assert.deepEqual(offerOf(app).leftOut, {
        ...NOBODY_LEFT_OUT,
        twins: ['Like Bo', 'Like Ana', 'Like Old', 'Like Chie'],
    });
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
