/** A set, and the record of its job, as 1.2.0 wrote them. Every release must open them: never regenerate them. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { namedOutputs } from '../../services/jobs/sets/written.js';
import { deliveriesOf } from './jobs.js';
import { addFile, newDisk } from './memory_device.js';
import { atRest, decryptedIn } from './sets.js';
import { jobOf, unlocked } from './world.js';

const fixture = (name) => readFileSync(new URL(`../fixtures/set/${name}`, import.meta.url));

/** The slots under which the record lists the parts. */
const SLOTS = { 'file-3': 'part_1.dfx', 'file-4': 'part_2.dfx', 'file-6': 'part_3.dfx' };

test('the unsent parts are back after the unlock, and open whole', async () => {
    const disk = { ...newDisk(), document: `${fixture('vault.json')}`, nextKey: 100 };
    disk.records.set('record', { area: 'record', chunks: [fixture('job_record.bin')] });
    for (const [slot, name] of Object.entries(SLOTS)) {
        disk.cache.set(slot, { area: 'sealed', chunks: [fixture(name)] });
    }
    const app = await unlocked(disk, { realScrypt: true });
    await atRest(app);
    assert.deepEqual(deliveriesOf(app), ['share sent', '', '']);
    const { name, hiddenName } = namedOutputs(jobOf(app))[1];
    assert.deepEqual([name, hiddenName], ['休暇 #3.txt +2-02of03.dfx', '45ea5ea6-02of03.dfx']);
    await app.job.close();

    await app.job.take(
        'decrypt',
        Object.values(SLOTS).map((one) => addFile(disk, one, fixture(one))),
    );
    assert.deepEqual(decryptedIn(app), {
        '休暇 #3.txt': ''.padEnd(3000, 'written in a set\n'),
        'море 🌊.mp4': Array.from({ length: 6000 }, (_, at) => at).join(),
        empty: '',
    });
    assert.ok(jobOf(app).outputs.every(({ sender }) => sender.senderKnown));
});
