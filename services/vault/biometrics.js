import { CodedError, fromBase64Url, toBase64Url } from '../../core/index.js';
import { opensVault } from './vault_key.js';

const STORED_KEY = /^[\w-]{42}[AEIMQUYcgkosw048]$/;

/** Face or fingerprint unlock: a copy of the vault key in the system's keystore. */
export function createBiometrics({ keystore, vault, session, attempts, autoLock, promptWords }) {
    const isEnabled = () => vault.document().config.biometricEnabled;

    // An entry that cannot be deleted now is ignored while the toggle is off, and goes at launch.
    const forgetKey = () => keystore.delete().catch(() => {});

    async function storeKey() {
        const value = toBase64Url(session.key());
        await autoLock.excuse(() => keystore.set(value, promptWords()));
    }

    async function disable() {
        await vault.configure({ biometricEnabled: false });
        await forgetKey();
    }

    return {
        isAvailable: () => keystore.isAvailable(),
        disable,

        async enable() {
            await storeKey();
            try {
                await vault.configure({ biometricEnabled: true });
            } catch (error) {
                await forgetKey();
                throw error;
            }
        },

        /** A cancelled prompt throws and changes nothing. Only invalidation turns the toggle off. */
        async unlock() {
            const value = await autoLock.excuse(() => keystore.get(promptWords()));
            const key = STORED_KEY.test(value) ? fromBase64Url(value) : null;
            if (!key || !opensVault(key, vault.document())) {
                await disable();
                throw new CodedError('biometric_invalidated');
            }
            session.open(key);
            await attempts.forgive();
        },

        /** Takes the old key out before `change`, and puts the one then in force back after it. */
        async aroundKeyChange(change) {
            if (!isEnabled()) return change();
            await keystore.delete();
            try {
                await change();
            } finally {
                // With no entry, the next unlock turns the toggle off if this cannot.
                await storeKey().catch(() => disable().catch(() => {}));
            }
        },

        /** Keychain entries outlive a reinstall, and a kill can interrupt `enable` or `disable`. */
        async dropUnusedKey() {
            const { status } = vault.store.getState();
            if (status === 'empty' || (status === 'ready' && !isEnabled())) await forgetKey();
        },
    };
}
