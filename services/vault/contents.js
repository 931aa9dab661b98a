/**
 * The contents are what the vault key opens:
 *
 *     { settings, preferences, recordKey, unreadRepair, identities, contacts, damaged }
 *
 * `unreadRepair` is a repair that the user has yet to read about: 'index' if the index was lost,
 * 'copy' if one copy of it was, or null.
 *
 * A damaged record is `{ id, kind, label, nonceTag, text }`. It has no `text` if it is gone, and no
 * `nonceTag` if the index never named it.
 *
 * Beside the contents go their `sealings`: for each kind, a Map from a fingerprint to
 * `{ record, text, nonceTag, label }`. They let a write reseal only the records that changed.
 */
import { v4 as uuid } from 'uuid';
import { wipeKeys } from '../../core/index.js';
import { damagedOf, withOneDefault } from './records.js';
import { preferencesFrom } from './preferences.js';
import { labelOf, nonceTagOf, openIndex, openIndexCopy, sealIndex } from './sealed_index.js';
import { KINDS, openRecord, openSecretKeys, sealRecord } from './sealed_records.js';
import { DEFAULT_SETTINGS, STRICT_SETTINGS } from './settings.js';

/** For a contact whose record may not be the user's latest word on them. */
const unverified = (contact) => ({ ...contact, verified: false });

// Trying every record would make a wrong password slow.
const RECORDS_TO_TRY = 3;

export const NO_CONTENTS = {
    settings: DEFAULT_SETTINGS,
    preferences: preferencesFrom(null, []),
    recordKey: null,
    unreadRepair: null,
    identities: [],
    contacts: [],
    damaged: [],
};

const sealingOf = (kind, record, text) => ({
    record,
    text,
    nonceTag: nonceTagOf(text),
    label: labelOf(kind, record),
});

/** The secret keys of an identity among `sealings`. The caller wipes them. */
export const secretKeysIn = (box, sealings, { fingerprint }) =>
    openSecretKeys(box, sealings.identities.get(fingerprint)?.text);

/**
 * Resolves to `{ contents, sealings, parts }`, where `parts` is what to store. `kept` is earlier
 * sealings under the same key, and `secretKeysOf(identity)` gives keys for this function to wipe.
 */
export async function sealContents(box, contents, { kept, secretKeysOf } = {}) {
    async function sealed(kind, record) {
        const keys = kind === 'identities' && (await secretKeysOf(record));
        try {
            return sealingOf(kind, record, await sealRecord(box, kind, record, keys));
        } finally {
            if (keys) wipeKeys(keys);
        }
    }

    const [sealings, entries, parts] = [{}, {}, {}];
    for (const kind of KINDS) {
        sealings[kind] = new Map();
        for (const record of contents[kind]) {
            const before = kept?.[kind].get(record.fingerprint);
            const sealing = before?.record === record ? before : await sealed(kind, record);
            sealings[kind].set(record.fingerprint, sealing);
        }
        const all = [...sealings[kind].values(), ...damagedOf(kind, contents.damaged)];
        entries[kind] = all.filter(({ nonceTag }) => nonceTag);
        parts[kind] = all.map(({ text }) => text).filter((text) => text !== undefined);
    }
    const index = await sealIndex(box, contents, entries);
    return { contents, sealings, parts: { index, ...parts } };
}

/** Whether the box opens any part of the vault. One is enough, since the others can be damaged. */
export async function opensContents(box, stored) {
    // Reversed, as the second copy is the smaller.
    for (const text of [...stored.index].reverse()) {
        if (await openIndexCopy(box, text)) return true;
    }
    for (const kind of KINDS) {
        for (const text of stored[kind].slice(0, RECORDS_TO_TRY)) {
            if (await openRecord(box, kind, text)) return true;
        }
    }
    return false;
}

/** Sorts stored texts into sound and damaged, by the index's `entries` if there are any. */
async function openList(box, kind, texts, entries) {
    const awaited = new Map(entries?.map((entry) => [entry.nonceTag, entry]));
    const sealings = new Map();
    const strays = [];
    for (const text of texts) {
        const nonceTag = nonceTagOf(text);
        const record = (!entries || awaited.has(nonceTag)) && (await openRecord(box, kind, text));
        if (record && !sealings.has(record.fingerprint)) {
            const label = awaited.get(nonceTag)?.label || labelOf(kind, record);
            sealings.set(record.fingerprint, { record, text, nonceTag, label });
            awaited.delete(nonceTag);
        } else {
            strays.push(text);
        }
    }

    // Texts that did not open are paired, in order, with the entries whose text was not found.
    const unmet = [...awaited.values()];
    const damaged = Array.from({ length: Math.max(unmet.length, strays.length) }, (_, at) => ({
        id: uuid(),
        kind,
        label: unmet[at]?.label ?? '',
        nonceTag: unmet[at]?.nonceTag,
        text: strays[at],
    }));
    if (!entries)
        return { sealings, damaged, records: [...sealings.values()].map(({ record }) => record) };

    const byTag = new Map([...sealings.values()].map((one) => [one.nonceTag, one.record]));
    const records = entries.flatMap(({ nonceTag, wasDamaged }) => {
        const record = byTag.get(nonceTag);
        if (!record) return [];
        return wasDamaged && kind === 'contacts' ? unverified(record) : record;
    });
    return { sealings, damaged, records };
}

/**
 * Resolves to `{ contents, sealings, isRepaired }`. With no index, nothing shows that a record is
 * the current one, so no contact stays verified.
 */
export async function openContents(box, stored) {
    const index = await openIndex(box, stored.index);
    const open = (kind) => openList(box, kind, stored[kind], index?.entries[kind]);
    const [identities, contacts] = [await open('identities'), await open('contacts')];
    const settings = index?.settings ?? STRICT_SETTINGS;
    return {
        contents: {
            settings: {
                ...settings,
                language: stored.config.language,
                // The readable config can turn biometrics off, for the lock screen, but never on.
                biometricEnabled: settings.biometricEnabled && stored.config.biometricEnabled,
            },
            preferences: preferencesFrom(index?.preferences, contacts.records),
            recordKey: index?.recordKey ?? null,
            unreadRepair: unreadRepairIn(index),
            identities: withOneDefault(identities.records),
            contacts: index ? contacts.records : contacts.records.map(unverified),
            damaged: [...identities.damaged, ...contacts.damaged],
        },
        sealings: { identities: identities.sealings, contacts: contacts.sealings },
        isRepaired: !index || index.lacksCopy,
    };
}

function unreadRepairIn(index) {
    if (!index) return 'index';
    return index.unreadRepair ?? (index.lacksCopy ? 'copy' : null);
}
