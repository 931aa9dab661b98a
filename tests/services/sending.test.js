/** What can be done on Result. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { choosing, encrypted, lettered } from './friends.js';
import { cached, holds } from './memory_device.js';
import { mailed, shrinkMailCap } from './sets.js';
import * as world from './world.js';

const { MARKER, before, failAt, namesOf, outboxOf, refuses, restarted, resultOf } = world;
shrinkMailCap();

const marksOf = (app) => world.marksOf(resultOf(app));
const sendFile = (app, way, number) => app.result.send(way, resultOf(app).files[number - 1]);

/** Taps Share so many times, and gives the numbers of the parts that went. */
async function shareParts(app, taps) {
    const earlier = app.disk.shared.length;
    for (let tap = 0; tap < taps; tap += 1) await app.result.send('share');
    return app.disk.shared
        .slice(earlier)
        .flat()
        .map(({ name }) => Number(/-(\d+)of/.exec(name)[1]));
}

async function restartedOnResult(old) {
    const { id } = resultOf(old) ?? outboxOf(old)[0];
    const app = await restarted(old);
    await app.result.open(id);
    return app;
}

test('Share uses a random name and Save the real one, unless the switch is on', async () => {
    const [app, other] = [await encrypted(lettered('ab')), await encrypted(lettered('ab'))];
    const [{ hiddenName }] = resultOf(app).files;
    assert.match(hiddenName, /^[0-9a-f]{8}\.dfx$/);
    assert.notEqual(hiddenName, resultOf(other).files[0].hiddenName);
    for (const shareRealNames of [false, true, false]) {
        await app.vault.prefer({ shareRealNames });
        await app.result.send('share');
    }
    await app.result.send('files');
    assert.deepEqual(namesOf(app.disk.shared.flat()), [hiddenName, 'a +1.dfx', hiddenName]);
    assert.deepEqual(namesOf(app.disk.saved), ['a +1.dfx']);
});

test('a choice that is still being stored counts for the very next tap', async () => {
    const app = await choosing(lettered('ab'));
    await app.vault.prefer({ shareRealNames: true });
    app.vault.prefer({ sendAs: 'each' });
    await app.encrypting.start();
    app.vault.prefer({ shareRealNames: false });
    await app.result.send('share');
    assert.deepEqual(
        namesOf(app.disk.shared.flat()).map((name) => /^[0-9a-f]{8}\.dfx$/.test(name)),
        [true, true],
    );
});

test('with no sheet, a share is downloads under the hidden names, which can be cancelled', async () => {
    const app = await encrypted(lettered('abc'), { sendAs: 'each' });
    app.share.hasSheetFor = () => false;
    before(app, 'share.save', 2, app.run.cancel);
    await app.result.send('share');
    assert.deepEqual(marksOf(app), ['share', 'share', '']);
    await app.result.send('share');
    assert.deepEqual(
        namesOf(app.disk.saved),
        resultOf(app).files.map(({ hiddenName }) => hiddenName),
    );
});

test('parts leave under one random stem both ways, whatever the switch says', async () => {
    const app = await mailed();
    await app.vault.prefer({ shareRealNames: true });
    await shareParts(app, 5);
    await app.result.send('files');
    const [stem] = /^[0-9a-f]{8}(?=-)/.exec(app.disk.saved[0].name);
    const names = [1, 2, 3, 4, 5].map((number) => `${stem}-0${number}of05.dfx`);
    assert.deepEqual([namesOf(app.disk.shared.flat()), namesOf(app.disk.saved)], [names, names]);
});

test('a set is finished across another send, kills and Done, and a part goes again as it was', async () => {
    let app = await mailed();
    const { id } = resultOf(app);
    assert.deepEqual(await shareParts(app, 2), [1, 2]);
    await app.result.leave();
    await world.sealed(app, lettered('z'));
    app = await restartedOnResult(app);
    assert.deepEqual(await shareParts(app, 3), [3, 4, 5]);
    await app.result.done();
    app = await restartedOnResult(app);
    await sendFile(app, 'share', 2);
    assert.deepEqual([resultOf(app).id, app.disk.shared[5]], [id, app.disk.shared[1]]);
});

test('Share sends the first part that is not Shared, and then goes round from the last shared', async () => {
    const app = await mailed();
    await sendFile(app, 'files', 1);
    await sendFile(app, 'share', 2);
    await sendFile(app, 'share', 5);
    assert.deepEqual(await shareParts(app, 6), [1, 3, 4, 5, 1, 2]);
    await sendFile(app, 'share', 4);
    assert.deepEqual(await shareParts(await restartedOnResult(app), 2), [5, 1]);
});

test('a sheet that is dismissed or fails puts back the earlier marks, and the turn', async () => {
    const app = await mailed();
    async function failTwice(options) {
        const marks = marksOf(app);
        app.device.shareOutcome = 'unsent';
        await app.result.send('share', options);
        app.device.shareOutcome = 'unconfirmed';
        failAt(app, 'share.files');
        await refuses(() => app.result.send('share', options), 'save_failed');
        assert.deepEqual(marksOf(app), marks);
    }
    await failTwice();
    assert.deepEqual(await shareParts(app, 6), [1, 2, 3, 4, 5, 1]);
    await failTwice(resultOf(app).files[3]);
    assert.deepEqual(await shareParts(await restartedOnResult(app), 1), [2]);
});

test('Shared is stored before the sheet opens, so a kill behind it costs no mark', async () => {
    const app = await mailed();
    await new Promise((resolve) => {
        app.share.files = () => new Promise(resolve);
        app.result.send('share');
    });
    assert.deepEqual(marksOf(await restartedOnResult(app)), ['share', '', '', '', '']);
});

test('without a cap, the main buttons send what has not gone that way, and all once all have', async () => {
    const app = await encrypted(lettered('abc'), { sendAs: 'each' });
    await app.vault.prefer({ shareRealNames: true });
    for (const way of ['files', 'share']) {
        await sendFile(app, way, 2);
        await app.result.send(way);
        await app.result.send(way);
    }
    const lettersOf = (files) => files.map(({ name }) => name[0]).join('');
    assert.deepEqual([app.disk.saved, ...app.disk.shared].map(lettersOf), [
        'bacabc',
        'b',
        'ac',
        'abc',
    ]);
});

test('a part that is cut short or deleted under Result is named as lost, and passed over', async () => {
    const app = await mailed();
    const [first, second] = resultOf(app).files.map(({ slot }) => `outbox/${slot}`);
    app.disk.cache.get(first).chunks.pop();
    app.disk.cache.delete(second);
    await refuses(() => app.result.send('share'), 'file_lost');
    assert.deepEqual(
        resultOf(app).files.map(({ isLost = false }) => isLost),
        [true, true, false, false, false],
    );
    assert.deepEqual(await shareParts(app, 4), [3, 4, 5, 3]);
    await app.result.send('files');
    assert.deepEqual(
        [app.disk.saved.length, marksOf(app).slice(0, 3)],
        [3, ['', '', 'share,files']],
    );
});

test('a save that fails part-way marks only what was saved', async () => {
    const app = await mailed();
    failAt(app, 'share.save', 3);
    await refuses(() => app.result.send('files'), 'save_failed');
    assert.deepEqual(marksOf(app), ['files', 'files', '', '', '']);
});

test('a save that cannot be confirmed says so and is no mark, so Done keeps the entry', async () => {
    const app = await encrypted(lettered('a'));
    app.device.saveOutcome = 'unconfirmed';
    await app.result.send('files');
    assert.deepEqual([marksOf(app), app.result.store.getState().unconfirmed.size], [[''], 1]);
    await app.result.done();
    assert.equal(outboxOf(app).length, 1);
});

test('a dismissed sheet leaves no real name on disk', async () => {
    const app = await mailed({ 'tax return.pdf': MARKER });
    await app.vault.prefer({ shareRealNames: true });
    app.device.shareOutcome = 'unsent';
    await app.result.send('share');
    assert.deepEqual(namesOf(cached(app.disk, 'outbox')), [resultOf(app).files[0].hiddenName]);
});

for (const [state, sends, deletedBy] of [
    ['no mark', [], ['change', 'remove']],
    ['one file Saved', [['files', 1]], ['remove']],
    ['every file Saved', [['files']], ['done', 'remove']],
    ['every file Saved and one Shared', [['files'], ['share', 2]], ['remove']],
    ['every file Shared', [['share']], ['remove']],
]) {
    test(`an entry with ${state} is deleted only by: ${deletedBy.join(', ')}`, async () => {
        for (const tap of ['leave', 'change', 'done', 'remove']) {
            const app = await encrypted(lettered('ab'), { sendAs: 'each', owned: true });
            for (const [way, number] of sends) await sendFile(app, way, number);
            await app.result[tap]();
            assert.deepEqual(
                [outboxOf(app).length, app.disk.records.size, cached(app.disk, 'outbox').length],
                deletedBy.includes(tap) ? [0, 0, 0] : [1, 1, 2],
                tap,
            );
            const isChange = tap === 'change';
            assert.deepEqual(
                [app.result.isOpen(), app.selection.isOpen(), holds(app.disk, MARKER)],
                [false, isChange, isChange],
            );
        }
    });
}

test('a lock on Result ends the selection and deletes its copies, and Result is back after it', async () => {
    const app = await encrypted(lettered('ab'), { owned: true });
    await world.lockAndUnlock(app);
    assert.deepEqual([resultOf(app).title, holds(app.disk, MARKER)], ['a', false]);
    await refuses(app.result.change, 'out_of_turn');
});
