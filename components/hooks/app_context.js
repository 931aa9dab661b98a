import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

export const AppContext = createContext(null);
export const WordsContext = createContext(null);

/** The launched services. */
export const useApp = () => useContext(AppContext);

/** `t`, `size`, `date` and the rest, in the app's language. */
export const useWords = () => useContext(WordsContext);

/** A part of the vault document: 'config', 'identities', 'contacts', 'damaged' or 'preferences'. */
export const useVault = (part) => useStore(useApp().vault.store, ({ document }) => document[part]);

export function useIsActive(lifecycle) {
    return useSyncExternalStore(lifecycle.subscribe, () => lifecycle.current() === 'active');
}
