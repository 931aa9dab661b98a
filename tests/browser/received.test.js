/** Three sets from two senders come in over one morning, a few parts at a time. The tests run in order. */
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { correspondent } from '../services/texts.js';
import { browsersForTests } from './browser.js';
import { assertSameFiles, filesFor, partsFor } from './containers.js';
import { catalog, written } from './samples.js';
import { eventually, file } from './user.js';

// A browser confirms a row of downloads only if they are over 2 MiB.
const PIECE_SIZE = 2_200_000;

const words = catalog('en');
const browsers = await browsersForTests();
const ana = await (await browsers.newUser()).setUp('Ana');
const anaCard = await ana.card('Ana');
const [bo, chie] = ['Bo', 'Chie'].map(correspondent);

const filling = (name, partCount = 1) => file(name, randomBytes(partCount * PIECE_SIZE));

async function setFrom({ keys }, ...files) {
    const parts = await partsFor(anaCard, keys, files, PIECE_SIZE);
    return { files, part: (number) => Buffer.from(parts[number - 1]) };
}

const tax = await setFrom(bo, filling('tax.pdf'), filling('bank.pdf'), filling('rent.pdf'));
const trip = await setFrom(bo, filling('trip.mp4'), filling('film.mp4', 3));
const xray = await setFrom(chie, filling('xray.pdf'), filling('notes.pdf'), filling('bill.pdf'));

/** Picks `parts`, and deletes the picked files once `texts` are on screen. */
async function pick(button, parts, ...texts) {
    const files = parts.map((bytes, at) => file(`attachment (${at}).dfx`, bytes));
    const paths = written(browsers.folder, files);
    await ana.pick(button, paths);
    await ana.find('button', 'Discard').waitFor();
    for (const text of texts) await ana.sees(text);
    paths.forEach((path) => rmSync(path));
}

/** From the list, and back there. */
async function collect(parts, ...texts) {
    await pick('Pick files', parts, ...texts);
    await ana.tap('Back');
}

async function savesInOrder({ files }) {
    const saved = await ana.save(`Save to Files (${files.length})`, files.length);
    assertSameFiles(saved, files);
    await ana.tap('Done');
}

const CARDS = {
    tax: /^tax\.pdf\+2.*From Bo.*\|2 of 3 items$/,
    trip: /^film\.mp4\+1.*From Bo.*\|0 of 2 items$/,
    xray: /^xray\.pdf\+2.*From Chie.*\|1 of 3 items$/,
};

test('parts that are interleaved and repeated join their own sets, through a lock and a reload', async () => {
    for (const { card } of [bo, chie]) await ana.addContact(card);
    await ana.tab('Decrypt');
    await collect([tax.part(3)], '1 of 3 items', 'Missing parts: 1–2');
    await ana.lists(/^rent\.pdf\+2.*From Bo.*\|1 of 3 items$/);
    await collect([trip.part(4), trip.part(2)], 'Missing parts: 1, 3', words.parts.itemWaiting);
    await ana.lockAndUnlock();
    await ana.tab('Decrypt (2)');
    await ana.lists(CARDS.trip, /^rent\.pdf.*\|1 of 3 items$/);

    await collect([tax.part(3), tax.part(1), tax.part(1)], 'Part 2 is missing.');
    await ana.restart();
    await ana.tab('Decrypt (2)');
    await ana.lists(CARDS.tax, CARDS.trip);
    assert.equal((await ana.storedIn('received')).length, 4);
});

test('a part that the system deletes is named as lost, until it comes again', async () => {
    await collect([xray.part(1)], 'From Chie');
    await ana.lists(CARDS.xray, CARDS.tax, CARDS.trip);
    const before = await ana.storedIn('received');
    await collect([xray.part(2)], '2 of 3 items');
    await ana.loseFile((await ana.storedIn('received')).find((path) => !before.includes(path)));
    await ana.restart();
    await ana.tab('Decrypt (3)');
    await ana.lists(/^xray\.pdf.*\|1 of 3 items.*deleted or cut short: 1$/, CARDS.tax, CARDS.trip);

    await collect([xray.part(3)], '2 of 3 items', 'Part 2 is missing.');
    await collect([xray.part(2)], '0 of 3 selected');
    await ana.lists(/^xray\.pdf.*\|Kept here until [^|]+$/, CARDS.tax, CARDS.trip);
});

test('something can be encrypted in the middle', async () => {
    const reply = [file('reply.txt', 'Thank you')];
    assertSameFiles(await filesFor(chie.keys, await ana.send(reply, 'Chie'), anaCard), reply);
    await ana.tab('Decrypt (3)');
});

test('a damaged part counts for nothing, and its error goes when the set is whole', async () => {
    const damaged = trip.part(3);
    damaged[PIECE_SIZE / 2] ^= 1;
    await ana.openEntry('film.mp4');
    await pick('Add parts', [trip.part(1), damaged], words.errors.damaged, 'Part 3 is missing.');
    await ana.lockAndUnlock();
    await pick('Add parts', [trip.part(3)], '0 of 2 selected');
    assert.equal(await ana.text(/damaged|missing/).count(), 0);
    await savesInOrder(trip);
    await ana.lists(/^xray\.pdf/, CARDS.tax);
});

test('the other sets end byte for byte and in order, and nothing is left', async () => {
    await ana.restart();
    await ana.tab('Decrypt (2)');
    await pick('Pick files', [tax.part(2)], '0 of 3 selected');
    await savesInOrder(tax);
    await ana.openEntry('From Chie');
    await savesInOrder(xray);
    await ana.lists();
    await eventually(async () => assert.deepEqual(await ana.storedFiles(), []));
});

test('Done keeps a set whose saves the browser did not all confirm', async () => {
    const small = await setFrom(bo, file('one.pdf', 'one'), file('two.pdf', 'two'));
    await ana.restart();
    await ana.tab('Decrypt');
    await pick('Pick files', [small.part(1)], '1 of 2 items');
    await pick('Add parts', [small.part(2)], '0 of 2 selected');
    await savesInOrder(small);
    await ana.lists(/^one\.pdf\+1.*\|Kept here until /);
});
