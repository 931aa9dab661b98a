import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { CodedError } from '../../core/index.js';
import { createTurns } from '../in_turn.js';
import { parseDocument, withConfig } from './document.js';
import { Preferences, prunedPreferences } from './preferences.js';

/**
 * The one stored document. `status` is 'loading', 'empty' (a first launch), 'ready' or 'failed'.
 * The store only ever shows what has been written.
 */
export function createVault({ storage, vaultFlag }) {
    const store = createStore(() => ({ status: 'loading', document: null, error: null }));
    const inTurn = createTurns();
    const eraseListeners = [];

    // Storage can lose everything and answer like a new install; the flag tells the two apart.
    // If it cannot be set now, the next launch tries again.
    const raiseFlag = () => vaultFlag.set().catch(() => {});

    async function read() {
        try {
            const text = await storage.read();
            if (text === null && (await vaultFlag.exists())) throw new CodedError('vault_missing');
            const document = text === null ? null : parseDocument(text);
            if (document) await raiseFlag();
            store.setState({ status: document ? 'ready' : 'empty', document, error: null });
        } catch (error) {
            store.setState({ status: 'failed', document: null, error });
        }
    }

    async function write(document) {
        const text = JSON.stringify(document);
        try {
            await storage.write(text);
        } catch (error) {
            // A write can land and still report failure. After a password change, that matters.
            if ((await storage.read().catch(() => null)) !== text) throw error;
        }
    }

    /**
     * Replaces the document with `change(document)` in one write. `onWritten` runs before any
     * later change starts.
     */
    const update = (change, onWritten) =>
        inTurn(async () => {
            const current = store.getState().document;
            const changed = change(current);
            if (changed === current) return;
            const document = { ...changed, preferences: prunedPreferences(changed) };
            await write(document);
            onWritten?.();
            store.setState({ document });
        });

    return {
        store,
        update,
        onErase: (listener) => eraseListeners.push(listener),
        document: () => store.getState().document,
        load: () => inTurn(read),
        configure: (changes) => update((document) => withConfig(document, changes)),
        prefer: (changes) =>
            update((document) => ({
                ...document,
                preferences: v.parse(Preferences, { ...document.preferences, ...changes }),
            })),

        create: (document, onWritten) =>
            inTurn(async () => {
                if (store.getState().status !== 'empty') throw new CodedError('already_set_up');
                await write(document);
                await raiseFlag();
                onWritten();
                store.setState({ status: 'ready', document });
            }),

        /** Gives up on a document that has vanished. If it is back, it is loaded instead. */
        startOver: () =>
            inTurn(async () => {
                if ((await storage.read()) === null) {
                    await vaultFlag.remove();
                    await Promise.allSettled(eraseListeners.map(async (listener) => listener()));
                }
                await read();
            }),
    };
}
