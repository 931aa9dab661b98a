/** What a restore does with a backup's contacts. It changes a current one only at the user's word. */
import { CodedError, MAX_CONTACTS } from '../../core/index.js';
import { withPreferences } from '../vault/preferences.js';
import { receivedName, roomFor, twinOf, withFingerprint } from '../vault/records.js';
import { contactRecord, withContacts } from './contacts.js';
import { isNamedWithin, namesakeOf } from './search.js';

/** The user may have lengthened the name on either side. */
const mayBeOnePerson = (one, other) =>
    isNamedWithin(one, other) || isNamedWithin(other, one) || namesakeOf(one, [other]);

/**
 * Sorts a backup's contacts, as `contents` would meet them, into
 * - `adds`, who are simply new;
 * - `conflicts`, each with its `rivals`: current contacts of that name whom the backup lacks, so
 *   that one key may have replaced the other;
 * - `marks`, the current contacts whom only the backup has as verified;
 * - `twins`, whose short fingerprint is another key's, and those `overLimit`. Both are left out.
 */
export function sortRestored(contents, restored) {
    const known = [...contents.identities, ...contents.contacts];
    const room = roomFor('contacts', contents, MAX_CONTACTS);
    const inBackup = ({ fingerprint }) => withFingerprint(restored, fingerprint);
    const lacked = contents.contacts.filter((one) => !inBackup(one));
    const marks = contents.contacts.filter((one) => !one.verified && inBackup(one)?.verified);
    const sorted = { adds: [], conflicts: [], marks, twins: [], overLimit: [] };

    function listFor({ fingerprint, rivals }) {
        if (twinOf(fingerprint, known)) return sorted.twins;
        if (rivals.length) return sorted.conflicts;
        return sorted.adds.length < room ? sorted.adds : sorted.overLimit;
    }

    for (const one of restored) {
        if (withFingerprint(known, one.fingerprint)) continue;
        const contact = { ...one, name: receivedName(one) };
        contact.rivals = lacked.filter((other) => mayBeOnePerson(contact, other));
        listFor(contact).push(contact);
        known.push(contact);
    }
    return sorted;
}

/**
 * The contents with a backup's contacts. Anyone can write "verified" in a backup, so that counts
 * only in one that `isOwn`. `choices` answers each conflict, by its fingerprint: 'current' leaves
 * the backup's key out, 'both' adds it, and a rival's fingerprint puts it in that rival's place.
 */
export function withRestoredContacts(contents, restored, { isOwn = false, choices = {} }) {
    const { adds, conflicts, marks } = sortRestored(contents, restored);
    const taken = conflicts.filter((one) => (choices[one.fingerprint] ?? 'current') !== 'current');
    const contacts = contents.contacts.map((one) =>
        isOwn && marks.includes(one) ? { ...one, verified: true } : one,
    );
    for (const one of [...adds, ...taken]) {
        const record = contactRecord(one.name, one, isOwn && one.verified);
        const rival = withFingerprint(contacts, choices[one.fingerprint]);
        if (rival) contacts[contacts.indexOf(rival)] = { ...record, id: rival.id };
        else contacts.push(record);
    }
    if (contacts.length - contents.contacts.length > roomFor('contacts', contents, MAX_CONTACTS)) {
        throw new CodedError('too_many_contacts');
    }
    const areAllFromBackup = !contents.contacts.length && contacts.length > 0;
    return areAllFromBackup
        ? withPreferences({ ...contents, contacts }, { contactsChanged: false })
        : withContacts(contents, contacts);
}
