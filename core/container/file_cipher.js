import { andThen } from '../engines/pacer.js';
import { assertIntact } from '../errors.js';
import { NONCE_BYTES, TAG_BYTES } from '../primitives.js';

/** The last byte of a nonce's counter: what is sealed under it. */
export const FLAG = { chunk: 0, lastChunk: 1, meta: 2, trailer: 3, frame: 4 };

const RECORD_END = 4;
const INDEX_END = NONCE_BYTES - 1;

function mixIn(nonce, end, value) {
    for (let at = end - 1, rest = value; rest > 0; at -= 1, rest >>>= 8) nonce[at] ^= rest;
}

/**
 * All that a container seals under its file key. A field's nonce comes from its record (the
 * number of its item), its `FLAG` and, for a chunk, its index. A field that does not open is
 * `damaged`.
 */
export async function createFileCipher(engine, fileKey, baseNonce) {
    const cipher = await engine.aesGcm(fileKey);

    function nonceFor(record, flag, index) {
        const nonce = new Uint8Array(baseNonce);
        mixIn(nonce, RECORD_END, record);
        mixIn(nonce, INDEX_END, index);
        nonce[INDEX_END] ^= flag;
        return nonce;
    }

    const sealInto = (record, flag, index, plaintext, output) =>
        cipher.seal(nonceFor(record, flag, index), plaintext, output);

    const openInto = (record, flag, index, sealed, output) =>
        andThen(cipher.open(nonceFor(record, flag, index), sealed, output), assertIntact);

    async function open(record, flag, sealed) {
        assertIntact(sealed.length >= TAG_BYTES);
        const plaintext = new Uint8Array(sealed.length - TAG_BYTES);
        await openInto(record, flag, 0, sealed, plaintext);
        return plaintext;
    }

    return { sealInto, openInto, open };
}
