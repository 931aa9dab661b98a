import assert from 'node:assert/strict';
import { mkdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import axe from 'axe-core';
import { TURNED, jpeg, png } from '../services/picture_samples.js';
import { browsersForTests } from './browser.js';
import { containerFor } from './containers.js';
import { catalog, onDisk } from './samples.js';
import { eventually } from './user.js';

const { errors } = catalog('en');
const browsers = await browsersForTests();
const ana = await browsers.newUser({ hasTouch: true });
const { page } = ana;
let card;

before(async () => {
    await ana.setUp('Ana');
    card = await ana.card('Ana');
});

async function open(contents) {
    await ana.restart();
    await ana.decrypt([await containerFor(card, contents)]);
    await ana.reaches('Decrypted');
}

/** The size at which each picture under `place` was decoded, or null for one that was not. */
const decodedIn = (place) =>
    place.getByTestId('picture').evaluateAll((canvases) =>
        canvases.map((canvas) => {
            const probe = new OffscreenCanvas(1, 1).getContext('2d');
            probe.drawImage(canvas, 0, 0, 1, 1);
            return probe.getImageData(0, 0, 1, 1).data[3] ? [canvas.width, canvas.height] : null;
        }),
    );

async function isInView(name) {
    const button = ana.find('button', name);
    const isOnTop = (one) => {
        const { x, y, width, height } = one.getBoundingClientRect();
        return one.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    };
    await button.waitFor();
    await eventually(async () => assert.ok(await button.evaluate(isOnTop), name));
}

for (const [title, name, bytes, code] of [
    ['a PNG of 16,000 x 16,000', 'a.png', png(16_000, 16_000), 'preview_too_large'],
    ['a picture that ends after its header', 'a.png', png(9, 9).subarray(0, 33), 'preview_failed'],
    ['text in Latin-1', 'a.txt', Buffer.from('Grüße', 'latin1'), 'preview_not_text'],
]) {
    test(`${title} has no preview, and says why`, async () => {
        await open({ [name]: bytes });
        await ana.sees(errors[code]);
        assert.equal(await page.getByTestId(/picture$|long-text/).count(), 0);
    });
}

test('tiles get small pictures of a 200 MP still and of a sliver, but not past the limit', async () => {
    await open({
        'huge.png': png(16_000, 16_000),
        'still.jpg': jpeg(16_320, 12_240),
        'sliver.jpg': jpeg(30_000, 8, TURNED),
    });
    const expected = [
        [8, 8],
        [117, 117],
    ];
    await eventually(async () => assert.deepEqual(await decodedIn(page), expected));

    await ana.tap('Show huge.png');
    await ana.sees(errors.preview_too_large);
});

test('the viewer shows a photo upright, and zooms by button, wheel, double tap and pinch', async () => {
    await open({ 'upright.jpg': jpeg(4000, 3000, TURNED) });
    await ana.tap('Show upright.jpg');
    const photo = ana.find('img', 'upright.jpg');
    const isAt = (expected) =>
        eventually(async () => {
            const { x, width, height } = await photo.boundingBox();
            assert.deepEqual(
                [x, width, height].map((value) => Math.round(value) + 0),
                expected,
            );
        });
    await isAt([0, 390, 520]);
    assert.deepEqual(await decodedIn(photo), [[390, 520]]);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() =>
        window.axe.run({ runOnly: ['wcag2a', 'wcag2aa'] }),
    );
    assert.deepEqual(violations, []);

    await ana.tap('Zoom in');
    await isAt([-195, 780, 1040]);
    await eventually(async () => assert.deepEqual(await decodedIn(photo), [[1560, 2080]]));
    await page.mouse.move(50, 400);
    await page.mouse.down();
    await page.mouse.move(380, 400, { steps: 10 });
    await page.mouse.up();
    await isAt([0, 780, 1040]);
    await ana.tap('Zoom out');
    await isAt([0, 390, 520]);

    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, -300);
    await isAt([-100, 780, 1040]);
    await page.mouse.wheel(0, 3000);
    await isAt([0, 390, 520]);

    await page.mouse.dblclick(195, 400);
    await isAt([-585, 1560, 2080]);

    const screen = await page.context().newCDPSession(page);
    const fingers = (gap) => [-gap, gap].map((offset, id) => ({ id, x: 195 + offset, y: 422 }));
    const touch = (type, touchPoints) =>
        screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', fingers(180));
    for (let gap = 170; gap >= 20; gap -= 10) await touch('touchMove', fingers(gap));
    await touch('touchEnd', []);
    await isAt([0, 390, 520]);
});

test('the viewer is covered in the app switcher, and gone after a lock', async () => {
    const viewer = page.getByRole('dialog');
    await page.clock.setFixedTime(Date.now());
    await ana.setVisible(false);
    await page.getByTestId('cover').waitFor();
    const isCoverOnTop = () =>
        Boolean(document.elementFromPoint(195, 100).closest('[data-testid=cover]'));
    assert.ok(await page.evaluate(isCoverOnTop));
    await page.clock.setSystemTime(Date.now() + 120_000);
    await ana.setVisible(true);
    await ana.reaches('Locked');
    assert.equal(await page.getByTestId('picture').count(), 0);
    await eventually(async () => assert.deepEqual(await ana.storedFiles(), []));
    await ana.unlock();
    await ana.reaches('Decrypted');
    assert.equal(await viewer.count(), 0);
});

/** A picture of 400 x 300 made by the browser: `left` and `right` are the colours of its halves. */
async function halves(type, left, right) {
    const bytes = await page.evaluate(
        async ([mime, ...colours]) => {
            const context = new OffscreenCanvas(400, 300).getContext('2d');
            colours.forEach((colour, half) => {
                context.fillStyle = colour;
                context.fillRect(200 * half, 0, 200, 300);
            });
            const blob = await context.canvas.convertToBlob({ type: mime });
            return [...new Uint8Array(await blob.arrayBuffer())];
        },
        [type, left, right],
    );
    return Buffer.from(bytes);
}

const COLOURS = { 100: 'red', '001': 'blue', '000': 'black', '.5.5.5': 'grey' };

/** The colours on the screen around the middle of `place`: two above it, and then two below. */
async function cornersOf(place) {
    const shot = await place.screenshot();
    const pixels = await page.evaluate(
        async (bytes) => {
            const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
            const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
            context.drawImage(image, 0, 0);
            const at = (x, y) => context.getImageData(image.width * x, image.height * y, 1, 1).data;
            return [0.4, 0.6].flatMap((y) => [0.4, 0.6].map((x) => [...at(x, y).slice(0, 3)]));
        },
        [...shot],
    );
    const level = (value) => ['0', '.5', '1'][Math.round(value / 127.5)];
    return pixels.map((pixel) => COLOURS[pixel.map(level).join('')]).join(' ');
}

test('a portrait photo is upright, and dark ink shows, in the grid, the viewer and the preview', async () => {
    const sideways = await halves('image/jpeg', 'red', 'blue');
    const samples = {
        'portrait.jpg': Buffer.concat([sideways.subarray(0, 2), TURNED, sideways.subarray(2)]),
        'ink.png': await halves('image/png', 'black', 'transparent'),
    };
    const expected = { 'portrait.jpg': 'red red blue blue', 'ink.png': 'black grey black grey' };
    const sizes = { 'portrait.jpg': [300, 400], 'ink.png': [390, 293] };
    const looksRight = (name, place) =>
        eventually(async () => assert.equal(await cornersOf(place), expected[name]), 20);

    await open(samples);
    for (const name of Object.keys(samples)) {
        await looksRight(name, ana.find('button', `Show ${name}`));
        await ana.tap(`Show ${name}`);
        await looksRight(name, ana.find('img', name));
        assert.deepEqual(await decodedIn(ana.find('img', name)), [sizes[name]]);
        await ana.tap('Close');
    }
    for (const [name, bytes] of Object.entries(samples)) {
        await ana.tap('Discard');
        await ana.decrypt([await containerFor(card, { [name]: bytes })]);
        await looksRight(name, ana.find('img', 'Preview'));
    }
});

test('a tall screenshot zooms to the width of the screen', async () => {
    await open({ 'tall.png': png(400, 8000) });
    await ana.tap('Show tall.png');
    const picture = ana.find('img', 'tall.png');
    await picture.dblclick();
    await eventually(async () => {
        assert.equal(Math.round((await picture.boundingBox()).width), 390);
        assert.deepEqual(await decodedIn(picture), [[390, 7800]]);
    });
});

test('200 photos are looked through at one swipe each, and only the 5 that are ticked are saved', async () => {
    const names = Array.from({ length: 200 }, (_, index) => `IMG_${index + 1}.jpg`);
    const kept = [1, 10, 77, 199, 200].map((number) => names[number - 1]);
    await open(Object.fromEntries(names.map((name) => [name, jpeg(400, 300)])));
    await ana.tap('Show IMG_1.jpg');
    const viewer = page.getByRole('dialog');

    for (const name of names) {
        await viewer.getByLabel(name, { exact: true }).waitFor();
        if (kept.includes(name)) await ana.tick(name);
        await page.mouse.move(250, 400);
        await page.mouse.down();
        await page.mouse.move(100, 400, { steps: 3 });
        await page.mouse.up();
        await viewer.getByText(`${Math.min(names.indexOf(name) + 2, 200)} of 200`).waitFor();
    }
    assert.equal(await viewer.getByTestId('picture').count(), 2);

    await page.keyboard.press('ArrowLeft');
    await ana.find('img', 'IMG_199.jpg').waitFor();
    assert.equal(await viewer.getByTestId('picture').count(), 3);
    await page.keyboard.press('Escape');
    await isInView('Show IMG_199.jpg');

    await page
        .getByTestId('outcome')
        .evaluate((list) => list.scrollTo({ y: 2000, animated: false }));
    const { y } = await ana.find('checkbox', 'Select all, 5 of 200 selected').boundingBox();
    assert.ok(y > 0 && y < 100, 'the count stays in view');
    const saved = await ana.save('Save to Photos (5)', 5);
    assert.deepEqual(saved.map(({ name }) => name).sort(), kept.sort());
    await ana.sees('0 of 195 selected');
    await ana.sees('To save or share items, tick them first.');
});

test('previews go by content, and a picture that cannot be drawn stays out of the viewer', async () => {
    await open({ 'a.jfif': jpeg(400, 300), 'b.tiff': 'II*\0', 'c.apng': png(400, 300) });
    await ana.tap('Show a.jfif');
    await ana.sees('1 of 2');
    await eventually(async () =>
        assert.deepEqual(await decodedIn(ana.find('img', 'a.jfif')), [[390, 293]]),
    );
    await ana.tap('Next picture');
    await ana.find('img', 'c.apng').waitFor();
    await page.keyboard.press('Escape');
    assert.equal(await page.locator(':focus').getAttribute('aria-label'), 'Show a.jfif');
});

test('files that agree in name, size and date are both taken', async () => {
    const twins = ['one', 'two'].map((name) => {
        const folder = join(browsers.folder, name);
        mkdirSync(folder);
        const path = onDisk(folder, 'scan.pdf', 100);
        utimesSync(path, 1000, 1000);
        return path;
    });
    await ana.restart();
    await ana.selectFiles(twins);
    await ana.sees('2 items · 200 B');
});
