import { CodedError } from '../core/index.js';

/** A browser has no keystore behind biometrics, so the toggle stays hidden. */
export default {
    isAvailable: async () => false,
    get: async () => null,
    set: () => Promise.reject(new CodedError('biometric_failed')),
    delete: async () => {},
};
