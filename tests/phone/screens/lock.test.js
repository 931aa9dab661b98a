import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import phone from '../fakes';
import { isIos } from '../helpers';
import * as user from './driver';

const BIOMETRIC = 'Unlock with Face/Touch';
const prompts = () => user.promptsOf('biometric').length;
const isHome = () => user.find('tab', 'Encrypt');

async function startWithBiometrics(config) {
    await user.startAsAna(config);
    await user.tap('Settings');
    await user.flip(BIOMETRIC);
    await user.until(() => expect(screen.getByRole('switch', { name: BIOMETRIC })).toBeChecked());
    await user.tap('Back');
    phone.prompts = [];
}

test('acceptance check 8: manual lock with biometrics', async () => {
    await startWithBiometrics();
    await user.tap('Lock');
    await user.sees('Locked');
    await user.leaveAndReturn();
    expect(prompts()).toBe(0);
    expect(screen.queryByRole('tab', { includeHiddenElements: true })).toBeNull();

    await user.tap(BIOMETRIC);
    await isHome();
    expect(user.promptsOf('biometric')).toEqual([{ kind: 'biometric', text: 'Unlock your keys' }]);

    await user.tap('Lock');
    await user.unlock();
    await isHome();
    expect(prompts()).toBe(1);
});

test('acceptance check 12: app switcher cover', async () => {
    await user.startAsAna();
    await user.decrypt({ name: 'a.dfx', bytes: user.fixture('container.dfx') });
    await user.sees('From Богдан');
    expect(screen.queryByTestId('cover')).toBeNull();
    await user.happens(() => phone.setAppState(isIos ? 'inactive' : 'background'));
    expect(screen.getByTestId('cover')).toBeOnTheScreen();
    expect(phone.screen).toMatchObject(isIos ? { blurred: true } : { captureBlocked: true });
    await user.happens(() => phone.setAppState('active'));
    expect(screen.queryByTestId('cover')).toBeNull();
});

test('the cover is above dialogs too', async () => {
    await user.startAsAna();
    await user.tap('Settings');
    await user.tap('Language');
    await user.happens(() => phone.setAppState('inactive'));
    expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('cover')).toBeOnTheScreen();
});

test('a cold start prompts once, and a cancel leaves the toggle on', async () => {
    await startWithBiometrics();
    phone.answer('biometric', 'cancel');
    await user.relaunch();
    await user.until(() => expect(prompts()).toBe(1));
    await user.leaveAndReturn();
    await user.unlock();
    await isHome();
    expect([prompts(), user.storedVault().config.biometricEnabled]).toEqual([1, true]);
});

test('an auto-lock prompts when the user is back, not before', async () => {
    await startWithBiometrics({ autoLockSeconds: 0 });
    await user.happens(() => phone.setAppState('background'));
    await user.sees('Locked');
    expect(prompts()).toBe(0);
    await user.happens(() => phone.setAppState('active'));
    await isHome();
    expect(prompts()).toBe(1);
});

test('an invalidated key turns the toggle off and falls back to the password', async () => {
    await startWithBiometrics();
    phone.invalidateKeystore();
    await user.relaunch();
    await user.sees(/biometrics changed/);
    expect(user.storedVault().config.biometricEnabled).toBe(false);
    expect(screen.queryByText(BIOMETRIC)).toBeNull();
    await user.unlock();
    await isHome();
});

test('a password change that cannot store the new key says that biometrics are off', async () => {
    await startWithBiometrics();
    await user.tap('Settings');
    await user.tap('Change password');
    await user.type('Current password', user.PASSWORD);
    await user.type('New password', 'a different password');
    await user.type('Confirm password', 'a different password');
    phone.fail('keystoreSet');
    await user.tap('Change password');
    await user.sees(/unlock is now off/);
    expect(phone.secrets.size).toBe(0);
});

test('Welcome offers biometrics, and the key is stored', async () => {
    await user.launch();
    await user.type('Password', user.PASSWORD);
    await user.type('Confirm password', user.PASSWORD);
    await user.flip(BIOMETRIC);
    await user.tap('Set password');
    await user.until(() => expect(user.storedVault().config.biometricEnabled).toBe(true));
    expect(phone.secrets.size).toBe(1);
    await user.find('button', 'Create identity');
});

test('with nothing enrolled the toggle is hidden, and About names the engine', async () => {
    phone.setBiometrics(false);
    await user.startAsAna();
    await user.tap('Settings');
    await user.sees('Security');
    expect(screen.queryByText(BIOMETRIC)).toBeNull();
    await user.tap('About');
    await user.sees('react-native-quick-crypto');
});

test("a wrong password vibrates, and is refused in the system's language", async () => {
    phone.setLanguages(['nl-NL', 'es-MX']);
    const { errors, lock, password } = require('../../../locales/es.json');
    user.storeVault();
    await user.launch();
    await user.type(password.label, 'not the password');
    await user.tap(lock.unlock);
    await user.sees(errors.wrong_app_password);
    expect(phone.vibrations).toBe(1);
});

test('a vault that has vanished is not a first launch', async () => {
    await user.startAsAna();
    phone.storage.clear();
    await user.relaunch();
    await user.sees(/no longer in this device’s storage/);
    await user.tap('Start over');
    await user.tap('Start over');
    await user.find('button', 'Set password');
});
