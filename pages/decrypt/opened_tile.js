import { memo } from 'react';
import { View } from 'react-native';
import FileName from '../../components/display/file_name';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import { useWords } from '../../components/hooks/app_context';
import Thumbnail from '../../components/pictures/thumbnail';
import { BADGE, TileTick } from '../../components/pictures/tile';
import { whereItWent } from '../../components/results/where_it_went';
import { kindOf } from '../../core/file_types.js';
import { ShowButton, TickButton, useDeparture } from './item_buttons';

const TILE_TEXT = { kind: 'caption', maxFontSizeMultiplier: 1.3 };

/** The face of a tile with no picture: an icon, the name, and the size or else a `text`. */
function Caption({ item, icon, tone = 'hint', text }) {
    const { size } = useWords();
    return (
        <View className="absolute inset-0 justify-between bg-card px-1 py-2">
            <View className="pl-1">
                <Icon name={icon} size={26} tone={tone} />
            </View>
            <View>
                <FileName {...TILE_TEXT} name={item.name} />
                <Label {...TILE_TEXT} tone={tone} numberOfLines={2}>
                    {text ?? size(item.size)}
                </Label>
            </View>
        </View>
    );
}

function ReadyTile({ item, size, went, onShow }) {
    const { file, mime, ticked, isPicture } = item;
    const icon = kindOf(mime) === 'video' ? 'filmstrip' : 'image-outline';
    const face = (
        <View className="p-px">
            <Thumbnail item={file} size={size - 2} fallback={<Caption item={item} icon={icon} />} />
            <TileTick ticked={ticked} />
        </View>
    );

    return (
        <>
            {isPicture ? (
                <>
                    <ShowButton item={item} onShow={onShow} activeOpacity={0.7}>
                        {face}
                    </ShowButton>
                    <TickButton item={item} className="absolute right-0 top-0 h-11 w-11" />
                </>
            ) : (
                <TickButton item={item}>{face}</TickButton>
            )}
            {went && (
                <View className={`${BADGE} pointer-events-none right-1.5 py-0.5`}>
                    <Icon name={went.icon} size={16} tone="onFill" label={went.text} />
                </View>
            )}
        </>
    );
}

/** One of several decrypted photos and videos. A tap shows a picture, and its corner ticks it. */
export default memo(function OpenedTile({ item, size, onShow }) {
    const went = whereItWent(useDeparture(item), useWords().t);
    return (
        <View testID="opened" style={{ width: size, height: size }}>
            {item.file ? (
                <ReadyTile item={item} size={size} went={went} onShow={onShow} />
            ) : (
                <View className="m-px flex-1">
                    <Caption item={item} icon="file-lock-outline" {...went} />
                </View>
            )}
        </View>
    );
});
