import { BINARY_TYPE } from '../../../core/file_types.js';
import { CodedError, MAX_FILE_BYTES, containerLength } from '../../../core/index.js';
import { resolveAudience } from '../../people/audience.js';
import { publicKeysOf } from '../../vault/records.js';
import { containerName, randomContainerName } from '../../files/file_names.js';
import { withStatus } from '../job_facts.js';
import { createPack, entryFor, metaOf } from './packing.js';
import { measureRoom } from './room.js';

const copyBytes = ({ needsCopy }, size) => (needsCopy ? size : 0);

/** About the most space in use at any moment. Sizes that are not known yet are checked later. */
function spaceNeeded(inputs, sendAs, recipientCount) {
    const overhead = sendAs === 'each' ? containerLength(0, recipientCount) : 0;
    let used = 0;
    let peak = 0;
    for (const { item } of inputs) {
        const size = item.size ?? 0;
        used += size + overhead;
        peak = Math.max(peak, used + copyBytes(item, size));
    }
    return containerLength(peak, recipientCount);
}

/** Encrypts `inputs` in order, into as many containers as `sendAs` and the free space call for. */
async function sealAll({ core, files, tempFiles }, { inputs, sendAs, sender, recipients }, run) {
    const { meter, signal } = run;
    // The next is last. An `entry` is put right once its input has been opened.
    const queue = inputs.map((input) => ({ input, entry: entryFor(input.item) })).reverse();
    // What a full disk has shown that there is no room for, whatever the system reports.
    let tooMany = Infinity;
    let wasFull = false;

    /** Opens inputs one at a time, for as long as they belong in `container`. */
    async function* itemsOf(container) {
        const pack = createPack(sendAs, recipients.length);
        const shortOf = await measureRoom(files);

        /** Whether the item goes in here, and not in a later container. Throws if in none. */
        function belongs({ entry, input: { item } }) {
            if (entry.size > MAX_FILE_BYTES) throw new CodedError('too_large');
            if (!pack.takes(entry)) return false;
            const length = pack.lengthWith(entry);
            if (length >= tooMany) throw new CodedError('disk_full');
            const shortage = shortOf(length + copyBytes(item, entry.size));
            if (shortage) throw shortage;
            return true;
        }

        /** Resolves to the source, or to null if the item does not belong. */
        async function admit(next) {
            if (!belongs(next)) return null;
            meter.begin(next.input);
            const source = await files.open(next.input.item, signal);
            let isKept = false;
            try {
                next.entry = entryFor(source);
                isKept = belongs(next);
                return isKept ? source : null;
            } finally {
                if (!isKept) await source.close();
            }
        }

        while (queue.length && !signal.aborted) {
            const next = queue.pop();
            let source;
            try {
                source = await admit(next);
            } catch (error) {
                run.failed([next.input], error);
                continue;
            }
            // One that must go alone waits for the end, so as not to cut this container short.
            if (!source && pack.isOversized(next.entry) && !next.isPutOff) {
                queue.unshift({ ...next, isPutOff: true });
                continue;
            }
            if (!source) return queue.push(next);

            pack.add(next.entry);
            container.taken.push(next);
            container.firstName ??= source.name;
            meter.resize({ size: source.size });
            const read = async (offset, length) => {
                try {
                    return await source.read(offset, length);
                } catch (error) {
                    container.readFailure = error;
                    throw error;
                }
            };
            try {
                yield { source: { size: source.size, read }, meta: metaOf(source) };
            } finally {
                await source.close();
            }
            container.doneBytes += source.size;
            meter.finish();
        }
    }

    async function write(container) {
        const file = await tempFiles.write('sealed', async (sink) => {
            function append(bytes) {
                container.length += bytes.length;
                return sink.append(bytes);
            }
            await core.encrypt({
                items: itemsOf(container),
                sink: { append },
                sender,
                recipients,
                signal,
                onProgress: (done) => meter.advance(done - container.doneBytes),
            });
            return { name: randomContainerName(), mime: BINARY_TYPE };
        });
        const taken = container.taken.map(({ input }) => input);
        const [{ id }] = taken;
        const name = run.numbered(containerName(container.firstName, taken.length), id);
        const output = { id, name, hiddenName: file.name, size: file.size, file };
        await run.made(taken, [output]);
    }

    while (queue.length && !signal.aborted) {
        const container = { taken: [], length: 0, doneBytes: 0 };
        try {
            await write(container);
            wasFull = false;
        } catch (error) {
            if (error.code === 'nothing_to_encrypt') return;
            if (error === container.readFailure || error.code === 'source_changed') {
                run.failed([container.taken.pop().input], error);
            } else if (error.code === 'disk_full' && container.taken.length) {
                // The write that failed may reach far past the room, so small steps could be many.
                tooMany = container.length * (wasFull ? 0.75 : 1);
                wasFull = true;
            } else {
                throw error;
            }
            // A writer never goes back: the container starts again, under a new key.
            for (const again of container.taken.reverse()) {
                meter.rewind(again.input);
                queue.push(again);
            }
        }
    }
}

export function planSealing(app, { inputs: all, audience, sendAs }) {
    const inputs = withStatus(all, 'waiting');
    const { sender, recipients } = resolveAudience(audience, app.vault.document());
    return {
        inputs,
        identities: [sender],
        spaceNeeded: spaceNeeded(inputs, sendAs, recipients.length),
        work: ([keys], run) =>
            sealAll(
                app,
                { inputs, sendAs, sender: keys, recipients: recipients.map(publicKeysOf) },
                run,
            ),
    };
}
