import { CodedError } from '../../core/index.js';
import { erasedText, keptIn, parseStored } from './stored.js';

/** The vault's one place in storage. */
export function createStoredCopy({ storage, vaultFlag }) {
    /** The text that storage is known to hold. */
    let written = null;

    const holdsVault = () => written !== null && !keptIn(written);

    // Storage can lose everything and answer like a new install; the flag tells the two apart.
    // If it cannot be set now, the next launch tries again.
    const raiseFlag = () => vaultFlag.set().catch(() => {});

    const put = (text) => (text === null ? storage.remove() : storage.write(text));

    /**
     * A write can land and still report failure, and iOS reads back from memory one that did not
     * land. So a failure is undone, and counts as success only if the new text outlasts that. If
     * storage answers neither the undoing nor the read, it may hold either text.
     */
    async function replace(text) {
        try {
            await put(text);
        } catch (error) {
            const isUndone = await put(written).then(
                () => true,
                () => false,
            );
            const readBack = await storage.read().catch(() => {
                throw isUndone ? error : new CodedError('storage_uncertain', { cause: error });
            });
            if (readBack !== text) throw error;
        }
        written = text;
    }

    return {
        /** The stored document, or null on a first launch. */
        async read() {
            written = await storage.read();
            if (!holdsVault()) {
                if (await vaultFlag.exists()) throw new CodedError('vault_missing');
                return null;
            }
            const stored = parseStored(written);
            await raiseFlag();
            return stored;
        },

        /** The settings that the last erase left for the next vault: `{ language }`, or none. */
        keptFromErased: () => keptIn(written) ?? {},

        async write(stored) {
            const isFirst = !holdsVault();
            await replace(JSON.stringify(stored));
            if (isFirst) await raiseFlag();
        },

        /** The flag is removed before the vault, so that a kill in between leaves the vault whole. */
        async erase(language) {
            try {
                await vaultFlag.remove();
                if (written !== null) await replace(language ? erasedText({ language }) : null);
            } catch (error) {
                await raiseFlag();
                throw error;
            }
        },
    };
}
