import { CodedError, MAX_CONTACTS } from '../../core/index.js';
import { checkedName } from '../names.js';
import {
    personRecord,
    publicKeysOf,
    roomFor,
    withChanges,
    withFingerprint,
} from '../vault/records.js';

/** Refuses a card that may not be imported; returns the contact that already has its keys. */
export function admit(card, contents) {
    if (withFingerprint(contents.identities, card.fingerprint)) throw new CodedError('own_card');
    const existing = withFingerprint(contents.contacts, card.fingerprint);
    if (!existing && !roomFor('contacts', contents, MAX_CONTACTS)) {
        throw new CodedError('too_many_contacts');
    }
    return existing;
}

/** What the core needs to check a sender's proof. */
export const senderKeysOf = (contacts) => contacts.map(publicKeysOf);

export const contactRecord = (name, keys, verified) => ({
    ...personRecord(name, keys),
    verified,
    addedAt: new Date().toISOString(),
});

export function createContacts({ vault }) {
    const change = (edit) =>
        vault.update((contents) => ({ ...contents, contacts: edit(contents.contacts, contents) }));

    return {
        /** Adds the card or, if its keys are a contact already, takes only its name. Gives the id. */
        async accept(card) {
            const added = contactRecord(card.name, card, false);
            let existing;
            await change((contacts, contents) => {
                existing = admit(card, contents);
                return existing
                    ? withChanges(contacts, existing.id, { name: card.name })
                    : [...contacts, added];
            });
            return (existing ?? added).id;
        },

        rename: (id, name) => change((all) => withChanges(all, id, { name: checkedName(name) })),
        setVerified: (id, verified) => change((all) => withChanges(all, id, { verified })),
        remove: (id) => change((all) => all.filter((contact) => contact.id !== id)),

        removeDamaged: () =>
            vault.update((contents) => ({
                ...contents,
                damaged: contents.damaged.filter(({ kind }) => kind !== 'contacts'),
            })),
    };
}
