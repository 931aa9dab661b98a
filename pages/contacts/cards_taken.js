import Button from '../../components/controls/button';
import { useWords } from '../../components/hooks/app_context';
import useClose from '../../components/hooks/use_close';
import Label from '../../components/display/label';
import Page from '../../components/layout/page';
import CardBack from './card_back';

const nameOf = ({ card, replaced }) => (replaced ?? card).name;

/** Says which of the accepted `offers` are new contacts, and which were contacts already. */
export default function CardsTaken({ offers, children }) {
    const { t, line } = useWords();
    const close = useClose();
    const added = offers.filter(({ existing }) => !existing);
    const known = offers.filter(({ existing }) => existing);
    const names = (some) => some.length > 0 && <Label kind="title">{line(some.map(nameOf))}</Label>;

    return (
        <Page
            title={t(added.length ? 'import.added' : 'import.known')}
            footer={<Button label={t('common.done')} onPress={close} />}
        >
            {names(added)}
            {added.length > 0 && known.length > 0 && <Label tone="hint">{t('import.known')}</Label>}
            {names(known)}
            {children}
            {added.length > 0 && <CardBack />}
        </Page>
    );
}
