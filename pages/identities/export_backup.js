import { useState } from 'react';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import EmptyState from '../../components/layout/empty_state';
import ErrorText from '../../components/layout/error_text';
import Label from '../../components/layout/label';
import Page from '../../components/layout/page';
import PasswordForm from '../../components/controls/password_form';
import useAction from '../../components/hooks/use_action';

export default function ExportBackup({ navigation, route }) {
    const { identities, exports } = useApp();
    const { t } = useWords();
    const action = useAction();
    const [file, setFile] = useState(null);
    const [saved, setSaved] = useState(false);
    const identity = useVault('identities').find(({ id }) => id === route.params.id);
    const title = t('backup.export');

    if (!file) {
        return (
            <PasswordForm
                title={title}
                currentLabel={t('backup.appPassword')}
                newLabel={t('backup.password')}
                onSubmit={async (current, entry) =>
                    setFile(await identities.backupFile(identity, current, entry))
                }
            >
                <Label>{t('backup.intro', { name: identity.name })}</Label>
            </PasswordForm>
        );
    }

    const save = () => action.run(async () => (await exports.saveFile(file)) && setSaved(true));

    return (
        <Page
            title={title}
            footer={<Button kind="quiet" label={t('common.done')} onPress={navigation.goBack} />}
        >
            <EmptyState
                icon={saved ? 'check-circle-outline' : 'file-key-outline'}
                message={t(saved ? 'backup.saved' : 'backup.ready', { name: file.name })}
            >
                <Button icon="tray-arrow-down" label={t('common.saveToFiles')} onPress={save} />
                <Button
                    kind="quiet"
                    icon="share-variant"
                    label={t('common.share')}
                    onPress={() => action.run(() => exports.shareFile(file, title))}
                />
                <ErrorText error={action.error} />
            </EmptyState>
        </Page>
    );
}
