import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useColors } from '../../theme/palette';

/** Decoration, unless it is given a `label` to be read out. */
export default function Icon({ name, size = 24, tone = 'ink', label }) {
    const colors = useColors();
    const meaning = label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true };
    return (
        <View style={{ width: size, height: size }} {...meaning}>
            <MaterialCommunityIcons name={name} size={size} color={colors[tone]} />
        </View>
    );
}
