import { createStore } from 'zustand/vanilla';
import { CodedError } from '../../core/index.js';
import { checkNewPassword } from '../vault/passwords.js';
import { fileStemOf } from './identities.js';
import { shortFingerprint, withChanges } from './records.js';

/** Two identities can have one name, and a backup must never be saved over the other's. */
export const backupNameOf = (identity) =>
    `${fileStemOf(identity)} ${shortFingerprint(identity.fingerprint)}.dfbak`;

/**
 * Making a backup and getting it out of the app. From `make` until `close`, and across a lock, the
 * store has the identity's `id` and a `status`: 'ready', 'kept', or 'unsure' after a share whose
 * end the system does not tell.
 */
export function createBackups(app) {
    const { core, vault, session, passwords, outcomes } = app;
    const store = createStore(() => ({ id: null, status: null }));
    let bytes = null;

    const identity = () => vault.document().identities.find(({ id }) => id === store.getState().id);
    const file = () => ({ name: backupNameOf(identity()), bytes });

    function close() {
        bytes = null;
        store.setState({ id: null, status: null });
    }

    async function markIfKept() {
        const { id, status } = store.getState();
        if (status !== 'kept' || identity()?.backedUp !== false) return;
        await vault.update((contents) => ({
            ...contents,
            identities: withChanges(contents.identities, id, { backedUp: true }),
        }));
    }

    /** A backup that was kept once stays so, however a later share ends. */
    function settle(status) {
        if (['ready', 'unsure'].includes(store.getState().status)) store.setState({ status });
        return markIfKept();
    }

    // A lock can come while the sheet is up. If this write fails too, the mark errs on the safe side.
    session.store.subscribe(() => markIfKept().catch(() => {}));
    vault.onErase(close);

    return {
        store,
        close,

        /** Asks for the app's password too: an unlocked phone must not be enough to take the keys. */
        async make(wanted, appPassword, entry) {
            checkNewPassword(entry);
            const wasLocked = session.watchForLock();
            await outcomes.watch('backup', async () => {
                await passwords.confirm(appPassword);
                const { contacts } = vault.document();
                const made = await session.withKeys([wanted], ([keys]) =>
                    core.exportBackup({ name: wanted.name, ...keys, contacts }, entry.password),
                );
                if (wasLocked()) throw new CodedError('cancelled');
                bytes = made;
                store.setState({ id: wanted.id, status: 'ready' });
            });
        },

        async save() {
            if (await app.exports.saveFile(file())) await settle('kept');
        },

        async share(title) {
            const ending = await app.exports.shareFile(file(), title);
            if (ending !== 'dismissed') await settle(ending === 'shared' ? 'kept' : 'unsure');
        },

        /** The user's word on a share that ended 'unsure'. */
        answer: (wasSent) => settle(wasSent ? 'kept' : 'ready'),
    };
}
