import './theme/tailwind.css';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppContext, WordsContext, useApp, useIsActive } from './components/hooks/app_context';
import Backdrop from './components/layout/backdrop';
import Cover from './components/layout/cover';
import * as device from './device';
import { languageFor, wordsIn } from './locales';
import Lock from './pages/lock/lock';
import Notices from './pages/lock/notices';
import Navigator from './pages/navigator';
import Trouble from './pages/welcome/trouble';
import Welcome from './pages/welcome/welcome';
import { launch } from './services/index.js';
import Palette from './theme/palette';

/** The chosen language or, with none chosen, the system's. */
const languageOf = (chosen) => languageFor([chosen, ...device.about.languages()]);
const translate = (chosen, key) => wordsIn(languageOf(chosen)).t(key);

function Frame({ chosenLanguage, dark, children }) {
    // The system's language can change while the app is away.
    useIsActive(device.lifecycle);
    const language = languageOf(chosenLanguage);
    const words = useMemo(() => wordsIn(language), [language]);
    return (
        <WordsContext.Provider value={words}>
            <StatusBar style={dark ? 'light' : 'dark'} />
            <View lang={language} className="flex-1">
                <Palette scheme={dark ? 'dark' : 'light'}>{children}</Palette>
            </View>
        </WordsContext.Provider>
    );
}

/** While the app is locked, no other screen is mounted. */
function Launched() {
    const { vault, session } = useApp();
    const status = useStore(vault.store, (state) => state.status);
    const error = useStore(vault.store, (state) => state.error);
    const language = useStore(vault.store, ({ document }) => document.config.language);
    const dark = useStore(vault.store, ({ document }) => document.config.dark);
    const unlocked = useStore(session.store, (state) => state.unlocked);

    return (
        <Frame chosenLanguage={language} dark={dark}>
            {status === 'failed' && (
                <Trouble error={error} onRetry={vault.load} onStartOver={vault.erase} />
            )}
            {status === 'empty' && <Welcome />}
            {status === 'ready' && (unlocked ? <Navigator /> : <Lock />)}
            {unlocked && <Notices />}
            <Cover />
        </Frame>
    );
}

/**
 * The root for one JavaScript runtime. Android mounts it anew with each activity, as after a change
 * of font size, and the services and the work in them must carry on. A failed launch is forgotten.
 */
export function createApp() {
    let launching = null;

    const startUp = () =>
        (launching ??= launch(device, translate).then(
            (app) => ({ app }),
            (error) => {
                launching = null;
                return { error };
            },
        ));

    return function App() {
        const [{ app, error }, setOutcome] = useState({});

        useEffect(() => {
            startUp().then(setOutcome);
        }, []);

        return (
            <SafeAreaProvider>
                <AppContext.Provider value={app}>
                    {app && <Launched />}
                    {error && (
                        <Frame dark>
                            <Trouble error={error} onRetry={() => startUp().then(setOutcome)} />
                        </Frame>
                    )}
                    {!app && !error && <Backdrop />}
                </AppContext.Provider>
            </SafeAreaProvider>
        );
    };
}

export default createApp();
