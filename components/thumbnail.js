import { Image, View } from 'react-native';
import Icon from './icon';

const ICONS = { photo: 'image-outline', video: 'video-outline', file: 'file-outline' };

/** A square picture, over an icon that stays in view if there is none or it cannot be decoded. */
export default function Thumbnail({ uri, kind, size }) {
    const square = { width: size, height: size };
    return (
        <View aria-hidden className="items-center justify-center bg-line" style={square}>
            <Icon name={ICONS[kind]} size={32} tone="hint" />
            {uri && (
                <Image
                    source={{ uri }}
                    resizeMethod="resize"
                    style={{ position: 'absolute', ...square }}
                />
            )}
        </View>
    );
}
