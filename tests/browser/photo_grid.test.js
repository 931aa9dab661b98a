import assert from 'node:assert/strict';
import { mkdtempSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { browsersForTests } from './browser.js';
import { picture } from './samples.js';
import { eventually } from './user.js';

const NOW = '2027-03-15T12:00-07:00';

const browsers = await browsersForTests();
const ana = await browsers.newUser({ timezoneId: 'America/Los_Angeles' });
await ana.page.clock.setSystemTime(NOW);
await ana.setUp('Ana');

/** Files on disk, from `[name, time]` pairs. */
function taken(entries, bytes = picture('').buffer) {
    const folder = mkdtempSync(join(browsers.folder, 'photos-'));
    return entries.map(([name, time]) => {
        const path = join(folder, name);
        writeFileSync(path, bytes);
        utimesSync(path, new Date(time), new Date(time));
        return path;
    });
}

const series = (count, time, nameOf) =>
    Array.from({ length: count }, (_, index) => [nameOf(index), Date.parse(time) - index * 1000]);

/** Opens the grid on a library of just these files. */
async function openGrid(paths) {
    await ana.restart();
    await ana.tap('Photos/Videos');
    await ana.page.getByText('Nothing here yet').waitFor();
    await ana.pick('Select more', paths);
}

const boxes = (state) =>
    ana.page.getByRole('checkbox', state).evaluateAll((all) => all.map((one) => one.ariaLabel));
const shows = (state, ...labels) =>
    eventually(async () => assert.deepEqual(await boxes(state), labels));
const ticked = (...labels) => shows({ checked: true }, ...labels);
const selectionIs = (count) => ana.page.getByText(new RegExp(`^${count} items? · `)).waitFor();
const all = (day) => `${day}, Select all`;

const FEW = taken([
    ['old.jpg', '2025-11-16T12:00-08:00'],
    ['saturday.jpg', '2027-03-13T23:59-08:00'],
    ['late.jpg', '2027-03-14T23:59-07:00'],
    ['clip.mp4', '2027-03-15T00:00-07:00'],
    ['new.jpg', '2027-03-15T09:00-07:00'],
]);

test('the grid is in local days, filtered, and numbered in the order of choice', async () => {
    await ana.page.setViewportSize({ width: 390, height: 1200 });
    await openGrid(FEW);
    await shows(
        {},
        ...[all('Today'), 'new.jpg', 'clip.mp4', all('Yesterday'), 'late.jpg'],
        ...[all('Sat, Mar 13'), 'saturday.jpg', all('Nov 16, 2025'), 'old.jpg'],
    );
    await ana.page.setViewportSize({ width: 390, height: 844 });
    for (const name of ['clip.mp4', 'late.jpg', 'new.jpg', 'clip.mp4']) await ana.tick(name);
    assert.match(await ana.find('checkbox', 'new.jpg').innerText(), /2/);
    assert.equal(await ana.find('checkbox', all('Today')).getAttribute('aria-checked'), 'mixed');

    await ana.tab('Videos');
    await shows({}, all('Today'), 'clip.mp4');
    await ana.tick('Today');
    await ticked(all('Today'), 'clip.mp4');
    await ana.tick('Today');
    await ana.tap('Continue with 2 items');
    await selectionIs(2);
});

test('Add photos shows the selection as ticked, however it was picked, and changes it', async () => {
    await openGrid(FEW);
    await ana.tick('late.jpg');
    await ana.tap('Continue with 1 item');
    await ana.pick('Add files', FEW.slice(2));
    await selectionIs(3);
    await ana.tap('Add photos');
    await ticked(all('Today'), 'new.jpg', 'clip.mp4', all('Yesterday'), 'late.jpg');
    await ana.tick('Today');
    await ana.tap('Continue with 1 item');
    await selectionIs(1);

    await ana.tap('Add photos');
    await ana.tick('late.jpg');
    await ana.tap('Continue');
    await ana.find('button', 'Settings').waitFor();
});

test('ticks and their filter outlive a lock, and Back asks before dropping them', async () => {
    await openGrid(FEW);
    await ana.tick('late.jpg');
    await ana.tab('Videos');
    await ana.tick('clip.mp4');
    await ana.setVisible(false);
    await ana.page.clock.setSystemTime(Date.parse(NOW) + 3_600_000);
    await ana.setVisible(true);
    await ana.unlock();
    await shows({}, all('Today'), 'clip.mp4');
    await ana.tap('Back');
    await ana.tap('Cancel');
    await ana.find('button', 'Continue with 2 items').waitFor();
    await ana.tap('Back');
    await ana.tap('Discard');

    await ana.tap('Photos/Videos');
    await ana.find('checkbox', 'late.jpg').waitFor();
    await ticked();
    await ana.tap('Back');
    await ana.find('button', 'Settings').waitFor();
});

test('a long press shows the picture large, and does not tick it', async () => {
    await openGrid(FEW);
    const tile = ana.find('checkbox', 'new.jpg');
    await tile.hover();
    await ana.page.mouse.down();
    const large = ana.find('img', 'new.jpg');
    await large.waitFor();
    await ana.page.mouse.up();
    assert.equal(Math.round((await large.boundingBox()).width), 390);
    await ana.tap('Close');
    await ana.tick('clip.mp4');
    await ticked('clip.mp4');
});

test("a long day's heading stays in reach, and ticks what has never been drawn", async () => {
    const day = series(700, NOW, (index) => `${index}.jpg`);
    await openGrid([...taken(day, 'not a picture'), FEW[2]]);
    await ana.sees('700 items');
    const list = ana.page.getByTestId('asset-list');
    await list.evaluate((element) => (element.scrollTop = 13_000));
    await ana.find('checkbox', '300.jpg').waitFor();
    const top = async (one) => Math.round((await one.boundingBox()).y);
    assert.equal(await top(ana.find('checkbox', all('Today'))), await top(list));
    assert.ok((await boxes()).length < 100);
    await ana.tick('Today');
    await ana.tap('Continue with 700 items');
    await selectionIs(700);
});

test('a jump to the end of the list reads on', async (t) => {
    const days = Array.from({ length: 10 }, (_, index) => `2027-02-${20 - index}T12:00-08:00`);
    const entries = days.flatMap((time, day) => series(50, time, (one) => `${day}-${one}.jpg`));
    await openGrid(taken(entries, 'not a picture'));
    await ana.find('checkbox', '0-0.jpg').waitFor();
    // The scrolling is over before the last rows are drawn.
    const browser = await ana.page.context().newCDPSession(ana.page);
    await browser.send('Emulation.setCPUThrottlingRate', { rate: 6 });
    t.after(() => browser.detach());
    await eventually(async () => {
        await ana.page.getByTestId('asset-list').evaluate((list) => (list.scrollTop = 1e6));
        assert.ok((await boxes()).includes('9-49.jpg'));
    });
});
