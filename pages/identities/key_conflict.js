import { View } from 'react-native';
import Label from '../../components/display/label';
import Choices from '../../components/forms/choices';
import { useWords } from '../../components/hooks/app_context';
import NamedKey from '../../components/people/named_key';
import { shortFingerprint } from '../../services/vault/records.js';

/** Asks which key to keep: that of a backup's `contact`, those of its `rivals` here, or all. */
export default function KeyConflict({ contact, value, onChange }) {
    const { t } = useWords();
    const question = t('backup.conflict', { name: contact.name });
    const options = [
        { value: 'current', label: t('backup.keepCurrent') },
        ...contact.rivals.map(({ fingerprint }) => ({
            value: fingerprint,
            label: t('backup.useInstead', { fingerprint: shortFingerprint(fingerprint) }),
        })),
        { value: 'both', label: t('backup.keepBoth') },
    ];
    return (
        <View className="gap-3 border-t border-line pt-3">
            <Label>{question}</Label>
            {contact.rivals.map((rival) => (
                <NamedKey key={rival.id} which={t('backup.onDevice')} person={rival} />
            ))}
            <NamedKey which={t('backup.inBackup')} person={contact} />
            <Choices label={question} options={options} value={value} onChange={onChange} />
        </View>
    );
}
