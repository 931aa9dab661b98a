import { useState } from 'react';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import ErrorText from '../../components/display/error_text';
import Label from '../../components/display/label';
import { useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Page from '../../components/layout/page';
import Section from '../../components/layout/section';
import Fingerprint from '../../components/people/fingerprint';
import Namesake from './namesake';
import ReplaceDialog from './replace_dialog';

function acceptKey({ card, existing }) {
    if (!existing) return 'import.add';
    return existing.name === card.name ? 'common.continue' : 'import.updateName';
}

/**
 * A card's name and fingerprint, for the user to look at before it becomes a contact. `place` is
 * its `{ count, total }` among the cards of one text. `onAccept` is given the contact that the card
 * is to replace, if the user asked for that.
 */
export default function CardReview({ offer, place, onAccept, onDecline, children }) {
    const { card, existing, refusal, replaceable } = offer;
    const { t } = useWords();
    const action = useAction();
    const [isReplacing, setReplacing] = useState(false);
    const isAlone = place.total === 1;
    const mayReplace = replaceable.length > 0;
    const accepting = { busy: action.busy, onPress: () => action.run(onAccept) };

    const count = !isAlone && (
        <Label kind="strong" tone="accent" className="px-2">
            {t('common.countOf', place)}
        </Label>
    );

    const footer = (
        <>
            <ErrorText error={refusal ?? action.error} />
            {/* Neither answer is the main button: a wrong one keeps a lost key, or drops a good one. */}
            {mayReplace && (
                <>
                    <Button
                        kind="quiet"
                        label={t('import.samePerson')}
                        disabled={action.busy}
                        onPress={() => setReplacing(true)}
                    />
                    <Button kind="quiet" label={t('import.someoneElse')} {...accepting} />
                </>
            )}
            <ButtonRow>
                <Button
                    kind="quiet"
                    label={t(isAlone ? 'common.cancel' : 'import.skip')}
                    onPress={onDecline}
                />
                {!mayReplace && !refusal && <Button label={t(acceptKey(offer))} {...accepting} />}
            </ButtonRow>
        </>
    );

    return (
        <Page readOnly title={t('contacts.import')} actions={count} footer={footer}>
            {!refusal && <Namesake person={card} suspect={replaceable[0]} />}
            {existing && !refusal && <Label>{t('import.existing', { name: existing.name })}</Label>}
            <Section>
                <Label kind="title">{card.name}</Label>
                <Fingerprint explained value={card.fingerprint} />
            </Section>
            {children}
            {isReplacing && mayReplace && (
                <ReplaceDialog
                    card={card}
                    contacts={replaceable}
                    onReplace={(contact) => onAccept(contact).then(() => setReplacing(false))}
                    onClose={() => setReplacing(false)}
                />
            )}
        </Page>
    );
}
