import { useState } from 'react';
import { useApp, useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/display/error_text';
import Field from '../../components/controls/field';
import Fingerprint from '../../components/people/fingerprint';
import Note from '../../components/display/note';
import PasswordField, { PASSWORD_ERRORS } from '../../components/controls/password_field';
import useAction from '../../components/hooks/use_action';

/** Takes the app's password and calls `onDelete(password)`. `above(action)` draws what precedes it. */
export function DeleteWithPassword({ title, message, above, onDelete, onClose }) {
    const { t } = useWords();
    const action = useAction();
    const [password, setPassword] = useState('');
    const submit = () => action.run(() => onDelete(password));

    return (
        <Dialog
            title={title}
            message={message}
            onClose={onClose}
            busy={action.busy}
            confirm={{ kind: 'danger', label: t('common.delete'), onPress: submit }}
        >
            {above(action)}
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

export default function DeleteIdentity({ identity, onClose, onDeleted }) {
    const { identities } = useApp();
    const { t } = useWords();
    const [typedName, setTypedName] = useState('');

    const above = (action) => (
        <>
            <Fingerprint value={identity.fingerprint} />
            {!identity.backedUp && (
                <Note icon="alert-outline" tone="error">
                    {t('backup.none')}
                </Note>
            )}
            <Field
                onCard
                label={t('identities.typeName')}
                value={typedName}
                onChangeText={setTypedName}
                error={action.errorIn(['name_differs'])}
            />
        </>
    );

    return (
        <DeleteWithPassword
            title={t('common.deleteNamed', { name: identity.name })}
            message={t('identities.deleteWarning')}
            above={above}
            onDelete={(password) =>
                identities.remove(identity, { password, typedName }).then(onDeleted)
            }
            onClose={onClose}
        />
    );
}
