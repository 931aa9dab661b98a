import { useState } from 'react';
import { View } from 'react-native';
import { kindOf, typeOf } from '../../core/file_types.js';
import { hasPicture } from '../../services/files/previews.js';
import Icon from '../layout/icon';
import Picture from './picture';
import { pictureKey } from './use_picture';

const ICONS = { photo: 'image-outline', video: 'video-outline', file: 'file-outline' };

function Square({ item, size }) {
    const kind = item.type ?? kindOf(typeOf(item.name, item.mime));
    const [{ shape }, setOutcome] = useState({});
    return (
        <View
            aria-hidden
            className="items-center justify-center overflow-hidden bg-line"
            style={{ width: size, height: size }}
        >
            {!shape && <Icon name={ICONS[kind]} size={Math.min(32, size / 2)} tone="hint" />}
            {hasPicture(item) && (
                <Picture item={item} width={size} height={size} onOutcome={setOutcome} />
            )}
        </View>
    );
}

/** An item's picture as a square, or an icon of its kind if it has none that can be shown. */
export default function Thumbnail({ item, size }) {
    return <Square key={pictureKey(item)} item={item} size={size} />;
}
