import { createContext } from 'react';
import { View } from 'react-native';

export const InRowContext = createContext(false);

/** Buttons side by side, which share its width, and stack when their words need the room. */
export default function ButtonRow({ children }) {
    return (
        <View className="flex-row flex-wrap gap-2">
            <InRowContext value>{children}</InRowContext>
        </View>
    );
}
