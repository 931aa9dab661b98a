import { Image, StyleSheet, View } from 'react-native';
import Palette from '../../theme/palette';

const FILL = [StyleSheet.absoluteFill, { width: '100%', height: '100%' }];

/** The cover image under its veil, dark in either theme. */
export default function Backdrop({ children }) {
    return (
        <Palette scheme="dark">
            <View className="flex-1 bg-page">
                <Image aria-hidden source={require('../../assets/cover.jpg')} style={FILL} />
                <View className="absolute inset-0 bg-black/50" />
                {children}
            </View>
        </Palette>
    );
}
