import { View } from 'react-native';
import Touchable from '../controls/touchable';
import Icon from '../display/icon';
import Label from '../display/label';

/** Radio buttons for `options`, each `{ value, label }`. None is chosen while `value` is undefined. */
export default function Choices({ label, options, value, onChange }) {
    return (
        <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <Touchable
                    key={String(option.value)}
                    accessibilityRole="radio"
                    aria-checked={option.value === value}
                    onPress={() => onChange(option.value)}
                    className="min-h-[44px] flex-row items-center gap-3"
                >
                    <Icon
                        name={option.value === value ? 'radiobox-marked' : 'radiobox-blank'}
                        tone={option.value === value ? 'accent' : 'hint'}
                    />
                    <Label className="flex-1">{option.label}</Label>
                </Touchable>
            ))}
        </View>
    );
}
