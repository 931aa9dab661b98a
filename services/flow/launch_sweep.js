import { createStore } from 'zustand/vanilla';
import { identify } from '../files/file_reading.js';
import { withSource } from '../files/item.js';

/**
 * Deletes what an earlier launch left behind. `lostPlaintext` holds until the user has read that a
 * handed-over file, which may have been the only copy, was deleted without ever having been encrypted.
 */
export function createLaunchSweep({ files, tempFiles, run, outbox, upgrade }) {
    const store = createStore(() => ({ lostPlaintext: false }));
    let sweptSlots = [];
    let isDone = false;

    async function isPlaintext(slot) {
        const item = await files.find('incoming', slot);
        return Boolean(item) && !(await withSource(files, item, identify)).type;
    }

    /** Release 1.2.0 kept encrypted files in these two areas, so those are spared until the upgrade. */
    async function sweepCopies() {
        const sparesEncrypted = await upgrade.isDue().catch(() => true);
        for (const slot of await files.slots('incoming')) {
            if (await isPlaintext(slot).catch(() => !sparesEncrypted)) sweptSlots.push(slot);
        }
        const deletions = sparesEncrypted
            ? sweptSlots.map((slot) => files.removeSlot('incoming', slot))
            : [files.clear('incoming'), files.clear('sealed')];
        await Promise.allSettled(deletions);
    }

    function dismiss() {
        sweptSlots = [];
        store.setState({ lostPlaintext: false });
    }

    return {
        store,
        dismiss,
        afterErase: dismiss,
        sweep: () =>
            Promise.allSettled([tempFiles.sweepPlaintext(), sweepCopies(), outbox.sweep()]),

        /** The rest needs the outbox's records, which say which of the swept copies had been encrypted. */
        async afterUnlock() {
            if (isDone) return;
            const entries = await outbox.loaded();
            isDone = true;
            const encrypted = new Set(entries.flatMap(({ copies }) => copies));
            store.setState({ lostPlaintext: sweptSlots.some((slot) => !encrypted.has(slot)) });
            // A phone saves a file under its real name by renaming it, and may be killed just then.
            for (const entry of entries) await outbox.hideNames(entry.files, run.isIdle);
        },
    };
}
