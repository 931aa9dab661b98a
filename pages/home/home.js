import { useState } from 'react';
import { View } from 'react-native';
import { useApp, useWords } from '../../components/hooks/app_context';
import IconButton from '../../components/controls/icon_button';
import LaunchNotices from '../../components/layout/launch_notices';
import Page from '../../components/layout/page';
import { COLUMN } from '../../theme/layout';
import ContactsTab from '../contacts/contacts_tab';
import DecryptTab from '../decrypt/decrypt_tab';
import EncryptTab from '../encrypt/encrypt_tab';
import IdentitiesTab from '../identities/identities_tab';
import TabBar from './tab_bar';

const TABS = [
    { name: 'encrypt', icon: 'file-lock', Content: EncryptTab },
    { name: 'decrypt', icon: 'lock-open-variant', Content: DecryptTab },
    { name: 'contacts', icon: 'account-multiple', Content: ContactsTab },
    { name: 'identities', icon: 'key-variant', Content: IdentitiesTab },
];

export default function Home({ navigation }) {
    const { session, vault } = useApp();
    const { t } = useWords();
    // A new user's first step is to hand out their card.
    const [active, setActive] = useState(
        vault.document().identities.length ? 'encrypt' : 'identities',
    );
    const { Content } = TABS.find(({ name }) => name === active);

    const actions = (
        <>
            <IconButton
                icon="lock-outline"
                label={t('home.lock')}
                onPress={() => session.lock({ byHand: true })}
            />
            <IconButton
                icon="cog-outline"
                label={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
            />
        </>
    );

    return (
        <Page root list title={t('home.title')} actions={actions}>
            <TabBar tabs={TABS} active={active} onChange={setActive} />
            <View className="gap-2 px-4" style={COLUMN}>
                <LaunchNotices />
            </View>
            <View className="flex-1">
                <Content navigation={navigation} />
            </View>
        </Page>
    );
}
