import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as user from './driver';

const pressAfter = async (pause, role, name) => {
    const target = await user.find(role, name);
    await user.happens(() => fireEvent.press(target, user.touch(pause)));
};

test('a second tap does not press what the first brought under the finger', async () => {
    await user.startAsAna();
    await user.tab('Contacts');
    await user.tap('Богдан');
    await user.tap('Delete');
    await pressAfter(450, 'button', 'Delete');
    expect(screen.getByText('Delete Богдан?')).toBeOnTheScreen();

    await pressAfter(60, 'button', 'Delete');
    await user.sees(/^No contacts yet/);
});

test('a switch follows every tap, however quick, and a screen reader never waits', async () => {
    await user.startAsAna();
    await user.tap('Settings');
    const dark = () => screen.getByRole('switch', { name: 'Dark theme' });
    const before = dark().props.accessibilityState.checked;
    const shows = (checked) =>
        user.until(() => expect(dark().props.accessibilityState.checked).toBe(checked));

    await user.happens(() => fireEvent.press(dark(), { nativeEvent: {} }));
    await shows(!before);
    await pressAfter(80, 'switch', 'Dark theme');
    await shows(before);
    await pressAfter(80, 'switch', 'Dark theme');
    await shows(!before);
});

test('a password manager is told which password a field takes', async () => {
    const hints = (label) => screen.getByLabelText(label).props.autoComplete;
    await user.startAsAna();
    await user.tap('Settings');
    await user.tap('Change password');
    await user.sees('Current password');
    expect(['Current password', 'New password', 'Confirm password'].map(hints)).toEqual([
        'current-password',
        'new-password',
        'new-password',
    ]);
});

test(`a revealed password is still typed into a secure input on ${Platform.OS}`, async () => {
    const typed = `it's "ten" -- or more`;
    user.storeVault();
    await user.launch();
    await user.type('Password', typed);
    expect(screen.queryByText(typed)).toBeNull();

    await user.tap('Show password');
    expect(screen.getByText(typed)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(true);

    await pressAfter(80, 'button', 'Hide password');
    expect(screen.queryByText(typed)).toBeNull();
});
