import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { identityRecord, withIdentity } from '../../services/people/identities.js';
import { FRIENDS } from './friends.js';
import { cached } from './memory_device.js';
import {
    decryptedIn,
    failuresOf,
    handOver,
    partFrom,
    pick,
    plaintextOf,
    receivedRowsOf,
    setsOf,
} from './sets.js';
import * as world from './world.js';

const { PASSWORD, lockAndUnlock, openedOf, receivedOf } = world;

const vectorFile = (name) => readFileSync(new URL(`../vectors_parts/${name}`, import.meta.url));
const VECTORS = JSON.parse(vectorFile('vectors.json'));
const { ana, bo } = VECTORS.identities;

/** The app of the vectors' recipient, who has no contact yet. */
async function recipientsApp() {
    const app = await world.start();
    await app.passwords.setUp(world.twice(PASSWORD));
    const fields = ['kemSecret', 'x25519Secret', 'kemPublic', 'x25519Public'];
    const keys = {
        ...bo,
        ...Object.fromEntries(
            fields.map((one) => [one, Uint8Array.from(Buffer.from(bo[one], 'hex'))]),
        ),
    };
    await app.vault.update(
        (contents) => withIdentity(contents, identityRecord(bo.name, keys, true)),
        keys,
    );
    return app;
}

async function knowingAna() {
    const app = await recipientsApp();
    await world.importCard(app, ana.card);
    return app;
}

const pickVectors = (app, names) => pick(app, names.map(vectorFile));
const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** What is on Decrypted, in the words of the vectors, which do not put photos and videos first. */
const openingOf = (app) => ({
    items: openedOf(app)
        .items.toSorted((a, b) => a.index - b.index)
        .map((item) => [item.name, item.mime, item.size, sha256Of(plaintextOf(app, item))]),
    sets: setsOf(app).map(({ sender, have, count, missing }) => ({
        sender:
            sender.senderKnown && sender.senderFingerprint === ana.fingerprint ? 'ana' : 'unknown',
        have,
        count,
        missing,
    })),
    errors: [
        ...failuresOf(app),
        ...setsOf(app)
            .flatMap(({ split }) => split.map(({ coverage }) => coverage))
            .filter((one) => one === 'damaged'),
    ],
});

const expectedOf = ({ items, sets, errors }) => ({
    items: items.map(({ meta, sha256 }) => [meta.name, meta.mime, meta.size, sha256]),
    sets,
    errors,
});

for (const vector of VECTORS.openings) {
    test(`vectors, picked together: ${vector.name}`, async () => {
        const app = await knowingAna();
        await pickVectors(app, vector.files);
        assert.deepEqual(openingOf(app), expectedOf(vector));
        assert.equal(cached(app.disk, 'plain').length, vector.items.length);
    });

    test(`vectors, handed over with a lock after each: ${vector.name}`, async () => {
        const app = await knowingAna();
        const errorsByFile = new Map();
        for (const file of vector.files) {
            await handOver(app, file, vectorFile(file));
            openedOf(app).failures.forEach(({ name, error }) => errorsByFile.set(name, error.code));
            await lockAndUnlock(app);
        }
        const seen = { items: [], sets: [], errors: [...errorsByFile.values()] };
        for (const { id } of receivedOf(app).entries.toSorted(
            (a, b) => b.files.length - a.files.length,
        )) {
            await app.opened.leave();
            await app.decrypting.openEntry(id);
            Object.entries(openingOf(app)).forEach(([kind, rows]) => seen[kind].push(...rows));
        }
        assert.deepEqual([seen, receivedOf(app).strays], [expectedOf(vector), []]);
    });
}

const sendersKnownIn = (app) => openedOf(app).items.map(({ sender }) => sender.senderKnown);

test('when the sender becomes a contact between two parts, the earlier ones are checked again', async () => {
    const app = await recipientsApp();
    await pickVectors(app, ['part_1.dfx', 'part_2.dfx', 'forged_part_3.dfx', 'part_4.dfx']);
    assert.deepEqual(sendersKnownIn(app), [false, false, false]);
    await world.importCard(app, ana.card);
    assert.equal(openingOf(app).sets[0].sender, 'unknown');
    await pickVectors(app, ['part_5.dfx']);
    assert.deepEqual(
        [openingOf(app).sets, failuresOf(app), sendersKnownIn(app)],
        [
            [{ sender: 'ana', have: 4, count: 5, missing: [[3, 3]] }],
            ['sender_forged'],
            [true, true],
        ],
    );
    await pickVectors(app, ['part_3.dfx']);
    assert.deepEqual(
        [openingOf(app), cached(app.disk, 'received').length],
        [expectedOf(VECTORS.openings[0]), 5],
    );
});

test('a joined item and its set are from a known sender only if every part was proven', async () => {
    const app = await knowingAna();
    await pickVectors(app, ['part_2.dfx', 'part_3.dfx']);
    await app.contacts.remove(app.vault.document().contacts[0].id);
    await pickVectors(app, ['part_4.dfx']);
    assert.deepEqual([sendersKnownIn(app), openingOf(app).sets[0].sender], [[false], 'unknown']);
});

test('a stranger’s piece does not bring the set that it names on screen, for Discard to delete', async () => {
    const app = await knowingAna();
    await pickVectors(app, ['part_1.dfx', 'part_2.dfx']);
    await app.opened.leave();
    await handOver(app, 'x.dfx', vectorFile('strangers_part_3.dfx'));
    assert.deepEqual(
        openingOf(app).sets.map(({ sender }) => sender),
        ['unknown'],
    );
    await app.opened.discard();
    assert.deepEqual(receivedRowsOf(app), ['2 of 5']);
});

test('pieces of another set, of another count, or of another item are never joined', async () => {
    for (const [difference, coverages] of [
        [{}, []],
        [{ set: 2 }, ['waiting', 'waiting']],
        [{ count: 3 }, ['waiting', 'waiting']],
        [{ name: 'other' }, ['damaged']],
    ]) {
        const app = await world.person();
        await pick(app, [
            await partFrom(FRIENDS.Bo, app, 'ab', { number: 1, offset: 0 }),
            await partFrom(FRIENDS.Bo, app, 'cd', { number: 2, offset: 2, ...difference }),
        ]);
        assert.deepEqual(
            [
                setsOf(app).flatMap(({ split }) => split.map(({ coverage }) => coverage)),
                decryptedIn(app),
            ],
            [coverages, coverages.length ? {} : { item: 'abcd' }],
        );
    }
});

test('an index that came whole is not filled from pieces that claim it too', async () => {
    const app = await world.person();
    await pick(app, [
        await partFrom(FRIENDS.Bo, app, 'abcd', { number: 1, offset: 0 }),
        await partFrom(FRIENDS.Bo, app, 'whole', { number: 2 }),
    ]);
    assert.deepEqual(decryptedIn(app), { item: 'whole' });
    await app.passingOn.send('files');
    world.failAt(app, 'files.open');
    await app.decrypting.again();
    assert.deepEqual(decryptedIn(app), {});
});
