import { useState } from 'react';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import EmptyState from '../../components/display/empty_state';
import Note from '../../components/display/note';
import Page from '../../components/layout/page';
import PasswordForm from '../../components/forms/password_form';

export default function NewPassword({ navigation }) {
    const { passwords } = useApp();
    const { t } = useWords();
    const [changed, setChanged] = useState(null);
    const title = t('settings.changePassword');

    if (changed) {
        return (
            <Page
                title={title}
                footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
            >
                <EmptyState icon="check-circle-outline" message={t('settings.passwordChanged')}>
                    {changed.biometricsOff && <Note>{t('settings.biometricsOff')}</Note>}
                </EmptyState>
            </Page>
        );
    }
    return (
        <PasswordForm
            title={title}
            currentLabel={t('password.current')}
            newLabel={t('password.new')}
            onSubmit={(current, entry) => passwords.change(current, entry).then(setChanged)}
        />
    );
}
