import { CodedError, fromBase64Url } from '../../core/index.js';
import { checkedName } from '../names.js';
import { personRecord, withChanges, withFingerprint } from './records.js';

// More would take the document past the 2 MB that Android can read back.
export const MAX_CONTACTS = 800;

/** Refuses a card that may not be imported; returns the contact that already has its keys. */
export function admit(card, { identities, contacts }) {
    if (withFingerprint(identities, card.fingerprint)) throw new CodedError('own_card');
    const existing = withFingerprint(contacts, card.fingerprint);
    if (!existing && contacts.length >= MAX_CONTACTS) throw new CodedError('too_many_contacts');
    return existing;
}

/** What the core needs to check a sender's proof. */
export const senderKeysOf = (contacts) =>
    contacts.map(({ fingerprint, x25519Public }) => ({
        fingerprint,
        x25519Public: fromBase64Url(x25519Public),
    }));

export function createContacts({ vault }) {
    const change = (edit) =>
        vault.update((document) => ({ ...document, contacts: edit(document.contacts, document) }));

    return {
        /** Adds the card or, if its keys are a contact already, takes only its name. Gives the id. */
        async accept(card) {
            await change((contacts, document) => {
                const existing = admit(card, document);
                if (existing) return withChanges(contacts, existing.id, { name: card.name });
                const addedAt = new Date().toISOString();
                return [
                    ...contacts,
                    { ...personRecord(card.name, card), verified: false, addedAt },
                ];
            });
            return withFingerprint(vault.document().contacts, card.fingerprint).id;
        },

        rename: (id, name) => change((all) => withChanges(all, id, { name: checkedName(name) })),
        setVerified: (id, verified) => change((all) => withChanges(all, id, { verified })),
        remove: (id) => change((all) => all.filter((contact) => contact.id !== id)),
    };
}
