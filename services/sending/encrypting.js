import { newId } from '../files/entries.js';
import { containerName, createNumbering, safeFileName } from '../files/file_names.js';
import { stopIfAsked } from '../files/run.js';
import { CodedError } from '../../core/index.js';
import { inSlices } from '../../core/slices.js';
import { requireTurn } from '../in_turn.js';
import { resolveAudience } from '../people/audience.js';
import { publicKeysOf } from '../vault/records.js';
import { isInParts, partName } from './outbox.js';
import { sealAll } from './sealing.js';
import { isOwnCopy, usableOf } from './selection.js';

/** The containers that `sealAll` has `made`, as the files of an entry. */
async function filesOf(made, { sendAs, inputs }) {
    const areParts = isInParts({ sendAs, files: made });
    const itemsInEach = sendAs === 'each' ? 1 : inputs.length;
    const numbered = createNumbering();
    const files = [];
    await inSlices(made, ({ file: { slot, size, name }, firstName }) => {
        const names = areParts
            ? { hiddenName: partName(made[0].file.name, files.length + 1, made.length) }
            : { hiddenName: name, name: numbered(containerName(firstName, itemsInEach)) };
        files.push({ slot, size, marks: [], ...names });
    });
    return files;
}

/** The Encrypt button: a run that makes an outbox entry of the selection. */
export function createEncrypting(services) {
    const { vault, session, run, selection, outbox, result } = services;

    async function makeEntry(inputs, { sender, recipients }, sendAs, task) {
        const order = {
            entryId: newId(),
            inputs,
            sendAs,
            recipients: recipients.map(publicKeysOf),
        };
        const made = await session.withKeys([sender], ([keys]) =>
            sealAll(services, { ...order, sender: keys }, task),
        );
        const files = await filesOf(made, order);
        stopIfAsked(task);
        await outbox.put({
            id: order.entryId,
            title: safeFileName(made[0].firstName),
            itemCount: inputs.length,
            skippedCount: selection.store.getState().inputs.length - inputs.length,
            sender: sender.fingerprint,
            recipients: recipients.map(({ fingerprint }) => fingerprint),
            sendAs,
            files,
            copies: inputs.flatMap(({ item }) => (isOwnCopy(item) ? item.slot : [])),
        });
        return order.entryId;
    }

    /** Throws what is missing. Any later failure is the selection's `setback`. */
    async function start() {
        requireTurn(selection.isOpen() && run.isIdle());
        const inputs = usableOf(selection.store.getState().inputs);
        if (!inputs.length) throw new CodedError('nothing_to_encrypt');
        // Asked for first, so that it does not wait for the audience to be remembered.
        const preferences = vault.settledPreferences();
        const audience = selection.audience.confirm();
        const wasLocked = session.watchForLock();

        async function work(task) {
            task.meter.expect(inputs.map(({ item }) => item));
            const id = await makeEntry(inputs, audience, (await preferences).sendAs, task);
            selection.setEncrypted(true);
            result.show(id);
            // A lock that came while the record was being written was too late to stop the run.
            if (wasLocked()) await selection.end();
        }
        await run.perform('encrypt', work).catch(selection.setBack);
    }

    return {
        start,

        /** Whether several people would each get a file for every item, which the user must confirm. */
        async needsAsking() {
            const { sendAs } = await vault.settledPreferences();
            const { inputs, audience } = selection.store.getState();
            const { recipients } = resolveAudience(audience, vault.document());
            return sendAs === 'each' && usableOf(inputs).length > 1 && recipients.length > 1;
        },

        /** Makes room for another try, at the user's word. */
        async deleteFinished() {
            await outbox.removeFinished();
            selection.setBack(null);
        },
    };
}
