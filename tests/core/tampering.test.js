import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCore } from '../../core/index.js';
import { sendingProofKey } from '../../core/keys/key_set.js';
import { PASSWORD, referenceKeys, referenceParts, referenceV1, referenceV2 } from './reference.js';
import {
    ana,
    bo,
    chie,
    CHUNK,
    decryptBytes,
    ENGINES,
    metaBytes,
    quickEngine,
    outcomeOf,
    quickCore as core,
    sampleBytes,
    THOROUGH,
    VECTOR_SETS,
} from './support.js';

const bitsToFlip = (at) => (THOROUGH ? [0, 1, 2, 3, 4, 5, 6, 7] : [at % 8]);

/** Flips a bit in, and cuts at, every byte. The two callbacks name the code for each position. */
async function tamperEverywhere(context, { bytes, from = 0, open, whenFlipped, whenCut }) {
    const expectOutcome = async (input, code, what) =>
        assert.equal(await outcomeOf(() => open(input)), code, what);
    await expectOutcome(bytes, 'accepted');
    for (let at = from; at < bytes.length; at += 1) {
        await expectOutcome(bytes.subarray(0, at), whenCut(at), `cut at ${at}`);
        for (const bit of bitsToFlip(at)) {
            const flipped = bytes.with(at, bytes[at] ^ (1 << bit));
            await expectOutcome(flipped, whenFlipped(at, flipped), `bit ${bit} of byte ${at}`);
        }
    }
    const count = bytes.length - from;
    context.diagnostic(`${count * bitsToFlip(0).length} flips, ${count} cuts`);
}

const [FIRST, SECOND] = [sampleBytes(40), sampleBytes(3)];

const CONTAINERS = {
    1: (keys) => referenceV1(metaBytes(40), FIRST, keys),
    2: (keys) =>
        referenceV2(
            [
                [metaBytes(40), FIRST],
                [metaBytes(3), SECOND],
            ],
            { keys },
        ),
};

const ENTRY = { start: 38, length: 1176, hint: 8, ephemeral: 1096, wrappedKey: 1128 };

// With no contact there is no proof to check, so the tags and the header's MAC stand alone.
for (const version of [1, 2]) {
    for (const recipients of [[bo], [chie, bo]]) {
        const keys = referenceKeys(version, recipients);
        const ownKey = Buffer.from(sendingProofKey(quickEngine, ana, bo));
        const position = keys.entries.findIndex(({ proofKey }) => proofKey.equals(ownKey));

        // A keyed hint depends on the ephemeral key too, and two such keys must be equal.
        function hidesTheEntry(at) {
            const inEntry = at - ENTRY.start - ENTRY.length * position;
            const inEphemeral = inEntry >= ENTRY.ephemeral && inEntry < ENTRY.wrappedKey;
            if (inEphemeral) return version === 2 && recipients.length === 1;
            return inEntry >= 0 && inEntry < ENTRY.hint;
        }

        function whenFlipped(at, bytes) {
            if (at < 4) return 'not_encrypted';
            if (at === 4 && bytes[at] > 2) return 'newer_version';
            return hidesTheEntry(at) ? 'not_for_you' : 'damaged';
        }

        for (const engine of ENGINES) {
            const name = `version ${version} for ${recipients.length} on ${engine.name}`;
            // The header is checked by the same code on every engine, and X25519 is slow on noble.
            const bytes = CONTAINERS[version](keys);
            const skipsEntries = engine.name !== 'node' && !THOROUGH;
            const reader = createCore(engine);
            test(`every flip and cut is refused: ${name}`, (context) =>
                tamperEverywhere(context, {
                    bytes,
                    from: skipsEntries ? ENTRY.start + ENTRY.length * recipients.length : 0,
                    open: (input) => decryptBytes(reader, input, { contacts: [] }),
                    whenCut: (at) => (at < 4 ? 'not_encrypted' : 'damaged'),
                    whenFlipped,
                }));
        }
    }
}

test('no piece of a container can be dropped, repeated, swapped or taken from another', async () => {
    const plaintext = sampleBytes(3 * CHUNK);
    const items = Array(2).fill([metaBytes(plaintext.length), plaintext]);
    const parts = referenceParts(items);
    const draws = [32, 32, 32, 12].map((length) => Buffer.alloc(length, 9));
    const others = referenceParts(items, { keys: referenceKeys(2, [bo], draws) });
    const outcome = (pieces) =>
        outcomeOf(() => decryptBytes(core, Buffer.concat(pieces), { contacts: [] }));

    assert.equal(await outcome(parts), 'accepted');
    for (let at = 1; at < parts.length; at += 1) {
        const swaps = parts
            .slice(1, at)
            .map((part, before) => parts.with(at, part).with(before + 1, parts[at]));
        const changes = [
            parts.toSpliced(at, 1),
            parts.toSpliced(at, 0, parts[at]),
            parts.with(at, others[at]),
        ];
        for (const pieces of [...changes, ...swaps]) assert.equal(await outcome(pieces), 'damaged');
    }
});

test('every flip and cut of a backup is refused', async (context) =>
    tamperEverywhere(context, {
        bytes: await core.exportBackup({ name: 'Bo', ...bo }, PASSWORD),
        open: (bytes) => core.importBackup(bytes, PASSWORD),
        whenCut: (at) => (at < 62 ? 'invalid_backup' : 'wrong_password'),
        whenFlipped: (at) =>
            at < 6 || (at >= 22 && at < 34) ? 'invalid_backup' : 'wrong_password',
    }));

// Words can stand in for the last characters, which hold the version and no part of a key.
const refusedOrRight = (text, { name, fingerprint }) =>
    outcomeOf(() => {
        const card = core.decodeCard(text);
        assert.deepEqual([card.name, card.fingerprint], [name, fingerprint]);
    });

for (const { folder, vectors } of VECTOR_SETS.slice(0, 2)) {
    test(`a card of ${folder} that is cut or loses a character is never completed by a signature`, async () => {
        const owner = vectors.identities.bo;
        const { card } = owner;
        const signature = '\nBest wishes from all of us'.repeat(70);
        for (let at = 0; at < card.length; at += 1) {
            assert.equal(await refusedOrRight(card.slice(0, at), owner), 'invalid_card');
            await refusedOrRight(card.slice(0, at) + signature, owner);
            await refusedOrRight(card.slice(0, at) + card.slice(at + 1) + signature, owner);
        }
    });
}

test('no changed character of a card with a sum gives another name or key', async () => {
    const owner = VECTOR_SETS[1].vectors.identities.bo;
    const digits = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
    for (let at = 0; at < owner.card.length; at += 1) {
        // The ends hold the structure; between them is the ML-KEM key.
        const isInKey = at > 50 && at < owner.card.length - 90 && !THOROUGH;
        for (const digit of isInKey ? digits[at % 64] : digits) {
            await refusedOrRight(owner.card.slice(0, at) + digit + owner.card.slice(at + 1), owner);
        }
    }
});
