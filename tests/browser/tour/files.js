import { cardFor, onDisk, picture, vector } from '../samples.js';
import { file } from '../user.js';
import { LONG_NAME, LONG_WORD } from './people.js';

const LONG_FILE = 'Scan of the signed contract, with both appendices (final).jpg';

const naming = (words, name) => words.replace('%{name}', name);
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
    await user.tap(naming(w.selection.remove, LONG_WORD));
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
    if (await user.find('button', naming(w.selection.remove, 'film.mov')).count()) return;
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
    await look('result_cancelled');
    await user.tap(common.done);
    await look('leave');
    await user.tap(common.cancel);
    await back();
    await user.reaches(w.recipients.title);
    await back();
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

    await user.pick(w.encrypt.files, [picture(LONG_FILE), file('clip.mov', Buffer.alloc(20e6))]);
    await user.choose(w.sendAs.title, w.sendAs.mail);
    await user.tap(w.recipients.sameAsLast);
    await user.tap(w.recipients.encrypt);
    const sharePart = (number) =>
        w.parts.shareOf.replace('%{number}', number).replace('%{total}', 3);
    await user.find('button', sharePart(1)).waitFor();
    await look('result_parts');
    const parts = [];
    for (const number of [1, 2, 3]) parts.push(...(await user.save(sharePart(number))));
    await user.tap(common.done);
    trip.containers = { one, several, parts };
}

export async function decrypting({ user, w, common, look, containers }) {
    await user.tab(w.tabs.decrypt);
    await look('decrypt');
    await user.pick(w.decrypt.files, [containers.one]);
    await user.reaches(w.result.decrypted);
    await look('decrypted');
    await user.tap(naming(w.decrypt.show, LONG_FILE));
    await look('viewer');
    await user.tap(w.viewer.close);
    await user.tap(common.discard);

    await user.pick(w.decrypt.files, [containers.several, vector('small.dfx')]);
    await user.reaches(w.result.decrypted);
    await user.tick('IMG_2.jpg');
    await look('decrypted_many');
    await user.save(common.saveToFiles);
    await look('decrypted_saved');
    await user.tap(common.discard);

    await user.pick(w.decrypt.files, containers.parts.toSpliced(1, 1));
    await user.sees(w.parts.itemWaiting);
    await look('parts_missing');
    await user.tap(common.discard);
    await user.sees(w.leave.parts);
    await look('leave_parts');
    await user.tap(common.discard);
}
