import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createCore } from '../../core/index.js';
import { containerSize } from './container_size.js';
import {
    ana,
    assertSameBytes,
    bo,
    CHUNK,
    decryptBytes,
    encryptBytes,
    encryptItems,
    ENGINES,
    META,
    quickCore,
    sampleBytes,
    seeded,
    strangers,
} from './support.js';

// Past 256 chunks, the index needs a second byte of the nonce.
const LONGEST = 257 * CHUNK + 3;
const EDGE_SIZES = [0, 1, CHUNK - 1, LONGEST, CHUNK, 0, CHUNK + 1];
const RECIPIENT_COUNTS = [1, 2, 50];

const sample = sampleBytes(LONGEST + EDGE_SIZES.length);
const others = strangers(49);
const cores = ENGINES.map((engine) => createCore(engine));

/** Returns at most `limits` bytes a read, in turn, and always in the same buffer. */
function shortReads(bytes, limits) {
    const buffer = new Uint8Array(Math.max(...limits));
    let calls = 0;
    return {
        size: bytes.length,
        read(offset, length) {
            const limit = Math.min(length, limits[calls++ % limits.length]);
            const piece = bytes.subarray(offset, offset + limit);
            buffer.set(piece);
            const result = buffer.subarray(0, piece.length);
            return calls % 2 ? result : Promise.resolve(result);
        },
    };
}

async function roundTrip({ writer, reader, sizes, count, position, limits }) {
    const plaintexts = sizes.map((size, at) => sample.subarray(at, at + size));
    const metas = sizes.map((size, at) => ({ ...META, name: `${'é'.repeat(at)}.pdf`, size }));
    const recipients = others.slice(0, count - 1);
    recipients.splice(position % count, 0, bo);

    const items = plaintexts.map((bytes, at) => ({
        source: shortReads(bytes, limits),
        meta: metas[at],
    }));
    const container = await encryptItems(writer, items, { recipients });
    const planned = metas.map((meta) => ({ size: meta.size, meta }));
    assert.equal(container.length, containerSize(planned, count));

    const opened = await decryptBytes(reader, container, { source: shortReads(container, limits) });
    plaintexts.forEach((plaintext, at) => assertSameBytes(opened.plaintexts[at], plaintext));
    assert.deepEqual(
        [opened.metas, opened.senderFingerprint, opened.senderKnown],
        [metas, ana.fingerprint, true],
    );
}

cores.forEach((writer, at) => {
    const reader = cores[(at + 1) % cores.length];
    for (const count of RECIPIENT_COUNTS) {
        test(`${writer.engineName} to ${reader.engineName}: chunk edges, ${count} recipients`, async () => {
            const limits = [1, CHUNK - 1, 7, 3 * CHUNK + 5];
            await roundTrip({ writer, reader, sizes: EDGE_SIZES, count, position: at, limits });
        });
    }
});

test('any items near a chunk or block edge survive any short reads, on any two engines', () => {
    const nearEdge = fc
        .tuple(fc.constantFrom(0, 1, 2, 7, 8, 9, 16, 32, 64, 128), fc.integer({ min: -2, max: 2 }))
        .map(([chunks, offset]) => Math.max(0, chunks * CHUNK + offset));
    const trips = fc.record({
        writer: fc.constantFrom(...cores),
        reader: fc.constantFrom(...cores),
        sizes: fc.array(fc.oneof(nearEdge, fc.nat(3 * CHUNK), fc.nat(99)), {
            minLength: 1,
            maxLength: 4,
        }),
        count: fc.constantFrom(...RECIPIENT_COUNTS),
        position: fc.nat(49),
        limits: fc
            .array(fc.integer({ min: 1, max: 2 * CHUNK }), { maxLength: 4 })
            .map((limits) => [...limits, 4099]),
    });
    return fc.assert(fc.asyncProperty(trips, roundTrip), seeded(30));
});

test('each of fifty recipients opens the container and proves its sender', async () => {
    const recipients = [bo, ...others];
    const container = await encryptBytes(quickCore, sample.subarray(0, 9), { recipients });
    for (const identity of recipients) {
        const result = await decryptBytes(quickCore, container, { identities: [ana, identity] });
        assert.deepEqual([result.plaintext, result.senderKnown], [sample.slice(0, 9), true]);
    }
});
