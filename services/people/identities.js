import { utf8ToBytes } from '@noble/hashes/utils.js';
import { CodedError, wipeKeys } from '../../core/index.js';
import { safeFileName } from '../jobs/file_names.js';
import { checkedName } from '../names.js';
import { checkNewPassword } from '../vault/passwords.js';
import {
    personRecord,
    publicKeysOf,
    receivedName,
    withChanges,
    withFingerprint,
} from './records.js';
import { sealKeys } from '../vault/vault_key.js';

// With the contact limit, this keeps the document under what Android can read back.
export const MAX_IDENTITIES = 100;

export const defaultOf = (identities) => identities.find((identity) => identity.isDefault);

const withDefault = (identities, id) =>
    identities.map((identity) => ({ ...identity, isDefault: identity.id === id }));

const fileNameFor = (identity, extension) =>
    `${safeFileName(identity.name.replace(/[/\\]/g, '_'))}.${extension}`;

/** The user's own key pairs. The vault lists them oldest first. */
export function createIdentities({ core, vault, session, passwords }) {
    const change = (edit) =>
        vault.update((document) => ({ ...document, identities: edit(document.identities) }));

    async function add(name, keys) {
        const record = personRecord(name, keys);
        try {
            await change((identities) => {
                if (withFingerprint(identities, keys.fingerprint)) {
                    throw new CodedError('identity_exists');
                }
                if (identities.length >= MAX_IDENTITIES) {
                    throw new CodedError('too_many_identities');
                }
                const sealedSecret = sealKeys(session.key(), keys);
                const isDefault = identities.length === 0;
                const createdAt = new Date().toISOString();
                return [...identities, { ...record, sealedSecret, isDefault, createdAt }];
            });
            return record.id;
        } finally {
            wipeKeys(keys);
        }
    }

    const cardOf = (identity) =>
        core.encodeCard({ name: identity.name, ...publicKeysOf(identity) });

    return {
        cardOf,
        create: async (name) => add(checkedName(name), core.generateKeys()),

        async restore(bytes, password) {
            const keys = await core.importBackup(bytes, password);
            return add(receivedName(keys), keys);
        },

        rename: (id, name) => change((all) => withChanges(all, id, { name: checkedName(name) })),

        makeDefault: (id) =>
            change((all) => (all.some((one) => one.id === id) ? withDefault(all, id) : all)),

        async remove(identity, { password, typedName }) {
            if (typedName.trim().normalize('NFC') !== identity.name.normalize('NFC')) {
                throw new CodedError('name_differs');
            }
            await passwords.confirm(password);
            await change((identities) => {
                const rest = identities.filter(({ id }) => id !== identity.id);
                return withDefault(rest, (defaultOf(rest) ?? rest[0])?.id);
            });
        },

        cardFile: (identity) => ({
            name: fileNameFor(identity, 'dfcard'),
            bytes: utf8ToBytes(cardOf(identity)),
        }),

        /** Asks for the app's password too: an unlocked phone must not be enough to take the keys. */
        async backupFile(identity, appPassword, entry) {
            checkNewPassword(entry);
            await passwords.confirm(appPassword);
            const bytes = await session.withKeys([identity], ([keys]) =>
                core.exportBackup({ name: identity.name, ...keys }, entry.password),
            );
            return { name: fileNameFor(identity, 'dfbak'), bytes };
        },
    };
}
