import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../controls/button';
import ErrorText from '../display/error_text';
import NewPasswordFields, {
    NEW_PASSWORD_ERRORS,
    NO_PASSWORD,
} from '../controls/new_password_fields';
import Page from '../layout/page';
import PasswordField, { PASSWORD_ERRORS } from '../controls/password_field';
import useAction from '../hooks/use_action';

/** A screen that takes the app's password and a new one, and calls `onSubmit(current, entry)`. */
export default function PasswordForm({ title, currentLabel, newLabel, onSubmit, children }) {
    const action = useAction();
    const [current, setCurrent] = useState('');
    const [entry, setEntry] = useState(NO_PASSWORD);
    const submit = () => action.run(() => onSubmit(current, entry));

    // Leaving would not stop the work, only hide how it ended.
    usePreventRemove(Boolean(action.busy), () => {});

    const footer = (
        <>
            <ErrorText error={action.errorOutside([...PASSWORD_ERRORS, ...NEW_PASSWORD_ERRORS])} />
            <Button label={title} busy={action.busy} onPress={submit} />
        </>
    );

    return (
        <Page title={title} footer={footer}>
            {children}
            <PasswordField
                label={currentLabel}
                action={action}
                value={current}
                onChangeText={setCurrent}
            />
            <NewPasswordFields
                label={newLabel}
                entry={entry}
                onChange={setEntry}
                action={action}
                onSubmit={submit}
            />
        </Page>
    );
}
