import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createStore } from 'zustand/vanilla';
import { CodedError } from '../../core/index.js';
import { afterAnswer, afterAttempt } from '../delivery.js';
import { checkNewPassword } from '../vault/passwords.js';
import { withPreferences } from '../vault/preferences.js';
import { summaryOf } from './contacts.js';
import { fileStemOf } from './identities.js';
import { shortFingerprint, withChanges } from '../vault/records.js';

const NO_BACKUP = { id: null, fileName: null, delivery: null };

const dashed = (...numbers) => numbers.map((one) => String(one).padStart(2, '0')).join('-');

/** The fingerprint keeps apart two identities of one name, and the local time two backups of one. */
function fileNameOf(identity, now) {
    const day = dashed(now.getFullYear(), now.getMonth() + 1, now.getDate());
    const time = dashed(now.getHours(), now.getMinutes(), now.getSeconds());
    return `${fileStemOf(identity)} ${shortFingerprint(identity.fingerprint)} ${day} ${time}.dfbak`;
}

/** A hash, because it outlives a lock and the contacts' names must not. */
const digestOf = (contacts) => bytesToHex(sha256(utf8ToBytes(summaryOf(contacts))));

/**
 * Making a backup and getting it out of the app. From `make` until `close`, and across a lock, the
 * store has the identity's `id`, the `fileName` and the file's `delivery`.
 */
export function createBackups({ core, vault, session, passwords, outcomes, exports }) {
    const store = createStore(() => NO_BACKUP);
    let bytes = null;
    /** The `{ id, digest }` of a backup that the vault does not yet know to have been sent. */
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
            ...withPreferences(contents, {
                contactsChanged: digestOf(contents.contacts) !== sent.digest,
            }),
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
                const made = await session.withKeys([wanted], ([keys]) =>
                    core.exportBackup({ name: wanted.name, ...keys, contacts }, entry.password),
                );
                if (wasLocked()) throw new CodedError('cancelled');
                bytes = made;
                unrecorded = { id: wanted.id, digest: digestOf(contacts) };
                store.setState({
                    id: wanted.id,
                    fileName: fileNameOf(wanted, new Date()),
                    delivery: 'unsent',
                });
            });
        },

        save: async () => advance(afterAttempt, await exports.saveFile(file())),
        share: async (title) => advance(afterAttempt, await exports.shareFile(file(), title)),
        answer: (wentThrough) => advance(afterAnswer, wentThrough),
    };
}
