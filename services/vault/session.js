import { createStore } from 'zustand/vanilla';
import { CodedError, wipeKeys } from '../../core/index.js';
import { unsealKeys } from './vault_key.js';

/**
 * Holds the vault key while the app is unlocked, and every key set lent out from it.
 * `lockedByHand` tells the lock screen to wait for a tap before it asks for biometrics.
 */
export function createSession() {
    const store = createStore(() => ({ unlocked: false, lockedByHand: false }));
    const lent = new Set();
    let vaultKey = null;

    function key() {
        if (!vaultKey) throw new CodedError('cancelled');
        return vaultKey;
    }

    return {
        store,

        /** The vault key, to be used before the next `await`: a lock zeroes it. */
        key,

        /** Takes ownership of `newKey`. */
        open(newKey) {
            vaultKey?.fill(0);
            vaultKey = newKey;
            store.setState({ unlocked: true });
        },

        lock({ byHand = false } = {}) {
            if (!vaultKey) return;
            vaultKey.fill(0);
            vaultKey = null;
            store.setState({ unlocked: false, lockedByHand: byHand });
            lent.forEach(wipeKeys);
        },

        onLock: (listener) =>
            store.subscribe((now, before) => before.unlocked && !now.unlocked && listener()),

        /** Runs `task` with the identities' key sets, and wipes them when it ends or on lock. */
        async withKeys(identities, task) {
            const keySets = [];
            try {
                for (const identity of identities) {
                    const keys = unsealKeys(key(), identity);
                    keySets.push(keys);
                    lent.add(keys);
                }
                return await task(keySets);
            } finally {
                for (const keys of keySets) {
                    wipeKeys(keys);
                    lent.delete(keys);
                }
            }
        },
    };
}
