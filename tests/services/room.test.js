import assert from 'node:assert/strict';
import { test } from 'node:test';
import { choosing } from './friends.js';
import { cached, usedOn } from './memory_device.js';
import {
    decryptedIn,
    failuresOf,
    pick,
    receivedRowsOf,
    setsOf,
    shrinkMailCap,
    ALBUM,
    withParts,
} from './sets.js';
import * as world from './world.js';

const { addFiles, chooseForSelf, failAt, openedOf, outboxOf, person, sealed, selectionOf } = world;
const MB = 1_000_000;
shrinkMailCap();

const ofSize = (names, size) =>
    Object.fromEntries([...names].map((name) => [name, Buffer.alloc(size)]));

/** Why Encrypt failed, with the megabytes that it says are needed and free. */
function setbackOf(app) {
    const { code, needed, free } = selectionOf(app).setback;
    return [code, Math.round(needed / MB), Math.round(free / MB)];
}

test('space is checked first, with room for the one copy that is made at a time', async () => {
    const app = await choosing(
        { ...ofSize('a', MB), ...ofSize('b', 3 * MB), ...ofSize('c', MB) },
        { needsCopy: true },
    );
    let opens = 0;
    Object.assign(app.disk, { capacity: 4 * MB, onOpen: () => (opens += 1) });
    await app.encrypting.start();
    assert.deepEqual(
        [setbackOf(app), opens, app.selection.isOpen()],
        [['no_space', 7, 4], 0, true],
    );
});

test('in a browser that claims 10 GiB, no more is said to be free than could be written', async () => {
    const app = await choosing(ofSize('abcde', MB), { sendAs: 'each' });
    Object.assign(app.disk, { capacity: 2.2 * MB, claimedSpace: 10 * 2 ** 30 });
    await app.encrypting.start();
    assert.deepEqual([setbackOf(app), app.disk.cache.size], [['no_space', 5, 2], 0]);
});

test('an item of unknown size that cannot be copied is not Skipped, and no false figures are given', async () => {
    const app = await choosing(ofSize('a', 3 * MB), { size: null, needsCopy: true });
    app.disk.capacity = 2 * MB;
    await app.encrypting.start();
    const { setback, inputs } = selectionOf(app);
    assert.deepEqual([setback.code, setback.free, inputs[0].error], ['disk_full', undefined, null]);
});

test('finished entries make room only at the user’s word, and no other entry does', async () => {
    const app = await person();
    for (const [name, way] of [['a', 'share'], ['b', 'files'], ['c']]) {
        await chooseForSelf(app, addFiles(app, ofSize(name, MB)));
        await app.encrypting.start();
        if (way) await app.result.send(way);
        await app.result.leave();
    }
    const titles = () =>
        outboxOf(app)
            .map(({ title }) => title)
            .join('');
    app.disk.capacity = usedOn(app.disk);
    await chooseForSelf(app, addFiles(app, ofSize('d', MB)));
    await app.encrypting.start();
    assert.deepEqual([setbackOf(app), titles()], [['no_space', 1, 0], 'abc']);
    await app.encrypting.deleteFinished();
    assert.deepEqual([selectionOf(app).setback, titles()], [null, 'c']);
    await app.encrypting.start();
    assert.equal(titles(), 'cd');
});

test('a container that does not fit says what it needs, and a disk that fills never reads as damage', async () => {
    const app = await person();
    const item = await sealed(app, ofSize('ab', MB));
    app.disk.capacity = MB;
    await app.decrypting.open([item]);
    const { code, needed, free } = openedOf(app).failures[0].error;
    assert.deepEqual([code, needed, free], ['no_space', 2 * MB, MB]);
    app.disk.capacity = Infinity;
    failAt(app, 'sink.append', 2);
    await app.decrypting.again();
    assert.deepEqual([failuresOf(app), app.disk.cache.size], [['disk_full'], 0]);
});

test('a large file that is not encrypted is told so, however little space there is', async () => {
    for (const needsCopy of [false, true]) {
        const app = await person();
        app.disk.capacity = MB;
        await pick(app, { 'disk.img': Buffer.alloc(3 * MB) }, { needsCopy });
        assert.deepEqual(failuresOf(app), ['plain_file']);
    }
});

test('a split item needs no more room than its size, and a lack of it blames no part', async () => {
    const contents = { clip: ALBUM['clip.mp4'] };
    const { app, parts } = await withParts(contents);
    app.disk.capacity = contents.clip.length - 1;
    await pick(app, parts);
    const failures = openedOf(app).failures.map(({ name, error }) => [
        name,
        error.code,
        error.needed,
    ]);
    assert.deepEqual([failures, setsOf(app)[0].isWhole], [[['clip', 'no_space', 40_000]], true]);
    app.disk.capacity += 1;
    await app.decrypting.again();
    assert.deepEqual([decryptedIn(app), failuresOf(app)], [contents, []]);
});

test('a picked part that there is no room to keep is said not to be kept, and still counts', async () => {
    const { app, parts } = await withParts();
    app.disk.capacity = 17_000;
    await pick(app, [parts[0]]);
    assert.deepEqual(
        [setsOf(app)[0].isUnkept, receivedRowsOf(app), app.disk.cache.size],
        [true, [], 2],
    );
    app.disk.capacity = Infinity;
    await pick(app, [parts[1]]);
    assert.deepEqual(
        [setsOf(app)[0].isUnkept, receivedRowsOf(app), cached(app.disk, 'received').length],
        [false, ['3 of 4'], 2],
    );
});
