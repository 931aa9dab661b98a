/** Real pictures of any size, in few bytes. */
import { crc32, deflateSync } from 'node:zlib';

const uint16 = (value) => [value >> 8, value & 0xff];
const uint32 = (value) => [...uint16(value >>> 16), ...uint16(value & 0xffff)];
const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));

function pngChunk(name, data) {
    const body = join(name, data);
    return join(uint32(data.length), body, uint32(crc32(body)));
}

/** Black, at one bit a pixel. */
export const png = (width, height) =>
    join(
        [0x89],
        'PNG\r\n\x1a\n',
        pngChunk('IHDR', [...uint32(width), ...uint32(height), 1, 0, 0, 0, 0]),
        pngChunk('IDAT', deflateSync(Buffer.alloc((1 + Math.ceil(width / 8)) * height))),
        pngChunk('IEND', []),
    );

export const jpegSegment = (marker, data) => join([0xff, marker], uint16(data.length + 2), data);

export const jpegFrame = (width, height) =>
    jpegSegment(0xc0, [8, ...uint16(height), ...uint16(width), 1, 1, 0x11, 0]);

/** The tag of a photo taken with the phone held upright: turn it right to show it. */
export const TURNED = jpegSegment(
    0xe1,
    join('Exif\0\0MM\0*', uint32(8), [0, 1, 1, 0x12, 0, 3], uint32(1), [0, 6, 0, 0], uint32(0)),
);

/** Grey: each block is two zero bits. `ahead` goes before the frame's header. */
export function jpeg(width, height, ...ahead) {
    const oneCode = (table) => jpegSegment(0xc4, [table, 1, ...Array(16).fill(0)]);
    return join(
        [0xff, 0xd8],
        ...ahead,
        jpegFrame(width, height),
        jpegSegment(0xdb, [0, ...Array(64).fill(1)]),
        oneCode(0x00),
        oneCode(0x10),
        jpegSegment(0xda, [1, 1, 0, 0, 63, 0]),
        Buffer.alloc(Math.ceil((Math.ceil(width / 8) * Math.ceil(height / 8)) / 4)),
        [0xff, 0xd9],
    );
}

export function box(name, ...parts) {
    const body = join(name, ...parts);
    return join(uint32(4 + body.length), body);
}

/**
 * The header alone, as an iPhone writes it: a tile's size comes before the picture's.
 * `ahead` goes before `meta`, where Samsung's cameras put the pixels.
 */
export function heicHeader(width, height, ...ahead) {
    const size = (...sides) => box('ispe', uint32(0), ...sides.map(uint32));
    const properties = box(
        'iprp',
        box('ipco', size(512, 512), size(width, height)),
        box('ipma', uint32(0), uint32(2), [0, 1, 1, 1], [0, 2, 1, 2]),
    );
    const meta = box('meta', uint32(0), box('pitm', uint32(0), [0, 2]), properties);
    return join(box('ftyp', 'heic', uint32(0), 'mif1heic'), ...ahead, meta);
}
