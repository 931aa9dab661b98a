import { createStore } from 'zustand/vanilla';
import { CodedError } from '../../core/index.js';
import { afterAnswer, afterAttempt } from '../delivery.js';
import { checkNewPassword } from '../vault/passwords.js';
import { fileStemOf } from './identities.js';
import { shortFingerprint, withChanges } from '../vault/records.js';

/** Two identities can have one name, and a backup must never be saved over the other's. */
export const backupNameOf = (identity) =>
    `${fileStemOf(identity)} ${shortFingerprint(identity.fingerprint)}.dfbak`;

/**
 * Making a backup and getting it out of the app. From `make` until `close`, and across a lock, the
 * store has the identity's `id` and the file's `delivery`.
 */
export function createBackups({ core, vault, session, passwords, outcomes, exports }) {
    const store = createStore(() => ({ id: null, delivery: null }));
    let bytes = null;

    const identity = () => vault.document().identities.find(({ id }) => id === store.getState().id);
    const file = () => ({ name: backupNameOf(identity()), bytes });

    function close() {
        bytes = null;
        store.setState({ id: null, delivery: null });
    }

    async function recordIfSent() {
        const { id, delivery } = store.getState();
        if (delivery !== 'sent' || identity()?.backedUp !== false) return;
        await vault.update((contents) => ({
            ...contents,
            identities: withChanges(contents.identities, id, { backedUp: true }),
        }));
    }

    /** Moves the delivery on by one of the rules in delivery.js. */
    function advance(rule, news) {
        const { id, delivery } = store.getState();
        if (id) store.setState({ delivery: rule(delivery, news) });
        return recordIfSent();
    }

    return {
        store,
        close,
        afterErase: close,

        /** A share can end behind the lock. If this write fails too, the identity stays not backed up. */
        afterUnlock: () => recordIfSent().catch(() => {}),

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
                store.setState({ id: wanted.id, delivery: 'unsent' });
            });
        },

        save: async () => advance(afterAttempt, await exports.saveFile(file())),
        share: async (title) => advance(afterAttempt, await exports.shareFile(file(), title)),
        answer: (wentThrough) => advance(afterAnswer, wentThrough),
    };
}
