import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { BINARY_TYPE } from '../../../core/file_types.js';
import { decodeCbor, encodeCbor, fromBase64Url } from '../../../core/index.js';
import { startOf, withSource } from '../../files/file_reading.js';

const VERSION = 1;
const KEY_LABEL = 'DFX job record';

const Slots = v.optional(v.array(v.string()), []);

const Record = v.tuple([
    v.literal(VERSION),
    v.number(),
    v.pipe(
        v.string(),
        v.parseJson(),
        v.object({ sealed: Slots, incoming: Slots, encryptedCopies: Slots }),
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
 * before the app is unlocked. The job is JSON sealed under `key`, which is base64url text.
 *
 * A new record is a new file, and the old one is deleted after it, so a kill leaves one whole.
 */
export function createRecordFile({ core, files, tempFiles }) {
    let sequence = 0;

    async function withBox(key, task) {
        const box = core.secretBox(fromBase64Url(key), KEY_LABEL);
        try {
            return await task(box);
        } finally {
            box.wipe();
        }
    }

    return {
        /** Resolves to the newest record, `{ slots, sealedJob }`, or null if there is none. */
        async read() {
            let newest = null;
            for (const item of await files.list('record')) {
                const record = parse(
                    await withSource(files, item, (one) => startOf(one, one.size)),
                );
                if (record && record.sequence > (newest?.sequence ?? 0)) newest = record;
            }
            sequence = Math.max(sequence, newest?.sequence ?? 0);
            return newest;
        },

        /** Resolves to a record's job, to null if it has none, or to undefined if it does not open. */
        async open({ sealedJob }, key) {
            const bytes = await withBox(key, (box) => box.open(sealedJob, 'job'));
            return bytes ? JSON.parse(new TextDecoder().decode(bytes)) : undefined;
        },

        async write(slots, jobText, key) {
            const sealedJob = await withBox(key, (box) => box.seal(utf8ToBytes(jobText), 'job'));
            const bytes = encodeCbor([VERSION, ++sequence, JSON.stringify(slots), sealedJob]);
            const { slot } = await tempFiles.write('record', async (sink) => {
                await sink.append(bytes);
                return { name: 'record', mime: BINARY_TYPE };
            });
            await tempFiles.sweep('record', [slot]);
        },

        remove: () => tempFiles.sweep('record'),
    };
}
