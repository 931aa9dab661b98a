import { useEffect, useState } from 'react';

/** What `load()` resolves to: undefined until then, null if it fails. `load` must be stable. */
export default function useLoaded(load) {
    const [loaded, setLoaded] = useState({});

    useEffect(() => {
        let wanted = true;
        load()
            .catch(() => null)
            .then((value) => wanted && setLoaded({ load, value }));
        return () => {
            wanted = false;
        };
    }, [load]);

    return loaded.load === load ? loaded.value : undefined;
}
