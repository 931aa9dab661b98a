import { v4 as uuid } from 'uuid';
import { CodedError, fingerprintOf, fromBase64Url, toBase64Url } from '../../core/index.js';
import { visibleName } from '../names.js';

/** Groups of 4 digits: 8 to compare, 8 more to show quietly. */
export const fingerprintGroups = (fingerprint) => fingerprint.match(/.{4}/g);

export const shortFingerprint = (fingerprint) =>
    `${fingerprint.slice(0, 4)} ${fingerprint.slice(4, 8)}`;

/** The name to keep for keys that came from outside, where it may be nothing but hidden marks. */
export const receivedName = ({ name, fingerprint }) =>
    visibleName(name) || shortFingerprint(fingerprint);

/** The fields that an identity and a contact share in the vault. */
export const personRecord = (name, keys) => ({
    id: uuid(),
    name,
    fingerprint: keys.fingerprint,
    kemPublic: toBase64Url(keys.kemPublic),
    x25519Public: toBase64Url(keys.x25519Public),
});

/** A record's public keys. Refuses ones that decayed in storage: nobody could open the result. */
export function publicKeysOf(record) {
    const keys = {
        fingerprint: record.fingerprint,
        kemPublic: fromBase64Url(record.kemPublic),
        x25519Public: fromBase64Url(record.x25519Public),
    };
    if (fingerprintOf(keys) !== record.fingerprint) throw new CodedError('vault_corrupt');
    return keys;
}

export const withFingerprint = (records, fingerprint) =>
    records.find((record) => record.fingerprint === fingerprint);

export const withChanges = (records, id, changes) =>
    records.map((record) => (record.id === id ? { ...record, ...changes } : record));
