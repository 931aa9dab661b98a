import { Decoder, Encoder, setSizeLimits } from 'cbor-x/index-no-eval';

import { clean, copyOf } from './bytes.js';

const MAX_UINT32 = 2 ** 32 - 1;

// Packed CBOR lets a few bytes expand to megabytes, and no format here uses it.
setSizeLimits({ maxPackedExpansion: 0 });

const encoder = new Encoder({ useRecords: false, tagUint8Array: false, variableMapSize: true });

// A new one each time, because tags can change a decoder's state. With Maps, a key from someone
// else cannot reach a prototype, and one that is not text cannot pass for one that is.
const newDecoder = () => new Decoder({ useRecords: false, mapsAsObjects: false });

/** Plain CBOR, with an object's keys in their order. Leaves no copy in the encoder's buffer. */
export function encodeCbor(value) {
    const shared = encoder.encode(value);
    const bytes = copyOf(shared);
    clean(shared);
    return bytes;
}

/** A whole number as `encodeCbor` needs it: cbor-x writes a larger Number as a float. */
export const toCborInteger = (value) => (value > MAX_UINT32 ? BigInt(value) : value);

/** A decoded value as a Number if it is a whole number from zero up, or else null. */
export function fromCborInteger(value) {
    const isWhole = typeof value === 'bigint' || Number.isInteger(value);
    return isWhole && value >= 0 ? Number(value) : null;
}

/** The value that is the whole of `bytes`, with Maps for maps. Throws on anything but CBOR. */
export const decodeCbor = (bytes) => newDecoder().decode(bytes);

function mapOrNull(decode) {
    try {
        const value = decode();
        return value instanceof Map ? value : null;
    } catch {
        return null;
    }
}

/** The Map that is the whole of `bytes`, or null. Its byte strings are views of `bytes`. */
export const decodeMap = (bytes) => mapOrNull(() => decodeCbor(bytes));

/** Like `decodeMap`, but whatever follows the map is ignored. */
export const decodeLeadingMap = (bytes) =>
    mapOrNull(() => {
        let first;
        newDecoder().decodeMultiple(bytes, (value) => {
            first = value;
            return false;
        });
        return first;
    });
