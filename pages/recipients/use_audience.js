import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useVault } from '../../components/hooks/app_context';
import { resolveAudience } from '../../services/people/audience.js';

/** The sender and recipients of `owner`, which is the selection or the message. */
export default function useAudience(owner) {
    const audience = useStore(owner.store, (state) => state.audience);
    const identities = useVault('identities');
    const contacts = useVault('contacts');
    return useMemo(
        () => resolveAudience(audience, { identities, contacts }),
        [audience, identities, contacts],
    );
}
