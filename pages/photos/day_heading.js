import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Touchable from '../../components/controls/touchable';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Icon from '../../components/layout/icon';
import Label from '../../components/layout/label';
import Spinner from '../../components/layout/spinner';
import { dayOf } from '../../services/jobs/library/days.js';
import TickMark from './tick_mark';

const HEIGHT = 56;
const LARGEST_TEXT = 1.4;

const MARKS = {
    true: { name: 'check-bold', tone: 'onFill' },
    mixed: { name: 'minus-thick', tone: 'accent' },
};

/** Fixed, so that the list knows where any row lies without drawing it. */
export const headingHeight = (fontScale) =>
    Math.ceil(HEIGHT * Math.min(Math.max(fontScale, 1), LARGEST_TEXT));

function useTitle(start, today) {
    const { t, date, language } = useWords();
    return useMemo(() => {
        if (start === null) return t('photos.undated');
        if (start === today) return t('photos.today');
        if (start === dayOf(today - 1)) return t('photos.yesterday');
        const day = new Date(start);
        if (day.getFullYear() !== new Date(today).getFullYear()) return date(start);
        return day.toLocaleDateString(language, {
            weekday: 'short',
            month: 'short',
            day: 'numeric',
        });
    }, [t, date, language, start, today]);
}

/** True, false or 'mixed'. A day that is still being read is never all ticked. */
function useTicked({ assets, isWhole }) {
    const numbers = useStore(useApp().library.ticks, (state) => state.numbers);
    const isTicked = ({ id }) => numbers.has(id);
    if (isWhole && assets.every(isTicked)) return true;
    return assets.some(isTicked) && 'mixed';
}

/** A day's name and count, and its select-all, which waits until the day has been read. */
export default memo(function DayHeading({ day, listing, today, height }) {
    const { library } = useApp();
    const action = useAction();
    const { t } = useWords();
    const title = useTitle(day.start, today);
    const ticked = useTicked(day);
    const busy = Boolean(action.busy) && !day.isWhole;
    const text = { numberOfLines: 1, maxFontSizeMultiplier: LARGEST_TEXT };

    return (
        <View className="flex-row items-center bg-page pl-4" style={{ height }}>
            <View className="flex-1">
                <Label kind="heading" role="heading" aria-level={2} adjustsFontSizeToFit {...text}>
                    {title}
                </Label>
                {action.error && !day.isWhole ? (
                    <Label kind="small" tone="error" role="alert" {...text}>
                        {t('photos.dayFailed')}
                    </Label>
                ) : (
                    <Label kind="small" tone="hint" {...text}>
                        {day.isWhole ? t('common.items', { count: day.assets.length }) : '…'}
                    </Label>
                )}
            </View>
            <Touchable
                accessibilityRole="checkbox"
                aria-label={`${title}, ${t('photos.selectAll')}`}
                aria-checked={ticked}
                aria-busy={busy}
                onPress={() => action.run(() => library.toggleDay(listing, day.start))}
                className="h-full max-w-[55%] flex-row items-center gap-2 px-2"
            >
                <Label kind="strong" tone="accent" className="shrink" {...text}>
                    {t('photos.selectAll')}
                </Label>
                <TickMark filled={ticked === true}>
                    {busy ? <Spinner size={16} /> : ticked && <Icon size={16} {...MARKS[ticked]} />}
                </TickMark>
            </Touchable>
        </View>
    );
});
