import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encrypted, lettered } from './friends.js';
import { NEW_PASSWORD, edited, flipped } from './vaults.js';
import { PASSWORD, sealed, start, twice } from './world.js';

test('the record key is sealed, hidden from screens, and there only while unlocked', async () => {
    const app = await encrypted(lettered('a'));
    assert.equal(app.vault.recordKey().length, 43);
    assert.ok(
        !(JSON.stringify(app.vault.document()) + app.disk.document).includes(app.vault.recordKey()),
    );
    app.session.lock();
    assert.equal(app.vault.recordKey(), null);
});

test('the record key outlasts its entries, a new password and one damaged index', async () => {
    const app = await encrypted(lettered('a'));
    const key = app.vault.recordKey();
    await app.result.remove();
    await sealed(app, lettered('b'));
    await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    const later = await start(edited(app.disk, ({ index }) => (index[0] = flipped(index[0]))));
    await later.passwords.unlock(NEW_PASSWORD);
    assert.equal(later.vault.recordKey(), key);
});
