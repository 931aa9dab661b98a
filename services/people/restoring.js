import { createStore } from 'zustand/vanilla';
import { CodedError, MAX_CONTACTS, wipeKeys } from '../../core/index.js';
import { contactRecord } from './contacts.js';
import { identityRecord, withIdentity } from './identities.js';
import { receivedName, roomFor } from '../vault/records.js';

const IDLE = { underWay: false, fileName: null, offer: null };

/** The contents with a backup added, or a refusal. Nobody who is there already is changed. */
function withBackup(before, backup) {
    const contents = withIdentity(before, identityRecord(receivedName(backup), backup, true));
    const known = new Set(
        [...contents.identities, ...contents.contacts].map(({ fingerprint }) => fingerprint),
    );
    const strangers = backup.contacts.filter(
        ({ fingerprint }) => !known.has(fingerprint) && known.add(fingerprint),
    );
    const added = strangers
        .slice(0, roomFor('contacts', contents, MAX_CONTACTS))
        .map((contact) => contactRecord(receivedName(contact), contact, contact.verified));
    return {
        contents: { ...contents, contacts: [...contents.contacts, ...added] },
        adds: added.length,
        leavesOut: strangers.length - added.length,
    };
}

/**
 * Restoring a backup. The step and its file outlive a lock; what the file opened to does not.
 * `offer` is `{ name, adds, leavesOut }` while the user decides on a backup with new contacts.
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

    async function add(backup, from) {
        try {
            await vault.update((contents) => withBackup(contents, backup).contents, backup);
        } finally {
            wipeKeys(backup);
        }
        if (bytes === from) end();
        return true;
    }

    async function open(password) {
        const wasLocked = session.watchForLock();
        const from = bytes;
        const backup = await core.importBackup(from, password);
        try {
            if (wasLocked()) throw new CodedError('cancelled');
            const { adds, leavesOut } = withBackup(vault.document(), backup);
            if (!adds && !leavesOut) return await add(backup, from);
            if (bytes === from) {
                decline();
                offered = backup;
                store.setState({ offer: { name: receivedName(backup), adds, leavesOut } });
            }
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

        /** Starts the step, with a `{ name, bytes }` if there is one yet. */
        begin,
        end,
        decline,

        /** A cancelled pick keeps the last file. A wrong one does not. */
        async choose() {
            try {
                const file = await picking.backup();
                if (file) begin(file);
            } catch (error) {
                begin();
                throw error;
            }
        },

        /** Resolves to true once the identity is restored, or to false if there is an offer first. */
        open: (password) => outcomes.watch('restore', () => open(password)),

        async accept() {
            const backup = offered;
            if (!backup) return false;
            offered = null;
            store.setState({ offer: null });
            return outcomes.watch('restore', () => add(backup, bytes));
        },
    };
}
