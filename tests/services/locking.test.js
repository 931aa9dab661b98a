import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    PASSWORD,
    before,
    failAt,
    identityOf,
    person,
    refuses,
    start,
    twice,
    unlocked,
} from './world.js';

const MINUTE = 60_000;
const NOW = Date.UTC(2027, 0, 1);

const isUnlocked = ({ session }) => session.store.getState().unlocked;
const guess = (app) =>
    refuses(() => app.passwords.unlock('not the password'), 'wrong_app_password');

async function guessFiveTimes(app) {
    for (let count = 0; count < 5; count += 1) await guess(app);
}

test('a new password has ten characters and is typed twice', async () => {
    const { passwords } = await start();
    await refuses(() => passwords.setUp(twice('😀'.repeat(9))), 'password_too_short');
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
        () => app.passwords.change(PASSWORD, twice(PASSWORD)),
        () => app.identities.remove(identity, { password: PASSWORD, typedName: 'Ana' }),
        () => app.identities.backupFile(identity, PASSWORD, twice(PASSWORD)),
    ]) {
        await refuses(ask, 'too_many_attempts');
    }
});

test('a clock set back does not stretch the delay', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    const app = await person();
    await guessFiveTimes(app);
    t.mock.timers.setTime(NOW - 365 * 24 * 60 * MINUTE);
    assert.equal(await app.attempts.secondsToWait(), 30);
    t.mock.timers.tick(30_000);
    await app.passwords.unlock(PASSWORD);
});

test('an attempt that cannot be counted is not checked', async () => {
    const app = await start((await person()).disk);
    failAt(app, 'storage.write');
    await refuses(() => app.passwords.unlock(PASSWORD), 'storage_failed');
    assert.equal(isUnlocked(app), false);
});

test('locking zeroes the vault key and every key set in use', async () => {
    const app = await person();
    const key = app.session.key();
    await app.session.withKeys([identityOf(app)], ([{ kemSecret, x25519Secret }]) => {
        assert.ok(kemSecret.some(Boolean));
        app.session.lock();
        assert.ok([key, kemSecret, x25519Secret].every((bytes) => !bytes.some(Boolean)));
    });
});

test('a lock during a password change spoils nothing and stays locked', async () => {
    const app = await person();
    before(app, 'storage.write', 3, () => app.session.lock());
    await app.passwords.change(PASSWORD, twice('another password'));
    assert.equal(isUnlocked(app), false);
    await app.passwords.unlock('another password');
    assert.equal(await app.session.withKeys([identityOf(app)], (keys) => keys.length), 1);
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

/** Android stops timers in the background, so only the clock moves. */
function leaveFor(t, app, ms) {
    app.device.setAppState('background');
    t.mock.timers.setTime(Date.now() + ms);
    app.device.setAppState('active');
    return isUnlocked(app);
}

test('the app locks after a minute in the background, or if the clock goes back', async (t) => {
    const app = await person();
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    assert.equal(leaveFor(t, app, MINUTE - 1), true);
    assert.equal(leaveFor(t, app, MINUTE), false);
    assert.equal(app.session.store.getState().lockedByHand, false);
    assert.equal(leaveFor(t, await unlocked(app.disk), -1000), false);
});

test('where timers run, it locks without waiting for the user to return', async (t) => {
    const app = await person();
    t.mock.timers.enable({ apis: ['Date', 'setTimeout'], now: NOW });
    app.device.setAppState('background');
    t.mock.timers.tick(MINUTE);
    assert.equal(isUnlocked(app), false);
});

test('"immediately" spares our own pickers for five minutes, and nothing else', async (t) => {
    const app = await person();
    await app.vault.configure({ autoLockSeconds: 0 });
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    app.device.setAppState('inactive');
    assert.equal(await app.autoLock.excuse(() => leaveFor(t, app, 5 * MINUTE - 1)), true);
    assert.equal(await app.autoLock.excuse(() => leaveFor(t, app, 5 * MINUTE)), false);
    await app.passwords.unlock(PASSWORD);
    app.device.setAppState('background');
    assert.equal(isUnlocked(app), false);
    await app.passwords.unlock(PASSWORD);
    assert.equal(isUnlocked(app), false, 'an unlock that ends in the background does not last');
});
