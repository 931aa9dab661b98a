import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { countLeftIn, lossOnLeaving, nextStep } from '../../services/jobs/job_facts.js';
import { incompleteSetsIn, setsIn } from '../../services/jobs/sets/received.js';
import { identityRecord, withIdentity } from '../../services/people/identities.js';
import { FRIENDS, bytesOfOutput } from './jobs.js';
import { correspondent } from './texts.js';
import { addFile, cached, holds } from './memory_device.js';
import { ALBUM, decryptedIn, handOver, mailed, takeParts, shrinkMailCap } from './sets.js';
import * as world from './world.js';

const { MARKER, PASSWORD, addFiles, before, failAt, jobOf, outcomes } = world;

shrinkMailCap();

const vectorFile = (name) => readFileSync(new URL(`../vectors_parts/${name}`, import.meta.url));
const VECTORS = JSON.parse(vectorFile('vectors.json'));
const { ana, bo } = VECTORS.identities;

/** The app of the vectors' recipient, who has no contact yet. */
async function recipientsApp() {
    const app = await world.start();
    await app.passwords.setUp(world.twice(PASSWORD));
    const fields = ['kemSecret', 'x25519Secret', 'kemPublic', 'x25519Public'];
    const keys = {
        ...bo,
        ...Object.fromEntries(
            fields.map((one) => [one, Uint8Array.from(Buffer.from(bo[one], 'hex'))]),
        ),
    };
    await app.vault.update(
        (contents) => withIdentity(contents, identityRecord(bo.name, keys, true)),
        keys,
    );
    return app;
}

const pickVectors = (app, names) =>
    app.job.take(
        'decrypt',
        names.map((name, at) => addFile(app.disk, `${at}.dfx`, vectorFile(name))),
    );

/** A job in the words of the vectors. */
function openingOf(app) {
    const job = jobOf(app);
    const sets = setsIn(job);
    return {
        items: job.outputs
            .toSorted((a, b) => a.place.index - b.place.index)
            .map((output) => [
                output.name,
                output.mime,
                output.size,
                createHash('sha256').update(bytesOfOutput(app, output)).digest('hex'),
            ]),
        sets: sets.map(({ sender, have, count, missing }) => ({
            sender:
                sender.senderKnown && sender.senderFingerprint === ana.fingerprint
                    ? 'ana'
                    : 'unknown',
            have,
            count,
            missing,
        })),
        errors: [
            ...job.inputs.flatMap(({ error }) => error?.code ?? []),
            ...sets
                .flatMap(({ split }) => split.map(({ coverage }) => coverage))
                .filter((one) => one === 'damaged'),
        ],
    };
}

for (const { name, files, items, sets, errors } of VECTORS.openings) {
    test(`vectors: ${name}`, async () => {
        const app = await recipientsApp();
        await world.importCard(app, ana.card);
        await pickVectors(app, files);
        assert.deepEqual(openingOf(app), {
            items: items.map(({ meta, sha256 }) => [meta.name, meta.mime, meta.size, sha256]),
            sets,
            errors,
        });
        assert.equal(cached(app.disk, 'plain').length, items.length);
    });
}

const sendersKnownIn = (app) => jobOf(app).outputs.map(({ sender }) => sender.senderKnown);

test('when the sender becomes a contact between two parts, the earlier ones are checked again', async () => {
    const app = await recipientsApp();
    await pickVectors(app, ['part_1.dfx', 'part_2.dfx', 'forged_part_3.dfx', 'part_4.dfx']);
    assert.deepEqual(sendersKnownIn(app), [false, false, false]);
    await world.importCard(app, ana.card);
    await pickVectors(app, ['part_5.dfx']);
    assert.deepEqual(
        [
            openingOf(app).sets,
            openingOf(app).errors,
            sendersKnownIn(app),
            cached(app.disk, 'plain').length,
        ],
        [
            [{ sender: 'ana', have: 4, count: 5, missing: [[3, 3]] }],
            ['sender_forged'],
            Array(4).fill(true),
            4,
        ],
    );
    await pickVectors(app, ['part_3.dfx']);
    assert.deepEqual(
        openingOf(app).items.map((item) => item[3]),
        VECTORS.openings[0].items.map(({ sha256 }) => sha256),
    );
});

test('a joined item and its set are from a known sender only if every part was proven', async () => {
    const app = await recipientsApp();
    await world.importCard(app, ana.card);
    await pickVectors(app, ['part_2.dfx', 'part_3.dfx']);
    await app.contacts.remove(app.vault.document().contacts[0].id);
    await pickVectors(app, ['part_4.dfx']);
    assert.deepEqual([sendersKnownIn(app), openingOf(app).sets[0].sender], [[false], 'unknown']);
});

async function withParts() {
    const app = await mailed();
    return { app, parts: await takeParts(app) };
}

test('parts that arrive one at a time, with locks between, join the open result', async () => {
    const { app, parts } = await withParts();
    const seen = [];
    for (const number of [4, 1, 4, 5, 2, 3]) {
        app.session.lock();
        await handOver(app, 'attachment.bin', parts[number - 1]);
        assert.equal(holds(app.disk, MARKER), false);
        await app.passwords.unlock(PASSWORD);
        await handOver(app, 'note.txt', 'something to encrypt');
        const [{ have, missing }] = setsIn(jobOf(app));
        seen.push(`${have} ${missing.map((range) => range.join('-'))}`);
        await app.inbox.discard(app.inbox.store.getState().waiting[0].id);
    }
    assert.deepEqual(seen, ['0 1-3', '2 2-3', '2 2-3', '2 2-3', '3 3-3', '4 ']);
    await app.job.decryptAgain();
    assert.deepEqual([decryptedIn(app), cached(app.disk, 'incoming').length], [ALBUM, 5]);
});

test('no plaintext of a piece is stored before its item is complete', async () => {
    const { app, parts } = await withParts();
    let created = 0;
    before(app, 'files.create', 1, () => (created += 1));
    await app.job.take('decrypt', addFiles(app, { x: parts[2], y: parts[3] }));
    assert.deepEqual(
        [created, nextStep(jobOf(app)), lossOnLeaving(jobOf(app))],
        [0, 'parts', 'parts'],
    );
});

test('an incomplete set whose items are all saved is not closed to make way', async () => {
    const { app, parts } = await withParts();
    await handOver(app, '1.dfx', parts[0]);
    await app.sending.send('files');
    await handOver(app, 'other.txt', 'something to encrypt');
    assert.deepEqual(
        incompleteSetsIn(jobOf(app)).map(({ have }) => have),
        [2],
    );
    assert.equal(app.intake.canOpen({ type: 'card' }), true);
});

test('a damaged part is named at once, and a good copy of that name takes its row', async () => {
    const { app, parts } = await withParts();
    const damaged = Buffer.from(parts[3]);
    damaged[damaged.length >> 1] ^= 1;
    await handOver(app, '3.dfx', parts[2]);
    await handOver(app, '4.dfx', damaged);
    assert.deepEqual(
        [world.namesOf(jobOf(app).inputs), outcomes(app)],
        [
            ['3.dfx', '4.dfx'],
            ['done', 'damaged'],
        ],
    );
    await handOver(app, '4.dfx', parts[3]);
    assert.deepEqual(outcomes(app), ['done', 'done']);
});

test('a split item is written once, and needs no more room than its size', async () => {
    const { app, parts } = await withParts();
    app.disk.capacity = ALBUM['clip.mp4'].length - 1;
    await app.job.take('decrypt', addFiles(app, { ...parts.slice(2) }));
    const { joinError } = jobOf(app);
    assert.deepEqual(
        [joinError.code, joinError.needed, nextStep(jobOf(app))],
        ['no_space', 40_000, 'retry'],
    );
    app.disk.capacity += 1;
    await app.job.retry();
    assert.deepEqual(decryptedIn(app), { 'clip.mp4': ALBUM['clip.mp4'] });
});

test('a part that is swapped between its check and the join counts as missing', async () => {
    const app = await mailed({ clip: ALBUM['clip.mp4'] });
    const parts = await takeParts(app);
    await world.chooseForSelf(app, addFiles(app, { clip: ALBUM['clip.mp4'].toUpperCase() }));
    await app.job.start();
    const others = await takeParts(app);
    const items = addFiles(app, { ...parts });
    before(
        app,
        'files.create',
        1,
        () => (app.disk.originals.get(items[1].uri).chunks = [others[1]]),
    );
    await app.job.take('decrypt', items);
    assert.deepEqual(
        [outcomes(app), setsIn(jobOf(app))[0].missing, cached(app.disk, 'plain')],
        [['done', 'source_changed', 'done'], [[2, 2]], []],
    );
});

test('a join that is cancelled or cannot be written blames no part, and can be taken up again', async () => {
    const { app, parts } = await withParts();
    before(app, 'files.create', 1, app.job.cancel);
    await app.job.take('decrypt', addFiles(app, { ...parts.slice(2) }));
    assert.deepEqual([countLeftIn(jobOf(app)), app.disk.cache.size], [1, 0]);
    failAt(app, 'sink.append', 2);
    await app.job.resume();
    assert.deepEqual(
        [outcomes(app), jobOf(app).joinError.code],
        [Array(3).fill('done'), 'disk_full'],
    );
    await app.job.retry();
    await app.sending.send('files');
    await app.job.decryptAgain([jobOf(app).outputs[0].id]);
    assert.deepEqual(decryptedIn(app), { 'clip.mp4': ALBUM['clip.mp4'] });
});

/** A part with one item from `sender`, as a picked file. With an `offset`, it is a piece of a 4-byte item. */
async function partFrom(
    sender,
    app,
    text,
    { set = 1, number, count = 2, index = 0, offset, name = 'item' },
) {
    const whole = { name, mime: 'text/plain', kind: 'file' };
    const meta = {
        ...whole,
        part: { set: new Uint8Array(16).fill(set), number, index, count },
        ...(offset !== undefined && { piece: { ...whole, size: 4, offset } }),
    };
    const chunks = [];
    await app.core.encrypt({
        sender,
        recipients: [world.identityOf(app)],
        sink: { append: (bytes) => chunks.push(Buffer.from(bytes)) },
        items: [
            {
                meta,
                source: {
                    size: text.length,
                    read: (at, length) => Buffer.from(text).subarray(at, at + length),
                },
            },
        ],
    });
    return addFile(app.disk, 'part.dfx', Buffer.concat(chunks));
}

test('pieces of another set, of another count, or of another item are never joined', async () => {
    for (const [difference, coverages] of [
        [{}, []],
        [{ set: 2 }, ['waiting', 'waiting']],
        [{ count: 3 }, ['waiting', 'waiting']],
        [{ name: 'other' }, ['damaged']],
    ]) {
        const app = await world.person();
        await app.job.take('decrypt', [
            await partFrom(FRIENDS.Bo, app, 'ab', { number: 1, offset: 0 }),
            await partFrom(FRIENDS.Bo, app, 'cd', { number: 2, offset: 2, ...difference }),
        ]);
        assert.deepEqual(
            [
                setsIn(jobOf(app)).flatMap(({ split }) => split.map(({ coverage }) => coverage)),
                decryptedIn(app),
            ],
            [coverages, coverages.length ? {} : { item: 'abcd' }],
        );
    }
});

test('a new contact proves only their own parts, and only if those are still the same files', async () => {
    const app = await world.person();
    const [ed, stranger] = [correspondent('Ed'), correspondent('Stranger')];
    const items = [
        await partFrom(stranger.keys, app, 'a', { number: 1, name: 'stranger' }),
        await partFrom(ed.keys, app, 'b', { number: 1, name: 'kept' }),
        await partFrom(ed.keys, app, 'c', { set: 2, number: 1, name: 'swapped' }),
    ];
    await app.job.take('decrypt', items);
    await world.importCard(app, ed.card);
    app.disk.originals.set(items[2].uri, app.disk.originals.get(items[1].uri));
    await app.job.take('decrypt', [
        await partFrom(ed.keys, app, 'd', { number: 2, index: 1, name: 'new' }),
    ]);
    assert.deepEqual(
        jobOf(app).outputs.map(({ name, sender }) => [name, sender.senderKnown]),
        [
            ['stranger', false],
            ['kept', true],
            ['new', true],
        ],
    );
});

test('an index that came whole is not refilled from pieces that claim it too', async () => {
    const app = await world.person();
    await app.job.take('decrypt', [
        await partFrom(FRIENDS.Bo, app, 'abcd', { number: 1, offset: 0 }),
        await partFrom(FRIENDS.Bo, app, 'whole', { number: 2 }),
    ]);
    assert.deepEqual(decryptedIn(app), { item: 'whole' });
    await app.sending.send('files');
    failAt(app, 'files.open');
    await app.job.decryptAgain([jobOf(app).outputs[0].id]);
    assert.deepEqual(decryptedIn(app), {});
});

test('a joined item whose part fails on "Decrypt again" waits for that part, and takes it', async () => {
    const { app, parts } = await withParts();
    const items = addFiles(app, { ...parts });
    await app.job.take('decrypt', items);
    app.session.lock();
    await app.passwords.unlock(PASSWORD);
    app.disk.originals.get(items[3].uri).chunks[0][9000] ^= 1;
    await app.job.decryptAgain();
    assert.deepEqual(
        incompleteSetsIn(jobOf(app)).map(({ have, missing }) => [have, missing]),
        [[3, [[4, 4]]]],
    );
    await handOver(app, 'good.dfx', parts[3]);
    assert.deepEqual(decryptedIn(app), ALBUM);
});

test('parts are checked again in a result that also has a message', async () => {
    const app = await recipientsApp();
    await pickVectors(app, ['part_1.dfx']);
    await handOver(app, 'message.txt', await correspondent('Ed').write(app, 'hello'));
    await world.importCard(app, ana.card);
    await pickVectors(app, ['part_5.dfx']);
    assert.deepEqual(sendersKnownIn(app), [true, true, false, true, true]);
});

test('a part that could not be read is not pushed out by another part of the same name', async () => {
    const { app, parts } = await withParts();
    app.device.intercept = (name, perform, failure) =>
        name === 'source.read' ? Promise.reject(failure) : perform();
    await app.job.take('decrypt', addFiles(app, { 'attachment.dfx': parts[0] }, { owned: true }));
    app.device.intercept = (name, perform) => perform();
    await app.job.take('decrypt', addFiles(app, { 'attachment.dfx': parts[1] }, { owned: true }));
    await app.job.retry();
    assert.deepEqual(Object.keys(decryptedIn(app)).sort(), ['a.jpg', 'b.jpg', 'c.jpg']);
});
