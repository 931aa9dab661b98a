/** Takes out what the template and the development client add so that iOS can reach Metro. */
const { withInfoPlist } = require('expo/config-plugins');

const NETWORK_KEYS = [
    'NSAppTransportSecurity',
    'NSBonjourServices',
    'NSLocalNetworkUsageDescription',
];

module.exports = (config) =>
    withInfoPlist(config, (mod) => {
        NETWORK_KEYS.forEach((key) => delete mod.modResults[key]);
        return mod;
    });
