/** Vaults for tests and benchmarks, in version 1, which the app migrates at the first unlock. */
import { randomBytes, randomUUID, scryptSync } from 'node:crypto';
import { SCRYPT_PARAMS, createCore, fingerprintOf } from '../../core/index.js';
import { sealSecret } from '../core/version_1_secrets.js';

const PASSWORD = 'correct horse battery';
const DATE = '2027-01-01T00:00:00.000Z';

const core = createCore();
const text = (bytes) => Buffer.from(bytes).toString('base64url');

const person = (name, keys) => ({
    id: randomUUID(),
    name,
    fingerprint: keys.fingerprint,
    kemPublic: text(keys.kemPublic),
    x25519Public: text(keys.x25519Public),
});

/** Contacts share an ML-KEM key, which is slow to make. They can be encrypted for. */
function contactsNamed(names) {
    const { kemPublic } = core.generateKeys();
    return names.map((name) => {
        const keys = { kemPublic, x25519Public: randomBytes(32) };
        const fingerprint = fingerprintOf(keys);
        return { ...person(name, { ...keys, fingerprint }), verified: false, addedAt: DATE };
    });
}

function identitiesNamed(names, key) {
    return names.map((name, index) => {
        const keys = core.generateKeys();
        const secrets = Buffer.concat([keys.kemSecret, keys.x25519Secret]);
        const sealedSecret = text(sealSecret(key, secrets, Buffer.from(keys.fingerprint, 'hex')));
        return { ...person(name, keys), sealedSecret, isDefault: index === 0, createdAt: DATE };
    });
}

export function vaultKeyFor(salt, realScrypt) {
    const cost = { ...SCRYPT_PARAMS, ...(realScrypt ? { maxmem: 2 ** 28 } : { N: 1024 }) };
    return scryptSync(PASSWORD, salt, 32, cost);
}

const namesFor = (wanted, word) =>
    Array.isArray(wanted) ? wanted : Array.from({ length: wanted }, (_, at) => `${word} ${at}`);

/**
 * The text of a stored vault under the tests' password. `identities` and `contacts` are each a list
 * of names or a count. Pass `realScrypt` for anything but the memory device.
 */
export function seededDocument({ identities = ['Ana'], contacts = [], config, realScrypt } = {}) {
    const salt = randomBytes(16);
    const key = vaultKeyFor(salt, realScrypt);
    return JSON.stringify({
        version: 1,
        config: {
            passwordSalt: text(salt),
            kdfParams: SCRYPT_PARAMS,
            vaultCheck: text(sealSecret(key, Buffer.alloc(0), Buffer.from('vault check'))),
            biometricEnabled: false,
            autoLockSeconds: 60,
            language: null,
            dark: true,
            failedAttempts: 0,
            lockedUntil: null,
            ...config,
        },
        identities: identitiesNamed(namesFor(identities, 'Identity'), key),
        contacts: contactsNamed(namesFor(contacts, 'Contact')),
    });
}
