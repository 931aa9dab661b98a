/** With several identities, each service lends, hands out and changes the one that it was given. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defaultOf } from '../../services/people/identities.js';
import { NEW_PASSWORD, census, named, savedBackup, seeded } from './vaults.js';
import { PASSWORD, namesOf, person, refuses, start, twice } from './world.js';

const three = () => seeded({ identities: ['Ana', 'Work', 'Club'] });
const namesWith = (app, flag) =>
    namesOf(app.vault.document().identities.filter((one) => one[flag]));

test('key sets that are lent together each have their own public keys', async () => {
    const app = await three();
    const { identities } = app.vault.document();
    const publicPart = (one) => [one.fingerprint, one.kemPublic, one.x25519Public];
    const lent = await app.session.withKeys(identities, (keySets) => keySets.map(publicPart));
    assert.deepEqual(lent, identities.map(publicPart));
});

test("a card, and its file, have that identity's name and keys", async () => {
    const app = await three();
    const work = named(app, 'Work');
    const file = app.identities.cardFile(work);
    assert.equal(file.name, 'Work.dfcard');
    for (const card of [app.identities.cardOf(work), `${Buffer.from(file.bytes)}`]) {
        const { name, fingerprint } = app.core.decodeCard(card);
        assert.deepEqual([name, fingerprint], ['Work', work.fingerprint]);
    }
});

test('backing up, making the default and deleting each touch one identity', async () => {
    const app = await three();
    const work = named(app, 'Work');
    await savedBackup(app, work);
    await app.identities.makeDefault(work.id);
    assert.deepEqual(
        [namesWith(app, 'backedUp'), namesWith(app, 'isDefault')],
        [['Work'], ['Work']],
    );
    assert.equal(defaultOf(app.vault.document().identities).name, 'Work');
    await app.identities.remove(work, { password: PASSWORD, typedName: 'Work' });
    assert.deepEqual(census(app).sound, ['Ana', 'Club']);
});

test('an erase forgets which key was right', async () => {
    const other = await start();
    await other.passwords.setUp(twice(NEW_PASSWORD));
    const app = await person();
    await app.vault.erase();
    app.disk.document = other.disk.document;
    await app.vault.load();
    await refuses(() => app.passwords.unlock(PASSWORD), 'wrong_app_password');
    await app.passwords.unlock(NEW_PASSWORD);
});
