/** What outlives the app's process: unsent files, and parts that another app handed over. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    canGoBack,
    holdsUnsavedParts,
    itemCountsOf,
    lossOnLeaving,
    nextToSend,
    toConfirmIn,
} from '../../services/jobs/job_facts.js';
import { setsIn } from '../../services/jobs/sets/received.js';
import { namedOutputs } from '../../services/jobs/sets/written.js';
import { FRIENDS, choosing, deliveriesOf, lettered } from './jobs.js';
import { addFile, cached, holds } from './memory_device.js';
import { ALBUM, atRest, decryptedIn, handOver, mailed, takeParts, shrinkMailCap } from './sets.js';
import * as world from './world.js';

const { MARKER, PASSWORD, before, failAt, jobOf, namesOf, phaseOf } = world;

shrinkMailCap();

const never = () => new Promise(() => {});
const noticesOf = (app) => app.keptJob.store.getState().notices;

/** Kills the app, and launches it again, still locked. */
function relaunched(app) {
    app.device.intercept = never;
    return world.start(app.disk);
}

async function restarted(app) {
    await atRest(app);
    const next = await relaunched(app);
    await next.passwords.unlock(PASSWORD);
    await atRest(next);
    return next;
}

test('a kill behind the mail app leaves the rest to send, and asks about the part that was out', async () => {
    const first = await mailed();
    await first.sending.send('share');
    await new Promise((resolve) => {
        first.device.intercept = (name, perform) => {
            if (name !== 'share.files') return perform();
            resolve(perform());
            return never();
        };
        first.sending.send('share');
    });
    const app = await relaunched(first);
    await app.passwords.unlock(PASSWORD);
    await atRest(app);
    assert.deepEqual(deliveriesOf(app), ['share sent', 'share unconfirmed', '', '', '']);
    assert.deepEqual(
        [toConfirmIn(jobOf(app)).outputs.length, canGoBack(jobOf(app)), noticesOf(app)],
        [1, false, []],
    );

    await app.sending.answer(true);
    for (let tap = 0; tap < 3; tap += 1) await app.sending.send('share');
    const shared = app.disk.shared.flat();
    const stem = shared[0].name.slice(0, 8);
    assert.deepEqual(
        namesOf(shared),
        [1, 2, 3, 4, 5].map((number) => `${stem}-0${number}of05.dfx`),
    );
    assert.deepEqual([app.disk.records.size, app.vault.recordKey()], [0, null]);

    const last = await restarted(app);
    assert.deepEqual([phaseOf(last), last.disk.cache.size, noticesOf(last)], [null, 0, []]);
    await last.job.take(
        'decrypt',
        shared.map(({ name, bytes }) => addFile(last.disk, name, bytes)),
    );
    assert.deepEqual(decryptedIn(last), ALBUM);
});

test('nothing readable on disk names an item or a person, even after a share under real names', async () => {
    const first = await choosing(
        { 'tax return.pdf': MARKER, b: 'b' },
        { sendAs: 'each', owned: true },
    );
    first.job.audience.toggle(FRIENDS.Bo.fingerprint);
    await first.vault.prefer({ shareRealNames: true });
    await first.job.start();
    first.device.shareOutcome = 'unconfirmed';
    await first.sending.send('share');
    const app = await restarted(first);
    assert.deepEqual(
        ['tax return', MARKER, FRIENDS.Bo.fingerprint, app.vault.recordKey()].filter((one) =>
            holds(app.disk, one),
        ),
        [],
    );
    cached(app.disk, 'sealed').forEach(({ name }) => assert.match(name, /^[0-9a-f]{8}\.dfx$/));
    assert.deepEqual(
        [namesOf(jobOf(app).outputs), jobOf(app).sealedFor.recipients[1], noticesOf(app)],
        [['tax return.pdf.dfx', 'b.dfx'], FRIENDS.Bo.fingerprint, []],
    );
});

test('Result says how many items had not been encrypted, also after a second restart', async () => {
    const first = await choosing(ALBUM, { sendAs: 'mail', owned: true });
    before(first, 'files.create', 4, first.job.cancel);
    await first.job.start();
    const second = await restarted(first);
    assert.deepEqual(
        [noticesOf(second), cached(second.disk, 'incoming')],
        [['plaintextSwept'], []],
    );
    const app = await restarted(second);
    assert.deepEqual(
        [itemCountsOf(jobOf(app)), noticesOf(app)],
        [{ encrypted: 3, unencrypted: 1 }, []],
    );
    assert.deepEqual(namesOf(namedOutputs(jobOf(app))), [
        'a.jpg +3-01of02.dfx',
        'a.jpg +3-02of02.dfx',
    ]);
});

test('a launch says so when it sweeps a handed-over file that was never encrypted, but not a container', async () => {
    const noticesAfter = async (content) => {
        const app = await world.person();
        addFile(app.disk, 'x', content, { owned: true });
        const next = await restarted(app);
        return [...noticesOf(next), next.disk.cache.size];
    };
    assert.deepEqual(
        [await noticesAfter(MARKER), await noticesAfter('DFX1')],
        [['plaintextSwept', 0], [0]],
    );
});

test('files that the system has cleared are said to be gone, once', async () => {
    const some = await mailed();
    await some.sending.send('share');
    jobOf(some)
        .outputs.slice(0, 2)
        .forEach(({ file }) => some.disk.cache.delete(file.uri));
    const app = await restarted(some);
    assert.deepEqual(
        [
            jobOf(app).outputs.map(({ status }) => status),
            noticesOf(app),
            nextToSend(jobOf(app), 'share')[0].part.number,
        ],
        [['freed', 'lost', 'ready', 'ready', 'ready'], ['cacheCleared'], 3],
    );

    [app.disk.cache, app.disk.records].forEach((place) => place.clear());
    const emptied = await restarted(app);
    assert.deepEqual([phaseOf(emptied), noticesOf(emptied)], [null, ['cacheCleared']]);
    assert.deepEqual(noticesOf(await restarted(emptied)), []);
});

test('the record goes on Done and on erase, and a launch sweeps what it does not list', async () => {
    const done = await restarted(await mailed());
    await done.job.close();
    assert.deepEqual(
        [done.disk.cache.size, done.disk.records.size, done.vault.recordKey()],
        [0, 0, null],
    );

    const kept = await mailed();
    await kept.exports.shareFile({ name: 'Ana.dfcard', bytes: Buffer.from('card') });
    await atRest(kept);
    const erased = await relaunched(kept);
    assert.equal(erased.disk.cache.size, 5);
    await erased.vault.erase();
    assert.deepEqual([erased.disk.cache.size, erased.disk.records.size], [0, 0]);
});

test('a last share that ends behind the lock leaves nothing to come back, and no false alarm', async () => {
    const first = await mailed(lettered('a'));
    before(first, 'share.files', 1, () => first.session.lock());
    await first.sending.send('share');
    const app = await restarted(first);
    assert.deepEqual(
        [phaseOf(app), noticesOf(app), app.disk.records.size, app.vault.recordKey()],
        [null, [], 0, null],
    );
});

test('what arrives at launch waits behind the restored Result', async () => {
    const first = await mailed();
    await atRest(first);
    const app = await relaunched(first);
    await handOver(app, 'new.txt', 'something else');
    await app.passwords.unlock(PASSWORD);
    await atRest(app);
    assert.deepEqual(
        [jobOf(app).outputs.length, app.inbox.store.getState().waiting.length],
        [5, 1],
    );
});

test('one failed read of the record costs nothing, and more are reported until an unlock reads it', async () => {
    const first = await mailed();
    await atRest(first);
    const once = await relaunched(first);
    failAt(once, 'record.read');
    await once.passwords.unlock(PASSWORD);
    await atRest(once);
    assert.deepEqual([jobOf(once).outputs.length, noticesOf(once)], [5, []]);

    const app = await relaunched(once);
    app.device.intercept = (name, perform, failure) =>
        name === 'record.read' ? Promise.reject(failure) : perform();
    await app.passwords.unlock(PASSWORD);
    await atRest(app);
    assert.deepEqual([phaseOf(app), noticesOf(app)], [null, ['recordUnreadable']]);
    app.device.intercept = (name, perform) => perform();
    app.session.lock();
    await app.passwords.unlock(PASSWORD);
    await atRest(app);
    assert.deepEqual([jobOf(app).outputs.length, noticesOf(app)], [5, []]);
});

test('handed-over parts wait through restarts, with what was saved, until Discard', async () => {
    let app = await mailed();
    const parts = await takeParts(app);
    for (const [at, part] of parts.entries()) {
        await atRest(app);
        app = await relaunched(app);
        await handOver(app, `${at}.dfx`, part);
        assert.equal(holds(app.disk, MARKER), false);
        await app.passwords.unlock(PASSWORD);
        await atRest(app);
        if (at === 0) await app.sending.send('files');
    }
    app = await restarted(app);
    await app.job.decryptAgain();
    assert.deepEqual(
        [deliveriesOf(app), decryptedIn(app), noticesOf(app)],
        [
            ['files sent', 'files sent', '', ''],
            { 'c.jpg': ALBUM['c.jpg'], 'clip.mp4': ALBUM['clip.mp4'] },
            [],
        ],
    );
    await app.job.close();
    assert.deepEqual([app.disk.cache.size, app.disk.records.size], [0, 0]);
});

test('picked parts are not the app’s to keep, so they are missing after a restart', async () => {
    const first = await mailed();
    const parts = await takeParts(first);
    await first.job.take('decrypt', [addFile(first.disk, '1.dfx', parts[0])]);
    await handOver(first, '2.dfx', parts[1]);
    await first.sending.send('files');
    const app = await restarted(first);
    const [{ have, missing }] = setsIn(jobOf(app));
    assert.deepEqual([have, missing, noticesOf(app)], [1, [[1, 1]], []]);
});

test('a handed-over container that is a whole set by itself is not kept', async () => {
    const first = await mailed(lettered('ab'));
    await handOver(first, 'x.dfx', (await takeParts(first))[0]);
    const app = await restarted(first);
    assert.deepEqual([phaseOf(app), app.disk.cache.size, noticesOf(app)], [null, 0, []]);
});

test('parts that arrive behind the lock outlive a kill that comes before the unlock', async () => {
    let app = await mailed();
    const parts = await takeParts(app);
    await handOver(app, '0.dfx', parts.shift());
    for (const part of parts) {
        app = await relaunched(app);
        await handOver(app, 'part.dfx', part);
    }
    app = await restarted(app);
    await app.job.decryptAgain();
    assert.deepEqual([decryptedIn(app), noticesOf(app)], [ALBUM, []]);
    await app.job.close();
    assert.deepEqual([app.disk.cache.size, app.disk.records.size], [0, 0]);
});

test('handed-over parts outlive a restart that comes before any of them has been opened', async () => {
    const first = await mailed();
    const parts = await takeParts(first);
    before(first, 'source.read', 1, first.job.cancel);
    await first.job.take('decrypt', world.addFiles(first, { ...parts }, { owned: true }));
    assert.equal(lossOnLeaving(jobOf(first)), 'parts');
    const app = await restarted(first);
    await app.job.resume();
    assert.deepEqual([decryptedIn(app), holdsUnsavedParts(jobOf(app))], [ALBUM, true]);
    await app.sending.send('files');
    assert.equal(holdsUnsavedParts(jobOf(app)), false);
});

test('items that were left are counted after a restart, though all finished files had gone', async () => {
    const first = await choosing(lettered('abc'), { sendAs: 'each' });
    before(first, 'files.create', 2, first.job.cancel);
    await first.job.start();
    await first.sending.send('share');
    const app = await restarted(first);
    assert.deepEqual(itemCountsOf(jobOf(app)), { encrypted: 1, unencrypted: 2 });
    assert.equal(phaseOf(await restarted(app)), null);
});

test('a dismissed sheet leaves no real name on disk', async () => {
    const app = await mailed({ 'tax return.pdf': MARKER });
    await app.vault.prefer({ shareRealNames: true });
    app.device.shareOutcome = 'unsent';
    await app.sending.send('share');
    assert.deepEqual(namesOf(cached(app.disk, 'sealed')), [jobOf(app).outputs[0].hiddenName]);
});
