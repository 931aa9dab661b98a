import assert from 'node:assert/strict';
import { test } from 'node:test';
import { choosing, contentOf } from './jobs.js';
import { addFile } from './memory_device.js';
import {
    chooseForSelf,
    failAt,
    jobOf,
    outcomes,
    outputNames,
    person,
    phaseOf,
    sealed,
    settle,
} from './world.js';

const MB = 1_000_000;
const ofSize = (names, size) =>
    Object.fromEntries([...names].map((name) => [name, Buffer.alloc(size)]));

const itemsIn = async (app, files) =>
    (await Promise.all(files.map(({ bytes }) => contentOf(app, bytes)))).map((one) =>
        Object.keys(one).join(''),
    );

test('space is checked first, with room for the one copy that is made at a time', async () => {
    const app = await choosing(
        { ...ofSize('a', MB), ...ofSize('b', 3 * MB), ...ofSize('c', MB) },
        { needsCopy: true },
    );
    app.disk.capacity = 4 * MB;
    await app.job.start();
    const { about, needed, free } = jobOf(app).question;
    assert.deepEqual(
        [about, Math.round(needed / MB), free, phaseOf(app), app.disk.cache.size],
        ['space', 7, 4 * MB, 'choosing', 0],
    );

    await app.job.doWhatFits();
    assert.deepEqual(
        [outcomes(app), outputNames(app)],
        [['done', 'no_space', 'done'], ['a +1.dfx']],
    );
    app.disk.capacity = 9 * MB;
    await app.job.retry();
    assert.deepEqual(outputNames(app), ['a +1.dfx', 'b.dfx']);
});

for (const [disk, claimedSpace] of [
    ['a phone', undefined],
    ['a browser that claims 10 GiB', 10 * 2 ** 30],
]) {
    async function crowded() {
        const app = await choosing(ofSize('abcde', 3 * MB));
        Object.assign(app.disk, { capacity: 8 * MB, claimedSpace });
        await app.job.start();
        if (!claimedSpace) await app.job.doWhatFits();
        return app;
    }

    test(`on ${disk}, saved output makes room for the rest`, async () => {
        const app = await crowded();
        for (let round = 0; round < 3; round += 1) {
            await app.sending.send('files');
            await app.job.retry();
        }
        assert.deepEqual(await itemsIn(app, app.disk.saved), ['ab', 'cd', 'e']);
    });

    test(`on ${disk}, shared output makes room only once the user says that it arrived`, async () => {
        const app = await crowded();
        app.device.shareOutcome = 'unconfirmed';
        await app.sending.send('share');
        await app.job.retry();
        assert.equal(jobOf(app).question.about, 'shared');
        await app.job.answerSharedArrived(false);
        assert.deepEqual(
            [jobOf(app).question, app.disk.cache.size, outputNames(app)],
            [null, 1, ['a +1.dfx']],
        );

        await app.job.retry();
        await app.job.answerSharedArrived(true);
        await app.sending.send('share');
        assert.deepEqual(await itemsIn(app, app.disk.shared.flat()), ['ab', 'cd']);
    });
}

test('what an earlier job shared can make room too', async () => {
    const app = await choosing(ofSize('a', 3 * MB));
    app.disk.capacity = 4 * MB;
    await app.job.start();
    await app.sending.send('share');
    await app.job.close();
    await chooseForSelf(app, [addFile(app.disk, 'b', Buffer.alloc(3 * MB))]);
    await app.job.start();
    assert.equal(jobOf(app).question.about, 'shared');
    await app.job.answerSharedArrived(true);
    assert.deepEqual([outputNames(app), app.disk.cache.size], [['b.dfx'], 1]);
});

test('a size that is only learnt by opening is checked then', async () => {
    const app = await choosing(ofSize('a', MB), { size: null, needsCopy: true });
    app.disk.capacity = 1.5 * MB;
    await app.job.start();
    assert.deepEqual([outcomes(app), app.disk.cache.size], [['no_space'], 0]);
});

test('a container that does not fit says what it needs, and a disk that fills never reads as damage', async () => {
    const app = await person();
    const item = await sealed(app, ofSize('ab', MB));
    app.disk.capacity = MB;
    await app.job.take('decrypt', [item]);
    const { code, needed, free } = jobOf(app).inputs[0].error;
    assert.deepEqual([code, needed, free], ['no_space', 2 * MB, MB]);
    app.disk.capacity = Infinity;
    failAt(app, 'sink.append', 2);
    await app.job.retry();
    assert.deepEqual([outcomes(app), app.disk.cache.size], [['disk_full'], 0]);
});

test('a large file that is not encrypted is told so, however little space there is', async () => {
    const app = await person();
    app.disk.capacity = MB;
    const items = [false, true].map((needsCopy) =>
        addFile(app.disk, 'disk.img', Buffer.alloc(3 * MB), { needsCopy }),
    );
    await app.job.take('decrypt', items);
    assert.deepEqual([outcomes(app), jobOf(app).question], [['plain_file', 'plain_file'], null]);
});

test('output that was saved and also shared is not freed without a question', async () => {
    const app = await choosing(ofSize('ab', 3 * MB));
    app.disk.capacity = 4 * MB;
    await app.job.start();
    await app.job.doWhatFits();
    await app.sending.send('files');
    await app.sending.send('share');
    await app.job.retry();
    assert.deepEqual([jobOf(app).question.about, app.disk.cache.size], ['shared', 1]);
});

test('decrypting again goes on after the question about shared files', async () => {
    const app = await choosing(ofSize('a', MB));
    await app.job.start();
    await app.sending.send('share');
    await app.job.close();
    await app.job.take('decrypt', [addFile(app.disk, 'a.dfx', app.disk.shared[0][0].bytes)]);
    await app.sending.send('files');
    app.disk.capacity = 1.5 * MB;
    const ids = jobOf(app).outputs.map(({ id }) => id);
    await app.job.decryptAgain(ids);
    await app.job.decryptAgain(ids);
    await app.job.answerSharedArrived(true);
    assert.deepEqual([jobOf(app).question, jobOf(app).outputs[0].status], [null, 'ready']);
});

test('many small files on a disk that hides its size are not started over many times', async () => {
    const app = await choosing(
        Object.fromEntries(Array.from({ length: 1000 }, (_, at) => [at, Buffer.alloc(1000)])),
    );
    Object.assign(app.disk, { capacity: 300_000, claimedSpace: 10 * 2 ** 30 });
    let starts = 0;
    app.device.intercept = (name, perform) => {
        if (name === 'files.create') starts += 1;
        return perform();
    };
    await app.job.start();
    assert.ok(starts < 8 && jobOf(app).outputs.length > 0, `${starts} starts`);
});

test('what arrives during a question waits, and is not sent to those already chosen', async () => {
    const app = await choosing(ofSize('ab', MB));
    app.disk.capacity = 1.5 * MB;
    await app.job.start();
    await app.device.send({ items: [addFile(app.disk, 'other', 'other')], texts: [] });
    await settle();
    await app.job.doWhatFits();
    assert.deepEqual([jobOf(app).inputs.length, app.inbox.store.getState().waiting.length], [2, 1]);
});
