import { fromUtf8, toUtf8 } from './bytes.js';
import { MAX_NAME_LENGTH } from './limits.js';

const MAX_UNITS_PER_CODE_POINT = 2;
const ELLIPSIS = '…';
const DOT = 0x2e;

const isContinuationByte = (byte) => (byte & 0xc0) === 0x80;

/** Whether `name` can be a person's name: 1 to 64 code points. */
export const isValidName = (name) =>
    typeof name === 'string' &&
    name.length > 0 &&
    name.length <= MAX_NAME_LENGTH * MAX_UNITS_PER_CODE_POINT &&
    Array.from(name).length <= MAX_NAME_LENGTH;

/** `text` with U+FFFD for each lone surrogate, which CBOR text cannot hold. */
export const wellFormed = (text) => fromUtf8(toUtf8(text));

function firstBytes(bytes, count) {
    let end = count;
    while (end > 0 && isContinuationByte(bytes[end])) end -= 1;
    return bytes.subarray(0, end);
}

function lastBytes(bytes, count) {
    let start = bytes.length - count;
    while (isContinuationByte(bytes[start])) start += 1;
    return bytes.subarray(start);
}

/**
 * `name` in at most `maxUtf8Bytes`, with an ellipsis for its middle: names that differ tend to do
 * so at their start or their end. The extension stays, unless it leaves no room for anything else.
 * Cuts fall between code points, and a lone surrogate becomes U+FFFD.
 */
export function shortenName(name, maxUtf8Bytes) {
    const bytes = toUtf8(name);
    if (bytes.length <= maxUtf8Bytes) return fromUtf8(bytes);
    const room = maxUtf8Bytes - toUtf8(ELLIPSIS).length;
    if (room < 1) return fromUtf8(firstBytes(bytes, Math.max(0, maxUtf8Bytes)));

    const afterDot = bytes.length - bytes.lastIndexOf(DOT);
    const extension = afterDot < room ? afterDot : 0;
    const end = lastBytes(bytes, extension + Math.floor((room - extension) / 2));
    return fromUtf8(firstBytes(bytes, room - end.length)) + ELLIPSIS + fromUtf8(end);
}
