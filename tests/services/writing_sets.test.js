import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { containerLength, itemLength } from '../../core/index.js';
import {
    CAPS,
    capacityOf,
    estimateFileCount,
    isPackingAChoice,
    piecesOf,
} from '../../services/sending/packing.js';
import { choosing, lettered, readEach } from './friends.js';
import { ALBUM, SMALL_CAP, decryptedIn, mailed, takeParts, textOf, shrinkMailCap } from './sets.js';
import { addFiles, namesOf, resultOf, selectionOf } from './world.js';

shrinkMailCap();

const metasIn = async (app) => (await readEach(['Ana'], app)).map(({ metas }) => metas);

/** Each file's items, as 'name number:index/count'. */
const layoutOf = async (app) =>
    (await metasIn(app)).map((metas) =>
        metas
            .map(({ name, part }) =>
                part ? `${name} ${part.number}:${part.index}/${part.count}` : name,
            )
            .join(', '),
    );

const setsOf = async (app) =>
    new Set((await metasIn(app)).flat().map(({ part }) => Buffer.from(part.set).toString('hex')));

const namesIn = (app) => namesOf(resultOf(app).files);

test('every item of a set has its place, and one over the cap goes in pieces, each alone', async () => {
    const app = await mailed();
    assert.deepEqual(await layoutOf(app), [
        'a.jpg 1:0/4, b.jpg 1:2/4',
        'c.jpg 2:3/4',
        'clip.mp4.001 3:1/4',
        'clip.mp4.002 4:1/4',
        'clip.mp4.003 5:1/4',
    ]);
    const [{ mime, kind, piece }] = (await metasIn(app))[2];
    assert.deepEqual(
        [mime, kind, piece],
        [
            'application/octet-stream',
            'file',
            { name: 'clip.mp4', mime: 'video/mp4', size: 40_000, kind: 'video', offset: 0 },
        ],
    );
    assert.equal((await setsOf(app)).size, 1);
});

test('a lone item that goes whole and a separate file per item have no part; a lone split item has', async () => {
    const lone = await mailed({ a: 'a' }, { size: null, guessedSize: 10 * SMALL_CAP });
    const each = await mailed(lettered('ab'), { sendAs: 'each' });
    const split = await mailed({ a: textOf('a', SMALL_CAP) });
    assert.deepEqual(
        [await layoutOf(lone), await layoutOf(each), await layoutOf(split)],
        [['a'], ['a', 'b'], ['a.001 1:0/1', 'a.002 2:0/1']],
    );
    assert.deepEqual([namesIn(lone), namesIn(each)], [['a.dfx'], ['a.dfx', 'b.dfx']]);
});

test('no file is over its cap, and every selection comes back whole from shuffled parts', () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(fc.oneof(fc.nat(3 * SMALL_CAP), fc.integer({ min: 18_000, max: 19_000 })), {
                minLength: 1,
                maxLength: 5,
            }),
            fc.boolean(),
            async (sizes, isSizeHidden) => {
                const contents = Object.fromEntries(
                    sizes.map((size, at) => [`f${at}`, textOf(at, size)]),
                );
                const app = await mailed(
                    contents,
                    isSizeHidden ? { size: null, needsCopy: true } : {},
                );
                const parts = await takeParts(app);
                assert.deepEqual(
                    parts.filter(({ length }) => length > SMALL_CAP),
                    [],
                );
                parts.sort(Buffer.compare);
                await app.decrypting.open(addFiles(app, { ...parts }));
                assert.deepEqual(decryptedIn(app), contents);
            },
        ),
        { seed: 20, numRuns: process.env.THOROUGH ? 300 : 15 },
    ));

test('a piece is as large as the cap allows, to the byte, so there are as few as fit', () => {
    const part = { set: new Uint8Array(16), number: 20, index: 0, count: 1 };
    const property = (size, recipientCount, name) => {
        const meta = { name, mime: 'video/mp4', kind: 'video', part };
        const pieces = [...piecesOf({ size, meta }, capacityOf('signal', recipientCount))];
        const lengthOf = (piece) => containerLength(itemLength(piece), recipientCount);
        assert.equal(
            pieces.reduce((sum, piece) => sum + piece.size, 0),
            size,
        );
        assert.ok(pieces.every((piece) => lengthOf(piece) <= 95_000_000));
        assert.ok(
            pieces
                .slice(0, -1)
                .every((piece) => lengthOf({ ...piece, size: piece.size + 1 }) > 95_000_000),
        );
    };
    const sizes = fc.integer({ min: 100, max: 4294 }).map((megabytes) => megabytes * 1_000_000);
    fc.assert(
        fc.property(
            sizes,
            fc.integer({ min: 1, max: 50 }),
            fc.string({ maxLength: 1200, size: 'max' }),
            property,
        ),
        {
            seed: 20,
            numRuns: 50,
        },
    );
});

test('the estimate is the number of files that are then made', async () => {
    const items = Object.values(ALBUM).map(({ length }) => ({ size: length }));
    assert.deepEqual(
        ['one', 'signal', 'mail', 'each'].map((sendAs) => estimateFileCount(items, sendAs, 1)),
        [1, 1, 5, 4],
    );
    assert.equal(estimateFileCount([{ size: null, guessedSize: 301e6 }], 'signal', 3), 4);
});

test('all pieces come from one opening, and a file that grows meanwhile leaves none', async () => {
    const app = await choosing({ clip: ALBUM['clip.mp4'] }, { sendAs: 'mail' });
    const { open } = app.files;
    let opens = 0;
    app.files.open = async (item) => {
        opens += 1;
        return { ...(await open(item)), size: 39_000 };
    };
    await app.encrypting.start();
    assert.deepEqual(
        [selectionOf(app).inputs[0].error.code, opens, app.disk.cache.size],
        ['source_changed', 1, 0],
    );
});

test('a set counts only the items that were usable when Encrypt was pressed', async () => {
    const app = await choosing({ cloud: '' }, { problem: 'in_cloud' });
    await app.selection.add(addFiles(app, lettered('ab')));
    await app.encrypting.start();
    assert.deepEqual(await layoutOf(app), ['a 1:0/2, b 1:1/2']);
});

test('"Send as" is offered for several items, or for one that is or may be over a cap', () => {
    CAPS.mail = 18_000_000;
    const isOffered = (sendAs, ...items) =>
        isPackingAChoice(
            items.map((item) => ({ item })),
            sendAs,
        );
    const photo = (size) => ({ name: 'a.jpg', size });
    assert.deepEqual(
        [isOffered('mail'), isOffered('mail', photo(17e6)), isOffered('one', photo(null))],
        [false, false, false],
    );
    assert.deepEqual(
        [
            isOffered('one', photo(1), photo(1)),
            isOffered('one', photo(18e6)),
            isOffered('mail', photo(null)),
            isOffered('one', { name: 'a.mov', size: null }),
        ],
        [true, true, true, true],
    );
    shrinkMailCap();
});
