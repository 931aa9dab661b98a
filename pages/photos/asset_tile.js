import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Touchable from '../../components/controls/touchable';
import { useApp, useWords } from '../../components/hooks/app_context';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import Thumbnail from '../../components/pictures/thumbnail';
import { BADGE, TileTick } from '../../components/pictures/tile';
import { visibleName } from '../../services/names.js';
import { useDetailed } from './use_library';

/** A video's length, as 0:07, 12:30 or 1:02:03. */
const clock = (seconds) =>
    new Date(Math.max(1, Math.round(seconds)) * 1000)
        .toISOString()
        .slice(11, 19)
        .replace(/^(00:)?0/, '');

/** One photo or video, with its place in the selection if it is ticked. */
export default memo(function AssetTile({ asset, size, onEnlarge }) {
    const { library } = useApp();
    const { t } = useWords();
    const number = useStore(library.ticks, ({ numbers }) => numbers.get(asset.id));
    const { seconds, live, inCloud } = useDetailed(asset);
    const name = visibleName(asset.name);
    const length = seconds ? clock(seconds) : null;
    const facts = [name, length, live && t('photos.live'), inCloud && t('photos.inCloud')];
    const enlarge = () => onEnlarge(asset);

    return (
        <Touchable
            accessibilityRole="checkbox"
            aria-label={facts.filter(Boolean).join(', ')}
            aria-checked={Boolean(number)}
            accessibilityActions={[{ name: 'longpress', label: t('photos.showLarge') }]}
            onAccessibilityAction={enlarge}
            activeOpacity={0.7}
            onPress={() => library.toggle(asset)}
            onLongPress={enlarge}
            style={{ width: size, height: size, padding: 1 }}
        >
            <Thumbnail
                item={asset}
                size={size - 2}
                caption={
                    <Label
                        kind="small"
                        numberOfLines={1}
                        className="absolute left-2 right-10 top-2"
                    >
                        {name}
                    </Label>
                }
            />
            <TileTick ticked={Boolean(number)} number={number} />
            {(asset.type === 'video' || live) && (
                <View className={`${BADGE} right-1.5 min-h-[20px]`}>
                    <Icon name={live ? 'motion-play-outline' : 'play'} size={16} tone="onFill" />
                    {length && (
                        <Label kind="small" tone="onFill" maxFontSizeMultiplier={1.3}>
                            {length}
                        </Label>
                    )}
                </View>
            )}
            {inCloud && (
                <View className={`${BADGE} left-1.5`}>
                    <Icon name="cloud-outline" size={18} tone="onFill" />
                </View>
            )}
        </Touchable>
    );
});
