import { View } from 'react-native';
import Icon from '../layout/icon';
import Label from '../layout/label';
import Touchable from './touchable';

/** A line in a section that leads somewhere, with its current `value` below. */
export default function Row({ label, value, tone, onPress }) {
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={value ? `${label}, ${value}` : label}
            onPress={onPress}
            className="min-h-[44px] flex-row items-center gap-2"
        >
            <View className="flex-1">
                <Label tone={tone}>{label}</Label>
                {value && (
                    <Label kind="small" tone="accent">
                        {value}
                    </Label>
                )}
            </View>
            <Icon name="chevron-right" tone="hint" />
        </Touchable>
    );
}
