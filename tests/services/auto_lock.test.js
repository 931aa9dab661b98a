import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as vaults from './vaults.js';
import * as world from './world.js';

const { holdNext, isUnlocked } = vaults;
const { PASSWORD, person, refuses, unlocked } = world;

const MINUTE = 60_000;
const NOW = Date.UTC(2027, 0, 1);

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

/** An app that locks immediately, and a function that moves both of its clocks. */
async function immediate(t) {
    const app = await person();
    await app.vault.configure({ autoLockSeconds: 0 });
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    t.mock.method(performance, 'now', () => Date.now());
    return { app, pass: (ms) => t.mock.timers.setTime(Date.now() + ms) };
}

test('a clock set back to just after leaving does not avoid the lock', async (t) => {
    const app = await person();
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    let monotonic = 0;
    t.mock.method(performance, 'now', () => monotonic);
    app.device.setAppState('background');
    monotonic = MINUTE;
    assert.equal(leaveFor(t, app, 1000), false);
});

test('an unlock that the user walks away from is void, even if it ends after their return', async (t) => {
    const app = await person();
    app.session.lock();
    t.mock.timers.enable({ apis: ['Date'], now: NOW });
    const held = holdNext(app.core, 'deriveKey');
    const unlocking = app.passwords.unlock(PASSWORD);
    const release = await held;
    leaveFor(t, app, 1000);
    release();
    await refuses(() => unlocking, 'cancelled');
    assert.equal(isUnlocked(app), false);
});

test('the biometric prompts, which can pause the app, void nothing', async (t) => {
    const { app } = await immediate(t);
    app.device.intercept = (name, perform) => {
        if (name.startsWith('keystore')) leaveFor(t, app, 5000);
        return perform();
    };
    await app.biometrics.enable();
    app.session.lock();
    await app.biometrics.unlock();
    assert.equal(isUnlocked(app), true);
});

test('a hand-over is excused for its own time, when the target comes forward after the chooser', async (t) => {
    const { app, pass } = await immediate(t);
    async function share(pause, away) {
        await app.passwords.unlock(PASSWORD);
        await app.autoLock.excuse(() => leaveFor(t, app, 2000), 3000, MINUTE);
        pass(pause);
        return leaveFor(t, app, away);
    }
    assert.equal(await share(200, MINUTE - 1), true);
    assert.equal(await share(200, MINUTE), false);
    assert.equal(await share(3000, 1), false);
});

test('a browser tab hidden during Save locks, since no sheet of ours is up', async () => {
    const app = await person();
    await app.vault.configure({ autoLockSeconds: 0 });
    app.device.share.opensSheetToSave = false;
    await vaults.makeBackup(app);
    world.before(app, 'share.save', 1, () => app.device.setAppState('background'));
    await app.backups.save();
    assert.equal(isUnlocked(app), false);
});

const neverSettles = () => new Promise(() => {});

test('an excuse ends with its trip, though its task never does', async (t) => {
    const { app, pass } = await immediate(t);
    app.autoLock.excuse(neverSettles);
    assert.equal(leaveFor(t, app, MINUTE), true);
    pass(1000);
    assert.equal(leaveFor(t, app, 1), false);
});

test('a second system screen that follows at once belongs to the same trip', async (t) => {
    const { app, pass } = await immediate(t);
    app.autoLock.excuse(neverSettles);
    leaveFor(t, app, MINUTE);
    pass(999);
    assert.equal(leaveFor(t, app, MINUTE), true);
    assert.equal(leaveFor(t, app, 1), false, 'but a third does not');
});

test('an excuse made just before the app is back is kept for its own trip', async (t) => {
    const { app, pass } = await immediate(t);
    await app.autoLock.excuse(() => app.device.setAppState('background'));
    app.autoLock.excuse(neverSettles);
    app.device.setAppState('active');
    pass(2000);
    assert.equal(leaveFor(t, app, MINUTE), true);
});

test('an excuse that no trip has used lapses after five minutes', async (t) => {
    const { app, pass } = await immediate(t);
    for (const wait of [5 * MINUTE - 1, 5 * MINUTE]) {
        app.autoLock.excuse(neverSettles);
        pass(wait);
        assert.equal(leaveFor(t, app, 1), wait < 5 * MINUTE);
    }
});
