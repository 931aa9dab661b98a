import { createStore } from 'zustand/vanilla';
import { KEY_BYTES, randomBytes, toBase64Url } from '../../../core/index.js';
import { createTurns } from '../../in_turn.js';
import { sweepAtLaunch } from './launch_sweep.js';
import { createRecordFile } from './record_file.js';
import { restoredJob, snapshotOf } from './snapshot.js';

const NO_SNAPSHOT = { slots: {}, job: null };

/**
 * Lets a job outlive a restart, by keeping a record of it in step with its state. The vault holds
 * the record's key for exactly as long as there is a record, so a key with no record means that
 * the system has emptied the cache.
 *
 * `isRestoring` holds back arrivals until the job is back. `notices` are what the user has yet to
 * be told: 'cacheCleared', 'recordUnreadable' and 'plaintextSwept'.
 */
export function createKeptJob({ core, files, vault, session, tempFiles, inbox, jobStore }) {
    const store = createStore(() => ({ isRestoring: false, notices: [] }));
    const recordFile = createRecordFile({ core, files, tempFiles });
    const inTurn = createTurns();
    // Kept through a lock, since a share can end behind it. The record has only what is in memory anyway.
    let key = null;
    let writtenText = null;
    let mayHaveOldRecord = false;
    let nextSync = null;

    const isUnlocked = () => session.store.getState().unlocked;
    const notify = (notice) => store.setState(({ notices }) => ({ notices: [...notices, notice] }));

    const dismissNotice = (notice) =>
        store.setState(({ notices }) => ({ notices: notices.filter((one) => one !== notice) }));

    async function write({ slots, job }) {
        const text = JSON.stringify(job);
        if (text === writtenText) return;
        await recordFile.writeJob(slots, text, key);
        writtenText = text;
    }

    async function dropRecord() {
        if (vault.recordKey()) await vault.setRecordKey(null);
        await recordFile.removeJob();
        [key, writtenText] = [null, null];
    }

    async function syncJob() {
        const snapshot = snapshotOf(jobStore.store.getState());
        if (snapshot) {
            key ??= toBase64Url(randomBytes(KEY_BYTES));
            mayHaveOldRecord = false;
            await write(snapshot);
            if (isUnlocked() && vault.recordKey() !== key) await vault.setRecordKey(key);
        } else if (key) {
            // The vault cannot be changed behind the lock, so an empty record stands in until then.
            await write(NO_SNAPSHOT).catch(() => {});
            if (isUnlocked()) await dropRecord();
        }
    }

    async function sync() {
        nextSync = null;
        // The job first, so that an arrival that it has just taken is listed throughout.
        await syncJob();
        const encrypted = inbox.store.getState().waiting.filter(({ type }) => type === 'decrypt');
        await recordFile.writeWaiting(
            encrypted.flatMap(({ items }) => items.flatMap(({ slot }) => slot ?? [])),
        );
    }

    /** Resolves once the record agrees with the job. A job goes on if its record cannot be written. */
    const flush = () => (nextSync ??= inTurn(sync).catch(() => {}));

    async function filesListedIn({ slots }) {
        const listed = new Set([...slots.sealed, ...slots.incoming]);
        const onDisk = [...(await files.list('sealed')), ...(await files.list('incoming'))];
        return onDisk.filter(({ slot }) => listed.has(slot));
    }

    async function restore() {
        const storedKey = vault.recordKey();
        const record = await recordFile.read();
        const kept = record && storedKey ? await recordFile.open(record, storedKey) : undefined;
        const items = record ? await filesListedIn(record) : [];
        if (!isUnlocked() || jobStore.store.getState().phase) return;

        const { job, lostFiles } = kept ? restoredJob(kept, items) : {};
        mayHaveOldRecord = false;
        if (lostFiles || (storedKey && kept === undefined)) notify('cacheCleared');
        if (job) {
            key = storedKey;
            jobStore.dispatch('restored', { job });
        } else {
            await dropRecord();
            await tempFiles.removeAll(items);
        }
    }

    for (const source of [jobStore, inbox]) source.store.subscribe(() => void flush());

    return {
        store,
        flush,
        dismissNotice,

        async sweepAtLaunch() {
            const { hasRecord, waiting, lostPlaintext } = await sweepAtLaunch({
                files,
                tempFiles,
                recordFile,
            });
            mayHaveOldRecord = hasRecord;
            if (waiting.length) inbox.add([{ type: 'decrypt', items: waiting }]);
            if (lostPlaintext) notify('plaintextSwept');
        },

        /** A restore that fails twice changes nothing, is reported, and is tried again at the next unlock. */
        afterUnlock() {
            if (key || !(mayHaveOldRecord || vault.recordKey())) return void flush();
            store.setState({ isRestoring: true });
            dismissNotice('recordUnreadable');
            inTurn(() => restore().catch(restore))
                .catch(() => notify('recordUnreadable'))
                .finally(() => store.setState({ isRestoring: false }));
        },

        afterErase: () =>
            inTurn(() => {
                [key, writtenText, mayHaveOldRecord] = [null, null, false];
                store.setState({ notices: [] });
                return recordFile.removeJob();
            }),
    };
}
