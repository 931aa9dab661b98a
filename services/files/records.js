import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { BINARY_TYPE } from '../../core/file_types.js';
import {
    CodedError,
    KEY_BYTES,
    decodeCbor,
    encodeCbor,
    fromBase64Url,
    randomBytes,
    toBase64Url,
} from '../../core/index.js';
import { groupedBy } from '../lists.js';
import { withBox } from '../vault/sealed_records.js';
import { startOf, withSource } from './item.js';

const VERSION = 1;
const KEY_LABEL = 'DFX entry record';

const Envelope = v.tuple([v.literal(VERSION), v.instance(Uint8Array)]);

function partsOf(slot) {
    const [list, id, number] = slot.split('_');
    return { slot, list, id, number: Number(number) };
}

/** Runs `task(box)` with a subkey of the vault's record key. It is cancelled if there is none. */
export async function withRecordBox({ core, vault }, label, task) {
    if (!vault.recordKey()) throw new CodedError('cancelled');
    return withBox(core, fromBase64Url(vault.recordKey()), task, label);
}

/** All the bytes of the file in a slot, or none if it is gone. */
export async function bytesInSlot(files, area, slot) {
    const item = await files.find(area, slot);
    if (!item) return new Uint8Array();
    return withSource(files, item, (source) => startOf(source, source.size));
}

/**
 * The sealed records of one `list`, 'outbox' or 'received', whose content `Schema` declares. A
 * record is the CBOR array `[1, sealed JSON]`, in the slot `<list>_<entry's id>_<number>`. It is
 * replaced by writing the next number first, so a kill leaves one whole. Call `ids` first.
 */
export function createRecords({ core, files, vault, tempFiles }, list, Schema) {
    /** For each entry's id, the slots of its records, oldest first. */
    let versions = new Map();

    const withEntryBox = (task) => withRecordBox({ core, vault }, KEY_LABEL, task);

    /** Sealed with this, a record opens for no other entry. */
    const contextOf = (id) => `${list}_${id}`;

    async function open(id, slot) {
        const bytes = await bytesInSlot(files, 'entries', slot);
        const [, sealed] = v.parse(Envelope, decodeCbor(bytes));
        const opened = await withEntryBox((box) => box.open(sealed, contextOf(id)));
        return v.parse(Schema, JSON.parse(new TextDecoder().decode(opened)));
    }

    const storeNewKey = () =>
        vault.update((contents) => ({
            ...contents,
            recordKey: contents.recordKey ?? toBase64Url(randomBytes(KEY_BYTES)),
        }));

    async function removeOldest(id, count) {
        for (const { slot } of versions.get(id)?.slice(0, count) ?? []) {
            await files.removeSlot('entries', slot);
            versions.get(id).shift();
        }
    }

    return {
        /** The ids of the entries that have a record. It needs no key. */
        async ids() {
            const all = (await files.slots('entries')).map(partsOf);
            const own = all.filter((one) => one.list === list).sort((a, b) => a.number - b.number);
            versions = groupedBy(own, ({ id }) => id);
            return [...versions.keys()];
        },

        /** The newest of an entry's records that can be read, or null. */
        async read(id) {
            for (const { slot } of [...versions.get(id)].reverse()) {
                const record = await open(id, slot).catch(() => null);
                if (record) return record;
            }
            return null;
        },

        /** Stores the fields of `entry` that the schema declares. One that is unreadable stays so. */
        async write({ id, ...entry }) {
            if (!vault.recordKey()) await storeNewKey();
            const text = JSON.stringify(entry.isUnreadable ? null : v.parse(Schema, entry));
            const sealed = await withEntryBox((box) => box.seal(utf8ToBytes(text), contextOf(id)));
            const earlier = versions.get(id) ?? [];
            const slot = `${contextOf(id)}_${(earlier.at(-1)?.number ?? 0) + 1}`;
            versions.set(id, [...earlier, partsOf(slot)]);
            async function fill(sink) {
                await sink.append(encodeCbor([VERSION, sealed]));
                return { name: 'record', mime: BINARY_TYPE };
            }
            await tempFiles.write('entries', fill, slot);
            await removeOldest(id, earlier.length).catch(() => {});
        },

        remove: (id) => removeOldest(id, Infinity),
    };
}
