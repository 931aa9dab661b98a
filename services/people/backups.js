import { createStore } from 'zustand/vanilla';
import { CodedError } from '../../core/index.js';
import { afterAnswer, afterAttempt } from '../delivery.js';
import { checkNewPassword } from '../vault/passwords.js';
import { fileStemOf } from './identities.js';
import { shortFingerprint, withChanges } from '../vault/records.js';

const NO_BACKUP = { id: null, fileName: null, delivery: null };

const localDateOf = (date) =>
    [date.getFullYear(), date.getMonth() + 1, date.getDate()]
        .map((number) => String(number).padStart(2, '0'))
        .join('-');

/** The fingerprint keeps apart two identities of one name, and the date two backups of one. */
const fileNameOf = (identity, date) =>
    `${fileStemOf(identity)} ${shortFingerprint(identity.fingerprint)} ${localDateOf(date)}.dfbak`;

export function contactsInNoBackup({ contacts, preferences: { backedUpUntil } }) {
    if (!backedUpUntil) return contacts;
    return contacts.filter(({ addedAt }) => Date.parse(addedAt) > Date.parse(backedUpUntil));
}

export const withBackedUpUntil = (contents, backedUpUntil) => ({
    ...contents,
    preferences: { ...contents.preferences, backedUpUntil },
});

/**
 * Making a backup and getting it out of the app. From `make` until `close`, and across a lock, the
 * store has the identity's `id`, the `fileName` and the file's `delivery`.
 */
export function createBackups({ core, vault, session, passwords, outcomes, exports }) {
    const store = createStore(() => NO_BACKUP);
    let bytes = null;
    /** The `{ id, madeAt }` of a backup that the vault does not yet know to have been sent. */
    let unrecorded = null;

    const file = () => ({ name: store.getState().fileName, bytes });

    function close() {
        bytes = null;
        store.setState(NO_BACKUP);
    }

    async function recordIfSent() {
        const sent = store.getState().delivery === 'sent' && unrecorded;
        if (!sent || !session.store.getState().unlocked) return;
        await vault.update((contents) => ({
            ...withBackedUpUntil(contents, sent.madeAt.toISOString()),
            identities: withChanges(contents.identities, sent.id, { backedUp: true }),
        }));
        if (unrecorded === sent) unrecorded = null;
    }

    /** Updates the delivery by one of the rules in delivery.js. */
    function advance(rule, news) {
        const { id, delivery } = store.getState();
        if (id) store.setState({ delivery: rule(delivery, news) });
        return recordIfSent();
    }

    return {
        store,
        close,
        afterErase: close,

        /** Records a share that ended while locked. If that fails, the identity stays not backed up. */
        afterUnlock: () => recordIfSent().catch(() => {}),

        /** Asks for the app's password too: an unlocked phone must not be enough to take the keys. */
        async make(wanted, appPassword, entry) {
            checkNewPassword(entry);
            const wasLocked = session.watchForLock();
            await outcomes.watch('backup', async () => {
                await passwords.confirm(appPassword);
                const { contacts } = vault.document();
                const madeAt = new Date();
                const made = await session.withKeys([wanted], ([keys]) =>
                    core.exportBackup({ name: wanted.name, ...keys, contacts }, entry.password),
                );
                if (wasLocked()) throw new CodedError('cancelled');
                bytes = made;
                unrecorded = { id: wanted.id, madeAt };
                store.setState({
                    id: wanted.id,
                    fileName: fileNameOf(wanted, madeAt),
                    delivery: 'unsent',
                });
            });
        },

        save: async () => advance(afterAttempt, await exports.saveFile(file())),
        share: async (title) => advance(afterAttempt, await exports.shareFile(file(), title)),
        answer: (wentThrough) => advance(afterAnswer, wentThrough),
    };
}
