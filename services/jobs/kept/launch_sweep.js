import { identify } from '../../files/file_reading.js';
import { withSource } from '../../files/item.js';
import { randomContainerName } from '../../files/file_names.js';
import { isHiddenName } from '../sets/written.js';

const NO_SLOTS = { sealed: [], incoming: [], encryptedCopies: [], waiting: [] };

const slotsOf = (items) => items.map(({ slot }) => slot);

/**
 * Deletes all that an earlier launch left in the cache, but for the files that the record lists.
 * Resolves to `{ hasRecord, waiting, lostPlaintext }`. `waiting` are the encrypted arrivals that
 * had not been opened. `lostPlaintext` says that a handed-over file, which may have been the only copy, was
 * deleted without ever having been encrypted.
 */
export async function sweepAtLaunch({ files, tempFiles, recordFile }) {
    const listed = (area) => files.list(area).catch(() => []);
    const isPlaintext = async (item) =>
        !(await withSource(files, item, identify).catch(() => ({}))).type;

    /** Stands in for a record that cannot be read now, so that none of its files is deleted. */
    async function allCiphertext(handedOver) {
        const incoming = [];
        for (const item of handedOver) if (!(await isPlaintext(item))) incoming.push(item.slot);
        return { slots: { ...NO_SLOTS, incoming, sealed: slotsOf(await listed('sealed')) } };
    }

    async function holdsUnencrypted(handedOver, { incoming, encryptedCopies }) {
        const accountedFor = new Set([...incoming, ...encryptedCopies]);
        for (const item of handedOver) {
            if (!accountedFor.has(item.slot) && (await isPlaintext(item))) return true;
        }
        return false;
    }

    const handedOver = await listed('incoming');
    const record = await recordFile
        .read()
        .catch(recordFile.read)
        .catch(() => allCiphertext(handedOver));
    const slots = record?.slots ?? NO_SLOTS;
    const lostPlaintext = await holdsUnencrypted(handedOver, slots);

    await Promise.all([
        tempFiles.sweepPlaintext(),
        tempFiles.sweep('incoming', [...slots.incoming, ...slots.waiting]),
        tempFiles.sweep('sealed', slots.sealed),
        record || tempFiles.sweep('record'),
    ]);

    // A file that was shared under its real name still has it.
    for (const item of slots.sealed.length ? await listed('sealed') : []) {
        if (!isHiddenName(item.name))
            await files.rename(item, randomContainerName()).catch(() => {});
    }
    const isWaiting = ({ slot }) => slots.waiting.includes(slot) && !slots.incoming.includes(slot);
    return { hasRecord: Boolean(record), waiting: handedOver.filter(isWaiting), lostPlaintext };
}
