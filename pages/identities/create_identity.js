import { useState } from 'react';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import Dialog from '../../components/layout/dialog';
import Field from '../../components/controls/field';
import Label from '../../components/display/label';
import Page from '../../components/layout/page';
import useAction from '../../components/hooks/use_action';

export default function CreateIdentity({ navigation, children }) {
    const { identities } = useApp();
    const { t } = useWords();
    const action = useAction();
    const [name, setName] = useState('');
    const [createdId, setCreatedId] = useState(null);
    const [answered, setAnswered] = useState(false);

    const submit = () =>
        createdId ?? action.run(async () => setCreatedId(await identities.create(name)));

    const answer = (leave) => () => {
        setAnswered(true);
        leave();
    };

    return (
        <Page
            title={t('identities.add')}
            footer={
                <Button label={t('identities.createSubmit')} busy={action.busy} onPress={submit} />
            }
        >
            {children}
            <Label>{t('identities.intro')}</Label>
            <Field
                label={t('common.name')}
                hint={t('identities.nameHint')}
                autoCapitalize="words"
                value={name}
                onChangeText={setName}
                onSubmitEditing={submit}
                error={action.error}
            />
            {createdId && !answered && (
                <Dialog
                    title={t('backup.offerTitle')}
                    message={t('backup.offer')}
                    closeLabel={t('backup.later')}
                    onClose={answer(navigation.goBack)}
                    confirm={{
                        label: t('backup.now'),
                        onPress: answer(() =>
                            navigation.replace('ExportBackup', { id: createdId }),
                        ),
                    }}
                />
            )}
        </Page>
    );
}
