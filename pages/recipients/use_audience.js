import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useVault } from '../../components/hooks/app_context';
import { resolveAudience } from '../../services/people/audience.js';

/** The records behind `choice`. */
export function useResolved(choice) {
    const identities = useVault('identities');
    const contacts = useVault('contacts');
    return useMemo(
        () => resolveAudience(choice, { identities, contacts }),
        [choice, identities, contacts],
    );
}

/** Who the job or message `owner` is from and for. */
export default function useAudience(owner) {
    return useResolved(useStore(owner.store, (state) => state.audience));
}
