// The little of React Native that quick-crypto, Nitro and device/engine.js touch as they load.
const installedByTheHost = () => (globalThis.NitroModulesProxy ? {} : null);

export const TurboModuleRegistry = { get: installedByTheHost, getEnforcing: installedByTheHost };

export const Platform = {
    OS: 'android',
    constants: { reactNativeVersion: { major: 0, minor: 86 } },
};
