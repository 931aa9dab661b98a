import { fromUtf8, toUtf8 } from '../bytes.js';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const DIGITS = Uint8Array.from(ALPHABET, (digit) => digit.charCodeAt(0));
const VALUES = new Uint8Array(128);
DIGITS.forEach((digit, value) => {
    VALUES[digit] = value;
});

export const NOT_BASE64URL = /[^A-Za-z0-9_-]/;

/** The characters that `byteCount` bytes take. */
export const base64UrlLength = (byteCount) => Math.ceil((byteCount * 4) / 3);

// Both loops work on whole groups. In a last, partial group, a typed array reads as undefined
// past its end, which shifts as zero, and ignores what is written there.

/** Base64url without padding. */
export function toBase64Url(bytes) {
    const digits = new Uint8Array(base64UrlLength(bytes.length));
    for (let from = 0, to = 0, end = bytes.length; from < end; from += 3, to += 4) {
        const group = (bytes[from] << 16) | (bytes[from + 1] << 8) | bytes[from + 2];
        digits[to] = DIGITS[group >> 18];
        digits[to + 1] = DIGITS[(group >> 12) & 63];
        digits[to + 2] = DIGITS[(group >> 6) & 63];
        digits[to + 3] = DIGITS[group & 63];
    }
    return fromUtf8(digits);
}

/** Throws a SyntaxError on anything but base64url without padding. */
export function fromBase64Url(text) {
    if (typeof text !== 'string' || text.length % 4 === 1 || NOT_BASE64URL.test(text)) {
        throw new SyntaxError('Not base64url');
    }
    const digits = toUtf8(text);
    const bytes = new Uint8Array(Math.floor((text.length * 3) / 4));
    for (let from = 0, to = 0, end = digits.length; from < end; from += 4, to += 3) {
        const group =
            (VALUES[digits[from]] << 18) |
            (VALUES[digits[from + 1]] << 12) |
            (VALUES[digits[from + 2]] << 6) |
            VALUES[digits[from + 3]];
        bytes[to] = group >> 16;
        bytes[to + 1] = group >> 8;
        bytes[to + 2] = group;
    }
    return bytes;
}
