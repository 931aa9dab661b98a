import { useCallback, useEffect, useRef, useState } from 'react';
import { useApp, useIsActive } from '../../components/hooks/app_context';

export const isGranted = (access) => access === 'full' || access === 'limited';

/**
 * Access to the photo library, asked for on first use and checked again on return from the
 * system's settings. `revision` changes whenever the library may have.
 */
export function useLibraryAccess() {
    const { library, lifecycle } = useApp();
    const isActive = useIsActive(lifecycle);
    const asked = useRef(false);
    const [access, setAccess] = useState(null);
    const [revision, setRevision] = useState(0);
    const refresh = useCallback(() => setRevision((count) => count + 1), []);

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

    useEffect(
        () => (isGranted(access) ? library.onChange(refresh) : undefined),
        [library, access, refresh],
    );

    return { access, revision, refresh };
}

/** The assets that match `filter`, a page at a time. A new `revision` reloads what is in view. */
export function useAssets(filter, revision) {
    const { library } = useApp();
    const [loaded, setLoaded] = useState({ filter: null });
    const pager = useRef(null);

    useEffect(() => {
        const before = pager.current;
        const mine = library.pager(filter);
        pager.current = mine;
        mine.loadUpTo(before?.filter === filter ? before.count() : 0).then(
            (page) => pager.current === mine && setLoaded({ filter, ...page }),
        );
    }, [library, filter, revision]);

    const loadMore = useCallback(async () => {
        const mine = pager.current;
        const page = await mine.loadUpTo(mine.count() + 1);
        if (pager.current === mine) setLoaded({ filter: mine.filter, ...page });
    }, []);

    return loaded.filter === filter ? { ...loaded, loadMore } : { assets: null, loadMore };
}
