/** The Recipients screen. The tests run in order, for one person with five contacts. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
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
    await ana.find('button', 'Done').waitFor();
    await ana.restart();

    await ana.selectFiles([picture('one.jpg'), picture('two.jpg')]);
    await ana.find('button', 'Send as, Files of up to 18 MB, for mail').waitFor();
    const everyone = () => namesIn(page.getByRole('checkbox'));
    await shows(everyone, ['Dan', 'Eve', 'Finn', 'Ana', 'Bo', 'Chie']);
    assert.deepEqual(await ticked(), []);
});

test('the smallest phone shows three people, before and after they are ticked', async () => {
    await resize(320, 568);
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
    const person = await ana.find('checkbox', /^Dan/).boundingBox();
    assert.ok(item.x + item.width <= person.x);
    await leave();
    await resize(390, 844);
});
