import { useRef } from 'react';
import { PASSWORD_FLAWS } from '../../services/vault/passwords.js';
import { useWords } from '../hooks/app_context';
import Field from './field';

export const NEW_PASSWORD_ERRORS = [...PASSWORD_FLAWS, 'passwords_differ'];
export const NO_PASSWORD = { password: '', confirmation: '' };

/** A new password, typed twice. `entry` is `{ password, confirmation }`. */
export default function NewPasswordFields({ label, entry, onChange, action, onSubmit }) {
    const { t } = useWords();
    const second = useRef(null);

    const typeInto = (field) => (text) => {
        onChange((before) => ({ ...before, [field]: text }));
        action.clear();
    };

    return (
        <>
            <Field
                secret="new"
                label={label}
                hint={t('password.rule')}
                value={entry.password}
                onChangeText={typeInto('password')}
                error={action.errorIn(PASSWORD_FLAWS)}
                returnKeyType="next"
                onSubmitEditing={() => second.current.focus()}
            />
            <Field
                secret="new"
                ref={second}
                label={t('password.confirm')}
                value={entry.confirmation}
                onChangeText={typeInto('confirmation')}
                error={action.errorIn(['passwords_differ'])}
                onSubmitEditing={onSubmit}
            />
        </>
    );
}
