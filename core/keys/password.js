import { clean, toUtf8 } from '../bytes.js';

export const SALT_BYTES = 16;
export const SCRYPT_PARAMS = Object.freeze({ N: 2 ** 17, r: 8, p: 1 });

/** The 32-byte key of a vault or a backup. Keyboards differ in how they compose accents: NFC. */
export async function deriveKey(engine, password, salt) {
    const passwordBytes = toUtf8(password.normalize('NFC'));
    try {
        return await engine.scrypt(passwordBytes, salt, SCRYPT_PARAMS);
    } finally {
        clean(passwordBytes);
    }
}
