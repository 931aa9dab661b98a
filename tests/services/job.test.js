import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '../../core/index.js';
import { canRetry } from '../../services/jobs/job_state.js';
import { createProgress } from '../../services/jobs/progress.js';
import { addFile, cached, holds } from './memory_device.js';
import {
    MARKER,
    PASSWORD,
    before,
    chooseForSelf,
    entriesOf,
    failAt,
    outcomes,
    person,
    phaseOf,
    refuses,
    sealed,
    settle,
} from './world.js';

const MB = 1_000_000;

async function withFiles(names, options) {
    const app = await person();
    await chooseForSelf(
        app,
        names.map((name) => addFile(app.disk, name, MARKER, options)),
    );
    return app;
}

test('one failure does not stop the others, and Retry does only that one', async () => {
    const app = await withFiles(['a', 'b', 'a']);
    failAt(app, 'files.open', 2);
    await app.job.start();
    assert.deepEqual(outcomes(app), ['a.dfx', 'write_failed', 'a (2).dfx']);
    await app.job.redo(entriesOf(app).filter(canRetry));
    assert.deepEqual(outcomes(app), ['a.dfx', 'b.dfx', 'a (2).dfx']);
    assert.equal(cached(app.disk, 'sealed').length, 3);
    assert.equal(app.device.awake, false);
});

test('an item over 4 GiB is marked at once, and the rest go on', async () => {
    const app = await person();
    await chooseForSelf(app, [addFile(app.disk, 'huge', '', { size: MAX_FILE_BYTES + 1 })]);
    await refuses(app.job.start, 'nothing_to_encrypt');
    await app.job.take('encrypt', [addFile(app.disk, 'empty', '')]);
    await app.job.start();
    assert.deepEqual(outcomes(app), ['too_large', 'empty.dfx']);
    assert.equal(entriesOf(app).some(canRetry), false);
});

test('Cancel answers at once, keeps the choice, and deletes the partial output', async () => {
    const app = await withFiles(['a'], { needsCopy: true });
    let seen;
    before(app, 'sink.append', 2, () => {
        seen = [app.device.awake];
        app.job.cancel();
        seen.push(phaseOf(app), app.device.awake);
    });
    await app.job.start();
    assert.deepEqual(seen, [true, 'choosing', false]);
    assert.equal(app.disk.cache.size, 0);
    await app.job.start();
    assert.deepEqual(outcomes(app), ['a.dfx']);
});

test('what failed before a Cancel is back in the selection', async () => {
    const app = await withFiles(['a', 'b']);
    let opened = 0;
    app.device.intercept = (name, perform, failure) => {
        if (name === 'files.open' && ++opened === 1) throw failure;
        if (opened === 2) app.job.cancel();
        return perform();
    };
    await app.job.start();
    assert.deepEqual([phaseOf(app), outcomes(app)], ['choosing', ['left', 'left']]);
});

test('a lock keeps finished output, and the rest continues after unlock', async () => {
    const app = await withFiles(['a', 'b', 'c']);
    before(app, 'sink.finish', 2, () => app.session.lock());
    await app.job.start();
    assert.deepEqual(outcomes(app), ['a.dfx', 'left', 'left']);
    assert.equal(app.disk.cache.size, 1);
    await app.passwords.unlock(PASSWORD);
    await app.job.run();
    assert.deepEqual(outcomes(app), ['a.dfx', 'b.dfx', 'c.dfx']);
});

test('copies that were handed over go on lock, and picking again finishes the job', async () => {
    const app = await withFiles(['a', 'b'], { owned: true });
    before(app, 'files.open', 2, () => app.session.lock());
    await app.job.start();
    assert.deepEqual(outcomes(app), ['a.dfx', 'copy_removed']);
    assert.equal(holds(app.disk, MARKER), false);
    await app.passwords.unlock(PASSWORD);
    await app.job.take('encrypt', [addFile(app.disk, 'b', MARKER, { owned: true })]);
    assert.deepEqual(outcomes(app), ['a.dfx', 'b.dfx']);
});

test('space is checked first, with room for the one copy that is made at a time', async () => {
    const app = await person();
    const items = [MB, 3 * MB, MB].map((size, index) =>
        addFile(app.disk, `${index}`, Buffer.alloc(size), { needsCopy: true }),
    );
    await chooseForSelf(app, items);
    app.disk.capacity = 4 * MB;
    await app.job.start();
    const { needed, free } = app.job.store.getState().shortage;
    assert.deepEqual(
        [Math.round(needed / MB), free, phaseOf(app), app.disk.cache.size],
        [7, 4 * MB, 'choosing', 0],
    );

    await app.job.run({ whatFits: true });
    assert.deepEqual(outcomes(app), ['0.dfx', 'no_space', '2.dfx']);
    app.disk.capacity = 9 * MB;
    await app.job.redo(entriesOf(app).filter(canRetry));
    assert.deepEqual(outcomes(app), ['0.dfx', '1.dfx', '2.dfx']);
});

test('output that was saved makes room for the rest', async () => {
    const app = await person();
    await chooseForSelf(
        app,
        ['a', 'b', 'c'].map((name) => addFile(app.disk, name, Buffer.alloc(MB))),
    );
    app.disk.capacity = 2.5 * MB;
    await app.job.start();
    await app.job.run({ whatFits: true });
    await app.exports.saveToFiles(entriesOf(app).slice(0, 1));
    await app.job.redo(entriesOf(app).filter(canRetry));
    assert.deepEqual(outcomes(app), ['a.dfx', 'b.dfx', 'c.dfx']);
    assert.deepEqual(
        entriesOf(app).map(({ output }) => Boolean(output)),
        [false, true, true],
    );
});

test('a size that is only learnt by opening is checked then', async () => {
    const app = await person();
    await chooseForSelf(app, [
        addFile(app.disk, 'video', Buffer.alloc(MB), { size: null, needsCopy: true }),
    ]);
    app.disk.capacity = 1.5 * MB;
    await app.job.start();
    assert.deepEqual([outcomes(app), app.disk.cache.size], [['no_space'], 0]);
});

test('a disk that fills while decrypting never reads as damage', async () => {
    const app = await person();
    const item = await sealed(app, 'a', MARKER);
    failAt(app, 'sink.append');
    await app.job.take('decrypt', [item]);
    assert.deepEqual(outcomes(app), ['disk_full']);
});

test('Done deletes output unless it was shared', async () => {
    const app = await withFiles(['shared', 'saved', 'neither']);
    await app.job.start();
    const [shared, saved] = entriesOf(app);
    await app.exports.share([shared]);
    await app.exports.saveToFiles([saved]);
    assert.equal(app.disk.cache.size, 3);
    await app.job.close();
    assert.deepEqual([...app.disk.cache.keys()], [shared.output.uri]);
});

test('a lock takes decrypted files away, and leaves them to do again', async () => {
    const app = await person();
    await app.job.take('decrypt', [await sealed(app, '../a\u202e.txt', MARKER)]);
    assert.deepEqual([outcomes(app), holds(app.disk, MARKER)], [['a.txt'], true]);
    app.session.lock();
    await settle();
    assert.deepEqual([outcomes(app), holds(app.disk, MARKER)], [['left'], false]);
});

test('on Android shared plaintext stays until the user has been back for a minute', async (t) => {
    const app = await person('Ana', { lingerMs: 60_000 });
    await app.job.take('decrypt', [await sealed(app, 'a', MARKER)]);
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const stillThereAfter = async (ms) => {
        t.mock.timers.tick(ms);
        await settle();
        return holds(app.disk, MARKER);
    };
    await app.vault.configure({ autoLockSeconds: 900 });
    await app.exports.share(entriesOf(app));
    await app.job.close();
    app.device.setAppState('background');
    assert.equal(await stillThereAfter(120_000), true);
    app.device.setAppState('active');
    assert.deepEqual([await stillThereAfter(59_999), await stillThereAfter(1)], [true, false]);
});

test('Save to Photos takes pictures and videos, and leaves the rest', async () => {
    const app = await person();
    const items = [];
    for (const name of ['a.heic', 'b.svg', 'c.mov', 'd.pdf'])
        items.push(await sealed(app, name, 'x'));
    await app.job.take('decrypt', items);
    await app.exports.saveToPhotos(entriesOf(app));
    assert.deepEqual(
        app.disk.saved.map(({ name }) => name),
        ['a.heic', 'c.mov'],
    );
    assert.equal(cached(app.disk, 'plain').length, 2);
});

test('a preview reads only the start of a text file', async () => {
    const app = await person();
    await app.job.take('decrypt', [await sealed(app, 'a.txt', '写'.repeat(MB))]);
    assert.equal((await app.previews.load(entriesOf(app)[0])).text, `${'写'.repeat(1365)}…`);
});

test('progress goes by bytes, and the time left by the speed so far', (t) => {
    t.mock.timers.enable({ apis: ['Date'] });
    const { store, track } = createProgress();
    const meter = track([100, 5000, 300].map((size) => ({ name: `${size}`, size })));
    meter.next(true);
    meter.next(false);
    t.mock.timers.tick(2000);
    meter.advance(100, 300);
    assert.deepEqual(store.getState(), {
        name: '300',
        position: 3,
        count: 3,
        doneBytes: 200,
        totalBytes: 400,
        secondsLeft: 2,
    });
});
