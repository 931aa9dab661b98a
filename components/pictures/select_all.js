import Touchable from '../controls/touchable';
import { useWords } from '../hooks/app_context';
import Icon from '../display/icon';
import Label from '../display/label';
import Spinner from '../display/spinner';
import TickRing from './tick_ring';

/** How far the system's text size may enlarge the one-line words above a grid. */
export const LARGEST_TEXT = 1.4;

/** "Select all" and its ring. `ticked` is true, false or 'mixed', and `description` is read out. */
export default function SelectAll({ description, ticked, busy, onPress }) {
    const { t } = useWords();
    return (
        <Touchable
            accessibilityRole="checkbox"
            aria-label={description}
            aria-checked={ticked}
            aria-busy={busy}
            onPress={onPress}
            className="min-h-[44px] max-w-[55%] flex-row items-center gap-2 self-stretch px-2"
        >
            <Label
                kind="strong"
                tone="accent"
                numberOfLines={1}
                maxFontSizeMultiplier={LARGEST_TEXT}
                className="shrink"
            >
                {t('photos.selectAll')}
            </Label>
            <TickRing filled={ticked === true}>
                {busy ? (
                    <Spinner size={16} />
                ) : (
                    ticked === 'mixed' && <Icon name="minus-thick" size={16} tone="accent" />
                )}
            </TickRing>
        </Touchable>
    );
}
