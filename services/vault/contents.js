/**
 * What the vault key opens: `{ settings, preferences, jobKey, identities, contacts, damaged }`.
 *
 * A damaged record is `{ id, kind, label, mark, text }`. It has no `text` if it is gone, and no
 * `mark` if the index never named it. Beside the contents go their `sealings`: for each kind, a Map
 * from a fingerprint to `{ record, text, mark, label }`, by which a write reseals only what changed.
 */
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { wipeKeys } from '../../core/index.js';
import { damagedOf, withOneDefault } from './records.js';
import { DEFAULT_PREFERENCES, Preferences } from './preferences.js';
import { labelOf, markOf, openIndex, sealIndex } from './sealed_index.js';
import { KINDS, openRecord, openSecretKeys, sealRecord } from './sealed_records.js';
import { DEFAULT_SETTINGS, STRICT_SETTINGS } from './settings.js';

// Trying every record would make a wrong password slow.
const RECORDS_TO_TRY = 3;

export const NO_CONTENTS = {
    settings: DEFAULT_SETTINGS,
    preferences: DEFAULT_PREFERENCES,
    jobKey: null,
    identities: [],
    contacts: [],
    damaged: [],
};

const sealingOf = (kind, record, text) => ({
    record,
    text,
    mark: markOf(text),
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
        entries[kind] = all.filter(({ mark }) => mark);
        parts[kind] = all.map(({ text }) => text).filter((text) => text !== undefined);
    }
    const index = await sealIndex(box, { ...contents, entries });
    return { contents, sealings, parts: { index, ...parts } };
}

/** Whether the box is this vault's. No single part decides, since any one can be damaged. */
export async function opensContents(box, stored) {
    // The smaller copy first.
    if (await openIndex(box, [...stored.index].reverse())) return true;
    for (const kind of KINDS) {
        for (const text of stored[kind].slice(0, RECORDS_TO_TRY)) {
            if (await openRecord(box, kind, text)) return true;
        }
    }
    return false;
}

/** Sorts stored texts into sound and damaged, by the index's `entries` if there are any. */
async function openList(box, kind, texts, entries) {
    const awaited = new Map(entries?.map((entry) => [entry.mark, entry]));
    const sealings = new Map();
    const strays = [];
    for (const text of texts) {
        const mark = markOf(text);
        const record = (!entries || awaited.has(mark)) && (await openRecord(box, kind, text));
        if (record && !sealings.has(record.fingerprint)) {
            const label = awaited.get(mark)?.label || labelOf(kind, record);
            sealings.set(record.fingerprint, { record, text, mark, label });
            awaited.delete(mark);
        } else {
            strays.push(text);
        }
    }

    // A text that does not open is most likely what became of an entry that has none.
    const unmet = [...awaited.values()];
    const damaged = Array.from({ length: Math.max(unmet.length, strays.length) }, (_, at) => ({
        id: uuid(),
        kind,
        label: '',
        ...unmet[at],
        text: strays[at],
    }));
    const places = new Map(entries?.map(({ mark }, at) => [mark, at]));
    const inOrder = [...sealings.values()];
    if (entries) inOrder.sort((a, b) => places.get(a.mark) - places.get(b.mark));
    return { sealings, damaged, records: inOrder.map(({ record }) => record) };
}

/**
 * Resolves to `{ contents, sealings, indexLost }`. With no index, nothing shows that a record is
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
                // The lock screen can turn this off without the key. Nobody can turn it on so.
                biometricEnabled: settings.biometricEnabled && stored.config.biometricEnabled,
            },
            preferences: v.parse(Preferences, index?.preferences ?? {}),
            jobKey: index?.jobKey ?? null,
            identities: withOneDefault(identities.records),
            contacts: index
                ? contacts.records
                : contacts.records.map((contact) => ({ ...contact, verified: false })),
            damaged: [...identities.damaged, ...contacts.damaged],
        },
        sealings: { identities: identities.sealings, contacts: contacts.sealings },
        indexLost: !index,
    };
}
