import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CONTACTS } from '../../services/people/contacts.js';
import { MAX_IDENTITIES } from '../../services/people/identities.js';
import { namesakeOf, searchIn } from '../../services/people/search.js';
import { addFile } from './memory_device.js';
import {
    PASSWORD,
    cardOf,
    identityOf,
    importCard,
    person,
    refuses,
    strangerCard,
    twice,
} from './world.js';

const namesOf = (records) => records.map(({ name }) => name);
const defaults = (app) => namesOf(app.vault.document().identities.filter((one) => one.isDefault));
const remove = (app, name) =>
    app.identities.remove(
        app.vault.document().identities.find((one) => one.name === name),
        { password: PASSWORD, typedName: name },
    );

test('a name has 1 to 64 characters', async () => {
    const app = await person();
    for (const name of ['', '  ', '\u202e', 'x'.repeat(65)]) {
        await refuses(() => app.identities.create(name), 'invalid_name');
    }
    await app.identities.create(` ${'😀'.repeat(64)} `);
    assert.equal(app.vault.document().identities[1].name, '😀'.repeat(64));
});

test('deleting the default promotes the oldest, and the last may go too', async () => {
    const app = await person();
    await app.identities.create('Work');
    await app.identities.makeDefault(await app.identities.create('Club'));
    assert.deepEqual(defaults(app), ['Club']);
    await remove(app, 'Club');
    assert.deepEqual(defaults(app), ['Ana']);
    await remove(app, 'Ana');
    await remove(app, 'Work');
    await refuses(app.job.audience.confirm, 'no_identity');
});

test('deleting an identity takes its name and the password', async () => {
    const app = await person();
    const attempt = (typedName, password) => () =>
        app.identities.remove(identityOf(app), { typedName, password });
    await refuses(attempt('Anna', PASSWORD), 'name_differs');
    await refuses(attempt('Ana', 'wrong'), 'wrong_app_password');
    assert.deepEqual(defaults(app), ['Ana']);
});

test('a restored identity is added beside the others', async () => {
    const [ana, bo] = [await person('Ana/Home'), await person('Bo')];
    const { name, bytes } = await ana.identities.backupFile(
        identityOf(ana),
        PASSWORD,
        twice('backup password'),
    );
    assert.equal(name, 'Ana_Home.dfbak');
    await refuses(() => bo.identities.restore(bytes, PASSWORD), 'wrong_password');
    await bo.identities.restore(bytes, 'backup password');
    assert.equal(bo.vault.document().identities[1].fingerprint, identityOf(ana).fingerprint);
    assert.deepEqual(defaults(bo), ['Bo']);
});

test('a known card updates the name only, and your own is refused', async () => {
    const [ana, bo] = [await person('Ana'), await person('Bo')];
    await refuses(() => importCard(ana, cardOf(ana)), 'own_card');
    await ana.contacts.setVerified(await importCard(ana, cardOf(bo)), true);
    const [before] = ana.vault.document().contacts;
    await bo.identities.rename(identityOf(bo).id, 'Bohdan');
    assert.equal(ana.cards.inspect(cardOf(bo)).existing, before);
    await importCard(ana, cardOf(bo));
    assert.deepEqual(ana.vault.document().contacts, [{ ...before, name: 'Bohdan' }]);
});

test("a card's name cannot hide or reorder text", async () => {
    const { cards } = await person();
    assert.equal(cards.inspect(strangerCard('Bo\u202e\nVerified')).card.name, 'Bo Verified');
    assert.match(cards.inspect(strangerCard('\u200b')).card.name, /^[0-9a-f]{4} [0-9a-f]{4}$/);
});

test('a full vault refuses more, and still fits what Android can read back', async () => {
    const app = await person('😀'.repeat(64));
    await importCard(app, strangerCard('😀'.repeat(64)));
    await app.vault.update(({ identities, contacts, ...rest }) => ({
        ...rest,
        identities: Array(MAX_IDENTITIES).fill(identities[0]),
        contacts: Array(MAX_CONTACTS).fill(contacts[0]),
    }));
    await refuses(() => importCard(app, strangerCard('One more')), 'too_many_contacts');
    await refuses(() => app.identities.create('One more'), 'too_many_identities');
    assert.ok(Buffer.byteLength(app.disk.document) < 2_000_000);
});

test('at most 50 recipients, and at least one', async () => {
    const app = await person();
    await refuses(app.job.audience.confirm, 'no_recipients');
    const contacts = Array.from({ length: 51 }, (_, index) => ({ fingerprint: `${index}` }));
    await app.vault.update((document) => ({ ...document, contacts }));
    contacts.slice(0, 50).forEach(({ fingerprint }) => app.job.audience.toggle(fingerprint));
    await refuses(() => app.job.audience.toggle('50'), 'too_many_recipients');
    assert.equal(app.job.audience.confirm().recipients.length, 50);
});

test('search ignores case, accents and word order, and takes a fingerprint', () => {
    const people = ['José Núñez', 'Łukasz', 'Işıl İpek', 'Богдан', 'Straße'].map((name, index) => ({
        name,
        fingerprint: `abc${index}`.repeat(16),
    }));
    const find = (query) => namesOf(searchIn(people)(query));
    assert.deepEqual(
        ['NUNEZ jose', 'luk', 'isil ipek', 'бОГ', 'strasse', 'abc1 abc1', '.*'].map(find),
        [['José Núñez'], ['Łukasz'], ['Işıl İpek'], ['Богдан'], ['Straße'], ['Łukasz'], []],
    );
    assert.equal(find(' ').length, people.length);
    assert.equal(namesakeOf({ name: 'jose nu\u200dnez', fingerprint: 'other' }, people), people[0]);
    assert.equal(namesakeOf(people[0], people), undefined);
});

test('a card file opens as people save it, and the wrong thing names itself', async () => {
    const app = await person();
    const card = strangerCard('Bo');
    app.messages.setDraft('hello');
    app.messages.audience.toggle(identityOf(app).fingerprint);
    await app.messages.encryptDraft();
    const { armored } = app.messages.store.getState().result;

    async function nameIn(content) {
        app.device.nextPick = [addFile(app.disk, 'card', content, { owned: true })];
        return app.cards.inspect((await app.picking.smallFile('card')).text).card.name;
    }
    const wrapped = card.replace(/.{72}/g, '$&\r\n');
    for (const saved of [
        `\ufeff${card}`,
        `Card of Bo\r\n\r\n${wrapped}\r\n\r\n`,
        `${armored}\n.\n${card}`,
    ]) {
        assert.equal(await nameIn(saved), 'Bo');
    }
    await refuses(() => nameIn(armored), 'is_message');
    await refuses(() => nameIn('DFX1...'), 'is_container');
    await refuses(() => nameIn('DFBAK1...'), 'is_backup');
    await refuses(() => nameIn(Buffer.from(`\ufeff${card}`, 'utf16le')), 'invalid_card');
    await refuses(() => nameIn(''), 'invalid_card');
    await refuses(() => app.messages.open(card), 'is_card');
    assert.equal(app.disk.cache.size, 0);
});
