import { CAPS } from '../../services/sending/packing.js';
import { bytesOfOutput, choosing } from './jobs.js';
import { addFile } from './memory_device.js';
import { MARKER, jobOf, settle } from './world.js';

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
export async function mailed(contents = ALBUM, options) {
    const app = await choosing(contents, { sendAs: 'mail', ...options });
    await app.job.start();
    return app;
}

/** Ends the app's job, and gives the bytes of its parts. */
export async function takeParts(app) {
    const parts = jobOf(app).outputs.map((output) => bytesOfOutput(app, output));
    await app.job.close();
    return parts;
}

/** Resolves once the app has done all that it does by itself. */
export async function atRest(app) {
    do {
        await app.keptJob.flush();
        await new Promise((resolve) => setTimeout(resolve));
        await settle();
    } while (jobOf(app).phase === 'running');
    await app.keptJob.flush();
}

/** Another app hands over a file. */
export async function handOver(app, name, bytes) {
    await app.device.send({ items: [addFile(app.disk, name, bytes, { owned: true })], texts: [] });
    await atRest(app);
}

/** The decrypted files at hand, as `{ name: content }`. */
export const decryptedIn = (app) =>
    Object.fromEntries(
        jobOf(app)
            .outputs.filter(({ file }) => file)
            .map((output) => [output.name, `${bytesOfOutput(app, output)}`]),
    );
