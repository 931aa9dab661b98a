/** The app under test, the people around it, and the model that it is held against. */
import assert from 'node:assert/strict';
import { CodedError } from '../../../core/index.js';
import { CAPS } from '../../../services/sending/packing.js';
import { newDisk } from '../memory_device.js';
import {
    MARKER,
    addFiles,
    atRest,
    cardOf,
    containersOf,
    identityOf,
    importCard,
    person,
    start,
    unlocked,
} from '../world.js';

CAPS.mail = 9000;

/** A file's content follows from its name, which ends in its size, and no two stretches are alike. */
export function contentOf(name) {
    const size = Number(name.split('-').at(-1));
    const lines = Array.from({ length: size / 20 }, (_, at) => `${MARKER} ${name} ${at}`);
    return lines.join('\n').slice(0, size);
}

export const contentsOf = (names) =>
    Object.fromEntries(names.map((name) => [name, contentOf(name)]));

const PEOPLE = {};
for (const name of ['Ana', 'Bo', 'Chie', 'Dee']) PEOPLE[name] = await person(name);
for (const name of ['Bo', 'Chie']) await importCard(PEOPLE.Ana, cardOf(PEOPLE[name]));
for (const name of ['Bo', 'Chie', 'Dee']) await importCard(PEOPLE[name], cardOf(PEOPLE.Ana));
export { PEOPLE };

export const fingerprintOf = (name) => identityOf(PEOPLE[name]).fingerprint;

async function letter(from, sizes, to = 'Ana') {
    const app = PEOPLE[from];
    const names = sizes.map((size, at) => `secret of ${from} ${sizes.length}.${at}-${size}`);
    await app.vault.prefer({ sendAs: 'mail' });
    await app.selection.add(addFiles(app, contentsOf(names)));
    app.selection.audience.toggle(fingerprintOf(to));
    await app.encrypting.start();
    const parts = containersOf(app);
    await app.result.remove();
    return { from, names, parts };
}

/** What others have sent: sets, a lone file, a set from a stranger, and a file for someone else. */
export const LETTERS = [
    await letter('Bo', [4000, 12_000, 4000]),
    await letter('Chie', [10_000]),
    await letter('Bo', [500]),
    await letter('Dee', [5000, 5000]),
    await letter('Dee', [500], 'Dee'),
];

export async function newWorld() {
    const disk = { ...newDisk(), document: PEOPLE.Ana.disk.document, vaultFlag: true };
    const { now } = Date;
    const world = {
        disk,
        app: await unlocked(disk),
        log: [],
        daysLater: 0,

        /** By id, each outbox entry that has been seen, with the bytes of its files. */
        made: new Map(),
        /** The `{ names, readers }` of the last press of Encrypt. */
        pressed: null,
        /** The letters' parts that were in the received area after the last step. */
        kept: new Set(),
        /** The ids of outbox entries, and the parts, that this step was allowed to delete. */
        mayGo: new Set(),
        /** The names of the decrypted items that have been saved. */
        saved: new Set(),
        /** Whether a call has failed since the launch, after which a file may stay until the next. */
        hasFailed: false,

        end: () => (Date.now = now),
    };
    Date.now = () => now() + world.daysLater * 24 * 60 * 60_000;
    return world;
}

export async function restart(world) {
    world.app.device.isDead = true;
    world.app.device.intercept = () => new Promise(() => {});
    world.app = await start(world.disk);
    world.hasFailed = false;
}

/** Runs `act` and what follows from it, with a `fault` at the device call number `fault.at`. */
export async function withFault(world, fault, act) {
    const { app } = world;
    let [calls, die] = [0, null];
    const died = new Promise((resolve) => (die = resolve));
    app.device.intercept = (name, perform, failure) => {
        const kind = calls++ === fault?.at && fault.kind;
        if (kind === 'lock') app.session.lock();
        if (kind === 'cancel') app.run.cancel();
        if (kind === 'fail') {
            world.hasFailed = true;
            throw failure;
        }
        if (!app.device.isDead && !`${kind}`.startsWith('kill')) return perform();
        app.device.isDead = true;
        die();
        return new Promise(
            () => kind === 'kill after' && (async () => perform())().catch(() => {}),
        );
    };
    const acting = (async () => act())().catch((error) => {
        assert.ok(error instanceof CodedError, error.stack);
        assert.ok(fault || error.code !== 'out_of_turn', error.stack);
    });
    await Promise.race([acting.then(() => atRest(app)), died]);
    calls = Infinity;
}
