import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PASSWORD } from './reference.js';
import {
    bo,
    chie,
    decryptBytes,
    encryptBytes,
    outcomeOf,
    quickCore as core,
    sampleBytes,
    THOROUGH,
    vectors,
} from './support.js';

const bitsToFlip = (at) => (THOROUGH ? [0, 1, 2, 3, 4, 5, 6, 7] : [at % 8]);

/** Flips a bit in, and cuts at, every byte. The two callbacks name the code for each position. */
async function tamperEverywhere(context, { bytes, open, whenFlipped, whenCut }) {
    const expectOutcome = async (input, code, what) =>
        assert.equal(await outcomeOf(() => open(input)), code, what);
    await expectOutcome(bytes, 'accepted');
    for (let at = 0; at < bytes.length; at += 1) {
        await expectOutcome(bytes.subarray(0, at), whenCut(at), `cut at ${at}`);
        for (const bit of bitsToFlip(at)) {
            const flipped = bytes.with(at, bytes[at] ^ (1 << bit));
            await expectOutcome(flipped, whenFlipped(at, flipped), `bit ${bit} of byte ${at}`);
        }
    }
    context.diagnostic(`${bytes.length * bitsToFlip(0).length} flips, ${bytes.length} cuts`);
}

// With no contact there is no proof to check, so the tags and the header's MAC stand alone.
for (const recipients of [[bo], [chie, bo]]) {
    test(`every flip and cut of a container for ${recipients.length} is refused`, async (context) => {
        const hintAt = 38 + 1176 * recipients.indexOf(bo);
        await tamperEverywhere(context, {
            bytes: await encryptBytes(core, sampleBytes(40), { recipients }),
            open: (bytes) => decryptBytes(core, bytes, { contacts: [] }),
            whenCut: (at) => (at < 4 ? 'not_encrypted' : 'damaged'),
            whenFlipped(at, bytes) {
                if (at < 4) return 'not_encrypted';
                if (at === 4 && bytes[at] > 1) return 'newer_version';
                return at >= hintAt && at < hintAt + 8 ? 'not_for_you' : 'damaged';
            },
        });
    });
}

test('every flip and cut of a backup is refused', async (context) =>
    tamperEverywhere(context, {
        bytes: await core.exportBackup({ name: 'Bo', ...bo }, PASSWORD),
        open: (bytes) => core.importBackup(bytes, PASSWORD),
        whenCut: (at) => (at < 62 ? 'invalid_backup' : 'wrong_password'),
        whenFlipped: (at) =>
            at < 6 || (at >= 22 && at < 34) ? 'invalid_backup' : 'wrong_password',
    }));

test('a card that is cut or loses a character is never completed by a signature', async (context) => {
    const { card, fingerprint } = vectors.identities.bo;
    const signature = '\nBest wishes from all of us'.repeat(70);
    // Words can stand in for the last characters, which hold the version and no part of a key.
    const refusedOrRight = (text) =>
        outcomeOf(() => assert.equal(core.decodeCard(text).fingerprint, fingerprint));
    for (let at = 0; at < card.length; at += 1) {
        assert.equal(await refusedOrRight(card.slice(0, at)), 'invalid_card');
        await refusedOrRight(card.slice(0, at) + signature);
        await refusedOrRight(card.slice(0, at) + card.slice(at + 1) + signature);
    }
    context.diagnostic(`${card.length * 3} cuts`);
});
