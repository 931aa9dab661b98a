import { TouchableOpacity } from 'react-native';
import Icon from '../layout/icon';

export default function IconButton({ icon, label, onPress, tone, size }) {
    return (
        <TouchableOpacity
            accessibilityRole="button"
            aria-label={label}
            onPress={() => onPress()}
            className="h-11 w-11 items-center justify-center"
        >
            <Icon name={icon} tone={tone} size={size} />
        </TouchableOpacity>
    );
}
