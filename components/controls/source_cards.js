import { memo } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { PADDED_COLUMN } from '../../theme/layout';
import Icon from '../display/icon';
import Label, { Hint } from '../display/label';
import { useWords } from '../hooks/app_context';
import Touchable from './touchable';

const GAP = 16;
const CARD_HEIGHT = 172;

/** A `flat` card fills a row, with its icon beside its words instead of above them. */
function Card({ icon, words, onPress, width, flat }) {
    const { t } = useWords();
    const [title, detail] = [t(words), t(`${words}Detail`)];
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
                <Hint>{detail}</Hint>
            </View>
        </Touchable>
    );
}

// A list in columns would otherwise draw all of its cards again at each step of a scroll.
const Entry = memo(function Entry({ entry, render, style }) {
    return <View style={style}>{render(entry)}</View>;
});

/**
 * A tab's starting points as cards, each `{ icon, words, onPress }`, where `words` is a key in the
 * catalog. Under them and `children`, its `entries` stand in the same columns, headed by `listTitle`.
 */
export default function SourceCards({ sources, listTitle, entries, renderEntry, children }) {
    const { width, fontScale } = useWindowDimensions();
    const room = Math.min(width, PADDED_COLUMN.maxWidth) - GAP;
    const fitting = Math.floor(room / ((width < 600 ? 170 : 190) * fontScale));
    const columns = Math.max(1, Math.min(sources.length, fitting));
    const isAlone = (index) =>
        index % columns === 0 && (columns === 1 || index === sources.length - 1);
    const cardWidth = Math.floor(room / columns) - GAP;

    const header = (
        <View style={{ gap: GAP }}>
            <View className="flex-row flex-wrap" style={{ gap: GAP }}>
                {sources.map((source, index) => (
                    <Card key={source.icon} {...source} width={cardWidth} flat={isAlone(index)} />
                ))}
            </View>
            {children}
            {entries.length > 0 && (
                <Label kind="heading" role="heading" aria-level={2}>
                    {listTitle}
                </Label>
            )}
        </View>
    );
    const shape = { width: cardWidth, minHeight: columns > 1 ? CARD_HEIGHT : 0 };

    return (
        <FlatList
            // A list cannot change its number of columns.
            key={columns}
            data={entries}
            numColumns={columns}
            initialNumToRender={3}
            maxToRenderPerBatch={3}
            windowSize={3}
            columnWrapperStyle={columns > 1 ? { gap: GAP } : undefined}
            contentContainerStyle={PADDED_COLUMN}
            ListHeaderComponent={header}
            renderItem={({ item }) => <Entry entry={item} render={renderEntry} style={shape} />}
        />
    );
}
