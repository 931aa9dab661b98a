import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIENDS, personWithFriends, readEach } from './friends.js';
import { addFile } from './memory_device.js';
import { decryptedIn, failuresOf, pick } from './sets.js';
import * as world from './world.js';

const { PASSWORD, atRest, chooseForSelf, failAt, identityOf, person, sealed } = world;
const { selectionOf, settle, start, strangerCard, twice, waitingIn } = world;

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
        ['decrypt', 'container.jpg'],
        ['encrypt', 'plain.dfx', 'archive.dfcard', 'manual.txt'],
        ...['card', 'message', 'text', 'card', 'backup', 'message'].map((type) => [type]),
    ]);
});

test('text waits for an encrypted message, and a card does not', async () => {
    const app = await person();
    await armor(app, 'unsent');
    assert.deepEqual(
        ['text', 'card'].map((type) => app.intake.canOpen({ type })),
        [false, true],
    );
});

test('a pick that ends after the app has locked is kept for later', async () => {
    const app = await person();
    app.device.nextPick = [addFile(app.disk, 'a', 'a')];
    const picking = app.intake.pickFiles('encrypt');
    app.session.lock();
    await picking;
    assert.deepEqual([selectionOf(app).inputs, waitingIn(app)], [[], [['encrypt', 'a']]]);
});

test('a pick to decrypt never joins a selection that arrived meanwhile', async () => {
    const app = await person();
    app.picker.pick = async () => {
        await chooseForSelf(app, [addFile(app.disk, 'arrived', 'a')]);
        return [addFile(app.disk, 'picked', 'b')];
    };
    await app.intake.pickFiles('decrypt');
    assert.deepEqual(
        [selectionOf(app).inputs.length, waitingIn(app)],
        [1, [['decrypt', 'picked']]],
    );
});

test('Decrypt says what files are that are not encrypted', async () => {
    const app = await person();
    await pick(app, [strangerCard('Bo'), 'DFBAK1', 'plain']);
    assert.deepEqual(failuresOf(app), ['is_card', 'is_backup', 'not_encrypted']);
});

test('a picked file with messages is read exactly as its text is when pasted', async () => {
    const [app, other] = [await person(), await person('Bo')];
    const blocks = [
        await armor(app, 'Monday'),
        await armor(other, 'not ours'),
        strangerCard('Chie'),
    ];
    const thread = `Subject: hi\r\n\r\n${blocks.join('\r\n\r\n')}`;
    await pick(app, { 'mail.txt': `\ufeff${thread}` }, { owned: true });
    assert.deepEqual(
        [waitingIn(app), app.opened.isOpen(), app.disk.cache.size],
        [[['message']], false, 0],
    );
    await app.reading.open('pasted', 'message', thread);
    const { pasted, ...others } = app.reading.store.getState();
    const [picked] = Object.values(others);
    assert.equal(picked.found[0].text, 'Monday');
    assert.deepEqual([picked.found, picked.other], [pasted.found, pasted.other]);
});

test('a message that is picked with a container waits until Decrypted is left', async () => {
    const app = await person();
    app.device.nextPick = [
        addFile(app.disk, 'mail.txt', await armor(app, 'hello')),
        await sealed(app, { a: 'a' }),
    ];
    await app.intake.pickFiles('decrypt');
    await atRest(app);
    const [message] = app.inbox.store.getState().waiting;
    assert.deepEqual(
        [decryptedIn(app), failuresOf(app), app.intake.canOpen(message)],
        [{ a: 'a' }, [], false],
    );
    await app.opened.leave();
    assert.equal(app.intake.canOpen(message), true);
});

test('an arrival is decrypted at unlock, with no screen to start it', async () => {
    const app = await person();
    const items = [await sealed(app, { a: 'a' })];
    app.session.lock();
    await app.device.send({ items, texts: [] });
    await settle();
    assert.equal(app.opened.isOpen(), false);
    await world.lockAndUnlock(app);
    assert.deepEqual([decryptedIn(app), waitingIn(app)], [{ a: 'a' }, []]);
});

test('shared text joins the draft with no screen to add it', async () => {
    const app = await person();
    await app.device.send({ items: [], texts: ['a note'] });
    await settle();
    const { draft, needsShowing } = app.messages.store.getState();
    assert.deepEqual([draft, needsShowing, waitingIn(app)], ['a note', true, []]);
});

test('erasing the vault drops the selection and what was waiting, but for a backup', async () => {
    const app = await person();
    const handedOver = (name, bytes) => addFile(app.disk, name, bytes, { owned: true });
    await chooseForSelf(app, [handedOver('chosen', 'a')]);
    app.session.lock();
    await app.device.send({
        items: [handedOver('waiting', 'b'), handedOver('backup', 'DFBAK1')],
        texts: ['note'],
    });
    await app.vault.erase();
    assert.deepEqual(
        [selectionOf(app).inputs, waitingIn(app), app.disk.cache.size],
        [[], [['backup']], 0],
    );
});

test('a container waits until there is an identity that could open it', async () => {
    const app = await start();
    await app.passwords.setUp(twice(PASSWORD));
    await app.device.send({ items: [addFile(app.disk, 'a', 'DFX1')], texts: [] });
    await settle();
    assert.deepEqual([app.opened.isOpen(), waitingIn(app)], [false, [['decrypt', 'a']]]);
    await app.identities.create('Ana');
    await atRest(app);
    assert.deepEqual([app.opened.isOpen(), waitingIn(app)], [true, []]);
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
    app.selection.audience.toggle(FRIENDS.Chie.fingerprint);
    app.session.lock();
    await share('for my doctor.pdf');
    await share('wanted.pdf');
    await app.passwords.unlock(PASSWORD);
    // Nobody is ticked for a moment, while one person is swapped for another.
    app.selection.audience.toggle(FRIENDS.Chie.fingerprint);
    await settle();
    app.selection.audience.toggle(FRIENDS.Bo.fingerprint);
    await app.intake.accept(app.inbox.store.getState().waiting[1].id);
    await app.encrypting.start();

    const [{ contents }] = await readEach(['Bo'], app);
    assert.deepEqual(Object.keys(contents), ['photo.jpg', 'second.jpg', 'wanted.pdf']);
    await world.refuses(
        () => app.intake.accept(app.inbox.store.getState().waiting[0].id),
        'out_of_turn',
    );
    assert.deepEqual(waitingIn(app), [['encrypt', 'for my doctor.pdf']]);
    await app.result.leave();
    await settle();
    assert.deepEqual(
        [selectionOf(app).inputs[0].name, selectionOf(app).audience.chosen],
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
    assert.deepEqual([app.opened.isOpen(), waitingIn(app)], [false, [['unreadable', 'a.dfx']]]);
    await app.inbox.retry(app.inbox.store.getState().waiting[0].id);
    await atRest(app);
    assert.deepEqual([app.opened.isOpen(), waitingIn(app)], [true, []]);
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
