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
export const jobOf = (app) => app.job.store.getState();
export const phaseOf = (app) => jobOf(app).phase;

/** Each input's error code, or else its status. */
export const outcomes = (app) =>
    jobOf(app).inputs.map(({ error, status }) => error?.code ?? status);
export const namesOf = (rows) => rows.map(({ name }) => name);
export const outputNames = (app) => namesOf(jobOf(app).outputs);

export function strangerCard(name) {
    const core = createCore();
    return core.encodeCard({ name, ...core.generateKeys() });
}

export async function chooseForSelf(app, items) {
    await app.job.take('encrypt', items);
    app.job.audience.toggle(identityOf(app).fingerprint);
}

/** Encrypts `{ name: content }` to the app's own identity, and gives the container as a picked file. */
export async function sealed(app, contents) {
    await chooseForSelf(app, addFiles(app, contents));
    await app.job.start();
    const [{ name, file }] = jobOf(app).outputs;
    const item = addFile(app.disk, name, bytesOf(app.disk.cache.get(file.uri)));
    await app.job.close();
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
