import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CONTACTS } from '../../core/index.js';
import { contactRecord } from '../../services/people/contacts.js';
import { searchIn } from '../../services/people/search.js';
import { quickCore } from '../core/support.js';
import { correspondent, messagesIn, offerFile } from './texts.js';
import { twinKeys } from './twins.js';
import { named, seeded } from './vaults.js';
import { identityOf, importCard, namesOf, person, refuses } from './world.js';

const [ed, newEd, bo] = ['Ed', 'Ed', 'Bo'].map(correspondent);
const [alice, twin] = twinKeys();
const cardFor = (name, keys) => quickCore.encodeCard({ name, ...keys });

const contactsOf = (app) =>
    app.vault.document().contacts.map((one) => [one.name, one.fingerprint, one.verified]);
const offerOf = (app, card) => app.cards.read(card).offers[0];

const store = (app, contacts) =>
    app.vault.update((contents) => ({
        ...contents,
        contacts: [...contents.contacts, ...contacts],
    }));

async function knowingEd() {
    const app = await person();
    await app.contacts.setVerified(await importCard(app, ed.card), true);
    await importCard(app, bo.card);
    return app;
}

function replace(app, text) {
    const { card, replaceable } = offerOf(app, text);
    return app.contacts.accept(card, replaceable[0].id);
}

test('Verified, a new name and deleting each touch one contact, and Verified turns off', async () => {
    const app = await knowingEd();
    const [{ id }, other] = app.vault.document().contacts;
    assert.deepEqual(contactsOf(app), [
        ['Ed', ed.keys.fingerprint, true],
        ['Bo', bo.keys.fingerprint, false],
    ]);
    await app.contacts.setVerified(id, false);
    await app.contacts.rename(id, 'Edward\u202e');
    assert.deepEqual(contactsOf(app), [
        ['Edward', ed.keys.fingerprint, false],
        ['Bo', bo.keys.fingerprint, false],
    ]);
    await app.contacts.remove(id);
    assert.deepEqual(app.vault.document().contacts, [other]);
});

test('a card may be the new key of each contact whose name has all the words of its own', async () => {
    const names = ['Ed', 'ED', 'Edna', 'Carol (dentist)', 'Mr O’Brien', '千恵（歯医者）', '🦊'];
    const app = await seeded({ contacts: names });
    for (const [name, expected] of Object.entries({
        Ed: ['Ed', 'ED'],
        Carol: ['Carol (dentist)'],
        "O'Brien": ['Mr O’Brien'],
        千恵: ['千恵（歯医者）'],
        '🦊': ['🦊'],
        '...': [],
        'Carol Smith': [],
        Ana: [],
        '\u0415d': [],
    })) {
        assert.deepEqual(namesOf(offerOf(app, cardFor(name, ed.keys)).replaceable), expected, name);
    }
    assert.deepEqual(offerOf(app, cardFor('Ed', named(app, 'Edna'))).replaceable, []);
});

test("replacing keeps the user's name for the contact, and refuses a key that is in use", async () => {
    const app = await knowingEd();
    const { id } = named(app, 'Ed');
    await app.contacts.rename(id, 'Ed (plumber)');
    const before = contactsOf(app);
    for (const [keys, refusal] of [
        [bo.keys, { code: 'card_in_use', person: 'Bo' }],
        [ed.keys, { code: 'card_in_use', person: 'Ed (plumber)' }],
        [identityOf(app), { code: 'own_card' }],
    ]) {
        await assert.rejects(app.contacts.accept({ ...keys, name: 'Ed' }, id), refusal);
    }
    assert.deepEqual(contactsOf(app), before);
    await replace(app, newEd.card);
    assert.deepEqual(contactsOf(app).at(-1), ['Ed (plumber)', newEd.keys.fingerprint, false]);
});

test('replacing is one change, and the new key inherits nothing', async () => {
    const app = await knowingEd();
    const chosen = [ed.keys.fingerprint, bo.keys.fingerprint];
    await app.vault.prefer({ lastAudience: { chosen, senderId: null }, recentRecipients: chosen });
    const earlier = await ed.write(app, 'hello');
    const shown = [];
    app.vault.store.subscribe(() => shown.push(contactsOf(app)));

    const id = await replace(app, newEd.card);
    assert.deepEqual(shown, [
        [
            ['Bo', bo.keys.fingerprint, false],
            ['Ed', newEd.keys.fingerprint, false],
        ],
    ]);
    const { contacts, preferences } = app.vault.document();
    assert.equal(id, contacts[1].id);
    assert.deepEqual(
        [preferences.lastAudience.chosen, preferences.recentRecipients],
        [[bo.keys.fingerprint], [bo.keys.fingerprint]],
    );
    assert.equal((await messagesIn(app, earlier))[0].senderKnown, false);
});

test('a replacement that cannot be written keeps the old key', async () => {
    const app = await knowingEd();
    const before = contactsOf(app);
    app.device.intercept = (_name, _perform, failure) => Promise.reject(failure);
    await assert.rejects(replace(app, newEd.card));
    assert.deepEqual(contactsOf(app), before);
});

test('a full list of contacts still lets a key be replaced', async () => {
    const app = await knowingEd();
    const others = Array.from({ length: MAX_CONTACTS - 2 }, (_, at) =>
        contactRecord(`${at}`, { ...alice, fingerprint: `${at}`.padStart(64, '0') }, false),
    );
    await store(app, others);
    await refuses(() => importCard(app, newEd.card), 'too_many_contacts');
    await replace(app, newEd.card);
    assert.deepEqual(contactsOf(app).at(-1), ['Ed', newEd.keys.fingerprint, false]);
});

test("a card with a known key's short fingerprint is refused, and that person is named", async () => {
    const app = await person();
    const forged = cardFor('Alice', twin);
    // Both are offered while neither is known.
    const { offers } = app.cards.read(`${cardFor('Alice', alice)}\n${forged}`);
    const id = await app.contacts.accept(offers[0].card);

    const refusal = { code: 'twin_card', person: 'Alice' };
    await assert.rejects(app.contacts.accept(offers[1].card), refusal);
    await assert.rejects(app.contacts.accept(offers[1].card, id), refusal);
    assert.throws(() => app.cards.read(forged), refusal);
    assert.equal(app.cards.read(`${forged}\n${bo.card}`).failures[0].code, 'twin_card');
    const { text, errors } = app.cards.unknownIn(forged);
    assert.deepEqual([text, errors[0].person], ['', 'Alice']);
    assert.deepEqual(contactsOf(app), [['Alice', alice.fingerprint, false]]);
});

test("a twin of one's own identity is refused too", async () => {
    const app = await person();
    const fingerprint = identityOf(app).fingerprint.slice(0, 8).padEnd(64, '0');
    await assert.rejects(app.contacts.accept({ name: 'X', ...alice, fingerprint }), {
        code: 'twin_card',
        person: 'Ana',
    });
});

test('twins that are already stored keep working', async () => {
    const app = await person();
    await store(app, [contactRecord('Alice', alice, true), contactRecord('Alice', twin, false)]);
    await importCard(app, cardFor('Mallory', twin));
    assert.deepEqual(contactsOf(app), [
        ['Alice', alice.fingerprint, true],
        ['Mallory', twin.fingerprint, false],
    ]);
});

test('a trimmed quote of a whole card is no failure', async () => {
    const app = await person();
    const text = `${bo.card}\n.\n> ${bo.card.slice(0, 400)}\nBest wishes`;
    assert.deepEqual([app.cards.read(text).failures, app.cards.unknownIn(text).errors], [[], []]);
});

test('a zipped backup is told to be unpacked', async () => {
    const app = await person();
    offerFile(app, 'PK\x03\x04DFBAK1', 'backup.zip');
    await refuses(app.picking.backup, 'other_than_backup');
});

test('search puts a whole name first, then a name that begins so, and keeps the order otherwise', () => {
    const people = ['Dana', 'Anabel', 'Juana', 'Maria Ana', 'Ana'].map((name) => ({ name }));
    assert.deepEqual(
        searchIn(people)('ana').map(({ name }) => name),
        ['Maria Ana', 'Ana', 'Anabel', 'Dana', 'Juana'],
    );
});

test('deleting a contact spares a namesake', async () => {
    const app = await person();
    const id = await importCard(app, ed.card);
    await importCard(app, newEd.card);
    await app.contacts.remove(id);
    assert.deepEqual(contactsOf(app), [['Ed', newEd.keys.fingerprint, false]]);
});
