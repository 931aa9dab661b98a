import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIENDS, bytesOfOutput, personWithFriends, readAs } from './jobs.js';
import { addFile } from './memory_device.js';
import {
    PASSWORD,
    chooseForSelf,
    jobOf,
    outputNames,
    sealed,
    settle,
    failAt,
    identityOf,
    outcomes,
    person,
    phaseOf,
    start,
    strangerCard,
    twice,
} from './world.js';

const waitingIn = ({ inbox }) =>
    inbox.store
        .getState()
        .waiting.map(({ type, items = [] }) => [type, ...items.map(({ name }) => name)]);

async function armor(app, text) {
    app.messages.audience.include(identityOf(app).fingerprint);
    app.messages.setDraft(text);
    await app.messages.encryptDraft();
    return app.messages.store.getState().result.armored;
}

test('arrivals are routed by content, never by name', async () => {
    const app = await person();
    const card = strangerCard('Bo');
    const message = await armor(app, 'hello');
    const files = {
        'container.jpg': 'DFX1\x01',
        'plain.dfx': 'just text',
        'card.pdf': `Hello,\n${card}`,
        'backup.txt': 'DFBAK1',
        'message.dfcard': message,
        'archive.dfcard': `PK\x03\x04${card}`,
        'manual.txt': 'Paste the DFCARD1: text.',
    };
    const items = Object.entries(files).map(([name, bytes]) =>
        addFile(app.disk, name, bytes, { owned: true }),
    );
    app.session.lock();
    await app.device.send({ items, texts: [card, message, 'a note'] });
    assert.deepEqual(waitingIn(app), [
        ['decrypt', 'container.jpg', 'message.dfcard'],
        ['encrypt', 'plain.dfx', 'archive.dfcard', 'manual.txt'],
        ...['card', 'message', 'text', 'card', 'backup'].map((type) => [type]),
    ]);
});

test('an arrival waits for unsent output, but not for a result that was dealt with', async () => {
    const app = await person();
    await chooseForSelf(app, [addFile(app.disk, 'a', 'a')]);
    await app.job.start();
    await app.device.send({ items: [], texts: ['first'] });
    assert.equal(app.intake.canOpen({ type: 'text' }), false);
    await app.sending.send('share');
    await app.device.send({ items: [], texts: ['second'] });
    assert.deepEqual([phaseOf(app), app.intake.canOpen({ type: 'text' })], [null, true]);
});

test('an arrival waits for a failure that can be retried, and text for an encrypted message', async () => {
    const app = await person();
    await armor(app, 'unsent');
    assert.deepEqual(
        ['text', 'card'].map((type) => app.intake.canOpen({ type })),
        [false, true],
    );
    await chooseForSelf(app, [addFile(app.disk, 'a', 'a')]);
    failAt(app, 'files.create');
    await app.job.start();
    await app.device.send({ items: [], texts: ['note'] });
    assert.deepEqual(outcomes(app), ['write_failed']);
});

test('a pick that ends after the app has locked is kept for later', async () => {
    const app = await person();
    app.device.nextPick = [addFile(app.disk, 'a', 'a')];
    const picking = app.intake.pickFiles('encrypt');
    app.session.lock();
    await picking;
    assert.deepEqual([phaseOf(app), waitingIn(app)], [null, [['encrypt', 'a']]]);
});

test('a pick to decrypt never joins a selection that arrived meanwhile', async () => {
    const app = await person();
    await chooseForSelf(app, [addFile(app.disk, 'arrived', 'a')]);
    app.device.nextPick = [addFile(app.disk, 'picked', 'b')];
    await app.intake.pickFiles('decrypt');
    assert.deepEqual([jobOf(app).inputs.length, waitingIn(app)], [1, [['decrypt', 'picked']]]);
});

test('Decrypt opens a saved message, and says what other files are', async () => {
    const app = await person();
    const saved = `\ufeffSubject: hi\r\n\r\n${(await armor(app, 'hello')).replace(/.{76}/g, '$&\r\n')}\r\n`;
    const contents = [saved, strangerCard('Bo'), 'DFBAK1', 'plain'];
    await app.job.take(
        'decrypt',
        contents.map((bytes) => addFile(app.disk, 'mail.txt', bytes)),
    );
    assert.deepEqual(outcomes(app), ['done', 'is_card', 'is_backup', 'not_encrypted']);
    assert.equal(await app.previews.text(jobOf(app).outputs[0].file), 'hello');
});

test('each message in a file is listed, those that do not open are counted, and its cards wait', async () => {
    const [app, other] = [await person(), await person('Bo')];
    const blocks = [
        await armor(app, 'Monday'),
        await armor(other, 'not ours'),
        await armor(app, 'Tuesday'),
    ];
    const thread = [
        ...blocks,
        blocks[0],
        strangerCard('Chie'),
        strangerCard('Cut').slice(0, 900),
    ].join('\n\n');
    await app.job.take('decrypt', [addFile(app.disk, 'mail.txt', thread)]);
    const { inputs, outputs } = jobOf(app);
    assert.deepEqual(await Promise.all(outputs.map(({ file }) => app.previews.text(file))), [
        'Monday',
        'Tuesday',
    ]);
    assert.deepEqual(
        inputs[0].container.unopened.map(({ code }) => code),
        ['message_not_for_you', 'card_changed'],
    );
    assert.deepEqual(waitingIn(app), [['card']]);
});

test('an arrival is decrypted at unlock, with no screen to start it', async () => {
    const app = await person();
    const items = [await sealed(app, { a: 'a' })];
    app.session.lock();
    await app.device.send({ items, texts: [] });
    await settle();
    assert.equal(phaseOf(app), null);
    const stopped = new Promise((resolve) =>
        app.job.store.subscribe(({ outputs }) => outputs.length && resolve()),
    );
    await app.passwords.unlock(PASSWORD);
    await stopped;
    assert.deepEqual([outputNames(app), waitingIn(app)], [['a'], []]);
});

test('shared text joins the draft with no screen to add it', async () => {
    const app = await person();
    await app.device.send({ items: [], texts: ['a note'] });
    await settle();
    const { draft, needsShowing } = app.messages.store.getState();
    assert.deepEqual([draft, needsShowing, waitingIn(app)], ['a note', true, []]);
});

test('erasing the vault drops the job and what was waiting, but for a backup', async () => {
    const app = await person();
    const handedOver = (name, bytes) => addFile(app.disk, name, bytes, { owned: true });
    await chooseForSelf(app, [handedOver('chosen', 'a')]);
    app.session.lock();
    await app.device.send({
        items: [handedOver('waiting', 'b'), handedOver('backup', 'DFBAK1')],
        texts: ['note'],
    });
    await app.vault.erase();
    assert.deepEqual([phaseOf(app), waitingIn(app), app.disk.cache.size], [null, [['backup']], 0]);
});

test('a container waits until there is an identity that could open it', async () => {
    const app = await start();
    await app.passwords.setUp(twice(PASSWORD));
    await app.device.send({ items: [addFile(app.disk, 'a', 'DFX1')], texts: [] });
    await settle();
    assert.deepEqual([phaseOf(app), waitingIn(app)], [null, [['decrypt', 'a']]]);
    await app.identities.create('Ana');
    await settle();
    assert.deepEqual([jobOf(app).direction, waitingIn(app)], ['decrypt', []]);
});

test('an arrival does not close a job that left a handed-over file unencrypted', async () => {
    const app = await person();
    await chooseForSelf(app, [
        addFile(app.disk, 'huge', '', { owned: true, size: 2 ** 33 }),
        addFile(app.disk, 'a', 'a'),
    ]);
    await app.job.start();
    await app.sending.send('share');
    await app.device.send({ items: [], texts: ['note'] });
    assert.deepEqual(outcomes(app), ['too_large', 'done']);
});

test('erasing takes shared cards, the photos given to a page, and what was still coming in', async (t) => {
    const app = await person();
    const forget = t.mock.method(app.photos, 'forget');
    await app.exports.shareFile({ name: 'Ana.dfcard', bytes: Buffer.from('card') });
    app.inbox.setReceiving(true);
    await app.vault.erase();
    await app.device.send({ items: [addFile(app.disk, 'late', 'a', { owned: true })], texts: [] });
    assert.deepEqual([waitingIn(app), app.disk.cache.size, forget.mock.callCount()], [[], 0, 1]);
});

test('text waits while a message may have gone out, and never joins one that has', async () => {
    const app = await person();
    await armor(app, 'for Bo');
    app.messages.noteDelivery('unconfirmed');
    app.messages.backToDraft();
    await app.device.send({ items: [], texts: ['for Chie'] });
    await settle();
    assert.equal(app.messages.store.getState().draft, 'for Bo');
    app.messages.answerDelivery(true);
    await settle();
    const { draft, audience } = app.messages.store.getState();
    assert.deepEqual([draft, audience.chosen], ['for Chie', []]);
});

test('a message that is being readdressed outlives a lock as a draft', async () => {
    const app = await person();
    await armor(app, 'hello');
    app.messages.noteDelivery('sent');
    app.messages.backToDraft();
    app.messages.audience.toggle(identityOf(app).fingerprint);
    app.session.lock();
    assert.equal(app.messages.store.getState().draft, 'hello');
});

test('once anyone is ticked, a file from another app joins the selection only when asked to', async () => {
    const app = await personWithFriends();
    const share = async (name) => {
        await app.device.send({
            items: [addFile(app.disk, name, name, { owned: true })],
            texts: [],
        });
        await settle();
    };
    await share('photo.jpg');
    await share('second.jpg');
    app.job.audience.toggle(FRIENDS.Chie.fingerprint);
    app.session.lock();
    await share('for my doctor.pdf');
    await share('wanted.pdf');
    await app.passwords.unlock(PASSWORD);
    // Nobody is ticked for a moment, while one person is swapped for another.
    app.job.audience.toggle(FRIENDS.Chie.fingerprint);
    await settle();
    app.job.audience.toggle(FRIENDS.Bo.fingerprint);
    await app.intake.accept(app.inbox.store.getState().waiting[1].id);
    await app.job.start();

    const { contents } = await readAs(['Bo'], app, bytesOfOutput(app, jobOf(app).outputs[0]));
    assert.deepEqual(Object.keys(contents), ['photo.jpg', 'second.jpg', 'wanted.pdf']);
    await app.intake.accept(app.inbox.store.getState().waiting[0].id);
    assert.deepEqual(waitingIn(app), [['encrypt', 'for my doctor.pdf']]);
    await app.job.close();
    await settle();
    assert.deepEqual(
        [jobOf(app).inputs[0].name, jobOf(app).audience.chosen],
        ['for my doctor.pdf', []],
    );
});

test('once anyone is ticked, text from another app joins the draft only when asked to', async () => {
    const app = await personWithFriends();
    app.messages.setDraft('for Bo');
    app.messages.audience.toggle(FRIENDS.Bo.fingerprint);
    await app.device.send({ items: [], texts: ['for my doctor'] });
    await settle();
    const { draft, needsShowing } = app.messages.store.getState();
    assert.deepEqual([draft, needsShowing], ['for Bo', true]);
    await app.intake.accept(app.inbox.store.getState().waiting[0].id);
    assert.equal(app.messages.store.getState().draft, 'for Bo\n\nfor my doctor');
});

test('a file that cannot be read goes nowhere, until Retry finds out what it is', async () => {
    const app = await person();
    const item = await sealed(app, { a: 'a' });
    failAt(app, 'source.read');
    await app.device.send({ items: [item], texts: [] });
    await settle();
    assert.deepEqual([phaseOf(app), waitingIn(app)], [null, [['unreadable', 'a.dfx']]]);
    await app.inbox.retry(app.inbox.store.getState().waiting[0].id);
    await settle();
    assert.deepEqual([jobOf(app).direction, waitingIn(app)], ['decrypt', []]);
});

test('removing an unreadable file deletes the copy that came', async () => {
    const app = await person();
    failAt(app, 'files.open');
    await app.device.send({
        items: [addFile(app.disk, 'a.dfx', 'DFX1', { owned: true })],
        texts: [],
    });
    await app.inbox.discard(app.inbox.store.getState().waiting[0].id);
    assert.deepEqual([waitingIn(app), app.disk.cache.size], [[], 0]);
});
