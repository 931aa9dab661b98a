import { hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import {
    canUseBiometricAuthentication,
    deleteItemAsync,
    getItemAsync,
    setItemAsync,
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import { failingAs, quietly } from './failure';

const KEY = 'vault_key';

const guarded = ({ prompt }) => ({
    requireAuthentication: true,
    authenticationPrompt: prompt,
    keychainAccessible: WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
});

const isUsable = async () =>
    (await hasHardwareAsync()) && (await isEnrolledAsync()) && canUseBiometricAuthentication();

let reading = null;

export default {
    isAvailable: async () => Boolean(await quietly(isUsable)),

    /**
     * Reading shows the biometric prompt. A call made while the prompt is up gets the same answer.
     */
    get(words) {
        reading ??= failingAs('biometric_failed', () => getItemAsync(KEY, guarded(words))).finally(
            () => (reading = null),
        );
        return reading;
    },

    /** Deleting first leaves no stale key after a failure, and spares iOS a prompt to update. */
    set: (value, words) =>
        failingAs('biometric_failed', async () => {
            await deleteItemAsync(KEY);
            await setItemAsync(KEY, value, guarded(words));
        }),

    delete: () => failingAs('biometric_failed', () => deleteItemAsync(KEY)),
};
