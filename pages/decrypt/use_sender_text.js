import { useVault, useWords } from '../../components/hooks/app_context';
import { withFingerprint } from '../../services/vault/records.js';
import useDistinctName from '../recipients/use_distinct_name';

/** Returns `(sender) => text`, which names a set's sender only if every part's proof was checked. */
export default function useSenderText() {
    const { t } = useWords();
    const everyone = [...useVault('identities'), ...useVault('contacts')];
    const nameOf = useDistinctName();
    return ({ senderFingerprint, senderKnown }) => {
        const person = senderKnown && withFingerprint(everyone, senderFingerprint);
        return person ? t('sender.from', { name: nameOf(person) }) : t('sender.unknown');
    };
}
