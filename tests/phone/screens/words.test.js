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
    expect([0, 59, 60, 91, 601, 7200, 7680].map(english.duration)).toEqual([
        '0 s',
        '59 s',
        '1 min',
        '1 min 31 s',
        '11 min',
        '2 h',
        '2 h 8 min',
    ]);
    expect(wordsIn('ja').date('2027-03-04T12:00:00')).toBe('2027年3月4日');
});

test('a name that looks like a placeholder stays a name', () => {
    const name = '%{fingerprint} $& {{name}}';
    expect(english.t('contacts.namesake', { name, fingerprint: 'abcd' })).toContain(`“${name}”`);
});

test('a right-to-left name is isolated, in a sentence and in a list', () => {
    const [ali, dana] = ['علی', 'דנה'];
    const alone = (name) => `\u200e\u2068${name}\u2069`;
    expect(english.t('sender.from', { name: ali })).toBe(`From ${alone(ali)}`);
    expect(english.line([ali, dana, 'Bo'])).toBe(`${alone(ali)}, ${alone(dana)}, Bo`);
    expect(english.line([ali, '1234 5678'], ' · ')).toBe(`${alone(ali)} · 1234 5678`);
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

test('advice names the causes that fit', () => {
    const advice = (code) => english.error({ code }).advice;
    expect(advice('not_for_you')).toMatch(/for another identity, or changed on the way/);
    expect(advice('not_encrypted')).toMatch(/sign-in page .* encoded it/);
    expect(advice('not_encrypted')).not.toMatch(/DFMSG1/);
    expect(advice('no_message')).toMatch(/starts with DFMSG1:/);
    expect(advice('other_than_backup')).toMatch(/\.dfbak.* archive/);
    expect(advice('too_large_to_scan')).toMatch(/smaller/);
});
