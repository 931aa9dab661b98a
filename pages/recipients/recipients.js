import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { useVault, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ChoiceRow from '../../components/controls/choice_row';
import ErrorText from '../../components/layout/error_text';
import Label from '../../components/layout/label';
import Note from '../../components/layout/note';
import Page from '../../components/layout/page';
import PersonRow from '../../components/people/person_row';
import SearchBar from '../../components/controls/search_bar';
import Section from '../../components/layout/section';
import useAction from '../../components/hooks/use_action';
import usePeopleSearch from '../../components/people/use_people_search';
import { MAX_RECIPIENTS } from '../../core/index.js';
import { resolveAudience } from '../../services/people/audience.js';
import { shortFingerprint, withFingerprint } from '../../services/people/records.js';
import { PADDED_COLUMN } from '../../theme/layout';

/** The recipients picker, for its `owner`: the job or the message. `children` show what is being sent. */
export default function Recipients({ owner, onEncrypt, children }) {
    const { audience } = owner;
    const { t } = useWords();
    const navigation = useNavigation();
    const action = useAction();
    const identities = useVault('identities');
    const contacts = useVault('contacts');
    const choice = useStore(owner.store, (state) => state.audience);
    const { sender, recipients, includesSelf } = resolveAudience(choice, { identities, contacts });

    // A contact's keys may have been restored as an identity since.
    const others = useMemo(
        () => contacts.filter(({ fingerprint }) => !withFingerprint(identities, fingerprint)),
        [contacts, identities],
    );
    const { query, setQuery, found } = usePeopleSearch(others, identities);
    const toggle = ({ fingerprint }) => action.run(() => audience.toggle(fingerprint), 'toggle');

    const header = (
        <View className="gap-3 pb-1">
            {children}
            <Section>
                {sender ? (
                    <ChoiceRow
                        label={t('recipients.sender')}
                        options={identities.map(({ id, name, fingerprint }) => ({
                            value: id,
                            label: `${name} · ${shortFingerprint(fingerprint)}`,
                        }))}
                        value={sender.id}
                        onChange={audience.setSender}
                    />
                ) : (
                    <>
                        <Label>{t('errors.no_identity')}</Label>
                        <Button
                            label={t('identities.add')}
                            onPress={() => navigation.navigate('AddIdentity')}
                        />
                    </>
                )}
            </Section>
            {others.length ? (
                <SearchBar value={query} onChangeText={setQuery} />
            ) : (
                <Section>
                    <Label>{t('recipients.noContacts')}</Label>
                    <Button
                        kind="quiet"
                        label={t('contacts.import')}
                        onPress={() => navigation.navigate('ImportCard')}
                    />
                </Section>
            )}
        </View>
    );

    const footer = (
        <>
            {sender && recipients.length > 0 && !includesSelf && (
                <View className="flex-row flex-wrap items-center justify-end px-1">
                    <View className="grow basis-40">
                        <Note icon="eye-off-outline" tone="ink">
                            {t('recipients.notForYou')}
                        </Note>
                    </View>
                    <Button
                        kind="link"
                        label={t('recipients.includeMe')}
                        onPress={() => toggle(sender)}
                    />
                </View>
            )}
            <ErrorText error={action.error} />
            <Button
                icon="lock"
                label={t('recipients.encrypt')}
                busy={action.busy === true}
                onPress={() => action.run(onEncrypt)}
            />
        </>
    );

    const count = (
        <Label kind="strong" tone="accent" className="px-2">
            {t('common.countOf', { count: recipients.length, total: MAX_RECIPIENTS })}
        </Label>
    );

    return (
        <Page list title={t('recipients.title')} actions={count} footer={footer}>
            <FlatList
                data={found}
                extraData={choice}
                windowSize={5}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ ...PADDED_COLUMN, paddingTop: 0, gap: 8 }}
                ListHeaderComponent={header}
                ListEmptyComponent={query ? <Label tone="hint">{t('common.noMatch')}</Label> : null}
                ListFooterComponent={
                    others.length ? (
                        <Button
                            kind="link"
                            label={t('contacts.import')}
                            onPress={() => navigation.navigate('ImportCard')}
                        />
                    ) : null
                }
                renderItem={({ item }) => (
                    <PersonRow
                        person={item}
                        detail={identities.includes(item) && t('recipients.you')}
                        checked={choice.chosen.includes(item.fingerprint)}
                        onPress={toggle}
                    />
                )}
            />
        </Page>
    );
}
