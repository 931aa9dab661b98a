import { nodeStyleEngine } from '../core/index.js';

export default {
    /** Importing the library starts its native half, which may throw; the caller then uses noble. */
    load: () => nodeStyleEngine(require('react-native-quick-crypto').default),
};
