import { exportBackup, importBackup } from './keys/backup.js';
import { decodeCard, encodeCard } from './text/card.js';
import { decrypt, encrypt } from './container/encrypt.js';
import { nobleEngine } from './engines/node_style.js';
import { generateKeys } from './keys/public_keys.js';
import { decryptText, encryptText } from './text/message.js';
import { createPacer } from './engines/pacer.js';
import { deriveKey } from './keys/password.js';

export { fromBase64Url, toBase64Url } from './text/base64url.js';
export { randomBytes } from './bytes.js';
export { containerSize } from './container/encrypt.js';
export { trustedEngine } from './engines/check.js';
export { nodeStyleEngine, webCryptoEngine } from './engines/node_style.js';
export { CodedError } from './errors.js';
export { identifyBytes, identifyText } from './identify.js';
export { wipeKeys } from './keys/key_set.js';
export { fingerprintOf } from './keys/public_keys.js';
export * from './limits.js';
export { isValidName, shortenName } from './names.js';
export { SCRYPT_PARAMS } from './keys/password.js';
export { openSecret, sealSecret } from './primitives.js';
export { readRange } from './streams.js';

/**
 * The formats on one engine. Every engine reads and writes the same bytes.
 *
 * Failures are `CodedError`s, but for what a source, a sink or `onProgress` throws. Work whose
 * `signal` is aborted, or whose key set is wiped, ends as `cancelled`. The contract of sources
 * and sinks is in streams.js: in short, a source may reuse its buffer from one read to the next,
 * and one read and one append may be in flight.
 */
export function createCore(engine = nobleEngine) {
    const context = { engine, pacer: createPacer(engine.nextTask) };
    return {
        /** 'noble', 'node' or 'webcrypto'. */
        engineName: engine.name,

        /** `{ fingerprint, kemPublic, x25519Public, kemSecret, x25519Secret }`: a key set. */
        generateKeys,
        encodeCard,
        decodeCard,

        /**
         * `{ source, sink, meta: { name, mime, kind }, sender, recipients, onProgress, signal }`.
         * `onProgress(done, total)` counts plaintext bytes. On failure, discard the sink.
         */
        encrypt: (job) => encrypt(context, job),

        /**
         * `{ source, sink, identities, contacts, onProgress, signal }`, resolving to
         * `{ meta, senderFingerprint, senderKnown }`. A contact needs only `fingerprint` and
         * `x25519Public`. The sender is proven last, so show nothing from the sink before this
         * resolves, and discard the sink if it does not.
         */
        decrypt: (job) => decrypt(context, job),

        /** `{ text, sender, recipients, signal }`, resolving to the armored message. */
        encryptText: (job) => encryptText(context, job),

        /** `{ text, identities, contacts, signal }` to `{ text, senderFingerprint, senderKnown }`. */
        decryptText: (job) => decryptText(context, job),

        /** `{ name, ...keySet }` as bytes sealed under the password, and back. */
        exportBackup: (identity, password) => exportBackup(engine, identity, password),
        importBackup: (bytes, password) => importBackup(engine, bytes, password),

        /** Resolves to 32 bytes of scrypt with `SCRYPT_PARAMS`, over the password in NFC. */
        deriveKey: (password, salt) => deriveKey(engine, password, salt),
    };
}
