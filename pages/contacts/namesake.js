import { useMemo } from 'react';
import { useVault, useWords } from '../../components/hooks/app_context';
import { Warning } from '../../components/display/note';
import { shortFingerprint } from '../../services/vault/records.js';
import { namesakeOf } from '../../services/people/search.js';

/** Points out someone else who has this person's name and another key: `suspect`, if given. */
export default function Namesake({ person, suspect }) {
    const { t } = useWords();
    const contacts = useVault('contacts');
    const identities = useVault('identities');
    const other = useMemo(
        () => suspect ?? namesakeOf(person, [...contacts, ...identities]),
        [person, suspect, contacts, identities],
    );
    if (!other) return null;
    return (
        <Warning>
            {t('contacts.namesake', {
                name: other.name,
                fingerprint: shortFingerprint(other.fingerprint),
            })}
        </Warning>
    );
}
