import { View } from 'react-native';
import { shortFingerprint, withFingerprint } from '../../services/vault/records.js';
import { useVault, useWords } from '../hooks/app_context';
import Fingerprint from './fingerprint';
import Icon from '../layout/icon';
import Label from '../layout/label';
import Note from '../layout/note';

/** Who an item is from. A name appears only if the sender's proof was checked. */
export default function Sender({ senderFingerprint, senderKnown }) {
    const { t } = useWords();
    const everyone = [...useVault('identities'), ...useVault('contacts')];
    const person = senderKnown && withFingerprint(everyone, senderFingerprint);

    if (!person) {
        return (
            <View className="gap-2">
                <Label kind="strong">{t('sender.unknown')}</Label>
                <Fingerprint value={senderFingerprint} />
                <Note icon="alert-outline">{t('sender.onlyAClaim')}</Note>
            </View>
        );
    }
    return (
        <View className="flex-row flex-wrap items-center gap-x-2">
            <Label kind="strong" className="shrink">
                {t('sender.from', { name: person.name })}
            </Label>
            {person.verified && (
                <Icon
                    name="check-decagram"
                    size={18}
                    tone="accent"
                    label={t('contacts.verified')}
                />
            )}
            <Label kind="small" tone="hint">
                {shortFingerprint(senderFingerprint)}
            </Label>
        </View>
    );
}
