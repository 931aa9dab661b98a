import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    endsOnConfirming,
    idsOf,
    lossOnLeaving,
    nextStep,
    nextToSend,
    toConfirmIn,
} from '../../services/jobs/job_facts.js';
import { choosing, deliveriesOf, lettered, opened } from './jobs.js';
import { cached, holds } from './memory_device.js';
import { MARKER, before, jobOf, namesOf, settle } from './world.js';

const isUnlocked = (app) => app.session.store.getState().unlocked;

async function encrypted(letters, options) {
    const app = await choosing(lettered(letters), options);
    await app.job.start();
    return app;
}

test('Share uses a random name and Save the real one, unless the switch is on', async () => {
    const [app, other] = [await encrypted('ab'), await encrypted('ab')];
    const [{ hiddenName }] = jobOf(app).outputs;
    assert.match(hiddenName, /^[0-9a-f]{8}\.dfx$/);
    assert.notEqual(hiddenName, jobOf(other).outputs[0].hiddenName);
    for (const shareRealNames of [false, true, false]) {
        await app.vault.prefer({ shareRealNames });
        await app.sending.send('share');
    }
    await app.sending.send('files');
    assert.deepEqual(namesOf(app.disk.shared.flat()), [hiddenName, 'a +1.dfx', hiddenName]);
    assert.deepEqual(namesOf(app.disk.saved), ['a +1.dfx']);
});

test('the main buttons send what has not gone that way, and all once all have', async () => {
    const app = await choosing(lettered('abcd'), { sendAs: 'each' });
    before(app, 'files.create', 3, app.job.cancel);
    await app.job.start();
    await app.sending.send('files');
    await app.job.resume();
    await app.sending.send('files');
    const all = ['a.dfx', 'b.dfx', 'c.dfx', 'd.dfx'];
    assert.deepEqual(namesOf(app.disk.saved.splice(0)), all);
    await app.sending.send('files', { id: jobOf(app).outputs[1].id });
    await app.sending.send('files');
    assert.deepEqual(namesOf(app.disk.saved), ['b.dfx', ...all]);
    await app.sending.send('share');
    assert.equal(app.disk.shared[0].length, 4);
});

test('a dismissed sheet is no share, and an unconfirmed one is neither skipped nor deleted', async () => {
    const app = await encrypted('ab', { sendAs: 'each', owned: true });
    app.device.shareOutcome = 'unsent';
    await app.sending.send('share');
    assert.deepEqual(deliveriesOf(app), ['', '']);
    app.device.shareOutcome = 'unconfirmed';
    await app.sending.send('share', { id: jobOf(app).outputs[0].id });
    await app.sending.send('share');
    assert.deepEqual(
        app.disk.shared.map(({ length }) => length),
        [1, 2],
    );
    assert.deepEqual([lossOnLeaving(jobOf(app)), holds(app.disk, MARKER)], ['unsent', true]);
    await app.sending.answer(true);
    assert.deepEqual([lossOnLeaving(jobOf(app)), holds(app.disk, MARKER)], [null, false]);
});

test('Done deletes output unless another app may be reading it', async () => {
    const app = await encrypted('abcd', { sendAs: 'each' });
    const [shared, offered, saved] = jobOf(app).outputs;
    await app.sending.send('share', shared);
    app.device.shareOutcome = 'unconfirmed';
    await app.sending.send('share', offered);
    await app.sending.send('files', saved);
    assert.equal(app.disk.cache.size, 4);
    await app.job.close();
    assert.deepEqual([...app.disk.cache.keys()], [shared.file.uri, offered.file.uri]);
});

test('only ticked files leave, and only those are deleted', async () => {
    const app = await opened({
        'a.heic': 'a',
        'b.svg': 'b',
        'c.mov': 'c',
        'd.pdf': 'd',
        'e.jpg': 'e',
    });
    app.job.tick(idsOf(jobOf(app).outputs.slice(0, 3)), true);
    await app.sending.send('photos');
    assert.deepEqual(namesOf(app.disk.saved), ['a.heic', 'c.mov']);
    await app.sending.send('share');
    assert.deepEqual(namesOf(app.disk.shared.flat()), ['b.svg']);
    assert.deepEqual(deliveriesOf(app), ['photos sent', 'share sent', 'photos sent', '', '']);
    assert.equal(cached(app.disk, 'plain').length, 2);
});

for (const [way, call] of [
    ['files', 'share.save'],
    ['photos', 'photos.save'],
]) {
    test(`a long save to ${way} shows its count, and a cancel keeps the rest`, async (t) => {
        const app = await opened({ 'a.jpg': 'a', 'b.jpg': 'b', 'c.jpg': 'c' });
        t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 1000 });
        let seen;
        before(app, call, 2, () => {
            t.mock.timers.tick(500);
            seen = [app.sending.progress.getState(), app.device.awake];
            app.sending.cancel();
        });
        await app.sending.send(way);
        assert.deepEqual(seen, [{ done: 1, count: 3, isLong: true }, true]);
        assert.deepEqual(
            [deliveriesOf(app), app.disk.cache.size],
            [[`${way} sent`, `${way} sent`, ''], 1],
        );
    });
}

test('on Android shared plaintext stays until the user has been back for a minute', async (t) => {
    for (const shareOutcome of ['sent', 'unconfirmed']) {
        const app = await opened(lettered('a'), { lingerMs: 60_000 });
        await app.vault.configure({ autoLockSeconds: 900 });
        t.mock.timers.enable({ apis: ['setTimeout'] });
        const stillThereAfter = async (ms) => {
            t.mock.timers.tick(ms);
            await settle();
            return holds(app.disk, MARKER);
        };
        app.device.shareOutcome = shareOutcome;
        await app.sending.send('share');
        await app.job.close();
        app.device.setAppState('background');
        assert.equal(await stillThereAfter(120_000), true);
        app.device.setAppState('active');
        assert.deepEqual([await stillThereAfter(59_999), await stillThereAfter(1)], [true, false]);
        t.mock.timers.reset();
    }
});

test('"immediately" gives the app that decrypted files were shared to one minute', async (t) => {
    const app = await opened(lettered('a'), { lingerMs: 60_000 });
    await app.vault.configure({ autoLockSeconds: 0 });
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    await app.sending.send('share');
    t.mock.timers.tick(200);
    app.device.setAppState('background');
    t.mock.timers.tick(59_000);
    assert.deepEqual([isUnlocked(app), holds(app.disk, MARKER)], [true, true]);
    t.mock.timers.tick(1000);
    await settle();
    assert.deepEqual([isUnlocked(app), holds(app.disk, MARKER)], [false, false]);
});

test('a save excuses an absence only while a sheet or prompt of the system can be up', async (t) => {
    const SYSTEMS = {
        ios: { opensSheetToSave: true },
        android: { opensSheetToSave: true, asksForFolder: true },
        browser: { opensSheetToSave: false },
    };
    for (const [system, way, leavesAfter, stays] of [
        ['ios', 'files', 10_000, true],
        ['ios', 'photos', 0, true],
        ['ios', 'photos', 10_000, false],
        ['android', 'files', 0, true],
        ['android', 'files', 10_000, false],
        ['browser', 'files', 0, false],
    ]) {
        const app = await opened({ 'a.jpg': 'a' });
        await app.vault.configure({ autoLockSeconds: 0 });
        Object.assign(app.share, SYSTEMS[system]);
        t.mock.timers.enable({ apis: ['setTimeout'] });
        app.device.intercept = async (name, perform) => {
            t.mock.timers.tick(leavesAfter);
            await settle();
            if (name.endsWith('.save')) app.device.setAppState('background');
            return perform();
        };
        await app.sending.send(way);
        app.device.setAppState('active');
        assert.equal(isUnlocked(app), stays, `${system} ${way} ${leavesAfter}`);
        t.mock.timers.reset();
    }
});

test('a yes confirms only the last share, and a no confirms nothing', async () => {
    const app = await encrypted('abc', { sendAs: 'each', owned: true });
    const [a, b, c] = jobOf(app).outputs;
    app.device.shareOutcome = 'unconfirmed';
    await app.sending.send('share', a);
    await app.sending.send('share', b);
    await app.sending.answer(true);
    await app.sending.send('share', c);
    assert.equal(endsOnConfirming(jobOf(app)), false);
    await app.sending.answer(false);
    await app.sending.answer(true);
    assert.deepEqual(deliveriesOf(app), ['share unconfirmed', 'share sent', 'share unsent']);
    assert.equal(cached(app.disk, 'incoming').length, 2);
    await app.sending.send('share');
    assert.equal(endsOnConfirming(jobOf(app)), true);
});

test('with no sheet, a share is downloads under the hidden names, which can be cancelled', async () => {
    const app = await encrypted('abc', { sendAs: 'each' });
    app.share.hasSheetFor = () => false;
    before(app, 'share.save', 2, app.sending.cancel);
    await app.sending.send('share');
    assert.deepEqual(deliveriesOf(app), ['share sent', 'share sent', '']);
    await app.sending.send('share');
    assert.deepEqual(
        namesOf(app.disk.saved),
        jobOf(app).outputs.map(({ hiddenName }) => hiddenName),
    );
});

test('a lock ends a save of decrypted files quietly', async () => {
    const app = await opened({ 'a.jpg': 'a', 'b.jpg': 'b', 'c.jpg': 'c' });
    before(app, 'photos.save', 2, () => app.session.lock());
    await app.sending.send('photos');
    assert.deepEqual(
        [deliveriesOf(app)[0], deliveriesOf(app)[2], jobOf(app).sending],
        ['photos sent', '', null],
    );
});

test('nothing starts ticked: a save takes all until the first tick, and Share needs one', async () => {
    const app = await opened({ 'a.jpg': 'a', 'b.pdf': 'b', 'c.jpg': 'c' });
    const taken = () =>
        ['files', 'photos', 'share'].map((way) => namesOf(nextToSend(jobOf(app), way)).join());
    const [a] = idsOf(jobOf(app).outputs);
    assert.deepEqual(taken(), ['a.jpg,b.pdf,c.jpg', 'a.jpg,c.jpg', '']);
    assert.equal(nextStep(jobOf(app)), 'files');
    await app.sending.send('share');
    assert.deepEqual(app.disk.shared, []);

    app.job.tick([a], true);
    assert.deepEqual([taken(), nextStep(jobOf(app))], [Array(3).fill('a.jpg'), 'photos']);
    app.job.tick([a], false);
    assert.deepEqual(taken(), ['', '', '']);
});

test('a lone decrypted item is shared with no tick, but the last of several is not', async () => {
    const [lone, several] = [await opened(lettered('a')), await opened(lettered('ab'))];
    await several.sending.send('files', jobOf(several).outputs[0]);
    for (const app of [lone, several]) await app.sending.send('share');
    assert.deepEqual([namesOf(lone.disk.shared.flat()), several.disk.shared], [['a'], []]);
});

test('a save that the browser cannot confirm is asked about, and counts only on a yes', async () => {
    const app = await encrypted('a', { owned: true });
    app.device.saveOutcome = 'unconfirmed';
    await app.sending.send('files');
    assert.deepEqual(
        [toConfirmIn(jobOf(app)).way, lossOnLeaving(jobOf(app)), holds(app.disk, MARKER)],
        ['files', 'unsent', true],
    );
    await app.sending.answer(true);
    assert.deepEqual([deliveriesOf(app), holds(app.disk, MARKER)], [['files sent'], false]);
});

test('an unconfirmed save of decrypted files never asks, and still deletes them', async () => {
    const app = await opened(lettered('ab'));
    app.device.saveOutcome = 'unconfirmed';
    await app.sending.send('files');
    assert.deepEqual(
        [toConfirmIn(jobOf(app)), deliveriesOf(app), holds(app.disk, MARKER)],
        [null, Array(2).fill('files unconfirmed'), false],
    );
});

test('decrypted files whose share is unconfirmed stay until the user says that it went', async () => {
    const app = await opened(lettered('a'));
    app.device.shareOutcome = 'unconfirmed';
    await app.sending.send('share');
    assert.equal(holds(app.disk, MARKER), true);
    await app.sending.answer(true);
    assert.deepEqual([jobOf(app).outputs[0].status, holds(app.disk, MARKER)], ['freed', false]);
});

test('a choice that is still being stored counts for the very next tap', async () => {
    const app = await choosing(lettered('ab'));
    await app.vault.prefer({ shareRealNames: true });
    app.vault.prefer({ sendAs: 'each' });
    await app.job.start();
    app.vault.prefer({ shareRealNames: false });
    await app.sending.send('share');
    assert.deepEqual(
        namesOf(app.disk.shared.flat()).map((name) => /^[0-9a-f]{8}\.dfx$/.test(name)),
        [true, true],
    );
});
