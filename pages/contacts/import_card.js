import { useState } from 'react';
import Button from '../../components/controls/button';
import ButtonRow from '../../components/controls/button_row';
import PasteField from '../../components/controls/paste_field';
import ErrorText from '../../components/display/error_text';
import Label from '../../components/display/label';
import Spinner from '../../components/display/spinner';
import { useApp, useWords } from '../../components/hooks/app_context';
import useAction from '../../components/hooks/use_action';
import useReading from '../../components/hooks/use_reading';
import Page from '../../components/layout/page';
import AlsoHeld from '../../components/people/also_held';
import { CARD_PREFIX } from '../../core/index.js';
import CardOffers from './card_offers';
import QrScanner from './qr_scanner';

/** Scanning, choosing or pasting a card. Errors go in the footer, which is always in view. */
function CardSources({ title, reading }) {
    const { picking } = useApp();
    const { t } = useWords();
    const action = useAction();
    const [scanning, setScanning] = useState(false);

    async function chooseFile() {
        reading.reset();
        const text = await picking.cardText();
        if (text) await reading.open(text);
    }

    function scanned(text) {
        action.clear();
        reading.open(text);
    }

    const footer = (
        <>
            <ErrorText error={action.error ?? reading.error} />
            <Button
                label={t('common.continue')}
                busy={action.busy === true}
                onPress={() => action.run(() => reading.open(reading.typed))}
            />
        </>
    );

    return (
        <Page title={title} footer={footer}>
            <AlsoHeld reading={reading} />
            {scanning ? <QrScanner onScanned={scanned} /> : <Label>{t('import.intro')}</Label>}
            <ButtonRow>
                <Button
                    kind="quiet"
                    icon={scanning ? 'close' : 'qrcode-scan'}
                    label={t(scanning ? 'import.stopScanning' : 'import.scan')}
                    onPress={() => setScanning(!scanning)}
                />
                <Button
                    kind="quiet"
                    icon="folder-outline"
                    label={t('common.chooseFile')}
                    busy={action.busy === 'file'}
                    onPress={() => action.run(chooseFile, 'file')}
                />
            </ButtonRow>
            <PasteField
                label={t('import.cardText')}
                placeholder={`${CARD_PREFIX}…`}
                reading={reading}
                action={action}
            />
        </Page>
    );
}

export default function ImportCard({ route }) {
    const { t } = useWords();
    const reading = useReading('card');
    const title = t(route.params?.replacedId ? 'contacts.replaceCard' : 'contacts.import');

    if (reading.found) return <CardOffers reading={reading} />;
    if (!reading.pending) return <CardSources title={title} reading={reading} />;
    return (
        <Page title={title}>
            <Spinner size="large" />
        </Page>
    );
}
