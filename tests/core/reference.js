// A second writer, built on node:crypto straight from the format's description. It seals
// whatever it is given, so tests can put hostile CBOR behind valid tags.
import nodeCrypto from 'node:crypto';

import { x25519 } from '@noble/curves/ed25519.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import { ana, bo, CHUNK, quickCore } from './support.js';

const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const hex = (text) => Buffer.from(text, 'hex');
const hkdf = (key, salt, info) => Buffer.from(nodeCrypto.hkdfSync('sha256', key, salt, info, 32));
const hmac = (key, bytes) => nodeCrypto.createHmac('sha256', key).update(bytes).digest();

function seal(key, nonce, bytes, associatedData = Buffer.alloc(0)) {
    const cipher = nodeCrypto.createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    return join(cipher.update(bytes), cipher.final(), cipher.getAuthTag());
}

const FILE_KEY = Buffer.alloc(32, 1);
const BASE_NONCE = hex('f0e1d2c3b4a5968778695a4b');
const EPHEMERAL_SECRET = Buffer.alloc(32, 2);
const PREAMBLE = join('DFX1', [1], hex(ana.fingerprint));
const PROOF_KEY = hkdf(
    x25519.getSharedSecret(ana.x25519Secret, bo.x25519Public),
    hex(ana.fingerprint + bo.fingerprint),
    'DFX1 sender',
);

function entryForBo() {
    const { cipherText, sharedSecret } = ml_kem768.encapsulate(bo.kemPublic, Buffer.alloc(32, 3));
    const ephemeral = x25519.getPublicKey(EPHEMERAL_SECRET);
    const shared = join(sharedSecret, x25519.getSharedSecret(EPHEMERAL_SECRET, bo.x25519Public));
    const kek = hkdf(
        shared,
        join(PREAMBLE, hex(bo.fingerprint), cipherText, ephemeral),
        'DFX1 wrap',
    );
    const wrappedKey = seal(kek, Buffer.alloc(12), FILE_KEY);
    return join(hex(bo.fingerprint.slice(0, 16)), cipherText, ephemeral, wrappedKey);
}
const ENTRY = entryForBo();

function sealPart(index, flag, bytes) {
    const nonce = BigInt(`0x${BASE_NONCE.toString('hex')}`) ^ BigInt(index * 256 + flag);
    return seal(FILE_KEY, hex(nonce.toString(16).padStart(24, '0')), bytes);
}

/** A container from ana to bo whose meta is `metaBytes`. */
export function referenceContainer(metaBytes, plaintext = Buffer.alloc(0)) {
    const meta = sealPart(0, 2, metaBytes);
    const fields = join(PREAMBLE, [1], ENTRY, BASE_NONCE, [meta.length >> 8, meta.length], meta);
    const mac = hmac(hkdf(FILE_KEY, '', 'DFX1 header'), fields);
    const count = Math.max(1, Math.ceil(plaintext.length / CHUNK));
    const chunks = Array.from({ length: count }, (_, at) =>
        sealPart(at, Number(at === count - 1), plaintext.subarray(at * CHUNK, (at + 1) * CHUNK)),
    );
    const proof = hmac(PROOF_KEY, join(mac, nodeCrypto.createHash('sha256').digest()));
    return new Uint8Array(join(fields, mac, ...chunks, sealPart(0, 3, proof)));
}

export const PASSWORD = 'a long password';
const SALT = Buffer.alloc(16, 4);
const BACKUP_KEY = await quickCore.deriveKey(PASSWORD, SALT);

/** A backup of `plaintext` that `quickCore` opens with `PASSWORD`. */
export function referenceBackup(plaintext) {
    const header = join('DFBAK1', SALT, hex('000200000000000800000001'), BASE_NONCE);
    return new Uint8Array(join(header, seal(BACKUP_KEY, BASE_NONCE, plaintext, header)));
}

export const armored = (prefix, bytes) => prefix + Buffer.from(bytes).toString('base64url');
