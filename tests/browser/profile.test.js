import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { jpeg, jpegSegment } from '../services/picture_samples.js';
import { browsersForTests } from './browser.js';
import { containerFor } from './containers.js';
import { MARKER } from './samples.js';

const browsers = await browsersForTests();

const marked = (size) => Buffer.alloc(size, MARKER);

// Each is stored or saved another way. Past 5 MB, Chromium puts a Blob made from a stream on disk.
const CONTENTS = {
    'note.txt': marked(1000),
    'photo.jpg': jpeg(800, 600, ...Array(10).fill(jpegSegment(0xfe, marked(60_000)))),
    'scan.bin': marked(7_000_000),
    'film.bin': marked(20_000_000),
};

/** The browser's own files that hold the marker. Downloads are kept elsewhere. */
function filesWithMarker(profile) {
    const spellings = [Buffer.from(MARKER), Buffer.from(MARKER, 'utf16le')];
    return readdirSync(profile, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => join(parentPath, name))
        .filter((path) => spellings.some((spelling) => readFileSync(path).includes(spelling)));
}

const MOMENTS = {
    'with decrypted files open': async (ana) => assert.ok((await ana.storedFiles()).length >= 3),

    async 'after previews'(ana) {
        await ana.tap('Show note.txt');
        await ana.page.getByText(MARKER).waitFor();
        await ana.tap('Close');
        await ana.tap('Show photo.jpg');
        await ana.find('img', 'photo.jpg').waitFor();
    },

    async 'after a save'(ana) {
        const saved = await ana.save('Save to Files', 4);
        for (const { name, buffer } of saved) assert.ok(buffer.equals(CONTENTS[name]), name);
    },
};

for (const [moment, reach] of Object.entries(MOMENTS)) {
    test(`a browser killed ${moment} leaves nothing readable in its profile`, async () => {
        const ana = await (await browsers.newUser()).setUp('Ana');
        await ana.decrypt([await containerFor(await ana.card('Ana'), CONTENTS)]);
        await ana.reaches('Decrypted');

        await reach(ana);
        await ana.killBrowser();

        assert.deepEqual(filesWithMarker(ana.profile), []);
    });
}
