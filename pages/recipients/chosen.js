import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import Button from '../../components/controls/button';
import Touchable from '../../components/controls/touchable';
import { useVault, useWords } from '../../components/hooks/app_context';
import useShortWindow from '../../components/hooks/use_short_window';
import Icon from '../../components/layout/icon';
import Label from '../../components/layout/label';
import Note from '../../components/layout/note';
import Avatar from '../../components/people/avatar';
import { NOBODY } from '../../services/people/audience.js';
import useAudience, { useResolved } from './use_audience';

function SameAsLast({ onPress }) {
    const { t } = useWords();
    const { sender, recipients } = useResolved(useVault('preferences').lastAudience ?? NOBODY);
    const severalSenders = useVault('identities').length > 1;
    const lines = useShortWindow() ? 1 : 2;
    if (!recipients.length) return null;

    const title = t('recipients.sameAsLast');
    const names = recipients.map(({ name }) => name).join(', ');
    const from = severalSenders && t('sender.from', { name: sender.name });
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={[title, names, from].filter(Boolean).join(', ')}
            onPress={onPress}
            className="mb-1 min-h-[48px] flex-row items-center gap-3 rounded-xl border border-quietLine bg-quiet px-3 py-1"
        >
            <Icon name="history" tone="accent" />
            <View className="flex-1">
                <Label kind="strong" tone="onQuiet">
                    {title}
                </Label>
                <Label kind="small" tone="hint" numberOfLines={lines}>
                    {names}
                </Label>
                {from && (
                    <Label kind="small" tone="hint" numberOfLines={1}>
                        {from}
                    </Label>
                )}
            </View>
        </Touchable>
    );
}

const Chip = memo(function Chip({ person, onRemove }) {
    const { t } = useWords();
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={t('selection.remove', { name: person.name })}
            onPress={() => onRemove(person)}
            className="min-h-[44px] max-w-[141px] min-[360px]:max-w-[168px] justify-center"
        >
            <View className="flex-row items-center gap-1 rounded-full border border-line bg-card p-1 pr-1.5">
                <Avatar person={person} size={24} />
                <Label kind="small" numberOfLines={1} className="shrink font-semibold">
                    {person.name}
                </Label>
                <Icon name="close" size={16} tone="hint" />
            </View>
        </Touchable>
    );
});

/** The ticked names, kept scrolled to the newest: one line on a small phone, else up to two and a half. */
function Chips({ people, onRemove }) {
    const scroller = useRef(null);
    const oneLine = useShortWindow();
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
                <Chip key={person.fingerprint} person={person} onRemove={onRemove} />
            ))}
        </ScrollView>
    );
}

/** A way that this choice could lose the result, beside what puts it right. */
function Caution({ icon, message, remedy, onPress }) {
    return (
        <View className="flex-row items-center">
            <View className="flex-1">
                <Note icon={icon} tone="ink">
                    {message}
                </Note>
            </View>
            <View className="-mr-2 max-w-[40%]">
                <Button kind="link" label={remedy} onPress={onPress} />
            </View>
        </View>
    );
}

/** Who is ticked, above Encrypt. While nobody is, last time's people are offered there. */
export default function Chosen({ owner, onToggle }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const { sender, recipients, includesSelf } = useAudience(owner);
    if (!recipients.length) return <SameAsLast onPress={owner.audience.repeatLast} />;

    return (
        <View>
            {sender && !includesSelf && (
                <Caution
                    icon="eye-off-outline"
                    message={t('recipients.notForYou')}
                    remedy={t('recipients.includeMe')}
                    onPress={() => onToggle(sender)}
                />
            )}
            {recipients.every(({ backedUp }) => backedUp === false) && (
                <Caution
                    icon="alert-outline"
                    message={t('recipients.notBackedUp')}
                    remedy={t('backup.now')}
                    onPress={() => navigation.navigate('ExportBackup', { id: recipients[0].id })}
                />
            )}
            <Chips people={recipients} onRemove={onToggle} />
        </View>
    );
}
