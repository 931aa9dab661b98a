/** A friend's lost key stops being used, and backups bring back what the user had. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCore } from '../../core/index.js';
import { shortFingerprint } from '../../services/vault/records.js';
import { browsersForTests } from './browser.js';
import { PASSWORD, eventually, file } from './user.js';

const SAME_PERSON = 'Same person: replace the key';
const SOMEONE_ELSE = 'Someone else: keep both';
const NOTICE = 'Changes to your contacts are not backed up';

const core = createCore();
const someone = (name) => ({ name, ...core.generateKeys() });
const [lost, carol, namesake, bo] = ['Carol', 'Carol', 'Carol', 'Bo'].map(someone);
const short = ({ fingerprint }) => shortFingerprint(fingerprint);

const browsers = await browsersForTests();
const ana = await (await browsers.newUser()).setUp('Ana');
const backups = {};
let heir;

const select = (user, option) => user.press(user.find('radio', option));
const dialogText = async ({ page }) =>
    (await page.getByRole('dialog').innerText()).replace(/\s+/g, ' ');

/** Checks the Contacts tab's rows, without their dates, and whether it asks for a backup. */
async function hasContacts(user, rows, { notice }) {
    await user.tab('Contacts');
    await eventually(async () => {
        const labels = await user.page
            .getByRole('button', { name: /, Added / })
            .evaluateAll((all) => all.map((one) => one.ariaLabel.replace(/, Added .*\d{4}/, '')));
        assert.deepEqual(labels.sort(), rows.sort());
        assert.equal(await user.text(NOTICE).count(), notice ? 1 : 0);
    });
}

async function toggleVerified(name) {
    await ana.tab('Contacts');
    await ana.tap(name);
    await ana.press(ana.find('switch', 'Verified'));
    await ana.tap('Back');
}

async function backUp() {
    await ana.tab('Identities');
    await ana.tap('Ana');
    await ana.tap('Export backup');
    for (const label of ['App password', 'Backup password', 'Confirm password']) {
        await ana.type(label, PASSWORD);
    }
    await ana.tap('Export backup');
    const saved = await ana.save('Save to Files');
    await ana.sees(/is saved/);
    await ana.tap('Done');
    await ana.tap('Back');
    return saved;
}

async function openBackup(saved) {
    await heir.tab('Restore');
    await heir.pick('Choose file', saved);
    await heir.type('Backup password', PASSWORD);
    await heir.tap('Restore identity');
}

async function openAnotherBackup(saved) {
    await heir.tab('Identities');
    await heir.tap('Add identity');
    await openBackup(saved);
}

async function startMessage(user) {
    await user.tab('Encrypt');
    await user.tap('Text');
    await user.type('Message', 'hello');
    await user.tap('Continue');
}

/** Encrypts the message, and resolves to the fingerprints of those who can open it. */
async function readersOfMessage(user) {
    await user.tap('Encrypt');
    await user.tap('Copy');
    await user.sees('Copied');
    const text = await user.clipboard();
    await user.tap('Done');
    const open = (keys) =>
        core.decryptText({ text, identities: [keys] }).then(
            () => short(keys),
            () => [],
        );
    return (await Promise.all([lost, carol, namesake, bo].map(open))).flat();
}

test('marking a contact as verified after a backup brings the notice back', async () => {
    backups.empty = await backUp();
    for (const one of [lost, bo]) await ana.addContact(core.encodeCard(one));
    await backUp();
    await hasContacts(ana, [`Bo, ${short(bo)}`, `Carol, ${short(lost)}`], { notice: false });
    await toggleVerified('Carol');
    await ana.sees(NOTICE);
    await toggleVerified('Bo');
    backups.older = await backUp();
    assert.notEqual(backups.older[0].name, backups.empty[0].name);
});

test("a card with a contact's name asks who it is, and favours neither answer", async () => {
    await ana.tab('Contacts');
    await ana.pasteCard(core.encodeCard(namesake));
    await ana.find('button', SAME_PERSON).waitFor();
    assert.equal(await ana.page.getByRole('button').and(ana.page.locator('.bg-action')).count(), 0);
    await ana.tap(SOMEONE_ELSE);
    await ana.tap('Rename');
    await ana.type('Name', 'Carol (dentist)');
    await ana.tap('Save');
    await ana.tap('Back');
});

test('the namesake who is picked loses the old key, its tick and its place in "Same as last time"', async () => {
    await startMessage(ana);
    for (const name of ['Carol', 'Bo']) await ana.tick(name);
    assert.deepEqual(await readersOfMessage(ana), [lost, bo].map(short));

    await startMessage(ana);
    await ana.tick('Carol');
    await ana.pasteCard(core.encodeCard(carol));
    await ana.tap(SAME_PERSON);
    await ana.find('radio', `Carol (dentist) · ${short(namesake)}`).waitFor();
    await select(ana, `Carol · ${short(lost)}`);
    assert.match(
        await dialogText(ana),
        new RegExp(
            `Anyone can put any name.*Old key · Carol ${short(lost)}.*New key · Carol ${short(carol)}`,
        ),
    );
    for (const button of ['Replace', 'Done', 'Same as last time']) await ana.tap(button);
    assert.deepEqual(await readersOfMessage(ana), [short(bo)]);
});

test("Replace card refuses a key that is in use, and keeps the user's name for the contact", async () => {
    const [own, dentist] = [await ana.card('Ana'), someone('Dr Weiss')];
    await ana.tab('Contacts');
    await ana.tap('Carol (dentist)');
    await ana.tap('Replace card');
    await ana.pick('Choose file', [file('a.dfcard', own)]);
    await ana.sees(/^This is your own card/);
    await ana.pick('Choose file', [file('b.dfcard', core.encodeCard(bo))]);
    await ana.sees(/^This card already belongs to your contact “Bo”/);
    await ana.tap('Cancel');
    await ana.pick('Choose file', [file('c.dfcard', core.encodeCard(dentist))]);
    await ana.tap(SAME_PERSON);
    assert.match(await dialogText(ana), /Old key · Carol \(dentist\).*New key · Dr Weiss/);
    await ana.tap('Replace');
    await ana.reaches('Carol (dentist)');
    await ana.tap('Back');
    const rows = [`Bo, ${short(bo)}, Verified`, `Carol, ${short(carol)}`];
    await hasContacts(ana, [...rows, `Carol (dentist), ${short(dentist)}`], { notice: true });
    for (const button of ['Carol (dentist)', 'Delete', 'Delete']) await ana.tap(button);
    backups.newer = await backUp();
});

test('a backup without contacts says so, and one with verified contacts asks who made it', async () => {
    heir = await browsers.newUser();
    await heir.setPassword();
    await openBackup(backups.empty);
    await heir.sees(/^This backup holds no contacts/);
    await heir.tap('Restore');

    await openAnotherBackup(backups.older);
    assert.equal(await heir.find('button', 'Restore').isDisabled(), true);
    await select(heir, 'Someone else did, or I am not sure');
    await heir.tap('Restore');
    await hasContacts(heir, [`Bo, ${short(bo)}`, `Carol, ${short(lost)}`], { notice: false });
});

test("restoring one's own backup again offers its marks by name", async () => {
    await openAnotherBackup(backups.older);
    await select(heir, 'I made this backup');
    assert.match(await dialogText(heir), /mark as verified: Carol Bo/);
    await heir.tap('Restore');
    const rows = [`Bo, ${short(bo)}, Verified`, `Carol, ${short(lost)}, Verified`];
    await hasContacts(heir, rows, { notice: true });
});

test('the newer backup asks which key to keep, and calls neither new', async () => {
    await openAnotherBackup(backups.newer);
    const text = await dialogText(heir);
    assert.match(
        text,
        new RegExp(
            `cannot tell which is newer.*this device · Carol ${short(lost)}.*backup · Carol ${short(carol)}`,
        ),
    );
    assert.doesNotMatch(text, /\b(new|old)\b/i);
    assert.equal(await heir.find('button', 'Restore').isDisabled(), true);
    await select(heir, `Use the backup’s key instead of ${short(lost)}`);
    await heir.tap('Restore');
    await hasContacts(heir, [`Bo, ${short(bo)}, Verified`, `Carol, ${short(carol)}`], {
        notice: true,
    });
    await startMessage(heir);
    await heir.tick('Carol');
    assert.deepEqual(await readersOfMessage(heir), [short(carol)]);
});
