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
            import files from './device/files';
            import picker from './device/files/picker';
            import share from './device/share';
            import singleInstance from './device/single_instance';
            Object.assign(globalThis, { files, share, picker, singleInstance, readRange });`,
    },
    bundle: true,
    write: false,
    resolveExtensions: ['.web.js', '.js'],
});

function addHelpers() {
    const { files, picker, share, readRange } = globalThis;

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

    async function put(area, slot, bytes) {
        const sink = await files.create(area, slot);
        await sink.append(bytes);
        return sink.finish('a.dfx', null);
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

    /** Picks `chosen`, Files made in the page, as if from the browser's dialog. */
    function choose(chosen, alreadyChosen) {
        const { click } = HTMLElement.prototype;
        const transfer = new DataTransfer();
        chosen.forEach((file) => transfer.items.add(file));
        HTMLElement.prototype.click = function answer() {
            HTMLElement.prototype.click = click;
            Object.assign(this, { files: transfer.files }).onchange();
        };
        return picker.pick({ multiple: true, alreadyChosen });
    }

    const tap = () => document.body.click();

    /** Taps and saves. Resolves to each item's delivery, and then to the error's code, if any. */
    async function save(items) {
        const said = [];
        tap();
        await share
            .saveToFiles(items, (_, delivery) => said.push(delivery))
            .catch((error) => said.push(error.code));
        return said;
    }

    Object.assign(globalThis, { sample, write, put, holds, outcomeOf, choose, tap, save });
}

export async function withAdapters(user) {
    await user.page.evaluate(outputFiles[0].text);
    await user.page.evaluate(addHelpers);
    return user;
}
