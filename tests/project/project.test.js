import assert from 'node:assert/strict';
import { test } from 'node:test';
import colors from '../../theme/colors.js';
import personColors from '../../theme/person_colors.js';
import { APP_FOLDERS, codeIn, read } from './sources.js';

/** Packages that our code never names, and the package that needs each. */
const NEEDED_BY = {
    '@babel/core': 'babel-jest',
    '@react-native/jest-preset': 'jest-expo',
    'eslint-import-resolver-node': 'eslint-plugin-import',
    'expo-font': '@expo/vector-icons',
    'react-dom': 'react-native-web',
    'react-native-nitro-modules': 'react-native-quick-crypto',
    'react-native-quick-base64': 'react-native-quick-crypto',
    'react-native-screens': '@react-navigation/stack',
    'react-native-web': 'expo',
    'react-test-renderer': '@testing-library/react-native',
    tailwindcss: 'nativewind',
};

/** On Android expo-camera looks this module up at run time, to scan a picture, but does not declare it. */
const LINKED_ONLY = ['expo-image-loader'];

const manifest = (folder) => JSON.parse(read(`${folder}/package.json`));

test('no dependency is unused', () => {
    const { dependencies, devDependencies } = manifest('.');
    const code = codeIn(
        ...APP_FOLDERS,
        'bench',
        'plugins',
        'scripts',
        'tests/browser',
        'tests/core',
        'tests/hermes',
        'tests/native',
        'tests/phone',
    );
    const unused = Object.keys({ ...dependencies, ...devDependencies }).filter((name) => {
        if (!NEEDED_BY[name]) return !new RegExp(`['\`](node_modules/)?${name}['/]`).test(code);
        const user = manifest(`node_modules/${NEEDED_BY[name]}`);
        return !(name in { ...user.dependencies, ...user.peerDependencies });
    });
    assert.deepEqual(unused, LINKED_ONLY);
});

function luminance(hex) {
    const [r, g, b] = [...Buffer.from(hex.slice(1), 'hex')]
        .map((byte) => byte / 255)
        .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

for (const [scheme, table] of Object.entries(colors)) {
    test(`${scheme} text keeps a contrast of 4.5`, () => {
        const pairs = [
            ...['ink', 'hint', 'accent', 'error', 'success'].flatMap((text) =>
                ['page', 'card', 'field', 'quiet'].map((ground) => [text, ground]),
            ),
            ...personColors.map((ground) => ['onFill', ground]),
            ['onQuiet', 'quiet'],
            ['onFill', 'action'],
            ['onFill', 'danger'],
            ['onGlow', 'glow'],
        ];
        const faint = pairs.filter((pair) => {
            const [a, b] = pair.map((token) => luminance(table[token] ?? token));
            return Math.max(a / b, b / a) < 4.5;
        });
        assert.deepEqual(faint, []);
    });
}

test('in the light theme a card, a field and a quiet button each have a ground of their own', () => {
    const { page, card, field, quiet } = colors.light;
    assert.equal(new Set([page, card, field, quiet]).size, 4);
    const [red, , blue] = Buffer.from(quiet.slice(1), 'hex');
    assert.ok(blue - red > 16, 'a grey button looks disabled');
});
