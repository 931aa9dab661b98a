import { View } from 'react-native';
import { fingerprintGroups } from '../../services/vault/records.js';
import { useWords } from '../hooks/app_context';
import Label, { Hint } from '../display/label';
import Note from '../display/note';

/** The 8 groups that people compare, with the other 8 more quietly below. */
export default function Fingerprint({ value, explained }) {
    const { t } = useWords();
    const groups = fingerprintGroups(value);
    // A line may break only in the middle, so that two screens can be read side by side.
    const line = (from) =>
        [from, from + 4].map((start) => groups.slice(start, start + 4).join('\u00a0')).join(' ');
    return (
        <>
            <View testID="fingerprint" className="gap-1">
                <Label mono selectable kind="heading">
                    {line(0)}
                </Label>
                <Hint mono selectable>
                    {line(8)}
                </Hint>
            </View>
            {explained && <Note>{t('exchange.fingerprint')}</Note>}
        </>
    );
}
