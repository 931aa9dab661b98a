/**
 * Disturbs a job at every device call, in each way: one container of several items, and a set with
 * a split item. THOROUGH=1 uses a larger file.
 */
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { itemCountsOf, unsentIn, withStatus } from '../../services/jobs/job_facts.js';
import { atEveryCall } from './faults.js';
import { bytesOfOutput, tickAll } from './jobs.js';
import { addFile, cached, holds, memoryDevice } from './memory_device.js';
import { atRest, decryptedIn, takeParts, textOf, shrinkMailCap } from './sets.js';
import * as world from './world.js';

shrinkMailCap();

const { MARKER, PASSWORD, jobOf } = world;
const contentsWith = (videoSize) => ({
    'a.jpg': `${MARKER} a`,
    'b.mp4': textOf('b', videoSize),
    'c.png': `${MARKER} c`,
});
const CONTENTS = {
    one: contentsWith(process.env.THOROUGH ? 9e6 : 200_000),
    mail: contentsWith(30_000),
};
const ITEM_KINDS = [{}, { needsCopy: true }, { owned: true }];

const disks = {};
const parts = {};

const choose = (app, sendAs) =>
    world.chooseForSelf(
        app,
        Object.entries(CONTENTS[sendAs]).map(([name, content], at) =>
            addFile(app.disk, name, content, ITEM_KINDS[at]),
        ),
    );
const encrypt = (app, sendAs) => choose(app, sendAs).then(app.job.start);
const handedOver = (app, files) => world.addFiles(app, { ...files }, { owned: true });

async function decrypt(app, sendAs) {
    app.picked ??= handedOver(app, parts[sendAs]);
    await app.job.take('decrypt', app.picked);
}
const decryptAndTick = (app, sendAs) => decrypt(app, sendAs).then(() => tickAll(app));
const sending = (way) => (app) => app.sending.send(way);

before(async () => {
    for (const sendAs of Object.keys(CONTENTS)) {
        const app = await world.person();
        await app.vault.prefer({ sendAs });
        await encrypt(app, sendAs);
        parts[sendAs] = await takeParts(app);
        disks[sendAs] = app.disk;
    }
});

const OPERATIONS = {
    encrypt: { prepare: choose, act: (app) => app.job.start() },
    'save a container': { prepare: encrypt, act: sending('files') },
    'share a container': { prepare: encrypt, act: sending('share') },
    decrypt: { act: decrypt },
    'save to Files': { prepare: decrypt, act: sending('files') },
    'save to Photos': { prepare: decrypt, act: sending('photos') },
    'share decrypted files': { prepare: decryptAndTick, act: sending('share') },
    split: { sendAs: 'mail', prepare: choose, act: (app) => app.job.start() },
    'share a part': { sendAs: 'mail', prepare: encrypt, act: sending('share') },
    join: { sendAs: 'mail', act: decrypt },
};

const copyOf = (disk) => ({
    ...disk,
    cache: new Map(),
    records: new Map(),
    originals: new Map(),
    saved: [],
    shared: [],
});

async function prepared({ prepare, sendAs }) {
    const app = await world.unlocked(copyOf(disks[sendAs]));
    await prepare?.(app, sendAs);
    await app.keptJob.flush();
    return app;
}

/** Unless it was a deletion that failed, the cache holds only what the job accounts for. */
function checkCache(app, { hit, sendAs }) {
    const { direction, outputs } = jobOf(app);
    assert.notEqual(world.phaseOf(app), 'running');
    if (sendAs === 'one') {
        assert.ok(
            [0, direction === 'encrypt' ? 1 : 3].includes(outputs.length),
            'all items or none',
        );
    }
    if (/remove|discard|close/.test(hit)) return;
    const made = ['staging', 'plain', 'sealed'].flatMap((area) => cached(app.disk, area));
    assert.equal(made.length, withStatus(outputs, 'ready').length);
    if (!app.session.store.getState().unlocked) assert.deepEqual(cached(app.disk, 'plain'), []);
}

/** The `{ name: content }` that a recipient gets from these containers. */
async function receivedFrom(containers, sendAs) {
    const app = await world.unlocked(copyOf(disks[sendAs]));
    await app.job.take('decrypt', world.addFiles(app, { ...containers }));
    assert.deepEqual(new Set(world.outcomes(app)), new Set(['done']));
    return decryptedIn(app);
}

/** The job's outputs as `[name, bytes]`, each from the cache or from where it has gone. */
function keptOrGone(app) {
    const gone = [...app.disk.saved, ...app.disk.shared.flat()];
    return jobOf(app).outputs.map((output) => [
        output.name,
        output.file
            ? bytesOfOutput(app, output)
            : gone.find(({ name }) => name === output.name).bytes,
    ]);
}

/** Takes every remedy that the screen offers, and gives the `{ name: content }` that comes of it. */
async function finish(app, sendAs) {
    app.device.intercept = (name, perform) => perform();
    if (!app.session.store.getState().unlocked) await app.passwords.unlock(PASSWORD);
    for (const remedy of ['start', 'resume', 'retry', 'decryptAgain']) await app.job[remedy]();
    await app.keptJob.flush();
    const files = keptOrGone(app);
    if (jobOf(app).direction === 'encrypt')
        return receivedFrom(
            files.map(([, bytes]) => bytes),
            sendAs,
        );
    return Object.fromEntries(files.map(([name, bytes]) => [name, `${bytes}`]));
}

/** After a launch there is no plaintext and no partial file, and all that is kept is whole and shown. */
async function checkNextLaunch(old, sendAs) {
    const originals = new Map(old.disk.originals);
    old.device.intercept = () => new Promise(() => {});
    const app = await world.start(old.disk);
    assert.equal(holds(app.disk, MARKER), false);
    assert.deepEqual(app.disk.originals, originals);
    await app.passwords.unlock(PASSWORD);
    await atRest(app);

    const job = jobOf(app);
    assert.ok(!app.keptJob.store.getState().notices.includes('cacheCleared'), 'no false alarm');
    assert.equal(
        app.disk.cache.size,
        job.direction === 'decrypt' ? job.inputs.length : job.outputs.length,
    );
    if (job.direction === 'encrypt') {
        const received = Object.entries(
            await receivedFrom(
                job.outputs.map((one) => bytesOfOutput(app, one)),
                sendAs,
            ),
        );
        assert.equal(received.length, itemCountsOf(job).encrypted);
        received.forEach(([name, content]) => assert.equal(content, CONTENTS[sendAs][name]));
    }
    return app;
}

async function check({ app, hit, ending }, { sendAs, prepare }) {
    if (ending !== 'killed') {
        checkCache(app, { hit, sendAs });
        assert.deepEqual(await finish(app, sendAs), CONTENTS[sendAs], 'each item, whole, once');
    }
    const next = await checkNextLaunch(app, sendAs);
    if (prepare === encrypt) {
        const left = app.disk.saved.length + app.disk.shared.length;
        assert.ok(
            left + unsentIn(jobOf(next)).length >= parts[sendAs].length,
            'no unsent file is lost',
        );
    }
}

for (const [title, { sendAs = 'one', prepare, act: actFor }] of Object.entries(OPERATIONS)) {
    const operation = { sendAs, prepare };
    const act = (app) => actFor(app, sendAs);

    test(`${title} survives a fault at every call`, (t) =>
        atEveryCall(t, {
            prepare: () => prepared(operation),
            act,
            check: (run) => check(run, operation),
        }));

    test(`${title} survives being started twice at once`, async () => {
        const [once, twice] = [await prepared(operation), await prepared(operation)];
        await Promise.allSettled([act(once), act(twice), act(twice)]);
        const counts = ({ disk }) => [disk.saved.length, disk.shared.length, disk.cache.size];
        assert.deepEqual(counts(twice), counts(once));
        await check({ app: twice, hit: '' }, operation);
    });
}

test('a restart survives a fault at every call, with every unsent part', (t) =>
    atEveryCall(t, {
        async prepare() {
            const { disk } = await prepared({ prepare: encrypt, sendAs: 'mail' });
            return { disk, device: memoryDevice(disk), session: { lock() {} } };
        },
        async act(app) {
            Object.assign(app, await world.startOn(app.device));
            await app.passwords.unlock(PASSWORD);
            await atRest(app);
        },
        async check({ app }) {
            const next = await checkNextLaunch(app, 'mail');
            assert.equal(unsentIn(jobOf(next)).length, parts.mail.length);
        },
    }));
