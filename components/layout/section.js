import { View } from 'react-native';
import Label from '../display/label';

export default function Section({ title, children }) {
    return (
        <View className="gap-2 rounded-xl bg-card p-4">
            {title && (
                <Label kind="heading" role="heading" aria-level={2}>
                    {title}
                </Label>
            )}
            {children}
        </View>
    );
}
