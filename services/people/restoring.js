import { createStore } from 'zustand/vanilla';
import { CodedError, wipeKeys } from '../../core/index.js';
import { receivedName, withFingerprint } from '../vault/records.js';
import { identityRecord, withIdentity } from './identities.js';
import { sortRestored, withRestoredContacts } from './restored_contacts.js';

const IDLE = { underWay: false, fileName: null, offer: null };

const withIdentityOf = (contents, backup) =>
    withIdentity(contents, identityRecord(receivedName(backup), backup, true));

/** The offer for a backup, or null if `contents` has its contacts already, just as they are. */
function offerFor(contents, backup) {
    const identityExists = Boolean(withFingerprint(contents.identities, backup.fingerprint));
    const isEmpty = !backup.contacts.length;
    const sorted = sortRestored(
        identityExists ? contents : withIdentityOf(contents, backup),
        backup.contacts,
    );
    if (!isEmpty && !Object.values(sorted).some((list) => list.length)) return null;
    return { name: receivedName(backup), identityExists, isEmpty, ...sorted };
}

/**
 * Restoring a backup. `underWay` and the chosen file outlive a lock; the opened backup does not.
 * While the user decides on it, `offer` has its identity's `name`, whether that `identityExists`,
 * whether it `isEmpty` of contacts, and the lists that `sortRestored` gives.
 */
export function createRestoring({ core, vault, session, outcomes, picking }) {
    const store = createStore(() => IDLE);
    let bytes = null;
    let offered = null;

    function decline() {
        if (offered) wipeKeys(offered);
        offered = null;
        store.setState({ offer: null });
    }

    function begin(file) {
        decline();
        bytes = file?.bytes;
        store.setState({ underWay: true, fileName: file?.name ?? null });
    }

    function end() {
        begin();
        store.setState(IDLE);
    }

    /** Adds an opened backup, wipes its keys, and ends the restore unless `from` has been replaced. */
    async function add(backup, from, { identityExists, ...answers } = {}) {
        try {
            await vault.update(
                (before) => {
                    const contents = identityExists ? before : withIdentityOf(before, backup);
                    return withRestoredContacts(contents, backup.contacts, answers);
                },
                identityExists ? undefined : backup,
            );
        } finally {
            wipeKeys(backup);
        }
        if (bytes === from) end();
        return true;
    }

    async function open(password) {
        if (!password) throw new CodedError('password_required');
        const wasLocked = session.watchForLock();
        const from = bytes;
        const backup = await core.importBackup(from, password);
        try {
            if (wasLocked()) throw new CodedError('cancelled');
            const offer = offerFor(vault.document(), backup);
            if (!offer) return await add(backup, from);
            if (bytes === from) {
                decline();
                offered = backup;
                store.setState({ offer });
            }
            if (offer.identityExists) throw new CodedError('identity_exists');
            return false;
        } finally {
            if (offered !== backup) wipeKeys(backup);
        }
    }

    function afterLock() {
        if (!offered) return;
        decline();
        outcomes.report('restore', new CodedError('cancelled'));
    }

    return {
        store,
        afterLock,

        /** Whoever has erased the vault starts again from a backup. */
        afterErase: () => begin(),

        /** Starts a restore, with the backup's `{ name, bytes }` if a file has been chosen. */
        begin,
        end,
        decline,

        /** Picks the backup. Cancelling keeps the file chosen before, and picking a wrong one drops it. */
        async choose() {
            try {
                const file = await picking.backup();
                if (file) begin(file);
            } catch (error) {
                begin();
                throw error;
            }
        },

        /**
         * Resolves to true once the identity is restored, or to false if there is an offer first.
         * An identity that is already there is refused, but its backup's contacts are still offered.
         */
        open: (password) => outcomes.watch('restore', () => open(password)),

        /** Takes the offer, with the user's `answers` as `withRestoredContacts` reads them. */
        async accept(answers) {
            const backup = offered;
            if (!backup) return false;
            const { identityExists } = store.getState().offer;
            offered = null;
            store.setState({ offer: null });
            return outcomes.watch(identityExists ? 'restoreContacts' : 'restore', () =>
                add(backup, bytes, { ...answers, identityExists }),
            );
        },
    };
}
