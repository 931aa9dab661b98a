import { PASSWORD } from '../user.js';

export async function firstLaunch({ user, w, common, look }) {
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

export async function settings({ user, w, common, back, look, light }) {
    await user.tap(w.settings.title);
    if (light) await user.press(user.find('switch', w.settings.dark));
    await look('settings');
    await user.tap(w.settings.language);
    await look('language');
    await user.tap(common.cancel);
    await user.choose(w.settings.language, w.settings.systemLanguage);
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

export async function identities({ user, w, common, back, look }) {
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
    await user.type(w.backup.password, PASSWORD);
    await user.tap(w.backup.export);
    await user.sees(w.errors.passwords_differ);
    await look('export_backup');
    await back();
    await back();
    await user.tab(w.tabs.contacts);
    await look('no_contacts');
}

export async function lock({ user, w, look }) {
    await user.tap(w.home.lock);
    await user.tap(w.lock.unlock);
    await look('lock');
    await user.tap(w.erase.forgot);
    await user.tap(w.erase.submit);
    await look('erase');
    await user.tap(w.common.cancel);
}
