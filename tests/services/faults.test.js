/**
 * Disturbs each operation at every storage, file and keystore call that it makes, in five ways,
 * then restarts on what is left. THOROUGH=1 uses larger files, and so more calls.
 */
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { CodedError } from '../../core/index.js';
import { atEveryCall } from './faults.js';
import { addFile, bytesOf, cached, holds, newDisk } from './memory_device.js';
import * as world from './world.js';

const { MARKER, PASSWORD, entriesOf, identityOf, twice } = world;
const NEW_PASSWORD = 'a different password';
const LARGE = Buffer.alloc(process.env.THOROUGH ? 24e6 : 200_000, MARKER);

let base, backup, containers;

before(async () => {
    const app = await world.person();
    await app.identities.create('Second');
    await app.biometrics.enable();
    await world.importCard(app, world.strangerCard('Bo'));
    containers = [
        await world.sealed(app, 'a.jpg', MARKER),
        await world.sealed(app, 'b.mp4', LARGE),
    ];
    base = app.disk;
    const other = await world.person('Restored');
    backup = await other.identities.backupFile(identityOf(other), PASSWORD, twice(PASSWORD));
});

function copyOfBase() {
    return { ...base, cache: new Map(), originals: new Map(base.originals), saved: [] };
}

const decrypt = (app) => app.job.take('decrypt', containers);
const card = world.strangerCard('Chie');

/** `gains` and `mayLose` name who the operation adds or removes; `prepare` runs undisturbed. */
const OPERATIONS = {
    'set-up': { fresh: true, act: (app) => app.passwords.setUp(twice(PASSWORD)) },
    unlock: { prepare: (app) => app.session.lock(), act: (app) => app.passwords.unlock(PASSWORD) },
    create: { gains: 'Third', repeats: true, act: (app) => app.identities.create('Third') },
    restore: { gains: 'Restored', act: (app) => app.identities.restore(backup.bytes, PASSWORD) },
    import: { gains: 'Chie', act: (app) => world.importCard(app, card) },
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
    encrypt: {
        prepare: (app) =>
            world.chooseForSelf(app, [
                addFile(app.disk, 'in place', MARKER),
                addFile(app.disk, 'copied', LARGE, { needsCopy: true }),
                addFile(app.disk, 'handed over', MARKER, { owned: true }),
            ]),
        act: (app) => app.job.start(),
    },
    decrypt: { act: decrypt },
    'save to Files': {
        saves: true,
        prepare: decrypt,
        act: (app) => app.exports.saveToFiles(entriesOf(app)),
    },
    'save to Photos': {
        saves: true,
        prepare: decrypt,
        act: (app) => app.exports.saveToPhotos(entriesOf(app)),
    },
    share: { prepare: decrypt, act: (app) => app.exports.share(entriesOf(app), 'Share') },
};

async function prepared({ fresh, prepare }) {
    const app = fresh ? await world.start(newDisk()) : await world.unlocked(copyOfBase());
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
    assert.equal(disk.cache.size, 0, 'no plaintext or partial output remains');
    for (const [uri, file] of base.originals) {
        if (!operation.fresh) assert.equal(disk.originals.get(uri), file, 'originals are intact');
    }
    if (operation.fresh && vault.store.getState().status === 'empty') {
        return assert.notEqual(ending, 'succeeded');
    }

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
    if (ending === 'succeeded' && operation.gains) expected.push(operation.gains);
    const lost = expected.filter(
        (name) => !everyone(document).includes(name) && name !== operation.mayLose,
    );
    assert.deepEqual(lost, []);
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

/** What must hold even before a restart, unless it was a deletion that failed. */
function checkStillRunning({ app, hit, ending }, operation) {
    if (ending === 'killed' || /remove|discard|close/.test(hit)) return;
    const { disk } = app;
    const outputs = entriesOf(app).filter(({ output }) => output);
    assert.notEqual(world.phaseOf(app), 'running');
    assert.equal(disk.cache.size, outputs.length, 'only finished output is in the cache');
    const isLocked = !app.session.store.getState().unlocked;
    if (isLocked || cached(disk, 'plain').length === 0) assert.ok(!holds(disk, MARKER));
    if (operation.saves && !isLocked) {
        const names = new Set(
            [...disk.saved, ...outputs.map(({ output }) => output)].map(({ name }) => name),
        );
        assert.equal(names.size, containers.length, 'what was not saved is kept');
    }
    for (const { bytes } of disk.saved) assert.ok(bytes.equals(LARGE) || `${bytes}` === MARKER);
    for (const file of cached(disk, 'plain'))
        assert.ok([MARKER.length, LARGE.length].includes(bytesOf(file).length));
}

for (const [title, operation] of Object.entries(OPERATIONS)) {
    test(`${title} survives a fault at every call`, (t) =>
        atEveryCall(t, {
            prepare: () => prepared(operation),
            act: operation.act,
            async check(run) {
                checkStillRunning(run, operation);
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
        assert.equal(app.disk.saved.length, operation.saves ? containers.length : 0);
        await checkAfterRestart(app.disk, operation, 'succeeded');
    });
}
