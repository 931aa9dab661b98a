import { View } from 'react-native';
import ErrorText from '../display/error_text';
import FileName from '../display/file_name';

export default function FailedFile({ name, error }) {
    return (
        <View className="grow gap-1 rounded-xl bg-card px-4 py-3">
            <FileName kind="strong" name={name} />
            <ErrorText inList error={error} />
        </View>
    );
}
