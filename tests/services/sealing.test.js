import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES, MAX_ITEMS, containerLength, itemLength } from '../../core/index.js';
import { idsOf, lossOnLeaving } from '../../services/jobs/job_facts.js';
import { CAPS, capacityOf, createPack, metaOf } from '../../services/sending/packing.js';
import { choosing, contentsOf, lettered } from './jobs.js';
import { addFile, cached, holds } from './memory_device.js';
import * as world from './world.js';

const { MARKER, PASSWORD, before, failAt, jobOf, outcomes, outputNames, phaseOf, refuses } = world;
const MB = 1_000_000;

test('a selection becomes one file, which holds no name and no fingerprint', async () => {
    const app = await choosing({ 'scan results.pdf': MARKER, 'b.jpg': 'b', empty: '' });
    await app.job.start();
    assert.deepEqual(outputNames(app), ['scan results.pdf +2.dfx']);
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
    await app.job.take('encrypt', [addFile(app.disk, 'A.txt', '3')]);
    await app.job.start();
    assert.deepEqual(outputNames(app), ['a.txt.dfx', 'b.dfx', 'A.txt (2).dfx']);
    assert.deepEqual(await contentsOf(app), [{ 'a.txt': '1' }, { b: '2' }, { 'A.txt': '3' }]);
});

test('a cap counts the finished file, and an item over it goes last, in pieces', async () => {
    // The first three come to less than the cap, but not with their padding.
    const sizes = { a: 6 * MB, huge: 18 * MB, b: 6 * MB, c: 5.9 * MB, d: 6 * MB, e: 5.9 * MB };
    for (const options of [{}, { size: null, needsCopy: true }]) {
        const app = await choosing({}, { sendAs: 'mail' });
        const items = Object.entries(sizes).map(([name, size]) =>
            addFile(app.disk, name, Buffer.alloc(size), options),
        );
        await app.job.take('encrypt', items);
        await app.job.start();
        const packed = (await contentsOf(app)).map((contents) => Object.keys(contents).join());
        assert.deepEqual(packed, ['a,b', 'c,d,e', 'huge.001', 'huge.002']);
        const over = jobOf(app).outputs.filter(({ size }) => size > CAPS.mail);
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
        ['signal', 100_000_000],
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
    await app.job.start();
    assert.deepEqual([...staged], [0, 1]);
});

test('an item that cannot be opened is left out, and Retry does only that one', async () => {
    const app = await choosing(lettered('abc'));
    failAt(app, 'files.open', 2);
    await app.job.start();
    assert.deepEqual(outcomes(app), ['done', 'write_failed', 'done']);
    await app.sending.send('share');
    assert.equal(lossOnLeaving(jobOf(app)), 'unencrypted');
    await app.job.retry();
    assert.deepEqual(await contentsOf(app), [lettered('ac'), lettered('b')]);
});

test('a container starts again without an item that fails part-way', async () => {
    const app = await choosing({ a: 'a', b: Buffer.alloc(9 * MB), c: 'c' });
    failAt(app, 'source.read', 4);
    await app.job.start();
    assert.deepEqual(outcomes(app), ['done', 'source_unreadable', 'done']);
    assert.deepEqual(await contentsOf(app), [{ a: 'a', c: 'c' }]);
    assert.equal(app.disk.cache.size, 1);
});

test('a file that changed is named as such, and picking it again finishes the job', async () => {
    const app = await choosing(lettered('abc'));
    const { open } = app.files;
    app.files.open = async (item) => ({
        ...(await open(item)),
        ...(item.name === 'b' && { size: 1 }),
    });
    await app.job.start();
    assert.deepEqual(outcomes(app), ['done', 'source_changed', 'done']);
    assert.equal(jobOf(app).inputs[1].status, 'stale');
    app.files.open = open;
    await app.job.take('encrypt', world.addFiles(app, { b: 'edited' }));
    assert.deepEqual(outcomes(app), ['done', 'done', 'done']);
    assert.deepEqual(await contentsOf(app), [lettered('ac'), { b: 'edited' }]);
});

test('a failed write stops the run, and Retry still makes one file', async () => {
    const app = await choosing(lettered('abc'));
    failAt(app, 'files.create');
    await app.job.start();
    assert.deepEqual(outcomes(app), Array(3).fill('write_failed'));
    await app.job.retry();
    assert.deepEqual(await contentsOf(app), [lettered('abc')]);
});

test('an item over 4 GiB is marked at once, and the rest go on', async () => {
    const app = await choosing({ huge: '' }, { size: MAX_FILE_BYTES + 1 });
    await refuses(app.job.start, 'nothing_to_encrypt');
    await app.job.take('encrypt', [addFile(app.disk, 'empty', '')]);
    await app.job.start();
    assert.deepEqual(outcomes(app), ['too_large', 'done']);
    assert.equal(jobOf(app).inputs[0].status, 'refused');
});

test('a file added twice is listed once, and only its latest copy kept', async () => {
    const app = await choosing({ a: 'a' }, { owned: true, key: 'same' });
    const [first] = jobOf(app).inputs;
    const item = addFile(app.disk, 'a', 'a', { owned: true, key: 'same' });
    await app.job.take('encrypt', [first.item, item]);
    assert.deepEqual(
        [jobOf(app).inputs, [...app.disk.cache.keys()]],
        [[{ ...first, item }], [item.uri]],
    );
    await app.job.take('encrypt', [addFile(app.disk, 'a', 'another file of that name')]);
    assert.equal(jobOf(app).inputs.length, 2);
    await app.job.remove([first.id]);
    assert.deepEqual([jobOf(app).inputs.length, app.disk.cache.size], [1, 0]);
    await app.job.remove(idsOf(jobOf(app).inputs));
    assert.equal(phaseOf(app), null);
});

test('Cancel answers at once, keeps the choice, and deletes the container in progress', async () => {
    const app = await choosing(lettered('abc'), { needsCopy: true });
    let opened = 0;
    let seen;
    app.device.intercept = (name, perform, failure) => {
        if (name === 'files.open' && ++opened === 1) throw failure;
        if (name === 'files.open' && opened === 3) {
            seen = [app.device.awake];
            app.job.cancel();
            seen.push(phaseOf(app), app.device.awake);
        }
        return perform();
    };
    await app.job.start();
    assert.deepEqual(seen, [true, 'choosing', false]);
    assert.deepEqual([outcomes(app), app.disk.cache.size], [Array(3).fill('waiting'), 0]);
    assert.equal(jobOf(app).stoppedBy, 'cancel');
    await app.job.start();
    assert.equal(jobOf(app).stoppedBy, null);
    assert.deepEqual(await contentsOf(app), [lettered('abc')]);
});

test('a lock keeps finished containers, and Continue does each other item once', async () => {
    const app = await choosing(lettered('abc'), { sendAs: 'each' });
    before(app, 'sink.finish', 2, () => app.session.lock());
    await app.job.start();
    assert.deepEqual([outcomes(app), app.disk.cache.size], [['done', 'waiting', 'waiting'], 1]);
    await app.passwords.unlock(PASSWORD);
    await app.vault.prefer({ sendAs: 'one' });
    await app.job.resume();
    assert.deepEqual(await contentsOf(app), [...'abc'].map(lettered));
});

test('a copy that was handed over stays until its container has gone', async () => {
    const app = await choosing(lettered('ab'), { owned: true, sendAs: 'each' });
    const copies = () => cached(app.disk, 'incoming').length;
    assert.equal(lossOnLeaving({ ...jobOf(app), inputs: jobOf(app).inputs.slice(1) }), 'selection');
    for (const interrupt of [app.job.cancel, app.session.lock]) {
        before(app, 'source.read', 1, () => interrupt());
        await app.job.start();
        await app.passwords.unlock(PASSWORD);
    }
    failAt(app, 'files.open', 2);
    await app.job.start();
    app.device.shareOutcome = 'unconfirmed';
    await app.sending.send('share');
    assert.equal(copies(), 2);
    await app.sending.send('files');
    assert.equal(copies(), 1);
    await app.job.close();
    assert.equal(copies(), 0);
});

test('a video that proves to be over 4 GiB once opened is refused alone', async () => {
    const app = await choosing(lettered('abc'), { size: null });
    const { open } = app.files;
    app.files.open = async (item) => ({
        ...(await open(item)),
        ...(item.name === 'b' && { size: MAX_FILE_BYTES + 1 }),
    });
    await app.job.start();
    assert.deepEqual(
        [outcomes(app), await contentsOf(app)],
        [['done', 'too_large', 'done'], [lettered('ac')]],
    );
});

test('picking again never lets one file push out another of the same name', async () => {
    const app = await choosing({ a: 'a' });
    const [first, namesake] = ['first', 'second'].map((content) =>
        addFile(app.disk, 'scan.pdf', content),
    );
    const inCloud = { name: 'IMG.JPG', key: 'asset 1', problem: 'in_cloud', fromLibrary: true };
    await app.job.take('encrypt', [{ ...first, problem: 'source_changed' }, inCloud]);
    await app.job.take('encrypt', [
        namesake,
        first,
        addFile(app.disk, 'IMG.JPG', 'other', { fromLibrary: true }),
    ]);
    assert.deepEqual(
        jobOf(app)
            .inputs.map(({ item, status }) => [item.uri ?? item.key, status])
            .slice(1, 4),
        [
            [first.uri, 'waiting'],
            ['asset 1', 'stale'],
            [namesake.uri, 'waiting'],
        ],
    );
});
