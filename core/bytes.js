import { equalBytes } from '@noble/ciphers/utils.js';

export { equalBytes };
export { bytesToHex, clean, concatBytes, hexToBytes, randomBytes } from '@noble/hashes/utils.js';

export const NO_BYTES = new Uint8Array(0);

/** A lone surrogate becomes U+FFFD. */
export const toUtf8 = (text) => new TextEncoder().encode(text);

/** Invalid UTF-8 becomes U+FFFD. A leading U+FEFF is part of the text, and stays. */
export const fromUtf8 = (bytes) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);

/** A plain array of its own. `slice` would not do: on a Buffer it shares the memory. */
export const copyOf = (bytes) => new Uint8Array(bytes);

/**
 * `subarray` for long views, with no negative positions. Hermes's own allocates and zeroes a buffer
 * as long as the view and then drops it, which costs more than to encrypt those bytes.
 */
export const viewOf = (bytes, start, end) =>
    new Uint8Array(bytes.buffer, bytes.byteOffset + start, Math.min(end, bytes.length) - start);

export const isBytes = (value, length) => value instanceof Uint8Array && value.length === length;

export const startsWith = (bytes, prefix) => equalBytes(bytes.subarray(0, prefix.length), prefix);

/** `value` as `length` big-endian bytes. */
export const toBigEndian = (value, length) =>
    Uint8Array.from({ length }, (_, at) => Math.floor(value / 256 ** (length - 1 - at)) % 256);

export const fromBigEndian = (bytes) => bytes.reduce((value, byte) => value * 256 + byte, 0);

export function isZero(bytes) {
    for (let at = 0, end = bytes.length; at < end; at += 1) {
        if (bytes[at] !== 0) return false;
    }
    return true;
}
