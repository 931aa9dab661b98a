import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_TEXT_BYTES } from '../../core/index.js';
import { memorySink, memorySource } from '../../core/streams.js';
import { NOBODY } from '../../services/people/audience.js';
import { correspondent, messagesIn } from './texts.js';
import {
    MARKER,
    PASSWORD,
    identityOf,
    importCard,
    person,
    refuses,
    settle,
    unlocked,
} from './world.js';

const stateOf = (app) => app.messages.store.getState();

const [bo, chie, dan] = ['Bo', 'Chie', 'Dan'].map(correspondent);

/** Someone with three contacts, whose keys the tests hold. */
async function writer(name) {
    const app = await person(name);
    for (const { card } of [bo, chie, dan]) await importCard(app, card);
    return app;
}

/** Encrypts the draft, and asserts that `readers`, and no other contact or identity, can open it. */
async function encryptOnlyFor(app, readers) {
    await app.messages.encryptDraft();
    const { draft, result } = stateOf(app);
    await app.session.withKeys(app.vault.document().identities, async (own) => {
        for (const keys of [...own, bo.keys, chie.keys, dan.keys]) {
            const opened = await app.core
                .decryptText({ text: result.armored, identities: [keys], contacts: own })
                .then(
                    ({ text, senderFingerprint }) => [text, senderFingerprint],
                    ({ code }) => code,
                );
            const isReader = readers.some(({ fingerprint }) => fingerprint === keys.fingerprint);
            assert.deepEqual(opened, isReader ? [draft, result.sender] : 'not_for_you');
        }
    });
    assert.deepEqual(
        result.recipients,
        readers.map(({ fingerprint }) => fingerprint),
    );
    return result;
}

function encrypt(app, text, recipient = identityOf(app)) {
    app.messages.enter();
    app.messages.setDraft(text);
    app.messages.audience.include(recipient.fingerprint);
    return encryptOnlyFor(app, [recipient]);
}

async function lockAndUnlock(app) {
    app.session.lock();
    await app.passwords.unlock(PASSWORD);
}

test('a message opens for each ticked person, and not for one who was unticked', async () => {
    const app = await writer();
    app.messages.setDraft('hello');
    [bo, chie, dan, chie].forEach(({ keys }) => app.messages.audience.toggle(keys.fingerprint));
    await encryptOnlyFor(app, [bo.keys, dan.keys]);
});

test('a key that was replaced is no longer a recipient, and its successor is not one unasked', async () => {
    const app = await writer();
    app.messages.setDraft('hello');
    [bo, chie].forEach(({ keys }) => app.messages.audience.toggle(keys.fingerprint));
    const [{ card, replaceable }] = app.cards.read(correspondent('Bo').card).offers;
    await app.contacts.accept(card, replaceable[0].id);
    await encryptOnlyFor(app, [chie.keys]);
});

test('neither "Same as last time" nor a stale tick reaches a replaced key, after a restart too', async () => {
    const app = await writer();
    app.messages.setDraft('before');
    [bo, chie].forEach(({ keys }) => app.messages.audience.toggle(keys.fingerprint));
    await encryptOnlyFor(app, [bo.keys, chie.keys]);
    app.messages.discard();
    const [{ card, replaceable }] = app.cards.read(correspondent('Bo').card).offers;
    await app.contacts.accept(card, replaceable[0].id);
    for (const one of [app, await unlocked(app.disk)]) {
        one.messages.setDraft('hello');
        one.messages.audience.repeatLast();
        one.messages.audience.include(bo.keys.fingerprint);
        await encryptOnlyFor(one, [chie.keys]);
    }
});

test('the next message keeps nothing of the last', async () => {
    const app = await writer();
    await encrypt(app, 'for Bo', bo.keys);
    app.messages.discard();
    await encrypt(app, 'for Chie', chie.keys);
    app.session.lock();
    await app.passwords.unlock(PASSWORD);
    app.messages.backToDraft();
    await encrypt(app, 'for Dan', dan.keys);
});

test('the recipients of an emptied draft do not wait for the next one', async () => {
    const app = await writer();
    for (const then of [app.messages.leave, () => lockAndUnlock(app)]) {
        app.messages.audience.include(bo.keys.fingerprint);
        await then();
        assert.equal(stateOf(app).audience, NOBODY);
    }
});

test("a message's file has a name that says nothing, unless real names are asked for", async () => {
    const app = await writer();
    await encrypt(app, 'one');
    const { name } = app.messages.resultFile();
    assert.match(name, /^[0-9a-f]{8}\.dfx$/);
    assert.equal(app.messages.resultFile().name, name);
    await encrypt(app, 'two');
    assert.notEqual(app.messages.resultFile().name, name);
    await app.vault.prefer({ shareRealNames: true });
    assert.equal(app.messages.resultFile().name, 'message.txt.dfx');
});

test('going back to fix a typo keeps the sender and the recipients', async () => {
    const app = await writer();
    app.messages.audience.setSender(await app.identities.create('Work'));
    const [ana, work] = app.vault.document().identities;
    await encrypt(app, 'helo');
    app.messages.noteDelivery('sent');
    app.messages.backToDraft();
    app.messages.setDraft('hello');
    const { armored, sender, recipients } = await encryptOnlyFor(app, [ana]);
    assert.deepEqual([sender, recipients], [work.fingerprint, [ana.fingerprint]]);
    assert.deepEqual(await messagesIn(app, armored), [
        { text: 'hello', senderFingerprint: work.fingerprint, senderKnown: true },
    ]);
});

test('a draft and its audience outlive a lock, and what another app sends is added', async () => {
    const app = await writer();
    const { fingerprint } = identityOf(app);
    app.messages.enter();
    app.messages.setDraft('typed');
    app.messages.audience.include(fingerprint);
    app.session.lock();
    app.messages.receive('shared');
    const { draft, writing, audience } = stateOf(app);
    assert.deepEqual([draft, writing, audience.chosen], ['typed\n\nshared', true, [fingerprint]]);
});

test('of an encrypted message, a lock keeps the result, and no plaintext or name', async () => {
    const app = await writer('Anastasia');
    const result = await encrypt(app, MARKER);
    app.session.lock();
    assert.deepEqual([stateOf(app).result, stateOf(app).writing], [result, false]);
    assert.doesNotMatch(JSON.stringify(stateOf(app)), new RegExp(`${MARKER}|Anastasia`));
});

/** Goes back from the result, through Recipients, to the draft's screen. */
function returnToDraft({ messages }) {
    messages.backToDraft();
    messages.enter();
}

test('a draft that went out is dropped on leaving it unchanged', async () => {
    const app = await writer();
    for (const outcomes of [['sent', 'unconfirmed'], ['unconfirmed']]) {
        await encrypt(app, MARKER);
        outcomes.forEach(app.messages.noteDelivery);
        app.messages.answerDelivery(true);
        returnToDraft(app);
        app.messages.leave();
        assert.deepEqual([stateOf(app).draft, stateOf(app).audience], ['', NOBODY]);
    }
});

test('text that arrives just after a message went out starts a new one, for nobody', async () => {
    const app = await writer();
    await encrypt(app, MARKER);
    app.messages.noteDelivery('sent');
    app.messages.backToDraft();
    app.messages.receive('next');
    assert.deepEqual([stateOf(app).draft, stateOf(app).audience], ['next', NOBODY]);
});

test('a draft that is on screen again outlives a lock and an arriving text', async () => {
    for (const outcome of ['sent', 'unconfirmed']) {
        const app = await writer();
        await encrypt(app, 'helo');
        app.messages.noteDelivery(outcome);
        returnToDraft(app);
        await lockAndUnlock(app);
        await app.device.send({ items: [], texts: ['for someone else'] });
        await settle();
        const { draft, writing, result, delivery, audience } = stateOf(app);
        assert.deepEqual(
            [draft, writing, result, delivery, audience.chosen],
            ['helo', true, null, 'unsent', [identityOf(app).fingerprint]],
        );
    }
});

test('a draft that did not go out, or was edited or readdressed since, is kept', async () => {
    const app = await writer();
    const { setDraft, audience } = app.messages;
    for (const [outcome, then] of [
        ['unsent', () => {}],
        ['unconfirmed', () => {}],
        ['sent', () => setDraft('typed')],
        ['sent', () => audience.toggle(identityOf(app).fingerprint)],
    ]) {
        await encrypt(app, 'typed');
        app.messages.noteDelivery(outcome);
        returnToDraft(app);
        then();
        app.messages.leave();
        await lockAndUnlock(app);
        assert.deepEqual([stateOf(app).draft, stateOf(app).result], ['typed', null]);
    }
});

test('a message with nothing to see is refused', async () => {
    const app = await writer();
    for (const text of ['', '  \n\t', '\u3164\u200b']) {
        await refuses(() => encrypt(app, text), 'empty_message');
    }
});

test('the longest message opens, and one byte more is refused', async () => {
    const app = await writer();
    const longest = 'é'.repeat(MAX_TEXT_BYTES / 2);
    const [{ text }] = await messagesIn(app, (await encrypt(app, longest)).armored);
    assert.equal(text, longest);
    await refuses(() => encrypt(app, `${longest}.`), 'message_too_long');
});

test('text that is far too long is kept out of the draft, which stays', async () => {
    const app = await writer();
    app.messages.setDraft('typed');
    app.messages.receive('x'.repeat(5_000_000));
    assert.deepEqual(
        [stateOf(app).draft, stateOf(app).refusal.code],
        ['typed', 'message_too_long'],
    );
});

test('a message shared as a file is a container', async () => {
    const app = await writer();
    await encrypt(app, 'hello', bo.keys);
    const { bytes } = app.messages.resultFile();
    const sink = memorySink();
    const { metas } = await app.core.decrypt({
        source: memorySource(bytes),
        sinkFor: () => sink,
        identities: [bo.keys],
    });
    assert.deepEqual([metas[0].kind, `${Buffer.from(sink.bytes())}`], ['text', 'hello']);
});

test('whoever erases the vault finds no draft', async () => {
    const app = await writer();
    app.messages.setDraft(MARKER);
    app.session.lock();
    await app.vault.erase();
    assert.equal(stateOf(app).draft, '');
});

test('a message goes exactly as it was typed, and each new result has yet to go out', async () => {
    const app = await writer();
    await encrypt(app, '  indented\r\n\n', bo.keys);
    app.messages.noteDelivery('sent');
    app.messages.backToDraft();
    await encryptOnlyFor(app, [bo.keys]);
    assert.equal(stateOf(app).delivery, 'unsent');
});
