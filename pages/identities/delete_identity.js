import { useState } from 'react';
import { useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/display/error_text';
import Field from '../../components/controls/field';
import PasswordField, { PASSWORD_ERRORS } from '../../components/controls/password_field';
import useAction from '../../components/hooks/use_action';

/** Takes the app's password, and the name if it `asksName`, for `onDelete({ password, typedName })`. */
export default function DeleteIdentity({ title, message, asksName, onDelete, onClose, children }) {
    const { t } = useWords();
    const action = useAction();
    const [password, setPassword] = useState('');
    const [typedName, setTypedName] = useState('');
    const submit = () => action.run(() => onDelete({ password, typedName }));

    return (
        <Dialog
            title={title}
            message={message}
            onClose={onClose}
            busy={action.busy}
            confirm={{ kind: 'danger', label: t('common.delete'), onPress: submit }}
        >
            {children}
            {asksName && (
                <Field
                    onCard
                    label={t('identities.typeName')}
                    value={typedName}
                    onChangeText={setTypedName}
                    error={action.errorIn(['name_differs'])}
                />
            )}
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
