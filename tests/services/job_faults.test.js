/** Disturbs a container of several items at every call, each way. THOROUGH=1 uses larger files. */
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { withStatus } from '../../services/jobs/job_facts.js';
import { atEveryCall } from './faults.js';
import { contentOf } from './jobs.js';
import { addFile, bytesOf, cached } from './memory_device.js';
import * as world from './world.js';

const { MARKER, PASSWORD, jobOf } = world;
const CONTENTS = {
    'a.jpg': `${MARKER} a`,
    'b.mp4': `${Buffer.alloc(process.env.THOROUGH ? 9e6 : 200_000, MARKER)}`,
    'c.png': `${MARKER} c`,
};
const ITEM_KINDS = [{}, { needsCopy: true }, { owned: true }];

let base, container;

before(async () => {
    const app = await world.person();
    container = await world.sealed(app, CONTENTS);
    base = app.disk;
});

const choose = (app) =>
    world.chooseForSelf(
        app,
        Object.entries(CONTENTS).map(([name, content], at) =>
            addFile(app.disk, name, content, ITEM_KINDS[at]),
        ),
    );
const encrypt = (app) => choose(app).then(app.job.start);
const decrypt = (app) => app.job.take('decrypt', [container]);
const sending = (way) => (app) => app.sending.send(way);

const OPERATIONS = {
    encrypt: { prepare: choose, act: (app) => app.job.start() },
    'save a container': { prepare: encrypt, act: sending('files') },
    'share a container': { prepare: encrypt, act: sending('share') },
    decrypt: { act: decrypt },
    'save to Files': { prepare: decrypt, act: sending('files') },
    'save to Photos': { prepare: decrypt, act: sending('photos') },
    'share decrypted files': { prepare: decrypt, act: sending('share') },
};

async function prepared({ prepare }) {
    const fresh = { cache: new Map(), originals: new Map(base.originals), saved: [], shared: [] };
    const app = await world.unlocked({ ...base, ...fresh });
    await prepare?.(app);
    return app;
}

/** Unless it was a deletion that failed, the cache holds only what the job accounts for. */
function checkCache(app, hit) {
    const { direction, outputs } = jobOf(app);
    assert.notEqual(world.phaseOf(app), 'running');
    assert.ok([0, direction === 'encrypt' ? 1 : 3].includes(outputs.length), 'all items or none');
    if (/remove|discard|close/.test(hit)) return;
    const made = ['staging', 'plain', 'sealed'].flatMap((area) => cached(app.disk, area));
    assert.equal(made.length, withStatus(outputs, 'ready').length);
    if (!app.session.store.getState().unlocked) assert.deepEqual(cached(app.disk, 'plain'), []);
}

/** Takes every remedy that the screen offers, and gives each `[name, content]` that is then kept or gone. */
async function finish(app) {
    app.device.intercept = (name, perform) => perform();
    await app.passwords.unlock(PASSWORD);
    for (const remedy of ['start', 'resume', 'retry', 'decryptAgain']) await app.job[remedy]();
    const { direction, outputs } = jobOf(app);
    const gone = [...app.disk.saved, ...app.disk.shared.flat()];
    const bytes = ({ name, file }) =>
        file ? bytesOf(app.disk.cache.get(file.uri)) : gone.find((one) => one.name === name).bytes;
    if (direction === 'decrypt') return outputs.map((output) => [output.name, `${bytes(output)}`]);
    const contents = await Promise.all(outputs.map((output) => contentOf(app, bytes(output))));
    return contents.flatMap(Object.entries).sort();
}

async function check({ app, hit, ending }) {
    if (ending !== 'killed') {
        checkCache(app, hit);
        assert.deepEqual(await finish(app), Object.entries(CONTENTS), 'each item, whole, once');
    }
    const originals = new Map(app.disk.originals);
    await world.start(app.disk);
    assert.equal(app.disk.cache.size, 0, 'no plaintext or partial output outlives a launch');
    assert.deepEqual(app.disk.originals, originals);
}

for (const [title, operation] of Object.entries(OPERATIONS)) {
    const { act } = operation;

    test(`${title} survives a fault at every call`, (t) =>
        atEveryCall(t, { prepare: () => prepared(operation), act, check }));

    test(`${title} survives being started twice at once`, async () => {
        const [once, twice] = [await prepared(operation), await prepared(operation)];
        await Promise.all([act(once), act(twice), act(twice)]);
        const counts = ({ disk }) => [disk.saved.length, disk.shared.length, disk.cache.size];
        assert.deepEqual(counts(twice), counts(once));
        await check({ app: twice, hit: '' });
    });
}
