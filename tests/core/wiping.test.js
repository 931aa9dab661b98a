import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCore, wipeKeys } from '../../core/index.js';
import { expandedKemKey, receivingProofKey, sendingProofKey } from '../../core/keys/key_set.js';
import {
    ana,
    assertCode,
    bo,
    chie,
    decryptBytes,
    encryptBytes,
    keysOf,
    outcomeOf,
    quickCore as core,
    quickEngine as engine,
    sampleBytes,
    untouchedSink,
} from './support.js';

const BYTES = sampleBytes(10);
const MESSAGE = await core.encryptText({ text: 'hello', sender: ana, recipients: [bo] });

const isZero = (bytes) => bytes.every((byte) => byte === 0);

test('a key set derives each key once, and a proof key depends on its direction', () => {
    assert.equal(sendingProofKey(engine, ana, bo), sendingProofKey(engine, { ...ana }, { ...bo }));
    assert.equal(expandedKemKey(bo), expandedKemKey(bo));
    assert.deepEqual(sendingProofKey(engine, ana, bo), receivingProofKey(engine, ana, bo));
    assert.notDeepEqual(sendingProofKey(engine, ana, bo), receivingProofKey(engine, bo, ana));
});

test('wipeKeys zeroes the secrets and what was derived from them, and nothing public', () => {
    const keys = keysOf('ana');
    const derived = [
        sendingProofKey(engine, keys, bo),
        receivingProofKey(engine, bo, keys),
        expandedKemKey(keys),
    ];
    wipeKeys({ ...keys });
    assert.ok([keys.kemSecret, keys.x25519Secret, ...derived].every(isZero));
    assert.deepEqual([keys.kemPublic, keys.x25519Public], [ana.kemPublic, ana.x25519Public]);
});

test('what a copy of a key set derives is wiped with the original, and shows in neither', () => {
    const keys = Object.freeze(keysOf('ana'));
    const derived = [sendingProofKey(engine, { ...keys }, bo), expandedKemKey({ ...keys })];
    assert.deepEqual(keys, keysOf('ana'));
    wipeKeys(keys);
    assert.ok(derived.every(isZero));
    assert.deepEqual([keys.kemSecret, keys.x25519Secret].flatMap(Object.getOwnPropertySymbols), []);
});

test('nothing is derived from a wiped key set', async () => {
    const keys = keysOf('ana');
    wipeKeys(keys);
    await assertCode(() => expandedKemKey(keys), 'cancelled');
    await assertCode(() => sendingProofKey(engine, keys, bo), 'cancelled');
});

test('a key set that was wiped, by wipeKeys or by hand, is refused though it is cached', async () => {
    for (const wipe of [
        wipeKeys,
        (keys) => keys.x25519Secret.fill(0),
        (keys) => keys.kemSecret.fill(0),
    ]) {
        const keys = keysOf('bo');
        const container = await encryptBytes(core, BYTES, { sender: keys });
        await decryptBytes(core, container, { identities: [keys] });
        wipe(keys);
        const job = { sender: { ...keys }, identities: [keys], sink: untouchedSink };
        await assertCode(() => encryptBytes(core, BYTES, job), 'cancelled');
        await assertCode(() => decryptBytes(core, container, job), 'cancelled');
        await assertCode(() => core.exportBackup({ name: 'Bo', ...keys }, 'password'), 'cancelled');
    }
});

test('a key set that is overwritten with other keys does not use the old cache', async () => {
    const keys = keysOf('chie');
    await encryptBytes(core, BYTES, { sender: { ...keys, fingerprint: ana.fingerprint } });
    const old = expandedKemKey(keys);
    for (const field of ['kemSecret', 'x25519Secret']) keys[field].set(ana[field]);
    const sender = { ...keys, fingerprint: ana.fingerprint };
    const container = await encryptBytes(core, BYTES, { sender });
    assert.equal((await decryptBytes(core, container)).senderKnown, true);
    assert.deepEqual(expandedKemKey(keys), expandedKemKey(ana));
    assert.ok(isZero(old));
});

test('a cached proof key is not used for a contact whose key has changed', async () => {
    const container = await encryptBytes(core, BYTES);
    await decryptBytes(core, container);
    const contacts = [{ fingerprint: ana.fingerprint, x25519Public: chie.x25519Public }];
    await assertCode(() => decryptBytes(core, container, { contacts }), 'sender_forged');
});

// noble needs no other thread, so its work is made of microtasks alone.
const noble = createCore();
const MAX_MICROTASKS = 1000;

const OPERATIONS = {
    encryptText: {
        start: (sender) => noble.encryptText({ text: 'hello', sender, recipients: [ana, chie] }),
        async verify(text) {
            const opened = await core.decryptText({ text, identities: [chie], contacts: [bo] });
            assert.deepEqual([opened.text, opened.senderKnown], ['hello', true]);
        },
    },
    decryptText: {
        start: (keys) => noble.decryptText({ text: MESSAGE, identities: [keys], contacts: [ana] }),
        verify: ({ text, senderKnown }) => assert.deepEqual([text, senderKnown], ['hello', true]),
    },
};

for (const [name, { start, verify }] of Object.entries(OPERATIONS)) {
    test(`${name} cancels or is right, whichever microtask the wipe comes in`, async (context) => {
        // With the clock stopped, the work never waits for a timer.
        const now = Date.now();
        context.mock.method(Date, 'now', () => now);
        await verify(await start(keysOf('bo')));
        let [ticks, outcome] = [0, 'cancelled'];
        for (; outcome === 'cancelled' && ticks < MAX_MICROTASKS; ticks += 1) {
            const keys = keysOf('bo');
            const finished = outcomeOf(async () => verify(await start(keys)));
            for (let tick = 0; tick < ticks; tick += 1) await null;
            wipeKeys(keys);
            outcome = await finished;
        }
        assert.equal(outcome, 'accepted');
        assert.ok(ticks > 10);
    });
}

test('a backup is not written of keys that were wiped during scrypt', async () => {
    const keys = keysOf('bo');
    function scrypt(...args) {
        wipeKeys(keys);
        return engine.scrypt(...args);
    }
    const locking = createCore({ ...engine, scrypt });
    await assertCode(() => locking.exportBackup({ name: 'Bo', ...keys }, 'password'), 'cancelled');
});
