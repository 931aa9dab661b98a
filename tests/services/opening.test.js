import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CodedError } from '../../core/index.js';
import { lettered, opened } from './jobs.js';
import { addFile, bytesOf, cached, holds } from './memory_device.js';
import * as world from './world.js';

const { MARKER, PASSWORD, before, jobOf, outcomes, outputNames, person, sealed, settle } = world;
const rowsOf = (app) =>
    jobOf(app).outputs.map(({ name, status, marks, ticked }) => [
        name,
        status,
        marks.join(),
        ticked,
    ]);

test('every item comes back under a safe name of its own, grouped by container', async () => {
    const app = await person();
    const items = [
        await sealed(app, { '../a\u202e.txt': '1', empty: '' }),
        await sealed(app, { 'A.txt': '3' }),
    ];
    await app.job.take('decrypt', items);
    const { outputs } = jobOf(app);
    assert.deepEqual(
        outputs.map(({ name, mime, size }) => [name, mime, size]),
        [
            ['a.txt', 'text/plain', 1],
            ['empty', 'application/octet-stream', 0],
            ['A (2).txt', 'text/plain', 1],
        ],
    );
    assert.deepEqual(
        outputs.map(({ group }) => group === outputs[0].group),
        [true, true, false],
    );
    assert.deepEqual(outputs[0].sender, {
        senderFingerprint: world.identityOf(app).fingerprint,
        senderKnown: true,
    });
});

test('names of 255 bytes come back whole, and a clash is numbered within the limit', async () => {
    const names = ['_draft_1.txt', '_FINAL_2.txt'].map((ending) => ending.padStart(255, 'x'));
    const app = await opened({ [names[0]]: '1', [names[1]]: '2', [`a/${names[1]}`]: '3' });
    const [first, second, third] = outputNames(app);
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
    await app.job.take('decrypt', [addFile(app.disk, 'x.dfx', bytes)]);
    assert.deepEqual([outcomes(app), outputNames(app), app.disk.cache.size], [['damaged'], [], 0]);
    assert.deepEqual(
        calls.filter((one) => /^(item|a|b|c|files\.rename)$/.test(one)),
        ['item', 'item'],
    );
});

test('a lock clears decrypted files, and decrypting again keeps places, marks and ticks', async () => {
    const app = await opened(lettered('abc'));
    const [a, b] = jobOf(app).outputs;
    await app.sending.send('files', b);
    app.job.tick([a.id], false);
    app.session.lock();
    await settle();
    assert.equal(holds(app.disk, MARKER), false);
    const rows = (first, second) => [
        ['a', first, '', false],
        ['b', second, 'files', true],
        ['c', first, '', true],
    ];
    assert.deepEqual(rowsOf(app), rows('cleared', 'freed'));

    await app.passwords.unlock(PASSWORD);
    await app.job.decryptAgain();
    assert.deepEqual([rowsOf(app), cached(app.disk, 'plain').length], [rows('ready', 'freed'), 2]);
    await app.job.decryptAgain([b.id]);
    assert.deepEqual(rowsOf(app), rows('ready', 'ready'));
    assert.deepEqual(
        jobOf(app).outputs.map(({ file }) => `${bytesOf(app.disk.cache.get(file.uri))}`),
        Object.values(lettered('abc')),
    );
});

test('Cancel keeps the containers that were finished, and Continue opens the rest', async () => {
    const app = await person();
    const items = [await sealed(app, lettered('ab')), await sealed(app, lettered('cd'))];
    before(app, 'files.create', 4, app.job.cancel);
    await app.job.take('decrypt', items);
    assert.deepEqual([outputNames(app), app.disk.cache.size], [['a', 'b'], 2]);
    await app.job.resume();
    assert.deepEqual(outputNames(app), ['a', 'b', 'c', 'd']);
});

test('a container that was swapped never lends its items the rows of the old one', async () => {
    const app = await person();
    const [item, other] = [await sealed(app, lettered('ab')), await sealed(app, lettered('xyz'))];
    await app.job.take('decrypt', [item]);
    await app.sending.send('files', jobOf(app).outputs[0]);
    app.session.lock();
    await app.passwords.unlock(PASSWORD);
    app.disk.originals.set(item.uri, app.disk.originals.get(other.uri));
    await app.job.decryptAgain();
    assert.deepEqual(cached(app.disk, 'plain'), []);

    before(app, 'files.open', 1, () => {
        throw new CodedError('source_changed');
    });
    await app.job.decryptAgain();
    await app.job.take('decrypt', [item]);
    assert.deepEqual(
        rowsOf(app),
        [...'xyz'].map((name) => [name, 'ready', '', true]),
    );
});
