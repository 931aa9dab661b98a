/** Who can open a job's files, and whom they are from. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reduce } from '../../services/jobs/job_reducer.js';
import { canGoBack } from '../../services/jobs/job_facts.js';
import { FRIENDS, bytesOfOutput, choosing, lettered, personWithFriends, readAs } from './jobs.js';
import { cached } from './memory_device.js';
import { PASSWORD, addFiles, before, failAt, jobOf, outcomes, phaseOf } from './world.js';

const { Bo, Chie } = FRIENDS;

const readEach = (readers, app) =>
    Promise.all(
        jobOf(app).outputs.map((output) => readAs(readers, app, bytesOfOutput(app, output))),
    );

/** An app with a second identity, Work, that was stopped after one of two files for Bo and Chie. */
async function stoppedHalfWay() {
    const app = await personWithFriends();
    const workId = await app.identities.create('Work');
    await app.vault.prefer({ sendAs: 'each' });
    await app.job.take('encrypt', addFiles(app, lettered('ab')));
    [Bo, Chie].forEach(({ fingerprint }) => app.job.audience.toggle(fingerprint));
    app.job.audience.setSender(workId);
    before(app, 'files.create', 2, app.job.cancel);
    await app.job.start();
    const work = app.vault.document().identities.find(({ id }) => id === workId);
    return { app, work };
}

test('Continue encrypts for the same people, from the same sender, and for nobody else', async () => {
    const { app, work } = await stoppedHalfWay();
    app.job.audience.toggle(Bo.fingerprint);
    await app.job.resume();
    assert.deepEqual(
        (await readEach(['Bo', 'Chie'], app)).map(({ senderFingerprint }) => senderFingerprint),
        [work.fingerprint, work.fingerprint],
    );
});

test('Continue stops if a recipient has been deleted, and goes on once they are back', async () => {
    const { app } = await stoppedHalfWay();
    await app.contacts.remove(app.vault.document().contacts[1].id);
    await app.job.resume();
    assert.deepEqual([outcomes(app), app.disk.cache.size], [['done', 'recipient_gone'], 1]);
    await app.contacts.accept(app.core.decodeCard(app.core.encodeCard(Chie)));
    await app.job.retry();
    assert.equal((await readEach(['Bo', 'Chie'], app)).length, 2);
});

test('Continue stops if the sender has been deleted', async () => {
    const { app, work } = await stoppedHalfWay();
    await app.identities.remove(work, { password: PASSWORD, typedName: 'Work' });
    await app.job.resume();
    assert.deepEqual([outcomes(app), app.disk.cache.size], [['done', 'sender_gone'], 1]);
});

test('Back keeps the selection and the people, and what is made next is a new set for them alone', async () => {
    const app = await choosing(lettered('ab'), { owned: true });
    await app.job.start();
    const [first] = await readEach(['Ana'], app);
    await app.job.goBack();
    assert.deepEqual(
        [phaseOf(app), outcomes(app), cached(app.disk, 'sealed'), app.disk.records.size],
        ['choosing', ['waiting', 'waiting'], [], 0],
    );
    await app.job.resume();
    assert.equal(phaseOf(app), 'choosing');

    app.job.audience.toggle(Bo.fingerprint);
    await app.job.start();
    const [second] = await readEach(['Ana', 'Bo'], app);
    assert.deepEqual(second.contents, lettered('ab'));
    assert.notDeepEqual(second.metas[0].part.set, first.metas[0].part.set);
    assert.equal(second.metas[0].part.number, 1);
});

test('Back is over once a file has been saved or offered to a sheet, even one that was dismissed', async () => {
    for (const way of ['files', 'share']) {
        const app = await choosing(lettered('ab'));
        await app.job.start();
        failAt(app, 'share.save');
        await assert.rejects(app.sending.send('files'));
        assert.equal(canGoBack(jobOf(app)), true);
        app.device.shareOutcome = 'unsent';
        await app.sending.send(way);
        await app.job.goBack();
        assert.deepEqual([phaseOf(app), app.disk.cache.size], ['stopped', 1]);
    }
});

test('files to encrypt never join a decrypted result, and nothing joins a run', async () => {
    const app = await choosing(lettered('a'));
    const late = addFiles(app, lettered('z'));
    await assert.rejects(app.job.take('decrypt', late), { code: 'cancelled' });
    let refusal;
    before(
        app,
        'files.create',
        1,
        () => (refusal = app.job.take('encrypt', late).catch(({ code }) => code)),
    );
    await app.job.start();
    assert.deepEqual([await refusal, outcomes(app)], ['cancelled', ['done']]);
});

test('the reducer refuses events that do not fit the phase, and those that came with them', async () => {
    const app = await choosing(lettered('a'));
    const choosingJob = jobOf(app);
    await app.job.start();
    for (const [job, ...types] of [
        [choosingJob, 'sendingStarted'],
        [choosingJob, 'containersSealed'],
        [choosingJob, 'questionDismissed', 'runEnded'],
        [jobOf(app), 'audienceChosen'],
        [jobOf(app), 'encryptPressed'],
        [jobOf(app), 'opened'],
    ]) {
        assert.equal(
            reduce(
                job,
                types.map((type) => ({ type })),
            ),
            job,
            types.join(),
        );
    }
});

test('the people of the last job are not among those of the next', async () => {
    const app = await personWithFriends();
    for (const friend of [Bo, Chie]) {
        await app.job.take('encrypt', addFiles(app, lettered('a')));
        app.job.audience.toggle(friend.fingerprint);
        await app.job.start();
        assert.equal((await readEach([friend.name], app)).length, 1);
        await app.job.close();
    }
});

test('with no question open, its answers start nothing for those who were ticked before', async () => {
    const app = await choosing(lettered('a'));
    await app.job.start();
    await app.job.goBack();
    await app.job.doWhatFits();
    assert.deepEqual([phaseOf(app), app.disk.cache.size], ['choosing', 0]);
});

test('Continue leaves out an item that failed, which only Retry takes', async () => {
    const app = await choosing(lettered('abcd'), { sendAs: 'each' });
    let opens = 0;
    app.device.intercept = (name, perform, failure) => {
        if (name === 'files.open' && ++opens === 1) throw failure;
        if (name === 'files.open' && opens === 3) app.job.cancel();
        return perform();
    };
    await app.job.start();
    await app.job.resume();
    assert.deepEqual(outcomes(app), ['write_failed', 'done', 'done', 'done']);
});

test('Back is not offered once an input has gone missing', async () => {
    const app = await choosing(lettered('ab'));
    app.disk.originals.delete(jobOf(app).inputs[1].item.uri);
    await app.job.start();
    assert.equal(canGoBack(jobOf(app)), false);
});

test('a slow pick does not join a selection that arrived meanwhile and was addressed', async () => {
    const app = await personWithFriends();
    app.picker.pick = async () => {
        await app.job.take('encrypt', addFiles(app, { 'for Bo': 'b' }));
        app.job.audience.toggle(Bo.fingerprint);
        return addFiles(app, { private: 'p' });
    };
    await app.intake.pickFiles('encrypt');
    assert.deepEqual([jobOf(app).inputs.length, app.inbox.store.getState().waiting.length], [1, 1]);
});
