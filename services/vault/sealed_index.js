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
const MARK_LENGTH = 8;
const MARKS = new RegExp(`.{${MARK_LENGTH}}`, 'g');
const LABEL_BYTES = { identities: 40, contacts: 20 };

/** What tells one sealing from any other: the first 48 bits of its random nonce. */
export const markOf = (text) => (typeof text === 'string' ? text.slice(0, MARK_LENGTH) : null);

export function labelOf(kind, { name, fingerprint }) {
    const shown = shortenName(name, LABEL_BYTES[kind]);
    return kind === 'identities' && fingerprint
        ? `${shown} (${shortFingerprint(fingerprint)})`
        : shown;
}

const mapLists = (lists, change) =>
    Object.fromEntries(Object.entries(lists).map(([kind, list]) => [kind, change(list, kind)]));

/** `entries` has a list of `{ mark, label }` for each kind of record. */
export async function sealIndex(box, { settings, preferences, jobKey, entries }) {
    const seal = (value) => sealToText(box, utf8ToBytes(JSON.stringify(value)), CONTEXT);
    const marks = mapLists(entries, (list) => list.map(({ mark }) => mark).join(''));
    const labels = mapLists(entries, (list) => list.map(({ label }) => label));
    const essential = { settings, marks, jobKey };
    return [await seal({ ...essential, preferences, labels }), await seal(essential)];
}

/** The first copy that opens, or null. */
export async function openIndex(box, copies) {
    for (const text of copies) {
        const index = await readSealed(box, text, CONTEXT, (bytes) =>
            JSON.parse(new TextDecoder().decode(bytes)),
        );
        if (!index) continue;
        const entries = mapLists(index.marks, (marks, kind) =>
            (marks.match(MARKS) ?? []).map((mark, at) => ({
                mark,
                label: index.labels?.[kind][at] ?? '',
            })),
        );
        const { settings, preferences, jobKey } = index;
        return { settings, preferences, jobKey, entries };
    }
    return null;
}
