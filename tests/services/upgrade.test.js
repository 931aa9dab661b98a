/** What release 1.2.0 had kept, as its own services wrote it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atEveryCall } from './faults.js';
import { REAL_SCRYPT, fixture, frozenDisk, thawed } from './frozen.js';
import { bytesOf, cached, holds, memoryDevice } from './memory_device.js';
import { decryptedIn, pick, receivedRowsOf } from './sets.js';
import * as world from './world.js';

const { PASSWORD, atRest, containersOf, marksOf, namesOf, outboxOf, restarted } = world;

const PARTS = ['part_1.dfx', 'part_2.dfx', 'part_3.dfx'].map((name) => fixture(`set/${name}`));

const diskWithSet = () =>
    frozenDisk('set', [
        ['record/file-7', 'job_record.bin'],
        ['sealed/file-3', 'part_1.dfx'],
        ['sealed/file-4', 'part_2.dfx'],
        ['sealed/file-6', 'part_3.dfx'],
    ]);

const upgraded = (name) => thawed(frozenDisk(`upgrade/${name}`));
const contentOf = (name, length = 1500) => ''.padEnd(length, `${name} from 1.2.0\n`);
const areasOn = ({ cache }) => [...new Set([...cache.values()].map(({ area }) => area))];
const hasNotice = (app) => app.launchSweep.store.getState().lostPlaintext;

const rowsOf = (app) =>
    outboxOf(app)
        .map((entry) => [entry.title, entry.itemCount, entry.skippedCount, marksOf(entry)])
        .sort();

function checkSet(app) {
    assert.deepEqual(rowsOf(app), [['休暇 #3.txt', 3, 0, ['share', '', '']]]);
    const [entry] = outboxOf(app);
    assert.deepEqual(
        entry.files.map(({ hiddenName, isLost }) => !isLost && hiddenName),
        [1, 2, 3].map((number) => `45ea5ea6-0${number}of03.dfx`),
    );
    assert.deepEqual([containersOf(app, entry), areasOn(app.disk)], [PARTS, ['outbox']]);
}

/** Disturbs a launch and its first unlock. `check` gets the app of the launch after that. */
const atEveryCallOfLaunch = (t, makeDisk, check) =>
    atEveryCall(t, {
        prepare() {
            const disk = makeDisk();
            return { disk, device: memoryDevice(disk, REAL_SCRYPT), session: { lock() {} } };
        },
        async act(app) {
            Object.assign(app, await world.startOn(app.device));
            await app.passwords.unlock(PASSWORD);
        },
        check: async ({ app }) => check(await restarted(app, REAL_SCRYPT)),
    });

test('unsent parts are in the outbox, and Share goes on with the next under its name', async () => {
    const app = await thawed(diskWithSet());
    checkSet(app);
    await app.result.open(outboxOf(app)[0].id);
    await app.result.send('share');
    assert.deepEqual(app.disk.shared, [[{ name: '45ea5ea6-02of03.dfx', bytes: PARTS[1] }]]);
});

test('the parts that 1.2.0 wrote open whole', async () => {
    const app = await thawed(frozenDisk('set', []));
    await pick(app, PARTS);
    assert.deepEqual(decryptedIn(app), {
        '休暇 #3.txt': ''.padEnd(3000, 'written in a set\n'),
        'море 🌊.mp4': Array.from({ length: 6000 }, (_, at) => at).join(),
        empty: '',
    });
    assert.ok(world.openedOf(app).items.every(({ sender }) => sender.senderKnown));
});

test('unsent parts keep their marks and names through a fault at every call of the upgrade', (t) =>
    atEveryCallOfLaunch(t, diskWithSet, checkSet));

test('an upgrade that meets a full disk deletes nothing, and is done at the next unlock', async () => {
    const app = await thawed({ ...diskWithSet(), capacity: 0 });
    assert.equal(cached(app.disk, 'sealed').length, 3);
    app.disk.capacity = Infinity;
    await world.lockAndUnlock(app);
    checkSet(app);
});

test('a part that the system had deleted is named as lost, and a torn record is passed over', async () => {
    const disk = diskWithSet();
    disk.cache.delete('sealed/file-4');
    const torn = fixture('set/job_record.bin').subarray(0, 500);
    disk.cache.set('record/file-8', { area: 'record', name: 'partial', chunks: [torn] });
    const [{ files }] = outboxOf(await thawed(disk));
    assert.deepEqual(
        files.map(({ isLost = false }) => isLost),
        [false, true, false],
    );
});

test('each of several sets becomes an entry, for the same people', async () => {
    const app = await upgraded('several_sets');
    assert.deepEqual(rowsOf(app), [
        ['a.jpg', 2, 1, ['share', '']],
        ['c.jpg', 3, 1, ['', '', '']],
        ['f.jpg', 1, 1, ['']],
    ]);
    const { fingerprint } = world.identityOf(app);
    for (const { id, sender, recipients, sendAs } of outboxOf(app)) {
        assert.deepEqual([sender, recipients, sendAs], [fingerprint, [fingerprint], 'mail']);
        await app.result.open(id);
        await app.result.send('files');
        await app.result.leave();
    }
    assert.deepEqual(namesOf(app.disk.saved).sort(), [
        ...['36ce11b0-01of03.dfx', '36ce11b0-02of03.dfx', '36ce11b0-03of03.dfx'],
        ...['c229737a-01of02.dfx', 'c229737a-02of02.dfx', 'f.jpg.dfx'],
    ]);
});

test('a file per item is one entry with both names of each, and what was unconfirmed is no mark', async () => {
    const app = await upgraded('file_per_item');
    assert.deepEqual(rowsOf(app), [['a.jpg', 4, 0, ['files,share', '', '', '']]]);
    const { name, hiddenName } = outboxOf(app)[0].files[1];
    assert.deepEqual([name, hiddenName], ['b.jpg.dfx', 'd41cee10.dfx']);
    assert.deepEqual([hasNotice(app), holds(app.disk, 'from 1.2.0')], [false, false]);
});

test('items that were never encrypted are counted, and their swept copy is mentioned', async () => {
    const app = await upgraded('unencrypted_items');
    assert.deepEqual(rowsOf(app), [['a.jpg', 2, 1, ['', '']]]);
    assert.deepEqual([hasNotice(app), areasOn(app.disk)], [true, ['outbox']]);
});

test('files whose record’s key was never stored can be saved, after a fault at every call', (t) => {
    const makeDisk = () => frozenDisk('upgrade/no_key');
    const unsent = cached(makeDisk(), 'sealed').map(bytesOf);
    return atEveryCallOfLaunch(t, makeDisk, async (app) => {
        assert.deepEqual(
            outboxOf(app).map(({ isUnreadable }) => isUnreadable),
            [true],
        );
        await app.result.open(outboxOf(app)[0].id);
        await app.result.send('files');
        assert.deepEqual(
            app.disk.saved.map(({ bytes }) => bytes),
            unsent,
        );
    });
});

test('collected parts and one that was waiting open together, after a fault at every call', (t) =>
    atEveryCallOfLaunch(
        t,
        () => frozenDisk('upgrade/collected_parts'),
        async (app) => {
            assert.deepEqual(
                [receivedRowsOf(app), areasOn(app.disk)],
                [['3 not opened'], ['received']],
            );
            await app.decrypting.openStrays();
            assert.deepEqual(decryptedIn(app), {
                'a.jpg': contentOf('a.jpg'),
                'clip.mp4': contentOf('clip.mp4', 3000),
            });
        },
    ));

test('a container and a message file that were waiting both open, and neither stays unopened', async () => {
    const app = await upgraded('waiting_arrivals');
    await app.decrypting.openStrays();
    await atRest(app);
    assert.deepEqual(
        [decryptedIn(app), world.waitingIn(app)],
        [{ 'a.jpg': contentOf('a.jpg') }, [['message']]],
    );
    await app.opened.leave();
    assert.deepEqual(receivedRowsOf(app), ['1 of 1']);
});

test('waiting arrivals are still carried over if a record key was made after a failed upgrade', async () => {
    const first = await world.start(frozenDisk('upgrade/waiting_arrivals'), REAL_SCRYPT);
    world.failAll(first, 'files.move');
    await world.lockAndUnlock(first);
    await world.sealed(first, { a: 'a' });
    assert.deepEqual(areasOn((await restarted(first, REAL_SCRYPT)).disk), ['received']);
});
