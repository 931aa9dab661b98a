import { CodedError, fromBase64Url, wipeKeys } from '../../core/index.js';
import { newDocument, withConfig } from './document.js';
import { newVaultKey, opensVault, sealKeys, unsealKeys } from './vault_key.js';

const MIN_PASSWORD_LENGTH = 10;

/** The rule for any new password, the app's or a backup's. */
export function checkNewPassword({ password, confirmation }) {
    const normal = password.normalize('NFC');
    if ([...normal].length < MIN_PASSWORD_LENGTH) throw new CodedError('password_too_short');
    if (normal !== confirmation.normalize('NFC')) throw new CodedError('passwords_differ');
}

function resealed(identity, oldKey, newKey) {
    const keys = unsealKeys(oldKey, identity);
    try {
        return { ...identity, sealedSecret: sealKeys(newKey, keys) };
    } finally {
        wipeKeys(keys);
    }
}

/** Everything that asks for the app's password. */
export function createPasswords({ core, vault, session, attempts, biometrics }) {
    /** Runs `task` with the vault key if `password` is right. */
    async function withPassword(password, task) {
        if (!password) throw new CodedError('password_required');
        await attempts.count();
        const salt = fromBase64Url(vault.document().config.passwordSalt);
        const key = await core.deriveKey(password, salt);
        try {
            if (!opensVault(key, vault.document())) throw new CodedError('wrong_app_password');
            await attempts.forgive();
            return await task(key);
        } finally {
            key.fill(0);
        }
    }

    async function withNewKey(password, task) {
        const fresh = await newVaultKey(core, password);
        try {
            await task(fresh);
        } finally {
            fresh.key.fill(0);
        }
    }

    const openWith = (key) => session.open(Uint8Array.from(key));

    return {
        unlock: (password) => withPassword(password, openWith),
        confirm: (password) => withPassword(password, () => {}),

        async setUp(entry) {
            checkNewPassword(entry);
            await withNewKey(entry.password, ({ key, fields }) =>
                vault.create(newDocument(fields), () => openWith(key)),
            );
        },

        async change(current, entry) {
            checkNewPassword(entry);
            const replace = (oldKey, { key, fields }) =>
                vault.update(
                    (document) => {
                        if (!opensVault(oldKey, document)) {
                            throw new CodedError('wrong_app_password');
                        }
                        const identities = document.identities.map((identity) =>
                            resealed(identity, oldKey, key),
                        );
                        return { ...withConfig(document, fields), identities };
                    },
                    () => session.store.getState().unlocked && openWith(key),
                );
            await withPassword(current, (oldKey) =>
                withNewKey(entry.password, (fresh) =>
                    biometrics.aroundKeyChange(() => replace(oldKey, fresh)),
                ),
            );
        },
    };
}
