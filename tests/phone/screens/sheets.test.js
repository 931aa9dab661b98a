import { screen } from '@testing-library/react-native';
import { createCore } from '../../../core/index.js';
import phone from '../fakes';
import * as user from './driver';

const WHICH = 'Which identity’s card?';

/** Ana, with a second identity, on the Contacts tab. */
async function startWithTwoIdentities() {
    await user.startAsAna();
    const backup = phone.addDocument({ name: 'b.dfbak', bytes: user.fixture('backup.dfbak') });
    await user.happens(() => phone.openIn(backup));
    await user.type('Backup password', 'backup password');
    await user.tap('Restore identity');
    await user.tap('Restore');
    await user.tab('Contacts');
    await user.sees(/Your identity “Богдан”/);
}

test('"Send my card" sends the card of the identity that was chosen, and no other', async () => {
    const core = createCore();
    await startWithTwoIdentities();
    for (const [sent, name] of ['Богдан', 'Ana'].entries()) {
        await user.tap('Send my card');
        await user.sees(WHICH);
        expect(phone.shared).toHaveLength(sent);
        // A contact's row has the same name, with more after its fingerprint.
        await user.tap(`${name}, \\w{4} \\w{4}(, Default identity)?$`);
        await user.until(() => expect(phone.shared).toHaveLength(sent + 1));
        const cards = core.findBlocks(phone.shared[sent].text);
        expect(cards.map(({ text }) => core.decodeCard(text).name)).toEqual([name]);
        await user.until(() => expect(screen.queryByText(WHICH)).toBeNull());
    }
});

test('Copy works, and leaving locks at once, after an activity was chosen and cancelled', async () => {
    await user.startAsAna({ autoLockSeconds: 0 });
    await user.tap('Text');
    await user.type('Message', 'for myself');
    await user.tap('Continue');
    await user.encryptFor('Ana');
    phone.answer('share', 'cancel activity');
    await user.tap('Share');
    await user.tap('Copy');
    expect(phone.clipboard).toContain('DFMSG');

    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
    await user.leaveAndReturn();
    later.mockRestore();
    await user.find('button', 'Unlock');
});
