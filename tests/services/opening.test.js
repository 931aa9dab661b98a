import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf } from '../../services/lists.js';
import { FRIENDS, containerFrom, lettered, opened, personWithFriends } from './friends.js';
import { addFile, bytesOf, cached, holds } from './memory_device.js';
import { decryptedIn, failuresOf, handOver, pick } from './sets.js';
import { correspondent } from './texts.js';
import * as world from './world.js';

const { MARKER, before, lockAndUnlock, openedOf, person, sealed } = world;

const shownNames = (app) => world.namesOf(openedOf(app).items);
const sendersOf = (app) =>
    openedOf(app).items.map(({ sender }) => [sender.senderFingerprint, sender.senderKnown]);

test('every item comes back under a safe name of its own', async () => {
    const app = await person();
    await app.decrypting.open([
        await sealed(app, { '../a\u202e.txt': '1', empty: '' }),
        await sealed(app, { 'A.txt': '3' }),
    ]);
    assert.deepEqual(
        openedOf(app).items.map(({ name, mime, size }) => [name, mime, size]),
        [
            ['a.txt', 'text/plain', 1],
            ['empty', 'application/octet-stream', 0],
            ['A (2).txt', 'text/plain', 1],
        ],
    );
});

test('names of 255 bytes come back whole, and a clash is numbered within the limit', async () => {
    const names = ['_draft_1.txt', '_FINAL_2.txt'].map((ending) => ending.padStart(255, 'x'));
    const app = await opened({ [names[0]]: '1', [names[1]]: '2', [`a/${names[1]}`]: '3' });
    const [first, second, third] = shownNames(app);
    assert.deepEqual([first, second], names);
    assert.match(third, /^x+…x+_FINAL_2 \(2\)\.txt$/);
    assert.ok(Buffer.byteLength(third) <= 255);
});

test('a container that fails in its last item leaves no item, and no name reaches the device', async () => {
    const app = await person();
    const bytes = bytesOf(
        app.disk.originals.get(
            (await sealed(app, { ...lettered('ab'), c: 'c'.repeat(100_000) })).uri,
        ),
    );
    bytes[bytes.length >> 1] ^= 1;
    const calls = [];
    app.device.intercept = async (name, perform) => {
        const result = await perform();
        calls.push(name === 'sink.finish' ? result.name : name);
        return result;
    };
    await app.decrypting.open([addFile(app.disk, 'x.dfx', bytes)]);
    assert.deepEqual([failuresOf(app), shownNames(app), app.disk.cache.size], [['damaged'], [], 0]);
    assert.deepEqual(
        calls.filter((one) => /^(item|a|b|c|files\.rename)$/.test(one)),
        ['item', 'item'],
    );
});

test('after a lock, Decrypt again brings back what has not left, and then the rest', async () => {
    const app = await opened(lettered('abc'));
    await app.passingOn.send('files', openedOf(app).items[1]);
    await lockAndUnlock(app);
    assert.deepEqual([shownNames(app), holds(app.disk, MARKER)], [[], false]);
    await app.decrypting.again();
    assert.deepEqual([decryptedIn(app), app.disk.cache.size], [lettered('ac'), 2]);
    await app.decrypting.again();
    assert.deepEqual([decryptedIn(app), app.disk.cache.size], [lettered('abc'), 3]);
});

test('a file that failed once on Decrypt again does not keep its saved items from coming back', async () => {
    const app = await opened(lettered('ab'));
    await app.passingOn.send('files');
    world.failAt(app, 'source.read');
    await app.decrypting.again();
    assert.deepEqual(failuresOf(app), ['source_unreadable']);
    await app.decrypting.again();
    assert.deepEqual([decryptedIn(app), failuresOf(app)], [lettered('ab'), []]);
});

test('Cancel deletes all that the run wrote, and leaves the screen as it was', async () => {
    const app = await person();
    const items = [await sealed(app, lettered('ab')), await sealed(app, lettered('cd'))];
    await app.decrypting.open([await sealed(app, lettered('z'))]);
    before(app, 'files.create', 4, app.run.cancel);
    await world.refuses(() => app.decrypting.open(items), 'cancelled');
    assert.deepEqual([decryptedIn(app), app.disk.cache.size], [lettered('z'), 1]);
});

test('each container has its own sender, and adding or removing that key clears the screen', async () => {
    const app = await personWithFriends();
    const [ed, { Bo }] = [correspondent('Ed'), FRIENDS];
    await pick(
        app,
        await Promise.all(
            [ed.keys, Bo].map((keys) => containerFrom(keys, app, [{ text: MARKER }])),
        ),
    );
    const [bo, chie] = app.vault.document().contacts;
    await app.contacts.remove(chie.id);
    assert.deepEqual(sendersOf(app), [
        [ed.keys.fingerprint, false],
        [Bo.fingerprint, true],
    ]);
    for (const [change, known] of [
        [() => world.importCard(app, ed.card), [true, true]],
        [() => app.contacts.remove(bo.id), [true, false]],
    ]) {
        await change();
        await world.atRest(app);
        assert.deepEqual([shownNames(app), holds(app.disk, MARKER)], [[], false]);
        await app.decrypting.again();
        assert.deepEqual(
            sendersOf(app).map(([, isKnown]) => isKnown),
            known,
        );
    }
});

test('a file that was swapped during a lock is not shown as the one that it replaced', async () => {
    const app = await personWithFriends();
    const stranger = correspondent('Stranger').keys;
    await pick(app, [await containerFrom(FRIENDS.Bo, app, [{ text: 'true' }])]);
    await lockAndUnlock(app);
    app.disk.originals.get(app.device.nextPick[0].uri).chunks = [
        await containerFrom(stranger, app, [{ text: 'fake' }]),
    ];
    await app.decrypting.again();
    assert.deepEqual([failuresOf(app), cached(app.disk, 'plain')], [['source_changed'], []]);
    await app.decrypting.again();
    assert.deepEqual(sendersOf(app), [[stranger.fingerprint, false]]);
});

for (const newName of ['a +1.dfx', 'renamed.dfx']) {
    test(`a file that was moved during a lock can be picked again as ${newName}, and its error goes`, async () => {
        const app = await opened(lettered('ab'));
        const [bytes] = [...app.disk.originals.values()].map(bytesOf).slice(-1);
        await lockAndUnlock(app);
        app.disk.originals.clear();
        await app.decrypting.again();
        assert.deepEqual(failuresOf(app), ['source_unreadable']);
        await pick(app, { [newName]: bytes });
        assert.deepEqual([decryptedIn(app), failuresOf(app)], [lettered('ab'), []]);
    });
}

test('a container that is picked under two names is shown once, and the picker’s copies go', async () => {
    const app = await person();
    const bytes = await containerFrom(FRIENDS.Bo, app, [{ text: 'a' }]);
    await pick(app, [bytes, bytes], { owned: true });
    assert.deepEqual([shownNames(app), app.disk.cache.size], [['item'], 2]);
    await app.opened.leave();
    assert.deepEqual([app.disk.cache.size, app.disk.records.size], [0, 0]);
});

test('a tick among 10,000 items of a kept container makes no call to the device', async () => {
    const app = await person();
    const items = Array.from({ length: 10_000 }, (_, at) => ({ name: `${at}`, text: '' }));
    await handOver(app, 'many.dfx', await containerFrom(FRIENDS.Bo, app, items));
    const { callCount } = app.device;
    app.opened.tick(idsOf(openedOf(app).items.slice(-1)), true);
    await world.atRest(app);
    assert.deepEqual([openedOf(app).items[9999].ticked, app.device.callCount], [true, callCount]);
});
