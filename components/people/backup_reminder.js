import { useNavigation } from '@react-navigation/native';
import Row from '../controls/row';
import { useVault, useWords } from '../hooks/app_context';
import Section from '../layout/section';
import { defaultOf } from '../../services/people/identities.js';

/** Says that no backup has the contacts as they are, and leads to a backup of the default identity. */
export default function BackupReminder() {
    const navigation = useNavigation();
    const { t } = useWords();
    const identity = defaultOf(useVault('identities'));
    const { contactsChanged } = useVault('preferences');
    if (!contactsChanged || !identity) return null;

    return (
        <Section>
            <Row
                label={t('backup.outdated')}
                value={t('backup.now')}
                onPress={() => navigation.navigate('ExportBackup', { id: identity.id })}
            />
        </Section>
    );
}
