import { cardFor, catalog, onDisk, picture, vector } from './samples.js';
import { PASSWORD } from './user.js';

const LONG_NAME = 'Maximiliane Oleksandrivna von Hohenzollern-Sigmaringen';

/** Visits every screen in the language `tag`, and calls `look(name)` at each. */
export async function tour({ user, folder, tag, light, look }) {
    const w = catalog(tag);
    const { common } = w;
    const back = () => user.tap(common.back);
    const lastButton = () => user.page.getByRole('button').last().click();

    async function gate() {
        await user.tap(w.welcome.submit);
        await look('welcome');
        await user.type(w.password.label, PASSWORD);
        await user.type(w.password.confirm, PASSWORD);
        await user.tap(w.welcome.submit);
        await user.type(common.name, 'Ana');
        await look('create_identity');
        await user.tap(w.identities.createSubmit);
        await user.sees(w.backup.offer);
        await look('backup_offer');
        await user.tap(w.backup.later);
    }

    async function settings() {
        await user.tap(w.settings.title);
        if (light) await user.find('switch', w.settings.dark).click();
        await look('settings');
        await user.tap(w.settings.language);
        await look('language');
        await user.tap(common.cancel);
        for (const [button, name] of [
            [w.about.title, 'about'],
            [w.settings.changePassword, 'change_password'],
        ]) {
            await user.tap(button);
            await look(name);
            await back();
        }
        await back();
    }

    async function identities() {
        await look('identities');
        await user.tap(w.identities.add);
        await user.tab(w.identities.restore);
        await look('restore');
        await back();
        await user.tap('Ana');
        await user.sees(w.identities.card);
        await look('identity');
        await user.tap(common.delete);
        await look('delete_identity');
        await user.tap(common.cancel);
        await user.tap(w.backup.export);
        await look('export_backup');
        await back();
        await back();
        await user.tab(w.tabs.contacts);
        await look('no_contacts');
    }

    async function selecting() {
        await user.tab(w.tabs.encrypt);
        await look('encrypt');
        await user.tap(w.encrypt.photos);
        await user.sees(w.photos.emptyLimited);
        await look('empty_grid');
        await user.pick(
            w.photos.selectMore,
            [1, 2, 3, 4, 5].map((number) => picture(`IMG_${number}.jpg`)),
        );
        await user.tick('IMG_2.jpg');
        await user.tick('IMG_1.jpg');
        await look('grid');
        await lastButton();
        await user.sees(w.recipients.noContacts);
        await look('recipients_no_contacts');
        await user.tap(w.contacts.import);
        await look('import_card');
        await user.type(w.import.cardText, cardFor(LONG_NAME));
        await user.tap(common.continue);
        await look('card_review');
        await user.tap(w.import.add);
        await user.pick(w.selection.addFiles, [
            onDisk(folder, 'disk.iso', 2 ** 32 + 1),
            onDisk(folder, 'film.mov', 2 ** 32),
        ]);
        await user.tick(LONG_NAME);
        await look('recipients');
        await user.tap(w.recipients.includeMe);
    }

    async function batches() {
        await user.tap(w.recipients.encrypt);
        await user.sees('film.mov');
        await user.page.getByRole('progressbar').waitFor();
        await look('progress');
        await user.tap(common.cancel);
        await look('result');
        await back();
        await look('leave');
        await user.tap(common.cancel);
        const containers = await user.save(common.saveToFiles, 2);
        await user.tap(common.done);
        await user.tap(common.discard);

        await user.tab(w.tabs.decrypt);
        await look('decrypt');
        for (const [name, files] of [
            ['decrypted', [containers[0]]],
            ['decrypted_many', [...containers, vector('small.dfx')]],
        ]) {
            await user.pick(w.decrypt.files, files);
            await user.reaches(w.result.decrypted);
            await look(name);
            await user.tap(common.discard);
        }
    }

    async function text() {
        await user.tab(w.tabs.encrypt);
        await user.tap(w.encrypt.text);
        await user.type(w.text.message, 'See you at eight.');
        await look('write_text');
        await user.tap(common.continue);
        await user.tick('Ana');
        await user.tap(w.recipients.encrypt);
        await user.tap(common.copy);
        await look('text_result');
        await user.tap(common.done);
        await user.tab(w.tabs.decrypt);
        await user.tap(w.decrypt.text);
        await user.tap(w.decrypt.submit);
        await look('paste_text');
        await user.tap(common.paste);
        await user.sees('See you at eight.');
        await look('message');
        await user.tap(common.discard);
    }

    async function contactsAndLock() {
        await user.tab(w.tabs.contacts);
        await look('contacts');
        await user.tap(LONG_NAME);
        await look('contact');
        await back();
        await user.tap(w.home.lock);
        await user.tap(w.lock.unlock);
        await look('lock');
    }

    for (const part of [gate, settings, identities, selecting, batches, text, contactsAndLock])
        await part();
}
