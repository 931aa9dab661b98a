import { CodedError } from '../../../core/index.js';
import { senderKeysOf } from '../../people/contacts.js';
import { groupedBy, totalSize } from '../rows.js';
import { outputIdOf, partsIn } from '../sets/received.js';
import { NOWHERE, createInputReader } from './input_reader.js';
import { join, joinsDueIn, taskOf } from './joining.js';
import { createProvisional } from './provisional.js';
import { recheckParts } from './rechecking.js';
import { measureRoom } from './room.js';

const isToRefill = ({ status, isWanted }) => status === 'cleared' || isWanted;

/** The inputs that a run opens: the waiting ones or, when repeating, those with wanted outputs. */
function inputsDueIn({ inputs, outputs }, repeating) {
    if (!repeating) return inputs.filter(({ status }) => status === 'waiting');
    const wanted = new Set(outputs.flatMap((one) => (one.isWanted ? one.containerIds : [])));
    // A piece that has passed is read when its item is joined.
    const isForJoining = ({ status, container }) => status === 'done' && container.piece;
    return inputs.filter((input) => wanted.has(input.container?.id) && !isForJoining(input));
}

/** What the job has opened so far, for telling a new container from a repeat without a search. */
function ledgerOf(job, repeating) {
    const numberOf = ({ set, number }) => `${set}#${number}`;
    const opened = job.inputs.filter(({ container }) => container);
    const inputs = new Map(opened.map((input) => [input.container.id, input]));
    const parts = new Map(
        partsIn(job).map(({ container }) => [numberOf(container.part), container.id]),
    );
    const refills = job.outputs.filter((one) => (repeating ? one.isWanted : isToRefill(one)));
    const refillsByContainer = groupedBy(refills, ({ containerIds }) => containerIds.join());
    const shownIds = new Set(job.outputs.map(({ id }) => id));

    return {
        /** The rows that only this very container may fill again. */
        refillsOf: (containerId) => refillsByContainer.get(containerId) ?? [],
        isShown: (outputId) => shownIds.has(outputId),

        /** Of the parts with one number, the first that passed counts. */
        isSuperseded: ({ id, part }) => Boolean(part) && (parts.get(numberOf(part)) ?? id) !== id,

        /** Records a container and its outputs. Returns the input that held it before, if another. */
        add(input, container, outputs) {
            const earlier = inputs.get(container.id);
            inputs.set(container.id, input);
            if (container.part) parts.set(numberOf(container.part), container.id);
            refillsByContainer.delete(container.id);
            outputs.forEach(({ id }) => shownIds.add(id));
            return earlier?.id === input.id ? undefined : earlier;
        },
    };
}

/** Returns the planner that decrypts a job's inputs. Plans are described in runner.js. */
export function createOpening({ core, files, vault, session, tempFiles, inbox, messages }) {
    async function dropRepeat(input, run) {
        run.report('inputsRemoved', { ids: [input.id] });
        if (!run.signal.aborted) await tempFiles.remove(input.item);
    }

    /** Decrypts one input whole or not at all. A piece is only checked: joining.js writes it. */
    async function openInput(input, { reader, ledger, provisional }, run) {
        const expectedId = input.container?.id;
        const refills = expectedId && ledger.refillsOf(expectedId);
        // When a container is opened to bring deleted items back, only those items are written.
        const positions = refills?.length && new Set(refills.map(({ position }) => position));
        const isWritten = (meta, position) =>
            !meta.piece && (!positions || positions.has(position));

        const { container, originAt } = await reader.readAny(input, {
            async onListed({ size, metas }) {
                const shortage = (await measureRoom(files))(totalSize(metas.filter(isWritten)));
                if (shortage) throw shortage;
                run.meter.resize(size);
            },
            sinkFor: (meta, position) =>
                isWritten(meta, position) ? provisional.sinkFor(meta, position) : NOWHERE,
            onProgress: run.meter.advance,
        });
        if (expectedId && container.id !== expectedId) throw new CodedError('source_changed');
        run.meter.finish();
        if (ledger.isSuperseded(container)) {
            await provisional.discard();
            return dropRepeat(input, run);
        }

        const formerNames = new Map(
            ledger.refillsOf(container.id).map(({ id, name }) => [id, name]),
        );
        const made = await provisional.keep((position) => {
            const origin = originAt(position);
            const id = origin.place ? outputIdOf(origin.place) : `${container.id}/${position}`;
            const isNeeded = formerNames.has(id) || !ledger.isShown(id);
            return isNeeded
                ? { ...origin, id, name: formerNames.get(id), containerIds: [container.id] }
                : null;
        }, run);
        const earlier = ledger.add(input, container, made);
        run.report('containerOpened', { id: input.id, container });
        await run.keep('itemsDecrypted', { made });
        // The newer copy is the one that is known to be readable.
        if (earlier) await dropRepeat(earlier, run);
    }

    async function openAll(keys, repeating, run) {
        const reader = createInputReader({ core, files, inbox, messages }, keys, run.signal);
        await recheckParts({ tempFiles }, reader, keys, run);

        const ledger = ledgerOf(run.job(), repeating);
        for (const input of inputsDueIn(run.job(), repeating)) {
            if (run.signal.aborted) return;
            const provisional = createProvisional({ files, tempFiles });
            run.meter.begin(input);
            await openInput(input, { reader, ledger, provisional }, run).catch(async (error) => {
                await provisional.discard();
                run.failed([input], error);
            });
        }

        const joins = run.signal.aborted ? [] : joinsDueIn(run.job());
        if (joins.length) run.track(joins.map(taskOf));
        for (const split of joins) {
            if (!run.signal.aborted) await join({ files, tempFiles }, reader, split, run);
        }
    }

    return (job, { repeating }) => {
        const inputs = inputsDueIn(job, repeating);
        // A file that was picked again has no `container` yet, so its items get their old names back.
        const atHand = new Set(job.inputs.map(({ container }) => container?.id));
        return {
            tasks: inputs.length ? inputs : joinsDueIn(job).map(taskOf),
            named: job.outputs.filter(
                ({ status, containerIds }) => status === 'ready' || atHand.has(containerIds[0]),
            ),
            // A container says what it needs once it is known to be one.
            spaceNeeded: 0,
            work(run) {
                const { identities, contacts } = vault.document();
                return session.withKeys(identities, (keySets) =>
                    openAll(
                        { identities: keySets, contacts: senderKeysOf(contacts) },
                        repeating,
                        run,
                    ),
                );
            },
        };
    };
}
