import { CodedError, MAX_FILE_BYTES, itemLength } from '../../../core/index.js';
import { createPack, likelySize } from './packing.js';
import { measureRoom } from './room.js';

const TRIAL_READ_BYTES = 1024 * 1024;
// After this many fresh starts, a container ends before the item that failed.
const MAX_FRESH_STARTS = 3;

// A failed write can end far past the free space, so dropping one item a try could take thousands.
const SHRINK_WHEN_STILL_FULL = 0.75;

/** The room that opening an item takes. */
export const copyBytes = ({ needsCopy }, size) => (needsCopy ? size : 0);

/** Reads a source to its end, to learn whether it can be. */
async function readThrough(source, { pause, signal }) {
    let offset = 0;
    while (!signal.aborted) {
        await pause();
        const { length } = await source.read(offset, TRIAL_READ_BYTES);
        offset += length;
        if (!length || offset > source.size) break;
    }
    if (offset !== source.size) throw new CodedError('source_changed');
}

/**
 * Encrypts `inputs` in order, into as many containers as the cap and the free space call for.
 * Resolves to the inputs that are too large for one container, which it leaves for the caller so
 * that they cut no container short.
 *
 * A writer never goes back, so an item that fails part-way makes its container start again. From
 * then on each item is read through before it goes in, or many bad items would each cost a start.
 */
export async function sealWhole({ core, files }, writer, inputs, run) {
    const { meter, signal } = run;
    // Reversed, so that `pop()` gives the next. `facts` is the item, until its source tells more.
    const queue = inputs.map((input) => ({ input, facts: input.item })).reverse();
    const oversized = [];
    let freshStarts = 0;
    let maxItems = Infinity;
    // The length that a full disk has shown there is no room for, whatever the system reports.
    let tooLong = Infinity;
    let wasFull = false;

    /** Opens inputs one at a time, for as long as they belong in `container`. */
    async function* itemsOf(container) {
        const pack = createPack(writer.sendAs, writer.capacity);
        const shortageFor = await measureRoom(files);

        /** Whether an item goes in 'here', in a 'later' container or in 'pieces'. Throws if in none. */
        function placeFor(next) {
            const { input, facts } = next;
            const size = facts.size ?? 0;
            if (size > MAX_FILE_BYTES) throw new CodedError('too_large');
            next.meta = writer.wholeMeta(input, facts);
            next.entry = { size, length: itemLength({ size, meta: next.meta }) };
            if (Math.max(next.entry.length, likelySize(facts)) > writer.capacity) return 'pieces';
            if (!pack.takes(next.entry) || container.taken.length === maxItems) return 'later';
            const length = writer.fileLength(pack.lengthWith(next.entry));
            if (length >= tooLong) throw new CodedError('disk_full');
            const shortage = shortageFor(length + copyBytes(input.item, size));
            if (shortage) throw shortage;
            return 'here';
        }

        /** Resolves to `{ place, source }`. The source is open only if its place is 'here'. */
        async function openIfItFits(next) {
            let place = placeFor(next);
            if (place !== 'here') return { place };
            meter.begin(next.input);
            const source = await files.open(next.input.item, signal);
            try {
                next.facts = { name: source.name, mime: source.mime, size: source.size };
                place = placeFor(next);
                if (place === 'here' && freshStarts && !next.wasRead) {
                    await readThrough(source, { pause: core.pause, signal });
                }
            } catch (error) {
                await source.close();
                throw error;
            }
            if (place !== 'here') await source.close();
            return { place, source };
        }

        while (queue.length && !signal.aborted) {
            const next = queue.pop();
            const { place, source } = await openIfItFits(next).catch((error) => {
                run.failed([next.input], error);
                return {};
            });
            if (place === 'later') return queue.push(next);
            if (place === 'pieces') oversized.push(next.input);
            if (place !== 'here') continue;

            pack.add(next.entry);
            container.taken.push(next);
            meter.resize(source.size);
            const read = async (offset, length) => {
                try {
                    return await source.read(offset, length);
                } catch (error) {
                    container.readFailure = error;
                    throw error;
                }
            };
            try {
                yield { source: { size: source.size, read }, meta: next.meta };
            } finally {
                await source.close();
            }
            next.wasRead = true;
            container.doneBytes += source.size;
            meter.finish();
        }
    }

    /** Deals with a container that failed, or throws if no fresh start could help. */
    function startAgain(container, error) {
        if (error === container.readFailure || error.code === 'source_changed') {
            run.failed([container.taken.pop().input], error);
            freshStarts += 1;
            if (freshStarts > MAX_FRESH_STARTS) maxItems = container.taken.length || Infinity;
        } else if (error.code === 'disk_full' && container.taken.length) {
            tooLong = container.length * (wasFull ? SHRINK_WHEN_STILL_FULL : 1);
            wasFull = true;
        } else if (error.code !== 'nothing_to_encrypt') {
            throw error;
        }
        for (const again of container.taken.reverse()) {
            meter.rewind(again.input);
            queue.push(again);
        }
    }

    while (queue.length && !signal.aborted) {
        const container = { taken: [], length: 0, doneBytes: 0 };
        try {
            const file = await writer.write(itemsOf(container), {
                onProgress: (done) => meter.advance(done - container.doneBytes),
                onAppend: (length) => (container.length += length),
            });
            const { taken } = container;
            await writer.keep(
                [file],
                taken.map(({ input }) => input),
                taken[0].facts.name,
            );
            wasFull = false;
            maxItems = Infinity;
        } catch (error) {
            startAgain(container, error);
        }
    }
    return oversized;
}
