/** An identity or contact as base64url of a sealed CBOR array. `kind` is the name of its list. */
import { bytesToHex, clean, hexToBytes } from '@noble/hashes/utils.js';
import { CodedError, decodeCbor, encodeCbor, toBase64Url } from '../../core/index.js';
import { bytesIn } from './stored.js';

export const KINDS = ['identities', 'contacts'];

const LAYOUTS = {
    identities: { date: 'createdAt', flags: ['isDefault', 'backedUp'] },
    contacts: { date: 'addedAt', flags: ['verified'] },
};

/** Runs `task` with a box under a subkey: by default the vault's, which version 1 never used. */
export async function withBox(core, key, task, label = 'DFX vault 2') {
    const box = core.secretBox(key, label);
    try {
        return await task(box);
    } finally {
        box.wipe();
    }
}

/** Seals `bytes` for one `context`, and zeroes them. */
export async function sealToText(box, bytes, context) {
    try {
        return toBase64Url(await box.seal(bytes, context));
    } finally {
        clean(bytes);
    }
}

/** What `read` makes of the bytes sealed in `text`, or null if it does not open. */
export async function readSealed(box, text, context, read) {
    const sealed = bytesIn(text);
    const bytes = sealed && (await box.open(sealed, context));
    if (!bytes) return null;
    try {
        return read(bytes);
    } finally {
        clean(bytes);
    }
}

/** `keys` holds an identity's secret keys. */
export function sealRecord(box, kind, record, keys) {
    const { date, flags } = LAYOUTS[kind];
    const fields = [
        record.id,
        record.name,
        hexToBytes(record.fingerprint),
        record.kemPublic,
        record.x25519Public,
        Date.parse(record[date]),
        ...flags.map((flag) => record[flag]),
        ...(keys ? [keys.kemSecret, keys.x25519Secret] : []),
    ];
    return sealToText(box, encodeCbor(fields), kind);
}

/** The record without its secret keys, or null. */
export const openRecord = (box, kind, text) =>
    readSealed(box, text, kind, (bytes) => {
        const { date, flags } = LAYOUTS[kind];
        const [id, name, fingerprint, kemPublic, x25519Public, time, ...rest] = decodeCbor(bytes);
        return {
            id,
            name,
            fingerprint: bytesToHex(fingerprint),
            kemPublic: new Uint8Array(kemPublic),
            x25519Public: new Uint8Array(x25519Public),
            [date]: new Date(time).toISOString(),
            ...Object.fromEntries(flags.map((flag, at) => [flag, rest[at]])),
        };
    });

/** An identity's `{ kemSecret, x25519Secret }`. The caller wipes them. */
export async function openSecretKeys(box, text) {
    const keys = await readSealed(box, text, 'identities', (bytes) => {
        const [kemSecret, x25519Secret] = decodeCbor(bytes).slice(-2);
        return { kemSecret: new Uint8Array(kemSecret), x25519Secret: new Uint8Array(x25519Secret) };
    });
    if (!keys) throw new CodedError('vault_corrupt');
    return keys;
}

/** The bytes of a damaged record's text, with zero bits for whatever is not base64url. */
function remainsOf(stored) {
    const text = typeof stored === 'string' ? stored : JSON.stringify(stored);
    return bytesIn(text.replace(/[^\w-]/g, 'A').padEnd(Math.ceil(text.length / 4) * 4, 'A'));
}

/**
 * Seals what is left of a damaged record under a new key, since the old key could still recover
 * most of it. Wrapping from an earlier change comes off first, so that the record does not grow.
 */
export async function wrapDamaged(oldBox, newBox, text) {
    const unwrapped = await readSealed(oldBox, text, 'damaged', (bytes) => bytes.slice());
    return sealToText(newBox, unwrapped ?? remainsOf(text), 'damaged');
}
