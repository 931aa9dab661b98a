import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatOf } from '../../services/files/picture_size.js';
import { createPreviews, previewKindOf } from '../../services/files/previews.js';
import { addFile, memoryDevice, newDisk } from './memory_device.js';
import { box, heicHeader, jpeg, jpegFrame, jpegSegment, png } from './picture_samples.js';
import { refuses, settle } from './world.js';

function setUp() {
    const disk = newDisk();
    const device = memoryDevice(disk);
    const previews = createPreviews(device);
    const draw = (item, drawing = async (picture) => picture, options) =>
        previews.drawPicture(item, { signal: new AbortController().signal, ...options }, drawing);
    return { device, previews, draw, add: (...args) => addFile(disk, ...args) };
}

/** The size that a decoder is offered, or the refusal. */
const outcomeOf = (drawing) =>
    drawing.then(
        ({ width, height }) => `${width}x${height}`,
        ({ code }) => code,
    );

const START = Buffer.of(0xff, 0xd8);
const HUGE = jpegFrame(30_000, 30_000);
const TINY = jpegFrame(8, 8);
const progressive = (frame) => Buffer.concat([START, frame]).fill(0xc2, 3, 4);
const gif = (side) =>
    Buffer.concat([Buffer.from('GIF89a'), Buffer.from(Uint16Array.of(side, side).buffer)]);
const TOO_LARGE = 'preview_too_large';
const PIXELS = box('mdat', Buffer.alloc(300_000));
const LONG_FORM_PIXELS = Buffer.from(PIXELS);
LONG_FORM_PIXELS.writeUInt32BE(1);
LONG_FORM_PIXELS.writeBigUInt64BE(BigInt(PIXELS.length), 8);
const heicAfter = (...ahead) => heicHeader(4032, 3024, ...ahead);

const PICTURES = [
    ['a 200 MP still', 'a.jpg', jpeg(16_384, 12_288), '16384x12288'],
    ['a panorama', 'a.jpg', jpeg(25_000, 4000), '25000x4000'],
    ['a 48 MP HEIC', 'a.heic', heicHeader(8064, 6048), '8064x6048'],
    ['a HEIC with its size last', 'a.heic', heicAfter(PIXELS, box('free')), '4032x3024'],
    ['a HEIC with a 64-bit length', 'a.heic', heicAfter(LONG_FORM_PIXELS), '4032x3024'],
    [
        'a HEIC of endless boxes',
        'a.heic',
        heicAfter(PIXELS, ...Array(99).fill(box('free'))),
        'preview_failed',
    ],
    [
        'a HEIC with a box of no length',
        'a.heic',
        heicAfter(PIXELS, Buffer.alloc(8)),
        'preview_failed',
    ],
    [
        'a HEIC cut before its size',
        'a.heic',
        heicAfter(PIXELS).subarray(0, 290_000),
        'preview_failed',
    ],
    ['a JPEG named .jfif', 'a.jfif', jpeg(20, 10), '20x10'],
    ['a PNG named .apng', 'a.apng', png(20, 10), '20x10'],
    ['a PNG named .svg', 'a.svg', png(20, 10), 'preview_failed'],
    ['a long screenshot', 'a.png', png(1440, 30_000), '1440x30000'],
    ['a PNG named as a JPEG', 'a.jpg', png(20, 10), '20x10'],
    [
        'a JPEG with stray bytes',
        'a.jpg',
        jpeg(20, 10, jpegSegment(0xe0, []), [0, 7, 0xff]),
        '20x10',
    ],
    [
        'a portrait with 1 MB ahead of its size',
        'a.jpg',
        jpeg(4000, 3000, ...Array(16).fill(jpegSegment(0xe1, Buffer.alloc(65_000, TINY)))),
        '4000x3000',
    ],
    ['a PNG of 16,000 x 16,000', 'a.png', png(16_000, 16_000), TOO_LARGE],
    ['a JPEG of 16,000 x 16,000', 'a.jpg', jpeg(16_000, 16_000), TOO_LARGE],
    ['a HEIC of 16,000 x 16,000', 'a.heic', heicHeader(16_000, 16_000), TOO_LARGE],
    ['a 100 MP PNG named as a JPEG', 'a.jpg', png(10_000, 10_000), TOO_LARGE],
    ['a 100 MP progressive JPEG', 'a.jpg', progressive(jpegFrame(10_000, 10_000)), TOO_LARGE],
    ['a 16 MP GIF', 'a.gif', gif(4000), TOO_LARGE],
    ['a JPEG with a second size', 'a.jpg', Buffer.concat([START, HUGE, TINY]), TOO_LARGE],
    ...[0x00, 0xd0].map((marker) => [
        `a JPEG that hides its size behind marker ${marker}`,
        'a.jpg',
        Buffer.concat([START, jpegSegment(marker, HUGE), TINY]),
        TOO_LARGE,
    ]),
    ['a JPEG with no height yet', 'a.jpg', jpeg(100, 0), 'preview_failed'],
    ['a JPEG cut before its size', 'a.jpg', jpeg(8, 8).subarray(0, 8), 'preview_failed'],
    ['an SVG named as a PNG', 'a.png', '<svg width="9" height="9"></svg>', 'preview_failed'],
    ['a TIFF named as a JPEG', 'a.jpg', 'II*\0\x08\0\0\0', 'preview_failed'],
    ['an empty file', 'a.png', '', 'preview_failed'],
    ['a picture named as a video', 'a.mp4', png(1, 1), 'preview_failed'],
];

for (const [title, name, bytes, expected] of PICTURES) {
    test(`${title}: ${expected}`, async () => {
        const { add, draw } = setUp();
        assert.equal(await outcomeOf(draw(add(name, bytes))), expected);
    });
}

test('a 350 MB JPEG is refused unread, also when only opening it tells its size', async () => {
    const { device, draw } = setUp();
    const size = 350_000_000;
    device.files.open = async () => ({ size, read: assert.fail, close() {} });
    assert.equal(await outcomeOf(draw({ name: 'a.jpg', size: null })), TOO_LARGE);
    device.files.open = assert.fail;
    assert.equal(await outcomeOf(draw({ name: 'a.jpg', size })), TOO_LARGE);
});

test('a damaged header ends in a size within the limits or a refusal', async () => {
    const { add, draw } = setUp();
    const whole = fc.constantFrom(jpeg(64, 64), png(64, 64), heicHeader(64, 64), gif(64));
    const damage = fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 1, 8, 0x7f, 0xff)));
    const holds = fc.asyncProperty(whole, damage, async (original, changes) => {
        const bytes = Buffer.from(original);
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        await draw(add('a.jpg', bytes)).then(
            ({ width, height }) => assert.ok(width * height > 0 && width * height <= 210e6),
            ({ code }) => assert.match(code, /^preview_/),
        );
    });
    await fc.assert(holds, { seed: 1, numRuns: 1000 });
});

/** Starts pictures whose decoding lasts until the test ends it. */
function decoders() {
    const { add, draw } = setUp();
    const running = new Map();
    return {
        start: (name, bytes, options) =>
            draw(
                add(`${name}.png`, bytes),
                () => new Promise((resolve, reject) => running.set(name, { resolve, reject })),
                options,
            ).catch(({ code }) => code),
        end(name, how = 'resolve') {
            running.get(name)[how]({});
            running.delete(name);
        },
        now: () => settle().then(() => [...running.keys()].join('')),
    };
}

test('pictures just under the limit are decoded one at a time, whatever becomes of each', async () => {
    const { start, end, now } = decoders();
    const bytes = png(7000, 7000);
    [...'abc'].forEach((name) => start(name, bytes));
    assert.equal(await now(), 'a');
    end('a', 'reject');
    assert.equal(await now(), 'b');
    end('b');
    assert.equal(await now(), 'c');
});

test('three are decoded at once, a large one next, and none that has left the screen', async () => {
    const { start, end, now } = decoders();
    const bytes = png(4000, 3000);
    const gone = new AbortController();
    [...'abc'].forEach((name) => start(name, bytes));
    const left = start('d', bytes, { signal: gone.signal });
    [...'ef'].forEach((name) => start(name, bytes));
    assert.equal(await now(), 'abc');
    start('L', bytes, { large: true });
    assert.equal(await now(), 'abc');

    gone.abort();
    end('a');
    assert.equal(await now(), 'bcL');
    end('b');
    assert.equal(await now(), 'cLe');
    assert.equal(await left, 'cancelled');
});

test("a phone's library draws its own assets, and no other address is trusted", async () => {
    const { add, draw } = setUp();
    for (const thumbnail of ['ph://1', 'content://media/external/video/media/1']) {
        assert.equal((await draw({ name: 'a.mov', thumbnail })).uri, thumbnail);
    }
    const item = add('a.png', png(16_000, 16_000), { thumbnail: 'content://documents/1' });
    assert.equal(await outcomeOf(draw(item)), TOO_LARGE);
});

test('a document of another app is measured in place or not shown, and never copied', async () => {
    const { device, draw } = setUp();
    device.files.open = assert.fail;
    for (const [bytes, expected] of [
        [png(20, 10), '20x10'],
        [png(16_000, 16_000), TOO_LARGE],
        [heicAfter(PIXELS), '4032x3024'],
        [null, 'preview_failed'],
    ]) {
        const item = { name: 'a.png', size: bytes?.length ?? 99, needsCopy: true };
        device.files.peek = async (_, length, at = 0) => bytes?.subarray(at, at + length) ?? null;
        assert.equal(await outcomeOf(draw(item)), expected);
    }
});

test('whether an item is drawable goes by a few of its bytes, and by the system', async () => {
    const { add, device, previews } = setUp();
    const avif = Buffer.concat([box('ftyp', 'mif1', [0, 0, 0, 0], 'avif'), PIXELS]);
    device.files.canDecode = async (format) => format === 'heic';
    for (const [name, bytes, expected] of [
        ['a.jfif', jpeg(20, 10), true],
        ['too large.apng', png(16_000, 16_000), true],
        ['a.bmp', gif(1), true],
        ['a.webp', 'RIFF\n\0\0\0WEBPVP8 ', true],
        ['a.heic', heicAfter(PIXELS), true],
        ['avif.heic', avif, false],
        ['a.cr3', box('ftyp', 'crx ', [0, 0, 0, 1], 'crx isom'), false],
        ['tiff.jpg', 'II*\0\x08\0\0\0', false],
        ['a.svg', png(1, 1), false],
        ['a.mp4', png(1, 1), false],
        ['empty.png', '', false],
    ]) {
        assert.equal(
            await previews.isDrawable(add(name, bytes), formatOf(Buffer.from(bytes))),
            expected,
            name,
        );
    }
});

test('text is shown up to a whole character, and only if it is UTF-8', async () => {
    const { add, previews } = setUp();
    const textOf = (bytes, options) => previews.text(add('a.txt', bytes), options);
    const long = '写'.repeat(2000);
    assert.equal(await textOf(long), `${'写'.repeat(1365)}…`);
    assert.equal(await textOf(long, { whole: true }), long);
    assert.equal(await textOf('\ufeffa real \ufffd'), 'a real \ufffd');

    const others = [
        Buffer.from('Grüße', 'latin1'),
        Buffer.from('café', 'latin1'),
        Buffer.from('\ufeffhello', 'utf16le'),
        Buffer.from('hello', 'utf16le'),
    ];
    for (const bytes of others) await refuses(() => textOf(bytes), 'preview_not_text');
});

test('what can be previewed goes by the name, then by the claimed type', () => {
    const kindOf = (name, mime, size = 1) => previewKindOf({ name, mime, size });
    assert.deepEqual(
        [kindOf('a.JPG'), kindOf('a', 'image/png'), kindOf('a.jpg', null, 1e9), kindOf('a.json')],
        ['image', 'image', 'image', 'text'],
    );
    assert.deepEqual(
        [kindOf('a.svg'), kindOf('a.pdf', 'image/png'), kindOf('a.txt', null, 0)],
        [null, null, null],
    );
});
