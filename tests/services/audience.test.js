import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOBODY, candidatesOf, resolveAudience } from '../../services/people/audience.js';
import {
    PASSWORD,
    addFiles,
    identityOf,
    importCard,
    person,
    refuses,
    strangerCard,
    unlocked,
} from './world.js';

const namesOf = (records) => records.map(({ name }) => name);
const named = (app, name) => {
    const { identities, contacts } = app.vault.document();
    return [...identities, ...contacts].find((record) => record.name === name);
};

/** A selection has an audience only once it has items. */
async function selecting(app) {
    await app.selection.add(addFiles(app, { 'a.txt': 'a' }));
    return app;
}

async function knowing(...names) {
    const app = await selecting(await person());
    for (const name of names) await importCard(app, strangerCard(name));
    return app;
}

/** Confirms these people for a message, and waits for any write that this started. */
async function confirmFor(app, names, sender = 'Ana') {
    const { audience, store } = app.messages;
    store.getState().audience.chosen.forEach(audience.toggle);
    names.forEach((name) => audience.toggle(named(app, name).fingerprint));
    audience.setSender(named(app, sender).id);
    const confirmed = audience.confirm();
    await app.vault.update((document) => document);
    return confirmed;
}

function listed(app) {
    const document = app.vault.document();
    const { first, rest } = candidatesOf({ ...document, ...document.preferences });
    return [namesOf(first), namesOf(rest)];
}

test('at most 50 recipients, and at least one', async () => {
    const app = await knowing(...Array.from({ length: 51 }, (_, index) => `Person ${index}`));
    const { audience } = app.selection;
    const [extra, ...fifty] = app.vault.document().contacts.map(({ fingerprint }) => fingerprint);
    await refuses(audience.confirm, 'no_recipients');
    fifty.forEach(audience.toggle);
    await refuses(() => audience.toggle(extra), 'too_many_recipients');
    assert.equal(audience.confirm().recipients.length, 50);
});

test('last time’s people and sender come back on request, also after a restart', async () => {
    const before = await knowing('Bo', 'Chie', 'Dan');
    await before.identities.create('Work');
    await confirmFor(before, ['Dan', 'Bo'], 'Work');

    const { selection } = await selecting(await unlocked(before.disk));
    assert.deepEqual(selection.store.getState().audience, NOBODY);
    selection.audience.repeatLast();
    const { sender, recipients } = selection.audience.confirm();
    assert.deepEqual([sender.name, namesOf(recipients)], ['Work', ['Dan', 'Bo']]);
});

test('the sender is remembered as who it was, not as whoever is the default', async () => {
    const app = await knowing();
    app.selection.audience.toggle(identityOf(app).fingerprint);
    app.selection.audience.confirm();
    await app.identities.create('Work');
    await app.identities.makeDefault(named(app, 'Work').id);
    app.messages.audience.repeatLast();
    assert.equal(app.messages.audience.confirm().sender.name, 'Ana');
});

test('recent recipients come first, newest first, and a deleted one is forgotten', async () => {
    const app = await knowing('Bo', 'Chie', 'Dan', 'Eve');
    assert.deepEqual(listed(app), [['Ana'], ['Bo', 'Chie', 'Dan', 'Eve']]);
    await confirmFor(app, ['Chie', 'Bo']);
    await confirmFor(app, ['Eve', 'Bo']);
    assert.deepEqual(listed(app), [['Eve', 'Bo', 'Chie', 'Ana'], ['Dan']]);

    await app.contacts.remove(named(app, 'Eve').id);
    assert.deepEqual(listed(app), [['Bo', 'Chie', 'Ana'], ['Dan']]);
    app.selection.audience.repeatLast();
    assert.deepEqual(app.selection.store.getState().audience.chosen, [
        named(app, 'Bo').fingerprint,
    ]);
});

test('a choice that cannot be remembered is still confirmed', async () => {
    const app = await knowing('Bo');
    app.device.intercept = (name, perform, failure) => {
        if (name === 'storage.write') throw failure;
        return perform();
    };
    assert.deepEqual(namesOf((await confirmFor(app, ['Bo'])).recipients), ['Bo']);
    assert.equal(app.vault.document().preferences.lastAudience, null);
});

for (const owner of ['selection', 'messages']) {
    test(`${owner}: a sender who was chosen stays through "Same as last time" and every tick`, async () => {
        const app = await knowing('Bo', 'Chie');
        await app.identities.create('Work');
        await confirmFor(app, ['Bo']);
        const { audience } = app[owner];
        audience.setSender(named(app, 'Work').id);
        audience.repeatLast();
        audience.toggle(named(app, 'Chie').fingerprint);
        const { sender, recipients } = audience.confirm();
        assert.deepEqual([sender.name, namesOf(recipients)], ['Work', ['Bo', 'Chie']]);
    });

    test(`${owner}: a chosen sender who is deleted is not replaced by the default`, async () => {
        const app = await knowing('Bo');
        await confirmFor(app, ['Bo']);
        await app.identities.create('Work');
        const [{ audience }, work] = [app[owner], named(app, 'Work')];
        audience.setSender(work.id);
        await app.identities.remove(work, { password: PASSWORD, typedName: 'Work' });
        audience.repeatLast();
        await refuses(audience.confirm, 'sender_deleted');
        audience.setSender(named(app, 'Ana').id);
        assert.equal(audience.confirm().sender.name, 'Ana');
    });
}

test('until one is chosen, the sender is the default identity and not the first', async () => {
    const app = await knowing('Bo');
    await app.identities.makeDefault(await app.identities.create('Work'));
    app.selection.audience.toggle(named(app, 'Bo').fingerprint);
    assert.equal(app.selection.audience.confirm().sender.name, 'Work');
});

test('a recipient is found by the whole fingerprint, and as an identity if it is both', () => {
    const record = (name, end) => ({ name, fingerprint: end.padStart(64, 'a') });
    const identities = [record('Ana', '1'), record('Work', '2')];
    const contacts = [record('Twin', '3'), record('Bo', '4'), record('Work’s card', '2')];
    function resolved(...people) {
        const audience = { ...NOBODY, chosen: people.map(({ fingerprint }) => fingerprint) };
        const { recipients, includesSelf } = resolveAudience(audience, { identities, contacts });
        return [namesOf(recipients), includesSelf];
    }
    assert.deepEqual(resolved(contacts[1]), [['Bo'], false]);
    assert.deepEqual(resolved(contacts[2]), [['Work'], true]);
    const { rest } = candidatesOf({ identities, contacts, recentRecipients: [] });
    assert.deepEqual(namesOf(rest), ['Twin', 'Bo']);
});

test('a ticked contact who is deleted is no recipient, and stays out if imported again', async () => {
    const app = await knowing('Bo', 'Chie');
    const { audience } = app.selection;
    const edsCard = strangerCard('Ed');
    async function tickAndDeleteEd() {
        await importCard(app, edsCard);
        audience.include(named(app, 'Ed').fingerprint);
        await app.contacts.remove(named(app, 'Ed').id);
    }

    await tickAndDeleteEd();
    await refuses(audience.confirm, 'no_recipients');
    audience.toggle(named(app, 'Bo').fingerprint);
    await importCard(app, edsCard);
    assert.deepEqual(namesOf(audience.confirm().recipients), ['Bo']);

    await tickAndDeleteEd();
    audience.confirm();
    await app.vault.update((document) => document);
    assert.deepEqual(app.vault.document().preferences.lastAudience, {
        chosen: [named(app, 'Bo').fingerprint],
        senderId: named(app, 'Ana').id,
    });
});

test('"Same as last time" gives exactly those people, and without a last time does nothing', async () => {
    const app = await knowing('Bo', 'Chie');
    const { audience, store } = app.selection;
    audience.toggle(named(app, 'Chie').fingerprint);
    audience.repeatLast();
    assert.deepEqual(store.getState().audience.chosen, [named(app, 'Chie').fingerprint]);
    await confirmFor(app, ['Bo']);
    audience.repeatLast();
    assert.deepEqual(namesOf(audience.confirm().recipients), ['Bo']);
});
