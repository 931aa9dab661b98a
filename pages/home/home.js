import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../components/controls/icon_button';
import LockButton from '../../components/controls/lock_button';
import { useApp, useWords } from '../../components/hooks/app_context';
import Page from '../../components/layout/page';
import { hasAllLeft } from '../../services/receiving/received.js';
import { isFinished } from '../../services/sending/outbox.js';
import { COLUMN } from '../../theme/layout';
import ContactsTab from '../contacts/contacts_tab';
import DecryptTab from '../decrypt/decrypt_tab';
import EncryptTab from '../encrypt/encrypt_tab';
import IdentitiesTab from '../identities/identities_tab';
import LaunchNotice from './launch_notice';
import TabBar from './tab_bar';

const TABS = [
    { name: 'encrypt', icon: 'file-lock', Content: EncryptTab },
    { name: 'decrypt', icon: 'lock-open-variant', Content: DecryptTab },
    { name: 'contacts', icon: 'account-multiple', Content: ContactsTab },
    { name: 'identities', icon: 'key-variant', Content: IdentitiesTab },
];

/** For each tab with a list, how many of its rows still wait for the user. */
function useWaitingCounts() {
    const { outbox, received } = useApp();
    const countOf = (entries, isOver) => entries.filter((entry) => !isOver(entry)).length;
    return {
        encrypt: useStore(outbox.store, ({ entries }) => countOf(entries, isFinished)),
        decrypt: useStore(
            received.store,
            ({ entries, strays }) => countOf(entries, hasAllLeft) + Math.min(1, strays.length),
        ),
    };
}

/** A new user's first step is to hand out their card. After an unlock, Decrypted lies over its own list. */
function firstTab({ vault, opened }) {
    if (!vault.document().identities.length) return 'identities';
    return opened.isOpen() ? 'decrypt' : 'encrypt';
}

export default function Home({ navigation }) {
    const app = useApp();
    const { t } = useWords();
    const [active, setActive] = useState(() => firstTab(app));
    const counts = useWaitingCounts();
    const { Content } = TABS.find(({ name }) => name === active);

    const actions = (
        <>
            <LockButton />
            <IconButton
                icon="cog-outline"
                label={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
            />
        </>
    );

    return (
        <Page root list title={t('home.title')} actions={actions}>
            <TabBar tabs={TABS} active={active} counts={counts} onChange={setActive} />
            <View className="gap-2 px-4" style={COLUMN}>
                <LaunchNotice />
            </View>
            <View className="flex-1">
                <Content navigation={navigation} />
            </View>
        </Page>
    );
}
