/** Files written by earlier releases. Every later one must open them: never regenerate them. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { addFile, newDisk } from './memory_device.js';
import { restore } from './vaults.js';
import { messagesIn } from './texts.js';
import { openedOf, person, unlocked } from './world.js';

const SENDER = '88a8171e0468722c28be210a77d3d23927e5f9de344fc9c8c427e04df3ef1e56';
const FROM_CONTACT = { senderFingerprint: SENDER, senderKnown: true };

const fixture = (name, version = 1) =>
    readFileSync(new URL(`../fixtures/v${version}/${name}`, import.meta.url));
const unlockedOn = (version) =>
    unlocked({ ...newDisk(), document: `${fixture('vault.json', version)}` }, { realScrypt: true });

const app = await unlockedOn(1);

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
    await app.decrypting.open([addFile(app.disk, 'container.dfx', fixture('container.dfx'))]);
    assert.deepEqual(openedOf(app).items[0].sender, FROM_CONTACT);
    await app.passingOn.send('files');
    assert.deepEqual(app.disk.saved, [
        { name: '休暇 #1.txt', bytes: Buffer.alloc(70_000, 'written by 1.0.0\n') },
    ]);
});

test('the message opens', async () => {
    assert.deepEqual(await messagesIn(app, `${fixture('message.txt')}`), [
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

test('a version 2 vault keeps its records, sound and damaged, its settings and its keys', async () => {
    const sealed = await unlockedOn(2);
    const { identities, contacts, damaged, config, preferences } = sealed.vault.document();
    assert.deepEqual(
        identities.map(({ name, isDefault, backedUp, createdAt }) => [
            name,
            isDefault,
            backedUp,
            createdAt,
        ]),
        [
            ['Ana', false, false, '2027-01-06T06:29:30.488Z'],
            ['Богдан', true, true, '2027-01-06T10:21:40.457Z'],
        ],
    );
    const chie = 'a5e873dac29e47618290a8025354fb9b3b440900987f50e0e688f3c970ca0879';
    assert.deepEqual(
        contacts.map(({ name, fingerprint, verified }) => [name, fingerprint, verified]),
        [
            ['Богдан', SENDER, true],
            ['千恵', chie, false],
        ],
    );
    assert.deepEqual(
        damaged.map(({ kind, label }) => [kind, label]),
        [['contacts', 'Olena']],
    );
    assert.deepEqual([config.language, config.autoLockSeconds, config.dark], ['uk', 300, false]);
    assert.deepEqual(
        {
            ...preferences,
            sendAs: 'mail',
            shareRealNames: true,
            lastAudience: { chosen: [chie], senderId: '4ee10f0a-fb93-44c7-9a79-14f030072a74' },
            recentRecipients: [chie],
        },
        preferences,
    );
    for (const version of [1, 2]) {
        assert.deepEqual(await messagesIn(sealed, `${fixture('message.txt', version)}`), [
            { text: 'Привіт 👋\nsecond line', ...FROM_CONTACT },
        ]);
    }
});
