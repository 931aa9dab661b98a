import { useState } from 'react';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/display/error_text';
import Fingerprint from '../../components/people/fingerprint';
import Note from '../../components/display/note';
import Page from '../../components/layout/page';
import RenameRow from '../../components/forms/rename_row';
import Row from '../../components/controls/row';
import Section from '../../components/layout/section';
import ToggleRow from '../../components/controls/toggle_row';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import { withFingerprint } from '../../services/vault/records.js';
import CardBack from './card_back';
import Namesake from './namesake';

export default function ContactDetail({ navigation, route }) {
    const { contacts } = useApp();
    const { t } = useWords();
    const action = useAction();
    const close = useClose();
    const [asking, setAsking] = useState(false);
    const { id, isNew } = route.params;
    const contact = useVault('contacts').find((one) => one.id === id);
    const identities = useVault('identities');
    if (!contact) return null;
    const own = withFingerprint(identities, contact.fingerprint);

    function remove() {
        setAsking(false);
        action.run(() => contacts.remove(id).then(close));
    }

    return (
        <Page title={contact.name}>
            {isNew && <CardBack />}
            {own && <Note tone="ink">{t('contacts.ownKeys', { name: own.name })}</Note>}
            <Namesake person={contact} />
            <Section title={t('common.fingerprint')}>
                <Fingerprint value={contact.fingerprint} />
                <ToggleRow
                    label={t('contacts.verified')}
                    value={contact.verified}
                    onChange={(verified) => action.run(() => contacts.setVerified(id, verified))}
                />
                <Note>{t('contacts.compare')}</Note>
            </Section>
            <ErrorText error={action.error} />
            <Section>
                <RenameRow name={contact.name} onRename={(name) => contacts.rename(id, name)} />
                <Row
                    label={t('contacts.replaceCard')}
                    onPress={() => navigation.navigate('ImportCard', { replacedId: id })}
                />
                <Row tone="error" label={t('common.delete')} onPress={() => setAsking(true)} />
            </Section>
            {asking && (
                <Dialog
                    title={t('common.deleteNamed', { name: contact.name })}
                    message={t('contacts.deleteWarning')}
                    onClose={() => setAsking(false)}
                    confirm={{ kind: 'danger', label: t('common.delete'), onPress: remove }}
                />
            )}
        </Page>
    );
}
