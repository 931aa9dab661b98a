import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APP_FOLDERS, codeIn, list, read } from './sources.js';

const TAGS = ['de', 'en', 'es', 'fr', 'ja', 'pl', 'pt', 'tr', 'uk', 'zh-Hans'];
// Codes that no screen shows: an abort, two guards against misuse, and one with its own countdown.
const UNSPOKEN = ['cancelled', 'already_set_up', 'out_of_turn', 'too_many_attempts'];

const isLeaf = (value) => typeof value === 'string' || 'other' in value;
const flatten = (value, path) =>
    isLeaf(value)
        ? [[path, value]]
        : Object.entries(value).flatMap(([key, part]) =>
              flatten(part, path ? `${path}.${key}` : key),
          );
const catalog = (tag) => new Map(flatten(JSON.parse(read(`locales/${tag}.json`))));
const placeholders = (text) => (text.match(/%\{\w+\}/g) ?? []).sort();

const english = catalog('en');
const code = codeIn(...APP_FOLDERS);
const captured = (pattern) => [...code.matchAll(pattern)].map(([, found]) => found);

test('there are ten catalogs', () => {
    assert.deepEqual(
        list('locales').filter((name) => name.endsWith('.json')),
        TAGS.map((tag) => `${tag}.json`),
    );
});

for (const tag of TAGS) {
    test(`${tag} has the same keys and placeholders, and its own plural forms`, () => {
        const words = catalog(tag);
        const forms = new Intl.PluralRules(tag).resolvedOptions().pluralCategories.sort();
        assert.deepEqual([...words.keys()], [...english.keys()]);
        for (const [key, source] of english) {
            const value = words.get(key);
            if (source.other) assert.deepEqual(Object.keys(value).sort(), forms, key);
            for (const text of source.other ? Object.values(value) : [value]) {
                assert.ok(text.trim(), key);
                assert.deepEqual(placeholders(text), placeholders(source.other ?? source), key);
            }
        }
        assert.equal(words.get('errors.sender_forged'), words.get('errors.damaged'));
    });
}

test('every key that the code names is in the catalog', () => {
    const sections = [...new Set([...english.keys()].map((key) => key.split('.')[0]))].join('|');
    const named = captured(new RegExp(`'((?:${sections})\\.[\\w.]+)'`, 'g'));
    assert.ok(named.length > 100);
    assert.deepEqual(
        named.filter((key) => !english.has(key)),
        [],
    );
});

test('every error code has words', () => {
    const codes = captured(/(?:CodedError|failingAs|coded)\(\s*'(\w+)'/g);
    assert.ok(codes.length > 50);
    assert.deepEqual(
        codes.filter((one) => !english.has(`errors.${one}`) && !UNSPOKEN.includes(one)),
        [],
    );
});
