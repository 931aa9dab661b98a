/** The Recipients screen. The tests run in order, for one person with five contacts. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importCard, person, strangerCard } from '../services/world.js';
import { browsersForTests } from './browser.js';
import { cardFor, onDisk, picture } from './samples.js';
import { eventually, file } from './user.js';

const browsers = await browsersForTests();
const ana = await browsers.newUser();
const { page } = ana;

const LOCATION = 'Originals are sent unchanged, with any location data.';
const note = (name) => file(name, 'words', 'text/plain');
const resize = (width, height) => page.setViewportSize({ width, height });
const gone = (text) => ana.text(text).waitFor({ state: 'detached' });

const namesIn = (controls) =>
    controls.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel.split(', ')[0]));
const shows = (read, expected) => eventually(async () => assert.deepEqual(await read(), expected));
const ticked = () => namesIn(page.getByRole('checkbox', { checked: true }));
const chips = () => namesIn(page.getByTestId('chosen').getByRole('button'));

/** The rows that can be seen and touched from top to bottom. */
const wholeRows = () =>
    page.getByRole('checkbox').evaluateAll((rows) =>
        rows
            .filter((row) => {
                const { left, top, bottom } = row.getBoundingClientRect();
                return [top + 1, bottom - 1].every((y) =>
                    row.contains(document.elementFromPoint(left + 40, y)),
                );
            })
            .map(({ ariaLabel }) => ariaLabel.split(', ')[0]),
    );

async function leave() {
    await ana.tap('Back');
    await ana.tap('Discard');
}

test('an error goes away once it is put right', async () => {
    await ana.setPassword();
    await ana.tap('Back');
    await ana.selectFiles([onDisk(browsers.folder, 'huge.iso', 2 ** 32 + 1)]);
    await ana.sees('Larger than the limit of 4 GiB.');
    const alerts = () => page.getByRole('alert').allInnerTexts();

    await ana.pick('Add files', [note('a.txt')]);
    await ana.tap('Encrypt');
    await shows(alerts, ['You need an identity of your own before you can encrypt.']);
    await ana.tap('Add identity');
    await ana.createIdentity('Ana');
    await ana.find('checkbox', /^Ana/).waitFor();
    await shows(alerts, []);

    await ana.tap('Encrypt');
    await shows(alerts, ['Choose at least one recipient.']);
    await ana.tick('Ana');
    await shows(alerts, []);

    await ana.tap('Selection');
    await ana.tap('Remove a.txt');
    await ana.tap('Done');
    await ana.tap('Encrypt');
    await shows(alerts, ['None of these items can be encrypted. Add others.']);
    await ana.pick('Add files', [note('b.txt')]);
    await shows(alerts, []);
});

test('location data and packing are mentioned only when they matter', async () => {
    assert.equal(await ana.text(LOCATION).count(), 0);
    assert.equal(await ana.text('Send as').count(), 0);
    await ana.pick('Add files', [picture('beach.jpg')]);
    await ana.sees(LOCATION);
    await ana.find('button', 'Send as, One file').waitFor();
});

test('a newcomer can send their card, and an imported one comes back ticked', async () => {
    await ana.find('button', 'Send my card').waitFor();
    await ana.tick('Ana');
    for (const name of ['Dan', 'Bo', 'Eve', 'Chie', 'Finn']) await ana.importCard(cardFor(name));
    await shows(ticked, ['Bo', 'Chie', 'Dan', 'Eve', 'Finn']);
});

test('ticked names stand above Encrypt, and a tap takes one out', async () => {
    await ana.tap('Remove Bo');
    await ana.tap('Remove Chie');
    await shows(chips, ['Remove Dan', 'Remove Eve', 'Remove Finn']);
    await shows(ticked, ['Dan', 'Eve', 'Finn']);
    await ana.sees('Chosen: 3');
    assert.equal(await page.getByText(/of 50/).count(), 0);
});

test('the next selection offers the same people and packing, with nobody ticked', async () => {
    await ana.choose('Send as', 'Files of up to 18 MB, for mail');
    await ana.tap('Encrypt');
    await ana.sees(/^Items that were not encrypted: 1\./);
    await ana.save('Save to Files');
    await ana.tap('Done');
    await ana.reaches('Offline File Encryption');
    await ana.restart();

    await ana.selectFiles([picture('one.jpg'), file('two.mov', Buffer.alloc(19e6))]);
    await ana.find('button', /^Send as, Files of up to 18 MB, for mail/).waitFor();
    const everyone = () => namesIn(page.getByRole('checkbox'));
    await shows(everyone, ['Dan', 'Eve', 'Finn', 'Ana', 'Bo', 'Chie']);
    assert.deepEqual(await ticked(), []);
});

test('the smallest phone shows the packing and three people, before and after they are ticked', async () => {
    await resize(320, 568);
    await ana.sees('About 3 files');
    const isWhole = ({ scrollWidth, clientWidth }) => scrollWidth <= clientWidth;
    assert.ok(await ana.text('Mail, 18 MB').evaluate(isWhole));
    await shows(async () => (await wholeRows()).slice(0, 3), ['Dan', 'Eve', 'Finn']);
    await ana.tap('Same as last time, Dan, Eve, Finn');
    await shows(ticked, ['Dan', 'Eve', 'Finn']);
    await shows(async () => (await wholeRows()).slice(0, 3), ['Dan', 'Eve', 'Finn']);
});

test('a search’s matches are above the keyboard', async () => {
    const KEYBOARD = 260;
    await resize(375, 667 - KEYBOARD);
    await ana.type('Search', 'i');
    await shows(wholeRows, ['Finn', 'Chie']);
    await gone(LOCATION);
    await ana.tap('Clear');
    await ana.sees(LOCATION);
});

test('a tablet has the selection beside the people', async () => {
    await resize(820, 1180);
    const item = await ana.find('button', 'Remove one.jpg').boundingBox();
    const row = await ana.find('checkbox', /^Dan/).boundingBox();
    assert.ok(item.x + item.width <= row.x);
    await leave();
    await resize(390, 844);
});

test('seven taps send a day’s 62 photos and videos to the same three people', async () => {
    const day = [
        ...Array.from({ length: 60 }, (_, index) => picture(`IMG_${index}.jpg`)),
        ...['a.mp4', 'b.mp4'].map((name) => file(name, 'frames', 'video/mp4')),
    ];
    // A browser's library holds what it has been given, where a phone's is full already.
    await ana.tap('Photos/Videos');
    await ana.pick('Select more', day);
    await page.getByText('Today').waitFor();
    await ana.tap('Back');
    await ana.reaches('Offline File Encryption');

    await page.evaluate(() => {
        window.taps = 0;
        addEventListener('pointerup', () => (window.taps += 1), true);
    });
    await ana.tap('Photos/Videos');
    await ana.tick('Today');
    await ana.tap('Continue with 62 items');
    await ana.tap('Same as last time, Dan, Eve, Finn');
    await ana.tap('Encrypt');
    await ana.sees('For Dan, Eve, Finn');
    const sent = await ana.save('Share');
    await ana.tap('Done');
    await ana.reaches('Offline File Encryption');

    assert.equal(await page.evaluate(() => window.taps), 7);
    assert.equal(sent.length, 1);
    assert.ok(sent[0].buffer.length > day.reduce((sum, { buffer }) => sum + buffer.length, 0));
});

test('a file’s real extension is whole and in view, however long or spaced out its name', async () => {
    await resize(320, 568);
    const long = `${'a very long name '.repeat(12)}_FINAL_2.txt`;
    await ana.selectFiles([note(long), note(`photo.jpg${' '.repeat(70)}.apk`)]);
    await ana.tap('Selection');
    const dialog = page.getByRole('dialog');
    assert.equal(await dialog.getByText('photo.jpg .apk').textContent(), 'photo.jpg .apk');

    for (const ending of [/FINAL_2\.txt$/, /\.apk$/]) {
        const { lines, isInView } = await dialog.getByText(ending).evaluate((end) => {
            const range = new Range();
            range.selectNodeContents(end);
            const { right, top } = range.getBoundingClientRect();
            const isInView = document.elementFromPoint(right - 1, top + 4) === end;
            return { lines: range.getClientRects().length, isInView };
        });
        assert.deepEqual({ lines, isInView }, { lines: 1, isInView: true });
    }
    await ana.tap('Done');
    await leave();
});

test('a long selection scrolls in its dialog, above the button that closes it', async () => {
    // Chromium can withhold idle callbacks for good, and the list must not depend on them.
    await page.addInitScript(() => (window.requestIdleCallback = () => 1));
    await ana.restart();
    await ana.selectFiles(Array.from({ length: 40 }, (_, index) => note(`${index}.txt`)));
    await ana.tap('Selection');
    const { y, height } = await ana.find('button', 'Done').boundingBox();
    assert.ok(y + height < page.viewportSize().height);
    await page.mouse.move(160, 284);
    await eventually(async () => {
        await page.mouse.wheel(0, 400);
        assert.equal(await ana.find('button', 'Remove 39.txt').count(), 1);
    });
    await ana.tap('Remove 39.txt');
    await ana.tap('Done');
    await ana.sees('39 items · 195 B');
    await leave();
});

test('the limit is shown near it, and refuses one more', async () => {
    const app = await person('Zoe', { realScrypt: true });
    for (let count = 0; count < 51; count++)
        await importCard(app, strangerCard(`No. ${count + 10}`));
    const chosen = app.vault
        .document()
        .contacts.slice(2)
        .map(({ fingerprint }) => fingerprint);
    await app.vault.prefer({ lastAudience: { chosen, senderId: null } });
    await ana.storeVault(app.disk.document);
    await ana.restart();

    await ana.selectFiles([note('a.txt')]);
    await ana.tap('Same as last time');
    await ana.sees('49 of 50');
    await ana.tick('No. 10');
    await ana.tick('No. 11');
    await ana.sees('You can choose at most 50 recipients.');
    await ana.sees('50 of 50');
    await ana.tap('Remove No. 10');
    await gone('You can choose at most 50 recipients.');
});
