import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCore } from '../../core/index.js';
import { file } from './user.js';

export const MARKER = 'a very private marker';

const bytesAt = (path) => readFileSync(new URL(`../../${path}`, import.meta.url));

export const catalog = (tag) => JSON.parse(bytesAt(`locales/${tag}.json`));
export const vector = (name) => file(name, bytesAt(`tests/vectors/${name}`));
export const fixture = (name) => file(name, bytesAt(`tests/fixtures/v1/${name}`));
export const picture = (name) => file(name, bytesAt('assets/cover.jpg'), 'image/jpeg');

/** A catalog's `words`, with `values` in their gaps. */
export const filled = (words, values) => words.replace(/%{(\w+)}/g, (_, name) => values[name]);

export function cardFor(name) {
    const core = createCore();
    return core.encodeCard({ name, ...core.generateKeys() });
}

/** A file on disk that starts with the marker. The rest of `size` is a hole, and costs nothing. */
export function onDisk(folder, name, size = MARKER.length) {
    const path = join(folder, name);
    writeFileSync(path, MARKER);
    truncateSync(path, size);
    return path;
}

/** Writes `files` into `folder`, and returns their paths. */
export const written = (folder, files) =>
    files.map(({ name, buffer }) => {
        writeFileSync(join(folder, name), buffer);
        return join(folder, name);
    });

/** A video for Chromium's fake camera, showing a screenshot on white. */
export async function filmOf(page, png, path) {
    const side = 960;
    const brightness = await page.evaluate(
        async ([base64, size]) => {
            const image = await createImageBitmap(
                await (await fetch(`data:image/png;base64,${base64}`)).blob(),
            );
            const canvas = new OffscreenCanvas(size, size).getContext('2d');
            canvas.fillStyle = 'white';
            canvas.fillRect(0, 0, size, size);
            canvas.drawImage(image, size * 0.15, size * 0.15, size * 0.7, size * 0.7);
            const { data } = canvas.getImageData(0, 0, size, size);
            return data.filter((_, index) => index % 4 === 0).join();
        },
        [png.toString('base64'), side],
    );
    const header = `YUV4MPEG2 W${side} H${side} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
    const grey = Buffer.alloc(side ** 2 / 2, 128);
    writeFileSync(
        path,
        Buffer.concat([Buffer.from(header), Buffer.from(brightness.split(',')), grey]),
    );
}
