import { useVault, useWords } from '../../components/hooks/app_context';
import Label from '../../components/display/label';
import Section from '../../components/layout/section';
import SendMyCard from '../../components/people/send_my_card';

/** Shown after an import, because the other person needs the user's card too. */
export default function CardBack() {
    const { t } = useWords();
    if (!useVault('identities').length) return null;
    return (
        <Section>
            <Label>{t('exchange.sendBack')}</Label>
            <SendMyCard />
        </Section>
    );
}
