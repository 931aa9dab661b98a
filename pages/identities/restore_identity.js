import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ErrorText from '../../components/display/error_text';
import Field from '../../components/controls/field';
import FileName from '../../components/display/file_name';
import Icon from '../../components/display/icon';
import Label from '../../components/display/label';
import Page from '../../components/layout/page';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import RestoreOffer from './restore_offer';

const PASSWORD_ERRORS = ['password_required', 'wrong_password'];

export default function RestoreIdentity({ children }) {
    const { restoring } = useApp();
    const { t } = useWords();
    const action = useAction();
    const picking = useAction();
    const close = useClose();
    const { fileName, offer } = useStore(restoring.store);
    const [password, setPassword] = useState('');
    const hasFile = fileName !== null;

    function choose() {
        action.clear();
        picking.run(restoring.choose);
    }

    const closeAfter = (step) =>
        action.run(async () => {
            if (!(await step())) return;
            // Another backup that was waiting takes this one's place, and closing would drop it.
            if (restoring.store.getState().underWay) setPassword('');
            else close();
        });
    const submit = () => hasFile && closeAfter(() => restoring.open(password));

    const footer = (
        <Button
            label={t('identities.restoreSubmit')}
            disabled={!hasFile}
            busy={action.busy}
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
                disabled={action.busy}
                onPress={choose}
            />
            <ErrorText error={picking.error} />
            {hasFile && (
                <View className="flex-row items-center gap-2">
                    <Icon name="file-key-outline" size={18} />
                    <FileName name={fileName} kind="small" className="flex-1" />
                </View>
            )}
            <Field
                secret="current"
                label={t('backup.password')}
                value={password}
                onChangeText={setPassword}
                onSubmitEditing={submit}
                error={action.errorIn(PASSWORD_ERRORS)}
            />
            <ErrorText error={action.errorOutside(PASSWORD_ERRORS)} />
            {offer && (
                <RestoreOffer
                    offer={offer}
                    onDecline={restoring.decline}
                    onAccept={(answer) => closeAfter(() => restoring.accept(answer))}
                />
            )}
        </Page>
    );
}
