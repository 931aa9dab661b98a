import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { toBase64Url } from '../../core/index.js';
import { quickCore, VECTOR_SETS } from '../core/support.js';
import { keySetFrom, vectorCases } from '../core/vector_cases.js';
import { HERMES_HOST, hermesMissing, hermesProgram } from './run_on_hermes.js';

const TEXT = '\uFEFFПривіт 👋\r\n';
const { identities } = VECTOR_SETS.at(-1).vectors;

/** A set of vectors as JSON. On noble it has no backups: one scrypt takes a quarter of a minute. */
function portable({ folder, vectors: all, read }, native) {
    const vectors = native ? all : { ...all, backups: [] };
    const cases = vectorCases(vectors, read);
    const files = Object.fromEntries(cases.map(({ file }) => [file, toBase64Url(read(file))]));
    return { folder, vectors, files };
}

function testEngine(run, { native, engineName }) {
    const sets = VECTOR_SETS.map((set) => portable(set, native));
    const quotedCard = identities.ana.card.replace(/.{60}/g, '$&\u{E0001}\u00AD\r\n> ');
    let hermes;

    before(() => {
        hermes = run({ native, sets, identities, text: TEXT, quotedCard });
        assert.equal(hermes.engineName, engineName);
    });

    for (const { folder, vectors } of sets) {
        for (const [at, { file, expected }] of vectorCases(vectors).entries()) {
            test(`${folder}/${file}: ${expected.error ?? 'opens'}`, () => {
                assert.deepEqual(hermes.outcomes[folder][at], expected);
            });
        }
    }

    test('a message written there opens there and on Node', async () => {
        const [ana, bo] = [identities.ana, identities.bo].map(keySetFrom);
        const job = { text: hermes.message, identities: [bo], contacts: [ana] };
        const { text, senderKnown } = await quickCore.decryptText(job);
        assert.deepEqual([text, senderKnown, hermes.reopened], [TEXT, true, TEXT]);
    });

    test('a card written there has the same bytes', () => {
        assert.equal(hermes.card, identities.bo.card);
    });

    test('invisible characters are skipped there, astral ones too', () => {
        assert.equal(hermes.quotedCardName, identities.ana.name);
    });
}

describe('the core on Hermes', { skip: hermesMissing }, () => {
    let folder, program;
    const run = (input) => program(input);

    before(async () => {
        folder = mkdtempSync(join(tmpdir(), 'hermes-'));
        program = await hermesProgram(new URL('./vectors_entry.js', import.meta.url), folder);
    });
    after(() => rmSync(folder, { recursive: true }));

    describe('with noble', () => testEngine(run, { native: false, engineName: 'noble' }));
    describe('with quick-crypto', { skip: !HERMES_HOST && 'HERMES_HOST is not set' }, () =>
        testEngine(run, { native: true, engineName: 'node' }),
    );
});
