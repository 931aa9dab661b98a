// What lets a recipient believe the sender's fingerprint.
import { concatBytes, equalBytes, NO_BYTES } from '../bytes.js';
import { andThen } from '../engines/pacer.js';
import { CodedError } from '../errors.js';
import { receivingProofKey, sendingProofKey } from '../keys/key_set.js';
import { authenticate, HASH_BYTES } from '../primitives.js';

/**
 * The hash of the hashes of a container's sealed fields. `add(position, sealed)` takes them in any
 * order, and may return a promise, which must settle before `finish()`.
 */
export function createDigest(engine, recipientCount) {
    // A lone recipient shares the file key with nobody who could rewrite the body.
    if (recipientCount === 1) return { add() {}, finish: () => engine.sha256(NO_BYTES) };

    let hashes = NO_BYTES;
    let length = 0;
    function store(position, hash) {
        length = Math.max(length, (position + 1) * HASH_BYTES);
        if (length > hashes.length) {
            const larger = new Uint8Array(2 * length);
            larger.set(hashes);
            hashes = larger;
        }
        hashes.set(hash, position * HASH_BYTES);
    }
    return {
        add: (position, sealed) => andThen(engine.sha256(sealed), (hash) => store(position, hash)),
        finish: () => engine.sha256(hashes.subarray(0, length)),
    };
}

const proofOf = (proofKey, { mac, bodyDigest }) =>
    authenticate(proofKey, concatBytes(mac, bodyDigest));

/** `content` is `{ mac, bodyDigest }`: the header's MAC and the digest of all after it. */
export const makeProof = (engine, sender, recipient, content) =>
    proofOf(sendingProofKey(engine, sender, recipient), content);

export function checkProof(engine, sender, recipient, content, proof) {
    const proofKey = receivingProofKey(engine, sender, recipient);
    const isProven = proofKey && equalBytes(proof, proofOf(proofKey, content));
    if (!isProven) throw new CodedError('sender_forged');
}
