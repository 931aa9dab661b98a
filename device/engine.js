import { TurboModuleRegistry } from 'react-native';

import { nodeStyleEngine, trustedEngine } from '../core/index.js';
import { directCalls } from './engine_direct';

// quick-crypto throws as it loads if either of these is missing.
const NATIVE_MODULES = ['NitroModules', 'QuickBase64'];

function requireLibraries() {
    try {
        if (!NATIVE_MODULES.every((name) => TurboModuleRegistry.get(name))) return null;
        return {
            quickCrypto: require('react-native-quick-crypto').default,
            nitro: require('react-native-nitro-modules').NitroModules,
        };
    } catch {
        return null;
    }
}

// This must run while a module loads. At any other time Metro reports a `require` that throws as
// fatal, before any `catch`, and a native half that is there can still fail to start.
const libraries = requireLibraries();

export default {
    /** Rejects without quick-crypto; the caller then uses noble. */
    async load() {
        if (!libraries) throw new Error('quick-crypto is not available');
        const { quickCrypto, nitro } = libraries;
        const direct = () => nodeStyleEngine({ ...quickCrypto, ...directCalls(nitro) });
        return (await trustedEngine(direct)) ?? nodeStyleEngine(quickCrypto);
    },
};
