/** The keystore, storage, clipboard, screen and the other small modules. */
import { createHash, randomFillSync, randomUUID } from 'node:crypto';

import { freeBytes } from './disk';
import {
    answerTo,
    asyncCall,
    isIos,
    listen,
    maySeeLocation,
    nativeError,
    permissionDialog,
    state,
    systemScreen,
} from './state';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const STORAGE_FULL = isIos
    ? 'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640'
    : 'database or disk is full (code 13 SQLITE_FULL)';
const ANDROID_CLIP_CHARACTERS = 500_000;

async function biometricPrompt(text) {
    if (!state.biometrics) throw nativeError('No biometrics are currently enrolled');
    state.prompts.push({ kind: 'biometric', text });
    await systemScreen('biometric', isIos ? 'inactive' : null);
    const answer = answerTo('biometric', 'accept');
    if (answer !== 'accept') throw nativeError(`Could not authenticate the user: ${answer}`);
}

export const secureStore = {
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 3,
    canUseBiometricAuthentication: () => state.biometrics,

    /** An invalidated entry reads as absent, with no prompt. */
    async getItemAsync(key, { authenticationPrompt } = {}) {
        await asyncCall('keystoreGet');
        const secret = state.secrets.get(key);
        if (secret?.requireAuthentication) await biometricPrompt(authenticationPrompt);
        return secret?.value ?? null;
    },

    /** Android prompts for every write, iOS only to replace an entry. */
    async setItemAsync(key, value, { requireAuthentication, authenticationPrompt } = {}) {
        await asyncCall('keystoreSet');
        if (requireAuthentication && (!isIos || state.secrets.has(key))) {
            await biometricPrompt(authenticationPrompt);
        }
        state.secrets.set(key, { value, requireAuthentication });
    },

    async deleteItemAsync(key) {
        await asyncCall('keystoreDelete');
        state.secrets.delete(key);
    },
};

export const localAuthentication = {
    hasHardwareAsync: async () => true,
    isEnrolledAsync: async () => state.biometrics,
};

/** What iOS believes of a key until the process ends, whatever is on the disk. */
const remember = (key, value) => isIos && state.storageMemory.set(key, value);

export const asyncStorage = {
    /** After a read that failed, iOS takes the key for absent. */
    async getItem(key) {
        await asyncCall('storageRead').catch((error) => {
            remember(key, null);
            throw error;
        });
        if (state.storageMemory.has(key)) return state.storageMemory.get(key);
        const value = state.storage.get(key) ?? null;
        if (!isIos && Buffer.byteLength(value ?? '') > ANDROID_ROW_BYTES) {
            throw new Error('Row too big to fit into CursorWindow');
        }
        return value;
    },

    /** After a write that failed, iOS reads back the value that it could not write. */
    async setItem(key, value) {
        try {
            await asyncCall('storageWrite');
            if (Buffer.byteLength(value) > freeBytes()) throw new Error(STORAGE_FULL);
        } catch (error) {
            if (state.storage.has(key)) remember(key, value);
            throw error;
        }
        state.storageMemory.delete(key);
        state.storage.set(key, value);
    },

    async removeItem(key) {
        await asyncCall('storageWrite');
        state.storageMemory.delete(key);
        state.storage.delete(key);
    },
};

export const clipboard = {
    async getStringAsync() {
        await asyncCall('paste');
        return state.clipboard;
    },

    async setStringAsync(text) {
        await asyncCall('clip');
        if (!isIos && text.length > ANDROID_CLIP_CHARACTERS) throw nativeError('Too large');
        state.clipboard = text;
        return true;
    },
};

export const appState = {
    get currentState() {
        return state.appState;
    },
    addEventListener: (type, listener) =>
        type === 'change' ? listen('appState', listener) : { remove() {} },
};

export const screenCapture = {
    /** A key that is already active never reaches the system again. */
    async preventScreenCaptureAsync(key = 'default') {
        await asyncCall('protect');
        if (!state.screen.captureKeys.has(key)) state.screen.captureBlocked = true;
        state.screen.captureKeys.add(key);
    },

    async enableAppSwitcherProtectionAsync() {
        await asyncCall('protect');
        if (!isIos) throw nativeError('enableAppSwitcherProtectionAsync is not available');
        state.screen.blurred = true;
    },
};

async function setAwake(awake) {
    await asyncCall('keepAwake');
    state.screen.awake = awake;
}

export const keepAwake = {
    activateKeepAwakeAsync: () => setAwake(true),
    deactivateKeepAwake: () => setAwake(false),
};

const MEDIA_LOCATION = 'android.permission.ACCESS_MEDIA_LOCATION';

/** Knows one permission. Android refuses one that is newer than itself. */
export const permissionsAndroid = {
    PERMISSIONS: { ACCESS_MEDIA_LOCATION: MEDIA_LOCATION },
    check: async (name) => name === MEDIA_LOCATION && state.androidApi >= 29 && maySeeLocation(),

    async request(name) {
        if (isIos || name !== MEDIA_LOCATION) throw nativeError('Unknown permission');
        if (!maySeeLocation())
            state.permissions.mediaLocation = await permissionDialog('mediaLocation');
        return maySeeLocation() ? 'granted' : 'denied';
    },
};

export const vibration = { vibrate: () => (state.vibrations += 1), cancel() {} };

export const localization = {
    getLocales: () => state.languages.map((languageTag) => ({ languageTag })),
};

export const crypto = {
    getRandomValues: (array) => randomFillSync(array),
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: async (name, bytes) => Uint8Array.from(createHash(name).update(bytes).digest()).buffer,
};
