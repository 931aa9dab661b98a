import { useState } from 'react';
import ErrorText from '../../components/display/error_text';
import Choices from '../../components/forms/choices';
import { useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Dialog from '../../components/layout/dialog';
import NamedKey from '../../components/people/named_key';
import { shortFingerprint } from '../../services/vault/records.js';

/** Asks before `card` becomes the key of one of `contacts`, and first of which if there are several. */
export default function ReplaceDialog({ card, contacts, onReplace, onClose }) {
    const { t, line } = useWords();
    const action = useAction();
    const [id, setId] = useState(contacts.length === 1 ? contacts[0].id : null);
    const contact = contacts.find((one) => one.id === id);
    const replace = () => action.run(() => onReplace(contact));

    if (!contact) {
        const options = contacts.map((one) => ({
            value: one.id,
            label: line([one.name, shortFingerprint(one.fingerprint)], ' · '),
        }));
        return (
            <Dialog title={t('import.whoseKey')} onClose={onClose}>
                <Choices label={t('import.whoseKey')} options={options} onChange={setId} />
            </Dialog>
        );
    }
    return (
        <Dialog
            title={t('import.replaceTitle', { name: contact.name })}
            message={t('import.replaceWarning')}
            onClose={onClose}
            busy={action.busy}
            confirm={{ kind: 'danger', label: t('import.replaceSubmit'), onPress: replace }}
        >
            <NamedKey which={t('import.oldKey')} person={contact} />
            <NamedKey which={t('import.newKey')} person={card} />
            <ErrorText error={action.error} />
        </Dialog>
    );
}
