import { useCallback, useState } from 'react';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import CopyButton from '../../components/controls/copy_button';
import ErrorText from '../../components/layout/error_text';
import Fingerprint from '../../components/people/fingerprint';
import Note from '../../components/layout/note';
import Page from '../../components/layout/page';
import RenameRow from '../../components/controls/rename_row';
import Row from '../../components/controls/row';
import Section from '../../components/layout/section';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import useLoaded from '../../components/hooks/use_loaded';
import CardCode from './card_code';
import DeleteIdentity from './delete_identity';

function ContactCard({ identity }) {
    const { identities, exports } = useApp();
    const { t } = useWords();
    const action = useAction();
    const card = useLoaded(
        useCallback(async () => identities.cardOf(identity), [identities, identity]),
    );
    const title = t('identities.card');

    if (!card) return <ErrorText error={card === null ? { code: 'vault_corrupt' } : null} />;
    return (
        <>
            <CardCode card={card} />
            <Section title={t('common.fingerprint')}>
                <Fingerprint value={identity.fingerprint} />
            </Section>
            <Section title={title}>
                <Note>{t('identities.cardIsSafe')}</Note>
                <ButtonRow>
                    <Button
                        grow
                        label={t('identities.shareText')}
                        onPress={() => action.run(() => exports.shareText(card, title))}
                    />
                    <Button
                        grow
                        label={t('identities.shareFile')}
                        onPress={() =>
                            action.run(() =>
                                exports.shareFile(identities.cardFile(identity), title),
                            )
                        }
                    />
                    <CopyButton grow text={card} action={action} />
                </ButtonRow>
                <ErrorText error={action.error} />
            </Section>
        </>
    );
}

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
            <ContactCard identity={identity} />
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
                    onPress={() => navigation.navigate('ExportBackup', { id })}
                />
                <Row tone="error" label={t('common.delete')} onPress={() => setDeleting(true)} />
            </Section>
            {deleting && (
                <DeleteIdentity
                    identity={identity}
                    onClose={() => setDeleting(false)}
                    onDeleted={close}
                />
            )}
        </Page>
    );
}
