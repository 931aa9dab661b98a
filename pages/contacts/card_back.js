import { useVault, useWords } from '../../components/hooks/app_context';
import Label from '../../components/layout/label';
import Section from '../../components/layout/section';
import SendMyCard from '../../components/people/send_my_card';

/** After an import: the other person needs one's own card too. */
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
