import { useDeferredValue, useMemo, useState } from 'react';
import { searchIn, sortedByName } from '../../services/people/search.js';
import { useVault, useWords } from '../hooks/app_context';

const NOBODY = [];

/**
 * Those of `first`, then of `people` by name, that match what is typed into a search bar. Adding a
 * contact ends the search, which might hide them.
 */
export default function usePeopleSearch(people, first = NOBODY) {
    const { language } = useWords();
    const contacts = useVault('contacts');
    const [typed, setTyped] = useState({ text: '', among: contacts });
    const isOutdated = useMemo(() => {
        const earlier = new Set(typed.among.map(({ id }) => id));
        return contacts.some(({ id }) => !earlier.has(id));
    }, [typed.among, contacts]);
    const query = isOutdated ? '' : typed.text;
    const setQuery = (text) => setTyped({ text, among: contacts });
    const settled = useDeferredValue(query);
    const search = useMemo(
        () => searchIn([...first, ...sortedByName(people, language)]),
        [first, people, language],
    );
    return { query, setQuery, found: useMemo(() => search(settled), [search, settled]) };
}
