import {
    clean,
    concatBytes,
    copyOf,
    randomBytes,
    startsWith,
    toBigEndian,
    toUtf8,
} from '../bytes.js';
import { decodeMap, encodeCbor } from '../cbor.js';
import { CodedError } from '../errors.js';
import { assertNotWiped } from './key_set.js';
import { fingerprintOf, isWholeKeySet } from './public_keys.js';
import { MAX_BACKUP_BYTES } from '../limits.js';
import { isValidName, wellFormed } from '../names.js';
import { deriveKey, SCRYPT_PARAMS } from './password.js';
import { NONCE_BYTES, open, seal, TAG_BYTES } from '../primitives.js';

export const BACKUP_MAGIC = toUtf8('DFBAK1');

const SALT_BYTES = 16;
const { N, r, p } = SCRYPT_PARAMS;
const COST = concatBytes(...[N, r, p].map((value) => toBigEndian(value, 4)));
const COST_OFFSET = BACKUP_MAGIC.length + SALT_BYTES;
const NONCE_OFFSET = COST_OFFSET + COST.length;
const HEADER_BYTES = NONCE_OFFSET + NONCE_BYTES;

function assertRestorable(identity) {
    if (!isValidName(identity.name) || !isWholeKeySet(identity)) {
        throw new CodedError('invalid_backup');
    }
}

function encodeIdentity({ name, kemSecret, x25519Secret, kemPublic, x25519Public }) {
    const publicKeys = { kem: kemPublic, x25519: x25519Public };
    return encodeCbor({ name: wellFormed(name), kemSecret, x25519Secret, ...publicKeys });
}

function decodeIdentity(bytes) {
    const fields = decodeMap(bytes);
    if (!fields) throw new CodedError('invalid_backup');
    const stored = {
        name: fields.get('name'),
        kemPublic: fields.get('kem'),
        x25519Public: fields.get('x25519'),
        kemSecret: fields.get('kemSecret'),
        x25519Secret: fields.get('x25519Secret'),
    };
    assertRestorable(stored);
    return {
        name: stored.name,
        fingerprint: fingerprintOf(stored),
        kemPublic: copyOf(stored.kemPublic),
        x25519Public: copyOf(stored.x25519Public),
        kemSecret: copyOf(stored.kemSecret),
        x25519Secret: copyOf(stored.x25519Secret),
    };
}

/** Writes only what `importBackup` would restore. */
export async function exportBackup(engine, identity, password) {
    assertNotWiped(identity);
    assertRestorable(identity);
    const salt = randomBytes(SALT_BYTES);
    const nonce = randomBytes(NONCE_BYTES);
    const header = concatBytes(BACKUP_MAGIC, salt, COST, nonce);

    const key = await deriveKey(engine, password, salt);
    const plaintext = encodeIdentity(identity);
    try {
        // A lock may have come while the key was derived.
        assertNotWiped(identity);
        return concatBytes(header, seal(key, nonce, plaintext, header));
    } finally {
        clean(key, plaintext);
    }
}

export async function importBackup(engine, bytes, password) {
    const isBackup =
        bytes.length >= HEADER_BYTES + TAG_BYTES &&
        bytes.length <= MAX_BACKUP_BYTES &&
        startsWith(bytes, BACKUP_MAGIC) &&
        startsWith(bytes.subarray(COST_OFFSET), COST);
    if (!isBackup) throw new CodedError('invalid_backup');

    const header = bytes.subarray(0, HEADER_BYTES);
    const salt = header.subarray(BACKUP_MAGIC.length, COST_OFFSET);
    const key = await deriveKey(engine, password, salt);
    const plaintext = open(
        key,
        header.subarray(NONCE_OFFSET),
        bytes.subarray(HEADER_BYTES),
        header,
    );
    clean(key);
    if (!plaintext) throw new CodedError('wrong_password');
    try {
        return decodeIdentity(plaintext);
    } finally {
        clean(plaintext);
    }
}
