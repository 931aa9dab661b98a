import { typeOf } from '../../../core/file_types.js';
import { inSlices } from '../../../core/slices.js';
import { safeFileName } from '../../files/file_names.js';

const NOWHERE = { append() {} };

// Closing a file is mostly waiting, which the next items can use.
const CLOSING_AT_ONCE = 3;

/** The files of one input. They have no name of the sender's until the whole input is known good. */
export function createProvisional({ files, tempFiles }, isWanted) {
    const entries = [];

    function closeLast() {
        const entry = entries.at(-1);
        if (!entry || entry.closing) return;
        entry.closing = entry.sink.finish('item', entry.mime).then((file) => {
            Object.assign(entry, { file, sink: null });
        });
        // A failure is met when its turn comes to be awaited.
        entry.closing.catch(() => {});
    }

    return {
        async sinkFor(meta, index) {
            closeLast();
            await entries.at(-CLOSING_AT_ONCE - 1)?.closing;
            const name = safeFileName(meta.name);
            if (!isWanted({ index, name })) return NOWHERE;
            const sink = await tempFiles.create('plain');
            const mime = typeOf(name, meta.mime);
            entries.push({ sink, index, name, mime, isMessage: meta.kind === 'text' });
            return sink;
        },

        /** Gives each file the name `nameFor(entry)`, and resolves to the entries. */
        async keep(nameFor) {
            closeLast();
            await Promise.all(entries.map(({ closing }) => closing));
            await inSlices(entries, async (entry) => {
                entry.file = await files.rename(entry.file, nameFor(entry));
            });
            return entries;
        },

        async discard() {
            await Promise.allSettled(entries.map(({ closing }) => closing));
            await Promise.allSettled(entries.map(({ sink }) => sink?.discard()));
            await tempFiles.removeAll(entries.flatMap(({ file }) => file ?? []));
        },
    };
}
