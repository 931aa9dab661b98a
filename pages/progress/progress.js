import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/controls/button';
import FileName from '../../components/display/file_name';
import Label, { Hint } from '../../components/display/label';
import { useApp, useWords } from '../../components/hooks/app_context';
import useBack from '../../components/hooks/use_back';
import Page from '../../components/layout/page';
import { PADDED_COLUMN } from '../../theme/layout';
import ProgressRing from './progress_ring';

const CENTRED = { ...PADDED_COLUMN, flexGrow: 1, justifyContent: 'center', gap: 24 };

function Figures({ title }) {
    const { run } = useApp();
    const { t, size, duration } = useWords();
    const { width, height } = useWindowDimensions();
    const { name, position, count, doneBytes, totalBytes, secondsLeft } = useStore(run.progress);
    const ringSize = Math.round(Math.min(280, width * 0.6, height * 0.3));

    return (
        <>
            <ProgressRing label={title} done={doneBytes} total={totalBytes} size={ringSize} />
            <View className="items-center gap-1">
                {count > 1 && (
                    <Label kind="title">
                        {t('common.countOf', { count: position, total: count })}
                    </Label>
                )}
                <View className="max-w-full">
                    <FileName kind="strong" name={name} />
                </View>
                <Label tone="hint">
                    {t('progress.bytes', { done: size(doneBytes), total: size(totalBytes) })}
                </Label>
                <Label tone="hint">
                    {secondsLeft ? t('progress.left', { time: duration(secondsLeft) }) : '\u00a0'}
                </Label>
            </View>
        </>
    );
}

export default function Progress() {
    const { run } = useApp();
    const { t } = useWords();
    const title = t(`progress.${useStore(run.store, (state) => state.kind)}`);
    useBack(run.cancel);
    const cancel = <Button kind="quiet" label={t('common.cancel')} onPress={run.cancel} />;

    return (
        <Page root list title={title} footer={cancel}>
            <ScrollView tabIndex={0} contentContainerStyle={CENTRED}>
                <Figures title={title} />
                <Hint className="text-center">{t('progress.stayOpen')}</Hint>
            </ScrollView>
        </Page>
    );
}
