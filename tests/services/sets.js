import { atHandIn, setsIn } from '../../services/receiving/opened.js';
import { summaryOfEntry } from '../../services/receiving/received.js';
import { CAPS } from '../../services/sending/packing.js';
import { containerFrom, encrypted } from './friends.js';
import { addFile, bytesOf } from './memory_device.js';
import { MARKER, addFiles, atRest, containersOf, openedOf, receivedOf } from './world.js';

export const SMALL_CAP = 20_000;

/** Makes mail's cap small for the rest of a test file, so that its sets are quick to make. */
export const shrinkMailCap = () => (CAPS.mail = SMALL_CAP);

/** Private text of this length in which every stretch is different, so that a misplaced piece shows. */
export function textOf(name, length) {
    const lines = Array.from(
        { length: Math.ceil(length / MARKER.length) },
        (_, at) => `${MARKER} ${name}${at}`,
    );
    return lines.join('\n').slice(0, length);
}

/** Under the small cap, these make five parts: two of whole items, and the video's three pieces. */
export const ALBUM = {
    'a.jpg': textOf('a', 8000),
    'clip.mp4': textOf('clip', 40_000),
    'b.jpg': textOf('b', 8000),
    'c.jpg': textOf('c', 8000),
};

/** An app on Result, with `contents` as a set of parts for mail. */
export const mailed = (contents = ALBUM, options) =>
    encrypted(contents, { sendAs: 'mail', ...options });

/** Deletes the entry on Result, and gives the bytes of its parts. */
export async function takeParts(app) {
    const parts = containersOf(app);
    await app.result.remove();
    return parts;
}

/** An app at Home, and the parts of a set that is for it. */
export async function withParts(contents, options) {
    const app = await mailed(contents, options);
    return { app, parts: await takeParts(app) };
}

/** A part with one item. With an `offset`, it is a piece of an item of `size` bytes. */
export function partFrom(sender, app, text, place) {
    const { set = 1, number, count = 2, index = 0, offset, size = 4, name = 'item' } = place;
    const part = { set: new Uint8Array(16).fill(set), number, index, count };
    const piece = { name, mime: 'text/plain', kind: 'file', size, offset };
    return containerFrom(sender, app, [{ text, name, part, ...(offset >= 0 && { piece }) }]);
}

/** A copy with one bit of its last tag changed, so that only a full read shows the damage. */
export function damaged(bytes) {
    const copy = Buffer.from(bytes);
    copy[copy.length - 1] ^= 1;
    return copy;
}

/** Another app hands over a file. */
export async function handOver(app, name, bytes) {
    await app.device.send({ items: [addFile(app.disk, name, bytes, { owned: true })], texts: [] });
    await atRest(app);
}

/** The user picks files to decrypt: a list of their bytes, or `{ name: bytes }`. */
export async function pick(app, files, options) {
    app.device.nextPick = addFiles(app, { ...files }, options);
    await app.intake.pickFiles('decrypt');
    await atRest(app);
}

export const plaintextOf = (app, { file }) => bytesOf(app.disk.cache.get(file.uri));

/** The decrypted files at hand, as `{ name: content }`. */
export const decryptedIn = (app) =>
    Object.fromEntries(
        atHandIn(openedOf(app)).map((item) => [item.name, `${plaintextOf(app, item)}`]),
    );

export const setsOf = (app) => setsIn(openedOf(app), receivedOf(app).entries);
export const failuresOf = (app) => openedOf(app).failures.map(({ error }) => error.code);

/** The rows of the Decrypt tab, such as '2 of 4' and '1 not opened'. */
export function receivedRowsOf(app) {
    const { entries, strays } = receivedOf(app);
    const rowOf = ({ have, count }) => `${have} of ${count}`;
    return [
        ...entries
            .map((one) => (one.isUnreadable ? 'unreadable' : rowOf(summaryOfEntry(one))))
            .sort(),
        ...(strays.length ? [`${strays.length} not opened`] : []),
    ];
}
