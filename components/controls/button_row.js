import { View } from 'react-native';

/** Buttons side by side, which stack when their words need the room. Give each `grow`. */
export default function ButtonRow({ children }) {
    return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
