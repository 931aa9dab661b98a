/**
 * Disturbs each operation at every storage, file and keystore call that it makes, in five ways,
 * then restarts on what is left.
 */
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { CodedError } from '../../core/index.js';
import { atEveryCall } from './faults.js';
import { newDisk } from './memory_device.js';
import * as vaults from './vaults.js';
import * as world from './world.js';

const { PASSWORD, identityOf, twice } = world;
const { NEW_PASSWORD } = vaults;

let base, oldBase, backup;

before(async () => {
    const app = await world.person();
    await app.identities.create('Second');
    await app.biometrics.enable();
    await world.importCard(app, world.strangerCard('Bo'));
    base = app.disk;
    const other = await vaults.seeded({ identities: ['Restored'], contacts: ['Dov', 'Eli'] });
    backup = await vaults.savedBackup(other);
    oldBase = vaults.oldDiskWithBiometrics({ identities: ['Ana', 'Second'], contacts: ['Bo'] });
});

const copyOf = (disk) => ({ ...disk, cache: new Map(), saved: [] });
const withOldVault = () => world.start(copyOf(oldBase));

const card = world.strangerCard('Chie');

/** `gains` and `mayLose` name who the operation adds or removes; `open` and `prepare` run undisturbed. */
const OPERATIONS = {
    'set-up': {
        fresh: true,
        open: () => world.start(newDisk()),
        act: (app) => app.passwords.setUp(twice(PASSWORD)),
    },
    unlock: { prepare: (app) => app.session.lock(), act: (app) => app.passwords.unlock(PASSWORD) },
    create: { gains: ['Third'], repeats: true, act: (app) => app.identities.create('Third') },
    'migration by password': { open: withOldVault, act: (app) => app.passwords.unlock(PASSWORD) },
    'migration by biometrics': { open: withOldVault, act: (app) => app.biometrics.unlock() },
    restore: { gains: ['Restored', 'Dov', 'Eli'], act: (app) => vaults.restore(app, backup) },
    'save a backup': { prepare: vaults.makeBackup, act: (app) => app.backups.save() },
    erase: { erases: true, prepare: (app) => app.session.lock(), act: (app) => app.vault.erase() },
    import: { gains: ['Chie'], act: (app) => world.importCard(app, card) },
    'change password': { act: (app) => app.passwords.change(PASSWORD, twice(NEW_PASSWORD)) },
    'biometrics on': {
        prepare: (app) => app.biometrics.disable(),
        act: (app) => app.biometrics.enable(),
    },
    'biometrics off': { act: (app) => app.biometrics.disable() },
    'delete identity': {
        mayLose: 'Ana',
        act: (app) =>
            app.identities.remove(identityOf(app), { password: PASSWORD, typedName: 'Ana' }),
    },
    'delete contact': {
        mayLose: 'Bo',
        act: (app) => app.contacts.remove(app.vault.document().contacts[0]?.id),
    },
};

async function prepared({ open = () => world.unlocked(copyOf(base)), prepare }) {
    const app = await open();
    await prepare?.(app);
    return app;
}

const everyone = ({ identities, contacts }) => [...identities, ...contacts].map(({ name }) => name);

async function passwordsThatOpen(disk) {
    const opening = [];
    for (const password of [PASSWORD, NEW_PASSWORD]) {
        const app = await world.start({ ...disk });
        await app.passwords.unlock(password).then(
            () => opening.push({ app, password }),
            (error) => assert.equal(error.code, 'wrong_app_password'),
        );
    }
    return opening;
}

async function checkAfterRestart(disk, operation, ending) {
    const { vault } = await world.start(disk);
    if (operation.fresh && vault.store.getState().status === 'empty') {
        return assert.notEqual(ending, 'succeeded');
    }

    if (operation.erases && vault.store.getState().status === 'empty') {
        assert.deepEqual([disk.document, disk.keystore], [null, null]);
        return assert.notEqual(ending, 'refused');
    }
    assert.ok(!operation.erases || ending !== 'succeeded');
    assert.ok(disk.vaultFlag);

    const opening = await passwordsThatOpen(disk);
    assert.equal(opening.length, 1, 'exactly one password opens the vault');
    const [{ app, password }] = opening;
    if (operation === OPERATIONS['change password'] && ending !== 'killed') {
        assert.equal(
            password,
            ending === 'succeeded' ? NEW_PASSWORD : PASSWORD,
            'the one reported',
        );
    }

    const document = app.vault.document();
    const expected = operation.fresh ? [] : ['Ana', 'Second', 'Bo'];
    const { gains = [] } = operation;
    const gainedAny = gains.some((name) => everyone(document).includes(name));
    assert.ok(!gainedAny || ending !== 'refused');
    if (gainedAny || ending === 'succeeded') expected.push(...gains);
    const lost = expected.filter(
        (name) => !everyone(document).includes(name) && name !== operation.mayLose,
    );
    assert.deepEqual([lost, document.damaged], [[], []]);
    assert.equal(
        document.identities.filter(({ isDefault }) => isDefault).length,
        operation.fresh ? 0 : 1,
    );
    await app.session.withKeys(document.identities, (keys) =>
        assert.equal(keys.length, document.identities.length),
    );

    if (disk.keystore !== null) {
        assert.ok(document.config.biometricEnabled, 'no key is left in the keystore unused');
        await assert.doesNotReject(app.biometrics.unlock, 'no stale key is left in the keystore');
    }
}

for (const [title, operation] of Object.entries(OPERATIONS)) {
    test(`${title} survives a fault at every call`, (t) =>
        atEveryCall(t, {
            prepare: () => prepared(operation),
            act: operation.act,
            async check(run) {
                await checkAfterRestart(run.app.disk, operation, run.ending);
            },
        }));

    test(`${title} survives being started twice at once`, async () => {
        const app = await prepared(operation);
        const results = await Promise.allSettled([operation.act(app), operation.act(app)]);
        assert.ok(results.some(({ status }) => status === 'fulfilled'));
        for (const { reason } of results)
            assert.ok(!reason || reason instanceof CodedError, reason?.stack);
        const names = everyone(app.vault.document());
        // The screens' own guard, tested with them, is what keeps a double tap from creating two.
        if (!operation.repeats) assert.equal(new Set(names).size, names.length);
        await checkAfterRestart(app.disk, operation, 'succeeded');
    });
}
