import { bytesToHex, hexToBytes, NO_BYTES, toUtf8 } from '../bytes.js';
import { KEY_BYTES, NONCE_BYTES, TAG_BYTES } from '../primitives.js';
import { nobleEngine } from './noble.js';

const TEXT = 'A known answer, over two blocks long.';
const CHUNK_BYTES = 64 * 1024;
const SCRYPT_COST = { N: 16, r: 2, p: 1 };

// From OpenSSL, with the bytes 0, 1, 2… as key, nonce, salt and associated data.
const ANSWERS = {
    sealedNothing: 'f4c2db1dc38805a37b92171c5d0a81cc',
    sealedText:
        '0622bd75aa92ac3bec2fe4fcd49b544deca0e246d00f2813180589ea7e0273926d7fc09b818550c361e654808cf35ccc5300be4525',
    sha256: 'c137fe79244c4d69acf7079ef14d3b259f4d3e04fcc0326969b641961bb5d516',
    chunkHash: 'd515daa85daea0f079e8f79ecdc4b1606fbdedc975ae7d7dfc446278c770bacb',
    sealedChunkHash: '0b6844b132b0389335100a3cd3662beffbc2e864a9ee463e83eee848b324a4ce',
    scrypt: 'b12aa3fb975c9a168553dcbdd2b7f84f45e6979e782a774908c11d4f36756399',
};

// RFC 7748, section 6.1.
const X25519 = {
    secret: '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
    ownPublic: '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
    otherPublic: 'de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f',
    shared: '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
};

const counting = (length) => Uint8Array.from({ length }, (_, at) => at);

/** Chunks are views into larger buffers, and native bindings have been known to ignore that. */
function asView(bytes) {
    const buffer = new Uint8Array(bytes.length + 2);
    buffer.set(bytes, 1);
    return buffer.subarray(1, -1);
}

/** Calls `work` on a view of `bytes` that is overwritten as soon as the call returns. */
function lend(bytes, work) {
    const view = asView(bytes);
    const result = work(view);
    view.fill(0);
    return result;
}

function fullChunk(text) {
    const chunk = new Uint8Array(CHUNK_BYTES);
    chunk.set(text);
    for (let filled = text.length; filled < CHUNK_BYTES; filled *= 2) {
        chunk.copyWithin(filled, 0, filled);
    }
    return chunk;
}

function expectBytes(bytes, hex) {
    if (bytesToHex(bytes) !== hex) throw new Error('Wrong answer');
}

/** Resolves to `plaintext` as it was sealed, and as it then opened. */
async function sealAndOpen(cipher, plaintext, associatedData) {
    const nonce = counting(NONCE_BYTES);
    const sealed = asView(new Uint8Array(plaintext.length + TAG_BYTES));
    await lend(plaintext, (input) => cipher.seal(nonce, input, sealed, associatedData));

    const opened = asView(new Uint8Array(plaintext.length));
    const open = (bytes) =>
        lend(bytes, (input) => cipher.open(nonce, input, opened, associatedData));
    // The last byte is the one that a comparison of shortened tags would miss.
    for (const at of [0, sealed.length - 1]) {
        const altered = sealed.slice();
        altered[at] ^= 1;
        if (await open(altered)) throw new Error('Accepted a bad tag');
    }
    if (!(await open(sealed))) throw new Error('Refused a good tag');
    return { sealed, opened };
}

async function checkSymmetric(engine) {
    const text = toUtf8(TEXT);
    const cipher = await engine.aesGcm(counting(KEY_BYTES));
    const short = await sealAndOpen(cipher, text, counting(5));
    expectBytes(short.sealed, ANSWERS.sealedText);
    expectBytes(short.opened, bytesToHex(text));
    expectBytes((await sealAndOpen(cipher, NO_BYTES)).sealed, ANSWERS.sealedNothing);

    expectBytes(await lend(text, engine.sha256), ANSWERS.sha256);
    const full = await sealAndOpen(cipher, fullChunk(text));
    expectBytes(await lend(full.sealed, engine.sha256), ANSWERS.sealedChunkHash);
    expectBytes(await lend(full.opened, engine.sha256), ANSWERS.chunkHash);

    const salt = asView(counting(NONCE_BYTES));
    expectBytes(await engine.scrypt(text, salt, SCRYPT_COST), ANSWERS.scrypt);
}

function hasSoundX25519(engine) {
    const key = (name) => asView(hexToBytes(X25519[name]));
    try {
        expectBytes(engine.x25519Public(key('secret')), X25519.ownPublic);
        expectBytes(engine.x25519(key('secret'), key('otherPublic')), X25519.shared);
        return true;
    } catch {
        return false;
    }
}

/**
 * The engine that `load()` returns or resolves to, if it gives the known answers. If anything
 * throws or differs, undefined, with which `createCore` runs on noble. An engine that fails only
 * at X25519 keeps the rest, and takes that from noble.
 */
export async function trustedEngine(load) {
    try {
        const engine = await load();
        await checkSymmetric(engine);
        const { x25519, x25519Public } = nobleEngine;
        const isNobles = engine.x25519 === x25519 && engine.x25519Public === x25519Public;
        return isNobles || hasSoundX25519(engine) ? engine : { ...engine, x25519, x25519Public };
    } catch {
        return undefined;
    }
}
