import { languageFor, wordsIn } from '../../../locales';

const english = wordsIn('en');

test('the first language that has a catalog is used', () => {
    const choices = [['pt-PT'], [null, 'nl', 'zh-Hans-CN'], ['uk', 'de-AT'], ['nl'], []];
    expect(choices.map(languageFor)).toEqual(['pt', 'zh-Hans', 'uk', 'en', 'en']);
});

test("plurals follow each language's rules", () => {
    const { items } = require('../../../locales/uk.json').common;
    const forms = { 1: 'one', 3: 'few', 11: 'many', 21: 'one', 0: 'many' };
    for (const [count, form] of Object.entries(forms)) {
        expect(wordsIn('uk').t('common.items', { count: Number(count) })).toBe(
            items[form].replace('%{count}', count),
        );
    }
    expect([0, 1].map((count) => english.t('common.items', { count }))).toEqual([
        '0 items',
        '1 item',
    ]);
});

test('sizes, times and dates are local', () => {
    expect([0, 999, 1500, 999_999, 2 ** 32].map(english.size)).toEqual([
        '0 B',
        '999 B',
        '1.5 kB',
        '1 MB',
        '4.3 GB',
    ]);
    expect(wordsIn('fr').size(1_500_000)).toMatch(/^1,5\sMo$/);
    expect([59, 61, 7200].map(english.duration)).toEqual(['59 s', '2 min', '2 h']);
    expect(wordsIn('ja').date('2027-03-04T12:00:00')).toBe('2027年3月4日');
});

test('a name that looks like a placeholder stays a name', () => {
    const name = '%{fingerprint} $& {{name}}';
    expect(english.t('contacts.namesake', { name, fingerprint: 'abcd' })).toContain(`“${name}”`);
});

test("an error's own text is never shown", () => {
    for (const code of [undefined, 'ENOENT', 22, 'constructor', 'no_such_code']) {
        const error = Object.assign(new Error('Raw'), { code });
        expect(english.error(error)).toEqual({
            message: 'Something went wrong. Try again.',
            advice: null,
        });
    }
});
