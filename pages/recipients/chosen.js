import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import RemedyNote from '../../components/controls/remedy_note';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/display/icon';
import Label, { Hint } from '../../components/display/label';
import Note, { Warning } from '../../components/display/note';
import { useWords } from '../../components/hooks/app_context';
import useShortWindow from '../../components/hooks/use_short_window';
import Avatar from '../../components/people/avatar';
import SameAsLast from './same_as_last';
import useAudience from './use_audience';
import useDistinctName, { useNamesakes } from './use_distinct_name';

/** A long name is cut short, but never the `tag` that tells it from a namesake's. */
const Chip = memo(function Chip({ person, distinctName, tag, onRemove }) {
    const { t } = useWords();
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={t('selection.remove', { name: distinctName })}
            onPress={() => onRemove(person)}
            className={`min-h-[44px] justify-center ${tag ? 'max-w-[288px]' : 'max-w-[141px] min-[360px]:max-w-[168px]'}`}
        >
            <View className="flex-row items-center gap-1 rounded-full border border-line bg-card p-1 pr-1.5">
                <Avatar person={person} size={24} />
                <Label kind="small" numberOfLines={1} className="shrink font-semibold">
                    {person.name}
                </Label>
                {tag && <Hint className="shrink-0">{tag}</Hint>}
                <Icon name="close" size={16} tone="hint" />
            </View>
        </Touchable>
    );
});

/** The ticked names, kept scrolled to the newest: one line on a small phone, else up to two and a half. */
function Chips({ people, onRemove }) {
    const scroller = useRef(null);
    const oneLine = useShortWindow();
    const { tagOf } = useNamesakes();
    const nameOf = useDistinctName();
    return (
        <ScrollView
            ref={scroller}
            testID="chosen"
            nestedScrollEnabled
            horizontal={oneLine}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={() => scroller.current.scrollToEnd({ animated: false })}
            style={{ maxHeight: 110 }}
            contentContainerStyle={{
                flexDirection: 'row',
                flexWrap: oneLine ? 'nowrap' : 'wrap',
                columnGap: 6,
            }}
        >
            {people.map((person) => (
                <Chip
                    key={person.fingerprint}
                    person={person}
                    distinctName={nameOf(person)}
                    tag={tagOf(person)}
                    onRemove={onRemove}
                />
            ))}
        </ScrollView>
    );
}

/** Names the contacts that were added after a ticked one of the same name, whose key may be old. */
function NewerNamesakes({ recipients }) {
    const { t, line } = useWords();
    const { newerOf } = useNamesakes();
    const nameOf = useDistinctName();
    const newer = [...new Set(recipients.map(newerOf))].filter(Boolean);
    if (!newer.length) return null;
    return (
        <View className="pb-1">
            <Warning>{t('recipients.newerNamesake', { names: line(newer.map(nameOf)) })}</Warning>
        </View>
    );
}

/** Who is ticked, above Encrypt. While nobody is, last time's people are offered there. */
export default function Chosen({ owner, itemCount, onToggle }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const { sender, recipients, includesSelf } = useAudience(owner);
    const isShort = useShortWindow();
    if (!recipients.length) return <SameAsLast owner={owner} />;

    return (
        <View className={isShort ? '-mb-0.5 -mt-2' : ''}>
            {sender && !includesSelf && (
                <RemedyNote
                    icon="eye-off-outline"
                    message={t('recipients.notForYou')}
                    remedy={t('recipients.includeMe')}
                    onPress={() => onToggle(sender)}
                />
            )}
            {recipients.every(({ backedUp }) => backedUp === false) && (
                <RemedyNote
                    icon="alert-outline"
                    message={t('recipients.notBackedUp')}
                    remedy={t('backup.now')}
                    onPress={() => navigation.navigate('ExportBackup', { id: recipients[0].id })}
                />
            )}
            <NewerNamesakes recipients={recipients} />
            <Chips people={recipients} onRemove={onToggle} />
            {recipients.length > 1 && itemCount > 1 && (
                <Note icon="account-multiple-outline" tone="ink">
                    {t('recipients.eachOpensAll')}
                </Note>
            )}
        </View>
    );
}
