import { createStore } from 'zustand/vanilla';
import { CodedError, wipeKeys } from '../../core/index.js';
import { publicKeysOf } from './records.js';
import { secretKeysIn } from './contents.js';
import { withBox } from './sealed_records.js';

/**
 * Holds what a lock takes away: the vault key, the opened contents, and every key lent out.
 * `lockedByHand` tells the lock screen to wait for a tap before it asks for biometrics.
 */
export function createSession({ core }) {
    const store = createStore(() => ({ unlocked: false, lockedByHand: false }));
    let lockSequence, unlockSequence;
    const wipes = new Set();
    let vaultKey = null;
    let opened = null;
    let locks = 0;

    function key() {
        if (!vaultKey) throw new CodedError('cancelled');
        return vaultKey;
    }

    function hold({ contents, sealings }, newKey) {
        opened = { contents, sealings };
        if (!newKey) return;
        vaultKey?.fill(0);
        vaultKey = Uint8Array.from(newKey);
    }

    function watchForLock() {
        const before = locks;
        return () => locks !== before;
    }

    async function wipingOnLock(wipe, task) {
        wipes.add(wipe);
        try {
            return await task();
        } finally {
            wipes.delete(wipe);
            wipe();
        }
    }

    /** Runs `task(box, { contents, sealings })`. A lock wipes the box, which cancels the task. */
    const withContents = async (task) =>
        withBox(core, key(), (box) => wipingOnLock(box.wipe, () => task(box, opened)));

    return {
        store,
        withContents,
        contents: () => opened?.contents,

        /** The vault key, to be used before the next `await`: a lock zeroes it. */
        key,

        /** Returns a function that tells whether there has been a lock since this call. */
        watchForLock,

        /** Unlocks, with a copy of `newKey`. */
        open(nowOpened, newKey) {
            hold(nowOpened, newKey);
            unlockSequence(() => store.setState({ unlocked: true }));
        },

        /** Takes the contents after a write, and the new key if there is one. Does nothing if locked. */
        follow: (nowOpened, newKey) => vaultKey && hold(nowOpened, newKey),

        /** Locks, and cancels any unlock that is under way. */
        lock({ byHand = false } = {}) {
            locks += 1;
            if (!vaultKey) return;
            vaultKey.fill(0);
            vaultKey = null;
            opened = null;
            wipes.forEach((wipe) => wipe());
            lockSequence(() => store.setState({ unlocked: false, lockedByHand: byHand }));
        },

        /** sequences.js sets what the other services do on a lock and on an unlock. */
        onLock: (sequence) => (lockSequence = sequence),
        onUnlock: (sequence) => (unlockSequence = sequence),

        /** Runs `task` with the identities' key sets, and wipes them when it ends or on lock. */
        withKeys(identities, task) {
            const wasLocked = watchForLock();
            const keySets = [];
            const unseal = async (box, { sealings }) => {
                for (const identity of identities) {
                    const secretKeys = await secretKeysIn(box, sealings, identity);
                    keySets.push({ ...publicKeysOf(identity), ...secretKeys });
                }
            };
            return wipingOnLock(
                () => keySets.forEach(wipeKeys),
                async () => {
                    await withContents(unseal);
                    if (wasLocked()) throw new CodedError('cancelled');
                    return task(keySets);
                },
            );
        },
    };
}
