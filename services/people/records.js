import { v4 as uuid } from 'uuid';
import { CodedError, fingerprintOf, fromBase64Url, toBase64Url } from '../../core/index.js';
import { visibleName } from '../names.js';

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };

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

/** Text with case, accents and width taken out, for comparing. */
export const fold = (text) =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\p{M}\p{Cf}]/gu, '')
        .replace(/[łøđıßæœς]/g, (letter) => PLAIN_LETTERS[letter]);

/** Someone else who goes by the same name. */
export function namesakeOf({ name, fingerprint }, records) {
    const wanted = fold(name);
    return records.find(
        (other) => other.fingerprint !== fingerprint && fold(other.name) === wanted,
    );
}

/** Returns a search over names and the start of fingerprints. */
export function searchIn(records) {
    let names;
    return (query) => {
        const words = fold(query).split(/\s+/).filter(Boolean);
        if (!words.length) return records;
        names ??= records.map((record) => fold(record.name));
        const digits = words.join('');
        return records.filter(
            (record, index) =>
                words.every((word) => names[index].includes(word)) ||
                (digits.length >= 4 && record.fingerprint.startsWith(digits)),
        );
    };
}

export function sortedByName(records, language) {
    const { compare } = new Intl.Collator(language);
    return [...records].sort((a, b) => compare(a.name, b.name));
}
