import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_ARMOR_LENGTH, MAX_BLOCKS } from '../../core/index.js';
import { memorySource } from '../../core/streams.js';
import { identify, misfit } from '../../services/files/file_reading.js';
import { openMessages } from '../../services/messages/threads.js';
import { VECTOR_SETS, quickCore } from '../core/support.js';
import { keySetFrom } from '../core/vector_cases.js';
import { CARRIERS, LOSSES, correspondent, withDoubleDash } from './texts.js';
import { PASSWORD, cardOf, importCard, person, refuses } from './world.js';

const [bo, chie] = ['Bo', 'Chie'].map(correspondent);

const gist = (outcomes) => outcomes.map(({ text, error }) => error?.code ?? text);
const open = (text, options) =>
    openMessages(quickCore, { text, identities: [bo.keys], contacts: [], ...options });
const identified = (content, name = 'saved.txt') =>
    identify({ ...memorySource(Buffer.from(content)), name });

/** The reading of the newest arrival, once it is done. */
function arrivalRead({ inbox, reading }) {
    const { id } = inbox.store.getState().waiting.at(-1);
    return new Promise((resolve) => {
        const check = ({ [id]: one }) => one && !one.busy && resolve(one);
        reading.store.subscribe(check);
        check(reading.store.getState());
    });
}

test("the format's threads give every message in order", async () => {
    const { vectors, readText } = VECTOR_SETS[1];
    const identities = [keySetFrom(vectors.identities.bo)];
    const outcomes = [];
    for (const { file } of vectors.threads) {
        outcomes.push(gist(await open(readText(file), { identities })));
    }
    assert.deepEqual(outcomes, [
        ['Monday', 'Friday instead'],
        ['message_not_for_you', 'Friday instead'],
        ['message_changed', 'Friday instead'],
        ['Friday instead'],
    ]);
});

test('a quoted message is given once, and the same words sent again are not a repeat', async () => {
    const [first, second] = [await chie.write(bo, 'OK'), await chie.write(bo, 'OK')];
    assert.deepEqual(gist(await open(`${first}\nSent from my phone.\n> ${first}\n`)), ['OK']);
    assert.deepEqual(gist(await open(`${first}\n${second}`)), ['OK', 'OK']);
});

test('each message has its own sender', async () => {
    const text = `${await chie.write(bo, 'one')}\n${await correspondent('X').write(bo, 'two')}`;
    const [{ block, ...one }, two] = await open(text, { contacts: [chie.keys] });
    assert.deepEqual(one, {
        text: 'one',
        senderFingerprint: chie.keys.fingerprint,
        senderKnown: true,
    });
    assert.equal(two.senderKnown, false);
    assert.notEqual(two.senderFingerprint, chie.keys.fingerprint);
});

for (const [name, carry] of Object.entries(CARRIERS)) {
    test(`a saved message opens after ${name}`, async () => {
        const found = await identified(carry(await withDoubleDash(() => chie.write(bo, 'é'))));
        assert.deepEqual([found.type, gist(await open(found.text))], ['message', ['é']]);
    });
}

for (const [name, lose] of Object.entries(LOSSES)) {
    test(`after ${name}, a message is said to have been changed on the way`, async () => {
        // Where the harm falls decides how the core fails, and differs from message to message.
        for (let round = 0; round < 12; round += 1) {
            assert.deepEqual(gist(await open(lose(await chie.write(bo, 'hi')))), [
                'message_changed',
            ]);
        }
    });
}

test('a message whose start is lost is not passed over', async () => {
    const [whole, other] = [await chie.write(bo, 'one'), await chie.write(bo, 'two')];
    const outcomes = await open(`${whole}\n${other.replace(/:.{4}/, ':')}`);
    assert.deepEqual(gist(outcomes), ['one', 'message_changed']);
});

test('a text with no message, or too much, is refused with its own words', async () => {
    await refuses(() => open('Paste the DFMSG1: text.'), 'no_message');
    await refuses(() => open(chie.card), 'is_card');
    await refuses(() => open('x'.repeat(MAX_ARMOR_LENGTH + 1)), 'text_too_long');
    const message = await chie.write(bo, 'hi');
    await refuses(() => open(message.repeat(MAX_BLOCKS + 1)), 'text_too_long');
    await refuses(() => open(message, { signal: AbortSignal.abort() }), 'cancelled');
});

test('the error for a wrong file fits what it is', async () => {
    const tar = `card.txt${'\0'.repeat(504)}`;
    const cases = [
        ['download.dfx', '', 'empty_file'],
        ['IMG_1.jpg', Buffer.from('ffd8ffe000104a464946000101', 'hex'), 'is_media'],
        ['film.mov', Buffer.alloc(MAX_ARMOR_LENGTH + 1), 'is_media'],
        ['cards.zip', `PK\x03\x04${chie.card}`, 'plain_file'],
        ['cards.tar', `${tar}${Buffer.from(chie.card, 'utf16le')}`, 'plain_file'],
        ['note.txt', 'Dear Bo', 'not_encrypted'],
        ['note.txt', Buffer.from('\ufeffDear Bo', 'utf16le'), 'not_encrypted'],
        ['server.log', 'x'.repeat(MAX_ARMOR_LENGTH + 1), 'not_encrypted'],
        ['mail.eml', `${chie.card}.${'x'.repeat(MAX_ARMOR_LENGTH)}`, 'text_too_long'],
        ['card.jpg', chie.card, 'is_card'],
        ['keys', 'DFBAK1', 'is_backup'],
    ];
    for (const [name, content, code] of cases) {
        assert.equal(misfit(await identified(content, name), 'encrypted').code, code, name);
    }
});

test('an arrived message opens with no screen, and its plaintext does not outlive a lock', async () => {
    const app = await person();
    await app.device.send({ items: [], texts: [await bo.write(app, 'hello')] });
    assert.deepEqual(gist((await arrivalRead(app)).found), ['hello']);
    app.session.lock();
    assert.deepEqual(app.reading.store.getState(), {});
    await app.passwords.unlock(PASSWORD);
    assert.deepEqual(gist((await arrivalRead(app)).found), ['hello']);
    app.inbox.discard(app.inbox.store.getState().waiting[0].id);
    assert.deepEqual(app.reading.store.getState(), {});
});

test('a reading that is closed before it ends leaves nothing behind', async () => {
    const app = await person();
    const opening = app.reading.open('screen', 'message', await bo.write(app, 'hello'));
    app.reading.close('screen');
    await opening;
    assert.deepEqual(app.reading.store.getState(), {});
});

test("a new card beside a message is offered, and then proves the message's sender", async () => {
    const app = await person();
    const text = [cardOf(app), bo.card, await bo.write(app, 'hello')].join('\n.\n');
    await app.device.send({ items: [], texts: [text] });
    const before = await arrivalRead(app);
    assert.deepEqual([before.found[0].senderKnown, before.other.text], [false, bo.card]);
    await importCard(app, bo.card);
    const after = await arrivalRead(app);
    assert.deepEqual([after.found[0].senderKnown, after.other.text], [true, '']);
});

test('a message beside a card is passed on, even when the card is of no use', async () => {
    const app = await person();
    await app.reading.open('screen', 'card', `${cardOf(app)}\n${await bo.write(app, 'hello')}`);
    assert.equal(app.reading.store.getState().screen.error.code, 'own_card');
    await app.reading.passOn('screen');
    assert.deepEqual(gist((await arrivalRead(app)).found), ['hello']);
});

test('a cut card beside a message is pointed out', async () => {
    const app = await person();
    const text = `${await bo.write(app, 'hello')}\n${bo.card.slice(0, 900)}`;
    await app.reading.open('screen', 'message', text);
    assert.equal(app.reading.store.getState().screen.other.errors[0].code, 'card_changed');
});

test('a copy that a co-recipient has rewritten does not take the place of the message', async () => {
    const message = await chie.write(bo, 'yes');
    const core = { decryptText: async ({ text }) => ({ text: text === message ? 'yes' : 'no' }) };
    const outcomes = await openMessages(core, { text: `${message}\n${message.slice(0, -8)}` });
    assert.deepEqual(gist(outcomes), ['yes', 'no']);
});
