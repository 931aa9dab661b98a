import { View } from 'react-native';
import Icon from './icon';
import Label from './label';

/** Says why there is nothing here; its children say what to do about it. */
export default function EmptyState({ icon, message, children }) {
    return (
        <View className="w-full max-w-[400px] gap-4 self-center py-6">
            <View className="items-center gap-3">
                <Icon name={icon} size={48} tone="hint" />
                <Label className="text-center">{message}</Label>
            </View>
            {children}
        </View>
    );
}
