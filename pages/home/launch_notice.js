import { View } from 'react-native';
import { useStore } from 'zustand';
import RemedyNote from '../../components/controls/remedy_note';
import { useApp, useWords } from '../../components/hooks/app_context';

/** Says that handed-over files were deleted before they had been encrypted, until it is closed. */
export default function LaunchNotice() {
    const { launchSweep } = useApp();
    const { t } = useWords();
    if (!useStore(launchSweep.store, (state) => state.lostPlaintext)) return null;
    return (
        <View className="rounded-xl bg-card px-3 py-2">
            <RemedyNote
                icon="alert-outline"
                message={t('home.plaintextSwept')}
                remedy={t('viewer.close')}
                onPress={launchSweep.dismiss}
            />
        </View>
    );
}
