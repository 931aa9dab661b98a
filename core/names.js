import { fromUtf8, toUtf8 } from './bytes.js';
import { MAX_NAME_LENGTH } from './limits.js';

const MAX_UNITS_PER_CODE_POINT = 2;

const isContinuationByte = (byte) => (byte & 0xc0) === 0x80;

/** Whether `name` can be a person's name: 1 to 64 code points. */
export const isValidName = (name) =>
    typeof name === 'string' &&
    name.length > 0 &&
    name.length <= MAX_NAME_LENGTH * MAX_UNITS_PER_CODE_POINT &&
    Array.from(name).length <= MAX_NAME_LENGTH;

/** `text` with U+FFFD for each lone surrogate, which CBOR text cannot hold. */
export const wellFormed = (text) => fromUtf8(toUtf8(text));

function truncate(text, maxUtf8Bytes) {
    const bytes = toUtf8(text);
    let end = Math.max(0, Math.min(bytes.length, maxUtf8Bytes));
    while (end < bytes.length && isContinuationByte(bytes[end])) end -= 1;
    return fromUtf8(bytes.subarray(0, end));
}

/**
 * `name` in at most `maxUtf8Bytes`, cut between code points. The extension stays, unless it
 * leaves no room for anything before it. A lone surrogate becomes U+FFFD.
 */
export function shortenName(name, maxUtf8Bytes) {
    const dot = name.lastIndexOf('.');
    if (dot > 0) {
        const extension = wellFormed(name.slice(dot));
        const stem = truncate(name.slice(0, dot), maxUtf8Bytes - toUtf8(extension).length);
        if (stem) return stem + extension;
    }
    return truncate(name, maxUtf8Bytes);
}
