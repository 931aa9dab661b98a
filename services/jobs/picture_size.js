import { imageDimensionsFromData } from 'image-dimensions';
import { CodedError, readRange } from '../../core/index.js';

const MAX_BYTES = 100_000_000;
// The camera's formats go past its largest still, 16,384 x 12,288. The others pack any number of
// pixels into a few bytes, and phones decode a GIF at full size however small it is shown.
const MAX_PIXELS = { jpeg: 210e6, heic: 210e6, avif: 70e6, png: 70e6, webp: 70e6, gif: 10e6 };

const HEAD_BYTES = 256 * 1024;
// A portrait photo may carry a depth map ahead of its size.
const LONG_JPEG_HEAD_BYTES = 4 * 1024 * 1024;
const JPEG_FRAME_BYTES = 9;

const isJpeg = (head) => head[0] === 0xff && head[1] === 0xd8;
const hasNoLength = (marker) => marker < 0xc0 || marker === 0xff || (marker & 0xf8) === 0xd0;
const isMetadata = (marker) => marker >= 0xe0 || [0xc4, 0xcc, 0xdb, 0xdd].includes(marker);

/**
 * A JPEG cut down to the frame header that a decoder will find. The library reads a length after
 * markers that have none, so a file could steer it past that header to a smaller one.
 */
function jpegFrame(head) {
    let at = 2;
    while (at < head.length) {
        if (head[at] !== 0xff || hasNoLength(head[at + 1])) at += 1;
        else if (isMetadata(head[at + 1])) at += 2 + head[at + 2] * 256 + head[at + 3];
        else break;
    }
    return Uint8Array.of(0xff, 0xd8, ...head.subarray(at, at + JPEG_FRAME_BYTES));
}

async function statedDimensions(source) {
    const headOf = (length) => readRange(source, 0, Math.min(length, source.size));
    const head = await headOf(HEAD_BYTES);
    if (!isJpeg(head)) return imageDimensionsFromData(head);
    return (
        imageDimensionsFromData(jpegFrame(head)) ??
        imageDimensionsFromData(jpegFrame(await headOf(LONG_JPEG_HEAD_BYTES)))
    );
}

export function refuseManyBytes({ size }) {
    if (size > MAX_BYTES) throw new CodedError('preview_too_large');
}

/** A picture's `{ type, width, height }`, by its content alone. Throws unless it is safe to decode. */
export async function measurePicture(source) {
    refuseManyBytes(source);
    const { type, width, height } = (await statedDimensions(source)) ?? {};
    if (!width || !height) throw new CodedError('preview_failed');
    if (!(width * height <= MAX_PIXELS[type])) throw new CodedError('preview_too_large');
    return { type, width, height };
}
