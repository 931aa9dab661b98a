/** The outbox has an entry for each press of Encrypt. files/entries.js has what both lists share. */
import * as v from 'valibot';
import { stemOf } from '../../core/file_types.js';
import { inSlices } from '../../core/slices.js';
import { createEntries } from '../files/entries.js';
import { withFingerprint } from '../vault/records.js';
import { CAPS } from './packing.js';

const LEAST_DIGITS = 2;

const Texts = v.array(v.string());

const File = v.object({
    slot: v.string(),
    size: v.number(),
    // The random name, and the real one. A part has only the first.
    hiddenName: v.string(),
    name: v.optional(v.string()),
    marks: v.array(v.picklist(['files', 'share'])),
});

const Entry = v.object({
    usedAt: v.number(),
    // The first item's name, how many items the files hold, and how many were left out.
    title: v.string(),
    itemCount: v.number(),
    skippedCount: v.number(),
    // Fingerprints. `acceptedGone` are those that the user knew to be gone, and sent to anyway.
    sender: v.string(),
    recipients: Texts,
    acceptedGone: v.optional(Texts),
    sendAs: v.picklist(['one', 'signal', 'mail', 'each']),
    files: v.array(File),
    // Slots: of the file that was shared last, and of the handed-over copies that were encrypted.
    lastShared: v.optional(v.string()),
    copies: Texts,
});

const numberIn = ({ slot }) => Number(slot.split('_')[1]);

const standIn = (items) => ({
    recipients: [],
    copies: [],
    sendAs: 'each',
    files: items
        .sort((a, b) => numberIn(a) - numberIn(b))
        .map(({ slot, size }) => ({ slot, size, hiddenName: `${slot}.dfx`, marks: [] })),
});

/** `7f3a9c21-03of17.dfx`, for a set whose random name is `7f3a9c21.dfx`. */
export function partName(setName, number, total) {
    const padded = (value) => `${value}`.padStart(Math.max(LEAST_DIGITS, `${total}`.length), '0');
    return `${stemOf(setName)}-${padded(number)}of${padded(total)}.dfx`;
}

export const isInParts = ({ sendAs, files }) => sendAs !== 'each' && files.length > 1;

/** Whether files go to the share sheet one at a time: a carrier with a cap takes one a message. */
export const sharesOneByOne = ({ sendAs, files }) => sendAs in CAPS && files.length > 1;

export const markedIn = ({ files }, way) => files.filter(({ marks }) => marks.includes(way));

export const isAllSaved = (entry) => markedIn(entry, 'files').length === entry.files.length;

export const isFinished = ({ files, isUnreadable }) =>
    !isUnreadable && files.every(({ marks }) => marks.length > 0);

/** The recipients whose key has since been replaced or deleted. They can still open the files. */
export const goneRecipientsOf = ({ recipients }, { identities, contacts }) =>
    recipients.filter((one) => !withFingerprint(identities.concat(contacts), one));

/** Whether the user has yet to be asked about sending for a key that is gone. */
export const needsAccepting = (entry, people) =>
    goneRecipientsOf(entry, people).some((one) => !entry.acceptedGone?.includes(one));

/**
 * What the main button for `way` sends: the files that have not gone that way, or all once all have.
 * Of parts that are shared one by one, it is the first such, or else the one after the last shared.
 */
export function nextToSend(entry, way) {
    const isPresent = ({ isLost }) => !isLost;
    const present = entry.files.filter(isPresent);
    const unmarked = present.filter(({ marks }) => !marks.includes(way));
    if (way !== 'share' || !sharesOneByOne(entry)) return unmarked.length ? unmarked : present;
    const last = entry.files.findIndex(({ slot }) => slot === entry.lastShared);
    return [...unmarked, ...entry.files.slice(last + 1).filter(isPresent), ...present].slice(0, 1);
}

export function createOutbox(services) {
    const { files } = services;
    const list = { area: 'outbox', Schema: Entry, standIn, canExpire: isFinished };
    const entries = createEntries(services, list);

    /** Takes the real name off each of these files that no other app can be reading. */
    const hideNames = (kept, isFree = () => true) =>
        inSlices(kept, async ({ slot, name, hiddenName, marks }) => {
            const item = name && !marks.includes('share') && (await files.find('outbox', slot));
            if (item && isFree()) await files.rename(item, hiddenName);
        }).catch(() => {});

    return { ...entries, hideNames, removeFinished: () => entries.removeWhere(isFinished) };
}
