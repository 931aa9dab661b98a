const { version } = require('./package.json');

module.exports = {
    name: 'Offline File Encryption',
    slug: 'offline-file-encryption',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: { supportsTablet: true },
    web: { output: 'single' },
};
