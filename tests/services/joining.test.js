/** Checking and joining in one pass gives what checking everything first would. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atEveryCall } from './faults.js';
import { FRIENDS, personWithFriends } from './friends.js';
import { cached, holds, newDisk } from './memory_device.js';
import { damaged, decryptedIn, failuresOf, partFrom, pick, setsOf, textOf } from './sets.js';
import { MARKER, before, refuses, relaunched, unlocked } from './world.js';

const { Bo, Chie } = FRIENDS;
const PLACES = [0, 1, 2];
const LENGTH = 100;
const CLIP = textOf('clip', PLACES.length * LENGTH);

const ana = await personWithFriends();
const newApp = () => unlocked({ ...newDisk(), document: ana.disk.document, vaultFlag: true });

const pieceAt = (
    at,
    { sender = Bo, text = CLIP.slice(at * LENGTH, (at + 1) * LENGTH), ...place } = {},
) =>
    partFrom(sender, ana, text, {
        count: 1,
        number: at + 1,
        offset: at * LENGTH,
        size: CLIP.length,
        ...place,
    });

const PIECES = await Promise.all(PLACES.map((at) => pieceAt(at)));
const FALSE_TEXT = 'x'.repeat(LENGTH);
const shifted = (at) => ({ text: FALSE_TEXT, offset: at ? at * LENGTH - 1 : 1 });

/** The verdicts on `files`, and how many decrypted files lie on disk. */
async function verdictOn(files) {
    const app = await newApp();
    await pick(app, files);
    return {
        items: decryptedIn(app),
        split: setsOf(app).flatMap(({ split }) => split.map(({ coverage }) => coverage)),
        errors: app.opened.store
            .getState()
            .failures.map(({ name, error }) => [Number(name), error.code]),
        plainCount: cached(app.disk, 'plain').length,
    };
}

const verdict = (coverage, errors) =>
    coverage === 'joined'
        ? { items: { item: CLIP }, split: [], errors, plainCount: 1 }
        : { items: {}, split: [coverage], errors, plainCount: 0 };

/** Each odd piece, and what becomes of the item if it comes instead of, before or after the true one. */
const ODD_PIECES = {
    'a damaged piece': {
        make: (at) => damaged(PIECES[at]),
        error: 'damaged',
        outcomes: ['waiting', 'joined', 'joined'],
    },
    'a forged piece': {
        make: (at) =>
            pieceAt(at, { sender: { ...Chie, fingerprint: Bo.fingerprint }, text: FALSE_TEXT }),
        error: 'sender_forged',
        outcomes: ['waiting', 'joined', 'joined'],
    },
    'a repeated piece': {
        make: (at) => PIECES[(at + 1) % PLACES.length],
        outcomes: ['waiting', 'joined', 'joined'],
    },
    'an overlapping piece of the same number': {
        make: (at) => pieceAt(at, shifted(at)),
        outcomes: ['damaged', 'damaged', 'joined'],
    },
    'an overlapping piece of another number': {
        make: (at) => pieceAt(at, { ...shifted(at), number: 9 }),
        outcomes: ['damaged', 'damaged', 'damaged'],
    },
};

for (const [
    title,
    {
        make,
        error,
        outcomes: [instead, earlier, later],
    },
] of Object.entries(ODD_PIECES)) {
    test(`${title} gets the verdicts of two passes, in each place`, async () => {
        const errorsAt = (position) => (error ? [[position, error]] : []);
        for (const at of PLACES) {
            const odd = await make(at);
            assert.deepEqual(await verdictOn(PIECES.with(at, odd)), verdict(instead, errorsAt(at)));
            for (const position of [...PLACES, PLACES.length]) {
                assert.deepEqual(
                    { at, position, ...(await verdictOn(PIECES.toSpliced(position, 0, odd))) },
                    {
                        at,
                        position,
                        ...verdict(position <= at ? earlier : later, errorsAt(position)),
                    },
                );
            }
        }
    });
}

test('a run that has all of an item’s pieces reads each in full only once, in any order', async () => {
    const length = 17_000_000;
    const large = await Promise.all(
        PLACES.map((at) =>
            pieceAt(at, {
                text: Buffer.alloc(length),
                offset: at * length,
                size: PLACES.length * length,
            }),
        ),
    );
    for (const files of [large, large.toReversed()]) {
        const app = await newApp();
        let bytesRead = 0;
        app.device.intercept = (name, perform) => {
            const result = perform();
            if (name === 'source.read') bytesRead += result.length;
            return result;
        };
        await pick(app, files);
        assert.deepEqual([setsOf(app)[0].isWhole, cached(app.disk, 'plain').length], [true, 1]);
        assert.ok(bytesRead < (PLACES.length + 0.5) * length, `${bytesRead / length} pieces read`);
    }
});

test('no plaintext of a piece is stored while its item cannot be complete', async () => {
    const app = await newApp();
    let wasStored = false;
    app.device.intercept = (name, perform) => {
        wasStored ||= cached(app.disk, 'plain').length > 0;
        return perform();
    };
    await pick(app, PIECES.slice(1));
    assert.deepEqual([wasStored, setsOf(app)[0].missing], [false, [[1, 1]]]);
});

test('a kept piece that is swapped between its check and the join counts as missing', async () => {
    const app = await newApp();
    await pick(app, PIECES.slice(0, 2));
    cached(app.disk, 'received')[1].chunks = [await pieceAt(1, { text: FALSE_TEXT })];
    await pick(app, { last: PIECES[2] });
    assert.deepEqual(
        [failuresOf(app), setsOf(app)[0].missing, cached(app.disk, 'plain')],
        [['damaged'], [[2, 2]], []],
    );
});

test('a cancel half way through a join leaves nothing', async () => {
    const app = await newApp();
    let wasHalfWay;
    before(app, 'sink.append', 2, () => {
        wasHalfWay = holds(app.disk, MARKER);
        app.run.cancel();
    });
    await refuses(() => pick(app, PIECES), 'cancelled');
    assert.deepEqual([wasHalfWay, app.disk.cache.size, app.opened.isOpen()], [true, 0, false]);
});

test('a kill or a lock at any call of a join leaves the whole item or no plaintext', (t) =>
    atEveryCall(t, {
        ways: ['kill after', 'lock'],
        prepare: newApp,
        act: (app) => pick(app, PIECES),
        async check({ app, ending }) {
            if (ending === 'killed') await relaunched(app);
            else if (decryptedIn(app).item) {
                assert.deepEqual(
                    [decryptedIn(app), app.session.store.getState().unlocked],
                    [{ item: CLIP }, true],
                );
                await app.opened.leave();
            }
            assert.equal(holds(app.disk, MARKER), false);
        },
    }));
