import assert from 'node:assert/strict';
import { createCore } from '../../core/index.js';
import { idsOf } from '../../services/jobs/job_facts.js';
import { addFile, bytesOf } from './memory_device.js';
import { MARKER, addFiles, chooseForSelf, jobOf, person } from './world.js';

const core = createCore();

/** Contacts whose secret keys the tests hold, to see that they open only what was for them. */
export const FRIENDS = Object.fromEntries(
    ['Bo', 'Chie'].map((name) => [name, { name, ...core.generateKeys() }]),
);

/** An unlocked app with one identity, Ana, and the `FRIENDS` as its contacts. */
export async function personWithFriends(options) {
    const app = await person('Ana', options);
    for (const friend of Object.values(FRIENDS)) {
        await app.contacts.accept(core.decodeCard(core.encodeCard(friend)));
    }
    return app;
}

/** A file for each letter, named by it, with its own private content. */
export const lettered = (letters) =>
    Object.fromEntries([...letters].map((letter) => [letter, `${MARKER} ${letter}`]));

/** An app about to encrypt `{ name: content }` for its own identity. `item` goes into each item. */
export async function choosing(contents, { sendAs = 'one', lingerMs, ...item } = {}) {
    const app = await personWithFriends({ lingerMs });
    await app.vault.prefer({ sendAs });
    await chooseForSelf(app, addFiles(app, contents, item));
    return app;
}

export const bytesOfOutput = (app, { file }) => bytesOf(app.disk.cache.get(file.uri));

/** An app that has decrypted one container of `{ name: content }`. */
export async function opened(contents, options) {
    const app = await choosing(contents, options);
    await app.job.start();
    const items = jobOf(app).outputs.map((output) =>
        addFile(app.disk, output.name, bytesOfOutput(app, output)),
    );
    await app.job.close();
    await app.job.take('decrypt', items);
    return app;
}

export const tickAll = (app) => app.job.tick(idsOf(jobOf(app).outputs), true);

/** Each output's deliveries, such as 'files sent, share unconfirmed'. */
export const deliveriesOf = (app) =>
    jobOf(app).outputs.map(({ deliveries }) =>
        Object.entries(deliveries)
            .map((entry) => entry.join(' '))
            .join(', '),
    );

async function decrypted(app, bytes, identities) {
    const contents = {};
    const opened = await app.core.decrypt({
        identities,
        source: {
            size: bytes.length,
            read: (offset, length) => bytes.subarray(offset, offset + length),
        },
        sinkFor({ name }) {
            contents[name] = '';
            return { append: (piece) => (contents[name] += Buffer.from(piece)) };
        },
    });
    return { ...opened, contents };
}

/**
 * What the core alone makes of a container, with its `contents` as `{ name: content }`. It asserts
 * that of the app's identities and `FRIENDS`, exactly the `readers` can open it.
 */
export async function readAs(readers, app, bytes) {
    const { identities } = app.vault.document();
    const results = await app.session.withKeys(identities, async (keySets) => {
        const own = keySets.map((keys, at) => ({ ...keys, name: identities[at].name }));
        const byName = new Map();
        for (const keys of [...own, ...Object.values(FRIENDS)]) {
            await decrypted(app, bytes, [keys]).then(
                (result) => byName.set(keys.name, result),
                ({ code }) => assert.equal(code, 'not_for_you'),
            );
        }
        return byName;
    });
    assert.deepEqual([...results.keys()], readers);
    return results.get(readers[0]);
}

/** The `{ name: content }` of a container that is for Ana alone. */
export const contentOf = async (app, bytes) => (await readAs(['Ana'], app, bytes)).contents;

/** The content of each of the job's containers. */
export const contentsOf = (app) =>
    Promise.all(jobOf(app).outputs.map((output) => contentOf(app, bytesOfOutput(app, output))));
