import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeMeta, encodeMeta } from '../../core/container/meta.js';
import {
    containerLength,
    createCore,
    itemLength,
    MAX_FILE_BYTES,
    MAX_ITEMS,
} from '../../core/index.js';
import { containerSize } from './container_size.js';
import { referenceKeys, referenceV2 } from './reference.js';
import {
    ana,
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
    quickCore as core,
    sampleBytes,
    strangers,
    untouchedSink,
    withDraws,
} from './support.js';

const BYTES = sampleBytes(100);
const COUNT_OFFSET = 37;

const refusedAtOnce = (job, code) =>
    assertCode(() => encryptBytes(core, BYTES, { sink: untouchedSink, ...job }), code);

for (const engine of ENGINES) {
    test(`on ${engine.name}, a container is what another writer makes of the same randomness`, async () => {
        const plaintexts = [9 * CHUNK + 1, 0, 5].map(sampleBytes);
        const items = plaintexts.map((bytes) => itemOf(bytes));
        for (const recipients of [[bo], [bo, chie, ...strangers(6)]]) {
            const { result, draws } = await withDraws(() =>
                encryptItems(createCore(engine), items, { recipients }),
            );
            assert.deepEqual(
                draws.map(({ length }) => length),
                [32, 32, ...recipients.map(() => 32), 12],
            );
            const expected = referenceV2(
                plaintexts.map((bytes) => [metaBytes(bytes.length), bytes]),
                { keys: referenceKeys(2, recipients, draws) },
            );
            assertSameBytes(result, expected);
        }
    });
}

test('a container shows no name and no part of a fingerprint', async () => {
    const container = Buffer.from(await encryptBytes(core, BYTES, { recipients: [bo, chie] }));
    const starts = [ana, bo, chie].map(({ fingerprint }) =>
        Buffer.from(fingerprint.slice(0, 16), 'hex'),
    );
    assert.ok(![...starts, META.name].some((bytes) => container.includes(bytes)));
});

test('limits are checked before any output', async () => {
    await refusedAtOnce({ recipients: [] }, 'no_recipients');
    await refusedAtOnce({ recipients: strangers(51) }, 'too_many_recipients');
    await refusedAtOnce({ items: [] }, 'nothing_to_encrypt');
    await refusedAtOnce({ source: { size: MAX_FILE_BYTES + 1 } }, 'too_large');
    for (const size of [-1, 1.5, NaN, undefined]) {
        await refusedAtOnce({ source: { size } }, 'source_changed');
    }
});

test('a container takes 10,000 items and no more', async () => {
    const items = Array(MAX_ITEMS).fill(itemOf(new Uint8Array(0)));
    assert.equal((await decryptBytes(core, await encryptItems(core, items))).metas.length, 10_000);
    await assertCode(() => encryptItems(core, [...items, items[0]]), 'too_large');
});

test('the items of a container may add up to 4 GiB and no more', async () => {
    const started = new Error('started to read');
    const withSecond = (size) =>
        encryptItems(core, [
            itemOf(BYTES),
            { source: { size, read: () => assert.fail(started) }, meta: META },
        ]);
    await assert.rejects(withSecond(2 ** 32 - BYTES.length), started);
    await assertCode(() => withSecond(2 ** 32 - BYTES.length + 1), 'too_large');
});

test('unusable recipient keys are refused before any output', async () => {
    const { kemPublic, x25519Public } = chie;
    const unusable = [
        { kemPublic, x25519Public: new Uint8Array(32) },
        { kemPublic: new Uint8Array(1184).fill(255), x25519Public },
        { kemPublic: kemPublic.subarray(1), x25519Public },
        { kemPublic, x25519Public, fingerprint: ana.fingerprint },
    ];
    for (const keys of unusable) await refusedAtOnce({ recipients: [bo, keys] }, 'invalid_card');
});

test('a recipient is listed once, and repeats do not count toward the limit', async () => {
    const recipients = [chie, ...Array.from({ length: 60 }, () => ({ ...bo }))];
    assert.equal((await encryptBytes(core, BYTES, { recipients }))[COUNT_OFFSET], 2);
});

test('a long name loses its middle, and an impossible type is replaced', async () => {
    const meta = { name: `${'🌊'.repeat(300)}.heic`, mime: 'x'.repeat(256), kind: 'photo' };
    const container = await encryptBytes(core, BYTES, { meta });
    assert.equal(container.length, containerSize([{ size: BYTES.length, meta }], 1));
    assert.deepEqual((await decryptBytes(core, container)).metas, [
        {
            name: `${'🌊'.repeat(127)}…${'🌊'.repeat(127)}.heic`,
            mime: 'application/octet-stream',
            size: BYTES.length,
            kind: 'photo',
        },
    ]);
});

test('a kind that no reader would take is not written', () =>
    assert.rejects(encryptBytes(core, BYTES, { meta: { ...META, kind: 'song' } }), TypeError));

test('padding takes a file to the next step, of 256 bytes to 1 MiB', () => {
    // A header, the last frame and the proofs for one recipient.
    const fixed = 1258 + 20 + 48;
    const padded = [
        [1536, 1536],
        [1537, 1792],
        [2 ** 14 - 1, 2 ** 14],
        [2 ** 14 + 1, 2 ** 14 + 512],
        [2 ** 25 - 2 ** 20 + 1, 2 ** 25 - 2 ** 19],
        [2 ** 32, 2 ** 32],
        [2 ** 32 + 1, 2 ** 32 + 2 ** 20],
    ];
    for (const [length, expected] of padded)
        assert.equal(containerLength(length - fixed, 1), expected);
});

test("an item's length is its frame, its meta and its body", () => {
    const meta = { name: 'a', mime: 'b', kind: 'file' };
    assert.equal(itemLength({ size: 0, meta }), 20 + (31 + 16) + 16);
    assert.equal(itemLength({ size: 2 ** 32, meta }), 20 + (39 + 16) + 2 ** 32 + 16 * 2 ** 16);
});

test('a size is written as the shortest integer, and never as a float', () => {
    const encodings = [
        [23, '17'],
        [65536, '1a00010000'],
        [2 ** 31, '1a80000000'],
        [2 ** 32 - 1, '1affffffff'],
        [2 ** 32, '1b0000000100000000'],
    ];
    for (const [size, encoded] of encodings) {
        const meta = { name: 'a', mime: 'b', size, kind: 'file' };
        const expected = `a4646e616d656161646d696d6561626473697a65${encoded}646b696e646466696c65`;
        assert.equal(Buffer.from(encodeMeta(meta)).toString('hex'), expected);
        assert.deepEqual(decodeMeta(encodeMeta(meta)), meta);
    }
});
