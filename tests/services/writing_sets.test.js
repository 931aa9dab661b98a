import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CodedError, containerLength, itemLength } from '../../core/index.js';
import { endsOnConfirming, nextToSend, partAfter } from '../../services/jobs/job_facts.js';
import {
    CAPS,
    capacityOf,
    estimateFileCount,
    isPackingAChoice,
    piecesOf,
} from '../../services/sending/packing.js';
import { namedOutputs } from '../../services/jobs/sets/written.js';
import { bytesOfOutput, choosing, contentsOf, lettered, readAs } from './jobs.js';
import { cached } from './memory_device.js';
import { ALBUM, SMALL_CAP, decryptedIn, mailed, takeParts, textOf, shrinkMailCap } from './sets.js';
import { addFiles, before, failAt, jobOf, namesOf, outcomes } from './world.js';

shrinkMailCap();

const metasIn = async (app) =>
    Promise.all(
        jobOf(app).outputs.map(
            async (one) => (await readAs(['Ana'], app, bytesOfOutput(app, one))).metas,
        ),
    );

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

const namesIn = (app) => namesOf(namedOutputs(jobOf(app)));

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
                await app.job.take('decrypt', addFiles(app, { ...parts }));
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
        assert.ok(pieces.every((piece) => lengthOf(piece) <= 100_000_000));
        assert.ok(
            pieces
                .slice(0, -1)
                .every((piece) => lengthOf({ ...piece, size: piece.size + 1 }) > 100_000_000),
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

test('parts are shared under one random stem and saved under the real one', async () => {
    const app = await mailed();
    for (let tap = 0; tap < 5; tap += 1) await app.sending.send('share');
    await app.sending.send('files', jobOf(app).outputs[1]);
    await app.sending.send('files');
    const shared = app.disk.shared.map((files) => namesOf(files).join());
    const [stem] = /^[0-9a-f]{8}(?=-)/.exec(shared[0]);
    assert.deepEqual(
        shared,
        [1, 2, 3, 4, 5].map((number) => `${stem}-0${number}of05.dfx`),
    );
    assert.deepEqual(
        namesOf(app.disk.saved),
        [2, 1, 3, 4, 5].map((number) => `a.jpg +3-0${number}of05.dfx`),
    );
});

test('the next part to share is the first that has not gone, by any way', async () => {
    const app = await mailed();
    const next = () => nextToSend(jobOf(app), 'share').map(({ part }) => part.number);
    await app.sending.send('files', jobOf(app).outputs[0]);
    app.device.shareOutcome = 'unconfirmed';
    await app.sending.send('share');
    assert.deepEqual(next(), [2]);
    await app.sending.answer(true);
    assert.deepEqual(next(), [3]);
});

test('pieces leave only together: a stop throws them away, and Continue reuses their numbers', async () => {
    const app = await choosing(ALBUM, { sendAs: 'mail' });
    before(app, 'files.create', 5, app.job.cancel);
    await app.job.start();
    assert.deepEqual(
        [namesIn(app), app.disk.cache.size],
        [['a.jpg +3-01.dfx', 'a.jpg +3-02.dfx'], 2],
    );
    await app.job.resume();
    assert.deepEqual((await layoutOf(app)).slice(2), [
        'clip.mp4.001 3:1/4',
        'clip.mp4.002 4:1/4',
        'clip.mp4.003 5:1/4',
    ]);
    assert.deepEqual([(await setsOf(app)).size, namesIn(app)[0]], [1, 'a.jpg +3-01of05.dfx']);
});

test('all pieces come from one opening, and a file that grows meanwhile leaves none', async () => {
    const app = await choosing({ clip: ALBUM['clip.mp4'] }, { sendAs: 'mail' });
    const { open } = app.files;
    let opens = 0;
    app.files.open = async (item) => {
        opens += 1;
        return { ...(await open(item)), size: 39_000 };
    };
    await app.job.start();
    assert.deepEqual([outcomes(app), opens, app.disk.cache.size], [['source_changed'], 1, 0]);
});

test('Retry and Pick again keep an item’s index; anything else picked later is a second set', async () => {
    const app = await choosing(lettered('abc'));
    await app.job.take('encrypt', addFiles(app, { cloud: '' }, { problem: 'in_cloud' }));
    before(app, 'files.open', 2, () => {
        throw new CodedError('source_changed');
    });
    await app.job.start();
    assert.deepEqual(namesIn(app), ['a +1.dfx']);
    await app.job.take('encrypt', addFiles(app, { cloud: 'now here', b: 'edited', d: 'd' }));
    assert.deepEqual(await layoutOf(app), ['a 1:0/3, c 1:2/3', 'b 2:1/3', 'cloud 1:0/2, d 1:1/2']);
    assert.equal((await setsOf(app)).size, 2);
    assert.deepEqual(namesIn(app), ['a +2-01of02.dfx', 'a +2-02of02.dfx', 'cloud +1.dfx']);
});

test('the total is left out while an item may still be added', async () => {
    const app = await choosing(ALBUM, { sendAs: 'mail' });
    failAt(app, 'files.open', 1);
    await app.job.start();
    assert.deepEqual(namesIn(app).slice(0, 2), ['a.jpg +3-01.dfx', 'a.jpg +3-02.dfx']);
});

test('a handed-over video stays until every one of its pieces has gone', async () => {
    const app = await mailed({ clip: ALBUM['clip.mp4'] }, { owned: true });
    const copies = [];
    for (let tap = 0; tap < 3; tap += 1) {
        await app.sending.send('share');
        copies.push(cached(app.disk, 'incoming').length);
    }
    assert.deepEqual(copies, [1, 1, 0]);
});

for (const [fault, fails] of Object.entries({
    'at once': () => true,
    'part-way': ({ offset }) => offset > 0,
    'only when it is read for the container': ({ isFirstPass, offset }) => !isFirstPass && !offset,
})) {
    test(`when one file in ten fails to read ${fault}, each file is opened only a few times`, async () => {
        const names = Array.from({ length: 200 }, (_, at) => `f${at}`);
        const app = await choosing(Object.fromEntries(names.map((name) => [name, name])));
        const { open } = app.files;
        let opens = 0;
        app.files.open = async (item) => {
            const source = await open(item);
            opens += 1;
            function read(offset, length) {
                const isFirstPass = length > source.size;
                if (item.name.endsWith('9') && fails({ offset, isFirstPass }))
                    throw new CodedError('source_unreadable');
                return source.read(offset, length);
            }
            return { ...source, read };
        };
        await app.job.start();
        const contents = await contentsOf(app);
        assert.deepEqual(
            contents.flatMap(Object.keys),
            names.filter((name) => !name.endsWith('9')),
        );
        assert.ok(opens <= 2.5 * names.length, `${opens} opens`);
        assert.equal(contents.length === 1, !fault.startsWith('only'));
    });
}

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

test('parts that were saved first are still mailed one after another, to the last', async () => {
    const app = await mailed();
    await app.sending.send('files');
    app.device.shareOutcome = 'unconfirmed';
    const steps = [];
    for (const output of jobOf(app).outputs) {
        await app.sending.send('share', output);
        steps.push(
            endsOnConfirming(jobOf(app)) ? 'end' : partAfter(jobOf(app), output).part.number,
        );
        await app.sending.answer(true);
    }
    assert.deepEqual(steps, [2, 3, 4, 5, 'end']);
});

test('a file that was shared alone has the stem of the part that Retry adds', async () => {
    const app = await choosing(lettered('ab'));
    failAt(app, 'files.open', 2);
    await app.job.start();
    await app.sending.send('share');
    await app.job.retry();
    await app.sending.send('share');
    const [first, second] = namesOf(app.disk.shared.flat());
    assert.equal(second, first.replace('.dfx', '-02of02.dfx'));
});
