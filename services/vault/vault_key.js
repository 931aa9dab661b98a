import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import {
    CodedError,
    SCRYPT_PARAMS,
    fromBase64Url,
    openSecret,
    randomBytes,
    sealSecret,
    toBase64Url,
} from '../../core/index.js';
import { publicKeysOf } from '../people/records.js';

const CHECK_LABEL = utf8ToBytes('vault check');
const SALT_BYTES = 16;
const KEM_SECRET_BYTES = 64;

/** A vault key for a new password, and the config fields that let it be derived and recognised. */
export async function newVaultKey(core, password) {
    const salt = randomBytes(SALT_BYTES);
    const key = await core.deriveKey(password, salt);
    const vaultCheck = toBase64Url(sealSecret(key, new Uint8Array(0), CHECK_LABEL));
    return {
        key,
        fields: { passwordSalt: toBase64Url(salt), kdfParams: SCRYPT_PARAMS, vaultCheck },
    };
}

export const opensVault = (key, { config }) =>
    openSecret(key, fromBase64Url(config.vaultCheck), CHECK_LABEL) !== null;

/** The `sealedSecret` of an identity, tied to its fingerprint. */
export function sealKeys(key, keys) {
    const secrets = concatBytes(keys.kemSecret, keys.x25519Secret);
    try {
        return toBase64Url(sealSecret(key, secrets, hexToBytes(keys.fingerprint)));
    } finally {
        secrets.fill(0);
    }
}

/** An identity's whole key set. The caller wipes it. */
export function unsealKeys(key, identity) {
    const publicKeys = publicKeysOf(identity);
    const sealed = fromBase64Url(identity.sealedSecret);
    const secrets = openSecret(key, sealed, hexToBytes(identity.fingerprint));
    if (!secrets) throw new CodedError('vault_corrupt');
    return {
        ...publicKeys,
        kemSecret: secrets.subarray(0, KEM_SECRET_BYTES),
        x25519Secret: secrets.subarray(KEM_SECRET_BYTES),
    };
}
