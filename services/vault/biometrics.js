import { CodedError, toBase64Url } from '../../core/index.js';
import { bytesIn } from './stored.js';

/** Face or fingerprint unlock: a copy of the vault key in the system's keystore. */
export function createBiometrics({
    keystore,
    translate,
    vault,
    session,
    attempts,
    autoLock,
    outcomes,
}) {
    const isEnabled = () => vault.document().config.biometricEnabled;
    const promptWords = () => ({
        prompt: translate(vault.document().config.language, 'lock.biometricPrompt'),
    });

    // If the key cannot be deleted now, it is refused while the toggle is off, and deleted at launch.
    const forgetKey = () => keystore.delete().catch(() => {});

    async function storeKey() {
        const value = toBase64Url(session.key());
        await autoLock.excuse(() => keystore.set(value, promptWords()));
    }

    async function enable() {
        await storeKey();
        try {
            await vault.setBiometrics(true);
        } catch (error) {
            await forgetKey();
            throw error;
        }
    }

    async function disable() {
        await vault.setBiometrics(false);
        await forgetKey();
    }

    async function openWith(key, wasLocked) {
        if (!key) throw new CodedError('wrong_app_password');
        await vault.open(key, ({ biometricEnabled }) => {
            if (!biometricEnabled) throw new CodedError('wrong_app_password');
            if (wasLocked()) throw new CodedError('cancelled');
        });
    }

    return {
        isAvailable: () => keystore.isAvailable(),
        enable: () => outcomes.watch('biometrics', enable),
        disable,
        afterErase: forgetKey,

        /** As `enable`, for Welcome, which is gone by the time the keystore answers. */
        optIn: () => enable().catch((error) => outcomes.report('biometrics', error)),

        /** A cancelled prompt throws and changes nothing. Only invalidation turns the toggle off. */
        async unlock() {
            const wasLocked = session.watchForLock();
            const key = bytesIn(await autoLock.excuse(() => keystore.get(promptWords())));
            try {
                await openWith(key, wasLocked);
            } catch (error) {
                if (error.code !== 'wrong_app_password') throw error;
                await disable();
                throw new CodedError('biometric_invalidated');
            } finally {
                key?.fill(0);
            }
            await attempts.forgive();
        },

        /** Deletes the keystore's key before `change`, and stores the vault's current key after it. */
        async aroundKeyChange(change) {
            const wasEnabled = isEnabled();
            if (wasEnabled) await keystore.delete();
            try {
                await change();
            } finally {
                // If turning the toggle off fails too, the next unlock finds no key and turns it off.
                if (wasEnabled) await storeKey().catch(() => disable().catch(() => {}));
            }
            return { biometricsOff: wasEnabled && !isEnabled() };
        },

        /** Keychain entries outlive a reinstall, and a kill can interrupt `enable` or `disable`. */
        async dropUnusedKey() {
            const { status } = vault.store.getState();
            if (status === 'empty' || (status === 'ready' && !isEnabled())) await forgetKey();
        },
    };
}
