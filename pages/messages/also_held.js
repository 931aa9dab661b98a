import Button from '../../components/controls/button';
import { useWords } from '../../components/hooks/app_context';
import ErrorText from '../../components/layout/error_text';
import Label from '../../components/layout/label';
import Section from '../../components/layout/section';

const WORDS = {
    card: { note: 'import.alsoMessage', button: 'decrypt.submit' },
    message: { note: 'text.alsoCard', button: 'contacts.import' },
};

/** Offers the messages in a text that was read for its cards, or the reverse. */
export default function AlsoHeld({ reading: { type, other, passOn } }) {
    const { t } = useWords();
    if (!other?.text && !other?.error) return null;
    return (
        <Section>
            <Label>{t(WORDS[type].note)}</Label>
            <ErrorText inList error={other.error} />
            {other.text !== '' && (
                <Button kind="quiet" label={t(WORDS[type].button)} onPress={passOn} />
            )}
        </Section>
    );
}
