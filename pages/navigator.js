import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useApp } from '../components/hooks/app_context';
import { useColors } from '../theme/palette';
import ContactDetail from './contacts/contact_detail';
import ImportCard from './contacts/import_card';
import FileScreens from './file_screens';
import Home from './home/home';
import Unreadable from './home/unreadable';
import AddIdentity from './identities/add_identity';
import ExportBackup from './identities/export_backup';
import IdentityDetail from './identities/identity_detail';
import OpenMessage from './messages/open_message';
import TextRecipients from './messages/text_recipients';
import TextResult from './messages/text_result';
import WriteText from './messages/write_text';
import PhotoGrid from './photos/photo_grid';
import Receiving from './receiving';
import About from './settings/about';
import NewPassword from './settings/new_password';
import Settings from './settings/settings';
import useRouting, { firstRoutes } from './use_routing';

const Stack = createStackNavigator();

// Without `flex` a screen grows with its content in a browser instead of scrolling.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export default function Navigator() {
    const app = useApp();
    const { page } = useColors();
    const navigation = useNavigationContainerRef();
    const [initialState] = useState(() => ({ routes: firstRoutes(app) }));
    const route = useRouting(navigation);
    const theme = useMemo(
        () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
        [page],
    );

    // An arrival waits until its screen is closed, so a lock does not lose it. Unreadable asks first.
    const listeners = ({ route: { name, params } }) => ({
        beforeRemove() {
            if (params?.arrivalId && name !== 'Unreadable') app.inbox.discard(params.arrivalId);
        },
    });

    return (
        <NavigationContainer
            ref={navigation}
            theme={theme}
            initialState={initialState}
            documentTitle={{ enabled: false }}
            onReady={route}
            onStateChange={route}
        >
            <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenListeners={listeners}>
                <Stack.Screen name="Home" component={Home} />
                <Stack.Screen
                    name="Files"
                    component={FileScreens}
                    options={{ gestureEnabled: false }}
                />
                <Stack.Screen name="Unreadable" component={Unreadable} />
                <Stack.Screen name="PhotoGrid" component={PhotoGrid} />
                <Stack.Screen name="WriteText" component={WriteText} />
                <Stack.Screen name="TextRecipients" component={TextRecipients} />
                <Stack.Screen name="TextResult" component={TextResult} />
                <Stack.Screen name="OpenMessage" component={OpenMessage} />
                <Stack.Screen name="ImportCard" component={ImportCard} />
                <Stack.Screen name="ContactDetail" component={ContactDetail} />
                <Stack.Screen name="AddIdentity" component={AddIdentity} />
                <Stack.Screen name="IdentityDetail" component={IdentityDetail} />
                <Stack.Screen name="ExportBackup" component={ExportBackup} />
                <Stack.Screen name="Settings" component={Settings} />
                <Stack.Screen name="NewPassword" component={NewPassword} />
                <Stack.Screen name="About" component={About} />
            </Stack.Navigator>
            <Receiving />
        </NavigationContainer>
    );
}
