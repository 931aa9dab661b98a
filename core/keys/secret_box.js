import { clean, NO_BYTES, randomBytes, toUtf8 } from '../bytes.js';
import { CodedError } from '../errors.js';
import { deriveSubkey, NONCE_BYTES, TAG_BYTES } from '../primitives.js';

/**
 * Seals records under a subkey of `key`, each with a random nonce in front and the text `context`
 * as associated data. `key` is not needed once this returns. After `wipe()`, all work, be it
 * already under way, throws `cancelled`.
 */
export function createSecretBox({ engine, pacer }, key, label) {
    const subkey = deriveSubkey(key, NO_BYTES, label);
    const pause = pacer.checkpointFor(undefined, []);
    let isWiped = false;
    let cipher = null;

    function assertInUse() {
        if (isWiped) throw new CodedError('cancelled');
    }

    async function withCipher(work) {
        await pause();
        assertInUse();
        cipher ??= engine.aesGcm(subkey);
        const result = await work(await cipher);
        if (isWiped && result) clean(result);
        assertInUse();
        return result;
    }

    return {
        seal: (bytes, context) =>
            withCipher(async (gcm) => {
                const nonce = randomBytes(NONCE_BYTES);
                const sealed = new Uint8Array(NONCE_BYTES + bytes.length + TAG_BYTES);
                sealed.set(nonce);
                await gcm.seal(nonce, bytes, sealed.subarray(NONCE_BYTES), toUtf8(context));
                return sealed;
            }),

        /** Resolves to null when `sealed` does not open. */
        open: (sealed, context) =>
            withCipher(async (gcm) => {
                if (sealed.length < NONCE_BYTES + TAG_BYTES) return null;
                const nonce = sealed.subarray(0, NONCE_BYTES);
                const rest = sealed.subarray(NONCE_BYTES);
                const bytes = new Uint8Array(rest.length - TAG_BYTES);
                return (await gcm.open(nonce, rest, bytes, toUtf8(context))) ? bytes : null;
            }),

        wipe() {
            isWiped = true;
            cipher = null;
            clean(subkey);
        },
    };
}
