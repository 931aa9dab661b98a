import { utf8ToBytes } from '@noble/hashes/utils.js';
import { CodedError, wipeKeys } from '../../core/index.js';
import { safeFileName } from '../files/file_names.js';
import { checkedName } from '../names.js';
import {
    personRecord,
    publicKeysOf,
    roomFor,
    withChanges,
    withFingerprint,
    withOneDefault,
} from '../vault/records.js';

// With the contact limit, this keeps the document under the 2 MB that Android can read back.
export const MAX_IDENTITIES = 100;

export const defaultOf = (identities) => identities.find((identity) => identity.isDefault);

export const fileStemOf = (identity) => safeFileName(identity.name.replace(/[/\\]/g, '_'));

export const identityRecord = (name, keys, backedUp) => ({
    ...personRecord(name, keys),
    isDefault: false,
    backedUp,
    createdAt: new Date().toISOString(),
});

/** The contents with one more identity, or a refusal. */
export function withIdentity(contents, identity) {
    if (withFingerprint(contents.identities, identity.fingerprint)) {
        throw new CodedError('identity_exists');
    }
    if (!roomFor('identities', contents, MAX_IDENTITIES)) {
        throw new CodedError('too_many_identities');
    }
    return { ...contents, identities: withOneDefault([...contents.identities, identity]) };
}

/** The user's own key pairs. The vault lists them oldest first. */
export function createIdentities({ core, vault, passwords, outcomes }) {
    const change = (edit) =>
        vault.update((contents) => ({ ...contents, identities: edit(contents.identities) }));

    async function add(name) {
        const keys = core.generateKeys();
        try {
            const identity = identityRecord(name, keys, false);
            await vault.update((contents) => withIdentity(contents, identity), keys);
            return identity.id;
        } finally {
            wipeKeys(keys);
        }
    }

    /** Deletes an identity, sound or damaged. */
    const discard = (id, password) =>
        outcomes.watch('delete', async () => {
            const others = (list) => list.filter((one) => one.id !== id);
            await passwords.confirm(password);
            await vault.update((contents) => ({
                ...contents,
                identities: withOneDefault(others(contents.identities)),
                damaged: others(contents.damaged),
            }));
            return true;
        });

    const cardOf = (identity) =>
        core.encodeCard({ name: identity.name, ...publicKeysOf(identity) });

    return {
        cardOf,
        create: (name) => outcomes.watch('create', () => add(checkedName(name))),
        rename: (id, name) => change((all) => withChanges(all, id, { name: checkedName(name) })),
        makeDefault: (id) => change((all) => withOneDefault(all, id)),

        async remove(identity, { password, typedName }) {
            if (typedName.trim().normalize('NFC') !== identity.name.normalize('NFC')) {
                throw new CodedError('name_differs');
            }
            await discard(identity.id, password);
        },

        removeDamaged: ({ id }, password) => discard(id, password),

        cardFile: (identity) => ({
            name: `${fileStemOf(identity)}.dfcard`,
            bytes: utf8ToBytes(cardOf(identity)),
        }),
    };
}
