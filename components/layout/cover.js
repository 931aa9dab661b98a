import { View } from 'react-native';
import { useApp, useIsActive } from '../hooks/app_context';
import Backdrop from './backdrop';
import Icon from '../display/icon';

/** Hides the screen from the app switcher whenever the app is not in front. */
export default function Cover() {
    if (useIsActive(useApp().lifecycle)) return null;
    return (
        <View testID="cover" className="absolute inset-0">
            <Backdrop>
                <View className="flex-1 items-center justify-center">
                    <Icon name="lock" size={64} />
                </View>
            </Backdrop>
        </View>
    );
}
