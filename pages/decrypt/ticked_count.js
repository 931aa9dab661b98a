import { View } from 'react-native';
import { useApp, useWords } from '../../components/hooks/app_context';
import Label from '../../components/display/label';
import SelectAll, { LARGEST_TEXT } from '../../components/pictures/select_all';
import { idsOf, totalSize } from '../../services/jobs/job_facts.js';

/** How many of the `ready` outputs are ticked, and Select all. */
export default function TickedCount({ ready }) {
    const { job } = useApp();
    const { t, size } = useWords();
    const ticked = ready.filter((output) => output.ticked);
    const isAll = ticked.length === ready.length;
    const count = t('decrypt.ticked', { count: ticked.length, total: ready.length });

    return (
        <View className="flex-row items-center pl-4 pr-2">
            <Label kind="strong" maxFontSizeMultiplier={LARGEST_TEXT} className="flex-1">
                {ticked.length ? `${count} · ${size(totalSize(ticked))}` : count}
            </Label>
            <SelectAll
                description={`${t('photos.selectAll')}, ${count}`}
                ticked={isAll || (ticked.length > 0 && 'mixed')}
                onPress={() => job.tick(idsOf(ready), !isAll)}
            />
        </View>
    );
}
