/**
 * The adapters run only on fakes here, so these tests tie both to the installed packages: what an
 * adapter imports must be exported, and what a fake class offers must exist in Kotlin and Swift.
 */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import babel from '@babel/core';
import { build } from 'esbuild';

import { MODULES, ROOT } from './project.js';

const read = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');

const parse = (code) => babel.parseSync(code, { configFile: false, babelrc: false });

const NATIVE_MODULES = {
    'expo-file-system': [
        'android/src/main/java/expo/modules/filesystem/FileSystemModule.kt',
        'ios/FileSystemModule.swift',
    ],
    'expo-media-library': [
        'android/src/main/java/expo/modules/medialibrary/next/MediaLibraryNextModule.kt',
        'ios/next/MediaLibraryNextModule.swift',
    ],
};

/** Each faked class: its file, its package, and the native classes that it stands for. */
const FAKED_CLASSES = [
    ['Entry', 'file_system', 'expo-file-system', ['FileSystemFile', 'FileSystemDirectory']],
    ['FileSystemFile', 'file_system', 'expo-file-system'],
    ['FileSystemDirectory', 'file_system', 'expo-file-system'],
    ['Handle', 'file_system', 'expo-file-system', ['FileSystemFileHandle']],
    ['Asset', 'library', 'expo-media-library'],
    ['Album', 'library', 'expo-media-library'],
    ['Query', 'library', 'expo-media-library'],
];
const IOS_ONLY = ['getIsInCloud', 'getLivePhotoVideoUri', 'getMediaSubtypes'];

/** What a native class defines on Android and on iOS. */
function nativeMembers(packageName, className) {
    return (NATIVE_MODULES[packageName] ?? []).map((file) => {
        const blocks = read(MODULES, packageName, file).split(/\bClass\(/);
        const block = blocks.find((text) => new RegExp(`^${className}[.:]`).test(text)) ?? '';
        return [...block.matchAll(/(?:Function|Property)\("(\w+)"/g)].map((match) => match[1]);
    });
}

/** The old functions that Expo still exports only throw, so they count as absent. */
const withoutStubs = {
    name: 'without-stubs',
    setup: (bundler) => bundler.onLoad({ filter: /legacyWarnings/ }, () => ({ contents: '' })),
};

const onlyThisPackage = {
    name: 'only-this-package',
    setup: (bundler) =>
        bundler.onResolve({ filter: /^[^.]/ }, ({ kind }) =>
            kind === 'entry-point' ? undefined : { external: true },
        ),
};

/** React Native is written in Flow, and exports through getters that each require one file. */
function reactNative() {
    const folder = path.join(MODULES, 'react-native');
    const getters = read(folder, 'index.js').matchAll(/get (\w+)\(\) {\s*return require\('(.+)'/g);
    const files = new Map([...getters].map(([, name, file]) => [name, path.join(folder, file)]));
    const sourceOf = (name) =>
        read([`${files.get(name)}.ios.js`, `${files.get(name)}.js`].find(fs.existsSync));
    return { exports: [...files.keys()], sourceOf };
}

async function installed(specifier) {
    if (specifier === 'react-native') return reactNative();
    const { metafile, outputFiles } = await build({
        entryPoints: [specifier],
        absWorkingDir: ROOT,
        bundle: true,
        write: false,
        metafile: true,
        format: 'esm',
        logLevel: 'silent',
        loader: { '.js': 'jsx', '.png': 'empty' },
        mainFields: ['react-native', 'module', 'main'],
        resolveExtensions: ['.native.ts', '.native.js', '.ts', '.tsx', '.js'],
        plugins: [withoutStubs, onlyThisPackage],
    });
    const [{ exports }] = Object.values(metafile.outputs);
    return { exports, sourceOf: () => outputFiles[0].text };
}

/** Every `{ from, name, members }` that `code` takes from a package. */
function usesIn(code) {
    const uses = [];
    const membersOf = (places) =>
        places
            .filter(({ key, parent }) => key === 'object' && !parent.computed)
            .map(({ parent }) => parent.property.name);
    babel.traverse(parse(code), {
        'ImportSpecifier|ImportDefaultSpecifier'({ node, parent, scope }) {
            const members = membersOf(scope.getBinding(node.local.name).referencePaths);
            uses.push({
                from: parent.source.value,
                name: node.imported?.name ?? 'default',
                members,
            });
        },
        CallExpression({ node, parent }) {
            if (node.callee.name !== 'require') return;
            uses.push({ from: node.arguments[0].value, name: parent.property.name, members: [] });
        },
    });
    return uses.filter(({ from }) => !from.startsWith('.'));
}

async function missingFrom(code) {
    const missing = [];
    for (const { from, name, members } of usesIn(code)) {
        const { exports, sourceOf } = await installed(from);
        if (!exports.includes(name)) {
            missing.push(name);
            continue;
        }
        const native = nativeMembers(from, name).flat();
        const has = (member) =>
            native.includes(member) || new RegExp(`\\b${member}\\b`).test(sourceOf(name));
        missing.push(...members.filter((member) => !has(member)).map((one) => `${name}.${one}`));
    }
    return missing;
}

const adapters = fs
    .readdirSync(path.join(ROOT, 'device'), { recursive: true })
    .filter((file) => /^(?!browser)[\w/]+\.js$/.test(file));

for (const file of adapters) {
    test(`device/${file} uses only what its packages export`, async () => {
        assert.deepEqual(await missingFrom(read(ROOT, 'device', file)), []);
    });
}

test('a missing export, a throwing stub and a missing member are all caught', async () => {
    const code = `
        import { Album, getAssetsAsync, invented } from 'expo-media-library';
        import { Share } from 'react-native';
        Album.getAll(); Album.getEvery(); Share.shareAll();`;
    const missing = ['Album.getEvery', 'getAssetsAsync', 'invented', 'Share.shareAll'];
    assert.deepEqual(await missingFrom(code), missing);
});

for (const [faked, file, packageName, classNames = [faked]] of FAKED_CLASSES) {
    test(`the fake ${faked} has only methods that both systems have`, () => {
        const { program } = parse(read(ROOT, 'tests/phone/fakes', `${file}.js`));
        const methods = program.body
            .find((node) => node.type === 'ClassDeclaration' && node.id.name === faked)
            .body.body.filter(({ kind }) => kind === 'method' || kind === 'get')
            .map(({ key }) => key.name);
        for (const className of classNames) {
            const [android, ios] = nativeMembers(packageName, className);
            const exists = (name) =>
                ios.includes(name) && (android.includes(name) || IOS_ONLY.includes(name));
            assert.deepEqual(methods.filter(exists), methods);
        }
    });
}
