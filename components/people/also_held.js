import { useStore } from 'zustand';
import Button from '../controls/button';
import { useApp, useWords } from '../hooks/app_context';
import Label from '../display/label';
import Note from '../display/note';
import Section from '../layout/section';
import CardErrors from './card_errors';

const WORDS = {
    card: { note: 'import.alsoMessage', button: 'decrypt.submit' },
    message: { note: 'text.alsoCard', button: 'contacts.import' },
};

/** Offers the messages in a text that was read for its cards, or the reverse. */
export default function AlsoHeld({ reading: { type, other, passOn } }) {
    const { t } = useWords();
    const isWaiting = useStore(useApp().inbox.store, ({ waiting }) =>
        waiting.some(({ text }) => text === other?.text),
    );
    if (!other?.text && !other?.errors.length) return null;
    return (
        <Section>
            <Label>{t(WORDS[type].note)}</Label>
            <CardErrors errors={other.errors} />
            {isWaiting && <Note icon="tray-full">{t('result.waiting')}</Note>}
            {other.text !== '' && !isWaiting && (
                <Button kind="quiet" label={t(WORDS[type].button)} onPress={passOn} />
            )}
        </Section>
    );
}
