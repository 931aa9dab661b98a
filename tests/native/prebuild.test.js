import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import {
    libraryManifests,
    mergedPermissions,
    nameOf,
    prebuild,
    readXml,
    resourcesOf,
} from './project.js';
import { parse, statementsOf } from './syntax.js';
import { replaceOnce } from '../../plugins/native_text.js';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/OfflineFileEncryption';
const EXTENSION = 'ios/expo-sharing-extension';
const ACTIVITY = `${ANDROID}/java/org/offlinefileencryption/app/MainActivity.kt`;
const CONTROLLER = `${EXTENSION}/ShareIntoViewController.swift`;
const XCODE_PROJECT = `${IOS}.xcodeproj/project.pbxproj`;
const APP_GROUP = 'group.org.offlinefileencryption.app';

/** Every permission of a release build, with the last API level on which it is asked for. */
const RELEASE_PERMISSIONS = {
    ACCESS_MEDIA_LOCATION: Infinity,
    CAMERA: Infinity,
    DETECT_SCREEN_CAPTURE: Infinity,
    READ_EXTERNAL_STORAGE: 32,
    READ_MEDIA_IMAGES: Infinity,
    READ_MEDIA_VIDEO: Infinity,
    READ_MEDIA_VISUAL_USER_SELECTED: Infinity,
    USE_BIOMETRIC: Infinity,
    USE_FINGERPRINT: Infinity,
    VIBRATE: Infinity,
    WRITE_EXTERNAL_STORAGE: 32,
};

const USAGE_KEYS = {
    NSCameraUsageDescription: 'camera',
    NSFaceIDUsageDescription: 'faceId',
    NSPhotoLibraryAddUsageDescription: 'photosAdd',
    NSPhotoLibraryUsageDescription: 'photos',
};

function addCatalogWithQuotes(folder) {
    const entries = Object.values(USAGE_KEYS).map((name) => [name, `"${name}" \\ ü`]);
    const catalog = JSON.stringify({ system: Object.fromEntries(entries) });
    fs.writeFileSync(path.join(folder, 'locales', 'eo.json'), catalog);
}

async function load(variant, prepare) {
    const project = prebuild(variant, prepare);
    const { manifest } = await readXml(project.at(`${ANDROID}/AndroidManifest.xml`));
    const [application] = manifest.application;
    return { ...project, manifest, application, info: project.plist(`${IOS}/Info.plist`) };
}

function setVersion(folder, version) {
    const file = path.join(folder, 'package.json');
    fs.writeFileSync(file, JSON.stringify({ ...JSON.parse(fs.readFileSync(file)), version }));
}

const release = await load(undefined, (folder) => setVersion(folder, '3.14.7'));
const development = await load('development', addCatalogWithQuotes);
const libraries = await libraryManifests(release);

/** The data that the main activity accepts for an action, as "scheme type". */
const accepted = ({ application }, action) =>
    application.activity[0]['intent-filter']
        .filter((filter) => nameOf(filter.action[0]) === `android.intent.action.${action}`)
        .flatMap((filter) => filter.data)
        .filter(({ $ }) => $['android:scheme'] || $['android:mimeType'])
        .map(({ $ }) => [$['android:scheme'], $['android:mimeType']].filter(Boolean).join(' '));

describe('the default build', () => {
    test('has exactly the listed permissions once the libraries are merged in', () => {
        assert.deepEqual(mergedPermissions(release.manifest, libraries), RELEASE_PERMISSIONS);
    });

    test('refuses the network and microphone to libraries fetched at build time too', () => {
        const wanted = ['INTERNET', 'ACCESS_NETWORK_STATE', 'RECORD_AUDIO'].map((name) => ({
            $: { 'android:name': `android.permission.${name}` },
        }));
        const merged = mergedPermissions(release.manifest, [
            ...libraries,
            { 'uses-permission': wanted },
        ]);
        assert.deepEqual(merged, RELEASE_PERMISSIONS);
    });

    test('asks iOS for four things, and not for the local network', () => {
        const keys = Object.keys(release.info).filter((key) => key.startsWith('NS'));
        assert.deepEqual(keys.sort(), Object.keys(USAGE_KEYS));
    });

    test("does not answer the development client's links", () => {
        assert.deepEqual(accepted(release, 'VIEW').sort(), [
            'content */*',
            'content application/octet-stream',
            'offline-file-encryption',
        ]);
        assert.doesNotMatch(JSON.stringify(release.info.CFBundleURLTypes), /exp\+/);
    });
});

describe('"open in" on Android, for a file of any type', () => {
    const filters = release.application.activity[0]['intent-filter'].filter(({ data = [] }) =>
        data.some(({ $ }) => $['android:scheme'] === 'content' && $['android:mimeType'] === '*/*'),
    );

    /** The build takes one backslash of each two. `.*` then stops at the first dot, for good. */
    const globOf = (pattern) => new RegExp(`^${pattern.replaceAll('.*\\\\.', '[^.]*[.]')}$`);

    /** Android ignores the paths of a filter with no host, and before API 31 its suffixes. */
    const isOffered = (address, api) =>
        filters.some(({ data }) => {
            const all = (name) => data.flatMap(({ $ }) => $[`android:${name}`] ?? []);
            const matches = [
                ...all('pathPattern').map((pattern) => globOf(pattern).test(address)),
                ...(api < 31 ? [] : all('pathSuffix')).map((suffix) => address.endsWith(suffix)),
            ];
            return !all('host').length || !matches.length || matches.includes(true);
        });

    test("is offered for the app's three extensions, and for nothing else", () => {
        const own = ['/a.dfx', '/Ana.dfcard', '/Ana.dfbak', '/org.telegram.messenger/a.pdf.dfx'];
        const others = ['/a.pdf', '/document/12', '/a.dfx.pdf', '/a.dfxp', '/pdfx'];
        for (const api of [29, 35]) {
            assert.deepEqual(
                [...own, ...others].filter((address) => isOffered(address, api)),
                own,
            );
        }
    });

    test('is offered from Android 12 however many dots the address has', () => {
        assert.ok(isOffered(`/${'a.'.repeat(40)}dfx`, 31));
    });
});

test('a development build adds the network and nothing else of note', () => {
    assert.deepEqual(mergedPermissions(development.manifest, libraries), {
        ...RELEASE_PERMISSIONS,
        INTERNET: Infinity,
        SYSTEM_ALERT_WINDOW: Infinity,
    });
    assert.equal(development.info.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
});

describe('for the stores', () => {
    test('the build numbers follow the version, in the share extension too', () => {
        assert.match(release.text('android/app/build.gradle'), /versionCode 31407\n/);
        assert.equal(release.info.CFBundleVersion, '31407');
        assert.match(release.text(XCODE_PROJECT), /CURRENT_PROJECT_VERSION = "?31407"?;/);
    });

    test('a version that would give a number twice stops the prebuild', () => {
        const prepare = (folder) => setVersion(folder, '1.2.100');
        assert.throws(() => prebuild(undefined, prepare), /No build number for 1\.2\.100/);
    });

    for (const target of [path.basename(IOS), path.basename(EXTENSION)]) {
        test(`${target} ships a privacy manifest of its own`, () => {
            const manifest = `${target}/PrivacyInfo.xcprivacy`;
            assert.deepEqual(
                resourcesOf(release, target).filter((file) => file.endsWith('.xcprivacy')),
                [manifest],
            );
            const declared = release.plist(`ios/${manifest}`);
            assert.deepEqual(declared.NSPrivacyAccessedAPITypes.map(Object.values), [
                ['NSPrivacyAccessedAPICategoryUserDefaults', ['1C8F.1']],
                ['NSPrivacyAccessedAPICategoryFileTimestamp', ['C617.1']],
            ]);
            assert.equal(declared.NSPrivacyTracking, false);
            assert.deepEqual(declared.NSPrivacyCollectedDataTypes, []);
        });
    }
});

describe('native edits', () => {
    test('stop the prebuild when their anchor is missing or repeated', () => {
        assert.equal(replaceOnce('a b', 'b', '$&c'), 'a $&c');
        assert.throws(() => replaceOnce('a', 'b', 'c'), /Expected this once/);
        assert.throws(() => replaceOnce('b b', 'b', 'c'), /Expected this once/);
    });

    test('are made once, however often prebuild runs', () => {
        const edited = () => [
            ...[ACTIVITY, CONTROLLER].map(release.text),
            resourcesOf(release, path.basename(EXTENSION)),
        ];
        const first = edited();
        release.again();
        assert.deepEqual(edited(), first);
    });

    test('are checked by parsers that notice a lost bracket', async () => {
        for (const [language, file] of Object.entries({ kotlin: ACTIVITY, swift: CONTROLLER })) {
            const broken = release
                .text(file)
                .replace('octet-stream")', 'octet-stream"')
                .replace('nil))', 'nil)');
            assert.equal((await parse(language, broken)).hasError, true);
        }
    });
});

for (const [variant, project] of Object.entries({ release, development })) {
    describe(`the ${variant} projects`, () => {
        const { application, info } = project;

        test('keep the vault out of backups and transfers', async () => {
            assert.equal(application.$['android:allowBackup'], 'false');
            const resource = application.$['android:dataExtractionRules'].slice(1);
            const xml = await readXml(project.at(`${ANDROID}/res/${resource}.xml`));
            for (const way of ['cloud-backup', 'device-transfer']) {
                const [rules] = xml['data-extraction-rules'][way];
                assert.deepEqual(Object.keys(rules), ['exclude']);
                assert.deepEqual(
                    rules.exclude.map(({ $ }) => $.domain + $.path),
                    ['root.', 'file.', 'database.', 'sharedpref.', 'external.'],
                );
            }
            assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
            assert.equal(info.UIFileSharingEnabled, false);
            assert.deepEqual(project.plist(`${IOS}/OfflineFileEncryption.entitlements`), {
                'com.apple.security.application-groups': [APP_GROUP],
            });
        });

        test('receive shares and "open in" on Android, with or without a camera', () => {
            assert.deepEqual(accepted(project, 'SEND'), ['*/*']);
            assert.deepEqual(accepted(project, 'SEND_MULTIPLE'), ['*/*']);
            assert.ok(accepted(project, 'VIEW').includes('content application/octet-stream'));
            const required = project.manifest['uses-feature'].map(({ $ }) => $['android:required']);
            assert.deepEqual(required, ['false', 'false']);
        });

        test('drop a replayed intent, and rewrite a share, before the libraries see them', async () => {
            const activity = await parse('kotlin', project.text(ACTIVITY));
            assert.equal(activity.hasError, false);
            assert.deepEqual(statementsOf(activity, 'onCreate').slice(-4), [
                'val fromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0',
                'if (savedInstanceState != null || fromRecents) setIntent(Intent(Intent.ACTION_MAIN))',
                'runCatching { rewriteShare(intent) }',
                'super.onCreate(null)',
            ]);
            assert.deepEqual(statementsOf(activity, 'onNewIntent'), [
                'runCatching { rewriteShare(intent) }',
                'super.onNewIntent(intent)',
            ]);
        });

        test('pass on a text file, files in ClipData, and text of any style or type', async () => {
            const activity = await parse('kotlin', project.text(ACTIVITY));
            const rewriting = statementsOf(activity, 'rewriteShare').join(' ');
            for (const step of [
                'sent.setType("application/octet-stream")',
                'SEND_MULTIPLE).putParcelableArrayListExtra(Intent.EXTRA_STREAM, ArrayList(clipped))',
                'SEND).setType("text/plain").putExtra(Intent.EXTRA_TEXT, text.toString())',
            ]) {
                assert.ok(rewriting.includes(step), step);
            }
        });

        test('give back the folders that were saved into, on a fresh start', async () => {
            const activity = await parse('kotlin', project.text(ACTIVITY));
            const onCreate = statementsOf(activity, 'onCreate');
            assert.ok(onCreate.includes('if (savedInstanceState == null) releaseFolderGrants()'));
            assert.match(
                statementsOf(activity, 'releaseFolderGrants').at(-1),
                /in contentResolver\.persistedUriPermissions.*releasePersistableUriPermission/,
            );
        });

        test('start in a scene on iOS, and still pass links on', async () => {
            const { UIWindowSceneSessionRoleApplication: scenes } =
                info.UIApplicationSceneManifest.UISceneConfigurations;
            assert.deepEqual(
                scenes.map((scene) => scene.UISceneDelegateClassName),
                ['EXExpoAppSceneDelegate'],
            );
            const source = project.text(`${IOS}/AppDelegate.swift`);
            assert.equal((await parse('swift', source)).hasError, false);
            assert.match(source, /AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
            assert.doesNotMatch(source, /startReactNative/);
            assert.match(source, /super\.application\(app, open: url, options: options\)/);
        });

        test("have a share extension that bears the app's name and drops nothing", async () => {
            const { CFBundleDisplayName } = project.plist(`${EXTENSION}/Info.plist`);
            assert.equal(CFBundleDisplayName, 'Offline File Encryption');
            const controller = await parse('swift', project.text(CONTROLLER));
            assert.equal(controller.hasError, false);
            assert.equal(
                statementsOf(controller, 'parseProvider').at(-1),
                'return await handleFile(provider, type: .file, utType: .data)',
            );
            assert.match(
                statementsOf(controller, 'processInputItems').at(-2),
                /else {.* results\.append\(SharePayload\(type: \.file, value: ""/,
            );
        });

        test('have a share extension for files, images, movies and text', () => {
            const extension = project.plist(`${EXTENSION}/Info.plist`);
            assert.deepEqual(
                extension.NSExtension.NSExtensionAttributes.NSExtensionActivationRule,
                {
                    NSExtensionActivationSupportsText: true,
                    NSExtensionActivationSupportsFileWithMaxCount: 1000,
                    NSExtensionActivationSupportsImageWithMaxCount: 1000,
                    NSExtensionActivationSupportsMovieWithMaxCount: 1000,
                },
            );
            assert.equal(extension.AppGroupId, APP_GROUP);
            assert.equal(info.ExpoShareIntoAppGroupId, APP_GROUP);
            const schemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
            assert.ok(schemes.includes(extension.MainTargetUrlScheme));
        });

        test('open copies of our own and any other documents on iOS', () => {
            const own = info.UTExportedTypeDeclarations;
            assert.deepEqual(
                own.flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']),
                ['dfx', 'dfcard', 'dfbak'],
            );
            assert.deepEqual(
                info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes),
                [...own.map((type) => type.UTTypeIdentifier), 'public.data'],
            );
            assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
        });

        test("word iOS's prompts from every catalog", () => {
            const tags = fs.readdirSync(project.at('locales')).filter((f) => f.endsWith('.json'));
            assert.equal(info.CFBundleLocalizations.length, tags.length);
            for (const tag of info.CFBundleLocalizations) {
                const { system } = JSON.parse(project.text(`locales/${tag}.json`));
                const strings = project.text(`${IOS}/Supporting/${tag}.lproj/InfoPlist.strings`);
                for (const [key, name] of Object.entries(USAGE_KEYS)) {
                    assert.ok(strings.includes(`${key} = ${JSON.stringify(system[name])};`), tag);
                    if (tag === 'en') assert.equal(info[key], system[name]);
                }
            }
        });

        test('carry our icon and splash', () => {
            const pictures = [
                `${ANDROID}/res/mipmap-xxhdpi/ic_launcher_foreground.webp`,
                `${ANDROID}/res/drawable-xxhdpi/splashscreen_logo.png`,
                `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
                `${IOS}/Images.xcassets/SplashScreenLogo.imageset/image.png`,
            ];
            pictures.forEach((file) => assert.ok(fs.statSync(project.at(file)).size > 0, file));
            const colours = project.text(`${ANDROID}/res/values/colors.xml`);
            assert.match(colours, /"splashscreen_background">#0a0a0a</);
            assert.match(colours, /"iconBackground">#0a0a0a</);
        });
    });
}
