import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { Tag } from 'cbor-x/index-no-eval';

import { encodeCbor } from '../../core/cbor.js';
import { decodeMeta } from '../../core/container/meta.js';
import { createCore, MAX_ITEMS } from '../../core/index.js';
import {
    frameOf,
    REFERENCE_WRITERS,
    referenceKeys,
    referenceParts,
    referenceV2,
} from './reference.js';
import {
    ana,
    assertCode,
    assertSameBytes,
    bo,
    chie,
    CHUNK,
    decryptBytes,
    encryptBytes,
    ENGINES,
    META,
    metaBytes,
    quickCore as core,
    sampleBytes,
    strangers,
} from './support.js';

const BYTES = sampleBytes(100);
const ITEM = [metaBytes(BYTES.length), BYTES];

const untouched = () => assert.fail('an item was listed or opened');

/** For what the walk must find. */
const refusedAtOnce = (bytes, job) =>
    assertCode(
        () => decryptBytes(core, bytes, { onListed: untouched, sinkFor: untouched, ...job }),
        'damaged',
    );

const flipped = (bytes, at) => bytes.with(at, bytes.at(at) ^ 1);

for (const [number, write] of Object.entries(REFERENCE_WRITERS)) {
    const version = Number(number);

    describe(`version ${version}`, () => {
        const keys = referenceKeys(version, [bo]);
        const withEntries = (entries) => write(...ITEM, { ...keys, entries });

        test("another writer's container of over 256 chunks opens on every engine", async () => {
            const plaintext = sampleBytes(257 * CHUNK + 1);
            const container = write(
                metaBytes(plaintext.length),
                plaintext,
                referenceKeys(version, [chie, bo]),
            );
            for (const engine of ENGINES) {
                assertSameBytes(
                    (await decryptBytes(createCore(engine), container)).plaintext,
                    plaintext,
                );
            }
        });

        test('a container of the wrong length is refused before any of its body is opened', async () => {
            const container = write(metaBytes(40 * CHUNK), sampleBytes(40 * CHUNK));
            await refusedAtOnce(container.subarray(0, -1));
            await refusedAtOnce(Buffer.concat([container, Buffer.of(0)]));
        });

        test('a meta field of the wrong type or range means damaged', async () => {
            const withFields = (fields) => write(metaBytes(0, fields));
            const longest = { name: 'n'.repeat(1024), mime: 'm'.repeat(255), extra: [1] };
            await assertCode(() => decryptBytes(core, withFields(longest)), 'accepted');
            const wrong = [
                ...[-1, 0.5, '0', null, 2n ** 32n + 1n, 2n ** 64n - 1n].map((size) => ({ size })),
                ...['é'.repeat(513), 7, null, BYTES].map((name) => ({ name })),
                ...['m'.repeat(256), ['text/plain']].map((mime) => ({ mime })),
                ...['FILE', '', 0].map((kind) => ({ kind })),
            ];
            for (const fields of wrong) await refusedAtOnce(withFields(fields));
            await refusedAtOnce(write(encodeCbor([META])));
        });

        test('a sealed meta may take 4,096 bytes and no more', async () => {
            const room = 4096 - 16 - metaBytes(0, { extra: '' }).length - 2;
            const withExtra = (length) => write(metaBytes(0, { extra: 'x'.repeat(length) }));
            await assertCode(() => decryptBytes(core, withExtra(room)), 'accepted');
            await refusedAtOnce(withExtra(room + 1));
        });

        test("a header's MAC is checked before anything under it is opened", () =>
            refusedAtOnce(write(...ITEM, { ...keys, headerKey: Buffer.alloc(32) })));

        test('a header lists 1 to 50 recipients', async () => {
            const times = (count) => withEntries(Array(count).fill(keys.entries[0]));
            await assertCode(() => decryptBytes(core, times(50)), 'accepted');
            await refusedAtOnce(times(51));
            await refusedAtOnce(times(0));
        });

        test('an identity that does not unwrap is passed over for one that does', async () => {
            const otherKem = { ...bo, kemSecret: chie.kemSecret };
            const identities = [chie, otherKem, bo];
            assert.deepEqual(
                (await decryptBytes(core, write(...ITEM), { identities })).plaintext,
                BYTES,
            );
            await refusedAtOnce(write(...ITEM), { identities: [chie, otherKem] });
        });

        test('a wrong proof is forged if the sender is known, and goes unchecked if not', async () => {
            const container = withEntries([{ ...keys.entries[0], proofKey: Buffer.alloc(32) }]);
            await assertCode(() => decryptBytes(core, container), 'sender_forged');
            const opened = await decryptBytes(core, container, { contacts: [] });
            assert.deepEqual(
                [opened.senderFingerprint, opened.senderKnown],
                [ana.fingerprint, false],
            );
        });
    });
}

test('a meta by itself has a size of 0 to 4 GiB', async () => {
    for (const size of [-1, -1n, 2n ** 32n + 1n])
        await assertCode(() => decodeMeta(metaBytes(size)), 'damaged');
});

test('packed CBOR, in which a few bytes stand for many, is refused', async () => {
    // Tag 51 sets up a table of prefixes, and each tag 225 copies the second.
    const copies = Array(500).fill(new Tag('y', 225));
    const extra = new Tag([[0], ['', 'x'.repeat(999)], [], copies], 51);
    const packed = metaBytes(0, { extra });
    assert.ok(packed.length < 4000);
    await refusedAtOnce(referenceV2([[packed]]));
});

test('version 0 is damaged, even with every tag right, and version 3 is newer', async () => {
    const ofVersion = (version) => referenceV2([ITEM], { keys: referenceKeys(version, [bo]) });
    await refusedAtOnce(ofVersion(0));
    await assertCode(() => decryptBytes(core, ofVersion(3)), 'newer_version');
});

test('entries may come in any order, and only the first with a hint is unwrapped', async () => {
    const keys = referenceKeys(2, [bo, ...strangers(2)]);
    const withEntries = (entries) => referenceV2([ITEM], { keys: { ...keys, entries } });
    assert.equal(
        (await decryptBytes(core, withEntries(keys.entries.toReversed()))).senderKnown,
        true,
    );

    const spoiled = keys.entries.map((entry) => ({ ...entry, bytes: flipped(entry.bytes, -1) }));
    await assertCode(
        () => decryptBytes(core, withEntries([...keys.entries, ...spoiled])),
        'accepted',
    );
    await refusedAtOnce(withEntries([...spoiled, ...keys.entries]));
});

test('the sender is found among 800 contacts that have only a fingerprint and a key', async () => {
    const contacts = Array.from({ length: 799 }, (_, at) => ({
        fingerprint: at.toString(16).padStart(64, '0'),
        x25519Public: chie.x25519Public,
    }));
    const container = await encryptBytes(core, BYTES);
    assert.equal((await decryptBytes(core, container, { contacts })).senderKnown, false);
    contacts.push({ fingerprint: ana.fingerprint, x25519Public: ana.x25519Public });
    assert.equal((await decryptBytes(core, container, { contacts })).senderKnown, true);
});

test("a container under a contact's or the reader's own fingerprint is forged", async () => {
    for (const claimed of [ana, bo]) {
        const sender = { ...chie, fingerprint: claimed.fingerprint };
        const container = await encryptBytes(core, BYTES, { sender });
        await assertCode(() => decryptBytes(core, container), 'sender_forged');
    }
});

test('a contact whose key is of low order proves nothing', () => {
    const contacts = [{ fingerprint: ana.fingerprint, x25519Public: new Uint8Array(32) }];
    return assertCode(() => decryptBytes(core, referenceV2([ITEM]), { contacts }), 'sender_forged');
});

test('every byte of a proof counts', async () => {
    for (const at of [0, 31]) {
        const container = referenceV2([ITEM], { trailer: (bytes) => flipped(bytes, at) });
        await assertCode(() => decryptBytes(core, container), 'sender_forged');
    }
});

test('a trailer holds whole proofs, then up to 1 MiB of zeros and nothing else', async () => {
    await assertCode(() => decryptBytes(core, referenceV2([ITEM], { zeros: 2 ** 20 })), 'accepted');
    for (const zeros of [2 ** 20 + 1, -1]) await refusedAtOnce(referenceV2([ITEM], { zeros }));
    for (const zeros of [1, 7, 64, 1001, 2 ** 16, 2 ** 16 + 1, 2 ** 20]) {
        for (const at of [32, -1]) {
            await refusedAtOnce(
                referenceV2([ITEM], { zeros, trailer: (bytes) => flipped(bytes, at) }),
            );
        }
    }
});

test('a frame of an unknown type, or of a meta shorter than a tag, is damaged', async () => {
    const frames = [
        (type, length) => frameOf(type && 2, length),
        (type, length) => frameOf(type || 2, length),
        (type, length) => frameOf(type, type ? 15 : length),
    ];
    for (const frame of frames) await refusedAtOnce(referenceV2([ITEM], { frame }));
});

test('a 10,001st item is damaged', () =>
    refusedAtOnce(referenceV2(Array(MAX_ITEMS + 1).fill([metaBytes(0)]))));

/** A source of these parts, with zeros for those that are only a length. */
function sparseSource(parts) {
    function read(offset, length) {
        let skipped = offset;
        for (const part of parts) {
            if (skipped < part.length) {
                return (
                    part.subarray?.(skipped) ??
                    new Uint8Array(Math.min(length, part.length - skipped))
                );
            }
            skipped -= part.length;
        }
        return new Uint8Array(0);
    }
    return { size: parts.reduce((sum, part) => sum + part.length, 0), read };
}

test('items may add up to 4 GiB and no more', async () => {
    const withFirst = (size) => sparseSource(referenceParts([[metaBytes(size), size], ITEM]));
    const onListed = (listed) => Promise.reject(listed);
    await assert.rejects(decryptBytes(core, null, { source: withFirst(2 ** 32 - 100), onListed }), {
        count: 2,
        size: 2 ** 32,
    });
    await refusedAtOnce(null, { source: withFirst(2 ** 32 - 99) });
});

test('the listing is awaited before the first sink, and the sinks are asked for in order', async () => {
    const events = [];
    await decryptBytes(core, referenceV2([ITEM, [metaBytes(0, { name: 'empty' })]]), {
        onListed: (listed) =>
            new Promise((resolve) => setImmediate(() => resolve(events.push(listed)))),
        sinkFor(meta, index) {
            events.push([meta, index]);
            return { append: (bytes) => events.push(bytes.length) };
        },
    });
    const metas = [
        { ...META, size: 100 },
        { ...META, name: 'empty', size: 0 },
    ];
    assert.deepEqual(events, [{ count: 2, size: 100, metas }, [metas[0], 0], 100, [metas[1], 1]]);
});

test('a file that is rewritten after the walk cannot lend its proof to other names', async () => {
    const keys = referenceKeys(2, [bo, chie]);
    const [honest, renamed] = ['a.pdf', 'a.exe'].map((name) =>
        referenceParts([[metaBytes(100, { name }), BYTES]], { keys }),
    );
    // A co-recipient can seal another meta, and must keep the sender's trailer.
    const bytes = Buffer.concat(renamed.with(-1, honest.at(-1)));
    const onListed = () => bytes.set(Buffer.concat(honest));
    await assertCode(() => decryptBytes(core, bytes, { onListed }), 'sender_forged');
});
