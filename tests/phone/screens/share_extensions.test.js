/** What a backup and a message make of other apps' answers to a share. */
import { screen } from '@testing-library/react-native';
import { errors } from '../../../locales/en.json';
import phone from '../fakes';
import { onIos } from '../helpers';
import * as user from './driver';

const QUESTION = 'Did it go through?';

async function makeBackup() {
    await user.tab('Identities');
    await user.tap('Ana');
    await user.tap('Export backup');
    for (const field of ['App password', 'Backup password', 'Confirm password']) {
        await user.type(field, field === 'App password' ? user.PASSWORD : 'backup password');
    }
    await user.tap('Export backup');
}

async function makeMessage() {
    await user.tap('Text');
    await user.type('Message', 'for myself');
    await user.tap('Continue');
    await user.encryptFor('Ana');
}

describe.each([
    ['a backup', makeBackup],
    ['a message', makeMessage],
])('%s', (_, make) => {
    async function shareAnd(answer) {
        await user.startAsAna();
        await make();
        phone.answer('share', answer);
        await user.tap('Share');
    }

    test('is asked about after a cancel in Telegram, which calls that a success', async () => {
        await shareAnd('cancel in Telegram');
        await user.sees(QUESTION);
    });

    onIos(() =>
        test('shows neither an error nor a question after a cancel in Signal', async () => {
            await shareAnd('cancel in Signal');
            await user.until(() => expect(user.promptsOf('share')).toHaveLength(1));
            await user.until(() =>
                expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled(),
            );
            expect(screen.queryByText(errors.share_failed)).toBeNull();
            expect(screen.queryByText(QUESTION)).toBeNull();
        }),
    );
});
