import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { BINARY_TYPE } from '../../../core/file_types.js';
import { decodeCbor, encodeCbor, fromBase64Url } from '../../../core/index.js';
import { startOf, withSource } from '../../files/item.js';

const VERSION = 1;
const KEY_LABEL = 'DFX job record';

const NO_JOB_RECORD = { slots: {}, sealedJob: new Uint8Array() };

const Slots = v.optional(v.array(v.string()), []);

const Record = v.tuple([
    v.literal(VERSION),
    v.number(),
    v.pipe(
        v.string(),
        v.parseJson(),
        v.object({ sealed: Slots, incoming: Slots, encryptedCopies: Slots, waiting: Slots }),
    ),
    v.instance(Uint8Array),
]);

/** A record's parts, or null for one that was cut short by a kill. */
function parse(bytes) {
    try {
        const [, sequence, slots, sealedJob] = v.parse(Record, decodeCbor(bytes));
        return { sequence, slots, sealedJob };
    } catch {
        return null;
    }
}

/**
 * The file that holds a job's snapshot: the CBOR array `[1, sequence, slots, sealed job]`. The
 * slots, which are random names, are readable JSON, so that a launch can sweep all other files
 * before the app is unlocked. The job is JSON sealed under `key`, which is base64url text. The
 * `waiting` slots are encrypted arrivals, which need no key and so can be listed behind the lock.
 *
 * A new record is a new file, and the old one is deleted after it, so a kill leaves one whole.
 */
export function createRecordFile({ core, files, tempFiles }) {
    let sequence = 0;
    // The job's half of the record. It is unknown until the record has been read or written.
    let ofJob;
    let waiting = [];

    async function withBox(key, task) {
        const box = core.secretBox(fromBase64Url(key), KEY_LABEL);
        try {
            return await task(box);
        } finally {
            box.wipe();
        }
    }

    /** Resolves to the newest record, `{ slots, sealedJob }`, or null if there is none. */
    async function read() {
        let newest = null;
        for (const item of await files.list('record')) {
            const record = parse(await withSource(files, item, (one) => startOf(one, one.size)));
            if (record && record.sequence > (newest?.sequence ?? 0)) newest = record;
        }
        sequence = Math.max(sequence, newest?.sequence ?? 0);
        ofJob = newest?.sealedJob.length ? newest : NO_JOB_RECORD;
        return newest;
    }

    async function store(nextOfJob, nextWaiting) {
        const kept = [];
        if (nextOfJob !== NO_JOB_RECORD || nextWaiting.length) {
            const slots = JSON.stringify({ ...nextOfJob.slots, waiting: nextWaiting });
            const { slot } = await tempFiles.write('record', async (sink) => {
                await sink.append(encodeCbor([VERSION, ++sequence, slots, nextOfJob.sealedJob]));
                return { name: 'record', mime: BINARY_TYPE };
            });
            kept.push(slot);
        }
        [ofJob, waiting] = [nextOfJob, nextWaiting];
        await tempFiles.sweep('record', kept);
    }

    return {
        read,

        /** Resolves to a record's job, to null if it has none, or to undefined if it does not open. */
        async open({ sealedJob }, key) {
            const bytes = await withBox(key, (box) => box.open(sealedJob, 'job'));
            return bytes ? JSON.parse(new TextDecoder().decode(bytes)) : undefined;
        },

        async writeJob(slots, jobText, key) {
            const sealedJob = await withBox(key, (box) => box.seal(utf8ToBytes(jobText), 'job'));
            await store({ slots, sealedJob }, waiting);
        },

        removeJob: () => store(NO_JOB_RECORD, waiting),

        async writeWaiting(slots) {
            if (slots.join() === waiting.join()) return;
            if (!ofJob) await read();
            await store(ofJob, slots);
        },
    };
}
