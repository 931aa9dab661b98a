import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faceOf } from '../../services/index.js';
import { person } from './world.js';

function reachableFrom(value, found = new Set()) {
    if (Object(value) !== value || found.has(value)) return found;
    found.add(value);
    Object.values(value).forEach((member) => reachableFrom(member, found));
    if (value.getState) reachableFrom(value.getState(), found);
    return found;
}

test('screens reach no key, no adapter and no way to write a store', async () => {
    const app = await person();
    const { storage, keystore, files, share, photos, picker, vaultFlag } = app.device;
    const reachable = reachableFrom(faceOf(app));
    const forbidden = [
        ...[storage, keystore, files, share, picker, vaultFlag].flatMap(Object.values),
        ...[
            photos,
            photos.save,
            app.vault.update,
            app.vault.recordKey,
            app.outbox.put,
            app.received.put,
        ],
        ...[app.session.key, app.session.key(), app.session.withKeys, app.session.open],
    ];
    assert.ok(reachable.has(app.session.lock));
    assert.deepEqual(
        forbidden.filter((one) => reachable.has(one)),
        [],
    );
    assert.deepEqual(
        [...reachable].filter((one) => one.setState || one.kemSecret || one.x25519Secret),
        [],
    );
});
