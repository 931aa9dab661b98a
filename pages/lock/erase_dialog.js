import { useState } from 'react';
import Field from '../../components/controls/field';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/display/error_text';
import { CodedError } from '../../core/index.js';

/** The way out of a forgotten password or a corrupt vault. */
export default function EraseDialog({ onClose }) {
    const { vault } = useApp();
    const { t, language } = useWords();
    const action = useAction();
    const [typed, setTyped] = useState('');
    const word = t('erase.word');

    const submit = () =>
        action.run(async () => {
            const plain = typed.trim().toLocaleLowerCase(language).normalize('NFC');
            if (plain !== word) throw new CodedError('word_differs');
            await vault.erase();
            onClose();
        });

    return (
        <Dialog
            title={t('erase.title')}
            message={t('erase.warning')}
            onClose={onClose}
            busy={action.busy}
            confirm={{ kind: 'danger', label: t('erase.submit'), onPress: submit }}
        >
            <Field
                onCard
                autoCapitalize="none"
                label={t('erase.typeWord', { word })}
                value={typed}
                onChangeText={setTyped}
                error={action.errorIn(['word_differs'])}
            />
            <ErrorText error={action.errorOutside(['word_differs'])} />
        </Dialog>
    );
}
