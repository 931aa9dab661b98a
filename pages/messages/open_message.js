import Button from '../../components/controls/button';
import PasteField from '../../components/controls/paste_field';
import { useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import Page from '../../components/layout/page';
import Spinner from '../../components/layout/spinner';
import { MESSAGE_PREFIX } from '../../core/index.js';
import AlsoHeld from './also_held';
import OpenedMessages from './opened_messages';
import useReading from './use_reading';

export default function OpenMessage() {
    const { t } = useWords();
    const action = useAction();
    const reading = useReading('message');

    if (reading.found) return <OpenedMessages reading={reading} />;
    return (
        <Page title={t('decrypt.text')}>
            {reading.pending ? (
                <Spinner size="large" />
            ) : (
                <PasteField
                    label={t('text.encrypted')}
                    placeholder={`${MESSAGE_PREFIX}…`}
                    value={reading.typed}
                    onChangeText={reading.setTyped}
                    onPaste={reading.open}
                    action={action}
                    error={action.error ?? reading.error}
                >
                    <Button
                        grow
                        label={t('decrypt.submit')}
                        busy={action.busy}
                        onPress={() => action.run(() => reading.open(reading.typed))}
                    />
                </PasteField>
            )}
            <AlsoHeld reading={reading} />
        </Page>
    );
}
