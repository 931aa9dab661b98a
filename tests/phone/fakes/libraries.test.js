/** The screens' libraries load and draw on the fake phone. */
import { Ionicons } from '@expo/vector-icons';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { I18n } from 'i18n-js';
import { uk } from 'make-plural';
import { vars } from 'nativewind';
import { Text, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import QRCode from 'react-native-qrcode-svg';
import Animated from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { create } from 'zustand';

import phone from './index';

const Stack = createStackNavigator();
const useScanned = create(() => ({ text: 'nothing' }));
const words = new I18n({ en: { few: 'Scan' } });

function Card({ navigation }) {
    return (
        <SafeAreaView className="flex-1" style={vars({ '--ink': '0 0 0' })}>
            <QRCode value="card" />
            <Ionicons name="camera" />
            <Text onPress={() => navigation.navigate('Scanner')}>{words.t(uk(2))}</Text>
        </SafeAreaView>
    );
}

function Scanner() {
    const [permission, request] = useCameraPermissions();
    return (
        <View>
            <Animated.Text onPress={request}>{useScanned().text}</Animated.Text>
            {permission?.granted && (
                <CameraView onBarcodeScanned={({ data }) => useScanned.setState({ text: data })} />
            )}
        </View>
    );
}

test('a stack navigates to a camera that scans', async () => {
    render(
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <NavigationContainer>
                    <Stack.Navigator screenOptions={{ animation: 'none' }}>
                        <Stack.Screen name="Card" component={Card} />
                        <Stack.Screen name="Scanner" component={Scanner} />
                    </Stack.Navigator>
                </NavigationContainer>
            </SafeAreaProvider>
        </GestureHandlerRootView>,
    );
    fireEvent.press(await screen.findByText('Scan'));
    fireEvent.press(await screen.findByText('nothing'));
    await screen.findByTestId('camera');
    act(() => phone.scan('DFCARD1:abc'));
    expect(screen.getByText('DFCARD1:abc')).toBeOnTheScreen();
    expect(phone.prompts).toEqual([{ kind: 'camera' }]);
});
