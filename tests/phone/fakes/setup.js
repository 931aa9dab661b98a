/** Installs the fake phone. The factories close over it, so it outlives `jest.resetModules()`. */
import 'react-native-gesture-handler/jestSetup';

import expoConfig from '../../../app.config';
import { cameraModule } from './camera';
import { documentPicker } from './documents';
import { fileSystem, legacyFileSystem } from './file_system';
import phone from './index';
import { mediaLibrary } from './library';
import { modalModule } from './modal';
import { installQuickCrypto } from './quick_crypto';
import { linking, multiShare, sharing, textShare } from './sharing';
import { isIos, state } from './state';
import * as system from './system';

const PLATFORM = 'react-native/Libraries/Utilities/Platform';
const IOS_VERSION = '26.0';

const asDefault = (value) => ({ __esModule: true, default: value });

const MODULES = {
    '../../../node_modules/expo-file-system/src/ExpoFileSystem': asDefault(fileSystem),
    'expo-file-system/legacy': legacyFileSystem,
    'expo-document-picker': documentPicker,
    'expo-media-library': mediaLibrary,
    'expo-sharing': sharing,
    'expo-linking': linking,
    'expo-secure-store': system.secureStore,
    'expo-local-authentication': system.localAuthentication,
    'expo-clipboard': system.clipboard,
    'expo-screen-capture': system.screenCapture,
    'expo-keep-awake': system.keepAwake,
    'expo-localization': system.localization,
    'expo-crypto': system.crypto,
    'expo-constants': asDefault({ expoConfig }),
    '@react-native-async-storage/async-storage': asDefault(system.asyncStorage),
    'react-native-share': asDefault(multiShare),
    'react-native/Libraries/AppState/AppState': asDefault(system.appState),
    'react-native/Libraries/PermissionsAndroid/PermissionsAndroid': asDefault(
        system.permissionsAndroid,
    ),
    'react-native/Libraries/Share/Share': asDefault(textShare),
    'react-native/Libraries/Vibration/Vibration': asDefault(system.vibration),
};

Object.entries(MODULES).forEach(([name, exports]) => jest.doMock(name, () => exports));
installQuickCrypto();

jest.doMock(PLATFORM, () => {
    const actual = jest.requireActual(PLATFORM);
    Object.defineProperty(actual.default, 'Version', {
        get: () => (isIos ? IOS_VERSION : state.androidApi),
    });
    return actual;
});
jest.doMock('expo-camera', () => cameraModule(require('react'), require('react-native').View));
jest.doMock('react-native/Libraries/Modal/Modal', () =>
    modalModule(
        require('react'),
        jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default,
    ),
);
jest.doMock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.doMock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes has no Web Crypto, and Node's own must not be written to.
Object.defineProperty(globalThis, 'crypto', {
    value: { getRandomValues: system.crypto.getRandomValues },
    configurable: true,
    writable: true,
});

phone.reset();
beforeEach(phone.reset);

// On iOS, a Modal that is unmounted under a system screen, as by a lock, dismisses only that screen.
// The Modal stays, invisible, and swallows every touch.
afterEach(() => expect({ shownOverModal: state.shownOverModal }).toEqual({ shownOverModal: [] }));

afterEach(() => expect({ unstyled: [...state.unstyledClasses] }).toEqual({ unstyled: [] }));
