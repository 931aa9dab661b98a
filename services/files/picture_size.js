import { imageDimensionsFromData } from 'image-dimensions';
import { CodedError } from '../../core/index.js';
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

const isJpeg = (head) => head[0] === 0xff && head[1] === 0xd8;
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

async function statedDimensions(headOf) {
    const head = await headOf(HEAD_BYTES);
    if (!isJpeg(head)) return imageDimensionsFromData(head);
    return jpegDimensions(head) ?? jpegDimensions(await headOf(LONG_JPEG_HEAD_BYTES));
}

/**
 * A picture's `{ type, width, height }` by its content alone, of which `headOf(length)` gives the
 * start. Throws unless it is safe to decode.
 */
export async function measurePicture(headOf) {
    const { type, width, height, progressive } = (await statedDimensions(headOf)) ?? {};
    if (!width || !height) throw new CodedError('preview_failed');
    const limit = (!progressive && MAX_PIXELS[type]) || OTHER_PIXELS;
    if (width * height > limit) throw new CodedError('preview_too_large');
    return { type, width, height };
}

export const measureSource = (source) => measurePicture((length) => startOf(source, length));
