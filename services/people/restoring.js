import { createStore } from 'zustand/vanilla';
import { CodedError, wipeKeys } from '../../core/index.js';
import { receivedName, withFingerprint } from '../vault/records.js';
import { identityRecord, withIdentity } from './identities.js';
import { sortRestored, withRestoredContacts } from './restored_contacts.js';

const IDLE = { underWay: false, fileName: null, offer: null };

const withIdentityOf = (contents, backup) =>
    withIdentity(contents, identityRecord(receivedName(backup), backup, true));

/** The offer for a backup, or null if it has no contact that `contents` lacks. */
function offerFor(contents, backup, identityExists) {
    const { adds, leftOut } = sortRestored(
        identityExists ? contents : withIdentityOf(contents, backup),
        backup.contacts,
    );
    if (![adds, ...Object.values(leftOut)].some((list) => list.length)) return null;
    return {
        name: receivedName(backup),
        identityExists,
        adds: adds.map(({ name }) => name),
        hasVerified: adds.some(({ verified }) => verified),
        leftOut,
    };
}

/**
 * Restoring a backup. `underWay` and the chosen file outlive a lock; the opened backup does not.
 * While the user decides on a backup with new contacts, `offer` is
 * `{ name, identityExists, adds, hasVerified, leftOut }`, where `adds` lists names and `leftOut` is
 * as `sortRestored` gives it.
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
    async function add(backup, from, { identityExists, isOwn } = {}) {
        try {
            await vault.update(
                (before) => {
                    const contents = identityExists ? before : withIdentityOf(before, backup);
                    return withRestoredContacts(contents, backup.contacts, isOwn === true);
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
            const contents = vault.document();
            const identityExists = Boolean(
                withFingerprint(contents.identities, backup.fingerprint),
            );
            const offer = offerFor(contents, backup, identityExists);
            if (!offer) return await add(backup, from);
            if (bytes === from) {
                decline();
                offered = backup;
                store.setState({ offer });
            }
            if (identityExists) throw new CodedError('identity_exists');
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

        /** Anyone can write "verified" in a backup, so it counts only in one that `isOwn`. */
        async accept({ isOwn } = {}) {
            const backup = offered;
            if (!backup) return false;
            const { identityExists } = store.getState().offer;
            offered = null;
            store.setState({ offer: null });
            return outcomes.watch(identityExists ? 'restoreContacts' : 'restore', () =>
                add(backup, bytes, { identityExists, isOwn }),
            );
        },
    };
}
