import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_TEXT_BYTES } from '../../core/index.js';
import { addFile } from './memory_device.js';
import {
    PASSWORD,
    chooseForSelf,
    entriesOf,
    failAt,
    identityOf,
    outcomes,
    person,
    phaseOf,
    refuses,
    strangerCard,
} from './world.js';

const waitingIn = ({ inbox }) =>
    inbox.store
        .getState()
        .waiting.map(({ type, items = [] }) => [type, ...items.map(({ name }) => name)]);

async function armor(app, text) {
    app.messages.resetAudience();
    app.messages.audience.toggle(identityOf(app).fingerprint);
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
        'archive.dfcard': `PK\0${card}`,
        'manual.txt': 'Paste the DFCARD1: text.',
    };
    const items = Object.entries(files).map(([name, bytes]) =>
        addFile(app.disk, name, bytes, { owned: true }),
    );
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
    assert.equal(app.inbox.canOpen({ type: 'text' }), false);
    await app.exports.share(entriesOf(app));
    await app.device.send({ items: [], texts: ['second'] });
    assert.deepEqual([phaseOf(app), app.inbox.canOpen({ type: 'text' })], [null, true]);
});

test('an arrival waits for a failure that can be retried, and text for an encrypted message', async () => {
    const app = await person();
    await armor(app, 'unsent');
    assert.deepEqual(
        ['text', 'card'].map((type) => app.inbox.canOpen({ type })),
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
    const picking = app.picking.files('encrypt');
    app.session.lock();
    await picking;
    assert.deepEqual([phaseOf(app), waitingIn(app)], [null, [['encrypt', 'a']]]);
});

test('a pick to decrypt never joins a selection that arrived meanwhile', async () => {
    const app = await person();
    await chooseForSelf(app, [addFile(app.disk, 'arrived', 'a')]);
    await app.inbox.deliver('decrypt', [addFile(app.disk, 'picked', 'b')]);
    assert.deepEqual([entriesOf(app).length, waitingIn(app)], [1, [['decrypt', 'picked']]]);
});

test('Decrypt opens a saved message, and says what other files are', async () => {
    const app = await person();
    const saved = `\ufeffSubject: hi\r\n\r\n${(await armor(app, 'hello')).replace(/.{76}/g, '$&\r\n')}\r\n`;
    const contents = [saved, strangerCard('Bo'), 'DFBAK1', 'plain'];
    await app.job.take(
        'decrypt',
        contents.map((bytes) => addFile(app.disk, 'mail.txt', bytes)),
    );
    assert.deepEqual(outcomes(app), ['message.txt', 'is_card', 'is_backup', 'not_encrypted']);
    assert.deepEqual(await app.previews.load(entriesOf(app)[0]), { text: 'hello' });
});

test('a draft outlives a lock until it is encrypted, and then only its result does', async () => {
    const app = await person();
    const { fingerprint } = identityOf(app);
    app.messages.setDraft('typed');
    app.session.lock();
    app.messages.receive('shared');
    assert.equal(app.messages.store.getState().draft, 'typed\n\nshared');
    await app.passwords.unlock(PASSWORD);
    const armored = await armor(app, 'typed');
    app.session.lock();
    assert.deepEqual(app.messages.store.getState(), {
        draft: '',
        audience: { chosen: [fingerprint], senderId: null },
        result: { armored, recipientNames: ['Ana'] },
        sent: false,
    });
});

test('the longest message opens, and one byte more is refused', async () => {
    const app = await person();
    const longest = 'é'.repeat(MAX_TEXT_BYTES / 2);
    assert.equal((await app.messages.open(await armor(app, longest))).text, longest);
    await refuses(() => armor(app, `${longest}.`), 'message_too_long');
});
