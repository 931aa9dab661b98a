import { useState } from 'react';
import { useApp, useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/layout/error_text';
import Field from '../../components/controls/field';
import PasswordField, { PASSWORD_ERRORS } from '../../components/controls/password_field';
import useAction from '../../components/hooks/use_action';

export default function DeleteIdentity({ identity, onClose, onDeleted }) {
    const { identities } = useApp();
    const { t } = useWords();
    const action = useAction();
    const [typedName, setTypedName] = useState('');
    const [password, setPassword] = useState('');

    const submit = () =>
        action.run(() => identities.remove(identity, { password, typedName }).then(onDeleted));

    return (
        <Dialog
            title={t('common.deleteNamed', { name: identity.name })}
            message={t('identities.deleteWarning')}
            // Once the password is being checked, closing the dialog would not stop the deletion.
            onClose={() => action.busy || onClose()}
            confirm={{
                kind: 'danger',
                label: t('common.delete'),
                busy: action.busy,
                onPress: submit,
            }}
        >
            <Field
                onCard
                label={t('identities.typeName')}
                value={typedName}
                onChangeText={setTypedName}
                error={action.errorIn(['name_differs'])}
            />
            <PasswordField
                onCard
                action={action}
                value={password}
                onChangeText={setPassword}
                onSubmitEditing={submit}
            />
            <ErrorText error={action.errorOutside(['name_differs', ...PASSWORD_ERRORS])} />
        </Dialog>
    );
}
