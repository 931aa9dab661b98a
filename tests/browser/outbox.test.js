/** A set of 17 parts waits in the outbox, and holds nothing else up. The tests run in order. */
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { correspondent } from '../services/texts.js';
import { browsersForTests } from './browser.js';
import { assertSameFiles, filesFor } from './containers.js';
import { written } from './samples.js';
import { file } from './user.js';

const browsers = await browsersForTests();
let ana = await (await browsers.newUser({ viewport: { width: 320, height: 568 } })).setUp('Ana');
const anaCard = await ana.card('Ana');
const [bo, chie] = ['Bo', 'Chie'].map(correspondent);

// No two of these fit one mail.
const scans = Array.from({ length: 17 }, (_, at) => file(`scan_${at + 1}.pdf`, randomBytes(9.1e6)));
const letter = file('letter.txt', 'Dear Chie');
const sent = [];

const finishedTick = () => ana.find('img', 'Every file has been saved or shared');

/** Resolves to the places on the screen that were tapped. */
async function shareParts(first, last) {
    const places = new Set();
    for (let number = first; number <= last; number += 1) {
        const label = `Share part ${number} of 17`;
        places.add(JSON.stringify(await ana.find('button', label).boundingBox()));
        sent.push(...(await ana.save(label)));
        await ana.find('button', `Share part ${number} again`).click({ trial: true });
    }
    return places;
}

async function beKilled() {
    ana = await browsers.relaunch(ana);
    await ana.unlock();
}

test('four parts go at one tap each, on a button that stays where it is', async () => {
    for (const { card } of [bo, chie]) await ana.addContact(card);
    await ana.selectFiles(written(browsers.folder, scans));
    await ana.choose('Send as', 'Files of up to 18 MB, for mail');
    await ana.encryptFor('Bo');
    assert.equal((await shareParts(1, 4)).size, 1);
    assert.equal(await finishedTick().count(), 0);
});

test('Home counts the waiting set, and something else goes to another person', async () => {
    await ana.tap('Back');
    await ana.find('tab', 'Encrypt (1)').getByText('1').waitFor();
    await ana.selectFiles([letter]);
    await ana.encryptFor('Chie');
    sent.push(...(await ana.save('Share')));
    await ana.tap('Done');
});

test('the outbox outlives a lock and a kill, with the unfinished set first', async () => {
    const cards = [/^scan_1\.pdf\+16.*For Bo.*Shared 4 of 17/, /^letter\.txt.*For Chie.*Shared/];
    await ana.lists(...cards);
    await ana.lockAndUnlock();
    await ana.lists(...cards);
    await beKilled();
    await ana.lists(...cards);
});

test('after the last part, Done and another kill, part 9 goes again as it was', async () => {
    await ana.openEntry('For Bo');
    await shareParts(5, 17);
    await finishedTick().waitFor();
    await ana.tap('Done');
    await ana.find('tab', 'Encrypt').waitFor();
    await beKilled();

    await ana.openEntry('Shared 17 of 17');
    assertSameFiles(
        await ana.save('Share Part 9 of 17'),
        sent.filter(({ name }) => /^[0-9a-f]{8}-09of17\.dfx$/.test(name)),
    );
    await ana.find('button', 'Share part 10 of 17').waitFor();
});

test('each recipient can open exactly their own items', async () => {
    assertSameFiles(await filesFor(bo.keys, sent, anaCard), scans);
    assertSameFiles(await filesFor(chie.keys, sent, anaCard), [letter]);
});

test('a part that the system deletes while the app runs is named as lost, and passed over', async () => {
    await ana.tap('Done');
    await ana.loseFile((await ana.storedIn('outbox')).find((path) => path.endsWith('_10')));
    await ana.openEntry('For Bo');
    await ana.save('Share part 9 again');
    await ana.sees('Files that the system has deleted or cut short: 1');
    await ana.find('button', 'Share part 11 of 17').waitFor();
});
