/** When an arrival takes the place of Result or Decrypted, and when it waits. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIENDS, choosing, containerFrom, encrypted, lettered, opened } from './friends.js';
import { addFile, holds } from './memory_device.js';
import { decryptedIn, handOver, pick, shrinkMailCap, withParts } from './sets.js';
import * as world from './world.js';

const { MARKER, atRest, lockAndUnlock, namesOf, outboxOf, selectionOf, waitingIn } = world;
shrinkMailCap();

const letterTo = (app, name = 'letter') => containerFrom(FRIENDS.Bo, app, [{ name, text: 'hi' }]);

/** Has another app hand over each of `{ name: bytes }` in the middle of the next call with this name. */
function arriveDuring(app, call, files) {
    app.device.intercept = async (name, perform) => {
        if (name !== call) return perform();
        world.failAll(app);
        for (const [fileName, bytes] of Object.entries(files)) {
            await app.device.send({
                items: [addFile(app.disk, fileName, bytes, { owned: true })],
                texts: [],
            });
        }
        await world.settle();
        app.waitedMeanwhile = waitingIn(app);
        return perform();
    };
}

for (const [screen, { arrange, owner, sender }] of Object.entries({
    Result: {
        arrange: () => encrypted(lettered('a'), { owned: true }),
        owner: 'result',
        sender: 'result',
    },
    Decrypted: { arrange: () => opened(lettered('a')), owner: 'opened', sender: 'passingOn' },
})) {
    test(`${screen} stays under a card, and gives way to a file as if Back had been tapped`, async () => {
        const app = await arrange();
        const entries = outboxOf(app);
        await handOver(app, 'Ed.dfcard', world.strangerCard('Ed'));
        assert.deepEqual([app[owner].isOpen(), app.intake.canOpen({ type: 'card' })], [true, true]);
        await handOver(app, 'new.txt', 'new');
        const { inputs, audience } = selectionOf(app);
        assert.deepEqual([namesOf(inputs), audience.chosen], [['new.txt'], []]);
        assert.deepEqual(
            [app[owner].isOpen(), holds(app.disk, MARKER), outboxOf(app)],
            [false, false, entries],
        );
    });

    test(`${screen} gives way to containers that came behind the lock, which open together`, async () => {
        const app = await arrange();
        const letters = [await letterTo(app, 'first'), await letterTo(app, 'second')];
        app.session.lock();
        for (const letter of letters) await handOver(app, 'mail.dfx', letter);
        await lockAndUnlock(app);
        assert.deepEqual(
            [app.result.isOpen(), decryptedIn(app)],
            [false, { first: 'hi', second: 'hi' }],
        );
    });

    for (const [way, call] of [
        ['files', 'share.save'],
        ['share', 'share.files'],
    ]) {
        test(`on ${screen}, an arrival waits until ${call} has ended`, async () => {
            const app = await arrange();
            arriveDuring(app, call, { 'mail.dfx': await letterTo(app) });
            await app[sender].send(way);
            await atRest(app);
            assert.deepEqual(
                [app.waitedMeanwhile, decryptedIn(app)],
                [[['decrypt', 'mail.dfx']], { letter: 'hi' }],
            );
        });
    }
}

test('what was waiting when Result was shown is held, through a lock, until Result is left', async () => {
    const app = await choosing(lettered('a'));
    await handOver(app, 'mail.dfx', await letterTo(app));
    arriveDuring(app, 'sink.finish', { 'late.txt': 'late' });
    await app.encrypting.start();
    await lockAndUnlock(app);
    assert.deepEqual([world.resultOf(app).itemCount, waitingIn(app).length], [1, 2]);
    await app.result.leave();
    await atRest(app);
    assert.deepEqual(
        [decryptedIn(app), waitingIn(app)],
        [{ letter: 'hi' }, [['encrypt', 'late.txt']]],
    );
    await app.opened.leave();
    assert.deepEqual(namesOf(selectionOf(app).inputs), ['late.txt']);
});

test('of what came during a run, a part of the set on screen joins it, and the rest is held', async () => {
    const { app, parts } = await withParts();
    arriveDuring(app, 'sink.finish', { 'other.dfx': await letterTo(app), '2.dfx': parts[1] });
    await pick(app, [parts[0]]);
    assert.deepEqual(
        [Object.keys(decryptedIn(app)), waitingIn(app)],
        [['a.jpg', 'b.jpg', 'c.jpg'], [['decrypt', 'other.dfx']]],
    );
});
