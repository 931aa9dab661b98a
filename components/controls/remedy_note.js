import { View } from 'react-native';
import Note from '../display/note';
import Button from './button';

/** A `message`, with a button for its `remedy` at the end of the line. */
export default function RemedyNote({ icon, message, remedy, onPress }) {
    return (
        <View className="flex-row items-center">
            <View className="flex-1">
                <Note icon={icon} tone="ink">
                    {message}
                </Note>
            </View>
            <View className="-mr-2 max-w-[45%]">
                <Button kind="link" label={remedy} onPress={onPress} />
            </View>
        </View>
    );
}
