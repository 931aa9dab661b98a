/** Which of a backup's contacts a restore adds. It never changes anyone who is already there. */
import { MAX_CONTACTS } from '../../core/index.js';
import { receivedName, roomFor, twinOf, withFingerprint } from '../vault/records.js';
import { contactsInNoBackup, withBackedUpUntil } from './backups.js';
import { contactRecord } from './contacts.js';
import { namesakeOf } from './search.js';

/**
 * Sorts the contacts that `contents` lacks into `adds` and `leftOut`. That has the names of
 * `twins`, whose short fingerprint is another key's; of `namesakes` of a current contact, who may
 * be a key that has been replaced; and of those `overLimit`.
 */
export function sortRestored(contents, restored) {
    const known = [...contents.identities, ...contents.contacts];
    const room = roomFor('contacts', contents, MAX_CONTACTS);
    const adds = [];
    const leftOut = { twins: [], namesakes: [], overLimit: [] };

    function reasonToLeaveOut(contact) {
        if (twinOf(contact.fingerprint, known)) return 'twins';
        if (adds.length >= room) return 'overLimit';
        return namesakeOf(contact, contents.contacts) ? 'namesakes' : null;
    }

    for (const one of restored) {
        if (withFingerprint(known, one.fingerprint)) continue;
        const contact = { ...one, name: receivedName(one) };
        const reason = reasonToLeaveOut(contact);
        if (reason) {
            leftOut[reason].push(contact.name);
        } else {
            adds.push(contact);
            known.push(contact);
        }
    }
    return { adds, leftOut };
}

/**
 * The contents with the contacts that `sortRestored` adds. One date says which contacts are in a
 * backup, so these are dated before the first contact that is in none.
 */
export function withRestoredContacts(contents, restored, keepsVerified) {
    const { adds } = sortRestored(contents, restored);
    if (!adds.length) return contents;
    const justBefore = contactsInNoBackup(contents).map(({ addedAt }) => Date.parse(addedAt) - 1);
    const addedAt = new Date(Math.min(Date.now(), ...justBefore)).toISOString();
    const records = adds.map((one) => ({
        ...contactRecord(one.name, one, keepsVerified && one.verified),
        addedAt,
    }));
    return {
        ...withBackedUpUntil(contents, addedAt),
        contacts: [...contents.contacts, ...records],
    };
}
