import { View } from 'react-native';
import { expiryOf } from '../../services/files/entries.js';
import Touchable from '../controls/touchable';
import Label, { Hint } from '../display/label';
import NameAndMore from '../display/name_and_more';
import Note from '../display/note';
import { useWords } from '../hooks/app_context';

/** Says when an entry with nothing left to wait for is deleted. */
export function Expiry({ entry }) {
    const { t, date } = useWords();
    const day = date(expiryOf(entry)).replace(' ', '\u00a0');
    return <Note icon="clock-outline">{t('result.keptUntil', { date: day })}</Note>;
}

/** An entry in a tab's list, under its first file's `name` or else a `heading`. Each of `details` is a line. */
export default function EntryCard({ name, more, heading, details = [], onPress, children }) {
    return (
        <Touchable
            testID="entry"
            accessibilityRole="button"
            onPress={onPress}
            className="grow justify-between gap-4 rounded-2xl bg-card p-4"
        >
            <View className="gap-1">
                {name ? (
                    <NameAndMore kind="heading" name={name} more={more} />
                ) : (
                    <Label kind="heading">{heading}</Label>
                )}
                {details.map((detail) => (
                    <Hint key={detail} numberOfLines={2}>
                        {detail}
                    </Hint>
                ))}
            </View>
            <View className="gap-1">{children}</View>
        </Touchable>
    );
}
