import { typeOf } from '../../core/file_types.js';
import { inSlices } from '../../core/slices.js';
import { safeFileName } from '../files/file_names.js';
import { formatOf } from '../files/picture_size.js';

// Closing a file is mostly waiting, which the next items can use.
const CLOSING_AT_ONCE = 3;

/**
 * Writes the plaintext that `decrypt(sinkFor)` gives, where `sinkFor(meta, index)` starts each item.
 * Resolves to `{ index, file, format, meta }` for each, where a picture's `format` is told by
 * its first bytes. The files have no name of the sender's until all of it is known good, and nothing
 * of them is left if it is not.
 */
export async function writeProvisionally({ files, tempFiles }, decrypt) {
    const outputs = [];

    function closeLast() {
        const output = outputs.at(-1);
        if (!output) return;
        output.closing = output.sink.finish('item', output.mime).then((file) => {
            Object.assign(output, { file, sink: null });
        });
        // A failure is thrown later, when `closing` is awaited.
        output.closing.catch(() => {});
    }

    async function sinkFor(meta, index) {
        closeLast();
        await outputs.at(-CLOSING_AT_ONCE - 1)?.closing;
        const name = safeFileName(meta.name);
        const sink = await tempFiles.create('plain');
        const mime = typeOf(name, meta.mime);
        const output = { sink, index, name, mime, meta };
        outputs.push(output);
        function append(bytes) {
            output.format ??= formatOf(bytes) ?? '';
            return sink.append(bytes);
        }
        return { append };
    }

    try {
        await decrypt(sinkFor);
        closeLast();
        await Promise.all(outputs.map(({ closing }) => closing));
        await inSlices(outputs, async (one) => (one.file = await files.rename(one.file, one.name)));
        return outputs.map(({ index, file, format, meta }) => ({ index, file, format, meta }));
    } catch (error) {
        await Promise.allSettled(outputs.map(({ closing }) => closing));
        await Promise.allSettled(outputs.map(({ sink }) => sink?.discard()));
        await tempFiles.removeAll(outputs.flatMap(({ file }) => file ?? []));
        throw error;
    }
}
