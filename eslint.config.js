const { readdirSync } = require('node:fs');
const { join } = require('node:path');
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

/** Within a layer, a folder imports only from those before it, so no two import each other. */
const FOLDER_ORDER = {
    core: 'keys engines container text',
    device: 'disk browser photos arrivals files share scanner',
    services: 'vault files people messages sending receiving flow',
    components: 'hooks display controls layout forms people pictures results',
    pages: 'lock welcome settings identities contacts recipients messages photos progress encrypt decrypt home',
};

/** A folder that is not in the order can import no sibling, and no sibling can import it. */
const SIBLING_ZONES = Object.entries(FOLDER_ORDER)
    .flatMap(([top, names]) => {
        const order = names.split(' ');
        const folders = readdirSync(join(__dirname, top)).filter((name) => !name.includes('.'));
        return folders.map((folder) => {
            const allowed = [folder, ...order.slice(0, order.indexOf(folder) + 1)];
            return {
                target: join(top, folder),
                from: folders
                    .filter((other) => !allowed.includes(other))
                    .map((other) => join(top, other)),
                message: 'Sibling folders import one way: see FOLDER_ORDER in eslint.config.js.',
            };
        });
    })
    .filter(({ from }) => from.length > 0);

module.exports = [
    { ignores: ['dist/', 'build/', 'ios/', 'android/', '.expo/'] },
    ...expo,
    {
        rules: {
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'no-console': 'error',
            'import/no-restricted-paths': ['error', { zones: SIBLING_ZONES, basePath: __dirname }],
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
    layer(['services/**'], [...REACT, ...EXPO, ...SCREENS, 'node:*', '**/device/**']),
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
