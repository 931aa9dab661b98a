import { View } from 'react-native';
import FileName from './file_name';
import Label from './label';

/** A file's `name`, and how many `more` go with it. */
export default function NameAndMore({ name, more, ...look }) {
    return (
        <View className="flex-row gap-1">
            <FileName {...look} name={name} className="shrink" />
            {more > 0 && <Label {...look} className="shrink-0">{`+${more}`}</Label>}
        </View>
    );
}
