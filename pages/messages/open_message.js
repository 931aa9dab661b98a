import Button from '../../components/controls/button';
import PasteField from '../../components/controls/paste_field';
import Note from '../../components/display/note';
import Spinner from '../../components/display/spinner';
import { useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import useReading from '../../components/hooks/use_reading';
import Page from '../../components/layout/page';
import AlsoHeld from '../../components/people/also_held';
import CardAdvice from '../../components/people/card_advice';
import { MESSAGE_PREFIX } from '../../core/index.js';
import CardOffers from '../contacts/card_offers';
import OpenedMessages from './opened_messages';

export default function OpenMessage() {
    const { t } = useWords();
    const action = useAction();
    const reading = useReading('message');

    if (reading.found && reading.type === 'card') return <CardOffers reading={reading} />;
    if (reading.found) return <OpenedMessages reading={reading} />;
    return (
        <Page title={t('decrypt.text')}>
            {reading.closedByLock && <Note icon="lock-outline">{t('text.closedByLock')}</Note>}
            {reading.pending ? (
                <Spinner size="large" />
            ) : (
                <PasteField
                    label={t('text.encrypted')}
                    placeholder={`${MESSAGE_PREFIX}…`}
                    reading={reading}
                    action={action}
                    error={action.error ?? reading.error}
                >
                    <Button
                        label={t(reading.closedByLock ? 'decrypt.again' : 'decrypt.submit')}
                        busy={action.busy}
                        onPress={() => action.run(() => reading.open(reading.typed))}
                    />
                </PasteField>
            )}
            <CardAdvice errors={[reading.error]} />
            <AlsoHeld reading={reading} />
        </Page>
    );
}
