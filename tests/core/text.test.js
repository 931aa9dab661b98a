import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { encodeCbor } from '../../core/cbor.js';
import { identifyText, MAX_ARMOR_LENGTH, MAX_TEXT_BYTES } from '../../core/index.js';
import { armored, referenceContainer } from './reference.js';
import {
    ana,
    assertCode,
    bo,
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
const CARD = vectors.identities.ana.card;

function messageOf(body, kind = 'text') {
    const meta = { name: 'message.txt', mime: 'text/plain', size: body.length, kind };
    return armored('DFMSG1:', referenceContainer(encodeCbor(meta), body));
}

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

test('a message of another kind or over the limit is damaged; bad UTF-8 is replaced', async () => {
    assert.equal(await read(messageOf(Buffer.of(0x68, 0xff, 0x69))), 'h\uFFFDi');
    await assertCode(() => read(messageOf(Buffer.from('hi'), 'file')), 'damaged');
    await assertCode(() => read(messageOf(Buffer.alloc(MAX_TEXT_BYTES + 1))), 'damaged');
});

test('a card or message opens however it is wrapped, quoted, titled or signed', () => {
    const filler = fc.string({
        unit: fc.constantFrom(...' \t\r\n>\u0085\u00A0\u00AD\u200B\u{E0001}'),
    });
    const title = fc.constantFrom('', '\uFEFF', 'Title\r\n\r\n', 'the DFCARD1: or DFMSG1: text\n');
    const carriers = [fc.integer({ min: 1, max: 90 }), filler, title, fc.string()];
    const property = fc.asyncProperty(...carriers, async (width, gap, before, after) => {
        function carry(text) {
            const [prefix, payload] = text.split(':');
            const lines = payload.match(new RegExp(`.{1,${width}}`, 'g'));
            return `${before}${prefix}:${gap}${lines.join(gap)}${gap}${after}`;
        }
        assert.equal(await read(carry(MESSAGE)), 'hello');
        assert.equal(core.decodeCard(carry(CARD)).fingerprint, ana.fingerprint);
        assert.deepEqual([MESSAGE, CARD].map(carry).map(identifyText), ['message', 'card']);
    });
    return fc.assert(property, seeded(60));
});

test('only the first eight prefixes are tried', async () => {
    assert.equal(await read('DFMSG1: no. '.repeat(7) + MESSAGE), 'hello');
    await assertCode(() => read('DFMSG1: no. '.repeat(8) + MESSAGE), 'not_encrypted');
    assert.equal(core.decodeCard('DFCARD1: no. '.repeat(7) + CARD).name, 'Ana');
    await assertCode(() => core.decodeCard('DFCARD1: no. '.repeat(8) + CARD), 'invalid_card');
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
