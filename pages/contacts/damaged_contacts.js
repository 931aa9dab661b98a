import { useState } from 'react';
import Row from '../../components/controls/row';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Dialog from '../../components/layout/dialog';
import ErrorText from '../../components/display/error_text';
import Label from '../../components/display/label';
import Section from '../../components/layout/section';
import { damagedOf } from '../../services/vault/records.js';

export default function DamagedContacts() {
    const { contacts } = useApp();
    const { t } = useWords();
    const action = useAction();
    const damaged = damagedOf('contacts', useVault('damaged'));
    const [asking, setAsking] = useState(false);
    if (!damaged.length) return null;

    const title = t('damage.contacts', { total: damaged.length });
    const names = damaged.map(({ label }) => label).filter(Boolean);
    const remove = () => action.run(contacts.removeDamaged);
    return (
        <Section>
            <Row tone="error" label={title} onPress={() => setAsking(true)} />
            {asking && (
                <Dialog
                    title={title}
                    message={t('damage.contactsAdvice')}
                    onClose={() => setAsking(false)}
                    busy={action.busy}
                    confirm={{ kind: 'danger', label: t('common.delete'), onPress: remove }}
                >
                    <ErrorText error={action.error} />
                    <Label kind="strong">{names.join('\n')}</Label>
                </Dialog>
            )}
        </Section>
    );
}
