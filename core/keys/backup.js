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
import { MAX_BACKUP_BYTES, MAX_CONTACTS } from '../limits.js';
import { isValidName, wellFormed } from '../names.js';
import { NONCE_BYTES, TAG_BYTES } from '../primitives.js';
import { assertNotWiped, isWholeKeySet } from './key_set.js';
import { deriveKey, SALT_BYTES, SCRYPT_PARAMS } from './password.js';
import { canEncryptFor, decodePerson } from './public_keys.js';

export const BACKUP_MAGIC = toUtf8('DFBAK1');

const { N, r, p } = SCRYPT_PARAMS;
const COST = concatBytes(...[N, r, p].map((value) => toBigEndian(value, 4)));
const COST_OFFSET = BACKUP_MAGIC.length + SALT_BYTES;
const NONCE_OFFSET = COST_OFFSET + COST.length;
const HEADER_BYTES = NONCE_OFFSET + NONCE_BYTES;

function assertValid(isValid) {
    if (!isValid) throw new CodedError('invalid_backup');
}

function encodeContact({ name, kemPublic, x25519Public, verified }) {
    assertValid(isValidName(name) && canEncryptFor({ kemPublic, x25519Public }));
    const keys = { kem: kemPublic, x25519: x25519Public };
    return { name: wellFormed(name), ...keys, verified: verified === true };
}

function decodeContact(fields) {
    const person = fields instanceof Map && decodePerson(fields);
    assertValid(person && typeof fields.get('verified') === 'boolean');
    return { ...person, verified: fields.get('verified') };
}

async function eachContact(contacts, convert, checkpoint) {
    assertValid(Array.isArray(contacts) && contacts.length <= MAX_CONTACTS);
    const converted = [];
    for (const contact of contacts) {
        await checkpoint();
        converted.push(convert(contact));
    }
    return converted;
}

/**
 * cbor-x drops a buffer that it outgrows without zeroing it. So the secret keys are encoded without
 * the contacts, which then take the place of the last byte: an empty list.
 */
function encodeContent({ name, kemSecret, x25519Secret, kemPublic, x25519Public }, contacts) {
    const keys = { kemSecret, x25519Secret, kem: kemPublic, x25519: x25519Public };
    const head = encodeCbor({ name: wellFormed(name), ...keys, contacts: [] });
    try {
        return concatBytes(head.subarray(0, -1), encodeCbor(contacts));
    } finally {
        clean(head);
    }
}

async function decodeContent({ engine, pacer }, bytes) {
    const fields = decodeMap(bytes);
    const person = fields && decodePerson(fields);
    assertValid(person);
    const [kemSecret, x25519Secret] = [fields.get('kemSecret'), fields.get('x25519Secret')];
    assertValid(isWholeKeySet(engine, { ...person, kemSecret, x25519Secret }));
    const stored = fields.has('contacts') ? fields.get('contacts') : [];
    const contacts = await eachContact(stored, decodeContact, pacer.checkpointFor(undefined, []));
    return {
        ...person,
        kemSecret: copyOf(kemSecret),
        x25519Secret: copyOf(x25519Secret),
        contacts,
    };
}

/** Runs `work(cipher, nonce)` under the key that the password gives with this header's salt. */
async function withCipher(engine, header, password, work) {
    const key = await deriveKey(
        engine,
        password,
        header.subarray(BACKUP_MAGIC.length, COST_OFFSET),
    );
    try {
        return await work(await engine.aesGcm(key), header.subarray(NONCE_OFFSET));
    } finally {
        clean(key);
    }
}

/** Writes only what `importBackup` would restore. */
export async function exportBackup({ engine, pacer }, identity, password) {
    const checkpoint = pacer.checkpointFor(undefined, [identity]);
    assertNotWiped(identity);
    assertValid(isValidName(identity.name) && isWholeKeySet(engine, identity));
    const contacts = await eachContact(identity.contacts ?? [], encodeContact, checkpoint);
    const header = concatBytes(
        BACKUP_MAGIC,
        randomBytes(SALT_BYTES),
        COST,
        randomBytes(NONCE_BYTES),
    );

    return withCipher(engine, header, password, async (cipher, nonce) => {
        // A lock may have come while the key was derived.
        assertNotWiped(identity);
        const plaintext = encodeContent(identity, contacts);
        try {
            const backup = new Uint8Array(HEADER_BYTES + plaintext.length + TAG_BYTES);
            backup.set(header);
            await cipher.seal(nonce, plaintext, backup.subarray(HEADER_BYTES), header);
            return backup;
        } finally {
            clean(plaintext);
        }
    });
}

export async function importBackup(context, bytes, password) {
    assertValid(bytes.length >= HEADER_BYTES + TAG_BYTES && bytes.length <= MAX_BACKUP_BYTES);
    assertValid(startsWith(bytes, BACKUP_MAGIC) && startsWith(bytes.subarray(COST_OFFSET), COST));

    const [header, sealed] = [bytes.subarray(0, HEADER_BYTES), bytes.subarray(HEADER_BYTES)];
    const plaintext = new Uint8Array(sealed.length - TAG_BYTES);
    try {
        const opened = await withCipher(context.engine, header, password, (cipher, nonce) =>
            cipher.open(nonce, sealed, plaintext, header),
        );
        if (!opened) throw new CodedError('wrong_password');
        return await decodeContent(context, plaintext);
    } finally {
        clean(plaintext);
    }
}
