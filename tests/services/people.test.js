import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, cardOf, identityOf, importCard, person, refuses } from './world.js';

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
        await refuses(() => app.identities.rename(identityOf(app).id, name), 'invalid_name');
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
    await refuses(app.selection.audience.confirm, 'no_identity');
});

test('deleting an identity takes its name and the password', async () => {
    const app = await person();
    const attempt = (typedName, password) => () =>
        app.identities.remove(identityOf(app), { typedName, password });
    await refuses(attempt('Anna', PASSWORD), 'name_differs');
    await refuses(attempt('Ana', 'wrong'), 'wrong_app_password');
    assert.deepEqual(defaults(app), ['Ana']);
});

test('a known card updates the name only, and your own is refused', async () => {
    const [ana, bo] = [await person('Ana'), await person('Bo')];
    await refuses(() => ana.contacts.accept(ana.core.decodeCard(cardOf(ana))), 'own_card');
    await ana.contacts.setVerified(await importCard(ana, cardOf(bo)), true);
    const [before] = ana.vault.document().contacts;
    await bo.identities.rename(identityOf(bo).id, 'Bohdan');
    await importCard(ana, cardOf(bo));
    assert.deepEqual(ana.vault.document().contacts, [{ ...before, name: 'Bohdan' }]);
});

test("a name stays out of its card file's path", async () => {
    const app = await person('../Ana: <home>');
    assert.equal(app.identities.cardFile(identityOf(app)).name, '_.._Ana_ _home_.dfcard');
});

test('a new contact is not verified, whatever comes with the card', async () => {
    const [ana, bo] = [await person('Ana'), await person('Bo')];
    await ana.contacts.accept({ ...ana.core.decodeCard(cardOf(bo)), verified: true });
    assert.equal(ana.vault.document().contacts[0].verified, false);
});
