import { useEffect, useEffectEvent, useState } from 'react';
import { useApp, useWords } from '../../components/hooks/app_context';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import ErrorText from '../../components/layout/error_text';
import Label from '../../components/layout/label';
import Page from '../../components/layout/page';
import PasteField from '../../components/controls/paste_field';
import useAction from '../../components/hooks/use_action';
import useClose from '../../components/hooks/use_close';
import useArrival from '../../components/hooks/use_arrival';
import CardReview from './card_review';
import QrScanner from './qr_scanner';

export default function ImportCard({ navigation }) {
    const { cards, picking, job } = useApp();
    const { t } = useWords();
    const fetched = useAction();
    const pasted = useAction();
    const close = useClose();
    const arrival = useArrival();
    const [text, setText] = useState('');
    const [scanning, setScanning] = useState(false);
    const [found, setFound] = useState(null);

    function inspect(cardText) {
        setFound(cards.inspect(cardText));
        setScanning(false);
    }

    const inspectArrival = useEffectEvent(
        () => arrival && fetched.run(() => inspect(arrival.text)),
    );
    useEffect(() => {
        inspectArrival();
    }, []);

    async function chooseFile() {
        const file = await picking.smallFile('card');
        if (file) inspect(file.text);
    }

    /** On the way to encrypting something, go straight back to it. */
    function leave(id) {
        const { routes } = navigation.getState();
        const isChoosing = job.store.getState().phase || routes.at(-2)?.name === 'TextRecipients';
        if (isChoosing || !navigation.isFocused()) close();
        else navigation.replace('ContactDetail', { id });
    }

    if (found) return <CardReview {...found} onAccepted={leave} onCancel={() => setFound(null)} />;

    return (
        <Page
            title={t('contacts.import')}
            footer={
                <Button
                    label={t('common.continue')}
                    onPress={() => pasted.run(() => inspect(text))}
                />
            }
        >
            <Label>{t('import.intro')}</Label>
            <ButtonRow>
                <Button
                    grow
                    kind="quiet"
                    icon={scanning ? 'close' : 'qrcode-scan'}
                    label={t(scanning ? 'import.stopScanning' : 'import.scan')}
                    onPress={() => setScanning(!scanning)}
                />
                <Button
                    grow
                    kind="quiet"
                    icon="folder-outline"
                    label={t('common.chooseFile')}
                    onPress={() => fetched.run(chooseFile)}
                />
            </ButtonRow>
            <ErrorText error={fetched.error} />
            {scanning && <QrScanner onScanned={(data) => fetched.run(() => inspect(data))} />}
            <PasteField
                label={t('import.cardText')}
                placeholder="DFCARD1:…"
                value={text}
                onChangeText={setText}
                onPaste={inspect}
                action={pasted}
            />
        </Page>
    );
}
