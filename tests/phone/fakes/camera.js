/** expo-camera. React is passed in, so that the stand-in survives `jest.resetModules()`. */
import { pathOf } from './disk';
import { readDocument } from './documents';
import { asyncCall, isIos, listen, permissionDialog, state } from './state';

const CODE_MARK = 'QR:';

/** A picture that, to this fake, shows a QR code of each text. */
export const withCodes = (picture, ...texts) =>
    Buffer.concat([picture, Buffer.from(texts.map((text) => CODE_MARK + text).join(''))]);

/** On Android `data` is ML Kit's value for display, which need not be the whole code. */
const resultOf = (text) =>
    isIos ? { type: 'qr', data: text } : { type: 256, data: text.slice(0, 100), raw: text };

async function scanFromURLAsync(url) {
    await asyncCall('scanPicture');
    const { bytes } = url.startsWith('content:') ? readDocument(url) : state.files.get(pathOf(url));
    return Buffer.from(bytes).toString().split(CODE_MARK).slice(1).map(resultOf);
}

function permission() {
    const level = state.permissions.camera;
    const granted = level === 'full';
    return { granted, status: granted ? 'granted' : level, canAskAgain: level !== 'denied' };
}

const getCameraPermissionsAsync = async () => permission();

async function requestCameraPermissionsAsync() {
    if (state.permissions.camera === 'undetermined') {
        state.permissions.camera = await permissionDialog('camera');
    }
    return permission();
}

export function cameraModule(React, View) {
    const { createElement: draw, useEffect } = React;

    function CameraView({ onBarcodeScanned, testID = 'camera', ...props }) {
        useEffect(() => {
            if (!onBarcodeScanned || !permission().granted) return undefined;
            return listen('scan', (text) => onBarcodeScanned(resultOf(text))).remove;
        }, [onBarcodeScanned]);
        return draw(View, { testID, ...props });
    }

    return {
        CameraView,
        scanFromURLAsync,
        Camera: { getCameraPermissionsAsync, requestCameraPermissionsAsync },
    };
}
