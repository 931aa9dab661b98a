import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCore } from '../../core/index.js';
import { CARRIERS, correspondent, withDoubleDash } from '../services/texts.js';
import { browsersForTests } from './browser.js';
import { catalog, picture } from './samples.js';
import { file } from './user.js';

const words = catalog('en');
const { errors } = words;
const browsers = await browsersForTests();
const ana = await (await browsers.newUser({ viewport: { width: 320, height: 568 } })).setUp('Ana');
const anaCard = await ana.card('Ana');
const toAna = { keys: createCore().decodeCard(anaCard) };
const [bo, chie, dan] = ['Bo', 'Chie', 'Dan'].map(correspondent);

const copy = (text) => ana.page.evaluate((all) => navigator.clipboard.writeText(all), text);
const valueOf = (label) => ana.find('textbox', label).inputValue();
const openedTexts = () => ana.page.getByTestId('long-text').allTextContents();

async function paste(text) {
    await copy(text);
    await ana.tap('Paste');
}

async function pasteByKeyboard(label, text) {
    await copy(text);
    await ana.find('textbox', label).press('ControlOrMeta+v');
}

async function seesInView(text) {
    await ana.sees(text);
    const isOnTop = (element) => {
        const { x, y, height } = element.getBoundingClientRect();
        return [y + 1, y + height - 1].every(
            (at) => document.elementFromPoint(x + 1, at) === element,
        );
    };
    assert.ok(await ana.text(text).first().evaluate(isOnTop), text);
}

async function lockAndUnlock() {
    await ana.setVisible(false);
    await ana.page.clock.setSystemTime((await ana.page.evaluate(() => Date.now())) + 120_000);
    await ana.setVisible(true);
    await ana.unlock();
}

test('a card sent as text says what it is for, and a copied or saved one is bare', async () => {
    await ana.tab('Contacts');
    const [sent] = await ana.save('Send my card');
    const invitation = words.exchange.invitation.replace('%{app}', words.home.title);
    assert.equal(`${sent.buffer}`, `${invitation}\n\n${anaCard}`);
    assert.match(anaCard, /^DFCARD1:[\w-]+$/);
    await ana.tab('Identities');
    await ana.tap('Ana');
    const [saved] = await ana.save('Share as file');
    assert.deepEqual([saved.name, `${saved.buffer}`], ['Ana.dfcard', anaCard]);
    await ana.tap('Back');
});

test('each way that an import fails is told in view on a small screen', async () => {
    await ana.tab('Contacts');
    await ana.tap('Import card');
    await ana.tap('Continue');
    await seesInView(errors.invalid_card);
    await paste(anaCard);
    await seesInView(errors.own_card);
    await paste(bo.card.slice(0, 900));
    await seesInView(errors.card_changed);
    await paste('');
    await seesInView(errors.clipboard_empty);
    assert.equal(await valueOf('Card text'), bo.card.slice(0, 900));
    await ana.pick('Choose file', [picture('cat.jpg')]);
    await seesInView(errors.no_code);
    await ana.tap('Scan QR code');
    await ana.sees(words.import.cameraDenied);
    await ana.tap('Back');
});

test('a screenshot of the largest card is imported, and a card is offered back', async () => {
    const name = '😀'.repeat(64);
    const other = await (await browsers.newUser()).setUp(name);
    await other.tab('Identities');
    await other.page.getByRole('button').filter({ hasText: name }).click();
    const fingerprint = await other.fingerprint();
    const screenshot = await other.page.screenshot();
    await other.page.context().close();

    await ana.tap('Import card');
    await ana.pick('Choose file', [file('Screenshot.png', screenshot, 'image/png')]);
    await ana.sees(words.exchange.fingerprint);
    assert.equal(await ana.fingerprint(), fingerprint);
    await ana.tap('Add contact');
    await ana.sees(words.exchange.sendBack);
    assert.ok(`${(await ana.save('Send my card'))[0].buffer}`.endsWith(anaCard));
    await ana.tap('Back');
});

test('deleting asks first, and the search goes with the last contact', async () => {
    await ana.type('Search', '😀');
    await ana.find('button', /^😀/).click();
    await ana.tap('Delete');
    await ana.tap('Cancel');
    await ana.tap('Delete');
    await ana.tap('Delete');
    await ana.sees(words.contacts.empty);
    await ana.pasteCard(bo.card);
    await ana.tap('Add contact');
    await ana.find('switch', 'Verified').waitFor();
    await ana.tap('Back');
    await ana.find('button', /^Bo, /).waitFor();
    assert.equal(await valueOf('Search'), '');
});

test('the cards of a saved thread are offered in turn, and a look-alike is pointed out', async () => {
    const cards = [anaCard, correspondent('B\u043e\u3164').card, chie.card, bo.card.slice(0, 900)];
    await ana.tap('Import card');
    await ana.pick('Choose file', [file('mail.txt', CARRIERS['UTF-16LE'](cards.join('\n.\n')))]);
    await ana.sees('1 of 2');
    await ana.page.getByText('You already have “Bo” with a different key').waitFor();
    await ana.sees('Cards in this text that could not be read: 1');
    await ana.tap('Skip');
    await ana.tap('Add contact');
    await ana.reaches('Added to contacts');
    await ana.tap('Done');
    await ana.find('button', /^Chie, /).waitFor();
    assert.equal(await ana.page.getByRole('button', { name: /, Added / }).count(), 2);
});

test('a known card offers its new name', async () => {
    await ana.pasteCard(createCore().encodeCard({ name: '千恵', ...chie.keys }));
    await ana.sees('This card is already in your contacts as “Chie”.');
    await ana.tap('Update name');
    await ana.reaches('千恵');
    await ana.tap('Back');
});

test('a pasted thread shows each message under its sender, and offers the card in it', async () => {
    const monday = await withDoubleDash(() => bo.write(toAna, 'meet on Monday'));
    const parts = [monday, await bo.write(chie, 'no'), await dan.write(toAna, 'Friday'), dan.card];
    await ana.tab('Decrypt');
    await ana.tap('Paste text');
    await paste(CARRIERS['em dashes']([...parts, `> ${monday}`].join('\nThanks\n')));
    await ana.sees('From Bo');
    assert.deepEqual(await openedTexts(), ['meet on Monday', 'Friday']);
    await ana.sees(errors.not_for_you);
    await ana.sees('Unknown sender');

    await ana.tap('Import card');
    await ana.tap('Add contact');
    await ana.find('switch', 'Verified').waitFor();
    await ana.tap('Back');
    await ana.sees('From Dan');
    await ana.tap('Discard');
});

test('an opened message says when it was saved, and not that it was copied when it was not', async () => {
    await ana.tap('Paste text');
    await paste(await bo.write(toAna, 'hello'));
    assert.equal(`${(await ana.save('Save to Files'))[0].buffer}`, 'hello');
    await ana.sees('Saved');
    await ana.page.evaluate(() => {
        navigator.clipboard.writeText = () => Promise.reject(new Error('Refused'));
        document.execCommand = () => false;
    });
    await ana.tap('Copy');
    await seesInView(errors.clipboard_failed);
    assert.equal(await ana.text('Copied').count(), 0);
    await ana.restart();
});

test('a save that the browser does not confirm is not called saved, and says where to look', async () => {
    const eve = await (await browsers.newUser({ serviceWorkers: 'block' })).setUp('Eve');
    const keys = createCore().decodeCard(await eve.card('Eve'));
    await eve.tab('Decrypt');
    await eve.tap('Paste text');
    await eve.type('Encrypted message', await bo.write({ keys }, 'hello'));
    await eve.tap('Decrypt');
    await eve.save('Save to Files');
    await eve.sees(words.text.maybeSaved.replace('%{name}', 'message.txt'));
    assert.equal(await eve.text('Saved').count(), 0);
    await eve.page.context().close();
});

test('megabytes pasted into a field are never drawn', async () => {
    const [megabyte, five] = ['line\n'.repeat(200_000), 'x'.repeat(5_000_000)];
    await ana.tab('Decrypt');
    await ana.tap('Paste text');
    await paste(five);
    await ana.sees(errors.text_too_long);
    assert.ok((await valueOf('Encrypted message')).length < 1000);
    await ana.tap('Clear');
    await pasteByKeyboard('Encrypted message', megabyte + (await bo.write(toAna, 'at the end')));
    await ana.sees(words.text.onlyStart);
    await ana.tap('Decrypt');
    await ana.sees('at the end');
    await ana.tap('Discard');

    await ana.tab('Encrypt');
    await ana.tap('Text');
    await ana.type('Message', '  ');
    await pasteByKeyboard('Message', megabyte);
    await ana.sees(errors.message_too_long);
    assert.equal(await valueOf('Message'), '  ');
    await ana.tap('Continue');
    await ana.sees(errors.empty_message);
});

test('a lock on Recipients returns to the draft, and a card imported there is ticked', async () => {
    await ana.type('Message', 'helo');
    await ana.tap('Continue');
    await ana.pasteCard(correspondent('Eve').card);
    await ana.tap('Add contact');
    await ana.tap('Done');
    await ana.tick('Ana');
    await lockAndUnlock();
    assert.equal(await valueOf('Message'), 'helo');
    await ana.tap('Continue');
    await ana.tap('Encrypt');
    await ana.sees('For Eve, Ana');
    await ana.sees('From Ana');
});

test('a message that went out leaves no plaintext behind, and its file opens', async () => {
    await ana.tap('Back');
    await ana.tap('Back');
    await ana.type('Message', 'hello');
    await ana.tap('Continue');
    await ana.tap('Encrypt');
    await ana.sees('For Eve, Ana');
    const sent = await ana.save('Share as file');
    await ana.tap('Copy');
    await ana.sees('Copied');
    for (const title of ['Encrypted message', 'Recipients', 'Text']) {
        await ana.reaches(title);
        await ana.tap('Back');
    }
    await ana.tap('Text');
    assert.equal(await valueOf('Message'), '');
    await ana.tap('Back');
    await ana.decrypt(sent);
    await ana.sees('hello');
    await ana.restart();
});

test('an encrypted message outlives a lock, and is not dropped unsent without a question', async () => {
    await ana.tab('Encrypt');
    await ana.tap('Text');
    await ana.type('Message', 'hello');
    await ana.tap('Continue');
    await ana.encryptFor('Ana');
    await ana.tap('Done');
    await ana.sees(words.leave.unsentText);
    await ana.tap('Cancel');
    const before = await openedTexts();
    await lockAndUnlock();
    await ana.tap('Back');
    await ana.sees(words.leave.unsentText);
    assert.deepEqual(await openedTexts(), before);
    await ana.tap('Discard');
    await ana.tap('Text');
    assert.equal(await valueOf('Message'), '');
});
