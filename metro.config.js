const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships with the app instead of coming from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
    input: './theme/tailwind.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
