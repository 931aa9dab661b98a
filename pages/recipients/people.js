import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import ButtonRow from '../../components/controls/button_row';
import SearchBar from '../../components/controls/search_bar';
import Label from '../../components/display/label';
import { useVault, useWords } from '../../components/hooks/app_context';
import useShortWindow from '../../components/hooks/use_short_window';
import Section from '../../components/layout/section';
import ImportCardButton from '../../components/people/import_card_button';
import PersonRow from '../../components/people/person_row';
import SendMyCard from '../../components/people/send_my_card';
import usePeopleSearch from '../../components/people/use_people_search';
import { candidatesOf } from '../../services/people/audience.js';
import { PADDED_COLUMN } from '../../theme/layout';
import useAudience from './use_audience';

/** Buttons to send the user's card and to import someone else's. */
function Exchange({ sender, tickFor, kind }) {
    return (
        <ButtonRow>
            {sender && <SendMyCard kind={kind} identity={sender} />}
            <ImportCardButton kind={kind} tickFor={tickFor} />
        </ButtonRow>
    );
}

/** Everyone who can be ticked. `children` stand above them, and are hidden during a search. */
export default function People({ owner, tickFor, onToggle, children }) {
    const { t } = useWords();
    const identities = useVault('identities');
    const contacts = useVault('contacts');
    const { recentRecipients } = useVault('preferences');
    const { sender, recipients } = useAudience(owner);
    const { first, rest } = useMemo(
        () => candidatesOf({ identities, contacts, recentRecipients }),
        [identities, contacts, recentRecipients],
    );
    const { query, setQuery, found } = usePeopleSearch(rest, first);
    const hasOthers = first.length + rest.length > identities.length;
    const [gap, headerGap] = useShortWindow() ? [2, 4] : [8, 12];

    const header = (
        <View style={{ gap: headerGap }}>
            {!query && children}
            {hasOthers ? (
                <SearchBar value={query} onChangeText={setQuery} />
            ) : (
                <Section>
                    <Label>{t('recipients.noContacts')}</Label>
                    <Exchange kind="quiet" sender={sender} tickFor={tickFor} />
                </Section>
            )}
        </View>
    );

    return (
        <FlatList
            data={found}
            extraData={recipients}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            style={{ flex: 1 }}
            contentContainerStyle={{ ...PADDED_COLUMN, paddingTop: 0, gap }}
            ListHeaderComponent={header}
            ListEmptyComponent={
                query ? (
                    <Label tone="hint" className="py-2">
                        {t('common.noMatch')}
                    </Label>
                ) : null
            }
            ListFooterComponent={
                hasOthers ? <Exchange kind="link" sender={sender} tickFor={tickFor} /> : null
            }
            renderItem={({ item }) => (
                <PersonRow
                    person={item}
                    detail={identities.includes(item) && t('recipients.you')}
                    checked={recipients.includes(item)}
                    onPress={onToggle}
                />
            )}
        />
    );
}
