import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_TEXT_BYTES } from '../../core/index.js';
import { memorySink, memorySource } from '../../core/streams.js';
import { sealedMessageFile } from '../../services/messages/messages.js';
import { NOBODY } from '../../services/people/audience.js';
import { correspondent } from './texts.js';
import { MARKER, PASSWORD, identityOf, importCard, person, refuses } from './world.js';

const stateOf = (app) => app.messages.store.getState();

async function encrypt(app, text, recipient = identityOf(app)) {
    app.messages.enter();
    app.messages.setDraft(text);
    app.messages.audience.include(recipient.fingerprint);
    await app.messages.encryptDraft();
    return stateOf(app).result;
}

async function lockAndUnlock(app) {
    app.session.lock();
    await app.passwords.unlock(PASSWORD);
}

test('going back to fix a typo keeps the sender and the recipients', async () => {
    const app = await person();
    app.messages.audience.setSender(await app.identities.create('Work'));
    const [ana, work] = app.vault.document().identities;
    await encrypt(app, 'helo');
    app.messages.noteDelivery('sent');
    app.messages.backToDraft();
    app.messages.setDraft('hello');
    await app.messages.encryptDraft();
    const { armored, sender, recipients } = stateOf(app).result;
    assert.deepEqual([sender, recipients], [work.fingerprint, [ana.fingerprint]]);
    assert.deepEqual(await app.messages.open(armored), [
        { text: 'hello', senderFingerprint: work.fingerprint, senderKnown: true },
    ]);
});

test('a draft and its audience outlive a lock, and what another app sends is added', async () => {
    const app = await person();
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
    const app = await person('Anastasia');
    const result = await encrypt(app, MARKER);
    app.session.lock();
    assert.deepEqual([stateOf(app).result, stateOf(app).writing], [result, false]);
    assert.doesNotMatch(JSON.stringify(stateOf(app)), new RegExp(`${MARKER}|Anastasia`));
});

test('a draft that went out is dropped on leaving it, on a lock and when other text arrives', async () => {
    const app = await person();
    for (const [then, draft] of [
        [app.messages.leave, ''],
        [() => lockAndUnlock(app), ''],
        [() => app.messages.receive('next'), 'next'],
    ]) {
        await encrypt(app, MARKER);
        app.messages.noteDelivery('sent');
        app.messages.noteDelivery('unconfirmed');
        app.messages.backToDraft();
        await then();
        assert.deepEqual([stateOf(app).draft, stateOf(app).audience], [draft, NOBODY]);
    }
});

test('a draft that did not go out, or was edited since, is kept', async () => {
    const app = await person();
    for (const [outcome, edit] of [['unsent'], ['sent', 'edited'], ['unconfirmed', 'edited']]) {
        await encrypt(app, 'typed');
        app.messages.noteDelivery(outcome);
        app.messages.backToDraft();
        if (edit) app.messages.setDraft(edit);
        app.messages.leave();
        await lockAndUnlock(app);
        assert.deepEqual([stateOf(app).draft, stateOf(app).result], [edit ?? 'typed', null]);
    }
});

test('a draft that may have gone out outlives a lock only in encrypted form', async () => {
    const app = await person();
    const result = await encrypt(app, MARKER);
    app.messages.noteDelivery('unconfirmed');
    app.messages.backToDraft();
    app.messages.leave();
    assert.equal(stateOf(app).draft, MARKER);
    await lockAndUnlock(app);
    assert.deepEqual([stateOf(app).draft, stateOf(app).result], ['', result]);
});

test('a message with nothing to see is refused', async () => {
    const app = await person();
    for (const text of ['', '  \n\t', '\u3164\u200b']) {
        await refuses(() => encrypt(app, text), 'empty_message');
    }
});

test('the longest message opens, and one byte more is refused', async () => {
    const app = await person();
    const longest = 'é'.repeat(MAX_TEXT_BYTES / 2);
    const [{ text }] = await app.messages.open((await encrypt(app, longest)).armored);
    assert.equal(text, longest);
    await refuses(() => encrypt(app, `${longest}.`), 'message_too_long');
});

test('text that is far too long is kept out of the draft, which stays', async () => {
    const app = await person();
    app.messages.setDraft('typed');
    app.messages.receive('x'.repeat(5_000_000));
    assert.deepEqual(
        [stateOf(app).draft, stateOf(app).refusal.code],
        ['typed', 'message_too_long'],
    );
});

test('a message shared as a file is a container', async () => {
    const [app, bo] = [await person(), correspondent('Bo')];
    await importCard(app, bo.card);
    const { bytes } = sealedMessageFile((await encrypt(app, 'hello', bo.keys)).armored);
    const sink = memorySink();
    const { metas } = await app.core.decrypt({
        source: memorySource(bytes),
        sinkFor: () => sink,
        identities: [bo.keys],
    });
    assert.deepEqual([metas[0].kind, `${Buffer.from(sink.bytes())}`], ['text', 'hello']);
});

test('whoever erases the vault finds no draft', async () => {
    const app = await person();
    app.messages.setDraft(MARKER);
    app.session.lock();
    await app.vault.erase();
    assert.equal(stateOf(app).draft, '');
});
