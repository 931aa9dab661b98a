import { View, useWindowDimensions } from 'react-native';
import { PADDED_COLUMN } from '../../theme/layout';
import Icon from '../layout/icon';
import Label from '../layout/label';
import Touchable from './touchable';
import Scroller from '../layout/scroller';

/** A tab's starting points as cards, each `{ icon, title, detail, onPress }`. */
export default function SourceCards({ sources, children }) {
    const { width, fontScale } = useWindowDimensions();
    const room = Math.min(width, PADDED_COLUMN.maxWidth) - 16;
    const columns = Math.max(
        1,
        Math.min(3, Math.floor(room / ((width < 600 ? 150 : 190) * fontScale))),
    );

    return (
        <Scroller contentContainerStyle={PADDED_COLUMN}>
            <View className="flex-row flex-wrap gap-4">
                {sources.map(({ icon, title, detail, onPress }) => (
                    <Touchable
                        key={icon}
                        accessibilityRole="button"
                        aria-label={`${title}, ${detail}`}
                        onPress={onPress}
                        className="min-h-[172px] justify-between gap-3 rounded-2xl bg-card p-4"
                        style={{ width: Math.floor(room / columns) - 16 }}
                    >
                        <Icon name={icon} size={36} tone="accent" />
                        <View className="min-h-[72px] gap-1">
                            <Label kind="heading">{title}</Label>
                            <Label kind="small" tone="hint">
                                {detail}
                            </Label>
                        </View>
                    </Touchable>
                ))}
            </View>
            {children}
        </Scroller>
    );
}
