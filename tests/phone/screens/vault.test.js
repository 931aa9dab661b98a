/** The lock's countdown, the notice of a repair, the card's code and the privacy policy. */
import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import QRCode from 'react-native-qrcode-svg';
import { Path } from 'react-native-svg';
import { about, outcome } from '../../../locales/en.json';
import uk from '../../../locales/uk.json';
import phone from '../fakes';
import * as user from './driver';

test('the countdown is exact to the second', async () => {
    const now = Date.now();
    user.storeVault({ failedAttempts: 7, lockedUntil: new Date(now + 91_000).toISOString() });
    const clock = jest.spyOn(Date, 'now').mockReturnValue(now);
    try {
        await user.launch();
        await user.sees('Too many wrong passwords. Try again in 1 min 31 s.');
    } finally {
        clock.mockRestore();
    }
});

test('the notice of a lost index names the default identity, and stays until it is read', async () => {
    await user.startAsAna();
    phone.storage.set('vault', JSON.stringify({ ...user.storedVault(), index: [] }));
    for (let launches = 0; launches < 2; launches += 1) {
        await user.relaunch();
        await user.unlock();
        await user.sees(outcome.repaired);
    }
    await user.sees(outcome.checkPeople);
    await user.sees('Ana');
    const before = phone.storage.get('vault');
    await user.tap('Continue');
    await user.until(() => expect(phone.storage.get('vault')).not.toBe(before));
    await user.relaunch();
    await user.unlock();
    await user.find('button', 'Settings');
    expect(screen.queryByText(outcome.repaired)).toBeNull();
});

test('Welcome is in the language of the vault that was erased, also after a restart', async () => {
    user.storeVault({ language: 'uk' });
    await user.launch();
    await user.tap(uk.erase.forgot.replace('?', '\\?'));
    await user.type(uk.erase.typeWord.replace('%{word}', uk.erase.word), uk.erase.word);
    await user.tap(uk.erase.submit);
    await user.sees(uk.welcome.intro);
    await user.relaunch();
    await user.sees(uk.welcome.intro);
});

test("the shortest card's code has level L, and a margin of four modules", async () => {
    await user.startAsAna();
    await user.tab('Identities');
    await user.tap('Ana');
    await user.find('img', 'QR code of the contact card');
    const code = screen.UNSAFE_getByType(QRCode);
    const moduleWidth = code.findByType(Path).props.strokeWidth;
    expect(code.props.ecl).toBe('L');
    expect(code.props.quietZone / moduleWidth).toBeCloseTo(4);
});

test('About has the privacy policy, in the words of docs/privacy.md', async () => {
    const page = readFileSync('docs/privacy.md', 'utf8').replace(/\s+/g, ' ');
    await user.startAsAna();
    await user.tap('Settings');
    await user.tap('About');
    await user.find('heading', 'Privacy policy');
    for (const paragraph of [about.noCollection, about.onDevice, about.permissions]) {
        await user.sees(paragraph);
        expect(page).toContain(paragraph);
    }
});
