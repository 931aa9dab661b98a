/** Who can open an entry's files, and whom they are from. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIENDS, choosing, encrypted, lettered, personWithFriends, readEach } from './friends.js';
import { addFiles, outboxOf, refuses, restarted, selectionOf } from './world.js';

const { Bo, Chie } = FRIENDS;

async function encryptFor(app, friends, senderId) {
    await app.selection.add(addFiles(app, lettered('ab')));
    friends.forEach(({ fingerprint }) => app.selection.audience.toggle(fingerprint));
    if (senderId) app.selection.audience.setSender(senderId);
    await app.encrypting.start();
}

test('every file is from the chosen sender, for those who were ticked and nobody else', async () => {
    const app = await personWithFriends();
    await app.vault.prefer({ sendAs: 'each' });
    await encryptFor(app, [Bo, Chie], await app.identities.create('Work'));
    const { fingerprint } = app.vault.document().identities[1];
    assert.deepEqual(
        (await readEach(['Bo', 'Chie'], app)).map(({ senderFingerprint }) => senderFingerprint),
        [fingerprint, fingerprint],
    );
});

test('Change keeps the selection and the people, and what is made next is a new set', async () => {
    const app = await encrypted(lettered('ab'), { owned: true });
    const [first] = await readEach(['Ana'], app);
    await app.result.change();
    app.selection.audience.toggle(Bo.fingerprint);
    await app.encrypting.start();
    const [second] = await readEach(['Ana', 'Bo'], app);
    assert.deepEqual(second.contents, lettered('ab'));
    assert.notDeepEqual(second.metas[0].part.set, first.metas[0].part.set);
});

test('the people of the last entry are not among those of the next', async () => {
    const app = await personWithFriends();
    for (const friend of [Bo, Chie]) {
        await encryptFor(app, [friend]);
        assert.equal((await readEach([friend.name], app)).length, 1);
        await app.result.leave();
    }
});

test('Encrypt asks only if several people would each get a file for each of several items', async () => {
    for (const [sendAs, letters, others, asks] of [
        ['each', 'ab', [Bo], true],
        ['each', 'ab', [], false],
        ['each', 'a', [Bo], false],
        ['mail', 'ab', [Bo], false],
    ]) {
        const app = await choosing(lettered(letters), { sendAs });
        others.forEach(({ fingerprint }) => app.selection.audience.toggle(fingerprint));
        assert.equal(await app.encrypting.needsAsking(), asks);
    }
});

test('an entry for a key that has been deleted goes only once that is accepted, for each key once', async () => {
    let app = await personWithFriends();
    await encryptFor(app, [Bo, Chie]);
    async function restartOnResult() {
        app = await restarted(app);
        await app.result.open(outboxOf(app)[0].id);
    }
    for (const [at, { id }] of app.vault.document().contacts.entries()) {
        await app.contacts.remove(id);
        await refuses(() => app.result.send('share'), 'out_of_turn');
        await restartOnResult();
        await refuses(() => app.result.send('files'), 'out_of_turn');
        await app.result.acceptGone();
        await app.result.send('files');
        await restartOnResult();
        await app.result.send('share');
        assert.deepEqual([app.disk.saved.length, app.disk.shared.length], [at + 1, at + 1]);
    }
});

test('a slow pick does not join a selection that arrived meanwhile and was addressed', async () => {
    const app = await personWithFriends();
    app.picker.pick = async () => {
        await app.selection.add(addFiles(app, { 'for Bo': 'b' }));
        app.selection.audience.toggle(Bo.fingerprint);
        return addFiles(app, { private: 'p' });
    };
    await app.intake.pickFiles('encrypt');
    assert.deepEqual(
        [selectionOf(app).inputs.length, app.inbox.store.getState().waiting.length],
        [1, 1],
    );
});
