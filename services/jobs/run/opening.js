import { MAX_ARMOR_LENGTH } from '../../../core/index.js';
import { senderKeysOf } from '../../people/contacts.js';
import { identify, misfit, withSource } from '../../files/file_reading.js';
import { totalSize, withStatus } from '../job_facts.js';
import { messageFile } from '../../messages/messages.js';
import { createProvisional } from './provisional.js';
import { measureRoom } from './room.js';
import { blocksIn } from '../../files/text_blocks.js';
import { openMessages } from '../../messages/threads.js';

const HEAD_BYTES = 64;

/** Decrypts one input whole or not at all. `repeats` are its outputs to bring back, if it was done before. */
async function openInput(app, { input, repeats, keys }, run) {
    const { core, files } = app;
    const { meter, signal } = run;
    // With the name in it, an item of a container that was swapped unnoticed takes no other's row.
    const idOf = ({ index, name }) => `${input.id}/${index}/${name}`;
    const wanted = repeats && new Set(repeats.map(({ id }) => id));
    const provisional = createProvisional(app, (entry) => !wanted || wanted.has(idOf(entry)));

    async function readContainer(source) {
        let started = 0;
        const { senderFingerprint, senderKnown } = await core.decrypt({
            ...keys,
            source,
            signal,
            async onListed({ count, size }) {
                const shortage = (await measureRoom(files))(repeats ? totalSize(repeats) : size);
                if (shortage) throw shortage;
                meter.resize({ size, files: count });
            },
            sinkFor(meta, index) {
                started = index;
                return provisional.sinkFor(meta, index);
            },
            onProgress: (done) => meter.advance(done, started),
        });
        const origin = { group: `${input.id}`, sender: { senderFingerprint, senderKnown } };
        return { originAt: () => origin };
    }

    async function readMessages(text) {
        const cards = app.cards.newIn(text);
        if (cards && !repeats) app.inbox.receive({ items: [], texts: [cards] });
        const outcomes = await openMessages(core, { ...keys, text, signal });
        const failures = outcomes.filter(({ error }) => error);
        if (failures.length === outcomes.length) throw failures[0].error;
        for (const [index, { error, text: message }] of outcomes.entries()) {
            if (error) continue;
            const { bytes, ...meta } = messageFile(message);
            await (await provisional.sinkFor({ ...meta, kind: 'text' }, index)).append(bytes);
        }
        function originAt(index) {
            const { senderFingerprint, senderKnown } = outcomes[index];
            return { group: `${input.id}/${index}`, sender: { senderFingerprint, senderKnown } };
        }
        return {
            originAt,
            unopened: [...failures.map(({ error }) => error), ...blocksIn(text, 'card').lost],
        };
    }

    async function read(source) {
        const found = input.item.content ?? (await identify(source));
        if (found.type === 'container') return readContainer(source);
        if (found.type === 'message') return readMessages(found.text);
        throw misfit(found, 'encrypted');
    }

    try {
        await refuseUncopied(files, input.item);
        const { originAt, unopened } = await withSource(files, input.item, read, signal);
        const entries = await provisional.keep((entry) => run.numbered(entry.name, idOf(entry)));
        const outputs = entries.map((entry) => {
            const { index, file, isMessage } = entry;
            const { name, mime, size } = file;
            return { id: idOf(entry), name, mime, size, file, isMessage, ...originAt(index) };
        });
        return { outputs, unopened };
    } catch (error) {
        await provisional.discard();
        throw error;
    }
}

/** Spares a large file that is not encrypted the copy, for which there may be no room. */
async function refuseUncopied(files, item) {
    const head =
        item.needsCopy && item.size > MAX_ARMOR_LENGTH && (await files.peek(item, HEAD_BYTES));
    if (!head) return;
    const found = await identify({
        size: item.size,
        read: (offset, length) => head.subarray(offset, offset + length),
    });
    if (found.type !== 'container') throw misfit(found, 'encrypted');
}

/** Opens the inputs that are waiting, or those behind the outputs `again`. */
export function planOpening(app, { inputs: all, outputs }, again) {
    const asked = new Set(again);
    const isWanted = ({ id, status }) =>
        again.length ? asked.has(id) && status !== 'ready' : status === 'cleared';
    const repeatsOf = new Map(outputs.map(({ inputIds: [id] }) => [id, []]));
    for (const output of outputs.filter(isWanted)) repeatsOf.get(output.inputIds[0]).push(output);
    const inputs = again.length
        ? all.filter(({ id }) => repeatsOf.get(id)?.length)
        : withStatus(all, 'waiting');
    const { identities, contacts } = app.vault.document();

    async function work(keySets, run) {
        const keys = { identities: keySets, contacts: senderKeysOf(contacts) };
        for (const input of inputs) {
            if (run.signal.aborted) return;
            run.meter.begin(input);
            await openInput(app, { input, repeats: repeatsOf.get(input.id), keys }, run).then(
                ({ outputs: made, unopened }) => {
                    run.meter.finish();
                    return run.made([input], made, unopened);
                },
                (error) => run.failed([input], error),
            );
        }
    }

    // A container says what it needs once it is known to be one.
    return { inputs, identities, spaceNeeded: 0, work };
}
