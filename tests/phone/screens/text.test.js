import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import phone from '../fakes';
import { withCodes } from '../fakes/camera';
import * as user from './driver';

const PICTURE = readFileSync('assets/favicon.png');
const CHIE = `${user.vector('card_clean.txt')}`;
const MESSAGE = `${user.fixture('message.txt')}`;

const share = (text) => user.happens(() => phone.share({ text }));

test('a picture of a card is imported, and a phone that cannot scan it says so', async () => {
    const screenshot = { name: 'Screenshot.png', bytes: withCodes(PICTURE, CHIE) };
    await user.startAsAna();
    await user.tab('Contacts');
    await user.tap('Import card');
    phone.fail('scanPicture');
    await user.pick('Choose file', screenshot);
    await user.sees('This device could not search the picture for a QR code.');
    await user.pick('Choose file', screenshot);
    await user.tap('Add contact');
    await user.tap('Send my card');
    await user.until(() => expect(phone.shared).toHaveLength(1));
    expect(phone.shared[0].text).toMatch(/^This is my contact card .*\n\nDFCARD1:[\w-]+$/);
    expect(user.cachedFiles()).toEqual([]);
});

test('a shared text gives up both its message and its card', async () => {
    await user.startAsAna();
    await share(`${CHIE}\n.\n${MESSAGE}`);
    await user.sees('Привіт 👋 second line');
    await user.tap('Import card');
    await user.sees('千恵');
});

test('a shared message that was cut says so', async () => {
    await user.startAsAna();
    await share(MESSAGE.slice(0, 1300));
    await user.sees('This message was cut or changed on the way.');
});

test('text that is far too long to be a message leaves the draft as it was', async () => {
    await user.startAsAna();
    await share('typed');
    await user.until(() => screen.getByLabelText('Message'));
    await share('x'.repeat(200_000));
    await user.sees(/^The message is over the limit/);
    expect(screen.getAllByLabelText('Message').at(-1)).toHaveDisplayValue('typed');
});

test('a message is not taken for sent unless the phone says that it was', async () => {
    await user.startAsAna();
    await share('hello');
    await user.tap('Continue');
    await user.encryptFor('Богдан');
    phone.answer('share', 'cancel');
    await user.tap('Share');
    await user.until(() => expect(phone.prompts.at(-1).kind).toBe('share'));
    if (phone.platform !== 'ios') await user.tap('No');
    await user.tap('Done');
    await user.sees(/has not been copied or shared/);
    await user.tap('Cancel');

    phone.fail('clip');
    await user.tap('Copy');
    await user.sees('The clipboard is not available.');
    expect(screen.queryByText('Copied')).toBeNull();
    await user.tap('Copy');
    await user.tap('Done');
    await user.find('button', 'Settings');
});

test('a contact whose keys are restored as an identity is explained, and sending a card asks whose', async () => {
    await user.startAsAna();
    await user.happens(() =>
        phone.openIn(phone.addDocument({ name: 'b.dfbak', bytes: user.fixture('backup.dfbak') })),
    );
    await user.type('Backup password', 'backup password');
    await user.tap('Restore identity');
    await user.tap('Restore');
    await user.tab('Contacts');
    await user.sees(/Your identity “Богдан”/);

    await user.tap('Send my card');
    await user.sees('Which identity’s card?');
    expect(phone.shared).toEqual([]);
    await user.tap('Ana');
    await user.until(() => expect(screen.queryByText('Which identity’s card?')).toBeNull());
    expect(phone.shared).toHaveLength(1);

    await user.tap('Богдан');
    await user.sees(/^These are the keys of your own identity “Богдан”/);
});
