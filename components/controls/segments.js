import { View } from 'react-native';
import Label from '../display/label';
import Touchable from './touchable';

/** A few exclusive `options`, each `{ value, label }`, all in view. */
export default function Segments({ options, value, onChange }) {
    return (
        <View role="tablist" className="flex-row flex-wrap gap-2">
            {options.map((option) => (
                <Touchable
                    key={option.value}
                    accessibilityRole="tab"
                    aria-selected={option.value === value}
                    onPress={() => onChange(option.value)}
                    className={`min-h-[44px] grow items-center justify-center rounded-2xl px-3 ${
                        option.value === value ? 'bg-action' : 'bg-card'
                    }`}
                >
                    <Label kind="strong" tone={option.value === value ? 'onFill' : 'ink'}>
                        {option.label}
                    </Label>
                </Touchable>
            ))}
        </View>
    );
}
