import { useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import DeliveryDialog from '../../components/layout/delivery_dialog';
import LeaveDialog from '../../components/layout/leave_dialog';
import EmptyState from '../../components/display/empty_state';
import ErrorText from '../../components/display/error_text';
import FolderNote from '../../components/layout/folder_note';
import Label from '../../components/display/label';
import Page from '../../components/layout/page';
import PasswordForm from '../../components/forms/password_form';
import useAction from '../../components/hooks/use_action';
import useLeaveGuard from '../../components/hooks/use_leave_guard';

function MadeBackup({ navigation, made: { fileName, delivery }, onLeave }) {
    const { backups } = useApp();
    const { t } = useWords();
    const action = useAction();
    const title = t('backup.export');
    const isKept = delivery === 'sent';

    const { question, stay, leave } = useLeaveGuard({ questionFor: () => !isKept, onLeave });

    const answer = (wentThrough) => action.run(() => backups.answer(wentThrough));

    return (
        <Page
            title={title}
            footer={<Button kind="quiet" label={t('common.done')} onPress={navigation.goBack} />}
        >
            <EmptyState
                icon={isKept ? 'check-circle-outline' : 'file-key-outline'}
                message={t(isKept ? 'backup.saved' : 'backup.ready', { name: fileName })}
            >
                <Button
                    icon="tray-arrow-down"
                    label={t('common.saveToFiles')}
                    onPress={() => action.run(backups.save)}
                />
                <Button
                    kind="quiet"
                    icon="share-variant"
                    label={t('common.share')}
                    onPress={() => action.run(() => backups.share(title))}
                />
                <ErrorText error={action.error} />
                <FolderNote />
            </EmptyState>
            <DeliveryDialog delivery={delivery} onAnswer={answer} />
            <LeaveDialog loss={question && 'backup'} onStay={stay} onLeave={leave} />
        </Page>
    );
}

export default function ExportBackup({ navigation, route }) {
    const { backups } = useApp();
    const { t } = useWords();
    // After a lock, the screen is opened for the backup that is waiting.
    const [id] = useState(route.params?.id ?? backups.store.getState().id);
    const identity = useVault('identities').find((one) => one.id === id);
    const made = useStore(backups.store, (state) => state.id === id && state);
    // Leaving closes the backup, and the screen still shows it while it slides away.
    const [leftAs, setLeftAs] = useState(null);
    if (!identity) return null;

    function leave() {
        setLeftAs(made);
        backups.close();
    }

    const shown = leftAs ?? made;
    return shown ? (
        <MadeBackup navigation={navigation} made={shown} onLeave={leave} />
    ) : (
        <PasswordForm
            title={t('backup.export')}
            currentLabel={t('backup.appPassword')}
            newLabel={t('backup.password')}
            onSubmit={(current, entry) => backups.make(identity, current, entry)}
        >
            <Label>{t('backup.intro', { name: identity.name })}</Label>
            <Label>{t('backup.guessing')}</Label>
        </PasswordForm>
    );
}
