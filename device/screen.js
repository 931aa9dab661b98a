import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform, Vibration } from 'react-native';

import { quietly } from './failure';
import lifecycle from './lifecycle';

const VIBRATION_MS = 80;

let requests = 0;
let stopRenewing = null;

/** The library ignores a key that it has seen, so each request has its own. */
const blockCapture = () => quietly(() => preventScreenCaptureAsync(`request ${++requests}`));

export default {
    async protect() {
        if (Platform.OS === 'ios') return quietly(enableAppSwitcherProtectionAsync);
        // Screenshots are blocked for one activity, and Android can replace it while the app runs.
        stopRenewing ??= lifecycle.subscribe((state) => state === 'active' && blockCapture());
        return blockCapture();
    },

    keepAwake: (on) => quietly(on ? activateKeepAwakeAsync : deactivateKeepAwake),

    vibrate: () => quietly(() => Vibration.vibrate(VIBRATION_MS)),
};
