import assert from 'node:assert/strict';
import { createCore } from '../../core/index.js';
import { memorySource } from '../../core/streams.js';
import {
    MARKER,
    addFiles,
    chooseForSelf,
    containersOf,
    identityOf,
    person,
    sealed,
} from './world.js';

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

/** An app on Result, with `{ name: content }` encrypted for its own identity. */
export async function encrypted(contents, options) {
    const app = await choosing(contents, options);
    await app.encrypting.start();
    return app;
}

/** An app that has decrypted one picked container of `{ name: content }`. */
export async function opened(contents, options) {
    const app = await personWithFriends(options);
    await app.decrypting.open([await sealed(app, contents)]);
    return app;
}

/** The bytes of a container from `sender` to the app. Each item is its `text`, and fields for its meta. */
export async function containerFrom(sender, app, items) {
    const chunks = [];
    await app.core.encrypt({
        sender,
        recipients: [identityOf(app)],
        sink: { append: (bytes) => chunks.push(Buffer.from(bytes)) },
        items: items.map(({ text, ...meta }) => ({
            meta: { name: 'item', mime: 'text/plain', kind: 'file', ...meta },
            source: memorySource(Buffer.from(text)),
        })),
    });
    return Buffer.concat(chunks);
}

async function decrypted(app, bytes, identities) {
    const contents = {};
    const opened = await app.core.decrypt({
        identities,
        source: memorySource(bytes),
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

/** What `readAs` gives for each file of the entry on Result. */
export const readEach = (readers, app) =>
    Promise.all(containersOf(app).map((bytes) => readAs(readers, app, bytes)));

/** The `{ name: content }` in each file of the entry on Result, which is for Ana alone. */
export const contentsOf = async (app) =>
    (await readEach(['Ana'], app)).map(({ contents }) => contents);
