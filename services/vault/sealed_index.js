/**
 * The index holds the settings and names the current sealing of every record, so that none can be
 * dropped, or swapped for an older one, unseen. It is stored twice, so that it is not one more way
 * to lose everything. For want of room, only the first copy has the preferences and the labels by
 * which a damaged record is shown.
 */
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { shortenName } from '../../core/index.js';
import { shortFingerprint } from './records.js';
import { readSealed, sealToText } from './sealed_records.js';

const CONTEXT = 'index';
const COPIES = 2;
const TAG_LENGTH = 8;
const TAGS = new RegExp(`.{${TAG_LENGTH}}`, 'g');
const LABEL_BYTES = { identities: 40, contacts: 20 };

/** What tells one sealing from any other: the first 48 bits of its random nonce. */
export const nonceTagOf = (text) => (typeof text === 'string' ? text.slice(0, TAG_LENGTH) : null);

/** The name under which a record is shown if it is ever damaged. */
export function labelOf(kind, { name, fingerprint }) {
    const shown = shortenName(name, LABEL_BYTES[kind]);
    return kind === 'identities' && fingerprint
        ? `${shown} (${shortFingerprint(fingerprint)})`
        : shown;
}

const mapLists = (lists, change) =>
    Object.fromEntries(Object.entries(lists).map(([kind, list]) => [kind, change(list, kind)]));

/**
 * Resolves to both copies. For each kind of record, `entries` lists `{ nonceTag, label }`: first
 * those of the sound records in `contents`, then those of the damaged.
 */
export async function sealIndex(box, contents, entries) {
    const seal = (value) => sealToText(box, utf8ToBytes(JSON.stringify(value)), CONTEXT);
    const { settings, recordKey, unreadRepair, preferences } = contents;
    const inBoth = {
        settings,
        unreadRepair,
        // The record key and the nonce tags, under the names that they have in stored vaults.
        jobKey: recordKey,
        marks: mapLists(entries, (list) => list.map(({ nonceTag }) => nonceTag).join('')),
        soundCounts: mapLists(entries, (_, kind) => contents[kind].length),
    };
    const labels = mapLists(entries, (list) => list.map(({ label }) => label));
    return [await seal({ ...inBoth, preferences, labels }), await seal(inBoth)];
}

/** One copy as it was stored, or null if it does not open. */
export const openIndexCopy = (box, text) =>
    readSealed(box, text, CONTEXT, (bytes) => JSON.parse(new TextDecoder().decode(bytes)));

const partInBoth = ({ preferences, labels, ...inBoth }) => JSON.stringify(inBoth);

/**
 * Resolves to the index, with `lacksCopy` if only one copy opened. Null if none opens, or if they
 * differ: one is then older, and nothing says which.
 */
export async function openIndex(box, texts) {
    const copies = (await Promise.all(texts.map((text) => openIndexCopy(box, text)))).filter(
        Boolean,
    );
    if (new Set(copies.map(partInBoth)).size !== 1) return null;

    const [{ jobKey, marks, soundCounts, labels, ...rest }] = copies;
    const entries = mapLists(marks, (tags, kind) =>
        (tags.match(TAGS) ?? []).map((nonceTag, at) => ({
            nonceTag,
            label: labels?.[kind][at] ?? '',
            // Release 1.1.0 stored no counts.
            wasDamaged: at >= (soundCounts?.[kind] ?? Infinity),
        })),
    );
    return { ...rest, recordKey: jobKey, entries, lacksCopy: copies.length < COPIES };
}
