import { memo, useEffect, useState } from 'react';
import { TouchableOpacity, View } from 'react-native';
import { useApp, useWords } from '../../components/hooks/app_context';
import Icon from '../../components/layout/icon';
import Label from '../../components/layout/label';
import Thumbnail from '../../components/pictures/thumbnail';
import { visibleName } from '../../services/names.js';

const BADGE = 'absolute bottom-1.5 flex-row items-center gap-1 rounded-md bg-black/70 px-1';

/** 0:07, 12:30 or 1:02:03. */
const clock = (seconds) =>
    new Date(Math.max(1, Math.round(seconds)) * 1000)
        .toISOString()
        .slice(11, 19)
        .replace(/^(00:)?0/, '');

function useInCloud(asset) {
    const { library } = useApp();
    const [inCloud, setInCloud] = useState(false);
    useEffect(() => {
        if (asset.mayBeInCloud) library.isInCloud(asset).then(setInCloud);
    }, [library, asset]);
    return inCloud;
}

/** One photo or video. `number` is its place in the selection, if it is in it. */
export default memo(function AssetTile({ asset, size, number, onToggle }) {
    const { t } = useWords();
    const inCloud = useInCloud(asset);
    const name = visibleName(asset.name);
    const length = asset.seconds ? clock(asset.seconds) : null;
    const facts = [name, length, inCloud && t('photos.inCloud')];

    return (
        <TouchableOpacity
            accessibilityRole="checkbox"
            aria-label={facts.filter(Boolean).join(', ')}
            aria-checked={Boolean(number)}
            activeOpacity={0.7}
            onPress={() => onToggle(asset)}
            style={{ width: size, height: size, padding: 1 }}
        >
            <Thumbnail uri={asset.thumbnail} kind={asset.type} size={size - 2} />
            {!asset.thumbnail && (
                <Label kind="small" numberOfLines={1} className="absolute left-2 right-10 top-2">
                    {name}
                </Label>
            )}
            {number && <View className="absolute inset-px border-4 border-action bg-black/20" />}
            <View
                className={`absolute right-2 top-2 h-7 min-w-[28px] items-center justify-center rounded-full border-2 border-onFill px-1 ${
                    number ? 'bg-action' : 'bg-black/30'
                }`}
            >
                <Label kind="small" tone="onFill" allowFontScaling={false} className="font-bold">
                    {number}
                </Label>
            </View>
            {asset.type === 'video' && (
                <View className={`${BADGE} right-1.5`}>
                    <Icon name="play" size={14} tone="onFill" />
                    <Label kind="small" tone="onFill" maxFontSizeMultiplier={1.3}>
                        {length}
                    </Label>
                </View>
            )}
            {inCloud && (
                <View className={`${BADGE} left-1.5`}>
                    <Icon name="cloud-outline" size={18} tone="onFill" />
                </View>
            )}
        </TouchableOpacity>
    );
});
