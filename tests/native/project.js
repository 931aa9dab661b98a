/** Writes the native projects in a temporary folder and reads them back. No SDK is involved. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MODULES = path.join(ROOT, 'node_modules');

const INPUTS = ['app.config.js', 'package.json', 'assets', 'locales', 'plugins'];

const fromExpo = createRequire(path.join(MODULES, 'expo', 'package.json'));
const { IOSConfig, XML } = fromExpo('@expo/config-plugins');
const plist = createRequire(fromExpo.resolve('@expo/config-plugins'))('@expo/plist').default;

export const readXml = (file) => XML.readXMLAsync({ path: file });

export const nameOf = (element) => element.$['android:name'];

/** `prepare(folder)` may change the inputs first. The folder goes when the tests end. */
export function prebuild(variant, prepare) {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
    after(() => fs.rmSync(folder, { recursive: true }));
    const at = (file) => path.join(folder, file);
    INPUTS.forEach((input) => fs.cpSync(path.join(ROOT, input), at(input), { recursive: true }));
    fs.symlinkSync(MODULES, at('node_modules'), 'junction');
    prepare?.(folder);

    const env = {
        ...process.env,
        APP_ID: undefined,
        APP_VARIANT: variant,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
    };
    const expo = (tool, ...options) =>
        execFileSync(process.execPath, [path.join(MODULES, 'expo', 'bin', tool), ...options], {
            cwd: folder,
            env,
            encoding: 'utf8',
            stdio: 'pipe',
        });
    expo('cli', 'prebuild', '--no-install');

    const text = (file) => fs.readFileSync(at(file), 'utf8');
    return {
        at,
        again: () => expo('cli', 'prebuild', '--no-install', '--no-clean'),
        text,
        plist: (file) => JSON.parse(JSON.stringify(plist.parse(text(file)))),
        autolinking: (command) => JSON.parse(expo('autolinking', command, '-p', 'android', '-j')),
    };
}

/** The paths below ios/ of the files that Xcode copies into a target. */
export function resourcesOf(project, targetName) {
    const xcode = IOSConfig.XcodeUtils.getPbxproj(project.at('.'));
    const { objects } = xcode.hash.project;
    const [, target] = IOSConfig.Target.findNativeTargetByName(xcode, targetName);
    function pathOf({ value }) {
        const { fileRef } = objects.PBXBuildFile[value];
        const group = Object.values(objects.PBXGroup).find(({ children }) =>
            children?.some((child) => child.value === fileRef),
        );
        const file = objects.PBXFileReference[fileRef];
        return path.join(group.path ?? '', file?.path ?? '').replaceAll('"', '');
    }
    return target.buildPhases
        .flatMap(({ value }) => objects.PBXResourcesBuildPhase[value]?.files ?? [])
        .map(pathOf);
}

/** The main manifests of React Native and of every library that the Android build links. */
export function libraryManifests(project) {
    const folders = [
        path.join(MODULES, 'react-native', 'ReactAndroid'),
        ...project
            .autolinking('resolve')
            .modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
        ...Object.values(project.autolinking('react-native-config').dependencies).map(
            ({ platforms }) => platforms.android?.sourceDir,
        ),
    ];
    const files = folders
        .filter(Boolean)
        .map((at) => path.join(at, 'src/main/AndroidManifest.xml'));
    return Promise.all(
        files.filter(fs.existsSync).map(async (file) => (await readXml(file)).manifest ?? {}),
    );
}

/**
 * Permissions as Gradle's merger would leave them, each with the last API level it covers:
 * `remove` and `replace` in the app's manifest win, and otherwise attributes add up.
 */
export function mergedPermissions(app, libraries) {
    const merged = new Map();
    for (const manifest of [app, ...libraries]) {
        const declared = ['uses-permission', 'uses-permission-sdk-23'];
        for (const { $ } of declared.flatMap((tag) => manifest[tag] ?? [])) {
            const stronger = merged.get($['android:name']);
            if (!stronger?.['tools:node']) merged.set($['android:name'], { ...$, ...stronger });
        }
    }
    return Object.fromEntries(
        [...merged]
            .filter(([, $]) => $['tools:node'] !== 'remove')
            .map(([name, $]) => [
                name.replace('android.permission.', ''),
                Number($['android:maxSdkVersion'] ?? Infinity),
            ]),
    );
}
