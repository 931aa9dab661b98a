import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp, useWords } from '../components/hooks/app_context';
import Label from '../components/display/label';
import Spinner from '../components/display/spinner';

/** Says, over whatever screen is up, that another app's files are being copied in. */
export default function Receiving() {
    const { t } = useWords();
    const { top } = useSafeAreaInsets();
    if (!useStore(useApp().inbox.store, (state) => state.receiving)) return null;
    return (
        <View
            role="status"
            pointerEvents="none"
            className="absolute max-w-[90%] flex-row items-center gap-3 self-center rounded-2xl border border-outline bg-card px-4 py-3"
            style={{ top: top + 12 }}
        >
            <Spinner />
            <Label kind="strong" className="shrink">
                {t('progress.receiving')}
            </Label>
        </View>
    );
}
