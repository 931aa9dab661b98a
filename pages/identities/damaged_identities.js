import { useState } from 'react';
import Row from '../../components/controls/row';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import Label from '../../components/display/label';
import Section from '../../components/layout/section';
import { damagedOf } from '../../services/vault/records.js';
import DeleteIdentity from './delete_identity';

export default function DamagedIdentities() {
    const { identities } = useApp();
    const { t } = useWords();
    const damaged = damagedOf('identities', useVault('damaged'));
    const [chosenId, setChosenId] = useState(null);
    const chosen = damaged.find(({ id }) => id === chosenId);
    if (!damaged.length) return null;

    return (
        <Section>
            {damaged.map(({ id, label }) => (
                <Row
                    key={id}
                    tone="error"
                    label={t('damage.identity')}
                    value={label || undefined}
                    onPress={() => setChosenId(id)}
                />
            ))}
            {chosen && (
                <DeleteIdentity
                    title={t('damage.identity')}
                    message={t('damage.identityAdvice')}
                    onDelete={({ password }) => identities.removeDamaged(chosen, password)}
                    onClose={() => setChosenId(null)}
                >
                    {Boolean(chosen.label) && <Label kind="strong">{chosen.label}</Label>}
                </DeleteIdentity>
            )}
        </Section>
    );
}
