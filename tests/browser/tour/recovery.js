import { createCore } from '../../../core/index.js';
import { seededDocument } from '../../services/seeding.js';
import { fixture } from '../samples.js';
import { PASSWORD } from '../user.js';

async function restartOn({ user, w }, stored) {
    await user.storeVault(JSON.stringify(stored));
    await user.page.reload();
    await user.type(w.password.label, PASSWORD);
    await user.tap(w.lock.unlock);
}

/** Damaged records and the questions around a backup. It starts afresh, on a vault of its own. */
export async function recovery(trip) {
    const { user, w, common, back, look, light } = trip;
    const people = { identities: ['Ana', 'Work'], contacts: ['Bo', 'Chie'] };
    const config = { dark: !light };
    const old = JSON.parse(seededDocument({ ...people, config, realScrypt: true }));
    old.identities[1].sealedSecret = '';
    old.contacts[0].verified = true;
    old.contacts[1].addedAt = '';
    await restartOn(trip, old);

    await user.tab(w.tabs.contacts);
    await look('damaged_contacts');
    await user.tap(w.damage.contacts.replace('%{total}', 1));
    await look('delete_damaged_contacts');
    await user.tap(common.cancel);
    await user.tab(w.tabs.identities);
    await look('damaged_identity');
    await user.tap(w.damage.identity);
    await user.tap(common.delete);
    await look('delete_damaged_identity');
    await user.tap(common.cancel);

    await user.tap('Ana');
    await user.tap(w.backup.export);
    for (const label of [w.backup.appPassword, w.backup.password, w.password.confirm]) {
        await user.type(label, PASSWORD);
    }
    await user.tap(w.backup.export);
    await user.tap(common.done);
    await look('unsaved_backup');
    await user.tap(common.cancel);
    await look('backup_ready');
    const backup = await user.save(common.saveToFiles);

    const stored = await user.vault();
    await restartOn(trip, { ...stored, index: [], identities: [] });
    await user.sees(w.outcome.repaired);
    await look('outcome');
    await user.tap(common.continue);
    await back();
    await user.tab(w.tabs.contacts);
    await user.tap('Bo');
    const core = createCore();
    await user.tap(w.contacts.replaceCard);
    await user.type(w.import.cardText, core.encodeCard({ name: 'Bo', ...core.generateKeys() }));
    for (const button of [common.continue, w.import.samePerson, w.import.replaceSubmit])
        await user.tap(button);
    await user.find('switch', w.contacts.verified).waitFor();
    await back();
    await user.tab(w.tabs.identities);
    await user.tap(w.identities.add);
    await user.tab(w.identities.restore);
    await user.pick(common.chooseFile, [fixture('container.dfx')]);
    await look('restore_wrong_file');
    await user.pick(common.chooseFile, backup);
    await user.type(w.backup.password, 'not this one');
    await user.tap(w.identities.restoreSubmit);
    await user.sees(w.errors.wrong_password);
    await look('restore_wrong_password');
    await user.type(w.backup.password, PASSWORD);
    await user.tap(w.identities.restoreSubmit);
    await user.sees(w.backup.answerAll);
    await look('restore_offer');
}
