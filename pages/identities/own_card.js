import { useMemo } from 'react';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import CopyButton from '../../components/controls/copy_button';
import ErrorText from '../../components/display/error_text';
import { Hint } from '../../components/display/label';
import Note from '../../components/display/note';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Section from '../../components/layout/section';
import Fingerprint from '../../components/people/fingerprint';
import useCardSharing from '../../components/people/use_card_sharing';
import CardCode from './card_code';

/** An identity's contact card, with every way to hand it over. */
export default function OwnCard({ identity }) {
    const { identities } = useApp();
    const { t } = useWords();
    const action = useAction();
    const sharing = useCardSharing();
    const { card, error } = useMemo(() => {
        try {
            return { card: identities.cardOf(identity) };
        } catch (thrown) {
            return { error: thrown };
        }
    }, [identities, identity]);

    if (error) return <ErrorText error={error} />;
    return (
        <>
            <CardCode card={card} />
            <Hint className="text-center">{t('exchange.scanThis')}</Hint>
            <Section title={t('identities.card')}>
                <Note>{t('identities.cardIsSafe')}</Note>
                <Button
                    icon="share-variant"
                    label={t('identities.shareText')}
                    onPress={() => action.run(() => sharing.asText(identity))}
                />
                <ButtonRow>
                    <Button
                        kind="quiet"
                        icon="file-outline"
                        label={t('identities.shareFile')}
                        onPress={() => action.run(() => sharing.asFile(identity))}
                    />
                    <CopyButton text={card} action={action} />
                </ButtonRow>
                <ErrorText error={action.error} />
            </Section>
            <Section title={t('common.fingerprint')}>
                <Fingerprint explained value={identity.fingerprint} />
            </Section>
        </>
    );
}
