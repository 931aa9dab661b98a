import { CodedError } from '../errors.js';
import { NONCE_BYTES, TAG_BYTES } from '../primitives.js';

/** The last byte of a nonce's counter: what is sealed under it. */
export const PART = { chunk: 0, lastChunk: 1, meta: 2, proofs: 3 };

/** All that a container seals under its file key, each part with a nonce of its own. */
export async function createFileCipher(engine, fileKey, baseNonce) {
    const cipher = await engine.aesGcm(fileKey);

    // A container has at most 2^16 chunks, so the index never reaches the upper bytes.
    function nonceFor(part, index) {
        const nonce = baseNonce.slice();
        nonce[NONCE_BYTES - 1] ^= part;
        for (let at = NONCE_BYTES - 2, rest = index; rest > 0; at -= 1, rest >>>= 8) {
            nonce[at] ^= rest;
        }
        return nonce;
    }

    const sealInto = (part, index, plaintext, output) =>
        cipher.seal(nonceFor(part, index), plaintext, output);
    const openInto = (part, index, sealed, output) =>
        cipher.open(nonceFor(part, index), sealed, output);

    async function seal(part, plaintext) {
        const sealed = new Uint8Array(plaintext.length + TAG_BYTES);
        await sealInto(part, 0, plaintext, sealed);
        return sealed;
    }

    async function open(part, sealed) {
        const plaintext = new Uint8Array(sealed.length - TAG_BYTES);
        if (!(await openInto(part, 0, sealed, plaintext))) throw new CodedError('damaged');
        return plaintext;
    }

    return { sealInto, openInto, seal, open };
}
