/** The release configuration. APP_VARIANT=development adds the network, which Metro needs. */
const { version } = require('./package.json');
const { usageStrings } = require('./plugins/usage_strings');

const BACKGROUND = '#0a0a0a';
const SLUG = 'offline-file-encryption';
const DEFAULT_APP_ID = 'org.offlinefileencryption.app';

/** iOS offers the share extension for up to this many items of each kind. */
const MAX_SHARED_ITEMS = 1000;

const development = process.env.APP_VARIANT === 'development';
const appId = process.env.APP_ID ?? DEFAULT_APP_ID;
const usage = usageStrings();

const NEVER_NEEDED = ['RECORD_AUDIO', 'READ_MEDIA_AUDIO'];
const DEVELOPMENT_ONLY = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

const OWN_EXTENSIONS = ['dfx', 'dfcard', 'dfbak'];

/** No MIME type is declared, so that mail programs label these as plain binary data. */
const OWN_TYPES = OWN_EXTENSIONS.map((extension) => ({
    UTTypeIdentifier: `${DEFAULT_APP_ID}.${extension}`,
    UTTypeDescription: extension.toUpperCase(),
    UTTypeConformsTo: ['public.data', 'public.content'],
    UTTypeTagSpecification: { 'public.filename-extension': [extension] },
}));

/** A provider's path often has its package's dots, as well as those of the file's name. */
const MAX_DOTS_IN_PATH = 10;

/**
 * The paths that end in `.extension`, for Android. `pathSuffix` needs Android 12, and `pathPattern`
 * never backtracks, so there is one for each number of dots. A manifest doubles its backslashes.
 */
const pathsEndingIn = (extension) => [
    { pathSuffix: `.${extension}` },
    ...Array.from({ length: MAX_DOTS_IN_PATH }, (_, index) => ({
        pathPattern: String.raw`.*\\.`.repeat(index + 1) + extension,
    })),
];

const documentType = (name, rank, types) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: rank,
    LSItemContentTypes: types,
});

/** The stores want a higher number with each upload: 1.3.0 is 10300. */
function buildNumberOf(release) {
    const [, major, minor, patch] = /^(\d+)\.(\d\d?)\.(\d\d?)$/.exec(release)?.map(Number) ?? [];
    if (major === undefined) throw new Error(`No build number for ${release}`);
    return major * 10_000 + minor * 100 + patch;
}

const accessedApi = (category, reason) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
});

module.exports = {
    name: 'Offline File Encryption',
    slug: SLUG,
    scheme: SLUG,
    version,
    orientation: 'portrait',
    icon: './assets/icon.png',
    locales: usage.locales,
    ios: {
        bundleIdentifier: appId,
        buildNumber: String(buildNumberOf(version)),
        // What expo-sharing uses, in the app and in its extension, and does not declare: the app
        // group's defaults and file dates. `pod install` adds what the other libraries declare.
        privacyManifests: {
            NSPrivacyAccessedAPITypes: [
                accessedApi('UserDefaults', '1C8F.1'),
                accessedApi('FileTimestamp', 'C617.1'),
            ],
        },
        supportsTablet: true,
        userInterfaceStyle: 'automatic',
        infoPlist: {
            CFBundleLocalizations: Object.keys(usage.locales),
            RCTAsyncStorageExcludeFromBackup: true,
            UTExportedTypeDeclarations: OWN_TYPES,
            CFBundleDocumentTypes: [
                documentType(
                    'Encrypted items, cards and backups',
                    'Owner',
                    OWN_TYPES.map((type) => type.UTTypeIdentifier),
                ),
                documentType('Any file', 'Alternate', ['public.data']),
            ],
        },
    },
    android: {
        package: appId,
        versionCode: buildNumberOf(version),
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive_icon.png',
            backgroundColor: BACKGROUND,
        },
        blockedPermissions: [...NEVER_NEEDED, ...(development ? [] : DEVELOPMENT_ONLY)].map(
            (name) => `android.permission.${name}`,
        ),
        intentFilters: [
            {
                // The type that Android gives a file whose extension it does not know.
                action: 'VIEW',
                category: ['DEFAULT'],
                data: [{ scheme: 'content', mimeType: 'application/octet-stream' }],
            },
            {
                // Other apps may give the app's own files any type. With no host, Android would
                // ignore the paths, and offer the app for every file.
                action: 'VIEW',
                category: ['DEFAULT'],
                data: [
                    { scheme: 'content', host: '*', mimeType: '*/*' },
                    ...OWN_EXTENSIONS.flatMap(pathsEndingIn),
                ],
            },
        ],
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    // A plugin's edits are applied after those of the plugins below it.
    plugins: [
        './plugins/with_android_manifest',
        './plugins/with_no_backup',
        './plugins/with_share_extension',
        './plugins/with_main_activity',
        ...(development ? [] : ['./plugins/with_no_local_network']),
        // An app built for iOS 27 does not start without it.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        ['expo-dev-client', { addGeneratedScheme: development }],
        [
            'expo-splash-screen',
            { image: './assets/splash.png', imageWidth: 160, backgroundColor: BACKGROUND },
        ],
        // "Open in" then hands over a copy, and the Files app never sees the app's folders.
        ['expo-file-system', { supportsOpeningDocumentsInPlace: false, enableFileSharing: false }],
        [
            'expo-media-library',
            {
                photosPermission: usage.base.photos,
                savePhotosPermission: usage.base.photosAdd,
                granularPermissions: ['photo', 'video'],
                // Without it Android zeroes a photo's GPS tags, and the bytes differ.
                isAccessMediaLocationEnabled: true,
                preventAutomaticLimitedAccessAlert: true,
            },
        ],
        [
            'expo-camera',
            {
                cameraPermission: usage.base.camera,
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
        [
            'expo-secure-store',
            { faceIDPermission: usage.base.faceId, configureAndroidBackup: false },
        ],
        ['expo-local-authentication', { faceIDPermission: usage.base.faceId }],
        [
            'expo-sharing',
            {
                ios: {
                    enabled: true,
                    appGroupId: `group.${appId}`,
                    activationRule: {
                        supportsText: true,
                        supportsFileWithMaxCount: MAX_SHARED_ITEMS,
                        supportsImageWithMaxCount: MAX_SHARED_ITEMS,
                        supportsMovieWithMaxCount: MAX_SHARED_ITEMS,
                    },
                },
                android: {
                    enabled: true,
                    singleShareMimeTypes: ['*/*'],
                    multipleShareMimeTypes: ['*/*'],
                },
            },
        ],
        'expo-localization',
        'react-native-quick-crypto',
    ],
};
