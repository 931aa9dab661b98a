/** expo-camera. React is passed in, so that the stand-in survives `jest.resetModules()`. */
import { listen, permissionDialog, state } from './state';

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
    const { createElement: draw, useCallback, useEffect, useState } = React;

    function CameraView({ onBarcodeScanned, testID = 'camera', ...props }) {
        useEffect(() => {
            if (!onBarcodeScanned || !permission().granted) return undefined;
            return listen('scan', (data) => onBarcodeScanned({ type: 'qr', data })).remove;
        }, [onBarcodeScanned]);
        return draw(View, { testID, ...props });
    }

    /** As the real hook: null until the first answer. */
    function useCameraPermissions() {
        const [status, setStatus] = useState(null);
        const remember = useCallback((answer) => {
            setStatus(answer);
            return answer;
        }, []);
        const get = useCallback(() => getCameraPermissionsAsync().then(remember), [remember]);
        const ask = useCallback(() => requestCameraPermissionsAsync().then(remember), [remember]);
        useEffect(() => {
            get();
        }, [get]);
        return [status, ask, get];
    }

    return {
        CameraView,
        useCameraPermissions,
        Camera: { getCameraPermissionsAsync, requestCameraPermissionsAsync },
    };
}
