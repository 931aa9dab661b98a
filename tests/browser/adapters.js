/** The browser's file adapters on an empty page, as globals. */
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../../scripts/commands.js';

process.env.WEB_FOLDER = join(ROOT, 'public');

const { outputFiles } = await build({
    stdin: {
        resolveDir: ROOT,
        contents: `
            import { readRange } from './core/index.js';
            import { itemOf, recognise } from './device/browser/items';
            import files from './device/files';
            import share from './device/share';
            Object.assign(globalThis, { files, share, itemOf, recognise, readRange });`,
    },
    bundle: true,
    write: false,
    resolveExtensions: ['.web.js', '.js'],
});

function addHelpers() {
    const { files, readRange } = globalThis;

    /** Bytes that differ from block to block and from seed to seed. */
    const sample = (size, seed = 0) => new Uint8Array(size).map((_, at) => (at + seed) % 251);

    async function write(area, bytes, name = 'a.bin', step = 1_000_003) {
        const sink = await files.create(area);
        try {
            for (let at = 0; at < bytes.length; at += step) {
                await sink.append(bytes.subarray(at, at + step));
            }
            return await sink.finish(name, 'application/octet-stream');
        } catch (error) {
            await sink.discard();
            throw error;
        }
    }

    async function holds(item, expected, offset = 0) {
        const found = await readRange(await files.open(item), offset, expected.length);
        return found.length === expected.length && found.every((byte, at) => byte === expected[at]);
    }

    const outcomeOf = (promise) =>
        promise.then(
            () => 'ok',
            (error) => error.code,
        );

    Object.assign(globalThis, { sample, write, holds, outcomeOf });
}

export async function withAdapters(user) {
    await user.page.evaluate(outputFiles[0].text);
    await user.page.evaluate(addHelpers);
    return user;
}
