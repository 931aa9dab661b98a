import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNamesakes } from '../../services/people/namesakes.js';

const record = (name, start) => ({ name, fingerprint: start.padEnd(64, '0') });

test('only people who look like another get a tag, identities among them', () => {
    const identities = [record('Ana', 'aaaa0001')];
    // The second Ana starts with a Cyrillic letter.
    const contacts = [record('Bo', 'bbbb'), record('\u0410na', 'aaaa0002'), record('Anna', 'cc')];
    const { tagOf } = createNamesakes({ identities, contacts });
    assert.deepEqual([...identities, ...contacts].map(tagOf), [
        'aaaa 0001',
        null,
        'aaaa 0002',
        null,
    ]);
    assert.equal(tagOf({ ...contacts[0] }), null);
    assert.equal(tagOf(record('BO', 'dddd')), 'dddd 0000');
});

test('namesakes with the same short fingerprint get as much of it as tells them apart', () => {
    const contacts = ['e59e80e8aaaa1', 'e59e80e8aaaa2', 'e59e80e8b', 'f'].map((start) =>
        record('Alice', start),
    );
    assert.deepEqual(contacts.map(createNamesakes({ identities: [], contacts }).tagOf), [
        'e59e 80e8 aaaa 1000',
        'e59e 80e8 aaaa 2000',
        'e59e 80e8 b000',
        'f000 0000',
    ]);
});

test('a contact’s newer namesake is the last that was added after it', () => {
    const identities = [record('Ed', '0')];
    const contacts = [record('Ed', '1'), record('ed', '2'), record('Éd', '3'), record('Bo', '4')];
    const { newerOf } = createNamesakes({ identities, contacts });
    assert.deepEqual([...identities, ...contacts].map(newerOf), [
        undefined,
        contacts[2],
        contacts[2],
        undefined,
        undefined,
    ]);
});
