import { useMemo } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import EmptyState from '../../components/layout/empty_state';
import ErrorText from '../../components/layout/error_text';
import Spinner from '../../components/layout/spinner';
import AssetTile from './asset_tile';
import { useAssets } from './use_library';

const TILE_WIDTH = 120;
const MIN_COLUMNS = 3;

/** The grid itself, under its `children`. Only the rows near the viewport are mounted. */
export default function AssetList({ filter, revision, limited, chosen, onToggle, children }) {
    const { t } = useWords();
    const { width } = useWindowDimensions();
    const { assets, isLast, error, loadMore } = useAssets(filter, revision);
    const columns = Math.max(MIN_COLUMNS, Math.floor(width / TILE_WIDTH));
    const numbers = useMemo(
        () => new Map(chosen.map(({ id }, index) => [id, index + 1])),
        [chosen],
    );

    const footer = (
        <View className="gap-2 p-4">
            {!error && !isLast && <Spinner size="large" />}
            {isLast && !assets.length && (
                <EmptyState
                    icon="image-multiple-outline"
                    message={t(limited ? 'photos.emptyLimited' : 'photos.empty')}
                />
            )}
            <ErrorText error={error} />
            {error && <Button kind="quiet" label={t('common.retry')} onPress={loadMore} />}
        </View>
    );

    return (
        <FlatList
            key={columns}
            testID="asset-list"
            data={assets}
            extraData={numbers}
            numColumns={columns}
            initialNumToRender={7}
            maxToRenderPerBatch={4}
            windowSize={5}
            onEndReached={assets && !isLast && !error ? loadMore : undefined}
            onEndReachedThreshold={3}
            ListHeaderComponent={children}
            ListFooterComponent={footer}
            renderItem={({ item }) => (
                <AssetTile
                    asset={item}
                    size={width / columns}
                    number={numbers.get(item.id)}
                    onToggle={onToggle}
                />
            )}
        />
    );
}
