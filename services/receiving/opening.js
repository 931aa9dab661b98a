/** The work of one decrypting run. Parts, their facts and sets' keys are described in sets.js. */
import { CodedError } from '../../core/index.js';
import { inSlices } from '../../core/slices.js';
import { isOutputError, measureRoom } from '../files/room.js';
import { stopIfAsked } from '../files/run.js';
import { groupedBy, itemsOf, totalSize } from '../lists.js';
import { writeProvisionally } from './provisional.js';
import { NOWHERE, ONLY_LISTED, isDamage } from './reader.js';
import { factsOf, fromKey, indexOf, keyEndingOf, keyOf, pieceIn, tally } from './sets.js';

const isInPieces = ({ from }) => Boolean(from[0].facts.piece);

/** What is equal for an item only if it is read `from` the very same containers. */
const originOf = ({ index, from }) => [index, ...from.map(({ facts }) => facts.containerId)].join();

/**
 * Notes a part's failure. It loses its facts, and so counts as missing, unless it may pass again. Its
 * `formerId` is the container that it once passed as, if any.
 */
function fail(part, error) {
    const isGone = !part.item.isKept || isDamage(error) || error.code === 'file_lost';
    part.formerId = part.facts?.containerId;
    if (!part.formerId || (isGone && !isOutputError(error))) part.facts = null;
    part.error = error;
}

/**
 * Checks the `given` items, and decrypts what they hold or complete, and all of the `askedKeys` sets.
 * `partsOf(key)` resolves to the parts that had passed before, for each of `knownKeys`, and only an
 * item for which `isWanted(key, index)` is kept.
 *
 * Resolves to the `parts` that it dealt with, each with its `facts` or an `error` or both; the
 * `items`, as `{ key, index, file, format, meta, senderKnown, isWanted }`; and the `unjoined` items,
 * as `{ name, error }`, whose pieces are all there but which could not be written.
 */
export async function openAll(services, read, order, task) {
    const { given, askedKeys, knownKeys, partsOf, isWanted, isSenderKnown } = order;
    const { meter } = task;
    const fresh = given.map((item) => ({ item, isGiven: true }));
    const earlier = new Map();
    // What was decrypted, or why it could not be written, by its origin.
    const made = new Map();

    const allParts = () => [...[...earlier.values()].flat(), ...fresh];
    const requireRoom = async (size) => (await measureRoom(services.files))(size);

    async function learn(part, key, facts) {
        Object.assign(part, { key, facts });
        if (!earlier.has(key)) earlier.set(key, await partsOf(key));
    }

    /** Reads a part in full. One that had passed must still be the same container. */
    async function readPart(part, handlers) {
        meter.begin(part.item);
        const opened = await read(part.item, { ...handlers, onProgress: meter.advance });
        if (opened.containerId !== (part.facts?.containerId ?? opened.containerId)) {
            throw new CodedError(part.item.isKept ? 'damaged' : 'source_changed');
        }
        meter.finish();
        await learn(part, keyOf(opened), factsOf(opened));
    }

    /** Keeps what `decrypt(sinkFor)` writes `from` these parts. Resolves to its error, if it fails. */
    async function write(from, decrypt) {
        try {
            for (const output of await writeProvisionally(services, decrypt)) {
                await services.core.pause();
                const senderKnown = from.every(({ facts }) => facts.isProven);
                task.written.push(output.file);
                made.set(originOf({ index: output.index, from }), { ...output, senderKnown });
            }
        } catch (error) {
            stopIfAsked(task);
            return error;
        }
    }

    /** The items that this run is about, as `{ key, index, from }`, by the parts that count now. */
    function itemsInHand() {
        const [asked, counting] = [new Set(askedKeys), allParts().filter(({ facts }) => facts)];
        return [...groupedBy(counting, ({ key }) => key)].flatMap(([key, parts]) => {
            const { items } = tally(parts);
            const takesAll = asked.has(key) || items.size === fromKey(key).count;
            return [...items]
                .filter(([, from]) => takesAll || from.some(({ isGiven }) => isGiven))
                .map(([index, from]) => ({ key, index, from }));
        });
    }

    const itemsDue = () =>
        itemsInHand().filter(
            (one) =>
                !made.has(originOf(one)) &&
                isWanted(one.key, one.index) &&
                !one.from.some(({ error }) => error),
        );

    /**
     * Takes a new piece at its word, and returns whether its check should wait for a join. Its sender
     * is not known yet, so its key is a guess. All of this decides only the order of work.
     */
    async function mayBeJoined(part, metas) {
        const ending = keyEndingOf(metas[0].part);
        await learn(
            part,
            knownKeys.find((key) => key.endsWith(ending)) ?? ending,
            factsOf({ metas }),
        );
        return part !== fresh.at(-1) || itemsDue().some(({ from }) => from.includes(part));
    }

    /** Checks a part, and writes those of its whole items that `isWritten(index)`. */
    async function check(part, isWritten) {
        const isNew = !part.facts;
        const writes = (meta, position) => !meta.piece && isWritten(indexOf(meta, position));
        const error = await write([part], (sinkFor) =>
            readPart(part, {
                async onListed({ metas }) {
                    if (isNew && metas[0].piece && (await mayBeJoined(part, metas)))
                        throw ONLY_LISTED;
                    await requireRoom(totalSize(metas.filter(writes)));
                },
                sinkFor: (meta, at) =>
                    writes(meta, at) ? sinkFor(meta, indexOf(meta, at)) : NOWHERE,
            }),
        );
        if (error && error !== ONLY_LISTED) fail(part, error);
    }

    /** Opens each of an item's parts, in full, into one file. */
    async function join({ index, from }) {
        const [origin, name] = [originOf({ index, from }), from[0].facts.title];
        let [part, sink] = [null, null];
        const error = await write(from, async (sinkFor) => {
            await requireRoom(from[0].facts.piece.size);
            for (part of from) {
                const expected = JSON.stringify(part.facts.piece);
                await readPart(part, {
                    onListed({ metas: [meta] }) {
                        if (JSON.stringify(pieceIn(meta)) === expected) return;
                        throw new CodedError(part.item.isKept ? 'damaged' : 'source_changed');
                    },
                    sinkFor: async ({ piece }) => (sink ??= await sinkFor(piece, index)),
                });
            }
        });
        if (error && isOutputError(error)) made.set(origin, { name, error });
        else if (error) fail(part, error);
    }

    async function decrypt(items) {
        const whole = groupedBy(
            items.filter((one) => !isInPieces(one)),
            ({ from }) => from[0],
        );
        const split = items.filter(isInPieces);
        meter.expect(itemsOf([...whole.keys(), ...split.flatMap(({ from }) => from)]));
        for (const [part, inIt] of whole) {
            const indexes = new Set(inIt.map(({ index }) => index));
            await check(part, (index) => indexes.has(index));
        }
        for (const item of split) await join(item);
    }

    /** The parts that have not passed yet, or passed before their sender was a contact. */
    const unchecked = () =>
        allParts().filter(
            ({ key, facts, error }) =>
                facts && !error && (!facts.containerId || (!facts.isProven && isSenderKnown(key))),
        );

    for (const key of askedKeys) earlier.set(key, await partsOf(key));
    meter.expect(given);
    await inSlices(fresh, (part) => check(part, () => true));
    // A part that fails can make another count, so this goes on until nothing is left to do.
    for (let due = itemsDue(); due.length || unchecked().length; due = itemsDue()) {
        await decrypt(due);
        meter.expect(itemsOf(unchecked()));
        await inSlices(unchecked(), (part) => check(part, () => false));
    }

    // A guessed key may have brought in a set that nothing here is of.
    const isNews = ({ isGiven, facts, error }) => (isGiven ? facts : error);
    const touched = new Set([
        ...askedKeys,
        ...allParts().flatMap((one) => (isNews(one) ? one.key : [])),
    ]);
    for (const key of earlier.keys()) if (!touched.has(key)) earlier.delete(key);

    await services.core.pause();
    const outcomes = itemsInHand().flatMap((one) => {
        const outcome = made.get(originOf(one));
        return outcome ? { ...outcome, key: one.key, isWanted: isWanted(one.key, one.index) } : [];
    });
    const kept = new Set(outcomes.map((one) => one.isWanted && one.file));
    await services.tempFiles.removeAll(task.written.filter((file) => !kept.has(file)));
    return {
        parts: allParts(),
        items: outcomes.filter(({ file }) => file),
        unjoined: outcomes.filter(({ error }) => error),
    };
}
