/** Where the vault's randomness comes from, and that no key outlasts its use. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as vaults from './vaults.js';
import * as world from './world.js';

const { BACKUP_PASSWORD, NEW_PASSWORD, named, oldDisk, seeded } = vaults;
const { PASSWORD, identityOf, person, refuses, start, twice } = world;

const saltOn = ({ disk }) => JSON.parse(disk.document).config.passwordSalt;
const isZero = (bytes) => !bytes.some(Boolean);

test('every vault, and every password, has a salt of its own', async () => {
    const [one, other] = [await person(), await person()];
    const salts = [saltOn(one), saltOn(other)];
    await one.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    await one.passwords.change(NEW_PASSWORD, twice(PASSWORD));
    assert.equal(new Set([...salts, saltOn(one)]).size, 3);
    assert.notDeepEqual(one.session.key(), other.session.key());
});

test('records have ids of their own, damaged ones too', async () => {
    const damage = (stored) => {
        stored.identities.forEach((one) => delete one.id);
        stored.contacts = [null, null];
    };
    const migrated = await world.unlocked(vaults.edited(oldDisk({ identities: 2 }), damage));
    await migrated.identities.create('Work');
    await migrated.identities.create('Club');
    for (const app of [migrated, await world.unlocked(migrated.disk)]) {
        const { identities, damaged } = app.vault.document();
        assert.equal(new Set([...identities, ...damaged].map(({ id }) => id)).size, 6);
    }
});

test('locking zeroes every key in use and drops the records, before any listener runs', async () => {
    const app = await seeded({ contacts: ['Bo'] });
    await app.vault.prefer({ recentRecipients: [named(app, 'Bo').fingerprint] });
    const key = app.session.key();
    await app.session.withKeys([identityOf(app)], ([{ kemSecret, x25519Secret }]) => {
        const seen = [];
        const listener = () => {
            const { identities, contacts, preferences } = app.vault.document();
            const left = [...identities, ...contacts, ...preferences.recentRecipients];
            seen.push([[key, kemSecret, x25519Secret].every(isZero), left.length]);
            throw new Error('A faulty listener');
        };
        app.session.store.subscribe(listener);
        app.outcomes.afterLock = listener;
        app.tempFiles.afterLock = listener;
        assert.ok(!isZero(kemSecret));
        assert.throws(app.session.lock, /faulty/);
        assert.deepEqual(seen, Array(3).fill([true, 0]));
    });
    assert.equal(app.session.contents(), undefined);
    await refuses(app.session.key, 'cancelled');
});

test('a lock at any moment of unsealing lends no key, and of sealing writes nothing wrong', async () => {
    const app = await person();
    const identity = identityOf(app);
    const secrets = await vaults.secretsOf(app);
    for (let steps = 0; steps < 60; steps += 1) {
        const lending = app.session.withKeys([identity], ([keys]) => {
            assert.deepEqual([vaults.isUnlocked(app), isZero(keys.kemSecret)], [true, false]);
        });
        const endings = Promise.allSettled([lending, app.identities.rename(identity.id, 'Anna')]);
        for (let step = 0; step < steps; step += 1) await null;
        app.session.lock();
        for (const { reason } of await endings)
            assert.equal(reason?.code ?? 'cancelled', 'cancelled');
        await app.passwords.unlock(PASSWORD);
        assert.deepEqual(await vaults.secretsOf(app), secrets);
    }
});

test('a lock stops the sealing that is under way', async () => {
    const app = await person();
    const before = app.disk.document;
    const lockMeanwhile = (contents) => {
        app.session.lock();
        return { ...contents, identities: [] };
    };
    await refuses(() => app.vault.update(lockMeanwhile), 'cancelled');
    assert.equal(app.disk.document, before);
});

/** Every byte array made while `task` runs, and every key that the core gave it. */
async function traceOf(app, task) {
    const [arrays, secrets, boxes] = [[], [], []];
    const { Uint8Array: Original } = globalThis;
    const core = { ...app.core };
    const noting = (secretsIn) => (value) => {
        arrays.push(...secretsIn(value));
        secrets.push(...secretsIn(value).map((secret) => Buffer.from(secret).toString('hex')));
        return value;
    };
    const noteKeys = noting(({ kemSecret, x25519Secret }) => [kemSecret, x25519Secret]);
    Object.assign(app.core, {
        deriveKey: (...args) => core.deriveKey(...args).then(noting((key) => [key])),
        importBackup: (...args) => core.importBackup(...args).then(noteKeys),
        generateKeys: () => noteKeys(core.generateKeys()),
        secretBox: (...args) => boxes[boxes.push(core.secretBox(...args)) - 1],
    });
    globalThis.Uint8Array = new Proxy(Original, {
        construct: (_, args) => arrays[arrays.push(new Original(...args)) - 1],
    });
    try {
        await task();
    } finally {
        globalThis.Uint8Array = Original;
        Object.assign(app.core, core);
    }
    return { arrays, secrets, boxes };
}

const backup = await vaults.savedBackup(await seeded({ identities: ['Old'], contacts: ['Bo'] }));
const offer = (app) => {
    app.restoring.begin(backup);
    return app.restoring.open(BACKUP_PASSWORD);
};

const USES = {
    migrating: () => {},
    'a wrong password': (app) => refuses(() => app.passwords.unlock('wrong'), 'wrong_app_password'),
    'changing the password': (app) => app.passwords.change(PASSWORD, twice(NEW_PASSWORD)),
    'biometric unlock': (app) => app.biometrics.enable().then(app.biometrics.unlock),
    creating: (app) => app.identities.create('Work'),
    'creating, cut short': (app) => {
        app.session.lock();
        return refuses(() => app.identities.create('Work'), 'cancelled');
    },
    renaming: (app) => app.identities.rename(identityOf(app).id, 'Anna'),
    'making a backup': (app) => vaults.makeBackup(app),
    restoring: (app) => vaults.restore(app, backup),
    'restoring, refused': async (app) => {
        await vaults.restore(app, backup);
        await refuses(() => offer(app), 'identity_exists');
    },
    'restoring, cut short': async (app) => {
        await offer(app);
        const accepting = app.restoring.accept();
        app.session.lock();
        await refuses(() => accepting, 'cancelled');
    },
    'an offer made twice and left open': (app) => Promise.all([offer(app), offer(app)]),
    'an offer given up for another file': (app) => offer(app).then(() => app.restoring.begin()),
};

async function assertNothingLeftBy(task) {
    const disk = vaults.edited(oldDisk(), ({ identities }) => identities.push(identities[0]));
    const [own] = await vaults.secretsOf(await world.unlocked({ ...disk }));
    const app = await start(disk);
    const { arrays, secrets, boxes } = await traceOf(app, () => task(app));
    const memory = Buffer.concat(arrays);
    const left = [own.slice(0, 128), own.slice(128), ...secrets].filter((hex) =>
        memory.includes(hex, 0, 'hex'),
    );
    assert.deepEqual(left, []);
    for (const box of boxes) await refuses(() => box.seal(new Uint8Array(1), ''), 'cancelled');
}

for (const [title, use] of Object.entries(USES)) {
    test(`no key is left in memory after ${title} and a lock`, () =>
        assertNothingLeftBy(async (app) => {
            await app.passwords.unlock(PASSWORD);
            await use(app);
            app.session.lock();
        }));
}

test('no key is left in memory by a migration that fails part-way', () =>
    assertNothingLeftBy(async (app) => {
        let pauses = 0;
        app.core.pause = async () => assert.ok(pauses++ === 0, 'No memory');
        await assert.rejects(app.passwords.unlock(PASSWORD), /No memory/);
        assert.equal(JSON.parse(app.disk.document).version, 1);
    }));
