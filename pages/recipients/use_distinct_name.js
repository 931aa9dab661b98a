import { useMemo } from 'react';
import { useVault, useWords } from '../../components/hooks/app_context';
import { createNamesakes } from '../../services/people/namesakes.js';
import { shortFingerprint, withFingerprint } from '../../services/vault/records.js';

export function useNamesakes() {
    const identities = useVault('identities');
    const contacts = useVault('contacts');
    return useMemo(() => createNamesakes({ identities, contacts }), [identities, contacts]);
}

/** Returns `(person) => text`: the name, with the fingerprint's start if someone else has it too. */
export default function useDistinctName() {
    const { line } = useWords();
    const { tagOf } = useNamesakes();
    return (person) => line([person.name, tagOf(person)].filter(Boolean), ' · ');
}

/** Returns `(fingerprint) => text`. A key that has left the vault is named by its start. */
export function useNameOfKey() {
    const everyone = [...useVault('identities'), ...useVault('contacts')];
    const distinctName = useDistinctName();
    return (fingerprint) => {
        const person = withFingerprint(everyone, fingerprint);
        return person ? distinctName(person) : shortFingerprint(fingerprint);
    };
}
