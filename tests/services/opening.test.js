import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wantsRepicking } from '../../services/jobs/repicking.js';
import { FRIENDS, bytesOfOutput, lettered, opened, personWithFriends } from './jobs.js';
import { correspondent } from './texts.js';
import { addFile, bytesOf, cached, holds } from './memory_device.js';
import * as world from './world.js';

const { MARKER, PASSWORD, before, jobOf, outcomes, outputNames, person, sealed, settle } = world;
const rowsOf = (app) =>
    jobOf(app).outputs.map(({ name, status, deliveries, ticked }) => [
        name,
        status,
        Object.keys(deliveries).join(),
        ticked,
    ]);

async function lockAndUnlock(app) {
    app.session.lock();
    await app.passwords.unlock(PASSWORD);
}

test('every item comes back under a safe name of its own', async () => {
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

test('a lock clears decrypted files, and decrypting again keeps places, deliveries and ticks', async () => {
    const app = await opened(lettered('abc'));
    const [a, b] = jobOf(app).outputs;
    await app.sending.send('files', b);
    app.job.tick([a.id], true);
    app.session.lock();
    await settle();
    assert.equal(holds(app.disk, MARKER), false);
    const rows = (first, second) => [
        ['a', first, '', true],
        ['b', second, 'files', false],
        ['c', first, '', false],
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

/** A container from `sender` to the app, and to `others`, as a picked file. */
async function containerFrom(sender, app, contents, others = []) {
    const chunks = [];
    await app.core.encrypt({
        sender,
        recipients: [world.identityOf(app), ...others],
        sink: { append: (bytes) => chunks.push(Buffer.from(bytes)) },
        items: Object.entries(contents).map(([name, text]) => ({
            meta: { name, mime: 'text/plain', kind: 'file' },
            source: {
                size: text.length,
                read: (at, length) => Buffer.from(text).subarray(at, at + length),
            },
        })),
    });
    return addFile(app.disk, 'x.dfx', Buffer.concat(chunks));
}

const sendersOf = (app) =>
    jobOf(app).outputs.map(({ sender }) => [sender.senderFingerprint, sender.senderKnown]);

test('each container and each message in a thread has its own sender, known only if proven', async () => {
    const app = await personWithFriends();
    const [stranger, ed] = [correspondent('Stranger'), correspondent('Ed')];
    await world.importCard(app, ed.card);
    const thread = [await ed.write(app, 'first'), await stranger.write(app, 'second')].join('\n\n');
    await app.job.take('decrypt', [
        await containerFrom(stranger.keys, app, { a: 'a' }),
        await containerFrom(FRIENDS.Bo, app, { b: 'b' }),
        addFile(app.disk, 'thread.txt', thread),
    ]);
    assert.deepEqual(sendersOf(app), [
        [stranger.keys.fingerprint, false],
        [FRIENDS.Bo.fingerprint, true],
        [ed.keys.fingerprint, true],
        [stranger.keys.fingerprint, false],
    ]);
});

test('only the very same container refills its rows, whatever the names in another', async () => {
    const app = await personWithFriends();
    const stranger = correspondent('Stranger').keys;
    const item = await containerFrom(FRIENDS.Bo, app, { a: 'true', b: 'true' });
    const swapped = await containerFrom(stranger, app, { a: 'false', b: 'false' });
    await app.job.take('decrypt', [item]);
    await lockAndUnlock(app);
    app.disk.originals.set(item.uri, app.disk.originals.get(swapped.uri));
    await app.job.decryptAgain();
    assert.deepEqual([outcomes(app), cached(app.disk, 'plain')], [['source_changed'], []]);

    await app.job.take('decrypt', [item]);
    assert.deepEqual(
        rowsOf(app),
        [...'ab'].map((name) => [name, 'ready', '', false]),
    );
    assert.deepEqual(sendersOf(app), Array(2).fill([stranger.fingerprint, false]));
});

test('a file that was moved during a lock can be picked again, and keeps its names and ticks', async () => {
    for (const newName of ['a +1.dfx', 'renamed.dfx']) {
        const app = await opened(lettered('ab'));
        const [{ item }] = jobOf(app).inputs;
        app.job.tick([jobOf(app).outputs[1].id], true);
        await lockAndUnlock(app);
        const bytes = bytesOf(app.disk.originals.get(item.uri));
        app.disk.originals.delete(item.uri);
        await app.job.decryptAgain();
        assert.deepEqual(jobOf(app).inputs.map(wantsRepicking), [true]);

        await app.job.take('decrypt', [addFile(app.disk, newName, bytes)]);
        assert.deepEqual(outcomes(app), ['done']);
        assert.deepEqual(rowsOf(app), [
            ['a', 'ready', '', false],
            ['b', 'ready', '', true],
        ]);
    }
});

test('Retry after a failed "Decrypt again" brings back the file that was asked for', async () => {
    const app = await opened(lettered('ab'));
    await app.sending.send('files');
    world.failAt(app, 'source.read');
    await app.job.decryptAgain([jobOf(app).outputs[1].id]);
    assert.deepEqual(outcomes(app), ['source_unreadable']);
    await app.job.retry();
    const [a, b] = jobOf(app).outputs;
    assert.deepEqual([a.status, `${bytesOfOutput(app, b)}`], ['freed', lettered('b').b]);
});

test('the same container under two names is listed once, and its spare copy is deleted', async () => {
    const app = await person();
    const bytes = bytesOf(app.disk.originals.get((await sealed(app, lettered('a'))).uri));
    await app.job.take(
        'decrypt',
        world.addFiles(app, { 'x.dfx': bytes, 'y.dfx': bytes }, { owned: true }),
    );
    assert.deepEqual(
        [
            outputNames(app),
            outcomes(app),
            cached(app.disk, 'incoming').length,
            cached(app.disk, 'plain').length,
        ],
        [['a'], ['done'], 1, 1],
    );
});

test('a text that was swapped during a lock does not refill the rows of its messages', async () => {
    const app = await person();
    const ed = correspondent('Ed');
    const item = addFile(app.disk, 'mail.txt', await ed.write(app, 'true'));
    await app.job.take('decrypt', [item]);
    await lockAndUnlock(app);
    app.disk.originals.get(item.uri).chunks = [Buffer.from(await ed.write(app, 'false'))];
    await app.job.decryptAgain();
    assert.deepEqual([outcomes(app), cached(app.disk, 'plain')], [['source_changed'], []]);
});
