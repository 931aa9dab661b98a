import { useNavigation } from '@react-navigation/native';
import Row from '../controls/row';
import { useVault, useWords } from '../hooks/app_context';
import Section from '../layout/section';
import { contactsInNoBackup } from '../../services/people/backups.js';
import { defaultOf } from '../../services/people/identities.js';

/** Says how many contacts no backup holds, and leads to a backup of the default identity. */
export default function BackupReminder() {
    const navigation = useNavigation();
    const { t } = useWords();
    const identity = defaultOf(useVault('identities'));
    const contacts = useVault('contacts');
    const preferences = useVault('preferences');
    const count = contactsInNoBackup({ contacts, preferences }).length;
    if (!count || !identity) return null;

    return (
        <Section>
            <Row
                label={t('backup.behind', { count })}
                value={t('backup.now')}
                onPress={() => navigation.navigate('ExportBackup', { id: identity.id })}
            />
        </Section>
    );
}
