import { imageDimensionsFromData } from 'image-dimensions';
import { concatBytes } from '../../core/bytes.js';
import { CodedError, readRange } from '../../core/index.js';
import { startOf } from './item.js';

// Just over a phone's largest photo, 16,384 x 12,288. JPEG and HEIC can be decoded at a smaller size.
const CAMERA_PIXELS = 210e6;
// Other formats may be decoded at full size, four bytes a pixel. Phones do so for each frame of a GIF.
const OTHER_PIXELS = 52e6;
const MAX_PIXELS = { jpeg: CAMERA_PIXELS, heic: CAMERA_PIXELS, gif: 10e6 };

const HEAD_BYTES = 256 * 1024;
// A portrait photo may carry a depth map ahead of its size.
const LONG_JPEG_HEAD_BYTES = 4 * 1024 * 1024;
const JPEG_FRAME_BYTES = 9;
const JPEG_BASELINE = 0xc0;
const BOX_HEADER_BYTES = 16;
const MAX_TOP_BOXES = 32;

const SIGNATURE_BYTES = 64;

/** How each format that can be measured begins. An AVIF may also have a brand of HEIC's. */
const SIGNATURES = {
    jpeg: /^\xff\xd8/,
    png: /^\x89PNG/,
    gif: /^GIF8[79]a/,
    webp: /^RIFF.{4}WEBP/s,
    avif: /^.{4}ftyp(.{4})*avi[fso]/s,
    heic: /^.{4}ftyp(.{4})*(m[is]f1|he[iv][cxms])/s,
};

/** The format of a picture whose bytes begin with `head`, or undefined if it is none of those. */
export function formatOf(head) {
    const start = String.fromCharCode(...head.slice(0, SIGNATURE_BYTES));
    return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(start));
}

const hasNoLength = (marker) => marker < 0xc0 || marker === 0xff || (marker & 0xf8) === 0xd0;
const isMetadata = (marker) => marker >= 0xe0 || [0xc4, 0xcc, 0xdb, 0xdd].includes(marker);

/**
 * Finds the frame header as a decoder would, and gives `image-dimensions` only that. Left to itself,
 * it reads a length after markers that have none, so a file could lead it to a false, smaller size.
 */
function jpegDimensions(head) {
    let at = 2;
    while (at < head.length) {
        if (head[at] !== 0xff || hasNoLength(head[at + 1])) at += 1;
        else if (isMetadata(head[at + 1])) at += 2 + head[at + 2] * 256 + head[at + 3];
        else break;
    }
    const frame = head.subarray(at, at + JPEG_FRAME_BYTES);
    const found = imageDimensionsFromData(Uint8Array.of(0xff, 0xd8, ...frame));
    return found && { ...found, progressive: frame[1] !== JPEG_BASELINE };
}

/**
 * Follows the top-level boxes of a HEIC or an AVIF to `meta`, which Samsung's cameras put after the
 * pixels, and gives `image-dimensions` only that and the first box, `ftyp`.
 */
async function boxedDimensions(source) {
    const boxes = [];
    for (let at = 0, count = 0; count < MAX_TOP_BOXES; count += 1) {
        if (at + BOX_HEADER_BYTES > source.size) break;
        const header = await readRange(source, at, BOX_HEADER_BYTES);
        const name = String.fromCharCode(...header.slice(4, 8));
        const word = (index) => new DataView(header.buffer).getUint32(4 * index);
        // A length of 1 says that the real one follows the name, in 64 bits, and 0 means the rest.
        const length = word(0) === 1 ? word(2) * 2 ** 32 + word(3) : word(0) || source.size - at;
        if (count === 0 || name === 'meta') {
            boxes.push(await readRange(source, at, Math.min(length, HEAD_BYTES)));
        }
        if (name === 'meta') break;
        at += length;
    }
    return imageDimensionsFromData(concatBytes(...boxes));
}

async function statedDimensions(source) {
    const head = await startOf(source, HEAD_BYTES);
    const format = formatOf(head);
    if (format === 'heic' || format === 'avif') return boxedDimensions(source);
    if (format !== 'jpeg') return imageDimensionsFromData(head);
    return jpegDimensions(head) ?? jpegDimensions(await startOf(source, LONG_JPEG_HEAD_BYTES));
}

/** A picture's `{ type, width, height }` by its content alone. Throws unless it is safe to decode. */
export async function measureSource(source) {
    const { type, width, height, progressive } = (await statedDimensions(source)) ?? {};
    if (!width || !height) throw new CodedError('preview_failed');
    const limit = (!progressive && MAX_PIXELS[type]) || OTHER_PIXELS;
    if (width * height > limit) throw new CodedError('preview_too_large');
    return { type, width, height };
}
