import { memo, useCallback, useMemo, useState } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/controls/button';
import { useWords } from '../../components/hooks/app_context';
import EmptyState from '../../components/display/empty_state';
import ErrorText from '../../components/display/error_text';
import Spinner from '../../components/display/spinner';
import { tileColumns } from '../../components/pictures/tile';
import AssetTile from './asset_tile';
import DayHeading, { headingHeight } from './day_heading';
import { rowsOf } from './grid_rows';
import { useListing, useToday } from './use_library';

// Drawing more tiles than this in one go holds up a frame.
const TILES_AT_ONCE = 12;

const SCREENS_AHEAD = 3;

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }) =>
    contentSize.height - contentOffset.y < (SCREENS_AHEAD + 1) * layoutMeasurement.height;

const TileRow = memo(function TileRow({ assets, from, columns, ...tile }) {
    return (
        <View className="flex-row">
            {assets.slice(from, from + columns).map((asset) => (
                <AssetTile key={asset.id} asset={asset} {...tile} />
            ))}
        </View>
    );
});

function useRows(days) {
    const { width, fontScale } = useWindowDimensions();
    const { left, right } = useSafeAreaInsets();
    const room = width - left - right;
    return useMemo(() => {
        const columns = tileColumns(room);
        const sizes = { columns, tileSize: room / columns, headingSize: headingHeight(fontScale) };
        const rows = rowsOf(days, sizes);
        // The list counts its header as a row.
        const sticky = rows.flatMap(({ from }, index) => (from === undefined ? index + 1 : []));
        return { rows, columns, sticky };
    }, [days, room, fontScale]);
}

/** The grid itself, under its `children`. Only the rows near the viewport are mounted. */
export default function AssetList({ filter, limited, onEnlarge, children }) {
    const { t } = useWords();
    const { listing, days, isLast, error } = useListing(filter);
    const { rows, columns, sticky } = useRows(days);
    const [top, setTop] = useState(0);
    const today = useToday();

    const loadMore = isLast || error ? undefined : listing.more;

    const renderRow = useCallback(
        ({ item: { day, from, length } }) =>
            from === undefined ? (
                <DayHeading day={day} today={today} height={length} listing={listing} />
            ) : (
                <TileRow
                    assets={day.assets}
                    from={from}
                    columns={columns}
                    size={length}
                    onEnlarge={onEnlarge}
                />
            ),
        [today, columns, listing, onEnlarge],
    );

    const footer = (
        <View className="gap-2 p-4">
            {!error && !isLast && <Spinner size="large" />}
            {isLast && !days.length && (
                <EmptyState
                    icon="image-multiple-outline"
                    message={t(limited ? 'photos.emptyLimited' : 'photos.empty')}
                />
            )}
            <ErrorText error={error} />
            {error && <Button kind="quiet" label={t('common.retry')} onPress={listing.retry} />}
        </View>
    );

    return (
        <FlatList
            strictMode
            testID="asset-list"
            data={rows}
            renderItem={renderRow}
            getItemLayout={(_, index) => ({
                index,
                length: rows[index].length,
                offset: top + rows[index].offset,
            })}
            stickyHeaderIndices={sticky}
            removeClippedSubviews={false}
            initialNumToRender={6}
            maxToRenderPerBatch={Math.ceil(TILES_AT_ONCE / columns)}
            updateCellsBatchingPeriod={16}
            windowSize={3}
            onEndReached={loadMore}
            onEndReachedThreshold={SCREENS_AHEAD}
            // After a jump, a browser's list misses its end if the last rows are slow to draw.
            onScroll={({ nativeEvent }) => isNearEnd(nativeEvent) && loadMore?.()}
            ListHeaderComponent={
                <View onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}>
                    {children}
                </View>
            }
            ListFooterComponent={footer}
        />
    );
}
