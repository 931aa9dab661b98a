import { useState } from 'react';
import { useWords } from '../hooks/app_context';
import Dialog from '../layout/dialog';
import Field from '../controls/field';
import Row from '../controls/row';
import useAction from '../hooks/use_action';

export default function RenameRow({ name, onRename }) {
    const { t } = useWords();
    const action = useAction();
    const [typed, setTyped] = useState(null);

    function close() {
        setTyped(null);
        action.clear();
    }

    const save = () =>
        action.run(async () => {
            await onRename(typed);
            setTyped(null);
        });

    return (
        <>
            <Row label={t('common.rename')} value={name} onPress={() => setTyped(name)} />
            {typed !== null && (
                <Dialog
                    title={t('common.rename')}
                    onClose={close}
                    busy={action.busy}
                    confirm={{ label: t('common.save'), onPress: save }}
                >
                    <Field
                        onCard
                        autoFocus
                        label={t('common.name')}
                        value={typed}
                        onChangeText={setTyped}
                        onSubmitEditing={save}
                        error={action.error}
                    />
                </Dialog>
            )}
        </>
    );
}
