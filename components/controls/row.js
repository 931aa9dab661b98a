import { View } from 'react-native';
import Icon from '../display/icon';
import Label from '../display/label';
import Touchable from './touchable';

/** A line in a section that leads somewhere, with its current `value` below. A `compact` one never wraps. */
export default function Row({ label, value, tone, compact, onPress }) {
    const lines = compact ? 1 : undefined;
    return (
        <Touchable
            accessibilityRole="button"
            aria-label={value ? `${label}, ${value}` : label}
            onPress={onPress}
            className="min-h-[44px] flex-row items-center gap-1"
        >
            <View className="flex-1">
                <Label kind={compact ? 'small' : 'body'} tone={tone} numberOfLines={lines}>
                    {label}
                </Label>
                {value && (
                    <Label kind="small" tone="accent" numberOfLines={lines}>
                        {value}
                    </Label>
                )}
            </View>
            <Icon name="chevron-right" tone="hint" />
        </Touchable>
    );
}
