/** Files written by release 1.0.0. Every later release must open them: never regenerate them. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { addFile, newDisk } from './memory_device.js';
import { restore } from './vaults.js';
import { jobOf, person, unlocked } from './world.js';

const SENDER = '88a8171e0468722c28be210a77d3d23927e5f9de344fc9c8c427e04df3ef1e56';
const FROM_CONTACT = { senderFingerprint: SENDER, senderKnown: true };

const fixture = (name) => readFileSync(new URL(`../fixtures/v1/${name}`, import.meta.url));
const app = await unlocked(
    { ...newDisk(), document: `${fixture('vault.json')}` },
    { realScrypt: true },
);

test('the vault keeps its identity, contact and settings', () => {
    const { identities, contacts, config } = app.vault.document();
    assert.deepEqual(
        identities.map(({ name, isDefault }) => [name, isDefault]),
        [['Ana', true]],
    );
    assert.deepEqual(
        contacts.map(({ name, fingerprint, verified }) => [name, fingerprint, verified]),
        [['Богдан', SENDER, true]],
    );
    assert.deepEqual([config.language, config.autoLockSeconds, config.dark], ['uk', 300, false]);
});

test('the container opens', async () => {
    await app.job.take('decrypt', [addFile(app.disk, 'container.dfx', fixture('container.dfx'))]);
    assert.deepEqual(jobOf(app).outputs[0].sender, FROM_CONTACT);
    await app.sending.send('files');
    assert.deepEqual(app.disk.saved, [
        { name: '休暇 #1.txt', bytes: Buffer.alloc(70_000, 'written by 1.0.0\n') },
    ]);
});

test('the message opens', async () => {
    assert.deepEqual(await app.messages.open(`${fixture('message.txt')}`), [
        { text: 'Привіт 👋\nsecond line', ...FROM_CONTACT },
    ]);
});

test('the card imports', async () => {
    const [{ card }] = (await person()).cards.read(`${fixture('card.dfcard')}`).offers;
    assert.deepEqual([card.name, card.fingerprint], ['Богдан', SENDER]);
});

test('the backup restores', async () => {
    await restore(app, { name: 'backup.dfbak', bytes: fixture('backup.dfbak') });
    const { name, fingerprint } = app.vault.document().identities[1];
    assert.deepEqual([name, fingerprint], ['Богдан', SENDER]);
});
