import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { containerName, createNumbering, safeFileName } from '../../services/files/file_names.js';
import { visibleName } from '../../services/names.js';
import { typeOf } from '../../core/file_types.js';

test('ordinary awkward names are left alone', () => {
    for (const name of [
        'a  b #1 100% [x] (y).txt',
        '👨‍👩‍👧 休暇.heic',
        'Makefile',
        'Conrad.txt',
        'com10.txt',
        'a.tar.gz',
    ]) {
        assert.equal(safeFileName(name), name);
    }
});

test('a name cannot leave its folder or hide its extension', () => {
    const cases = {
        '../../vault': 'vault',
        'C:\\Users\\a.txt': 'a.txt',
        '..': 'file',
        'folder/': 'file',
        '': 'file',
        'photo\u202egpj.exe': 'photogpj.exe',
        'a.exe\0.jpg. ': 'a.exe.jpg',
        'a:b?.txt': 'a_b_.txt',
    };
    assert.deepEqual(Object.keys(cases).map(safeFileName), Object.values(cases));
});

test('a name cannot hide its file or its folder, or have the system delete it', () => {
    const cases = {
        '.nomedia': '_.nomedia',
        ' \u200b.nomedia': '_.nomedia',
        '.trashed-1-a.jpg': '_.trashed-1-a.jpg',
        '.pending-1-a.jpg': '_.pending-1-a.jpg',
        '~$report.docx': '_~$report.docx',
        'notes.txt~': 'notes.txt_',
        'Desktop.ini': '_Desktop.ini',
        'thumbs.db.': '_thumbs.db',
        CON: '_CON',
        'nul .tar.gz': '_nul .tar.gz',
        'COM¹.txt': '_COM¹.txt',
        '\u3164\u2800': 'file',
        '\u200d\ufe0f.jpg': 'file.jpg',
    };
    assert.deepEqual(Object.keys(cases).map(safeFileName), Object.values(cases));
});

test('a long name loses its middle, and keeps its extension', () => {
    assert.match(safeFileName(`a${'写'.repeat(300)}z.jpeg`), /^a写+…写+z\.jpeg$/);
});

test('clashes are numbered, whatever their case', () => {
    const names = ['a.jpg', 'A.JPG', 'a (2).jpg', 'a.jpg', 'b', 'b'];
    const numbered = createNumbering();
    assert.deepEqual(names.map(numbered), [
        'a.jpg',
        'A (2).JPG',
        'a (2) (2).jpg',
        'a (3).jpg',
        'b',
        'b (2)',
    ]);
});

test('names that clash only once they are shortened take a few look-ups each', (t) => {
    const nameOf = (pair) => `${'a'.repeat(123)}${1000 + pair}${'z'.repeat(124)}.txt`;
    const names = Array.from({ length: 2000 }, (_, index) => nameOf(index >> 1));
    const lookUps = t.mock.method(String.prototype, 'normalize').mock;
    const numbered = names.map(createNumbering());
    assert.ok(lookUps.callCount() < 10 * names.length, `${lookUps.callCount()} look-ups`);
    assert.equal(new Set(numbered).size, names.length);
    assert.match(numbered.at(-1), /^a+…z+ \(1001\)\.txt$/);
});

test('the extension outranks the type that a sender claims', () => {
    assert.equal(typeOf('page.html', 'image/png'), 'text/html');
    assert.equal(typeOf('a.apk', 'image/png'), 'application/vnd.android.package-archive');
    assert.equal(typeOf('png', 'Image/JPEG'), 'image/jpeg');
    assert.equal(typeOf('scan', 'not a type'), 'application/octet-stream');
});

test('fuzz: any names come out safe, distinct and short enough', (t) => {
    const awkward = fc.constantFrom(
        ...'./\\\0 \n\u202e\u2066%:aA~\u00a0\u3164\u200d',
        '\ud800',
        '😀',
        'é'.repeat(120),
    );
    const name = fc.oneof(
        fc.string({ unit: awkward }),
        fc.string({ unit: 'binary', size: 'large' }),
    );
    const numRuns = process.env.THOROUGH ? 50_000 : 2000;
    fc.assert(
        fc.property(name, name, (first, second) => {
            const names = [first, second, first].map(safeFileName).map(createNumbering());
            assert.equal(new Set(names.map((one) => one.toLowerCase())).size, names.length);
            for (const one of names) {
                assert.doesNotMatch(one, /[/\\:\p{Cc}\p{Cs}\p{Bidi_Control}]|^\.|^$|[. ~]$/u);
                assert.notEqual(visibleName(one), '');
                assert.equal(safeFileName(one), one);
                assert.ok(Buffer.byteLength(one) <= 255);
                assert.ok(Buffer.byteLength(containerName(one, 10_000)) <= 255);
            }
        }),
        { seed: 2, numRuns },
    );
    t.diagnostic(`${2 * numRuns} names`);
});
