import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useApp, useIsActive } from '../../components/hooks/app_context';
import { dayOf } from '../../services/sending/library/days.js';

// A tile asks for its details only after this long, so that fast scrolling asks for none.
const LINGER_MS = 120;

export const isGranted = (access) => access === 'full' || access === 'limited';

/**
 * Access to the photo library, asked for on first use and checked again on return from the
 * system's settings.
 */
export function useLibraryAccess() {
    const { library, lifecycle } = useApp();
    const isActive = useIsActive(lifecycle);
    const asked = useRef(false);
    const [access, setAccess] = useState(null);

    useEffect(() => {
        if (!isActive) return;
        async function check() {
            const current = await library.access();
            if (current !== 'undetermined' || asked.current) return current;
            asked.current = true;
            return library.requestAccess();
        }
        check().then(setAccess, () => setAccess('denied'));
    }, [library, isActive]);

    return access;
}

/** The listing for `filter`, and its state. */
export function useListing(filter) {
    const { library } = useApp();
    const listing = useMemo(() => library.list(filter), [library, filter]);
    useEffect(() => listing.follow(), [listing]);
    return { listing, ...useStore(listing.store) };
}

/** The asset, and once they are known its details: `live`, `inCloud` or `seconds`. */
export function useDetailed(asset) {
    const { library } = useApp();
    const [details, setDetails] = useState();
    useEffect(() => {
        const timer = setTimeout(() => library.details(asset).then(setDetails), LINGER_MS);
        return () => clearTimeout(timer);
    }, [library, asset]);
    return { ...asset, ...details };
}

/** Today's midnight, looked up again on return to the app. */
export const useToday = () =>
    useSyncExternalStore(useApp().lifecycle.subscribe, () => dayOf(Date.now()));
