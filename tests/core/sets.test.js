import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createCore, MAX_SET_COUNT } from '../../core/index.js';
import { containerSize } from './container_size.js';
import { armored, referenceKeys, referenceV1, referenceV2 } from './reference.js';
import { isSoundPart, PART, PIECE } from './set_model.js';
import {
    assertCode,
    assertSameBytes,
    bo,
    chie,
    CHUNK,
    decryptBytes,
    encryptBytes,
    encryptItems,
    ENGINES,
    itemOf,
    META,
    metaBytes,
    outcomeOf,
    quickCore as core,
    sampleBytes,
    seeded,
} from './support.js';

const cores = ENGINES.map((engine) => createCore(engine));
const itemsOf = (metas) => metas.map((meta) => itemOf(sampleBytes(meta.size), meta));
const recordOf = ({ size, ...fields }) => [metaBytes(size, fields), sampleBytes(size)];
const byReference = (metas, options) => referenceV2(metas.map(recordOf), options);
const PIECE_META = { ...META, size: 70, part: PART, piece: PIECE };

/** The outcome of reading, which must be known before the listing if it is a refusal. */
async function readingOutcome(container) {
    let isListed = false;
    const onListed = () => (isListed = true);
    const outcome = await outcomeOf(() => decryptBytes(core, container, { onListed }));
    assert.equal(isListed, outcome === 'accepted');
    return outcome;
}

const mostly = (usual, other) => fc.oneof({ arbitrary: usual, weight: 7 }, other);
const usually = (value, ...others) => mostly(fc.constant(value), fc.constantFrom(...others));

const nearlyPart = fc.record({
    set: usually(PART.set, new Uint8Array(16), PART.set.slice(1), new Uint8Array(17), 'set'),
    number: usually(2, 0, 1, 1.5, '2', MAX_SET_COUNT, MAX_SET_COUNT + 1, undefined),
    index: mostly(fc.nat(2), fc.constantFrom(-1, 3, 0.5, '0', null)),
    count: usually(3, 0, 1, 2.5, MAX_SET_COUNT, MAX_SET_COUNT + 1, null),
});
const nearlyPiece = fc.record({
    size: usually(100, 99, 101, 100.5, '100', undefined),
    offset: usually(30, -1, 0, 31, 0.5, '30', undefined),
});
const sized = fc.record({ size: usually(70, 0, 1) });
const inPart = fc.record({ size: usually(70, 0, 1), part: nearlyPart });
const asPiece = (item) =>
    fc
        .tuple(item, nearlyPiece)
        .map(([meta, piece]) => ({ ...meta, piece: { ...PIECE, ...piece } }));
const nearlyMeta = fc
    .oneof(
        { arbitrary: inPart, weight: 6 },
        { arbitrary: asPiece(inPart), weight: 3 },
        sized,
        asPiece(sized),
    )
    .map((meta) => ({ ...META, ...meta }));

test('the writer and the reader take exactly the metas that the format allows', async () => {
    const verdicts = [];
    async function agrees(metas) {
        const isSound = isSoundPart(metas);
        verdicts.push(isSound);
        assert.equal(await readingOutcome(byReference(metas)), isSound ? 'accepted' : 'damaged');
        const writing = encryptItems(core, itemsOf(metas));
        await (isSound ? writing : assert.rejects(writing, TypeError));
    }
    const lists = fc.array(nearlyMeta, { minLength: 1, maxLength: 3 });
    await fc.assert(fc.asyncProperty(lists, agrees), seeded(600));
    assert.ok(verdicts.filter(Boolean).length > verdicts.length / 10);
});

test('a `part` or `piece` that is no map, or a piece whose item is no meta, is damaged', async () => {
    const noMaps = [null, undefined, false, 0, '', [], PART.set];
    const noMetas = [{ name: 'é'.repeat(513) }, { mime: 'x'.repeat(256) }, { name: 1 }];
    for (const meta of [
        ...noMaps.map((part) => ({ size: 70, part })),
        ...noMaps.map((piece) => ({ ...PIECE_META, piece })),
        ...noMetas.map((fields) => ({ ...PIECE_META, piece: { ...PIECE, ...fields } })),
    ]) {
        assert.equal(await readingOutcome(byReference([meta])), 'damaged');
    }
});

test('any part comes back with its metas, at its planned length, on any two engines', () => {
    const upTo = (most) => fc.oneof(fc.nat(most), fc.constant(most));
    const lone = fc.tuple(fc.integer({ min: 1, max: 2 * CHUNK + 1 }), upTo(2 ** 32 - 3 * CHUNK));
    const trips = fc.record({
        writer: fc.constantFrom(...cores),
        reader: fc.constantFrom(...cores),
        recipients: fc.constantFrom([bo], [chie, bo]),
        set: fc.uint8Array({ minLength: 16, maxLength: 16 }),
        number: upTo(MAX_SET_COUNT - 1).map((below) => below + 1),
        indexes: fc.uniqueArray(upTo(MAX_SET_COUNT - 1), { minLength: 1, maxLength: 3 }),
        stretch: fc.option(lone, { freq: 2 }),
        wholeSize: fc.constantFrom(null, 2 ** 32),
    });

    function metasOf({ set, number, indexes, stretch, wholeSize }) {
        const partOf = (index) => ({ set, number, index, count: Math.max(...indexes) + 1 });
        if (!stretch) return indexes.map((index, size) => ({ ...META, size, part: partOf(index) }));
        const [size, offset] = stretch;
        const piece = { ...PIECE, size: wholeSize ?? offset + size, offset };
        return [{ ...META, size, part: partOf(indexes[0]), piece }];
    }

    async function roundTrip({ writer, reader, recipients, ...wanted }) {
        const metas = metasOf(wanted);
        const container = await encryptItems(writer, itemsOf(metas), { recipients });
        const planned = metas.map((meta) => ({ size: meta.size, meta }));
        assert.equal(container.length, containerSize(planned, recipients.length));
        const opened = await decryptBytes(reader, container);
        assert.deepEqual(opened.metas, metas);
        metas.forEach(({ size }, at) => assertSameBytes(opened.plaintexts[at], sampleBytes(size)));
    }
    return fc.assert(fc.asyncProperty(trips, roundTrip), seeded(40));
});

test('a piece’s two names are shortened apart, and the outer keeps its ordinal', async () => {
    const name = `${'海'.repeat(400)}.mp4`;
    const piece = { ...PIECE, name, mime: 'x'.repeat(256) };
    const meta = { ...PIECE_META, name: `${name}.1234`, piece };
    const container = await encryptItems(core, itemsOf([meta]));
    const [read] = (await decryptBytes(core, container)).metas;
    assert.match(read.name, /^海+…海+\.mp4\.1234$/);
    assert.match(read.piece.name, /^海+…海+\.mp4$/);
    assert.equal(read.piece.mime, 'application/octet-stream');
});

test('a piece of an item of over 4 GiB is too large to write', () => {
    const meta = { ...PIECE_META, piece: { ...PIECE, size: 2 ** 32 + 1 } };
    return assertCode(() => encryptItems(core, itemsOf([meta])), 'too_large');
});

test('unknown keys in `part` and `piece` are passed over', async () => {
    const meta = { ...PIECE_META, part: { ...PART, more: 1 }, piece: { ...PIECE, more: 1 } };
    assert.deepEqual((await decryptBytes(core, byReference([meta]))).metas, [PIECE_META]);
});

test('version 1 and text messages pass over both keys, valid or not', async () => {
    const hello = Buffer.from('hello');
    for (const fields of [{ part: PART, piece: PIECE }, { part: 0 }, { piece: PIECE }]) {
        const { metas } = await decryptBytes(core, referenceV1(metaBytes(5, fields), hello));
        assert.deepEqual(metas, [{ ...META, size: 5 }]);
        const message = referenceV2([[metaBytes(5, { kind: 'text', ...fields }), hello]]);
        const text = armored('DFMSG1:', message);
        assert.equal((await core.decryptText({ text, identities: [bo] })).text, 'hello');
    }
});

test('a container has one id, for every recipient and engine, and no other has it', async () => {
    const idOf = async (container, job, reader = core) =>
        (await decryptBytes(reader, container, job)).containerId;
    const shared = await encryptBytes(core, sampleBytes(9), { recipients: [bo, chie] });
    assert.match(await idOf(shared), /^[0-9a-f]{64}$/);
    for (const reader of cores) {
        const stranger = { identities: [chie], contacts: [] };
        assert.equal(await idOf(shared, stranger, reader), await idOf(shared));
    }

    // The reference writer gives all containers for the same people one header.
    const keys = referenceKeys(2, [bo, chie]);
    const containers = [
        await encryptBytes(core, sampleBytes(9)),
        await encryptBytes(core, sampleBytes(9)),
        referenceV1(metaBytes(0)),
        ...['one', 'two'].map((body) => referenceV2([[metaBytes(3), Buffer.from(body)]], { keys })),
        ...[0, 30].map((offset) => byReference([{ ...PIECE_META, piece: { ...PIECE, offset } }])),
    ];
    const ids = await Promise.all(containers.map((container) => idOf(container)));
    assert.equal(new Set(ids).size, containers.length);
});
