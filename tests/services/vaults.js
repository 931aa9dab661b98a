/** What the vault's tests share. */
import { newDisk } from './memory_device.js';
import { seededDocument, vaultKeyFor } from './seeding.js';
import { PASSWORD, before, namesOf, twice, unlocked } from './world.js';

export const NEW_PASSWORD = 'a different password';
export const BACKUP_PASSWORD = 'backup password';

export const isUnlocked = ({ session }) => session.store.getState().unlocked;
export const stateOf = ({ vault }) =>
    vault.store.getState().error?.code ?? vault.store.getState().status;
export const reported = ({ outcomes }) =>
    outcomes.store.getState().waiting.map(({ task, error }) => `${task} ${error?.code ?? 'done'}`);

export const repairOf = ({ vault }) => vault.document().unreadRepair;

export const needsBackup = ({ vault }) => vault.document().preferences.contactsChanged;

export const named = (app, name) => {
    const { identities, contacts } = app.vault.document();
    return [...identities, ...contacts].find((one) => one.name === name);
};

/** The names of the sound records, and the labels of the damaged. */
export function census(app) {
    const { identities, contacts, damaged } = app.vault.document();
    return {
        sound: namesOf([...identities, ...contacts]),
        damaged: damaged.map(({ label }) => label.replace(/ \(.*/, '')),
    };
}

/** A disk with a version 1 vault, and an app that has unlocked, and so migrated, one. */
export const oldDisk = (wanted) => ({ ...newDisk(), document: seededDocument(wanted) });
export const seeded = (wanted) => unlocked(oldDisk(wanted));

export function oldDiskWithBiometrics(wanted) {
    const disk = oldDisk({ ...wanted, config: { biometricEnabled: true } });
    const { passwordSalt } = JSON.parse(disk.document).config;
    return {
        ...disk,
        keystore: vaultKeyFor(Buffer.from(passwordSalt, 'base64url')).toString('base64url'),
    };
}

/** A copy of `disk` on which `edit` has changed the stored JSON. */
export function edited(disk, edit) {
    const stored = JSON.parse(disk.document);
    edit(stored);
    return { ...disk, document: JSON.stringify(stored) };
}

export const flipped = (text, at = 40) =>
    text.slice(0, at) + (text[at] === 'A' ? 'B' : 'A') + text.slice(at + 1);

/** The secret keys of every identity, as hex. */
export const secretsOf = (app) =>
    app.session.withKeys(app.vault.document().identities, (keySets) =>
        keySets.map((keys) => Buffer.concat([keys.kemSecret, keys.x25519Secret]).toString('hex')),
    );

export const makeBackup = (app, identity = app.vault.document().identities[0]) =>
    app.backups.make(identity, PASSWORD, twice(BACKUP_PASSWORD));

export async function savedBackup(app, identity) {
    await makeBackup(app, identity);
    await app.backups.save();
    app.backups.close();
    return app.disk.saved.pop();
}

export async function restore(app, file, password = BACKUP_PASSWORD) {
    app.restoring.begin(file);
    return (await app.restoring.open(password)) || app.restoring.accept();
}

export const lockAt = (app, call, count = 1) => before(app, call, count, () => app.session.lock());

/** Makes every call of that name fail, until the returned function is called. */
export function refuseAll({ device }, call) {
    device.intercept = (name, perform, failure) => {
        if (name === call) throw failure;
        return perform();
    };
    return () => (device.intercept = (name, perform) => perform());
}

/** Holds back the next result of `object[method]`. Resolves, once it is held, to its release. */
export function holdNext(object, method) {
    const original = object[method];
    return new Promise((held) => {
        object[method] = async (...args) => {
            object[method] = original;
            const result = await original(...args);
            await new Promise(held);
            return result;
        };
    });
}
