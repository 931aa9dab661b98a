import { useState } from 'react';
import { View } from 'react-native';
import { kindOf, typeOf } from '../../core/file_types.js';
import { hasPicture } from '../../services/files/previews.js';
import Icon from '../display/icon';
import Picture from './picture';
import { pictureKey } from './use_picture';

const ICONS = { photo: 'image-outline', video: 'video-outline', file: 'file-outline' };

function Square({ item, size, fallback, caption }) {
    const kind = item.type ?? kindOf(typeOf(item.name, item.mime));
    const [{ shape, error }, setOutcome] = useState({});
    const isDrawable = hasPicture(item) && !error;
    const icon = <Icon name={ICONS[kind]} size={Math.min(32, size / 2)} tone="hint" />;
    return (
        <View
            aria-hidden
            className={`items-center justify-center overflow-hidden ${shape ? 'bg-behindPicture' : 'bg-line'}`}
            style={{ width: size, height: size }}
        >
            {!shape && ((!isDrawable && fallback) || icon)}
            {!isDrawable && caption}
            {isDrawable && (
                <Picture item={item} width={size} height={size} onOutcome={setOutcome} />
            )}
        </View>
    );
}

/**
 * An item's picture as a square. If it has none that can be shown: `fallback`, or an icon of its
 * kind, with any `caption` over it.
 */
export default function Thumbnail(props) {
    return <Square key={pictureKey(props.item)} {...props} />;
}
