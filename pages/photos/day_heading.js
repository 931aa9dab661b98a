import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Label, { Hint } from '../../components/display/label';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import SelectAll, { LARGEST_TEXT } from '../../components/pictures/select_all';
import { dayOf } from '../../services/sending/library/days.js';

const HEIGHT = 56;

/** A heading's height is fixed, so that the list knows where any row lies without drawing it. */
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
                    <Hint {...text}>
                        {day.isWhole ? t('common.items', { count: day.assets.length }) : '…'}
                    </Hint>
                )}
            </View>
            <SelectAll
                description={`${title}, ${t('photos.selectAll')}`}
                ticked={ticked}
                busy={busy}
                onPress={() => action.run(() => library.toggleDay(listing, day.start))}
            />
        </View>
    );
});
