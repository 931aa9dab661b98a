import { CodedError } from '../../../core/index.js';
import { safeFileName } from '../../files/file_names.js';
import { splitItemsIn } from '../sets/received.js';
import { createProvisional } from './provisional.js';
import { measureRoom } from './room.js';

/** The split items that a run should write: those that are newly complete, or wanted again. */
export function joinsDueIn(job) {
    const rows = new Map(job.outputs.map((output) => [output.id, output]));
    const isDue = ({ id, inputs }) => {
        const row = rows.get(id);
        const isOwnRow = () => row.containerIds.join() === containerIdsOf(inputs).join();
        return !row || (row.isWanted && isOwnRow());
    };
    return splitItemsIn(job).filter((item) => item.coverage === 'complete' && isDue(item));
}

const containerIdsOf = (inputs) => inputs.map(({ container }) => container.id);

/** A join as the progress screen shows it. */
export const taskOf = ({ id, meta }) => ({ id, name: safeFileName(meta.name), item: meta });

/**
 * Writes a split item once, by opening each of its parts again straight into one file. A part that
 * now fails, or is not the container that passed, fails its input and so counts as missing.
 */
export async function join({ files, tempFiles }, reader, split, run) {
    const { id, place, meta, inputs } = split;
    const provisional = createProvisional({ files, tempFiles });
    // The part to blame for a failure. It is null when the output file is to blame.
    let partAtFault = null;

    async function appendPart(input, sink) {
        const { id: expectedId, piece } = input.container;
        async function append(bytes) {
            try {
                await sink.append(bytes);
            } catch (error) {
                partAtFault = null;
                throw error;
            }
        }
        partAtFault = input;
        const container = await reader.readPart(input, {
            sinkFor: () => ({ append }),
            onProgress: (done) => run.meter.advance(piece.offset + done),
            onListed({ size }) {
                if (size !== piece.length) throw new CodedError('source_changed');
            },
        });
        if (container.id !== expectedId) throw new CodedError('source_changed');
        partAtFault = null;
        return container.sender;
    }

    try {
        run.meter.begin(taskOf(split));
        const shortage = (await measureRoom(files))(meta.size);
        if (shortage) throw shortage;
        const sink = await provisional.sinkFor(meta, 0);
        const senders = [];
        for (const input of inputs) senders.push(await appendPart(input, sink));
        const sender = senders.find(({ senderKnown }) => !senderKnown) ?? senders[0];
        const origin = { id, place, sender, containerIds: containerIdsOf(inputs) };
        const made = await provisional.keep(() => origin, run);
        run.meter.finish();
        await run.keep('itemsDecrypted', { made });
    } catch (error) {
        await provisional.discard();
        run.meter.drop(split);
        if (partAtFault) run.failed([partAtFault], error);
        else run.report('joinFailed', { error });
    }
}
