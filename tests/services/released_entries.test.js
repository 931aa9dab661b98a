/** The two lists as release 1.3.0 stored them. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { frozenDisk, thawed } from './frozen.js';
import { decryptedIn, pick, receivedRowsOf, setsOf } from './sets.js';
import { containersOf, marksOf, namesOf, outboxOf, receivedOf } from './world.js';

const STORED_AT = 1_800_000_000_000;
const DAY = 24 * 60 * 60_000;

const contentOf = (name, length = 1500) => ''.padEnd(length, `${name} from 1.3.0\n`);
const titled = (app, title) => outboxOf(app).find((entry) => entry.title === title);

function daysLater(t, days) {
    t.mock.timers.enable({ apis: ['Date'], now: STORED_AT + days * DAY });
    return thawed(frozenDisk('entries'));
}

test('a half-sent set has its counts and marks, goes on with the next part, and opens', async (t) => {
    const app = await daysLater(t, 6);
    const entry = titled(app, 'a.jpg');
    assert.deepEqual([entry.itemCount, entry.skippedCount, marksOf(entry)], [2, 1, ['share', '']]);
    await app.result.open(entry.id);
    await app.result.send('share');
    await app.result.leave();
    assert.deepEqual(namesOf(app.disk.shared.flat()), ['a40b9cd3-02of02.dfx']);
    await pick(app, containersOf(app, entry));
    assert.deepEqual(decryptedIn(app), {
        'a.jpg': contentOf('a.jpg'),
        'b.jpg': contentOf('b.jpg'),
    });
});

test('a file for a deleted key, which was accepted, is saved under its real name', async (t) => {
    const app = await daysLater(t, 6);
    await app.result.open(titled(app, '休暇.pdf').id);
    await app.result.send('files');
    assert.deepEqual(namesOf(app.disk.saved), ['休暇.pdf.dfx']);
});

test('a received set opens from its sender, without the item that had been saved', async (t) => {
    const app = await daysLater(t, 6);
    assert.deepEqual(receivedRowsOf(app), ['3 of 3']);
    await app.decrypting.openEntry(receivedOf(app).entries[0].id);
    assert.deepEqual(decryptedIn(app), {
        'd.jpg': contentOf('d.jpg'),
        'clip.mp4': contentOf('clip.mp4', 3000),
    });
    assert.deepEqual(setsOf(app)[0].sender, {
        senderFingerprint: app.vault.document().contacts[0].fingerprint,
        senderKnown: true,
    });
});

test('after a week only the unfinished entry is left', async (t) => {
    const app = await daysLater(t, 7);
    assert.deepEqual(
        [outboxOf(app).map(({ title }) => title), receivedRowsOf(app), app.disk.cache.size],
        [['a.jpg'], [], 2],
    );
});
