import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeCbor } from '../../core/cbor.js';
import { decodeHeader } from '../../core/container/header.js';
import { containerSize, createCore, MAX_FILE_BYTES } from '../../core/index.js';
import { decodeMeta, encodeMeta } from '../../core/container/meta.js';
import { referenceContainer } from './reference.js';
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
    quickCore as core,
    sampleBytes,
    strangers,
    untouchedSink,
} from './support.js';

const BYTES = sampleBytes(100);

const refusedAtOnce = (job, code) =>
    assertCode(() => encryptBytes(core, BYTES, { sink: untouchedSink, ...job }), code);

test("another writer's container of over 256 chunks opens on every engine", async () => {
    const plaintext = sampleBytes(257 * CHUNK + 1);
    const meta = encodeCbor({ ...META, size: plaintext.length });
    const container = referenceContainer(meta, plaintext);
    for (const engine of ENGINES) {
        assertSameBytes((await decryptBytes(createCore(engine), container)).plaintext, plaintext);
    }
});

test('limits are checked before any output', async () => {
    await refusedAtOnce({ recipients: [] }, 'no_recipients');
    await refusedAtOnce({ recipients: strangers(51) }, 'too_many_recipients');
    await refusedAtOnce({ source: { size: MAX_FILE_BYTES + 1 } }, 'too_large');
    for (const size of [-1, 1.5, NaN, undefined]) {
        await refusedAtOnce({ source: { size } }, 'source_changed');
    }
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
    assert.equal(decodeHeader(await encryptBytes(core, BYTES, { recipients })).entries.length, 2);
});

test('no key or nonce is used for two containers', async () => {
    const first = decodeHeader(await encryptBytes(core, BYTES, { recipients: [bo, chie] }));
    const second = decodeHeader(await encryptBytes(core, BYTES, { recipients: [bo, chie] }));
    assert.notDeepEqual(first.baseNonce, second.baseNonce);
    for (const field of ['kemCiphertext', 'ephemeralPublic', 'wrappedKey']) {
        assert.notDeepEqual(first.entries[0][field], second.entries[0][field]);
    }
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

test("a container under someone else's fingerprint is forged, or a mere claim", async () => {
    for (const claimed of [ana, bo]) {
        const sender = { ...chie, fingerprint: claimed.fingerprint };
        const container = await encryptBytes(core, BYTES, { sender });
        await assertCode(() => decryptBytes(core, container), 'sender_forged');
    }
    const claim = await encryptBytes(core, BYTES, {
        sender: { ...chie, fingerprint: ana.fingerprint },
    });
    assert.equal((await decryptBytes(core, claim, { contacts: [] })).senderKnown, false);
});

test('an entry that does not unwrap is passed over for one that does', async () => {
    const container = await encryptBytes(core, BYTES, { recipients: [chie, bo] });
    const sameHint = { ...ana, fingerprint: chie.fingerprint.slice(0, 16).padEnd(64, '0') };
    const { plaintext } = await decryptBytes(core, container, { identities: [sameHint, bo] });
    assert.deepEqual(plaintext, BYTES);
});

test('a container of the wrong length is refused before any of its body is opened', async () => {
    const container = await encryptBytes(core, sampleBytes(40 * CHUNK));
    for (const bytes of [container.subarray(0, -1), Buffer.concat([container, Buffer.of(0)])]) {
        await assertCode(() => decryptBytes(core, bytes, { sink: untouchedSink }), 'damaged');
    }
});

test('a long name keeps its extension, and an impossible type is replaced', async () => {
    const meta = { name: `${'🌊'.repeat(300)}.heic`, mime: 'x'.repeat(256), kind: 'photo' };
    assert.deepEqual((await decryptBytes(core, await encryptBytes(core, BYTES, { meta }))).meta, {
        name: `${'🌊'.repeat(254)}.heic`,
        mime: 'application/octet-stream',
        size: BYTES.length,
        kind: 'photo',
    });
});

test('containerSize covers the longest name and type', async () => {
    const meta = { name: 'n'.repeat(1024), mime: 'm'.repeat(255), kind: 'video' };
    assert.ok((await encryptBytes(core, BYTES, { meta })).length <= containerSize(100, 1));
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

test('a meta field of the wrong type or range means damaged', async () => {
    const open = (fields) =>
        decryptBytes(core, referenceContainer(encodeCbor({ ...META, size: 0, ...fields })));
    await assertCode(() => open({ name: 'n'.repeat(1024), extra: [1] }), 'accepted');
    const wrong = [
        ...[-1, 0.5, '0', null, 2n ** 32n + 1n, 2n ** 64n - 1n].map((size) => ({ size })),
        ...['é'.repeat(513), 7, null, BYTES].map((name) => ({ name })),
        ...['m'.repeat(256), ['text/plain']].map((mime) => ({ mime })),
        ...['FILE', '', 0].map((kind) => ({ kind })),
        { extra: 'x'.repeat(4096) },
    ];
    for (const fields of wrong) await assertCode(() => open(fields), 'damaged');
});
