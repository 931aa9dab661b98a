const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const REACT = ['react', 'react-*', '@react-*/*', 'nativewind'];
const EXPO = ['expo', 'expo-*', '@expo/*'];
const SCREENS = ['**/pages/**', '**/components/**', '**/theme/**', '**/locales/**', '**/App'];
const DEVICE_ONLY = [
    'expo-*',
    '!expo-status-bar',
    '!expo-camera',
    '@react-native-async-storage/*',
    'react-native-share',
    'react-native-quick-crypto',
];

const WEAK_RANDOM = {
    selector: 'Identifier[name=/^getRandomBytes/]',
    message: 'It is not random in development builds. Use getRandomValues.',
};

/** Imports go down only: pages, components, services and device, core. */
const layer = (files, group) => ({
    files,
    rules: {
        'no-restricted-imports': [
            'error',
            { patterns: [{ group, message: 'See the layers in docs/architecture.md.' }] },
        ],
    },
});

/** Within services/, a folder imports only from those before it. */
const SERVICE_FOLDERS = ['vault', 'files', 'people', 'messages', 'sending', 'receiving', 'flow'];
const BELOW_SERVICES = [...REACT, ...EXPO, ...SCREENS, 'node:*', '**/device/**'];

const serviceFolder = (folder, place) =>
    layer(
        [`services/${folder}/**`],
        [...BELOW_SERVICES, ...SERVICE_FOLDERS.slice(place + 1).map((later) => `**/${later}/**`)],
    );

module.exports = [
    { ignores: ['dist/', 'build/', 'ios/', 'android/', '.expo/'] },
    ...expo,
    {
        rules: {
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'no-console': 'error',
            'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
            'no-restricted-syntax': [
                'error',
                WEAK_RANDOM,
                {
                    selector: 'ImportSpecifier[imported.name=/^(Touchable.+|Pressable|Button)$/]',
                    message: 'Use components/controls/touchable, which ignores a double tap.',
                },
            ],
        },
    },
    layer(['core/**'], [...REACT, ...EXPO, ...SCREENS, 'node:*', '**/services/**', '**/device/**']),
    layer(['services/**'], BELOW_SERVICES),
    ...SERVICE_FOLDERS.map(serviceFolder),
    layer(['device/**'], [...SCREENS, '**/services/**']),
    layer(['components/**', 'theme/**'], [...DEVICE_ONLY, '**/pages/**', '**/device/**']),
    layer(['pages/**'], [...DEVICE_ONLY, '**/device/**']),
    {
        files: ['pages/**', 'components/**', 'App.js'],
        rules: {
            // Screens draw the camera's view; its permissions and decoder are the device's.
            'no-restricted-properties': [
                'error',
                { object: 'Math', property: 'random' },
                { object: 'Camera', message: 'Ask through device/scanner.' },
            ],
        },
    },
    {
        files: ['components/controls/touchable.js'],
        rules: { 'no-restricted-syntax': ['error', WEAK_RANDOM] },
    },
    layer(['App.js'], DEVICE_ONLY),
    {
        files: ['*.config.js', 'plugins/**', 'scripts/**', 'bench/**', 'tests/**'],
        languageOptions: { globals: globals.node },
        rules: { 'no-console': 'off', 'import/no-named-as-default-member': 'off' },
    },
    { files: ['tests/phone/**'], languageOptions: { globals: globals.jest } },
];
