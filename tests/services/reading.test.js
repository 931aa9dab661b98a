import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correspondent, messagesIn } from './texts.js';
import { MARKER, PASSWORD, cardOf, importCard, person, refuses, settle } from './world.js';

const [bo, chie, dan] = ['Bo', 'Chie', 'Dan'].map(correspondent);

const readingsOf = (app) => app.reading.store.getState();
const waitingIn = (app) => app.inbox.store.getState().waiting;
const gist = (messages) => messages.map(({ text, error }) => error?.code ?? text);
const gistOf = async (app, ...parts) => gist(await messagesIn(app, parts.join('\n')));
const offeredIn = ({ found }) => found.offers.map(({ card }) => card.name);

async function onScreen(app) {
    while (readingsOf(app).screen.busy) await settle();
    return readingsOf(app).screen;
}

test("a sender is known only if the app has that sender's keys", async () => {
    const app = await person();
    await importCard(app, bo.card);
    await importCard(app, chie.card);
    const texts = await Promise.all([chie, dan, bo].map((one) => one.write(app, 'hi')));
    assert.deepEqual(await messagesIn(app, texts.join('\n')), [
        { text: 'hi', senderFingerprint: chie.keys.fingerprint, senderKnown: true },
        { text: 'hi', senderFingerprint: dan.keys.fingerprint, senderKnown: false },
        { text: 'hi', senderFingerprint: bo.keys.fingerprint, senderKnown: true },
    ]);
});

test('a message for any identity opens', async () => {
    const app = await person();
    await app.identities.create('Work');
    const work = { keys: app.vault.document().identities[1] };
    assert.deepEqual(await gistOf(app, await bo.write(work, 'hi')), ['hi']);
});

test("a message that only claims a sender is refused once that sender's card comes", async () => {
    const app = await person();
    const forged = await app.core.encryptText({
        text: 'pay me',
        sender: { ...dan.keys, fingerprint: bo.keys.fingerprint },
        recipients: app.vault.document().identities,
    });
    await app.reading.open('screen', 'message', forged);
    assert.equal((await onScreen(app)).found[0].senderFingerprint, bo.keys.fingerprint);
    await importCard(app, bo.card);
    const { found, error } = await onScreen(app);
    assert.deepEqual([found, error.code], [undefined, 'sender_forged']);
});

test('adding a card opens again only the messages that it can prove', async (t) => {
    const app = await person();
    const people = [bo, chie, dan];
    const texts = await Promise.all(people.map((one) => one.write(app, 'hi')));
    const thread = [...texts, await bo.write(chie, 'no'), ...people.map(({ card }) => card)];
    await app.reading.open('screen', 'message', thread.join('\n.\n'));
    const offers = app.cards.read(thread.join('\n.\n')).offers;
    const [decrypt, decode] = ['decryptText', 'decodeCard'].map((name) =>
        t.mock.method(app.core, name),
    );

    for (const [index, { card }] of offers.entries()) {
        await app.contacts.setVerified(await app.contacts.accept(card), true);
        const { found, other } = await onScreen(app);
        assert.deepEqual(
            found.map(({ senderKnown }) => senderKnown),
            [true, index >= 1, index >= 2, undefined],
        );
        assert.equal(other.cards.length, 2 - index);
    }
    assert.deepEqual([decrypt.mock.callCount(), decode.mock.callCount()], [3, 0]);
});

test('sixty mails that are signed with one card offer it once', async () => {
    const app = await person();
    const mails = Array.from({ length: 60 }, (_, at) => `Mail ${at}\n${bo.card}\nDay ${at}`);
    app.session.lock();
    await app.device.send({ items: [], texts: mails.slice(0, 30) });
    await app.passwords.unlock(PASSWORD);
    await app.device.send({ items: [], texts: [...mails.slice(30), `${bo.card}.${chie.card}`] });
    assert.deepEqual(
        waitingIn(app).map(({ id }) => offeredIn(readingsOf(app)[id])),
        [['Bo'], ['Bo', 'Chie']],
    );
});

test('a card that is waiting does not hide a new name, a cut card, or one that is asked for', async () => {
    const app = await person();
    const renamed = app.core.encodeCard({ name: 'Bohdan', ...bo.keys });
    const texts = [bo.card, renamed, `${bo.card}.${chie.card.slice(0, 900)}`];
    await app.device.send({ items: [], texts });
    await app.reading.open('screen', 'message', `${await bo.write(app, 'hi')}.${bo.card}`);
    app.reading.passOn('screen');
    assert.equal(waitingIn(app).length, 4);
});

test('a cut quote of a message that opened is no loss, and any other cut message is', async () => {
    const app = await person();
    const [whole, other] = [await bo.write(app, 'one'), await bo.write(app, 'two')];
    for (const length of [72, 300, 1500]) {
        const quote = `> ${whole.slice(0, length)}\nThanks`;
        assert.deepEqual(await gistOf(app, quote, whole, quote), ['one']);
        assert.deepEqual(await gistOf(app, other, quote), ['two', 'message_changed']);
    }
    assert.deepEqual(await gistOf(app, whole, `${whole.slice(0, 30)}…`), ['one']);
});

test('a message that is damaged at its start keeps its place', async () => {
    const app = await person();
    const damaged = (await bo.write(app, 'one')).replace(/:.{4}/, ':');
    assert.deepEqual(await gistOf(app, damaged, await bo.write(app, 'two')), [
        'message_changed',
        'two',
    ]);
});

test("the user's card is asked for only where no message opens", async () => {
    const app = await person();
    const [mine, theirs] = [await bo.write(app, 'hi'), await bo.write(chie, 'no')];
    assert.deepEqual(await gistOf(app, theirs, mine), ['message_not_for_you', 'hi']);
    assert.deepEqual(await gistOf(app, theirs), ['none_for_you']);
});

test('a text of too many prefixes is refused before any card is decoded', async (t) => {
    const app = await person();
    const decode = t.mock.method(app.core, 'decodeCard');
    const text = bo.card + '.DFCARD1:oWF2'.repeat(80_000);
    await app.reading.open('screen', 'message', text);
    assert.equal(readingsOf(app).screen.error.code, 'text_too_long');
    await refuses(() => app.messages.open(text), 'text_too_long');
    assert.equal(decode.mock.callCount(), 0);
});

test('a card that is pasted as a message is offered', async () => {
    const app = await person();
    await app.reading.open('screen', 'message', `This is my card.\n\n${bo.card}`);
    assert.deepEqual(offeredIn(readingsOf(app).screen), ['Bo']);
    await app.reading.open('screen', 'message', cardOf(app));
    assert.equal(readingsOf(app).screen.error.code, 'own_card');
});

test('a lock takes the plaintext of a pasted message, and keeps its text until an erase', async () => {
    const app = await person();
    const text = await bo.write(app, MARKER);
    await app.reading.open('screen', 'message', text);
    await app.reading.open('mistake', 'message', MARKER);
    for (let locks = 0; locks < 2; locks += 1) {
        app.session.lock();
        await app.passwords.unlock(PASSWORD);
        await importCard(app, bo.card);
        await settle();
        assert.deepEqual(Object.values(readingsOf(app)), [
            { type: 'message', text, closedByLock: true },
        ]);
        assert.doesNotMatch(JSON.stringify(waitingIn(app)), new RegExp(MARKER));
        await app.reading.open(waitingIn(app)[0].id, 'message', text);
    }
    app.session.lock();
    await app.vault.erase();
    assert.deepEqual([waitingIn(app), readingsOf(app)], [[], {}]);
});

test('a message is read afresh when the identities change', async () => {
    const app = await person();
    await app.identities.create('Work');
    const work = app.vault.document().identities[1];
    await app.reading.open('screen', 'message', await bo.write({ keys: work }, 'hi'));
    await app.identities.remove(work, { password: PASSWORD, typedName: 'Work' });
    assert.equal((await onScreen(app)).error.code, 'none_for_you');
});
