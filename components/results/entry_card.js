import { View } from 'react-native';
import { expiryOf } from '../../services/files/entries.js';
import Touchable from '../controls/touchable';
import FileName from '../display/file_name';
import Label from '../display/label';
import Note from '../display/note';
import { useWords } from '../hooks/app_context';

/** A line on an entry's card, or under its heading on a result. */
export const Warning = ({ children }) => (
    <Note icon="alert-outline" tone="error">
        {children}
    </Note>
);

/** Says when an entry with nothing left to wait for is deleted. */
export function Expiry({ entry }) {
    const { t, date } = useWords();
    const day = date(expiryOf(entry)).replace(' ', '\u00a0');
    return <Note icon="clock-outline">{t('result.keptUntil', { date: day })}</Note>;
}

/** A file's `name`, and how many `more` go with it. */
export const NameAndMore = ({ name, more, ...look }) => (
    <View className="flex-row gap-1">
        <FileName {...look} name={name} className="shrink" />
        {more > 0 && <Label {...look} className="shrink-0">{`+${more}`}</Label>}
    </View>
);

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
                    <Label key={detail} kind="small" tone="hint" numberOfLines={2}>
                        {detail}
                    </Label>
                ))}
            </View>
            <View className="gap-1">{children}</View>
        </Touchable>
    );
}
