import { View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../controls/icon_button';
import { useApp, useWords } from '../hooks/app_context';
import Note from '../display/note';

/** What was lost while the app was closed. Each notice stays until it is closed. */
export default function LaunchNotices() {
    const { keptJob } = useApp();
    const { t } = useWords();
    const notices = useStore(keptJob.store, (state) => state.notices);

    return notices.map((notice) => (
        <View key={notice} className="flex-row items-center rounded-xl bg-card py-1 pl-3">
            <View className="flex-1 py-1">
                <Note icon="alert-outline" tone="ink">
                    {t(`restart.${notice}`)}
                </Note>
            </View>
            <IconButton
                icon="close"
                tone="hint"
                label={t('viewer.close')}
                onPress={() => keptJob.dismissNotice(notice)}
            />
        </View>
    ));
}
