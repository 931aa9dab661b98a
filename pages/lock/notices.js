import { useState } from 'react';
import { View } from 'react-native';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import Label, { Hint } from '../../components/display/label';
import { defaultOf } from '../../services/people/identities.js';
import OutcomeDialog from './outcome_dialog';

/** What the user is told after unlocking, one dialog at a time: a repair first, then outcomes. */
export default function Notices() {
    const { vault } = useApp();
    const { t } = useWords();
    const repair = useVault('unreadRepair');
    const defaultIdentity = defaultOf(useVault('identities'));
    const [isRead, setIsRead] = useState(false);
    if (!repair || isRead) return <OutcomeDialog />;

    function close() {
        setIsRead(true);
        // If this cannot be stored, the notice is shown again at the next unlock.
        vault.dismissRepair().catch(() => {});
    }

    return (
        <Dialog
            title={t('settings.security')}
            message={t(repair === 'index' ? 'outcome.repaired' : 'outcome.copyRepaired')}
            closeLabel={t('common.continue')}
            onClose={close}
        >
            <Label>{t('outcome.checkPeople')}</Label>
            {defaultIdentity && (
                <View>
                    <Hint>{t('identities.default')}</Hint>
                    <Label kind="strong">{defaultIdentity.name}</Label>
                </View>
            )}
        </Dialog>
    );
}
