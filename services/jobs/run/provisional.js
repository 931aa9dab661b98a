import { typeOf } from '../../../core/file_types.js';
import { inSlices } from '../../../core/slices.js';
import { safeFileName } from '../../files/file_names.js';

// Closing a file is mostly waiting, which the next items can use.
const CLOSING_AT_ONCE = 3;

/** The files decrypted from one input. They have no name of the sender's until all of it is known good. */
export function createProvisional({ files, tempFiles }) {
    const entries = [];

    function closeLast() {
        const entry = entries.at(-1);
        if (!entry || entry.closing) return;
        entry.closing = entry.sink.finish('item', entry.mime).then((file) => {
            Object.assign(entry, { file, sink: null });
        });
        // A failure is thrown later, when `closing` is awaited.
        entry.closing.catch(() => {});
    }

    return {
        /** A sink for the item at `position` in its container. It ends the one before. */
        async sinkFor(meta, position) {
            closeLast();
            await entries.at(-CLOSING_AT_ONCE - 1)?.closing;
            const name = safeFileName(meta.name);
            const sink = await tempFiles.create('plain');
            const mime = typeOf(name, meta.mime);
            entries.push({ sink, position, name, mime, isMessage: meta.kind === 'text' });
            return sink;
        },

        /**
         * Resolves to the files as outputs. `originOf(position)` gives each one's `id` and other
         * fields, or null for a file that is not needed after all.
         */
        async keep(originOf, { numbered, signal }) {
            closeLast();
            await Promise.all(entries.map(({ closing }) => closing));
            const outputs = [];
            await inSlices(entries, async (entry) => {
                const { position, mime, isMessage } = entry;
                const origin = !signal.aborted && originOf(position);
                if (!origin) return tempFiles.remove(entry.file);
                const name = numbered(origin.name ?? entry.name, origin.id);
                const file = (entry.file = await files.rename(entry.file, name));
                outputs.push({ ...origin, position, name, mime, size: file.size, file, isMessage });
            });
            return outputs;
        },

        async discard() {
            await Promise.allSettled(entries.map(({ closing }) => closing));
            await Promise.allSettled(entries.map(({ sink }) => sink?.discard()));
            await tempFiles.removeAll(entries.flatMap(({ file }) => file ?? []));
        },
    };
}
