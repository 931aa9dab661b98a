import { useDeferredValue, useMemo, useState } from 'react';
import { searchIn, sortedByName } from '../../services/people/search.js';
import { useWords } from '../hooks/app_context';

const NOBODY = [];

/** Those of `first`, then of `people` by name, that match what is typed into a search bar. */
export default function usePeopleSearch(people, first = NOBODY) {
    const { language } = useWords();
    const [query, setQuery] = useState('');
    const settled = useDeferredValue(query);
    const search = useMemo(
        () => searchIn([...first, ...sortedByName(people, language)]),
        [first, people, language],
    );
    return { query, setQuery, found: useMemo(() => search(settled), [search, settled]) };
}
