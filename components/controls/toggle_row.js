import { View } from 'react-native';
import Label from '../display/label';
import Touchable from './touchable';

/** The whole row is the switch, which makes it a full-size target with one label. */
export default function ToggleRow({ label, value, onChange }) {
    return (
        <Touchable
            accessibilityRole="switch"
            aria-label={label}
            aria-checked={value}
            onPress={() => onChange(!value)}
            className="min-h-[44px] flex-row items-center gap-4"
        >
            <Label className="flex-1">{label}</Label>
            <View
                className={`h-7 w-12 rounded-full p-0.5 ${
                    value ? 'items-end bg-action' : 'items-start bg-outline'
                }`}
            >
                <View className="h-6 w-6 rounded-full bg-onFill" />
            </View>
        </Touchable>
    );
}
