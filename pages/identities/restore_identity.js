import { useState } from 'react';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ErrorText from '../../components/layout/error_text';
import Field from '../../components/controls/field';
import Label from '../../components/layout/label';
import Note from '../../components/layout/note';
import Page from '../../components/layout/page';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import { visibleName } from '../../services/names.js';

const PASSWORD_ERRORS = ['wrong_password'];

export default function RestoreIdentity({ arrival, children }) {
    const { identities, picking } = useApp();
    const { t } = useWords();
    const action = useAction();
    const close = useClose();
    const [file, setFile] = useState(arrival);
    const [password, setPassword] = useState('');

    const choose = () =>
        action.run(async () => setFile((await picking.smallFile('backup')) ?? file), 'choose');
    const submit = () =>
        file && action.run(() => identities.restore(file.bytes, password).then(close));

    const footer = (
        <Button
            label={t('identities.restoreSubmit')}
            disabled={!file}
            busy={action.busy === true}
            onPress={submit}
        />
    );

    return (
        <Page title={t('identities.add')} footer={footer}>
            {children}
            <Label>{t('identities.restoreIntro')}</Label>
            <Button
                kind="quiet"
                icon="folder-outline"
                label={t('common.chooseFile')}
                onPress={choose}
            />
            {file && (
                <Note icon="file-key-outline" tone="ink">
                    {visibleName(file.name)}
                </Note>
            )}
            <Field
                secret
                label={t('backup.password')}
                value={password}
                onChangeText={setPassword}
                onSubmitEditing={submit}
                error={action.errorIn(PASSWORD_ERRORS)}
            />
            <ErrorText error={action.errorOutside(PASSWORD_ERRORS)} />
        </Page>
    );
}
