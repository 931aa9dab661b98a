import { View } from 'react-native';
import Icon from './icon';
import Label from './label';

/** A line of explanation beside a small icon. */
export default function Note({ icon = 'information-outline', tone = 'hint', children }) {
    return (
        <View className="flex-row gap-2">
            <Icon name={icon} size={18} tone={tone} />
            <Label kind="small" tone={tone} className="flex-1 pt-px">
                {children}
            </Label>
        </View>
    );
}

export const Warning = (props) => <Note icon="alert-outline" tone="error" {...props} />;
