import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as vaults from './vaults.js';
import * as world from './world.js';

const { NEW_PASSWORD, holdNext, isUnlocked, lockAt, reported } = vaults;
const { PASSWORD, identityOf, person, refuses, start, twice, unlocked } = world;

const MINUTE = 60_000;
const NOW = Date.UTC(2027, 0, 1);

const guess = (app) =>
    refuses(() => app.passwords.unlock('not the password'), 'wrong_app_password');

async function guessFiveTimes(app) {
    for (let count = 0; count < 5; count += 1) await guess(app);
}

test('a new password has ten characters and is typed twice', async () => {
    const { passwords } = await start();
    await refuses(() => passwords.setUp(twice('😀'.repeat(9))), 'password_too_short');
    await refuses(() => passwords.setUp(twice('n\u0303'.repeat(9))), 'password_too_short');
    await refuses(
        () => passwords.setUp({ password: PASSWORD, confirmation: 'x' }),
        'passwords_differ',
    );
    await passwords.setUp({ password: 'contraseña', confirmation: 'contraseña'.normalize('NFD') });
    await passwords.unlock('contraseña'.normalize('NFD'));
});

test('five wrong passwords earn 30 s, which doubles and survives a restart', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    const { disk } = await person();
    await guessFiveTimes(await start(disk));
    const app = await start(disk);
    assert.equal(await app.attempts.secondsToWait(), 30);
    await refuses(() => app.passwords.unlock(PASSWORD), 'too_many_attempts');
    t.mock.timers.tick(30_000);
    await guess(app);
    assert.equal(await app.attempts.secondsToWait(), 60);
    t.mock.timers.tick(MINUTE);
    await app.passwords.unlock(PASSWORD);
    await guess(app);
    assert.equal(await app.attempts.secondsToWait(), 0);
});

test('the delay applies wherever the password is asked', async () => {
    const app = await person();
    const identity = identityOf(app);
    await guessFiveTimes(app);
    for (const ask of [
        () => app.passwords.change(PASSWORD, twice(NEW_PASSWORD)),
        () => app.identities.remove(identity, { password: PASSWORD, typedName: 'Ana' }),
        () => app.backups.make(identity, PASSWORD, twice(PASSWORD)),
    ]) {
        await refuses(ask, 'too_many_attempts');
    }
});

test('a clock set back does not stretch the delay', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    const app = await person();
    await guessFiveTimes(app);
    t.mock.timers.setTime(NOW - 365 * 24 * 60 * MINUTE);
    const unwatched = await start({ ...app.disk });
    assert.equal(await app.attempts.secondsToWait(), 30);
    await refuses(() => unwatched.passwords.unlock(PASSWORD), 'too_many_attempts');
    t.mock.timers.tick(30_000);
    await app.passwords.unlock(PASSWORD);
    await unwatched.passwords.unlock(PASSWORD);
});

test('an absurd count in storage neither buys guesses nor keeps the owner out', async () => {
    const { disk } = await person();
    const counted = (count) =>
        start(vaults.edited(disk, ({ config }) => (config.failedAttempts = count)));
    const negative = await counted(-1000);
    await guessFiveTimes(negative);
    await refuses(() => negative.passwords.unlock(PASSWORD), 'too_many_attempts');
    await (await counted(1000)).passwords.unlock(PASSWORD);
});

test('changing the password replaces the key in the keystore', async () => {
    const app = await person();
    await app.biometrics.enable();
    const old = app.disk.keystore;
    await app.passwords.change(PASSWORD, twice('another password'));
    assert.notEqual(app.disk.keystore, old);
    app.session.lock();
    await app.biometrics.unlock();
    assert.equal(isUnlocked(app), true);
});

const attemptsOf = (app) => app.vault.document().config.failedAttempts;

test('an attempt is on the disk before it is checked, and an empty one is none', async () => {
    const app = await start((await person()).disk);
    await refuses(() => app.passwords.unlock(''), 'password_required');
    const held = holdNext(app.core, 'deriveKey');
    app.passwords.unlock(PASSWORD);
    await held;
    assert.equal(attemptsOf(await start(app.disk)), 1);
});

test('while storage cannot be written, attempts are counted in memory and the owner gets in', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    const app = await start((await person()).disk);
    vaults.refuseAll(app, 'storage.write');
    await guessFiveTimes(app);
    await app.vault.load();
    await refuses(() => app.passwords.unlock(PASSWORD), 'too_many_attempts');
    t.mock.timers.tick(30_000);
    await app.passwords.unlock(PASSWORD);
    assert.deepEqual([identityOf(app).name, attemptsOf(app)], ['Ana', 0]);
});

test('a failure of the engine is not a wrong password', async (t) => {
    const app = await start((await person()).disk);
    for (let count = 0; count < 4; count += 1) await guess(app);
    t.mock.method(app.core, 'deriveKey', () => Promise.reject(new RangeError('No memory')));
    await refuses(() => app.passwords.unlock(PASSWORD), 'engine_failed');
    assert.deepEqual([attemptsOf(app), await app.attempts.secondsToWait()], [4, 0]);
    assert.equal(attemptsOf(await start(app.disk)), 4);
});

test('a password cannot be changed to itself, to a short one, or without the current one', async () => {
    const app = await start();
    await app.passwords.setUp(twice('contraseña'));
    const change = (from, to) => () => app.passwords.change(from, twice(to));
    await refuses(change('contraseña', 'contraseña'.normalize('NFD')), 'password_unchanged');
    await refuses(change('contraseña', 'short'), 'password_too_short');
    await refuses(change('wrong', NEW_PASSWORD), 'wrong_app_password');
    await app.passwords.unlock('contraseña');
});

test('of two changes from one password, the later finds that password gone', async () => {
    const app = await person();
    const held = holdNext(app.vault, 'accepts');
    const slow = app.passwords.change(PASSWORD, twice('the slower password'));
    const release = await held;
    await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    release();
    await refuses(() => slow, 'wrong_app_password');
    const again = await start(app.disk);
    await again.passwords.unlock(NEW_PASSWORD);
    assert.deepEqual(vaults.census(again), { sound: ['Ana'], damaged: [] });
});

test('a lock during a password change spoils nothing, stays locked, and is reported', async () => {
    const app = await person();
    lockAt(app, 'storage.write', 3);
    await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    assert.deepEqual([isUnlocked(app), reported(app)], [false, ['password done']]);
    assert.deepEqual(vaults.census(app).sound, []);
    await refuses(app.session.key, 'cancelled');
    await app.passwords.unlock(NEW_PASSWORD);
    assert.equal((await vaults.secretsOf(app)).length, 1);
});

test('the old password, checked just before a change is written, installs no key', async () => {
    const app = await person();
    const changeHeld = holdNext(app.vault, 'accepts');
    const changing = app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    const releaseChange = await changeHeld;
    app.session.lock();
    const unlockHeld = holdNext(app.vault, 'accepts');
    const unlocking = app.passwords.unlock(PASSWORD);
    const releaseUnlock = await unlockHeld;
    releaseChange();
    await changing;
    releaseUnlock();
    await refuses(() => unlocking, 'wrong_app_password');
    assert.equal(isUnlocked(app), false);
});

test('a lock voids any unlock that began before it', async () => {
    const app = await person();
    await app.biometrics.enable();
    for (const [object, method, unlock] of [
        [app.core, 'deriveKey', () => app.passwords.unlock(PASSWORD)],
        [app.device.keystore, 'get', app.biometrics.unlock],
    ]) {
        app.session.lock();
        const held = holdNext(object, method);
        const slow = unlock();
        const release = await held;
        await app.passwords.unlock(PASSWORD);
        app.session.lock({ byHand: true });
        release();
        await refuses(() => slow, 'cancelled');
        assert.deepEqual(app.session.store.getState(), { unlocked: false, lockedByHand: true });
        assert.deepEqual(
            [attemptsOf(app), app.vault.document().config.biometricEnabled],
            [0, true],
        );
    }
});

test('a key from the keystore that is not the vault’s opens nothing, and turns the toggle off', async () => {
    const app = await person();
    await app.biometrics.enable();
    const another = Buffer.from((await person()).session.key()).toString('base64url');
    for (const keystore of [another, 'AAAA', '', '!', null]) {
        const locked = await start({ ...app.disk, keystore });
        await refuses(locked.biometrics.unlock, 'biometric_invalidated');
        assert.deepEqual([isUnlocked(locked), locked.disk.keystore], [false, null]);
        assert.equal((await unlocked(locked.disk)).vault.document().config.biometricEnabled, false);
    }
});

test('biometrics forgive wrong passwords, and a failure of the engine leaves them on', async (t) => {
    const app = await person();
    await app.biometrics.enable();
    await guess(app);
    const broken = t.mock.method(app.core, 'secretBox', () => assert.fail('No engine'));
    await assert.rejects(app.biometrics.unlock, /No engine/);
    broken.mock.restore();
    await app.biometrics.unlock();
    assert.equal(attemptsOf(app), 0);
});

test('no key stays in the keystore once biometrics are off, or failed to come on', async () => {
    const app = await person();
    await app.biometrics.enable();
    await app.biometrics.disable();
    assert.equal(app.disk.keystore, null);
    vaults.refuseAll(app, 'storage.write');
    await refuses(app.biometrics.enable, 'storage_failed');
    assert.equal(app.disk.keystore, null);
});

test('a password change that cannot store the new key turns biometrics off, and says so', async () => {
    const app = await person();
    await app.biometrics.enable();
    vaults.refuseAll(app, 'keystore.set');
    const ending = await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    assert.deepEqual([ending, app.disk.keystore], [{ biometricsOff: true }, null]);
});

test('a keystore that refuses on Welcome is reported', async () => {
    const app = await person();
    world.failAt(app, 'keystore.set');
    await app.biometrics.optIn();
    assert.deepEqual(reported(app), ['biometrics biometric_failed']);
});

test('an ending is reported only if a lock came before the user could see it', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    const app = await person();
    async function failWhile(state, ms) {
        app.device.setAppState(state);
        await refuses(
            () => app.passwords.change('wrong', twice(NEW_PASSWORD)),
            'wrong_app_password',
        );
        t.mock.timers.tick(ms);
        app.device.setAppState('active');
        app.session.lock();
        await app.passwords.unlock(PASSWORD);
        return reported(app);
    }
    assert.deepEqual(await failWhile('active', 0), []);
    assert.deepEqual(await failWhile('background', 1000), []);
    assert.deepEqual(await failWhile('background', MINUTE), ['password wrong_app_password']);
    app.outcomes.dismiss();
    assert.deepEqual(reported(app), []);
});
