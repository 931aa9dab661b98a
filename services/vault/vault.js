import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { CodedError, fromBase64Url } from '../../core/index.js';
import { createTurns } from '../in_turn.js';
import { NO_CONTENTS, sealContents, secretKeysIn } from './contents.js';
import { openWith, opensAnyPart, resealed } from './opening.js';
import { prunedPreferences, withPreferences } from './preferences.js';
import { withBox } from './sealed_records.js';
import { STRICT_SETTINGS, SettingChanges, withSettings } from './settings.js';
import { storedFor, withConfig, withSalt } from './stored.js';
import { createStoredCopy } from './stored_copy.js';

/** Failures after which nothing stored can be opened, by this release or a later one. */
const BEYOND_RETRY = ['vault_corrupt', 'vault_missing'];

const hashOf = (key) => bytesToHex(sha256(key));

/** What readers see: nothing sealed, and with no `contents` only what the lock screen needs. */
function documentOf(config = {}, contents) {
    const { language = null, biometricEnabled = false } = config;
    const { failedAttempts = 0, lockedUntil = null } = config;
    const { identities, contacts, preferences, unreadRepair, damaged } = contents ?? NO_CONTENTS;
    const settings = contents?.settings ?? { ...STRICT_SETTINGS, language, biometricEnabled };
    return {
        config: { ...settings, failedAttempts, lockedUntil },
        identities,
        contacts,
        preferences,
        unreadRepair,
        damaged: damaged.map(({ id, kind, label }) => ({ id, kind, label })),
    };
}

/**
 * The one stored document, changed by one write at a time. `status` is 'loading', 'empty' (a first
 * launch), 'ready' or 'failed'. A change to the contents is shown only once it is written.
 */
export function createVault({ core, storage, vaultFlag, session }) {
    const storedCopy = createStoredCopy({ storage, vaultFlag });
    const store = createStore(() => ({ status: 'loading', document: documentOf(), error: null }));
    const inTurn = createTurns();
    let eraseSequence;
    let stored = null;

    /** The hash of the key that last opened the vault since launch. A lock leaves it. */
    let keyHash = null;

    function show(state) {
        const config = stored?.config ?? storedCopy.keptFromErased();
        store.setState({ ...state, document: documentOf(config, session.contents()) });
    }

    /** The stored document. Cancels work that began before an erase. */
    function current() {
        if (!stored) throw new CodedError('cancelled');
        return stored;
    }

    /** Storage is asked only until a key has opened the vault, as anyone can plant a part there. */
    async function isRightKey(key) {
        const document = current();
        return keyHash ? hashOf(key) === keyHash : opensAnyPart(core, key, document);
    }

    async function requireRightKey(key) {
        if (!(await isRightKey(key))) throw new CodedError('wrong_app_password');
    }

    function unlock(opened, key) {
        keyHash = hashOf(key);
        session.open(opened, key);
    }

    async function read() {
        try {
            stored = await storedCopy.read();
            show({ status: stored ? 'ready' : 'empty', error: null });
        } catch (error) {
            show({ status: 'failed', error });
        }
    }

    async function write(next) {
        await storedCopy.write(next);
        stored = next;
    }

    /** For a change whose failure must not stop an unlock. The next write stores it, if this cannot. */
    async function writeIfPossible(next) {
        await storedCopy.write(next).catch(() => {});
        stored = next;
    }

    async function changeContents(change, newKeys) {
        const sealed = await session.withContents((box, { contents, sealings }) => {
            const changed = change(contents);
            if (changed === contents) return null;
            const secretKeysOf = (identity) =>
                identity.fingerprint === newKeys?.fingerprint
                    ? newKeys
                    : secretKeysIn(box, sealings, identity);
            const pruned = { ...changed, preferences: prunedPreferences(changed) };
            return sealContents(box, pruned, { kept: sealings, secretKeysOf });
        });
        if (!sealed) return;
        await write(storedFor(sealed, stored));
        session.follow(sealed);
        show();
    }

    async function changeConfig(change) {
        const changes = change(current().config);
        if (!changes) return;
        await writeIfPossible(withConfig(stored, changes));
        show();
    }

    const update = (change, newKeys) => inTurn(() => changeContents(change, newKeys));

    return {
        store,
        document: () => store.getState().document,
        load: () => inTurn(() => (stored ? undefined : read())),
        salt: () => fromBase64Url(current().config.passwordSalt),
        accepts: (key) => inTurn(() => isRightKey(key)),

        /** Replaces the contents with `change(contents)`. `newKeys` is an added identity's key set. */
        update,

        /** Merges in what `change(config)` returns, if anything. Works while locked, or if writes fail. */
        amend: (change) => inTurn(() => changeConfig(change)),

        configure: (changes) =>
            update((contents) => withSettings(contents, v.parse(SettingChanges, changes))),

        /** Resolves to the preferences once every change that was asked for has been stored. */
        settledPreferences: () => inTurn(() => store.getState().document.preferences),

        prefer: (changes) => update((contents) => withPreferences(contents, changes)),

        dismissRepair: () => update((contents) => ({ ...contents, unreadRepair: null })),

        /** The key that seals the records of kept files, as text. Null if there is none, or while locked. */
        recordKey: () => session.contents()?.recordKey ?? null,

        /** Biometrics can be turned off while locked, but not on. */
        setBiometrics: (biometricEnabled) =>
            inTurn(() =>
                biometricEnabled || session.contents()
                    ? changeContents((contents) => withSettings(contents, { biometricEnabled }))
                    : changeConfig(() => ({ biometricEnabled })),
            ),

        create: (key, salt) =>
            inTurn(async () => {
                if (store.getState().status !== 'empty') throw new CodedError('already_set_up');
                const contents = withSettings(NO_CONTENTS, storedCopy.keptFromErased());
                const sealed = await withBox(core, key, (box) => sealContents(box, contents));
                await write(storedFor(sealed, withSalt(null, salt)));
                show({ status: 'ready' });
                unlock(sealed, key);
            }),

        /**
         * Checks `key` and unlocks in one turn, unless `lastCheck(settings)`, which is asked last,
         * throws. Version 1 is migrated on the way.
         */
        open: (key, lastCheck) =>
            inTurn(async () => {
                await requireRightKey(key);
                const opened = await openWith(core, key, stored);
                if (opened.parts) await writeIfPossible(storedFor(opened, stored));
                lastCheck(opened.contents.settings);
                unlock(opened, key);
            }),

        /** Reseals everything in one write, whether or not the app is locked by then. */
        changeKey: (oldKey, newKey, salt) =>
            inTurn(async () => {
                await requireRightKey(oldKey);
                const sealed = await resealed(core, oldKey, newKey, stored);
                await write(storedFor(sealed, withSalt(stored, salt)));
                keyHash = hashOf(newKey);
                session.follow(sealed, newKey);
                show();
            }),

        /** Erases all but the language. A vault that failed to load is read again, and kept if it may open. */
        erase: () =>
            inTurn(async () => {
                if (!stored) {
                    await read();
                    if (!BEYOND_RETRY.includes(store.getState().error?.code)) return;
                }
                session.lock();
                await storedCopy.erase(stored?.config.language);
                stored = null;
                keyHash = null;
                await eraseSequence();
                show({ status: 'empty', error: null });
            }),

        /** sequences.js sets what the other services do after an erase. */
        onErase: (sequence) => (eraseSequence = sequence),

        /** Shows or hides the contents, as the session now holds them. */
        afterLockChange: () => show(),
    };
}
