/** The work of one press of Encrypt: a selection is written whole, or not at all. */
import { BINARY_TYPE } from '../../core/file_types.js';
import {
    CodedError,
    MAX_FILE_BYTES,
    SET_BYTES,
    itemLength,
    randomBytes,
} from '../../core/index.js';
import { inSlices } from '../../core/slices.js';
import { slotIn } from '../files/entries.js';
import { randomContainerName } from '../files/file_names.js';
import { likelySize } from '../files/item.js';
import { isOutputError, measureRoom } from '../files/room.js';
import { stopIfAsked } from '../files/run.js';
import { capacityOf, createPack, metaOf, piecesOf, spaceNeeded } from './packing.js';

/** A stretch of `source` as a source. The last is left open-ended, so that a file that grew is noticed. */
function stretchOf(source, { offset, size }) {
    const end = offset + size === source.size ? Infinity : size;
    return {
        size,
        read: (at, length) =>
            at < end ? source.read(offset + at, Math.min(length, end - at)) : new Uint8Array(),
    };
}

/**
 * Encrypts `inputs` into the outbox's area, as files of the entry `entryId`. Resolves to
 * `{ file, firstName }` for each container, with the name of its first item. If items cannot be
 * read, it fails as `items_skipped`, whose `skipped` maps the id of every such input to its error.
 */
export async function sealAll({ core, files, tempFiles }, order, task) {
    const { entryId, inputs, sendAs, sender, recipients } = order;
    const { meter, signal } = task;
    const capacity = capacityOf(sendAs, recipients.length);
    const set = randomBytes(SET_BYTES);
    const isSet = inputs.length > 1 && sendAs !== 'each';
    const requireRoom = await measureRoom(files);
    // An input's `size` is corrected when it is opened.
    const todo = inputs.map((input, index) => ({ ...input, index }));
    const needed = () => spaceNeeded(todo, sendAs, recipients.length);
    const [made, oversized] = [[], []];
    let [current, bytesWritten] = [null, 0];

    const partOf = ({ index }, number = made.length + 1) => ({
        set,
        number,
        index,
        count: todo.length,
    });

    /** An input as one item of the next container, or of the one with this `number`. */
    function wholeItem(input, source, number) {
        const meta = { ...metaOf(source), ...(isSet && { part: partOf(input, number) }) };
        return { source, meta, size: source.size, length: itemLength({ size: source.size, meta }) };
    }

    async function open(input) {
        current = input;
        meter.begin(input.item);
        const source = await files.open(input.item, signal);
        input.size = source.size;
        meter.begin(input.item, source.size);
        if (source.size <= MAX_FILE_BYTES) return source;
        await source.close();
        throw new CodedError('too_large');
    }

    async function writeContainer(items, firstName, onProgress) {
        async function fill(file) {
            async function append(bytes) {
                await file.append(bytes);
                bytesWritten += bytes.length;
            }
            await core.encrypt({ items, sink: { append }, sender, recipients, signal, onProgress });
            return { name: randomContainerName(), mime: BINARY_TYPE };
        }
        const file = await tempFiles.write('outbox', fill, slotIn(entryId, made.length + 1));
        task.written.push(file);
        made.push({ file, firstName });
    }

    function finish(input) {
        input.isDone = true;
        meter.finish();
    }

    /** Opens one input at a time. Those that may need pieces are put off, to cut no container short. */
    async function* openedInTurn() {
        for (const input of todo) {
            const source = likelySize(input.item) > capacity ? null : await open(input);
            try {
                // It may go into the container after this one, whose number can be a byte longer.
                if (source && wholeItem(input, source, made.length + 2).length <= capacity) {
                    yield { input, source };
                    finish(input);
                } else {
                    oversized.push(input);
                }
            } finally {
                await source?.close();
            }
        }
    }

    async function sealWhole(opened) {
        let next = await opened.next();
        let bytesBefore;
        async function* fitting(pack) {
            for (bytesBefore = 0; !next.done; next = await opened.next()) {
                const item = wholeItem(next.value.input, next.value.source);
                if (!pack.takes(item)) return;
                pack.add(item);
                yield item;
                bytesBefore += item.size;
            }
        }
        const onProgress = (done) => meter.advance(done - bytesBefore);
        while (!next.done) {
            const { name } = next.value.source;
            await writeContainer(fitting(createPack(sendAs, capacity)), name, onProgress);
        }
    }

    /** All the pieces come from one opening, so that no file is joined from two versions of itself. */
    async function sealInPieces(input, source) {
        const whole = wholeItem(input, source);
        const split = { size: source.size, meta: { ...whole.meta, part: partOf(input) } };
        // Its size may have been only a guess.
        const pieces =
            whole.length <= capacity ? [{ ...whole, offset: 0 }] : piecesOf(split, capacity);
        for (const piece of pieces) {
            const items = [{ source: stretchOf(source, piece), meta: piece.meta }];
            await writeContainer(items, source.name, (done) => meter.advance(piece.offset + done));
        }
        finish(input);
    }

    /** Tries to open the inputs that were not reached, so that all the bad ones are named at once. */
    async function skippedAfter(error) {
        const skipped = new Map([[current.id, error]]);
        const unreached = todo.filter((input) => !input.isDone && input !== current);
        await inSlices(unreached, async (input) => {
            stopIfAsked(task);
            await open(input).then(
                (source) => source.close(),
                (failure) => isOutputError(failure) || skipped.set(input.id, failure),
            );
            meter.finish();
        });
        return skipped;
    }

    const opened = openedInTurn();
    try {
        requireRoom(needed());
        await sealWhole(opened).finally(() => opened.return());
        for (const input of oversized) {
            const source = await open(input);
            await sealInPieces(input, source).finally(source.close);
        }
        return made;
    } catch (error) {
        stopIfAsked(task);
        if (!isOutputError(error)) {
            throw new CodedError('items_skipped', { skipped: await skippedAfter(error) });
        }
        const isNeedKnown = current?.size !== null && needed() > bytesWritten;
        if (error.code !== 'disk_full' || !isNeedKnown) throw error;
        requireRoom(needed());
        // A browser reports space that it does not have. What could be written is the true figure.
        throw new CodedError('no_space', { needed: needed(), free: bytesWritten });
    }
}
