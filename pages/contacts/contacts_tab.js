import { FlatList, View } from 'react-native';
import AddButton, { LIST_UNDER_BUTTON } from '../../components/controls/add_button';
import SearchBar from '../../components/controls/search_bar';
import { useVault, useWords } from '../../components/hooks/app_context';
import EmptyState from '../../components/display/empty_state';
import Scroller from '../../components/display/scroller';
import ImportCardButton from '../../components/people/import_card_button';
import PersonRow from '../../components/people/person_row';
import SendMyCard from '../../components/people/send_my_card';
import usePeopleSearch from '../../components/people/use_people_search';
import { withFingerprint } from '../../services/vault/records.js';
import BackupReminder from '../../components/people/backup_reminder';
import DamagedContacts from './damaged_contacts';

const ICON = 'card-account-details-outline';

/** The search's text is kept here, so that deleting the last contact clears it. */
function ContactList({ contacts, onOpen }) {
    const { t, date } = useWords();
    const identities = useVault('identities');
    const { query, setQuery, found } = usePeopleSearch(contacts);

    function detailOf({ fingerprint, addedAt }) {
        const own = withFingerprint(identities, fingerprint);
        return own
            ? t('contacts.ownIdentity', { name: own.name })
            : t('contacts.added', { date: date(addedAt) });
    }

    const header = (
        <View className="gap-2 pb-2">
            <DamagedContacts />
            <SearchBar value={query} onChangeText={setQuery} />
            {query === '' && <SendMyCard />}
            {query === '' && <BackupReminder />}
        </View>
    );

    return (
        <FlatList
            data={found}
            extraData={identities}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={LIST_UNDER_BUTTON}
            ListHeaderComponent={header}
            ListEmptyComponent={<EmptyState icon={ICON} message={t('common.noMatch')} />}
            renderItem={({ item }) => (
                <PersonRow person={item} detail={detailOf(item)} onPress={onOpen} />
            )}
        />
    );
}

export default function ContactsTab({ navigation }) {
    const { t } = useWords();
    const contacts = useVault('contacts');
    const open = ({ id }) => navigation.navigate('ContactDetail', { id });

    if (!contacts.length) {
        return (
            <Scroller contentContainerStyle={LIST_UNDER_BUTTON}>
                <DamagedContacts />
                <EmptyState icon={ICON} message={t('contacts.empty')}>
                    <ImportCardButton kind="main" />
                    <SendMyCard />
                </EmptyState>
                <BackupReminder />
            </Scroller>
        );
    }
    return (
        <>
            <ContactList contacts={contacts} onOpen={open} />
            <AddButton
                label={t('contacts.import')}
                onPress={() => navigation.navigate('ImportCard')}
            />
        </>
    );
}
