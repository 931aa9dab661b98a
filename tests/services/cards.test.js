import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { checkedName } from '../../services/names.js';
import { namesakeOf, searchIn } from '../../services/people/search.js';
import { VECTOR_SETS, quickCore } from '../core/support.js';
import { CARRIERS, LOSSES, correspondent, offerFile, withDoubleDash } from './texts.js';
import { cardOf, importCard, person, refuses } from './world.js';

const [bo, chie] = ['Bo', 'Chie'].map(correspondent);
const PICTURE = readFileSync(new URL('../../assets/favicon.png', import.meta.url));

const offered = (app, text) => app.cards.read(text).offers.map(({ card }) => card.name);

async function offeredIn(app, content, name) {
    offerFile(app, content, name);
    return offered(app, await app.picking.cardText());
}

test("every new card is offered, in order and once, but not one's own or a known one", async () => {
    const app = await person();
    const thread = VECTOR_SETS[1].readText('thread_cards_and_a_message.txt');
    assert.deepEqual(offered(app, thread), ['千恵', 'Zoë']);
    const text = `${cardOf(app)}\n> ${chie.card}\nBest wishes\n${bo.card}\n${chie.card}`;
    assert.deepEqual(offered(app, text), ['Chie', 'Bo']);
    await importCard(app, chie.card);
    assert.deepEqual(offered(app, text), ['Bo']);
    await refuses(() => app.cards.read(cardOf(app)), 'own_card');
});

test('a known card is shown when it is all there is, and offered when its name is new', async () => {
    const app = await person();
    await importCard(app, bo.card);
    assert.equal(app.cards.read(bo.card).offers[0].existing.name, 'Bo');
    const renamed = quickCore.encodeCard({ name: 'Bohdan', ...bo.keys });
    assert.deepEqual(offered(app, `${renamed}\n${chie.card}`), ['Bohdan', 'Chie']);
});

test('a card file opens as people save it, and its copy is deleted', async () => {
    const app = await person();
    const card = await withDoubleDash(() => correspondent('Zoë').card);
    for (const [name, carry] of Object.entries(CARRIERS)) {
        assert.deepEqual(await offeredIn(app, carry(card)), ['Zoë'], name);
    }
    assert.equal(app.disk.cache.size, 0);
});

test('a card that was changed on the way says so, alone or beside a whole one', async () => {
    const app = await person();
    const oneLetter = (card) =>
        card.slice(0, 900) + (card[900] === 'A' ? 'B' : 'A') + card.slice(901);
    for (const lose of [...Object.values(LOSSES), oneLetter]) {
        await refuses(() => app.cards.read(lose(bo.card)), 'card_changed');
        const { offers, failures } = app.cards.read(`${lose(bo.card)}\n${chie.card}`);
        assert.deepEqual([offers.length, failures.map(({ code }) => code)], [1, ['card_changed']]);
    }
});

test('the wrong file names itself', async () => {
    const app = await person();
    await refuses(async () => offeredIn(app, await bo.write(app, 'hi')), 'is_message');
    await refuses(() => offeredIn(app, 'DFX1...'), 'is_container');
    await refuses(() => offeredIn(app, 'DFBAK1...'), 'is_backup');
    await refuses(() => offeredIn(app, ''), 'empty_file');
    await refuses(() => offeredIn(app, 'Dear Ana'), 'invalid_card');
    await refuses(() => offeredIn(app, `PK\x03\x04${bo.card}`, 'a.zip'), 'other_than_card');
    assert.equal(app.disk.cache.size, 0);
});

test('a picture is scanned, unless it is too large to decode', async () => {
    const app = await person();
    app.device.scanner.codesIn = async () => [bo.card, chie.card];
    assert.deepEqual(await offeredIn(app, PICTURE, 'no extension'), ['Bo', 'Chie']);

    const huge = Buffer.from(PICTURE);
    [16, 20].forEach((at) => huge.writeUInt32BE(6000, at));
    await refuses(() => offeredIn(app, huge, 'huge.png'), 'too_large_to_scan');
    app.device.scanner.codesIn = async () => [];
    await refuses(() => offeredIn(app, PICTURE, 'cat.png'), 'no_code');
    assert.equal(app.disk.cache.size, 0);
});

test("a card's name cannot hide or reorder text, or be invisible", async () => {
    const app = await person();
    const shown = (name) => offered(app, correspondent(name).card)[0];
    assert.equal(shown('Bo\u202e\nVerified'), 'Bo Verified');
    assert.equal(shown(`Bo${'\u2800'.repeat(40)}Smith\u3164`), 'Bo Smith');
    assert.equal(shown('👩\u200d🚀 می\u200cخواهم'), '👩\u200d🚀 می\u200cخواهم');
    for (const name of ['\u200b', '\u3164', '\u2800 \uffa0', '\u200d\u200c', '\ufe0f\u034f']) {
        assert.match(shown(name), /^[0-9a-f]{4} [0-9a-f]{4}$/);
        await refuses(() => checkedName(name), 'invalid_name');
    }
});

test('names that look alike are namesakes, and others are not', () => {
    const people = ['Bob Smith', 'Alice', 'José Núñez', 'Maria', 'Богдан', '千恵'].map((name) => ({
        name,
        fingerprint: name,
    }));
    const expected = {
        'Bob Smith\u3164': 'Bob Smith',
        'Bob\u2800Smith': 'Bob Smith',
        'B\u043eb Smith': 'Bob Smith',
        '\u0412ob Srnith': 'Bob Smith',
        'B0b Smith': 'Bob Smith',
        AIice: 'Alice',
        'jose nu\u200dnez': 'José Núñez',
        MARIA: 'Maria',
        'Б\u006fгд\u0061н': 'Богдан',
        'Rob Smith': undefined,
        Marla: undefined,
        千春: undefined,
    };
    for (const [name, namesake] of Object.entries(expected)) {
        assert.equal(namesakeOf({ name, fingerprint: 'other' }, people)?.name, namesake, name);
    }
    assert.equal(namesakeOf(people[0], people), undefined);
});

test('search ignores case, accents and word order, and takes a fingerprint', () => {
    const people = ['José Núñez', 'Łukasz', 'Işıl İpek', 'Богдан', 'Straße'].map((name, index) => ({
        name,
        fingerprint: `abc${index}`.repeat(16),
    }));
    const find = (query) => searchIn(people)(query).map(({ name }) => name);
    assert.deepEqual(
        ['NUNEZ jose', 'luk', 'isil ipek', 'бОГ', 'strasse', 'abc1 abc1', 'x.*'].map(find),
        [['José Núñez'], ['Łukasz'], ['Işıl İpek'], ['Богдан'], ['Straße'], ['Łukasz'], []],
    );
    assert.equal(find(' ').length, people.length);
});

test('search ignores punctuation, whichever apostrophe a keyboard types', () => {
    const names = ['O’Brien', "Pat O'Brien", 'Bo', 'Марʼяна', 'Carol (dentist)'];
    const search = searchIn(names.map((name) => ({ name, fingerprint: '' })));
    const find = (query) => search(query).map(({ name }) => name);
    for (const query of ["o'b", 'o’b', 'obrien']) assert.deepEqual(find(query), names.slice(0, 2));
    assert.deepEqual(["мар'я", 'dentist, carol'].map(find), [['Марʼяна'], ['Carol (dentist)']]);
});
