/** An action that does not fit the state is an error, and changes nothing. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIENDS, choosing, encrypted, lettered, opened } from './friends.js';
import { handOver } from './sets.js';
import * as world from './world.js';

const { atRest, openedOf, outboxOf, receivedOf, selectionOf } = world;

/** Each action, and the states that it fits. */
const ACTIONS = {
    'add files': [
        (app) => app.selection.add(world.addFiles(app, lettered('z'))),
        'Home',
        'Recipients',
        'Decrypted',
        'Lock',
    ],
    'tick a person': [(app) => app.selection.audience.toggle(FRIENDS.Bo.fingerprint), 'Recipients'],
    Encrypt: [(app) => app.encrypting.start(), 'Recipients'],
    Share: [(app) => app.result.send('share'), 'Result'],
    Change: [(app) => app.result.change(), 'Result'],
    Done: [(app) => app.result.done(), 'Result'],
    Delete: [(app) => app.result.remove(), 'Result'],
    'leave Result': [(app) => app.result.leave(), 'Result'],
    'open an outbox entry': [(app) => app.result.open(outboxOf(app)[0]?.id), 'Home'],
    'open a received entry': [
        (app) => app.decrypting.openEntry(receivedOf(app).entries[0]?.id),
        'Home',
    ],
    'tick an item': [(app) => app.opened.tick([], true), 'Decrypted', 'Lock'],
    Save: [(app) => app.passingOn.send('files'), 'Decrypted'],
    'Encrypt for someone': [(app) => app.forwarding.start(), 'Decrypted'],
    'Decrypt again': [(app) => app.decrypting.again(), 'Decrypted'],
    Discard: [(app) => app.opened.discard(), 'Decrypted', 'Lock'],
};

const STATES = {
    async Home() {
        const app = await encrypted(lettered('a'));
        await handOver(app, 'mail.dfx', world.containersOf(app)[0]);
        await app.opened.leave();
        return app;
    },
    Recipients: () => choosing(lettered('a')),
    async Progress() {
        const app = await choosing(lettered('a'));
        await new Promise((resolve) => {
            app.files.open = () => new Promise(resolve);
            app.encrypting.start();
        });
        return app;
    },
    Result: () => encrypted(lettered('a')),
    Decrypted: () => opened(lettered('a')),
    async Lock() {
        const app = await opened(lettered('a'));
        app.session.lock();
        await atRest(app);
        return app;
    },
};

for (const [state, arrange] of Object.entries(STATES)) {
    test(`on ${state}, every action of another screen is refused`, async () => {
        const app = await arrange();
        const snapshot = () => [
            selectionOf(app),
            openedOf(app),
            outboxOf(app),
            app.result.isOpen(),
            app.disk.cache.size,
        ];
        const before = snapshot();
        for (const [name, [act, ...fitting]] of Object.entries(ACTIONS)) {
            if (!fitting.includes(state))
                await assert.rejects(async () => act(app), { code: 'out_of_turn' }, name);
        }
        assert.deepEqual(snapshot(), before);
    });
}

test('the second tap of a double tap is refused, and spoils nothing of the first', async () => {
    for (const name of [
        'Encrypt',
        'Share',
        'Change',
        'Done',
        'Delete',
        'open a received entry',
        'Save',
        'Encrypt for someone',
        'Decrypt again',
        'Discard',
    ]) {
        const [act, state] = ACTIONS[name];
        const [once, twice] = [await STATES[state](), await STATES[state]()];
        const endings = await Promise.allSettled([once, twice, twice].map(async (app) => act(app)));
        assert.deepEqual(
            endings.map(({ reason }) => reason?.code),
            [undefined, undefined, 'out_of_turn'],
            name,
        );
        const counts = ({ disk }) => [
            disk.saved.length,
            disk.shared.length,
            disk.cache.size,
            disk.records.size,
        ];
        assert.deepEqual(counts(twice), counts(once), name);
    }
});
