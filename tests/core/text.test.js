import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { encodeCbor } from '../../core/cbor.js';
import { identifyText, MAX_ARMOR_LENGTH, MAX_BLOCKS, MAX_TEXT_BYTES } from '../../core/index.js';
import { cardFields } from '../../core/text/blocks.js';
import { armored, REFERENCE_WRITERS, referenceV2 } from './reference.js';
import {
    ana,
    assertCode,
    bo,
    metaBytes,
    quickCore as core,
    readVectorText,
    seeded,
    strangers,
    vectors,
} from './support.js';

const write = (text, recipients = [bo]) => core.encryptText({ text, sender: ana, recipients });
const read = async (text) =>
    (await core.decryptText({ text, identities: [bo], contacts: [ana] })).text;

const MESSAGE = await write('hello');
const CARD = core.encodeCard({ name: 'Ana', ...ana });

const messageOf = (version, body, kind = 'text') =>
    armored('DFMSG1:', REFERENCE_WRITERS[version](metaBytes(body.length, { kind }), body));

const LONG_TEXT = 'Long enough to have two dashes in a row. '.repeat(400);
const WITH_DASHES = messageOf(2, Buffer.from(LONG_TEXT));

const cardOf = (fields) =>
    armored(
        'DFCARD1:',
        encodeCbor({ name: 'Ana', kem: ana.kemPublic, x25519: ana.x25519Public, v: 1, ...fields }),
    );

test('any text comes back as it was, a leading U+FEFF too', () => {
    const examples = [[''], ['\uFEFF'], ['\uFEFFhi'], ['\0\r\n']];
    const property = fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
        assert.equal(await read(await write(text)), text);
    });
    return fc.assert(property, { ...seeded(30), examples });
});

test('the longest message fits for fifty recipients, and a byte more is too large', async () => {
    const longest = 'é'.repeat(MAX_TEXT_BYTES / 2);
    assert.equal(await read(await write(longest, [...strangers(49), bo])), longest);
    await assertCode(() => write(`${longest}.`), 'too_large');
    await assertCode(() => write('.'.repeat(MAX_TEXT_BYTES + 1)), 'too_large');
    await assertCode(() => write(`${'.'.repeat(MAX_TEXT_BYTES)}🌊`), 'too_large');
});

for (const version of [1, 2]) {
    test(`version ${version}: another kind or size of message is damaged; bad UTF-8 is replaced`, async () => {
        assert.equal(await read(messageOf(version, Buffer.of(0x68, 0xff, 0x69))), 'h\uFFFDi');
        await assertCode(() => read(messageOf(version, Buffer.from('hi'), 'file')), 'damaged');
        await assertCode(
            () => read(messageOf(version, Buffer.alloc(MAX_TEXT_BYTES + 1))),
            'damaged',
        );
    });
}

test('a message opens with more padding than a writer adds', async () => {
    const item = [metaBytes(2, { kind: 'text' }), Buffer.from('hi')];
    assert.equal(await read(armored('DFMSG1:', referenceV2([item], { zeros: 700_000 }))), 'hi');
});

test('a card or message opens however it is wrapped, quoted, titled or signed', () => {
    const filler = fc.string({
        unit: fc.constantFrom(
            ...' \t\r\n>|\0\u0085\u00A0\u00AD\u200B\u{E0001}',
            '=\n',
            '=\r\n',
            '= \n',
        ),
    });
    const title = fc.constantFrom('', '\uFEFF', 'Title\r\n\r\n', 'the DFCARD1: or DFMSG1: text\n');
    const dash = fc.constantFrom('--', '\u2013', '\u2014');
    const carriers = [fc.integer({ min: 1, max: 90 }), filler, dash, title, fc.string()];
    const property = fc.asyncProperty(...carriers, async (width, gap, joined, before, after) => {
        function carry(text) {
            const lines = text.match(new RegExp(`.{1,${width}}`, 'g'));
            return `${before}${lines.join(gap).replaceAll('--', joined)}${gap}${after}`;
        }
        assert.equal(await read(carry(WITH_DASHES)), LONG_TEXT);
        assert.equal(core.decodeCard(carry(CARD)).fingerprint, ana.fingerprint);
        assert.deepEqual([WITH_DASHES, CARD].map(carry).map(identifyText), ['message', 'card']);
    });
    assert.ok(WITH_DASHES.includes('--'));
    return fc.assert(property, seeded(60));
});

test('every block is found, in order, even with nothing between them', () => {
    const blocks = [
        { type: 'message', text: MESSAGE },
        { type: 'card', text: CARD },
        { type: 'message', text: MESSAGE.slice(0, 99) },
        { type: 'card', text: cardOf({ v: 2 }) },
    ];
    for (const between of ['', '\n\n', '. Paste the DFMSG1: text, or DFCARD1: over there: ']) {
        assert.deepEqual(core.findBlocks(blocks.map(({ text }) => text).join(between)), blocks);
    }
});

test('a whole text gives its first block of the wanted type', async () => {
    const text = [
        CARD.slice(0, 99),
        MESSAGE,
        CARD,
        await write('later'),
        cardOf({ name: 'Later' }),
    ].join('.');
    assert.deepEqual([await read(text), core.decodeCard(text).name], ['hello', 'Ana']);
});

test('a text may have a hundred blocks, among mentions', async () => {
    const mentions = 'DFMSG1: no. DFCARD1: over. '.repeat(400);
    const hundred = mentions + (MESSAGE + CARD).repeat(MAX_BLOCKS / 2);
    assert.equal(core.findBlocks(hundred).length, 100);
    for (const open of [core.findBlocks, core.decodeCard, read]) {
        await assertCode(() => open(hundred + CARD), 'too_large');
    }
    assert.equal(identifyText(hundred + CARD), 'message');
});

test('a text may have a thousand prefixes of any sort, and no more', async () => {
    const thousand = 'DFCARD1:oWF2.'.repeat(499) + 'DFMSG1: no. '.repeat(499) + MESSAGE + CARD;
    assert.equal(core.findBlocks(thousand).length, 2);
    for (const open of [core.findBlocks, core.decodeCard, read]) {
        await assertCode(() => open(`${thousand} DFMSG1:`), 'too_large');
    }
    assert.equal(identifyText('DFCARD1:oWF2.'.repeat(80_000)), 'card');
});

test('what is too changed to be a block is told from a mention', () => {
    const mangled = [CARD.slice(0, 99), MESSAGE.replace('REZ', 'rez'), CARD.replace(':p', ':')];
    const listed = (texts) =>
        core.findBlocks(texts.join('.'), { withMangled: true }).map(({ text }) => text);
    assert.deepEqual(listed([...mangled, CARD, ...mangled]), [...mangled, CARD, ...mangled]);
    assert.deepEqual(core.findBlocks(mangled.join('.')), []);
    assert.deepEqual(mangled.map(identifyText), ['card', 'message', 'card']);
    assert.deepEqual(listed([CARD, MESSAGE, 'The DFCARD1: or DFMSG1: text']), [CARD, MESSAGE]);
});

test('a card is read no further than 64 KiB', async () => {
    const withNote = (length) => core.decodeCard(cardOf({ note: 'x'.repeat(length) }));
    assert.equal(withNote(64_000).name, 'Ana');
    await assertCode(() => withNote(65_536), 'invalid_card');
});

test('text is searched up to its limit, and refused past it', async () => {
    assert.equal(await read(MESSAGE.padEnd(MAX_ARMOR_LENGTH, 'A')), 'hello');
    assert.equal(core.decodeCard(CARD.padStart(MAX_ARMOR_LENGTH)).name, 'Ana');
    await assertCode(() => read(MESSAGE.padEnd(MAX_ARMOR_LENGTH + 1)), 'too_large');
    await assertCode(() => core.decodeCard(CARD.padEnd(MAX_ARMOR_LENGTH + 1)), 'too_large');
    assert.equal(identifyText(CARD.padEnd(MAX_ARMOR_LENGTH + 1)), 'card');
});

test('identifyText counts what is cut short, and not what is only mentioned', () => {
    for (const { file } of vectors.cards) assert.equal(identifyText(readVectorText(file)), 'card');
    for (const { file, error } of vectors.messages) {
        const expected = error === 'not_encrypted' ? null : 'message';
        assert.equal(identifyText(readVectorText(file)), expected);
    }
    assert.equal(identifyText(CARD.slice(0, 20)), 'card');
    for (const text of ['', 'DFCARD1:', 'the DFMSG1: text', 'DFCARD1: please send yours']) {
        assert.equal(identifyText(text), null);
    }
});

test('a card carries any name of 1 to 64 code points', async () => {
    for (const name of ['A', '🌊'.repeat(64), '<b>\u202E']) {
        assert.equal(core.decodeCard(core.encodeCard({ ...ana, name })).name, name);
    }
    assert.equal(core.decodeCard(core.encodeCard({ ...ana, name: 'A\uD800' })).name, 'A\uFFFD');
    const marked = core.encodeCard({ ...ana, name: `\uFEFF${'é'.repeat(63)}` });
    assert.equal(core.decodeCard(marked).fingerprint, ana.fingerprint);
    for (const name of ['', 'a'.repeat(65), 7]) {
        await assertCode(() => core.encodeCard({ ...ana, name }), 'invalid_card');
        await assertCode(() => core.decodeCard(cardOf({ name })), 'invalid_card');
    }
});

test("a card's fields are checked, its version first, and unknown ones are ignored", async () => {
    const { fingerprint, kemPublic, x25519Public } = ana;
    const expected = { name: 'Ana', fingerprint, kemPublic, x25519Public };
    assert.deepEqual(core.decodeCard(cardOf({ colour: 'blue' })), expected);
    for (const v of [2, 2n ** 40n]) {
        await assertCode(() => core.decodeCard(cardOf({ v, kem: null })), 'newer_version');
    }
    const wrong = [{ v: 0 }, { v: '1' }, { v: 1.5 }, { kem: [...kemPublic] }, { x25519: null }];
    for (const fields of wrong)
        await assertCode(() => core.decodeCard(cardOf(fields)), 'invalid_card');
});

test('a card with a wrong sum, or with a key that is not text, is refused', async () => {
    const fields = cardFields(CARD.slice('DFCARD1:'.length));
    const sum = fields.get('sum');
    assert.equal(core.decodeCard(cardOf({ sum })).name, 'Ana');
    const wrongSums = [sum.with(3, sum[3] ^ 1), sum.subarray(0, 3), [...sum], null, undefined];
    const cards = wrongSums.map((wrong) => cardOf({ sum: wrong }));

    const withNumberKey = Buffer.concat([encodeCbor(Object.fromEntries(fields)), Buffer.of(1, 1)]);
    withNumberKey[0] += 1;
    for (const card of [...cards, armored('DFCARD1:', withNumberKey)]) {
        await assertCode(() => core.decodeCard(card), 'invalid_card');
    }
});
