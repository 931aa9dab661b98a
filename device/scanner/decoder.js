import { scanFromURLAsync } from 'expo-camera';

/** On a phone the camera module brings its own QR decoder. */
export async function prepareDecoder() {}

/**
 * Android loads the picture through expo-image-loader, and never answers without it. Its `data` is
 * meant for display and may leave some of the code out; iOS has no `raw`.
 */
export async function decodePicture({ uri }) {
    return (await scanFromURLAsync(uri, ['qr'])).map(({ raw, data }) => raw ?? data);
}
