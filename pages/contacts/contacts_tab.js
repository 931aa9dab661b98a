import { FlatList, View } from 'react-native';
import AddButton, { LIST_UNDER_BUTTON } from '../../components/controls/add_button';
import { useVault, useWords } from '../../components/hooks/app_context';
import EmptyState from '../../components/layout/empty_state';
import PersonRow from '../../components/people/person_row';
import SearchBar from '../../components/controls/search_bar';
import usePeopleSearch from '../../components/people/use_people_search';

export default function ContactsTab({ navigation }) {
    const { t, date } = useWords();
    const contacts = useVault('contacts');
    const { query, setQuery, found } = usePeopleSearch(contacts);

    const search = (
        <View className="pb-2">
            <SearchBar value={query} onChangeText={setQuery} />
        </View>
    );

    return (
        <>
            <FlatList
                data={found}
                windowSize={5}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={LIST_UNDER_BUTTON}
                ListHeaderComponent={contacts.length ? search : null}
                ListEmptyComponent={
                    <EmptyState
                        icon="card-account-details-outline"
                        message={t(contacts.length ? 'common.noMatch' : 'contacts.empty')}
                    />
                }
                renderItem={({ item }) => (
                    <PersonRow
                        person={item}
                        detail={t('contacts.added', { date: date(item.addedAt) })}
                        onPress={({ id }) => navigation.navigate('ContactDetail', { id })}
                    />
                )}
            />
            <AddButton
                label={t('contacts.import')}
                onPress={() => navigation.navigate('ImportCard')}
            />
        </>
    );
}
