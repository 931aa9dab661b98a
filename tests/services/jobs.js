import { addFile, bytesOf } from './memory_device.js';
import { MARKER, addFiles, chooseForSelf, jobOf, person } from './world.js';

/** A file for each letter, named by it, with its own private content. */
export const lettered = (letters) =>
    Object.fromEntries([...letters].map((letter) => [letter, `${MARKER} ${letter}`]));

/** An app about to encrypt `{ name: content }` for its own identity. `item` goes into each item. */
export async function choosing(contents, { sendAs = 'one', lingerMs, ...item } = {}) {
    const app = await person('Ana', { lingerMs });
    await app.vault.prefer({ sendAs });
    await chooseForSelf(app, addFiles(app, contents, item));
    return app;
}

/** An app that has decrypted one container of `{ name: content }`. */
export async function opened(contents, options) {
    const app = await choosing(contents, options);
    await app.job.start();
    const items = jobOf(app).outputs.map(({ name, file }) =>
        addFile(app.disk, name, bytesOf(app.disk.cache.get(file.uri))),
    );
    await app.job.close();
    await app.job.take('decrypt', items);
    return app;
}

/** A container's `{ name: content }`, by the core alone. */
export async function contentOf(app, bytes) {
    const parts = {};
    await app.session.withKeys(app.vault.document().identities, (identities) =>
        app.core.decrypt({
            identities,
            source: {
                size: bytes.length,
                read: (offset, length) => bytes.subarray(offset, offset + length),
            },
            sinkFor({ name }) {
                parts[name] = '';
                return { append: (piece) => (parts[name] += Buffer.from(piece)) };
            },
        }),
    );
    return parts;
}

/** The content of each of the job's containers. */
export const contentsOf = (app) =>
    Promise.all(
        jobOf(app).outputs.map(({ file }) => contentOf(app, bytesOf(app.disk.cache.get(file.uri)))),
    );
