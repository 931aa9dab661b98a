import assert from 'node:assert/strict';
import { test } from 'node:test';
import { heicHeader, jpeg } from '../services/picture_samples.js';
import { browsersForTests } from './browser.js';
import { eventually } from './user.js';

const browsers = await browsersForTests();

test('the grid draws a picture by its content, and names one that it cannot draw', async () => {
    const ana = await browsers.newUser();
    await ana.setUp('Ana');
    await ana.restart();
    await ana.tap('Photos/Videos');
    await ana.page.getByText('Nothing here yet').waitFor();
    const contents = {
        'a.jfif': jpeg(40, 30),
        'b.nef': Buffer.from('II*\0'),
        'c.heic': heicHeader(9, 9),
    };
    const files = Object.entries(contents).map(([name, buffer]) => ({
        name,
        buffer,
        mimeType: 'image/x',
    }));
    await ana.pick('Select more', files);

    await ana.sees('b.nef');
    await ana.sees('c.heic');
    const picture = ana.page.getByTestId('picture');
    await eventually(async () => assert.equal(await picture.getAttribute('width'), '30'));
    assert.equal(await ana.page.getByText('a.jfif').count(), 0);
});
