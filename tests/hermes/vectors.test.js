import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { toBase64Url } from '../../core/index.js';
import { ana, bo, quickCore, readVector, vectors } from '../core/support.js';
import { vectorCases } from '../core/vector_cases.js';
import { hermesMissing, runOnHermes } from './run_on_hermes.js';

const TEXT = '\uFEFFПривіт 👋\r\n';

describe('the core on Hermes, with noble', { skip: hermesMissing }, () => {
    // One scrypt takes a quarter of a minute there.
    const withoutBackups = { ...vectors, backups: [] };
    const cases = vectorCases(withoutBackups, readVector);
    let hermes;

    before(() => {
        hermes = runOnHermes(new URL('./vectors_entry.js', import.meta.url), {
            vectors: withoutBackups,
            files: Object.fromEntries(
                cases.map(({ file }) => [file, toBase64Url(readVector(file))]),
            ),
            text: TEXT,
            quotedCard: vectors.identities.ana.card.replace(/.{60}/g, '$&\u{E0001}\u00AD\r\n> '),
        });
    });

    for (const { file, expected } of cases) {
        test(`${file}: ${expected.error ?? 'opens'}`, () => {
            assert.deepEqual(hermes.outcomes[file], expected);
        });
    }

    test('a message written there opens there and on Node', async () => {
        const job = { text: hermes.message, identities: [bo], contacts: [ana] };
        const { text, senderKnown } = await quickCore.decryptText(job);
        assert.deepEqual([text, senderKnown, hermes.reopened], [TEXT, true, TEXT]);
    });

    test('a card written there has the same bytes', () => {
        assert.equal(hermes.card, vectors.identities.bo.card);
    });

    test('invisible characters are skipped there, astral ones too', () => {
        assert.equal(hermes.quotedCardName, 'Ana');
    });
});
