import { cardFor, filled, onDisk, picture } from '../samples.js';
import { PASSWORD, file } from '../user.js';
import { LONG_NAME, LONG_WORD } from './people.js';

export const LONG_FILE = 'Scan of the signed contract, with both appendices (final).jpg';

const continueWithTicked = (user) => user.press(user.page.getByRole('button').last());

export async function selecting({ user, w, common, look, folder }) {
    await user.tab(w.tabs.encrypt);
    await look('encrypt');
    await user.tap(w.encrypt.photos);
    await user.sees(w.photos.emptyLimited);
    await look('empty_grid');
    const names = [LONG_FILE, 'IMG_2.jpg', 'IMG_3.jpg', 'IMG_4.jpg', 'IMG_5.jpg'];
    await user.pick(w.photos.selectMore, names.map(picture));
    await user.tick(LONG_FILE);
    await user.tick('IMG_2.jpg');
    await look('grid');
    await user.tap(common.back);
    await look('leave_grid');
    await user.tap(common.cancel);
    await continueWithTicked(user);
    await user.sees(w.recipients.noContacts);
    await look('recipients_no_contacts');

    for (const name of [LONG_NAME, LONG_WORD, 'Chie']) {
        const lookOnce = name === LONG_WORD ? look : () => {};
        await user.tap(w.contacts.import);
        await lookOnce('import_card');
        await user.type(w.import.cardText, cardFor(name));
        await user.tap(common.continue);
        await lookOnce('card_review');
        await user.tap(w.import.add);
        await user.sees(w.exchange.sendBack);
        await lookOnce('contact_added');
        await user.tap(common.done);
    }
    await user.tick('Chie');
    await user.find('button', w.selection.addFiles).scrollIntoViewIfNeeded();
    await look('recipients');
    await user.tap(filled(w.selection.remove, { name: LONG_WORD }));
    await user.tap(w.recipients.includeMe);

    await user.pick(w.selection.addFiles, [
        onDisk(folder, 'disk.iso', 2 ** 32 + 1),
        onDisk(folder, 'film.mov', 2 ** 32),
    ]);
    await user.sees(w.errors.too_large);
    await look('recipients_skipped');
    await user.tap(w.sendAs.title);
    await look('send_as');
    await user.press(user.find('radio', w.sendAs.signal));
    await user.find('radio', w.sendAs.signal).waitFor({ state: 'detached' });
    // A tablet has the list in view already.
    const removeFilm = user.find('button', filled(w.selection.remove, { name: 'film.mov' }));
    if (await removeFilm.count()) return;
    await user.tap(w.selection.title);
    await look('selection');
    await user.tap(common.done);
}

export async function encrypting(trip) {
    const { user, w, common, back, look } = trip;
    await user.tap(w.recipients.encrypt);
    await user.page.getByRole('progressbar', { name: w.progress.encrypt }).waitFor();
    await user.sees('film.mov');
    await look('progress');
    await user.tap(common.cancel);
    await user.sees(w.recipients.stoppedByCancel);
    await look('recipients_cancelled');
    await back();
    await look('leave');
    await user.tap(common.discard);

    await user.pick(w.encrypt.files, [picture(LONG_FILE)]);
    await user.tap(w.recipients.sameAsLast);
    await user.tap(w.recipients.encrypt);
    const [one] = await user.save(common.saveToFiles);
    await user.tap(common.done);

    await user.pick(w.encrypt.files, [LONG_FILE, 'IMG_2.jpg', 'IMG_3.jpg'].map(picture));
    await user.sees(w.recipients.sameAsLast);
    await look('same_as_last');
    await user.tap(w.recipients.sameAsLast);
    await user.tap(w.recipients.encrypt);
    await user.reaches(w.result.encrypted);
    await look('result');
    const [several] = await user.save(common.share);
    await look('result_shared');
    await user.tap(common.done);
    trip.containers = { one, several };
}

export async function inParts({ user, w, common, back, look, containers }) {
    const sharePart = (number) => filled(w.parts.shareOf, { number, total: 3 });
    await user.pick(w.encrypt.files, [picture('IMG_1.jpg'), file('clip.mov', Buffer.alloc(20e6))]);
    await user.choose(w.sendAs.title, w.sendAs.mail);
    await user.tap(w.recipients.sameAsLast);
    await look('recipients_parts');
    await user.tap(w.recipients.encrypt);
    await user.find('button', sharePart(1)).waitFor();
    await look('result_parts');
    containers.parts = await user.save(sharePart(1));
    await look('result_parts_begun');
    await back();
    await look('encrypt_waiting');
    await user.entries().last().scrollIntoViewIfNeeded();
    await look('outbox');
    await user.openEntry('IMG_1.jpg');
    for (const number of [2, 3]) containers.parts.push(...(await user.save(sharePart(number))));
    await look('result_parts_shared');
    await user.tap(common.done);
}

/** Leaves its entry in the outbox, unsent and with one file lost. */
export async function oneFileEach({ user, w, common, back, look }) {
    await user.pick(w.encrypt.files, ['IMG_2.jpg', LONG_FILE, 'IMG_3.jpg'].map(picture));
    await user.choose(w.sendAs.title, w.sendAs.each);
    await user.tap(w.recipients.sameAsLast);
    await user.tick(LONG_WORD);
    await user.reportFreeSpace(1000);
    await user.tap(w.recipients.encrypt);
    await user.reaches(w.recipients.everyFileTitle);
    await look('each_opens_all');
    await user.tap(w.recipients.encryptForAll);
    const makeRoom = user.page.getByRole('button', {
        name: w.recipients.deleteFinished.split('%{size}')[0],
    });
    await makeRoom.waitFor();
    await look('recipients_no_space');
    await user.press(makeRoom);
    await makeRoom.waitFor({ state: 'detached' });
    await user.reportFreeSpace(1e10);
    await user.tap(w.recipients.encrypt);
    await user.tap(w.recipients.encryptForAll);
    await user.reaches(w.result.encrypted);
    await look('result_each');
    await user.tap(common.delete);
    await look('delete_entry');
    await user.tap(common.cancel);
    await back();
    await user.loseFile((await user.storedIn('outbox')).sort()[0]);
}

/** The waiting entry, once a recipient's key is replaced, and then with its record spoilt. */
export async function troubledEntries({ user, w, common, back, look }) {
    await user.tab(w.tabs.encrypt);
    await user.openEntry(w.result.keyGone);
    await user.sees(w.result.encryptAgain);
    await look('result_lost');
    await user.tap(common.share);
    await user.sees(w.result.keyGoneQuestion);
    await look('result_key_gone');
    await back();
    await user.entries().scrollIntoViewIfNeeded();
    await look('outbox_troubled');

    await user.spoilRecords();
    await user.tap(w.home.lock);
    await user.type(w.password.label, PASSWORD);
    await user.tap(w.lock.unlock);
    await user.openEntry(w.result.recordUnreadable);
    await look('result_unreadable');
    await back();
    await user.tab(w.tabs.decrypt);
    await user.entries(w.result.recordUnreadable).scrollIntoViewIfNeeded();
    await look('received_unreadable');
}
