import { View } from 'react-native';
import { useStore } from 'zustand';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/display/icon';
import Label, { Hint } from '../../components/display/label';
import { useVault, useWords } from '../../components/hooks/app_context';
import useShortWindow from '../../components/hooks/use_short_window';
import { NOBODY, repeated, resolveAudience } from '../../services/people/audience.js';
import useDistinctName from './use_distinct_name';

/** Offers last time's people. It shows what a tap will choose, and how that differs from last time. */
export default function SameAsLast({ owner }) {
    const { t, line } = useWords();
    const current = useStore(owner.store, (state) => state.audience);
    const last = useVault('preferences').lastAudience ?? NOBODY;
    const identities = useVault('identities');
    const contacts = useVault('contacts');
    const nameOf = useDistinctName();
    const lines = useShortWindow() ? 1 : 2;
    const offered = repeated(current, last);
    const { sender, recipients } = resolveAudience(offered, { identities, contacts });
    if (!recipients.length) return null;

    const title = t('recipients.sameAsLast');
    const names = line(recipients.map(nameOf));
    // The vault forgets a sender who is deleted, and the default identity then takes their place.
    const isSenderReplaced = !offered.senderId;
    const namesSender = sender && (identities.length > 1 || isSenderReplaced);
    const from = namesSender && t('sender.from', { name: nameOf(sender) });
    const changes = [
        last.leftOut && t('recipients.leftOut', { count: last.leftOut }),
        isSenderReplaced && t('recipients.lastSenderDeleted'),
    ].filter(Boolean);

    return (
        <Touchable
            accessibilityRole="button"
            aria-label={[title, names, from, ...changes].filter(Boolean).join(', ')}
            onPress={owner.audience.repeatLast}
            className="mb-1 min-h-[48px] flex-row items-center gap-3 rounded-xl border border-quietLine bg-quiet px-3 py-1"
        >
            <Icon name="history" tone="accent" />
            <View className="flex-1">
                <Label kind="strong" tone="onQuiet">
                    {title}
                </Label>
                <Hint numberOfLines={lines}>{names}</Hint>
                {from && <Hint numberOfLines={1}>{from}</Hint>}
                {changes.map((change) => (
                    <Label key={change} kind="small" tone="error">
                        {change}
                    </Label>
                ))}
            </View>
        </Touchable>
    );
}
