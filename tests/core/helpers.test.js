import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
    CodedError,
    fromBase64Url,
    identifyBytes,
    isValidName,
    openSecret,
    shortenName,
    toBase64Url,
} from '../../core/index.js';
import { sealSecret } from './version_1_secrets.js';
import { readVector, sampleBytes, seeded } from './support.js';

test('a coded error is an Error with its code and details', () => {
    const cause = new Error('ENOSPC');
    const error = new CodedError('disk_full', { cause, needed: 7 });
    assert.ok(error instanceof Error);
    assert.deepEqual([error.code, error.cause, error.needed], ['disk_full', cause, 7]);
});

test("base64url agrees with Node's in both directions", () => {
    const property = fc.property(fc.uint8Array({ maxLength: 99, size: 'max' }), (bytes) => {
        const text = Buffer.from(bytes).toString('base64url');
        assert.equal(toBase64Url(bytes), text);
        assert.deepEqual(fromBase64Url(text), bytes);
    });
    fc.assert(property, seeded(300));
});

test('fromBase64Url refuses anything else', () => {
    for (const text of ['A', 'AA==', 'A+/A', 'AA A', 'AAA\n', 'AAé', null, 12]) {
        assert.throws(() => fromBase64Url(text), SyntaxError);
    }
});

test('a sealed secret opens only whole, with its key and its associated data', () => {
    const [key, secret, label] = [sampleBytes(32), sampleBytes(96), sampleBytes(5)];
    const sealed = sealSecret(key, secret, label);
    assert.deepEqual(openSecret(key, sealed, label), secret);
    assert.deepEqual(openSecret(key, sealSecret(key, secret)), secret);
    assert.notDeepEqual(sealSecret(key, secret, label), sealed);
    assert.equal(openSecret(new Uint8Array(32), sealed, label), null);
    assert.equal(openSecret(key, sealed, label.subarray(1)), null);
    for (let at = 0; at < sealed.length; at += 1) {
        assert.equal(openSecret(key, sealed.subarray(0, at), label), null);
        assert.equal(openSecret(key, sealed.with(at, sealed[at] ^ 1), label), null);
    }
});

test('a name is 1 to 64 code points', () => {
    assert.ok(['a', 'a'.repeat(64), '🌊'.repeat(64)].every(isValidName));
    assert.ok(!['', 'a'.repeat(65), '🌊'.repeat(65), null, ['a']].some(isValidName));
});

test('shortenName cuts the middle, and keeps the extension where there is room for it', () => {
    const cases = [
        ['report.pdf', 10, 'report.pdf'],
        ['annual report.pdf', 13, 'ann…ort.pdf'],
        ['annual report.numbers', 12, 'a….numbers'],
        ['🌊🌊🌊🌊🐟.jpg', 19, '🌊🌊…🐟.jpg'],
        ['no extension', 9, 'no …ion'],
        ['.profile', 7, '.p…le'],
        ['v1.a long sentence', 9, 'v1.…nce'],
        ['report.pdf', 3, 'rep'],
        ['\uFEFFa\uD800.txt', 99, '\uFEFFa\uFFFD.txt'],
    ];
    for (const [name, limit, expected] of cases) assert.equal(shortenName(name, limit), expected);
});

test('long names that differ only at their end still differ when shortened', () => {
    const [draft, final] = ['_draft_1.txt', '_FINAL_2.txt'].map((end) =>
        shortenName(end.padStart(300, 'x'), 255),
    );
    assert.deepEqual([draft.slice(-12), final.slice(-12)], ['_draft_1.txt', '_FINAL_2.txt']);
    assert.equal(Buffer.byteLength(draft), 255);
});

test('shortenName fits any name, splits no code point, and changes none that fits', () => {
    const part = fc.string({ unit: 'binary' });
    const names = fc.array(part, { minLength: 1, maxLength: 3 }).map((parts) => parts.join('.'));
    const property = fc.property(names, fc.nat(60), (name, limit) => {
        const short = shortenName(name, limit);
        assert.ok(Buffer.byteLength(short) <= limit);
        assert.ok([...short].every((character) => [...name, '…'].includes(character)));
        if (Buffer.byteLength(name) <= limit) assert.equal(short, name);
    });
    fc.assert(property, seeded(500));
});

test('identifyBytes goes by the magic', () => {
    const files = ['small.dfx', 'version_9.dfx', 'bo.dfbak', 'plain_file.dfx', 'zero_bytes.dfx'];
    assert.deepEqual(
        files.map((file) => identifyBytes(readVector(file).subarray(0, 8))),
        ['container', 'container', 'backup', null, null],
    );
});
