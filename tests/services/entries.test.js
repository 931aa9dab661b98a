/** How the outbox and the received list are stored, and when their entries go. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIENDS, choosing, encrypted, lettered } from './friends.js';
import { addFile, bytesOf, cached, holds, memoryDevice, usedOn } from './memory_device.js';
import {
    ALBUM,
    decryptedIn,
    failuresOf,
    handOver,
    mailed,
    receivedRowsOf,
    shrinkMailCap,
    withParts,
} from './sets.js';
import * as world from './world.js';

const { MARKER, PASSWORD, atRest, before, containersOf, failAll, lockAndUnlock } = world;
const { marksOf, outboxOf, receivedOf, restarted, resultOf } = world;
shrinkMailCap();

const DAY = 24 * 60 * 60_000;

const outboxMarksOf = (app) => outboxOf(app).map(marksOf);
const hasNotice = (app) => app.launchSweep.store.getState().lostPlaintext;

/** An app at Home, with a container of two items in its outbox, and the same one received. */
async function withBothLists() {
    const app = await encrypted(lettered('ab'));
    await handOver(app, 'mail.dfx', containersOf(app)[0]);
    await app.opened.leave();
    return app;
}

test('nothing readable on disk names an item, a file that came, or a person', async () => {
    const app = await choosing({ 'tax return.pdf': MARKER }, { owned: true });
    app.selection.audience.toggle(FRIENDS.Bo.fingerprint);
    await app.encrypting.start();
    await app.result.send('files');
    await handOver(app, 'tax return.pdf.dfx', containersOf(app)[0]);
    await app.opened.leave();
    const secrets = [
        'tax return',
        MARKER,
        FRIENDS.Bo.fingerprint,
        world.identityOf(app).fingerprint,
    ];
    assert.deepEqual(
        secrets.filter((one) => holds(app.disk, one)),
        [],
    );
    const files = [...app.disk.cache, ...app.disk.records];
    assert.equal(files.length, 4);
    files.forEach(([uri, { name }]) => assert.doesNotMatch(uri + name, /tax/));
});

test('one tap rewrites one record, however many files it marks', async () => {
    const app = await withBothLists();
    await app.vault.prefer({ sendAs: 'each' });
    await world.chooseForSelf(app, world.addFiles(app, lettered('abc')));
    await app.encrypting.start();
    for (const way of ['files', 'share']) {
        const calls = [];
        app.device.intercept = (name, perform) => calls.push(name) && perform();
        await app.result.send(way);
        assert.deepEqual(
            calls.filter((name) => /^(record|storage)/.test(name)),
            ['record.create', 'record.append', 'record.finish', 'record.removeSlot'],
        );
    }
});

test('a torn successor is ignored, and goes with the next record', async () => {
    const first = await encrypted(lettered('a'));
    await first.result.send('files');
    const [[uri, record]] = first.disk.records;
    const successor = uri.replace(/\d+$/, (number) => Number(number) + 1);
    first.disk.records.set(successor, { ...record, chunks: [bytesOf(record).subarray(0, 99)] });
    const app = await restarted(first);
    await app.result.open(outboxOf(app)[0].id);
    await app.result.send('share');
    assert.deepEqual(
        [outboxMarksOf(await restarted(app)), app.disk.records.size],
        [[['files,share']], 1],
    );
});

test('of records that could not be deleted, the newest counts, also past the ninth', async () => {
    const app = await encrypted(lettered('a'));
    failAll(app, 'record.removeSlot');
    for (let tap = 0; tap < 8; tap += 1) await app.result.send('files');
    await app.result.send('share');
    assert.deepEqual(
        [app.disk.records.size, outboxMarksOf(await restarted(app))],
        [10, [['files,share']]],
    );
});

for (const [cause, spoil] of Object.entries({
    'is damaged': ({ disk }) => disk.records.forEach(({ chunks }) => (chunks[0][50] ^= 1)),
    'has lost its key': ({ vault }) =>
        vault.update((contents) => ({ ...contents, recordKey: null })),
})) {
    test(`a record that ${cause} deletes nothing, and its files can be saved, opened and deleted`, async (t) => {
        const first = await withBothLists();
        const containers = containersOf(first, outboxOf(first)[0]);
        await spoil(first);
        t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 100 * DAY });
        const app = await restarted(first);
        assert.deepEqual(
            [outboxOf(app)[0].isUnreadable, receivedRowsOf(app)],
            [true, ['unreadable']],
        );
        await app.result.open(outboxOf(app)[0].id);
        await app.result.send('files');
        assert.deepEqual(
            app.disk.saved.map(({ bytes }) => bytes),
            containers,
        );
        await app.result.remove();
        await app.decrypting.openEntry(receivedOf(app).entries[0].id);
        assert.deepEqual(decryptedIn(app), lettered('ab'));
        const last = await restarted(app);
        assert.deepEqual(
            [outboxOf(last), receivedRowsOf(last), last.disk.cache.size],
            [[], ['2 of 2'], 1],
        );
    });
}

test('a record that could not be read for a while is not overwritten, and takes the marks made meanwhile', async () => {
    const app = await encrypted(lettered('a'));
    await app.result.send('share');
    failAll(app, 'record.read');
    await lockAndUnlock(app);
    assert.equal(resultOf(app).isUnreadable, true);
    await app.result.send('files');
    failAll(app);
    await lockAndUnlock(app);
    assert.deepEqual(outboxMarksOf(await restarted(app)), [['share,files']]);
});

test('a launch that cannot list the records deletes none of their files, and the list says so', async () => {
    const { disk } = await withBothLists();
    const device = memoryDevice(disk);
    failAll({ device }, 'record.slots');
    const app = await world.startOn(device);
    await lockAndUnlock(app);
    assert.deepEqual(
        [disk.cache.size, app.outbox.store.getState().error.code],
        [2, 'write_failed'],
    );
});

test('unlocking does not wait for the records', async () => {
    const app = await world.relaunched(await withBothLists());
    app.device.intercept = (name, perform) =>
        name.startsWith('record') ? new Promise(() => {}) : perform();
    await app.passwords.unlock(PASSWORD);
    assert.deepEqual(
        [app.session.store.getState().unlocked, receivedOf(app).isLoaded],
        [true, false],
    );
});

for (const [way, call, shareOutcome, marks] of [
    ['files', 'share.save', 'sent', 'files'],
    ['share', 'share.files', 'sent', 'share'],
    ['share', 'share.files', 'unsent', ''],
]) {
    test(`what ${call} reports behind a lock (${shareOutcome}) is stored at the next unlock`, async () => {
        const app = await encrypted(lettered('ab'), { sendAs: 'each' });
        app.device.shareOutcome = shareOutcome;
        before(app, call, 1, () => app.session.lock());
        await app.result.send(way);
        assert.deepEqual(outboxOf(app), []);
        await lockAndUnlock(app);
        assert.deepEqual(outboxMarksOf(await restarted(app)), [[marks, marks]]);
    });
}

test('a decrypted item whose sheet closes behind a lock is marked at the next unlock', async () => {
    const first = await withBothLists();
    const [{ id }] = receivedOf(first).entries;
    await first.decrypting.openEntry(id);
    first.share.files = async () => {
        first.session.lock();
        return 'sent';
    };
    await first.passingOn.send('share', world.openedOf(first).items[0]);
    await lockAndUnlock(first);
    const app = await restarted(first);
    await app.decrypting.openEntry(id);
    assert.deepEqual(decryptedIn(app), lettered('b'));
});

test('a mark that cannot be stored stops no share or save, and is stored once it can be', async () => {
    const app = await mailed();
    app.disk.capacity = usedOn(app.disk);
    for (const way of ['share', 'share', 'files']) await app.result.send(way);
    assert.deepEqual([app.disk.shared.length, app.disk.saved.length], [2, 5]);
    app.disk.capacity = Infinity;
    await lockAndUnlock(app);
    assert.deepEqual(outboxMarksOf(await restarted(app)), [
        ['share,files', 'share,files', 'files', 'files', 'files'],
    ]);
});

test('an entry with nothing to wait for goes seven days after its last use, to the moment', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const app = await withBothLists();
    async function filesAfter(ms) {
        t.mock.timers.tick(ms);
        await lockAndUnlock(app);
        return app.disk.cache.size + app.disk.records.size;
    }
    await app.result.open(outboxOf(app)[0].id);
    await app.result.send('share');
    await app.result.leave();
    assert.equal(await filesAfter(6 * DAY), 4);
    await app.decrypting.openEntry(receivedOf(app).entries[0].id);
    await app.opened.leave();
    await app.result.open(outboxOf(app)[0].id);
    assert.deepEqual(
        [await filesAfter(7 * DAY - 1), await filesAfter(1), app.result.isOpen()],
        [4, 0, false],
    );
});

test('an unfinished entry, an incomplete set and an unopened file never expire', async (t) => {
    const first = await mailed();
    const parts = containersOf(first);
    for (let tap = 0; tap < 4; tap += 1) await first.result.send('share');
    await handOver(first, '1.dfx', parts[0]);
    await first.passingOn.send('files');
    first.session.lock();
    await handOver(first, '2.dfx', parts[1]);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 1000 * DAY });
    const app = await restarted(first);
    assert.deepEqual(
        [containersOf(app, outboxOf(app)[0]), receivedRowsOf(app)],
        [parts, ['2 of 4', '1 not opened']],
    );
});

test('a whole set whose video there was never room to open does not expire', async (t) => {
    const { app, parts } = await withParts({ clip: ALBUM['clip.mp4'] });
    app.disk.capacity = 60_000;
    for (const part of parts) await handOver(app, 'part.dfx', part);
    assert.deepEqual([failuresOf(app), decryptedIn(app)], [['no_space'], {}]);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 8 * DAY });
    assert.deepEqual(receivedRowsOf(await restarted(app)), ['1 of 1']);
});

test('a launch sweeps shared cards, and outbox files that have no record', async () => {
    const app = await withBothLists();
    await app.exports.shareFile({ name: 'Ana.dfcard', bytes: Buffer.from('card') });
    app.disk.records.clear();
    await world.relaunched(app);
    assert.deepEqual([app.disk.cache.size, cached(app.disk, 'received').length], [1, 1]);
});

test('a launch mentions a swept copy only if it was never encrypted, and only once', async () => {
    const withCopy = (content) => async () => {
        const app = await encrypted(lettered('a'), { owned: true });
        addFile(app.disk, 'x', content, { owned: true });
        return app;
    };
    for (const [arrange, isMentioned] of [
        [() => choosing(lettered('a'), { owned: true }), true],
        [() => encrypted(lettered('ab'), { owned: true }), false],
        [withCopy(MARKER), true],
        [withCopy('DFX1'), false],
    ]) {
        const app = await restarted(await arrange());
        assert.deepEqual([hasNotice(app), cached(app.disk, 'incoming')], [isMentioned, []]);
        assert.equal(hasNotice(await restarted(app)), false);
    }
});

test('erasing takes both lists, what is on screen, and the launch’s notice', async () => {
    const first = await withBothLists();
    addFile(first.disk, 'x', MARKER, { owned: true });
    const app = await restarted(first);
    await app.decrypting.openEntry(receivedOf(app).entries[0].id);
    await app.vault.erase();
    assert.deepEqual([app.disk.cache.size, app.disk.records.size], [0, 0]);
    await app.passwords.setUp(world.twice(PASSWORD));
    await atRest(app);
    assert.deepEqual(
        [outboxOf(app), receivedRowsOf(app), app.opened.isOpen(), hasNotice(app)],
        [[], [], false, false],
    );
});

test('a new vault drops an earlier one’s records, and keeps what was received as not opened', async () => {
    const { disk } = await withBothLists();
    const app = await world.start(Object.assign(disk, { document: null, vaultFlag: false }));
    await app.passwords.setUp(world.twice(PASSWORD));
    await atRest(app);
    assert.deepEqual(
        [disk.records.size, outboxOf(app), receivedRowsOf(app)],
        [0, [], ['1 not opened']],
    );
});

test('a file that is found lost while its record is being written stays lost', async () => {
    const app = await encrypted(lettered('ab'));
    const { id } = resultOf(app);
    await app.result.leave();
    app.disk.cache.clear();
    app.device.intercept = (name, perform) =>
        name === 'record.append' ? world.settle().then(perform) : perform();
    await app.result.open(id);
    assert.equal(resultOf(app).files[0].isLost, true);
});

test('a real name that a kill during a save left on disk goes at the next unlock', async () => {
    const app = await encrypted(lettered('ab'));
    const [{ name, hiddenName }] = resultOf(app).files;
    cached(app.disk, 'outbox')[0].name = name;
    await restarted(app);
    assert.equal(cached(app.disk, 'outbox')[0].name, hiddenName);
});

test('no sheet opens behind a lock that comes while a share is being prepared', async () => {
    const app = await encrypted(lettered('ab'));
    before(app, 'files.rename', 1, () => app.session.lock());
    await world.refuses(() => app.result.send('share'), 'cancelled');
    await lockAndUnlock(app);
    assert.deepEqual([app.disk.shared, outboxMarksOf(app)], [[], [['']]]);
});
