import { useState } from 'react';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import ErrorText from '../../components/display/error_text';
import Note, { Warning } from '../../components/display/note';
import Page from '../../components/layout/page';
import RenameRow from '../../components/forms/rename_row';
import Row from '../../components/controls/row';
import Section from '../../components/layout/section';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import Fingerprint from '../../components/people/fingerprint';
import OwnCard from './own_card';
import DeleteIdentity from './delete_identity';

export default function IdentityDetail({ navigation, route }) {
    const { identities } = useApp();
    const { t } = useWords();
    const action = useAction();
    const close = useClose();
    const [deleting, setDeleting] = useState(false);
    const { id } = route.params;
    const identity = useVault('identities').find((one) => one.id === id);
    if (!identity) return null;

    return (
        <Page title={identity.name}>
            <OwnCard identity={identity} />
            <Section>
                <RenameRow name={identity.name} onRename={(name) => identities.rename(id, name)} />
                {identity.isDefault ? (
                    <Note icon="star" tone="accent">
                        {t('identities.default')}
                    </Note>
                ) : (
                    <Row
                        label={t('identities.setDefault')}
                        onPress={() => action.run(() => identities.makeDefault(id))}
                    />
                )}
                <ErrorText error={action.error} />
                <Row
                    label={t('backup.export')}
                    value={identity.backedUp ? undefined : t('backup.none')}
                    onPress={() => navigation.navigate('ExportBackup', { id })}
                />
                <Row tone="error" label={t('common.delete')} onPress={() => setDeleting(true)} />
            </Section>
            {deleting && (
                <DeleteIdentity
                    asksName
                    title={t('common.deleteNamed', { name: identity.name })}
                    message={t('identities.deleteWarning')}
                    onDelete={(entered) => identities.remove(identity, entered).then(close)}
                    onClose={() => setDeleting(false)}
                >
                    <Fingerprint value={identity.fingerprint} />
                    {!identity.backedUp && <Warning>{t('backup.none')}</Warning>}
                </DeleteIdentity>
            )}
        </Page>
    );
}
