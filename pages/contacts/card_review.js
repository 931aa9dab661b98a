import { useApp, useWords } from '../../components/app_context';
import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import ErrorText from '../../components/error_text';
import Fingerprint from '../../components/fingerprint';
import Label from '../../components/label';
import Note from '../../components/note';
import Page from '../../components/page';
import Section from '../../components/section';
import useAction from '../../components/use_action';
import Namesake from './namesake';

/** A card's name and fingerprint, for the user to look at before it becomes a contact. */
export default function CardReview({ card, existing, onAccepted, onCancel }) {
    const { contacts } = useApp();
    const { t } = useWords();
    const action = useAction();

    return (
        <Page title={t('contacts.import')}>
            <Section>
                <Label kind="title">{card.name}</Label>
                <Fingerprint value={card.fingerprint} />
            </Section>
            {existing && <Label>{t('import.existing', { name: existing.name })}</Label>}
            <Namesake person={card} />
            <Note>{t('contacts.compare')}</Note>
            {/* Not in the footer, where a double tap on Continue would add the card unseen. */}
            <ErrorText error={action.error} />
            <ButtonRow>
                <Button grow kind="quiet" label={t('common.cancel')} onPress={onCancel} />
                {existing?.name !== card.name && (
                    <Button
                        grow
                        label={t(existing ? 'import.updateName' : 'import.add')}
                        busy={action.busy}
                        onPress={() =>
                            action.run(async () => onAccepted(await contacts.accept(card)))
                        }
                    />
                )}
            </ButtonRow>
        </Page>
    );
}
