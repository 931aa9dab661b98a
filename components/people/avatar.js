import { Platform, Text, View } from 'react-native';
import grounds from '../../theme/person_colors';

const initialOf = (name) => (name.match(/[\p{L}\p{N}]/u)?.[0] ?? [...name][0]).toUpperCase();

/** A person's initial, on a colour that follows from their fingerprint. */
export default function Avatar({ person: { name, fingerprint }, size = 36 }) {
    const ground = grounds[parseInt(fingerprint.slice(0, 2), 16) % grounds.length];
    const initial = initialOf(name);
    // In a browser CSS draws the initial, or voice control would take it for part of the name.
    return (
        <View
            aria-hidden
            className="items-center justify-center rounded-full"
            style={{ width: size, height: size, backgroundColor: ground }}
        >
            <Text
                allowFontScaling={false}
                dataSet={{ initial }}
                className="font-bold text-onFill web:before:content-[attr(data-initial)]"
                style={{ fontSize: Math.round(size * 0.45) }}
            >
                {Platform.OS !== 'web' && initial}
            </Text>
        </View>
    );
}
