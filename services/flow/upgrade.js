/**
 * Carries over what release 1.2.0 had kept. It had one job, whose record is the CBOR array
 * `[1, sequence, slots, sealed job]`: readable JSON that lists the files, and sealed JSON that
 * describes them. Each step here can be done twice, and the record is deleted last.
 */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { decodeCbor } from '../../core/index.js';
import { inSlices } from '../../core/slices.js';
import { slotIn } from '../files/entries.js';
import { randomContainerName } from '../files/file_names.js';
import { bytesInSlot, withRecordBox } from '../files/records.js';
import { createTurns } from '../in_turn.js';
import { groupedBy, idsOf } from '../lists.js';
import { partName } from '../sending/outbox.js';
import * as v from 'valibot';

const KEY_LABEL = 'DFX job record';

const Slots = v.optional(v.array(v.string()), []);
const Listed = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ sealed: Slots, incoming: Slots, waiting: Slots, encryptedCopies: Slots }),
);
const Record = v.tuple([v.literal(1), v.number(), Listed, v.instance(Uint8Array)]);

/** A record's fields, or nothing for one that was cut short by a kill. */
function parse(bytes) {
    try {
        const [, sequence, slots, sealedJob] = v.parse(Record, decodeCbor(bytes));
        return [{ sequence, slots, sealedJob }];
    } catch {
        return [];
    }
}

/** The same for the same files, so that a second try finds what the first one did. */
const entryIdFor = (slots) => bytesToHex(sha256(utf8ToBytes(slots.join())).subarray(0, 8));

/** The outbox entry for the `outputs` of one `set` of a job, or for those of no set. */
function entryOf(id, job, set, outputs, copies) {
    const areParts = set && outputs.length > 1;
    // A piece counts as one item, so only the job's own count is exact.
    const itemCount = job.sets.length > 1 ? set.count : job.beforeRestart.encrypted;
    return {
        ...job.sealedFor,
        id,
        title: (set ?? outputs[0]).name.replace(/( \+\d+)?\.dfx$/, ''),
        itemCount,
        copies,
        skippedCount: job.beforeRestart.unencrypted,
        sendAs: job.sendAs,
        files: outputs.map(({ size, name, hiddenName, deliveries }, at) => ({
            slot: slotIn(id, at + 1),
            size,
            ...(areParts
                ? { hiddenName: partName(set.hiddenName, at + 1, outputs.length) }
                : { hiddenName, name }),
            marks: Object.keys(deliveries).filter((way) => deliveries[way] === 'sent'),
        })),
    };
}

export function createUpgrade({ core, files, vault, session, outbox }) {
    const inTurn = createTurns();

    async function newestRecord() {
        const records = [];
        for (const slot of await files.slots('record')) {
            records.push(...parse(await bytesInSlot(files, 'record', slot)));
        }
        return records.sort((a, b) => a.sequence - b.sequence).at(-1);
    }

    /** The job, or null if the app was killed before it had stored the record's key. */
    async function jobIn({ sealedJob }) {
        if (session.contents() && !vault.recordKey()) return null;
        const bytes = await withRecordBox({ core, vault }, KEY_LABEL, (box) =>
            box.open(sealedJob, 'job'),
        );
        return bytes && JSON.parse(new TextDecoder().decode(bytes));
    }

    async function move(area, slot, newArea, newSlot) {
        const item = await files.find(area, slot);
        if (item) await files.move(item, newArea, newSlot, randomContainerName());
    }

    /** The record comes first, since a launch deletes the outbox's files that have none. */
    async function carryUnsent(slots, entryFor) {
        const id = entryIdFor(slots);
        const isRecorded = (entry) => entry.id === id && !entry.isUnreadable;
        if (!(await outbox.loaded()).some(isRecorded)) await outbox.put(await entryFor(id));
        await inSlices(slots.entries(), ([at, slot]) =>
            move('sealed', slot, 'outbox', slotIn(id, at + 1)),
        );
    }

    /** Files that nothing describes are listed as such, and can still be saved. */
    async function unreadableEntry(id, slots) {
        const items = [];
        for (const [at, oldSlot] of slots.entries()) {
            const slot = slotIn(id, at + 1);
            const item =
                (await files.find('sealed', oldSlot)) ?? (await files.find('outbox', slot));
            if (item) items.push({ ...item, slot });
        }
        return outbox.unreadable(id, items);
    }

    async function carryOver(record) {
        const { sealed, incoming, waiting, encryptedCopies: copies } = record.slots;
        const job = await jobIn(record);
        if (!job && sealed.length) await carryUnsent(sealed, (id) => unreadableEntry(id, sealed));
        const made = job?.direction === 'encrypt' ? job.outputs : [];
        for (const [setId, outputs] of groupedBy(made, ({ part }) => part?.set)) {
            const set = job.sets.find(({ id }) => id === setId);
            // An output's id is its slot, also once its file is gone.
            await carryUnsent(idsOf(outputs), (id) => entryOf(id, job, set, outputs, copies));
        }
        await inSlices([...incoming, ...waiting], (slot) =>
            move('incoming', slot, 'received', slotIn('new')),
        );
    }

    const isDue = async () => (await files.slots('record')).length > 0;

    return {
        isDue,

        /** An upgrade that fails is tried again at the next unlock. */
        afterUnlock: () =>
            inTurn(async () => {
                if (!(await isDue())) return;
                const record = await newestRecord();
                if (record) await carryOver(record);
                await files.clear('record');
            }).catch(() => {}),
    };
}
