import { CodedError, MAX_CONTACTS } from '../../core/index.js';
import { checkedName } from '../names.js';
import { withPreferences } from '../vault/preferences.js';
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

export const cardInUse = (contact) => new CodedError('card_in_use', { person: contact.name });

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

/** The contacts with `card` as the new key of the contact `id`, who keeps only their id and name. */
function withReplacedCard(card, contents, id) {
    const existing = withFingerprint(contents.contacts, card.fingerprint);
    if (existing) throw cardInUse(existing);
    const { name } = contents.contacts.find((contact) => contact.id === id) ?? card;
    const contacts = withCard(card, { ...contents, contacts: without(contents.contacts, id) });
    return withChanges(contacts, contacts.at(-1).id, { id, name });
}

/** All that a backup says about the contacts, as a text to compare. */
export const summaryOf = (contacts) =>
    JSON.stringify(contacts, ['fingerprint', 'name', 'verified']);

/** The contents with these contacts. Any difference is noted as one that the last backup lacks. */
export function withContacts(contents, contacts) {
    if (summaryOf(contacts) === summaryOf(contents.contacts)) return contents;
    return withPreferences({ ...contents, contacts }, { contactsChanged: true });
}

export function createContacts({ vault }) {
    const change = (edit) =>
        vault.update((contents) => withContacts(contents, edit(contents.contacts, contents)));

    return {
        /** Imports the card, as the new key of `replacedId` if given. Resolves to its contact's id. */
        async accept(card, replacedId) {
            let imported;
            await change((_, contents) => {
                refuseTwin(card, contents);
                imported = replacedId
                    ? withReplacedCard(card, contents, replacedId)
                    : withCard(card, contents);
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
