import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { containerName, createNumbering, safeFileName } from '../../services/files/file_names.js';
import { typeOf } from '../../core/file_types.js';

test('ordinary awkward names are left alone', () => {
    for (const name of [
        'a  b #1 100% [x] (y).txt',
        '👨‍👩‍👧 休暇.heic',
        'Makefile',
        '.profile',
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
    assert.equal(numbered('a.jpg', 0), 'a.jpg');
});

test('the extension outranks the type that a sender claims', () => {
    assert.equal(typeOf('page.html', 'image/png'), 'text/html');
    assert.equal(typeOf('a.apk', 'image/png'), 'application/vnd.android.package-archive');
    assert.equal(typeOf('png', 'Image/JPEG'), 'image/jpeg');
    assert.equal(typeOf('scan', 'not a type'), 'application/octet-stream');
});

test('fuzz: any names come out safe, distinct and short enough', (t) => {
    const awkward = fc.constantFrom(
        ...'./\\\0 \n\u202e\u2066%:aA\u00a0',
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
                assert.doesNotMatch(one, /[/\\:\p{Cc}\p{Cs}\p{Bidi_Control}]|^\.*$|[. ]$/u);
                assert.ok(Buffer.byteLength(one) <= 255);
                assert.ok(Buffer.byteLength(containerName(one, 10_000)) <= 255);
            }
        }),
        { seed: 2, numRuns },
    );
    t.diagnostic(`${2 * numRuns} names`);
});
