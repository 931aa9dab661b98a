import assert from 'node:assert/strict';
import nodeCrypto from 'node:crypto';
import { test } from 'node:test';

import { encodeCbor } from '../../core/cbor.js';
import { createCore, MAX_BACKUP_BYTES, MAX_CONTACTS, nodeStyleEngine } from '../../core/index.js';
import { PASSWORD, referenceBackup } from './reference.js';
import {
    ana,
    assertCode,
    bo,
    ENGINES,
    quickCore as core,
    quickEngine,
    readVector,
} from './support.js';

const { kemSecret, x25519Secret, kemPublic: kem, x25519Public: x25519 } = bo;
const FIELDS = { name: 'Bo', kemSecret, x25519Secret, kem, x25519 };
const STORED_ANA = { name: 'Ana', kem: ana.kemPublic, x25519: ana.x25519Public, verified: true };
const ANA = {
    name: 'Ana',
    fingerprint: ana.fingerprint,
    kemPublic: ana.kemPublic,
    x25519Public: ana.x25519Public,
    verified: true,
};

test('a backup has the stated bytes, and a salt and nonce of its own', async () => {
    const real = createCore(nodeStyleEngine(nodeCrypto));
    const backup = Buffer.from(
        await real.exportBackup({ name: 'Bo', ...bo, contacts: [ANA] }, 'cafe\u0301'),
    );
    assert.equal(backup.toString('latin1', 0, 6), 'DFBAK1');
    assert.equal(backup.toString('hex', 22, 34), '000200000000000800000001');

    const cost = { N: 131072, r: 8, p: 1, maxmem: 2 ** 28 };
    const key = nodeCrypto.scryptSync('caf\u00E9', backup.subarray(6, 22), 32, cost);
    const decipher = nodeCrypto.createDecipheriv('aes-256-gcm', key, backup.subarray(34, 46));
    decipher.setAAD(backup.subarray(0, 46)).setAuthTag(backup.subarray(-16));
    const plaintext = Buffer.concat([decipher.update(backup.subarray(46, -16)), decipher.final()]);
    assert.deepEqual(new Uint8Array(plaintext), encodeCbor({ ...FIELDS, contacts: [STORED_ANA] }));

    const again = Buffer.from(await core.exportBackup({ name: 'Bo', ...bo }, PASSWORD));
    assert.notDeepEqual(again.subarray(6, 22), backup.subarray(6, 22));
    assert.notDeepEqual(again.subarray(34, 46), backup.subarray(34, 46));
});

for (const engine of ENGINES) {
    test(`on ${engine.name}, new keys and the most contacts come back whole from their backup`, async () => {
        const name = '🌊'.repeat(64);
        const contacts = Array.from({ length: MAX_CONTACTS }, (_, at) => ({
            ...ANA,
            name,
            verified: at % 2 === 0,
        }));
        const identity = { name, ...core.generateKeys(), contacts };
        const backup = await createCore({ ...engine, scrypt: quickEngine.scrypt }).exportBackup(
            identity,
            PASSWORD,
        );
        assert.deepEqual(await core.importBackup(backup, PASSWORD), identity);
    });
}

test('a contact is verified only if it was said to be', async () => {
    const contacts = [undefined, 'no'].map((verified) => ({ ...ANA, verified }));
    const backup = await core.exportBackup({ name: 'Bo', ...bo, contacts }, PASSWORD);
    const restored = await core.importBackup(backup, PASSWORD);
    assert.deepEqual(
        restored.contacts.map(({ verified }) => verified),
        [false, false],
    );
});

test('what could not be restored is not exported', async () => {
    for (const change of [
        { name: '' },
        { kemPublic: ana.kemPublic },
        { kemPublic: undefined },
        { contacts: [{ ...ANA, name: '' }] },
        { contacts: [{ ...ANA, x25519Public: new Uint8Array(32) }] },
        { contacts: Array(MAX_CONTACTS + 1).fill(ANA) },
    ]) {
        const identity = { name: 'Bo', ...bo, ...change };
        await assertCode(() => core.exportBackup(identity, PASSWORD), 'invalid_backup');
    }
});

test('a file of the wrong size, magic or cost is refused before any key is derived', async () => {
    const noScrypt = createCore({ ...quickEngine, scrypt: () => assert.fail('derived a key') });
    const backup = readVector('bo.dfbak');
    const tooLong = Buffer.concat([backup], MAX_BACKUP_BYTES + 1);
    for (const bytes of [
        backup.subarray(0, 61),
        tooLong,
        backup.with(5, 0x32),
        readVector('too_costly.dfbak'),
    ]) {
        await assertCode(() => noScrypt.importBackup(bytes, PASSWORD), 'invalid_backup');
    }
});

test('the fields of an opened backup are checked, and unknown ones are ignored', async () => {
    const open = (change) =>
        core.importBackup(referenceBackup(encodeCbor({ ...FIELDS, ...change })), PASSWORD);
    assert.deepEqual(await open({ colour: 'blue' }), { name: 'Bo', ...bo, contacts: [] });
    const wrong = [
        { name: 'a'.repeat(65) },
        { kem: ana.kemPublic },
        { x25519: ana.x25519Public },
        { kemSecret: kemSecret.subarray(1) },
        { x25519Secret: null },
        ...[null, 'Ana', STORED_ANA, Array(MAX_CONTACTS + 1).fill(STORED_ANA), ['Ana']].map(
            (contacts) => ({ contacts }),
        ),
        ...[
            { name: '' },
            { kem: new Uint8Array(1184).fill(255) },
            { x25519: new Uint8Array(32) },
            { verified: 1 },
            { verified: undefined },
        ].map((change) => ({ contacts: [STORED_ANA, { ...STORED_ANA, ...change }] })),
    ];
    for (const change of wrong) await assertCode(() => open(change), 'invalid_backup');
    await assertCode(
        () => core.importBackup(referenceBackup(encodeCbor([])), PASSWORD),
        'invalid_backup',
    );
});
