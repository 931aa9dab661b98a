import { createHash } from 'node:crypto';
import { createCore } from '../../core/index.js';

/** Two public keys with one short fingerprint. Such a pair turns up in about 80,000 tries. */
export function twinKeys() {
    const { kemPublic, x25519Public: start } = createCore().generateKeys();
    const afterKem = createHash('sha256').update(kemPublic);
    const seen = new Map();
    for (let count = 0; ; count += 1) {
        const x25519Public = Uint8Array.from(start);
        new DataView(x25519Public.buffer).setUint32(0, count);
        const fingerprint = afterKem.copy().update(x25519Public).digest('hex');
        const keys = { fingerprint, kemPublic, x25519Public };
        const twin = seen.get(fingerprint.slice(0, 8));
        if (twin) return [twin, keys];
        seen.set(fingerprint.slice(0, 8), keys);
    }
}
