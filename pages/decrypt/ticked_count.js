import { View } from 'react-native';
import Label from '../../components/display/label';
import { useApp, useWords } from '../../components/hooks/app_context';
import SelectAll, { LARGEST_TEXT } from '../../components/pictures/select_all';
import { idsOf, totalSize } from '../../services/lists.js';

/** How many of the `items` at hand are ticked, and Select all. */
export default function TickedCount({ items }) {
    const { opened } = useApp();
    const { t, size } = useWords();
    const ticked = items.filter((item) => item.ticked);
    const isAll = ticked.length === items.length;
    const count = t('decrypt.ticked', { count: ticked.length, total: items.length });

    return (
        <View className="flex-row items-center pl-4 pr-2">
            <Label kind="strong" maxFontSizeMultiplier={LARGEST_TEXT} className="flex-1">
                {ticked.length ? `${count} · ${size(totalSize(ticked))}` : count}
            </Label>
            <SelectAll
                description={`${t('photos.selectAll')}, ${count}`}
                ticked={isAll || (ticked.length > 0 && 'mixed')}
                onPress={() => opened.tick(idsOf(items), !isAll)}
            />
        </View>
    );
}
