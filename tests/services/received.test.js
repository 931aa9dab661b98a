/** Which containers are kept, and how the parts of a set are collected. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIENDS, containerFrom, lettered, personWithFriends } from './friends.js';
import { bytesOf, cached } from './memory_device.js';
import * as sets from './sets.js';
import { restore, savedBackup } from './vaults.js';
import * as world from './world.js';

const { ALBUM, damaged, decryptedIn, failuresOf, handOver, partFrom, pick } = sets;
const { receivedRowsOf, setsOf, withParts } = sets;
const { lockAndUnlock, namesOf, openedOf, receivedOf, restarted } = world;
const { Bo, Chie } = FRIENDS;
sets.shrinkMailCap();

const WAYS_IN = {
    'handed over': handOver,
    picked: (app, name, bytes) => pick(app, { [name]: bytes }),
    'picked as copies': (app, name, bytes) => pick(app, { [name]: bytes }, { owned: true }),
};

const openFirstEntry = (app) => app.decrypting.openEntry(receivedOf(app).entries[0].id);
const uriOf = ({ disk }, bytes) =>
    [...disk.cache].find(([, file]) => bytesOf(file).equals(bytes))[0];

async function handOverAll(app, files) {
    await app.device.send({ items: world.addFiles(app, { ...files }, { owned: true }), texts: [] });
    await world.atRest(app);
}

for (const [way, bringIn] of Object.entries(WAYS_IN)) {
    test(`of 60 parts ${way} with a lock after each, none is opened more than four times`, async () => {
        const app = await personWithFriends();
        const opens = new Map();
        const tagOf = (bytes) => bytes.subarray(-16).toString('hex');
        app.disk.onOpen = (bytes) =>
            opens.has(tagOf(bytes)) && opens.set(tagOf(bytes), opens.get(tagOf(bytes)) + 1);
        // A video in 20 pieces, which is joined long before the 40 photos have made the set whole.
        for (let at = 0; at < 60; at += 1) {
            const place = at < 20 ? { offset: at, size: 20 } : { index: at - 19 };
            const bytes = await partFrom(Bo, app, 'x', { number: at + 1, count: 41, ...place });
            opens.set(tagOf(bytes), 0);
            if (at) await lockAndUnlock(app);
            await bringIn(app, 'attachment.dfx', bytes);
        }
        assert.equal(Object.keys(decryptedIn(app)).length, 41);
        assert.deepEqual(
            [...opens.values()].filter((count) => count < 1 || count > 4),
            [],
        );
    });

    test(`parts ${way} are kept once each through restarts, with what was saved`, async () => {
        let { app, parts } = await withParts();
        const seen = [];
        for (const number of [4, 1, 4, 5, 1, 2, 3]) {
            app.disk.originals.clear();
            app = await restarted(app);
            await bringIn(app, 'attachment.dfx', parts[number - 1]);
            seen.push(`${receivedRowsOf(app)}: ${Object.keys(decryptedIn(app))}`);
            if (seen.length === 2) await app.passingOn.send('files', openedOf(app).items[0]);
        }
        assert.deepEqual(seen, [
            '0 of 4: ',
            '2 of 4: a.jpg,b.jpg',
            '2 of 4: ',
            '2 of 4: ',
            '2 of 4: b.jpg',
            '3 of 4: c.jpg',
            '4 of 4: clip.mp4,b.jpg,c.jpg',
        ]);
        await app.decrypting.again();
        assert.deepEqual([decryptedIn(app), cached(app.disk, 'received').length], [ALBUM, 5]);
    });
}

test('an incomplete set holds nothing up, and nobody else’s files pile into its result', async () => {
    const { app, parts } = await withParts();
    await handOver(app, '1.dfx', parts[0]);
    await handOver(app, 'other.dfx', await containerFrom(Chie, app, [{ text: 'from Chie' }]));
    assert.deepEqual(
        [decryptedIn(app), cached(app.disk, 'plain').length],
        [{ item: 'from Chie' }, 1],
    );
    await app.opened.leave();
    await world.sealed(app, lettered('z'));
    assert.deepEqual(receivedRowsOf(app), ['1 of 1', '2 of 4']);
});

test('Back deletes an entry only if it is whole and every item is Saved, and Discard always', async () => {
    const save = (app) => app.passingOn.send('files');
    for (const [partCount, act, rows] of [
        [5, lockAndUnlock, ['4 of 4']],
        [5, save, []],
        [5, (app) => app.passingOn.send('photos'), []],
        [
            5,
            (app) => app.passingOn.send('share', openedOf(app).items[0]).then(() => save(app)),
            ['4 of 4'],
        ],
        [
            5,
            (app) => {
                app.device.saveOutcome = 'unconfirmed';
                return save(app);
            },
            ['4 of 4'],
        ],
        [4, save, ['3 of 4']],
    ]) {
        const { app, parts } = await withParts();
        await handOverAll(app, parts.slice(0, partCount));
        await act(app);
        await app.opened.leave();
        assert.deepEqual(receivedRowsOf(app), rows);
        if (rows.length) await openFirstEntry(app).then(app.opened.discard);
        assert.deepEqual([app.disk.cache.size, app.disk.records.size], [0, 0]);
    }
});

test('a set is no longer whole once a part is lost, and is again with a new copy', async () => {
    const { app, parts } = await withParts();
    await handOverAll(app, parts);
    await app.opened.leave();
    app.disk.cache.delete(uriOf(app, parts[3]));
    await openFirstEntry(app);
    assert.deepEqual(
        [receivedRowsOf(app), setsOf(app)[0].missing, setsOf(app)[0].lostCount],
        [['3 of 4'], [[4, 4]], 1],
    );
    await handOver(app, 'again.dfx', parts[3]);
    assert.deepEqual([decryptedIn(app), setsOf(app)[0].lostCount], [ALBUM, 0]);
});

test('a kept part that cannot be read for now still counts, and one that has rotted does not', async () => {
    const { app, parts } = await withParts();
    await handOverAll(app, parts);
    await app.opened.leave();
    app.disk.cache.get(uriOf(app, parts[3])).chunks = [damaged(parts[3])];
    world.failAt(app, 'files.open');
    await openFirstEntry(app);
    assert.deepEqual(
        [failuresOf(app), setsOf(app)[0].missing],
        [['source_unreadable', 'damaged'], [[4, 4]]],
    );
    await app.opened.leave();
    assert.deepEqual([receivedRowsOf(app), app.disk.cache.size], [['3 of 4'], 4]);
});

test('a copy that passes replaces a kept one that has rotted unnoticed', async () => {
    const { app, parts } = await withParts();
    await handOver(app, '1.dfx', parts[0]);
    cached(app.disk, 'received')[0].chunks = [damaged(parts[0])];
    await pick(app, [parts[0]]);
    assert.deepEqual(
        [cached(app.disk, 'received').map(bytesOf), failuresOf(app)],
        [[parts[0]], []],
    );
});

test('a file that is not for you outlasts later arrivals, and opens once its identity is restored', async () => {
    const [app, owner] = [await world.person(), await world.person('Old')];
    await handOver(app, 'mail.dfx', await containerFrom(Bo, owner, [{ text: 'for Old' }]));
    assert.deepEqual(failuresOf(app), ['not_for_you']);
    await handOver(app, 'mail.dfx', await containerFrom(Bo, app, [{ text: 'for Ana' }]));
    await app.opened.discard();
    const later = await restarted(app);
    await restore(later, await savedBackup(owner, world.identityOf(owner)));
    await later.decrypting.openStrays();
    assert.deepEqual(
        [decryptedIn(later), receivedRowsOf(later)],
        [{ item: 'for Old' }, ['1 of 1']],
    );
});

test('a part that could not be read is not pushed out by another part of the same name', async () => {
    const { app, parts } = await withParts();
    await handOver(app, 'attachment.dfx', parts[2]);
    world.failAt(app, 'source.read');
    await pick(app, { 'attachment.dfx': parts[0] }, { owned: true });
    await pick(app, { 'attachment.dfx': parts[1] }, { owned: true });
    await app.decrypting.again();
    assert.deepEqual(Object.keys(decryptedIn(app)), ['a.jpg', 'b.jpg', 'c.jpg']);
});

test('with parts 2 and 6 of 6 missing, the names tell of both, and otherwise later ones may be', async () => {
    for (const [nameOf, advice] of [
        [
            (number) => `7f3a9c21-0${number}of06.dfx`,
            [
                [
                    [2, 2],
                    [6, 6],
                ],
                false,
            ],
        ],
        [(number) => `7f3a9c21-0${number}of0${number + 5}.dfx`, [[[2, 2]], true]],
        [() => 'attachment.dfx', [[[2, 2]], true]],
    ]) {
        const app = await world.person();
        for (const number of [1, 3, 4, 5]) {
            await handOver(
                app,
                nameOf(number),
                await partFrom(Bo, app, 'x', { number, index: number - 1, count: 6 }),
            );
        }
        const [{ missing, mayLackLater }] = setsOf(app);
        assert.deepEqual([missing, mayLackLater], advice);
    }
});

test('a damaged part is named at once, and goes when a copy under another name makes the set whole', async () => {
    const { app, parts } = await withParts();
    await handOverAll(app, parts.slice(0, 4));
    await handOver(app, 'bad.dfx', damaged(parts[4]));
    assert.deepEqual(
        [namesOf(openedOf(app).failures), openedOf(app).items.length],
        [['bad.dfx'], 3],
    );
    await handOver(app, 'good.dfx', parts[4]);
    assert.deepEqual(
        [failuresOf(app), decryptedIn(app), receivedRowsOf(app)],
        [[], ALBUM, ['4 of 4']],
    );
});

test('items are shown, numbered and saved in the sender’s order, whatever order their parts came in', async () => {
    const app = await world.person();
    const names = ['notes.txt', 'scan.jpg', 'scan.jpg', 'a.jpg'];
    for (const index of [2, 3, 0, 1]) {
        const place = { number: index + 1, index, count: 4, name: names[index] };
        await handOver(app, 'part.dfx', await partFrom(Bo, app, `${index}`, place));
    }
    const shown = ['scan.jpg', 'scan (2).jpg', 'a.jpg', 'notes.txt'];
    const { items } = openedOf(app);
    assert.deepEqual(
        [namesOf(items), items.map(({ file }) => app.disk.cache.get(file.uri).name)],
        [shown, shown],
    );
    await app.passingOn.send('files');
    assert.deepEqual(
        [namesOf(app.disk.saved), app.disk.saved.map(({ bytes }) => bytes).join()],
        [shown, '1,2,3,0'],
    );
});

test('a picked file that is cut short after its check does not replace the kept part', async () => {
    const { app, parts } = await withParts();
    await handOver(app, '1.dfx', parts[0]);
    await app.opened.leave();
    world.before(app, 'files.open', 2, () => {
        app.disk.originals.get(app.device.nextPick[0].uri).chunks = [parts[0].subarray(0, 5000)];
    });
    await pick(app, [parts[0]]);
    assert.deepEqual(
        cached(app.disk, 'received').map((file) => bytesOf(file).equals(parts[0])),
        [true],
    );
});

test('a lock while one set’s record is written takes no kept part from another set', async () => {
    const app = await personWithFriends();
    const partsNumbered = (number) =>
        Promise.all(
            [Bo, Chie].map((sender) =>
                partFrom(sender, app, 'x', { number, index: number, count: 3 }),
            ),
        );
    await handOverAll(app, await partsNumbered(1));
    world.before(app, 'record.create', 1, () => app.session.lock());
    await handOverAll(app, await partsNumbered(2));
    const { entries } = receivedOf(await restarted(app));
    assert.deepEqual(
        entries.map(({ files }) => files.some(({ isLost }) => isLost)),
        [false, false],
    );
});
