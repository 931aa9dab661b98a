import * as v from 'valibot';
import { CodedError, SCRYPT_PARAMS, isValidName } from '../../core/index.js';
import { DEFAULT_PREFERENCES, Preferences } from './preferences.js';

const VERSION = 1;

export const AUTO_LOCK_CHOICES = [0, 60, 300, 900];

const isText = (value) => typeof value === 'string';
const isFlag = (value) => typeof value === 'boolean';
const isDate = (value) => isText(value) && !Number.isNaN(Date.parse(value));
const orNull = (check) => (value) => value === null || check(value);
const matches = (pattern) => (value) => isText(value) && pattern.test(value);
const listOf = (check) => (value) => Array.isArray(value) && value.every(check);
const shape = (checks) => (value) =>
    Object.entries(checks).every(([field, check]) => check(value?.[field]));

/** Base64url of exactly `count` bytes. */
function bytes(count) {
    const lastDigit = ['', '[AQgw]', '[AEIMQUYcgkosw048]'][count % 3];
    const pattern = matches(new RegExp(`^[\\w-]*${lastDigit}$`));
    return (value) => pattern(value) && value.length === Math.ceil((count * 4) / 3);
}

const sealed = (count) => bytes(12 + count + 16);

const PERSON = {
    id: isText,
    name: (name) => isText(name) && isValidName(name),
    fingerprint: matches(/^[0-9a-f]{64}$/),
    kemPublic: bytes(1184),
    x25519Public: bytes(32),
};

const isDocument = shape({
    version: (version) => version === VERSION,
    config: shape({
        passwordSalt: bytes(16),
        kdfParams: (params) => ['N', 'r', 'p'].every((key) => params?.[key] === SCRYPT_PARAMS[key]),
        vaultCheck: sealed(0),
        biometricEnabled: isFlag,
        autoLockSeconds: (seconds) => AUTO_LOCK_CHOICES.includes(seconds),
        language: orNull(isText),
        dark: isFlag,
        failedAttempts: (count) => Number.isSafeInteger(count) && count >= 0,
        lockedUntil: orNull(isDate),
    }),
    identities: listOf(
        shape({ ...PERSON, sealedSecret: sealed(96), isDefault: isFlag, createdAt: isDate }),
    ),
    contacts: listOf(shape({ ...PERSON, verified: isFlag, addedAt: isDate })),
});

export const newDocument = (passwordFields) => ({
    version: VERSION,
    config: {
        ...passwordFields,
        biometricEnabled: false,
        autoLockSeconds: 60,
        language: null,
        dark: true,
        failedAttempts: 0,
        lockedUntil: null,
    },
    identities: [],
    contacts: [],
    preferences: DEFAULT_PREFERENCES,
});

export function parseDocument(text) {
    let document;
    try {
        document = JSON.parse(text);
    } catch (cause) {
        throw new CodedError('vault_corrupt', { cause });
    }
    if (Number.isInteger(document?.version) && document.version > VERSION) {
        throw new CodedError('vault_newer');
    }
    if (!isDocument(document)) throw new CodedError('vault_corrupt');
    return {
        ...document,
        preferences: v.parse(v.fallback(Preferences, DEFAULT_PREFERENCES), document.preferences),
    };
}

export const withConfig = (document, changes) => ({
    ...document,
    config: { ...document.config, ...changes },
});
