import { useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/display/error_text';
import Label from '../../components/display/label';
import Fingerprint from '../../components/people/fingerprint';

/** Asks before `card` takes the place of the `contact` who has its name. */
export default function ReplaceDialog({ card, contact, onReplace, onClose }) {
    const { t } = useWords();
    const action = useAction();
    return (
        <Dialog
            title={t('import.replaceTitle', { name: contact.name })}
            message={t('import.replaceWarning')}
            onClose={onClose}
            confirm={{
                kind: 'danger',
                label: t('import.replaceSubmit'),
                busy: action.busy,
                onPress: () => action.run(onReplace),
            }}
        >
            <Label kind="strong">{t('import.oldKey')}</Label>
            <Fingerprint value={contact.fingerprint} />
            <Label kind="strong">{t('import.newKey')}</Label>
            <Fingerprint value={card.fingerprint} />
            <ErrorText error={action.error} />
        </Dialog>
    );
}
