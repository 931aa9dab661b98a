/**
 * What the services do on a lock, an unlock, an erase, and when the app leaves or returns. Each
 * sequence is written here once, in its order. No service listens for these by itself.
 */

import { runAll } from '../core/run_all.js';

export function connectSequences(services) {
    const { lifecycle, session, vault, autoLock, outcomes, biometrics } = services;
    const { tempFiles, inbox, backups, restoring, messages, reading } = services;
    const { run, selection, outbox, result, library, received, opened } = services;
    const { upgrade, launchSweep, intake } = services;

    const refreshLists = () => Promise.all([outbox.refresh(), received.refresh()]);

    /** Unlocking does not wait for this. */
    async function listKeptFiles() {
        await upgrade.afterUnlock();
        await Promise.allSettled([refreshLists(), launchSweep.afterUnlock()]);
    }

    // The keys are wiped by now. `announce` tells the screens, which must find the vault's document
    // in step. Work stops before the decrypted files under it are deleted.
    session.onLock((announce) =>
        runAll([
            vault.afterLockChange,
            announce,
            outcomes.afterLock,
            restoring.afterLock,
            messages.afterLock,
            reading.afterLock,
            run.afterLock,
            opened.afterLock,
            selection.afterLock,
            outbox.afterLock,
            received.afterLock,
            tempFiles.afterLock,
        ]),
    );

    session.onUnlock((announce) =>
        runAll([
            vault.afterLockChange,
            announce,
            backups.afterUnlock,
            reading.afterUnlock,
            listKeptFiles,
            intake.afterUnlock,
            // Last, as it locks again if the user left while the password was being checked.
            autoLock.afterUnlock,
        ]),
    );

    vault.store.subscribe(({ status }, before) => {
        if (status === 'ready' && before.status === 'empty')
            runAll([outbox.afterCreate, received.afterCreate]);
    });

    // Whoever erases the vault must find nothing of its owner's. The sweep follows all writers.
    vault.onErase(async () => {
        const forgetting = [outcomes, backups, restoring, messages, library, run, launchSweep];
        const owners = [opened, selection, result, inbox, outbox, received];
        for (const service of [...forgetting, ...owners, tempFiles, biometrics]) {
            await Promise.allSettled([(async () => service.afterErase())()]);
        }
    });

    // A lock that is due on return comes first, so that the others find the app locked.
    lifecycle.subscribe((state) =>
        runAll([
            () => autoLock.afterAppState(state),
            () => outcomes.afterAppState(state),
            () => tempFiles.afterAppState(state),
            // The system may have emptied the cache meanwhile.
            () => state === 'active' && run.isIdle() && refreshLists(),
        ]),
    );
}
