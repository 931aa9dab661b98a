/** Share on Decrypted: encrypting for someone else, or sending the plaintext. */
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { jpeg, jpegSegment } from '../services/picture_samples.js';
import { correspondent } from '../services/texts.js';
import { browsersForTests } from './browser.js';
import { assertSameFiles, containerFor, filesFor } from './containers.js';
import { MARKER, catalog } from './samples.js';
import { eventually, file } from './user.js';

const words = catalog('en');
const browsers = await browsersForTests();
const ana = await (await browsers.newUser()).setUp('Ana');
const anaCard = await ana.card('Ana');
const bo = correspondent('Bo');
await ana.addContact(bo.card);
await ana.tap('Settings');
await ana.choose('Auto-lock', 'Immediately');
await ana.tap('Back');

// Large enough for a file of its own in private storage, where it can be counted.
const comments = (name) => Array(3).fill(jpegSegment(0xfe, Buffer.alloc(60_000, MARKER + name)));
const photos = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) =>
    file(name, jpeg(400, 300, ...comments(name)), 'image/jpeg'),
);
const container = await containerFor(
    anaCard,
    Object.fromEntries(photos.map(({ name, buffer }) => [name, buffer])),
);

const downloaded = [];
ana.page.on('download', (one) => downloaded.push(one.suggestedFilename()));

const holdsPlaintext = (count) =>
    eventually(async () =>
        assert.equal((await ana.storedIn('plain', 'staging', 'incoming')).length, count),
    );

/** Encrypts the selection for Bo, who must get just `expected`, from Ana, in the only download. */
async function reachesBo(expected) {
    await ana.reaches('Recipients');
    assert.equal(await ana.page.getByRole('checkbox', { checked: true }).count(), 0);
    await ana.encryptFor('Bo');
    const sent = await ana.save('Share');
    assert.deepEqual(await filesFor(bo.keys, sent, anaCard), expected);
    assert.ok(!sent[0].buffer.includes(MARKER));
    await ana.tap('Done');
    await ana.reaches('Offline File Encryption');
    await holdsPlaintext(0);
    assert.deepEqual(downloaded, [sent[0].name]);
}

beforeEach(async () => {
    downloaded.length = 0;
    await ana.decrypt([container]);
});

test('the ticked items are encrypted for someone, and Back from Recipients loses none', async () => {
    for (const name of ['a.jpg', 'c.jpg']) await ana.tick(name);
    for (const button of ['Share (2)', 'Encrypt for someone', 'Back']) await ana.tap(button);
    await ana.sees(/^2 of 3 selected/);
    await holdsPlaintext(3);
    for (const button of ['Share (2)', 'Back', 'Share (2)', 'Encrypt for someone'])
        await ana.tap(button);
    await reachesBo([photos[0], photos[2]]);
});

test('the viewer forwards only the picture in view', async () => {
    await ana.tick('a.jpg');
    for (const button of ['Show b.jpg', 'Share b.jpg', 'Encrypt for someone'])
        await ana.tap(button);
    await reachesBo([photos[1]]);
});

const STEPS = ['Show b.jpg', 'Share b.jpg', 'Encrypt for someone', 'Same as last time', 'Encrypt'];

for (const [lastStep, shown, afterUnlock] of [
    ['Share b.jpg', 'Share unencrypted', words.decrypt.removedByLock],
    ['Encrypt for someone', 'Same as last time', words.decrypt.removedByLock],
    ['Same as last time', 'Chosen: 1', words.decrypt.removedByLock],
    ['Encrypt', 'Encrypted', 'Encrypted'],
]) {
    test(`a lock after “${lastStep}” leaves no plaintext`, async () => {
        for (const button of STEPS.slice(0, STEPS.indexOf(lastStep) + 1)) await ana.tap(button);
        await ana.sees(shown);
        await holdsPlaintext(3);
        await ana.setVisible(false);
        await holdsPlaintext(0);
        await ana.setVisible(true);
        await ana.unlock();
        await ana.sees(afterUnlock);
        await ana.tap('Back');
        await ana.reaches('Offline File Encryption');
        assert.deepEqual([await ana.stores(MARKER), downloaded], [false, []]);
    });
}

test('the viewer closes after its Share, and a shared picture does not go with the next', async () => {
    const viewer = ana.page.getByTestId('viewer');
    await ana.tick('a.jpg');
    for (const button of ['Show a.jpg', 'Share a.jpg']) await ana.tap(button);
    assertSameFiles(await ana.save('Share unencrypted'), [photos[0]]);
    await viewer.waitFor({ state: 'detached' });

    await ana.tap('Decrypt again');
    await ana.sees('0 of 3 selected');
    await ana.tick('b.jpg');
    await ana.tap('Share (1)');
    assertSameFiles(await ana.save('Share unencrypted'), [photos[1]]);
    await ana.sees('0 of 2 selected');
    await ana.tap('Discard');
    assert.deepEqual(downloaded, ['a.jpg', 'b.jpg']);
});
