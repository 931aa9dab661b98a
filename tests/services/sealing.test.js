import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES, MAX_ITEMS, containerLength, itemLength } from '../../core/index.js';
import { idsOf } from '../../services/lists.js';
import { CAPS, capacityOf, createPack, metaOf } from '../../services/sending/packing.js';
import { choosing, contentsOf, lettered } from './friends.js';
import { addFile, cached, holds } from './memory_device.js';
import * as world from './world.js';

const { MARKER, before, failAt, namesOf, refuses, resultOf, selectionOf } = world;
const fileNames = (app) => namesOf(resultOf(app).files);
const skippedIn = (app) => selectionOf(app).inputs.map(({ error }) => error?.code ?? '');
const MB = 1_000_000;

test('a selection becomes one file, which holds no name and no fingerprint', async () => {
    const app = await choosing({ 'scan results.pdf': MARKER, 'b.jpg': 'b', empty: '' });
    await app.encrypting.start();
    assert.deepEqual(fileNames(app), ['scan results.pdf +2.dfx']);
    const fingerprint = Buffer.from(world.identityOf(app).fingerprint, 'hex').subarray(0, 8);
    assert.deepEqual(
        [MARKER, 'scan results', fingerprint].filter((one) => holds(app.disk, one)),
        [],
    );
    assert.deepEqual(await contentsOf(app), [
        { 'scan results.pdf': MARKER, 'b.jpg': 'b', empty: '' },
    ]);
    assert.equal(app.device.awake, false);
});

test('a separate file per item numbers equal names', async () => {
    const app = await choosing({ 'a.txt': '1', b: '2' }, { sendAs: 'each' });
    await app.selection.add([addFile(app.disk, 'A.txt', '3')]);
    await app.encrypting.start();
    assert.deepEqual(fileNames(app), ['a.txt.dfx', 'b.dfx', 'A.txt (2).dfx']);
    assert.deepEqual(await contentsOf(app), [{ 'a.txt': '1' }, { b: '2' }, { 'A.txt': '3' }]);
});

test('a cap counts the finished file, and an item over it goes last, in pieces', async () => {
    // The first three come to less than the cap, but not with their padding.
    const sizes = { a: 6 * MB, huge: 18 * MB, b: 6 * MB, c: 5.9 * MB, d: 6 * MB, e: 5.9 * MB };
    for (const options of [{}, { size: null, needsCopy: true }]) {
        const files = Object.entries(sizes).map(([name, size]) => [name, Buffer.alloc(size)]);
        const app = await choosing(Object.fromEntries(files), { sendAs: 'mail', ...options });
        await app.encrypting.start();
        const packed = (await contentsOf(app)).map((contents) => Object.keys(contents).join());
        assert.deepEqual(packed, ['a,b', 'c,d,e', 'huge.001', 'huge.002']);
        const over = resultOf(app).files.filter(({ size }) => size > CAPS.mail);
        assert.deepEqual(over, []);
    }
});

test('a container is full at its cap to the byte, at 4 GiB and at 10,000 items', () => {
    const meta = metaOf({ name: 'a.jpg' });
    function countThatFit(sendAs, size) {
        const pack = createPack(sendAs, capacityOf(sendAs, 3));
        const entry = { size, length: itemLength({ size, meta }) };
        let count = 0;
        for (; pack.takes(entry); count += 1) pack.add(entry);
        return count;
    }
    const lengthOf = (count, size) => containerLength(count * itemLength({ size, meta }), 3);
    for (const [sendAs, cap] of [
        ['signal', 95_000_000],
        ['mail', 18_000_000],
    ]) {
        const count = countThatFit(sendAs, 50_000);
        assert.ok(lengthOf(count, 50_000) <= cap && lengthOf(count + 1, 50_000) > cap);
    }
    assert.equal(countThatFit('one', MAX_FILE_BYTES / 4), 4);
    assert.equal(countThatFit('one', 1), MAX_ITEMS);
});

test('only one item is open or staged at a time', async () => {
    const app = await choosing(lettered('abcd'), { needsCopy: true });
    const staged = new Set();
    app.device.intercept = (name, perform) => {
        const result = perform();
        staged.add(cached(app.disk, 'staging').length);
        return result;
    };
    await app.encrypting.start();
    assert.deepEqual([...staged], [0, 1]);
});

test('the first bad item stops the writing, all bad ones are named at once, and the rest can go', async () => {
    const app = await choosing(lettered('abcde'), { sendAs: 'each', size: null });
    const { open } = app.files;
    const sizes = { b: { size: 1 } };
    app.files.open = async (item) => ({ ...(await open(item)), ...sizes[item.name] });
    app.disk.originals.delete(selectionOf(app).inputs[3].item.uri);
    let wroteOn = false;
    before(app, 'files.create', 3, () => (wroteOn = true));
    await app.encrypting.start();
    assert.deepEqual(skippedIn(app), ['', 'source_changed', '', 'source_unreadable', '']);
    assert.deepEqual(
        [selectionOf(app).setback.code, wroteOn, app.disk.cache.size],
        ['items_skipped', false, 0],
    );

    delete sizes.b;
    await app.selection.add(world.addFiles(app, { b: 'edited' }));
    await app.encrypting.start();
    assert.deepEqual(await contentsOf(app), [
        lettered('a'),
        { b: 'edited' },
        lettered('c'),
        lettered('e'),
    ]);
    assert.deepEqual([resultOf(app).itemCount, resultOf(app).skippedCount], [4, 1]);
});

test('videos that prove to be over 4 GiB once opened are all named at once', async () => {
    const app = await choosing(lettered('abc'), { size: null });
    const { open } = app.files;
    app.files.open = async (item) => ({
        ...(await open(item)),
        ...(item.name !== 'b' && { size: MAX_FILE_BYTES + 1 }),
    });
    await app.encrypting.start();
    assert.deepEqual(skippedIn(app), ['too_large', '', 'too_large']);
});

for (const [setback, code, arrange] of [
    ['a cancel', 'cancelled', (app) => before(app, 'sink.finish', 2, app.run.cancel)],
    ['a lock', 'cancelled', (app) => before(app, 'sink.finish', 2, () => app.session.lock())],
    ['a failed write', 'write_failed', (app) => failAt(app, 'files.create', 2)],
    ['a record that cannot be written', 'write_failed', (app) => failAt(app, 'record.finish')],
    [
        'a record key that cannot be stored',
        'storage_failed',
        (app) => world.failAll(app, 'storage.write'),
    ],
]) {
    test(`${setback} leaves no file, and keeps the selection and the people for another try`, async () => {
        const app = await choosing(lettered('abc'), { sendAs: 'each', owned: true });
        arrange(app);
        await app.encrypting.start();
        assert.deepEqual(
            [selectionOf(app).setback.code, cached(app.disk, 'outbox'), app.disk.records.size],
            [code, [], 0],
        );
        assert.deepEqual(
            [app.result.isOpen(), world.outboxOf(app), app.device.awake],
            [false, [], false],
        );
        world.failAll(app);
        await world.lockAndUnlock(app);
        await app.encrypting.start();
        assert.deepEqual(await contentsOf(app), [...'abc'].map(lettered));
    });
}

test('an item over 4 GiB is marked at once, and the rest go on', async () => {
    const app = await choosing({ huge: '' }, { size: MAX_FILE_BYTES + 1 });
    await refuses(app.encrypting.start, 'nothing_to_encrypt');
    await app.selection.add([addFile(app.disk, 'empty', '')]);
    await app.encrypting.start();
    assert.deepEqual([skippedIn(app), await contentsOf(app)], [['too_large', ''], [{ empty: '' }]]);
});

test('a file added twice is listed once, and only its latest copy kept', async () => {
    const app = await choosing({ a: 'a' }, { owned: true, key: 'same' });
    const [first] = selectionOf(app).inputs;
    const item = addFile(app.disk, 'a', 'a', { owned: true, key: 'same' });
    await app.selection.add([first.item, item]);
    assert.deepEqual(
        [selectionOf(app).inputs, [...app.disk.cache.keys()]],
        [[{ ...first, item }], [item.uri]],
    );
    await app.selection.add([addFile(app.disk, 'a', 'another file of that name')]);
    assert.equal(selectionOf(app).inputs.length, 2);
    await app.selection.remove([first.id]);
    assert.deepEqual([selectionOf(app).inputs.length, app.disk.cache.size], [1, 0]);
    await app.selection.remove(idsOf(selectionOf(app).inputs));
    assert.equal(app.selection.isOpen(), false);
});

test('picking again never lets one file push out another of the same name', async () => {
    const app = await choosing({ a: 'a' });
    const [first, namesake] = ['first', 'second'].map((content) =>
        addFile(app.disk, 'scan.pdf', content),
    );
    const inCloud = { name: 'IMG.JPG', key: 'asset 1', problem: 'in_cloud', fromLibrary: true };
    await app.selection.add([{ ...first, problem: 'source_changed' }, inCloud]);
    await app.selection.add([
        namesake,
        first,
        addFile(app.disk, 'IMG.JPG', 'other', { fromLibrary: true }),
    ]);
    assert.deepEqual(
        selectionOf(app)
            .inputs.map(({ item, error }) => [item.uri ?? item.key, error?.code])
            .slice(1, 4),
        [
            [first.uri, undefined],
            ['asset 1', 'in_cloud'],
            [namesake.uri, undefined],
        ],
    );
});
