import assert from 'node:assert/strict';
import { createCore } from '../../core/index.js';
import { startServices } from '../../services/index.js';
import { addFile, bytesOf, memoryDevice, newDisk } from './memory_device.js';

export const PASSWORD = 'correct horse battery';
export const MARKER = 'a very private marker';

export const twice = (password) => ({ password, confirmation: password });
export const refuses = (task, code) => assert.rejects(async () => task(), { code });
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export const startOn = async (device) => ({
    ...(await startServices(device, () => 'Unlock')),
    device,
});

export const start = async (disk = newDisk(), options) => ({
    ...(await startOn(memoryDevice(disk, options))),
    disk,
});

export async function unlocked(disk, options) {
    const app = await start(disk, options);
    await app.passwords.unlock(PASSWORD);
    return app;
}

/** An unlocked app with one identity. */
export async function person(name = 'Ana', options) {
    const app = await start(newDisk(), options);
    await app.passwords.setUp(twice(PASSWORD));
    await app.identities.create(name);
    return app;
}

export const identityOf = (app) => app.vault.document().identities[0];
export const cardOf = (app) => app.identities.cardOf(identityOf(app));
export const importCard = (app, card) => app.contacts.accept(app.cards.read(card).offers[0].card);
export const namesOf = (rows) => rows.map(({ name }) => name);

export const selectionOf = (app) => app.selection.store.getState();
export const openedOf = (app) => app.opened.store.getState();
export const outboxOf = (app) => app.outbox.store.getState().entries;
export const receivedOf = (app) => app.received.store.getState();

/** The outbox entry that is on Result. */
export const resultOf = (app) => app.outbox.withId(app.result.store.getState().entryId);

/** The bytes of each of an outbox entry's files. */
export const containersOf = (app, entry = resultOf(app)) =>
    entry.files.map(({ slot }) => bytesOf(app.disk.cache.get(`outbox/${slot}`)));

/** Resolves once the app has done all that it does by itself. */
export async function atRest({ device, run }) {
    for (let calls; calls !== device.callCount || !run.isIdle();) {
        calls = device.callCount;
        // Work that has paused for the screen goes on after a timer, and may pause once more.
        await new Promise((resolve) => setTimeout(resolve));
        await new Promise((resolve) => setTimeout(resolve));
        if (device.isDead) return;
    }
}

export const waitingIn = ({ inbox }) =>
    inbox.store.getState().waiting.map(({ type, items = [] }) => [type, ...namesOf(items)]);

/** The marks of each of an outbox entry's files, such as 'files,share'. */
export const marksOf = ({ files }) => files.map(({ marks }) => marks.join());

/** Locks the app if it is unlocked, and unlocks it. */
export async function lockAndUnlock(app) {
    app.session.lock();
    await app.passwords.unlock(PASSWORD);
    await atRest(app);
}

/** Kills the app, and launches it again, still locked. */
export function relaunched({ device, disk }, options) {
    device.intercept = () => new Promise(() => {});
    return start(disk, options);
}

/** Kills the app, and launches and unlocks it again. */
export async function restarted(app, options) {
    const next = await relaunched(app, options);
    await lockAndUnlock(next);
    return next;
}

export function strangerCard(name) {
    const core = createCore();
    return core.encodeCard({ name, ...core.generateKeys() });
}

export async function chooseForSelf(app, items) {
    await app.selection.add(items);
    app.selection.audience.toggle(identityOf(app).fingerprint);
}

/** Encrypts `{ name: content }` to the app's own identity, and gives the container as a picked file. */
export async function sealed(app, contents) {
    await chooseForSelf(app, addFiles(app, contents));
    await app.encrypting.start();
    const item = addFile(app.disk, resultOf(app).files[0].name, containersOf(app)[0]);
    await app.result.remove();
    return item;
}

export const addFiles = ({ disk }, contents, options) =>
    Object.entries(contents).map(([name, content]) => addFile(disk, name, content, options));

/** Runs `act` just before the `count`th call named `name`. */
export function before(app, name, count, act) {
    let seen = 0;
    app.device.intercept = (called, perform, failure) => {
        if (called === name && ++seen === count) act(failure);
        return perform();
    };
}

export const failAt = (app, name, count = 1) =>
    before(app, name, count, (failure) => {
        throw failure;
    });

/** Fails every call with one of these names from now on. With none, the device works again. */
export function failAll(app, ...names) {
    app.device.intercept = (name, perform, failure) =>
        names.includes(name) ? Promise.reject(failure) : perform();
}
