/** With several identities, each screen hands out, and acts on, the one that was opened. */
import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { createCore, nodeStyleEngine } from '../../../core/index.js';
import { outcome } from '../../../locales/en.json';
import phone from '../fakes';
import * as user from './driver';

const core = createCore(nodeStyleEngine(require('node:crypto')));

/** Ana, who is first and the default, adds Work, and is asked about its backup. */
async function startWithWork() {
    await user.startAsAna();
    await user.tab('Identities');
    await user.tap('Add identity');
    await user.type('Name', 'Work');
    await user.tap('Create identity');
}

async function openWork() {
    await startWithWork();
    await user.tap('Later');
    await user.tap('Work');
}

async function exportedIdentity() {
    await user.type('App password', user.PASSWORD);
    await user.type('Backup password', 'backup password');
    await user.type('Confirm password', 'backup password');
    await user.tap('Export backup');
    await user.tap('Save to Files');
    await user.sees(/is saved/);
    await user.tap('Done');
    return (await core.importBackup(phone.saved().at(-1).bytes, 'backup password')).name;
}

test('the code, the text, the file, Copy and the fingerprint are all of one card', async () => {
    await openWork();
    await user.tap('Copy');
    const card = phone.clipboard;
    const { name, fingerprint } = core.decodeCard(card);
    expect(name).toBe('Work');
    await user.sees(fingerprint.slice(0, 32).match(/.{4}/g).join(' '));
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(card);

    await user.tap('Share as text');
    await user.until(() => expect(phone.shared[0].text.endsWith(card)).toBe(true));
    await user.leaveAndReturn();
    await user.tap('Share as file');
    await user.until(() => expect(`${Buffer.from(phone.shared[1].files[0].bytes)}`).toBe(card));
});

test('a backup is of the identity that was just made, or that was opened', async () => {
    await startWithWork();
    await user.tap('Back up now');
    expect(await exportedIdentity()).toBe('Work');
    await user.tap('Work');
    await user.tap('Export backup');
    expect(await exportedIdentity()).toBe('Work');
});

test('the default that was chosen is starred, backed up, and named after a repair', async () => {
    await openWork();
    await user.tap('Set as default');
    await user.sees('Default identity');
    await user.tap('Back');
    await user.find('button', /^Work, .*Default identity$/);
    await user.find('button', /^Ana, .*Not backed up$/);
    await user.tab('Contacts');
    await user.tap('Changes to your contacts are not backed up');
    await user.sees(/secret keys of Work/);

    phone.storage.set('vault', JSON.stringify({ ...user.storedVault(), index: [] }));
    await user.relaunch();
    await user.unlock();
    await user.sees(outcome.repaired);
    await user.sees('Work');
});

test('Delete takes the identity that was opened', async () => {
    await openWork();
    await user.tap('Delete');
    await user.type('Type the identity’s name', 'Work');
    await user.type('Password', user.PASSWORD);
    await user.tap('Delete');
    await user.find('button', /^Ana, /);
    expect(user.storedVault().identities).toHaveLength(1);
});

test('of two damaged identities, the one that was tapped is deleted', async () => {
    const [ana] = JSON.parse(user.fixture('vault.json')).identities;
    const damaged = ['Work', 'Club'].map((name) => ({ ...ana, name, sealedSecret: '' }));
    await user.startAsAna(undefined, { identities: [ana, ...damaged] });
    await user.tab('Identities');
    await user.tap('Damaged identity, Club');
    await user.type('Password', user.PASSWORD);
    await user.tap('Delete');
    await user.until(() => expect(user.storedVault().identities).toHaveLength(2));
    await user.find('button', 'Damaged identity, Work');
});

test('Welcome stores no key for biometrics unless it is asked to', async () => {
    await user.launch();
    await user.find('switch', 'Unlock with Face/Touch');
    await user.type('Password', user.PASSWORD);
    await user.type('Confirm password', user.PASSWORD);
    await user.tap('Set password');
    await user.type('Name', 'Ana');
    await user.tap('Create identity');
    await user.tap('Later');
    expect(phone.secrets.size).toBe(0);
});
