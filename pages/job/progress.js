import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import Label from '../../components/layout/label';
import Note from '../../components/layout/note';
import Page from '../../components/layout/page';
import Section from '../../components/layout/section';

export default function Progress() {
    const { job } = useApp();
    const { t, size, duration } = useWords();
    const direction = useStore(job.store, (state) => state.direction);
    const { name, position, count, doneBytes, totalBytes, secondsLeft } = useStore(job.progress);
    const title = t(`progress.${direction}`);
    const percent = totalBytes ? Math.min(100, Math.floor((100 * doneBytes) / totalBytes)) : 0;

    return (
        <Page root title={title}>
            <Section>
                <Label kind="title">{t('common.countOf', { count: position, total: count })}</Label>
                <Label numberOfLines={1} ellipsizeMode="middle">
                    {name}
                </Label>
                <View
                    accessible
                    role="progressbar"
                    aria-label={title}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    className="my-2 h-3 overflow-hidden rounded-full bg-line"
                >
                    <View className="h-3 rounded-full bg-accent" style={{ width: `${percent}%` }} />
                </View>
                <View className="flex-row flex-wrap justify-between gap-x-4">
                    <Label kind="small" tone="hint">
                        {t('progress.bytes', { done: size(doneBytes), total: size(totalBytes) })}
                    </Label>
                    <Label kind="small" tone="hint">
                        {secondsLeft ? t('progress.left', { time: duration(secondsLeft) }) : ''}
                    </Label>
                </View>
            </Section>
            <Note>{t('progress.stayOpen')}</Note>
            {/* Not in the footer, where the second half of a double tap on Encrypt would land. */}
            <Button kind="quiet" label={t('common.cancel')} onPress={job.cancel} />
        </Page>
    );
}
