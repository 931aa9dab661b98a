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

test('rows get small pictures of a 200 MP still and of a sliver, but not past the limit', async () => {
    await open({
        'huge.png': png(16_000, 16_000),
        'still.jpg': jpeg(16_320, 12_240),
        'sliver.jpg': jpeg(30_000, 8, TURNED),
    });
    const expected = [null, [64, 64], [8, 8]];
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
    assert.deepEqual(await decodedIn(photo), [[1560, 2080]]);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() =>
        window.axe.run({ runOnly: ['wcag2a', 'wcag2aa'] }),
    );
    assert.deepEqual(violations, []);

    await ana.tap('Zoom in');
    await isAt([-195, 780, 1040]);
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
    await viewer.getByTestId('cover').waitFor();
    await page.clock.setSystemTime(Date.now() + 120_000);
    await ana.setVisible(true);
    await ana.reaches('Locked');
    assert.equal(await page.getByTestId('picture').count(), 0);
    await ana.unlock();
    await ana.reaches('Decrypted');
    assert.equal(await viewer.count(), 0);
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
