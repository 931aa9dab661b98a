import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CodedError } from '../../core/index.js';
import { parseDocument } from '../../services/vault/document.js';
import { memoryDevice, newDisk } from './memory_device.js';
import { launch } from '../../services/index.js';
import {
    PASSWORD,
    failAt,
    identityOf,
    importCard,
    person,
    refuses,
    start,
    strangerCard,
    twice,
    unlocked,
} from './world.js';

const stateOf = ({ vault }) => vault.store.getState().error?.code ?? vault.store.getState().status;

test('secrets are stored only sealed', async () => {
    const app = await person();
    await app.session.withKeys([identityOf(app)], ([keys]) => {
        for (const secret of [keys.kemSecret, keys.x25519Secret, app.session.key()]) {
            for (const encoding of ['hex', 'base64url']) {
                assert.ok(
                    !app.disk.document.includes(
                        Buffer.from(secret).toString(encoding).slice(0, 20),
                    ),
                );
            }
        }
    });
    assert.ok(!app.disk.document.includes(PASSWORD));
});

test('a bad read is an error, changes nothing, and is never a first launch', async () => {
    const { disk } = await person();
    const newer = JSON.stringify({ ...JSON.parse(disk.document), version: 2 });
    const cases = [
        [disk.document.slice(0, -9), 'vault_corrupt'],
        ['', 'vault_corrupt'],
        ['null', 'vault_corrupt'],
        [newer, 'vault_newer'],
        [null, 'vault_missing'],
    ];
    for (const [document, code] of cases) {
        const broken = { ...disk, document, keystore: 'kept' };
        const app = await start(broken);
        assert.equal(stateOf(app), code);
        await refuses(() => app.passwords.setUp(twice(PASSWORD)), 'already_set_up');
        assert.deepEqual([broken.document, broken.keystore], [document, 'kept']);
    }
});

test('a failed read can be tried again', async () => {
    const device = memoryDevice((await person()).disk);
    failAt({ device }, 'storage.read');
    const app = await launch(device);
    assert.equal(stateOf(app), 'storage_failed');
    await app.vault.load();
    assert.equal(stateOf(app), 'ready');
});

test('starting over needs the document to be really gone', async () => {
    const { disk } = await person();
    const { document } = disk;
    disk.document = null;
    const [first, second] = [await start({ ...disk }), await start(disk)];
    await first.vault.startOver();
    assert.equal(stateOf(first), 'empty');
    disk.document = document;
    await second.vault.startOver();
    assert.equal(stateOf(second), 'ready');
});

test('a keystore entry from before a reinstall is deleted', async () => {
    const { disk } = await start({ ...newDisk(), keystore: 'old' });
    assert.equal(disk.keystore, null);
});

test('changes made at the same time are all kept', async () => {
    const app = await person();
    await Promise.all([
        importCard(app, strangerCard('Bo')),
        app.passwords.change(PASSWORD, twice(`${PASSWORD}!`)),
        app.identities.create('Work'),
        app.vault.configure({ language: 'uk' }),
    ]);
    const again = await start(app.disk);
    await again.passwords.unlock(`${PASSWORD}!`);
    const { identities, contacts, config } = again.vault.document();
    assert.deepEqual([contacts.length, config.language], [1, 'uk']);
    assert.equal(await again.session.withKeys(identities, (keys) => keys.length), 2);
});

test('a stored key that has decayed is never encrypted for', async () => {
    const { disk } = await person();
    const document = JSON.parse(disk.document);
    const [identity] = document.identities;
    identity.kemPublic = `AAAAAAAA${identity.kemPublic.slice(8)}`;
    const app = await unlocked({ ...disk, document: JSON.stringify(document) });
    await refuses(() => app.identities.cardOf(identityOf(app)), 'vault_corrupt');
});

test('fuzz: a mangled document is refused by code, or is usable', async (t) => {
    const app = await person();
    await importCard(app, strangerCard('Bo'));
    const text = app.disk.document;
    const paths = (value) =>
        value && typeof value === 'object'
            ? Object.keys(value).flatMap((key) => [
                  [key],
                  ...paths(value[key]).map((rest) => [key, ...rest]),
              ])
            : [];
    const replaced = fc
        .tuple(
            fc.constantFrom(...paths(JSON.parse(text))),
            fc.option(fc.jsonValue(), { nil: undefined }),
        )
        .map(([path, value]) => {
            const document = JSON.parse(text);
            path.slice(0, -1).reduce((part, key) => part[key], document)[path.at(-1)] = value;
            return JSON.stringify(document);
        });
    const spliced = fc
        .tuple(fc.nat(text.length), fc.nat(3), fc.string({ maxLength: 3 }))
        .map(([at, cut, insert]) => text.slice(0, at) + insert + text.slice(at + cut));
    const coded = (error) => assert.ok(error instanceof CodedError, error.stack);
    const numRuns = process.env.THOROUGH ? 20_000 : 1000;

    await fc.assert(
        fc.asyncProperty(fc.oneof(replaced, spliced), async (document) => {
            try {
                parseDocument(document);
                const opened = await unlocked({ ...app.disk, document });
                const { identities, contacts } = opened.vault.document();
                [...identities, ...contacts].forEach(opened.identities.cardOf);
                await opened.session.withKeys(identities, () => {});
            } catch (error) {
                coded(error);
            }
        }),
        { seed: 1, numRuns, timeout: 5000 },
    );
    t.diagnostic(`${numRuns} documents`);
});
