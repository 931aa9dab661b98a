import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Backdrop from './backdrop';
import Icon from '../display/icon';
import SettlingText from '../display/settling_text';
import Scroller from '../display/scroller';

/** The frame of the screens that stand in for the app: welcome, lock and start-up errors. */
export default function Gate({ title, children }) {
    const { top, bottom } = useSafeAreaInsets();
    const centred = {
        flexGrow: 1,
        justifyContent: 'center',
        alignItems: 'center',
        paddingHorizontal: 24,
        paddingTop: top + 24,
        paddingBottom: bottom + 24,
    };
    return (
        <Backdrop>
            <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1 }}>
                <Scroller contentContainerStyle={centred}>
                    <View className="w-full max-w-[400px] gap-4">
                        <View className="items-center gap-3 pb-2">
                            <Icon name="lock" size={40} />
                            <SettlingText text={title} />
                        </View>
                        {children}
                    </View>
                </Scroller>
            </KeyboardAvoidingView>
        </Backdrop>
    );
}
