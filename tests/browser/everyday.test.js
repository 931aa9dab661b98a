import assert from 'node:assert/strict';
import { test } from 'node:test';
import { browsersForTests } from './browser.js';
import { cardFor, catalog, fixture, vector } from './samples.js';
import { PASSWORD, User, eventually, file } from './user.js';

const { errors } = catalog('en');
const browsers = await browsersForTests();
const ana = await browsers.newUser();
const NEW_PASSWORD = 'a different password';

const namesIn = async (part) => (await ana.vault())[part].map(({ name }) => name);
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
    assert.deepEqual(await namesIn('identities'), ['Ana']);
});

test('a card is shared as text or as a file, and your own is refused', async () => {
    await ana.tap('Ana');
    const [[asText], [asFile]] = [await ana.save('Share as text'), await ana.save('Share as file')];
    assert.deepEqual([asFile.name, asFile.buffer], ['Ana.dfcard', asText.buffer]);
    await ana.tap('Back');
    await ana.tab('Contacts');
    await ana.tap('Import card');
    await ana.pick('Choose file', [asFile]);
    await ana.sees(errors.own_card);
});

test('with no camera, a card comes from a file as people save it', async () => {
    await ana.tap('Scan QR code');
    await ana.page.getByText('The camera is not available').waitFor();
    await ana.pick('Choose file', [vector('card_cut_short.txt')]);
    await ana.sees(errors.invalid_card);
    await ana.pick('Choose file', [
        file('card.txt', `\ufeffChie's card\r\n\r\n${vector('card_wrapped_crlf.txt').buffer}`),
    ]);
    await ana.sees('千恵');
    assert.match(await ana.fingerprint(), /^a5e8\s73da/);
    await doubleTap('Add contact');
    await ana.find('switch', 'Verified').click();
    await ana.tap('Rename');
    await ana.type('Name', 'Chie');
    await ana.tap('Save');
    await ana.reaches('Chie');
    await ana.tap('Back');
    await ana.find('button', /^Chie, a5e8 73da, Added .*, Verified$/).waitFor();
});

test('a known card offers its name, and a namesake is pointed out', async () => {
    await ana.pasteCard(`${vector('card_clean.txt').buffer}`);
    await ana.sees('This card is already in your contacts as “Chie”.');
    await ana.tap('Update name');
    await ana.find('switch', 'Verified').waitFor();
    await ana.tap('Back');
    assert.deepEqual(await namesIn('contacts'), ['千恵']);
    await ana.pasteCard(cardFor('千恵'));
    await ana.page.getByText('with a different key (a5e8 73da)').waitFor();
    await ana.tap('Back');
});

test('deleting a contact asks first', async () => {
    await ana.tap('千恵');
    await ana.tap('Delete');
    await ana.tap('Cancel');
    assert.deepEqual(await namesIn('contacts'), ['千恵']);
    await ana.tap('Delete');
    await doubleTap('Delete');
    await ana.sees(catalog('en').contacts.empty);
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
    await ana.tap('Delete');
    await ana.type('Password', PASSWORD);
    await ana.tap('Delete');
    await ana.sees(errors.name_differs);
    await ana.type('Type the identity’s name', 'Богдан');
    await ana.tap('Delete');
    await ana.find('button', /^Ana, .*, Default identity/).waitFor();
    assert.deepEqual(await namesIn('identities'), ['Ana']);
});

test('an encrypted message outlives a lock, and is not dropped unsent without a question', async () => {
    await ana.tab('Encrypt');
    await ana.tap('Text');
    await ana.type('Message', 'hello');
    await ana.tap('Back');
    await ana.tap('Text');
    await ana.tap('Continue');
    await ana.encryptFor('Ana');
    const armored = await ana.page.getByTestId('long-text').textContent();
    await ana.tap('Done');
    await ana.tap('Cancel');
    await ana.setVisible(false);
    await ana.page.clock.setSystemTime(Date.now() + 120_000);
    await ana.setVisible(true);
    await ana.unlock();
    await ana.tap('Back');
    await ana.tap('Cancel');
    assert.equal(`${(await ana.save('Share'))[0].buffer}`, armored);
    await ana.tap('Done');
    await ana.tap('Text');
    assert.equal(await ana.find('textbox', 'Message').inputValue(), '');
    await ana.tap('Back');
});

test('a restore that ends after the user has gone back closes no other screen', async () => {
    await ana.tab('Identities');
    await ana.tap('Add identity');
    await ana.tab('Restore');
    await ana.pick('Choose file', [fixture('backup.dfbak')]);
    await ana.type('Backup password', 'backup password');
    await ana.tap('Restore identity');
    await ana.tap('Back');
    await ana.tap('Settings');
    await eventually(async () => assert.deepEqual(await namesIn('identities'), ['Ana', 'Богдан']));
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
    await doubleTap('Change password');
    await ana.tap('Back');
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
    for (let count = 1; count <= 5; count += 1) {
        await ana.unlock('wrong');
        await eventually(async () =>
            assert.equal((await ana.vault()).config.failedAttempts, count),
        );
    }
    await ana.page.reload();
    await ana.sees('Too many wrong passwords. Try again in 30 s.');
});

test('a corrupt vault is left alone, and a vanished one needs an explicit start-over', async () => {
    await ana.page.evaluate(() => (localStorage.vault = '{"version":1}'));
    await ana.page.reload();
    await ana.sees(errors.vault_corrupt);
    assert.deepEqual(await ana.vault(), { version: 1 });
    assert.equal(await ana.find('button', 'Start over').count(), 0);
    await ana.page.evaluate(() => localStorage.clear());
    await ana.tap('Retry');
    await ana.sees(errors.vault_missing);
    await ana.tap('Start over');
    await ana.tap('Start over');
    await ana.reaches('Welcome');
});
