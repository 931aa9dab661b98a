import { CodedError, MAX_CONTACTS } from '../../core/index.js';
import { checkedName } from '../names.js';
import {
    personRecord,
    publicKeysOf,
    roomFor,
    twinOf,
    withChanges,
    withFingerprint,
} from '../vault/records.js';

/** Refuses a new key that has the short fingerprint of a known one, and names that person. */
export function refuseTwin({ fingerprint }, { identities, contacts }) {
    const everyone = [...identities, ...contacts];
    const twin = !withFingerprint(everyone, fingerprint) && twinOf(fingerprint, everyone);
    if (twin) throw new CodedError('twin_card', { person: twin.name });
}

/** What the core needs to check a sender's proof. */
export const senderKeysOf = (contacts) => contacts.map(publicKeysOf);

export const contactRecord = (name, keys, verified) => ({
    ...personRecord(name, keys),
    verified,
    addedAt: new Date().toISOString(),
});

/** The contacts with `card` added or, if its keys are a contact already, with only its name taken. */
function withCard(card, contents) {
    const { identities, contacts } = contents;
    if (withFingerprint(identities, card.fingerprint)) throw new CodedError('own_card');
    const existing = withFingerprint(contacts, card.fingerprint);
    if (existing) return withChanges(contacts, existing.id, { name: card.name });
    if (!roomFor('contacts', contents, MAX_CONTACTS)) throw new CodedError('too_many_contacts');
    return [...contacts, contactRecord(card.name, card, false)];
}

const without = (contacts, id) => contacts.filter((contact) => contact.id !== id);

export function createContacts({ vault }) {
    const change = (edit) =>
        vault.update((contents) => ({ ...contents, contacts: edit(contents.contacts, contents) }));

    return {
        /**
         * Imports the card, and resolves to its contact's id. The contact `replacedId`, if given, is
         * deleted in the same write, and passes nothing on to the new one.
         */
        async accept(card, replacedId) {
            let imported;
            await change((all, contents) => {
                refuseTwin(card, contents);
                imported = withCard(card, { ...contents, contacts: without(all, replacedId) });
                return imported;
            });
            return withFingerprint(imported, card.fingerprint).id;
        },

        rename: (id, name) => change((all) => withChanges(all, id, { name: checkedName(name) })),
        setVerified: (id, verified) => change((all) => withChanges(all, id, { verified })),
        remove: (id) => change((all) => without(all, id)),

        removeDamaged: () =>
            vault.update((contents) => ({
                ...contents,
                damaged: contents.damaged.filter(({ kind }) => kind !== 'contacts'),
            })),
    };
}
