import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import ErrorText from '../../components/layout/error_text';
import Fingerprint from '../../components/people/fingerprint';
import Label from '../../components/layout/label';
import Note from '../../components/layout/note';
import Page from '../../components/layout/page';
import Section from '../../components/layout/section';
import useAction from '../../components/hooks/use_action';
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
