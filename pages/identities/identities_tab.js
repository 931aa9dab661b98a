import { FlatList, View } from 'react-native';
import AddButton, { LIST_UNDER_BUTTON } from '../../components/controls/add_button';
import { useVault, useWords } from '../../components/hooks/app_context';
import EmptyState from '../../components/display/empty_state';
import Note from '../../components/display/note';
import PersonRow from '../../components/people/person_row';
import BackupReminder from '../../components/people/backup_reminder';
import DamagedIdentities from './damaged_identities';

export default function IdentitiesTab({ navigation }) {
    const { t } = useWords();
    const identities = useVault('identities');

    return (
        <>
            <FlatList
                data={identities}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={LIST_UNDER_BUTTON}
                ListHeaderComponent={DamagedIdentities}
                ListEmptyComponent={
                    <EmptyState icon="key-variant" message={t('identities.empty')} />
                }
                ListFooterComponent={
                    identities.length ? (
                        <View className="gap-4">
                            <BackupReminder />
                            <Note>{t('identities.hint')}</Note>
                        </View>
                    ) : null
                }
                ListFooterComponentStyle={{ paddingTop: 8 }}
                renderItem={({ item }) => (
                    <PersonRow
                        person={item}
                        detail={item.backedUp ? null : t('backup.none')}
                        starred={item.isDefault}
                        onPress={({ id }) => navigation.navigate('IdentityDetail', { id })}
                    />
                )}
            />
            <AddButton
                label={t('identities.add')}
                onPress={() => navigation.navigate('AddIdentity')}
            />
        </>
    );
}
