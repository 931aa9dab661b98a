/** A lock, a cancel or a failure that comes just as a run is giving its outcome to its owners. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CodedError, createCore } from '../../core/index.js';
import { summaryOfEntry } from '../../services/receiving/received.js';
import { choosing, lettered } from './friends.js';
import { cached, holds } from './memory_device.js';
import { handOver, partFrom, receivedRowsOf, shrinkMailCap, withParts } from './sets.js';
import * as world from './world.js';

const { MARKER, before, lockAndUnlock, openedOf, outboxOf, receivedOf, selectionOf } = world;
shrinkMailCap();

test('a cancel as the last file is closed makes no entry', async () => {
    const app = await choosing(lettered('ab'));
    before(app, 'sink.finish', 1, app.run.cancel);
    await app.encrypting.start();
    assert.deepEqual(
        [outboxOf(app), cached(app.disk, 'outbox'), selectionOf(app).setback.by],
        [[], [], 'cancel'],
    );
});

test('a lock as the record is written keeps the entry, and none of the plaintext', async () => {
    const app = await choosing(lettered('ab'), { owned: true });
    before(app, 'record.finish', 1, () => app.session.lock());
    await app.encrypting.start();
    assert.deepEqual([selectionOf(app).inputs, holds(app.disk, MARKER)], [[], false]);
    await lockAndUnlock(app);
    assert.equal(world.resultOf(app).itemCount, 2);
});

test('a lock as a part is kept leaves no item on screen', async () => {
    const { app, parts } = await withParts();
    before(app, 'record.finish', 1, () => app.session.lock());
    await handOver(app, 'first.dfx', parts[0]);
    assert.deepEqual([openedOf(app).items, openedOf(app).clearedBy], [[], 'lock']);
});

test('a part that came while its set’s record could not be read still joins that set', async () => {
    const { app, parts } = await withParts();
    await handOver(app, 'first.dfx', parts[0]);
    world.failAll(app, 'record.open');
    await lockAndUnlock(app);
    await handOver(app, 'second.dfx', parts[1]);
    await app.opened.leave();

    world.failAll(app);
    await lockAndUnlock(app);
    await app.decrypting.openStrays();
    assert.deepEqual(receivedRowsOf(app), ['3 of 4']);
});

test('a row names no sender while an earlier part could not be checked again', async () => {
    const [app, core] = [await world.person(), createCore()];
    const stranger = { name: 'Dee', ...core.generateKeys() };
    const part = (number) =>
        partFrom(stranger, app, 'text', { number, index: number - 1, count: 3 });
    await handOver(app, 'first.dfx', await part(1));
    const [{ chunks }] = cached(app.disk, 'received');
    await world.importCard(app, core.encodeCard(stranger));
    app.disk.onOpen = (bytes) => {
        if (bytes.equals(chunks[0])) throw new CodedError('source_unreadable');
    };
    const isNamed = () => summaryOfEntry(receivedOf(app).entries[0]).sender.senderKnown;

    await handOver(app, 'second.dfx', await part(2));
    assert.deepEqual([receivedRowsOf(app), isNamed()], [['2 of 3'], false]);
    app.disk.onOpen = null;
    await app.decrypting.again();
    assert.equal(isNamed(), true);
});

test('a kept file that was cut short while it waited is named as lost, and not as damaged', async () => {
    const { app, parts } = await withParts();
    app.session.lock();
    await handOver(app, 'first.dfx', parts[0]);
    cached(app.disk, 'received')[0].chunks = [parts[0].subarray(0, -1)];
    await lockAndUnlock(app);
    assert.equal(openedOf(app).failures[0].error.code, 'file_lost');
});
