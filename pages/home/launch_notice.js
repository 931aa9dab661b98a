import { View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../components/controls/icon_button';
import Note from '../../components/display/note';
import { useApp, useWords } from '../../components/hooks/app_context';

/** Says that handed-over files were deleted before they had been encrypted, until it is closed. */
export default function LaunchNotice() {
    const { launchSweep } = useApp();
    const { t } = useWords();
    if (!useStore(launchSweep.store, (state) => state.lostPlaintext)) return null;
    return (
        <View className="flex-row items-center rounded-xl bg-card py-1 pl-3">
            <View className="flex-1 py-1">
                <Note icon="alert-outline" tone="ink">
                    {t('home.plaintextSwept')}
                </Note>
            </View>
            <IconButton
                icon="close"
                tone="hint"
                label={t('viewer.close')}
                onPress={launchSweep.dismiss}
            />
        </View>
    );
}
