/**
 * The vault as it is stored: one JSON document.
 *
 *     { version, config, index, identities, contacts, formerSalts }
 *
 * `config` is what the lock screen needs. Anyone can read and change it, so nothing in it is
 * trusted with more than that. The index and each record are sealed: see contents.js.
 */
import * as v from 'valibot';
import {
    CodedError,
    SALT_BYTES,
    SCRYPT_PARAMS,
    fromBase64Url,
    toBase64Url,
} from '../../core/index.js';
import { AutoLockSeconds, DEFAULT_SETTINGS } from './settings.js';

const VERSION = 2;

/** The bytes of base64url text, or null for anything else. */
export function bytesIn(text) {
    try {
        return fromBase64Url(text);
    } catch {
        return null;
    }
}

export const DateText = v.pipe(
    v.string(),
    v.check((text) => !Number.isNaN(Date.parse(text))),
);

const CONFIG = {
    passwordSalt: v.custom((text) => bytesIn(text)?.length === SALT_BYTES),
    // Stored but never used, since anyone could lower the cost in it.
    kdfParams: v.optional(v.unknown()),
    language: v.fallback(v.nullable(v.string()), null),
    biometricEnabled: v.fallback(v.boolean(), false),
    failedAttempts: v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0),
    lockedUntil: v.fallback(v.nullable(DateText), null),
};

// Records are judged one by one, at unlock.
const Records = v.array(v.unknown());

const Stored = v.variant('version', [
    v.object({
        version: v.literal(1),
        config: v.object({
            ...CONFIG,
            vaultCheck: v.custom((text) => bytesIn(text) !== null),
            autoLockSeconds: v.fallback(AutoLockSeconds, DEFAULT_SETTINGS.autoLockSeconds),
            dark: v.fallback(v.boolean(), DEFAULT_SETTINGS.dark),
        }),
        identities: Records,
        contacts: Records,
    }),
    v.object({
        version: v.literal(VERSION),
        config: v.object(CONFIG),
        index: v.fallback(v.pipe(Records, v.maxLength(2)), []),
        identities: Records,
        contacts: Records,
        formerSalts: v.fallback(v.array(v.string()), []),
    }),
]);

export function parseStored(text) {
    let json;
    try {
        json = JSON.parse(text);
    } catch (cause) {
        throw new CodedError('vault_corrupt', { cause });
    }
    if (Number.isInteger(json?.version) && json.version > VERSION) {
        throw new CodedError('vault_newer');
    }
    const { success, output } = v.safeParse(Stored, json);
    if (!success) throw new CodedError('vault_corrupt');
    return output;
}

const ERASED_START = '{"erased":';
const Erased = v.pipe(
    v.string(),
    v.startsWith(ERASED_START),
    v.parseJson(),
    v.object({ erased: v.object({ language: v.string() }) }),
);

/** What stands in storage between an erase and the next password, to keep the language. */
export const erasedText = (kept) => JSON.stringify({ erased: kept });

/** What was given to `erasedText`, or null for any other text. */
export function keptIn(text) {
    const { success, output } = v.safeParse(Erased, text, { abortPipeEarly: true });
    return success ? output.erased : null;
}

export const withConfig = (stored, changes) => ({
    ...stored,
    config: { ...stored.config, ...changes },
});

/** The config and former salts of `stored`, which may be null, once it has a new salt. */
export const withSalt = (stored, salt) => ({
    config: {
        failedAttempts: 0,
        lockedUntil: null,
        ...stored?.config,
        passwordSalt: toBase64Url(salt),
    },
    formerSalts: stored ? [...stored.formerSalts, stored.config.passwordSalt] : [],
});

/** The document to store for what `sealContents` gave, with the salt and attempts of `before`. */
export function storedFor({ contents, parts }, before) {
    const { passwordSalt, failedAttempts, lockedUntil } = before.config;
    const { language, biometricEnabled } = contents.settings;
    return {
        version: VERSION,
        config: {
            passwordSalt,
            kdfParams: SCRYPT_PARAMS,
            language,
            biometricEnabled,
            failedAttempts,
            lockedUntil,
        },
        ...parts,
        // Inside its wrapping, a damaged record has its old key. A repair would need that key's salt.
        formerSalts: contents.damaged.length ? (before.formerSalts ?? []) : [],
    };
}
