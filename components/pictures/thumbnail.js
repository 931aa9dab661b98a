import { View } from 'react-native';
import Icon from '../layout/icon';
import SmallImage from './small_image';

const ICONS = { photo: 'image-outline', video: 'video-outline', file: 'file-outline' };

/** A square picture, over an icon that stays in view if there is none or it cannot be decoded. */
export default function Thumbnail({ uri, kind, size }) {
    return (
        <View
            aria-hidden
            className="items-center justify-center bg-line"
            style={{ width: size, height: size }}
        >
            <Icon name={ICONS[kind]} size={32} tone="hint" />
            {uri && <SmallImage uri={uri} size={size} />}
        </View>
    );
}
