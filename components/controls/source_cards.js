import { View, useWindowDimensions } from 'react-native';
import { PADDED_COLUMN } from '../../theme/layout';
import Icon from '../display/icon';
import Label from '../display/label';
import Scroller from '../display/scroller';
import Touchable from './touchable';

const GAP = 16;

/** A `flat` card fills a row, with its icon beside its words instead of above them. */
function Card({ source: { icon, title, detail, onPress }, width, flat }) {
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={`${title}, ${detail}`}
            onPress={onPress}
            className={`gap-4 rounded-2xl bg-card p-4 ${
                flat ? 'min-h-[96px] flex-row items-center' : 'min-h-[172px]'
            }`}
            style={{ width: flat ? '100%' : width }}
        >
            <Icon name={icon} size={36} tone="accent" />
            <View className={`gap-1 ${flat ? 'flex-1' : 'pt-3'}`}>
                <Label kind="heading">{title}</Label>
                <Label kind="small" tone="hint">
                    {detail}
                </Label>
            </View>
        </Touchable>
    );
}

/** A tab's starting points as cards, each `{ icon, title, detail, onPress }`. */
export default function SourceCards({ sources, children }) {
    const { width, fontScale } = useWindowDimensions();
    const room = Math.min(width, PADDED_COLUMN.maxWidth) - GAP;
    const fitting = Math.floor(room / ((width < 600 ? 170 : 190) * fontScale));
    const columns = Math.max(1, Math.min(sources.length, fitting));
    const isAlone = (index) =>
        index % columns === 0 && (columns === 1 || index === sources.length - 1);

    return (
        <Scroller contentContainerStyle={PADDED_COLUMN}>
            <View className="flex-row flex-wrap" style={{ gap: GAP }}>
                {sources.map((source, index) => (
                    <Card
                        key={source.icon}
                        source={source}
                        width={Math.floor(room / columns) - GAP}
                        flat={isAlone(index)}
                    />
                ))}
            </View>
            {children}
        </Scroller>
    );
}
