/** The vault as one document: reading it, writing it and erasing it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CodedError, MAX_CONTACTS } from '../../core/index.js';
import { faceOf, launch } from '../../services/index.js';
import { MAX_IDENTITIES } from '../../services/people/identities.js';
import { memoryDevice, newDisk } from './memory_device.js';
import * as vaults from './vaults.js';
import * as world from './world.js';

const { NEW_PASSWORD, census, edited, isUnlocked, named, seeded, stateOf } = vaults;
const { PASSWORD, failAt, importCard, person, refuses, start, strangerCard, twice, unlocked } =
    world;

test('a bad read is an error, changes nothing, and is never a first launch', async () => {
    const { disk } = await person();
    const changed = (edit) => edited(disk, edit).document;
    const cases = [
        [disk.document.slice(0, -9), 'vault_corrupt'],
        ['', 'vault_corrupt'],
        ['null', 'vault_corrupt'],
        [changed((stored) => delete stored.contacts), 'vault_corrupt'],
        [changed(({ config }) => (config.passwordSalt = 'AAAA')), 'vault_corrupt'],
        [vaults.oldDisk({ config: { vaultCheck: 7 } }).document, 'vault_corrupt'],
        [changed((stored) => (stored.version = 3)), 'vault_newer'],
        [null, 'vault_missing'],
    ];
    for (const [document, code] of cases) {
        const broken = { ...disk, document, keystore: 'kept' };
        const app = await start(broken);
        assert.equal(stateOf(app), code);
        await refuses(() => app.passwords.setUp(twice(PASSWORD)), 'already_set_up');
        assert.deepEqual([broken.document, broken.keystore], [document, 'kept']);
    }
});

test('a failed read can be tried again', async () => {
    const device = memoryDevice((await person()).disk);
    failAt({ device }, 'storage.read');
    const app = await launch(device);
    assert.equal(stateOf(app), 'storage_failed');
    await app.vault.load();
    assert.equal(stateOf(app), 'ready');
});

test('a keystore entry from before a reinstall is deleted', async () => {
    const { disk } = await start({ ...newDisk(), keystore: 'old' });
    assert.equal(disk.keystore, null);
});

test('changes made at the same time are all kept', async () => {
    const app = await person();
    await Promise.all([
        importCard(app, strangerCard('Bo')),
        app.passwords.change(PASSWORD, twice(NEW_PASSWORD)),
        app.identities.create('Work'),
        app.vault.configure({ language: 'uk' }),
    ]);
    const again = await start(app.disk);
    await again.passwords.unlock(NEW_PASSWORD);
    assert.deepEqual(again.vault.document(), app.vault.document());
    assert.deepEqual(census(again).sound, ['Ana', 'Work', 'Bo']);
    assert.deepEqual(await vaults.secretsOf(again), await vaults.secretsOf(app));
});

test('a change is one write, and reseals only its own record', async () => {
    const app = await seeded({ identities: 3, contacts: 3 });
    await world.atRest(app);
    const records = () => {
        const { identities, contacts } = JSON.parse(app.disk.document);
        return [...identities, ...contacts];
    };
    async function resealedBy(change) {
        const [before, calls] = [records(), []];
        app.device.intercept = (name, perform) => calls.push(name) && perform();
        await change();
        assert.deepEqual(calls, ['storage.write']);
        return records().flatMap((text, at) => (text === before[at] ? [] : [at]));
    }
    const { id } = named(app, 'Contact 1');
    assert.deepEqual(await resealedBy(() => app.contacts.setVerified(id, true)), [4]);
    const third = named(app, 'Identity 2').id;
    assert.deepEqual(await resealedBy(() => app.identities.makeDefault(third)), [0, 2]);
    assert.deepEqual(await resealedBy(() => app.vault.prefer({ sendAs: 'mail' })), []);
});

test('a write that lands, reports failure and cannot be undone counts as done', async () => {
    const app = await person();
    let writes = 0;
    app.device.intercept = (name, perform, failure) => {
        if (name !== 'storage.write') return perform();
        if (writes++ === 0) perform();
        throw failure;
    };
    await app.identities.create('Work');
    assert.deepEqual(census(await unlocked(app.disk)).sound, ['Ana', 'Work']);
});

test('a write that did not land is a failure, even where it is read back from memory', async () => {
    const app = await person();
    const { storage } = app.device;
    storage.write = async (text) => {
        storage.read = async () => text;
        throw new CodedError('disk_full');
    };
    await refuses(() => app.identities.create('Work'), 'disk_full');
    assert.deepEqual(census(app).sound, ['Ana']);
});

test('a full vault refuses more, and still fits what Android can read back', async () => {
    const longest = (count) => Array(count).fill('😀'.repeat(64));
    const app = await seeded({
        identities: longest(MAX_IDENTITIES),
        contacts: longest(MAX_CONTACTS),
    });
    const { identities, contacts } = app.vault.document();
    const chosen = contacts.slice(0, 50).map(({ fingerprint }) => fingerprint);
    await app.vault.prefer({
        lastAudience: { chosen, senderId: identities[0].id },
        recentRecipients: chosen,
        contactsChanged: false,
    });
    await app.vault.update((contents) => ({ ...contents, recordKey: 'k'.repeat(43) }));
    const card = app.core.decodeCard(strangerCard('One more'));
    await refuses(() => app.contacts.accept(card), 'too_many_contacts');
    await refuses(() => app.identities.create('One more'), 'too_many_identities');
    assert.equal(JSON.parse(app.disk.document).version, 2);
    assert.ok(Buffer.byteLength(app.disk.document) < 2_000_000);

    const damaged = await unlocked(edited(app.disk, (stored) => (stored.contacts[0] += 'AAAA')));
    await refuses(() => damaged.contacts.accept(card), 'too_many_contacts');

    const ruined = await unlocked(
        edited(
            app.disk,
            (stored) => (stored.identities = stored.identities.map((text) => `${text}!`)),
        ),
    );
    await ruined.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    assert.ok(Buffer.byteLength(ruined.disk.document) < 2_000_000);
});

test('preferences have defaults, are kept, and forget a deleted person in the same write', async () => {
    const app = await seeded({ identities: ['Ana', 'Work'], contacts: ['Bo', 'Chie'] });
    const defaults = {
        sendAs: 'one',
        shareRealNames: false,
        lastAudience: null,
        recentRecipients: [],
        contactsChanged: true,
    };
    assert.deepEqual(app.vault.document().preferences, defaults);
    const [work, bo, chie] = ['Work', 'Bo', 'Chie'].map((name) => named(app, name));
    const chosen = [work, bo, chie].map(({ fingerprint }) => fingerprint);
    await app.vault.prefer({
        sendAs: 'signal',
        lastAudience: { chosen, senderId: work.id },
        recentRecipients: chosen,
    });
    await app.identities.remove(work, { password: PASSWORD, typedName: 'Work' });
    await app.contacts.remove(bo.id);
    assert.deepEqual((await unlocked(app.disk)).vault.document().preferences, {
        ...defaults,
        sendAs: 'signal',
        lastAudience: { chosen: [chie.fingerprint], senderId: null, leftOut: 2 },
        recentRecipients: [chie.fingerprint],
    });
    await assert.rejects(app.vault.prefer({ sendAs: 'pigeon' }));
});

test('a screen can change three settings, and reads nothing sealed', async () => {
    const { disk } = await seeded({ identities: ['Ana', 'Work'] });
    const app = await unlocked(edited(disk, (stored) => (stored.identities[1] += 'AAAA')));
    const face = faceOf(app);
    const before = app.disk.document;
    for (const changes of [
        { passwordSalt: 'A'.repeat(22) },
        { failedAttempts: 0 },
        { lockedUntil: null },
        { biometricEnabled: true },
        { autoLockSeconds: 86_400 },
    ]) {
        await assert.rejects(face.vault.configure(changes));
    }
    assert.equal(app.disk.document, before);

    const { config, index, identities } = JSON.parse(before);
    const shown = JSON.stringify(face.vault.store.getState());
    for (const text of [config.passwordSalt, ...index, ...identities]) {
        assert.ok(!shown.includes(text.slice(0, 20)));
    }
    assert.doesNotMatch(shown, /secret/i);
    assert.deepEqual(Object.keys(face.vault), [
        'store',
        'document',
        'load',
        'erase',
        'configure',
        'prefer',
        'dismissRepair',
    ]);
});

test('a forgotten password: erasing leaves nothing, and leads to Restore', async () => {
    const app = await seeded({ contacts: ['Bo'] });
    const backup = await vaults.savedBackup(app);
    await app.biometrics.enable();
    await vaults.makeBackup(app);
    await world.chooseForSelf(app, world.addFiles(app, { 'a.txt': 'a' }, { owned: true }));
    app.outcomes.report('password');
    app.session.lock();
    await app.vault.erase();

    const { document, vaultFlag, keystore, cache } = app.disk;
    assert.deepEqual([document, vaultFlag, keystore, cache.size], [null, false, null, 0]);
    assert.deepEqual([stateOf(app), vaults.reported(app)], ['empty', []]);
    assert.deepEqual([app.backups.store.getState().id, world.selectionOf(app).inputs], [null, []]);
    assert.equal(app.restoring.store.getState().underWay, true);
    await app.passwords.setUp(twice(NEW_PASSWORD));
    await vaults.restore(app, backup);
    assert.deepEqual(census(app).sound, ['Ana', 'Bo']);
});

test('a vault that could not be erased would still be missed', async () => {
    const app = await person();
    vaults.refuseAll(app, 'storage.remove');
    await refuses(app.vault.erase, 'storage_failed');
    assert.equal(stateOf(await start({ ...app.disk, document: null })), 'vault_missing');
});

test('erasing locks, and work that began before it brings nothing back', async () => {
    const app = await person();
    const held = vaults.holdNext(app.core, 'deriveKey');
    const changing = app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    const release = await held;
    await app.vault.erase();
    release();
    await refuses(() => changing, 'cancelled');
    assert.deepEqual([app.disk.document, isUnlocked(app)], [null, false]);
});

test('a corrupt or vanished vault can be erased, and no other that fails to load', async () => {
    const { disk } = await person();
    const newer = edited(disk, (stored) => (stored.version = 3)).document;
    for (const [atLaunch, atErasing, state, left] of [
        ['{', '{', 'empty', null],
        [null, null, 'empty', null],
        [newer, newer, 'vault_newer', newer],
        [null, disk.document, 'ready', disk.document],
        ['{', disk.document, 'ready', disk.document],
    ]) {
        const app = await start({ ...disk, document: atLaunch });
        app.disk.document = atErasing;
        await app.vault.erase();
        assert.deepEqual([stateOf(app), app.disk.document], [state, left]);
    }

    const app = await start({ ...disk, document: '{' });
    vaults.refuseAll(app, 'storage.read');
    await app.vault.erase();
    assert.deepEqual([stateOf(app), app.disk.document], ['storage_failed', '{']);
});
