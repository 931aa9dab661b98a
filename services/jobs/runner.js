import { CodedError, MAX_FILE_BYTES } from '../../core/index.js';
import { spaceNeeded } from './work.js';
import { withSource } from './file_reading.js';

/** Works through a job's entries, one at a time, and reports each. It keeps no state. */
export function createRunner({ files, session, tempFiles }) {
    /** `{ needed, free }` if the items do not fit, or null. */
    async function shortageFor(items, work) {
        const needed = spaceNeeded(items, work);
        const free = await files.freeSpace().catch(() => null);
        return free !== null && needed > free ? { needed, free } : null;
    }

    async function requireRoom(item, work) {
        const shortage = await shortageFor([item], work);
        if (shortage) throw new CodedError('no_space', shortage);
    }

    async function runEntry({ id, input }, { work, convert, meter, signal }) {
        async function produce(source) {
            // Some sizes are only learnt by opening. One past the limit is the core's to refuse.
            if (input.size !== source.size && source.size <= MAX_FILE_BYTES) {
                await requireRoom({ size: source.size }, work);
            }
            meter.resize(source.size);
            let facts;
            const output = await tempFiles.write(work.area, async (sink) => {
                facts = await convert({ source, sink, signal, onProgress: meter.advance }, id);
                return facts;
            });
            return { output, result: { ...facts, size: output.size } };
        }

        try {
            await requireRoom(input, work);
            return await withSource(files, input, produce, signal);
        } catch (error) {
            return { error };
        }
    }

    /** Once `signal` aborts, nothing more is reported and the unfinished output is deleted. */
    async function run({ entries, work, meter, signal, report }) {
        if (signal.aborted) return;
        await session.withKeys(work.identities, async (keySets) => {
            const job = { work, convert: work.prepare(keySets), meter, signal };
            for (const entry of entries) {
                const outcome = await runEntry(entry, job);
                if (signal.aborted) return outcome.output && tempFiles.remove(outcome.output);
                meter.next(!outcome.error);
                await report(entry, outcome);
                if (signal.aborted) return;
            }
        });
    }

    return { run, shortageFor };
}
