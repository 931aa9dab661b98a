/** Saving and sharing decrypted items as they are. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf } from '../../services/lists.js';
import { nextToSend } from '../../services/receiving/passing_on.js';
import { lettered, opened } from './friends.js';
import { cached, holds } from './memory_device.js';
import { decryptedIn } from './sets.js';
import { MARKER, before, namesOf, openedOf, refuses, settle } from './world.js';

const PHOTOS = { 'a.jpg': 'a', 'b.jpg': 'b', 'c.jpg': 'c' };

const isUnlocked = (app) => app.session.store.getState().unlocked;

/** What each item's row shows, such as 'here ticked' or 'files'. */
function rowsOf(app) {
    const { items, marks } = openedOf(app);
    return items.map(({ key, index, file, ticked, isUnconfirmed }) =>
        [file && 'here', ticked && 'ticked', isUnconfirmed && 'unconfirmed', marks[key][index]]
            .filter(Boolean)
            .join(' '),
    );
}

test('nothing starts ticked: a save takes all until the first tick, and Share needs one', async () => {
    const app = await opened({ 'a.jpg': 'a', 'b.pdf': 'b', 'c.jpg': 'c' });
    const taken = () =>
        ['files', 'photos', 'share'].map((way) => namesOf(nextToSend(openedOf(app), way)).join());
    const [a] = idsOf(openedOf(app).items);
    assert.deepEqual(taken(), ['a.jpg,c.jpg,b.pdf', 'a.jpg,c.jpg', '']);
    await refuses(() => app.passingOn.send('share'), 'out_of_turn');

    app.opened.tick([a], true);
    assert.deepEqual(taken(), Array(3).fill('a.jpg'));
    app.opened.tick([a], false);
    assert.deepEqual(taken(), ['', '', '']);
});

test('only ticked files leave, and only those are deleted', async () => {
    const app = await opened({
        'a.heic': 'a',
        'b.svg': 'b',
        'c.mov': 'c',
        'd.pdf': 'd',
        'e.jpg': 'e',
    });
    app.opened.tick(idsOf(openedOf(app).items.slice(0, 3)), true);
    await app.passingOn.send('photos');
    assert.deepEqual(namesOf(app.disk.saved), ['a.heic', 'c.mov']);
    await app.passingOn.send('share');
    assert.deepEqual(namesOf(app.disk.shared.flat()), ['b.svg']);
    assert.deepEqual(rowsOf(app), ['photos', 'share', 'photos', 'here', 'here']);
    assert.equal(cached(app.disk, 'plain').length, 2);
});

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
        await app.passingOn.send('share');
        await app.opened.leave();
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
    await app.passingOn.send('share');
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
        await app.passingOn.send(way);
        app.device.setAppState('active');
        assert.equal(isUnlocked(app), stays, `${system} ${way} ${leavesAfter}`);
        t.mock.timers.reset();
    }
});

for (const [way, outcome, row] of [
    ['share', 'sent', 'share'],
    ['share', 'unconfirmed', 'share'],
    ['files', 'sent', 'files'],
    ['files', 'unconfirmed', 'unconfirmed'],
    ['photos', 'sent', 'photos'],
]) {
    test(`an item that left by ${way}, ${outcome}, is deleted and never goes with the next Share`, async () => {
        const app = await opened(PHOTOS);
        const [a, b] = idsOf(openedOf(app).items);
        Object.assign(app.device, { shareOutcome: outcome, saveOutcome: outcome });
        app.opened.tick([a], true);
        await app.passingOn.send(way);
        assert.deepEqual([rowsOf(app), app.disk.cache.size], [[row, 'here', 'here'], 2]);
        app.opened.tick([a, b], true);
        await app.decrypting.again();
        assert.deepEqual(decryptedIn(app), PHOTOS);
        await app.passingOn.send('share');
        assert.deepEqual(namesOf(app.disk.shared.at(-1)), ['b.jpg']);
    });
}

test('a dismissed sheet keeps the ticks, and the viewer sends only the item in view', async () => {
    const app = await opened(PHOTOS);
    const [a, b] = idsOf(openedOf(app).items);
    app.opened.tick([a, b], true);
    app.device.shareOutcome = 'unsent';
    await app.passingOn.send('share');
    app.device.shareOutcome = 'sent';
    await app.passingOn.send('share', { id: b });
    assert.deepEqual(rowsOf(app), ['here ticked', 'share', 'here']);
});

test('a lone decrypted item is shared with no tick, but the last of several is not', async () => {
    const [lone, several] = [await opened(lettered('a')), await opened(lettered('ab'))];
    await lone.passingOn.send('share');
    assert.deepEqual(namesOf(lone.disk.shared.flat()), ['a']);
    await several.passingOn.send('files', openedOf(several).items[0]);
    await refuses(() => several.passingOn.send('share'), 'out_of_turn');
});

for (const [way, call] of [
    ['files', 'share.save'],
    ['photos', 'photos.save'],
]) {
    test(`a save to ${way} keeps the screen awake and counts, and a cancel keeps the rest`, async () => {
        const app = await opened(PHOTOS);
        let seen;
        before(app, call, 2, () => {
            seen = [
                app.run.store.getState().kind,
                app.run.progress.getState().count,
                app.device.awake,
            ];
            app.run.cancel();
        });
        await app.passingOn.send(way);
        assert.deepEqual(seen, [way, 3, true]);
        assert.deepEqual([rowsOf(app), app.disk.cache.size], [[way, way, 'here'], 1]);
    });
}

test('items that the system has deleted under Decrypted can be decrypted again', async () => {
    const app = await opened(PHOTOS);
    app.disk.cache.clear();
    await refuses(() => app.passingOn.send('files'), 'save_failed');
    await app.decrypting.again();
    assert.deepEqual(decryptedIn(app), PHOTOS);
});
