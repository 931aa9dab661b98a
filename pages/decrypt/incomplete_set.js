import { View } from 'react-native';
import FileName from '../../components/display/file_name';
import Label, { Hint } from '../../components/display/label';
import { Warning } from '../../components/display/note';
import { useWords } from '../../components/hooks/app_context';
import useSenderText from './use_sender_text';

const RANGES_NAMED = 5;
const ITEMS_NAMED = 3;

const COVERAGE_WORDS = {
    waiting: 'parts.itemWaiting',
    damaged: 'errors.damaged',
};

/** "2, 4–6, …" */
function listOf(ranges) {
    const named = ranges
        .slice(0, RANGES_NAMED)
        .map(([first, last]) => (first === last ? first : `${first}–${last}`));
    return [...named, ...(ranges.length > RANGES_NAMED ? ['…'] : [])].join(', ');
}

/** What a set on Decrypted still lacks. */
export default function IncompleteSet({ set }) {
    const { t } = useWords();
    const senderText = useSenderText();
    const { sender, have, count, split, missing, mayLackLater, lostCount } = set;
    const isOneMissing = missing.length === 1 && missing[0][0] === missing[0][1];
    const numbers = listOf(missing);

    return (
        <View testID="incomplete-set" className="gap-1 pb-1">
            <Label kind="title">{t('parts.itemsOf', { have, count })}</Label>
            <Hint>{senderText(sender)}</Hint>
            {missing.length > 0 && (
                <Label>{t(isOneMissing ? 'parts.missingOne' : 'parts.missing', { numbers })}</Label>
            )}
            {mayLackLater && (
                <Label>{t(missing.length ? 'parts.laterToo' : 'parts.restIsLater')}</Label>
            )}
            {lostCount > 0 && <Warning>{t('result.lostCount', { total: lostCount })}</Warning>}
            {split.slice(0, ITEMS_NAMED).map(({ index, name, coverage }) => (
                <View key={index} className="pt-1">
                    <FileName kind="strong" name={name} />
                    <Label kind="small" tone={coverage === 'damaged' ? 'error' : 'hint'}>
                        {t(COVERAGE_WORDS[coverage])}
                    </Label>
                </View>
            ))}
            {split.length > ITEMS_NAMED && (
                <Hint>{t('result.andMore', { count: split.length - ITEMS_NAMED })}</Hint>
            )}
        </View>
    );
}
