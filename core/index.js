import { startsWith } from './bytes.js';
import { decrypt } from './container/decrypt.js';
import { encrypt } from './container/encrypt.js';
import { CONTAINER_MAGIC } from './container/layout.js';
import { nobleEngine } from './engines/noble.js';
import { createPacer } from './engines/pacer.js';
import { BACKUP_MAGIC, exportBackup, importBackup } from './keys/backup.js';
import { generateKeys } from './keys/key_set.js';
import { deriveKey } from './keys/password.js';
import { createSecretBox } from './keys/secret_box.js';
import { findBlocks } from './text/blocks.js';
import { decodeCard, encodeCard } from './text/card.js';
import { decryptText, encryptText } from './text/message.js';

export { randomBytes } from './bytes.js';
export { decodeCbor, encodeCbor } from './cbor.js';
export { containerLength, itemLength } from './container/layout.js';
export { SET_BYTES } from './container/sets.js';
export { trustedEngine } from './engines/check.js';
export { nodeStyleEngine } from './engines/node_style.js';
export { webCryptoEngine } from './engines/web_crypto.js';
export { CodedError } from './errors.js';
export { KEM_SECRET_BYTES, wipeKeys } from './keys/key_set.js';
export { SALT_BYTES, SCRYPT_PARAMS } from './keys/password.js';
export { canEncryptFor, fingerprintOf, X25519_BYTES } from './keys/public_keys.js';
export * from './limits.js';
export { isValidName, shortenName } from './names.js';
export { KEY_BYTES, openSecret } from './primitives.js';
export { readRange } from './streams.js';
export { fromBase64Url, toBase64Url } from './text/base64url.js';
export { CARD_PREFIX, findBlocks, identifyText, MESSAGE_PREFIX } from './text/blocks.js';

/** 'container', 'backup' or null, by the magic at a file's start. */
export function identifyBytes(firstBytes) {
    if (startsWith(firstBytes, CONTAINER_MAGIC)) return 'container';
    return startsWith(firstBytes, BACKUP_MAGIC) ? 'backup' : null;
}

/**
 * The formats on one engine. Every engine reads and writes the same bytes.
 *
 * Failures are `CodedError`s, but for what a source, a sink or a callback throws. Work whose
 * `signal` is aborted, or whose key set is wiped, ends as `cancelled`. The contract of sources
 * and sinks is in streams.js: in short, a source may reuse its buffer from one read to the next,
 * and one read and one append may be in flight.
 *
 * Give every container of a run the same recipient objects and key sets: work on their keys is
 * then done once.
 */
export function createCore(engine = nobleEngine) {
    const context = { engine, pacer: createPacer(engine.nextTask) };
    return {
        /** 'noble', 'node' or 'webcrypto'. */
        engineName: engine.name,

        /** `{ fingerprint, kemPublic, x25519Public, kemSecret, x25519Secret }`: a key set. */
        generateKeys: () => generateKeys(engine),
        encodeCard,
        decodeCard,
        findBlocks,

        /**
         * `{ items, sink, sender, recipients, onProgress, signal }`. `items` is an iterable, or an
         * async one, of `{ source, meta: { name, mime, kind } }`: the next is asked for once the
         * last source has been read, and a failure closes the iterator. `onProgress(done, total)`
         * counts the plaintext bytes of the items reached so far. Appends lag behind reads, so the
         * sink's error may come during a later item. On failure, discard the sink.
         *
         * A meta may also have `part: { set, number, index, count }`, where `set` is `SET_BYTES`
         * bytes, and `piece: { name, mime, size, kind, offset }`. Any that a reader would refuse is
         * a TypeError.
         */
        encrypt: (job) => encrypt(context, job),

        /**
         * `{ source, sinkFor, identities, contacts, onListed, onProgress, signal }`, resolving to
         * `{ metas, containerId, senderFingerprint, senderKnown }`. `containerId` is hex, and the
         * same whenever the same container is opened. `onListed({ count, size, metas })` is awaited
         * first, then `sinkFor(meta, index)` for each item, once the last sink has all its bytes.
         * A contact needs only `fingerprint` and `x25519Public`. The sender is proven last, so trust
         * and show nothing of any item, its meta included, before this resolves, and discard every
         * sink if it does not.
         */
        decrypt: (job) => decrypt(context, job),

        /** `{ text, sender, recipients, signal }`, resolving to the armored message. */
        encryptText: (job) => encryptText(context, job),

        /** `{ text, identities, contacts, signal }` to `{ text, senderFingerprint, senderKnown }`. */
        decryptText: (job) => decryptText(context, job),

        /**
         * `{ name, ...keySet, contacts }` as bytes sealed under the password, and back. A contact
         * is `{ name, fingerprint, kemPublic, x25519Public, verified }`.
         */
        exportBackup: (identity, password) => exportBackup(context, identity, password),
        importBackup: (bytes, password) => importBackup(context, bytes, password),

        /** Resolves to 32 bytes of scrypt with `SCRYPT_PARAMS`, over the password in NFC. */
        deriveKey: (password, salt) => deriveKey(engine, password, salt),

        /** `{ seal(bytes, context), open(sealed, context), wipe() }` under a subkey of `key`. */
        secretBox: (key, label) => createSecretBox(context, key, label),

        /** Lets the rest of the app run, if that is due. Await it between the steps of long work. */
        pause: context.pacer.checkpointFor(undefined, []),
    };
}
