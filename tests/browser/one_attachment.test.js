/** A day's photos and videos for three people, by each way of sending. */
import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { createCore } from '../../core/index.js';
import { browsersForTests } from './browser.js';
import { catalog, picture } from './samples.js';
import { eventually } from './user.js';

const { sendAs } = catalog('en');
const browsers = await browsersForTests();
const NAMES = ['Bo', 'Chie', 'Dan'];

const digestOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

function shot(name, size) {
    const bytes = Buffer.concat([picture(name).buffer, randomBytes(size)]);
    const path = join(browsers.folder, name);
    writeFileSync(path, bytes);
    return { name, path, summary: `${name} ${digestOf(bytes)}` };
}

const day = [
    ...Array.from({ length: 60 }, (_, index) => shot(`beach_${100 + index}.jpg`, 1_200_000)),
    shot('waves.mp4', 5_000_000),
    shot('sunset.mp4', 20_000_000),
];
const summaries = (items) => items.map(({ summary }) => summary).sort();

let ana, friends, fingerprints;

before(async () => {
    const setUp = async (name) => (await browsers.newUser()).setUp(name);
    [ana, ...friends] = await Promise.all(['Ana', ...NAMES].map(setUp));
    const cards = [await ana.card('Ana')];
    for (const [index, friend] of friends.entries()) {
        cards.push(await friend.card(NAMES[index]));
        await ana.addContact(cards.at(-1));
        await friend.addContact(cards[0]);
    }
    fingerprints = cards.map((card) => createCore().decodeCard(card).fingerprint);
});

/** Resolves to the paths of the shared files. */
async function share(way, count) {
    await ana.selectFiles(day.map(({ path }) => path));
    if (way !== 'one') await ana.choose(sendAs.title, sendAs[way]);
    await ana.encryptFor(...NAMES);
    await ana.page
        .getByText(/^62 items · 1\d\d(\.\d)? MB$/)
        .first()
        .waitFor();
    await ana.sees('For Bo, Chie, Dan');
    await ana.sees('From Ana');
    if (way === 'mail') await ana.page.getByText(/^Over 18 MB\./).waitFor();
    const downloads = await ana.downloads('Share', count);
    const names = downloads.map((one) => one.suggestedFilename());
    assert.deepEqual(
        names.filter((name) => !/^[0-9a-f]{8}\.dfx$/.test(name)),
        [],
    );
    if (way === 'one') await ana.sees(`Name when shared: ${names[0]}`);
    await ana.tap('Done');
    return Promise.all(downloads.map((one) => one.path()));
}

async function keep(friend, paths, wanted) {
    await friend.decrypt(paths);
    await friend.find('checkbox', /62 of 62 selected/).waitFor();
    await friend.sees('From Ana');
    if (paths.length === 1) assert.equal(await friend.text('From Ana').count(), 1);
    if (wanted.length < day.length) {
        await friend.tick('Select all');
        for (const { name } of wanted) await friend.tick(name);
    }
    const saved = await friend.save('Save to Files', wanted.length);
    assert.deepEqual(
        saved.map(({ name, buffer }) => `${name} ${digestOf(buffer)}`).sort(),
        summaries(wanted),
    );
    await eventually(async () =>
        assert.equal((await friend.storedFiles()).length, day.length - wanted.length),
    );
    await friend.tap(wanted.length < day.length ? 'Discard' : 'Done');
}

for (const [way, count, cap] of [
    ['one', 1, Infinity],
    ['signal', 2, 100e6],
    ['mail', 7, 18e6],
    ['each', 62, Infinity],
]) {
    test(`${sendAs[way]}: nothing is given away, all 62 come back, and one keeps just 5`, async () => {
        const paths = await share(way, count);
        const containers = paths.map((path) => readFileSync(path));
        assert.equal(
            containers.filter(({ length }) => length > cap).length,
            way === 'mail' ? 1 : 0,
        );
        const secrets = [
            'beach_1',
            'waves.mp4',
            'sunset.mp4',
            ...fingerprints.map((hex) => Buffer.from(hex.slice(0, 16), 'hex')),
        ];
        assert.deepEqual(
            secrets.filter((secret) => containers.some((bytes) => bytes.includes(secret))),
            [],
        );
        await Promise.all(
            friends.map((friend, index) => keep(friend, paths, index ? day : day.slice(0, 5))),
        );
    });
}
