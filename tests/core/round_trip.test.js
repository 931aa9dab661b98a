import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { containerSize, createCore } from '../../core/index.js';
import {
    ana,
    assertSameBytes,
    bo,
    CHUNK,
    decryptBytes,
    encryptBytes,
    ENGINES,
    META,
    quickCore,
    sampleBytes,
    seeded,
    strangers,
} from './support.js';

// Past 256 chunks, the index needs a second byte of the nonce.
const LONGEST = 257 * CHUNK + 3;
const EDGE_SIZES = [0, 1, CHUNK - 1, CHUNK, CHUNK + 1, LONGEST];
const RECIPIENT_COUNTS = [1, 2, 50];

const sample = sampleBytes(LONGEST);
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

async function roundTrip({ writer, reader, size, count, position, limits }) {
    const plaintext = sample.subarray(0, size);
    const recipients = others.slice(0, count - 1);
    recipients.splice(position % count, 0, bo);

    const source = shortReads(plaintext, limits);
    const container = await encryptBytes(writer, plaintext, { source, recipients });
    const spare = containerSize(size, count) - container.length;
    assert.ok(spare >= 0 && spare < 4096, `containerSize is over by ${spare}`);

    const job = { source: shortReads(container, limits) };
    const { plaintext: opened, ...result } = await decryptBytes(reader, container, job);
    assertSameBytes(opened, plaintext);
    const meta = { ...META, size };
    assert.deepEqual(result, { meta, senderFingerprint: ana.fingerprint, senderKnown: true });
}

cores.forEach((writer, at) => {
    const reader = cores[(at + 1) % cores.length];
    for (const count of RECIPIENT_COUNTS) {
        test(`${writer.engineName} to ${reader.engineName}: chunk edges, ${count} recipients`, async () => {
            for (const size of EDGE_SIZES) {
                const limits = [1, CHUNK - 1, 7, 3 * CHUNK + 5];
                await roundTrip({ writer, reader, size, count, position: size, limits });
            }
        });
    }
});

test('any size near a chunk or block edge survives any short reads, on any two engines', () => {
    const nearEdge = fc
        .tuple(
            fc.constantFrom(0, 1, 2, 15, 16, 17, 32, 48, 64, 128),
            fc.integer({ min: -2, max: 2 }),
        )
        .map(([chunks, offset]) => Math.max(0, chunks * CHUNK + offset));
    const trips = fc.record({
        writer: fc.constantFrom(...cores),
        reader: fc.constantFrom(...cores),
        size: fc.oneof(nearEdge, fc.nat(3 * CHUNK)),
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
