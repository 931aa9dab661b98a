import { createCore } from '../../../core/index.js';

export const LONG_NAME = 'Maximiliane Oleksandrivna von Hohenzollern-Sigmaringen';
export const LONG_WORD = 'Wolfeschlegelsteinhausenbergerdorffwelchevoralternwaren';

export async function messages({ user, w, common, look }) {
    await user.tab(w.tabs.encrypt);
    await user.tap(w.encrypt.text);
    await user.type(w.text.message, 'See you at eight.');
    await look('write_text');
    await user.tap(common.continue);
    await user.sees(w.recipients.sameAsLast);
    await look('text_recipients');
    await user.tick('Ana');
    await user.sees(w.recipients.notBackedUp);
    await look('only_myself');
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

export async function contacts({ user, w, common, back, look }) {
    await user.tab(w.tabs.contacts);
    await look('contacts');
    await user.tap(LONG_WORD);
    await look('contact');
    const core = createCore();
    await user.tap(w.contacts.replaceCard);
    await user.type(w.import.cardText, core.encodeCard({ name: 'Wolfe', ...core.generateKeys() }));
    await user.tap(common.continue);
    await look('same_person');
    await user.tap(w.import.samePerson);
    await look('replace_key');
    await user.tap(w.import.replaceSubmit);
    await user.tap(common.delete);
    await look('delete_contact');
    await user.tap(common.cancel);
    await back();
}
