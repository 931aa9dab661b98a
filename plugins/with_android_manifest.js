const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const READ_IMAGES = 'android.permission.READ_MEDIA_IMAGES';
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

const nameOf = (element) => element.$['android:name'];

/**
 * expo-screen-capture limits READ_MEDIA_IMAGES to Android 13, and the merged manifest would inherit
 * that limit.
 */
function keepImageAccess(manifest) {
    const permission = manifest['uses-permission'].find((entry) => nameOf(entry) === READ_IMAGES);
    permission.$['tools:node'] = 'replace';
}

/** The camera permission alone would keep the app off devices that have no camera. */
function makeCameraOptional(manifest) {
    manifest['uses-feature'] = [
        ...(manifest['uses-feature'] ?? []).filter((old) => !CAMERA_FEATURES.includes(nameOf(old))),
        ...CAMERA_FEATURES.map((name) => ({
            $: { 'android:name': name, 'android:required': 'false' },
        })),
    ];
}

module.exports = (config) =>
    withAndroidManifest(config, (mod) => {
        const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
        keepImageAccess(manifest);
        makeCameraOptional(manifest);
        return mod;
    });
