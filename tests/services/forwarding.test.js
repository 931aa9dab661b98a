/** "Encrypt for someone" passes decrypted items on without their plaintext leaving the app. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf } from '../../services/lists.js';
import { atEveryCall } from './faults.js';
import {
    FRIENDS,
    containerFrom,
    lettered,
    personWithFriends,
    readAs,
    readEach,
} from './friends.js';
import { holds, newDisk } from './memory_device.js';
import { decryptedIn, handOver, receivedRowsOf } from './sets.js';
import * as world from './world.js';

const { MARKER, atRest, lockAndUnlock, namesOf, openedOf, selectionOf } = world;
const { Bo, Chie } = FRIENDS;

const ana = await personWithFriends();
const LETTER = await containerFrom(
    Bo,
    ana,
    Object.entries(lettered('abc')).map(([name, text]) => ({ name, text, mime: 'image/heic' })),
);

/** An app that shows three pictures from Bo, with the first and the last ticked. */
async function ticked() {
    const app = await world.unlocked({
        ...newDisk(),
        document: ana.disk.document,
        vaultFlag: true,
    });
    await handOver(app, 'mail.dfx', LETTER);
    const [a, , c] = idsOf(openedOf(app).items);
    app.opened.tick([a, c], true);
    return app;
}

async function forwardToChie(app) {
    await app.forwarding.start();
    assert.deepEqual(selectionOf(app).audience.chosen, []);
    app.selection.audience.toggle(Chie.fingerprint);
    await app.encrypting.start();
}

test('the ticked items go with their names, types and bytes, from the user, to the chosen alone', async () => {
    const app = await ticked();
    await forwardToChie(app);
    const [{ contents, metas, senderFingerprint }] = await readEach(['Chie'], app);
    assert.deepEqual(
        [contents, metas.map(({ mime }) => mime), senderFingerprint],
        [lettered('ac'), ['image/heic', 'image/heic'], world.identityOf(app).fingerprint],
    );
    await app.result.leave();
    await atRest(app);
    assert.deepEqual([app.opened.isOpen(), holds(app.disk, MARKER)], [false, false]);
    assert.deepEqual(
        [app.disk.saved, app.disk.shared, world.receivedOf(app).entries[0].marks],
        [[], [], {}],
    );
});

test('the viewer forwards only the item in view', async () => {
    const app = await ticked();
    await app.forwarding.start(openedOf(app).items[1].id);
    assert.deepEqual(namesOf(selectionOf(app).inputs), ['b']);
});

test('Change, taking an item out and Back return to Decrypted as it was', async () => {
    const app = await ticked();
    const shown = openedOf(app);
    await forwardToChie(app);
    await app.result.change();
    await app.selection.remove([selectionOf(app).inputs[0].id]);
    await app.selection.discard();
    await atRest(app);
    assert.deepEqual([openedOf(app), decryptedIn(app)], [shown, lettered('abc')]);
});

test('a change to the sender’s key ends the selection with Decrypted’s items', async () => {
    const app = await ticked();
    await app.forwarding.start();
    await app.contacts.remove(app.vault.document().contacts[0].id);
    await atRest(app);
    assert.deepEqual([selectionOf(app).inputs, holds(app.disk, MARKER)], [[], false]);
});

test('a file from another app joins only at a tap, and outlives the lock that ends the selection', async () => {
    const app = await ticked();
    await app.forwarding.start();
    await handOver(app, 'own.txt', 'the only copy');
    assert.deepEqual(namesOf(selectionOf(app).inputs), ['a', 'c']);
    await app.intake.accept(app.inbox.store.getState().waiting[0].id);
    app.selection.audience.toggle(Chie.fingerprint);
    await lockAndUnlock(app);
    const { inputs, audience } = selectionOf(app);
    assert.deepEqual([namesOf(inputs), audience.chosen], [['own.txt'], []]);
    assert.deepEqual([holds(app.disk, 'the only copy'), holds(app.disk, MARKER)], [true, false]);
});

test('a lock or a kill at any call lets no plaintext out, and leaves none', (t) =>
    atEveryCall(t, {
        ways: ['lock', 'kill after'],
        prepare: ticked,
        async act(app) {
            await forwardToChie(app);
            await app.result.send('share');
        },
        async check({ app, ending }) {
            if (ending !== 'killed' && !app.session.store.getState().unlocked) {
                assert.deepEqual(
                    [selectionOf(app).inputs, openedOf(app).items, holds(app.disk, MARKER)],
                    [[], [], false],
                );
            }
            const next = await world.restarted(app);
            assert.deepEqual([holds(next.disk, MARKER), receivedRowsOf(next)], [false, ['3 of 3']]);
            const made = world.outboxOf(next).flatMap((entry) => world.containersOf(next, entry));
            for (const bytes of [...made, ...next.disk.shared.flat().map((file) => file.bytes)]) {
                assert.deepEqual((await readAs(['Chie'], next, bytes)).contents, lettered('ac'));
            }
        },
    }));

test('an item keeps the type that its sender gave it, whatever its extension says', async () => {
    const app = await ticked();
    const scan = { name: 'scan.jfif', text: MARKER, mime: 'image/jpeg' };
    await handOver(app, 'scan.dfx', await containerFrom(Bo, ana, [scan]));
    await forwardToChie(app);
    const [{ metas }] = await readEach(['Chie'], app);
    assert.deepEqual([metas[0].name, metas[0].mime], [scan.name, scan.mime]);
});
