import { CodedError } from '../../core/index.js';
import { parseStored } from './stored.js';

/** The vault's one place in storage. */
export function createStoredCopy({ storage, vaultFlag }) {
    let written = null;

    // Storage can lose everything and answer like a new install; the flag tells the two apart.
    // If it cannot be set now, the next launch tries again.
    const raiseFlag = () => vaultFlag.set().catch(() => {});

    const put = (text) => (text === null ? storage.remove() : storage.write(text));

    /**
     * A write can land and still report failure, and iOS reads back from memory one that did not
     * land. So a failure is undone, and counts as success only if the new text outlasts that.
     */
    async function replace(text) {
        try {
            await put(text);
        } catch (error) {
            await put(written).catch(() => {});
            if ((await storage.read().catch(() => written)) !== text) throw error;
        }
        written = text;
    }

    return {
        /** The stored document, or null on a first launch. */
        async read() {
            written = await storage.read();
            if (written === null) {
                if (await vaultFlag.exists()) throw new CodedError('vault_missing');
                return null;
            }
            const stored = parseStored(written);
            await raiseFlag();
            return stored;
        },

        async write(stored) {
            const isFirst = written === null;
            await replace(JSON.stringify(stored));
            if (isFirst) await raiseFlag();
        },

        /** The flag goes first, so that a kill in between leaves the vault whole. */
        async erase() {
            try {
                await vaultFlag.remove();
                if (written !== null) await replace(null);
            } catch (error) {
                await raiseFlag();
                throw error;
            }
        },
    };
}
