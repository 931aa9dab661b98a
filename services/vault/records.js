import { v4 as uuid } from 'uuid';
import { visibleName } from '../names.js';

/** A fingerprint's 16 groups of 4 digits. */
export const fingerprintGroups = (fingerprint) => fingerprint.match(/.{4}/g);

export const shortFingerprint = (fingerprint) =>
    `${fingerprint.slice(0, 4)} ${fingerprint.slice(4, 8)}`;

/** The name from a card or a backup, or the short fingerprint if nothing of that name would show. */
export const receivedName = ({ name, fingerprint }) =>
    visibleName(name) || shortFingerprint(fingerprint);

export const publicKeysOf = ({ fingerprint, kemPublic, x25519Public }) => ({
    fingerprint,
    kemPublic,
    x25519Public,
});

/** The fields that an identity and a contact share in the vault. */
export const personRecord = (name, keys) => ({ id: uuid(), name, ...publicKeysOf(keys) });

export const withFingerprint = (records, fingerprint) =>
    records.find((record) => record.fingerprint === fingerprint);

/** The fingerprints of all identities and contacts. */
export const knownKeysIn = ({ identities, contacts }) =>
    new Set([...identities, ...contacts].map(({ fingerprint }) => fingerprint));

/** The record of another key that has the same short fingerprint, and so looks like this one. */
export function twinOf(fingerprint, records) {
    const start = fingerprint.slice(0, 8);
    return records.find(
        (other) => other.fingerprint.startsWith(start) && other.fingerprint !== fingerprint,
    );
}

export const withChanges = (records, id, changes) =>
    records.map((record) => (record.id === id ? { ...record, ...changes } : record));

/** The identities with one default: that of `wantedId`, or the one that is so now, or the oldest. */
export function withOneDefault(identities, wantedId) {
    const wanted = identities.find(({ id }) => id === wantedId);
    const chosen = wanted ?? identities.find(({ isDefault }) => isDefault) ?? identities[0];
    return identities.map((one) =>
        one.isDefault === (one === chosen) ? one : { ...one, isDefault: one === chosen },
    );
}

export const damagedOf = (kind, damaged) => damaged.filter((one) => one.kind === kind);

/** How many more records of `kind` fit under `limit`. A damaged one keeps its room. */
export const roomFor = (kind, contents, limit) =>
    Math.max(0, limit - contents[kind].length - damagedOf(kind, contents.damaged).length);
