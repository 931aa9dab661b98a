/** Keeping a backup up to date, and what Restore offers and asks. */
import { screen } from '@testing-library/react-native';
import { createCore, nodeStyleEngine } from '../../../core/index.js';
import { backup, errors } from '../../../locales/en.json';
import phone from '../fakes';
import * as user from './driver';

const OWN_PASSWORD = 'backup password';

const core = createCore(nodeStyleEngine(require('node:crypto')));
const contact = (name, verified = false) => ({ name, ...core.generateKeys(), verified });

const backupOf = async (name, keys, contacts = []) =>
    phone.addDocument({
        name: `${name}.dfbak`,
        mime: 'application/octet-stream',
        bytes: await core.exportBackup({ name, ...keys, contacts }, OWN_PASSWORD),
    });

const arrive = (...documents) => user.happens(() => phone.share({ documents }));

async function enterPassword() {
    await user.type('Backup password', OWN_PASSWORD);
    await user.tap('Restore identity');
}

async function isHome() {
    await user.find('tab', 'Contacts');
    await user.until(() => expect(screen.queryByText('Add identity')).toBeNull());
}

test('Identities says that the contacts are not backed up, until a backup is saved', async () => {
    await user.startAsAna();
    await user.tab('Identities');
    await user.tap(backup.outdated);
    await user.sees(/secret keys of Ana/);
    await user.type('App password', user.PASSWORD);
    await user.type('Backup password', `${OWN_PASSWORD} `);
    await user.type('Confirm password', `${OWN_PASSWORD} `);
    await user.tap('Export backup');
    await user.sees(errors.password_edge_space);
    await user.type('Backup password', OWN_PASSWORD);
    await user.type('Confirm password', OWN_PASSWORD);
    await user.tap('Export backup');
    await user.tap('Save to Files');
    await user.sees(/is saved/);
    await user.tap('Done');
    await user.find('button', /^Ana, /);
    expect(screen.queryByText(backup.outdated)).toBeNull();
});

test('a backup from another app opens Restore, and its contacts are not taken as verified', async () => {
    await user.startAsAna();
    await arrive(await backupOf('Mallory', core.generateKeys(), [contact('Bank', true)]));
    await user.sees('Mallory.dfbak');
    await user.tap('Restore identity');
    await user.sees(errors.password_required);
    await enterPassword();
    expect(await user.find('button', 'Restore')).toBeDisabled();
    await user.select(backup.isNotOwn);
    await user.tap('Restore');
    await isHome();
    await user.tab('Contacts');
    expect(await user.find('button', /^Bank, /)).not.toHaveAccessibleName(/Verified/);
});

test('a newer backup of a restored identity offers its contacts by name', async () => {
    const keys = core.generateKeys();
    await user.startAsAna();
    await arrive(await backupOf('Work', keys));
    await enterPassword();
    await user.sees(backup.noContacts);
    await user.tap('Restore');
    await isHome();

    await arrive(
        await backupOf('Work', keys, [contact('Chie'), contact('Богдан'), contact('Dov')]),
    );
    await enterPassword();
    await user.find('heading', errors.identity_exists);
    await user.sees('Chie Dov');
    await user.sees(/^“Богдан” has a different key in the backup/);
    expect(screen.queryByText(backup.isOwn)).toBeNull();
    await user.tap('Cancel');
    await user.sees(errors.identity_exists);
    await user.tap('Restore identity');
    await user.select(backup.keepCurrent);
    await user.tap('Restore');
    await isHome();
    expect(user.storedVault()).toMatchObject({
        identities: { length: 2 },
        contacts: { length: 3 },
    });
});

test('a backup that arrives on Create turns it to Restore, and a second one follows it', async () => {
    await user.startAsAna();
    await user.tab('Identities');
    await user.tap('Add identity');
    await arrive(
        await backupOf('Work', core.generateKeys()),
        await backupOf('Club', core.generateKeys()),
    );
    await user.sees('Work.dfbak');
    await enterPassword();
    await user.tap('Restore');
    await user.sees('Club.dfbak');
    expect(screen.getByLabelText('Backup password').props.value).toBe('');
    await enterPassword();
    await user.tap('Restore');
    await user.find('button', /^Work, /);
    await user.find('button', /^Club, /);
});
