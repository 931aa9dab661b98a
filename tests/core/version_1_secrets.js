import { concatBytes, randomBytes } from '../../core/bytes.js';
import { NONCE_BYTES, seal } from '../../core/primitives.js';

/** Seals as a version 1 vault did, with a random nonce in front. The app only opens these. */
export function sealSecret(key, bytes, associatedData) {
    const nonce = randomBytes(NONCE_BYTES);
    return concatBytes(nonce, seal(key, nonce, bytes, associatedData));
}
