import { useApp, useWords } from '../hooks/app_context';
import IconButton from './icon_button';

export default function LockButton() {
    const { session } = useApp();
    const { t } = useWords();
    return (
        <IconButton
            icon="lock-outline"
            label={t('home.lock')}
            onPress={() => session.lock({ byHand: true })}
        />
    );
}
