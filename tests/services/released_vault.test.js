/** What was added to vault version 2 after release 1.1.0. Never regenerate these fixtures. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readSealed, withBox } from '../../services/vault/sealed_records.js';
import { newDisk } from './memory_device.js';
import { census, needsBackup, repairOf, stateOf } from './vaults.js';
import { start, unlocked } from './world.js';

const diskWith = (name) => ({
    ...newDisk(),
    document: readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8'),
});

test('a vault keeps its job key, backup date, unread repair and wrapped damaged record', async () => {
    const app = await unlocked(diskWith('v2_additions/vault.json'), { realScrypt: true });
    assert.deepEqual(census(app), {
        sound: ['Ana', 'Богдан', 'Богдан', '千恵', 'Dov'],
        damaged: ['Olena'],
    });
    assert.deepEqual([app.vault.recordKey(), repairOf(app)], ['k'.repeat(43), 'copy']);
    assert.equal(needsBackup(app), true);

    const lastContactOn = (disk) => JSON.parse(disk.document).contacts.at(-1);
    const unwrapped = await withBox(app.core, app.session.key(), (box) =>
        readSealed(box, lastContactOn(app.disk), 'damaged', (bytes) =>
            Buffer.from(bytes).toString('base64url'),
        ),
    );
    assert.ok(unwrapped.startsWith(lastContactOn(diskWith('v2/vault.json'))));
});

test('a vault of release 1.1.0 needs no repair, and has no job key', async () => {
    const app = await unlocked(diskWith('v2/vault.json'), { realScrypt: true });
    assert.deepEqual([repairOf(app), app.vault.recordKey()], [null, null]);
});

test('contacts that a backup holds bring no notice, by the date of 1.2.0 or by the later flag', async () => {
    for (const name of ['by_date', 'unchanged']) {
        const app = await unlocked(diskWith(`backup_notice/${name}.json`), { realScrypt: true });
        assert.deepEqual([census(app).sound, needsBackup(app)], [['Ana', 'Bo'], false]);
        await app.vault.prefer({ sendAs: 'mail' });
        assert.equal(needsBackup(await unlocked(app.disk, { realScrypt: true })), false);
    }
});

test('what an erase left is a first launch in its language', async () => {
    const app = await start(diskWith('v2_additions/erased.json'));
    assert.deepEqual([stateOf(app), app.vault.document().config.language], ['empty', 'uk']);
});
