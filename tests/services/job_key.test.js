import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faceOf } from '../../services/index.js';
import { NEW_PASSWORD, edited, flipped } from './vaults.js';
import { PASSWORD, person, start, twice, unlocked } from './world.js';

const JOB_KEY = 'k'.repeat(43);

test('the job key is sealed, hidden from screens, and there only while unlocked', async () => {
    const app = await person();
    assert.equal(app.vault.recordKey(), null);
    await app.vault.setRecordKey(JOB_KEY);
    assert.equal(app.vault.recordKey(), JOB_KEY);
    assert.ok(!(JSON.stringify(app.vault.document()) + app.disk.document).includes(JOB_KEY));
    const { recordKey, setRecordKey } = faceOf(app).vault;
    assert.deepEqual([recordKey, setRecordKey], [undefined, undefined]);
    app.session.lock();
    assert.equal(app.vault.recordKey(), null);
});

test('the job key outlasts a new password and one damaged index, until it is cleared', async () => {
    const app = await person();
    await app.vault.setRecordKey(JOB_KEY);
    await app.passwords.change(PASSWORD, twice(NEW_PASSWORD));
    const later = await start(edited(app.disk, ({ index }) => (index[0] = flipped(index[0]))));
    await later.passwords.unlock(NEW_PASSWORD);
    assert.equal(later.vault.recordKey(), JOB_KEY);

    await later.vault.setRecordKey(null);
    await later.passwords.change(NEW_PASSWORD, twice(PASSWORD));
    assert.equal((await unlocked(later.disk)).vault.recordKey(), null);
});
