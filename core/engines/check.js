import { bytesToHex, hexToBytes, NO_BYTES, toUtf8 } from '../bytes.js';
import { KEY_BYTES, NONCE_BYTES, TAG_BYTES } from '../primitives.js';

const TEXT = 'A known answer, over two blocks long.';
const SCRYPT_COST = { N: 16, r: 2, p: 1 };

// From OpenSSL, with the bytes 0, 1, 2… as key, nonce and salt.
const ANSWERS = {
    sealedNothing: 'f4c2db1dc38805a37b92171c5d0a81cc',
    sealedText:
        '0622bd75aa92ac3bec2fe4fcd49b544deca0e246d00f2813180589ea7e0273926d7fc09b81d8f39d7a9e1e7b6b125441257777f961',
    sha256: 'c137fe79244c4d69acf7079ef14d3b259f4d3e04fcc0326969b641961bb5d516',
    scrypt: 'b12aa3fb975c9a168553dcbdd2b7f84f45e6979e782a774908c11d4f36756399',
};

const counting = (length) => Uint8Array.from({ length }, (_, at) => at);

/** Chunks are views into larger buffers, and native bindings have been known to ignore that. */
function asView(bytes) {
    const buffer = new Uint8Array(bytes.length + 2);
    buffer.set(bytes, 1);
    return buffer.subarray(1, -1);
}

function expectBytes(bytes, hex) {
    if (bytesToHex(bytes) !== hex) throw new Error('Wrong answer');
}

async function checkCipher(cipher, plaintext, sealedHex) {
    const nonce = counting(NONCE_BYTES);
    const sealed = asView(new Uint8Array(plaintext.length + TAG_BYTES));
    await cipher.seal(nonce, asView(plaintext), sealed);
    expectBytes(sealed, sealedHex);

    const opened = asView(new Uint8Array(plaintext.length));
    if (!(await cipher.open(nonce, sealed, opened))) throw new Error('Refused a good tag');
    expectBytes(opened, bytesToHex(plaintext));

    // The last byte is the one that a comparison of shortened tags would miss.
    for (const at of [0, sealed.length - 1]) {
        const altered = hexToBytes(sealedHex);
        altered[at] ^= 1;
        if (await cipher.open(nonce, altered, opened)) throw new Error('Accepted a bad tag');
    }
}

/**
 * The engine that `load()` returns or resolves to, if it gives the known answers. If anything
 * throws or differs, undefined, with which `createCore` runs on noble.
 */
export async function trustedEngine(load) {
    try {
        const engine = await load();
        const text = toUtf8(TEXT);
        const cipher = await engine.aesGcm(counting(KEY_BYTES));
        await checkCipher(cipher, text, ANSWERS.sealedText);
        await checkCipher(cipher, NO_BYTES, ANSWERS.sealedNothing);
        expectBytes(await engine.sha256(asView(text)), ANSWERS.sha256);
        const salt = asView(counting(NONCE_BYTES));
        expectBytes(await engine.scrypt(text, salt, SCRYPT_COST), ANSWERS.scrypt);
        return engine;
    } catch {
        return undefined;
    }
}
