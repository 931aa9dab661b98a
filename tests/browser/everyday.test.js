import assert from 'node:assert/strict';
import { test } from 'node:test';
import { browsersForTests } from './browser.js';
import { catalog, fixture } from './samples.js';
import { whileWritesWait } from './stored_vault.js';
import { PASSWORD, User, eventually, file } from './user.js';

const { errors } = catalog('en');
const browsers = await browsersForTests();
const ana = await browsers.newUser();
const NEW_PASSWORD = 'a different password';

const storedIdentities = async () => (await ana.vault()).identities.length;
const doubleTap = (name) =>
    ana.find('button', name).evaluate((button) => [button.click(), button.click()]);

test('Welcome explains a bad password, and double taps act once', async () => {
    await ana.type('Password', 'too short');
    await ana.tap('Set password');
    await ana.sees(errors.password_too_short);
    await ana.type('Password', PASSWORD);
    await ana.tap('Set password');
    await ana.sees(errors.passwords_differ);
    await ana.type('Confirm password', PASSWORD);
    await doubleTap('Set password');
    await ana.type('Name', 'Ana');
    await doubleTap('Create identity');
    await ana.page.getByText('There is no recovery without your password or a backup.').waitFor();
    await ana.tap('Back up now');
    await ana.reaches('Export backup');
    await doubleTap('Back');
    assert.equal(await storedIdentities(), 1);
});

test('an identity is restored, chosen as the sender, made the default and deleted', async () => {
    await ana.tab('Identities');
    await ana.tap('Add identity');
    await ana.tab('Restore');
    await ana.pick('Choose file', [fixture('backup.dfbak')]);
    await ana.type('Backup password', 'not this one');
    await ana.tap('Restore identity');
    await ana.sees(errors.wrong_password);
    await ana.type('Backup password', 'backup password');
    await ana.tap('Restore identity');
    await ana.tap('Restore');

    await ana.selectFiles([file('a.txt', 'a')]);
    await ana.choose('Sender identity', /^Богдан/);
    await ana.encryptFor('Ana');
    const containers = await ana.save('Save to Files');
    await ana.tap('Done');
    await ana.decrypt(containers);
    await ana.sees('From Богдан');
    await doubleTap('Discard');

    await ana.tab('Identities');
    await ana.tap('Богдан');
    await ana.tap('Set as default');
    await ana.sees('Default identity');
    const fingerprint = await ana.fingerprint();
    await ana.tap('Delete');
    assert.equal(
        await ana.page.getByRole('dialog').getByTestId('fingerprint').innerText(),
        fingerprint,
    );
    await ana.type('Password', PASSWORD);
    await ana.tap('Delete');
    await ana.sees(errors.name_differs);
    await ana.type('Type the identity’s name', 'Богдан');
    await ana.tap('Delete');
    await ana.find('button', /^Ana, .*, Not backed up, Default identity/).waitFor();
    assert.equal(await storedIdentities(), 1);
});

test('a restore that ends after the user has gone back closes no other screen', async () => {
    await ana.tab('Identities');
    await ana.tap('Add identity');
    await ana.tab('Restore');
    await ana.pick('Choose file', [fixture('backup.dfbak')]);
    await ana.type('Backup password', 'backup password');
    await ana.tap('Restore identity');
    await whileWritesWait(ana.page, async () => {
        await ana.tap('Restore');
        await ana.tap('Back');
        await ana.tap('Settings');
    });
    await eventually(async () => assert.equal(await storedIdentities(), 2));
    await ana.reaches('Settings');
    await ana.tap('Back');
});

test('settings and a changed password survive a restart', async () => {
    await ana.tap('Settings');
    await ana.find('switch', 'Dark theme').click();
    await ana.tap('About');
    await ana.sees('WebCrypto');
    await ana.tap('Back');
    await ana.tap('Change password');
    await ana.type('Current password', PASSWORD);
    await ana.type('New password', NEW_PASSWORD);
    await ana.type('Confirm password', NEW_PASSWORD);
    await whileWritesWait(ana.page, async () => {
        await doubleTap('Change password');
        await ana.tap('Back');
    });
    await ana.sees(catalog('en').settings.passwordChanged);
    await ana.restart();
    await ana.sees(errors.wrong_app_password);
    await ana.unlock(NEW_PASSWORD);
    await ana.tab('Encrypt');
    const background = await ana.page
        .getByRole('main')
        .evaluate((page) => getComputedStyle(page).backgroundColor);
    assert.equal(background, 'rgb(250, 250, 250)');
});

test('a second tab waits for the first to close', async () => {
    const second = new User(await ana.page.context().newPage());
    await second.page.goto(ana.page.url());
    await second.sees(errors.already_open);
    await ana.page.close();
    await second.tap('Retry');
    await second.reaches('Locked');
    ana.page = second.page;
});

test('five wrong passwords start a delay that a restart does not end', async () => {
    await ana.page.clock.setFixedTime(Date.now());
    await ana.page.reload();
    for (let count = 1; count <= 5; count += 1) {
        await ana.unlock('wrong');
        await eventually(async () =>
            assert.equal((await ana.vault()).config.failedAttempts, count),
        );
    }
    await ana.page.reload();
    await ana.sees('Too many wrong passwords. Try again in 30 s.');
});

test('a corrupt vault is left alone until it is erased, and a newer one cannot be', async () => {
    const reloadWith = (text) => ana.storeVault(text).then(() => ana.page.reload());
    await reloadWith('{"version":3}');
    await ana.sees(errors.vault_newer);
    assert.equal(await ana.find('button', 'Start over').count(), 0);

    await reloadWith('{"version":1}');
    await ana.sees(errors.vault_corrupt);
    await ana.tap('Start over');
    await ana.tap('Erase');
    await ana.sees(errors.word_differs);
    assert.deepEqual(await ana.vault(), { version: 1 });
    await ana.type('Type “erase” to confirm', 'erase');
    await ana.tap('Erase');
    await ana.setPassword();
    await ana.find('button', 'Restore identity').waitFor();
});

test('a vanished vault needs an explicit start-over', async () => {
    await ana.storeVault(null);
    await ana.page.reload();
    await ana.sees(errors.vault_missing);
    await ana.tap('Start over');
    await ana.tap('Start over');
    await ana.reaches('Welcome');
});
