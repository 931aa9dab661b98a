import assert from 'node:assert/strict';
import { readFileSync, renameSync, utimesSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { browsersForTests } from './browser.js';
import { MARKER, cardFor, catalog, filled, onDisk, picture } from './samples.js';
import { eventually, file } from './user.js';

const words = catalog('en');
const browsers = await browsersForTests();
const { folder } = browsers;
const ana = await browsers.newUser();
const small = onDisk(folder, 'small.txt');
// Large enough for a file of its own in private storage, where it can be counted.
writeFileSync(small, MARKER.padEnd(200_000));
// Long enough to act while it is being encrypted, on any machine.
const large = onDisk(folder, 'large.mov', 2 ** 32);

/** An entry's files also have a record, which goes with them. */
const filesKept = (count) =>
    eventually(async () => {
        const stored = await ana.storedFiles();
        assert.equal(stored.filter((path) => !count || !path.startsWith('entries/')).length, count);
    });
const nothingLeaks = () => eventually(async () => assert.equal(await ana.stores(MARKER), false));

async function deleteEntry() {
    await ana.tap('Delete');
    await ana.sees(words.leave.entry);
    await ana.tap('Delete');
    await filesKept(0);
}

test('an identity and a contact can be added without losing the selection', async () => {
    await ana.setPassword();
    await ana.tap('Back');
    await ana.selectFiles([small]);
    await ana.tap('Add identity');
    await ana.createIdentity('Ana');
    await ana.tap('Encrypt');
    await ana.sees('Choose at least one recipient.');
    await ana.page.getByText('you need their contact card').waitFor();
    await ana.importCard(cardFor('José Núñez'));
    await ana.importCard(cardFor('Chie'));
    for (const name of ['José Núñez', 'Chie']) await ana.tick(name);
    await ana.sees('1 item · 200 kB');
});

test('the choice survives searching, and one tap includes yourself', async () => {
    await ana.type('Search', 'NUNEZ');
    await eventually(async () => assert.equal(await ana.page.getByRole('checkbox').count(), 1));
    await ana.tick('José Núñez');
    await ana.type('Search', 'chi');
    await ana.tick('Chie');
    await ana.sees('Chosen: 2');
    await ana.sees('You will not be able to open the result.');
    await ana.tap('Include me');
    await ana.sees('Chosen: 3');
    assert.equal(await ana.text('You will not be able to open the result.').count(), 0);
    await ana.tap('Encrypt');
    await ana.sees('For José Núñez, Chie, Ana');
});

test('Done keeps a file that was never sent, and Delete asks first', async () => {
    await ana.tap('Done');
    await ana.openEntry('Not sent yet');
    await ana.tap('Delete');
    await ana.tap('Cancel');
    await filesKept(1);
    await nothingLeaks();
    await deleteEntry();
});

test('41 files with awkward names go out at once, and come back at once', async () => {
    const names = [
        'two words #1 100%.txt',
        '[a] (b) 😀.bin',
        'no_extension',
        'same.jpg',
        'same.jpg',
    ];
    const files = Array.from({ length: 40 }, (_, index) =>
        file(names[index] ?? `${index}.jpg`, `${MARKER} ${index}`),
    );
    files.push(file('empty', ''));
    const containers = await ana.send(files, 'Ana', 'Chie');
    await filesKept(0);
    assert.deepEqual(
        containers.map(({ name }) => name),
        ['two words #1 100%.txt +40.dfx'],
    );

    await ana.decrypt(containers);
    await ana.find('checkbox', /0 of 41 selected/).waitFor();
    const [saved] = await Promise.all([
        ana.save('Save to Files', files.length),
        ana.page.getByText(/^Saving \d+ of 41$/).waitFor(),
    ]);
    files[4].name = 'same (2).jpg';
    const contents = (list) => list.map(({ name, buffer }) => `${name}: ${buffer}`).sort();
    assert.deepEqual(contents(saved), contents(files));
    await filesKept(0);
    await ana.tap('Done');
});

test('an item over 4 GiB is marked, an item can be removed, and the rest go on', async () => {
    await ana.selectFiles([onDisk(folder, 'huge.iso', 2 ** 32 + 1), large, small]);
    await ana.sees('huge.iso');
    await ana.sees('Larger than the limit of 4 GiB.');
    await ana.sees('2 items · 4.3 GB');
    await ana.tap('Selection');
    await ana.tap('Remove large.mov');
    await ana.tap('Done');
    await ana.encryptFor('Chie');
    await ana.sees(/^1 item · /);
    await ana.sees(/^Items that were not encrypted: 1\./);
    await deleteEntry();
});

test('Cancel deletes all that was written, and keeps the selection and its people', async () => {
    await ana.selectFiles([small, large]);
    await ana.encryptFor('Chie');
    await ana.sees('2 of 2');
    await ana.page.getByText(/^About .+ left$/).waitFor();
    await ana.tap('Cancel');
    for (const text of [words.recipients.stoppedByCancel, '2 items · 4.3 GB', 'Chosen: 1']) {
        await ana.sees(text);
    }
    await filesKept(0);
    await nothingLeaks();
});

test('a lock does the same, and says so', async () => {
    await ana.tap('Encrypt');
    await ana.reaches('Encrypting');
    await ana.page.clock.setFixedTime(Date.now());
    await ana.setVisible(false);
    await ana.page.getByTestId('cover').waitFor();
    await ana.page.clock.setSystemTime(Date.now() + 120_000);
    await ana.setVisible(true);
    await ana.reaches('Locked');
    await filesKept(0);
    await ana.unlock();
    for (const text of [words.recipients.stoppedByLock, '2 items · 4.3 GB', 'Chosen: 1']) {
        await ana.sees(text);
    }
});

test('Change deletes a file that has not left, and a file can be shared twice', async () => {
    for (const button of ['Selection', 'Remove large.mov', 'Done', 'Encrypt', 'Change']) {
        await ana.tap(button);
    }
    await filesKept(0);
    await ana.encryptFor('Ana');
    await ana.sees('For Chie, Ana');
    const [[first], [second]] = [await ana.save('Share'), await ana.save('Share')];
    assert.ok(first.buffer.equals(second.buffer));
    await deleteEntry();
});

test('a file that cannot be read is named, and the rest go only at the next tap', async () => {
    const moved = onDisk(folder, 'moved.txt');
    await ana.selectFiles([small, moved]);
    await ana.sees('2 items · 200 kB');
    renameSync(moved, `${moved}.away`);
    await ana.encryptFor('Ana');
    for (const text of [words.errors.items_skipped, 'moved.txt', words.errors.source_unreadable]) {
        await ana.sees(text);
    }
    await filesKept(0);
    await ana.tap('Encrypt');
    assert.equal((await ana.save('Save to Files'))[0].name, 'small.txt.dfx');
    assert.equal(readFileSync(small, 'utf8').trim(), MARKER);
    await ana.tap('Done');
    await filesKept(0);
});

test('decrypted files go on lock and on launch', async () => {
    const containers = await ana.send([small], 'Ana');
    await ana.tap('Settings');
    await ana.choose('Auto-lock', 'Immediately');
    await ana.tap('Back');
    await ana.decrypt(containers);
    await ana.page.getByText(MARKER).waitFor();
    await filesKept(1);
    await ana.setVisible(false);
    await filesKept(0);
    await ana.setVisible(true);
    await ana.unlock();
    await ana.tap('Decrypt again');
    await ana.page.getByText(MARKER).waitFor();
    await ana.restart();
    await filesKept(0);
});

test('an edited file is named as such, and can be picked again', async () => {
    const draft = onDisk(folder, 'draft.txt');
    await ana.selectFiles([draft, small]);
    await ana.tick('Ana');
    writeFileSync(draft, 'rewritten since it was picked');
    utimesSync(draft, 1, 1);
    await ana.tap('Encrypt');
    await ana.sees('The file was edited or replaced after it was picked.');
    await ana.pick('Add files', [draft]);
    await ana.tap('Encrypt');
    await ana.reaches('Encrypted');
    await ana.page.getByText(/^2 items · /).waitFor();
    await deleteEntry();
});

test('the switch shares under the real name, and is remembered', async () => {
    await ana.selectFiles([small]);
    await ana.encryptFor('Ana');
    await ana.find('switch', 'Share under the real name').click();
    await ana.page.getByRole('switch', { checked: true }).waitFor();
    await eventually(async () => assert.equal((await ana.storedFiles()).length, 2));
    await ana.restart();
    await ana.openEntry('small.txt');
    assert.equal((await ana.save('Share'))[0].name, 'small.txt.dfx');
    await deleteEntry();
});

test('a picture opens full screen, and one that was saved can be decrypted again', async () => {
    const names = Array.from({ length: 30 }, (_, index) => `${index}.jpg`);
    await ana.decrypt(await ana.send(names.map(picture), 'Ana'));
    await ana.tap('Show 29.jpg');
    await ana.find('img', '29.jpg').waitFor();
    await ana.tap('Close');
    await ana.tick('29.jpg');
    await ana.save('Save to Photos');
    await ana.tap('Decrypt again');
    await ana.find('checkbox', /^29\.jpg/).waitFor();
    await ana.find('img', 'In Photos').waitFor();
    await ana.tap('Discard');
    await filesKept(0);
});

test('too little space is named first, and on a real quota a shared file goes only when asked', async () => {
    const session = await ana.page.context().newCDPSession(ana.page);
    const { origin } = new URL(ana.page.url());
    const { usage } = await ana.page.evaluate(() => navigator.storage.estimate());
    // Chromium reserves a growing file's quota in doubling steps, so 6 MB takes 8 MiB.
    await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 8.7e6 });
    await ana.selectFiles([onDisk(folder, 'first', 6e6)]);
    await ana.encryptFor('Ana');
    await ana.save('Share');
    await ana.tap('Done');

    await ana.reportFreeSpace(1000);
    await ana.selectFiles([onDisk(folder, 'second', 6e6)]);
    await ana.encryptFor('Ana');
    await ana.sees('This needs 6 MB of space, and 1 kB is free.');
    await ana.reportFreeSpace(10 * 2 ** 30);
    await ana.tap('Encrypt');
    await ana.sees(words.errors.disk_full);
    await filesKept(1);
    await ana.tap(filled(words.recipients.deleteFinished, { size: '6 MB' }));
    await filesKept(0);
    await ana.tap('Encrypt');
    assert.equal((await ana.save('Save to Files'))[0].name, 'second.dfx');
});
